import pytest

from tests.support.client import build_line, list_invalid_fields, read_error


@pytest.fixture
def line(outlet):
    return build_line(outlet.create_item("Thali", "200.00"), 3)


@pytest.fixture
def order(waiter, table):
    return waiter.open_order(table)


@pytest.fixture(autouse=True)
def original_kot(waiter, order, line):
    return waiter.send_kot(order, [line])


def test_cancel_kot_has_the_cancelled_quantity(waiter, order, line):
    kot = waiter.cancel_line(order, line, 2)

    assert (kot["kind"], [line["qty"] for line in kot["lines"]]) == ("cancel", [2])


def test_partial_cancellation_divides_the_line(waiter, order, line):
    waiter.cancel_line(order, line, 2)

    lines = waiter.get_order(order)["lines"]

    assert [(line["qty"], line["cancelled"]) for line in lines] == [(1, False), (2, True)]


def test_original_card_accumulates_cancelled_quantity(waiter, order, line, original_kot):
    waiter.cancel_line(order, line, 1)
    waiter.cancel_line(order, line, 1)

    [kot_line] = waiter.get_kot(original_kot)["lines"]

    assert (kot_line["qty"], kot_line["cancelledQty"]) == (3, 2)


def test_reason_is_required(waiter, order, line):
    response = waiter.post_line_cancellation(order, line, 1, reason="  ")

    assert list_invalid_fields(response) == ["reason"]


def test_quantity_cannot_exceed_the_line(waiter, order, line):
    assert read_error(waiter.post_line_cancellation(order, line, 4)) == (409, "qty_exceeds_line")


def test_cancelled_line_cannot_be_cancelled_again(waiter, order, line):
    waiter.cancel_line(order, line, 3)

    response = waiter.post_line_cancellation(order, line, 3)

    assert read_error(response) == (409, "line_already_cancelled")


def test_unsent_line_has_no_cancel_kot(waiter, table, order, dosa):
    unsent_line = build_line(dosa)
    waiter.open_order(table, [unsent_line])

    response = waiter.post_line_cancellation(order, unsent_line, 1)

    assert read_error(response) == (409, "line_not_sent")


def test_repeated_cancel_kot_id_cancels_once(waiter, order, line):
    kot = waiter.cancel_line(order, line, 1)

    waiter.cancel_line(order, line, 1, kotId=kot["id"])

    assert waiter.get_order(order)["lines"][0]["qty"] == 2


def test_acknowledging_full_cancellation_clears_both_cards(waiter, kitchen, order, line):
    cancel_kot = waiter.cancel_line(order, line, 3)

    kitchen.patch(f"/kots/{cancel_kot['id']}", {"status": "ready"})

    assert [kot["status"] for kot in kitchen.get("/kots").json["items"]] == ["ready", "ready"]


def test_acknowledging_partial_cancellation_keeps_original_card(
    waiter, kitchen, order, line, original_kot
):
    cancel_kot = waiter.cancel_line(order, line, 1)

    kitchen.patch(f"/kots/{cancel_kot['id']}", {"status": "ready"})

    assert kitchen.get_kot(original_kot)["status"] == "sent"
