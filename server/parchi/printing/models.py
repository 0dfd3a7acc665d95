from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from parchi.models import JsonDocument, OutletRecord, create_foreign_key
from parchi.printing.schemas import PrinterRole, PrinterStatus, PrintJob, PrintStatus


class Printer(OutletRecord, kw_only=True):
    __tablename__ = "printers"
    __table_args__ = (Index(None, "outlet_id"),)

    name: Mapped[str]
    host: Mapped[str]
    port: Mapped[int]
    role: Mapped[PrinterRole]
    column_count: Mapped[int]
    station_id: Mapped[UUID | None] = mapped_column(create_foreign_key("stations.id"), default=None)
    last_status: Mapped[PrinterStatus] = mapped_column(default=PrinterStatus.UNKNOWN)
    deleted: Mapped[bool] = mapped_column(default=False)


class PrintableRecord(OutletRecord, kw_only=True):
    """A KOT or a bill, with one print job for each of its printers."""

    __abstract__ = True

    print_jobs: Mapped[list[PrintJob]] = mapped_column(
        JsonDocument(list[PrintJob]), default_factory=list
    )

    @property
    def print_status(self) -> PrintStatus:
        statuses = {job.status for job in self.print_jobs}
        if PrintStatus.FAILED in statuses:
            return PrintStatus.FAILED
        return PrintStatus.PRINTED if statuses == {PrintStatus.PRINTED} else PrintStatus.PENDING
