"""Moves, merges and splits orders. Sent lines stay sent, so nothing is cooked again."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError, InvalidInputError
from parchi.extensions import db
from parchi.kots.board import publish_kot, refresh_card
from parchi.kots.models import Kot
from parchi.orders import states
from parchi.orders.lines import attach_lines, get_active_line, take_quantity
from parchi.orders.models import Order, OrderLine
from parchi.orders.queries import find_main_table_order, find_order, get_order
from parchi.orders.schemas import OrderType
from parchi.orders.service import add_order, alias_order
from parchi.outlets.access import get_outlet_record, select_outlet_records
from parchi.outlets.events import get_write_cursor
from parchi.tables.models import Table
from parchi.tables.schemas import TableState
from parchi.transfers.schemas import (
    LineSelection,
    MoveLinesRequest,
    MoveOrderRequest,
    SplitOrderRequest,
)


def move_order(order_id: UUID, request: MoveOrderRequest) -> Order:
    """Move an order to a table, and return the order that now holds its lines."""
    order = get_order(order_id)
    states.check_order_active(order)
    states.check_base_cursor(order, request.base_cursor)
    if order.table_id == request.table_id and order.parent_order_id is None:
        return order
    if not order.lines:
        raise ConflictError(ErrorCode.ORDER_EMPTY, f"order_id={order.id} has no lines to move")

    source_table = order.table
    table = reserve_destination_table(request)
    target = find_main_table_order(table.id)
    lines = list(order.lines)
    if target is not None and target.lines:
        merge_order(order, target, request.base_cursor)
    else:
        if target is not None:
            alias_order(target, order)
            # Writes that were queued for the replaced order belong to another party.
            order.min_base_cursor = get_write_cursor()
        relocate_order(order, table)
        target = order

    if source_table is not None and source_table is not table:
        source_table.min_base_cursor = get_write_cursor()
    db.session.flush()
    states.refresh_table_state(source_table)
    states.refresh_table_state(table)
    move_cards(order, target)
    refresh_cards(lines)
    return target


def move_lines(order_id: UUID, request: MoveLinesRequest) -> Order:
    """Move the selected quantities to a table, and return that table's order."""
    order = get_order(order_id)
    if is_whole_order(order, request.lines):
        return move_order(order_id, request)
    table = reserve_destination_table(request)
    target = find_main_table_order(table.id) or add_order(uuid4(), table=table)
    if target is order:
        message = f"order_id={order.id} is already on table_id={table.id}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="tableId")
    transfer_selection(order, target, request.lines, request.base_cursor)
    return target


def split_order(order_id: UUID, request: SplitOrderRequest) -> Order:
    """Move the selected quantities to a child order on the same table, and return the child."""
    order = get_order(order_id)
    if find_order(request.id) is not None:
        raise ConflictError(ErrorCode.DUPLICATE_ID, f"order_id={request.id} already exists")
    if is_whole_order(order, request.lines):
        message = f"a split must leave at least one line in order_id={order.id}"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="lines")

    child = add_order(request.id, table=order.table, customer_name=order.customer_name)
    child.parent_order_id = order.parent_order_id or order.id
    child.token_number = order.token_number
    transfer_selection(order, child, request.lines, request.base_cursor)
    return child


def reserve_destination_table(request: MoveOrderRequest) -> Table:
    table = get_outlet_record(Table, request.table_id)
    states.check_base_cursor(table, request.base_cursor)
    if table.state is not TableState.FREE and not request.allow_merge:
        message = f"table_id={table.id} has state={table.state} and allow_merge=false"
        raise ConflictError(ErrorCode.TABLE_HAS_ORDER, message)
    if table.state is TableState.FREE:
        # An order that a device queued for the free table belongs to another party.
        table.min_base_cursor = get_write_cursor()
    return table


def relocate_order(order: Order, table: Table) -> None:
    # The table's previous order must be stored as closed before the unique index admits this one.
    db.session.flush()
    order.type = OrderType.DINE_IN
    order.table_id = table.id
    order.table = table
    order.token_number = None
    order.parent_order_id = None
    states.publish_order(order)


def merge_order(order: Order, target: Order, base_cursor: int | None) -> None:
    states.begin_order_change(order, base_cursor)
    states.begin_order_change(target, base_cursor)
    transfer_lines(order, target, list(order.lines))
    target.opened_at = min(target.opened_at, order.opened_at)
    alias_order(order, target)


def is_whole_order(order: Order, selections: Sequence[LineSelection]) -> bool:
    selected_qty = {selection.line_id: selection.qty for selection in selections}
    return selected_qty == {line.id: line.qty for line in order.active_lines}


def transfer_selection(
    order: Order, target: Order, selections: Sequence[LineSelection], base_cursor: int | None
) -> None:
    states.begin_order_change(order, base_cursor)
    states.begin_order_change(target, base_cursor)
    lines = [
        take_quantity(order, get_active_line(order, selection.line_id), selection.qty)
        for selection in selections
    ]
    is_new_order = not target.lines
    transfer_lines(order, target, lines)
    if is_new_order:
        # The sale stays with the order's waiter, whoever splits or moves it.
        target.waiter_id, target.waiter_name = order.waiter_id, order.waiter_name
        target.opened_at = order.opened_at
    refresh_cards(lines)


def transfer_lines(order: Order, target: Order, lines: Sequence[OrderLine]) -> None:
    # Attach first: a flush deletes a line that belongs to no order.
    attach_lines(target, lines)
    for line in lines:
        order.lines.remove(line)


def move_cards(order: Order, target: Order) -> None:
    """Show the new table on every card of `order`, including those of cancelled lines."""
    query = select_outlet_records(Kot).where(
        Kot.order_id == order.id, Kot.live_until > get_current_time()
    )
    for kot in db.session.scalars(query):
        kot.order_id, kot.table_label = target.id, target.table_label
        publish_kot(kot)


def refresh_cards(lines: Sequence[OrderLine]) -> None:
    for kot_id in {line.kot_id for line in lines if line.kot_id is not None}:
        refresh_card(kot_id)
