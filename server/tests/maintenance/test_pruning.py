from datetime import timedelta

import pytest
import time_machine

from parchi.auth.models import SignInCode
from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.maintenance import tasks
from parchi.outlets.write_log import WriteLogEntry
from tests.support.client import build_line, create_id, read_error, read_success


def prune_rows():
    tasks.prune_expired_rows.apply(throw=True)


def backdate_writes(outlet, age_days):
    created_at = get_current_time() - timedelta(days=age_days)
    for entry in outlet.list_rows(WriteLogEntry):
        outlet.update_row(WriteLogEntry, (outlet.id, entry.cursor), created_at=created_at)


@pytest.mark.parametrize(("age_days", "expected_row_count"), [(13, 3), (15, 0)])
def test_writes_are_kept_for_fourteen_days(outlet, waiter, age_days, expected_row_count):
    for _ in range(3):
        waiter.open_order()
    backdate_writes(outlet, age_days)

    prune_rows()

    assert len(outlet.list_rows(WriteLogEntry)) == expected_row_count


def test_pruning_continues_after_full_batch(outlet, waiter, monkeypatch):
    monkeypatch.setattr(tasks, "BATCH_ROW_COUNT", 2)
    for _ in range(3):
        waiter.open_order()
    backdate_writes(outlet, age_days=15)

    prune_rows()

    assert outlet.list_rows(WriteLogEntry) == []


@pytest.mark.parametrize(("age_hours", "is_kept"), [(1, True), (25, False)])
def test_sign_in_codes_are_kept_for_one_day(app, user, age_hours, is_kept):
    with time_machine.travel(timedelta(hours=-age_hours)):
        user.receive_code()

    prune_rows()

    with app.app_context():
        assert (db.session.get(SignInCode, user.email) is not None) is is_kept


@pytest.mark.parametrize("later_write_count", [0, 1])
def test_cursor_before_pruned_write_is_expired(outlet, waiter, later_write_count):
    waiter.open_order()
    backdate_writes(outlet, age_days=15)
    for _ in range(later_write_count):
        waiter.open_order()

    prune_rows()

    assert read_error(waiter.get("/sync", since=0)) == (410, "cursor_expired")


def test_replay_after_pruning_duplicates_nothing(outlet, waiter, dosa):
    order = {"id": create_id(), "type": "takeaway", "lines": [build_line(dosa, 2)]}
    kot = {"id": create_id(), "lines": order["lines"]}

    def send_queued_writes():
        waiter.post("/orders", order, headers={"Idempotency-Key": "order"})
        waiter.post(f"/orders/{order['id']}/kots", kot, headers={"Idempotency-Key": "kot"})

    send_queued_writes()
    backdate_writes(outlet, age_days=15)
    prune_rows()
    send_queued_writes()

    snapshot = read_success(waiter.get("/sync"))
    assert [record["number"] for record in snapshot["kots"]] == [1]
    assert [line["qty"] for record in snapshot["orders"] for line in record["lines"]] == [2]
