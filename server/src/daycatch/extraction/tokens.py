"""The unit of text that every stage shares."""

from collections.abc import Sequence, Set
from typing import NamedTuple

LINE_BREAK = "\n"
CELL_BREAK = "|"


class Token(NamedTuple):
    """A word, a punctuation mark, or a phrase that a rule has merged into `node`.

    `word` is the normalized text. `key` is what rules match: the type of `node`, else `word`.
    `space_count` is the number of spaces before the token.
    """

    key: str | type
    word: str
    text: str
    start: int
    end: int
    space_count: int
    node: object = None

    @property
    def is_punctuation(self) -> bool:
        """Symbols, emoji and `BOUNDARY` count as punctuation."""
        return self.node is None and not self.word[:1].isalnum()

    @property
    def is_capitalized(self) -> bool:
        """Whether only the first letter is upper case, which all-capitals text never has."""
        return self.text[:1].isupper() and not self.text[1:].isupper()


Tokens = Sequence[Token]

BOUNDARY = Token("", "", "", 0, 0, 1)


def get_token(tokens: Tokens, index: int) -> Token:
    """Return `BOUNDARY` for an `index` outside `tokens`."""
    return tokens[index] if 0 <= index < len(tokens) else BOUNDARY


def get_word(tokens: Tokens, index: int) -> str:
    """Return "" for an `index` outside `tokens`."""
    return tokens[index].word if 0 <= index < len(tokens) else ""


def get_preceding(tokens: Tokens, index: int, max_count: int) -> Tokens:
    return tokens[max(index - max_count, 0) : index]


def list_words(tokens: Tokens) -> list[str]:
    return [token.word for token in tokens]


def has_word(tokens: Tokens, words: Set[str]) -> bool:
    return not words.isdisjoint(list_words(tokens))


def has_node(tokens: Tokens, *node_types: type) -> bool:
    return any(token.key in node_types for token in tokens)


def find_word(tokens: Tokens, words: Set[str]) -> int | None:
    """Return the index of the first token that is one of `words`."""
    return next((index for index, token in enumerate(tokens) if token.word in words), None)


def add_leading_space(tokens: Tokens) -> list[Token]:
    return [tokens[0]._replace(space_count=1), *tokens[1:]]


def join_text(tokens: Tokens) -> str:
    parts = [f" {token.text}" if token.space_count else token.text for token in tokens]
    return "".join(parts).strip()


def join_words(tokens: Tokens) -> str:
    return " ".join(list_words(tokens))


def merge_tokens(tokens: Tokens, node: object) -> Token:
    first, last = tokens[0], tokens[-1]
    if first is last:
        word, text = first.word, first.text
    else:
        word, text = join_words(tokens), join_text(tokens)
    return Token(type(node), word, text, first.start, last.end, first.space_count, node)


def is_inside_word(tokens: Tokens, index: int) -> bool:
    """Whether the mark at `index` has no space on either side, as the hyphen in "pick-up"."""
    return not tokens[index].space_count and not get_token(tokens, index + 1).space_count


def trim_punctuation(tokens: Tokens) -> Tokens:
    """Remove the separators at the end of `tokens`."""
    end = len(tokens)
    while end and tokens[end - 1].word in (":", "-", ",", CELL_BREAK):
        end -= 1
    return tokens[:end]
