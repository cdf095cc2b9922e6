"""Finds each candidate's location in its own words or in the text around it."""

from itertools import pairwise

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings
from daycatch.extraction.assembly.details.venue_lines import (
    find_venue_under,
    format_location_line,
    is_venue_line,
)
from daycatch.extraction.assembly.linking.defaults import list_covering_defaults
from daycatch.extraction.assembly.wording.phrases import split_phrases
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, STAGE_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.lexicon.venues import PRACTICE_NOUNS
from daycatch.extraction.tokens import find_word, join_text, list_words
from daycatch.extraction.words import to_singular

MAX_VENUE_LINE_DISTANCE = 3
MAX_PROSE_DISTANCE = 4


def find_own_location(candidate: Candidate) -> str | None:
    for mention in candidate.mentions:
        location = mention.line.location or mention.description.location or _find_origin(mention)
        if location := location or _find_lone_venue(mention, candidate.title):
            return location
    return None


def find_nearby_location(block: Surroundings, title_sources: set[Mention]) -> str | None:
    if block.candidate.is_deadline_or_closure:
        return None
    return (
        _find_labelled_location(block)
        or _find_venue_below(block, title_sources)
        or _find_location_in_prose(block)
        or _find_venue_above(block, title_sources)
    )


def find_shared_location(block: Surroundings, defaults: list[Mention]) -> str | None:
    """Return the venue that a schedule states once for all its rows."""
    candidate = block.candidate
    section = [] if candidate.first.is_prose else block.section
    for mention in list_covering_defaults(candidate, [*defaults, *section]):
        description = mention.description
        if mention.line.label is Label.LOCATION and len(section) > len(block.above):
            return format_location_line(mention)
        if (description.event_nouns or mention in defaults) and description.location:
            return description.location
    return None


def find_letterhead(block: Surroundings, headings: list[Mention]) -> str | None:
    """Return the practice whose name heads an appointment card."""
    if not headings or headings[0].index > 0 or headings[0] not in block.section:
        return None
    tokens = headings[0].tokens
    is_practice = len(tokens) > 1 and tokens[-1].word in PRACTICE_NOUNS
    return join_text(tokens) if is_practice and join_text(tokens) != block.candidate.title else None


def share_locations(candidates: list[Candidate]) -> None:
    """In "Tuesdays at 5 and Saturdays at 9 at the rink", both series are at the rink."""
    for source, target in [*pairwise(candidates), *pairwise(reversed(candidates))]:
        if source.title == target.title and source.first.shares_paragraph_with(target.first):
            target.location = target.location or source.location


def _find_origin(mention: Mention) -> str | None:
    """Return the "Boston" of "Departs Boston 7:05"."""
    if not mention.tokens[0].word.startswith("depart") or not mention.anchors:
        return None
    phrases = split_phrases(mention.tokens, {0, *mention.anchor_indexes})
    words = [
        token for phrase in phrases[:1] for token in phrase.tokens if token.word not in STAGE_WORDS
    ]
    return join_text([token for token in words if token.text[0].isupper()]) or None


def _find_lone_venue(mention: Mention, event_title: str) -> str | None:
    """Return the "Heron Park" of a row that has no other words: "Sat 9/11 9am Heron Park"."""
    name = mention.description.title
    if name is None or name.score >= 0 or mention.description.is_sentence:
        return None
    text = join_text(name.tokens)
    return text if is_venue_name(name.tokens) and text.lower() != event_title.lower() else None


def _find_labelled_location(block: Surroundings) -> str | None:
    first = block.candidate.first
    labelled = [item for item in block.below + block.above if item.line.label is Label.LOCATION]
    in_paragraph = [item for item in labelled if item.shares_paragraph_with(first)]
    elsewhere = [item for item in labelled if block.is_only_event or item.index > first.index]
    return next(map(format_location_line, in_paragraph or elsewhere), None)


def _find_venue_below(block: Surroundings, title_sources: set[Mention]) -> str | None:
    last = block.candidate.last
    lines = [
        mention
        for mention in block.below
        if mention not in title_sources
        if mention.line_index - last.line_index <= MAX_VENUE_LINE_DISTANCE
        if mention.shares_paragraph_with(last) or not last.description.is_sentence
    ]
    return find_venue_under(last, lines)


def _find_location_in_prose(block: Surroundings) -> str | None:
    """Read "We'll be at the playground" in a sentence that names no other event."""
    nearby = [*block.below[:MAX_PROSE_DISTANCE], *block.above[:-MAX_PROSE_DISTANCE:-1]]
    for mention in filter(block.is_in_scope, nearby):
        if _is_about(mention, block.candidate) and (location := mention.description.location):
            return location
    return None


def _is_about(mention: Mention, candidate: Candidate) -> bool:
    description, title_words = mention.description, set(candidate.title.lower().split())
    subject = mention.tokens[: find_word(mention.tokens, {"at", "@", "in"})]
    subject_words = description.topic.intersection(map(to_singular, list_words(subject)))
    other_words = subject_words - candidate.topic - title_words - GENERIC_EVENT_NOUNS
    shares_noun = not description.event_nouns.isdisjoint(candidate.event_nouns | title_words)
    return mention.line.label is None and (shares_noun or not other_words)


def _find_venue_above(block: Surroundings, title_sources: set[Mention]) -> str | None:
    """Read a venue between the title line and the date line."""
    if len(block.above) < 2 or block.above[-2] not in title_sources:
        return None
    return format_location_line(block.above[-1]) if is_venue_line(block.above[-1]) else None
