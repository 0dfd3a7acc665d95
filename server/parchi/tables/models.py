from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from parchi.models import OutletRecord
from parchi.tables.schemas import TableState


class Table(OutletRecord, kw_only=True):
    __tablename__ = "tables"
    __table_args__ = (Index(None, "outlet_id"),)

    label: Mapped[str]
    seats: Mapped[int]
    section: Mapped[str | None] = mapped_column(default=None)
    state: Mapped[TableState] = mapped_column(default=TableState.FREE)
    deleted: Mapped[bool] = mapped_column(default=False)
    # The cursor at which an order on this table was last billed, closed or moved away.
    # A queued write with a lower base cursor may belong to the previous party.
    min_base_cursor: Mapped[int] = mapped_column(BigInteger, default=0)
