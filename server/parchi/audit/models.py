from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from parchi.audit.schemas import AuditAction
from parchi.clock import get_current_time
from parchi.models import Base, create_foreign_key


class AuditEntry(Base, kw_only=True):
    """One sensitive action. The database refuses to update or delete these rows."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "outlet_id", "id"),
        Index(None, "outlet_id", "business_date", "id"),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, init=False)
    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"))
    business_date: Mapped[date]
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    member_id: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    member_name: Mapped[str]
    action: Mapped[AuditAction]
    subject: Mapped[str]
    reason: Mapped[str]
    amount: Mapped[Decimal | None]
    old_value: Mapped[str | None]
    new_value: Mapped[str | None]
