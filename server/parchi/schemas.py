"""Base classes and field types shared by every request and response schema."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from typing import Annotated, Any, Generic, Self, TypeVar
from uuid import UUID

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from parchi import limits
from parchi.money import round_money

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")


class ApiModel(BaseModel):
    """Uses snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def from_record(cls, record: object) -> Self:
        """Read `record` by field name. This skips a failed lookup of each alias."""
        return cls.model_validate(record, by_alias=False, by_name=True)


class PatchRequest(ApiModel):
    """A partial update. Declare each field as `name: Type = allow_omission()`."""

    def get_changes(self) -> dict[str, Any]:
        return {name: getattr(self, name) for name in self.model_fields_set}

    def apply_changes(self, record: object) -> None:
        for name, value in self.get_changes().items():
            setattr(record, name, value)


def allow_omission() -> Any:
    """Let a PatchRequest field be absent without making `null` a valid value for it."""
    return Field(default_factory=lambda: None)


class RecordResponse(ApiModel):
    """A synchronized record. Of two copies, the one with the higher `version` is newer."""

    id: UUID
    outlet_id: UUID
    version: int


ItemT = TypeVar("ItemT")


class ListResponse(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class Page(Generic[ItemT]):
    """The value that a route returns for a ListResponse."""

    items: Sequence[ItemT]
    next_cursor: str | None = None


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, pattern=r"^[0-9]{1,15}$")
    limit: int = Field(default=limits.DEFAULT_PAGE_SIZE, ge=1, le=limits.MAX_PAGE_SIZE)


def collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def collapse_whitespace_per_line(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "\n".join(" ".join(line.split()) for line in value.strip().splitlines())


def reject_control_characters(value: str) -> str:
    if match := CONTROL_CHARACTER_PATTERN.search(value):
        raise ValueError(f"text contains control character U+{ord(match.group()):04X}")
    return value


def require_unique(attribute: str) -> AfterValidator:
    """Refuse a list in which two models have the same value of `attribute`."""

    def validate_items(items: list[ItemT]) -> list[ItemT]:
        if len({getattr(item, attribute) for item in items}) < len(items):
            raise ValueError(f"{to_camel(attribute)} values are not unique")
        return items

    return AfterValidator(validate_items)


def normalize_decimal(value: Decimal) -> Decimal:
    """Give a non-negative `value` two decimal places; "-0" becomes "0.00"."""
    return round_money(abs(value))


SINGLE_LINE = BeforeValidator(collapse_whitespace)
MULTI_LINE = BeforeValidator(collapse_whitespace_per_line)
PRINTABLE = AfterValidator(reject_control_characters)

Name = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_NAME_LENGTH), SINGLE_LINE, PRINTABLE
]
Label = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_LABEL_LENGTH), SINGLE_LINE, PRINTABLE
]
Note = Annotated[str, StringConstraints(max_length=limits.MAX_NOTE_LENGTH), SINGLE_LINE, PRINTABLE]
Reason = Annotated[
    str, StringConstraints(min_length=1, max_length=limits.MAX_NOTE_LENGTH), SINGLE_LINE, PRINTABLE
]
Paragraph = Annotated[
    str, StringConstraints(max_length=limits.MAX_PARAGRAPH_LENGTH), MULTI_LINE, PRINTABLE
]

TWO_DECIMALS = AfterValidator(normalize_decimal)
DECIMAL_STRING = WithJsonSchema({"type": "string", "pattern": r"^[0-9]+(\.[0-9]{1,2})?$"})

Price = Annotated[
    Decimal, Field(ge=0, le=limits.MAX_PRICE, decimal_places=2), TWO_DECIMALS, DECIMAL_STRING
]
Amount = Annotated[
    Decimal, Field(ge=0, le=limits.MAX_AMOUNT, decimal_places=2), TWO_DECIMALS, DECIMAL_STRING
]
Percent = Annotated[Decimal, Field(ge=0, le=100, decimal_places=2), TWO_DECIMALS, DECIMAL_STRING]

# An amount or a rate in a response. It is computed by the server and may be negative.
DecimalString = Annotated[
    Decimal, WithJsonSchema({"type": "string", "pattern": r"^-?[0-9]+(\.[0-9]+)?$"})
]

Quantity = Annotated[int, Field(ge=1, le=limits.MAX_QTY, strict=True)]
Cursor = Annotated[int, Field(ge=0, le=limits.MAX_CURSOR)]
