"""What kind of text a line holds, according to the extractor's parser.

Geometry alone cannot tell a table from cards side by side, or a wrapped line from a list item.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from enum import Flag, auto

from daycatch.extraction.lexicon.labels import COLUMN_LABELS, FIELD_LABELS
from daycatch.extraction.nodes import (
    ClockTime,
    DateList,
    DateSpan,
    Month,
    Number,
    Ordinal,
    PartialDate,
    Repeat,
    TimeSpan,
    is_day_number,
)
from daycatch.extraction.rules.parser import parse_tokens
from daycatch.extraction.segmentation.sentences import attach_abbreviation_periods
from daycatch.extraction.tokenizer import tokenize_text
from daycatch.extraction.tokens import Token, join_words

MIN_TEMPORAL_SHARE = 0.6
# A line that ends in one of these continues on the next line.
CONNECTORS = frozenset(
    {",", "-", "&", "@", "/", "(", "a", "an", "and", "are", "at", "between", "by", "every", "for"}
    | {"from", "is", "next", "of", "on", "or", "our", "the", "through", "till", "to", "until"}
    | {"vs", "with", "your"}
)
# A line that starts with one of these continues the previous line.
LEADING_CONNECTORS = frozenset({"-", "&", "(", "and", "through", "thru", "till", "to", "until"})


class Field(Flag):
    """A part of a schedule that a text states."""

    MONTH = auto()
    DAY = auto()
    WEEKDAY = auto()
    TIME = auto()
    DATE = MONTH | DAY | WEEKDAY


NO_FIELDS = Field(0)


@dataclass(frozen=True)
class Cues:
    """`is_temporal` means that dates and times make up most of the text."""

    fields: Field
    is_temporal: bool
    starts_temporal: bool
    ends_temporal: bool
    starts_with_connector: bool
    ends_with_connector: bool
    is_field_label: bool
    is_column_label: bool


def find_cues(text: str) -> Cues:
    raw_tokens = attach_abbreviation_periods(tokenize_text(text))
    tokens = [token for token in parse_tokens(raw_tokens) if not token.is_punctuation]
    has_only_days = _has_only_day_numbers(raw_tokens)
    fields = [Field.DAY if has_only_days else _get_fields(token.node) for token in tokens]
    lengths = [len(token.text) for token in tokens]
    temporal_length = sum(length for length, field in zip(lengths, fields, strict=True) if field)
    label = join_words(raw_tokens).rstrip(" :.")
    return Cues(
        fields=combine_fields(fields),
        is_temporal=temporal_length > MIN_TEMPORAL_SHARE * sum(lengths),
        starts_temporal=any(fields[:1]),
        ends_temporal=any(fields[-1:]),
        starts_with_connector=bool(raw_tokens) and raw_tokens[0].word in LEADING_CONNECTORS,
        ends_with_connector=bool(raw_tokens) and _is_connector(raw_tokens[-1]),
        is_field_label=label in FIELD_LABELS,
        is_column_label=label in COLUMN_LABELS,
    )


def combine_fields(fields: Iterable[Field]) -> Field:
    combined = NO_FIELDS
    for field in fields:
        combined |= field
    return combined


def _is_connector(token: Token) -> bool:
    # A capital "A" at the end of a line is a name, as in "Field A".
    return token.word in CONNECTORS and token.text != "A"


def _has_only_day_numbers(tokens: Sequence[Token]) -> bool:
    """Whether the whole text is a number or a range that can be days: "6", "6th", "21-22"."""
    return all(
        isinstance(token.node, Number | Ordinal) and is_day_number(token.node.value)
        for token in tokens
        if not token.is_punctuation
    )


def _get_fields(node: object) -> Field:
    match node:
        case ClockTime() | TimeSpan():
            return Field.TIME
        case Month():
            return Field.MONTH
        case Repeat(weekdays=weekdays) if weekdays:
            return Field.WEEKDAY
        case DateList(spans=spans):
            return _get_fields(spans[0])
        case DateSpan(first=first):
            return _get_fields(first)
        case PartialDate():
            values = {
                Field.MONTH: node.month,
                Field.DAY: node.day or node.day_offset,
                Field.WEEKDAY: node.weekday,
            }
            return combine_fields(field for field, value in values.items() if value is not None)
    return NO_FIELDS
