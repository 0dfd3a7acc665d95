from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from parchi.billing.schemas import SalesTotalsResponse
from parchi.outlets.roles import Role
from parchi.outlets.schemas import Currency
from parchi.schemas import Amount, ApiModel, DecimalString, ListResponse, Note, Reason


class CashDirection(StrEnum):
    IN = "in"
    OUT = "out"


class CreateCashMovementRequest(ApiModel):
    id: UUID
    direction: CashDirection
    amount: Annotated[Amount, Field(gt=0)]
    reason: Reason
    business_date: date | None = Field(
        default=None, description="An open date. Defaults to the current business date."
    )


class CashMovementResponse(ApiModel):
    id: UUID
    business_date: date
    direction: CashDirection
    amount: DecimalString
    signed_amount: DecimalString = Field(description="Negative for cash out.")
    reason: str
    member_name: str
    created_at: datetime


class DayClosePreviewQuery(ApiModel):
    business_date: date | None = Field(
        default=None,
        description="The last date to close. Defaults to the last open date with activity.",
    )


class CloseDayRequest(ApiModel):
    id: UUID
    business_date: date = Field(description="Closed together with every earlier open date.")
    opening_cash: Amount
    counted_cash: Amount
    expected_cash: DecimalString | None = Field(
        default=None, description="As shown to the user. A stale value gets 409 total_changed."
    )
    note: Note = ""


class SummaryRow(ApiModel):
    label: str
    amount: DecimalString
    is_total: bool


class SummarySection(ApiModel):
    title: str
    rows: list[SummaryRow]


class OfflineDeviceResponse(ApiModel):
    device_id: UUID
    display_name: str
    role: Role
    last_seen_at: datetime


class DayClosePreviewResponse(ApiModel):
    start_date: date = Field(description="Precedes businessDate if a day was left open.")
    business_date: date
    latest_closable_date: date | None = Field(description="Today, or null if today is closed.")
    totals: SalesTotalsResponse
    sections: list[SummarySection] = Field(description="The summary without its cash section.")
    previous_counted_cash: DecimalString | None
    cash_payments: DecimalString
    cash_movements: list[CashMovementResponse]
    net_cash_flow: DecimalString = Field(description="Expected cash minus opening cash.")
    open_order_count: int
    offline_devices: list[OfflineDeviceResponse]


class CashCount(ApiModel):
    opening_cash: DecimalString
    expected_cash: DecimalString
    counted_cash: DecimalString
    cash_difference: DecimalString = Field(description="Counted minus expected.")


class DaySummary(CashCount):
    """The figures at the time of closing. The screen, the ticket and the email show `sections`."""

    outlet_name: str
    currency: Currency
    utc_offset_minutes: int
    closed_by_name: str
    totals: SalesTotalsResponse
    sections: list[SummarySection]
    notes: list[str]


class DayCloseResponse(ApiModel):
    id: UUID
    number: int
    start_date: date
    business_date: date
    closed_at: datetime
    summary: DaySummary


class DayCloseListResponse(ListResponse[DayCloseResponse]):
    pass
