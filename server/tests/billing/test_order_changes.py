"""Changes, moves, merges and splits of orders that have a bill."""

import pytest

from tests.support.billing import (
    create_bill,
    generate_bill,
    get_bill,
    get_bill_order,
    post_payments,
    settle_bill,
)
from tests.support.client import build_line, read_error, read_success
from tests.support.concurrency import run_concurrently
from tests.support.transfers import post_move, post_split


@pytest.fixture
def billed_order(waiter, bill):
    return get_bill_order(waiter, bill)


def test_added_line_voids_bill_with_reason_and_user(second_waiter, bill, billed_order, dosa):
    second_waiter.put_line(billed_order, build_line(dosa))

    voided_bill = get_bill(second_waiter, bill)
    assert voided_bill["status"] == "void"
    assert voided_bill["voidReason"] == "Order changed after billing"
    assert voided_bill["voidedByName"] == "Second Waiter"


def test_added_line_reopens_order(outlet, waiter, table, billed_order, dosa):
    order = read_success(waiter.put_line(billed_order, build_line(dosa)))

    assert (order["status"], outlet.get_table_state(table)) == ("open", "occupied")


def test_replacement_bill_covers_added_kot(waiter, billed_order, dosa):
    waiter.send_kot(billed_order, [build_line(dosa)])

    assert generate_bill(waiter, billed_order)["total"] == "378.00"


def test_cancelled_line_voids_bill(waiter, bill, billed_order):
    waiter.cancel_line(billed_order, billed_order["lines"][0], 1)

    assert get_bill(waiter, bill)["status"] == "void"


def test_refused_change_leaves_bill_unpaid(outlet, waiter, bill, billed_order):
    response = waiter.put_line(
        billed_order, build_line(outlet.create_item("Kulfi", available=False))
    )

    assert (response.status_code, get_bill(waiter, bill)["status"]) == (409, "unpaid")


def test_concurrent_kot_and_settlement_admit_only_one(waiter, counter, bill, billed_order, dosa):
    responses = run_concurrently(
        [
            lambda: waiter.post_kot(billed_order, [build_line(dosa)]),
            lambda: post_payments(counter, bill, cash="252.00"),
        ]
    )

    assert [response.status_code for response in responses] in ([201, 409], [409, 200])


def test_write_queued_before_billing_does_not_void_bill(outlet, waiter, counter, order, dosa):
    base_cursor = outlet.get_cursor()
    bill = generate_bill(counter, order)

    response = waiter.post_kot(order, [build_line(dosa)], baseCursor=base_cursor)

    assert read_error(response) == (409, "stale_write")
    assert get_bill(counter, bill)["status"] == "unpaid"


def test_write_queued_after_billing_voids_bill(outlet, waiter, bill, billed_order, dosa):
    waiter.send_kot(billed_order, [build_line(dosa)], baseCursor=outlet.get_cursor())

    assert get_bill(waiter, bill)["status"] == "void"


def test_kot_for_settled_order_is_refused(waiter, settled_bill, dosa):
    response = waiter.post_kot(get_bill_order(waiter, settled_bill), [build_line(dosa)])

    assert read_error(response) == (409, "order_closed")


def test_order_queued_before_settlement_does_not_join_next_party(outlet, waiter, table, bill, dosa):
    base_cursor = outlet.get_cursor()
    settle_bill(waiter, bill)
    waiter.open_order(table, [build_line(dosa)])

    response = waiter.post_order(table, [build_line(dosa)], baseCursor=base_cursor)

    assert read_error(response) == (409, "stale_write")


def test_settlement_frees_the_table_that_the_order_moved_to(outlet, waiter, bill, billed_order):
    second_table = outlet.create_table("T2")
    read_success(post_move(waiter, billed_order, second_table))

    settle_bill(waiter, bill)

    assert outlet.get_table_state(second_table) == "free"


class TestMergeOfBilledOrders:
    @pytest.fixture
    def target_bill(self, outlet, waiter, billed_order, dosa):
        target_table = outlet.create_table("T2")
        target_bill = create_bill(waiter, dosa, qty=3, table=target_table)
        read_success(post_move(waiter, billed_order, target_table))
        return target_bill

    def test_both_bills_are_voided(self, waiter, bill, target_bill):
        assert get_bill(waiter, bill)["status"] == get_bill(waiter, target_bill)["status"] == "void"

    def test_next_bill_covers_both_orders(self, waiter, target_bill):
        assert generate_bill(waiter, get_bill_order(waiter, target_bill))["subtotal"] == "600.00"


def test_split_voids_unpaid_bill(waiter, bill, billed_order):
    post_split(waiter, billed_order, 1)

    assert get_bill(waiter, bill)["status"] == "void"


@pytest.mark.parametrize("is_parent_first", [True, False])
def test_table_is_free_only_after_every_part_settles(outlet, waiter, table, order, is_parent_first):
    child = read_success(post_split(waiter, order, 1))
    parts = [order, child] if is_parent_first else [child, order]
    bills = [generate_bill(waiter, part) for part in parts]

    table_states = []
    for bill in bills:
        settle_bill(waiter, bill, cash="126.00")
        table_states.append(outlet.get_table_state(table))

    assert table_states == ["billed", "free"]
