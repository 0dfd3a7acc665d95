"""The sales ledger, which defines the sales and payments of a business date.

A settled bill has entries on its business date. Voiding it removes them or, if that date is
closed, adds negative entries on the current date. So the sums of a closed date never change.
"""

from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import TypedDict
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ColumnElement, and_, delete, func, select

from parchi.billing.models import Bill, LedgerEntry, Payment, Sale, SaleLine, SaleTax
from parchi.billing.schemas import PaymentMode, PaymentTotal, SalesTotalsResponse
from parchi.extensions import db
from parchi.money import ZERO
from parchi.orders.models import Order
from parchi.outlets.models import Outlet
from parchi.outlets.numbering import get_business_date


class EntryKey(TypedDict):
    outlet_id: UUID
    bill_id: UUID
    business_date: date
    is_refund: bool


def get_adjustment_date(bill: Bill, outlet: Outlet) -> date:
    """Return the business date on which a void or a correction of a settled bill counts."""
    last_closed_date = outlet.last_closed_business_date
    if last_closed_date is not None and bill.business_date <= last_closed_date:
        return get_business_date(outlet)
    return bill.business_date


def create_ledger_entries(
    bill: Bill, order: Order, outlet: Outlet, recorded_at: datetime
) -> list[LedgerEntry]:
    """Return the entries of the bill's refund if it has one, and otherwise of its settlement."""
    is_refund = bill.refund_business_date is not None
    sign = -1 if is_refund else 1
    key = EntryKey(
        outlet_id=bill.outlet_id,
        bill_id=bill.id,
        business_date=bill.refund_business_date or bill.business_date,
        is_refund=is_refund,
    )
    duration_seconds = (recorded_at - order.opened_at) // timedelta(seconds=1)
    sale = Sale(
        **key,
        local_hour=recorded_at.astimezone(ZoneInfo(outlet.time_zone)).hour,
        waiter_id=order.waiter_id,
        waiter_name=order.waiter_name,
        order_type=order.type,
        order_duration_seconds=None if is_refund else duration_seconds,
        subtotal=sign * bill.subtotal,
        discount=sign * bill.discount,
        taxable_amount=sign * bill.taxable_amount,
        tax=sign * bill.tax,
        round_off=sign * bill.round_off,
        total=sign * bill.total,
    )
    lines = [
        SaleLine(
            **key,
            menu_item_id=line.menu_item_id,
            name=line.name,
            category_name=line.category_name,
            qty=sign * line.qty,
            amount=sign * line.amount,
        )
        for line in bill.lines
    ]
    taxes = [
        SaleTax(
            **key,
            name=tax.name,
            rate=tax.rate,
            taxable_amount=sign * tax.taxable_amount,
            amount=sign * tax.amount,
        )
        for tax in bill.taxes
    ]
    return [sale, *lines, *taxes]


def delete_ledger_entries(bill: Bill) -> None:
    for model in (Sale, SaleLine, SaleTax):
        # The date range selects the index; bill_id has none.
        date_range = match_date_range(model, bill.outlet_id, bill.business_date, bill.business_date)
        db.session.execute(delete(model).where(date_range, model.bill_id == bill.id))


def match_date_range(
    model: type[LedgerEntry], outlet_id: UUID, start_date: date, end_date: date
) -> ColumnElement[bool]:
    """Return the condition for an outlet's entries from `start_date` to `end_date` inclusive."""
    return and_(model.outlet_id == outlet_id, model.business_date.between(start_date, end_date))


def get_sales_totals(outlet_id: UUID, start_date: date, end_date: date) -> SalesTotalsResponse:
    query = select(
        func.count().filter(~Sale.is_refund),
        func.coalesce(func.sum(Sale.total).filter(~Sale.is_refund), ZERO),
        func.count().filter(Sale.is_refund),
        func.coalesce(func.sum(-Sale.total).filter(Sale.is_refund), ZERO),
    ).where(match_date_range(Sale, outlet_id, start_date, end_date))
    bill_count, sales, refund_count, refunds = db.session.execute(query).one()

    credits = sum_payments(outlet_id, Payment.business_date.between(start_date, end_date))
    debits = sum_payments(outlet_id, Payment.reversal_business_date.between(start_date, end_date))
    return SalesTotalsResponse(
        bill_count=bill_count,
        sales=sales,
        refund_count=refund_count,
        refunds=refunds,
        net_sales=sales - refunds,
        payments=[
            PaymentTotal(mode=mode, amount=credits.get(mode, ZERO) - debits.get(mode, ZERO))
            for mode in PaymentMode
        ],
    )


def sum_payments(outlet_id: UUID, condition: ColumnElement[bool]) -> dict[PaymentMode, Decimal]:
    query = (
        select(Payment.mode, func.sum(Payment.amount))
        .where(Payment.outlet_id == outlet_id, condition)
        .group_by(Payment.mode)
    )
    return dict(db.session.execute(query).all())
