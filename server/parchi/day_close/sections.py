"""The rows and notes of a day's summary, in the words that the owner reads."""

from decimal import Decimal

from parchi.billing.schemas import SalesTotalsResponse
from parchi.day_close.schemas import (
    CashCount,
    CloseDayRequest,
    DayClosePreviewResponse,
    SummaryRow,
    SummarySection,
)
from parchi.reports.adjustment_reports import CANCELLATIONS, VOIDS
from parchi.reports.queries import ReportScope, get_totals, list_rows
from parchi.reports.sales_reports import PAYMENT_MODE_TITLES, SALES_BY_DAY, TAXES


def build_sales_sections(period: ReportScope, totals: SalesTotalsResponse) -> list[SummarySection]:
    sales = get_totals(SALES_BY_DAY, period)
    sections = [
        build_sales_section(totals),
        build_payments_section(totals),
        build_tax_section(period, sales["roundOff"]),
        build_uncollected_section(period, sales["discount"]),
    ]
    return [section for section in sections if section.rows]


def build_sales_section(totals: SalesTotalsResponse) -> SummarySection:
    rows = [create_row(format_count(totals.bill_count, "bill"), totals.sales)]
    if totals.refund_count:
        rows.append(create_row(format_count(totals.refund_count, "refund"), -totals.refunds))
    rows.append(create_row("Net sales", totals.net_sales, is_total=True))
    return SummarySection(title="Sales", rows=rows)


def build_payments_section(totals: SalesTotalsResponse) -> SummarySection:
    rows = [create_row(PAYMENT_MODE_TITLES[total.mode], total.amount) for total in totals.payments]
    return SummarySection(title="Payments", rows=rows)


def build_tax_section(period: ReportScope, round_off: Decimal) -> SummarySection:
    taxes = list_rows(TAXES, period)
    rows = [create_row(f"{tax['name']} {tax['rate']}%", tax["tax"]) for tax in taxes]
    rows.append(create_row("Round-off", round_off))
    return SummarySection(title="Included in sales", rows=[row for row in rows if row.amount])


def build_uncollected_section(period: ReportScope, discount: Decimal) -> SummarySection:
    voids = get_totals(VOIDS, period)
    rows = [
        create_row("Discounts", discount),
        create_row("Cancelled items", get_totals(CANCELLATIONS, period)["amount"]),
        create_row("Voided after payment", voids["afterPayment"]),
        create_row("Written off", voids["writtenOff"]),
    ]
    return SummarySection(title="Not collected", rows=[row for row in rows if row.amount])


def build_cash_section(preview: DayClosePreviewResponse, cash: CashCount) -> SummarySection:
    rows = [
        create_row("Opening cash", cash.opening_cash),
        create_row("Cash from bills", preview.cash_payments),
        *(
            create_row(f"Cash {movement.direction}: {movement.reason}", movement.signed_amount)
            for movement in preview.cash_movements
        ),
        create_row("Expected cash", cash.expected_cash, is_total=True),
        create_row("Counted cash", cash.counted_cash),
        create_difference_row(cash.cash_difference),
    ]
    return SummarySection(title="Cash drawer", rows=rows)


def create_difference_row(cash_difference: Decimal) -> SummaryRow:
    if cash_difference == 0:
        return create_row("Difference", cash_difference, is_total=True)
    label = "Short by" if cash_difference < 0 else "Over by"
    return create_row(label, abs(cash_difference), is_total=True)


def build_notes(preview: DayClosePreviewResponse, request: CloseDayRequest) -> list[str]:
    notes = [request.note] if request.note else []
    if preview.previous_counted_cash not in (None, request.opening_cash):
        notes.append(f"The previous close counted {preview.previous_counted_cash} in cash.")
    if preview.open_order_count:
        notes.append(f"Not included: {format_count(preview.open_order_count, 'open order')}.")
    if preview.offline_devices:
        names = sorted({device.display_name for device in preview.offline_devices})
        notes.append(f"Offline at closing: {', '.join(names)}.")
    return notes


def create_row(label: str, amount: Decimal, *, is_total: bool = False) -> SummaryRow:
    return SummaryRow(label=label, amount=amount, is_total=is_total)


def format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"
