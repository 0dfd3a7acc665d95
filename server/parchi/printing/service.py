"""Printer administration and the choice of printers for a document."""

from uuid import UUID

from parchi import limits
from parchi.extensions import db
from parchi.menu.models import Station
from parchi.outlets.access import get_current_member, get_outlet_record, select_outlet_records
from parchi.outlets.events import publish_record
from parchi.outlets.write_log import EventType
from parchi.printing.models import Printer
from parchi.printing.schemas import (
    CreatePrinterRequest,
    PrinterResponse,
    PrinterRole,
    PrinterStatus,
    UpdatePrinterRequest,
)
from parchi.record_rules import check_record_count

PRINTERS_QUERY = select_outlet_records(Printer).where(~Printer.deleted).order_by(Printer.name)


def publish_printer(printer: Printer) -> None:
    publish_record(EventType.PRINTER_UPDATED, printer, PrinterResponse)


def list_printers() -> list[Printer]:
    return list(db.session.scalars(PRINTERS_QUERY))


def list_counter_printers() -> list[Printer]:
    return [printer for printer in list_printers() if printer.role is PrinterRole.COUNTER]


def list_station_printers(station_id: UUID | None) -> list[Printer]:
    """Return the station's printers, else those without a station, else every kitchen printer."""
    printers = [printer for printer in list_printers() if printer.role is PrinterRole.KITCHEN]
    station_printers = [printer for printer in printers if printer.station_id == station_id]
    unassigned_printers = [printer for printer in printers if printer.station_id is None]
    return station_printers or unassigned_printers or printers


def create_printer(request: CreatePrinterRequest) -> Printer:
    check_record_count(len(list_printers()) + 1, limits.MAX_PRINTERS_PER_OUTLET, field="name")
    check_station_exists(request.station_id)
    printer = Printer(outlet_id=get_current_member().outlet_id, **dict(request))
    db.session.add(printer)
    publish_printer(printer)
    return printer


def update_printer(printer_id: UUID, request: UpdatePrinterRequest) -> Printer:
    printer = get_outlet_record(Printer, printer_id)
    check_station_exists(request.station_id)
    previous_address = (printer.host, printer.port)
    request.apply_changes(printer)
    if (printer.host, printer.port) != previous_address:
        printer.last_status = PrinterStatus.UNKNOWN
    publish_printer(printer)
    return printer


def delete_printer(printer_id: UUID) -> Printer:
    printer = get_outlet_record(Printer, printer_id)
    printer.deleted = True
    publish_printer(printer)
    return printer


def set_printer_status(printer: Printer, status: PrinterStatus) -> None:
    if status not in (PrinterStatus.UNKNOWN, printer.last_status):
        printer.last_status = status
        publish_printer(printer)


def check_station_exists(station_id: UUID | None) -> None:
    if station_id is not None:
        get_outlet_record(Station, station_id)
