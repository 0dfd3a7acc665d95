"""Applies a menu file. Items that the file omits stay unchanged."""

from uuid import UUID

from parchi.error_codes import ErrorCode
from parchi.errors import InvalidInputError
from parchi.extensions import db
from parchi.menu.categories import append_category
from parchi.menu.events import publish_menu_record
from parchi.menu.models import MenuItem
from parchi.menu.price_audit import audit_price_change
from parchi.menu.queries import list_categories
from parchi.menu.schemas import CreateCategoryRequest
from parchi.menu_import.limits import DATABASE_BATCH_SIZE
from parchi.menu_import.parser import MenuFile
from parchi.menu_import.plan import plan_import
from parchi.menu_import.schemas import ImportMenuResponse, ItemValues
from parchi.outlets.access import get_current_member
from parchi.record_rules import normalize_name


def check_rows_valid(menu_file: MenuFile) -> None:
    if errors := menu_file.errors:
        message = f"file has error_count={len(errors)}; {errors[0].message}"
        raise InvalidInputError(
            ErrorCode.IMPORT_ROWS_INVALID, message, field="file", details={"errors": errors}
        )


def import_menu(menu_file: MenuFile, *, default_is_veg: bool) -> ImportMenuResponse:
    plan = plan_import(menu_file)
    category_ids = create_categories(plan.summary.new_categories)
    for index, row in enumerate(plan.summary.additions):
        add_item(row.values, category_ids, default_is_veg=default_is_veg)
        flush_completed_batch(index)
    for index, item in enumerate(plan.changed_items):
        change_item(item, plan.summary.changes[index].values, category_ids)
        flush_completed_batch(index)
    return plan.summary


def flush_completed_batch(index: int) -> None:
    if (index + 1) % DATABASE_BATCH_SIZE == 0:
        db.session.flush()


def create_categories(names: list[str]) -> dict[str, UUID]:
    """Return the id of every category, new or not, by normalized name."""
    categories = list_categories()
    for name in names:
        categories.append(append_category(CreateCategoryRequest(name=name), categories))
    return {normalize_name(category.name): category.id for category in categories}


def add_item(values: ItemValues, category_ids: dict[str, UUID], *, default_is_veg: bool) -> None:
    item = MenuItem(
        outlet_id=get_current_member().outlet_id,
        category_id=category_ids[normalize_name(values.category)],
        name=values.name,
        price=values.price,
        is_veg=default_is_veg if values.is_veg is None else values.is_veg,
        available=values.available is not False,
    )
    db.session.add(item)
    publish_menu_record(item)


def change_item(item: MenuItem, values: ItemValues, category_ids: dict[str, UUID]) -> None:
    audit_price_change(values.name, item.price, values.price)
    item.category_id = category_ids[normalize_name(values.category)]
    item.name = values.name
    item.price = values.price
    if values.is_veg is not None:
        item.is_veg = values.is_veg
    if values.available is not None:
        item.available = values.available
    publish_menu_record(item)
