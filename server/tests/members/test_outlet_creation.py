import pytest

from parchi.members import memberships
from tests.support.client import list_invalid_fields, read_error, read_success
from tests.support.concurrency import run_concurrently


def test_creator_becomes_active_owner(signed_in_user):
    outlet = read_success(signed_in_user.post_outlet())

    [member] = signed_in_user.list_memberships()

    assert member["outletId"] == outlet["id"]
    assert (member["role"], member["status"]) == ("owner", "active")


def test_new_outlet_has_indian_defaults(signed_in_user):
    outlet = read_success(signed_in_user.post_outlet())

    assert (outlet["currency"], outlet["timeZone"]) == ("INR", "Asia/Kolkata")


def test_new_outlet_can_be_joined_by_its_code(signed_in_user, create_user):
    outlet = read_success(signed_in_user.post_outlet())
    new_user = create_user()
    new_user.sign_in()

    member = read_success(new_user.post_join(outlet["joinCode"]))

    assert member["outletId"] == outlet["id"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", " "), ("taxRate", "28.01"), ("taxRate", "-1"), ("timeZone", "India/Pune")],
)
def test_invalid_setting_is_named_in_error(signed_in_user, field, value):
    response = signed_in_user.post_outlet(**{field: value})

    assert list_invalid_fields(response) == [field]


def test_concurrent_retries_create_one_outlet(signed_in_user):
    responses = run_concurrently([lambda: signed_in_user.post_outlet("key-1")] * 4)

    [member] = signed_in_user.list_memberships()
    assert {read_success(response)["id"] for response in responses} == {member["outletId"]}


def test_reused_key_with_other_body_is_refused(signed_in_user):
    read_success(signed_in_user.post_outlet("key-1"))

    response = signed_in_user.post_outlet("key-1", name="Second Outlet")

    assert read_error(response) == (422, "idempotency_key_reused")


def test_same_key_from_another_user_creates_another_outlet(signed_in_user, create_user):
    other_user = create_user()
    other_user.sign_in()

    first_outlet = read_success(signed_in_user.post_outlet("key-1"))
    second_outlet = read_success(other_user.post_outlet("key-1"))

    assert first_outlet["id"] != second_outlet["id"]


def test_outlets_per_user_are_limited(signed_in_user, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_OUTLETS_PER_USER", 1)
    read_success(signed_in_user.post_outlet())

    assert read_error(signed_in_user.post_outlet()) == (422, "limit_exceeded")
