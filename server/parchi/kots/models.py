from datetime import date, datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from parchi.clock import get_current_time
from parchi.kots.schemas import KotHeader, KotKind, KotLine, KotStatus
from parchi.models import JsonDocument, create_foreign_key
from parchi.printing.models import PrintableRecord

SHORT_ID_LENGTH = 4


class Kot(PrintableRecord, kw_only=True):
    __tablename__ = "kots"
    __table_args__ = (
        UniqueConstraint("outlet_id", "business_date", "number"),
        Index(None, "outlet_id", "live_until"),
    )

    order_id: Mapped[UUID] = mapped_column(create_foreign_key("orders.id"))
    number: Mapped[int]
    business_date: Mapped[date]
    kind: Mapped[KotKind]
    status: Mapped[KotStatus] = mapped_column(default=KotStatus.SENT)
    station_id: Mapped[UUID | None] = mapped_column(create_foreign_key("stations.id"), default=None)
    original_kot_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("kots.id"), default=None
    )
    table_label: Mapped[str | None]
    header: Mapped[KotHeader] = mapped_column(JsonDocument(KotHeader))
    lines: Mapped[list[KotLine]] = mapped_column(JsonDocument(list[KotLine]))
    created_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    created_by: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    sent_offline_at: Mapped[datetime | None] = mapped_column(default=None)
    ready_at: Mapped[datetime | None] = mapped_column(default=None)
    live_until: Mapped[datetime]

    @property
    def short_id(self) -> str:
        return self.id.hex[:SHORT_ID_LENGTH].upper()

    @property
    def is_fully_cancelled(self) -> bool:
        return all(line.cancelled_qty == line.qty for line in self.lines)
