import pytest

from tests.support.billing import create_bill


@pytest.fixture
def bill(waiter, table, dosa):
    return create_bill(waiter, dosa, table=table)
