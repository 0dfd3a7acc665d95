from collections.abc import Sequence
from datetime import date, datetime, timedelta
from random import Random
from uuid import UUID, uuid4

import time_machine
from flask import g
from sqlalchemy import text

from parchi.clock import get_current_time
from parchi.extensions import db
from parchi.members.service import list_members
from parchi.menu.queries import list_categories, list_menu_items
from parchi.outlets.events import start_event_collection
from parchi.outlets.models import Outlet
from parchi.outlets.numbering import get_business_date
from parchi.outlets.roles import Role
from parchi.tables.service import list_tables
from sales.copies import repeat_first_week
from sales.days import add_day_close, add_visits
from sales.visits import VisitFactory

DAYS_PER_WEEK = 7
# In a longer history, only the first week and the last days are simulated.
MAX_SIMULATED_DAYS = 45
RANDOM_SEED = 1


def generate_sales(outlet_id: UUID, day_count: int, bills_per_day: int) -> None:
    """Add sales up to the present to an outlet that has a menu but no KOTs. Today stays open."""
    outlet = db.session.get_one(Outlet, outlet_id)
    if outlet.daily_counter_date is not None:
        raise ValueError(f"outlet_id={outlet_id} already has KOTs")
    now = get_current_time()
    today = get_business_date(outlet)
    dates = [today - timedelta(days=offset) for offset in range(day_count - 1, 0, -1)]

    with time_machine.travel(now, tick=False) as clock:
        factory = create_visit_factory(outlet, clock)
        if day_count > MAX_SIMULATED_DAYS:
            week_count = (len(dates) - 2) // DAYS_PER_WEEK
            add_closed_days(factory, dates[:DAYS_PER_WEEK], bills_per_day, now)
            repeat_first_week(outlet, copy_count=week_count - 1)
            dates = dates[week_count * DAYS_PER_WEEK :]
            outlet.last_closed_business_date = dates[0] - timedelta(days=1)
            update_statistics()
        add_closed_days(factory, dates, bills_per_day, now)
        add_visits(factory, today, bills_per_day, now)
    db.session.commit()


def create_visit_factory(outlet: Outlet, clock: time_machine.Traveller) -> VisitFactory:
    members = list_members(outlet.id)
    owner = next(member for member in members if member.role is Role.OWNER)
    # The server's services read these in place of a request. No device receives the events.
    g.outlet, g.member, g.device_id = outlet, owner, uuid4()
    start_event_collection()

    random = Random(RANDOM_SEED)
    items = sorted(list_menu_items(), key=lambda item: item.name)
    random.shuffle(items)
    category_by_id = {category.id: category for category in list_categories()}
    return VisitFactory(
        outlet=outlet,
        owner=owner,
        cashier=next((member for member in members if member.role is Role.COUNTER), owner),
        waiters=[member for member in members if member.role is Role.WAITER] or [owner],
        tables=list_tables(),
        category_by_item={item: category_by_id[item.category_id] for item in items},
        random=random,
        clock=clock,
    )


def add_closed_days(
    factory: VisitFactory, dates: Sequence[date], bills_per_day: int, now: datetime
) -> None:
    for business_date in dates:
        add_visits(factory, business_date, bills_per_day, now)
        add_day_close(factory, business_date)


def update_statistics() -> None:
    """Tell the query planner how much the tables have grown."""
    db.session.execute(text("ANALYZE"))
