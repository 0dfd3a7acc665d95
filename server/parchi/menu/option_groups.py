"""Option group administration."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import any_

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.extensions import db
from parchi.menu.events import publish_menu_record
from parchi.menu.limits import MAX_OPTION_GROUPS_PER_OUTLET
from parchi.menu.models import MenuItem, OptionGroup
from parchi.menu.price_audit import audit_price_change
from parchi.menu.queries import list_menu_items, list_option_groups
from parchi.menu.schemas import (
    CreateOptionGroupRequest,
    MenuOption,
    OptionRequest,
    UpdateOptionGroupRequest,
)
from parchi.outlets.access import get_current_member, get_outlet_record
from parchi.record_rules import check_name_unique, check_record_count

# A removed option is needed only until the KOTs that were sent offline with it arrive.
MAX_REMOVED_OPTIONS = 200


def create_option_group(request: CreateOptionGroupRequest) -> OptionGroup:
    groups = list_option_groups()
    check_record_count(len(groups) + 1, MAX_OPTION_GROUPS_PER_OUTLET, field="name")
    group = OptionGroup(
        outlet_id=get_current_member().outlet_id,
        name=request.name,
        min_choices=request.min_choices,
        max_choices=request.max_choices,
        options=[],
    )
    replace_options(group, request.options)
    check_option_group(group, groups)
    db.session.add(group)
    publish_menu_record(group)
    return group


def update_option_group(group_id: UUID, request: UpdateOptionGroupRequest) -> OptionGroup:
    group = get_outlet_record(OptionGroup, group_id)
    other_groups = [other for other in list_option_groups() if other is not group]
    changes = request.get_changes()
    option_requests = changes.pop("options", None)
    for name, value in changes.items():
        setattr(group, name, value)
    if option_requests is not None:
        replace_options(group, option_requests)
    check_option_group(group, other_groups)
    publish_menu_record(group)
    return group


def delete_option_group(group_id: UUID) -> OptionGroup:
    group = get_outlet_record(OptionGroup, group_id)
    for item in list_menu_items(any_(MenuItem.option_group_ids) == group_id):
        item.option_group_ids = [other for other in item.option_group_ids if other != group_id]
        publish_menu_record(item)
    group.deleted = True
    publish_menu_record(group)
    return group


def replace_options(group: OptionGroup, requests: Sequence[OptionRequest]) -> None:
    """Set the group's options. Those absent from `requests` move to `removed_options`."""
    unmatched_options = {option.id: option for option in group.options}
    options: list[MenuOption] = []
    for index, request in enumerate(requests):
        previous_names = (option.name for option in options)
        check_name_unique(request.name, previous_names, field=f"options.{index}.name")
        if request.id in unmatched_options:
            old_price = unmatched_options.pop(request.id).price
            audit_price_change(f"{group.name}: {request.name}", old_price, request.price)
        elif request.id is not None:
            message = f"option_id={request.id} is repeated or is not in this group"
            raise InvalidInputError(ErrorCode.INVALID_OPTIONS, message, field=f"options.{index}.id")
        options.append(MenuOption(id=request.id or uuid4(), name=request.name, price=request.price))
    removed_options = [*group.removed_options, *unmatched_options.values()]
    group.removed_options = removed_options[-MAX_REMOVED_OPTIONS:]
    group.options = options


def check_option_group(group: OptionGroup, other_groups: Sequence[OptionGroup]) -> None:
    check_name_unique(group.name, (other.name for other in other_groups), field="name")
    if group.min_choices > min(group.max_choices, len(group.options)):
        message = (
            f"min_choices={group.min_choices} exceeds max_choices={group.max_choices}"
            f" or option_count={len(group.options)}"
        )
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="minChoices")
