from tests.support.client import read_error, read_success
from tests.support.transfers import post_move, post_split


def test_child_order_shares_the_table(waiter, order):
    child = read_success(post_split(waiter, order, 1))

    assert (child["parentOrderId"], child["tableId"]) == (order["id"], order["tableId"])


def test_split_line_stays_sent(waiter, order):
    child = waiter.get_order(read_success(post_split(waiter, order, 1)))

    assert child["lines"][0]["kotId"] == order["lines"][0]["kotId"]


def test_child_order_keeps_the_waiter(counter, order):
    assert post_split(counter, order, 1).json["waiterId"] == order["waiterId"]


def test_split_of_child_belongs_to_the_main_order(waiter, order):
    child = read_success(post_split(waiter, order, 2))

    assert post_split(waiter, child, 1).json["parentOrderId"] == order["id"]


def test_split_must_leave_a_line(waiter, order):
    assert read_error(post_split(waiter, order, 3)) == (422, "validation_failed")


def test_moving_child_to_its_own_table_rejoins_main_order(waiter, order, table):
    child = read_success(post_split(waiter, order, 1))

    post_move(waiter, child, table)

    [active_order] = waiter.get("/orders").json["items"]
    assert sum(line["qty"] for line in active_order["lines"]) == 3


def test_child_order_keeps_the_opening_time(waiter, order):
    assert post_split(waiter, order, 1).json["openedAt"] == order["openedAt"]
