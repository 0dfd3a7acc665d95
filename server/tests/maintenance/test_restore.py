"""The database stands for a restored backup, and devices hold cursors from after that backup."""

import pytest

from tests.support.billing import create_bill, settle_bill
from tests.support.client import build_line, create_id, read_error, read_success

LOST_WRITE_COUNT = 1_000_000


@pytest.fixture
def reset_sync(app):
    def run_command():
        result = app.test_cli_runner().invoke(args=["reset-sync"])
        assert result.exit_code == 0, result.output

    return run_command


def test_reset_changes_epoch(reset_sync, waiter):
    previous_epoch = read_success(waiter.get("/sync"))["epoch"]

    reset_sync()

    assert read_success(waiter.get("/sync"))["epoch"] != previous_epoch


@pytest.mark.parametrize("since", [0, 1, LOST_WRITE_COUNT])
def test_cursor_from_before_reset_is_expired(reset_sync, waiter, since):
    waiter.open_order()
    reset_sync()
    waiter.open_order()

    assert read_error(waiter.get("/sync", since=since)) == (410, "cursor_expired")


def test_events_continue_from_new_snapshot(reset_sync, waiter):
    reset_sync()
    snapshot = read_success(waiter.get("/sync"))
    order = waiter.open_order()

    page = read_success(waiter.get("/sync", since=snapshot["cursor"], epoch=snapshot["epoch"]))

    assert page["events"] == [{"type": "order.updated", "record": order}]


def test_new_versions_exceed_lost_versions(reset_sync, waiter):
    reset_sync()

    assert waiter.open_order()["version"] > LOST_WRITE_COUNT


def test_write_queued_before_reset_does_not_join_next_party(reset_sync, waiter, table, dosa):
    reset_sync()
    settle_bill(waiter, create_bill(waiter, dosa, table=table))

    response = waiter.post_order(table, [build_line(dosa)], baseCursor=LOST_WRITE_COUNT)

    assert read_error(response) == (409, "stale_write")


def test_replay_of_write_in_backup_returns_first_response(reset_sync, waiter, dosa):
    path = f"/orders/{waiter.open_order()['id']}/kots"
    body = {"id": create_id(), "lines": [build_line(dosa)]}
    kot = read_success(waiter.post(path, body, headers={"Idempotency-Key": "kot"}))

    reset_sync()

    assert read_success(waiter.post(path, body, headers={"Idempotency-Key": "kot"})) == kot
