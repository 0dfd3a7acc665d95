from datetime import timedelta

import pytest


@pytest.fixture
def kot(send_kot):
    return send_kot()


def set_status(client, kot, status):
    return client.patch(f"/kots/{kot['id']}", {"status": status}).json


def list_board_numbers(client):
    return [kot["number"] for kot in client.get("/kots").json["items"]]


def test_board_lists_oldest_first(kitchen, kot, send_kot):
    send_kot()
    set_status(kitchen, kot, "preparing")

    assert list_board_numbers(kitchen) == [1, 2]


def test_ready_status_records_its_time(kitchen, kot):
    assert set_status(kitchen, kot, "ready")["readyAt"] is not None


def test_undoing_ready_clears_its_time(kitchen, kot):
    set_status(kitchen, kot, "ready")

    assert set_status(kitchen, kot, "preparing")["readyAt"] is None


def test_ready_card_expires_before_unfinished_card(kitchen, kot, send_kot, time_machine):
    send_kot()
    set_status(kitchen, kot, "ready")

    time_machine.move_to(timedelta(hours=2))

    assert list_board_numbers(kitchen) == [2]
