"""Chooses the week of a date that states only its weekday."""

from calendar import SATURDAY
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta, weekday

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import MAX_DAY_NUMBER, PartialDate
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate

WEEK = timedelta(days=7)
MAX_FOLLOW_UP_GAP = timedelta(days=2)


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
    if previous is None or upcoming.value >= previous:
        return upcoming
    following = previous + relativedelta(weekday=day_index)
    if context.follows_range:
        return ResolvedDate(upcoming.value, Assumption.WEEK_GUESSED, following)
    # "Tournament Friday Feb 5, final Saturday"
    if context.follows_date and following - previous <= MAX_FOLLOW_UP_GAP:
        return ResolvedDate(following, Assumption.WEEK_GUESSED, upcoming.value)
    if context.follows_date and previous - context.today > WEEK:
        return ResolvedDate(upcoming.value, Assumption.WEEK_GUESSED, following)
    return upcoming


def find_nth_weekday(in_month: date, day_index: int, week_ordinal: int) -> date:
    """Search the month of `in_month`, from its end if `week_ordinal` is negative."""
    first_day = 1 if week_ordinal > 0 else MAX_DAY_NUMBER
    return in_month + relativedelta(day=first_day, weekday=weekday(day_index, week_ordinal))


def _resolve_upcoming_weekday(in_this_week: date, context: DateContext) -> ResolvedDate:
    today = context.today
    if in_this_week != today:
        return ResolvedDate(in_this_week if in_this_week > today else in_this_week + WEEK)
    if context.is_today_over:
        return ResolvedDate(today + WEEK)
    return ResolvedDate(today, Assumption.WEEK_GUESSED, today + WEEK)
