"""Compares a menu file with the outlet's menu."""

from collections import Counter
from dataclasses import dataclass

from parchi.menu.limits import MAX_CATEGORIES_PER_OUTLET, MAX_ITEMS_PER_OUTLET
from parchi.menu.models import MenuItem
from parchi.menu.queries import list_categories
from parchi.menu_import.current_menu import CurrentItem, list_current_items
from parchi.menu_import.parser import ItemKey, MenuFile, create_item_key
from parchi.menu_import.schemas import ImportChange, ImportMenuResponse, ItemValues
from parchi.record_rules import check_record_count, normalize_name


@dataclass(frozen=True)
class ImportPlan:
    summary: ImportMenuResponse
    # The item of each entry in `summary.changes`, in the same order.
    changed_items: list[MenuItem]


def plan_import(menu_file: MenuFile) -> ImportPlan:
    current_items = list_current_items()
    matches = match_items(menu_file, current_items)
    additions, changes, changed_items = [], [], []
    for key, row in menu_file.rows.items():
        item = matches.get(key)
        if item is None:
            additions.append(row)
        elif has_changes(row.values, item.values):
            changes.append(ImportChange(**dict(row), previous_values=item.values))
            changed_items.append(item.record)
    check_record_count(len(current_items) + len(additions), MAX_ITEMS_PER_OUTLET, field="file")
    summary = ImportMenuResponse(
        additions=additions,
        changes=changes,
        errors=menu_file.errors,
        unchanged_count=len(menu_file.rows) - len(additions) - len(changes),
        new_categories=list_new_categories(menu_file),
        ignored_columns=sorted(menu_file.ignored_columns),
        ignored_sheets=menu_file.ignored_sheets,
    )
    return ImportPlan(summary, changed_items)


def match_items(menu_file: MenuFile, items: list[CurrentItem]) -> dict[ItemKey, CurrentItem]:
    """Match by category and name, or by name alone if the file and the menu each have it once."""
    matches = {create_item_key(item.values.category, item.values.name): item for item in items}
    items_by_name = {name: item for (_, name), item in matches.items()}
    menu_name_counts = Counter(name for _, name in matches)
    file_name_counts = Counter(name for _, name in menu_file.rows)
    for category, name in menu_file.rows:
        if menu_name_counts[name] == file_name_counts[name] == 1:
            matches[category, name] = items_by_name[name]
    return matches


def has_changes(values: ItemValues, current_values: ItemValues) -> bool:
    return (
        values.name != current_values.name
        or values.price != current_values.price
        or normalize_name(values.category) != normalize_name(current_values.category)
        or values.is_veg not in (None, current_values.is_veg)
        or values.available not in (None, current_values.available)
    )


def list_new_categories(menu_file: MenuFile) -> list[str]:
    """Return the first spelling of each category that the outlet lacks, in the file's order."""
    current_keys = {normalize_name(category.name) for category in list_categories()}
    new_names: dict[str, str] = {}
    for (category_key, _), row in menu_file.rows.items():
        if category_key not in current_keys:
            new_names.setdefault(category_key, row.values.category)
    check_record_count(len(current_keys) + len(new_names), MAX_CATEGORIES_PER_OUTLET, field="file")
    return list(new_names.values())
