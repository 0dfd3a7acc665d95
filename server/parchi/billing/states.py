"""Guards on a bill's status, and the event for a changed bill."""

from parchi.billing.models import Bill
from parchi.billing.schemas import BillResponse, BillStatus
from parchi.clock import get_current_time
from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError
from parchi.outlets.events import publish_record
from parchi.outlets.roles import SERVICE_ROLES
from parchi.outlets.write_log import EventType
from parchi.printing.job_states import AUTOMATIC_RETRY_PERIOD


def publish_bill(bill: Bill) -> None:
    """Send the bill to devices. Once settled or void, it is live while a print may be retried."""
    if bill.status is not BillStatus.UNPAID:
        bill.live_until = get_current_time() + AUTOMATIC_RETRY_PERIOD
    publish_record(EventType.BILL_UPDATED, bill, BillResponse, roles=SERVICE_ROLES)


def create_status_error(code: ErrorCode, bill: Bill) -> ConflictError:
    return ConflictError(code, f"bill_id={bill.id} has status={bill.status}", {"billId": bill.id})


def check_bill_not_void(bill: Bill) -> None:
    if bill.status is BillStatus.VOID:
        raise create_status_error(ErrorCode.BILL_VOID, bill)


def check_bill_unpaid(bill: Bill) -> None:
    check_bill_not_void(bill)
    if bill.status is BillStatus.SETTLED:
        raise create_status_error(ErrorCode.BILL_ALREADY_SETTLED, bill)


def check_bill_settled(bill: Bill) -> None:
    check_bill_not_void(bill)
    if bill.status is BillStatus.UNPAID:
        raise create_status_error(ErrorCode.BILL_NOT_SETTLED, bill)
