from functools import partial

import pytest

from parchi import limits
from tests.support.billing import (
    build_payment,
    create_bill,
    get_amount_by_mode,
    get_bill,
    get_bill_order,
    post_payments,
    settle_bill,
    void_bill,
)
from tests.support.client import read_error, read_success
from tests.support.concurrency import run_concurrently


def post_payment_rows(client, bill, payments, **options):
    return client.post(f"/bills/{bill['id']}/payments", {"payments": payments}, **options)


def test_full_payment_settles_bill_and_order(counter, bill):
    settled_bill = settle_bill(counter, bill, card="252.00")

    assert settled_bill["status"] == get_bill_order(counter, bill)["status"] == "settled"


def test_settlement_frees_table(outlet, table, settled_bill):
    assert outlet.get_table_state(table) == "free"


def test_cash_overpayment_stores_amount_due(counter, bill):
    settled_bill = settle_bill(counter, bill, upi="200.00", cash="100.00")

    assert get_amount_by_mode(settled_bill["payments"]) == {"upi": "200.00", "cash": "52.00"}


def test_cash_overpayment_reports_change(counter, bill):
    assert settle_bill(counter, bill, cash="100.00", upi="200.00")["changeAmount"] == "48.00"


def test_largest_accepted_payments_do_not_overflow_change(counter, bill):
    payments = [
        build_payment("cash", limits.MAX_AMOUNT) for _ in range(limits.MAX_PAYMENTS_PER_BILL)
    ]

    assert post_payment_rows(counter, bill, payments).status_code == 200


def test_shortfall_is_refused(counter, bill):
    assert read_error(post_payments(counter, bill, cash="251.99")) == (422, "payment_shortfall")


def test_refused_settlement_stores_nothing(counter, bill):
    post_payments(counter, bill, upi="200.00")

    assert get_bill(counter, bill) == bill


@pytest.mark.parametrize("mode", ["upi", "card"])
def test_only_cash_may_exceed_amount_due(counter, bill, mode):
    response = post_payments(counter, bill, **{mode: "252.01"})

    assert read_error(response) == (422, "payment_exceeds_total")


def test_fully_discounted_bill_settles_without_payments(outlet, counter):
    bill = create_bill(counter, outlet.create_item(price="1300.00"), qty=1, discountPercent="100")

    settled_bill = read_success(post_payment_rows(counter, bill, []))

    assert (settled_bill["total"], settled_bill["status"]) == ("0.00", "settled")


def test_reference_is_optional(counter, bill):
    payments = [build_payment("upi", "200.00", reference="UTR 4021"), build_payment("card", "52")]

    settled_bill = read_success(post_payment_rows(counter, bill, payments))

    assert [payment["reference"] for payment in settled_bill["payments"]] == ["UTR 4021", None]


def test_repeated_payment_id_is_refused(counter, bill):
    response = post_payment_rows(counter, bill, [build_payment("upi", "126.00")] * 2)

    assert read_error(response) == (422, "validation_failed")


def test_two_devices_paying_one_bill_record_it_once(waiter, counter, bill):
    responses = run_concurrently(
        [partial(post_payments, client, bill, cash="252.00") for client in (waiter, counter)]
    )

    assert {read_error(response) for response in responses} == {
        (200, None),
        (409, "bill_already_settled"),
    }
    assert [payment["amount"] for payment in get_bill(counter, bill)["payments"]] == ["252.00"]


def test_replayed_settlement_returns_first_response(counter, bill):
    payments = [build_payment("cash", "300.00")]
    headers = {"Idempotency-Key": "settlement"}
    first_response = post_payment_rows(counter, bill, payments, headers=headers)

    second_response = post_payment_rows(counter, bill, payments, headers=headers)

    assert read_success(second_response) == first_response.json


def test_void_bill_cannot_be_settled(owner, bill):
    void_bill(owner, bill)

    assert read_error(post_payments(owner, bill, cash="252.00")) == (409, "bill_void")
