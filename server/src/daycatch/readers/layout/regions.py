"""Splits a page recursively into paragraphs, tables and independent columns."""

from daycatch.readers.layout.columns import find_column_break, is_header
from daycatch.readers.layout.elements import Element
from daycatch.readers.layout.gutters import (
    Gutter,
    find_cell_gutters,
    find_gutters,
    is_spanning,
    narrow_gutter,
)
from daycatch.readers.layout.lines import Line, compute_vertical_gap, flatten_bands
from daycatch.readers.layout.paragraphs import build_paragraphs
from daycatch.readers.layout.tables import build_table
from daycatch.readers.layout.wrapping import MAX_LINE_GAP

# The share of a line's height, around its center, that cannot overlap the line above or below.
CORE_HEIGHT_RATIO = 0.65

Strip = list[Line]
"""Lines that no horizontal cut can separate."""


def build_elements(lines: list[Line]) -> list[Element]:
    strips = _group_strips(lines)
    elements: list[Element] = []
    while core := _find_side_by_side_range(strips):
        core_lines = flatten_bands(strips[core.start : core.stop])
        region = _extend_table(strips, core, find_cell_gutters(core_lines))
        table_lines = flatten_bands(strips[region.start : region.stop])
        if column_break := find_column_break(table_lines if len(core) == 1 else core_lines):
            region, column_break = _extend_columns(strips, core, column_break)
            region_elements = _build_columns(strips[region.start : region.stop], column_break)
        else:
            region_elements = build_table(table_lines)
        elements += [*build_paragraphs(flatten_bands(strips[: region.start])), *region_elements]
        strips = strips[region.stop :]
    return [*elements, *build_paragraphs(flatten_bands(strips))]


def _group_strips(lines: list[Line]) -> list[Strip]:
    strips: list[Strip] = []
    bottom = float("-inf")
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
        if gutters := find_gutters(strip):
            return range(start, max(_follow_gutter(strips, start, gutter) for gutter in gutters))
    return None


def _follow_gutter(strips: list[Strip], start: int, gutter: Gutter) -> int:
    """Return the index after the last strip that `gutter` divides."""
    stop = start + 1
    for index, strip in enumerate(strips[stop:], start=stop):
        narrowed = narrow_gutter(gutter, strip)
        if narrowed is None or (index > stop and is_header(strip)):
            break
        gutter = narrowed
        if len({line.left < gutter.center for line in strip}) == 2:
            stop = index + 1
    return stop


def _extend_columns(strips: list[Strip], core: range, gutter: Gutter) -> tuple[range, Gutter]:
    """Add the strips where one column starts earlier or ends later than the other."""
    start, stop = core.start, core.stop
    while stop < len(strips) and (narrowed := narrow_gutter(gutter, strips[stop])):
        gutter, stop = narrowed, stop + 1
    while start > 0 and (narrowed := narrow_gutter(gutter, strips[start - 1])):
        gutter, start = narrowed, start - 1
    return range(start, stop), gutter


def _build_columns(strips: list[Strip], gutter: Gutter) -> list[Element]:
    lines = flatten_bands(strips)
    return [
        *build_elements([line for line in lines if line.left < gutter.center]),
        *build_elements([line for line in lines if line.left >= gutter.center]),
    ]


def _extend_table(strips: list[Strip], core: range, gutters: list[Gutter]) -> range:
    """Add the wrapped lines of the cells in the first and the last row."""

    def is_cell_overflow(index: int, upper_index: int) -> bool:
        if any(is_spanning(line, gutter) for line in strips[index] for gutter in gutters):
            return False
        return compute_vertical_gap(strips[upper_index], strips[upper_index + 1]) < MAX_LINE_GAP

    def is_caption(index: int) -> bool:
        return is_header(strips[index + 1]) or strips[index][0].left < gutters[0].left

    start, stop = core.start, core.stop
    while stop < len(strips) and is_cell_overflow(stop, stop - 1):
        stop += 1
    while gutters and start > 0 and is_cell_overflow(start - 1, start - 1):
        if is_caption(start - 1):
            break
        start -= 1
    return range(start, stop)
