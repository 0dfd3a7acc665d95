"""Business dates and counters. Allocate numbers only inside the write transaction."""

from datetime import date, timedelta
from zoneinfo import ZoneInfo

from parchi.clock import get_current_time
from parchi.outlets.models import Outlet


def get_calendar_business_date(outlet: Outlet) -> date:
    """Return the business date by the clock alone."""
    local_time = get_current_time().astimezone(ZoneInfo(outlet.time_zone))
    return (local_time - timedelta(hours=outlet.day_start_hour)).date()


def get_business_date(outlet: Outlet) -> date:
    """Return the date that new KOTs, bills and refunds belong to.

    Closing a day starts the next one early. The date never moves backwards, so a change of
    `time_zone` or `day_start_hour` cannot repeat a day's numbers.
    """
    candidates = [get_calendar_business_date(outlet)]
    if outlet.daily_counter_date is not None:
        candidates.append(outlet.daily_counter_date)
    if outlet.last_closed_business_date is not None:
        candidates.append(outlet.last_closed_business_date + timedelta(days=1))
    return max(candidates)


def start_business_date(outlet: Outlet) -> date:
    """Restart the daily counters if the business date has changed, and return that date."""
    business_date = get_business_date(outlet)
    if outlet.daily_counter_date != business_date:
        outlet.daily_counter_date = business_date
        outlet.kot_counter = 0
        outlet.token_counter = 0
    return business_date


def allocate_kot_number(outlet: Outlet) -> tuple[date, int]:
    """Return the business date and the next KOT number within it."""
    business_date = start_business_date(outlet)
    outlet.kot_counter += 1
    return business_date, outlet.kot_counter


def allocate_token_number(outlet: Outlet) -> int:
    start_business_date(outlet)
    outlet.token_counter += 1
    return outlet.token_counter


def allocate_bill_number(outlet: Outlet) -> int:
    outlet.bill_counter += 1
    return outlet.bill_counter
