"""Checks tendered payments against a total. No function here reads the database."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal

from parchi.billing.schemas import PaymentMode, PaymentRequest
from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.money import ZERO


@dataclass(frozen=True)
class Settlement:
    payments: list[PaymentRequest]
    change_amount: Decimal


def calculate_settlement(total: Decimal, tendered: Sequence[PaymentRequest]) -> Settlement:
    """Return the payments to store, which are positive and sum to `total`, and the change."""
    tendered_amount = sum((payment.amount for payment in tendered), ZERO)
    if tendered_amount < total:
        raise InvalidInputError(
            ErrorCode.PAYMENT_SHORTFALL,
            f"tendered_amount={tendered_amount} is less than total={total}",
            field="payments",
            details={"amountDue": total - tendered_amount},
        )
    non_cash_amount = sum(
        payment.amount for payment in tendered if payment.mode is not PaymentMode.CASH
    )
    if non_cash_amount > total:
        raise InvalidInputError(
            ErrorCode.PAYMENT_EXCEEDS_TOTAL,
            f"non_cash_amount={non_cash_amount} exceeds total={total}",
            field="payments",
            details={"total": total},
        )
    change_amount = tendered_amount - total
    return Settlement(deduct_change(tendered, change_amount), change_amount)


def deduct_change(
    tendered: Sequence[PaymentRequest], change_amount: Decimal
) -> list[PaymentRequest]:
    """Take `change_amount` from the cash payments, last first, and omit payments of zero."""
    payments = [payment.model_copy() for payment in tendered]
    remaining_change = change_amount
    for payment in reversed(payments):
        if payment.mode is PaymentMode.CASH:
            deduction = min(payment.amount, remaining_change)
            payment.amount -= deduction
            remaining_change -= deduction
    return [payment for payment in payments if payment.amount > 0]
