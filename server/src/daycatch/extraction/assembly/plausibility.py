"""Decides whether a candidate is an event, or a date that the text only mentions."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.lexicon.cues import Cue

MAX_NOTE_TOKEN_COUNT = 24


def is_plausible(candidate: Candidate, *, document_token_count: int) -> bool:
    timing, mention = candidate.timing, candidate.first
    is_note = document_token_count <= MAX_NOTE_TOKEN_COUNT
    has_definite_time = timing.has_time and not (timing.time and timing.time.is_bare)
    if candidate.is_cancelled:
        return True
    if Cue.CONDITION in mention.cues and not (has_definite_time and candidate.event_nouns):
        return False
    if not (timing.has_day or timing.last_date or timing.former_dates):
        is_named = bool(candidate.event_nouns) or (candidate.names_event and is_note)
        is_upcoming = Cue.PAST not in candidate.cues or Cue.MOVE in candidate.cues
        if timing.repeat:
            return (
                is_named
                and is_upcoming
                and (is_note or bool(has_definite_time and timing.period))
                and bool(has_definite_time or timing.period)
            )
        return (
            has_definite_time
            and is_named
            and is_upcoming
            and (is_note or Cue.MOVE in candidate.cues)
        )
    if has_definite_time or _has_definite_date(candidate) or candidate.event_nouns:
        return True
    if candidate.cues & {Cue.DEADLINE, Cue.CLOSURE, Cue.MOVE, Cue.NO_TIME}:
        return True
    if mention.description.is_sentence:
        return (
            bool(candidate.topic)
            and not mention.is_question
            and (is_note or _is_announced(candidate))
        )
    is_row = mention.anchors[0].token_index == 0 or mention.line.is_row or bool(mention.line.label)
    return (bool(candidate.topic) or timing.has_calendar_date) and (
        is_note or is_row or timing.has_calendar_date or bool(timing.time)
    )


def _has_definite_date(candidate: Candidate) -> bool:
    """Whether a date has a month name, a year or a weekday, unlike "3/4" and "the 5th"."""
    timing = candidate.timing
    dates = [timing.first_date, timing.last_date, *(span.first for span in timing.dates)]
    return any(
        date.month and (not date.is_numeric or date.year or date.weekday is not None)
        for date in dates
        if date
    )


def _is_announced(candidate: Candidate) -> bool:
    """Whether the sentence has the form of "X is on Friday" or "On Friday we have X"."""
    mention = candidate.first
    index = mention.anchors[0].token_index
    words = {token.word for token in mention.tokens[max(index - 3, 0) : index + 4]}
    return bool(words & {"is", "are", "have", "has", "will"}) or (
        candidate.timing.has_calendar_date and bool(words & {"on", "by"})
    )
