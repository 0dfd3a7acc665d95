"""Menu rows are tombstoned, never removed: a KOT sent offline may still refer to them."""

from decimal import Decimal
from typing import ClassVar
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, Index, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from parchi.menu.schemas import MenuOption
from parchi.models import JsonDocument, OutletRecord, create_foreign_key


class Station(OutletRecord, kw_only=True):
    __tablename__ = "stations"
    __table_args__ = (Index(None, "outlet_id"),)
    record_type: ClassVar[str] = "station"

    name: Mapped[str]
    deleted: Mapped[bool] = mapped_column(default=False)


class Category(OutletRecord, kw_only=True):
    __tablename__ = "categories"
    __table_args__ = (Index(None, "outlet_id"),)
    record_type: ClassVar[str] = "category"

    name: Mapped[str]
    sort_order: Mapped[int]
    station_id: Mapped[UUID | None] = mapped_column(create_foreign_key("stations.id"), default=None)
    tax_name: Mapped[str | None] = mapped_column(default=None)
    tax_rate: Mapped[Decimal | None] = mapped_column(default=None)
    deleted: Mapped[bool] = mapped_column(default=False)


class OptionGroup(OutletRecord, kw_only=True):
    __tablename__ = "option_groups"
    __table_args__ = (Index(None, "outlet_id"),)
    record_type: ClassVar[str] = "optionGroup"

    name: Mapped[str]
    min_choices: Mapped[int]
    max_choices: Mapped[int]
    options: Mapped[list[MenuOption]] = mapped_column(JsonDocument(list[MenuOption]))
    removed_options: Mapped[list[MenuOption]] = mapped_column(
        JsonDocument(list[MenuOption]), default_factory=list
    )
    deleted: Mapped[bool] = mapped_column(default=False)


class MenuItem(OutletRecord, kw_only=True):
    __tablename__ = "menu_items"
    __table_args__ = (
        Index(None, "outlet_id"),
        CheckConstraint("price >= 0", name="price_not_negative"),
    )
    record_type: ClassVar[str] = "menuItem"

    category_id: Mapped[UUID] = mapped_column(create_foreign_key("categories.id"))
    name: Mapped[str]
    price: Mapped[Decimal]
    is_veg: Mapped[bool]
    available: Mapped[bool] = mapped_column(default=True)
    option_group_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default_factory=list)
    # Set by the item's first order line. Deleting such an item archives it instead.
    was_ordered: Mapped[bool] = mapped_column(default=False)
    archived: Mapped[bool] = mapped_column(default=False)
    deleted: Mapped[bool] = mapped_column(default=False)

    @property
    def is_orderable(self) -> bool:
        return self.available and not self.archived and not self.deleted
