from tests.support.billing import (
    create_bill,
    get_day_totals,
    settle_bill,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line, read_success
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time
from tests.support.day_close import close_day, record_cash_movement


def get_section_amounts(day_close, title):
    [section] = [part for part in day_close["summary"]["sections"] if part["title"] == title]
    return {row["label"]: row["amount"] for row in section["rows"]}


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


def test_past_closes_are_paginated_newest_first(counter, time_machine):
    first_close = close_day(counter, THURSDAY)
    time_machine.move_to(format_ist_time(FRIDAY))
    second_close = close_day(counter, FRIDAY)

    first_page = read_success(counter.get("/day-closes", limit=1))
    last_page = read_success(counter.get("/day-closes", limit=1, cursor=first_page["nextCursor"]))

    assert first_page["items"] == [second_close]
    assert last_page == {"items": [first_close], "nextCursor": None}
