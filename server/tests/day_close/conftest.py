import pytest

from tests.support.billing import create_bill, settle_bill
from tests.support.dates import THURSDAY, format_ist_time


@pytest.fixture(autouse=True)
def set_initial_time(time_machine):
    time_machine.move_to(format_ist_time(THURSDAY))


@pytest.fixture
def cash_bill(counter, dosa):
    """A bill of 252.00, paid in cash on Thursday."""
    return settle_bill(counter, create_bill(counter, dosa))
