import pytest

from tests.support.billing import settle_bill
from tests.support.client import read_success


def list_snapshot_ids(client, collection):
    return [record["id"] for record in read_success(client.get("/sync"))[collection]]


def test_snapshot_has_outlet_setup(outlet, waiter, table, dosa):
    expected_records = {
        "stations": outlet.create_station("Bar"),
        "categories": outlet.category,
        "optionGroups": outlet.create_option_group("Size", {"Full": "40"}),
        "menuItems": dosa,
        "tables": table,
        "printers": outlet.create_printer(),
    }

    for collection, record in expected_records.items():
        assert list_snapshot_ids(waiter, collection) == [str(record.id)]


def test_snapshot_has_order_in_progress(waiter, bill):
    snapshot = read_success(waiter.get("/sync"))

    assert snapshot["bills"] == [bill]
    assert [order["id"] for order in snapshot["orders"]] == [bill["orderId"]]
    assert [kot["orderId"] for kot in snapshot["kots"]] == [bill["orderId"]]


def test_snapshot_has_cursor_of_last_write(waiter, bill):
    assert read_success(waiter.get("/sync"))["cursor"] == bill["version"]


def test_snapshot_omits_settled_order(waiter, bill):
    settle_bill(waiter, bill)

    assert list_snapshot_ids(waiter, "orders") == []


def test_snapshot_omits_other_outlets(other_outlet, bill):
    snapshot = other_outlet.create_client("owner").get("/sync")

    assert bill["outletId"] not in str(read_success(snapshot))


@pytest.mark.usefixtures("bill")
def test_kitchen_snapshot_has_no_bills(kitchen):
    assert list_snapshot_ids(kitchen, "bills") == []


def test_owner_snapshot_has_every_member(owner, waiter):
    assert list_snapshot_ids(owner, "members") == [str(owner.member.id), str(waiter.member.id)]


@pytest.mark.usefixtures("owner")
def test_staff_snapshot_has_only_own_member(kitchen):
    assert list_snapshot_ids(kitchen, "members") == [str(kitchen.member.id)]
