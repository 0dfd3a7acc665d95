from datetime import timedelta
from functools import partial

from parchi.tables.models import Table
from tests.support.client import build_line, create_id, list_invalid_fields, read_error
from tests.support.concurrency import run_concurrently


def test_first_line_occupies_table(outlet, waiter, table, dosa):
    waiter.open_order(table, [build_line(dosa)])

    assert outlet.get_table_state(table) == "occupied"


def test_order_without_lines_leaves_table_free(outlet, waiter, table):
    waiter.open_order(table)

    assert outlet.get_table_state(table) == "free"


def test_concurrent_first_lines_share_one_order(waiter, second_waiter, table, dosa):
    run_concurrently(
        [
            partial(client.open_order, table, [build_line(dosa)])
            for client in (waiter, second_waiter)
        ]
    )

    orders = waiter.get("/orders").json["items"]

    assert [len(order["lines"]) for order in orders] == [2]


def test_second_order_id_is_an_alias(waiter, second_waiter, table, dosa):
    order = waiter.open_order(table, [build_line(dosa)])
    alias_id = create_id()
    second_waiter.open_order(table, id=alias_id)

    kot = second_waiter.send_kot({"id": alias_id}, [build_line(dosa)])

    assert kot["orderId"] == order["id"]


def test_order_lists_its_aliases(waiter, second_waiter, table):
    waiter.open_order(table)
    alias_id = create_id()

    assert second_waiter.open_order(table, id=alias_id)["aliasIds"] == [alias_id]


def test_repeated_order_id_does_not_overwrite_lines(waiter, table, dosa):
    line = build_line(dosa, 1)
    order = waiter.open_order(table, [line])
    waiter.send_kot(order, [line | {"qty": 3}])

    repeated_order = waiter.open_order(table, [line], id=order["id"])

    assert [line["qty"] for line in repeated_order["lines"]] == [3]


def test_takeaways_get_consecutive_token_numbers(waiter):
    assert [waiter.open_order()["tokenNumber"] for _ in range(2)] == [1, 2]


def test_customer_name_can_be_set_later(waiter):
    order = waiter.open_order()

    response = waiter.patch(f"/orders/{order['id']}", {"customerName": "  Blue  shirt "})

    assert response.json["customerName"] == "Blue shirt"


def test_dine_in_order_requires_table_id(waiter):
    response = waiter.post("/orders", {"id": create_id(), "type": "dineIn"})

    assert list_invalid_fields(response) == ["tableId"]


def test_deleted_table_refuses_order(outlet, waiter, table):
    outlet.update_row(Table, table.id, deleted=True)

    assert read_error(waiter.post_order(table)) == (409, "table_deleted")


def test_queued_order_does_not_join_next_party(outlet, waiter, second_waiter, table, dosa):
    first_party = waiter.open_order(table, [build_line(dosa)])
    base_cursor = outlet.get_cursor()
    waiter.post(f"/orders/{first_party['id']}/cancel")
    waiter.open_order(table, [build_line(dosa)])

    response = second_waiter.post_order(table, [build_line(dosa)], baseCursor=base_cursor)

    assert read_error(response) == (409, "stale_write")


def test_abandoned_order_without_lines_is_not_listed(waiter, dosa, time_machine):
    waiter.open_order()
    order_with_line = waiter.open_order(lines=[build_line(dosa)])

    time_machine.move_to(timedelta(days=1))

    assert [order["id"] for order in waiter.get("/orders").json["items"]] == [order_with_line["id"]]
