"""Reports that list each discount, cancelled line and void bill, with its member and reason."""

from sqlalchemy import Select, and_, case, func, select

from parchi.audit.models import AuditEntry
from parchi.audit.schemas import AuditAction
from parchi.billing.models import Bill, Sale
from parchi.billing.schemas import BillStatus
from parchi.outlets.models import Member
from parchi.reports.columns import create_amount_column, create_date_column, create_text_column
from parchi.reports.queries import Report, ReportScope
from parchi.reports.sales_reports import select_sales

BILL_LABEL = create_text_column("bill", "Bill", func.concat("Bill ", Bill.number))

VOID_DATE = func.coalesce(Bill.refund_business_date, Bill.business_date)
IS_REFUNDED = Bill.refund_business_date.is_not(None)
IS_VOIDED_AFTER_PAYMENT = and_(Bill.settled_at.is_not(None), ~IS_REFUNDED)
IS_VOIDED_BEFORE_PAYMENT = and_(Bill.settled_at.is_(None), ~Bill.is_written_off)


def select_discounted_sales(scope: ReportScope) -> Select[Sale]:
    # PostgreSQL omits an outer join that supplies no column, as in the query for the totals.
    return (
        select_sales(scope)
        .outerjoin(Bill, Bill.id == Sale.bill_id)
        .outerjoin(Member, Member.id == Bill.created_by)
        .where(Sale.discount != 0)
    )


def select_line_cancellations(scope: ReportScope) -> Select[AuditEntry]:
    return select(AuditEntry).where(
        AuditEntry.outlet_id == scope.outlet_id,
        AuditEntry.business_date.between(scope.start_date, scope.end_date),
        AuditEntry.action == AuditAction.LINE_CANCELLED,
    )


def select_void_bills(scope: ReportScope) -> Select[Bill]:
    return select(Bill).where(
        Bill.outlet_id == scope.outlet_id,
        Bill.status == BillStatus.VOID,
        VOID_DATE.between(scope.start_date, scope.end_date),
    )


DISCOUNTS = Report(
    select_discounted_sales,
    columns=[
        BILL_LABEL,
        create_date_column(Sale.business_date),
        create_text_column("member", "Given by", Member.display_name),
        create_text_column("reason", "Reason", Bill.discount_reason),
        create_amount_column("subtotal", "Before discount", Sale.subtotal),
        create_amount_column("discount", "Discount", Sale.discount),
    ],
    order_by=[Sale.business_date.desc(), Sale.id.desc()],
)

CANCELLATIONS = Report(
    select_line_cancellations,
    columns=[
        create_text_column("item", "Item", AuditEntry.subject),
        create_date_column(AuditEntry.business_date),
        create_text_column("member", "Cancelled by", AuditEntry.member_name),
        create_text_column("reason", "Reason", AuditEntry.reason),
        create_amount_column("amount", "Cancelled value", func.coalesce(AuditEntry.amount, 0)),
    ],
    order_by=[AuditEntry.business_date.desc(), AuditEntry.id.desc()],
)

VOIDS = Report(
    select_void_bills,
    columns=[
        BILL_LABEL,
        create_date_column(VOID_DATE),
        create_text_column("member", "Voided by", Bill.voided_by_name),
        create_text_column("reason", "Reason", Bill.void_reason),
        create_amount_column(
            "beforePayment", "Before payment", case((IS_VOIDED_BEFORE_PAYMENT, Bill.total))
        ),
        create_amount_column(
            "afterPayment", "After payment", case((IS_VOIDED_AFTER_PAYMENT, Bill.total))
        ),
        create_amount_column("refunded", "Refunded", case((IS_REFUNDED, Bill.total))),
        create_amount_column("writtenOff", "Written off", case((Bill.is_written_off, Bill.total))),
        create_amount_column("amount", "Voided value", Bill.total),
    ],
    order_by=[VOID_DATE.desc(), Bill.number.desc()],
)
