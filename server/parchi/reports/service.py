from flask import Response

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.outlets.access import get_current_outlet
from parchi.outlets.numbering import get_calendar_business_date
from parchi.reports import adjustment_reports, duration_reports, sales_reports
from parchi.reports.queries import ReportScope, generate_export_rows, get_totals, list_rows
from parchi.reports.schemas import (
    DateRangeQuery,
    ReportColumn,
    ReportName,
    ReportQuery,
    ReportResponse,
)
from parchi.spreadsheets import create_csv_response

REPORTS_BY_NAME = {
    ReportName.SALES_BY_DAY: sales_reports.SALES_BY_DAY,
    ReportName.SALES_BY_ITEM: sales_reports.SALES_BY_ITEM,
    ReportName.SALES_BY_CATEGORY: sales_reports.SALES_BY_CATEGORY,
    ReportName.SALES_BY_WAITER: sales_reports.SALES_BY_WAITER,
    ReportName.PAYMENTS: sales_reports.PAYMENTS,
    ReportName.TAXES: sales_reports.TAXES,
    ReportName.DISCOUNTS: adjustment_reports.DISCOUNTS,
    ReportName.CANCELLATIONS: adjustment_reports.CANCELLATIONS,
    ReportName.VOIDS: adjustment_reports.VOIDS,
    ReportName.TABLE_TURNOVER: duration_reports.TABLE_TURNOVER,
    ReportName.KITCHEN_TIME: duration_reports.KITCHEN_TIME,
}


def create_scope(query: DateRangeQuery) -> ReportScope:
    outlet = get_current_outlet()
    end_date = query.end_date or get_calendar_business_date(outlet)
    start_date = query.start_date or end_date
    if start_date > end_date:
        message = f"start_date={start_date} is after end_date={end_date}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="startDate")
    return ReportScope(outlet.id, start_date, end_date)


def get_report(name: ReportName, query: ReportQuery) -> ReportResponse:
    """Return one page of a report. The cursor is a row offset."""
    report = REPORTS_BY_NAME[name]
    scope = create_scope(query)
    offset = int(query.cursor or 0)
    rows = list_rows(report, scope, offset=offset, limit=query.limit + 1)
    return ReportResponse(
        columns=[ReportColumn.model_validate(column) for column in report.columns],
        items=rows[: query.limit],
        next_cursor=str(offset + query.limit) if len(rows) > query.limit else None,
        totals=get_totals(report, scope),
    )


def export_report(name: ReportName, query: DateRangeQuery) -> Response:
    scope = create_scope(query)
    rows = generate_export_rows(REPORTS_BY_NAME[name], scope)
    return create_csv_response(f"{name}_{scope.start_date}_{scope.end_date}.csv", rows)
