from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from parchi.billing.schemas import PaymentMode
from parchi.billing.settlement import calculate_settlement
from parchi.errors import InvalidInputError
from tests.billing.builders import build_payment_request
from tests.billing.strategies import amounts, seeded

payment_lists = st.lists(
    st.builds(build_payment_request, st.sampled_from(PaymentMode), amounts), max_size=6
)
positive_amounts = amounts.filter(lambda amount: amount > 0)


def sum_amounts(payments):
    return sum((payment.amount for payment in payments), Decimal(0))


def list_non_cash(payments):
    return [payment for payment in payments if payment.mode != "cash" and payment.amount > 0]


@st.composite
def draw_valid_tender(draw):
    tendered = draw(payment_lists)
    total = draw(st.decimals(sum_amounts(list_non_cash(tendered)), sum_amounts(tendered), places=2))
    return total, tendered


@seeded
@given(draw_valid_tender())
def test_stored_payments_sum_to_total(tender):
    total, tendered = tender

    assert sum_amounts(calculate_settlement(total, tendered).payments) == total


@seeded
@given(draw_valid_tender())
def test_change_is_the_unstored_part_of_the_tender(tender):
    total, tendered = tender

    settlement = calculate_settlement(total, tendered)

    assert settlement.change_amount == sum_amounts(tendered) - sum_amounts(settlement.payments)


@seeded
@given(draw_valid_tender())
def test_non_cash_payments_are_stored_unchanged(tender):
    total, tendered = tender

    assert list_non_cash(calculate_settlement(total, tendered).payments) == list_non_cash(tendered)


@seeded
@given(draw_valid_tender())
def test_stored_payments_are_positive(tender):
    assert all(payment.amount > 0 for payment in calculate_settlement(*tender).payments)


@seeded
@given(payment_lists, positive_amounts)
def test_shortfall_is_refused(tendered, shortfall):
    with pytest.raises(InvalidInputError, match="is less than total"):
        calculate_settlement(sum_amounts(tendered) + shortfall, tendered)


@seeded
@given(amounts, positive_amounts, payment_lists)
def test_non_cash_excess_is_refused(total, excess, other_payments):
    tendered = [*other_payments, build_payment_request("card", total + excess)]

    with pytest.raises(InvalidInputError, match="exceeds total"):
        calculate_settlement(total, tendered)
