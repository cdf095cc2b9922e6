"""Reads aligned cells as table rows."""

from itertools import pairwise

from daycatch.readers.layout.columns import is_date_column, is_header, is_label_column
from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.date_cells import complete_date_cells
from daycatch.readers.layout.elements import Cell, Element, Heading, Paragraph, Row
from daycatch.readers.layout.gutters import find_cell_gutters, split_columns
from daycatch.readers.layout.lines import (
    Line,
    group_bands,
    join_text,
    merge_lines,
)
from daycatch.readers.layout.paragraphs import PHRASE_SEPARATOR, append_suffix, build_paragraphs
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.table_rows import group_rows
from daycatch.readers.layout.wrapping import is_typed_break

MAX_SECTION_WORD_COUNT = 6


def build_table(lines: list[Line]) -> list[Element]:
    gutters = find_cell_gutters(lines)
    columns = split_columns(lines, gutters)
    rows = [Row(split_columns(row_lines, gutters)) for row_lines in group_rows(columns)]
    if len(columns) == 2 and is_label_column(columns[0]):
        return [Paragraph([_merge_labelled_value(row) for row in rows])]
    if sum(_count_cells(row) > 1 for row in rows) == 1:
        # One row is a layout device, as on an invitation, and not a list of events.
        is_one_line = sum(len(band) > 1 for band in group_bands(lines)) == 1
        parts = [lines] if is_one_line else columns
        return [paragraph for part in parts for paragraph in build_paragraphs(part)]
    widths = [max((line.width for line in column), default=0) for column in columns]
    rows = [Row(list(map(_mark_line_breaks, row.cells, widths))) for row in rows]
    date_indexes = [index for index, column in enumerate(columns) if is_date_column(column)]
    elements: list[Element] = []
    for section in group_adjacent(rows, lambda upper, lower: _is_body(upper) and _is_body(lower)):
        for index in date_indexes:
            section = complete_date_cells(section, index)
        elements += map(_classify_row, section)
    return elements


def _mark_line_breaks(cell: Cell, column_width: float) -> Cell:
    """Separate two phrases where the line between them was not broken for lack of room."""
    marked = [
        append_suffix(upper, PHRASE_SEPARATOR)
        if is_typed_break(upper, lower, column_width)
        else upper
        for upper, lower in pairwise(cell)
    ]
    return [*marked, *cell[-1:]]


def _count_cells(row: Row) -> int:
    return sum(map(bool, row.cells))


def _is_section_title(row: Row) -> bool:
    return _count_cells(row) == 1 and not any(Field.TIME in line.cues.fields for line in row.lines)


def _is_body(row: Row) -> bool:
    return not _is_section_title(row) and not is_header(row.lines)


def _classify_row(row: Row) -> Element:
    if not _is_section_title(row):
        return row
    is_short = len(join_text(row.lines).split()) <= MAX_SECTION_WORD_COUNT
    return Heading(row.lines) if is_short else Paragraph(row.lines)


def _merge_labelled_value(row: Row) -> Line:
    label, value = row.cells
    if not label or not value:
        return merge_lines(row.lines)
    return merge_lines([append_suffix(merge_lines(label), ":"), *value])
