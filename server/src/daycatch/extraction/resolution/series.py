"""Builds the schedules of a repeating event."""

from dataclasses import dataclass, replace
from datetime import date, timedelta
from heapq import merge
from itertools import islice

from dateutil.relativedelta import relativedelta

from daycatch.core.recurrence import MAX_COUNT, WEEKDAYS, Frequency, Recurrence
from daycatch.core.schedule import Schedule, build_schedule
from daycatch.extraction.nodes import Duration, Repeat, Unit
from daycatch.extraction.resolution.spans import DAY, Hours
from daycatch.extraction.resolution.upcoming import SUPPORTED_YEARS
from daycatch.extraction.resolution.weekdays import find_nth_weekday

LAST_SUPPORTED_DATE = date(max(SUPPORTED_YEARS), 12, 31)


@dataclass(frozen=True)
class Bounds:
    """A series runs from `first_date` until `last_date`, for `count` times or for `period`."""

    first_date: date
    last_date: date | None = None
    count: int | None = None
    period: Duration | None = None


def build_series(repeat: Repeat, bounds: Bounds, hours: Hours) -> list[Schedule]:
    """Return one schedule per listed weekday. Raises `UnsupportedRecurrenceError`."""
    schedules = [
        build_schedule(hours.build_span(start), hours.start_zone, recurrence)
        for start, recurrence in _list_rules(repeat, bounds.first_date)
    ]
    if bounds.count and not bounds.last_date and len(schedules) == 1:
        return [_limit_schedule(schedules[0], count=bounds.count)]
    until = bounds.last_date or _find_last_date(schedules, bounds)
    until = min(until, LAST_SUPPORTED_DATE) if until else None
    return [
        _limit_schedule(schedule, until=until)
        for schedule in schedules
        if until is None or schedule.local_start.date() <= until
    ]


def find_first_date(repeat: Repeat, earliest: date) -> date:
    return min(start for start, _ in _list_rules(replace(repeat, interval=1), earliest))


def _list_rules(repeat: Repeat, earliest: date) -> list[tuple[date, Recurrence]]:
    """Return the first date and the unbounded rule of each series."""
    frequency, interval = repeat.frequency, repeat.interval
    if repeat.week_ordinals:
        return [
            (
                _find_next_nth_weekday(earliest, day, ordinal),
                Recurrence(frequency, interval, week_ordinal=ordinal),
            )
            for ordinal in repeat.week_ordinals
            for day in repeat.weekdays
        ]
    if repeat.month_days:
        return [
            (_find_month_day(earliest, day), Recurrence(frequency, interval))
            for day in repeat.month_days
        ]
    starts = [earliest + relativedelta(weekday=day) for day in repeat.weekdays]
    if repeat.is_range:
        weekdays = tuple(WEEKDAYS[day] for day in repeat.weekdays)
        return [(min(starts), Recurrence(Frequency.WEEKLY, interval, weekdays))]
    return [(start, Recurrence(frequency, interval)) for start in starts or [earliest]]


def _find_next_nth_weekday(earliest: date, day: int, ordinal: int) -> date:
    months = (earliest, earliest + relativedelta(months=1))
    readings = (find_nth_weekday(in_month, day, ordinal) for in_month in months)
    return next(reading for reading in readings if reading >= earliest)


def _find_month_day(earliest: date, day: int) -> date:
    readings = (earliest + relativedelta(months=months, day=day) for months in range(3))
    return next(reading for reading in readings if reading >= earliest and reading.day == day)


def _find_last_date(schedules: list[Schedule], bounds: Bounds) -> date | None:
    """A count or period covers all the series together."""
    if bounds.count:
        date_lists = [
            map(item.get_occurrence_date, item.iterate_occurrences()) for item in schedules
        ]
        return max(islice(merge(*date_lists), min(bounds.count, MAX_COUNT)))
    if bounds.period is None:
        return None
    first_date = min(schedule.local_start.date() for schedule in schedules)
    if bounds.period.unit is Unit.MONTH:
        return first_date + relativedelta(months=round(bounds.period.amount)) - DAY
    return first_date + timedelta(minutes=bounds.period.minutes) - DAY


def _limit_schedule(
    schedule: Schedule, until: date | None = None, count: int | None = None
) -> Schedule:
    recurrence = schedule.recurrence and replace(schedule.recurrence, until=until, count=count)
    return replace(schedule, recurrence=recurrence)
