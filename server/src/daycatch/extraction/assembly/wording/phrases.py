"""Splits the words around a clause's dates and times into phrases."""

from collections.abc import Container, Iterator
from enum import Enum, auto
from typing import NamedTuple

from daycatch.extraction.assembly.wording.venues import find_venue_span
from daycatch.extraction.lexicon.events import NOTE_WORDS
from daycatch.extraction.lexicon.labels import FIELD_LABELS, Label
from daycatch.extraction.nodes import Link, Literal
from daycatch.extraction.tokens import Tokens, get_token, is_inside_word
from daycatch.extraction.words import find_event_nouns

NAME_MARKS = frozenset("&+/@#'")
MIN_PHONE_NUMBER_LENGTH = 7


class PhraseKind(Enum):
    TEXT = auto()
    VENUE = auto()
    NOTE = auto()


class Phrase(NamedTuple):
    """`tokens` start at index `start` of the clause. A venue includes its preposition."""

    kind: PhraseKind
    start: int
    tokens: Tokens

    @property
    def end(self) -> int:
        return self.start + len(self.tokens)


def split_phrases(tokens: Tokens, anchor_indexes: Container[int]) -> list[Phrase]:
    phrases: list[Phrase] = []
    start = 0
    for index in range(len(tokens) + 1):
        is_break = index == len(tokens) or index in anchor_indexes or _is_break(tokens, index)
        if is_break or tokens[index].space_count > 1:
            if start < index:
                phrases += _classify_run(tokens, start, index)
            start = index + is_break
    return phrases


def _is_break(tokens: Tokens, index: int) -> bool:
    token = tokens[index]
    if token.is_punctuation:
        return token.word not in NAME_MARKS and not (
            token.word == "-" and _joins_words(tokens, index)
        )
    if token.key is Literal:
        is_phone_number = len(token.word) >= MIN_PHONE_NUMBER_LENGTH and " " not in token.word[6:]
        return token.word[0] in "$£€" or (is_phone_number and token.word[-4:].isdigit())
    return token.key is Link


def _joins_words(tokens: Tokens, index: int) -> bool:
    return index > 0 and is_inside_word(tokens, index)


def _classify_run(tokens: Tokens, start: int, end: int) -> Iterator[Phrase]:
    run = tokens[start:end]
    if get_token(tokens, end).word == ":" and run[-1].word in FIELD_LABELS and len(run) == 1:
        return
    has_label = get_token(tokens, start - 1).word == ":"
    if has_label and FIELD_LABELS.get(get_token(tokens, start - 2).word) is Label.LOCATION:
        yield Phrase(PhraseKind.VENUE, start - 1, tokens[start - 1 : end])
        return
    note_start = next((i for i, token in enumerate(run) if token.word in NOTE_WORDS), len(run))
    position = 0
    while span := find_venue_span(run, position, note_start):
        if position < span.start:
            yield Phrase(PhraseKind.TEXT, start + position, run[position : span.start])
        yield Phrase(PhraseKind.VENUE, start + span.start, run[span.start : span.stop])
        position = span.stop
    if position < note_start:
        yield Phrase(PhraseKind.TEXT, start + position, run[position:note_start])
    if note_start < len(run):
        note_end = _find_occasion(run, note_start)
        yield Phrase(PhraseKind.NOTE, start + note_start, run[note_start:note_end])
        if note_end < len(run):
            yield Phrase(PhraseKind.TEXT, start + note_end, run[note_end:])


def _find_occasion(run: Tokens, note_start: int) -> int:
    """Return the index of the "to the potluck" in "bring a dish to the potluck", or the length."""
    noun_index = max(find_event_nouns(run), default=0)
    indexes = reversed(range(note_start, noun_index))
    return next((index for index in indexes if run[index].word in ("at", "to", "for")), len(run))
