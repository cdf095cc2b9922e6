"""Splits a page recursively into paragraphs, tables and independent columns."""

import math

from daycatch.readers.layout.columns import find_column_break, is_header
from daycatch.readers.layout.elements import Element, Paragraph
from daycatch.readers.layout.gutters import (
    Gutter,
    find_cell_gutters,
    find_gutters,
    is_spanning,
    narrow_gutter,
)
from daycatch.readers.layout.lines import Line, compute_vertical_gap, flatten_bands
from daycatch.readers.layout.paragraphs import build_paragraphs
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.tables import build_table
from daycatch.readers.layout.wrapping import (
    MAX_LINE_GAP,
    is_continued_in_next_column,
    is_same_paragraph,
)

# The share of a line's height, around its center, that cannot overlap the line above or below.
CORE_HEIGHT_RATIO = 0.65
# Vertical gaps in line heights.
MAX_COLUMN_GAP = 1.5
MAX_ROW_GAP = 6
# Past these limits, which bound the run time, text is read from left to right.
MAX_NESTING_DEPTH = 12
MAX_COLUMN_COUNT = 40

Strip = list[Line]
"""Lines that no horizontal cut can separate."""


def build_elements(lines: list[Line], depth: int = 0) -> list[Element]:
    """Return the elements that `lines` form, in reading order."""
    strips = _group_strips(lines)
    elements: list[Element] = []
    while depth < MAX_NESTING_DEPTH and (core := _find_side_by_side_range(strips)):
        core_lines = flatten_bands(strips[core.start : core.stop])
        region = _extend_table(strips, core, find_cell_gutters(core_lines))
        table_lines = flatten_bands(strips[region.start : region.stop])
        if column_break := find_column_break(table_lines if len(core) == 1 else core_lines):
            region, column_break = _extend_columns(strips, core, column_break)
            column_lines = flatten_bands(strips[region.start : region.stop])
            region_elements = _build_columns(column_lines, column_break, depth + 1)
        else:
            region_elements = build_table(table_lines)
        elements += [*build_paragraphs(flatten_bands(strips[: region.start])), *region_elements]
        strips = strips[region.stop :]
    return _rejoin_paragraphs([*elements, *build_paragraphs(flatten_bands(strips))])


def _rejoin_paragraphs(elements: list[Element]) -> list[Element]:
    """Repair a paragraph that the edge of a region has cut in two."""

    def is_cut(upper: Element, lower: Element) -> bool:
        are_paragraphs = isinstance(upper, Paragraph) and isinstance(lower, Paragraph)
        return are_paragraphs and is_same_paragraph(upper.lines[-1], lower.lines[0])

    return [
        run[0] if len(run) == 1 else Paragraph(flatten_bands(part.lines for part in run))
        for run in group_adjacent(elements, is_cut)
    ]


def _group_strips(lines: list[Line]) -> list[Strip]:
    strips: list[Strip] = []
    bottom = -math.inf
    for line in sorted(lines, key=lambda line: line.center_y - CORE_HEIGHT_RATIO * line.height / 2):
        half_height = CORE_HEIGHT_RATIO * line.height / 2
        if line.center_y - half_height > bottom:
            strips.append([])
        strips[-1].append(line)
        bottom = max(bottom, line.center_y + half_height)
    return strips


def _find_side_by_side_range(strips: list[Strip]) -> range | None:
    """Return the first run of strips that has text on both sides of one gutter."""
    for start, strip in enumerate(strips):
        gutters = find_gutters(strip)
        if 0 < len(gutters) < MAX_COLUMN_COUNT:
            return range(start, max(_follow_gutter(strips, start, gutter) for gutter in gutters))
    return None


def _follow_gutter(strips: list[Strip], start: int, gutter: Gutter) -> int:
    """Return the index after the last strip that `gutter` divides."""
    stop = start + 1
    for index, strip in enumerate(strips[stop:], start=stop):
        narrowed = narrow_gutter(gutter, strip)
        starts_table = index > stop and is_header(strip)
        if narrowed is None or starts_table or _compute_gap_above(strips, index) > MAX_ROW_GAP:
            break
        gutter = narrowed
        if len({line.left < gutter.center for line in strip}) == 2:
            stop = index + 1
    return stop


def _compute_gap_above(strips: list[Strip], index: int) -> float:
    if not 0 < index < len(strips):
        return math.inf
    return compute_vertical_gap(strips[index - 1], strips[index])


def _extend_columns(strips: list[Strip], core: range, gutter: Gutter) -> tuple[range, Gutter]:
    """Add the strips where one column starts earlier or ends later than the other."""
    start, stop = core.start, core.stop
    while (
        _compute_gap_above(strips, stop) < MAX_COLUMN_GAP
        # The salutation starts a letter's body below the columns of its letterhead.
        and not strips[stop][0].text.startswith("Dear ")
        and (narrowed := narrow_gutter(gutter, strips[stop]))
    ):
        gutter, stop = narrowed, stop + 1
    while _compute_gap_above(strips, start) < MAX_COLUMN_GAP and (
        narrowed := narrow_gutter(gutter, strips[start - 1])
    ):
        gutter, start = narrowed, start - 1
    return range(start, stop), gutter


def _build_columns(lines: list[Line], gutter: Gutter, depth: int) -> list[Element]:
    left = build_elements([line for line in lines if line.left < gutter.center], depth)
    right = build_elements([line for line in lines if line.left >= gutter.center], depth)
    match left[-1:], right[:1]:
        case [Paragraph(upper)], [Paragraph(lower)] if is_continued_in_next_column(upper, lower):
            return [*left[:-1], Paragraph([*upper, *lower]), *right[1:]]
    return [*left, *right]


def _extend_table(strips: list[Strip], core: range, gutters: list[Gutter]) -> range:
    """Add the wrapped lines of the cells in the first and the last row."""

    def is_cell_text(strip: Strip) -> bool:
        return not any(is_spanning(line, gutter) for line in strip for gutter in gutters)

    def is_caption(index: int) -> bool:
        is_in_first_column = all(strips[index][0].left < gutter.left for gutter in gutters)
        return is_in_first_column or is_header(strips[index + 1]) or not is_cell_text(strips[index])

    start, stop = core.start, core.stop
    while _compute_gap_above(strips, stop) < MAX_LINE_GAP and is_cell_text(strips[stop]):
        stop += 1
    while _compute_gap_above(strips, start) < MAX_LINE_GAP and not is_caption(start - 1):
        start -= 1
    return range(start, stop)
