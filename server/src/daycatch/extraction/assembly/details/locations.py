"""Finds a candidate's location in the text around it."""

from collections.abc import Container

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.details.surroundings import Surroundings
from daycatch.extraction.assembly.linking.defaults import list_covering_defaults
from daycatch.extraction.assembly.wording.phrases import split_phrases
from daycatch.extraction.assembly.wording.venues import is_address, is_venue_name
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import (
    GENERIC_EVENT_NOUNS,
    NON_VENUES,
    PRACTICE_NOUNS,
    STAGE_WORDS,
)
from daycatch.extraction.lexicon.grammar import HONORIFICS, NON_TOPIC_WORDS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.nodes import Link
from daycatch.extraction.tokens import join_text

MAX_VENUE_LINE_DISTANCE = 3
MAX_VENUE_LINE_TOKEN_COUNT = 16
MAX_LOCATION_PHRASE_COUNT = 3
MAX_NAME_TOKEN_COUNT = 6


def find_own_location(candidate: Candidate) -> str | None:
    for mention in candidate.mentions:
        description = mention.description
        if location := mention.line.location or description.location or _find_origin(mention):
            return location
        title = description.title
        is_venue = title and title.score < 0 and is_venue_name(title.tokens)
        if title and is_venue and not description.is_sentence:
            text = join_text(title.tokens)
            if text.lower() != candidate.title.lower():
                return text
    return None


def find_nearby_location(
    block: Surroundings, title_sources: Container[Mention], *, is_only_event: bool
) -> str | None:
    candidate = block.candidate
    if candidate.cues & {Cue.DEADLINE, Cue.CLOSURE}:
        return None
    return (
        _find_labelled_location(block, is_only_event=is_only_event)
        or _find_venue_line(block, title_sources)
        or _find_location_in_prose(block, is_only_event=is_only_event)
        or _find_venue_above(block, title_sources)
    )


def find_shared_location(block: Surroundings, defaults: list[Mention]) -> str | None:
    """Return the venue that a schedule states once for all its rows."""
    candidate = block.candidate
    section = [] if candidate.first.is_prose else block.section
    for mention in list_covering_defaults(candidate, [*defaults, *section]):
        if mention.line.label is Label.LOCATION and len(section) > len(block.above):
            return _format_location_line(mention)
        if mention.description.location and (
            mention.description.event_nouns or mention in defaults
        ):
            return mention.description.location
    return None


def find_letterhead(headings: list[Mention], block: Surroundings) -> str | None:
    """Return the practice whose name heads an appointment card."""
    if not headings or headings[0].index > 0 or headings[0] not in block.section:
        return None
    tokens = headings[0].tokens
    return (
        join_text(tokens)
        if tokens[-1].word in PRACTICE_NOUNS
        and len(tokens) > 1
        and join_text(tokens) != block.candidate.title
        else None
    )


def _find_origin(mention: Mention) -> str | None:
    """Return the "Boston" of "Departs Boston 7:05"."""
    if not mention.tokens[0].word.startswith("depart") or not mention.anchors:
        return None
    phrases = split_phrases(mention.tokens, {0, *mention.anchor_indexes})
    name = [
        token
        for phrase in phrases[:1]
        for token in phrase.tokens
        if token.text[0].isupper() and token.word not in STAGE_WORDS
    ]
    return join_text(name) or None


def _find_labelled_location(block: Surroundings, *, is_only_event: bool) -> str | None:
    paragraph_index = block.candidate.first.line.paragraph_index
    labelled = [item for item in block.below + block.above if item.line.label is Label.LOCATION]
    in_paragraph = [item for item in labelled if item.line.paragraph_index == paragraph_index]
    elsewhere = [
        item for item in labelled if is_only_event or item.index > block.candidate.first.index
    ]
    return next(map(_format_location_line, in_paragraph or elsewhere), None)


def _format_location_line(mention: Mention) -> str | None:
    tokens = mention.tokens
    phrases = split_phrases(tokens, ())[:MAX_LOCATION_PHRASE_COUNT]
    if (
        not phrases
        or tokens[0].key is Link
        or (tokens[0].word in NON_VENUES and not is_venue_name(phrases[0].tokens))
    ):
        return None
    end = next(
        (i for i, token in enumerate(tokens) if i and token.word in ("(", "|", "·")), len(tokens)
    )
    return join_text(tokens[phrases[0].start : min(end, phrases[-1].end)]) or None


def _is_venue_line(mention: Mention) -> bool:
    tokens = mention.tokens
    if len(tokens) > MAX_VENUE_LINE_TOKEN_COUNT or mention.line.label or mention.anchors:
        return False
    phrases = split_phrases(tokens, ())[:2]
    return not mention.is_prose and any(is_venue_name(item.tokens) for item in phrases)


def _is_name_under_time(mention: Mention, time_line: Mention) -> bool:
    """In a block of fields, a proper name on the line after the time is the venue."""
    tokens, line = mention.line.tokens, mention.line
    is_next_line = mention.line_index == time_line.line_index + 1 and not (
        line.label or line.is_row or line.is_heading
    )
    if (
        not is_next_line
        or not time_line.timing.has_time
        or time_line.description.topic
        or mention.is_prose
    ):
        return False
    is_proper_name = all(
        token.text.istitle() or token.word in ("&", "of", ",") or "'" in token.word
        for token in tokens
    )
    return (
        is_proper_name
        and 1 < len(tokens) <= MAX_NAME_TOKEN_COUNT
        and tokens[0].word not in HONORIFICS | NON_TOPIC_WORDS - {"the"}
    )


def _find_venue_line(block: Surroundings, title_sources: Container[Mention]) -> str | None:
    """Read the line under a flyer's date: a venue, an address, or a name above an address."""
    last = block.candidate.last
    is_block = not last.description.is_sentence
    lines = [
        mention
        for mention in block.below
        if mention not in title_sources
        and mention.line_index - last.line_index <= MAX_VENUE_LINE_DISTANCE
        and (is_block or mention.line.paragraph_index == last.line.paragraph_index)
    ]
    for index, mention in enumerate(lines):
        following = lines[index + 1] if index + 1 < len(lines) else None
        is_name = (
            not (mention.description.is_sentence or mention.line.label)
            and len(mention.tokens) <= MAX_NAME_TOKEN_COUNT
        )
        if following and is_name and is_address(following.tokens) and not mention.is_prose:
            return f"{_format_location_line(mention)}, {_format_location_line(following)}"
        if _is_venue_line(mention) or (index == 0 and _is_name_under_time(mention, last)):
            return _format_location_line(mention)
    return None


def _find_location_in_prose(block: Surroundings, *, is_only_event: bool) -> str | None:
    """Read "We'll be at the playground" in a sentence that names no other event."""
    candidate = block.candidate
    paragraph_indexes = {candidate.first.line.paragraph_index, candidate.last.line.paragraph_index}
    for mention in block.below[:4] + block.above[:-4:-1]:
        if is_only_event or mention.line.paragraph_index in paragraph_indexes:
            description = mention.description
            title_words = set(candidate.title.lower().split())
            other_words = description.topic - candidate.topic - title_words - GENERIC_EVENT_NOUNS
            is_same_event = description.event_nouns & (candidate.event_nouns | title_words)
            if (
                description.location
                and (not other_words or is_same_event)
                and not mention.line.label
            ):
                return description.location
    return None


def _find_venue_above(block: Surroundings, title_sources: Container[Mention]) -> str | None:
    """Read a venue between the title line and the date line."""
    if len(block.above) < 2 or block.above[-2] not in title_sources:
        return None
    return _format_location_line(block.above[-1]) if _is_venue_line(block.above[-1]) else None
