"""Simulates one business date: lunch and dinner peaks, then the day close."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

from flask import g
from sqlalchemy import delete

from parchi.day_close.cash_movements import create_cash_movement
from parchi.day_close.models import PendingSummaryEmail
from parchi.day_close.schemas import CashDirection, CloseDayRequest, CreateCashMovementRequest
from parchi.day_close.service import close_day, preview_day_close
from parchi.extensions import db
from parchi.outlets.models import Outlet
from sales.visits import VisitFactory

# Monday first. The mean is 1.
WEEKDAY_FACTORS = [0.75, 0.8, 0.85, 0.9, 1.1, 1.35, 1.25]
HOUR_WEIGHTS = {11: 2, 12: 6, 13: 12, 14: 9, 15: 3, 16: 2, 17: 3, 18: 5, 19: 10, 20: 13, 21: 8}
CLOSING_HOUR = 23
CASH_FLOAT = Decimal(2000)
CASH_DIFFERENCES = [0, 0, 0, 0, 0, -50, -10, 20]
EXPENSE_REASONS = ["Milk and curd", "Vegetables", "Ice", "Cleaning supplies"]


def get_local_time(outlet: Outlet, business_date: date, hour: int) -> datetime:
    # In UTC, because time_machine would make any other zone the process's time zone.
    return datetime.combine(business_date, time(hour), ZoneInfo(outlet.time_zone)).astimezone(UTC)


def add_visits(factory: VisitFactory, business_date: date, mean_count: int, now: datetime) -> None:
    """Add the date's visits that ended before `now`."""
    count = round(mean_count * WEEKDAY_FACTORS[business_date.weekday()])
    hours = factory.random.choices(list(HOUR_WEIGHTS), list(HOUR_WEIGHTS.values()), k=count)
    closing_times = [
        get_local_time(factory.outlet, business_date, hour)
        + timedelta(hours=factory.random.random())
        for hour in hours
    ]
    for closed_at in sorted(closing_times):
        if closed_at < now:
            factory.add_visit(closed_at)


def add_day_close(factory: VisitFactory, business_date: date) -> None:
    g.member = factory.cashier
    factory.clock.move_to(get_local_time(factory.outlet, business_date, CLOSING_HOUR))
    preview = preview_day_close(business_date)
    opening_cash = preview.previous_counted_cash or CASH_FLOAT
    expected_cash = opening_cash + preview.net_cash_flow

    expense = Decimal(factory.random.randrange(100, 900, 10))
    if expected_cash > CASH_FLOAT + expense:
        record_cash_out(expense, factory.random.choice(EXPENSE_REASONS))
        factory.clock.shift(timedelta(minutes=5))
        record_cash_out(expected_cash - expense - CASH_FLOAT, "Bank deposit")
        expected_cash = CASH_FLOAT

    request = CloseDayRequest(
        id=uuid4(),
        business_date=business_date,
        opening_cash=opening_cash,
        counted_cash=expected_cash + factory.random.choice(CASH_DIFFERENCES),
    )
    close_day(request)
    db.session.execute(
        delete(PendingSummaryEmail).where(PendingSummaryEmail.day_close_id == request.id)
    )


def record_cash_out(amount: Decimal, reason: str) -> None:
    create_cash_movement(
        CreateCashMovementRequest(
            id=uuid4(), direction=CashDirection.OUT, amount=amount, reason=reason
        )
    )
