"""What month grids and week grids share: a column per day, and cells with several entries."""

from bisect import bisect
from collections.abc import Sequence
from dataclasses import replace
from itertools import groupby, pairwise

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.elements import Cell
from daycatch.readers.layout.lines import Line, mark_uncertain
from daycatch.readers.layout.sequences import split_at
from daycatch.readers.layout.wrapping import BULLET_PATTERN

# Offsets of the cell borders from the midpoints between headers, in column widths.
BORDER_SHIFTS = sorted((step / 50 for step in range(-22, 23)), key=abs)
# In line heights.
MAX_CELL_OVERFLOW = 1.5


def find_borders(headers: Sequence[Line], lines: Sequence[Line]) -> list[float]:
    """Return the x of each cell border, outer ones included, where the fewest lines cross.

    Headers can be centered in their columns or aligned to either side.
    """
    centers = [header.center_x for header in headers]
    centers = [2 * centers[0] - centers[1], *centers, 2 * centers[-1] - centers[-2]]
    candidates = [
        [left + (0.5 + shift) * (right - left) for left, right in pairwise(centers)]
        for shift in BORDER_SHIFTS
    ]
    return min(candidates, key=lambda borders: _count_misplaced_lines([*headers, *lines], borders))


def _count_misplaced_lines(lines: Sequence[Line], borders: Sequence[float]) -> int:
    """Count the lines that cross a border, and the day numbers that fall outside the grid."""
    return sum(
        is_crossing(line, borders, tolerance=line.height / 4)
        or (line.text.isdecimal() and not borders[0] < line.center_x < borders[-1])
        for line in lines
    )


def is_crossing(line: Line, borders: Sequence[float], tolerance: float = 0) -> bool:
    return any(line.left + tolerance < border < line.right - tolerance for border in borders)


def get_column_index(line: Line, borders: Sequence[float]) -> int:
    """Return -1 for a line to the left of the grid."""
    return bisect(borders, line.center_x) - 1


def split_at_borders(line: Line, borders: Sequence[float]) -> list[Line]:
    """Separate the text of neighboring cells, but not a line that only overflows its cell."""
    has_day_number = line.words[0].text.isdecimal() or line.words[-1].text.isdecimal()
    tolerance = 0 if has_day_number else MAX_CELL_OVERFLOW * line.height
    if not is_crossing(line, borders, tolerance):
        return [line]
    groups = groupby(line.words, key=lambda word: bisect(borders, (word.left + word.right) / 2))
    return [replace(line, words=tuple(words)) for _, words in groups]


def starts_with_time(line: Line) -> bool:
    return line.cues.starts_temporal and Field.TIME in line.cues.fields


def split_entries(cell: Cell, *, has_leading_times: bool = False) -> list[Cell]:
    """Split a cell at bullets and so that each entry has one time.

    `has_leading_times` means that other cells of the grid put the time before the title.
    """
    timed_indexes = [
        index
        for index, line in enumerate(cell)
        if Field.TIME in line.cues.fields and not _continues_time(cell[:index], line)
    ]
    if timed_indexes and starts_with_time(cell[0]):
        starts = timed_indexes
    else:
        starts = [index + 1 for index in timed_indexes[:-1]]
        # Below a title, "6pm Library" is either its time and venue or another entry.
        ambiguous_indexes = [
            index
            for index in timed_indexes
            if starts_with_time(cell[index]) and not cell[index].cues.ends_temporal
        ]
        starts += ambiguous_indexes if has_leading_times else []
        cell = mark_uncertain(cell) if ambiguous_indexes else cell
    starts += [index for index, line in enumerate(cell) if BULLET_PATTERN.match(line.text)]
    return split_at(cell, starts)


def _continues_time(previous_lines: list[Line], line: Line) -> bool:
    if not previous_lines or Field.TIME not in previous_lines[-1].cues.fields:
        return False
    return previous_lines[-1].cues.ends_with_connector or line.cues.starts_with_connector
