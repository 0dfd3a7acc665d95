"""Creates, changes, divides and deletes order lines."""

from collections.abc import Sequence
from dataclasses import replace
from enum import Enum, auto
from uuid import UUID, uuid4

from sqlalchemy import bindparam, select

from parchi import limits
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.menu.models import MenuItem
from parchi.orders import menu_rules
from parchi.orders.models import Order, OrderLine
from parchi.orders.schemas import LineOption, LineRequest
from parchi.orders.states import set_table_state
from parchi.outlets.access import (
    create_not_found_error,
    get_current_device_id,
    get_current_member,
)
from parchi.outlets.events import get_write_cursor
from parchi.record_rules import check_record_count
from parchi.tables.models import Table
from parchi.tables.schemas import TableState

OUTLET_LINES_QUERY = (
    select(OrderLine)
    .join(Order)
    .where(Order.outlet_id == bindparam("outlet_id"), OrderLine.id.in_(bindparam("line_ids")))
)


class SavePurpose(Enum):
    EDIT = auto()
    SEND = auto()
    # The dishes may already be cooked, so the current menu cannot refuse them.
    RECORD_OFFLINE_SEND = auto()


def find_lines(order: Order, line_ids: Sequence[UUID]) -> dict[UUID, OrderLine]:
    """Return the lines that exist, including any that moved to another order of the outlet."""
    lines = {line.id: line for line in order.lines if line.id in line_ids}
    other_ids = [line_id for line_id in line_ids if line_id not in lines]
    if other_ids:
        parameters = {"outlet_id": order.outlet_id, "line_ids": other_ids}
        lines.update({line.id: line for line in db.session.scalars(OUTLET_LINES_QUERY, parameters)})
    return lines


def get_active_line(order: Order, line_id: UUID) -> OrderLine:
    line = find_lines(order, [line_id]).get(line_id)
    if line is None:
        raise create_not_found_error(OrderLine, line_id)
    check_line_in_order(line, order)
    if line.cancelled:
        message = f"line_id={line.id} is already cancelled"
        raise ConflictError(ErrorCode.LINE_ALREADY_CANCELLED, message, {"lineIds": [line.id]})
    return line


def save_lines(
    order: Order, requests: Sequence[LineRequest], purpose: SavePurpose
) -> list[OrderLine]:
    """Create or replace the order's unsent lines, and return them in request order."""
    if not requests:
        return []
    lines = find_lines(order, [request.id for request in requests])
    check_lines_unsent(list(lines.values()))
    for request in requests:
        if request.id in lines:
            check_line_in_order(lines[request.id], order)
            check_line_version(lines[request.id], request.expected_version)
        elif request.expected_version is not None:
            message = f"line_id={request.id} was deleted after version={request.expected_version}"
            raise ConflictError(ErrorCode.VERSION_CONFLICT, message, {"lineIds": [request.id]})

    items = menu_rules.load_menu_items(requests)
    groups = menu_rules.load_option_groups(requests, items)
    checked_requests = [
        request for request in requests if needs_menu_check(request, lines.get(request.id), purpose)
    ]
    menu_rules.check_items_available(checked_requests, items)
    for request in checked_requests:
        menu_rules.check_option_choices(request, items[request.menu_item_id], groups)

    saved_lines = [
        save_line(
            order,
            lines.get(request.id),
            request,
            items[request.menu_item_id],
            menu_rules.resolve_options(request, groups),
        )
        for request in requests
    ]
    attach_lines(order, [line for line in saved_lines if line.id not in lines])
    return saved_lines


def needs_menu_check(request: LineRequest, line: OrderLine | None, purpose: SavePurpose) -> bool:
    """An edit may reduce a line or change its note after the item has sold out."""
    if purpose is SavePurpose.EDIT:
        return line is None or not has_same_dish(line, request) or request.qty > line.qty
    return purpose is SavePurpose.SEND


def has_same_dish(line: OrderLine, request: LineRequest) -> bool:
    option_ids = {option.id for option in line.options}
    return line.menu_item_id == request.menu_item_id and option_ids == set(request.option_ids)


def save_line(
    order: Order,
    line: OrderLine | None,
    request: LineRequest,
    item: MenuItem,
    options: list[LineOption],
) -> OrderLine:
    """Apply `request` to `line` or to a new line. An unchanged dish keeps its price snapshot."""
    unit_price = item.price + sum(option.price for option in options)
    if line is None:
        line = OrderLine(
            id=request.id,
            order_id=order.id,
            device_id=get_current_device_id(),
            menu_item_id=item.id,
            name_snapshot=item.name,
            price_snapshot=unit_price,
            options=options,
            qty=request.qty,
        )
    elif not has_same_dish(line, request):
        line.menu_item_id = item.id
        line.name_snapshot = item.name
        line.price_snapshot = unit_price
        line.options = options
    line.qty = request.qty
    line.note = request.note
    line.held = request.held
    line.version = get_write_cursor()
    if not item.was_ordered:
        item.was_ordered = True
    return line


def attach_lines(order: Order, lines: Sequence[OrderLine]) -> None:
    """Append `lines` to an open order. Its first line starts the order and occupies the table."""
    if not lines:
        return
    check_record_count(len(order.lines) + len(lines), limits.MAX_LINES_PER_ORDER, field="lines")
    if not order.lines:
        member = get_current_member()
        order.opened_at = get_current_time()
        order.waiter_id, order.waiter_name = member.id, member.display_name
    if order.table is not None:
        check_table_not_deleted(order.table)
        set_table_state(order.table, TableState.OCCUPIED)
    for line in lines:
        append_line(order, line)


def append_line(order: Order, line: OrderLine) -> None:
    line.order_id = order.id
    line.sort_order = order.lines[-1].sort_order + 1 if order.lines else 0
    line.version = get_write_cursor()
    order.lines.append(line)


def take_quantity(order: Order, line: OrderLine, qty: int) -> OrderLine:
    """Return `line` if `qty` is all of it. Otherwise divide it and return the new part."""
    if qty > line.qty:
        message = f"qty={qty} exceeds qty={line.qty} of line_id={line.id}"
        raise ConflictError(ErrorCode.QTY_EXCEEDS_LINE, message, {"lineIds": [line.id]})
    line.version = get_write_cursor()
    if qty == line.qty:
        return line
    # A queued write from the device that owns an unsent line would restore its full quantity.
    check_line_sent(line)
    line.qty -= qty
    part = replace(line, id=uuid4(), qty=qty)
    append_line(order, part)
    return part


def check_table_not_deleted(table: Table) -> None:
    if table.deleted:
        raise ConflictError(ErrorCode.TABLE_DELETED, f"table_id={table.id} was deleted")


def check_line_sent(line: OrderLine) -> None:
    if not line.is_sent:
        message = f"line_id={line.id} has not been sent"
        raise ConflictError(ErrorCode.LINE_NOT_SENT, message, {"lineIds": [line.id]})


def check_lines_unsent(lines: Sequence[OrderLine]) -> None:
    sent_ids = [str(line.id) for line in lines if line.is_sent]
    if sent_ids:
        message = f"line_ids={sent_ids} are already sent"
        raise ConflictError(ErrorCode.LINE_ALREADY_SENT, message, {"lineIds": sent_ids})


def check_line_in_order(line: OrderLine, order: Order) -> None:
    if line.order_id != order.id:
        message = f"line_id={line.id} belongs to order_id={line.order_id}"
        details = {"lineIds": [line.id], "orderId": line.order_id}
        raise ConflictError(ErrorCode.LINE_MOVED, message, details)


def check_line_version(line: OrderLine, expected_version: int | None) -> None:
    if expected_version is not None and expected_version != line.version:
        message = f"expected_version={expected_version} differs from version={line.version}"
        raise ConflictError(ErrorCode.VERSION_CONFLICT, message, {"lineIds": [line.id]})
