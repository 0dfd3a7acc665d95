"""Repeats an outlet's first week inside PostgreSQL, which is much faster than simulating years."""

from datetime import timedelta
from typing import Any

from sqlalchemy import Column, ColumnElement, Date, DateTime, Uuid, cast, func, insert, select, text

from parchi.audit.models import AuditEntry
from parchi.billing.models import Bill, Payment, Sale, SaleLine, SaleTax
from parchi.extensions import db
from parchi.kots.models import Kot
from parchi.models import Base
from parchi.orders.models import Order, OrderLine
from parchi.outlets.models import Outlet

# The keys that refer to copied rows. Members, tables and menu items are shared by every copy.
COPIED_KEY_NAMES = {"id", "order_id", "kot_id", "kot_line_id", "bill_id"}


def repeat_first_week(outlet: Outlet, copy_count: int) -> None:
    """Append `copy_count` weeks. Text and JSON, such as an audit entry's subject, are unchanged."""
    skip_foreign_key_checks()
    for model in (Order, Kot, Bill, Payment, Sale, SaleLine, SaleTax, AuditEntry):
        copy_rows(model, model.outlet_id == outlet.id, copy_count, outlet.bill_counter)
    order_ids = select(Order.id).where(Order.outlet_id == outlet.id)
    copy_rows(OrderLine, OrderLine.order_id.in_(order_ids), copy_count, outlet.bill_counter)
    outlet.bill_counter *= copy_count + 1


def skip_foreign_key_checks() -> None:
    """The checks take most of the time, but only a superuser's transaction may skip them."""
    if db.session.scalar(text("SHOW is_superuser")) == "on":
        db.session.execute(text("SET LOCAL session_replication_role = replica"))


def copy_rows(
    model: type[Base], condition: ColumnElement[bool], copy_count: int, bills_per_week: int
) -> None:
    columns = [column for column in model.__table__.columns if column.identity is None]
    create_template = select(*columns).where(condition).into("template_rows", temporary=True)
    db.session.execute(create_template)
    template = create_template.table
    for week_index in range(1, copy_count + 1):
        values = [shift_value(column, week_index) for column in template.columns]
        if model is Bill:
            number_index = template.columns.keys().index("number")
            values[number_index] += week_index * bills_per_week
        db.session.execute(insert(model).from_select(columns, select(*values)))
    template.drop(db.session.connection())


def shift_value(column: Column[Any], week_index: int) -> ColumnElement[Any]:
    if column.name in COPIED_KEY_NAMES:
        return cast(func.md5(func.concat(column, week_index)), Uuid)
    if isinstance(column.type, Date | DateTime):
        return column + timedelta(weeks=week_index)
    return column
