import pytest

from tests.access.records import NEW_ID_PREFIX, OutletRecords
from tests.access.route_table import OUTLET_ROUTES
from tests.support.client import create_id, read_error, read_success

NON_ID_PLACEHOLDERS = ("business_date", "unsent_line_version")
ID_POSITIONS = [
    (route, name)
    for route in OUTLET_ROUTES
    for name in route.list_placeholders()
    if name not in NON_ID_PLACEHOLDERS
]
KEY_HEADER = {"Idempotency-Key": "key-1"}


def read_live_records(records):
    snapshot = read_success(records.owner.get("/sync"))
    return {name: value for name, value in snapshot.items() if isinstance(value, list | dict)}


def send_with_id(route, records, position, record_id):
    """Send the route's valid request as the owner, with `record_id` at one position."""
    request = route.resolve_placeholders(
        lambda name: record_id if name == position else records.get_value(name)
    )
    return request.send_request(records.owner)


def is_unknown_id_ignored(route, position):
    """Deleting a missing line, or reporting a missing print job, succeeds and changes nothing."""
    is_print_result = route.request_line.endswith("/print-results") and position.endswith("printer")
    return is_print_result or position == "unsent_line"


@pytest.mark.parametrize(("route", "position"), ID_POSITIONS, ids=str)
def test_id_of_other_outlet_gives_no_access(records, other_outlet, route, position):
    other_records = OutletRecords(other_outlet)
    foreign_id = other_records.get_value(position.removeprefix(NEW_ID_PREFIX))
    expected_records = read_live_records(other_records)

    response = send_with_id(route, records, position, foreign_id)

    expected_statuses = [200] if is_unknown_id_ignored(route, position) else [404, 409, 422]
    assert response.status_code in expected_statuses, response.text
    assert read_live_records(other_records) == expected_records


def test_replay_by_forbidden_role_is_refused(outlet, owner, waiter):
    path = f"/outlets/{outlet.id}/join-code"
    read_success(owner.post(path, headers=KEY_HEADER))

    assert read_error(waiter.post(path, headers=KEY_HEADER)) == (403, "role_forbidden")


def test_replay_by_another_member_does_not_get_stored_response(owner, kitchen):
    request = ("PATCH", f"/members/{owner.member.id}", {"displayName": "Manager"}, KEY_HEADER)
    read_success(owner.request(*request))

    assert read_error(kitchen.request(*request)) == (403, "role_forbidden")


def test_replay_from_other_outlet_does_not_get_stored_response(waiter, other_outlet):
    body = {"id": create_id(), "type": "takeaway"}
    read_success(waiter.post("/orders", body, headers=KEY_HEADER))

    response = other_outlet.create_client("waiter").post("/orders", body, headers=KEY_HEADER)

    assert read_error(response) == (409, "duplicate_id")


def test_replay_after_removal_is_refused(owner, waiter):
    body = {"id": create_id(), "type": "takeaway"}
    read_success(waiter.post("/orders", body, headers=KEY_HEADER))

    read_success(owner.patch(f"/members/{waiter.member.id}", {"status": "removed"}))

    assert read_error(waiter.post("/orders", body, headers=KEY_HEADER)) == (403, "outlet_forbidden")
