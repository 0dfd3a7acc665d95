from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlalchemy.orm import joinedload, selectinload

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.orders.models import ACTIVE_STATUSES, Order
from parchi.outlets.access import create_not_found_error, select_outlet_records

EMPTY_ORDER_LIFETIME = timedelta(hours=12)

ORDER_QUERY = (
    select_outlet_records(Order)
    .where(Order.id == bindparam("order_id"))
    .options(joinedload(Order.lines), joinedload(Order.table))
)
ACTIVE_ORDERS_QUERY = select_outlet_records(Order).where(Order.status.in_(ACTIVE_STATUSES))
LISTED_ORDERS_QUERY = ACTIVE_ORDERS_QUERY.order_by(Order.opened_at).options(
    selectinload(Order.lines)
)
TABLE_ORDERS_QUERY = ACTIVE_ORDERS_QUERY.where(Order.table_id == bindparam("table_id"))


def find_order(order_id: UUID) -> Order | None:
    """Return the order with its lines and table. An alias resolves to the order it joined."""
    order = db.session.scalars(ORDER_QUERY, {"order_id": order_id}).unique().one_or_none()
    if order is not None and order.merged_into_order_id is not None:
        return find_order(order.merged_into_order_id)
    return order


def get_order(order_id: UUID) -> Order:
    order = find_order(order_id)
    if order is None:
        raise create_not_found_error(Order, order_id)
    return order


def list_active_orders() -> list[Order]:
    """Return the open and billed orders, except those that were left without lines long ago."""
    orders = db.session.scalars(LISTED_ORDERS_QUERY)
    cutoff_time = get_current_time() - EMPTY_ORDER_LIFETIME
    return [order for order in orders if order.lines or order.opened_at > cutoff_time]


def list_table_orders(table_id: UUID) -> list[Order]:
    """Return the table's active orders: its main order and the parts split from it."""
    orders = db.session.scalars(TABLE_ORDERS_QUERY, {"table_id": table_id})
    # The current write may have closed one of them without flushing it yet.
    return [order for order in orders if order.is_active]


def find_main_table_order(table_id: UUID) -> Order | None:
    orders = list_table_orders(table_id)
    return next((order for order in orders if order.parent_order_id is None), None)
