"""Dates relative to today: "next Tuesday", "in 3 weeks", "a week from Friday"."""

from dataclasses import replace
from functools import partial

from daycatch.extraction.lexicon.times import NON_LENGTH_SUFFIXES
from daycatch.extraction.nodes import (
    DayName,
    DayPart,
    Delay,
    Duration,
    Holiday,
    Meridiem,
    PartialDate,
    Unit,
    Week,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

NEXT = match_any("next", "nxt")

LAST_DAY_OF_MONTH = 31


def build_weekday(name: DayName) -> PartialDate:
    return PartialDate(weekday=name.weekday, is_plural=name.is_plural)


def build_weekday_in_week(name: DayName, week: Week) -> PartialDate:
    return PartialDate(weekday=name.weekday, week_offset=week.offset)


def build_offset_from_now(duration: Duration) -> PartialDate | Delay | None:
    if duration.unit < Unit.DAY:
        return Delay(duration.minutes)
    if duration.unit is Unit.YEAR:
        return None
    if duration.unit is Unit.MONTH:
        return PartialDate(month_offset=round(duration.amount))
    return PartialDate(day_offset=duration.minutes // Unit.DAY)


def build_offset_from_date(duration: Duration, date: PartialDate) -> PartialDate | None:
    if duration.unit not in (Unit.DAY, Unit.WEEK) or date.day is not None:
        return None
    return replace(date, added_days=duration.minutes // Unit.DAY)


def build_date_with_day_part(date: PartialDate, part: DayPart, *, is_plural: bool) -> PartialDate:
    return replace(date, meridiem=part.meridiem, is_plural=date.is_plural or is_plural)


def is_previous_weekday(match: Match) -> bool:
    """Tell "last Friday" from "the last Friday of the month"."""
    is_monthly = match.get_next().word in ("of", "each", "every", "monthly")
    return not is_monthly and match.get_previous().word not in ("the", "every")


def is_offset(match: Match) -> bool:
    """Tell "2 weeks from Friday" from "for 2 weeks from Friday"."""
    return match.get_previous().word not in ("for", "every", "x", "twice", "times", "days")


def is_week_suffix(match: Match) -> bool:
    """Accept the British "Tuesday week", but not "Tuesday week 3"."""
    following = match.get_next()
    return match.last.word == "week" and following.word != "of" and not following.word.isdigit()


WEEKDAY_RULES = (
    Rule(
        (Maybe("this"), Maybe(match_any("coming", "upcoming")), DayName),
        build_weekday,
        lambda match: match.first.word != "coming",
    ),
    Rule(
        (NEXT, DayName), lambda name: PartialDate(weekday=name.weekday, week_offset=1, is_next=True)
    ),
    Rule(
        (Maybe("this"), match_any("last", "past"), DayName),
        lambda name: PartialDate(weekday=name.weekday, week_offset=-1),
        is_previous_weekday,
    ),
    Rule(
        ("following", DayName),
        lambda name: (
            None
            if name.is_plural
            else PartialDate(weekday=name.weekday, is_relative_to_previous=True)
        ),
    ),
    Rule((DayName, "after", "next"), partial(build_weekday_in_week, week=Week(2))),
    Rule((DayName, Maybe("of"), Week), build_weekday_in_week),
    Rule(
        (Holiday,),
        lambda holiday: holiday.date,
        lambda match: match.get_previous().word in ("on", "until", "by", "through"),
    ),
)

OFFSET_RULES = (
    Rule((PartialDate, Meridiem), lambda date, meridiem: replace(date, meridiem=meridiem)),
    Rule(
        ("in", Maybe("about"), Duration, Maybe("time")),
        build_offset_from_now,
        lambda match: match.get_next().word not in NON_LENGTH_SUFFIXES,
    ),
    Rule(
        (Maybe("in"), Duration, match_any("from", "on"), PartialDate),
        build_offset_from_date,
        is_offset,
    ),
    Rule((Duration, "from", "now"), build_offset_from_now),
    Rule(
        (Maybe("the"), Unit, "after", PartialDate),
        lambda unit, date: build_offset_from_date(Duration(1, unit), date),
    ),
    Rule(
        (PartialDate, Unit),
        lambda date, unit: build_offset_from_date(Duration(1, unit), date),
        is_week_suffix,
    ),
    Rule(
        (PartialDate, Maybe("of"), NEXT, Unit),
        lambda date, unit: (
            replace(date, month_offset=1) if unit is Unit.MONTH and date.day else None
        ),
    ),
    Rule(
        ("end", "of", Maybe(match_any("the", "this")), Unit),
        lambda unit: (
            PartialDate(day=LAST_DAY_OF_MONTH, month_offset=0) if unit is Unit.MONTH else None
        ),
    ),
    Rule(
        (PartialDate, DayPart),
        partial(build_date_with_day_part, is_plural=True),
        lambda match: match.last.word.endswith("s"),
    ),
    Rule(
        (PartialDate, DayPart),
        lambda date, part: (
            None if date.day else build_date_with_day_part(date, part, is_plural=False)
        ),
    ),
)
