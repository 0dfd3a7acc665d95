from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from parchi import limits
from parchi.menu.limits import MAX_CATEGORIES_PER_OUTLET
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


def remove_duplicate_ids(ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(ids))


UNIQUE_IDS = AfterValidator(remove_duplicate_ids)

OptionGroupIds = Annotated[
    list[UUID], Field(max_length=limits.MAX_OPTION_GROUPS_PER_ITEM), UNIQUE_IDS
]
MinChoices = Annotated[int, Field(ge=0, le=limits.MAX_OPTIONS_PER_GROUP, strict=True)]
MaxChoices = Annotated[int, Field(ge=1, le=limits.MAX_OPTIONS_PER_GROUP, strict=True)]


class StationRequest(ApiModel):
    name: Label


class StationResponse(RecordResponse):
    record_type: Literal["station"]
    name: str
    deleted: bool


class StationListResponse(ListResponse[StationResponse]):
    pass


class CreateCategoryRequest(ApiModel):
    name: Name
    station_id: UUID | None = None
    tax_name: Label | None = None
    tax_rate: Percent | None = None


class UpdateCategoryRequest(PatchRequest):
    name: Name = allow_omission()
    station_id: UUID | None = allow_omission()
    tax_name: Label | None = allow_omission()
    tax_rate: Percent | None = allow_omission()


class ReorderCategoriesRequest(ApiModel):
    category_ids: Annotated[list[UUID], Field(max_length=MAX_CATEGORIES_PER_OUTLET), UNIQUE_IDS]


class CategoryResponse(RecordResponse):
    record_type: Literal["category"]
    name: str
    sort_order: int
    station_id: UUID | None
    tax_name: str | None
    tax_rate: DecimalString | None = Field(description="Replaces the outlet's tax when set.")
    deleted: bool


class CategoryListResponse(ListResponse[CategoryResponse]):
    pass


class OptionRequest(ApiModel):
    id: UUID | None = Field(default=None, description="Omit it for a new option.")
    name: Name
    price: Price


OptionRequests = Annotated[
    list[OptionRequest], Field(min_length=1, max_length=limits.MAX_OPTIONS_PER_GROUP)
]


class CreateOptionGroupRequest(ApiModel):
    name: Name
    min_choices: MinChoices = 0
    max_choices: MaxChoices = 1
    options: OptionRequests


class UpdateOptionGroupRequest(PatchRequest):
    name: Name = allow_omission()
    min_choices: MinChoices = allow_omission()
    max_choices: MaxChoices = allow_omission()
    options: OptionRequests = allow_omission()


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


class OptionGroupListResponse(ListResponse[OptionGroupResponse]):
    pass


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


class SetAvailabilityRequest(ApiModel):
    available: bool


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
