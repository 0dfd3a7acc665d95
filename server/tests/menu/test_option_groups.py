from uuid import UUID

import pytest

from parchi.audit.models import AuditEntry
from parchi.clock import get_current_time
from parchi.menu import option_groups
from tests.support.client import (
    build_line,
    create_id,
    list_invalid_fields,
    read_error,
    read_success,
)

HALF = {"name": "Half", "price": "0"}
FULL = {"name": "Full", "price": "80"}


def post_group(client, **fields):
    return client.post("/option-groups", {"name": "Size", "options": [HALF, FULL]} | fields)


def patch_group(client, group, **fields):
    return client.patch(f"/option-groups/{group['id']}", fields)


@pytest.fixture
def group(owner):
    return read_success(post_group(owner))


@pytest.fixture
def biryani(outlet, group):
    return outlet.create_item("Biryani", "200.00", option_group_ids=[UUID(group["id"])])


def test_created_group_is_listed(waiter, group):
    assert read_success(waiter.get("/option-groups"))["items"] == [group]


def test_group_name_is_unique(owner, group):
    assert read_error(post_group(owner, name=group["name"])) == (422, "duplicate_name")


def test_repeated_option_name_reports_its_index(owner):
    response = post_group(owner, options=[HALF, HALF])

    assert list_invalid_fields(response) == ["options.1.name"]


@pytest.mark.parametrize(("min_choices", "max_choices"), [(2, 1), (3, 3)])
def test_unsatisfiable_minimum_is_rejected(owner, min_choices, max_choices):
    response = post_group(owner, minChoices=min_choices, maxChoices=max_choices)

    assert list_invalid_fields(response) == ["minChoices"]


@pytest.mark.usefixtures("group")
def test_group_count_is_limited(owner, monkeypatch):
    monkeypatch.setattr(option_groups, "MAX_OPTION_GROUPS_PER_OUTLET", 1)

    assert read_error(post_group(owner, name="Extras")) == (422, "limit_exceeded")


def test_patch_without_options_keeps_them(owner, group):
    assert read_success(patch_group(owner, group, minChoices=1))["options"] == group["options"]


def test_renamed_option_keeps_its_id(owner, group):
    options = [group["options"][0] | {"name": "Small"}]

    assert read_success(patch_group(owner, group, options=options))["options"] == options


def test_unknown_option_id_is_rejected(owner, group):
    response = patch_group(owner, group, options=[HALF | {"id": create_id()}])

    assert read_error(response) == (422, "invalid_options")


def test_option_price_change_is_audited(owner, outlet, group):
    read_success(patch_group(owner, group, options=[group["options"][1] | {"price": "90"}]))

    [entry] = outlet.list_rows(AuditEntry)
    assert (entry.subject, entry.old_value, entry.new_value) == ("Size: Full", "80.00", "90.00")


def test_kot_sent_offline_may_use_a_removed_option(owner, waiter, group, biryani):
    half, full = group["options"]
    order = waiter.open_order()
    read_success(patch_group(owner, group, options=[half]))

    line = build_line(biryani, optionIds=[full["id"]])
    waiter.send_kot(order, [line], sentOfflineAt=get_current_time().isoformat())

    assert waiter.get_order(order)["lines"][0]["priceSnapshot"] == "280.00"


def test_deletion_publishes_items_without_the_group(owner, outlet, group, biryani):
    read_success(owner.delete(f"/option-groups/{group['id']}"))

    records = {event["record"]["id"]: event["record"] for event in outlet.get_last_events()}
    assert records[str(biryani.id)]["optionGroupIds"] == []
