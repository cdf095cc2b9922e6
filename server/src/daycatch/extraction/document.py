"""The extractor's input."""

import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from enum import Enum, StrEnum

from daycatch.core.schedule import Schedule

CELL_SEPARATOR = " | "


class Medium(StrEnum):
    TEXT = "text"
    IMAGE = "image"
    SPEECH = "speech"


class BlockKind(Enum):
    """Each value is the template that renders such a block as plain text."""

    HEADING = "\n# {}\n"
    PARAGRAPH = "{}\n\n"
    LIST_ITEM = "- {}\n"
    TABLE_ROW = "{}\n"


@dataclass(frozen=True)
class Block:
    """A unit of layout from a reader. A table row joins its cells with `CELL_SEPARATOR`."""

    kind: BlockKind
    text: str
    recognition_score: float = 1.0


@dataclass(frozen=True)
class TextRange:
    """Half-open character offsets into `SourceDocument.text`."""

    start: int
    end: int


@dataclass(frozen=True)
class ScoredRange:
    """The OCR or speech engine's score, from 0 to 1, for a part of the text."""

    text_range: TextRange
    recognition_score: float


@dataclass(frozen=True)
class StructuredEvent:
    """An event that its source states as data (iCalendar, schema.org), so it needs no parsing.

    `occurrence_date` is the original date of a moved or cancelled occurrence of series `uid`.
    """

    title: str
    schedule: Schedule
    source_range: TextRange
    location: str | None = None
    notes: str | None = None
    reminder_minutes: tuple[int, ...] = ()
    uid: str | None = None
    occurrence_date: date | None = None
    is_cancelled: bool = False


@dataclass(frozen=True)
class SourceDocument:
    """Layout is part of `text`, so a text that the user corrects keeps its structure.

    When `structured_events` is not empty, `text` only describes them and is not parsed.
    """

    text: str
    medium: Medium = Medium.TEXT
    scored_ranges: tuple[ScoredRange, ...] = ()
    structured_events: tuple[StructuredEvent, ...] = ()

    @classmethod
    def from_text(cls, text: str, medium: Medium = Medium.TEXT) -> "SourceDocument":
        return cls(compose_accents(text), medium)

    @classmethod
    def from_blocks(cls, blocks: Iterable[Block], medium: Medium = Medium.TEXT) -> "SourceDocument":
        parts: list[str] = []
        scored_ranges = []
        offset = 0
        for block in blocks:
            part = block.kind.value.format(compose_accents(block.text))
            parts.append(part if parts else part.lstrip("\n"))
            text_range = TextRange(offset, offset + len(parts[-1].rstrip()))
            scored_ranges.append(ScoredRange(text_range, block.recognition_score))
            offset += len(parts[-1])
        return cls("".join(parts).rstrip(), medium, tuple(scored_ranges))


@dataclass(frozen=True)
class ExtractionContext:
    """`captured_at` is timezone-aware, `time_zone` an IANA name and `locale` a BCP 47 tag."""

    captured_at: datetime
    time_zone: str
    locale: str


def compose_accents(text: str) -> str:
    """Some programs save "é" as two code points. Return the form that has one."""
    return unicodedata.normalize("NFC", text)
