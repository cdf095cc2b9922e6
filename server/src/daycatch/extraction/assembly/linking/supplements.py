"""A mention that has no day or start time, and only adds a detail to the event before it."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.linking.proximity import (
    has_same_subject,
    has_short_subject,
    is_in_same_line,
    is_in_same_paragraph,
    is_in_same_sentence,
    is_near,
    list_new_subject_words,
    list_new_words,
)
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import PERIOD_NOUNS, START_NOUNS


def is_supplement(mention: Mention, candidate: Candidate) -> bool:
    timing = mention.timing
    if timing.reminder_minutes or timing.excluded_dates or mention.line.label:
        return True
    if timing.duration and mention.is_prose and not is_in_same_sentence(mention, candidate):
        return _states_length(mention, candidate)
    if timing.duration and Cue.LENGTH in mention.cues:
        return has_same_subject(mention, candidate)
    if not is_near(mention, candidate):
        return False
    if timing.secondary_time or timing.end_time:
        return _states_arrival_or_end(mention, candidate)
    if timing.week and (mention.description.is_sentence or not is_in_same_line(mention, candidate)):
        return False
    return list_new_words(mention, candidate) <= PERIOD_NOUNS


def _states_length(mention: Mention, candidate: Candidate) -> bool:
    """Accept "It lasts 45 minutes", but not "We hold tables for 15 minutes"."""
    max_subject_word_count = 1 if is_near(mention, candidate) else 0
    if (
        mention.is_past_tense
        or len(list_new_subject_words(mention, candidate)) > max_subject_word_count
    ):
        return False
    if Cue.LENGTH in mention.cues or not mention.description.topic:
        return True
    return Cue.FUTURE in mention.cues and not list_new_words(mention, candidate)


def _states_arrival_or_end(mention: Mention, candidate: Candidate) -> bool:
    if mention.description.specific_nouns - candidate.event_nouns - START_NOUNS:
        return False
    is_other_paragraph = mention.is_prose and not is_in_same_paragraph(mention, candidate)
    if is_other_paragraph and list_new_words(mention, candidate):
        return False
    if mention.timing.secondary_time:
        return True
    lacks_end = candidate.timing.has_time and not candidate.timing.has_time_range
    return lacks_end and has_short_subject(mention, candidate)
