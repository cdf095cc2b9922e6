"""Finds the vertical strips of white space that separate columns."""

from bisect import bisect
from collections.abc import Sequence
from heapq import nlargest
from itertools import pairwise
from typing import NamedTuple

from daycatch.readers.layout.lines import Line, compute_median_height, group_bands, sort_lines

# In line heights.
MIN_GUTTER_WIDTH = 0.3
# The share of a table's bands that may span a gutter, as "No game: spring break" does.
MAX_SPANNING_SHARE = 0.25
SAMPLE_BAND_COUNT = 5


class Gutter(NamedTuple):
    left: float
    right: float

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def center(self) -> float:
        return (self.left + self.right) / 2


def find_gutters(lines: Sequence[Line]) -> list[Gutter]:
    """Return the strips between `lines` that none of them enters, from left to right."""
    min_width = MIN_GUTTER_WIDTH * compute_median_height(lines)
    first, *others = sorted(lines, key=lambda line: line.left)
    gutters = []
    right = first.right
    for line in others:
        if line.left - right >= min_width:
            gutters.append(Gutter(right, line.left))
        right = max(right, line.right)
    return gutters


def find_cell_gutters(lines: Sequence[Line]) -> list[Gutter]:
    """Return the gutters of a table, ignoring the few lines that span several of its columns."""
    bands = group_bands(lines)
    gaps = [gap for band in bands for gap in _find_gaps(band)]
    spanning_lines: set[Line] = set()
    for band in nlargest(SAMPLE_BAND_COUNT, bands, key=len):
        for gap in _find_gaps(band):
            crossing = [line for line in lines if is_spanning(line, gap)]
            aligned_count = sum(other.left < gap.center < other.right for other in gaps)
            if len(crossing) <= min(aligned_count - 1, max(1, MAX_SPANNING_SHARE * len(bands))):
                spanning_lines.update(crossing)
    return find_gutters([line for line in lines if line not in spanning_lines] or lines)


def _find_gaps(band: Sequence[Line]) -> list[Gutter]:
    return [Gutter(left.right, right.left) for left, right in pairwise(band)]


def is_spanning(line: Line, gutter: Gutter) -> bool:
    return line.left < gutter.left and line.right > gutter.right - MIN_GUTTER_WIDTH * line.height


def narrow_gutter(gutter: Gutter, lines: Sequence[Line]) -> Gutter | None:
    """Return the widest part of `gutter` that `lines` leave free, or None if they close it."""
    for line in lines:
        if line.left < gutter.right and line.right > gutter.left:
            parts = (Gutter(gutter.left, line.left), Gutter(line.right, gutter.right))
            gutter = max(parts, key=lambda part: part.width)
            if gutter.width < MIN_GUTTER_WIDTH * line.height:
                return None
    return gutter


def split_columns(lines: Sequence[Line], gutters: Sequence[Gutter]) -> list[list[Line]]:
    """Put each line in the column where it starts. A column is in reading order, or empty."""
    columns: list[list[Line]] = [[] for _ in range(len(gutters) + 1)]
    boundaries = [gutter.left for gutter in gutters]
    for line in lines:
        columns[bisect(boundaries, line.left)].append(line)
    return [sort_lines(column) for column in columns]
