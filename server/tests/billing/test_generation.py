from decimal import Decimal
from functools import partial

import pytest

from tests.support.billing import create_bill, generate_bill, get_bill, get_bill_order, post_bill
from tests.support.client import build_line, list_invalid_fields, read_error
from tests.support.concurrency import run_concurrently
from tests.support.dates import FRIDAY, format_ist_time

GSTIN = "27AAPFU0939F1ZV"


def test_bill_is_unpaid_with_the_order_totals(counter, order):
    bill = generate_bill(counter, order, discountPercent="10", expectedTotal="226.80")

    assert (bill["status"], bill["discount"], bill["total"]) == ("unpaid", "24.00", "226.80")


def test_order_becomes_billed(waiter, bill):
    assert get_bill_order(waiter, bill)["status"] == "billed"


def test_table_becomes_billed(outlet, table, bill):
    assert outlet.get_table_state(table) == "billed"


def test_bill_event_is_withheld_from_kitchen(outlet, bill):
    roles_by_type = {event["type"]: event["roles"] for event in outlet.get_last_events()}

    assert roles_by_type["bill.updated"] == ["owner", "waiter", "counter"]


def test_concurrent_bills_get_consecutive_numbers(counter, dosa):
    orders = [counter.open_sent_order(None, [build_line(dosa)]) for _ in range(5)]

    bills = run_concurrently([partial(generate_bill, counter, order) for order in orders])

    assert sorted(bill["number"] for bill in bills) == [1, 2, 3, 4, 5]


def test_numbers_continue_on_the_next_day(time_machine, waiter, dosa, bill):
    time_machine.move_to(format_ist_time(FRIDAY))

    assert create_bill(waiter, dosa)["number"] == 2


def test_each_outlet_has_its_own_numbers(other_outlet, bill):
    other_bill = create_bill(other_outlet.create_client("counter"), other_outlet.create_item())

    assert other_bill["number"] == 1


def test_refused_bill_consumes_no_number(counter, dosa, bill):
    order = counter.open_sent_order(None, [build_line(dosa)])

    assert read_error(post_bill(counter, order, id=bill["id"])) == (409, "duplicate_id")
    assert generate_bill(counter, order)["number"] == 2


def test_two_devices_billing_one_order_create_one_bill(waiter, counter, order):
    responses = run_concurrently(
        [partial(post_bill, client, order) for client in (waiter, counter)]
    )

    assert {read_error(response) for response in responses} == {(201, None), (409, "order_billed")}


def test_repeated_id_returns_the_same_bill(counter, order):
    bill = generate_bill(counter, order)

    assert generate_bill(counter, order, id=bill["id"]) == bill


def test_unsent_line_is_refused(waiter, table, dosa):
    order = waiter.open_order(table, [build_line(dosa)])

    assert read_error(post_bill(waiter, order)) == (409, "unsent_lines")


def test_order_with_only_cancelled_lines_is_refused(waiter, order):
    waiter.cancel_line(order, order["lines"][0], 2)

    assert read_error(post_bill(waiter, order)) == (409, "order_empty")


def test_settled_order_is_refused(counter, settled_bill):
    order = get_bill_order(counter, settled_bill)

    assert read_error(post_bill(counter, order)) == (409, "order_closed")


def test_outdated_expected_total_is_refused(waiter, counter, order, dosa):
    waiter.send_kot(order, [build_line(dosa)])

    response = post_bill(counter, order, expectedTotal="252.00")

    assert read_error(response) == (409, "total_changed")


def test_bill_is_unaffected_by_later_settings(outlet, counter, bill):
    outlet.update_settings(name="New Name", tax_rate=Decimal("18.00"), gstin=GSTIN)

    assert get_bill(counter, bill) == bill


def test_header_names_the_order_waiter(counter, order):
    header = generate_bill(counter, order)["header"]

    assert (header["tableLabel"], header["waiterName"]) == ("T1", "Waiter")


@pytest.mark.parametrize(
    ("outlet_settings", "expected_type"),
    [
        ({}, "bill"),
        ({"gstin": GSTIN}, "taxInvoice"),
        ({"gstin": GSTIN, "is_bill_of_supply": True}, "billOfSupply"),
    ],
)
def test_document_type_follows_settings(outlet, counter, order, outlet_settings, expected_type):
    outlet.update_settings(**outlet_settings)

    assert generate_bill(counter, order)["header"]["documentType"] == expected_type


def test_customer_gstin_is_normalized(counter, order):
    bill = generate_bill(counter, order, customerName="Acme Foods", customerGstin=GSTIN.lower())

    assert bill["header"]["customerGstin"] == GSTIN


def test_customer_gstin_with_wrong_check_digit_is_refused(counter, order):
    response = post_bill(counter, order, customerGstin="27AAPFU0939F1ZA")

    assert list_invalid_fields(response) == ["customerGstin"]


def test_customer_name_defaults_to_the_takeaway_name(counter, dosa):
    order = counter.open_order(customerName="Meera")
    counter.send_kot(order, [build_line(dosa)])

    assert generate_bill(counter, order)["header"]["customerName"] == "Meera"


class TestStaffDiscountLimit:
    @pytest.fixture(autouse=True)
    def set_limit(self, outlet):
        outlet.update_settings(staff_discount_limit_percent=Decimal("10.00"))

    @pytest.mark.parametrize("discount", [{"discountPercent": "11"}, {"discountAmount": "24.01"}])
    def test_discount_above_limit_is_refused(self, counter, order, discount):
        assert read_error(post_bill(counter, order, **discount)) == (422, "discount_limit_exceeded")

    def test_discount_at_limit_is_accepted(self, waiter, order):
        assert generate_bill(waiter, order, discountAmount="24.00")["discount"] == "24.00"

    def test_owner_is_exempt(self, owner, order):
        assert generate_bill(owner, order, discountPercent="50")["discount"] == "120.00"
