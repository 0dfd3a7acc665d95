"""Collects the events of the current write."""

from dataclasses import dataclass
from uuid import UUID

from flask import g

from parchi.models import VersionedRecord
from parchi.outlets.access import get_current_outlet
from parchi.outlets.roles import ALL_ROLES, Role
from parchi.outlets.write_log import EventType, StoredEvent
from parchi.schemas import ApiModel


@dataclass(frozen=True)
class PendingEvent:
    event_type: EventType
    record: VersionedRecord
    schema: type[ApiModel]
    roles: tuple[Role, ...]
    member_id: UUID | None

    def serialize(self) -> StoredEvent:
        return {
            "type": self.event_type,
            "record": self.schema.from_record(self.record).model_dump(mode="json"),
            "roles": list(self.roles),
            "member_id": str(self.member_id) if self.member_id else None,
        }


def get_write_cursor() -> int:
    """Return the cursor that the outlet will have once the current write commits."""
    return get_current_outlet().cursor + 1


def start_event_collection() -> None:
    g.pending_events = {}


def publish_record(
    event_type: EventType,
    record: VersionedRecord,
    schema: type[ApiModel],
    *,
    roles: tuple[Role, ...] = ALL_ROLES,
    member_id: UUID | None = None,
) -> None:
    """Advance the record's version, and send its final state to devices when the write commits.

    The audience is the active members with one of `roles`, plus `member_id` in any status.
    A record that is published repeatedly in one write produces one event.
    """
    record.version = get_write_cursor()
    event = PendingEvent(event_type, record, schema, roles, member_id)
    g.pending_events.setdefault((schema, record.id), event)


def finish_event_collection() -> list[StoredEvent]:
    return [event.serialize() for event in g.pop("pending_events").values()]
