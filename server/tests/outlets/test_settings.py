import re

import pytest

from tests.support.client import list_invalid_fields, read_error, read_success


def test_update_changes_only_given_settings(outlet, owner):
    record = read_success(owner.patch(f"/outlets/{outlet.id}", {"taxRate": "18"}))

    assert (record["taxRate"], record["name"]) == ("18.00", "Spice Route")


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", None), ("gstin", "27AAPFU0939F1ZX"), ("fssaiNumber", "123"), ("upiId", "cafe")],
)
def test_invalid_setting_is_named_in_error(outlet, owner, field, value):
    response = owner.patch(f"/outlets/{outlet.id}", {field: value})

    assert list_invalid_fields(response) == [field]


@pytest.mark.parametrize("path", ["/outlets/{outlet_id}", "/sync", "/sync?since=0"])
@pytest.mark.parametrize("role", ["owner", "waiter", "kitchen", "counter"])
def test_only_owner_receives_join_code(outlet, owner, role, path):
    join_code = read_success(owner.post(f"/outlets/{outlet.id}/join-code"))["joinCode"]

    response = outlet.create_client(role).get(path.format(outlet_id=outlet.id))

    expected_value = f'"{join_code}"' if role == "owner" else "null"
    assert re.findall(r'"joinCode":([^,]+)', response.text) == [expected_value]


def test_replaced_join_code_is_refused(outlet, owner, signed_in_user):
    read_success(owner.post(f"/outlets/{outlet.id}/join-code"))

    response = signed_in_user.post_join(outlet.record.join_code)

    assert read_error(response) == (422, "invalid_join_code")
