from functools import partial

import pytest

from tests.support.client import build_line, read_error
from tests.support.concurrency import run_concurrently


@pytest.fixture
def order(waiter, table):
    return waiter.open_order(table)


def test_sent_line_records_its_kot(waiter, order, dosa):
    kot = waiter.send_kot(order, [build_line(dosa)])

    assert waiter.get_order(order)["lines"][0]["kotId"] == kot["id"]


def test_kot_saves_line_as_given(waiter, table, dosa):
    line = build_line(dosa, 1)
    order = waiter.open_order(table, [line])

    waiter.send_kot(order, [line | {"qty": 4}])

    assert [line["qty"] for line in waiter.get_order(order)["lines"]] == [4]


def test_second_kot_has_only_new_lines(outlet, waiter, second_waiter, order):
    waiter.send_kot(order, [build_line(outlet.create_item("Naan"), 2)])

    kot = second_waiter.send_kot(order, [build_line(outlet.create_item("Lassi"))])

    assert [(line["qty"], line["name"]) for line in kot["lines"]] == [(1, "Lassi")]


def test_note_does_not_carry_over_to_next_kot(waiter, order, dosa):
    waiter.send_kot(order, [build_line(dosa, note="no onion")])

    assert waiter.send_kot(order, [build_line(dosa)])["lines"][0]["note"] == ""


def test_held_line_stays_unsent_when_not_listed(waiter, table, dosa):
    order = waiter.open_order(table, [build_line(dosa, held=True)])

    waiter.send_kot(order, [build_line(dosa)])

    held_line = waiter.get_order(order)["lines"][0]
    assert (held_line["held"], held_line["kotId"]) == (True, None)


def test_concurrent_kots_get_consecutive_numbers(waiter, order, dosa):
    kots = run_concurrently([partial(waiter.send_kot, order, [build_line(dosa)]) for _ in range(8)])

    assert sorted(kot["number"] for kot in kots) == list(range(1, 9))


def test_two_devices_cannot_both_send_one_line(waiter, second_waiter, order, dosa):
    lines = [build_line(dosa)]

    responses = run_concurrently(
        [partial(client.post_kot, order, lines) for client in (waiter, second_waiter)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_conflict_names_only_the_sent_lines(waiter, order, dosa):
    sent_line = build_line(dosa)
    waiter.send_kot(order, [sent_line])

    response = waiter.post_kot(order, [sent_line, build_line(dosa)])

    assert response.json["details"]["lineIds"] == [sent_line["id"]]


def test_repeated_kot_id_returns_existing_kot(waiter, order, dosa):
    lines = [build_line(dosa)]
    kot = waiter.send_kot(order, lines)

    assert waiter.send_kot(order, lines, id=kot["id"]) == kot


def test_kot_id_cannot_be_reused_for_other_lines(waiter, order, dosa):
    kot = waiter.send_kot(order, [build_line(dosa)])

    response = waiter.post_kot(order, [build_line(dosa)], id=kot["id"])

    assert read_error(response) == (409, "duplicate_id")


def test_unavailable_item_is_rejected(outlet, waiter, order):
    line = build_line(outlet.create_item(available=False))

    assert read_error(waiter.post_kot(order, [line])) == (409, "item_unavailable")


@pytest.mark.parametrize("fields", [{"available": False}, {"archived": True}, {"deleted": True}])
def test_offline_kot_accepts_item_withdrawn_since(outlet, waiter, order, fields):
    line = build_line(outlet.create_item(**fields))

    response = waiter.post_kot(order, [line], sentOfflineAt="2027-01-08T12:00:00Z")

    assert response.status_code == 201


def test_offline_kot_is_numbered_on_arrival(waiter, second_waiter, order, dosa):
    second_waiter.send_kot(order, [build_line(dosa)])

    kot = waiter.send_kot(order, [build_line(dosa)], sentOfflineAt="2020-01-01T00:00:00Z")

    assert kot["number"] == 2


def test_takeaway_header_has_token_and_name(waiter, dosa):
    order = waiter.open_order(customerName="Blue shirt")

    header = waiter.send_kot(order, [build_line(dosa)])["header"]

    assert (header["tokenNumber"], header["customerName"]) == (1, "Blue shirt")
