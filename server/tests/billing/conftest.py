import pytest
import time_machine

from tests.billing.dates import LUNCH_TIME
from tests.support.billing import create_bill, settle_bill
from tests.support.client import build_line


@pytest.fixture(autouse=True)
def clock():
    with time_machine.travel(LUNCH_TIME, tick=False) as traveller:
        yield traveller


@pytest.fixture
def order(waiter, table, dosa):
    """An open order with 2 sent dosas: subtotal 240.00, total 252.00."""
    return waiter.open_sent_order(table, [build_line(dosa, 2)])


@pytest.fixture
def bill(waiter, table, dosa):
    """An unpaid bill of 252.00."""
    return create_bill(waiter, dosa, table=table)


@pytest.fixture
def settled_bill(counter, bill):
    return settle_bill(counter, bill, upi="200.00", cash="100.00")
