from uuid import UUID

from apiflask import APIBlueprint

from parchi.kots import board, service, suggestions
from parchi.kots.models import Kot
from parchi.kots.schemas import (
    CancelLineRequest,
    KotListResponse,
    KotResponse,
    SendKotRequest,
    UpdateKotRequest,
)
from parchi.orders.schemas import OrderSuggestionsResponse
from parchi.outlets.access import get_outlet_record, require_role
from parchi.outlets.roles import ALL_ROLES, SERVICE_ROLES, Role
from parchi.outlets.transaction import write_transaction
from parchi.printing import jobs
from parchi.printing.schemas import ClaimPrintRequest, ReportPrintResultsRequest, ReprintRequest
from parchi.printing.service import list_station_printers
from parchi.schemas import Page

blueprint = APIBlueprint("kots", __name__)


@blueprint.post("/orders/<uuid:order_id>/kots")
@require_role(*SERVICE_ROLES)
@blueprint.input(SendKotRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse, status_code=201)
def send_kot(order_id: UUID, body: SendKotRequest) -> Kot:
    """Save lines and send them to the kitchen. On a billed order, this voids the unpaid bill."""
    return service.send_kot(order_id, body)


@blueprint.post("/orders/<uuid:order_id>/lines/<uuid:line_id>/cancel")
@require_role(*SERVICE_ROLES)
@blueprint.input(CancelLineRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse, status_code=201)
def cancel_line(order_id: UUID, line_id: UUID, body: CancelLineRequest) -> Kot:
    """Cancel all or part of a sent line, and return the cancel KOT."""
    return service.cancel_line(order_id, line_id, body)


@blueprint.get("/kots")
@require_role(*ALL_ROLES)
@blueprint.output(KotListResponse)
def list_kots() -> Page[Kot]:
    """List the KOTs on the kitchen board, oldest first."""
    return Page(board.list_live_kots())


@blueprint.get("/kots/<uuid:kot_id>")
@require_role(*ALL_ROLES)
@blueprint.output(KotResponse)
def get_kot(kot_id: UUID) -> Kot:
    """Get a KOT."""
    return get_outlet_record(Kot, kot_id)


@blueprint.patch("/kots/<uuid:kot_id>")
@require_role(Role.OWNER, Role.KITCHEN, Role.COUNTER)
@blueprint.input(UpdateKotRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse)
def update_kot(kot_id: UUID, body: UpdateKotRequest) -> Kot:
    """Set a KOT's kitchen status."""
    return board.set_kot_status(kot_id, body.status)


@blueprint.post("/kots/<uuid:kot_id>/claim-print")
@require_role(*ALL_ROLES)
@blueprint.input(ClaimPrintRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse)
def claim_kot_print(kot_id: UUID, body: ClaimPrintRequest) -> Kot:
    """Lease a KOT's available print jobs to this device for 30 seconds."""
    kot = get_outlet_record(Kot, kot_id)
    jobs.claim_print_jobs(kot, body)
    board.publish_kot(kot)
    return kot


@blueprint.post("/kots/<uuid:kot_id>/print-results")
@require_role(*ALL_ROLES)
@blueprint.input(ReportPrintResultsRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse)
def report_kot_print_results(kot_id: UUID, body: ReportPrintResultsRequest) -> Kot:
    """Record the results of attempts to print a KOT."""
    kot = get_outlet_record(Kot, kot_id)
    jobs.record_print_results(kot, body.results)
    board.publish_kot(kot)
    return kot


@blueprint.post("/kots/<uuid:kot_id>/reprint")
@require_role(*ALL_ROLES)
@blueprint.input(ReprintRequest, arg_name="body")
@write_transaction
@blueprint.output(KotResponse)
def reprint_kot(kot_id: UUID, body: ReprintRequest) -> Kot:
    """Retry a KOT's unprinted jobs or, if there are none, queue copies headed "REPRINT"."""
    kot = get_outlet_record(Kot, kot_id)
    jobs.request_reprint(kot, list_station_printers(kot.station_id), claim_print=body.claim_print)
    board.publish_kot(kot)
    return kot


@blueprint.get("/order-suggestions")
@require_role(*SERVICE_ROLES)
@blueprint.output(OrderSuggestionsResponse)
def get_order_suggestions() -> OrderSuggestionsResponse:
    """Get the most ordered items and the most recent notes."""
    return suggestions.get_order_suggestions()
