"""Calendar dates: "March 5th", "the fifth of March 2027", "Tue 3/2", "Friday the 12th"."""

from dataclasses import replace

from daycatch.core.recurrence import LAST_WEEK_ORDINAL
from daycatch.extraction.lexicon.events import NUMBERED_EVENT_NOUNS
from daycatch.extraction.lexicon.grammar import RANGE_WORDS
from daycatch.extraction.nodes import (
    MAX_DAY_NUMBER,
    MAX_WEEK_ORDINAL,
    ClockTime,
    DayName,
    Month,
    Number,
    Ordinal,
    PartialDate,
    build_numeric_date,
    is_day_number,
    is_round_minute,
    parse_year,
)
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any
from daycatch.extraction.tokens import CELL_BREAK
from daycatch.extraction.words import ends_phrase

DAY = match_any(Number, Ordinal)
RECENT_YEARS = range(1900, 2101)
EARLIEST_WRITTEN_YEAR = 1300
STREET_SUFFIXES = ("close", "street", "road", "avenue", "lane")


def build_month_day(month: Month, day: Number | Ordinal) -> PartialDate | None:
    return PartialDate(month=month.value, day=day.value) if is_day_number(day.value) else None


def build_day_month(day: Number | Ordinal, month: Month) -> PartialDate | None:
    return build_month_day(month, day)


def build_compact_date(day: Number, month: Month, year: Number) -> PartialDate | None:
    date = build_month_day(month, day)
    if date is None or len(year.digits) not in (2, 4):
        return None
    return replace(date, year=parse_year(year.digits))


def build_dashed_date(first: Number, second: Number) -> PartialDate | None:
    return build_numeric_date(first.value, second.value)


def build_nth_weekday(ordinal: Ordinal, name: DayName, month: Month) -> PartialDate | None:
    if ordinal.value > MAX_WEEK_ORDINAL:
        return None
    return PartialDate(month=month.value, weekday=name.weekday, week_ordinal=ordinal.value)


def build_date_with_year(date: PartialDate, year: Number) -> PartialDate | None:
    if date.month is None or date.year is not None or not _is_written_year(year.value):
        return None
    return replace(date, year=year.value)


def build_date_with_short_year(date: PartialDate, year: Number) -> PartialDate | None:
    if len(year.digits) != 2:
        return None
    return build_date_with_year(date, Number(parse_year(year.digits)))


def _is_written_year(value: int) -> bool:
    """Outside the recent years, four digits are a year only if they are not a time: 1666."""
    hour, minute = divmod(value, 100)
    is_time = hour < 24 and minute < 60 and is_round_minute(minute)
    return value in RECENT_YEARS or (value >= EARLIEST_WRITTEN_YEAR and not is_time)


def build_combined_date(first: PartialDate, second: PartialDate) -> PartialDate | None:
    """Join two descriptions of one day: "Friday, March 5", "tomorrow (Tue)", "Jan 5 Wed"."""
    for detail, date in ((first, second), (second, first)):
        if detail.is_weekday_only and not detail.is_plural and date.weekday is None:
            return replace(date, weekday=detail.weekday, meridiem=date.meridiem or detail.meridiem)
        is_relative = detail.day_offset is not None or detail.month_offset is not None
        if is_relative and date.day and not detail.day:
            return replace(date, meridiem=detail.meridiem)
    return None


def is_day_before_month(match: Match) -> bool:
    """Reject the "4 March" of "at 4 March 5th" and "Game 4 March 6", and "may" as a verb."""
    previous, following = match.get_previous(), match.get_next()
    is_street = following.word in STREET_SUFFIXES and ends_phrase(match.get_next(2))
    if is_street or following.key is Ordinal or following.word in ("be", "have", "not"):
        return False
    # "February 15-19 February vacation"
    if previous.word in RANGE_WORDS and match.get_previous(3).node == match.last.node:
        return False
    if not isinstance(following.node, Number) or following.node.value > MAX_DAY_NUMBER:
        return True
    if previous.word in ("at", "@") or match.get_previous(2).key is ClockTime:
        return False
    if (
        match.first.key is not Number
        or previous.key is DayName
        or match.get_next(2).word in RANGE_WORDS
    ):
        return True
    return (
        following.node.value <= 12
        and previous.word not in NUMBERED_EVENT_NOUNS
        and match.get_next(2).word != ","
    )


def is_last_month(match: Match) -> bool:
    return match.get_previous().word in ("through", "thru")


def is_unspaced(match: Match) -> bool:
    return not any(token.space_count for token in match.tokens[match.start + 1 : match.end])


def is_dashed_date(match: Match) -> bool:
    """Accept "3-10" as a date only before a time, as in "dentist 3-10 at 2:30"."""
    has_time = match.get_next().word in ("at", "@") and match.get_next(2).key is ClockTime
    return has_time and is_unspaced(match)


def is_year(match: Match) -> bool:
    """Reject the start of a 24-hour range: "March 5 1900-2030"."""
    range_end = match.get_next(2)
    return not (
        match.get_next().word == "-" and range_end.key is Number and len(range_end.word) == 4
    )


def is_one_day(match: Match) -> bool:
    """Reject a weekday that starts the next date ("May 1, Sun May 2") or ends a weekday list."""
    first, following = match.first.node, match.get_next()
    if not isinstance(first, PartialDate):
        return False
    if first.day is not None:
        next_item = match.get_next(2) if following.word == "," else following
        return next_item.key is not PartialDate
    earlier = match.get_previous(2).node
    is_listed = match.get_previous().word in (RANGE_WORDS | {"and", "&", "/"})
    ends_weekday_list = is_listed and isinstance(earlier, PartialDate) and earlier.is_weekday_only
    return not ends_weekday_list and match.get_previous().word not in ("every", "each")


DATE_RULES = (
    Rule((Month, Maybe(match_any("the", ":", CELL_BREAK)), DAY), build_month_day),
    Rule((Month, match_any("-", "/"), DAY), build_month_day, is_unspaced),
    Rule((Maybe("the"), DAY, Maybe("of"), Month), build_day_month, is_day_before_month),
    Rule((Number, match_any("-", "/"), Month), build_day_month, is_unspaced),
    Rule(
        (Number, Maybe(match_any("-", "/")), Month, Maybe(match_any("-", "/")), Number),
        build_compact_date,
        is_unspaced,
    ),
    Rule((Number, "-", Number), build_dashed_date, is_dashed_date),
    Rule((Maybe("the"), "end", "of", Month), lambda month: PartialDate(month=month.value)),
    Rule((Month,), lambda month: PartialDate(month=month.value), is_last_month),
    Rule((Maybe("the"), Ordinal, DayName, match_any("of", "in"), Month), build_nth_weekday),
    Rule(
        (Maybe("the"), "last", DayName, match_any("of", "in"), Month),
        lambda name, month: build_nth_weekday(Ordinal(LAST_WEEK_ORDINAL), name, month),
    ),
)


YEAR_RULES = (
    Rule((PartialDate, Maybe(","), Number), build_date_with_year, is_year),
    Rule((PartialDate, Maybe(","), "'", Number), build_date_with_short_year),
)

COMBINED_DATE_RULES = (
    Rule(
        (PartialDate, Maybe(match_any(",", "-", ":", "·", "•", CELL_BREAK)), PartialDate),
        build_combined_date,
        is_one_day,
    ),
    Rule((PartialDate, "(", PartialDate, ")"), build_combined_date),
)
