from functools import partial

import pytest

from tests.support.billing import (
    correct_payment,
    create_bill,
    settle_bill,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line, create_id, read_error
from tests.support.concurrency import run_concurrently
from tests.support.dates import FRIDAY, SATURDAY, THURSDAY, format_ist_time
from tests.support.day_close import close_day, get_preview, post_day_close, record_cash_movement


def get_period(record):
    return record["startDate"], record["businessDate"]


def test_bill_settled_after_close_counts_on_next_date(counter, dosa):
    bill = create_bill(counter, dosa)

    close_day(counter)

    assert settle_bill(counter, bill)["businessDate"] == FRIDAY


def test_close_sends_closed_date_to_devices(outlet, counter):
    close_day(counter)

    closed_dates = {event["record"]["lastClosedBusinessDate"] for event in outlet.get_last_events()}
    assert closed_dates == {THURSDAY}


def test_repeated_request_returns_first_close(counter):
    day_close_id = create_id()
    first_close = close_day(counter, id=day_close_id)

    assert close_day(counter, id=day_close_id) == first_close


def test_one_of_two_concurrent_closes_succeeds(owner, counter):
    responses = run_concurrently([partial(post_day_close, client) for client in (owner, counter)])

    assert sorted(map(read_error, responses)) == [(201, None), (409, "day_already_closed")]


def test_next_date_cannot_be_closed_before_it_starts(counter, time_machine):
    close_day(counter)
    time_machine.move_to(format_ist_time(FRIDAY, "03:00"))

    assert read_error(post_day_close(counter, FRIDAY)) == (409, "day_not_started")


def test_preview_after_close_has_no_closable_date(counter):
    close_day(counter)

    assert get_preview(counter)["latestClosableDate"] is None


def test_morning_preview_proposes_only_date_left_open(counter, cash_bill, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY, "09:00"))

    assert get_period(get_preview(counter)) == (THURSDAY, THURSDAY)


def test_morning_correction_of_open_date_does_not_propose_new_date(owner, cash_bill, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY, "09:00"))

    correct_payment(owner, cash_bill["payments"][0], "upi")

    assert get_period(get_preview(owner)) == (THURSDAY, THURSDAY)


def test_period_includes_date_whose_only_sale_was_voided_later(owner, cash_bill, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY))
    void_bill(owner, cash_bill)

    assert get_period(close_day(owner, FRIDAY)) == (THURSDAY, FRIDAY)


def test_period_includes_date_with_only_a_correction_of_closed_date(owner, cash_bill, time_machine):
    close_day(owner, THURSDAY)
    correct_payment(owner, cash_bill["payments"][0], "upi")
    time_machine.move_to(format_ist_time(SATURDAY))

    assert get_period(close_day(owner, SATURDAY)) == (FRIDAY, SATURDAY)


def record_write_off(client, item):
    write_off_bill(client, create_bill(client, item))


def record_line_cancellation(client, item):
    line = build_line(item)
    client.cancel_line(client.open_sent_order(None, [line]), line, 1)


def record_cash_out(client, _item):
    record_cash_movement(client, "out", "50.00")


@pytest.mark.parametrize(
    "record_activity", [record_write_off, record_line_cancellation, record_cash_out]
)
def test_period_includes_active_date_without_sales(owner, dosa, time_machine, record_activity):
    record_activity(owner, dosa)
    time_machine.move_to(format_ist_time(FRIDAY))

    assert get_period(close_day(owner, FRIDAY)) == (THURSDAY, FRIDAY)


def test_closing_earlier_date_leaves_current_date_open(counter, cash_bill, dosa, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY))
    settle_bill(counter, create_bill(counter, dosa, qty=1))

    close_day(counter, THURSDAY)

    preview = get_preview(counter)
    assert (get_period(preview), preview["netCashFlow"]) == ((FRIDAY, FRIDAY), "126.00")


def test_close_covers_earlier_date_left_open(counter, cash_bill, dosa, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY))
    settle_bill(counter, create_bill(counter, dosa))

    day_close = close_day(counter, FRIDAY)

    assert get_period(day_close) == (THURSDAY, FRIDAY)
    assert day_close["summary"]["expectedCash"] == "504.00"


def test_period_omits_leading_date_without_activity(counter, dosa, time_machine):
    close_day(counter, THURSDAY)
    time_machine.move_to(format_ist_time(SATURDAY))
    settle_bill(counter, create_bill(counter, dosa))

    assert get_period(close_day(counter, SATURDAY)) == (SATURDAY, SATURDAY)


def test_earliest_representable_date_has_empty_preview(counter):
    assert get_preview(counter, businessDate="0001-01-01")["netCashFlow"] == "0.00"
