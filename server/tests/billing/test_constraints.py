"""The database enforces these rules for every client, so the tests bypass the API."""

import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from parchi.billing.models import Bill, Payment
from parchi.extensions import db
from tests.support.billing import create_bill


@pytest.mark.parametrize(
    "statement",
    [
        "DELETE FROM bills",
        "DELETE FROM payments",
        "TRUNCATE payments",
        "DELETE FROM audit_entries",
        "UPDATE audit_entries SET reason = ''",
        "DELETE FROM cash_movements",
        "UPDATE cash_movements SET reason = ''",
        "DELETE FROM day_closes",
        "UPDATE day_closes SET number = 0",
    ],
)
def test_financial_records_are_protected(app, statement):
    with app.app_context(), pytest.raises(IntegrityError, match="is not permitted on table"):
        db.session.execute(text(statement))


def test_bill_number_is_unique_in_outlet(outlet, counter, dosa, bill):
    second_bill = create_bill(counter, dosa)

    with pytest.raises(IntegrityError, match="uq_bills_outlet_id_number"):
        outlet.update_row(Bill, second_bill["id"], number=bill["number"])


def test_order_has_one_non_void_bill(outlet, counter, dosa, bill):
    second_bill = create_bill(counter, dosa)

    with pytest.raises(IntegrityError, match="uq_bills_order"):
        outlet.update_row(Bill, second_bill["id"], order_id=bill["orderId"])


@pytest.mark.parametrize(
    ("fields", "constraint_name"),
    [
        ({"discount": -1}, "amounts_not_negative"),
        ({"discount": 241}, "discount_within_subtotal"),
        ({"total": 250}, "total_equals_parts"),
    ],
)
def test_inconsistent_bill_amounts_are_refused(outlet, bill, fields, constraint_name):
    with pytest.raises(IntegrityError, match=constraint_name):
        outlet.update_row(Bill, bill["id"], **fields)


def test_payment_amount_is_positive(outlet, settled_bill):
    with pytest.raises(IntegrityError, match="amount_positive"):
        outlet.update_row(Payment, settled_bill["payments"][0]["id"], amount=-1)
