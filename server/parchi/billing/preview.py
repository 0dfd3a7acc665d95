"""Prices an order with the outlet's current tax settings."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import bindparam, select

from parchi.billing.calculation import (
    TaxableLine,
    TaxSettings,
    calculate_bill,
    calculate_percentage,
)
from parchi.billing.schemas import BillLine, BillPreviewQuery, BillPreviewResponse
from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.extensions import db
from parchi.menu.models import Category, MenuItem
from parchi.orders.models import Order, OrderLine
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.models import Outlet
from parchi.outlets.roles import Role

ITEM_CATEGORIES_QUERY = (
    select(MenuItem.id, Category)
    .join(Category, Category.id == MenuItem.category_id)
    .where(MenuItem.id.in_(bindparam("item_ids")))
)


def preview_bill(order: Order, query: BillPreviewQuery) -> BillPreviewResponse:
    """Return the amounts of the order's lines that are not cancelled, whether sent or not."""
    parameters = {"item_ids": [line.menu_item_id for line in order.active_lines]}
    category_by_item_id = dict(db.session.execute(ITEM_CATEGORIES_QUERY, parameters).all())
    lines = [
        create_taxable_line(group, category_by_item_id[group[0].menu_item_id])
        for group in group_identical_lines(order.active_lines)
    ]
    preview = calculate_bill(
        lines,
        get_tax_settings(get_current_outlet()),
        discount_amount=query.discount_amount,
        discount_percent=query.discount_percent,
    )
    check_discount_limit(preview)
    return preview


def get_tax_settings(outlet: Outlet) -> TaxSettings:
    return TaxSettings(
        tax_rate=outlet.tax_rate,
        has_gstin=outlet.gstin is not None,
        prices_include_tax=outlet.prices_include_tax,
        round_total=outlet.round_total,
        is_bill_of_supply=outlet.is_bill_of_supply,
    )


def group_identical_lines(lines: Sequence[OrderLine]) -> list[list[OrderLine]]:
    """Group the lines that differ only in their KOT or note, which a bill does not show."""
    groups: dict[tuple[UUID, str, Decimal, frozenset[UUID]], list[OrderLine]] = {}
    for line in lines:
        option_ids = frozenset(option.id for option in line.options)
        key = (line.menu_item_id, line.name_snapshot, line.price_snapshot, option_ids)
        groups.setdefault(key, []).append(line)
    return list(groups.values())


def create_taxable_line(identical_lines: Sequence[OrderLine], category: Category) -> TaxableLine:
    first_line = identical_lines[0]
    qty = sum(line.qty for line in identical_lines)
    bill_line = BillLine(
        menu_item_id=first_line.menu_item_id,
        category_name=category.name,
        name=first_line.name_snapshot,
        option_names=[option.name for option in first_line.options],
        qty=qty,
        unit_price=first_line.price_snapshot,
        amount=first_line.price_snapshot * qty,
    )
    return TaxableLine(bill_line, category.tax_name, category.tax_rate)


def check_discount_limit(preview: BillPreviewResponse) -> None:
    limit_percent = get_current_outlet().staff_discount_limit_percent
    if limit_percent is None or get_current_member().role is Role.OWNER:
        return
    max_discount = calculate_percentage(preview.subtotal, limit_percent)
    if preview.discount > max_discount:
        raise InvalidInputError(
            ErrorCode.DISCOUNT_LIMIT_EXCEEDED,
            f"discount={preview.discount} exceeds max_discount={max_discount} for staff",
            field="discountAmount" if preview.discount_percent is None else "discountPercent",
            details={"limitPercent": limit_percent, "maxDiscount": max_discount},
        )
