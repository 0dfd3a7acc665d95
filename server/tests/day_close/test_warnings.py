from datetime import timedelta
from uuid import uuid4

from flask_jwt_extended import decode_token

from parchi.clock import get_current_time
from parchi.members.models import DevicePresence
from tests.support.client import build_line
from tests.support.dates import FRIDAY, format_ist_time
from tests.support.day_close import (
    close_day,
    get_preview,
)


def insert_presence(outlet, client, *, is_connected, age=timedelta()):
    with outlet.app.app_context():
        session_id = decode_token(client.token)["sub"]
    presence = DevicePresence(
        member_id=client.member.id,
        session_id=session_id,
        socket_id=uuid4() if is_connected else None,
        last_seen_at=get_current_time() - age,
    )
    outlet.insert_row(presence)


def test_changed_opening_cash_is_noted(counter, time_machine):
    close_day(counter, countedCash="1500.00")
    time_machine.move_to(format_ist_time(FRIDAY))

    summary = close_day(counter, FRIDAY, openingCash="1000.00")["summary"]

    assert summary["notes"] == ["The previous close counted 1500.00 in cash."]


def test_open_order_is_noted(counter, table, dosa):
    counter.open_sent_order(table, [build_line(dosa)])

    assert close_day(counter)["summary"]["notes"] == ["Not included: 1 open order."]


def test_order_without_lines_is_not_counted_as_open(counter, table):
    counter.open_order(table)

    assert get_preview(counter)["openOrderCount"] == 0


def test_only_disconnected_device_is_noted(outlet, counter, waiter, kitchen):
    insert_presence(outlet, waiter, is_connected=False)
    insert_presence(outlet, kitchen, is_connected=True)

    assert close_day(counter)["summary"]["notes"] == ["Offline at closing: Waiter."]


def test_device_unused_since_earlier_date_is_not_listed(outlet, counter, waiter):
    insert_presence(outlet, waiter, is_connected=False, age=timedelta(days=1))

    assert get_preview(counter)["offlineDevices"] == []


def test_requesting_device_is_not_listed(outlet, counter):
    insert_presence(outlet, counter, is_connected=False)

    assert get_preview(counter)["offlineDevices"] == []
