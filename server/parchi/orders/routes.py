from uuid import UUID

from apiflask import APIBlueprint

from parchi.orders import queries, service
from parchi.orders.models import Order
from parchi.orders.schemas import (
    CancelOrderRequest,
    CreateOrderRequest,
    DeleteLineQuery,
    OrderListResponse,
    OrderResponse,
    SaveLineRequest,
    UpdateOrderRequest,
)
from parchi.outlets.access import require_role
from parchi.outlets.roles import ALL_ROLES, SERVICE_ROLES
from parchi.outlets.transaction import write_transaction
from parchi.schemas import Page

blueprint = APIBlueprint("orders", __name__)


@blueprint.get("/orders")
@require_role(*ALL_ROLES)
@blueprint.output(OrderListResponse)
def list_orders() -> Page[Order]:
    """List the open and billed orders, oldest first."""
    return Page(queries.list_active_orders())


@blueprint.get("/orders/<uuid:order_id>")
@require_role(*ALL_ROLES)
@blueprint.output(OrderResponse)
def get_order(order_id: UUID) -> Order:
    """Get an order by its id or one of its aliases."""
    return queries.get_order(order_id)


@blueprint.post("/orders")
@require_role(*SERVICE_ROLES)
@blueprint.input(CreateOrderRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse, status_code=201)
def create_order(body: CreateOrderRequest) -> Order:
    """Open an order.

    If the table has an active order, the lines join it and `id` becomes one of its aliases.
    """
    return service.create_order(body)


@blueprint.patch("/orders/<uuid:order_id>")
@require_role(*SERVICE_ROLES)
@blueprint.input(UpdateOrderRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse)
def update_order(order_id: UUID, body: UpdateOrderRequest) -> Order:
    """Set the customer's name."""
    return service.set_customer_name(order_id, body.customer_name)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@require_role(*SERVICE_ROLES)
@blueprint.input(CancelOrderRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse)
def cancel_order(order_id: UUID, body: CancelOrderRequest) -> Order:
    """Cancel an order whose lines are all unsent or cancelled."""
    return service.cancel_order(order_id, body.base_cursor)


@blueprint.put("/orders/<uuid:order_id>/lines/<uuid:line_id>")
@require_role(*SERVICE_ROLES)
@blueprint.input(SaveLineRequest, arg_name="body")
@write_transaction
@blueprint.output(OrderResponse)
def save_line(order_id: UUID, line_id: UUID, body: SaveLineRequest) -> Order:
    """Create or replace an unsent line. On a billed order, this voids the unpaid bill."""
    return service.save_line(order_id, line_id, body)


@blueprint.delete("/orders/<uuid:order_id>/lines/<uuid:line_id>")
@require_role(*SERVICE_ROLES)
@blueprint.input(DeleteLineQuery, location="query", arg_name="query")
@write_transaction
@blueprint.output(OrderResponse)
def delete_line(order_id: UUID, line_id: UUID, query: DeleteLineQuery) -> Order:
    """Delete an unsent line."""
    return service.delete_line(order_id, line_id, query)
