"""Decides whether a candidate is an event, or a date that the text only mentions."""

from itertools import pairwise

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import ANNOUNCING_WORDS, RANGE_WORDS
from daycatch.extraction.lexicon.labels import FREE_DAY_WORDS
from daycatch.extraction.segmentation.line import Line

MAX_NOTE_LINE_COUNT = 3
MAX_NOTE_TOKEN_COUNT = 24
ANNOUNCEMENT_DISTANCE = 4
NUMBER_DENSITY = 12
EVENT_CUES = frozenset({Cue.DEADLINE, Cue.CLOSURE, Cue.MOVE, Cue.NO_TIME})


def find_empty_days(mentions: list[Mention]) -> list[Mention]:
    """Return the day numbers of a month grid that have no entry under them."""
    is_day = [
        bool(mention.line.heading_month and mention.timing.dates)
        and len(mention.line.tokens) == 1
        and mention.timing.dates[0].first.month is None
        and len(mention.timing.dates) == 1
        for mention in mentions
    ]
    pairs = zip(mentions, pairwise([*is_day, True]), strict=True)
    return [mention for mention, (is_own_day, is_next_day) in pairs if is_own_day and is_next_day]


def split_by_plausibility(
    candidates: list[Candidate], lines: list[Line]
) -> tuple[list[Candidate], list[Candidate]]:
    """Return the candidates that are events, and the others."""
    token_count = sum(len(line.tokens) for line in lines)
    is_note = len(lines) <= MAX_NOTE_LINE_COUNT and token_count <= MAX_NOTE_TOKEN_COUNT
    has_dated_event = any(item.timing.has_calendar_date for item in candidates)
    events: list[Candidate] = []
    rejected: list[Candidate] = []
    for candidate in candidates:
        is_event = _is_plausible(candidate, is_note=is_note) and not (
            has_dated_event and _is_small_print(candidate)
        )
        (events if is_event else rejected).append(candidate)
    return events, rejected


def _is_small_print(candidate: Candidate) -> bool:
    """Beside a dated event, "parking is free on Sundays" and "sign up today" are not events."""
    timing = candidate.timing
    if timing.has_calendar_date or candidate.is_cancelled or Cue.MOVE in candidate.cues:
        return False
    if timing.repeat:
        return not timing.period and (
            Cue.CLOSURE in candidate.cues
            or (
                candidate.first.is_prose
                and not candidate.event_nouns
                and not (timing.time and timing.time.end)
            )
        )
    if not timing.list_dates():
        return candidate.first.is_prose or not timing.delay
    is_today = timing.list_dates()[0].day_offset == 0 and not timing.has_time
    return is_today and candidate.first.tokens[-1].word in ".!" and not candidate.cues & EVENT_CUES


def _is_plausible(candidate: Candidate, *, is_note: bool) -> bool:
    """A short note needs less evidence, since the user wrote it to get an event."""
    timing = candidate.timing

    if candidate.is_cancelled:
        return True
    if Cue.CONDITION in candidate.first.cues and not (
        timing.has_definite_time and candidate.event_nouns
    ):
        return False
    if Cue.CONTINGENCY in candidate.first.cues or _is_free_day(candidate):
        return False
    if timing.delay:
        return (is_note or candidate.first.line.is_message) and Cue.DEADLINE not in candidate.cues
    if timing.has_day or (timing.former_dates and timing.has_time):
        return _is_plausible_with_day(candidate, is_note=is_note)
    if timing.last_date and not timing.repeat:
        return _is_plausible_ending(candidate)
    return _is_plausible_without_day(candidate, is_note=is_note)


def _is_plausible_with_day(candidate: Candidate, *, is_note: bool) -> bool:
    timing, mention = candidate.timing, candidate.first
    if timing.repeat and (mention.is_past_tense or _is_habit(candidate)):
        return False
    if timing.has_definite_time or _has_definite_date(candidate):
        return True
    if any(date.is_relative_to_previous and date.day_offset == 0 for date in timing.list_dates()):
        return False
    if candidate.event_nouns or candidate.cues & EVENT_CUES:
        return True
    if timing.has_calendar_date and _is_among_numbers(mention):
        return False
    if not candidate.topic and not (
        is_note and any(token.word == "at" for token in mention.tokens)
    ):
        return (timing.has_calendar_date and not mention.description.is_sentence) or bool(
            timing.time and timing.time.end
        )
    if mention.description.is_sentence:
        return (
            bool(timing.time)
            or (not candidate.last.is_question and _is_announced(candidate))
            or len(candidate.mentions) > 1
        )
    return (
        is_note
        or bool(timing.time)
        or mention.line.is_row
        or (not mention.is_prose and _has_date_at_edge(candidate))
    )


def _is_free_day(candidate: Candidate) -> bool:
    """Whether the candidate is a row such as "Wed 3/3 off"."""
    words = [
        token.word for token in candidate.first.tokens if not (token.node or token.is_punctuation)
    ]
    return not candidate.timing.has_time and len(words) == 1 and words[0] in FREE_DAY_WORDS


def _is_habit(candidate: Candidate) -> bool:
    """Whether the candidate is a newsletter's "we have spelling on Fridays"."""
    timing = candidate.timing
    return candidate.first.line.is_paragraph and not (timing.has_time or timing.has_calendar_date)


def _is_plausible_ending(candidate: Candidate) -> bool:
    """Accept "school ends June 10", but not "returns accepted through April 3"."""
    words = {token.word for token in candidate.first.tokens}
    return not words & RANGE_WORDS - {"-", "to"} or bool(candidate.event_nouns)


def _is_plausible_without_day(candidate: Candidate, *, is_note: bool) -> bool:
    timing = candidate.timing
    if Cue.MOVE in candidate.cues:
        return timing.has_definite_time
    if candidate.first.is_past_tense or not candidate.names_event:
        return False
    if timing.repeat and (timing.period or timing.last_date or timing.week):
        return True
    return is_note and timing.has_definite_time


def _has_definite_date(candidate: Candidate) -> bool:
    """Whether a date has a month name, a year or a weekday, unlike "3/4" and "the 5th"."""
    return any(
        date.month and (not date.is_numeric or date.year or date.weekday is not None)
        for date in candidate.timing.list_dates()
    )


def _is_among_numbers(mention: Mention) -> bool:
    """In a line of sizes, scores or measures, "3/4" is one more of them."""
    line = mention.line
    return (
        not line.is_row
        and line.number_count * NUMBER_DENSITY >= len(line.tokens)
        and line.number_count > 1
    )


def _has_date_at_edge(candidate: Candidate) -> bool:
    mention = candidate.first
    indexes = [anchor.token_index for anchor in mention.anchors]
    before, after = mention.tokens[: min(indexes)], mention.tokens[max(indexes) + 1 :]
    return not before or not after or before[-1].is_punctuation or after[0].is_punctuation


def _is_announced(candidate: Candidate) -> bool:
    """Whether the sentence has the form of "X is on Friday" or "On Friday we have X"."""
    mention = candidate.first
    index = mention.anchors[0].token_index
    nearby = mention.tokens[max(index - ANNOUNCEMENT_DISTANCE, 0) : index + ANNOUNCEMENT_DISTANCE]
    return any(token.word in ANNOUNCING_WORDS for token in nearby) or mention.tokens[0].word in (
        "remind",
        "please",
    )
