"""Groups a table's bands into rows, since a cell can wrap over several bands."""

import re
from itertools import pairwise
from statistics import median

from daycatch.readers.layout.columns import is_date_column, is_header, is_temporal_column
from daycatch.readers.layout.cues import NO_FIELDS, Field
from daycatch.readers.layout.lines import (
    Band,
    Line,
    compute_vertical_gap,
    flatten_bands,
    group_bands,
)
from daycatch.readers.layout.sequences import split_at
from daycatch.readers.layout.wrapping import MAX_LINE_GAP

# In line heights. Gaps that differ by less are equal within the noise of OCR boxes.
GAP_TOLERANCE = 0.2
MIN_ROW_GAP_RATIO = 0.75

_PLACEHOLDER_PATTERN = re.compile(r"TB[ACD]|bye|all day|cancell?ed|postponed", re.IGNORECASE)


def group_rows(columns: list[list[Line]]) -> list[list[Line]]:
    """Return the lines of each row of `columns`, from top to bottom."""
    bands = group_bands(flatten_bands(columns))
    gaps = {
        index: compute_vertical_gap(upper, lower)
        for index, (upper, lower) in enumerate(pairwise(bands), start=1)
    }
    if temporal_columns := [column for column in columns if is_temporal_column(column)]:
        starts = _find_starts_by_fields(bands, temporal_columns, gaps)
    else:
        starts = _find_starts_by_first_column(bands, columns[0], gaps)
    row_gap = median(gaps[index] for index in starts) if starts else 0
    min_gap = max(MAX_LINE_GAP, MIN_ROW_GAP_RATIO * row_gap)
    starts += [index for index, gap in gaps.items() if gap > min_gap]
    return [flatten_bands(row_bands) for row_bands in split_at(bands, starts)]


def _find_starts_by_fields(
    bands: list[Band], columns: list[list[Line]], gaps: dict[int, float]
) -> list[int]:
    """Start a row between two lines of a column that state the same field, such as a time."""
    band_indexes = {line: index for index, band in enumerate(bands) for line in band}
    candidate_ranges = []
    for column in columns:
        continued = {lower for upper, lower in pairwise(column) if _is_continued(upper, lower)}
        for field in Field:
            lines = [line for line in column if field in _get_occupied_fields(line, bands[0])]
            candidate_ranges += [
                range(band_indexes[upper] + 1, band_indexes[lower] + 1)
                for upper, lower in pairwise(lines)
                if lower not in continued
            ]
    key_indexes = {band_indexes[line] for column in columns for line in column}
    is_bottom_aligned = _is_bottom_aligned(bands, key_indexes)
    date_heading_indexes = [
        index
        for index, band in enumerate(bands)
        if index not in key_indexes and _is_date_heading(band, columns[0])
    ]
    starts = {index + offset for index in date_heading_indexes for offset in (0, 1)} & gaps.keys()
    for candidates in sorted(candidate_ranges, key=len):
        if candidates and starts.isdisjoint(candidates):
            widest = _select_widest_gaps(candidates, gaps)
            starts.add(widest[0] if is_bottom_aligned else widest[-1])
    return sorted(starts)


def _find_starts_by_first_column(
    bands: list[Band], column: list[Line], gaps: dict[int, float]
) -> list[int]:
    continued = {lower for upper, lower in pairwise(column) if _is_continued(upper, lower)}
    first_lines = set(column) - continued
    indexes = [index for index, band in enumerate(bands) if band[0] in first_lines]
    return [
        _select_widest_gaps(range(upper + 1, lower + 1), gaps)[-1]
        for upper, lower in pairwise(indexes)
    ]


def _is_date_heading(band: Band, key_column: list[Line]) -> bool:
    """Whether `band` is a lone date above rows that state only their times."""
    is_date = band[0].cues.is_temporal and bool(band[0].cues.fields & Field.DATE)
    return len(band) == 1 and is_date and not is_date_column(key_column)


def _get_occupied_fields(line: Line, first_band: Band) -> Field:
    """A header or a placeholder fills its cell, so no date or time can share its row."""
    is_header_cell = line in first_band and (line.cues.is_column_label or is_header(first_band))
    if is_header_cell or _PLACEHOLDER_PATTERN.fullmatch(line.text):
        return ~NO_FIELDS
    return line.cues.fields


def _is_continued(upper: Line, lower: Line) -> bool:
    starts_mid_phrase = lower.text[0].islower() and not lower.cues.starts_temporal
    return compute_vertical_gap([upper], [lower]) < MAX_LINE_GAP and (
        upper.cues.ends_with_connector or starts_mid_phrase or lower.cues.starts_with_connector
    )


def _is_bottom_aligned(bands: list[Band], key_indexes: set[int]) -> bool:
    """Whether wrapped cells end, rather than start, beside their date, as in a spreadsheet."""
    lowercase_indexes = {
        index
        for index, band in enumerate(bands)
        if any(line.text.islower() and not line.cues.fields for line in band)
    }
    if len(bands) - 1 not in key_indexes or lowercase_indexes - key_indexes:
        return False
    has_text_above_first_date = len(bands) > 1 and 1 not in key_indexes and is_header(bands[0])
    return has_text_above_first_date or bool(lowercase_indexes)


def _select_widest_gaps(candidates: range, gaps: dict[int, float]) -> list[int]:
    widest = max(gaps[index] for index in candidates)
    return [index for index in candidates if gaps[index] >= widest - GAP_TOLERANCE]
