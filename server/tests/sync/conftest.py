from contextlib import ExitStack, closing

import pytest

from tests.support.client import build_line, create_id, read_success


@pytest.fixture
def open_socket(api_process):
    with ExitStack() as stack:
        yield lambda client, **options: stack.enter_context(
            closing(api_process.open_socket(client, **options))
        )


@pytest.fixture
def bill(waiter, table, dosa):
    order = waiter.open_sent_order(table, [build_line(dosa)])
    return read_success(waiter.post(f"/orders/{order['id']}/bill", {"id": create_id()}))
