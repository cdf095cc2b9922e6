"""Dates and times as they appear in a push."""

from datetime import date

from daycatch.core.schedule import Schedule, Span


def format_date(day: date) -> str:
    return f"{day:%a, %b} {day.day}"


def format_start(span: Span, time_zone: str) -> str:
    start = Schedule(span, time_zone).local_start
    if span.all_day:
        return format_date(start)
    clock_time = f"{start:%I:%M %p}".removeprefix("0").replace(":00", "")
    return f"{format_date(start)} at {clock_time}"
