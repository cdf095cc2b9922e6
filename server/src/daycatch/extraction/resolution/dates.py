"""Resolves a partial date to a calendar date."""

from calendar import SATURDAY
from dataclasses import dataclass, replace
from datetime import date, timedelta
from typing import NamedTuple

from dateutil.relativedelta import relativedelta, weekday

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import PartialDate
from daycatch.extraction.resolution.date_order import DateOrder, build_date
from daycatch.extraction.resolution.upcoming import SUPPORTED_YEARS

WEEK = timedelta(days=7)
MAX_CONFIDENT_LEAD = timedelta(days=300)
HALF_YEAR = timedelta(days=183)
MAX_ROW_GAP = timedelta(days=120)
MAX_MONTH_SEARCH_COUNT = 4


class DateContext(NamedTuple):
    """The evidence around a date. `today` is the day on which its message was written.

    `previous_date` is the date that the text mentions before it. `is_in_sequence` says that
    both are rows of one list, `follows_range` that a date range precedes this weekday, and
    `is_today_over` that the event's time has passed today.
    """

    today: date
    order: DateOrder
    previous_date: date | None = None
    heading_month: int | None = None
    heading_years: tuple[int, ...] = ()
    is_in_sequence: bool = False
    follows_range: bool = False
    is_past_tense: bool = False
    is_today_over: bool = False
    has_other_dates: bool = False


@dataclass(frozen=True)
class ResolvedDate:
    value: date
    assumption: Assumption | None = None
    alternative: date | None = None


def resolve_date(stated: PartialDate, context: DateContext) -> ResolvedDate | None:
    """Return None for a date that does not exist, such as February 30, or is out of range."""
    resolved = _resolve_base_date(stated, context)
    if resolved is None or resolved.value.year not in SUPPORTED_YEARS:
        return None
    if stated.added_days:
        return ResolvedDate(resolved.value + timedelta(days=stated.added_days))
    if stated.weekday is None or stated.weekday == resolved.value.weekday():
        return resolved
    nearest_weekday = resolved.value + relativedelta(days=-3, weekday=stated.weekday)
    return ResolvedDate(resolved.value, Assumption.WEEKDAY_MISMATCH, nearest_weekday)


def resolve_past_date(stated: PartialDate, context: DateContext) -> date | None:
    """Resolve the date on which something was sent. Return None if it is still ahead."""
    if stated.is_weekday_only and stated.weekday is not None:
        return context.today - timedelta(days=(context.today.weekday() - stated.weekday) % 7)
    resolved = resolve_date(stated, context._replace(is_past_tense=True))
    return resolved.value if resolved and resolved.value <= context.today else None


def resolve_date_from(stated: PartialDate, start: date, context: DateContext) -> date | None:
    """Resolve the end of a range or series, which is on or after `start`."""
    is_relative = stated.day_offset is not None or stated.month_offset is not None
    if not is_relative and stated.week_offset is None:
        context = DateContext(start, context.order)
        stated = replace(stated, weekday=None) if stated.day else stated
    resolved = resolve_date(stated, context)
    return resolved.value if resolved else None


def _resolve_base_date(stated: PartialDate, context: DateContext) -> ResolvedDate | None:
    if stated.month and stated.day:
        if stated.is_numeric:
            return _resolve_numeric_date(stated, stated.month, stated.day, context)
        return _resolve_year(stated, stated.month, stated.day, context)
    if stated.month_offset is not None:
        return ResolvedDate(
            context.today + relativedelta(months=stated.month_offset, day=stated.day)
        )
    if stated.day:
        return _resolve_day_of_month(stated, stated.day, context)
    if stated.month:
        return _resolve_day_in_month(stated, context)
    if stated.day_offset is not None:
        base = context.previous_date if stated.is_relative_to_previous else None
        return ResolvedDate((base or context.today) + timedelta(days=stated.day_offset))
    return _resolve_weekday(stated, stated.weekday or 0, context)


def _resolve_numeric_date(
    stated: PartialDate, first: int, second: int, context: DateContext
) -> ResolvedDate | None:
    is_day_first = first > 12 or (context.order.is_day_first and second <= 12)
    month, day = (second, first) if is_day_first else (first, second)
    resolved = _resolve_year(stated, month, day, context)
    if resolved is None or day > 12 or day == month or context.order.is_stated:
        return resolved
    swapped = _resolve_year(stated, day, month, context) or resolved
    lead, swapped_lead = resolved.value - context.today, swapped.value - context.today
    is_swap_likely = timedelta(0) <= swapped_lead < MAX_ROW_GAP and lead > HALF_YEAR
    if context.order.is_uncertain or is_swap_likely:
        return ResolvedDate(resolved.value, Assumption.DATE_ORDER_GUESSED, swapped.value)
    return (
        resolved
        if resolved.assumption
        else replace(resolved, assumption=Assumption.DATE_ORDER_BY_LOCALE)
    )


def _resolve_year(
    stated: PartialDate, month: int, day: int, context: DateContext
) -> ResolvedDate | None:
    today = context.today
    years = [stated.year] if stated.year else range(today.year - 1, today.year + 5)
    readings = [reading for year in years if (reading := build_date(year, month, day))]
    if stated.year or not readings:
        return ResolvedDate(readings[0]) if readings else None
    upcoming = next(reading for reading in readings if reading >= today)
    if supported := _find_supported_reading(stated, readings, upcoming, context):
        # The year in "2028 Kindergarten Tours" may be the intake, not the year of the dates.
        has_only_heading = stated.weekday is None and not context.is_in_sequence
        if has_only_heading and supported > upcoming and len(context.heading_years) == 1:
            return ResolvedDate(supported, Assumption.DISTANT_YEAR, upcoming)
        return ResolvedDate(supported)
    if upcoming - today > MAX_CONFIDENT_LEAD:
        alternative = build_date(upcoming.year - 1, month, day)
        return ResolvedDate(upcoming, Assumption.DISTANT_YEAR, alternative)
    return ResolvedDate(upcoming)


def _find_supported_reading(
    stated: PartialDate, readings: list[date], upcoming: date, context: DateContext
) -> date | None:
    """Return the reading that a weekday, the tense, a neighboring row or a heading supports."""
    today, previous = context.today, context.previous_date
    recent = [item for item in readings if today - HALF_YEAR < item < today]
    following = [
        item for item in readings if previous and previous <= item < previous + MAX_ROW_GAP
    ]
    in_heading = [item for item in readings if _is_in_heading_years(item, context.heading_years)]
    if stated.weekday is not None:
        likely = [upcoming, *recent, *following, *in_heading]
        return next((item for item in likely if item.weekday() == stated.weekday), None)
    is_old_news = context.has_other_dates and upcoming - today > MAX_CONFIDENT_LEAD
    likely = [
        *(recent if context.is_past_tense else []),
        *(following if context.is_in_sequence else []),
        *(item for item in in_heading if item > today - HALF_YEAR),
        *(recent if is_old_news else []),
    ]
    return likely[0] if likely else None


def _is_in_heading_years(reading: date, years: tuple[int, ...]) -> bool:
    """Two years, as in "2027-28", are a season that starts in July."""
    if len(years) == 2:
        return date(years[0], 7, 1) <= reading < date(years[1], 7, 1)
    return reading.year in years


def _resolve_day_of_month(
    stated: PartialDate, day: int, context: DateContext
) -> ResolvedDate | None:
    if context.heading_month:
        return _resolve_year(stated, context.heading_month, day, context)
    start = max(context.previous_date or context.today, context.today).replace(day=1)
    if context.is_in_sequence and context.previous_date:
        earliest = start = context.previous_date
    elif context.is_past_tense:
        earliest = start = context.today - relativedelta(months=1, days=-1)
    else:
        earliest = context.today
    months = (start + relativedelta(months=offset) for offset in range(MAX_MONTH_SEARCH_COUNT))
    dates = (build_date(month.year, month.month, day) for month in months)
    readings = [reading for reading in dates if reading and reading >= earliest]
    if stated.weekday is not None:
        nearby = (context.today + timedelta(days=offset) for offset in range(-14, 32))
        likely = [*readings[:1], *(item for item in nearby if item.day == day), *readings[1:3]]
        readings = [item for item in likely if item.weekday() == stated.weekday] or readings
    return ResolvedDate(readings[0]) if readings else None


def _resolve_day_in_month(stated: PartialDate, context: DateContext) -> ResolvedDate:
    """Resolve "the first Monday of March", or "the end of March" when there is no weekday."""
    offset = relativedelta(month=stated.month, day=31)
    if stated.weekday is not None and stated.week_ordinal:
        day = 1 if stated.week_ordinal > 0 else 31
        offset = relativedelta(
            month=stated.month, day=day, weekday=weekday(stated.weekday, stated.week_ordinal)
        )
    readings = (context.today + relativedelta(years=years) + offset for years in (0, 1))
    return ResolvedDate(next(reading for reading in readings if reading >= context.today))


def _resolve_weekday(stated: PartialDate, day_index: int, context: DateContext) -> ResolvedDate:
    today, previous = context.today, context.previous_date
    in_this_week = today + timedelta(days=day_index - today.weekday())
    if stated.week_offset is not None:
        value = in_this_week + WEEK * stated.week_offset
        # On a weekend, "this week" is the week that is about to start.
        if stated.week_offset == 0 and value < today and today.weekday() >= SATURDAY:
            value += WEEK
        is_ambiguous = stated.is_next and in_this_week > today
        return (
            ResolvedDate(value, Assumption.WEEK_GUESSED, in_this_week)
            if is_ambiguous
            else ResolvedDate(value)
        )
    if previous and stated.is_relative_to_previous:
        return ResolvedDate(previous + relativedelta(days=1, weekday=day_index))
    if previous and context.is_in_sequence:
        return ResolvedDate(previous + relativedelta(weekday=day_index))
    if context.is_past_tense:
        return ResolvedDate(in_this_week if in_this_week < today else in_this_week - WEEK)
    upcoming = _resolve_upcoming_weekday(in_this_week, context)
    if previous and context.follows_range and upcoming.value < previous:
        in_range = previous + relativedelta(weekday=day_index)
        return ResolvedDate(upcoming.value, Assumption.WEEK_GUESSED, in_range)
    return upcoming


def _resolve_upcoming_weekday(in_this_week: date, context: DateContext) -> ResolvedDate:
    today = context.today
    if in_this_week != today:
        return ResolvedDate(in_this_week if in_this_week > today else in_this_week + WEEK)
    if context.is_today_over:
        return ResolvedDate(today + WEEK)
    return ResolvedDate(today, Assumption.WEEK_GUESSED, today + WEEK)
