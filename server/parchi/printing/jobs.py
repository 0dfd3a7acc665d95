"""Print jobs of a KOT or a bill. The caller publishes the changed document."""

from collections.abc import Sequence
from uuid import uuid4

from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.outlets.access import find_outlet_record, get_current_device_id
from parchi.printing import job_states
from parchi.printing.models import PrintableRecord, Printer
from parchi.printing.schemas import ClaimPrintRequest, PrintResult, PrintStatus
from parchi.printing.service import set_printer_status


def create_print_jobs(
    document: PrintableRecord,
    printers: Sequence[Printer],
    *,
    claim_print: bool,
    offline_results: Sequence[PrintResult] = (),
) -> None:
    """Create one job per printer. `offline_results` are the attempts made before the save."""
    now = get_current_time()
    document.print_jobs = [job_states.create_job(printer.id, now) for printer in printers]
    record_print_results(
        document, [result.model_copy(update={"attempt_id": None}) for result in offline_results]
    )
    if claim_print:
        claim_available_jobs(document, ClaimPrintRequest(attempt_id=uuid4()))


def claim_print_jobs(document: PrintableRecord, request: ClaimPrintRequest) -> None:
    """Lease the requested jobs to the current device, or raise 409 if none is available."""
    if claim_available_jobs(document, request) == 0:
        message = f"no print job of document_id={document.id} is available to claim"
        raise ConflictError(ErrorCode.PRINT_NOT_CLAIMABLE, message)


def claim_available_jobs(document: PrintableRecord, request: ClaimPrintRequest) -> int:
    """Lease each requested job that is available, and return their count."""
    now = get_current_time()
    claim = job_states.create_claim(request.attempt_id, get_current_device_id(), now)
    printer_ids = {
        job.printer_id for job in document.print_jobs if job_states.can_claim(job, claim, now)
    }
    if request.printer_ids is not None:
        printer_ids.intersection_update(request.printer_ids)
    document.print_jobs = [
        job_states.apply_claim(job, claim) if job.printer_id in printer_ids else job
        for job in document.print_jobs
    ]
    return len(printer_ids)


def record_print_results(document: PrintableRecord, results: Sequence[PrintResult]) -> None:
    """Apply each result to its job and its printer. A result without a job is ignored."""
    for result in results:
        document.print_jobs = [
            job_states.apply_result(job, result) if job.printer_id == result.printer_id else job
            for job in document.print_jobs
        ]
        printer = find_outlet_record(Printer, result.printer_id)
        if printer is not None:
            set_printer_status(printer, result.printer_status)


def request_reprint(
    document: PrintableRecord, printers: Sequence[Printer], *, claim_print: bool
) -> None:
    """Retry the unprinted jobs at `printers`. If there are none, queue a copy at each printer."""
    now = get_current_time()
    printer_ids = {printer.id for printer in printers}
    jobs = [job for job in document.print_jobs if job.printer_id in printer_ids]
    if all(job.status is PrintStatus.PRINTED for job in jobs):
        document.print_jobs = [
            job_states.create_job(printer.id, now, is_reprint=True) for printer in printers
        ]
    else:
        document.print_jobs = [
            job
            if job.status is PrintStatus.PRINTED or job_states.is_leased(job, now)
            else job_states.restart_job(job, now)
            for job in jobs
        ]
    if claim_print:
        claim_available_jobs(document, ClaimPrintRequest(attempt_id=uuid4()))
