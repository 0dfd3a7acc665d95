from datetime import timedelta

import pytest

from tests.reports.support import get_report, get_summary
from tests.support.billing import create_bill, settle_bill
from tests.support.client import build_line, read_success
from tests.support.dates import THURSDAY, format_ist_time


@pytest.fixture
def settle_after(owner, dosa, time_machine):
    def settle_order(minutes, table):
        bill = create_bill(owner, dosa, table=table)
        time_machine.shift(timedelta(minutes=minutes))
        settle_bill(owner, bill)

    return settle_order


@pytest.fixture
def mark_ready_after(kitchen, time_machine):
    def mark_ready(minutes, kot):
        time_machine.shift(timedelta(minutes=minutes))
        read_success(kitchen.patch(f"/kots/{kot['id']}", {"status": "ready"}))

    return mark_ready


def test_turnover_runs_from_opening_to_settlement(owner, table, settle_after):
    settle_after(30, table)
    settle_after(50, table)

    [row] = get_report(owner, "table-turnover")["items"]

    assert row == {"date": THURSDAY, "billCount": 2, "longest": 50 * 60, "average": 40 * 60}


def test_turnover_omits_takeaways(owner, table, settle_after):
    settle_after(30, table)
    settle_after(5, None)

    assert get_summary(owner)["tableTurnoverSeconds"] == 30 * 60


def test_kitchen_time_runs_from_kot_to_ready(owner, send_kot, mark_ready_after):
    mark_ready_after(6, send_kot())
    mark_ready_after(10, send_kot())

    [row] = get_report(owner, "kitchen-time")["items"]

    assert row == {"date": THURSDAY, "kotCount": 2, "longest": 10 * 60, "average": 8 * 60}


def test_kitchen_time_omits_kot_that_is_not_ready(owner, send_kot):
    send_kot()

    assert get_report(owner, "kitchen-time")["items"] == []


def test_kitchen_time_omits_kot_sent_offline(owner, send_kot, mark_ready_after):
    mark_ready_after(10, send_kot())
    mark_ready_after(1, send_kot(sentOfflineAt=format_ist_time(THURSDAY)))

    assert get_summary(owner)["kitchenTimeSeconds"] == 10 * 60


def test_kitchen_time_omits_cancel_kot(owner, dosa, mark_ready_after):
    line = build_line(dosa, 2)
    mark_ready_after(1, owner.cancel_line(owner.open_sent_order(None, [line]), line, 1))

    assert get_report(owner, "kitchen-time")["items"] == []
