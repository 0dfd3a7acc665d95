from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from parchi import limits
from parchi.outlets.schemas import Currency, Gstin
from parchi.printing.schemas import PrintableResponse
from parchi.schemas import (
    Amount,
    ApiModel,
    DecimalString,
    ListResponse,
    Name,
    Note,
    PageQuery,
    Percent,
    Reason,
    require_unique,
)

# Inside a model with a field named `date`, that name no longer refers to the type.
BusinessDate = date


class BillStatus(StrEnum):
    UNPAID = "unpaid"
    SETTLED = "settled"
    VOID = "void"


class PaymentMode(StrEnum):
    UPI = "upi"
    CARD = "card"
    CASH = "cash"


class BillDocumentType(StrEnum):
    BILL = "bill"
    TAX_INVOICE = "taxInvoice"
    BILL_OF_SUPPLY = "billOfSupply"


class BillPreviewQuery(ApiModel):
    discount_amount: Amount | None = None
    discount_percent: Percent | None = None

    @field_validator("discount_percent")
    @classmethod
    def reject_two_discounts(cls, percent: Decimal | None, info: ValidationInfo) -> Decimal | None:
        if percent is not None and info.data.get("discount_amount") is not None:
            raise ValueError("discountAmount and discountPercent are mutually exclusive")
        return percent


class GenerateBillRequest(BillPreviewQuery):
    id: UUID
    expected_total: Amount | None = None
    discount_reason: Note = ""
    customer_name: Name | None = None
    customer_gstin: Gstin | None = None
    claim_print: bool = False


class PaymentRequest(ApiModel):
    id: UUID
    mode: PaymentMode
    amount: Amount
    reference: Note | None = None


class SettleBillRequest(ApiModel):
    payments: Annotated[
        list[PaymentRequest], Field(max_length=limits.MAX_PAYMENTS_PER_BILL), require_unique("id")
    ]


class CorrectPaymentRequest(ApiModel):
    id: UUID = Field(description="The id of the payment that replaces the wrong one.")
    mode: PaymentMode
    reference: Note | None = None
    reason: Reason


class VoidBillRequest(ApiModel):
    reason: Reason


class BusinessDateQuery(ApiModel):
    date: BusinessDate | None = Field(
        default=None, description="Defaults to the current business date."
    )


class BillListQuery(BusinessDateQuery, PageQuery):
    mode: PaymentMode | None = None
    status: BillStatus | None = Field(
        default=None, description="`void` also lists earlier bills that were refunded on the date."
    )


class BillHeader(ApiModel):
    """The outlet, order and customer details as they were when the bill was generated."""

    document_type: BillDocumentType
    outlet_name: str
    address: str
    phone: str | None
    gstin: str | None
    fssai_number: str | None
    upi_id: str | None
    footer: str
    currency: Currency
    utc_offset_minutes: int
    prices_include_tax: bool
    table_label: str | None
    token_number: int | None
    waiter_name: str
    customer_name: str | None
    customer_gstin: str | None


class BillLine(ApiModel):
    menu_item_id: UUID
    category_name: str
    name: str
    option_names: list[str]
    qty: int
    unit_price: DecimalString
    amount: DecimalString


class BillTax(ApiModel):
    name: str
    rate: DecimalString
    taxable_amount: DecimalString
    amount: DecimalString


class BillPreviewResponse(ApiModel):
    lines: list[BillLine]
    subtotal: DecimalString
    discount: DecimalString
    discount_percent: DecimalString | None
    taxable_amount: DecimalString
    taxes: list[BillTax]
    tax: DecimalString
    round_off: DecimalString
    total: DecimalString


class PaymentResponse(ApiModel):
    id: UUID
    bill_id: UUID
    mode: PaymentMode
    amount: DecimalString
    reference: str | None
    voided: bool = Field(description="Replaced by a correction of the payment mode.")
    created_at: datetime
    created_by: UUID


class BillResponse(BillPreviewResponse, PrintableResponse):
    order_id: UUID
    number: int
    business_date: date = Field(
        description="An unpaid bill moves to the date on which it is settled or voided."
    )
    status: BillStatus
    header: BillHeader
    payments: list[PaymentResponse]
    change_amount: DecimalString
    void_reason: str
    voided_by_name: str | None
    is_written_off: bool
    refund_business_date: date | None = Field(
        description="Set when the bill was voided after its own business date was closed."
    )
    created_at: datetime
    settled_at: datetime | None
    voided_at: datetime | None
    live_until: datetime | None = Field(
        description="The bill is part of the snapshot until this time. Null while it is unpaid."
    )


class BillListResponse(ListResponse[BillResponse]):
    pass


class PaymentTotal(ApiModel):
    mode: PaymentMode
    amount: DecimalString


class SalesTotalsResponse(ApiModel):
    bill_count: int
    sales: DecimalString
    refund_count: int
    refunds: DecimalString = Field(description="Bills of closed days that were voided.")
    net_sales: DecimalString
    payments: list[PaymentTotal] = Field(description="Every mode. The amounts sum to netSales.")
