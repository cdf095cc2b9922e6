"""Dates counted from another date: "in 3 weeks", "the Friday before Feb 14"."""

from dataclasses import replace
from functools import partial

from daycatch.extraction.lexicon.grammar import PRONOUNS
from daycatch.extraction.lexicon.times import NON_LENGTH_SUFFIXES
from daycatch.extraction.nodes import (
    DAYS_PER_WEEK,
    ClockTime,
    Delay,
    Duration,
    Number,
    PartialDate,
    Unit,
    Week,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any

FROM = match_any("from", "on")
BEFORE = match_any("before", "prior")
PREVIOUS = match_any("previous", "preceding", "prior")
PREVIOUS_DATE = PartialDate(day_offset=0, is_relative_to_previous=True)
MAX_WEEKDAY_DISTANCE = 5
WEEKDAY_GAP_KEYS = match_any("on", "a", "the", "at", "@", Number, ClockTime)


def build_offset_from_now(duration: Duration) -> PartialDate | Delay | None:
    if duration.unit < Unit.DAY:
        return Delay(duration.minutes)
    if duration.unit is Unit.YEAR:
        return None
    if duration.unit is Unit.MONTH:
        return PartialDate(month_offset=round(duration.amount))
    return PartialDate(day_offset=duration.minutes // Unit.DAY)


def build_week_from_now(duration: Duration) -> Week | None:
    return Week(round(duration.amount)) if duration.unit is Unit.WEEK else None


def build_counted_weekday(count: Number, day: PartialDate) -> PartialDate | None:
    if not day.is_plural or count.value < 1:
        return None
    return PartialDate(weekday=day.weekday, added_days=DAYS_PER_WEEK * (count.value - 1))


def build_shifted_date(duration: Duration, date: PartialDate, sign: int = 1) -> PartialDate | None:
    if duration.unit not in (Unit.DAY, Unit.WEEK) or date.is_plural:
        return None
    return replace(date, added_days=sign * (duration.minutes // Unit.DAY))


def build_offset_from_date(duration: Duration, date: PartialDate) -> PartialDate | None:
    """With a calendar date, "2 weeks from March 3" is a period that starts then."""
    return build_shifted_date(duration, date) if date.day is None else None


def build_one_unit_after(unit: Unit, date: PartialDate) -> PartialDate | None:
    if unit is Unit.DAY:
        return build_shifted_date(Duration(1, unit), date)
    return build_offset_from_date(Duration(1, unit), date)


def build_weekday_after(day: PartialDate, date: PartialDate = PREVIOUS_DATE) -> PartialDate | None:
    is_dated = date.month or date.day or date is PREVIOUS_DATE
    if not day.is_weekday_only or day.is_plural or not is_dated:
        return None
    return replace(date, added_days=1, target_weekday=day.weekday, meridiem=day.meridiem)


def build_weekday_before(day: PartialDate, date: PartialDate = PREVIOUS_DATE) -> PartialDate | None:
    weekday_after = build_weekday_after(day, date)
    return replace(weekday_after, added_days=-DAYS_PER_WEEK) if weekday_after else None


def is_offset(match: Match) -> bool:
    """Tell "2 weeks from Friday" from "for 2 weeks from Friday"."""
    return match.get_previous().word not in ("for", "every", "x", "twice", "times", "days")


def is_week_suffix(match: Match) -> bool:
    """Accept the British "Tuesday week", but not "Tuesday week 3"."""
    following = match.get_next()
    return match.last.word == "week" and following.word != "of" and not following.word.isdigit()


def is_delay(match: Match) -> bool:
    """Reject "log in 10 minutes early"."""
    return match.get_next().word not in NON_LENGTH_SUFFIXES


def is_exact_offset(match: Match) -> bool:
    """Reject "the week before March 3" and "the last day before March 3"."""
    is_ranked = match.get_previous().word in ("first", "last", "final")
    return is_offset(match) and not is_ranked and match.first.word not in ("week", "the week")


def has_no_object(match: Match) -> bool:
    """Tell "the Thursday before, at 5" from "the Thursday before Easter"."""
    following = match.get_next()
    return following.is_punctuation or following.word in ("at", "from", "in")


def is_timed_previous_day(match: Match) -> bool:
    """Accept "the night before at 7", but not "we will text you the day before at 9"."""
    if match.get_previous().word in PRONOUNS:
        return False
    has_time = match.get_next().word in ("at", "@") and match.get_next(2).key in (Number, ClockTime)
    return has_time and match.first.word in ("the day", "the night", "the evening")


def is_beside_weekday(match: Match) -> bool:
    """Accept the "in 3 weeks" of "Tuesday at 4 in 3 weeks" and "in 3 weeks on a Tuesday"."""
    for get_neighbor in (match.get_previous, match.get_next):
        neighbors = map(get_neighbor, range(1, MAX_WEEKDAY_DISTANCE + 1))
        node = next((token.node for token in neighbors if token.key not in WEEKDAY_GAP_KEYS), None)
        if isinstance(node, PartialDate) and node.is_weekday_only:
            return True
    return False


OFFSET_RULES = (
    Rule(("in", Duration, Maybe("time")), build_week_from_now, is_beside_weekday),
    Rule(("in", Maybe("about"), Duration, Maybe("time")), build_offset_from_now, is_delay),
    Rule((Duration, "from", "now"), build_week_from_now, is_beside_weekday),
    Rule((Duration, "from", "now"), build_offset_from_now),
    Rule((Number, PartialDate, "from", "now"), build_counted_weekday),
    Rule((Maybe("in"), Duration, FROM, PartialDate), build_offset_from_date, is_offset),
    Rule((Duration, "after", PartialDate), build_shifted_date, is_exact_offset),
    Rule((Duration, "before", PartialDate), partial(build_shifted_date, sign=-1), is_exact_offset),
    Rule((Maybe("the"), Unit, "after", PartialDate), build_one_unit_after, is_offset),
    Rule((PartialDate, Unit), lambda date, unit: build_one_unit_after(unit, date), is_week_suffix),
    Rule(
        (PartialDate, "after", PartialDate),
        build_weekday_after,
        is_offset,
    ),
    Rule((PartialDate, BEFORE, Maybe("to"), PartialDate), build_weekday_before, is_offset),
    Rule(("the", PartialDate, "after", Maybe("that")), build_weekday_after, has_no_object),
    Rule(("the", PartialDate, BEFORE, Maybe("that")), build_weekday_before, has_no_object),
    Rule(("the", PREVIOUS, PartialDate), build_weekday_before),
    Rule(
        (Duration, BEFORE),
        partial(build_shifted_date, date=PREVIOUS_DATE, sign=-1),
        is_timed_previous_day,
    ),
)
