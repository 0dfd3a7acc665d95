import socket
from contextlib import closing

import psycopg2
import pytest
from flask import request_finished
from psycopg2.extensions import set_wait_callback
from sqlalchemy import func, select

from parchi import database
from parchi.extensions import db
from parchi.orders import service as order_service
from tests.support.accounts import create_email
from tests.support.client import build_line, create_id
from tests.support.network import LOOPBACK_HOST, wait_until

TERMINATION_TIMEOUT_MS = 5000


@pytest.fixture
def api(proxied_api, postgres_proxy, redis_proxy):
    yield proxied_api
    postgres_proxy.restore()
    redis_proxy.restore()
    wait_until(lambda: proxied_api.request("GET", "/health").ok)


def request_code(api):
    return api.request("POST", "/auth/request-code", json={"email": create_email()})


def test_ordering_and_billing_continue_without_redis(api, redis_proxy, waiter, dosa):
    order_id, bill_id = create_id(), create_id()
    payment = {"id": create_id(), "mode": "cash", "amount": "126.00"}
    bodies_by_path = {
        "/orders": {"id": order_id, "type": "takeaway"},
        f"/orders/{order_id}/kots": {"id": create_id(), "lines": [build_line(dosa)]},
        f"/orders/{order_id}/bill": {"id": bill_id},
        f"/bills/{bill_id}/payments": {"payments": [payment]},
    }
    redis_proxy.disconnect()

    responses = [api.post_as(waiter, path, body) for path, body in bodies_by_path.items()]

    assert responses[-1].json()["status"] == "settled"


@pytest.mark.parametrize("fault", ["disconnect", "pause"])
def test_code_request_without_redis_gets_503(api, redis_proxy, fault):
    assert request_code(api).ok
    getattr(redis_proxy, fault)()

    response = request_code(api)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_code_requests_resume_when_redis_returns(api, redis_proxy):
    redis_proxy.disconnect()
    request_code(api)

    redis_proxy.restore()

    assert request_code(api).status_code == 200


def test_join_attempts_stay_limited_without_redis(api, redis_proxy, waiter):
    redis_proxy.disconnect()

    responses = [api.post_as(waiter, "/outlets/join", {"code": "000000"}) for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]


@pytest.mark.parametrize("path", ["/health", "/sync", "/orders"])
def test_call_without_postgres_gets_503(api, postgres_proxy, waiter, path):
    postgres_proxy.disconnect()

    response = api.request("GET", path, headers=waiter.headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_write_committed_during_outage_reaches_open_socket(api, postgres_proxy, waiter, kitchen):
    with closing(api.open_socket(kitchen)) as device_socket:
        postgres_proxy.disconnect()
        order = waiter.open_order()

        postgres_proxy.restore()

        assert device_socket.receive_record("order.updated") == order


def test_listener_resumes_after_outage(api, postgres_proxy, waiter, kitchen):
    with closing(api.open_socket(kitchen)) as device_socket:
        postgres_proxy.disconnect()
        waiter.open_order()
        postgres_proxy.restore()
        device_socket.receive_write()

        order = waiter.open_order()

        assert device_socket.receive_record("order.updated") == order


def test_sign_out_during_outage_closes_socket(api, postgres_proxy, waiter):
    with closing(api.open_socket(waiter)) as device_socket:
        postgres_proxy.disconnect()
        waiter.post("/auth/sign-out")

        postgres_proxy.restore()

        assert device_socket.receive_close_code() == 4401


def test_unresponsive_postgres_times_out(monkeypatch, request):
    monkeypatch.setattr(database, "RESPONSE_TIMEOUT_SECONDS", 0.1)
    set_wait_callback(database.wait_for_response)
    request.addfinalizer(lambda: set_wait_callback(None))

    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        pytest.raises(psycopg2.OperationalError, match="did not answer"),
    ):
        psycopg2.connect(host=LOOPBACK_HOST, port=listener.getsockname()[1])


def terminate_session_connection():
    process_id = db.session.scalar(select(func.pg_backend_pid()))
    with db.engine.connect() as connection:
        connection.execute(select(func.pg_terminate_backend(process_id, TERMINATION_TIMEOUT_MS)))


def test_connection_lost_before_rollback_keeps_response(app, owner):
    with request_finished.connected_to(lambda *_, **__: terminate_session_connection(), app):
        response = owner.get("/tables")

    assert response.status_code == 200


def test_connection_lost_before_lazy_load_gets_503(monkeypatch, waiter, table):
    waiter.open_order(table)
    # The order's lines are loaded only when the response is serialized.
    monkeypatch.setattr(order_service, "alias_order", lambda *_: terminate_session_connection())

    response = waiter.post_order(table)

    assert response.status_code == 503
