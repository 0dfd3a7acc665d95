"""The outlet's menu in the form that a file has."""

from dataclasses import dataclass

from parchi.extensions import db
from parchi.menu.models import Category, MenuItem
from parchi.menu.queries import select_menu_items
from parchi.menu_import.limits import DATABASE_BATCH_SIZE
from parchi.menu_import.schemas import ItemValues
from parchi.spreadsheets import CsvCell

EXPORT_HEADER: list[CsvCell] = ["Name", "Price", "Category", "Veg", "Available"]


@dataclass(frozen=True)
class CurrentItem:
    record: MenuItem
    values: ItemValues


def list_current_items() -> list[CurrentItem]:
    query = (
        select_menu_items()
        .join(Category, Category.id == MenuItem.category_id)
        .add_columns(Category.name)
        .order_by(Category.sort_order, Category.name, MenuItem.name)
        .execution_options(yield_per=DATABASE_BATCH_SIZE)
    )
    return [
        CurrentItem(item, get_item_values(item, category_name))
        for item, category_name in db.session.execute(query)
    ]


def get_item_values(item: MenuItem, category_name: str) -> ItemValues:
    return ItemValues(
        name=item.name,
        price=item.price,
        category=category_name,
        is_veg=item.is_veg,
        available=item.available,
    )


def list_export_rows() -> list[list[CsvCell]]:
    return [EXPORT_HEADER, *(format_export_row(item.values) for item in list_current_items())]


def format_export_row(values: ItemValues) -> list[CsvCell]:
    return [
        values.name,
        values.price,
        values.category,
        "Veg" if values.is_veg else "Non-veg",
        "Yes" if values.available else "No",
    ]
