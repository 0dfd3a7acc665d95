import pytest

from tests.support.client import build_line


@pytest.fixture
def printer(outlet):
    return outlet.create_printer("Kitchen")


@pytest.fixture
def send_kot(waiter, table, dosa):
    order = waiter.open_order(table)
    return lambda **fields: waiter.send_kot(order, [build_line(dosa)], **fields)


@pytest.fixture
def claimed_kot(printer, send_kot):
    return send_kot(claimPrint=True)
