"""Reads a location that has a line of its own, as on a flyer."""

from itertools import zip_longest

from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.wording.phrases import split_phrases
from daycatch.extraction.assembly.wording.venues import is_address, is_venue_name
from daycatch.extraction.lexicon.grammar import HONORIFICS, NON_TOPIC_WORDS
from daycatch.extraction.lexicon.venues import NON_VENUES
from daycatch.extraction.nodes import Link
from daycatch.extraction.tokens import Tokens, find_word, join_text

MAX_LINE_TOKEN_COUNT = 16
MAX_PHRASE_COUNT = 3
NAME_TOKEN_COUNTS = range(1, 7)
_NON_NAME_STARTS = (HONORIFICS | NON_TOPIC_WORDS) - {"the"}


def format_location_line(mention: Mention) -> str | None:
    """Return the line up to a parenthesis or a phone number, or None for a video link."""
    tokens = mention.tokens
    phrases = split_phrases(tokens, ())[:MAX_PHRASE_COUNT]
    if not phrases or tokens[0].key is Link:
        return None
    if tokens[0].word in NON_VENUES and not is_venue_name(phrases[0].tokens):
        return None
    location = tokens[phrases[0].start : phrases[-1].end]
    return join_text(location[: find_word(location, {"(", "|", "·"})])


def is_venue_line(mention: Mention) -> bool:
    if len(mention.tokens) > MAX_LINE_TOKEN_COUNT or mention.anchors or not _is_plain_line(mention):
        return False
    return any(is_venue_name(phrase.tokens) for phrase in split_phrases(mention.tokens, ())[:2])


def find_venue_under(date_line: Mention, lines: list[Mention]) -> str | None:
    """Return the first of `lines` that is a venue, an address, or a name above an address."""
    for mention, following in zip_longest(lines, lines[1:]):
        is_name = _is_plain_line(mention) and len(mention.tokens) in NAME_TOKEN_COUNTS
        if is_name and following and is_address(following.tokens):
            return ", ".join(filter(None, map(format_location_line, (mention, following))))
        if is_venue_line(mention) or (is_name and _is_name_under_time(mention, date_line)):
            return format_location_line(mention)
    return None


def _is_plain_line(mention: Mention) -> bool:
    return not mention.is_prose and mention.line.label is None


def _is_name_under_time(mention: Mention, time_line: Mention) -> bool:
    """In a block of fields, a proper name on the line after the time is the venue."""
    line = mention.line
    if line.is_row or line.is_heading or mention.line_index != time_line.line_index + 1:
        return False
    has_only_time = time_line.timing.has_time and not time_line.description.topic
    return (
        has_only_time
        and _is_capitalized(line.tokens)
        and line.tokens[0].word not in _NON_NAME_STARTS
    )


def _is_capitalized(tokens: Tokens) -> bool:
    words = [token for token in tokens if token.word not in ("&", "of", ",")]
    return len(words) > 1 and all(token.is_capitalized for token in words)
