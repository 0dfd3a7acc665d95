from functools import cached_property

from tests.support.billing import create_bill, settle_bill
from tests.support.client import build_line, create_id
from tests.support.day_close import close_day, record_cash_movement

NEW_ID_PREFIX = "new_"


class OutletRecords:
    """The records that the route table's placeholders name, mostly created on first use."""

    def __init__(self, factory):
        self.factory = factory
        self.outlet = factory.record
        self.category = factory.category
        self.owner = factory.create_client("owner")
        self.printer = factory.create_printer()
        self.counter_printer = factory.create_printer("Counter", role="counter")

    def get_value(self, name):
        """Resolve a placeholder. "new_order" is the id that a device generates for an order."""
        if name.startswith(NEW_ID_PREFIX):
            return create_id()
        value = getattr(self, name)
        if isinstance(value, dict):
            return value["id"]
        return value if isinstance(value, str) else str(value.id)

    @cached_property
    def member(self):
        return self.factory.create_client("waiter").member

    @cached_property
    def station(self):
        return self.factory.create_station("Bar")

    @cached_property
    def option_group(self):
        return self.factory.create_option_group("Size", {"Full": "40.00"})

    @cached_property
    def option(self):
        return self.option_group.options[0]

    @cached_property
    def item(self):
        return self.factory.create_item(option_group_ids=[self.option_group.id])

    @cached_property
    def table(self):
        return self.factory.create_table()

    @cached_property
    def unsent_order(self):
        return self.owner.open_order(lines=[build_line(self.item)])

    @cached_property
    def unsent_line(self):
        return self.unsent_order["lines"][0]

    @cached_property
    def unsent_line_version(self):
        return str(self.unsent_line["version"])

    @cached_property
    def order(self):
        table = self.factory.create_table("T2")
        return self.owner.open_sent_order(table, [build_line(self.item, 2)])

    @cached_property
    def line(self):
        return self.order["lines"][0]

    @cached_property
    def kot(self):
        return {"id": self.line["kotId"]}

    @cached_property
    def bill(self):
        return create_bill(self.owner, self.item)

    @cached_property
    def settled_bill(self):
        return settle_bill(self.owner, create_bill(self.owner, self.item))

    @cached_property
    def payment(self):
        return self.settled_bill["payments"][0]

    @cached_property
    def business_date(self):
        return self.settled_bill["businessDate"]

    @cached_property
    def cash_movement(self):
        return record_cash_movement(self.owner, "in", "100.00")

    @cached_property
    def day_close(self):
        return close_day(self.owner, self.business_date)
