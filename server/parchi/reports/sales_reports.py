"""Reports that sum the sales ledger. Every amount is net of refunds."""

from typing import Any

from sqlalchemy import Select, case, func, select, union_all

from parchi.billing.ledger import match_date_range
from parchi.billing.models import Payment, Sale, SaleLine, SaleTax
from parchi.billing.schemas import PaymentMode
from parchi.reports.columns import (
    create_count_column,
    create_date_column,
    create_sum_column,
    create_text_column,
)
from parchi.reports.queries import Column, Report, ReportScope
from parchi.reports.schemas import ReportColumnType

PAYMENT_MODE_TITLES = {PaymentMode.UPI: "UPI", PaymentMode.CARD: "Card", PaymentMode.CASH: "Cash"}

PAYMENT_ENTRIES = union_all(
    select(Payment.outlet_id, Payment.business_date, Payment.mode, Payment.amount),
    select(Payment.outlet_id, Payment.reversal_business_date, Payment.mode, -Payment.amount),
).subquery()

BILL_COUNT = create_count_column("billCount", "Bills", func.count().filter(~Sale.is_refund))
DISCOUNT = create_sum_column("discount", "Discounts", Sale.discount)
NET_SALES = create_sum_column("netSales", "Net sales", Sale.total)
QUANTITY = create_count_column("qty", "Quantity", func.coalesce(func.sum(SaleLine.qty), 0))
ITEM_SALES = create_sum_column("subtotal", "Item sales", SaleLine.amount)
CATEGORY = create_text_column("category", "Category", SaleLine.category_name)


def select_sales(scope: ReportScope) -> Select[Sale]:
    return select(Sale).where(match_date_range(Sale, *scope))


def select_sale_lines(scope: ReportScope) -> Select[SaleLine]:
    return select(SaleLine).where(match_date_range(SaleLine, *scope))


def select_sale_taxes(scope: ReportScope) -> Select[SaleTax]:
    return select(SaleTax).where(match_date_range(SaleTax, *scope))


def select_payment_entries(scope: ReportScope) -> Select[Any]:
    return select(PAYMENT_ENTRIES).where(
        PAYMENT_ENTRIES.c.outlet_id == scope.outlet_id,
        PAYMENT_ENTRIES.c.business_date.between(scope.start_date, scope.end_date),
    )


def create_payment_mode_column(mode: PaymentMode) -> Column:
    amount = case((PAYMENT_ENTRIES.c.mode == mode, PAYMENT_ENTRIES.c.amount))
    return create_sum_column(mode.value, PAYMENT_MODE_TITLES[mode], amount)


SALES_BY_DAY = Report(
    select_sales,
    columns=[
        create_date_column(Sale.business_date),
        BILL_COUNT,
        create_sum_column("subtotal", "Item sales", Sale.subtotal),
        DISCOUNT,
        create_sum_column("taxableAmount", "Taxable value", Sale.taxable_amount),
        create_sum_column("tax", "Tax", Sale.tax),
        create_sum_column("roundOff", "Round-off", Sale.round_off),
        create_sum_column("refunds", "Refunds deducted", case((Sale.is_refund, -Sale.total))),
        NET_SALES,
    ],
    group_by=[Sale.business_date],
    order_by=[Sale.business_date.desc()],
)

SALES_BY_ITEM = Report(
    select_sale_lines,
    columns=[create_text_column("item", "Item", SaleLine.name), CATEGORY, QUANTITY, ITEM_SALES],
    group_by=[SaleLine.name, SaleLine.category_name],
    order_by=[ITEM_SALES.value.desc(), SaleLine.name, SaleLine.category_name],
)

SALES_BY_CATEGORY = Report(
    select_sale_lines,
    columns=[CATEGORY, QUANTITY, ITEM_SALES],
    group_by=[SaleLine.category_name],
    order_by=[ITEM_SALES.value.desc(), SaleLine.category_name],
)

SALES_BY_WAITER = Report(
    select_sales,
    columns=[
        create_text_column("waiter", "Waiter", Sale.waiter_name),
        BILL_COUNT,
        DISCOUNT,
        NET_SALES,
    ],
    group_by=[Sale.waiter_id, Sale.waiter_name],
    order_by=[NET_SALES.value.desc(), Sale.waiter_name, Sale.waiter_id],
)

PAYMENTS = Report(
    select_payment_entries,
    columns=[
        create_date_column(PAYMENT_ENTRIES.c.business_date),
        *(create_payment_mode_column(mode) for mode in PaymentMode),
        create_sum_column("amount", "Collected", PAYMENT_ENTRIES.c.amount),
    ],
    group_by=[PAYMENT_ENTRIES.c.business_date],
    order_by=[PAYMENT_ENTRIES.c.business_date.desc()],
)

TAXES = Report(
    select_sale_taxes,
    columns=[
        create_text_column("name", "Tax", SaleTax.name),
        Column("rate", "Rate", ReportColumnType.PERCENT, func.trim_scale(SaleTax.rate)),
        # CGST and SGST share a taxable value, so a total would count it twice.
        Column(
            "taxableAmount",
            "Taxable value",
            ReportColumnType.MONEY,
            func.sum(SaleTax.taxable_amount),
        ),
        create_sum_column("tax", "Tax collected", SaleTax.amount),
    ],
    group_by=[SaleTax.name, SaleTax.rate],
    order_by=[SaleTax.rate, SaleTax.name],
)
