"""Finds reasons to doubt one draft that lie outside the resolution of its date and time."""

from datetime import date, timedelta

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import is_roster_heading
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.document import Medium, SourceDocument
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import NUMBERED_EVENT_NOUNS
from daycatch.extraction.nodes import Literal, Month, Number, Ordinal, TimeSpan
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.result import FALLBACK_TITLE
from daycatch.extraction.rules.bare_times import build_possible_time
from daycatch.extraction.scoring.qualifiers import has_unapplied_qualifier
from daycatch.extraction.tokens import get_token, get_word, has_word

MIN_RECOGNITION_SCORES = {Medium.TEXT: 0.9, Medium.IMAGE: 0.9, Medium.SPEECH: 0.8}
MAX_USUAL_DURATION = timedelta(hours=12)
TENTATIVE_CUES = frozenset({Cue.TENTATIVE, Cue.DECLINE, Cue.CONDITION, Cue.CANCEL})


def find_draft_assumptions(draft: Draft, document: SourceDocument, today: date) -> set[Assumption]:
    candidate, timing = draft.candidate, draft.candidate.timing
    checks = {
        Assumption.BARE_NUMBER_AS_TIME: timing.has_bare_time and not timing.has_time_range,
        Assumption.BARE_RANGE_AS_TIME: timing.has_bare_time and timing.has_time_range,
        Assumption.UNUSUAL_TIME: _has_unusual_time(draft),
        Assumption.TIME_POSSIBLY_MISSED: _lacks_start_time(candidate),
        Assumption.RECURRENCE_UNSUPPORTED: candidate.is_ongoing_move,
        Assumption.ROSTER_ROW: _is_roster_row(candidate),
        Assumption.UNAPPLIED_QUALIFIER: has_unapplied_qualifier(candidate),
        Assumption.TENTATIVE: not TENTATIVE_CUES.isdisjoint(candidate.cues),
        Assumption.POSSIBLY_PAST: _may_be_past(draft, today),
        Assumption.TITLE_UNCERTAIN: _is_unnamed(candidate),
        Assumption.UNPARSED_DATE_TEXT: any(map(_has_unparsed_number, candidate.mentions)),
        Assumption.LOW_RECOGNITION_SCORE: _is_poorly_recognized(candidate, document),
    }
    return {assumption for assumption, applies in checks.items() if applies}


def _has_unusual_time(draft: Draft) -> bool:
    span = draft.schedule.span
    is_unusual = span.duration > MAX_USUAL_DURATION or "noschool" in draft.candidate.event_nouns
    return is_unusual and not span.all_day


def _lacks_start_time(candidate: Candidate) -> bool:
    """Accept "Friday until 5", and a "same time" that refers to no time in the text."""
    timing = candidate.timing
    if timing.time or timing.secondary_time or timing.delay:
        return False
    has_only_end = timing.end_time is not None and timing.end_time.end is None
    return has_only_end or Cue.SAME_TIME in candidate.cues


def _is_roster_row(candidate: Candidate) -> bool:
    return not candidate.event_nouns and any(map(is_roster_heading, candidate.context))


def _may_be_past(draft: Draft, today: date) -> bool:
    """A date without a time that is today or earlier more often reports than announces."""
    candidate, schedule = draft.candidate, draft.schedule
    is_certain = candidate.timing.has_calendar_date or has_word(candidate.first.tokens, {"will"})
    if Cue.PAST in candidate.first.cues and not is_certain:
        return True
    is_one_day = schedule.span.all_day and schedule.recurrence is None
    return is_one_day and schedule.local_start.date() <= today


def _is_unnamed(candidate: Candidate) -> bool:
    """Whether nothing but a date suggests an event."""
    is_negated = candidate.title.lower().startswith("no ") and Cue.CLOSURE not in candidate.cues
    if candidate.title == FALLBACK_TITLE or is_negated:
        return True
    if candidate.timing.has_time or candidate.event_nouns or candidate.is_deadline_or_closure:
        return False
    mention, line = candidate.first, candidate.first.line
    if mention.is_prose or line.is_message:
        return True
    is_vague = not any(item.is_definite for item in candidate.timing.list_dates())
    return is_vague and line.number_count > 0 and not line.is_row


def _has_unparsed_number(mention: Mention) -> bool:
    """Whether a number or month that no rule used may belong to a date or time."""
    tokens = mention.tokens
    for index in mention.anchor_indexes:
        is_followed = get_token(tokens, index + 1).key in (Number, Ordinal, Month)
        if is_followed and not get_word(tokens, index + 2).isalpha():
            return True
        if get_token(tokens, index - 1).key in (Ordinal, Month):
            return True
    # "25:00"
    if any(token.key is Literal and ":" in token.word for token in tokens):
        return True
    if any(
        token.key is TimeSpan and index not in mention.anchor_indexes
        for index, token in enumerate(tokens)
    ):
        return not mention.line.is_row
    # "thursday bunco 7"
    last, previous_word = tokens[-1].node, get_word(tokens, len(tokens) - 2)
    is_count = previous_word in NUMBERED_EVENT_NOUNS or previous_word in ("for", "of")
    is_hour = isinstance(last, Number) and build_possible_time(last) is not None
    return is_hour and not is_count and not mention.line.is_row


def _is_poorly_recognized(candidate: Candidate, document: SourceDocument) -> bool:
    min_score, date_ranges = MIN_RECOGNITION_SCORES[document.medium], candidate.date_ranges
    return any(
        scored.text_range.start < date_range.end and date_range.start < scored.text_range.end
        for scored in document.scored_ranges
        if scored.recognition_score < min_score
        for date_range in date_ranges
    )
