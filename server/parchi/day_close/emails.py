from datetime import date, timedelta, timezone

from flask import render_template
from flask_mail import Message

from parchi.day_close.models import DayClose


def create_summary_message(day_close: DayClose, recipient: str) -> Message:
    summary = day_close.summary
    period = format_period(day_close.start_date, day_close.business_date)
    context = {
        "number": day_close.number,
        "period": period,
        "subtitle": format_subtitle(day_close),
        "summary": summary,
    }
    return Message(
        f"{summary.outlet_name}: day close for {period}",
        recipients=[recipient],
        body=render_template("day_summary.txt", **context),
        html=render_template("day_summary.html", **context),
    )


def format_subtitle(day_close: DayClose) -> str:
    summary = day_close.summary
    time_zone = timezone(timedelta(minutes=summary.utc_offset_minutes))
    closed_at = day_close.closed_at.astimezone(time_zone)
    return (
        f"Closed by {summary.closed_by_name} on {format_date(closed_at)} at {closed_at:%H:%M}."
        f" Amounts are in {summary.currency}."
    )


def format_period(start_date: date, end_date: date) -> str:
    if start_date == end_date:
        return format_date(end_date)
    return f"{format_date(start_date)} to {format_date(end_date)}"


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"
