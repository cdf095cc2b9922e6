"""Reads the words around a candidate that help to resolve its date and time."""

from itertools import pairwise

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.times import (
    DAY_PARTS,
    EVENING_EVENTS,
    MERIDIEM_CONTEXT,
    MORNING_WORD_PAIRS,
    TRAVEL_EVENTS,
)
from daycatch.extraction.nodes import Meridiem, Number, TimeSpan
from daycatch.extraction.resolution.times import MeridiemHints
from daycatch.extraction.resolution.upcoming import SUPPORTED_YEARS
from daycatch.extraction.tokens import Tokens, get_word
from daycatch.extraction.words import is_sentence

MAX_CORRECTION_HOURS = 2


def read_meridiem_hints(candidate: Candidate) -> MeridiemHints:
    mentions = candidate.mentions + ([] if candidate.specific_nouns else candidate.context[::-1])
    words = [word for item in mentions for token in item.tokens for word in token.word.split()]
    words = [word for previous, word in pairwise(["", *words]) if previous != "good"]
    spans = [*candidate.timing.dates, *candidate.timing.former_dates]
    meridiems = [
        *(span.first.meridiem for span in spans if span.first.meridiem),
        *(DAY_PARTS[word].meridiem for word in words[1:] if word in DAY_PARTS and word != "eve"),
        *(MERIDIEM_CONTEXT[word] for word in words if word in MERIDIEM_CONTEXT),
        *(Meridiem.AM for pair in pairwise(words) if pair in MORNING_WORD_PAIRS),
        *_list_replaced_meridiems(candidate),
    ]
    return MeridiemHints(
        stated=next(iter(meridiems), None),
        is_evening_event=not EVENING_EVENTS.isdisjoint(words),
        is_travel=not TRAVEL_EVENTS.isdisjoint(words),
    )


def is_past_tense(candidate: Candidate) -> bool:
    dated = [mention for mention in candidate.mentions if mention.timing.has_day]
    return bool(dated) and dated[-1].is_past_tense and Cue.MOVE not in candidate.cues


def read_heading_years(mentions: list[Mention]) -> tuple[int, ...]:
    """Return the year of the nearest heading that has one, or both years of "2027-28"."""
    for mention in reversed(mentions):
        if (years := _read_years(mention.tokens)) and not is_sentence(mention.tokens):
            return years
    return ()


def _read_years(tokens: Tokens) -> tuple[int, ...]:
    for index, token in enumerate(tokens):
        if isinstance(token.node, Number) and token.node.value in SUPPORTED_YEARS:
            year = token.node.value
            is_season = get_word(tokens, index + 2) in (str(year + 1), str(year + 1)[2:])
            return (year, year + 1) if is_season else (year,)
    return ()


def _list_replaced_meridiems(candidate: Candidate) -> list[Meridiem]:
    """In "6:30pm, sorry, 7", the new time is in the same half of the day as the one it replaces."""
    time = candidate.timing.time
    nodes = [anchor.node for mention in candidate.mentions for anchor in mention.anchors]
    starts = [node.start for node in nodes if isinstance(node, TimeSpan)]
    return [
        start.meridiem
        for start in starts
        if time and start.meridiem
        if abs(start.hour % 12 - time.start.hour % 12) <= MAX_CORRECTION_HOURS
    ]
