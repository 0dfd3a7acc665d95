from uuid import UUID

from sqlalchemy import Select, select

from parchi.day_close.models import CashMovement, DayClose
from parchi.extensions import db
from parchi.outlets.access import create_not_found_error, get_current_member
from parchi.pagination import fetch_descending_page
from parchi.reports.queries import ReportScope
from parchi.schemas import Page, PageQuery


def select_day_closes() -> Select[DayClose]:
    return select(DayClose).where(DayClose.outlet_id == get_current_member().outlet_id)


def find_latest_day_close() -> DayClose | None:
    return db.session.scalar(select_day_closes().order_by(DayClose.number.desc()).limit(1))


def get_day_close(day_close_id: UUID) -> DayClose:
    day_close = db.session.scalar(select_day_closes().where(DayClose.id == day_close_id))
    if day_close is None:
        raise create_not_found_error(DayClose, day_close_id)
    return day_close


def list_day_closes(page: PageQuery) -> Page[DayClose]:
    return fetch_descending_page(select_day_closes(), DayClose.number, page)


def select_cash_movements(period: ReportScope) -> Select[CashMovement]:
    return select(CashMovement).where(
        CashMovement.outlet_id == period.outlet_id,
        CashMovement.business_date.between(period.start_date, period.end_date),
    )


def list_cash_movements(period: ReportScope) -> list[CashMovement]:
    query = select_cash_movements(period).order_by(CashMovement.created_at)
    return list(db.session.scalars(query))
