"""Rewrites a timing into one of two forms: listed date spans, or a series with its bounds."""

from dataclasses import replace

from daycatch.core.recurrence import Frequency
from daycatch.extraction.assembly.clauses.timing import Timing, to_week_span
from daycatch.extraction.nodes import DateSpan, PartialDate, Repeat, TimeSpan, Unit

WORKING_DAY_COUNT = 5


def normalize_timing(timing: Timing) -> Timing:
    for normalize in (
        _apply_former_fields,
        _apply_week,
        _choose_time,
        _infer_repeat,
        _assign_dates,
        _apply_months,
    ):
        timing = normalize(timing)
    return timing


def _apply_former_fields(timing: Timing) -> Timing:
    """A move keeps the day or time that it does not change."""
    if (
        not timing.repeat
        and not any(span.last for span in timing.dates)
        and not timing.last_date
        and not timing.period
    ):
        timing = timing._replace(former_dates=timing.former_dates or timing.excluded_dates)
    dates = timing.dates if timing.has_day else timing.former_dates
    return timing._replace(dates=dates, time=timing.time or timing.former_time)


def _apply_week(timing: Timing) -> Timing:
    """Put the weekdays of "next week, Tuesday and Thursday" in that week."""
    if timing.week is None:
        return timing
    offset = timing.week.offset

    def apply_offset(spans: tuple[DateSpan, ...]) -> tuple[DateSpan, ...]:
        return tuple(
            replace(span, first=replace(span.first, week_offset=offset, is_next=False))
            if span.first.is_weekday_only
            else span
            for span in spans
        )

    timing = timing._replace(
        dates=apply_offset(timing.dates), former_dates=apply_offset(timing.former_dates)
    )
    if timing.repeat is None or timing.has_date:
        return timing
    is_one_week = timing.repeat.is_implied or timing.repeat.frequency is Frequency.DAILY
    first, last = (PartialDate(weekday=day, week_offset=offset) for day in (0, 6))
    is_bounded = timing.period or timing.session_count or not is_one_week
    return timing.fill_from(Timing(first_date=first, last_date=None if is_bounded else last))


def _choose_time(timing: Timing) -> Timing:
    """Use an arrival or pickup time as the start if there is no other."""
    start = timing.time or timing.secondary_time
    if start is None:
        return timing._replace(time=timing.end_time, end_time=None)
    if timing.end_time and start.end is None:
        # `end_time` stays set only for a span that runs on from one day to another.
        end_time = timing.end_time if timing.last_date else None
        return timing._replace(time=TimeSpan(start.start, timing.end_time.start), end_time=end_time)
    return timing._replace(time=start, end_time=None)


def _infer_repeat(timing: Timing) -> Timing:
    repeat, dates = timing.repeat, timing.dates
    weekdays = tuple(
        span.first.weekday
        for span in dates
        if span.first.is_weekday_only and span.first.weekday is not None
    )
    has_period = timing.period is not None and timing.period.unit >= Unit.WEEK
    has_count = bool(timing.session_count) or (has_period and timing.time is not None)
    has_bounds = has_count or bool(
        timing.first_date or (timing.last_date and timing.last_date.month)
    )
    if repeat is None:
        if (weekdays and has_bounds and not timing.end_time) or (
            has_count and len(dates) <= 1 and timing.has_date and (has_period or timing.first_date)
        ):
            repeat = Repeat(Frequency.WEEKLY)
        else:
            return timing
    if repeat.is_implied and not (timing.time or dates or (has_bounds and not timing.week)):
        offset = timing.week.offset if timing.week else None
        first = PartialDate(weekday=repeat.weekdays[0], week_offset=offset)
        return Timing(
            dates=(DateSpan(first, PartialDate(weekday=repeat.weekdays[-1])),),
            reminder_minutes=timing.reminder_minutes,
        )
    if weekdays and repeat.frequency is Frequency.WEEKLY and not repeat.weekdays:
        first_date = dates[0].first if dates[0].first.week_offset else None
        timing = timing._replace(dates=(), first_date=timing.first_date or first_date)
        repeat = replace(repeat, weekdays=weekdays)
    return timing._replace(repeat=repeat)


def _assign_dates(timing: Timing) -> Timing:
    dates, first, last = timing.dates, timing.first_date, timing.last_date
    if timing.repeat and timing.repeat.is_implied and dates and not timing.time:
        return timing._replace(repeat=None)
    if timing.repeat and len(dates) == 1:
        return timing._replace(
            dates=(), first_date=first or dates[0].first, last_date=last or dates[0].last
        )
    if timing.repeat and not dates:
        return timing
    if len(dates) == 1 and dates[0].last is None:
        first = dates[0].first
    elif dates:
        return timing._replace(repeat=None)
    if first and timing.week_of and not timing.time:
        return timing._replace(dates=(to_week_span(first, WORKING_DAY_COUNT),))
    if first and not last and timing.period and timing.period.unit <= Unit.WEEK:
        return timing._replace(dates=(to_week_span(first, timing.period.minutes // Unit.DAY),))
    if first or last:
        return timing._replace(
            dates=(DateSpan(first, last) if first else DateSpan(last or PartialDate()),)
        )
    return timing


def _apply_months(timing: Timing) -> Timing:
    if timing.repeat is None or timing.months is None:
        return timing
    last_date = PartialDate(month=timing.months.last) if timing.months.last else None
    return timing.fill_from(
        Timing(first_date=PartialDate(month=timing.months.first, day=1), last_date=last_date)
    )
