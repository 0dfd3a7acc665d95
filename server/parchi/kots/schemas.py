from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from parchi.orders.schemas import LineRequests, QueuedWriteRequest
from parchi.printing.schemas import PrintableResponse, PrintResults
from parchi.schemas import ApiModel, ListResponse, Quantity, Reason

DeviceTime = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(3000, 1, 1, tzinfo=UTC))
]


class KotKind(StrEnum):
    NEW = "new"
    CANCEL = "cancel"


class KotStatus(StrEnum):
    """The kitchen acknowledges a cancel KOT by setting `ready`."""

    SENT = "sent"
    PREPARING = "preparing"
    READY = "ready"


class KotRequest(QueuedWriteRequest):
    claim_print: bool = Field(default=False, description="Claims the print jobs for this device.")
    sent_offline_at: DeviceTime | None = None
    offline_print_results: PrintResults = Field(default_factory=list)


class SendKotRequest(KotRequest):
    id: UUID
    lines: LineRequests = Field(min_length=1)
    station_id: UUID | None = None


class CancelLineRequest(KotRequest):
    kot_id: UUID = Field(description="The id of the cancel KOT to create.")
    qty: Quantity
    reason: Reason


class UpdateKotRequest(ApiModel):
    status: KotStatus


class KotHeader(ApiModel):
    """The ticket's heading as it was when the KOT was sent."""

    table_label: str | None
    token_number: int | None
    customer_name: str | None
    waiter_name: str
    station_name: str | None
    original_kot_number: int | None = Field(description="For a cancel KOT, the KOT it amends.")
    cancel_reason: str | None


class KotLineMove(ApiModel):
    qty: int
    table_label: str


class KotLine(ApiModel):
    id: UUID = Field(description="The id of the order line when the KOT was created.")
    menu_item_id: UUID
    name: str
    option_names: list[str]
    qty: int
    note: str
    cancelled_qty: int = Field(description="The part of qty that was cancelled later.")
    moves: list[KotLineMove] = Field(description="The parts of qty that moved to other tables.")


class KotResponse(PrintableResponse):
    order_id: UUID
    number: int
    short_id: str = Field(description="The first four characters of id, in upper case.")
    business_date: date
    kind: KotKind
    status: KotStatus
    station_id: UUID | None
    original_kot_id: UUID | None
    table_label: str | None = Field(description="The current table, which a move changes.")
    header: KotHeader
    lines: list[KotLine]
    created_at: datetime
    created_by: UUID
    sent_offline_at: datetime | None
    ready_at: datetime | None
    live_until: datetime = Field(description="The KOT is part of the snapshot until this time.")


class KotListResponse(ListResponse[KotResponse]):
    pass
