import pytest

from tests.support.client import build_line


@pytest.fixture
def naan(outlet):
    return outlet.create_item("Naan", "40.00")


@pytest.fixture
def order(waiter, table, naan):
    """An order on T1 with one sent line of 3 naan."""
    return waiter.open_sent_order(table, [build_line(naan, 3)])
