from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager

import pytest
from sqlalchemy import text

from parchi.extensions import db
from parchi.outlets.models import Outlet
from tests.support.client import build_line, create_id
from tests.support.network import wait_until
from tests.support.processes import start_api

BLOCKED_LOCK_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture
def old_instance(app, settings):
    with start_api(settings) as api:
        yield api


@contextmanager
def lock_outlet(outlet):
    with outlet.app.app_context():
        db.session.get_one(Outlet, outlet.id, with_for_update=True)
        yield


def test_sigterm_stops_instance_with_open_socket_gracefully(old_instance, kitchen):
    with closing(old_instance.open_socket(kitchen)) as socket:
        exit_code = old_instance.stop()

        assert (socket.receive_close_code(), exit_code) == (1001, 0)


def test_kot_in_progress_during_rolling_restart_reaches_kitchen_once(
    old_instance, api_process, outlet, waiter, kitchen, dosa
):
    order = waiter.open_order()
    body = {"id": create_id(), "lines": [build_line(dosa)]}

    with (
        ThreadPoolExecutor() as executor,
        closing(old_instance.open_socket(kitchen)) as socket,
        lock_outlet(outlet),
    ):
        request = executor.submit(old_instance.post_as, waiter, f"/orders/{order['id']}/kots", body)
        wait_until(lambda: db.session.scalar(BLOCKED_LOCK_COUNT_QUERY))
        old_instance.process.terminate()
        socket.receive_close_code()

    page = api_process.request("GET", f"/sync?since={order['version']}", headers=kitchen.headers)
    kots = [event["record"] for event in page.json()["events"] if event["type"] == "kot.created"]
    assert kots == [request.result().json()]
