import pytest

from tests.support.client import create_id, read_error, read_success

COLLECTIONS = ["/categories", "/menu-items", "/option-groups", "/stations", "/tables"]
OWNER_ROUTES = [
    *[("POST", path) for path in [*COLLECTIONS, "/tables/batch", "/menu-items/import"]],
    *[(method, f"{path}/{{id}}") for path in COLLECTIONS for method in ("PATCH", "DELETE")],
    ("PUT", "/categories/order"),
    ("GET", "/menu-items/export"),
]


@pytest.fixture
def foreign_records(other_outlet):
    return {
        "/categories": other_outlet.category,
        "/menu-items": other_outlet.create_item(),
        "/option-groups": other_outlet.create_option_group("Size", {"Half": "0"}),
        "/stations": other_outlet.create_station("Bar"),
        "/tables": other_outlet.create_table(),
    }


@pytest.mark.parametrize("role", ["waiter", "kitchen", "counter"])
@pytest.mark.parametrize(("method", "path"), OWNER_ROUTES)
def test_administration_requires_owner_role(outlet, role, method, path):
    response = outlet.create_client(role).request(method, path.format(id=create_id()))

    assert read_error(response) == (403, "role_forbidden")


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
@pytest.mark.parametrize("path", COLLECTIONS)
def test_record_of_another_outlet_is_not_found(owner, foreign_records, method, path):
    response = owner.request(method, f"{path}/{foreign_records[path].id}", {"name": "Renamed"})

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("path", COLLECTIONS)
def test_list_excludes_records_of_another_outlet(waiter, foreign_records, path):
    records = read_success(waiter.get(path))["items"]

    assert str(foreign_records[path].id) not in [record["id"] for record in records]
