"""Finds the mentions that give opening hours, which are not events."""

from itertools import groupby

from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.tokens import get_word

PERIOD_DISTANCE = 2
# Event nouns and topic words that are also part of opening hours.
HOURS_WORDS = frozenset({"closed", "open", "call", "service", "appointment"})


def find_opening_hours(mentions: list[Mention]) -> set[Mention]:
    """Include the rows under a heading such as "Pool hours"."""
    has_single_date = any(map(_has_single_date, mentions))
    found: set[Mention] = set()
    is_hours = False
    for _, group in groupby(mentions, lambda mention: mention.sentence_index):
        sentence = list(group)
        is_row = is_hours and all(map(_is_hours_row, sentence))
        is_hours = is_row or _introduces_hours(sentence, mentions, has_single_date=has_single_date)
        if is_hours:
            found.update(item for item in sentence if item.anchors and not _is_event(item))
    return found


def _has_single_date(mention: Mention) -> bool:
    timing = mention.timing
    return bool(timing.dates) and timing.has_calendar_date and not timing.has_calendar_range


def _introduces_hours(
    sentence: list[Mention], mentions: list[Mention], *, has_single_date: bool
) -> bool:
    """A bare "Mon-Fri 9-5" is a signature, unless it gives the hours of "June 7-18" beside it."""
    first = sentence[0]
    if has_single_date and _is_bare_weekday_range(first) and not _is_beside_period(first, mentions):
        return True
    is_camp_field = first.tokens[0].word in ("hours", "camp") and _is_beside_period(first, mentions)
    return any(map(_has_hours_cue, sentence)) and not is_camp_field


def _has_hours_cue(mention: Mention) -> bool:
    if Cue.OPENING_HOURS in mention.cues:
        return not mention.is_question
    previous_words = [get_word(mention.tokens, item.token_index - 1) for item in mention.anchors]
    is_open = "open" in previous_words or (
        "opens" in previous_words and bool(mention.timing.repeat)
    )
    return is_open and Cue.SECONDARY not in mention.cues


def _is_bare_weekday_range(mention: Mention) -> bool:
    repeat = mention.timing.repeat
    has_hours = repeat is not None and repeat.is_range and mention.timing.time is not None
    return has_hours and mention.description.event_nouns <= HOURS_WORDS


def _is_beside_period(mention: Mention, mentions: list[Mention]) -> bool:
    neighbors = mentions[max(mention.index - PERIOD_DISTANCE, 0) : mention.index + PERIOD_DISTANCE]
    return any(neighbor.timing.has_bounds for neighbor in neighbors)


def _is_hours_row(mention: Mention) -> bool:
    return bool(mention.anchors) and mention.description.topic <= HOURS_WORDS


def _is_event(mention: Mention) -> bool:
    """Among opening hours, "closed May 31" and "flu clinic Saturday" are still events."""
    timing = mention.timing
    if any(date.month for date in timing.list_dates()):
        return True
    has_start_only = timing.time is not None and not timing.has_time_range
    return bool(timing.dates) and (
        has_start_only or bool(mention.description.specific_nouns - HOURS_WORDS)
    )
