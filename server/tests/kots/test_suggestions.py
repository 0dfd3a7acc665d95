from tests.support.client import build_line


def test_popular_items_are_ordered_by_quantity(outlet, waiter, table, dosa):
    tea = outlet.create_item("Tea")
    waiter.open_sent_order(table, [build_line(dosa, 2), build_line(tea, 5)])

    item_ids = waiter.get("/order-suggestions").json["popularMenuItemIds"]

    assert item_ids == [str(tea.id), str(dosa.id)]


def test_recent_notes_are_distinct_and_newest_first(waiter, table, dosa):
    for note in ["No onion", "Less spicy", "", "No onion"]:
        waiter.open_sent_order(table, [build_line(dosa, note=note)])

    assert waiter.get("/order-suggestions").json["recentNotes"] == ["No onion", "Less spicy"]
