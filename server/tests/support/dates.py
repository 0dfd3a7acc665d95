THURSDAY = "2026-01-08"
FRIDAY = "2026-01-09"
SATURDAY = "2026-01-10"


def format_ist_time(date, time="13:00"):
    return f"{date}T{time}:00+05:30"
