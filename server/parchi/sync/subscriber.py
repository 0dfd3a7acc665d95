"""One socket's view of its outlet's writes, and the bounded queue of its outgoing messages."""

from collections.abc import Iterator
from enum import IntEnum
from typing import Any
from uuid import UUID, uuid4

from gevent.event import Event
from gevent.queue import Queue
from pydantic_core import to_json

from parchi.outlets.models import Member
from parchi.outlets.schemas import MemberResponse, MemberStatus
from parchi.outlets.write_log import EventType, StoredEvent
from parchi.sync.audience import Recipient

MAX_QUEUED_BYTES = 2 * 1024 * 1024


class CloseCode(IntEnum):
    NORMAL = 1000
    SERVER_SHUTDOWN = 1001
    SESSION_REVOKED = 4401
    MEMBER_REMOVED = 4403
    HEARTBEAT_TIMEOUT = 4408
    SLOW_CONSUMER = 4429


class Subscriber:
    def __init__(self, member: Member, session_id: UUID, cursor: int) -> None:
        self.id = uuid4()
        self.outlet_id = member.outlet_id
        self.user_id = member.user_id
        self.session_id = session_id
        self.recipient = Recipient.from_member(member)
        # The last write that was queued.
        self.cursor = cursor
        self.closed = Event()
        self.close_code = CloseCode.NORMAL
        self._queue: Queue[bytes | None] = Queue()
        self._queued_bytes = 0

    def queue_write(self, cursor: int, events: list[StoredEvent]) -> None:
        """Queue the write's visible events, unless that write is already queued."""
        if cursor <= self.cursor:
            return
        self.cursor = cursor
        visible_events = self.recipient.filter_events(events)
        self._queue_message({"type": "events", "cursor": cursor, "events": visible_events})
        for event in events:
            is_own_event = event["member_id"] == self.recipient.member_id
            if is_own_event and event["type"] == EventType.MEMBER_UPDATED:
                self._update_member(MemberResponse.model_validate(event["record"]))

    def queue_ping(self) -> None:
        self._queue_message({"type": "ping", "cursor": self.cursor})

    def close(self, code: CloseCode) -> None:
        if not self.closed.is_set():
            self.close_code = code
            self.closed.set()
            self._queue.put(None)

    def iterate_messages(self) -> Iterator[str]:
        """Yield each message as it is queued, until the subscriber is closed."""
        while (message := self._queue.get()) is not None:
            self._queued_bytes -= len(message)
            yield message.decode()

    def _update_member(self, member: MemberResponse) -> None:
        self.recipient = Recipient.from_member(member)
        if member.status is MemberStatus.REMOVED:
            self.close(CloseCode.MEMBER_REMOVED)

    def _queue_message(self, message: dict[str, Any]) -> None:
        if self._queued_bytes > MAX_QUEUED_BYTES:
            self.close(CloseCode.SLOW_CONSUMER)
        if not self.closed.is_set():
            encoded_message = to_json(message)
            self._queued_bytes += len(encoded_message)
            self._queue.put(encoded_message)
