"""Settles bills and corrects the mode of a payment."""

from datetime import date
from uuid import UUID

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.billing.ledger import create_ledger_entries, get_adjustment_date
from parchi.billing.models import Bill, Payment
from parchi.billing.schemas import (
    BillStatus,
    CorrectPaymentRequest,
    PaymentRequest,
    SettleBillRequest,
)
from parchi.billing.settlement import calculate_settlement
from parchi.billing.states import check_bill_settled, check_bill_unpaid, publish_bill
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError, InvalidInputError
from parchi.extensions import db
from parchi.orders.queries import get_order
from parchi.orders.schemas import OrderStatus
from parchi.orders.states import close_order
from parchi.outlets.access import (
    create_not_found_error,
    get_current_member,
    get_current_outlet,
    get_outlet_record,
)
from parchi.outlets.numbering import get_business_date


def settle_bill(bill_id: UUID, request: SettleBillRequest) -> Bill:
    bill = get_outlet_record(Bill, bill_id)
    check_bill_unpaid(bill)
    settlement = calculate_settlement(bill.total, request.payments)
    order = get_order(bill.order_id)
    outlet = get_current_outlet()

    bill.status = BillStatus.SETTLED
    bill.settled_at = get_current_time()
    bill.business_date = get_business_date(outlet)
    bill.change_amount = settlement.change_amount
    for payment in settlement.payments:
        append_payment(bill, payment, bill.business_date)
    db.session.add_all(create_ledger_entries(bill, order, outlet, bill.settled_at))
    publish_bill(bill)
    close_order(order, OrderStatus.SETTLED)
    return bill


def correct_payment(bill_id: UUID, payment_id: UUID, request: CorrectPaymentRequest) -> Bill:
    """Void a payment and record its amount under another mode."""
    bill = get_outlet_record(Bill, bill_id)
    check_bill_settled(bill)
    payment = get_active_payment(bill, payment_id)
    if payment.mode is request.mode:
        message = f"payment_id={payment.id} already has mode={request.mode}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="mode")

    adjustment_date = get_adjustment_date(bill, get_current_outlet())
    payment.voided = True
    payment.reversal_business_date = adjustment_date
    replacement = PaymentRequest(
        id=request.id, mode=request.mode, amount=payment.amount, reference=request.reference
    )
    append_payment(bill, replacement, adjustment_date)
    record_audit_entry(
        AuditAction.PAYMENT_CORRECTED,
        bill.label,
        reason=request.reason,
        amount=payment.amount,
        old_value=payment.mode,
        new_value=request.mode,
    )
    publish_bill(bill)
    return bill


def get_active_payment(bill: Bill, payment_id: UUID) -> Payment:
    payment = next((payment for payment in bill.payments if payment.id == payment_id), None)
    if payment is None:
        raise create_not_found_error(Payment, payment_id)
    if payment.voided:
        message = f"payment_id={payment.id} was already corrected"
        raise ConflictError(ErrorCode.VERSION_CONFLICT, message, {"billId": bill.id})
    return payment


def append_payment(bill: Bill, request: PaymentRequest, business_date: date) -> None:
    if any(payment.id == request.id for payment in bill.payments):
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"payment_id={request.id} already exists")
    payment = Payment(
        id=request.id,
        outlet_id=bill.outlet_id,
        bill_id=bill.id,
        sort_order=len(bill.payments),
        mode=request.mode,
        amount=request.amount,
        reference=request.reference or None,
        business_date=business_date,
        created_by=get_current_member().id,
    )
    bill.payments.append(payment)
