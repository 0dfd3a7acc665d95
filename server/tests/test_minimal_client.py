"""A client that starts from an empty account and sends only the required fields."""

import pytest

from tests.support.client import create_id, read_success


@pytest.fixture
def post_record(signed_in_user):
    signed_in_user.headers["X-Outlet-Id"] = read_success(signed_in_user.post_outlet())["id"]
    return lambda path, **body: read_success(signed_in_user.request("POST", path, body))


def test_new_owner_serves_a_table(post_record):
    category = post_record("/categories", name="Mains")
    item = post_record("/menu-items", categoryId=category["id"], name="Dosa", price=120, isVeg=True)
    table = post_record("/tables", label="T1", seats=4)
    lines = [{"id": create_id(), "menuItemId": item["id"], "qty": 2}]
    payments = [{"id": create_id(), "mode": "cash", "amount": "300.00"}]

    order = post_record("/orders", id=create_id(), type="dineIn", tableId=table["id"], lines=lines)
    post_record(f"/orders/{order['id']}/kots", id=create_id(), lines=lines)
    bill = post_record(f"/orders/{order['id']}/bill", id=create_id())
    bill = post_record(f"/bills/{bill['id']}/payments", payments=payments)

    assert (bill["status"], bill["total"], bill["changeAmount"]) == ("settled", "252.00", "48.00")
