import pytest

from parchi.sync.schemas import EventPageResponse
from parchi.sync.service import MAX_PAGE_BYTES, MAX_WRITES_PER_PAGE
from tests.support.client import create_id, read_error, read_success
from tests.sync.writes import store_writes


def get_page(client, since):
    return read_success(client.get("/sync", since=since))


def test_page_has_events_after_cursor_in_commit_order(waiter):
    orders = [waiter.open_order() for _ in range(3)]

    page = get_page(waiter, since=1)

    assert [event["record"] for event in page["events"]] == orders[1:]


@pytest.mark.usefixtures("bill")
def test_page_matches_its_schema(owner):
    page = get_page(owner, since=0)

    assert EventPageResponse.model_validate(page).model_dump(mode="json") == page


def test_current_cursor_gets_empty_page(waiter):
    waiter.open_order()

    page = get_page(waiter, since=1)

    assert (page["cursor"], page["events"], page["hasMore"]) == (1, [], False)


def test_kitchen_receives_no_bill_events(kitchen, bill):
    page = get_page(kitchen, since=bill["version"] - 1)

    assert {event["type"] for event in page["events"]} == {"order.updated", "table.updated"}


def test_fully_filtered_write_advances_cursor(waiter, kitchen):
    read_success(waiter.patch(f"/members/{waiter.member.id}", {"displayName": "Terrace"}))

    page = get_page(kitchen, since=0)

    assert (page["cursor"], page["events"]) == (1, [])


def test_page_is_limited_by_write_count(outlet, waiter):
    store_writes(outlet, write_count=MAX_WRITES_PER_PAGE + 1)

    first_page = get_page(waiter, since=0)
    second_page = get_page(waiter, since=first_page["cursor"])

    assert (len(first_page["events"]), first_page["hasMore"]) == (MAX_WRITES_PER_PAGE, True)
    assert (len(second_page["events"]), second_page["hasMore"]) == (1, False)


def test_oversized_write_is_alone_in_its_page(outlet, waiter):
    store_writes(outlet, write_count=2, byte_count=MAX_PAGE_BYTES)

    page = get_page(waiter, since=0)

    assert (page["cursor"], page["hasMore"]) == (1, True)


def test_future_cursor_is_expired(waiter):
    assert read_error(waiter.get("/sync", since=1)) == (410, "cursor_expired")


def test_cursor_of_another_epoch_is_expired(waiter):
    assert read_error(waiter.get("/sync", since=0, epoch=create_id())) == (410, "cursor_expired")


@pytest.mark.parametrize("since", ["-1", "abc", "9" * 30])
def test_invalid_cursor_is_refused(waiter, since):
    assert read_error(waiter.get("/sync", since=since)) == (422, "validation_failed")
