import pytest

from tests.support.billing import correct_payment, create_bill, settle_bill, void_bill
from tests.support.client import create_id, read_error
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time
from tests.support.day_close import (
    close_day,
    get_preview,
    post_cash_movement,
    post_day_close,
    record_cash_movement,
)


def test_expected_cash_is_opening_cash_plus_cash_payments_and_movements(counter, dosa):
    settle_bill(counter, create_bill(counter, dosa), upi="200.00", cash="100.00")
    record_cash_movement(counter, "in", "500.00")
    record_cash_movement(counter, "out", "120.00")

    summary = close_day(counter, openingCash="1000.00")["summary"]

    assert summary["expectedCash"] == "1432.00"


def test_difference_is_counted_minus_expected_cash(counter, cash_bill):
    assert close_day(counter, countedCash="250.00")["summary"]["cashDifference"] == "-2.00"


@pytest.mark.parametrize(
    ("counted_cash", "expected_row"),
    [
        ("250.00", ("Short by", "2.00")),
        ("252.00", ("Difference", "0.00")),
        ("260.00", ("Over by", "8.00")),
    ],
)
def test_last_row_describes_difference(counter, cash_bill, counted_cash, expected_row):
    summary = close_day(counter, countedCash=counted_cash)["summary"]

    last_row = summary["sections"][-1]["rows"][-1]
    assert (last_row["label"], last_row["amount"]) == expected_row


def test_bill_settled_while_counting_refuses_close(counter, cash_bill, dosa):
    expected_cash = get_preview(counter)["netCashFlow"]
    settle_bill(counter, create_bill(counter, dosa))

    response = post_day_close(counter, expectedCash=expected_cash)

    assert read_error(response) == (409, "total_changed")


def test_refund_of_closed_day_reduces_next_expected_cash(owner, cash_bill, time_machine):
    close_day(owner)
    time_machine.move_to(format_ist_time(FRIDAY))
    void_bill(owner, cash_bill)

    summary = close_day(owner, FRIDAY, expectedCash="-252.00")["summary"]

    assert summary["expectedCash"] == "-252.00"


def test_correction_of_closed_day_reduces_next_expected_cash(owner, cash_bill):
    close_day(owner)

    correct_payment(owner, cash_bill["payments"][0], "upi")

    assert get_preview(owner)["netCashFlow"] == "-252.00"


def test_preview_has_cash_counted_at_previous_close(counter):
    close_day(counter, countedCash="1500.00")

    assert get_preview(counter)["previousCountedCash"] == "1500.00"


def test_movement_after_close_counts_on_next_date(counter):
    close_day(counter)

    assert record_cash_movement(counter, "out", "50.00")["businessDate"] == FRIDAY


def test_movement_can_be_added_to_earlier_open_date(counter, time_machine):
    time_machine.move_to(format_ist_time(FRIDAY))

    record_cash_movement(counter, "out", "50.00", businessDate=THURSDAY)

    assert get_preview(counter, businessDate=THURSDAY)["netCashFlow"] == "-50.00"


def test_movement_on_closed_date_is_refused(counter):
    close_day(counter)

    response = post_cash_movement(counter, "out", "50.00", businessDate=THURSDAY)

    assert read_error(response) == (409, "day_already_closed")


def test_repeated_movement_id_is_refused(counter):
    movement_id = create_id()
    record_cash_movement(counter, "out", "50.00", id=movement_id)

    response = post_cash_movement(counter, "out", "50.00", id=movement_id)

    assert read_error(response) == (409, "duplicate_id")


@pytest.mark.parametrize("amount", ["0", "-5.00", "1.005", "NaN", "1e30"])
def test_movement_requires_positive_amount(counter, amount):
    assert read_error(post_cash_movement(counter, "in", amount)) == (422, "validation_failed")


def test_movement_requires_reason(counter):
    response = post_cash_movement(counter, "out", "50.00", reason=" ")

    assert read_error(response) == (422, "validation_failed")
