from datetime import date, datetime, time
from zoneinfo import ZoneInfo

INDIA = ZoneInfo("Asia/Kolkata")
FIRST_DATE = date(2027, 1, 8)
SECOND_DATE = date(2027, 1, 9)


def create_timestamp(calendar_date, hour, minute=0):
    return datetime.combine(calendar_date, time(hour, minute), INDIA).timestamp()


LUNCH_TIME = create_timestamp(FIRST_DATE, 13)
NEXT_LUNCH_TIME = create_timestamp(SECOND_DATE, 13)
