from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from parchi.billing.schemas import BillResponse
from parchi.kots.schemas import KotResponse
from parchi.menu.schemas import (
    CategoryResponse,
    MenuItemResponse,
    OptionGroupResponse,
    StationResponse,
)
from parchi.orders.schemas import OrderResponse
from parchi.outlets.schemas import MemberResponse, OutletResponse
from parchi.printing.schemas import PrinterResponse
from parchi.schemas import ApiModel, Cursor
from parchi.tables.schemas import TableResponse


class OutletEvent(ApiModel):
    type: Literal["outlet.updated"]
    record: OutletResponse


class MemberEvent(ApiModel):
    type: Literal["member.updated"]
    record: MemberResponse


class MenuEvent(ApiModel):
    type: Literal["menu.updated"]
    record: MenuItemResponse | CategoryResponse | OptionGroupResponse | StationResponse


class TableEvent(ApiModel):
    type: Literal["table.updated"]
    record: TableResponse


class PrinterEvent(ApiModel):
    type: Literal["printer.updated"]
    record: PrinterResponse


class OrderEvent(ApiModel):
    type: Literal["order.updated"]
    record: OrderResponse


class KotEvent(ApiModel):
    type: Literal["kot.created", "kot.updated"]
    record: KotResponse


class BillEvent(ApiModel):
    type: Literal["bill.updated"]
    record: BillResponse


class SyncEvent(
    RootModel[
        OutletEvent
        | MemberEvent
        | MenuEvent
        | TableEvent
        | PrinterEvent
        | OrderEvent
        | KotEvent
        | BillEvent
    ]
):
    pass


class EventsMessage(ApiModel):
    """The events of one write. `events` is empty when the member's role may see none."""

    type: Literal["events"]
    cursor: int
    events: list[SyncEvent]


class PingMessage(ApiModel):
    """Answer with `{"type": "pong"}`."""

    type: Literal["ping"]
    cursor: int


class ServerMessage(RootModel[EventsMessage | PingMessage]):
    """A message that the server sends on /ws."""


class SyncQuery(ApiModel):
    since: Cursor | None = Field(default=None, description="Omit it to get a snapshot.")
    epoch: UUID | None = Field(default=None, description="The epoch that `since` belongs to.")


class SyncPosition(ApiModel):
    cursor: int
    epoch: UUID
    server_time: datetime
    business_date: date
    utc_offset_minutes: int


class SnapshotResponse(SyncPosition):
    """The live records that the member's role may see."""

    outlet: OutletResponse
    members: list[MemberResponse]
    stations: list[StationResponse]
    categories: list[CategoryResponse]
    option_groups: list[OptionGroupResponse]
    menu_items: list[MenuItemResponse]
    tables: list[TableResponse]
    printers: list[PrinterResponse]
    orders: list[OrderResponse]
    kots: list[KotResponse]
    bills: list[BillResponse]


class EventPageResponse(SyncPosition):
    events: list[SyncEvent]
    has_more: bool


class SyncResponse(RootModel[SnapshotResponse | EventPageResponse]):
    pass
