"""Finds reasons to doubt a draft that lie outside the resolution of its date and time."""

from datetime import timedelta

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.document import Medium, SourceDocument
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import FOREIGN_WORDS, FUNCTION_WORDS
from daycatch.extraction.nodes import Month, Number, Ordinal
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.resolution.resolver import Resolution
from daycatch.extraction.result import FALLBACK_TITLE
from daycatch.extraction.rules.bare_times import build_possible_time
from daycatch.extraction.tokens import Tokens, get_token

MIN_RECOGNITION_SCORES = {Medium.TEXT: 0.9, Medium.IMAGE: 0.9, Medium.SPEECH: 0.8}
MAX_USUAL_DURATION = timedelta(hours=12)
MIN_FOREIGN_WORD_COUNT = 2
LAST_LATIN_LETTER = "\u024f"


def find_document_doubts(
    tokens: Tokens, rejected: list[Candidate], resolutions: list[Resolution]
) -> set[Assumption]:
    """Return the assumptions that apply to every draft, because an event may be missing."""
    has_invalid_date = any(len(item.ranges) < len(item.timing.dates) for item in resolutions)
    checks = {
        Assumption.NOT_ENGLISH: _is_foreign(tokens),
        Assumption.PIECED_FROM_CONVERSATION: _count_dated_messages(resolutions) > 1,
        Assumption.UNPARSED_DATE_TEXT: has_invalid_date or any(map(_may_be_event, rejected)),
    }
    return {assumption for assumption, applies in checks.items() if applies}


def find_draft_doubts(draft: Draft, document: SourceDocument) -> set[Assumption]:
    candidate, span = draft.candidate, draft.schedule.span
    time = candidate.timing.time
    checks = {
        Assumption.BARE_NUMBER_AS_TIME: time is not None and time.is_bare,
        Assumption.UNUSUAL_TIME: not span.all_day and span.duration > MAX_USUAL_DURATION,
        Assumption.TENTATIVE: bool(
            candidate.cues & {Cue.TENTATIVE, Cue.DECLINE, Cue.CONDITION, Cue.CANCEL}
        ),
        Assumption.PAST_TENSE: Cue.PAST in candidate.first.cues
        and not candidate.timing.has_calendar_date,
        Assumption.TITLE_UNCERTAIN: _is_unnamed(candidate),
        Assumption.UNPARSED_DATE_TEXT: _has_unparsed_neighbor(candidate)
        or (span.all_day and _ends_with_possible_hour(candidate)),
        Assumption.LOW_RECOGNITION_SCORE: _is_poorly_recognized(candidate, document),
    }
    return {assumption for assumption, applies in checks.items() if applies}


def _count_dated_messages(resolutions: list[Resolution]) -> int:
    mentions = [mention for item in resolutions for mention in item.candidate.mentions]
    is_conversation = any(mention.line.is_message or mention.is_question for mention in mentions)
    return len({mention.line_index for mention in mentions}) if is_conversation else 0


def _is_foreign(tokens: Tokens) -> bool:
    words = [token.word for token in tokens if token.word.isalpha()]
    foreign_count = sum(word in FOREIGN_WORDS or word[0] > LAST_LATIN_LETTER for word in words)
    english_count = sum(word in FUNCTION_WORDS and len(word) > 1 for word in words)
    return foreign_count >= MIN_FOREIGN_WORD_COUNT and foreign_count > english_count


def _may_be_event(candidate: Candidate) -> bool:
    timing = candidate.timing
    if Cue.PAST in candidate.cues:
        return False
    return (timing.has_day and bool(candidate.topic)) or bool(
        timing.time and not timing.time.is_bare
    )


def _is_unnamed(candidate: Candidate) -> bool:
    is_casual = (
        candidate.first.is_prose or candidate.first.line.is_message
    ) and not candidate.timing.has_time
    is_unspecific = not candidate.event_nouns and not candidate.cues & {Cue.DEADLINE, Cue.CLOSURE}
    return candidate.title == FALLBACK_TITLE or (is_casual and is_unspecific)


def _has_unparsed_neighbor(candidate: Candidate) -> bool:
    """Whether a number or month that no rule used touches one of the candidate's dates or times."""
    for mention in candidate.mentions:
        for anchor in mention.anchors:
            previous = get_token(mention.tokens, anchor.token_index - 1)
            following = get_token(mention.tokens, anchor.token_index + 1)
            is_followed = (
                following.key in (Number, Ordinal, Month)
                and not get_token(mention.tokens, anchor.token_index + 2).word.isalpha()
            )
            if is_followed or previous.key in (Ordinal, Month):
                return True
    return False


def _ends_with_possible_hour(candidate: Candidate) -> bool:
    """Whether the 7 of "thursday bunco 7" may be a time."""
    node = candidate.first.tokens[-1].node
    return isinstance(node, Number) and build_possible_time(node) is not None


def _is_poorly_recognized(candidate: Candidate, document: SourceDocument) -> bool:
    min_score = MIN_RECOGNITION_SCORES[document.medium]
    doubtful = [
        item.text_range for item in document.scored_ranges if item.recognition_score < min_score
    ]
    return any(
        text_range.start < date_range.end and date_range.start < text_range.end
        for date_range in (candidate.date_ranges if doubtful else ())
        for text_range in doubtful
    )
