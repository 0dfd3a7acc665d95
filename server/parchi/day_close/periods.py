"""Decides which business dates a close covers: the chosen date and every open date before it."""

from datetime import date, timedelta

from sqlalchemy import union

from parchi.audit.models import AuditEntry
from parchi.billing.models import Sale
from parchi.day_close.models import CashMovement
from parchi.day_close.queries import select_cash_movements
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.outlets.models import Outlet
from parchi.outlets.numbering import get_business_date, get_calendar_business_date
from parchi.reports.adjustment_reports import (
    IS_VOIDED_BEFORE_PAYMENT,
    VOID_DATE,
    select_line_cancellations,
    select_void_bills,
)
from parchi.reports.queries import ReportScope
from parchi.reports.sales_reports import PAYMENT_ENTRIES, select_payment_entries, select_sales


def get_first_open_date(outlet: Outlet) -> date:
    last_closed_date = outlet.last_closed_business_date
    return date.min if last_closed_date is None else last_closed_date + timedelta(days=1)


def find_latest_closable_date(outlet: Outlet) -> date | None:
    today = get_calendar_business_date(outlet)
    return today if today >= get_first_open_date(outlet) else None


def check_date_open(outlet: Outlet, business_date: date, *, latest_date: date) -> None:
    if business_date < get_first_open_date(outlet):
        message = f"business_date={business_date} is already closed"
        raise ConflictError(ErrorCode.DAY_ALREADY_CLOSED, message)
    if business_date > latest_date:
        message = f"business_date={business_date} is after latest_date={latest_date}"
        raise ConflictError(ErrorCode.DAY_NOT_STARTED, message)


def get_closable_period(outlet: Outlet, business_date: date) -> ReportScope:
    check_date_open(outlet, business_date, latest_date=get_calendar_business_date(outlet))
    start_date = min(list_active_open_dates(outlet, business_date), default=business_date)
    return ReportScope(outlet.id, start_date, business_date)


def get_default_period(outlet: Outlet) -> ReportScope:
    """End at the last active date, so that a close on the next morning leaves that day open."""
    latest_date = find_latest_closable_date(outlet) or get_business_date(outlet)
    dates = list_active_open_dates(outlet, latest_date) or [latest_date]
    return ReportScope(outlet.id, min(dates), max(dates))


def list_active_open_dates(outlet: Outlet, end_date: date) -> list[date]:
    """Return the open dates up to `end_date` that have something to summarize."""
    scope = ReportScope(outlet.id, get_first_open_date(outlet), end_date)
    query = union(
        select_sales(scope).with_only_columns(Sale.business_date),
        select_payment_entries(scope).with_only_columns(PAYMENT_ENTRIES.c.business_date),
        select_void_bills(scope).where(~IS_VOIDED_BEFORE_PAYMENT).with_only_columns(VOID_DATE),
        select_line_cancellations(scope).with_only_columns(AuditEntry.business_date),
        select_cash_movements(scope).with_only_columns(CashMovement.business_date),
    )
    return list(db.session.scalars(query))
