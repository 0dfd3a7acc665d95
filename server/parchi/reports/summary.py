"""The sales totals and averages of one business date."""

from datetime import date

from sqlalchemy import func

from parchi.billing.ledger import get_sales_totals
from parchi.billing.models import Sale
from parchi.extensions import db
from parchi.money import ZERO, round_money
from parchi.outlets.access import get_current_outlet
from parchi.outlets.numbering import get_calendar_business_date
from parchi.reports.duration_reports import KITCHEN_TIME, TABLE_TURNOVER
from parchi.reports.queries import ReportScope, get_totals
from parchi.reports.sales_reports import select_sales
from parchi.reports.schemas import HourlySales, SalesSummaryResponse

HOURS_PER_DAY = 24


def get_sales_summary(business_date: date | None) -> SalesSummaryResponse:
    outlet = get_current_outlet()
    business_date = business_date or get_calendar_business_date(outlet)
    scope = ReportScope(outlet.id, business_date, business_date)
    totals = get_sales_totals(*scope)
    return SalesSummaryResponse(
        **dict(totals),
        business_date=business_date,
        average_bill=round_money(totals.sales / totals.bill_count) if totals.bill_count else ZERO,
        hourly_sales=list_hourly_sales(scope, outlet.day_start_hour),
        table_turnover_seconds=get_totals(TABLE_TURNOVER, scope)["average"],
        kitchen_time_seconds=get_totals(KITCHEN_TIME, scope)["average"],
    )


def list_hourly_sales(scope: ReportScope, day_start_hour: int) -> list[HourlySales]:
    query = (
        select_sales(scope)
        .with_only_columns(Sale.local_hour, func.sum(Sale.total))
        .group_by(Sale.local_hour)
    )
    sales_by_hour = dict(db.session.execute(query).all())
    if not sales_by_hour:
        return []
    day_hours = [*range(day_start_hour, HOURS_PER_DAY), *range(day_start_hour)]
    indexes = [day_hours.index(hour) for hour in sales_by_hour]
    return [
        HourlySales(hour=hour, net_sales=sales_by_hour.get(hour, ZERO))
        for hour in day_hours[min(indexes) : max(indexes) + 1]
    ]
