import pytest

from parchi.audit.models import AuditEntry
from parchi.menu import items
from tests.support.client import build_line, list_invalid_fields, read_error, read_success


@pytest.fixture
def post_item(owner, outlet):
    body = {"categoryId": str(outlet.category.id), "name": "Idli", "price": "60", "isVeg": True}
    return lambda **fields: owner.post("/menu-items", body | fields)


def list_items(client):
    return read_success(client.get("/menu-items"))["items"]


def test_created_item_is_listed(post_item, waiter):
    item = read_success(post_item())

    assert list_items(waiter) == [item]


def test_created_item_is_published(post_item, outlet):
    item = read_success(post_item())

    [event] = outlet.get_last_events()
    assert (event["type"], event["record"]) == ("menu.updated", item)


@pytest.mark.parametrize("price", ["-1", "12.345", "1000000", "NaN", "free"])
def test_invalid_price_names_the_field(post_item, price):
    assert list_invalid_fields(post_item(price=price)) == ["price"]


def test_name_is_unique_in_its_category(post_item, dosa):
    assert read_error(post_item(name=dosa.name.lower())) == (422, "duplicate_name")


def test_name_may_repeat_in_another_category(post_item, outlet, dosa):
    specials = outlet.create_category("Specials")

    assert post_item(name=dosa.name, categoryId=str(specials.id)).status_code == 201


def test_move_to_a_category_with_the_same_name_is_rejected(owner, outlet, dosa):
    specials = outlet.create_category("Specials")
    outlet.create_item(dosa.name, category_id=specials.id)

    response = owner.patch(f"/menu-items/{dosa.id}", {"categoryId": str(specials.id)})

    assert read_error(response) == (422, "duplicate_name")


@pytest.mark.usefixtures("dosa")
def test_item_count_is_limited(post_item, monkeypatch):
    monkeypatch.setattr(items, "MAX_ITEMS_PER_OUTLET", 1)

    assert read_error(post_item()) == (422, "limit_exceeded")


def test_price_change_is_audited(owner, outlet, dosa):
    read_success(owner.patch(f"/menu-items/{dosa.id}", {"price": "130"}))

    [entry] = outlet.list_rows(AuditEntry)
    assert (entry.subject, entry.old_value, entry.new_value) == ("Masala Dosa", "120.00", "130.00")


def test_unchanged_price_is_not_audited(owner, outlet, dosa):
    read_success(owner.patch(f"/menu-items/{dosa.id}", {"name": "Dosa", "price": "120"}))

    assert outlet.list_rows(AuditEntry) == []


def test_price_change_keeps_the_price_of_existing_lines(owner, waiter, table, dosa):
    order = waiter.open_sent_order(table, [build_line(dosa)])

    read_success(owner.patch(f"/menu-items/{dosa.id}", {"price": "130"}))

    assert waiter.get_order(order)["lines"][0]["priceSnapshot"] == "120.00"


def test_unused_item_is_deleted(owner, dosa):
    item = read_success(owner.delete(f"/menu-items/{dosa.id}"))

    assert (item["deleted"], item["archived"]) == (True, False)


def test_ordered_item_is_archived_instead_of_deleted(owner, waiter, table, dosa):
    waiter.open_order(table, [build_line(dosa)])

    item = read_success(owner.delete(f"/menu-items/{dosa.id}"))

    assert (item["deleted"], item["archived"]) == (False, True)


def test_list_excludes_deleted_and_archived_items(owner, outlet):
    outlet.create_item("Idli", deleted=True)
    outlet.create_item("Vada", archived=True)

    assert list_items(owner) == []


def test_archived_item_cannot_be_changed(owner, outlet):
    item = outlet.create_item(archived=True)

    assert read_error(owner.patch(f"/menu-items/{item.id}", {"price": "1"})) == (404, "not_found")


def test_kitchen_marks_an_item_sold_out(kitchen, dosa):
    response = kitchen.put(f"/menu-items/{dosa.id}/availability", {"available": False})

    assert read_success(response)["available"] is False
