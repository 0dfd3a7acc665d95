from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from parchi import limits
from parchi.schemas import (
    ApiModel,
    Cursor,
    DecimalString,
    Label,
    ListResponse,
    Note,
    Quantity,
    RecordResponse,
    require_unique,
)


class OrderType(StrEnum):
    DINE_IN = "dineIn"
    TAKEAWAY = "takeaway"


class OrderStatus(StrEnum):
    OPEN = "open"
    BILLED = "billed"
    SETTLED = "settled"
    CANCELLED = "cancelled"


class QueuedWriteRequest(ApiModel):
    base_cursor: Cursor | None = Field(
        default=None,
        description="The device's cursor at the tap. The write gets 409 stale_write if the order"
        " was billed or closed after it.",
    )


class LineFields(ApiModel):
    menu_item_id: UUID
    qty: Quantity
    note: Note = ""
    option_ids: list[UUID] = Field(default_factory=list, max_length=limits.MAX_OPTIONS_PER_LINE)
    held: bool = Field(default=False, description="Kept back for a later course.")
    expected_version: Cursor | None = Field(
        default=None, description="The line's version, when another device created it."
    )


class LineRequest(LineFields):
    id: UUID


LineRequests = Annotated[
    list[LineRequest],
    Field(max_length=limits.MAX_LINES_PER_ORDER),
    require_unique("id"),
]


class CreateOrderRequest(QueuedWriteRequest):
    id: UUID
    type: OrderType
    table_id: UUID | None = Field(default=None, description="Set for dineIn orders only.")
    customer_name: Label | None = None
    lines: LineRequests = Field(default_factory=list)


class UpdateOrderRequest(ApiModel):
    customer_name: Label | None


class SaveLineRequest(LineFields, QueuedWriteRequest):
    pass


class DeleteLineQuery(QueuedWriteRequest):
    expected_version: Cursor | None = None


class CancelOrderRequest(QueuedWriteRequest):
    pass


class LineOption(ApiModel):
    """A chosen option as it was when the line was saved."""

    id: UUID
    name: str
    price: DecimalString


class OrderLineResponse(ApiModel):
    id: UUID
    order_id: UUID
    version: int
    device_id: UUID = Field(description="The device that created the line.")
    menu_item_id: UUID
    name_snapshot: str
    price_snapshot: DecimalString = Field(description="The unit price, including options.")
    options: list[LineOption]
    qty: int
    note: str
    held: bool
    kot_id: UUID | None
    cancelled: bool
    cancel_reason: str


class OrderResponse(RecordResponse):
    type: OrderType
    status: OrderStatus
    table_id: UUID | None
    token_number: int | None
    customer_name: str | None
    waiter_id: UUID
    waiter_name: str
    opened_at: datetime
    closed_at: datetime | None
    parent_order_id: UUID | None = Field(description="The order that this part was split from.")
    merged_into_order_id: UUID | None
    alias_ids: list[UUID] = Field(description="Other order ids that resolve to this order.")
    lines: list[OrderLineResponse]


class OrderListResponse(ListResponse[OrderResponse]):
    pass


class OrderSuggestionsResponse(ApiModel):
    popular_menu_item_ids: list[UUID] = Field(description="Most ordered first.")
    recent_notes: list[str]
