"""Writes go through the in-process API instance, and sockets connect to a second instance."""

from datetime import UTC, datetime

import pytest
from websocket import WebSocketBadStatusException

from parchi.members.presence import list_offline_devices
from parchi.sync.registry import MAX_SOCKETS_PER_USER
from parchi.sync.schemas import ServerMessage
from tests.support.billing import generate_bill
from tests.support.client import build_line, read_success
from tests.support.concurrency import run_concurrently
from tests.support.network import wait_until
from tests.sync.writes import store_writes

MEGABYTE = 1024 * 1024


def test_kot_sent_through_one_instance_reaches_socket_on_another(
    open_socket, waiter, kitchen, dosa
):
    socket = open_socket(kitchen)

    kot = waiter.send_kot(waiter.open_order(), [build_line(dosa)])

    assert socket.receive_record("kot.created")["id"] == kot["id"]


def test_message_matches_its_schema(open_socket, waiter, table, dosa):
    socket = open_socket(waiter)

    waiter.open_order(table, [build_line(dosa)])

    message = socket.receive_write()
    assert ServerMessage.model_validate(message).model_dump(mode="json") == message


def test_concurrent_writes_arrive_in_commit_order(open_socket, waiter, kitchen):
    socket = open_socket(kitchen)

    run_concurrently([waiter.open_order] * 10)

    assert [socket.receive_write()["cursor"] for _ in range(10)] == list(range(1, 11))


def test_socket_receives_nothing_from_other_outlet(open_socket, waiter, other_outlet):
    socket = open_socket(waiter)

    other_outlet.create_client("waiter").open_order()
    own_order = waiter.open_order()

    assert socket.receive_record("order.updated") == own_order


def test_pending_member_receives_only_cursors(open_socket, outlet, waiter):
    socket = open_socket(outlet.create_client("waiter", status="pending"))

    waiter.open_order()

    assert socket.receive_write() == {"type": "events", "cursor": 1, "events": []}


def test_approval_applies_to_open_socket(open_socket, outlet, owner):
    applicant = outlet.create_client("waiter", status="pending")
    socket = open_socket(applicant)

    read_success(owner.patch(f"/members/{applicant.member.id}", {"status": "active"}))
    owner.open_order()

    assert socket.receive_event_types() == ["member.updated"]
    assert socket.receive_event_types() == ["order.updated"]


def test_role_change_applies_to_open_socket(open_socket, owner, counter, dosa):
    order = owner.open_sent_order(None, [build_line(dosa)])
    socket = open_socket(counter)

    read_success(owner.patch(f"/members/{counter.member.id}", {"role": "kitchen"}))
    generate_bill(owner, order)

    assert socket.receive_event_types() == ["member.updated"]
    assert socket.receive_event_types() == ["order.updated"]


def test_removal_closes_socket_after_its_event(open_socket, owner, waiter):
    socket = open_socket(waiter)

    read_success(owner.patch(f"/members/{waiter.member.id}", {"status": "removed"}))

    assert socket.receive_record("member.updated")["status"] == "removed"
    assert socket.receive_close_code() == 4403


def test_sign_out_closes_socket(open_socket, waiter):
    socket = open_socket(waiter)

    waiter.post("/auth/sign-out")

    assert socket.receive_close_code() == 4401


def test_phone_connects_when_origin_differs_from_host(open_socket, waiter):
    socket = open_socket(waiter, origin="https://pos.example.com:443", host="pos.example.com")

    assert socket.connection.status == 101


def test_incomplete_handshake_is_refused(api_process, waiter):
    headers = waiter.headers | {"Connection": "Upgrade", "Upgrade": "websocket"}

    response = api_process.request("GET", f"/ws?outlet={waiter.member.outlet_id}", headers=headers)

    assert response.status_code == 422


def test_oversized_message_closes_socket(open_socket, waiter):
    socket = open_socket(waiter)

    socket.connection.send("x" * 2048)

    assert socket.receive_close_code() == 1009


def test_sockets_per_user_are_limited(open_socket, waiter):
    for _ in range(MAX_SOCKETS_PER_USER):
        open_socket(waiter)

    with pytest.raises(WebSocketBadStatusException, match="429"):
        open_socket(waiter)


def test_large_message_is_not_truncated_for_slow_reader(open_socket, outlet, waiter, second_waiter):
    slow_socket = open_socket(waiter)
    fast_socket = open_socket(second_waiter)

    store_writes(outlet, write_count=1, byte_count=8 * MEGABYTE)
    expected_message = fast_socket.receive_write()

    assert slow_socket.receive_write() == expected_message


def test_slow_socket_is_closed_while_others_receive(
    api_process, open_socket, outlet, waiter, second_waiter
):
    open_socket(waiter)
    fast_socket = open_socket(second_waiter)

    for cursor in range(1, 21):
        store_writes(outlet, write_count=1, byte_count=MEGABYTE)
        assert fast_socket.receive_write()["cursor"] == cursor

    record = api_process.wait_for_log_record(path="/ws", member_id=str(waiter.member.id))
    assert record["close_reason"] == "slow_consumer"


def test_device_is_offline_after_its_socket_closes(app, open_socket, outlet, waiter, kitchen):
    open_socket(kitchen)

    open_socket(waiter).close()

    with app.app_context():
        since = datetime.min.replace(tzinfo=UTC)
        devices = wait_until(lambda: list_offline_devices(outlet.id, since))
    assert [str(device.device_id) for device in devices] == [waiter.device_id]
