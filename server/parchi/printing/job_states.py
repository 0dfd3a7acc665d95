"""The state transitions of one print job, as pure functions."""

from datetime import datetime, timedelta
from uuid import UUID

from parchi.printing.schemas import PrintClaim, PrintJob, PrintOutcome, PrintResult, PrintStatus

LEASE_DURATION = timedelta(seconds=30)
# After this long, the kitchen has usually worked from the board, so only a person may reprint.
AUTOMATIC_RETRY_PERIOD = timedelta(minutes=10)


def create_claim(attempt_id: UUID, device_id: UUID, now: datetime) -> PrintClaim:
    return PrintClaim(attempt_id=attempt_id, device_id=device_id, expires_at=now + LEASE_DURATION)


def create_job(printer_id: UUID, now: datetime, *, is_reprint: bool = False) -> PrintJob:
    return PrintJob(
        printer_id=printer_id,
        status=PrintStatus.PENDING,
        queued_at=now,
        claim=None,
        failure_reason=None,
        retry_until=None,
        is_reprint=is_reprint,
        may_have_printed=False,
    )


def is_leased(job: PrintJob, now: datetime) -> bool:
    return job.claim is not None and now < job.claim.expires_at


def is_renewal(job: PrintJob, claim: PrintClaim) -> bool:
    return (
        job.claim is not None
        and job.claim.attempt_id == claim.attempt_id
        and job.claim.device_id == claim.device_id
    )


def can_claim(job: PrintJob, claim: PrintClaim, now: datetime) -> bool:
    if job.status is PrintStatus.PENDING:
        return is_renewal(job, claim) or not is_leased(job, now)
    return job.retry_until is not None and now < job.retry_until


def apply_claim(job: PrintJob, claim: PrintClaim | None) -> PrintJob:
    """Make the job pending under `claim`. An attempt that never reported may have printed."""
    is_same_attempt = claim is not None and is_renewal(job, claim)
    supersedes_attempt = job.claim is not None and not is_same_attempt
    claimed_job = job.model_copy()
    claimed_job.status = PrintStatus.PENDING
    claimed_job.claim = claim
    claimed_job.retry_until = None
    claimed_job.may_have_printed = job.may_have_printed or supersedes_attempt
    return claimed_job


def restart_job(job: PrintJob, now: datetime) -> PrintJob:
    """Queue an unprinted job again at a user's request."""
    restarted_job = apply_claim(job, None)
    restarted_job.queued_at = now
    restarted_job.failure_reason = None
    return restarted_job


def apply_result(job: PrintJob, result: PrintResult) -> PrintJob:
    if job.status is PrintStatus.PRINTED:
        return job
    is_current_attempt = job.claim is not None and job.claim.attempt_id == result.attempt_id
    updated_job = job.model_copy()

    if result.outcome is PrintOutcome.PRINTED:
        updated_job.status = PrintStatus.PRINTED
        updated_job.claim = updated_job.failure_reason = updated_job.retry_until = None
        return updated_job

    is_uncertain = result.outcome is PrintOutcome.UNCERTAIN
    updated_job.may_have_printed = job.may_have_printed or is_uncertain
    is_unclaimed_attempt = job.claim is None and result.attempt_id is None
    if is_current_attempt or (is_unclaimed_attempt and job.status is PrintStatus.PENDING):
        updated_job.status = PrintStatus.FAILED
        updated_job.claim = None
        updated_job.failure_reason = result.printer_status
        updated_job.retry_until = None if is_uncertain else job.queued_at + AUTOMATIC_RETRY_PERIOD
    return updated_job
