"""Drops the part of a schedule that is in the past."""

from dataclasses import replace
from datetime import UTC, datetime, timedelta

from daycatch.core.recurrence import Frequency
from daycatch.core.schedule import Schedule, Span, build_schedule, to_utc_midnight

SUPPORTED_YEARS = range(2000, 2101)


def is_in_supported_years(span: Span) -> bool:
    return span.start.year in SUPPORTED_YEARS and span.end.year in SUPPORTED_YEARS


def is_past(span: Span, now: datetime) -> bool:
    """`now` is in the user's time zone, which decides when an all-day span is over."""
    return span.end <= (to_utc_midnight(now.date()) if span.all_day else now)


def trim_past(schedule: Schedule, now: datetime) -> Schedule | None:
    """Return `schedule` from its next occurrence, or None if it has none in a supported year."""
    if not (schedule.excluded_dates or is_past(schedule.span, now)):
        return schedule if is_in_supported_years(schedule.span) else None
    schedule = _skip_past_cycles(schedule, now)
    all_occurrences = replace(schedule, excluded_dates=()).iterate_occurrences()
    for index, span in enumerate(all_occurrences):
        if is_past(span, now) or schedule.get_occurrence_date(span) in schedule.excluded_dates:
            continue
        if not is_in_supported_years(span):
            return None
        recurrence = schedule.recurrence
        if recurrence and recurrence.count:
            recurrence = replace(recurrence, count=recurrence.count - index)
        if index == 0:
            return schedule
        return build_schedule(span, schedule.time_zone, recurrence, schedule.excluded_dates)
    return None


def _skip_past_cycles(schedule: Schedule, now: datetime) -> Schedule:
    """Move a daily or weekly series that began years ago close to `now` without iterating."""
    recurrence, span = schedule.recurrence, schedule.span
    if (
        recurrence is None
        or recurrence.count
        or recurrence.frequency not in (Frequency.DAILY, Frequency.WEEKLY)
    ):
        return schedule
    cycle = timedelta(weeks=recurrence.interval)
    cycle_count = (now - span.end) // cycle - 1
    if cycle_count <= 0:
        return schedule
    start = (schedule.local_start + cycle_count * cycle).astimezone(UTC)
    return replace(schedule, span=Span(start, start + span.duration, span.all_day))
