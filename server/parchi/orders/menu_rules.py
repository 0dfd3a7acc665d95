"""Checks a requested line against the menu and resolves its options."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam

from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError, InvalidInputError
from parchi.extensions import db
from parchi.menu.models import MenuItem, OptionGroup
from parchi.orders.schemas import LineOption, LineRequest
from parchi.outlets.access import create_not_found_error, select_outlet_records

MENU_ITEMS_QUERY = select_outlet_records(MenuItem).where(MenuItem.id.in_(bindparam("item_ids")))


def load_menu_items(requests: Sequence[LineRequest]) -> dict[UUID, MenuItem]:
    item_ids = [request.menu_item_id for request in requests]
    parameters = {"item_ids": item_ids}
    items = {item.id: item for item in db.session.scalars(MENU_ITEMS_QUERY, parameters)}
    for item_id in item_ids:
        if item_id not in items:
            raise create_not_found_error(MenuItem, item_id)
    return items


def load_option_groups(
    requests: Sequence[LineRequest], items: dict[UUID, MenuItem]
) -> Sequence[OptionGroup]:
    """Return the outlet's option groups, or none if no request involves an option."""
    has_choices = any(request.option_ids for request in requests)
    has_groups = any(item.option_group_ids for item in items.values())
    if not (has_choices or has_groups):
        return []
    return db.session.scalars(select_outlet_records(OptionGroup)).all()


def check_items_available(requests: Sequence[LineRequest], items: dict[UUID, MenuItem]) -> None:
    refused = [request for request in requests if not items[request.menu_item_id].is_orderable]
    if refused:
        item_ids = [str(request.menu_item_id) for request in refused]
        raise ConflictError(
            ErrorCode.ITEM_UNAVAILABLE,
            f"menu_item_ids={item_ids} are unavailable",
            {"lineIds": [request.id for request in refused], "menuItemIds": item_ids},
        )


def check_option_choices(
    request: LineRequest, item: MenuItem, groups: Sequence[OptionGroup]
) -> None:
    unmatched_ids = set(request.option_ids)
    for group in groups:
        if group.deleted or group.id not in item.option_group_ids:
            continue
        chosen_ids = unmatched_ids & {option.id for option in group.options}
        if not group.min_choices <= len(chosen_ids) <= group.max_choices:
            raise create_options_error(
                request,
                f"option_group_id={group.id} needs {group.min_choices} to {group.max_choices}"
                f" choices, got {len(chosen_ids)}",
            )
        unmatched_ids -= chosen_ids
    if unmatched_ids:
        message = f"option_id={unmatched_ids.pop()} is not offered for menu_item_id={item.id}"
        raise create_options_error(request, message)


def resolve_options(request: LineRequest, groups: Sequence[OptionGroup]) -> list[LineOption]:
    """Snapshot the chosen options, including any that were removed from the menu since."""
    options = {
        option.id: option for group in groups for option in [*group.removed_options, *group.options]
    }
    for option_id in request.option_ids:
        if option_id not in options:
            raise create_options_error(request, f"option_id={option_id} does not exist")
    return [
        LineOption.model_validate(options[option_id])
        for option_id in dict.fromkeys(request.option_ids)
    ]


def create_options_error(request: LineRequest, message: str) -> InvalidInputError:
    return InvalidInputError(
        ErrorCode.INVALID_OPTIONS, message, field="optionIds", details={"lineIds": [request.id]}
    )
