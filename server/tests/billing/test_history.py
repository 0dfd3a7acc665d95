from datetime import timedelta

import pytest

from tests.support.billing import correct_payment, create_bill, get_bill, settle_bill, void_bill
from tests.support.client import read_error, read_success
from tests.support.dates import FRIDAY, THURSDAY, format_ist_time


def get_numbers(bills):
    return [bill["number"] for bill in bills]


def list_numbers(client, **query):
    return get_numbers(read_success(client.get("/bills", **query))["items"])


@pytest.fixture
def bills(owner, dosa):
    """Bill 1 is paid by UPI, 2 by UPI and cash, 3 is void and 4 is unpaid."""
    return [
        settle_bill(owner, create_bill(owner, dosa), upi="252.00"),
        settle_bill(owner, create_bill(owner, dosa), upi="200.00", cash="52.00"),
        void_bill(owner, create_bill(owner, dosa)),
        create_bill(owner, dosa),
    ]


def test_bills_are_listed_newest_first(counter, bills):
    assert list_numbers(counter) == [4, 3, 2, 1]


@pytest.mark.parametrize(
    ("query", "expected_numbers"),
    [
        ({"status": "settled"}, [2, 1]),
        ({"status": "void"}, [3]),
        ({"mode": "cash"}, [2]),
        ({"mode": "upi", "status": "unpaid"}, []),
    ],
)
def test_filters_select_bills(counter, bills, query, expected_numbers):
    assert list_numbers(counter, **query) == expected_numbers


def test_mode_filter_ignores_corrected_payments(owner, bills):
    correct_payment(owner, bills[0]["payments"][0], "card")

    assert list_numbers(owner, mode="upi") == [2]


def test_new_bill_does_not_shift_the_next_page(counter, dosa, bills):
    first_page = read_success(counter.get("/bills", limit=3))
    create_bill(counter, dosa)

    second_page = read_success(counter.get("/bills", limit=3, cursor=first_page["nextCursor"]))

    assert get_numbers(first_page["items"] + second_page["items"]) == [4, 3, 2, 1]


def test_full_last_page_has_no_cursor(counter, bills):
    assert read_success(counter.get("/bills", limit=4))["nextCursor"] is None


def test_date_defaults_to_current_business_date(time_machine, counter, settled_bill):
    time_machine.move_to(format_ist_time(FRIDAY))

    assert (list_numbers(counter), list_numbers(counter, date=THURSDAY)) == ([], [1])


def test_void_filter_includes_refunds_of_the_date(outlet, owner, settled_bill):
    outlet.update_settings(last_closed_business_date=THURSDAY)
    void_bill(owner, settled_bill)

    assert list_numbers(owner, date=FRIDAY, status="void") == [1]


class TestWaiter:
    def test_current_date_is_listed(self, waiter, settled_bill):
        assert list_numbers(waiter, date=THURSDAY) == [1]

    def test_earlier_date_is_forbidden(self, time_machine, waiter):
        time_machine.move_to(format_ist_time(FRIDAY))

        assert read_error(waiter.get("/bills", date=THURSDAY)) == (403, "role_forbidden")

    def test_earlier_settled_bill_is_forbidden(self, time_machine, waiter, settled_bill):
        time_machine.move_to(format_ist_time(FRIDAY))

        assert read_error(waiter.get(f"/bills/{settled_bill['id']}")) == (403, "role_forbidden")

    def test_earlier_unpaid_bill_is_readable(self, time_machine, waiter, bill):
        time_machine.move_to(format_ist_time(FRIDAY))

        assert get_bill(waiter, bill) == bill


@pytest.mark.parametrize(("minutes", "expected_numbers"), [(9, [1, 2, 3, 4]), (11, [4])])
def test_snapshot_has_unpaid_and_recent_bills(
    time_machine, owner, bills, minutes, expected_numbers
):
    time_machine.shift(timedelta(minutes=minutes))

    assert get_numbers(read_success(owner.get("/sync"))["bills"]) == expected_numbers
