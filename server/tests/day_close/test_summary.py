from datetime import timedelta
from uuid import uuid4

import pytest
from flask_jwt_extended import decode_token
from sqlalchemy import delete, update
from sqlalchemy.exc import IntegrityError

from parchi.clock import get_current_time
from parchi.day_close.models import CashMovement, DayClose
from parchi.extensions import db
from parchi.members.models import DevicePresence
from tests.support.billing import (
    create_bill,
    get_day_totals,
    settle_bill,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line, read_error, read_success
from tests.support.day_close import (
    FRIDAY,
    THURSDAY,
    close_day,
    format_ist_time,
    get_preview,
    post_cash_movement,
    post_day_close,
    record_cash_movement,
)


def get_section_amounts(day_close, title):
    [section] = [part for part in day_close["summary"]["sections"] if part["title"] == title]
    return {row["label"]: row["amount"] for row in section["rows"]}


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


def test_totals_equal_bills_history(counter, cash_bill):
    assert close_day(counter)["summary"]["totals"] == get_day_totals(counter, date=THURSDAY)


def test_summary_lists_taxes_and_round_off(outlet, counter):
    outlet.update_settings(gstin="27AAPFU0939F1ZV", round_total=True)
    settle_bill(counter, create_bill(counter, outlet.create_item("Lassi", "88.00"), qty=1))

    amounts = get_section_amounts(close_day(counter), "Included in sales")

    assert amounts == {"CGST 2.5%": "2.20", "SGST 2.5%": "2.20", "Round-off": "-0.40"}


def test_summary_lists_uncollected_amounts(owner, cash_bill, dosa):
    void_bill(owner, cash_bill)
    settle_bill(owner, create_bill(owner, dosa, discountAmount="40.00"))
    write_off_bill(owner, create_bill(owner, dosa, qty=1))
    line = build_line(dosa, 3)
    owner.cancel_line(owner.open_sent_order(None, [line]), line, 3)

    assert get_section_amounts(close_day(owner), "Not collected") == {
        "Discounts": "40.00",
        "Cancelled items": "360.00",
        "Voided after payment": "252.00",
        "Written off": "126.00",
    }


def test_summary_lists_each_cash_movement(counter):
    record_cash_movement(counter, "out", "120.00", reason="Vegetables")

    amounts = get_section_amounts(close_day(counter), "Cash drawer")

    assert amounts["Cash out: Vegetables"] == "-120.00"


def test_later_void_leaves_stored_summary_unchanged(owner, cash_bill):
    day_close = close_day(owner)

    void_bill(owner, cash_bill)

    assert read_success(owner.get(f"/day-closes/{day_close['id']}")) == day_close


def test_later_void_is_refund_in_next_summary(owner, cash_bill, time_machine):
    close_day(owner)
    time_machine.move_to(format_ist_time(FRIDAY))
    void_bill(owner, cash_bill)

    amounts = get_section_amounts(close_day(owner, FRIDAY), "Sales")

    assert amounts == {"0 bills": "0.00", "1 refund": "-252.00", "Net sales": "-252.00"}


@pytest.mark.parametrize(
    "statement",
    [
        update(DayClose).values(number=0),
        delete(DayClose),
        update(CashMovement).values(reason=""),
        delete(CashMovement),
    ],
)
def test_database_refuses_to_change_closes_and_movements(app, statement):
    with app.app_context(), pytest.raises(IntegrityError, match="is not permitted"):
        db.session.execute(statement)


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


def test_past_closes_are_paginated_newest_first(counter, time_machine):
    first_close = close_day(counter, THURSDAY)
    time_machine.move_to(format_ist_time(FRIDAY))
    second_close = close_day(counter, FRIDAY)

    first_page = read_success(counter.get("/day-closes", limit=1))
    last_page = read_success(counter.get("/day-closes", limit=1, cursor=first_page["nextCursor"]))

    assert first_page["items"] == [second_close]
    assert last_page == {"items": [first_close], "nextCursor": None}


def test_other_outlet_cannot_read_close(counter, other_outlet):
    day_close = close_day(counter)

    response = other_outlet.create_client("owner").get(f"/day-closes/{day_close['id']}")

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("role", ["waiter", "kitchen"])
def test_only_owner_and_counter_handle_cash(outlet, role):
    client = outlet.create_client(role)

    responses = [
        client.get("/day-closes"),
        client.get("/day-closes/preview"),
        post_day_close(client),
        post_cash_movement(client, "out", "50.00"),
    ]

    assert set(map(read_error, responses)) == {(403, "role_forbidden")}
