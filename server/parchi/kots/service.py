"""Sends lines to the kitchen and cancels sent lines."""

from collections.abc import Sequence
from uuid import UUID

from parchi.audit.schemas import AuditAction
from parchi.audit.service import record_audit_entry
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.extensions import db
from parchi.kots.board import UNFINISHED_CARD_LIFETIME, publish_kot, refresh_card
from parchi.kots.models import Kot
from parchi.kots.schemas import (
    CancelLineRequest,
    KotHeader,
    KotKind,
    KotLine,
    KotRequest,
    SendKotRequest,
)
from parchi.menu.models import Station
from parchi.orders import lines as order_lines
from parchi.orders.lines import SavePurpose
from parchi.orders.models import Order, OrderLine
from parchi.orders.queries import get_order
from parchi.orders.states import begin_order_change
from parchi.outlets.access import (
    create_not_found_error,
    find_outlet_record,
    get_current_member,
    get_current_outlet,
)
from parchi.outlets.numbering import allocate_kot_number
from parchi.outlets.write_log import EventType
from parchi.printing.jobs import create_print_jobs, record_print_results
from parchi.printing.service import list_station_printers


def send_kot(order_id: UUID, request: SendKotRequest) -> Kot:
    """Save the request's lines as given and send them in one KOT."""
    order = get_order(order_id)
    if any(line.kot_id == request.id for line in order.lines):
        existing_kot = db.session.get_one(Kot, request.id)
        sent_line_ids = {line.id for line in existing_kot.lines}
        if any(line.id not in sent_line_ids for line in request.lines):
            raise create_reused_id_error(existing_kot)
        return acknowledge_repeat(existing_kot, request)

    begin_order_change(order, request.base_cursor)
    purpose = SavePurpose.RECORD_OFFLINE_SEND if request.sent_offline_at else SavePurpose.SEND
    lines = order_lines.save_lines(order, request.lines, purpose)
    for line in lines:
        line.kot_id = request.id
        line.kot_line_id = line.id
        line.held = False
    return add_kot(request.id, order, lines, request, station_id=request.station_id)


def cancel_line(order_id: UUID, line_id: UUID, request: CancelLineRequest) -> Kot:
    """Cancel all or part of a sent line, and send a cancel KOT to the station that received it."""
    order = get_order(order_id)
    existing_kot = find_outlet_record(Kot, request.kot_id)
    if existing_kot is not None:
        if existing_kot.kind is not KotKind.CANCEL:
            raise create_reused_id_error(existing_kot)
        return acknowledge_repeat(existing_kot, request)

    line = order_lines.get_active_line(order, line_id)
    order_lines.check_line_sent(line)
    begin_order_change(order, request.base_cursor)
    cancelled_line = order_lines.take_quantity(order, line, request.qty)
    cancelled_line.cancelled = True
    cancelled_line.cancel_reason = request.reason

    original_kot = db.session.get_one(Kot, line.kot_id)
    refresh_card(original_kot.id)
    record_audit_entry(
        AuditAction.LINE_CANCELLED,
        f"{request.qty} × {line.name_snapshot} on KOT {original_kot.number}",
        reason=request.reason,
        amount=line.price_snapshot * request.qty,
    )
    return add_kot(
        request.kot_id,
        order,
        [cancelled_line],
        request,
        station_id=original_kot.station_id,
        original_kot=original_kot,
    )


def create_reused_id_error(kot: Kot) -> ConflictError:
    return ConflictError(ErrorCode.DUPLICATE_ID, f"kot_id={kot.id} belongs to a different KOT")


def acknowledge_repeat(kot: Kot, request: KotRequest) -> Kot:
    """Answer a request that arrives again under another or a pruned Idempotency-Key."""
    if request.offline_print_results:
        record_print_results(kot, request.offline_print_results)
        publish_kot(kot)
    return kot


def add_kot(
    kot_id: UUID,
    order: Order,
    lines: Sequence[OrderLine],
    request: KotRequest,
    *,
    station_id: UUID | None,
    original_kot: Kot | None = None,
) -> Kot:
    """Number and store a KOT with its print jobs. It is a cancel KOT if `original_kot` is set."""
    member = get_current_member()
    printers = list_station_printers(station_id)
    header = KotHeader(
        table_label=order.table_label,
        token_number=order.token_number,
        customer_name=order.customer_name,
        waiter_name=member.display_name,
        station_name=get_station_name(station_id) if station_id else None,
        original_kot_number=original_kot.number if original_kot else None,
        cancel_reason=lines[0].cancel_reason if original_kot else None,
    )
    business_date, number = allocate_kot_number(get_current_outlet())
    kot = Kot(
        id=kot_id,
        outlet_id=order.outlet_id,
        order_id=order.id,
        number=number,
        business_date=business_date,
        kind=KotKind.CANCEL if original_kot else KotKind.NEW,
        station_id=station_id,
        original_kot_id=original_kot.id if original_kot else None,
        table_label=order.table_label,
        header=header,
        lines=[create_kot_line(line) for line in lines],
        created_by=member.id,
        sent_offline_at=request.sent_offline_at,
        live_until=get_current_time() + UNFINISHED_CARD_LIFETIME,
    )
    create_print_jobs(
        kot,
        printers,
        claim_print=request.claim_print,
        offline_results=request.offline_print_results,
    )
    db.session.add(kot)
    publish_kot(kot, EventType.KOT_CREATED)
    return kot


def get_station_name(station_id: UUID) -> str:
    """Return the station's name. A deleted station is accepted, as the KOT may have been queued."""
    station = find_outlet_record(Station, station_id)
    if station is None:
        raise create_not_found_error(Station, station_id)
    return station.name


def create_kot_line(line: OrderLine) -> KotLine:
    return KotLine(
        id=line.id,
        menu_item_id=line.menu_item_id,
        name=line.name_snapshot,
        option_names=[option.name for option in line.options],
        qty=line.qty,
        note=line.note,
        cancelled_qty=0,
        moves=[],
    )
