"""The stored result of each committed write: its events and its response."""

from datetime import datetime
from enum import StrEnum
from typing import Any, TypedDict
from uuid import UUID

from sqlalchemy import JSON, BigInteger, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from parchi.models import Base, create_foreign_key


class EventType(StrEnum):
    OUTLET_UPDATED = "outlet.updated"
    MEMBER_UPDATED = "member.updated"
    MENU_UPDATED = "menu.updated"
    TABLE_UPDATED = "table.updated"
    PRINTER_UPDATED = "printer.updated"
    ORDER_UPDATED = "order.updated"
    KOT_CREATED = "kot.created"
    KOT_UPDATED = "kot.updated"
    BILL_UPDATED = "bill.updated"


class StoredEvent(TypedDict):
    """An event and its audience: active members with one of `roles`, and `member_id`."""

    type: str
    record: dict[str, Any]
    roles: list[str]
    member_id: str | None


class WriteLogEntry(Base, kw_only=True):
    __tablename__ = "write_log"
    __table_args__ = (UniqueConstraint("outlet_id", "user_id", "idempotency_key"),)

    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"), primary_key=True)
    cursor: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
    events: Mapped[list[StoredEvent]] = mapped_column(JSON)
    user_id: Mapped[UUID]
    idempotency_key: Mapped[str | None]
    request_hash: Mapped[str]
    response_status: Mapped[int]
    response_body: Mapped[str]
