"""Reads a month grid as one dated row per entry."""

import calendar
import math
from dataclasses import replace
from itertools import pairwise, takewhile

from daycatch.extraction.lexicon.dates import MONTHS
from daycatch.extraction.nodes import DAYS_PER_WEEK, is_day_number
from daycatch.extraction.tokenizer import tokenize_text
from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.elements import Cell, Grid, Heading, Row
from daycatch.readers.layout.grid_cells import (
    find_borders,
    get_column_index,
    is_crossing,
    split_at_borders,
    split_entries,
    starts_with_time,
)
from daycatch.readers.layout.lines import (
    Line,
    flatten_bands,
    group_bands,
    mark_uncertain,
    replace_text,
    sort_lines,
)
from daycatch.readers.layout.month_weeks import MIN_MONTH_LENGTH, Week, find_weeks
from daycatch.readers.layout.weekday_headers import find_weekday_header
from daycatch.readers.layout.wrapping import group_paragraphs

MIN_WEEK_COUNT = 2
ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st"}


def find_month_grid(lines: list[Line]) -> Grid | None:
    bands = group_bands(lines)
    for index, band in enumerate(bands):
        headers = find_weekday_header(band)
        if headers and (grid := _read_grid(lines, headers, band, bands[index + 1 :])):
            return grid
    return None


def _read_grid(
    lines: list[Line], headers: list[Line], header_band: list[Line], bands: list[list[Line]]
) -> Grid | None:
    borders = find_borders(headers, flatten_bands(bands))
    inner_bands = (_select_inside(band, borders) for band in bands)
    body = flatten_bands(takewhile(lambda band: not find_weekday_header(band), inner_bands))
    parts_by_line = {line: split_at_borders(line, borders) for line in body}
    weeks = find_weeks(flatten_bands(parts_by_line.values()), borders)
    if len(weeks) < MIN_WEEK_COUNT:
        return None
    if weeks[0].first_day > 1:
        weeks.insert(0, Week(headers[0].bottom, weeks[0].first_day - DAYS_PER_WEEK, []))
    bottom = _find_bottom(weeks, body, borders)
    body = [line for line in body if line.center_y < bottom]
    parts = flatten_bands(parts_by_line[line] for line in body)
    title = _find_month_title([line for line in lines if line.center_y < headers[0].top], borders)
    grid_lines = {*body, *_select_inside(header_band, borders)}
    other_lines = [line for line in lines if line not in grid_lines]
    cells = _collect_cells(parts, weeks, headers, borders, _read_month(title) if title else None)
    if cells or title is None:
        return Grid(_build_rows(cells), headers[0].top, other_lines)
    next_headers = find_weekday_header([line for line in header_band if line.left > borders[-1]])
    right = next_headers[0].left if next_headers else math.inf
    legend = [
        line
        for line in _select_inside(other_lines, [borders[-1], right])
        if title.top < line.center_y < bottom
    ]
    return _attach_legend(title, legend, other_lines)


def _collect_cells(
    lines: list[Line],
    weeks: list[Week],
    headers: list[Line],
    borders: list[float],
    month: int | None,
) -> list[tuple[Cell, Cell]]:
    """Return the date and the text of each cell that has text."""
    cells = []
    bottoms = [*(week.top for week in weeks[1:]), math.inf]
    for week, bottom in zip(weeks, bottoms, strict=True):
        week_lines = [line for line in lines if week.top <= line.center_y < bottom]
        for index, header in enumerate(headers):
            cell = [line for line in week_lines if get_column_index(line, borders) == index]
            date_text = _format_date(week, index, month)
            date_cell = [replace_text(header, f"{header.text} {date_text}")] if date_text else []
            if text_cell := sort_lines(_remove_day_numbers(cell, week)):
                cells.append((date_cell if month else mark_uncertain(date_cell), text_cell))
    return cells


def _attach_legend(title: Line, legend: list[Line], other_lines: list[Line]) -> Grid:
    """A year's overview lists each month's days beside its grid, usually on the right."""
    if not any(line.cues.starts_temporal or line.text[0].isdigit() for line in legend):
        return Grid([], title.top, other_lines)
    remaining_lines = [line for line in other_lines if line is not title and line not in legend]
    return Grid([Heading([title])], title.top, remaining_lines, mark_uncertain(legend))


def _select_inside(lines: list[Line], borders: list[float]) -> list[Line]:
    return [line for line in lines if borders[0] < line.center_x < borders[-1]]


def _find_bottom(weeks: list[Week], body: list[Line], borders: list[float]) -> float:
    """End the last week after one row height, or at a footer that runs across cells."""
    row_height = max(lower.top - upper.top for upper, lower in pairwise(weeks))
    footer_tops = [
        line.top
        for line in body
        if line.top > weeks[-1].top + line.height / 2 and is_crossing(line, borders, line.height)
    ]
    return min([weeks[-1].top + row_height, *footer_tops])


def _find_month_title(lines_above: list[Line], borders: list[float]) -> Line | None:
    """Return the nearest line that names a month, preferring a title to a dated note."""
    titles = filter(_read_month, _select_inside(lines_above, borders))
    return max(titles, key=lambda line: (Field.DAY not in line.cues.fields, line.top), default=None)


def _read_month(line: Line) -> int | None:
    words = (token.word for token in tokenize_text(line.text) if token.text != "may")
    return next((MONTHS[word].value for word in words if word in MONTHS), None)


def _format_date(week: Week, column_index: int, month: int | None) -> str | None:
    """Return None for a blank cell before the first day or after the last."""
    day = week.first_day + column_index
    printed = next((n.value for n in week.numbers if n.column_index == column_index), None)
    month_offset = 0
    if printed and day < 1:
        day, month_offset = printed, -1
    elif printed and day > MIN_MONTH_LENGTH and printed < DAYS_PER_WEEK:
        day, month_offset = printed, 1
    if not is_day_number(day):
        return None
    if month is None:
        return f"the {day}{ORDINAL_SUFFIXES.get(day, 'th')}"
    return f"{calendar.month_name[(month + month_offset - 1) % 12 + 1]} {day}"


def _remove_day_numbers(cell: Cell, week: Week) -> Cell:
    number_words = {number.word for number in week.numbers}
    lines = (
        replace(line, words=tuple(word for word in line.words if word not in number_words))
        for line in cell
    )
    return [line for line in lines if any(map(str.isalpha, line.text)) or ":" in line.text]


def _build_rows(cells: list[tuple[Cell, Cell]]) -> list[Row]:
    has_leading_times = any(starts_with_time(text_cell[0]) for _, text_cell in cells)
    return [
        Row([date_cell, entry])
        for date_cell, text_cell in cells
        for paragraph in group_paragraphs(text_cell)
        for entry in split_entries(paragraph, has_leading_times=has_leading_times)
    ]
