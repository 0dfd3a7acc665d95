from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column, relationship

from parchi.clock import get_current_time
from parchi.models import Base, create_foreign_key


class User(Base, kw_only=True):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)


class DeviceSession(Base, kw_only=True):
    """One sign-in on one device. Its token is valid while this row exists."""

    __tablename__ = "device_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4)
    user_id: Mapped[UUID] = mapped_column(create_foreign_key("users.id"), index=True)
    device_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)

    user: Mapped[User] = relationship(init=False, viewonly=True)


class SignInCode(Base, kw_only=True):
    """The latest code sent to an address, and the failed attempts on that address."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str | None]
    expires_at: Mapped[datetime]
    failure_count: Mapped[int]
    locked_until: Mapped[datetime | None]
    # Set by the verification that used the code, so that a retry gets the same session.
    session_id: Mapped[UUID | None]
    idempotency_key: Mapped[str | None]
    updated_at: Mapped[datetime]
