from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import BigInteger, CheckConstraint, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from parchi.clock import get_current_time
from parchi.models import OutletRecord, VersionedRecord, create_foreign_key
from parchi.outlets.roles import Role
from parchi.outlets.schemas import DEFAULT_TIME_ZONE, Currency, MemberStatus

DEFAULT_DAY_START_HOUR = 4


class Outlet(VersionedRecord, kw_only=True):
    __tablename__ = "outlets"
    __table_args__ = (CheckConstraint("tax_rate BETWEEN 0 AND 28", name="tax_rate_range"),)

    name: Mapped[str]
    currency: Mapped[Currency] = mapped_column(default=Currency.INR)
    tax_rate: Mapped[Decimal]
    bill_footer: Mapped[str] = mapped_column(default="")
    join_code: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)

    time_zone: Mapped[str] = mapped_column(default=DEFAULT_TIME_ZONE)
    day_start_hour: Mapped[int] = mapped_column(default=DEFAULT_DAY_START_HOUR)
    last_closed_business_date: Mapped[date | None] = mapped_column(default=None)

    address: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(default=None)
    gstin: Mapped[str | None] = mapped_column(default=None)
    fssai_number: Mapped[str | None] = mapped_column(default=None)
    upi_id: Mapped[str | None] = mapped_column(default=None)
    prices_include_tax: Mapped[bool] = mapped_column(default=False)
    round_total: Mapped[bool] = mapped_column(default=False)
    is_bill_of_supply: Mapped[bool] = mapped_column(default=False)
    staff_discount_limit_percent: Mapped[Decimal | None] = mapped_column(default=None)

    bill_counter: Mapped[int] = mapped_column(default=0)
    kot_counter: Mapped[int] = mapped_column(default=0)
    token_counter: Mapped[int] = mapped_column(default=0)
    # The business date that kot_counter and token_counter belong to.
    daily_counter_date: Mapped[date | None] = mapped_column(default=None)

    # The number of committed writes. It orders events and supplies record versions.
    cursor: Mapped[int] = mapped_column(BigInteger, default=0)
    # Changes when the database is restored, which invalidates every device's cursor.
    epoch: Mapped[UUID] = mapped_column(default_factory=uuid4)

    @property
    def utc_offset_minutes(self) -> int:
        offset = get_current_time().astimezone(ZoneInfo(self.time_zone)).utcoffset()
        return (offset or timedelta()) // timedelta(minutes=1)


class Member(OutletRecord, kw_only=True):
    __tablename__ = "members"
    __table_args__ = (UniqueConstraint("outlet_id", "user_id"),)

    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id"), index=True)
    email: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role]
    status: Mapped[MemberStatus]
