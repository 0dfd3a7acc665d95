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


def list_ids(client, path):
    return [record["id"] for record in read_success(client.get(path))["items"]]


def send_with_id(route, records, position, record_id):
    """Send the route's valid request as the owner, with `record_id` at one position."""
    request = route.resolve_placeholders(
        lambda name: record_id if name == position else records.get_value(name)
    )
    return request.send_request(records.owner)


def get_expected_status(route, position):
    is_job_printer = position.endswith("printer") and "/printers/" not in route.request_line
    if is_job_printer:
        # A missing print job cannot be claimed, and its result is ignored.
        return 409 if route.request_line.endswith("/claim-print") else 200
    if position.startswith(NEW_ID_PREFIX):
        return 409
    # Deleting a missing line succeeds, and an unknown option is invalid input.
    return {"unsent_line": 200, "option": 422}.get(position, 404)


@pytest.mark.parametrize(("route", "position"), ID_POSITIONS, ids=str)
def test_id_of_other_outlet_gives_no_access(records, other_outlet, route, position):
    other_records = OutletRecords(other_outlet)
    foreign_id = other_records.get_value(position.removeprefix(NEW_ID_PREFIX))
    expected_records = read_live_records(other_records)

    response = send_with_id(route, records, position, foreign_id)

    assert response.status_code == get_expected_status(route, position), response.text
    assert read_live_records(other_records) == expected_records


@pytest.mark.parametrize(
    ("path", "record_name"),
    [
        ("/members", "member"),
        ("/stations", "station"),
        ("/categories", "category"),
        ("/option-groups", "option_group"),
        ("/menu-items", "item"),
        ("/tables", "table"),
        ("/printers", "printer"),
        ("/orders", "order"),
        ("/kots", "kot"),
        ("/bills", "bill"),
        ("/day-closes", "day_close"),
    ],
)
def test_record_is_listed_only_in_its_outlet(records, other_outlet, path, record_name):
    record_id = records.get_value(record_name)

    assert record_id in list_ids(records.owner, path)
    assert record_id not in list_ids(other_outlet.create_client("owner"), path)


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
