from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from parchi import limits
from parchi.schemas import (
    ApiModel,
    Label,
    ListResponse,
    PatchRequest,
    RecordResponse,
    allow_omission,
)

Host = Annotated[str, StringConstraints(strip_whitespace=True, pattern=r"^[A-Za-z0-9._:-]{1,253}$")]
Port = Annotated[int, Field(ge=1, le=65535, strict=True)]
# 58 mm paper has 32 columns (384 dots); 80 mm has 42 (512 dots) or 48 (576 dots).
ColumnCount = Literal[32, 42, 48]


class PrinterRole(StrEnum):
    KITCHEN = "kitchen"
    COUNTER = "counter"


class PrinterStatus(StrEnum):
    UNKNOWN = "unknown"
    READY = "ready"
    PAPER_LOW = "paperLow"
    PAPER_OUT = "paperOut"
    COVER_OPEN = "coverOpen"
    UNREACHABLE = "unreachable"
    INTERRUPTED = "interrupted"
    ERROR = "error"


class PrintStatus(StrEnum):
    PENDING = "pending"
    PRINTED = "printed"
    FAILED = "failed"


class PrintOutcome(StrEnum):
    """`failed`: no ticket byte was written. `uncertain`: the ticket may have printed."""

    PRINTED = "printed"
    FAILED = "failed"
    UNCERTAIN = "uncertain"


class CreatePrinterRequest(ApiModel):
    name: Label
    host: Host
    port: Port = 9100
    role: PrinterRole
    column_count: ColumnCount = 48
    station_id: UUID | None = None


class UpdatePrinterRequest(PatchRequest):
    name: Label = allow_omission()
    host: Host = allow_omission()
    port: Port = allow_omission()
    role: PrinterRole = allow_omission()
    column_count: ColumnCount = allow_omission()
    station_id: UUID | None = allow_omission()


class ReportPrinterStatusRequest(ApiModel):
    status: PrinterStatus


class PrinterResponse(RecordResponse):
    name: str
    host: str
    port: int
    role: PrinterRole
    column_count: ColumnCount
    station_id: UUID | None
    last_status: PrinterStatus
    deleted: bool


class PrinterListResponse(ListResponse[PrinterResponse]):
    pass


class PrintClaim(ApiModel):
    """One device's exclusive lease on a print job."""

    attempt_id: UUID
    device_id: UUID
    expires_at: datetime


class PrintJob(ApiModel):
    """The delivery of one KOT or bill to one printer."""

    printer_id: UUID
    status: PrintStatus
    queued_at: datetime = Field(description="When the document was saved or last reprinted.")
    claim: PrintClaim | None
    failure_reason: PrinterStatus | None
    retry_until: datetime | None = Field(
        description="A failed job can be claimed until then. Null when it needs a manual reprint."
    )
    is_reprint: bool = Field(description='The next copy is headed "REPRINT".')
    may_have_printed: bool = Field(description='The next copy is headed "POSSIBLE DUPLICATE".')


class PrintableResponse(RecordResponse):
    print_status: PrintStatus = Field(description="Remains pending when there are no print jobs.")
    print_jobs: list[PrintJob]


class ClaimPrintRequest(ApiModel):
    attempt_id: UUID = Field(
        default_factory=uuid4, description="Repeat a claim's attemptId to renew its lease."
    )
    printer_ids: list[UUID] | None = Field(
        default=None,
        max_length=limits.MAX_PRINTERS_PER_OUTLET,
        description="Defaults to every printer of the document.",
    )


class PrintResult(ApiModel):
    printer_id: UUID
    attempt_id: UUID | None = Field(default=None, description="Null for a print without a claim.")
    outcome: PrintOutcome
    printer_status: PrinterStatus = PrinterStatus.UNKNOWN


PrintResults = Annotated[list[PrintResult], Field(max_length=limits.MAX_PRINTERS_PER_OUTLET)]


class ReportPrintResultsRequest(ApiModel):
    results: PrintResults


class ReprintRequest(ApiModel):
    claim_print: bool = False
