"""Base classes and column types shared by every table."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any, TypeVar
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import BigInteger, DateTime, Dialect, Enum, ForeignKey, MetaData, Numeric, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, MappedAsDataclass, mapped_column
from sqlalchemy.types import TypeDecorator

ValueT = TypeVar("ValueT")


def get_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(MappedAsDataclass, DeclarativeBase, kw_only=True, eq=False, repr=False):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        str: Text(),
        datetime: DateTime(timezone=True),
        Decimal: Numeric(16, 2),
        StrEnum: Enum(StrEnum, native_enum=False, length=32, values_callable=get_enum_values),
    }


def create_foreign_key(target_column: str) -> ForeignKey:
    """Create a key that is checked at commit, so a write may insert its rows in any order."""
    return ForeignKey(target_column, deferrable=True, initially="DEFERRED")


class VersionedRecord(Base, kw_only=True):
    """A row that devices synchronize. `version` is the outlet's cursor at its last change."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default_factory=uuid4, sort_order=-2)
    version: Mapped[int] = mapped_column(BigInteger, default=0)


class OutletRecord(VersionedRecord, kw_only=True):
    """A synchronized row that belongs to one outlet."""

    __abstract__ = True

    outlet_id: Mapped[UUID] = mapped_column(create_foreign_key("outlets.id"), sort_order=-1)


class JsonDocument(TypeDecorator[ValueT]):
    """A JSONB column that holds Pydantic models. Assign a new value to change it."""

    impl = JSONB
    cache_ok = True

    def __init__(self, value_type: type[ValueT]) -> None:
        super().__init__()
        self.value_type = value_type
        self.adapter = TypeAdapter(value_type)

    def process_result_value(self, value: Any, dialect: Dialect) -> ValueT | None:
        return None if value is None else self.adapter.validate_python(value)
