"""Finds sentence boundaries without relying on letter case."""

from collections.abc import Iterator

from daycatch.extraction.lexicon.dates import DATE_ABBREVIATIONS, DAY_NAMES
from daycatch.extraction.lexicon.grammar import (
    NAME_ABBREVIATIONS,
    SENTENCE_CONTINUATIONS,
    SENTENCE_WORDS,
)
from daycatch.extraction.lexicon.times import DAY_PARTS, ZONES
from daycatch.extraction.tokens import Token, Tokens, get_token, get_word
from daycatch.extraction.words import is_date_word, is_sentence, is_topic_word

TERMINATORS = frozenset(".!?…")
FIRST_EMOJI = "\u2600"
SENTENCE_LOOKBEHIND = 25
DOTTED_MERIDIEMS = frozenset({"a.m", "p.m", "a. m", "p. m"})


def attach_abbreviation_periods(tokens: Tokens) -> Tokens:
    """Make the period of "Dr." or "Sept." part of its word, so that it ends no sentence."""
    output: list[Token] = []
    for index, token in enumerate(tokens):
        if token.text == "." and output and _is_abbreviation_period(tokens, index):
            output[-1] = output[-1]._replace(text=f"{output[-1].text}.", end=token.end)
        else:
            output.append(token)
    return output


def split_sentences(tokens: Tokens) -> Iterator[Tokens]:
    start = 0
    for index, token in enumerate(tokens):
        is_mark = token.word in TERMINATORS or token.word >= FIRST_EMOJI
        if is_mark and _ends_sentence(tokens, index):
            following = get_token(tokens, index + 1)
            end = index + 1 + (following.word == '"' and not following.space_count)
            yield tokens[start:end]
            start = end
    if not all(token.is_punctuation for token in tokens[start:]):
        yield tokens[start:]


def _ends_sentence(tokens: Tokens, index: int) -> bool:
    """An emoji before a pronoun does. The leader dots of "Book fair ..... May 3" do not."""
    if tokens[index].word not in TERMINATORS:
        return (
            get_word(tokens, index + 1) in SENTENCE_WORDS
            and tokens[index].is_punctuation
            and index > 0
        )
    is_ellipsis = tokens[index].word == "…" or len(tokens[index].text) > 1
    return not is_ellipsis and get_word(tokens, index + 1) not in TERMINATORS | {")"}


def _is_abbreviation_period(tokens: Tokens, index: int) -> bool:
    previous, following = tokens[index - 1], get_token(tokens, index + 1)
    is_initial = (
        len(previous.word) == 1
        and previous.word.isalpha()
        and (previous.space_count > 0 or get_word(tokens, index - 2) in ("", "."))
    )
    if previous.word in NAME_ABBREVIATIONS or is_initial or following.word in (",", "-", "&", "/"):
        return True
    if previous.word == "no":
        return following.word.isdigit() and is_topic_word(get_token(tokens, index - 2))
    if get_word(tokens, index + 2) in ("case", "addition"):
        return False
    continues_phrase = following.word in SENTENCE_CONTINUATIONS or is_date_word(following)
    if previous.word in DOTTED_MERIDIEMS:
        is_in_sentence = is_sentence(tokens[max(index - SENTENCE_LOOKBEHIND, 0) : index + 3])
        return continues_phrase or following.word in ZONES or not is_in_sentence
    if previous.word in DAY_NAMES and following.word in DAY_NAMES:
        return False
    return previous.word in DATE_ABBREVIATIONS and (
        continues_phrase or following.word[:1].isdigit() or following.word in DAY_PARTS
    )
