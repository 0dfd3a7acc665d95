from decimal import Decimal

from parchi.menu import categories
from tests.support.client import list_invalid_fields, read_error, read_success


def list_category_names(client):
    return [category["name"] for category in read_success(client.get("/categories"))["items"]]


def put_order(client, *ordered_categories):
    category_ids = [str(category.id) for category in ordered_categories]
    return client.put("/categories/order", {"categoryIds": category_ids})


def test_new_category_is_last(owner):
    read_success(owner.post("/categories", {"name": "Breads"}))

    assert list_category_names(owner) == ["Mains", "Breads"]


def test_name_is_unique_regardless_of_case_and_spacing(owner):
    assert read_error(owner.post("/categories", {"name": " MAINS "})) == (422, "duplicate_name")


def test_rename_to_an_existing_name_is_rejected(owner, outlet):
    breads = outlet.create_category("Breads")

    response = owner.patch(f"/categories/{breads.id}", {"name": "Mains"})

    assert read_error(response) == (422, "duplicate_name")


def test_rename_may_change_only_the_case(owner, outlet):
    read_success(owner.patch(f"/categories/{outlet.category.id}", {"name": "MAINS"}))

    assert list_category_names(owner) == ["MAINS"]


def test_deleted_name_is_reusable(owner, outlet):
    read_success(owner.delete(f"/categories/{outlet.category.id}"))

    assert owner.post("/categories", {"name": "Mains"}).status_code == 201


def test_category_count_is_limited(owner, monkeypatch):
    monkeypatch.setattr(categories, "MAX_CATEGORIES_PER_OUTLET", 1)

    assert read_error(owner.post("/categories", {"name": "Breads"})) == (422, "limit_exceeded")


def test_reorder_puts_unlisted_categories_last(owner, outlet):
    breads = outlet.create_category("Breads", sort_order=1)
    drinks = outlet.create_category("Drinks", sort_order=2)

    read_success(put_order(owner, drinks, breads))

    assert list_category_names(owner) == ["Drinks", "Breads", "Mains"]


def test_reorder_publishes_only_moved_categories(owner, outlet):
    breads = outlet.create_category("Breads", sort_order=1)
    drinks = outlet.create_category("Drinks", sort_order=2)

    read_success(put_order(owner, outlet.category, drinks, breads))

    assert [event["record"]["name"] for event in outlet.get_last_events()] == ["Drinks", "Breads"]


def test_own_tax_may_exceed_the_outlet_maximum(owner):
    body = {"name": "Liquor", "taxName": "VAT", "taxRate": "35"}

    assert read_success(owner.post("/categories", body))["taxRate"] == "35.00"


def test_tax_name_requires_a_rate(owner):
    response = owner.post("/categories", {"name": "Liquor", "taxName": "VAT"})

    assert list_invalid_fields(response) == ["taxRate"]


def test_clearing_the_tax_rate_clears_its_name(owner, outlet):
    liquor = outlet.create_category("Liquor", tax_name="VAT", tax_rate=Decimal(20))

    category = read_success(owner.patch(f"/categories/{liquor.id}", {"taxRate": None}))

    assert category["taxName"] is None


def test_category_with_items_cannot_be_deleted(owner, dosa):
    response = owner.delete(f"/categories/{dosa.category_id}")

    assert read_error(response) == (409, "category_not_empty")


def test_archived_items_do_not_prevent_deletion(owner, outlet):
    outlet.create_item(archived=True)

    assert read_success(owner.delete(f"/categories/{outlet.category.id}"))["deleted"]
