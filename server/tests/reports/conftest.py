from decimal import Decimal

import pytest

from tests.support.billing import (
    correct_payment,
    create_bill,
    generate_bill,
    settle_bill,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line, read_success
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time
from tests.support.day_close import close_day


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(format_ist_time(THURSDAY), tick=False)


@pytest.fixture
def mixed_sales(outlet, owner, waiter, table, dosa, time_machine):
    """A closed Thursday and an open Friday, with every event that affects a report."""
    outlet.update_settings(gstin="27AAPFU0939F1ZV", round_total=True)
    bar = outlet.create_category("Bar", tax_name="VAT", tax_rate=Decimal(20))
    beer = outlet.create_item("Beer", "233.33", category_id=bar.id)

    dosa_line = build_line(dosa, 3)
    order = waiter.open_order(table)
    kot = waiter.send_kot(order, [dosa_line, build_line(beer)])
    read_success(owner.patch(f"/kots/{kot['id']}", {"status": "ready"}))
    waiter.cancel_line(order, dosa_line, 1, reason="Too slow")
    discount = {"discountPercent": "10", "discountReason": "Birthday"}
    refunded_bill = generate_bill(waiter, order, **discount)
    settle_bill(waiter, refunded_bill, upi="200.00", cash="500.00")
    corrected_bill = settle_bill(owner, create_bill(owner, beer, discountAmount="15.55"))
    void_bill(owner, settle_bill(waiter, create_bill(waiter, dosa, **discount)))
    write_off_bill(owner, create_bill(waiter, dosa, qty=5, **discount))
    overnight_bill = create_bill(waiter, dosa, qty=4)
    close_day(owner, THURSDAY)

    time_machine.move_to(format_ist_time(FRIDAY))
    settle_bill(waiter, overnight_bill, card=overnight_bill["total"])
    void_bill(owner, refunded_bill, reason="Complaint")
    correct_payment(owner, corrected_bill["payments"][0], "upi")
    void_bill(owner, create_bill(waiter, dosa, qty=1))
    create_bill(waiter, beer, **discount)
