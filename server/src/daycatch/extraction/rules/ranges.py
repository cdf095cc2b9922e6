"""Date ranges and time ranges. A lone date or time becomes a span without an end."""

from calendar import SUNDAY
from dataclasses import replace

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS
from daycatch.extraction.lexicon.grammar import LIST_WORDS, RANGE_WORDS
from daycatch.extraction.nodes import (
    MAX_DAY_NUMBER,
    MONTHS_PER_YEAR,
    ClockTime,
    DateSpan,
    Number,
    Ordinal,
    PartialDate,
    TimeSpan,
    is_day_number,
    is_round_minute,
)
from daycatch.extraction.rules.dates import DAY, build_date_with_year, is_unspaced
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any
from daycatch.extraction.rules.times import HOUR, to_clock_time

SERIES_PREFIXES = LIST_WORDS | {"every", "each", "other", "alternate", "on"}
BETWEEN = match_any("between", "btwn", "btw", "betw", "bet")
AND = match_any("and", "&", "+")
MAX_CROSS_MONTH_DAY_COUNT = 10


def build_date_range(first: PartialDate, last: PartialDate) -> DateSpan:
    if first.day and last.day and first.month is None and last.month and not last.is_numeric:
        previous_month = last.month - 1 or MONTHS_PER_YEAR
        month = last.month if first.day <= last.day else previous_month
        first = replace(first, month=month)
    return DateSpan(first, last)


def build_range_to_day(first: PartialDate, day: Number | Ordinal) -> DateSpan | None:
    if first.day is None or not first.day < day.value <= MAX_DAY_NUMBER:
        return None
    return DateSpan(first, PartialDate(day=day.value))


def build_range_into_next_month(first: PartialDate, day: Number) -> DateSpan | None:
    """Read "Jan 30-2"."""
    if first.day is None or not is_day_number(day.value):
        return None
    is_short = MAX_DAY_NUMBER - first.day + day.value < MAX_CROSS_MONTH_DAY_COUNT
    return DateSpan(first, PartialDate(day=day.value)) if is_short else None


def build_weekend(date: PartialDate) -> DateSpan | None:
    """Read "the weekend of Feb 20" as that date to Sunday."""
    return DateSpan(date, PartialDate(weekday=SUNDAY)) if date.day else None


def build_range_to_day_and_year(
    first: PartialDate, day: Number | Ordinal, year: Number
) -> DateSpan | None:
    dated_first = build_date_with_year(first, year)
    return build_range_to_day(dated_first, day) if dated_first else None


def build_range_from_day(day: Number | Ordinal, last: PartialDate) -> DateSpan | None:
    if last.day is None or not is_day_number(day.value):
        return None
    if last.is_numeric:
        is_ascending = last.month is not None and day.value < last.month
        return (
            DateSpan(replace(last, month=day.value, weekday=None), last) if is_ascending else None
        )
    return build_date_range(PartialDate(day=day.value), last) if day.value < last.day else None


def build_range_from_weekday(name: PartialDate, day: Number, last: PartialDate) -> DateSpan | None:
    return build_range_from_day(day, last) if name.is_weekday_only else None


def build_time_range(first: Number | ClockTime, last: Number | ClockTime) -> TimeSpan | None:
    start, end = to_clock_time(first), to_clock_time(last)
    if start is None or end is None:
        return None
    span = TimeSpan(start, end)
    is_plausible = start != end and is_round_minute(start.minute) and is_round_minute(end.minute)
    return span if is_plausible or not span.is_bare else None


def is_date_range(match: Match) -> bool:
    """Reject "Wednesdays until March 31" and "every Tue and Thu until May 6", which are series."""
    first, last = match.first.node, match.last.node
    if not isinstance(first, PartialDate) or not isinstance(last, PartialDate):
        return False
    if not first.is_weekday_only or last.is_weekday_only:
        return True
    previous = match.get_previous()
    return not (first.is_plural or previous.node or previous.word in SERIES_PREFIXES)


def is_range_to_day(match: Match) -> bool:
    """Reject a row whose title starts with a number: "May 3 - 5th Annual Fun Run"."""
    dash, following = match.tokens[match.start + 1], match.get_next()
    if dash.word != "-" or not dash.space_count or following.node or following.is_punctuation:
        return True
    is_plain_number = match.last.key is Number and following.space_count > 0
    has_ordinal_start = match.first.word[-2:].isalpha()
    return is_plain_number or has_ordinal_start


def is_day_first_range(match: Match) -> bool:
    """Reject a row number before a month-first date: "Game 1 - March 5"."""
    first_word = match.last.word.split()[0]
    if "/" in first_word:
        return not match.last.space_count
    return first_word not in MONTHS and first_word not in DAY_NAMES


RANGE_RULES = (
    Rule((PartialDate,), DateSpan),
    Rule(
        (Maybe("the"), "weekend", "of", PartialDate),
        build_weekend,
        lambda match: match.get_next().word not in RANGE_WORDS | AND,
    ),
    Rule((PartialDate, RANGE_WORDS, Maybe("to"), PartialDate), build_date_range, is_date_range),
    Rule((BETWEEN, PartialDate, AND, PartialDate), build_date_range),
    Rule((PartialDate, RANGE_WORDS, Maybe("the"), DAY), build_range_to_day, is_range_to_day),
    Rule(
        (PartialDate, "-", Number),
        build_range_into_next_month,
        lambda match: is_unspaced(match) and match.get_next().word not in RANGE_WORDS,
    ),
    Rule((PartialDate, RANGE_WORDS, DAY, Maybe(","), Number), build_range_to_day_and_year),
    Rule((DAY, RANGE_WORDS, PartialDate), build_range_from_day, is_day_first_range),
    Rule((PartialDate, Number, RANGE_WORDS, PartialDate), build_range_from_weekday),
    Rule((ClockTime,), TimeSpan),
    Rule(
        (HOUR, RANGE_WORDS, Maybe(match_any("about", "around", "approx", "approximately")), HOUR),
        build_time_range,
    ),
    Rule((BETWEEN, HOUR, AND, HOUR), build_time_range),
)
