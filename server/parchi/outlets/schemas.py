from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, BeforeValidator, Field, StringConstraints
from stdnum.in_ import gstin

from parchi.outlets.roles import Role
from parchi.schemas import (
    DECIMAL_STRING,
    TWO_DECIMALS,
    ApiModel,
    DecimalString,
    Label,
    ListResponse,
    Name,
    Paragraph,
    PatchRequest,
    Percent,
    RecordResponse,
    allow_omission,
)

DEFAULT_TIME_ZONE = "Asia/Kolkata"


class Currency(StrEnum):
    """Currencies with two decimal places, which is the precision of every stored amount."""

    INR = "INR"
    AED = "AED"
    AUD = "AUD"
    BDT = "BDT"
    CAD = "CAD"
    EUR = "EUR"
    GBP = "GBP"
    LKR = "LKR"
    MYR = "MYR"
    NPR = "NPR"
    SGD = "SGD"
    USD = "USD"


class MemberStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REMOVED = "removed"


get_time_zone_names = cache(available_timezones)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in get_time_zone_names():
        raise ValueError(f"time_zone={time_zone!r} is not an IANA time zone name")
    return time_zone


TimeZone = Annotated[Name, AfterValidator(validate_time_zone)]
Gstin = Annotated[Label, AfterValidator(gstin.validate)]
FssaiNumber = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[0-9]{14}$")]
UpiId = Annotated[
    str,
    StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._-]{2,64}@[A-Za-z0-9.]{2,32}$"),
]
OutletTaxRate = Annotated[
    Decimal, Field(ge=0, le=28, decimal_places=2), TWO_DECIMALS, DECIMAL_STRING
]


class CreateOutletRequest(ApiModel):
    name: Name
    tax_rate: OutletTaxRate
    currency: Currency = Currency.INR
    bill_footer: Paragraph = ""
    time_zone: TimeZone = DEFAULT_TIME_ZONE
    display_name: Label | None = Field(default=None, description="The owner's name on tickets.")


class UpdateOutletRequest(PatchRequest):
    name: Name = allow_omission()
    tax_rate: OutletTaxRate = allow_omission()
    currency: Currency = allow_omission()
    bill_footer: Paragraph = allow_omission()
    time_zone: TimeZone = allow_omission()
    day_start_hour: Annotated[int, Field(ge=0, le=12, strict=True)] = allow_omission()
    address: Paragraph = allow_omission()
    phone: Label | None = allow_omission()
    gstin: Gstin | None = allow_omission()
    fssai_number: FssaiNumber | None = allow_omission()
    upi_id: UpiId | None = allow_omission()
    prices_include_tax: bool = allow_omission()
    round_total: bool = allow_omission()
    is_bill_of_supply: bool = allow_omission()
    staff_discount_limit_percent: Percent | None = allow_omission()


class OutletResponse(ApiModel):
    id: UUID
    version: int
    name: str
    currency: Currency
    tax_rate: DecimalString
    bill_footer: str
    join_code: str | None = Field(description="Null for every role except the owner.")
    kot_counter: int
    bill_counter: int
    created_at: datetime
    time_zone: str
    utc_offset_minutes: int
    day_start_hour: int
    last_closed_business_date: date | None
    address: str
    phone: str | None
    gstin: str | None
    fssai_number: str | None
    upi_id: str | None
    prices_include_tax: bool
    round_total: bool
    is_bill_of_supply: bool
    staff_discount_limit_percent: DecimalString | None


class StaffOutletResponse(OutletResponse):
    join_code: Annotated[None, BeforeValidator(lambda _join_code: None)]


class JoinOutletRequest(ApiModel):
    code: Annotated[
        str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z0-9]{6}$")
    ]
    display_name: Label | None = None


class UpdateMemberRequest(PatchRequest):
    status: MemberStatus = allow_omission()
    role: Role = allow_omission()
    display_name: Label = allow_omission()


class MemberResponse(RecordResponse):
    user_id: UUID
    email: str
    display_name: str
    role: Role
    status: MemberStatus


class MemberListResponse(ListResponse[MemberResponse]):
    pass


class MembershipResponse(MemberResponse):
    """One of the signed-in user's pending or active memberships."""

    outlet_name: str


class MembershipListResponse(ListResponse[MembershipResponse]):
    pass
