"""The number of SQL statements of a request does not grow with its number of records."""

from io import BytesIO

import pytest
from sqlalchemy import event

from parchi.extensions import db
from tests.support.billing import create_bill, generate_bill, post_bill, post_payments, settle_bill
from tests.support.client import build_line, read_success
from tests.support.factories import OutletFactory


def build_lines(outlet, line_count):
    return [build_line(outlet.create_item(f"Item {index}")) for index in range(line_count)]


def prepare_kot(outlet, client, record_count):
    order, lines = client.open_order(outlet.create_table()), build_lines(outlet, record_count)
    return lambda: client.post_kot(order, lines)


def prepare_bill(outlet, client, record_count):
    order = client.open_sent_order(outlet.create_table(), build_lines(outlet, record_count))
    return lambda: post_bill(client, order)


def prepare_settlement(outlet, client, record_count):
    order = client.open_sent_order(outlet.create_table(), build_lines(outlet, record_count))
    bill = generate_bill(client, order)
    return lambda: post_payments(client, bill, cash=bill["total"])


def prepare_snapshot(outlet, client, record_count):
    for index in range(record_count):
        create_bill(
            client, outlet.create_item(f"Item {index}"), table=outlet.create_table(f"T{index}")
        )
    return lambda: client.get("/sync")


def prepare_history_page(outlet, client, record_count):
    item = outlet.create_item()
    for _ in range(record_count):
        settle_bill(client, create_bill(client, item))
    return lambda: client.get("/bills")


def prepare_import(outlet, client, record_count):
    rows = [f"Item {index},100,Category {index}" for index in range(record_count)]
    content = "\n".join(["name,price,category", *rows]).encode()
    return lambda: client.post("/menu-items/import", data={"file": (BytesIO(content), "menu.csv")})


def count_statements(app, prepare_request, record_count):
    outlet = OutletFactory(app)
    send_request = prepare_request(outlet, outlet.create_client("owner"), record_count)
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    with app.app_context():
        engine = db.engine
    event.listen(engine, "before_cursor_execute", record_statement)
    try:
        read_success(send_request())
    finally:
        event.remove(engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize(
    "prepare_request",
    [
        prepare_kot,
        prepare_bill,
        prepare_settlement,
        prepare_snapshot,
        prepare_history_page,
        prepare_import,
    ],
)
def test_statement_count_is_independent_of_record_count(app, prepare_request):
    assert count_statements(app, prepare_request, 12) == count_statements(app, prepare_request, 2)
