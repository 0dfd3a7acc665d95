import pytest

from tests.support.billing import settle_bill
from tests.support.client import build_line
from tests.support.dates import THURSDAY, format_ist_time


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(format_ist_time(THURSDAY), tick=False)


@pytest.fixture
def order(waiter, table, dosa):
    """An open order with 2 sent dosas: subtotal 240.00, total 252.00."""
    return waiter.open_sent_order(table, [build_line(dosa, 2)])


@pytest.fixture
def settled_bill(counter, bill):
    return settle_bill(counter, bill, upi="200.00", cash="100.00")
