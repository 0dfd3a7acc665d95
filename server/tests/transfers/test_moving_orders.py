import pytest

from tests.support.client import build_line, read_error, read_success
from tests.support.transfers import post_move


@pytest.fixture
def target_order(waiter, second_table, naan):
    return waiter.open_sent_order(second_table, [build_line(naan, 2)])


def test_move_exchanges_table_states(outlet, waiter, order, table, second_table):
    post_move(waiter, order, second_table)

    assert outlet.get_table_state(table) == "free"
    assert outlet.get_table_state(second_table) == "occupied"


def test_move_changes_card_but_not_ticket_header(waiter, order, second_table):
    post_move(waiter, order, second_table)

    [kot] = waiter.get("/kots").json["items"]

    assert (kot["tableLabel"], kot["header"]["tableLabel"]) == ("T2", "T1")


def test_move_changes_table_of_cancel_card(waiter, order, second_table):
    cancel_kot = waiter.cancel_line(order, order["lines"][0], 1)

    post_move(waiter, order, second_table)

    assert waiter.get_kot(cancel_kot)["tableLabel"] == "T2"


def test_merge_changes_table_of_fully_cancelled_card(waiter, order, target_order, second_table):
    waiter.cancel_line(order, order["lines"][0], 3)

    post_move(waiter, order, second_table)

    assert {kot["tableLabel"] for kot in waiter.get("/kots").json["items"]} == {"T2"}


def test_move_replaces_an_order_without_lines(waiter, order, second_table):
    empty_order = waiter.open_order(second_table)

    moved_order = read_success(post_move(waiter, order, second_table, allowMerge=False))

    assert (moved_order["id"], moved_order["aliasIds"]) == (order["id"], [empty_order["id"]])


def test_takeaway_becomes_dine_in(waiter, second_table, naan):
    takeaway = waiter.open_sent_order(None, [build_line(naan)])

    assert post_move(waiter, takeaway, second_table).json["type"] == "dineIn"


def test_queued_order_for_vacated_table_is_stale(waiter, second_waiter, order, table, second_table):
    post_move(waiter, order, second_table)

    response = second_waiter.post_order(table, baseCursor=order["version"])

    assert read_error(response) == (409, "stale_write")


def test_merge_keeps_lines_sent(waiter, order, target_order, second_table):
    post_move(waiter, order, second_table)

    lines = waiter.get_order(target_order)["lines"]

    assert [(line["qty"], line["kotId"] is not None) for line in lines] == [(2, True), (3, True)]


def test_merge_creates_no_kot(waiter, order, target_order, second_table):
    post_move(waiter, order, second_table)

    kots = waiter.get("/kots").json["items"]

    assert [kot["orderId"] for kot in kots] == [target_order["id"]] * 2


def test_merged_order_id_resolves_to_target(waiter, order, target_order, second_table):
    post_move(waiter, order, second_table)

    assert waiter.get_order(order)["id"] == target_order["id"]


def test_merge_can_be_disallowed(waiter, order, target_order, second_table):
    response = post_move(waiter, order, second_table, allowMerge=False)

    assert read_error(response) == (409, "table_has_order")


def test_queued_order_for_destination_table_is_stale(waiter, second_waiter, order, second_table):
    post_move(waiter, order, second_table)

    response = second_waiter.post_order(second_table, baseCursor=order["version"])

    assert read_error(response) == (409, "stale_write")


def test_order_without_lines_cannot_be_moved(waiter, table, second_table):
    response = post_move(waiter, waiter.open_order(table), second_table)

    assert read_error(response) == (409, "order_empty")
