"""A logical line and what is known about its surroundings."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property

from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.nodes import Fraction, Literal, Number
from daycatch.extraction.tokens import Tokens
from daycatch.extraction.words import is_sentence

MIN_PARAGRAPH_TOKEN_COUNT = 25


@dataclass(frozen=True)
class Line:
    """`tokens` exclude the line's bullet, label and message timestamp.

    `location` and `notes` come from a table's columns, `heading_month` from a month heading
    above the line, and `sent_date` from the timestamp, header or masthead that covers it.
    """

    tokens: Tokens
    paragraph_index: int
    starts_paragraph: bool = False
    is_heading: bool = False
    is_row: bool = False
    is_quoted: bool = False
    is_message: bool = False
    label: Label | None = None
    location: str | None = None
    notes: str | None = None
    heading_month: int | None = None
    sent_date: date | None = None

    @cached_property
    def number_count(self) -> int:
        """The count of numbers that are not part of a date or time."""
        return sum(token.key in (Number, Fraction, Literal) for token in self.tokens)

    @cached_property
    def is_paragraph(self) -> bool:
        """Whether the line is running text rather than a note, a row or a field."""
        return len(self.tokens) >= MIN_PARAGRAPH_TOKEN_COUNT and is_sentence(self.tokens)
