"""Splits the words around a clause's dates and times into phrases."""

from collections.abc import Container, Iterator
from enum import StrEnum, auto
from typing import NamedTuple

from daycatch.extraction.assembly.wording.venues import find_venue_span
from daycatch.extraction.lexicon.events import NOTE_WORDS
from daycatch.extraction.lexicon.labels import FIELD_LABELS, Label
from daycatch.extraction.nodes import Link, Literal
from daycatch.extraction.tokens import Tokens, find_word, get_token, get_word, is_inside_word
from daycatch.extraction.words import find_event_nouns

NAME_MARKS = frozenset("&+/@#'")
MIN_PHONE_NUMBER_LENGTH = 7


class PhraseKind(StrEnum):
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

    def get_slice(self, start: int, end: int) -> "Phrase":
        return Phrase(self.kind, self.start + start, self.tokens[start:end])


def select_phrases(phrases: list[Phrase], kind: PhraseKind) -> list[Phrase]:
    return [phrase for phrase in phrases if phrase.kind is kind]


def is_proper_name(tokens: Tokens) -> bool:
    return sum(token.is_capitalized for token in tokens) > 1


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
    if token.word == "-":
        return index == 0 or not is_inside_word(tokens, index)
    if token.key is Literal:
        is_phone_number = sum(map(str.isdigit, token.word)) >= MIN_PHONE_NUMBER_LENGTH
        return is_phone_number or token.word[0] in "$£€"
    return token.key is Link or (token.is_punctuation and token.word not in NAME_MARKS)


def _classify_run(tokens: Tokens, start: int, end: int) -> list[Phrase]:
    run = tokens[start:end]
    if len(run) == 1 and run[0].word in FIELD_LABELS and get_word(tokens, end) == ":":
        return []
    if (
        get_word(tokens, start - 1) == ":"
        and FIELD_LABELS.get(get_word(tokens, start - 2)) is Label.LOCATION
    ):
        return [Phrase(PhraseKind.VENUE, start - 1, tokens[start - 1 : end])]
    return [
        Phrase(kind, start + span.start, run[span.start : span.stop])
        for kind, span in _split_run(run)
        if span
    ]


def _split_run(run: Tokens) -> Iterator[tuple[PhraseKind, range]]:
    note_index = _find_note_start(run)
    text_end = len(run) if note_index is None else note_index
    position = 0
    while span := find_venue_span(run, position, text_end):
        yield PhraseKind.TEXT, range(position, span.start)
        yield PhraseKind.VENUE, span
        position = span.stop
    yield PhraseKind.TEXT, range(position, text_end)
    if note_index is not None:
        note_end = _find_occasion(run, note_index)
        yield PhraseKind.NOTE, range(note_index, note_end)
        yield PhraseKind.TEXT, range(note_end, len(run))


def _find_note_start(run: Tokens) -> int | None:
    """The "pack" of "Pack 318" and "pack meeting" is a noun, not an instruction."""
    index = find_word(run, NOTE_WORDS)
    if index is None or run[index].word != "pack":
        return index
    following = get_token(run, index + 1)
    return None if following.key is Literal or following.word == "meeting" else index


def _find_occasion(run: Tokens, note_start: int) -> int:
    """Return the index of the "to the potluck" in "bring a dish to the potluck", or the length."""
    noun_index = max(find_event_nouns(run), default=0)
    indexes = reversed(range(note_start, noun_index))
    return next((index for index in indexes if run[index].word in ("at", "to", "for")), len(run))
