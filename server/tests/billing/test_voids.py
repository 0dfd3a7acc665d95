import pytest

from tests.support.billing import (
    generate_bill,
    get_bill_order,
    post_void,
    post_write_off,
    void_bill,
    write_off_bill,
)
from tests.support.client import build_line, list_invalid_fields, read_error


def test_void_records_reason_and_user(owner, bill):
    voided_bill = void_bill(owner, bill, reason="Wrong table")

    assert voided_bill["status"] == "void"
    assert (voided_bill["voidReason"], voided_bill["voidedByName"]) == ("Wrong table", "Owner")


@pytest.mark.parametrize("post_request", [post_void, post_write_off])
def test_reason_is_required(owner, bill, post_request):
    assert list_invalid_fields(post_request(owner, bill, reason="  ")) == ["reason"]


def test_void_of_unpaid_bill_reopens_order(outlet, owner, table, bill):
    void_bill(owner, bill)

    assert get_bill_order(owner, bill)["status"] == "open"
    assert outlet.get_table_state(table) == "occupied"


def test_replacement_bill_gets_the_next_number(owner, bill):
    void_bill(owner, bill)

    assert generate_bill(owner, get_bill_order(owner, bill))["number"] == 2


def test_void_of_settled_bill_retains_payments(owner, settled_bill):
    assert void_bill(owner, settled_bill)["payments"] == settled_bill["payments"]


def test_void_of_settled_bill_leaves_order_settled(owner, settled_bill):
    void_bill(owner, settled_bill)

    assert get_bill_order(owner, settled_bill)["status"] == "settled"


def test_void_of_settled_bill_does_not_affect_next_party(outlet, owner, table, dosa, settled_bill):
    owner.open_order(table, [build_line(dosa)])

    void_bill(owner, settled_bill)

    assert outlet.get_table_state(table) == "occupied"


def test_second_void_is_refused(owner, settled_bill):
    void_bill(owner, settled_bill)

    assert read_error(post_void(owner, settled_bill)) == (409, "bill_void")


def test_write_off_voids_bill(owner, bill):
    written_off_bill = write_off_bill(owner, bill)

    assert (written_off_bill["status"], written_off_bill["isWrittenOff"]) == ("void", True)


def test_write_off_frees_table(outlet, owner, table, bill):
    write_off_bill(owner, bill)

    assert outlet.get_table_state(table) == "free"


def test_settled_bill_cannot_be_written_off(owner, settled_bill):
    assert read_error(post_write_off(owner, settled_bill)) == (409, "bill_already_settled")
