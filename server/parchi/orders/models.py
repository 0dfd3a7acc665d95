from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, CheckConstraint, Index, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from parchi.clock import get_current_time
from parchi.models import JsonDocument, OutletRecord, VersionedRecord, create_foreign_key
from parchi.orders.schemas import LineOption, OrderStatus, OrderType
from parchi.tables.models import Table

ACTIVE_STATUSES = (OrderStatus.OPEN, OrderStatus.BILLED)


class OrderLine(VersionedRecord, kw_only=True):
    __tablename__ = "order_lines"
    __table_args__ = (
        CheckConstraint("qty > 0", name="qty_positive"),
        CheckConstraint("price_snapshot >= 0", name="price_not_negative"),
    )

    order_id: Mapped[UUID] = mapped_column(create_foreign_key("orders.id"), index=True)
    sort_order: Mapped[int] = mapped_column(default=0)
    device_id: Mapped[UUID]
    menu_item_id: Mapped[UUID] = mapped_column(create_foreign_key("menu_items.id"))
    name_snapshot: Mapped[str]
    price_snapshot: Mapped[Decimal]
    options: Mapped[list[LineOption]] = mapped_column(
        JsonDocument(list[LineOption]), default_factory=list
    )
    qty: Mapped[int]
    note: Mapped[str] = mapped_column(default="")
    held: Mapped[bool] = mapped_column(default=False)
    kot_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("kots.id"), index=True, default=None
    )
    # The line of the KOT that sent it. The parts of a divided line share this value.
    kot_line_id: Mapped[UUID | None] = mapped_column(default=None)
    cancelled: Mapped[bool] = mapped_column(default=False)
    cancel_reason: Mapped[str] = mapped_column(default="")

    @property
    def is_sent(self) -> bool:
        return self.kot_id is not None


class Order(OutletRecord, kw_only=True):
    __tablename__ = "orders"
    __table_args__ = (
        Index(
            "uq_orders_active_table",
            "table_id",
            unique=True,
            postgresql_where=text("status IN ('open', 'billed') AND parent_order_id IS NULL"),
        ),
        Index(
            "ix_orders_active",
            "outlet_id",
            "table_id",
            postgresql_where=text("status IN ('open', 'billed')"),
        ),
    )

    type: Mapped[OrderType]
    status: Mapped[OrderStatus] = mapped_column(default=OrderStatus.OPEN)
    table_id: Mapped[UUID | None] = mapped_column(create_foreign_key("tables.id"), default=None)
    token_number: Mapped[int | None] = mapped_column(default=None)
    customer_name: Mapped[str | None] = mapped_column(default=None)
    waiter_id: Mapped[UUID] = mapped_column(create_foreign_key("members.id"))
    waiter_name: Mapped[str]
    opened_at: Mapped[datetime] = mapped_column(default_factory=get_current_time)
    closed_at: Mapped[datetime | None] = mapped_column(default=None)
    parent_order_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("orders.id"), default=None
    )
    # A merged order is cancelled and has no lines. Calls that name it act on this target.
    merged_into_order_id: Mapped[UUID | None] = mapped_column(
        create_foreign_key("orders.id"), default=None
    )
    alias_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default_factory=list)
    # The cursor at which the order was last billed or closed. A queued write with a lower
    # base cursor was made without knowledge of that.
    min_base_cursor: Mapped[int] = mapped_column(BigInteger, default=0)

    table: Mapped[Table | None] = relationship(init=False)
    lines: Mapped[list[OrderLine]] = relationship(
        order_by=OrderLine.sort_order, cascade="all, delete-orphan", default_factory=list
    )

    @property
    def is_active(self) -> bool:
        return self.status in ACTIVE_STATUSES

    @property
    def active_lines(self) -> list[OrderLine]:
        return [line for line in self.lines if not line.cancelled]

    @property
    def table_label(self) -> str | None:
        return None if self.table is None else self.table.label
