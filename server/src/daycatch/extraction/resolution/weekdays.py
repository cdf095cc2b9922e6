"""Chooses the week of a date that states only its weekday."""

from calendar import SATURDAY
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import PartialDate
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate

WEEK = timedelta(days=7)


def resolve_weekday(stated: PartialDate, day_index: int, context: DateContext) -> ResolvedDate:
    today, previous = context.today, context.previous_date
    in_this_week = today + timedelta(days=day_index - today.weekday())
    if stated.week_offset is not None:
        value = in_this_week + WEEK * stated.week_offset
        # On a weekend, "this week" is the week that is about to start.
        if stated.week_offset == 0 and value < today and today.weekday() >= SATURDAY:
            value += WEEK
        if stated.is_next and in_this_week > today:
            return ResolvedDate(value, Assumption.WEEK_GUESSED, in_this_week)
        return ResolvedDate(value)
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
