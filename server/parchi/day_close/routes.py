from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, after_this_request

from parchi.day_close import cash_movements, queries, service
from parchi.day_close.models import CashMovement, DayClose
from parchi.day_close.schemas import (
    CashMovementResponse,
    CloseDayRequest,
    CreateCashMovementRequest,
    DayCloseListResponse,
    DayClosePreviewQuery,
    DayClosePreviewResponse,
    DayCloseResponse,
)
from parchi.day_close.tasks import send_pending_summary_emails
from parchi.outlets.access import require_role
from parchi.outlets.roles import Role
from parchi.outlets.transaction import write_transaction
from parchi.schemas import Page, PageQuery
from parchi.task_queue import enqueue_if_available

CASH_ROLES = (Role.OWNER, Role.COUNTER)

blueprint = APIBlueprint("day_close", __name__, template_folder="templates")


@blueprint.post("/cash-movements")
@require_role(*CASH_ROLES)
@blueprint.input(CreateCashMovementRequest, arg_name="body")
@write_transaction
@blueprint.output(CashMovementResponse, status_code=201)
def create_cash_movement(body: CreateCashMovementRequest) -> CashMovement:
    """Record cash that entered or left the drawer other than through a bill."""
    return cash_movements.create_cash_movement(body)


@blueprint.get("/day-closes/preview")
@require_role(*CASH_ROLES)
@blueprint.input(DayClosePreviewQuery, location="query", arg_name="query")
@blueprint.output(DayClosePreviewResponse)
def preview_day_close(query: DayClosePreviewQuery) -> DayClosePreviewResponse:
    """Get the figures and warnings of the dates that a close would cover."""
    return service.preview_day_close(query.business_date)


@blueprint.post("/day-closes")
@require_role(*CASH_ROLES)
@blueprint.input(CloseDayRequest, arg_name="body")
@write_transaction
@blueprint.output(DayCloseResponse, status_code=201)
def close_day(body: CloseDayRequest) -> DayClose:
    """Close a business date, and email its summary to the owners."""
    day_close = service.close_day(body)
    after_this_request(enqueue_summary_emails)
    return day_close


@blueprint.get("/day-closes")
@require_role(*CASH_ROLES)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(DayCloseListResponse)
def list_day_closes(query: PageQuery) -> Page[DayClose]:
    """List past closes, newest first."""
    return queries.list_day_closes(query)


@blueprint.get("/day-closes/<uuid:day_close_id>")
@require_role(*CASH_ROLES)
@blueprint.output(DayCloseResponse)
def get_day_close(day_close_id: UUID) -> DayClose:
    """Get a past close."""
    return queries.get_day_close(day_close_id)


def enqueue_summary_emails(response: Response) -> Response:
    """Runs after the commit, so that the worker finds the outbox rows."""
    enqueue_if_available(send_pending_summary_emails)
    return response
