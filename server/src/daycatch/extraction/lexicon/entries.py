"""Compact notations for word lists and phrase tables."""

from collections.abc import Mapping
from typing import TypeVar

Value = TypeVar("Value")


def split_words(text: str) -> frozenset[str]:
    return frozenset(text.split())


def split_entries(text: str) -> frozenset[str]:
    """Split comma-separated phrases."""
    return frozenset(" ".join(phrase.split()) for phrase in text.split(","))


def index_phrases(phrases_by_value: Mapping[Value, str]) -> dict[str, Value]:
    """Map each comma-separated phrase to the value that it is listed under."""
    return {
        phrase: value
        for value, phrases in phrases_by_value.items()
        for phrase in sorted(split_entries(phrases))
    }


def to_plural(noun: str) -> str:
    if noun.endswith(("ch", "sh", "ss", "x", "z")):
        return f"{noun}es"
    return f"{noun[:-1]}ies" if noun[-1] == "y" and noun[-2] not in "aeiou" else f"{noun}s"


def split_pairs(text: str) -> frozenset[tuple[str, ...]]:
    """Split comma-separated pairs of words."""
    return frozenset(tuple(pair.split()) for pair in text.split(","))
