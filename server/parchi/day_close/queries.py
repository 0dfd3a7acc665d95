from uuid import UUID

from sqlalchemy import Select, select

from parchi.day_close.models import DayClose
from parchi.extensions import db
from parchi.outlets.access import create_not_found_error, get_current_member
from parchi.schemas import Page, PageQuery


def select_day_closes() -> Select[DayClose]:
    """Select the request outlet's closes, newest first."""
    outlet_id = get_current_member().outlet_id
    return select(DayClose).where(DayClose.outlet_id == outlet_id).order_by(DayClose.number.desc())


def find_latest_day_close() -> DayClose | None:
    return db.session.scalar(select_day_closes().limit(1))


def get_day_close(day_close_id: UUID) -> DayClose:
    day_close = db.session.scalar(select_day_closes().where(DayClose.id == day_close_id))
    if day_close is None:
        raise create_not_found_error(DayClose, day_close_id)
    return day_close


def list_day_closes(page: PageQuery) -> Page[DayClose]:
    """Return one page. The cursor is the number of the previous page's last close."""
    query = select_day_closes().limit(page.limit)
    if page.cursor is not None:
        query = query.where(DayClose.number < int(page.cursor))
    day_closes = db.session.scalars(query).all()
    has_earlier_close = bool(day_closes) and day_closes[-1].number > 1
    return Page(day_closes, str(day_closes[-1].number) if has_earlier_close else None)
