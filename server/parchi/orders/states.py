"""Order status transitions and the table state that follows from them."""

from typing import Literal

from blinker import Signal

from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.orders.models import Order
from parchi.orders.queries import list_table_orders
from parchi.orders.schemas import OrderResponse, OrderStatus
from parchi.outlets.events import get_write_cursor, publish_record
from parchi.outlets.write_log import EventType
from parchi.tables.events import publish_table
from parchi.tables.models import Table
from parchi.tables.schemas import TableState

billed_order_changed = Signal("Sent with a billed order that is changing. Billing voids its bill.")


def publish_order(order: Order) -> None:
    publish_record(EventType.ORDER_UPDATED, order, OrderResponse)


def check_order_active(order: Order) -> None:
    if not order.is_active:
        message = f"order_id={order.id} has status={order.status}"
        raise ConflictError(ErrorCode.ORDER_CLOSED, message, {"orderId": order.id})


def check_base_cursor(record: Order | Table, base_cursor: int | None) -> None:
    """Refuse a queued write that was made before the order or table was billed or closed."""
    if base_cursor is not None and base_cursor < record.min_base_cursor:
        message = (
            f"base_cursor={base_cursor} precedes cursor={record.min_base_cursor},"
            " at which the order was billed or closed"
        )
        raise ConflictError(ErrorCode.STALE_WRITE, message)


def begin_order_change(order: Order, base_cursor: int | None) -> None:
    """Check that the order's lines may change, reopen it if it is billed, and publish it."""
    check_order_active(order)
    check_base_cursor(order, base_cursor)
    if order.status is OrderStatus.BILLED:
        billed_order_changed.send(order)
        reopen_order(order)
    publish_order(order)


def reopen_order(order: Order) -> None:
    order.status = OrderStatus.OPEN
    publish_order(order)
    refresh_table_state(order.table)


def mark_order_billed(order: Order) -> None:
    order.status = OrderStatus.BILLED
    publish_order(order)
    refresh_table_state(order.table)
    invalidate_queued_writes(order)


def close_order(order: Order, status: Literal[OrderStatus.SETTLED, OrderStatus.CANCELLED]) -> None:
    order.status = status
    order.closed_at = get_current_time()
    publish_order(order)
    refresh_table_state(order.table)
    invalidate_queued_writes(order)


def invalidate_queued_writes(order: Order) -> None:
    order.min_base_cursor = get_write_cursor()
    if order.table is not None:
        order.table.min_base_cursor = order.min_base_cursor


def refresh_table_state(table: Table | None) -> None:
    """Derive the table's state from its active orders. An order without lines leaves it free."""
    if table is None:
        return
    statuses = {order.status for order in list_table_orders(table.id) if order.lines}
    if OrderStatus.OPEN in statuses:
        set_table_state(table, TableState.OCCUPIED)
    else:
        set_table_state(table, TableState.BILLED if statuses else TableState.FREE)


def set_table_state(table: Table, state: TableState) -> None:
    if table.state is not state:
        table.state = state
        publish_table(table)
