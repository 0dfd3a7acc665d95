from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_

from parchi.billing.ledger import get_sales_totals
from parchi.billing.models import Bill, Payment
from parchi.billing.schemas import (
    BillListQuery,
    BillStatus,
    BusinessDateQuery,
    SalesTotalsResponse,
)
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ForbiddenError
from parchi.extensions import db
from parchi.outlets.access import (
    get_current_device_id,
    get_current_member,
    get_current_outlet,
    get_outlet_record,
    select_outlet_records,
)
from parchi.outlets.numbering import get_business_date
from parchi.outlets.roles import Role
from parchi.pagination import fetch_descending_page
from parchi.schemas import Page

LIVE_BILLS_QUERY = (
    select_outlet_records(Bill)
    .where(or_(Bill.live_until.is_(None), Bill.live_until > bindparam("now")))
    .order_by(Bill.number)
)


def list_live_bills() -> list[Bill]:
    """Return the unpaid bills, and the others while a device may still have to print them."""
    return list(db.session.scalars(LIVE_BILLS_QUERY, {"now": get_current_time()}).unique())


def get_order_bill(order_id: UUID) -> Bill:
    """Return the one bill of a billed or settled order that is not void."""
    query = select_outlet_records(Bill).where(
        Bill.order_id == order_id, Bill.status != BillStatus.VOID
    )
    return db.session.scalars(query).unique().one()


def get_visible_bill(bill_id: UUID) -> Bill:
    """Return a bill that is live, claimed by this device, or of a date that the member may read."""
    bill = get_outlet_record(Bill, bill_id)
    is_live = bill.live_until is None or bill.live_until > get_current_time()
    # A device that goes offline after printing may report its result on a later date.
    claiming_device_ids = [job.claim.device_id for job in bill.print_jobs if job.claim]
    if not is_live and get_current_device_id() not in claiming_device_ids:
        check_date_visible(bill.business_date)
    return bill


def list_bills(query: BillListQuery) -> Page[Bill]:
    """Return one page of a date's bills, newest first. The cursor is a bill number."""
    business_date = query.date or get_business_date(get_current_outlet())
    check_date_visible(business_date)
    statement = select_outlet_records(Bill).where(*create_list_conditions(query, business_date))
    return fetch_descending_page(statement, Bill.number, query)


def create_list_conditions(query: BillListQuery, business_date: date) -> list[ColumnElement[bool]]:
    date_condition = Bill.business_date == business_date
    if query.status is BillStatus.VOID:
        date_condition = or_(date_condition, Bill.refund_business_date == business_date)
    conditions = [date_condition]
    if query.status is not None:
        conditions.append(Bill.status == query.status)
    if query.mode is not None:
        conditions.append(Bill.payments.any(and_(Payment.mode == query.mode, ~Payment.voided)))
    return conditions


def get_day_totals(query: BusinessDateQuery) -> SalesTotalsResponse:
    outlet = get_current_outlet()
    business_date = query.date or get_business_date(outlet)
    return get_sales_totals(outlet.id, business_date, business_date)


def check_date_visible(business_date: date) -> None:
    is_waiter = get_current_member().role is Role.WAITER
    if is_waiter and business_date != get_business_date(get_current_outlet()):
        message = f"role=waiter cannot read the bills of business_date={business_date}"
        raise ForbiddenError(ErrorCode.ROLE_FORBIDDEN, message)
