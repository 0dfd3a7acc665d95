from uuid import UUID

from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError, InvalidInputError
from parchi.extensions import db
from parchi.orders import lines, states
from parchi.orders.lines import SavePurpose
from parchi.orders.models import Order
from parchi.orders.queries import find_main_table_order, find_order, get_order
from parchi.orders.schemas import (
    CreateOrderRequest,
    DeleteLineQuery,
    LineRequest,
    OrderStatus,
    OrderType,
    SaveLineRequest,
)
from parchi.outlets.access import (
    create_not_found_error,
    find_outlet_record,
    get_current_device_id,
    get_current_member,
    get_current_outlet,
)
from parchi.outlets.numbering import allocate_token_number
from parchi.tables.models import Table


def create_order(request: CreateOrderRequest) -> Order:
    """Open an order, or add the lines to the table's active order and alias `request.id` to it."""
    order = find_order(request.id)
    if order is None:
        order = open_order(request)
        new_lines = request.lines
    else:
        # A repeated request adds only the lines that it has not added before.
        existing_lines = lines.find_lines(order, [line.id for line in request.lines])
        new_lines = [line for line in request.lines if line.id not in existing_lines]
    if new_lines:
        states.begin_order_change(order, request.base_cursor)
        lines.save_lines(order, new_lines, SavePurpose.EDIT)
    return order


def open_order(request: CreateOrderRequest) -> Order:
    if (request.type is OrderType.DINE_IN) != (request.table_id is not None):
        message = f"table_id={request.table_id} is not valid for type={request.type}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="tableId")
    if request.table_id is None:
        order = add_order(request.id, table=None, customer_name=request.customer_name)
        order.token_number = allocate_token_number(get_current_outlet())
        return order

    table = find_outlet_record(Table, request.table_id)
    if table is None:
        raise create_not_found_error(Table, request.table_id)
    lines.check_table_not_deleted(table)
    states.check_base_cursor(table, request.base_cursor)
    active_order = find_main_table_order(table.id)
    order = add_order(request.id, table=table, customer_name=request.customer_name)
    if active_order is None:
        return order
    alias_order(order, active_order)
    return active_order


def add_order(order_id: UUID, *, table: Table | None, customer_name: str | None = None) -> Order:
    """Add an open order without lines. It is a takeaway when `table` is None."""
    member = get_current_member()
    order = Order(
        id=order_id,
        outlet_id=member.outlet_id,
        type=OrderType.TAKEAWAY if table is None else OrderType.DINE_IN,
        table_id=None if table is None else table.id,
        customer_name=customer_name,
        waiter_id=member.id,
        waiter_name=member.display_name,
    )
    order.table = table
    db.session.add(order)
    states.publish_order(order)
    return order


def alias_order(order: Order, target: Order) -> None:
    """Close `order`, which has no lines, so that its id and its aliases resolve to `target`."""
    order.status = OrderStatus.CANCELLED
    order.closed_at = get_current_time()
    order.merged_into_order_id = target.id
    target.alias_ids = [*target.alias_ids, order.id, *order.alias_ids]
    order.alias_ids = []
    states.publish_order(target)
    states.publish_order(order)


def set_customer_name(order_id: UUID, customer_name: str | None) -> Order:
    order = get_order(order_id)
    states.check_order_active(order)
    order.customer_name = customer_name
    states.publish_order(order)
    return order


def save_line(order_id: UUID, line_id: UUID, request: SaveLineRequest) -> Order:
    order = get_order(order_id)
    states.begin_order_change(order, request.base_cursor)
    line_request = LineRequest.model_validate({**request.model_dump(), "id": line_id})
    lines.save_lines(order, [line_request], SavePurpose.EDIT)
    return order


def delete_line(order_id: UUID, line_id: UUID, query: DeleteLineQuery) -> Order:
    """Delete an unsent line. Deleting a line that no longer exists succeeds."""
    order = get_order(order_id)
    line = lines.find_lines(order, [line_id]).get(line_id)
    if line is None:
        return order
    lines.check_lines_unsent([line])
    lines.check_line_in_order(line, order)
    lines.check_line_version(line, query.expected_version)
    states.begin_order_change(order, query.base_cursor)
    order.lines.remove(line)
    states.refresh_table_state(order.table)
    return order


def cancel_order(order_id: UUID, base_cursor: int | None) -> Order:
    order = get_order(order_id)
    if order.status is OrderStatus.CANCELLED:
        return order
    states.check_order_active(order)
    if any(line.is_sent for line in order.active_lines):
        message = f"order_id={order.id} has sent lines; cancel them first"
        raise ConflictError(ErrorCode.ORDER_HAS_SENT_LINES, message)
    check_no_unseen_lines(order, base_cursor)
    states.close_order(order, OrderStatus.CANCELLED)
    return order


def check_no_unseen_lines(order: Order, base_cursor: int | None) -> None:
    """Refuse to discard a line that another device saved after `base_cursor`."""
    if base_cursor is None:
        return
    for line in order.active_lines:
        if line.version > base_cursor and line.device_id != get_current_device_id():
            message = f"line_id={line.id} was saved after base_cursor={base_cursor}"
            raise ConflictError(ErrorCode.STALE_WRITE, message, {"lineIds": [line.id]})
