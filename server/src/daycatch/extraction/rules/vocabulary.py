"""Turns lexicon phrases into nodes."""

from daycatch.extraction.lexicon import dates, numbers, times
from daycatch.extraction.lexicon.events import STAGE_WORDS
from daycatch.extraction.lexicon.grammar import HONORIFICS
from daycatch.extraction.rules.engine import Match, build_phrase_rules
from daycatch.extraction.words import is_date_word, is_topic_word

# "Dr Friday" and "coach Monday" are appointments, unlike "Mrs Friday".
SURNAME_PREFIXES = (HONORIFICS - {"dr", "coach", "principal"}) | {"named"}


def is_not_surname(match: Match) -> bool:
    return match.get_previous().word not in SURNAME_PREFIXES


def is_remark_on_date(match: Match) -> bool:
    """Accept "March 9, a Tuesday.", but not "in two weeks on a Tuesday."."""
    is_remark = match.get_previous().word == "a" and match.get_next().is_punctuation
    return is_remark and match.get_previous(3).word not in ("week", "weeks", "time")


def is_day_name(match: Match) -> bool:
    if not is_not_surname(match):
        return False
    if match.first.word not in dates.AMBIGUOUS_DAY_NAMES:
        return not is_remark_on_date(match)
    if match.get_previous().word.isdigit() and not match.first.space_count:
        return False
    if match.get_next().word == "on" and is_date_word(match.get_next(2)):
        return False
    if match.get_next().node is not None:
        return True
    return (
        match.get_previous().word not in dates.NON_DATE_PREFIXES
        and match.get_next().word not in dates.NON_DATE_SUFFIXES
    )


def is_zone_name(match: Match) -> bool:
    following = match.get_next()
    if match.last.word not in times.AMBIGUOUS_ZONES or following.space_count > 1:
        return True
    is_zone_suffix = following.word in ("standard", "daylight") or following.word in STAGE_WORDS
    return is_zone_suffix or is_date_word(following) or not is_topic_word(following)


VOCABULARY_RULES = (
    *build_phrase_rules(dates.MONTHS),
    *build_phrase_rules(dates.DAY_NAMES, is_day_name),
    *build_phrase_rules(dates.RELATIVE_DAYS),
    *build_phrase_rules(dates.WEEKS, lambda match: match.get_next().word != "of"),
    *build_phrase_rules(dates.WEEKENDS),
    *build_phrase_rules(dates.HOLIDAYS),
    *build_phrase_rules(numbers.NUMBER_WORDS),
    *build_phrase_rules(numbers.ORDINAL_WORDS),
    *build_phrase_rules(times.MERIDIEMS, lambda match: match.get_previous().word != "i"),
    *build_phrase_rules(times.NAMED_TIMES, is_not_surname),
    *build_phrase_rules(times.DAY_PARTS),
    *build_phrase_rules(times.UNITS),
    *build_phrase_rules(times.NAMED_DURATIONS),
    *build_phrase_rules(times.NAMED_REPEATS),
    *build_phrase_rules(times.ZONES, is_zone_name),
)
