"""Category administration."""

from collections.abc import Sequence
from uuid import UUID

from parchi.error_codes import ErrorCode
from parchi.errors import ConflictError, InvalidInputError
from parchi.extensions import db
from parchi.menu.events import publish_menu_record
from parchi.menu.limits import MAX_CATEGORIES_PER_OUTLET
from parchi.menu.models import Category, MenuItem, Station
from parchi.menu.queries import count_menu_items, list_categories
from parchi.menu.schemas import CreateCategoryRequest, UpdateCategoryRequest
from parchi.outlets.access import get_current_member, get_outlet_record
from parchi.record_rules import check_name_unique, check_record_count


def create_category(request: CreateCategoryRequest) -> Category:
    categories = list_categories()
    check_record_count(len(categories) + 1, MAX_CATEGORIES_PER_OUTLET, field="name")
    category = append_category(request, categories)
    check_category(category, categories)
    return category


def append_category(request: CreateCategoryRequest, categories: Sequence[Category]) -> Category:
    """Add a category that sorts after `categories`."""
    sort_order = max((category.sort_order for category in categories), default=-1) + 1
    category = Category(
        outlet_id=get_current_member().outlet_id, sort_order=sort_order, **dict(request)
    )
    db.session.add(category)
    publish_menu_record(category)
    return category


def update_category(category_id: UUID, request: UpdateCategoryRequest) -> Category:
    category = get_outlet_record(Category, category_id)
    other_categories = [other for other in list_categories() if other is not category]
    request.apply_changes(category)
    if category.tax_rate is None and request.tax_name is None:
        category.tax_name = None
    check_category(category, other_categories)
    publish_menu_record(category)
    return category


def reorder_categories(category_ids: Sequence[UUID]) -> list[Category]:
    current_order = list_categories()
    listed = [get_outlet_record(Category, category_id) for category_id in category_ids]
    categories = listed + [category for category in current_order if category not in listed]
    for sort_order, category in enumerate(categories):
        if category.sort_order != sort_order:
            category.sort_order = sort_order
            publish_menu_record(category)
    return categories


def delete_category(category_id: UUID) -> Category:
    category = get_outlet_record(Category, category_id)
    if item_count := count_menu_items(MenuItem.category_id == category_id):
        message = f"category_id={category_id} has item_count={item_count}"
        raise ConflictError(ErrorCode.CATEGORY_NOT_EMPTY, message)
    category.deleted = True
    publish_menu_record(category)
    return category


def check_category(category: Category, other_categories: Sequence[Category]) -> None:
    check_name_unique(category.name, (other.name for other in other_categories), field="name")
    if category.station_id is not None:
        get_outlet_record(Station, category.station_id)
    if category.tax_name is not None and category.tax_rate is None:
        message = f"tax_name={category.tax_name!r} requires a tax_rate"
        raise InvalidInputError(ErrorCode.VALIDATION_FAILED, message, field="taxRate")
