from functools import partial

from parchi.kots.models import Kot
from parchi.menu.models import MenuItem
from tests.support.client import build_line, create_id, list_invalid_fields, read_error
from tests.support.concurrency import run_concurrently

KEY_HEADER = {"Idempotency-Key": "key-1"}


def prepare_kot_request(client, order, item):
    body = {"id": create_id(), "lines": [build_line(item)]}
    return partial(client.post, f"/orders/{order['id']}/kots", body, headers=KEY_HEADER)


def test_replay_returns_first_response(waiter, kitchen, table, dosa):
    send_request = prepare_kot_request(waiter, waiter.open_order(table), dosa)
    first_response = send_request()
    kitchen.patch(f"/kots/{first_response.json['id']}", {"status": "ready"})

    replay = send_request()

    assert (replay.status_code, replay.json) == (201, first_response.json)


def test_replay_does_not_advance_cursor(outlet, waiter, table, dosa):
    send_request = prepare_kot_request(waiter, waiter.open_order(table), dosa)
    send_request()
    cursor = outlet.get_cursor()

    send_request()

    assert outlet.get_cursor() == cursor


def test_concurrent_duplicates_create_one_kot(outlet, waiter, table, dosa):
    send_request = prepare_kot_request(waiter, waiter.open_order(table), dosa)

    responses = run_concurrently([send_request] * 6)

    assert [response.json["number"] for response in responses] == [1] * 6
    assert len(outlet.list_rows(Kot)) == 1


def test_key_reused_with_another_body_is_rejected(waiter, table, dosa):
    order = waiter.open_order(table)
    prepare_kot_request(waiter, order, dosa)()

    response = prepare_kot_request(waiter, order, dosa)()

    assert read_error(response) == (422, "idempotency_key_reused")


def test_key_is_scoped_to_its_user(waiter, second_waiter, table, dosa):
    order = waiter.open_order(table)
    prepare_kot_request(waiter, order, dosa)()

    response = prepare_kot_request(second_waiter, order, dosa)()

    assert response.json["number"] == 2


def test_failed_write_is_not_stored_under_its_key(outlet, waiter, table):
    item = outlet.create_item(available=False)
    send_request = prepare_kot_request(waiter, waiter.open_order(table), item)
    assert send_request().status_code == 409
    outlet.update_row(MenuItem, item.id, available=True)

    assert send_request().status_code == 201


def test_failed_write_rolls_back_its_changes(outlet, waiter, table):
    item = outlet.create_item(available=False)

    waiter.post_order(table, [build_line(item)])

    assert waiter.get("/orders").json["items"] == []
    assert outlet.get_cursor() == 0


def test_malformed_key_is_rejected(waiter):
    body = {"id": create_id(), "type": "takeaway"}

    response = waiter.post("/orders", body, headers={"Idempotency-Key": "k" * 129})

    assert list_invalid_fields(response) == ["Idempotency-Key"]


def test_write_stores_one_event_per_changed_record(outlet, waiter, table, dosa):
    waiter.send_kot(waiter.open_order(table), [build_line(dosa), build_line(dosa)])

    event_types = [event["type"] for event in outlet.get_last_events()]

    assert sorted(event_types) == ["kot.created", "order.updated", "table.updated"]


def test_record_versions_equal_the_cursor_of_their_write(outlet, waiter, table, dosa):
    waiter.send_kot(waiter.open_order(table), [build_line(dosa)])

    versions = {event["record"]["version"] for event in outlet.get_last_events()}

    assert versions == {outlet.get_cursor()}
