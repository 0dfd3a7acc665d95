import pytest

from tests.support.billing import (
    correct_payment,
    create_bill,
    post_correction,
    settle_bill,
    void_bill,
)
from tests.support.client import read_error


@pytest.fixture
def upi_payment(settled_bill):
    return settled_bill["payments"][0]


def test_wrong_payment_is_voided_and_replaced(owner, upi_payment):
    payments = correct_payment(owner, upi_payment, "card")["payments"]

    assert [(row["mode"], row["amount"], row["voided"]) for row in payments] == [
        ("upi", "200.00", True),
        ("cash", "52.00", False),
        ("card", "200.00", False),
    ]


def test_unchanged_mode_is_refused(owner, upi_payment):
    assert read_error(post_correction(owner, upi_payment, "upi")) == (422, "validation_failed")


def test_corrected_payment_is_refused(owner, upi_payment):
    correct_payment(owner, upi_payment, "card")

    assert read_error(post_correction(owner, upi_payment, "cash")) == (409, "version_conflict")


def test_existing_replacement_id_is_refused(owner, upi_payment):
    response = post_correction(owner, upi_payment, "card", id=upi_payment["id"])

    assert read_error(response) == (409, "duplicate_id")


def test_payment_of_another_bill_is_not_found(owner, dosa, upi_payment):
    other_bill = settle_bill(owner, create_bill(owner, dosa))

    response = post_correction(owner, upi_payment | {"billId": other_bill["id"]}, "card")

    assert read_error(response) == (404, "not_found")


def test_void_bill_is_refused(owner, settled_bill, upi_payment):
    void_bill(owner, settled_bill)

    assert read_error(post_correction(owner, upi_payment, "card")) == (409, "bill_void")
