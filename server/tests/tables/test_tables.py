from parchi.limits import MAX_TABLES_PER_OUTLET
from parchi.tables.schemas import TableState
from tests.support.client import build_line, read_error, read_success


def list_labels(client):
    return [table["label"] for table in read_success(client.get("/tables"))["items"]]


def post_batch(client, labels):
    tables = [{"label": label, "seats": 4} for label in labels]
    return client.post("/tables/batch", {"tables": tables})


def test_new_table_is_free(owner):
    assert read_success(owner.post("/tables", {"label": "T1", "seats": 4}))["state"] == "free"


def test_label_is_unique_across_sections(owner, table):
    response = owner.post("/tables", {"label": table.label.lower(), "seats": 2, "section": "Patio"})

    assert read_error(response) == (422, "duplicate_name")


def test_batch_publishes_every_table_in_one_write(owner, outlet):
    labels = [f"T{number}" for number in range(1, 21)]

    read_success(post_batch(owner, labels))

    assert [event["record"]["label"] for event in outlet.get_last_events()] == labels


def test_batch_with_an_existing_label_adds_nothing(owner, table):
    post_batch(owner, ["T2", table.label])

    assert list_labels(owner) == [table.label]


def test_batch_reports_its_repeated_label(owner):
    assert post_batch(owner, ["T1", "T2", "T2"]).json["details"]["name"] == "T2"


def test_table_count_is_limited(owner):
    read_success(post_batch(owner, map(str, range(MAX_TABLES_PER_OUTLET))))

    assert read_error(post_batch(owner, ["Extra"])) == (422, "limit_exceeded")


def test_patch_changes_only_the_given_fields(owner, table):
    updated = read_success(owner.patch(f"/tables/{table.id}", {"section": "Patio"}))

    assert (updated["label"], updated["seats"], updated["section"]) == ("T1", 4, "Patio")


def test_rename_to_an_existing_label_is_rejected(owner, outlet, table):
    outlet.create_table("T2")

    response = owner.patch(f"/tables/{table.id}", {"label": "T2"})

    assert read_error(response) == (422, "duplicate_name")


def test_deleted_table_is_not_listed(owner, table):
    read_success(owner.delete(f"/tables/{table.id}"))

    assert list_labels(owner) == []


def test_table_with_an_open_order_cannot_be_deleted(owner, waiter, table, dosa):
    waiter.open_order(table, [build_line(dosa)])

    assert read_error(owner.delete(f"/tables/{table.id}")) == (409, "table_has_order")


def test_billed_table_cannot_be_deleted(owner, outlet):
    table = outlet.create_table(state=TableState.BILLED)

    assert read_error(owner.delete(f"/tables/{table.id}")) == (409, "table_has_order")
