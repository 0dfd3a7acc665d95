from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from parchi.models import Base, create_foreign_key


class DevicePresence(Base, kw_only=True):
    """The latest socket that a signed-in device opened to an outlet."""

    __tablename__ = "device_presences"

    member_id: Mapped[UUID] = mapped_column(create_foreign_key("members.id"), primary_key=True)
    session_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Null after the socket has closed.
    socket_id: Mapped[UUID | None] = mapped_column(index=True)
    last_seen_at: Mapped[datetime]
