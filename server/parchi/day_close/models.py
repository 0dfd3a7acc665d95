"""The database refuses to update or delete a cash movement or a day close."""

from datetime import date, datetime
from decimal import Decimal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from parchi.clock import get_current_time
from parchi.day_close.schemas import CashDirection, DaySummary
from parchi.models import Base, JsonDocument, create_foreign_key


class CashMovement(Base, kw_only=True):
    """Cash that entered or left the drawer other than through a bill."""

    __tablename__ = "cash_movements"
    __table_args__ = (
        CheckConstraint("amount > 0", name="amount_positive"),
        Index(None, "outlet_id", "business_date"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"))
    business_date: Mapped[date]
    direction: Mapped[CashDirection]
    amount: Mapped[Decimal]
    reason: Mapped[str]
    member_id: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    member_name: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)

    @property
    def signed_amount(self) -> Decimal:
        return self.amount if self.direction is CashDirection.IN else -self.amount


class DayClose(Base, kw_only=True):
    """Closes the business dates from `start_date` to `business_date`."""

    __tablename__ = "day_closes"
    __table_args__ = (UniqueConstraint("outlet_id", "number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"))
    number: Mapped[int]
    start_date: Mapped[date]
    business_date: Mapped[date]
    closed_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    closed_by: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    summary: Mapped[DaySummary] = mapped_column(JsonDocument(DaySummary))


class PendingSummaryEmail(Base, kw_only=True):
    """An outbox row: committed with the day close, and deleted once the email is sent."""

    __tablename__ = "pending_summary_emails"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True, init=False)
    day_close_id: Mapped[UUID] = mapped_column(create_foreign_key("day_closes.id"))
    recipient: Mapped[str]
