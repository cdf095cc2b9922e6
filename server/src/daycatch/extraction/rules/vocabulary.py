"""Turns lexicon phrases into nodes."""

from daycatch.extraction.lexicon import dates, numbers, times
from daycatch.extraction.lexicon.events import STAGE_WORDS
from daycatch.extraction.lexicon.grammar import HONORIFICS, NON_TOPIC_WORDS
from daycatch.extraction.rules.engine import Match, build_phrase_rules


def is_not_surname(match: Match) -> bool:
    return match.get_previous().word not in HONORIFICS - {"dr", "coach", "principal"} | {"named"}


def is_day_name(match: Match) -> bool:
    if not is_not_surname(match):
        return False
    if match.first.word not in dates.AMBIGUOUS_DAY_NAMES:
        return match.get_previous().word != "a" or not match.get_next().is_punctuation
    if match.get_previous().word.isdigit() and not match.first.space_count:
        return False
    if match.get_next().node is not None:
        return True
    return (
        match.get_previous().word not in dates.NON_DATE_PREFIXES
        and match.get_next().word not in dates.NON_DATE_SUFFIXES
    )


def is_zone_name(match: Match) -> bool:
    following = match.get_next()
    return (
        match.last.word not in times.AMBIGUOUS_ZONES
        or not following.word.isalpha()
        or following.space_count > 1
        or following.word in NON_TOPIC_WORDS | STAGE_WORDS
        or following.word in ("standard", "daylight")
        or any(
            following.word in names
            for names in (dates.DAY_NAMES, dates.RELATIVE_DAYS, dates.MONTHS)
        )
    )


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
