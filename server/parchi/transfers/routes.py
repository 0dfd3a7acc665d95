from uuid import UUID

from apiflask import APIBlueprint

from parchi.orders.models import Order
from parchi.orders.schemas import OrderResponse
from parchi.outlets.access import require_role
from parchi.outlets.roles import SERVICE_ROLES
from parchi.outlets.transaction import write_transaction
from parchi.transfers import service
from parchi.transfers.schemas import MoveLinesRequest, MoveOrderRequest, SplitOrderRequest

blueprint = APIBlueprint("transfers", __name__)


@blueprint.post("/orders/<uuid:order_id>/move")
@require_role(*SERVICE_ROLES)
@blueprint.input(MoveOrderRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse)
def move_order(order_id: UUID, body: MoveOrderRequest) -> Order:
    """Move an order to a table, and return that table's order.

    If the table is occupied, the orders merge, which voids their unpaid bills.
    Moving a split part to its own table merges it back into the main order.
    """
    return service.move_order(order_id, body)


@blueprint.post("/orders/<uuid:order_id>/move-lines")
@require_role(*SERVICE_ROLES)
@blueprint.input(MoveLinesRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse)
def move_lines(order_id: UUID, body: MoveLinesRequest) -> Order:
    """Move some of an order's items to a table, and return that table's order."""
    return service.move_lines(order_id, body)


@blueprint.post("/orders/<uuid:order_id>/split")
@require_role(*SERVICE_ROLES)
@blueprint.input(SplitOrderRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse, status_code=201)
def split_order(order_id: UUID, body: SplitOrderRequest) -> Order:
    """Move some of an order's items to a child order, which is billed separately."""
    return service.split_order(order_id, body)
