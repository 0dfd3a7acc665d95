from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from parchi import limits
from parchi.schemas import (
    ApiModel,
    DecimalString,
    Label,
    ListResponse,
    Name,
    PatchRequest,
    Percent,
    Price,
    RecordResponse,
    allow_omission,
)

OptionGroupIds = Annotated[list[UUID], Field(max_length=limits.MAX_OPTION_GROUPS_PER_ITEM)]


class StationResponse(RecordResponse):
    record_type: Literal["station"]
    name: str
    deleted: bool


class CreateCategoryRequest(ApiModel):
    name: Name
    station_id: UUID | None = None
    tax_name: Label | None = None
    tax_rate: Percent | None = None


class CategoryResponse(RecordResponse):
    record_type: Literal["category"]
    name: str
    sort_order: int
    station_id: UUID | None
    tax_name: str | None
    tax_rate: DecimalString | None = Field(description="Replaces the outlet's tax when set.")
    deleted: bool


class MenuOption(ApiModel):
    id: UUID
    name: str
    price: DecimalString = Field(description="Added to the item's price.")


class OptionGroupResponse(RecordResponse):
    record_type: Literal["optionGroup"]
    name: str
    min_choices: int = Field(description="The group is required when this is 1 or more.")
    max_choices: int
    options: list[MenuOption]
    deleted: bool


class CreateMenuItemRequest(ApiModel):
    category_id: UUID
    name: Name
    price: Price
    is_veg: bool
    available: bool = True
    option_group_ids: OptionGroupIds = Field(default_factory=list)


class UpdateMenuItemRequest(PatchRequest):
    category_id: UUID = allow_omission()
    name: Name = allow_omission()
    price: Price = allow_omission()
    is_veg: bool = allow_omission()
    available: bool = allow_omission()
    option_group_ids: OptionGroupIds = allow_omission()


class MenuItemResponse(RecordResponse):
    record_type: Literal["menuItem"]
    category_id: UUID
    name: str
    price: DecimalString
    is_veg: bool
    available: bool
    archived: bool
    option_group_ids: list[UUID]
    deleted: bool


class MenuItemListResponse(ListResponse[MenuItemResponse]):
    pass
