"""Resolves a partial date to a calendar date."""

from dataclasses import replace
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import MAX_DAY_NUMBER, MONTHS_PER_YEAR, PartialDate
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate
from daycatch.extraction.resolution.date_order import build_date
from daycatch.extraction.resolution.upcoming import SUPPORTED_YEARS
from daycatch.extraction.resolution.weekdays import find_nth_weekday, resolve_weekday
from daycatch.extraction.resolution.years import HALF_YEAR, MAX_ROW_GAP, resolve_year

MAX_MONTH_SEARCH_COUNT = 4
NEARBY_DAY_OFFSETS = range(-14, 32)


def resolve_date(stated: PartialDate, context: DateContext) -> ResolvedDate | None:
    """Return None for a date that does not exist, such as February 30, or is out of range."""
    if stated.year_offset and not stated.year:
        stated = replace(stated, year=context.today.year + stated.year_offset)
    resolved = _resolve_base_date(stated, context)
    if resolved is None or resolved.value.year not in SUPPORTED_YEARS:
        return None
    if stated.weekday not in (None, resolved.value.weekday()):
        nearest_weekday = resolved.value + relativedelta(days=-3, weekday=stated.weekday)
        resolved = ResolvedDate(resolved.value, Assumption.WEEKDAY_MISMATCH, nearest_weekday)
    if not stated.added_days:
        return resolved
    shift = relativedelta(days=stated.added_days, weekday=stated.target_weekday)
    alternative = resolved.alternative + shift if resolved.alternative else None
    return ResolvedDate(resolved.value + shift, resolved.assumption, alternative)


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
        return resolve_year(stated, stated.month, stated.day, context)
    if stated.month_offset is not None:
        in_month = context.today + relativedelta(months=stated.month_offset, day=stated.day)
        return ResolvedDate(_apply_week_ordinal(stated, in_month))
    if stated.day:
        return _resolve_day_of_month(stated, stated.day, context)
    if stated.month:
        return _resolve_day_in_month(stated, context)
    if stated.day_offset is not None:
        return _resolve_day_offset(stated, timedelta(days=stated.day_offset), context)
    return resolve_weekday(stated, stated.weekday or 0, context)


def _resolve_day_offset(
    stated: PartialDate, offset: timedelta, context: DateContext
) -> ResolvedDate:
    if not stated.is_relative_to_previous:
        return ResolvedDate(context.today + offset)
    if context.previous_date is None:
        return ResolvedDate(context.today + offset, Assumption.DATE_MISSING)
    return ResolvedDate(context.previous_date + offset)


def _resolve_numeric_date(
    stated: PartialDate, first: int, second: int, context: DateContext
) -> ResolvedDate | None:
    is_day_first = first > MONTHS_PER_YEAR or (
        context.order.is_day_first and second <= MONTHS_PER_YEAR
    )
    month, day = (second, first) if is_day_first else (first, second)
    resolved = resolve_year(stated, month, day, context)
    if resolved is None or day > MONTHS_PER_YEAR or day == month or context.order.is_stated:
        return resolved
    swapped = resolve_year(stated, day, month, context) or resolved
    lead, swapped_lead = resolved.value - context.today, swapped.value - context.today
    is_swap_likely = timedelta(0) <= swapped_lead < MAX_ROW_GAP and lead > HALF_YEAR
    if context.order.is_uncertain or is_swap_likely:
        return ResolvedDate(resolved.value, Assumption.DATE_ORDER_GUESSED, swapped.value)
    return replace(resolved, assumption=resolved.assumption or Assumption.DATE_ORDER_BY_LOCALE)


def _resolve_day_of_month(
    stated: PartialDate, day: int, context: DateContext
) -> ResolvedDate | None:
    if context.heading_month:
        return resolve_year(stated, context.heading_month, day, context)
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
        nearby = (context.today + timedelta(days=offset) for offset in NEARBY_DAY_OFFSETS)
        likely = [*readings[:1], *(item for item in nearby if item.day == day), *readings[1:3]]
        readings = [item for item in likely if item.weekday() == stated.weekday] or readings
    return ResolvedDate(readings[0]) if readings else None


def _resolve_day_in_month(stated: PartialDate, context: DateContext) -> ResolvedDate:
    """Resolve "the first Monday of March", or "the end of March" when there is no weekday."""
    month_end = relativedelta(month=stated.month, day=MAX_DAY_NUMBER)
    years = [stated.year] if stated.year else [context.today.year, context.today.year + 1]
    readings = [_apply_week_ordinal(stated, date(year, 1, 1) + month_end) for year in years]
    return ResolvedDate(readings[0] if readings[0] >= context.today else readings[-1])


def _apply_week_ordinal(stated: PartialDate, in_month: date) -> date:
    if stated.weekday is None or not stated.week_ordinal:
        return in_month
    return find_nth_weekday(in_month, stated.weekday, stated.week_ordinal)
