from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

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
