"""Resolves one normalized timing into schedules."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta

from daycatch.core.recurrence import WEEKDAYS, Frequency, Recurrence, UnsupportedRecurrenceError
from daycatch.core.schedule import Schedule
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import DAYS_PER_WEEK, DateSpan, Repeat
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate
from daycatch.extraction.resolution.dates import resolve_date, resolve_date_from
from daycatch.extraction.resolution.series import (
    LAST_SUPPORTED_DATE,
    Bounds,
    build_series,
    find_first_date,
)
from daycatch.extraction.resolution.spans import DAY, Hours
from daycatch.extraction.resolution.weekdays import WEEK
from daycatch.extraction.resolution.years import HALF_YEAR

MAX_DAILY_RANGE = timedelta(days=20)
EVERY_WEEKDAY = tuple(range(DAYS_PER_WEEK))


@dataclass(frozen=True)
class DateRange:
    first: ResolvedDate
    last: date


@dataclass(frozen=True)
class Reading:
    """A schedule, with the date from which it was built and any doubt about its recurrence."""

    schedule: Schedule
    start: ResolvedDate
    assumption: Assumption | None = None


def resolve_spans(spans: tuple[DateSpan, ...], context: DateContext) -> list[DateRange]:
    """Resolve listed dates, each in the light of the one before. Invalid dates are omitted."""
    ranges = []
    for span in spans:
        if date_range := _resolve_span(span, context):
            ranges.append(date_range)
            is_calendar_date = span.first.day is not None
            follows = is_calendar_date or span.first.week_offset is not None
            context = context._replace(
                previous_date=date_range.last, is_in_sequence=follows, heading_month=None
            )
    return ranges


def read_listed_dates(ranges: list[DateRange], timing: Timing, hours: Hours) -> list[Reading]:
    return [_read_range(date_range, timing, hours) for date_range in ranges]


def read_series(
    repeat: Repeat, timing: Timing, hours: Hours, context: DateContext, now: datetime
) -> list[Reading]:
    start, last_date = _resolve_bounds(timing, hours, context, now)
    if start is None:
        return []
    bounds = Bounds(start.value, last_date, repeat.count or timing.session_count, timing.period)
    try:
        schedules = build_series(_remove_excluded_weekdays(repeat, timing), bounds, hours)
    except UnsupportedRecurrenceError:
        first_date = find_first_date(repeat, start.value)
        single = Schedule(hours.build_span(first_date), hours.start_zone)
        return [Reading(single, start, Assumption.RECURRENCE_UNSUPPORTED)]
    has_days = bool(repeat.weekdays or repeat.month_days) or repeat.frequency is Frequency.DAILY
    is_start_guessed = timing.first_date is None and (repeat.interval > 1 or not has_days)
    assumption = Assumption.RECURRENCE_GUESSED if is_start_guessed else None
    return [Reading(schedule, start, assumption) for schedule in schedules]


def _resolve_span(span: DateSpan, context: DateContext) -> DateRange | None:
    if span.last is None:
        first = resolve_date(span.first, context)
        return DateRange(first, first.value) if first else None
    first = _resolve_range_start(span, context)
    last = first and resolve_date_from(span.last, first.value, context)
    return DateRange(first, max(last, first.value)) if first and last else None


def _resolve_range_start(span: DateSpan, context: DateContext) -> ResolvedDate | None:
    """A range takes the year of its end, so one in progress starts in the past."""
    first = resolve_date(span.first, context)
    if first is None or span.last is None or span.first.year or not span.first.month:
        return first
    year_earlier = resolve_date(replace(span.first, year=first.value.year - 1), context)
    if span.last.year:
        last = resolve_date(span.last, context)
        starts = [
            resolve_date(replace(span.first, year=span.last.year - n), context) for n in (0, 1)
        ]
        return next((item for item in starts if item and last and item.value <= last.value), first)
    if year_earlier is None or year_earlier.assumption is Assumption.WEEKDAY_MISMATCH:
        return first
    earlier_end = resolve_date_from(span.last, year_earlier.value, context)
    is_in_progress = earlier_end and year_earlier.value < context.today <= earlier_end
    return year_earlier if is_in_progress and first.value - context.today > HALF_YEAR / 2 else first


def _read_range(date_range: DateRange, timing: Timing, hours: Hours) -> Reading:
    first, last = date_range.first.value, date_range.last
    is_overnight = (
        last - first == DAY
        and hours.times
        and hours.times.end
        and hours.times.end <= hours.times.start
    )
    if hours.times is None or first == last or timing.end_time or is_overnight:
        return Reading(Schedule(hours.build_span(first, last), hours.start_zone), date_range.first)
    schedule = Schedule(
        hours.build_span(first), hours.start_zone, _build_range_recurrence(first, last)
    )
    is_guessed = last - first >= WEEK or not (hours.times.end or hours.duration)
    return Reading(
        schedule, date_range.first, Assumption.RECURRENCE_GUESSED if is_guessed else None
    )


def _build_range_recurrence(first: date, last: date) -> Recurrence:
    """A long range that starts and ends on one weekday is a weekly class, not a daily camp."""
    until = min(last, LAST_SUPPORTED_DATE)
    if last - first > MAX_DAILY_RANGE and first.weekday() == last.weekday():
        return Recurrence(Frequency.WEEKLY, weekdays=(WEEKDAYS[first.weekday()],), until=until)
    return Recurrence(Frequency.DAILY, until=until)


def _resolve_bounds(
    timing: Timing, hours: Hours, context: DateContext, now: datetime
) -> tuple[ResolvedDate | None, date | None]:
    if timing.first_date:
        bounds = _resolve_span(DateSpan(timing.first_date, timing.last_date), context)
        return (bounds.first, bounds.last if timing.last_date else None) if bounds else (None, None)
    has_started = hours.times is not None and hours.build_span(now.date()).start < now
    start = now.date() + DAY if has_started else now.date()
    if timing.last_date is None:
        return ResolvedDate(start), None
    return ResolvedDate(start), resolve_date_from(timing.last_date, context.today, context)


def _remove_excluded_weekdays(repeat: Repeat, timing: Timing) -> Repeat:
    """Read "every day except Sunday" as a weekly series on the other days."""
    dates = [span.first for span in timing.excluded_dates if span.first.week_offset is None]
    excluded = {item.weekday for item in dates if item.is_weekday_only}
    all_weekdays = EVERY_WEEKDAY if repeat.frequency is Frequency.DAILY else repeat.weekdays
    weekdays = tuple(day for day in all_weekdays if day not in excluded)
    if not excluded or not weekdays:
        return repeat
    return replace(repeat, frequency=Frequency.WEEKLY, weekdays=weekdays, is_range=True)
