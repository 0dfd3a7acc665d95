import pytest

from tests.support.billing import create_bill, settle_bill
from tests.support.day_close import THURSDAY, format_ist_time


@pytest.fixture(autouse=True)
def start_on_thursday(time_machine):
    time_machine.move_to(format_ist_time(THURSDAY))


@pytest.fixture
def cash_bill(counter, dosa):
    """A bill of 252.00, paid in cash on Thursday."""
    return settle_bill(counter, create_bill(counter, dosa))
