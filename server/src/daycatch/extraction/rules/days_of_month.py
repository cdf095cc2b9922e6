"""A day without its month: "the 5th", "Sat 21st", "Wed 17"."""

from daycatch.extraction.lexicon.grammar import RANGE_WORDS
from daycatch.extraction.nodes import (
    ClockTime,
    DayName,
    DayPart,
    Duration,
    Literal,
    Number,
    Ordinal,
    PartialDate,
    SessionCount,
    Unit,
    is_day_number,
)
from daycatch.extraction.rules.dates import DAY
from daycatch.extraction.rules.engine import Match, Maybe, Rule, match_any
from daycatch.extraction.tokens import CELL_BREAK
from daycatch.extraction.words import ends_phrase

DATE_PREPOSITIONS = match_any("on", "by", "until", "due", "from", "for", "is", "to", "through")
DATE_SUFFIXES = match_any("of", "at", "is", "works")


def build_day(day: Number | Ordinal) -> PartialDate | None:
    return PartialDate(day=day.value) if is_day_number(day.value) else None


def is_day_of_month(match: Match) -> bool:
    """Accept "on the 5th" and "Sat 21st", but not "the first game" or "5th birthday"."""
    previous, following = match.get_previous(), match.get_next()
    has_article, is_word = match.first.word == "the", match.last.word[0].isalpha()
    if _is_rank(match):
        return previous.key is DayName and not is_word
    previous_item = match.get_previous(2) if previous.is_punctuation else previous
    follows_day_name = previous_item.key is DayName
    if is_word:
        return [follows_day_name, has_article, ends_phrase(following)].count(True) >= 2
    if follows_day_name or following.key is ClockTime:
        return True
    if has_article:
        return ends_phrase(following) or (previous.word == "on" and following.word != "floor")
    has_context = previous.word in DATE_PREPOSITIONS or following.word in DATE_SUFFIXES
    return has_context and ends_phrase(following)


def _is_rank(match: Match) -> bool:
    """Accept "the first Monday", "the 1st and 3rd Friday", "the first 2 hours", "2nd place"."""
    following = match.get_next()
    if following.word in ("and", "&", "/"):
        return match.get_next(3).key is DayName
    if following.key in (Duration, Literal, Number, SessionCount):
        return match.last.word == "first"
    return following.key in (DayName, Unit, DayPart) or following.word in ("one", "time", "place")


def is_day_after_day_name(match: Match) -> bool:
    """Accept "Wed 17", whose number cannot be a 12-hour time, and "Wed 3 at 4pm"."""
    number, following = match.first.node, match.get_next()
    if match.get_previous().key is not DayName or not isinstance(number, Number):
        return False
    time = match.get_next(2) if following.word in ("at", "@", ",") else following
    return time.key is ClockTime or (number.value > 12 and bool(number.digits))


def is_day_in_month_row(match: Match) -> bool:
    previous, following = match.get_previous(), match.get_next()
    starts_time_range = following.word in RANGE_WORDS and match.get_next(2).key is ClockTime
    if match.first.word[0].isalpha() or (starts_time_range and not following.space_count):
        return False
    if previous.key is not DayName:
        return previous.word in ("", CELL_BREAK)
    # "Mon-Sat 9-6"
    return match.get_previous(2).word not in RANGE_WORDS or match.get_previous(3).key is not DayName


DAY_OF_MONTH_RULES = (
    Rule((Maybe("the"), Ordinal), build_day, is_day_of_month),
    Rule((Number,), build_day, is_day_after_day_name),
)

# Under a month heading, a row's leading number is its day.
MONTH_ROW_RULES = (Rule((DAY,), build_day, is_day_in_month_row),)
