from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from parchi.schemas import ApiModel, DecimalString, ListResponse, PageQuery


class AuditAction(StrEnum):
    LINE_CANCELLED = "lineCancelled"
    DISCOUNT_APPLIED = "discountApplied"
    BILL_VOIDED = "billVoided"
    BILL_REOPENED = "billReopened"
    BILL_REPRINTED = "billReprinted"
    BILL_WRITTEN_OFF = "billWrittenOff"
    PAYMENT_CORRECTED = "paymentCorrected"
    PRICE_CHANGED = "priceChanged"
    ROLE_CHANGED = "roleChanged"


class AuditEntryQuery(PageQuery):
    action: AuditAction | None = None
    member_id: UUID | None = None
    start_date: date | None = Field(default=None, description="The first business date.")
    end_date: date | None = Field(default=None, description="The last business date.")


class AuditEntryResponse(ApiModel):
    id: int
    business_date: date
    created_at: datetime
    member_id: UUID
    member_name: str = Field(description="The member's name at the time of the action.")
    action: AuditAction
    subject: str
    reason: str
    amount: DecimalString | None
    old_value: str | None
    new_value: str | None


class AuditEntryListResponse(ListResponse[AuditEntryResponse]):
    pass
