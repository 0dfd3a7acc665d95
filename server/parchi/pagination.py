from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from parchi.extensions import db
from parchi.schemas import ItemT, Page, PageQuery


def fetch_descending_page(
    query: Select[ItemT], sort_column: InstrumentedAttribute[int], page: PageQuery
) -> Page[ItemT]:
    """`sort_column` must be unique. The cursor is its value in the previous page's last row."""
    if page.cursor is not None:
        query = query.where(sort_column < int(page.cursor))
    query = query.order_by(sort_column.desc()).limit(page.limit + 1)
    rows = db.session.scalars(query).unique().all()
    if len(rows) <= page.limit:
        return Page(rows)
    items = rows[: page.limit]
    return Page(items, next_cursor=str(getattr(items[-1], sort_column.key)))
