"""The state of a KOT's card on the kitchen board."""

from collections import Counter
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, select

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.kots.models import Kot
from parchi.kots.schemas import KotLine, KotLineMove, KotResponse, KotStatus
from parchi.orders.models import Order, OrderLine
from parchi.outlets.access import get_outlet_record, select_outlet_records
from parchi.outlets.events import publish_record
from parchi.outlets.write_log import EventType

# A kitchen that works from paper never marks its cards ready, so they expire after a shift.
UNFINISHED_CARD_LIFETIME = timedelta(hours=12)
READY_CARD_LIFETIME = timedelta(hours=1)

LIVE_KOTS_QUERY = (
    select_outlet_records(Kot).where(Kot.live_until > bindparam("now")).order_by(Kot.created_at)
)


def publish_kot(kot: Kot, event_type: EventType = EventType.KOT_UPDATED) -> None:
    publish_record(event_type, kot, KotResponse)


def list_live_kots() -> list[Kot]:
    return list(db.session.scalars(LIVE_KOTS_QUERY, {"now": get_current_time()}))


def set_kot_status(kot_id: UUID, status: KotStatus) -> Kot:
    kot = get_outlet_record(Kot, kot_id)
    if kot.status is status:
        return kot
    now = get_current_time()
    is_ready = status is KotStatus.READY
    kot.status = status
    kot.ready_at = now if is_ready and not kot.is_fully_cancelled else None
    kot.live_until = now + (READY_CARD_LIFETIME if is_ready else UNFINISHED_CARD_LIFETIME)
    publish_kot(kot)
    if is_ready and kot.original_kot_id is not None:
        dismiss_if_fully_cancelled(kot.original_kot_id)
    return kot


def dismiss_if_fully_cancelled(kot_id: UUID) -> None:
    if get_outlet_record(Kot, kot_id).is_fully_cancelled:
        set_kot_status(kot_id, KotStatus.READY)


def refresh_card(kot_id: UUID) -> None:
    """Show which of the KOT's lines were cancelled, and the tables that they are now for."""
    kot = get_outlet_record(Kot, kot_id)
    db.session.flush()
    query = select(OrderLine, Order).join(Order).where(OrderLine.kot_id == kot.id)
    orders_by_line = dict(db.session.execute(query).all())
    orders = [order for line, order in orders_by_line.items() if not line.cancelled]
    if orders:
        main_order = next((order for order in orders if order.id == kot.order_id), orders[0])
        kot.order_id = main_order.id
        kot.table_label = main_order.table_label
    kot.lines = [annotate_line(line, orders_by_line, kot.table_label) for line in kot.lines]
    publish_kot(kot)


def annotate_line(
    kot_line: KotLine, orders_by_line: dict[OrderLine, Order], card_table_label: str | None
) -> KotLine:
    parts = [line for line in orders_by_line if line.kot_line_id == kot_line.id]
    moved_qty_by_table: Counter[str] = Counter()
    for part in parts:
        table_label = orders_by_line[part].table_label
        if not part.cancelled and table_label is not None and table_label != card_table_label:
            moved_qty_by_table[table_label] += part.qty

    annotated_line = kot_line.model_copy()
    annotated_line.cancelled_qty = sum(part.qty for part in parts if part.cancelled)
    annotated_line.moves = [
        KotLineMove(qty=qty, table_label=label) for label, qty in sorted(moved_qty_by_table.items())
    ]
    return annotated_line
