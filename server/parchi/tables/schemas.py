from enum import StrEnum
from typing import Annotated

from pydantic import Field

from parchi import limits
from parchi.schemas import (
    ApiModel,
    Label,
    ListResponse,
    PatchRequest,
    RecordResponse,
    allow_omission,
)

SeatCount = Annotated[int, Field(ge=1, le=99, strict=True)]


class TableState(StrEnum):
    FREE = "free"
    OCCUPIED = "occupied"
    BILLED = "billed"


class CreateTableRequest(ApiModel):
    label: Label
    seats: SeatCount
    section: Label | None = None


class CreateTablesRequest(ApiModel):
    tables: list[CreateTableRequest] = Field(min_length=1, max_length=limits.MAX_TABLES_PER_OUTLET)


class UpdateTableRequest(PatchRequest):
    label: Label = allow_omission()
    seats: SeatCount = allow_omission()
    section: Label | None = allow_omission()


class TableResponse(RecordResponse):
    label: str
    seats: int
    section: str | None
    state: TableState
    deleted: bool


class TableListResponse(ListResponse[TableResponse]):
    pass
