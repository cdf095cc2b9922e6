"""Rewrites a timing into one of two forms: listed date spans, or a series with its bounds."""

from dataclasses import replace

from daycatch.core.recurrence import Frequency
from daycatch.extraction.assembly.clauses.timing import Timing, to_span_of_days, to_weekly_timing
from daycatch.extraction.nodes import DateSpan, PartialDate, Repeat, TimeSpan, Unit

WORKING_DAY_COUNT = 5


def normalize_timing(timing: Timing) -> Timing:
    timing = _choose_time(_apply_week(_apply_former_fields(timing)))
    timing = _remove_implied_repeat(_infer_repeat(timing))
    if timing.repeat and len(timing.dates) <= 1:
        return _to_series(timing)
    return timing._replace(dates=_list_spans(_apply_month(timing)), repeat=None)


def _apply_former_fields(timing: Timing) -> Timing:
    """A move keeps the day or time that it does not change."""
    # Outside a series, the "not Wednesday" of "Thursday, not Wednesday" is the former date.
    if not any([timing.repeat, timing.has_calendar_range, timing.last_date, timing.period]):
        timing = timing._replace(former_dates=timing.former_dates or timing.excluded_dates)
    dates = timing.dates if timing.has_day else timing.former_dates
    return timing._replace(dates=dates, time=timing.time or timing.former_time)


def _apply_week(timing: Timing) -> Timing:
    """Put the weekdays of "next week, Tuesday and Thursday" in that week."""
    if timing.week is None:
        return timing
    offset, repeat = timing.week.offset, timing.repeat
    if repeat is None or timing.has_date:
        dates, former_dates = (
            _move_to_week(item, offset) for item in (timing.dates, timing.former_dates)
        )
        return timing._replace(dates=dates, former_dates=former_dates)
    monday, sunday = (PartialDate(weekday=day, week_offset=offset) for day in (0, 6))
    is_one_week = (repeat.is_implied or repeat.frequency is Frequency.DAILY) and not timing.period
    return timing.fill_from(Timing(first_date=monday, last_date=sunday if is_one_week else None))


def _move_to_week(spans: tuple[DateSpan, ...], offset: int) -> tuple[DateSpan, ...]:
    return tuple(
        replace(span, first=replace(span.first, week_offset=offset, is_next=False))
        if span.first.is_weekday_only
        else span
        for span in spans
    )


def _apply_month(timing: Timing) -> Timing:
    """Put the day of "in March, on the 20th" in that month."""
    months = timing.months
    if months is None or months.first != months.last or not timing.dates:
        return timing
    span, *later_spans = timing.dates
    if span.first.day and not span.first.month:
        span = replace(span, first=replace(span.first, month=months.first))
    return timing._replace(dates=(span, *later_spans))


def _choose_time(timing: Timing) -> Timing:
    """Use an arrival or pickup time as the start if there is no other.

    `end_time` stays set only for a span that runs on from one day to another.
    """
    start = timing.time or timing.secondary_time
    if start is None or timing.end_time is None:
        return timing._replace(time=start or timing.end_time, end_time=None)
    time = TimeSpan(start.start, timing.end_time.start)
    return timing._replace(time=time, end_time=timing.end_time if timing.last_date else None)


def _infer_repeat(timing: Timing) -> Timing:
    """Read "Mon & Wed starting June 7" and "March 13 at 10 for 8 weeks" as weekly series."""
    if timing.repeat is None and _implies_weekly(timing):
        timing = timing._replace(repeat=Repeat(Frequency.WEEKLY))
    repeat = timing.repeat
    if repeat is None or repeat.weekdays or repeat.frequency is not Frequency.WEEKLY:
        return timing
    # "next Tuesday" gives both the weekday and the first date.
    first_date = next((span.first for span in timing.dates[:1] if span.first.week_offset), None)
    return to_weekly_timing(timing).fill_from(Timing(first_date=first_date))


def _implies_weekly(timing: Timing) -> bool:
    if timing.has_only_weekdays:
        has_last_date = timing.last_date is not None and timing.last_date.month is not None
        is_bounded = any(
            [_lasts_weeks(timing), timing.session_count, timing.first_date, has_last_date]
        )
        return is_bounded and not timing.end_time
    has_sessions = bool(timing.session_count and timing.first_date)
    return has_sessions or (_lasts_weeks(timing) and timing.has_date and len(timing.dates) <= 1)


def _lasts_weeks(timing: Timing) -> bool:
    return timing.time is not None and timing.period is not None and timing.period.unit >= Unit.WEEK


def _remove_implied_repeat(timing: Timing) -> Timing:
    """Without a time, "Wed-Fri" is one multi-day event rather than a series."""
    repeat = timing.repeat
    if repeat is None or not repeat.is_implied or timing.time:
        return timing
    if timing.dates:
        return timing._replace(repeat=None)
    if timing.has_calendar_date:
        return timing
    first = PartialDate(
        weekday=repeat.weekdays[0], week_offset=timing.week.offset if timing.week else None
    )
    return Timing(dates=(DateSpan(first, PartialDate(weekday=repeat.weekdays[-1])),))


def _to_series(timing: Timing) -> Timing:
    """Turn the one date or range of `timing`, or its months, into the bounds of its series."""
    for span in timing.dates:
        timing = timing.fill_from(Timing(first_date=span.first, last_date=span.last))
    if months := timing.months:
        last_date = PartialDate(month=months.last) if months.last else None
        timing = timing.fill_from(
            Timing(first_date=PartialDate(month=months.first, day=1), last_date=last_date)
        )
    return timing._replace(dates=())


def _list_spans(timing: Timing) -> tuple[DateSpan, ...]:
    """Combine a single date with its last date or its length in days."""
    if len(timing.dates) > 1 or any(span.last for span in timing.dates):
        return timing.dates
    first = timing.dates[0].first if timing.dates else timing.first_date
    if first is None:
        return (DateSpan(timing.last_date),) if timing.last_date else ()
    if timing.week_of and not timing.time:
        return (to_span_of_days(first, WORKING_DAY_COUNT),)
    if timing.period and timing.period.unit <= Unit.WEEK and not timing.last_date:
        return (to_span_of_days(first, timing.period.minutes // Unit.DAY),)
    return (DateSpan(first, timing.last_date),)
