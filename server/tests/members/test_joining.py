import pytest

from parchi.members import memberships
from tests.support.client import read_error, read_success


@pytest.fixture
def pending_member(signed_in_user, outlet, owner):
    return read_success(signed_in_user.post_join(outlet.record.join_code.lower()))


def test_join_creates_pending_membership(signed_in_user, pending_member):
    [membership] = signed_in_user.list_memberships()

    assert membership == pending_member | {"status": "pending", "outletName": "Spice Route"}


def test_owner_receives_join_request(owner, pending_member):
    events = read_success(owner.get("/sync", since=0))["events"]

    assert events == [{"type": "member.updated", "record": pending_member}]


def test_unknown_join_code_is_refused(signed_in_user):
    assert read_error(signed_in_user.post_join("000000")) == (422, "invalid_join_code")


def test_active_member_keeps_role_when_joining_again(outlet, owner):
    member = read_success(owner.post("/outlets/join", {"code": outlet.record.join_code}))

    assert (member["role"], member["status"]) == ("owner", "active")


def test_removed_owner_rejoins_as_pending_waiter(outlet):
    removed_owner = outlet.create_client("owner", status="removed")

    member = read_success(removed_owner.post("/outlets/join", {"code": outlet.record.join_code}))

    assert (member["role"], member["status"]) == ("waiter", "pending")


def test_members_per_outlet_are_limited(signed_in_user, outlet, owner, monkeypatch):
    monkeypatch.setattr(memberships, "MAX_MEMBERS_PER_OUTLET", 1)

    assert read_error(signed_in_user.post_join(outlet.record.join_code)) == (422, "limit_exceeded")


def test_pending_user_can_withdraw(signed_in_user, pending_member):
    read_success(signed_in_user.request("DELETE", f"/memberships/{pending_member['id']}"))

    assert signed_in_user.list_memberships() == []


def test_user_cannot_end_membership_of_another_user(waiter, counter):
    assert read_error(waiter.delete(f"/memberships/{counter.member.id}")) == (404, "not_found")


def test_last_owner_cannot_leave(owner):
    assert read_error(owner.delete(f"/memberships/{owner.member.id}")) == (409, "last_owner")
