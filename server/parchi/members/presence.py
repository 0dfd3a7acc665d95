"""Tracks which devices are connected. An offline device may hold orders that are not synced."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Connection, or_, select, update
from sqlalchemy.dialects.postgresql import insert

from parchi.auth.models import DeviceSession
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.members.models import DevicePresence
from parchi.outlets.models import Member
from parchi.outlets.roles import Role
from parchi.outlets.schemas import MemberStatus

REFRESH_INTERVAL_SECONDS = 30
# A killed process records no disconnections, so a presence that is not refreshed expires.
PRESENCE_LIFETIME = timedelta(seconds=3 * REFRESH_INTERVAL_SECONDS)


@dataclass(frozen=True)
class OfflineDevice:
    device_id: UUID
    display_name: str
    role: Role
    last_seen_at: datetime


def record_connection(
    connection: Connection, *, member_id: UUID, session_id: UUID, socket_id: UUID
) -> None:
    state = {"socket_id": socket_id, "last_seen_at": get_current_time()}
    connection.execute(
        insert(DevicePresence)
        .values(member_id=member_id, session_id=session_id, **state)
        .on_conflict_do_update(index_elements=["member_id", "session_id"], set_=state)
    )


def record_disconnection(connection: Connection, socket_id: UUID) -> None:
    statement = update(DevicePresence).where(DevicePresence.socket_id == socket_id)
    connection.execute(statement.values(socket_id=None, last_seen_at=get_current_time()))


def refresh_presences(connection: Connection, socket_ids: list[UUID]) -> None:
    statement = update(DevicePresence).where(DevicePresence.socket_id.in_(socket_ids))
    connection.execute(statement.values(last_seen_at=get_current_time()))


def list_offline_devices(outlet_id: UUID, since: datetime) -> list[OfflineDevice]:
    """Return active members' signed-in devices that were connected after `since` but not now."""
    is_offline = or_(
        DevicePresence.socket_id.is_(None),
        DevicePresence.last_seen_at < get_current_time() - PRESENCE_LIFETIME,
    )
    query = (
        select(
            DeviceSession.device_id, Member.display_name, Member.role, DevicePresence.last_seen_at
        )
        .join_from(DevicePresence, Member)
        .join(DeviceSession, DeviceSession.id == DevicePresence.session_id)
        .where(Member.outlet_id == outlet_id, Member.status == MemberStatus.ACTIVE)
        .where(DevicePresence.last_seen_at >= since, is_offline)
        .order_by(Member.display_name)
    )
    return [OfflineDevice(*row) for row in db.session.execute(query)]
