"""Dates relative to today: "next Tuesday", "the 5th of next month", "tomorrow evening"."""

from dataclasses import replace
from functools import partial

from daycatch.extraction.nodes import (
    DAYS_PER_WEEK,
    MAX_DAY_NUMBER,
    MAX_WEEK_ORDINAL,
    DayName,
    DayPart,
    Holiday,
    Meridiem,
    Ordinal,
    PartialDate,
    Unit,
    Week,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

NEXT = match_any("next", "nxt")
LAST = match_any("last", "past")


def build_weekday(name: DayName) -> PartialDate:
    return PartialDate(weekday=name.weekday, is_plural=name.is_plural)


def build_next_weekday(name: DayName) -> PartialDate:
    return PartialDate(weekday=name.weekday, week_offset=1, is_next=True)


def build_following_weekday(name: DayName) -> PartialDate | None:
    if name.is_plural:
        return None
    return PartialDate(weekday=name.weekday, is_relative_to_previous=True)


def build_weekday_in_week(name: DayName, week: Week) -> PartialDate:
    return PartialDate(weekday=name.weekday, week_offset=week.offset)


def build_weekday_after_next(name: DayName) -> PartialDate:
    return PartialDate(weekday=name.weekday, added_days=DAYS_PER_WEEK)


def build_day_of_next_month(date: PartialDate, unit: Unit) -> PartialDate | None:
    is_day_only = date.day and not date.month
    return replace(date, month_offset=1) if unit is Unit.MONTH and is_day_only else None


def build_nth_weekday_of_next_month(
    ordinal: Ordinal, day: PartialDate, unit: Unit
) -> PartialDate | None:
    if unit is Unit.MONTH and day.is_weekday_only and 1 <= ordinal.value <= MAX_WEEK_ORDINAL:
        return replace(day, month_offset=1, week_ordinal=ordinal.value)
    return None


def build_date_of_next_year(date: PartialDate, unit: Unit) -> PartialDate | None:
    return replace(date, year_offset=1) if unit is Unit.YEAR and date.month else None


def build_end_of_month(unit: Unit) -> PartialDate | None:
    return PartialDate(day=MAX_DAY_NUMBER, month_offset=0) if unit is Unit.MONTH else None


def build_date_with_day_part(date: PartialDate, part: DayPart) -> PartialDate | None:
    """After a calendar date, the word more often starts a title: "May 3 Morning Tea"."""
    return None if date.day else replace(date, meridiem=part.meridiem)


def build_weekly_day_part(date: PartialDate, part: DayPart) -> PartialDate:
    return replace(date, meridiem=part.meridiem, is_plural=True)


def is_previous_weekday(match: Match) -> bool:
    """Tell "last Friday" from "the last Friday of the month"."""
    is_monthly = match.get_next().word in ("of", "each", "every", "monthly")
    return not is_monthly and match.get_previous().word not in ("the", "every")


def is_contraction(match: Match) -> bool:
    """A leading "Thursdays the book fair" is "Thursday's" without its apostrophe."""
    return match.start == 0 and match.get_next().word == "the"


def follows_date_preposition(match: Match) -> bool:
    """Accept "on Halloween" and "the Saturday before Halloween"."""
    if match.get_previous().word in ("before", "after"):
        return match.get_previous(2).key is DayName
    return match.get_previous().word in ("on", "until", "by", "through")


def is_plural_day_part(match: Match) -> bool:
    return match.last.word.endswith("s")


WEEKDAY_RULES = (
    Rule((DayName,), lambda name: PartialDate(weekday=name.weekday), is_contraction),
    Rule((DayName,), build_weekday),
    Rule(("this", Maybe(match_any("coming", "upcoming")), DayName), build_weekday),
    Rule((NEXT, DayName), build_next_weekday),
    Rule(
        (Maybe("this"), LAST, DayName),
        partial(build_weekday_in_week, week=Week(-1)),
        is_previous_weekday,
    ),
    Rule(("following", DayName), build_following_weekday),
    Rule((DayName, "after", "next"), partial(build_weekday_in_week, week=Week(2))),
    Rule(
        ("not", "this", DayName, Maybe(","), "but", Maybe("the"), "next"),
        build_weekday_after_next,
        lambda match: match.get_next().key is not DayName,
    ),
    Rule((DayName, Maybe("of"), Week), build_weekday_in_week),
    Rule((Holiday,), lambda holiday: holiday.date, follows_date_preposition),
)

QUALIFIED_DATE_RULES = (
    Rule((PartialDate, Maybe("of"), NEXT, Unit), build_day_of_next_month),
    Rule(
        (NEXT, Unit, Maybe(","), Maybe("on"), PartialDate),
        lambda unit, date: build_day_of_next_month(date, unit),
    ),
    Rule(
        (Maybe("the"), Ordinal, PartialDate, Maybe("of"), NEXT, Unit),
        build_nth_weekday_of_next_month,
    ),
    Rule((PartialDate, Maybe("of"), NEXT, Unit), build_date_of_next_year),
    Rule(("end", "of", Maybe(match_any("the", "this")), Unit), build_end_of_month),
    Rule((PartialDate, Meridiem), lambda date, meridiem: replace(date, meridiem=meridiem)),
    Rule((PartialDate, DayPart), build_weekly_day_part, is_plural_day_part),
    Rule((PartialDate, DayPart), build_date_with_day_part),
)
