"""Decides whether a candidate is an event, or a date that the text only mentions."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.linking.non_events import is_incidental_text, is_non_event
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import ANNOUNCING_WORDS, RANGE_WORDS
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import get_token, has_word

MAX_NOTE_LINE_COUNT = 3
MAX_NOTE_TOKEN_COUNT = 24
ANNOUNCEMENT_DISTANCE = 4
MIN_NUMBER_SHARE = 1 / 12
EVENT_CUES = frozenset({Cue.DEADLINE, Cue.CLOSURE, Cue.MOVE, Cue.NO_TIME})
_UNTIL_WORDS = RANGE_WORDS - {"-", "to"}


def split_by_plausibility(
    candidates: list[Candidate], lines: list[Line]
) -> tuple[list[Candidate], list[Candidate]]:
    """Return the candidates that are events, and the others."""
    token_count = sum(len(line.tokens) for line in lines)
    is_note = len(lines) <= MAX_NOTE_LINE_COUNT and token_count <= MAX_NOTE_TOKEN_COUNT
    has_dated_event = any(candidate.timing.has_calendar_date for candidate in candidates)
    events: list[Candidate] = []
    rejected: list[Candidate] = []
    for candidate in candidates:
        is_excluded = is_non_event(candidate) or (has_dated_event and is_incidental_text(candidate))
        is_event = not is_excluded and _has_enough_evidence(candidate, is_note=is_note)
        (events if is_event or candidate.is_cancelled else rejected).append(candidate)
    return events, rejected


def _has_enough_evidence(candidate: Candidate, *, is_note: bool) -> bool:
    """A short note needs less evidence, since the user wrote it to get an event."""
    timing = candidate.timing
    if timing.delay:
        return (is_note or candidate.first.line.is_message) and not candidate.is_deadline
    if timing.has_day or (timing.former_dates and timing.has_time):
        is_definite = timing.has_definite_time or any(
            date.is_definite for date in timing.list_dates()
        )
        return is_definite or _is_plausible_with_vague_date(candidate, is_note=is_note)
    # "School ends June 10", but not "Returns accepted through April 3"
    if timing.last_date and not timing.repeat:
        return bool(candidate.event_nouns) or not has_word(candidate.first.tokens, _UNTIL_WORDS)
    return _is_plausible_without_day(candidate, is_note=is_note)


def _is_plausible_with_vague_date(candidate: Candidate, *, is_note: bool) -> bool:
    """Judge a candidate whose date is only "Friday", "3/4" or "the 5th"."""
    timing, mention = candidate.timing, candidate.first
    if candidate.event_nouns or candidate.cues & EVENT_CUES:
        return True
    if mention.line.is_heading and timing.has_only_weekdays and not timing.time:
        return False
    if timing.has_calendar_date and _is_among_numbers(mention.line):
        return False
    has_venue = is_note and has_word(mention.tokens, {"at"})
    if not candidate.topic and not has_venue:
        return timing.has_time_range or (
            timing.has_calendar_date and not mention.description.is_sentence
        )
    if timing.time:
        return True
    if mention.description.is_sentence:
        return len(candidate.mentions) > 1 or _is_announcement(mention)
    return is_note or _is_entry(mention)


def _is_plausible_without_day(candidate: Candidate, *, is_note: bool) -> bool:
    timing = candidate.timing
    if Cue.MOVE in candidate.cues:
        return timing.has_definite_time
    if candidate.first.is_past_tense or not candidate.names_event:
        return False
    is_bounded = any([timing.period, timing.last_date, timing.week])
    return is_bounded if timing.repeat and is_bounded else is_note and timing.has_definite_time


def _is_among_numbers(line: Line) -> bool:
    """In a line of sizes, scores or measures, "3/4" is one more of them."""
    return not line.is_row and line.number_count >= max(2, MIN_NUMBER_SHARE * len(line.tokens))


def _is_entry(mention: Mention) -> bool:
    """Whether `mention` is a row, or a short line that starts or ends with its date."""
    previous = get_token(mention.tokens, min(mention.anchor_indexes, default=0) - 1)
    following = get_token(mention.tokens, max(mention.anchor_indexes, default=0) + 1)
    has_date_at_edge = previous.is_punctuation or following.is_punctuation
    return mention.line.is_row or (has_date_at_edge and not mention.is_prose)


def _is_announcement(mention: Mention) -> bool:
    """Whether the sentence has the form of "X is on Friday" or "On Friday we have X"."""
    index = mention.anchors[0].token_index
    nearby = mention.tokens[max(index - ANNOUNCEMENT_DISTANCE, 0) : index + ANNOUNCEMENT_DISTANCE]
    is_request = mention.tokens[0].word in ("remind", "please")
    return not mention.is_question and (is_request or has_word(nearby, ANNOUNCING_WORDS))
