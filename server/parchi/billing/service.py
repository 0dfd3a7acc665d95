"""Generates and reprints bills."""

from decimal import Decimal
from uuid import UUID

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.billing.models import Bill
from parchi.billing.preview import preview_bill
from parchi.billing.queries import get_order_bill, get_visible_bill
from parchi.billing.schemas import BillDocumentType, BillHeader, GenerateBillRequest
from parchi.billing.states import publish_bill
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.orders.models import Order
from parchi.orders.queries import get_order
from parchi.orders.schemas import OrderStatus
from parchi.orders.states import check_order_active, mark_order_billed
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.models import Outlet
from parchi.outlets.numbering import allocate_bill_number, get_business_date
from parchi.printing.jobs import create_print_jobs, request_reprint
from parchi.printing.service import list_counter_printers


def generate_bill(order_id: UUID, request: GenerateBillRequest) -> Bill:
    order = get_order(order_id)
    check_order_active(order)
    if order.status is OrderStatus.BILLED:
        return acknowledge_repeat(order, request.id)
    check_lines_billable(order)
    preview = preview_bill(order, request)
    check_expected_total(preview.total, request.expected_total)

    outlet = get_current_outlet()
    printers = list_counter_printers()
    bill = Bill(
        id=request.id,
        outlet_id=outlet.id,
        order_id=order.id,
        number=allocate_bill_number(outlet),
        business_date=get_business_date(outlet),
        created_by=get_current_member().id,
        header=create_header(outlet, order, request),
        discount_reason=request.discount_reason,
        payments=[],
        **dict(preview),
    )
    create_print_jobs(bill, printers, claim_print=request.claim_print)
    db.session.add(bill)
    publish_bill(bill)
    if bill.discount > 0:
        record_audit_entry(
            AuditAction.DISCOUNT_APPLIED,
            bill.label,
            reason=request.discount_reason,
            amount=bill.discount,
        )
    mark_order_billed(order)
    return bill


def acknowledge_repeat(order: Order, bill_id: UUID) -> Bill:
    """Return a billed order's bill if `bill_id` names it. Any other id gets 409."""
    bill = get_order_bill(order.id)
    if bill.id != bill_id:
        message = f"order_id={order.id} already has bill_id={bill.id}"
        raise ConflictError(ErrorCode.ORDER_BILLED, message, {"billId": bill.id})
    return bill


def check_lines_billable(order: Order) -> None:
    if not order.active_lines:
        raise ConflictError(ErrorCode.ORDER_EMPTY, f"order_id={order.id} has no lines to bill")
    unsent_ids = [str(line.id) for line in order.active_lines if not line.is_sent]
    if unsent_ids:
        message = f"line_ids={unsent_ids} must be sent or deleted before billing"
        raise ConflictError(ErrorCode.UNSENT_LINES, message, {"lineIds": unsent_ids})


def check_expected_total(total: Decimal, expected_total: Decimal | None) -> None:
    if expected_total is not None and expected_total != total:
        message = f"expected_total={expected_total} differs from total={total}"
        raise ConflictError(ErrorCode.TOTAL_CHANGED, message, {"total": total})


def create_header(outlet: Outlet, order: Order, request: GenerateBillRequest) -> BillHeader:
    return BillHeader(
        document_type=get_document_type(outlet),
        outlet_name=outlet.name,
        address=outlet.address,
        phone=outlet.phone,
        gstin=outlet.gstin,
        fssai_number=outlet.fssai_number,
        upi_id=outlet.upi_id,
        footer=outlet.bill_footer,
        currency=outlet.currency,
        utc_offset_minutes=outlet.utc_offset_minutes,
        prices_include_tax=outlet.prices_include_tax,
        table_label=order.table_label,
        token_number=order.token_number,
        waiter_name=order.waiter_name,
        customer_name=request.customer_name or order.customer_name,
        customer_gstin=request.customer_gstin,
    )


def get_document_type(outlet: Outlet) -> BillDocumentType:
    if outlet.is_bill_of_supply:
        return BillDocumentType.BILL_OF_SUPPLY
    return BillDocumentType.BILL if outlet.gstin is None else BillDocumentType.TAX_INVOICE


def reprint_bill(bill_id: UUID, *, claim_print: bool) -> Bill:
    bill = get_visible_bill(bill_id)
    request_reprint(bill, list_counter_printers(), claim_print=claim_print)
    record_audit_entry(AuditAction.BILL_REPRINTED, bill.label, amount=bill.total)
    publish_bill(bill)
    return bill
