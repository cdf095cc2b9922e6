"""Recognizes the timestamps and speaker names that messaging apps add to a conversation."""

from typing import NamedTuple

from daycatch.extraction.lexicon.events import PERSON_NOUNS
from daycatch.extraction.lexicon.labels import RECEIPT_WORDS
from daycatch.extraction.nodes import DateList, PartialDate, Repeat, TimeSpan
from daycatch.extraction.tokens import Token, Tokens, get_word, has_node
from daycatch.extraction.words import find_event_nouns, is_sentence

MAX_NAME_TOKEN_COUNT = 6
MAX_TIMESTAMP_TOKEN_COUNT = 3


class Timestamp(NamedTuple):
    """`body` is the rest of the line, which is empty for a timestamp on a line of its own."""

    date: PartialDate | None
    body: Tokens


def find_first_date(tokens: Tokens) -> PartialDate | None:
    nodes = (token.node for token in tokens)
    return next((node.spans[0].first for node in nodes if isinstance(node, DateList)), None)


def read_prefix(tokens: Tokens) -> Tokens:
    """Return the few undated words before a colon at the start of a line, if there are any."""
    for index, token in enumerate(tokens[: MAX_NAME_TOKEN_COUNT + 1]):
        if token.key in (DateList, TimeSpan, Repeat):
            break
        if token.word == ":":
            return tokens[:index]
    return ()


def split_speaker(tokens: Tokens) -> tuple[Tokens, Tokens] | None:
    """Split "Dana: see you then" into the name and the message."""
    name = read_prefix(tokens)
    return (name, tokens[len(name) + 1 :]) if _is_name(name) else None


def read_message_prefix(tokens: Tokens) -> Timestamp | None:
    """Read "[3:02 PM] Dana:", "6/7/27, 10:12 - Dana:" and "Dana (3:02 PM):"."""
    for start, token in enumerate(tokens[: MAX_NAME_TOKEN_COUNT + 1]):
        if token.key in (DateList, TimeSpan):
            end = start + _get_timestamp_length(tokens[start : start + MAX_TIMESTAMP_TOKEN_COUNT])
            return _read_timestamp_at(tokens, start, end) if end > start else None
    return None


def is_lone_timestamp(tokens: Tokens) -> bool:
    """Whether the line has the form of "Today 3:32 PM"."""
    return _get_timestamp_length(tokens[:MAX_TIMESTAMP_TOKEN_COUNT]) == len(tokens)


def is_receipt(tokens: Tokens) -> bool:
    """Whether the line has the form of "Read 3:38 PM"."""
    rest = [token for token in tokens[1:] if not token.is_punctuation and token.word != "at"]
    return tokens[0].word in RECEIPT_WORDS and all(token.node for token in rest)


def is_byline(tokens: Tokens) -> bool:
    """Whether the line has the form of "Dana Lee 3:02 PM" or "Dana - Today at 3:02 PM"."""
    if len(tokens) > MAX_NAME_TOKEN_COUNT + MAX_TIMESTAMP_TOKEN_COUNT:
        return False
    words = [token for token in tokens if not token.is_punctuation]
    start = next((i for i, token in enumerate(words) if token.key in (DateList, TimeSpan)), 0)
    return (
        _is_name(words[:start])
        and words[start - 1].word != "at"
        and is_lone_timestamp(words[start:])
    )


def is_clock_reading(token: Token) -> bool:
    return isinstance(token.node, TimeSpan) and token.node.end is None and ":" in token.word


def _read_timestamp_at(tokens: Tokens, start: int, end: int) -> Timestamp | None:
    brackets = get_word(tokens, start - 1) + get_word(tokens, end)
    date = find_first_date(tokens[start:end])
    if brackets in ("[]", "()"):
        body = _read_body_after_bracket(tokens[: start - 1], tokens[end + 1 :], brackets)
        return None if body is None else Timestamp(date, body)
    speaker = split_speaker(tokens[end + 1 :] if brackets == "-" else tokens[end:])
    if start > 0 or speaker is None:
        return None
    # Without a year, "9:00 - Welcome: Main Hall" is more likely the row of an agenda.
    is_message = is_sentence(speaker[1]) or has_node(speaker[1], DateList)
    return Timestamp(date, speaker[1]) if is_message or (date and date.year) else None


def _read_body_after_bracket(name: Tokens, rest: Tokens, brackets: str) -> Tokens | None:
    """Square brackets mark a timestamp alone, but parentheses need a speaker and a colon."""
    if name and not _is_name(name):
        return None
    if name and get_word(rest, 0) == ":":
        return rest[1:]
    if not name and (speaker := split_speaker(rest)):
        return speaker[1]
    return rest if brackets == "[]" else None


def _get_timestamp_length(tokens: Tokens) -> int:
    """Return how many leading tokens are a clock reading with an optional date, or 0."""
    length, has_time = 0, False
    for index, token in enumerate(tokens):
        if token.key is DateList or (is_clock_reading(token) and not has_time):
            length, has_time = index + 1, has_time or token.key is TimeSpan
        elif token.word not in (",", "at", "·", "•") or index == 0:
            break
    return length if has_time else 0


def _is_name(tokens: Tokens) -> bool:
    if not tokens or has_node(tokens, DateList, TimeSpan):
        return False
    return (
        len(tokens) <= MAX_NAME_TOKEN_COUNT
        and not is_sentence(tokens[1:])
        and not (set(find_event_nouns(tokens).values()) - PERSON_NOUNS)
    )
