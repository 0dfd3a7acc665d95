from dataclasses import dataclass
from typing import Any, Self

from parchi.outlets.models import Member
from parchi.outlets.roles import Role
from parchi.outlets.schemas import MemberResponse, MemberStatus
from parchi.outlets.write_log import StoredEvent


@dataclass(frozen=True)
class Recipient:
    """A member as the audience of stored events."""

    member_id: str
    active_role: Role | None

    @classmethod
    def from_member(cls, member: Member | MemberResponse) -> Self:
        return cls(str(member.id), member.role if member.status is MemberStatus.ACTIVE else None)

    def filter_events(self, events: list[StoredEvent]) -> list[dict[str, Any]]:
        """Return the events that this member may see, without their audience."""
        return [
            {"type": event["type"], "record": event["record"]}
            for event in events
            if self.active_role in event["roles"] or self.member_id == event["member_id"]
        ]
