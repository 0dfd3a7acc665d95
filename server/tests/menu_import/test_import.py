import io

import pytest

from parchi.audit.models import AuditEntry
from parchi.menu.models import Category, MenuItem
from parchi.menu_import import limits, plan
from tests.menu_import.files import HEADER, build_csv, build_xlsx
from tests.support.client import list_invalid_fields, read_error, read_success

FULL_HEADER = "Name,Price,Category,Veg,Available"


def post_file(client, content, headers=None, **query):
    data = {"file": (io.BytesIO(content), "menu")}
    return client.post("/menu-items/import", data=data, query_string=query, headers=headers)


def import_file(client, content, **options):
    return read_success(post_file(client, content, **options))


def list_item_fields(client, field):
    return [item[field] for item in read_success(client.get("/menu-items"))["items"]]


def test_preview_classifies_each_row(owner, outlet):
    outlet.create_item("Dosa", "120.00")
    outlet.create_item("Idli", "60.00")
    content = build_csv("Dosa,130,Mains", "Idli,60,Mains", "Tea,20,Drinks", "Vada,free,Mains")

    preview = import_file(owner, content, dryRun=True)

    rows = {key: [row["row"] for row in preview[key]] for key in ("changes", "additions", "errors")}
    assert rows == {"changes": [2], "additions": [4], "errors": [5]}


def test_preview_saves_nothing(owner, outlet):
    import_file(owner, build_csv("Tea,20,Drinks"), dryRun=True)

    assert (outlet.list_rows(MenuItem), outlet.get_cursor()) == ([], 0)


def test_workbook_is_imported(owner):
    import_file(owner, build_xlsx(Menu=[HEADER, ["Tea", 20, "Drinks"]]))

    assert list_item_fields(owner, "price") == ["20.00"]


def test_new_categories_follow_file_order(owner):
    import_file(owner, build_csv("Tea,20,Drinks", "Naan,40,Breads", "Lassi,60,DRINKS"))

    categories = read_success(owner.get("/categories"))["items"]
    assert [category["name"] for category in categories] == ["Mains", "Drinks", "Breads"]


@pytest.mark.parametrize("spelling", ["CHEF'S PICKS", "Chef’s Picks", "Chef's Picks."])
def test_spelling_variant_matches_the_existing_category(owner, outlet, spelling):
    outlet.create_category("Chef's Picks")

    assert import_file(owner, build_csv(f"Tea,20,{spelling}"))["newCategories"] == []


def test_one_invalid_row_prevents_every_change(owner, outlet):
    response = post_file(owner, build_csv("Tea,20,Drinks", "Vada,free,Mains"))

    assert read_error(response) == (422, "import_rows_invalid")
    assert (outlet.list_rows(MenuItem), len(outlet.list_rows(Category))) == ([], 1)


def test_rejection_names_the_row_and_cause(owner):
    response = post_file(owner, build_csv("Tea,1.250,Drinks"))

    assert "row 2: price='1.250' is ambiguous" in response.json["message"]


def test_second_import_publishes_nothing(owner, outlet):
    content = build_csv("Tea,20,Drinks", "Plain,90,Dosa", "Plain,100,Uttapam")
    import_file(owner, content)

    import_file(owner, content)

    assert outlet.get_last_events() == []


def test_retry_with_the_same_key_returns_the_first_response(owner):
    content = build_csv("Tea,20,Drinks")
    first_summary = import_file(owner, content, headers={"Idempotency-Key": "import"})

    assert import_file(owner, content, headers={"Idempotency-Key": "import"}) == first_summary


def test_items_absent_from_the_file_are_kept(owner, dosa):
    import_file(owner, build_csv("Tea,20,Drinks"))

    assert list_item_fields(owner, "name") == [dosa.name, "Tea"]


def test_flags_of_an_existing_item_are_changed(owner, outlet, dosa):
    import_file(owner, build_csv("Masala Dosa,120,Mains,Non-veg,No", header=FULL_HEADER))

    item = outlet.get_row(MenuItem, dosa.id)
    assert (item.is_veg, item.available) == (False, False)


def test_empty_flags_keep_the_existing_values(owner, outlet):
    item_id = outlet.create_item("Dosa", available=False).id

    import_file(owner, build_csv("Dosa,130,Mains,,", header=FULL_HEADER))

    item = outlet.get_row(MenuItem, item_id)
    assert (item.is_veg, item.available) == (True, False)


@pytest.mark.parametrize(("query", "expected"), [({}, False), ({"defaultIsVeg": True}, True)])
def test_new_item_without_a_veg_value_takes_the_default(owner, query, expected):
    import_file(owner, build_csv("Tea,20,Drinks"), **query)

    assert list_item_fields(owner, "isVeg") == [expected]


def test_unique_name_in_another_category_moves_the_item(owner, outlet, dosa):
    tiffin = outlet.create_category("Tiffin")

    import_file(owner, build_csv("Masala Dosa,120,Tiffin"))

    assert outlet.get_row(MenuItem, dosa.id).category_id == tiffin.id


@pytest.mark.usefixtures("dosa")
def test_name_in_two_categories_adds_a_second_item(owner):
    import_file(owner, build_csv("Masala Dosa,120,Mains", "Masala Dosa,99,Specials"))

    assert sorted(list_item_fields(owner, "price")) == ["120.00", "99.00"]


def test_price_change_is_audited(owner, outlet, dosa):
    import_file(owner, build_csv("Masala Dosa,130,Mains"))

    [entry] = outlet.list_rows(AuditEntry)
    assert (entry.subject, entry.old_value, entry.new_value) == (dosa.name, "120.00", "130.00")


def test_largest_file_is_published_in_one_write(owner, outlet):
    lines = [f"Item {index},100,Mains" for index in range(limits.MAX_ITEM_ROWS)]

    import_file(owner, build_csv(*lines))

    assert len(outlet.get_last_events()) == limits.MAX_ITEM_ROWS


@pytest.mark.parametrize("limit_name", ["MAX_ITEMS_PER_OUTLET", "MAX_CATEGORIES_PER_OUTLET"])
@pytest.mark.usefixtures("dosa")
def test_outlet_limits_apply_to_an_import(owner, monkeypatch, limit_name):
    monkeypatch.setattr(plan, limit_name, 1)

    assert read_error(post_file(owner, build_csv("Tea,20,Drinks"))) == (422, "limit_exceeded")


def test_upload_may_exceed_the_json_body_limit(owner):
    lines = [f"Item {index},100,Mains,{'Slow-cooked lentils. ' * 50}" for index in range(500)]
    content = build_csv(*lines, header="Name,Price,Category,Description")

    assert post_file(owner, content, dryRun=True).status_code == 200


def test_upload_size_is_limited(owner):
    assert read_error(post_file(owner, bytes(limits.MAX_UPLOAD_BYTES))) == (413, "body_too_large")


def test_request_without_a_file_names_the_field(owner):
    assert list_invalid_fields(owner.post("/menu-items/import")) == ["file"]


def test_export_escapes_formulas(owner, outlet):
    outlet.create_item("=1+1", "20.00", is_veg=False)

    response = owner.get("/menu-items/export")

    assert response.text == f"\ufeff{FULL_HEADER}\r\n'=1+1,20.00,Mains,Non-veg,Yes\r\n"


@pytest.mark.parametrize(
    "name", ["=1+1", "'=1+1", "'Nduja", '12" pizza; thin, hot', "चाय", "Name", "007"]
)
def test_export_then_import_changes_nothing(owner, outlet, name):
    outlet.create_item(
        name, "1250.00", available=False, category_id=outlet.create_category(name).id
    )

    summary = import_file(owner, owner.get("/menu-items/export").data)

    assert (summary["unchangedCount"], outlet.get_last_events()) == (1, [])
