"""Positioned text, the input of layout analysis. The y axis points down; the unit is arbitrary."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from statistics import fmean, median

from daycatch.readers.layout.cues import Cues, find_cues
from daycatch.readers.layout.typography import estimate_em_width

# Lines share a band when they overlap vertically by this share of the smaller height.
MIN_BAND_OVERLAP = 0.55
# Below the score that the extractor requires for auto-add.
UNCERTAIN_SCORE = 0.85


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

    @cached_property
    def cues(self) -> Cues:
        return find_cues(self.text)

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

    @cached_property
    def font_size(self) -> float:
        """A relative size. Character width steadies the noisy height, and grows with weight."""
        return math.sqrt(self.height * estimate_em_size(self.words))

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
        if bands and is_same_band(line, bands[-1][0]) and is_same_band(line, bands[-1][-1]):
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


def estimate_em_size(words: Sequence[Word]) -> float:
    """Return the font size at which a typical typeface gives `words` their width."""
    width = sum(abs(word.right - word.left) for word in words)
    return width / sum(estimate_em_width(word.text) for word in words)


def compute_median_height(lines: Sequence[Line]) -> float:
    return median(line.height for line in lines)


def sort_lines(lines: Iterable[Line]) -> list[Line]:
    """Return `lines` from top to bottom, and from left to right within a band."""
    return flatten_bands(group_bands(lines))


def join_text(lines: Iterable[Line]) -> str:
    return " ".join(line.text for line in lines)


def compute_top(lines: Iterable[Line]) -> float:
    return min(line.top for line in lines)


def compute_bottom(lines: Iterable[Line]) -> float:
    return max(line.bottom for line in lines)


def compute_center_y(lines: Sequence[Line]) -> float:
    return (compute_top(lines) + compute_bottom(lines)) / 2


def compute_vertical_gap(upper: Sequence[Line], lower: Sequence[Line]) -> float:
    """Return the space between two groups of lines, in median line heights."""
    return (compute_top(lower) - compute_bottom(upper)) / compute_median_height([*upper, *lower])


def replace_text(line: Line, text: str) -> Line:
    """Return a line that has the extent and the score of `line`, with evenly spaced words."""
    texts = text.split()
    width = line.width / len(texts)
    score = compute_recognition_score([line])
    words = tuple(
        Word(word_text, line.left + index * width, line.left + (index + 1) * width, score)
        for index, word_text in enumerate(texts)
    )
    return replace(line, words=words)


def replace_score(line: Line, score: float) -> Line:
    return replace(line, words=tuple(replace(word, recognition_score=score) for word in line.words))


def mark_uncertain(lines: Iterable[Line]) -> list[Line]:
    """Lower the score of lines whose layout has a second reading, so that the user reviews them."""
    return [
        replace_score(line, min(UNCERTAIN_SCORE, compute_recognition_score([line])))
        for line in lines
    ]


def compute_recognition_score(lines: Iterable[Line]) -> float:
    """Return the score of the most doubtful line or number: one digit changes a date."""
    scores = []
    for line in lines:
        scores.append(fmean(word.recognition_score for word in line.words))
        scores += [
            word.recognition_score for word in line.words if any(map(str.isdigit, word.text))
        ]
    return min(scores)
