"""Menu item administration."""

from uuid import UUID

from parchi.extensions import db
from parchi.menu.events import publish_menu_record
from parchi.menu.limits import MAX_ITEMS_PER_OUTLET
from parchi.menu.models import Category, MenuItem, OptionGroup
from parchi.menu.price_audit import audit_price_change
from parchi.menu.queries import count_menu_items, get_menu_item, list_menu_items
from parchi.menu.schemas import CreateMenuItemRequest, UpdateMenuItemRequest
from parchi.outlets.access import get_current_member, get_outlet_record
from parchi.record_rules import check_name_unique, check_record_count


def create_menu_item(request: CreateMenuItemRequest) -> MenuItem:
    check_record_count(count_menu_items() + 1, MAX_ITEMS_PER_OUTLET, field="name")
    item = MenuItem(outlet_id=get_current_member().outlet_id, **dict(request))
    check_menu_item(item)
    db.session.add(item)
    publish_menu_record(item)
    return item


def update_menu_item(item_id: UUID, request: UpdateMenuItemRequest) -> MenuItem:
    item = get_menu_item(item_id)
    old_price = item.price
    request.apply_changes(item)
    publish_menu_record(item)
    check_menu_item(item)
    audit_price_change(item.name, old_price, item.price)
    return item


def set_availability(item_id: UUID, *, available: bool) -> MenuItem:
    item = get_menu_item(item_id)
    item.available = available
    publish_menu_record(item)
    return item


def delete_menu_item(item_id: UUID) -> MenuItem:
    item = get_menu_item(item_id)
    if item.was_ordered:
        item.archived = True
    else:
        item.deleted = True
    publish_menu_record(item)
    return item


def check_menu_item(item: MenuItem) -> None:
    get_outlet_record(Category, item.category_id)
    for group_id in item.option_group_ids:
        get_outlet_record(OptionGroup, group_id)
    siblings = list_menu_items(MenuItem.category_id == item.category_id, MenuItem.id != item.id)
    check_name_unique(item.name, (sibling.name for sibling in siblings), field="name")
