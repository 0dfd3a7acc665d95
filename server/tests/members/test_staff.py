import pytest

from parchi.audit.models import AuditEntry
from parchi.outlets.models import Member
from tests.support.client import read_error, read_success
from tests.support.concurrency import run_concurrently


def patch_member(caller, target, **fields):
    return caller.patch(f"/members/{target.member.id}", fields)


def test_member_list_omits_removed_members(outlet, owner):
    outlet.create_client("waiter", status="pending")
    outlet.create_client("counter", status="removed")

    members = read_success(owner.get("/members"))["items"]

    assert [member["displayName"] for member in members] == ["Owner", "Waiter"]


def test_approved_member_can_sync(outlet, owner):
    applicant = outlet.create_client("waiter", status="pending")

    read_success(patch_member(owner, applicant, status="active", role="counter"))

    assert applicant.get("/sync").status_code == 200


def test_removal_applies_to_next_call(owner, waiter):
    read_success(patch_member(owner, waiter, status="removed"))

    assert read_error(waiter.get("/sync")) == (403, "outlet_forbidden")


def test_role_change_applies_to_next_call(owner, waiter):
    read_success(patch_member(owner, waiter, role="kitchen"))

    assert read_error(waiter.post_order()) == (403, "role_forbidden")


@pytest.mark.parametrize(
    ("changes", "expected_value"),
    [({"role": "counter"}, "counter"), ({"status": "removed"}, "removed")],
)
def test_access_change_is_audited(outlet, owner, waiter, changes, expected_value):
    read_success(patch_member(owner, waiter, **changes))

    [entry] = outlet.list_rows(AuditEntry)
    assert (entry.action, entry.member_name, entry.subject) == ("roleChanged", "Owner", "Waiter")
    assert (entry.old_value, entry.new_value) == ("waiter", expected_value)


def test_member_can_change_own_display_name(kitchen):
    member = read_success(patch_member(kitchen, kitchen, displayName="Tandoor"))

    assert member["displayName"] == "Tandoor"


def test_waiter_cannot_rename_another_member(waiter, counter):
    assert read_error(patch_member(waiter, counter, displayName="Till")) == (403, "role_forbidden")


def test_waiter_cannot_change_own_role(waiter):
    response = patch_member(waiter, waiter, displayName="Manager", role="owner")

    assert read_error(response) == (403, "role_forbidden")


@pytest.mark.parametrize(
    "changes", [{"role": "waiter"}, {"status": "removed"}, {"status": "pending"}]
)
def test_last_active_owner_keeps_access(outlet, owner, changes):
    outlet.create_client("owner", status="pending")

    assert read_error(patch_member(owner, owner, **changes)) == (409, "last_owner")


def test_owner_can_change_own_role_when_another_owner_exists(outlet, owner):
    outlet.create_client("owner")

    assert read_success(patch_member(owner, owner, role="waiter"))["role"] == "waiter"


def test_owners_demoting_each_other_leave_one_owner(outlet, owner):
    second_owner = outlet.create_client("owner")

    run_concurrently(
        [
            lambda: patch_member(owner, second_owner, role="waiter"),
            lambda: patch_member(second_owner, owner, role="waiter"),
        ]
    )

    assert sorted(member.role for member in outlet.list_rows(Member)) == ["owner", "waiter"]
