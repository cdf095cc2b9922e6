"""Tests that the linking rules share: is a mention near a candidate, and about it?"""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, LOGISTICS_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.words import to_singular

MAX_LINE_DISTANCE = 4
MAX_SENTENCE_DISTANCE = 3


def is_in_same_sentence(mention: Mention, candidate: Candidate) -> bool:
    return mention.sentence_index == candidate.last.sentence_index


def is_in_same_line(mention: Mention, candidate: Candidate) -> bool:
    return mention.line is candidate.last.line


def is_in_same_paragraph(mention: Mention, candidate: Candidate) -> bool:
    return mention.shares_paragraph_with(candidate.last)


def is_near(mention: Mention, candidate: Candidate) -> bool:
    """A flyer may put each field in its own paragraph, but prose keeps them together."""
    if mention.line.is_message or mention.line.label in (Label.WHEN, Label.END):
        return True
    if mention.is_prose or is_in_same_line(mention, candidate):
        max_distance = MAX_SENTENCE_DISTANCE if is_in_same_paragraph(mention, candidate) else 1
        return mention.sentence_index - candidate.last.sentence_index <= max_distance
    is_in_block = is_in_same_paragraph(mention, candidate) or mention.line.starts_paragraph
    return is_in_block and mention.line_index - candidate.last.line_index <= MAX_LINE_DISTANCE


def has_same_subject(mention: Mention, candidate: Candidate) -> bool:
    """Whether nothing in `mention` names an event other than `candidate`."""
    description = mention.description
    if not description.names_event or not candidate.names_event:
        return True
    if description.event_nouns - GENERIC_EVENT_NOUNS - candidate.event_nouns:
        return False
    if description.event_nouns:
        return description.is_sentence or not list_new_words(mention, candidate)
    is_new_row = mention.timing.has_day and not is_in_same_line(mention, candidate)
    return not is_new_row or mention.line.is_message or bool(description.topic & candidate.topic)


def list_new_words(mention: Mention, candidate: Candidate) -> frozenset[str]:
    """Return the topic words of `mention` that say something new about `candidate`."""
    return mention.description.topic - candidate.topic - GENERIC_EVENT_NOUNS - LOGISTICS_WORDS


def list_new_subject_words(mention: Mention, candidate: Candidate) -> frozenset[str]:
    """Return the new words before the first date or time: a sentence names its subject there."""
    subject = mention.tokens[: min(mention.anchor_indexes, default=None)]
    return list_new_words(mention, candidate) & {to_singular(token.word) for token in subject}


def has_short_subject(mention: Mention, candidate: Candidate) -> bool:
    """Whether the sentence is about "it", "the bus" or "our shift" rather than a new topic."""
    return len(list_new_subject_words(mention, candidate)) <= 1


def is_agenda_row(mention: Mention) -> bool:
    """Whether `mention` starts with its time, as "9-10 Crafts" does but "2 x Adult" does not."""
    return 0 in mention.anchor_indexes and not mention.tokens[0].word.isdigit()
