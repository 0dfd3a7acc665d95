"""The outlet's live menu: records that are neither deleted nor archived."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, func

from parchi.extensions import db
from parchi.menu.models import Category, MenuItem, OptionGroup, Station
from parchi.outlets.access import create_not_found_error, get_outlet_record, select_outlet_records

STATIONS_QUERY = select_outlet_records(Station).where(~Station.deleted).order_by(Station.name)
CATEGORIES_QUERY = (
    select_outlet_records(Category)
    .where(~Category.deleted)
    .order_by(Category.sort_order, Category.name)
)
OPTION_GROUPS_QUERY = (
    select_outlet_records(OptionGroup).where(~OptionGroup.deleted).order_by(OptionGroup.name)
)


def list_stations() -> list[Station]:
    return list(db.session.scalars(STATIONS_QUERY))


def list_categories() -> list[Category]:
    return list(db.session.scalars(CATEGORIES_QUERY))


def list_option_groups() -> list[OptionGroup]:
    return list(db.session.scalars(OPTION_GROUPS_QUERY))


def select_menu_items() -> Select[MenuItem]:
    return select_outlet_records(MenuItem).where(~MenuItem.deleted, ~MenuItem.archived)


def list_menu_items(*conditions: ColumnElement[bool]) -> list[MenuItem]:
    return list(db.session.scalars(select_menu_items().where(*conditions).order_by(MenuItem.name)))


def count_menu_items(*conditions: ColumnElement[bool]) -> int:
    query = select_menu_items().where(*conditions).with_only_columns(func.count(MenuItem.id))
    return db.session.scalars(query).one()


def get_menu_item(item_id: UUID) -> MenuItem:
    item = get_outlet_record(MenuItem, item_id)
    if item.archived:
        raise create_not_found_error(MenuItem, item_id)
    return item
