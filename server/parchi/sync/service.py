"""Brings a device up to date, with a snapshot or with the events after its cursor."""

from typing import Any
from uuid import UUID

from sqlalchemy import Text, cast, func, literal, select

from parchi.billing.queries import list_live_bills
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import GoneError
from parchi.extensions import db
from parchi.kots.board import list_live_kots
from parchi.members.service import list_members
from parchi.menu.models import MenuItem
from parchi.menu.queries import (
    list_categories,
    list_option_groups,
    list_stations,
    select_menu_items,
)
from parchi.orders.queries import list_active_orders
from parchi.outlets.access import get_current_member, get_current_outlet
from parchi.outlets.models import Outlet
from parchi.outlets.numbering import get_business_date
from parchi.outlets.roles import SERVICE_ROLES, Role
from parchi.outlets.service import build_outlet_response
from parchi.outlets.write_log import WriteLogEntry
from parchi.printing.service import list_printers
from parchi.sync.audience import Recipient
from parchi.sync.delivery import NEW_WRITES_QUERY
from parchi.sync.schemas import SnapshotResponse, SyncPosition
from parchi.tables.service import list_tables

MAX_WRITES_PER_PAGE = 200
# A page ends with the write that takes it past this size. A write is never divided.
MAX_PAGE_BYTES = 512 * 1024

EVENT_BYTES = func.octet_length(cast(WriteLogEntry.events, Text))
PRECEDING_BYTES = func.sum(EVENT_BYTES).over(order_by=WriteLogEntry.cursor) - EVENT_BYTES
NEXT_WRITES = (
    NEW_WRITES_QUERY.add_columns(PRECEDING_BYTES.label("preceding_bytes"))
    .limit(MAX_WRITES_PER_PAGE)
    .subquery()
)
EVENT_PAGE_QUERY = (
    select(NEXT_WRITES.c.cursor, NEXT_WRITES.c.events)
    .where(NEXT_WRITES.c.preceding_bytes < MAX_PAGE_BYTES)
    .order_by(NEXT_WRITES.c.cursor)
)
MENU_ITEM_ROWS_QUERY = select_menu_items().with_only_columns(
    MenuItem.__table__, literal(MenuItem.record_type).label("record_type")
)


def build_snapshot() -> SnapshotResponse:
    outlet = get_current_outlet()
    member = get_current_member()
    records = {
        "outlet": build_outlet_response(outlet),
        "members": list_members(outlet.id) if member.role is Role.OWNER else [member],
        "stations": list_stations(),
        "categories": list_categories(),
        "option_groups": list_option_groups(),
        "menu_items": list_menu_item_fields(),
        "tables": list_tables(),
        "printers": list_printers(),
        "orders": list_active_orders(),
        "kots": list_live_kots(),
        "bills": list_live_bills() if member.role in SERVICE_ROLES else [],
    }
    return SnapshotResponse.from_record(dict(build_position(outlet, outlet.cursor)) | records)


def list_menu_item_fields() -> list[dict[str, Any]]:
    """Items are most of a snapshot, and plain rows take half the time of ORM instances."""
    result = db.session.connection().execute(MENU_ITEM_ROWS_QUERY)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


def build_event_page(since: int, epoch: UUID | None) -> dict[str, Any]:
    """Return the fields of an EventPageResponse. Its events are already in their JSON form."""
    outlet = get_current_outlet()
    if since > outlet.cursor or epoch not in (None, outlet.epoch):
        raise create_expired_cursor_error(since)

    writes = db.session.execute(EVENT_PAGE_QUERY, {"outlet_id": outlet.id, "since": since}).all()
    cursor = writes[-1].cursor if writes else outlet.cursor
    # Cursors are consecutive, so a missing write was pruned or lost in a restore.
    if cursor != since + len(writes):
        raise create_expired_cursor_error(since)

    recipient = Recipient.from_member(get_current_member())
    events = [event for write in writes for event in recipient.filter_events(write.events)]
    position = build_position(outlet, cursor).model_dump()
    return {**position, "events": events, "hasMore": cursor < outlet.cursor}


def build_position(outlet: Outlet, cursor: int) -> SyncPosition:
    return SyncPosition(
        cursor=cursor,
        epoch=outlet.epoch,
        server_time=get_current_time(),
        business_date=get_business_date(outlet),
        utc_offset_minutes=outlet.utc_offset_minutes,
    )


def create_expired_cursor_error(since: int) -> GoneError:
    message = f"since={since} is expired or unknown; request a snapshot"
    return GoneError(ErrorCode.CURSOR_EXPIRED, message)
