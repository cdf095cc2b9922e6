"""Positioned text, the input of layout analysis. The y axis points down; the unit is arbitrary."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

# Lines share a band when they overlap vertically by this share of the smaller height.
MIN_BAND_OVERLAP = 0.55


@dataclass(frozen=True)
class Word:
    text: str
    left: float
    right: float
    recognition_score: float = 1.0


@dataclass(frozen=True, eq=False)
class Line:
    """Adjacent words on one baseline, such as one line of a paragraph or of a table cell."""

    words: tuple[Word, ...]
    top: float
    bottom: float

    @cached_property
    def text(self) -> str:
        return " ".join(word.text for word in self.words)

    @property
    def left(self) -> float:
        return self.words[0].left

    @property
    def right(self) -> float:
        return self.words[-1].right

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def center_y(self) -> float:
        return (self.top + self.bottom) / 2


Band = list[Line]
"""Lines at the same height, from left to right."""


def group_bands(lines: Iterable[Line]) -> list[Band]:
    """Return the bands of `lines` from top to bottom."""
    bands: list[Band] = []
    for line in sorted(lines, key=lambda line: line.center_y):
        if bands and all(is_same_band(line, other) for other in bands[-1]):
            bands[-1].append(line)
        else:
            bands.append([line])
    return [sorted(band, key=lambda line: line.left) for band in bands]


def is_same_band(first: Line, second: Line) -> bool:
    overlap = min(first.bottom, second.bottom) - max(first.top, second.top)
    return overlap >= MIN_BAND_OVERLAP * min(first.height, second.height)


def flatten_bands(bands: Iterable[Band]) -> list[Line]:
    return [line for band in bands for line in band]


def merge_lines(band: Band) -> Line:
    """Join `band` into one line at the height of its widest part."""
    widest = max(band, key=lambda line: line.width)
    return Line(tuple(word for line in band for word in line.words), widest.top, widest.bottom)


def compute_median_height(lines: Sequence[Line]) -> float:
    return median(line.height for line in lines)
