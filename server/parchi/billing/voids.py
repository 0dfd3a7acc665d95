"""Voids bills: at the owner's request, as a write-off, or because their order changed."""

from uuid import UUID

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.billing import ledger
from parchi.billing.models import Bill
from parchi.billing.queries import get_order_bill
from parchi.billing.schemas import BillStatus
from parchi.billing.states import check_bill_not_void, check_bill_unpaid, publish_bill
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.orders.models import Order
from parchi.orders.queries import get_order
from parchi.orders.schemas import OrderStatus
from parchi.orders.states import billed_order_changed, close_order, reopen_order
from parchi.outlets.access import get_current_member, get_current_outlet, get_outlet_record
from parchi.outlets.numbering import get_business_date
from parchi.printing.schemas import PrintStatus

ORDER_CHANGED_REASON = "Order changed after billing"


def void_bill(bill_id: UUID, reason: str) -> Bill:
    """Void a bill. An unpaid bill's order reopens; a settled bill's order stays closed."""
    bill = get_outlet_record(Bill, bill_id)
    check_bill_not_void(bill)
    order = get_order(bill.order_id)
    if bill.status is BillStatus.SETTLED:
        reverse_settlement(bill, order)
    else:
        reopen_order(order)
    mark_bill_void(bill, reason, AuditAction.BILL_VOIDED)
    return bill


def write_off_bill(bill_id: UUID, reason: str) -> Bill:
    """Void an unpaid bill and cancel its order, which frees the table."""
    bill = get_outlet_record(Bill, bill_id)
    check_bill_unpaid(bill)
    bill.is_written_off = True
    mark_bill_void(bill, reason, AuditAction.BILL_WRITTEN_OFF)
    close_order(get_order(bill.order_id), OrderStatus.CANCELLED)
    return bill


@billed_order_changed.connect
def void_changed_order_bill(order: Order) -> None:
    mark_bill_void(get_order_bill(order.id), ORDER_CHANGED_REASON, AuditAction.BILL_REOPENED)


def reverse_settlement(bill: Bill, order: Order) -> None:
    """Remove the bill from its date's totals or, if that date is closed, record a refund."""
    outlet = get_current_outlet()
    adjustment_date = ledger.get_adjustment_date(bill, outlet)
    for payment in bill.payments:
        if not payment.voided:
            payment.reversal_business_date = adjustment_date
    if adjustment_date == bill.business_date:
        ledger.delete_ledger_entries(bill)
    else:
        bill.refund_business_date = adjustment_date
        db.session.add_all(ledger.create_ledger_entries(bill, order, outlet, get_current_time()))


def mark_bill_void(bill: Bill, reason: str, action: AuditAction) -> None:
    member = get_current_member()
    if bill.status is BillStatus.UNPAID:
        bill.business_date = get_business_date(get_current_outlet())
    bill.status = BillStatus.VOID
    bill.void_reason = reason
    bill.voided_at = get_current_time()
    bill.voided_by = member.id
    bill.voided_by_name = member.display_name
    # A printer that recovers must not print a bill that has been replaced.
    bill.print_jobs = [job for job in bill.print_jobs if job.status is PrintStatus.PRINTED]
    record_audit_entry(action, bill.label, reason=reason, amount=bill.total)
    publish_bill(bill)
