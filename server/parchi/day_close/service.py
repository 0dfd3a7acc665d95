from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from sqlalchemy import func, select

from parchi.billing.ledger import get_sales_totals
from parchi.billing.schemas import PaymentMode
from parchi.billing.service import check_expected_total
from parchi.day_close import periods
from parchi.day_close.models import DayClose, PendingSummaryEmail
from parchi.day_close.queries import find_latest_day_close, list_cash_movements
from parchi.day_close.schemas import (
    CashCount,
    CashMovementResponse,
    CloseDayRequest,
    DayClosePreviewResponse,
    DaySummary,
    OfflineDeviceResponse,
)
from parchi.day_close.sections import build_cash_section, build_notes, build_sales_sections
from parchi.extensions import db
from parchi.members.presence import list_offline_devices
from parchi.members.service import list_owners
from parchi.orders.models import ACTIVE_STATUSES, Order
from parchi.outlets.access import get_current_device_id, get_current_member, get_current_outlet
from parchi.outlets.models import Outlet
from parchi.outlets.service import publish_outlet
from parchi.reports.queries import ReportScope


def preview_day_close(business_date: date | None) -> DayClosePreviewResponse:
    outlet = get_current_outlet()
    if business_date is None:
        period = periods.get_default_period(outlet)
    else:
        period = periods.get_closable_period(outlet, business_date)
    totals = get_sales_totals(*period)
    [cash_payments] = [total.amount for total in totals.payments if total.mode is PaymentMode.CASH]
    movements = list_cash_movements(period)
    previous_close = find_latest_day_close()
    return DayClosePreviewResponse(
        start_date=period.start_date,
        business_date=period.end_date,
        latest_closable_date=periods.find_latest_closable_date(outlet),
        totals=totals,
        sections=build_sales_sections(period, totals),
        previous_counted_cash=previous_close.summary.counted_cash if previous_close else None,
        cash_payments=cash_payments,
        cash_movements=[CashMovementResponse.model_validate(movement) for movement in movements],
        net_cash_flow=cash_payments + sum(movement.signed_amount for movement in movements),
        open_order_count=count_open_orders(outlet),
        offline_devices=list_other_offline_devices(outlet, period),
    )


def close_day(request: CloseDayRequest) -> DayClose:
    """Store the summary, queue its emails and start the next business date."""
    previous_close = find_latest_day_close()
    if previous_close is not None and previous_close.id == request.id:
        return previous_close

    outlet = get_current_outlet()
    preview = preview_day_close(request.business_date)
    day_close = DayClose(
        id=request.id,
        outlet_id=outlet.id,
        number=previous_close.number + 1 if previous_close else 1,
        start_date=preview.start_date,
        business_date=preview.business_date,
        closed_by=get_current_member().id,
        summary=build_summary(outlet, preview, request),
    )
    db.session.add(day_close)
    db.session.add_all(
        PendingSummaryEmail(day_close_id=day_close.id, recipient=owner.email)
        for owner in list_owners(outlet.id)
    )
    outlet.last_closed_business_date = day_close.business_date
    publish_outlet(outlet)
    return day_close


def build_summary(
    outlet: Outlet, preview: DayClosePreviewResponse, request: CloseDayRequest
) -> DaySummary:
    cash = reconcile_cash(preview, request)
    return DaySummary(
        **dict(cash),
        outlet_name=outlet.name,
        currency=outlet.currency,
        utc_offset_minutes=outlet.utc_offset_minutes,
        closed_by_name=get_current_member().display_name,
        totals=preview.totals,
        sections=[*preview.sections, build_cash_section(preview, cash)],
        notes=build_notes(preview, request),
    )


def reconcile_cash(preview: DayClosePreviewResponse, request: CloseDayRequest) -> CashCount:
    expected_cash = request.opening_cash + preview.net_cash_flow
    check_expected_total(expected_cash, request.expected_cash)
    return CashCount(
        opening_cash=request.opening_cash,
        expected_cash=expected_cash,
        counted_cash=request.counted_cash,
        cash_difference=request.counted_cash - expected_cash,
    )


def count_open_orders(outlet: Outlet) -> int:
    query = select(func.count(Order.id)).where(
        Order.outlet_id == outlet.id, Order.status.in_(ACTIVE_STATUSES), Order.lines.any()
    )
    return db.session.scalars(query).one()


def list_other_offline_devices(outlet: Outlet, period: ReportScope) -> list[OfflineDeviceResponse]:
    """Return the devices that went offline on or after the period's last date."""
    day_start = datetime.combine(
        period.end_date, time(outlet.day_start_hour), ZoneInfo(outlet.time_zone)
    )
    return [
        OfflineDeviceResponse.model_validate(device)
        for device in list_offline_devices(outlet.id, since=day_start)
        if device.device_id != get_current_device_id()
    ]
