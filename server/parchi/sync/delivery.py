"""Brings subscribers up to date from the database. A notification only says when to look."""

from uuid import UUID

from sqlalchemy import Connection, bindparam, select

from parchi.auth.models import DeviceSession
from parchi.outlets.write_log import WriteLogEntry
from parchi.sync.subscriber import CloseCode, Subscriber

NEW_WRITES_QUERY = (
    select(WriteLogEntry.cursor, WriteLogEntry.events)
    .where(WriteLogEntry.outlet_id == bindparam("outlet_id"))
    .where(WriteLogEntry.cursor > bindparam("since"))
    .order_by(WriteLogEntry.cursor)
)


def deliver_new_writes(
    connection: Connection, outlet_id: UUID, subscribers: list[Subscriber]
) -> None:
    if not subscribers:
        return
    since = min(subscriber.cursor for subscriber in subscribers)
    writes = connection.execute(NEW_WRITES_QUERY, {"outlet_id": outlet_id, "since": since})
    for cursor, events in writes:
        for subscriber in subscribers:
            subscriber.queue_write(cursor, events)


def close_revoked_subscribers(connection: Connection, subscribers: list[Subscriber]) -> None:
    session_ids = [subscriber.session_id for subscriber in subscribers]
    query = select(DeviceSession.id).where(DeviceSession.id.in_(session_ids))
    valid_session_ids = set(connection.scalars(query))
    for subscriber in subscribers:
        if subscriber.session_id not in valid_session_ids:
            subscriber.close(CloseCode.SESSION_REVOKED)
