"""A mention that calls off the event before it, or puts its time in doubt."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.linking.proximity import (
    has_same_subject,
    is_in_same_line,
    is_in_same_paragraph,
    is_in_same_sentence,
    is_near,
    list_new_words,
)
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS
from daycatch.extraction.lexicon.grammar import REASON_WORDS
from daycatch.extraction.tokens import find_word, has_word, join_words


def apply_cancellation(mention: Mention, candidate: Candidate) -> bool:
    """Read an "it's cancelled" that has no date of its own."""
    timing = mention.timing
    if timing.week or (timing.has_day and not timing.is_on_previous_date):
        return False
    if Cue.NO_EVENT in mention.cues or Cue.CLOSURE in candidate.cues or candidate.timing.repeat:
        # "I'm away Oct 15, so no lesson"
        is_cancelled = is_in_same_sentence(mention, candidate) and not candidate.event_nouns
    else:
        is_cancelled = _cancels_candidate(mention, candidate)
    candidate.is_cancelled = candidate.is_cancelled or is_cancelled
    return is_cancelled


def apply_decline(mention: Mention, candidate: Candidate) -> bool:
    """Read "can't do Tuesday" and "we have piano Tuesday" as replies, not as events."""
    is_decline = Cue.DECLINE in mention.cues or _is_other_commitment(mention, candidate)
    if not is_decline or mention.is_cancellation or not is_near(mention, candidate):
        return False
    candidate.is_declined = candidate.last.is_question and not is_in_same_line(mention, candidate)
    candidate.assumptions.add(Assumption.TENTATIVE)
    return True


def apply_alternative(mention: Mention, candidate: Candidate) -> bool:
    """Keep the first choice of "Tuesday or Wednesday"; "no class May 3 or 10" cancels both."""
    if mention.tokens[0].word != "or" or not is_in_same_sentence(mention, candidate):
        return False
    if candidate.is_cancelled or Cue.CLOSURE in candidate.cues:
        dates = candidate.timing.dates + mention.timing.dates
        candidate.timing = candidate.timing._replace(dates=dates)
    else:
        candidate.assumptions.add(Assumption.TENTATIVE)
    return True


def _cancels_candidate(mention: Mention, candidate: Candidate) -> bool:
    """Accept "It has been cancelled" and "CANCELLED due to rain", but not "Rainout line"."""
    if not is_near(mention, candidate) or not has_same_subject(mention, candidate):
        return False
    description = mention.description
    if "last year" in join_words(mention.tokens):
        return False
    is_title_line = (
        not candidate.names_event and not candidate.timing.has_time and not mention.is_prose
    )
    if is_title_line or mention.line.is_message or description.event_nouns & candidate.event_nouns:
        return True
    statement = mention.tokens[: find_word(mention.tokens, REASON_WORDS)]
    has_other_subject = has_word(statement, list_new_words(mention, candidate))
    is_in_block = is_in_same_paragraph(mention, candidate) or not candidate.last.is_prose
    return is_in_block and (not has_other_subject or is_in_same_sentence(mention, candidate))


def _is_other_commitment(mention: Mention, candidate: Candidate) -> bool:
    weekdays = [
        {span.first.weekday for span in item.dates} for item in (mention.timing, candidate.timing)
    ]
    if Cue.COMMITMENT not in mention.cues or mention.is_question or weekdays[0] - weekdays[1]:
        return False
    is_answer = candidate.last.is_question and not is_in_same_line(mention, candidate)
    other_nouns = mention.description.event_nouns - candidate.event_nouns - GENERIC_EVENT_NOUNS
    # "We have an opening on Tuesday" offers the day.
    return bool(other_nouns - {"opening"}) and is_answer
