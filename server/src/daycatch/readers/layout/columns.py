"""Tells columns that are read one after the other from the columns of a table."""

from collections.abc import Sequence
from itertools import pairwise

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.gutters import Gutter, find_gutters, split_columns
from daycatch.readers.layout.lines import (
    Line,
    compute_bottom,
    compute_center_y,
    compute_median_height,
    compute_top,
    group_bands,
)
from daycatch.readers.layout.wrapping import group_paragraphs, is_prose

MIN_MAJORITY_SHARE = 0.6
MIN_HEADER_LABEL_COUNT = 2
MAX_HEADER_WORD_COUNT = 4
MIN_PROSE_LINE_COUNT = 3
MIN_SIZE_BREAK_RATIO = 1.5
# In line heights.
ALIGNMENT_TOLERANCE = 0.6


def find_column_break(lines: list[Line]) -> Gutter | None:
    """Return a gutter whose two sides are unrelated, or None if `lines` form a table."""
    gutters = find_gutters(lines)
    bands = group_bands(lines)
    columns = split_columns(lines, gutters)
    if all(len(column) == 1 for column in columns[1:]):
        return _find_size_break(columns, gutters)
    if is_label_column(columns[0]):
        return gutters[1] if len(gutters) > 1 else None
    key_indexes = [index for index, column in enumerate(columns) if is_temporal_column(column)]
    if not key_indexes:
        widest_gutter = max(gutters, key=lambda gutter: gutter.width)
        return None if _is_plain_table(columns, bands) else widest_gutter
    if period := _find_repetition_period(columns):
        return gutters[period - 1]
    if is_header(bands[0]):
        return None
    for index, gutter in ((0, gutters[0]), (len(gutters), gutters[-1])):
        if not any(_is_aligned(columns[key_index], columns[index]) for key_index in key_indexes):
            return gutter
    return None


def is_header(lines: Sequence[Line]) -> bool:
    label_count = sum(line.cues.is_column_label for line in lines)
    return (
        label_count >= MIN_HEADER_LABEL_COUNT
        and all(len(line.words) <= MAX_HEADER_WORD_COUNT for line in lines)
        and not any(line.cues.fields for line in lines)
    )


def is_label_column(column: Sequence[Line]) -> bool:
    """Whether `column` holds the labels of a form, and is not a header over its values."""
    label_count = sum(line.cues.is_field_label for line in column)
    is_header_over_values = len(column) > 1 and label_count == 1 and column[0].cues.is_field_label
    has_values = any(line.cues.fields for line in column)
    return 2 * label_count >= len(column) and not is_header_over_values and not has_values


def is_temporal_column(column: Sequence[Line]) -> bool:
    """Whether `column` lists the dates or the times of several rows."""
    cells = [line for line in column if not line.cues.is_column_label]
    is_repeated = any(sum(field in line.cues.fields for line in cells) > 1 for field in Field)
    return is_repeated and _is_majority([line.cues.is_temporal for line in cells])


def is_date_column(column: Sequence[Line]) -> bool:
    return is_temporal_column(column) and any(map(_has_date, column))


def _find_size_break(columns: list[list[Line]], gutters: list[Gutter]) -> Gutter | None:
    """Separate distant lines of unlike size, such as a poster's title and the date beside it."""
    for (left, right), gutter in zip(pairwise(columns), gutters, strict=True):
        smaller, larger = sorted(map(compute_median_height, (left, right)))
        if min(larger / smaller, gutter.width / larger) > MIN_SIZE_BREAK_RATIO:
            return gutter
    return None


def _has_date(line: Line) -> bool:
    return bool(line.cues.fields & (Field.MONTH | Field.WEEKDAY))


def _is_majority(flags: list[bool]) -> bool:
    return bool(flags) and sum(flags) >= MIN_MAJORITY_SHARE * len(flags)


def _is_plain_table(columns: list[list[Line]], bands: list[list[Line]]) -> bool:
    """Decide for columns of which none holds only dates or times."""
    dated_counts = [sum(map(_has_date, column)) for column in columns]
    if is_header(bands[0]):
        return max(dated_counts) > 1 or sum(len(band) == len(columns) for band in bands) > 3
    has_prose = any(sum(map(is_prose, column)) >= MIN_PROSE_LINE_COUNT for column in columns)
    has_one_date_per_row = sum(dated_counts) == max(dated_counts) != 1
    has_rows = _is_majority([len(band) > 1 for band in bands])
    return has_one_date_per_row and has_rows and not has_prose


def _find_repetition_period(columns: list[list[Line]]) -> int | None:
    """Return the column count of one table, if `columns` are several such tables side by side."""
    is_date = [is_date_column(column) for column in columns]
    labels = [column[0].text if column[0].cues.is_column_label else "" for column in columns]
    for period in range(2, len(columns) // 2 + 1):
        repeats = is_date[period:] == is_date[:-period] and labels[period:] == labels[:-period]
        if repeats and len(columns) % period == 0 and any(is_date) and not all(is_date):
            return period
    return None


def _is_aligned(key_column: list[Line], column: list[Line]) -> bool:
    """Whether the paragraphs of `column` start or are centered where those of `key_column` are."""
    tolerance = ALIGNMENT_TOLERANCE * compute_median_height(key_column)
    is_level = [
        any(abs(line.center_y - key.center_y) < tolerance for key in key_column) for line in column
    ]
    if all(is_level) and not any(map(is_prose, column)):
        return True
    paragraphs = group_paragraphs(column)
    flags = []
    for key in group_paragraphs(key_column):
        facing = [
            line
            for paragraph in paragraphs
            if compute_top(paragraph) < compute_bottom(key)
            and compute_bottom(paragraph) > compute_top(key)
            for line in paragraph
        ]
        if facing:
            offsets = [
                compute_center_y(facing) - compute_center_y(key),
                *(facing[0].center_y - line.center_y for line in key),
            ]
            flags.append(min(map(abs, offsets)) < tolerance)
    return not flags or _is_majority(flags)
