"""Dates relative to today: "next Tuesday", "in 3 weeks", "a week from Friday"."""

from dataclasses import replace
from functools import partial

from daycatch.extraction.lexicon.times import NON_LENGTH_SUFFIXES
from daycatch.extraction.nodes import (
    MAX_DAY_NUMBER,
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
LAST = match_any("last", "past")
FROM = match_any("from", "on")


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


def build_one_unit_after(unit: Unit, date: PartialDate) -> PartialDate | None:
    return build_offset_from_date(Duration(1, unit), date)


def build_day_of_next_month(date: PartialDate, unit: Unit) -> PartialDate | None:
    return replace(date, month_offset=1) if unit is Unit.MONTH and date.day else None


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


def is_offset(match: Match) -> bool:
    """Tell "2 weeks from Friday" from "for 2 weeks from Friday"."""
    return match.get_previous().word not in ("for", "every", "x", "twice", "times", "days")


def is_week_suffix(match: Match) -> bool:
    """Accept the British "Tuesday week", but not "Tuesday week 3"."""
    following = match.get_next()
    return match.last.word == "week" and following.word != "of" and not following.word.isdigit()


def is_contraction(match: Match) -> bool:
    """A leading "Thursdays the book fair" is "Thursday's" without its apostrophe."""
    return match.start == 0 and match.get_next().word == "the"


def is_delay(match: Match) -> bool:
    """Reject "log in 10 minutes early"."""
    return match.get_next().word not in NON_LENGTH_SUFFIXES


def follows_date_preposition(match: Match) -> bool:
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
    Rule((DayName, Maybe("of"), Week), build_weekday_in_week),
    Rule((Holiday,), lambda holiday: holiday.date, follows_date_preposition),
)

OFFSET_RULES = (
    Rule(("in", Maybe("about"), Duration, Maybe("time")), build_offset_from_now, is_delay),
    Rule((Duration, "from", "now"), build_offset_from_now),
    Rule((Maybe("in"), Duration, FROM, PartialDate), build_offset_from_date, is_offset),
    Rule((Maybe("the"), Unit, "after", PartialDate), build_one_unit_after),
    Rule((PartialDate, Unit), lambda date, unit: build_one_unit_after(unit, date), is_week_suffix),
    Rule((PartialDate, Maybe("of"), NEXT, Unit), build_day_of_next_month),
    Rule(("end", "of", Maybe(match_any("the", "this")), Unit), build_end_of_month),
    Rule((PartialDate, Meridiem), lambda date, meridiem: replace(date, meridiem=meridiem)),
    Rule((PartialDate, DayPart), build_weekly_day_part, is_plural_day_part),
    Rule((PartialDate, DayPart), build_date_with_day_part),
)
