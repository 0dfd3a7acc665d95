import pytest
from websocket import WebSocketBadStatusException

from tests.access.records import OutletRecords
from tests.access.route_table import (
    EVERY_ROLE,
    OUTLET_ROUTES,
    PUBLIC_ROUTES,
    SOCKET_ROUTE,
    USER_ROUTES,
)
from tests.support.client import create_id, read_error
from tests.support.factories import OutletFactory

REFUSAL_BY_CALLER = {
    **dict.fromkeys(EVERY_ROLE, (403, "role_forbidden")),
    "pending": (403, "outlet_forbidden"),
    "removed": (403, "outlet_forbidden"),
    "other_outlet": (403, "outlet_forbidden"),
    "anonymous": (401, "invalid_token"),
}
PERMITTED_CALLS = [(route, role) for route in OUTLET_ROUTES for role in route.roles]
FORBIDDEN_CALLS = [
    (route, caller)
    for route in OUTLET_ROUTES
    for caller in REFUSAL_BY_CALLER
    if caller not in route.roles
]


def create_caller(outlet, caller):
    """Return a client that addresses `outlet`. Callers that are not a role have owner rows."""
    if caller in EVERY_ROLE:
        return outlet.create_client(caller)
    if caller in ("pending", "removed"):
        return outlet.create_client("owner", status=caller)
    client = OutletFactory(outlet.app).create_client("owner")
    client.headers["X-Outlet-Id"] = str(outlet.id)
    if caller == "anonymous":
        del client.headers["Authorization"]
    return client


@pytest.fixture(scope="module")
def shared_records(app):
    """Refused calls change nothing, so their tests share one outlet."""
    return OutletRecords(OutletFactory(app))


@pytest.fixture(scope="module")
def shared_clients(shared_records):
    return {caller: create_caller(shared_records.factory, caller) for caller in REFUSAL_BY_CALLER}


def test_every_route_is_in_table(app):
    url_adapter = app.url_map.bind("localhost")
    listed_operations = set()
    for route in [*PUBLIC_ROUTES, *USER_ROUTES, SOCKET_ROUTE, *OUTLET_ROUTES]:
        method, path = route.resolve_placeholders(lambda _name: create_id()).request_line.split()
        endpoint, _ = url_adapter.match(path.split("?")[0], method, websocket=route is SOCKET_ROUTE)
        listed_operations.add((method, endpoint))

    assert listed_operations == {
        (method, rule.endpoint)
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }


@pytest.mark.parametrize(("route", "role"), PERMITTED_CALLS, ids=str)
def test_listed_role_succeeds(outlet, records, route, role):
    request = route.resolve_placeholders(records.get_value)

    response = request.send_request(outlet.create_client(role))

    assert response.status_code in (200, 201), response.text


@pytest.mark.parametrize(("route", "caller"), FORBIDDEN_CALLS, ids=str)
def test_unlisted_caller_is_refused(shared_records, shared_clients, route, caller):
    request = route.resolve_placeholders(shared_records.get_value)

    response = request.send_request(shared_clients[caller])

    assert read_error(response) == REFUSAL_BY_CALLER[caller]


@pytest.mark.parametrize("caller", REFUSAL_BY_CALLER)
@pytest.mark.parametrize("route", [*PUBLIC_ROUTES, *USER_ROUTES], ids=str)
def test_route_outside_outlet_needs_at_most_token(outlet, route, caller):
    request = route.resolve_placeholders(lambda _name: create_id())

    response = request.send_request(create_caller(outlet, caller))

    is_refusal_expected = caller == "anonymous" and route in USER_ROUTES
    assert (response.status_code in (401, 403)) is is_refusal_expected


@pytest.mark.parametrize("caller", REFUSAL_BY_CALLER)
def test_socket_admits_only_listed_callers(open_socket, shared_clients, caller):
    expected_status = 101 if caller in SOCKET_ROUTE.roles else REFUSAL_BY_CALLER[caller][0]

    try:
        status = open_socket(shared_clients[caller]).connection.status
    except WebSocketBadStatusException as error:
        status = error.status_code

    assert status == expected_status
