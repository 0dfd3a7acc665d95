from decimal import Decimal
from functools import partial

import pytest

from parchi import limits
from parchi.menu.models import MenuItem
from tests.support.client import build_line, list_invalid_fields, read_error
from tests.support.concurrency import run_concurrently


@pytest.fixture
def line(dosa):
    return build_line(dosa, 2)


@pytest.fixture
def order(waiter, table, line):
    return waiter.open_order(table, [line])


def delete_line(client, order, line, **query):
    return client.delete(f"/orders/{order['id']}/lines/{line['id']}", **query)


def test_server_takes_name_and_price_snapshots(order):
    [line] = order["lines"]

    assert (line["nameSnapshot"], line["priceSnapshot"]) == ("Masala Dosa", "120.00")


def test_price_change_does_not_affect_saved_line(outlet, waiter, order, line, dosa):
    outlet.update_row(MenuItem, dosa.id, price=Decimal(150))

    response = waiter.put_line(order, line | {"qty": 3})

    assert response.json["lines"][0]["priceSnapshot"] == "120.00"


def test_replacing_the_item_takes_new_snapshots(outlet, waiter, order, line):
    lassi = outlet.create_item("Lassi", "80.00")

    response = waiter.put_line(order, line | {"menuItemId": str(lassi.id)})

    assert response.json["lines"][0]["priceSnapshot"] == "80.00"


def test_bill_covers_concurrent_lines_from_two_waiters(outlet, waiter, second_waiter, order):
    beer, burger = outlet.create_item("Beer", "200.00"), outlet.create_item("Burger", "160.00")

    run_concurrently(
        [
            partial(waiter.put_line, order, build_line(beer)),
            partial(second_waiter.put_line, order, build_line(burger)),
        ]
    )

    preview = waiter.get(f"/orders/{order['id']}/bill-preview").json
    assert (len(preview["lines"]), preview["subtotal"]) == (3, "600.00")


def test_sent_line_cannot_be_edited(waiter, order, line):
    waiter.send_kot(order, [line])

    assert read_error(waiter.put_line(order, line)) == (409, "line_already_sent")


def test_sent_line_cannot_be_deleted(waiter, order, line):
    waiter.send_kot(order, [line])

    assert read_error(delete_line(waiter, order, line)) == (409, "line_already_sent")


def test_outdated_expected_version_is_rejected(waiter, second_waiter, order, line):
    waiter.put_line(order, line | {"qty": 3})

    response = second_waiter.put_line(order, line | {"expectedVersion": order["version"]})

    assert read_error(response) == (409, "version_conflict")


def test_deleting_last_line_frees_table(outlet, waiter, table, order, line):
    delete_line(waiter, order, line)

    assert outlet.get_table_state(table) == "free"


def test_deleting_missing_line_succeeds(waiter, order, line):
    delete_line(waiter, order, line)

    assert delete_line(waiter, order, line).status_code == 200


def test_sold_out_item_cannot_be_increased(outlet, waiter, order, line, dosa):
    outlet.update_row(MenuItem, dosa.id, available=False)

    assert read_error(waiter.put_line(order, line | {"qty": 3})) == (409, "item_unavailable")


def test_sold_out_item_can_be_reduced(outlet, waiter, order, line, dosa):
    outlet.update_row(MenuItem, dosa.id, available=False)

    assert waiter.put_line(order, line | {"qty": 1}).json["lines"][0]["qty"] == 1


@pytest.mark.parametrize("qty", [0, -1, 1.5, "2", True, limits.MAX_QTY + 1])
def test_invalid_qty_error_names_the_field(waiter, table, dosa, qty):
    response = waiter.post_order(table, [build_line(dosa, qty)])

    assert list_invalid_fields(response) == ["lines.0.qty"]


def test_control_character_in_note_is_rejected(waiter, order, line):
    response = waiter.put_line(order, line | {"note": "reset\x1b@"})

    assert read_error(response) == (422, "validation_failed")


def test_line_count_is_limited(waiter, order, dosa):
    lines = [build_line(dosa) for _ in range(limits.MAX_LINES_PER_ORDER)]

    assert read_error(waiter.post_kot(order, lines)) == (422, "limit_exceeded")


def test_line_deleted_by_its_owner_cannot_be_sent_by_another_device(
    waiter, second_waiter, order, line
):
    delete_line(waiter, order, line)

    response = second_waiter.post_kot(order, [line | {"expectedVersion": order["version"]}])

    assert read_error(response) == (409, "version_conflict")
