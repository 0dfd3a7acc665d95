from enum import StrEnum
from typing import Annotated

from pydantic import Field

from parchi.schemas import ApiModel, Label, ListResponse, RecordResponse

SeatCount = Annotated[int, Field(ge=1, le=99, strict=True)]


class TableState(StrEnum):
    FREE = "free"
    OCCUPIED = "occupied"
    BILLED = "billed"


class CreateTableRequest(ApiModel):
    label: Label
    seats: SeatCount
    section: Label | None = None


class TableResponse(RecordResponse):
    label: str
    seats: int
    section: str | None
    state: TableState
    deleted: bool


class TableListResponse(ListResponse[TableResponse]):
    pass
