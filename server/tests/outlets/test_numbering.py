from datetime import date, datetime
from decimal import Decimal

import pytest

from parchi.outlets.models import Outlet
from parchi.outlets.numbering import (
    allocate_bill_number,
    allocate_kot_number,
    allocate_token_number,
    get_business_date,
)

EVENING = datetime.fromisoformat("2027-01-08T21:00+05:30")
NEXT_MORNING = datetime.fromisoformat("2027-01-09T09:00+05:30")


@pytest.fixture
def outlet(time_machine):
    time_machine.move_to(EVENING)
    return Outlet(name="Spice Route", tax_rate=Decimal(5), join_code="ABCDEF")


@pytest.mark.parametrize(
    ("local_time", "expected_date"),
    [("00:45", date(2027, 1, 8)), ("03:59", date(2027, 1, 8)), ("04:00", date(2027, 1, 9))],
)
def test_business_day_starts_at_four(outlet, time_machine, local_time, expected_date):
    time_machine.move_to(datetime.fromisoformat(f"2027-01-09T{local_time}+05:30"))

    assert get_business_date(outlet) == expected_date


def test_closing_a_day_starts_the_next_business_date(outlet):
    outlet.last_closed_business_date = date(2027, 1, 8)

    assert get_business_date(outlet) == date(2027, 1, 9)


def test_kot_numbers_restart_each_business_day(outlet, time_machine):
    allocate_kot_number(outlet)
    time_machine.move_to(NEXT_MORNING)

    assert allocate_kot_number(outlet) == (date(2027, 1, 9), 1)


def test_token_numbers_restart_each_business_day(outlet, time_machine):
    allocate_token_number(outlet)
    time_machine.move_to(NEXT_MORNING)

    assert allocate_token_number(outlet) == 1


def test_bill_numbers_continue_across_business_days(outlet, time_machine):
    allocate_bill_number(outlet)
    time_machine.move_to(NEXT_MORNING)
    allocate_kot_number(outlet)

    assert allocate_bill_number(outlet) == 2


def test_time_zone_change_does_not_repeat_kot_numbers(outlet, time_machine):
    time_machine.move_to(NEXT_MORNING)
    allocate_kot_number(outlet)
    outlet.time_zone = "America/Los_Angeles"

    assert allocate_kot_number(outlet) == (date(2027, 1, 9), 2)
