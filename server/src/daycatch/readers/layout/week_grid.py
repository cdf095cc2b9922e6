"""Reads a timetable, whose columns are days, as one row per entry."""

from itertools import takewhile

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.elements import Cell, Grid, Row
from daycatch.readers.layout.grid_cells import (
    find_borders,
    get_column_index,
    is_crossing,
    split_entries,
)
from daycatch.readers.layout.lines import Band, Line, flatten_bands, group_bands, sort_lines
from daycatch.readers.layout.table_rows import group_rows

MIN_DAY_COUNT = 3
ROW_HEADER_INDEX = -1


def find_week_grid(lines: list[Line]) -> Grid | None:
    bands = group_bands(lines)
    for index, band in enumerate(bands):
        if headers := _find_day_headers(band):
            return _read_grid(lines, band, headers, bands[index + 1 :])
    return None


def _find_day_headers(band: Band) -> list[Line]:
    """Return the lines of `band` if all of them, or all but a corner cell, name a day alike."""
    fields = band[-1].cues.fields
    if Field.TIME in fields or not (Field.WEEKDAY in fields or Field.MONTH | Field.DAY in fields):
        return []
    headers = [line for line in band if line.cues.is_temporal and line.cues.fields == fields]
    return headers if len(headers) >= MIN_DAY_COUNT and headers in (band, band[1:]) else []


def _read_grid(
    lines: list[Line], header_band: Band, headers: list[Line], bands: list[Band]
) -> Grid | None:
    borders = find_borders(headers, flatten_bands(bands))
    date_band = bands[0] if bands and all(map(_is_date, bands[0])) else []
    if any(line.cues.fields & headers[0].cues.fields for line in date_band):
        return None
    body = _select_body(bands[1:] if date_band else bands, borders)
    if not body or sum(map(_is_date, body)) >= len(headers):
        return None
    indexes = range(len(headers))
    columns = [_select_column(body, borders, index) for index in (ROW_HEADER_INDEX, *indexes)]
    grid_rows = group_rows(columns) if columns[0] else [body]
    rows = []
    for index in indexes:
        day_cell = _select_column([*headers, *date_band], borders, index)
        for row_lines in grid_rows:
            row_header = _select_column(row_lines, borders, ROW_HEADER_INDEX)
            for entry in split_entries(_select_column(row_lines, borders, index)):
                rows.append(Row([cell for cell in (day_cell, row_header, entry) if cell]))
    grid_lines = {*header_band, *date_band, *flatten_bands(columns)}
    return Grid(rows, headers[0].top, [line for line in lines if line not in grid_lines])


def _is_date(line: Line) -> bool:
    return line.cues.is_temporal and Field.TIME not in line.cues.fields


def _select_body(bands: list[Band], borders: list[float]) -> list[Line]:
    """Stop at a footer: a line that runs across cells, unless rows resume below it."""

    def is_in_grid(index: int) -> bool:
        if not any(is_crossing(line, borders, line.height) for line in bands[index]):
            return True
        return any(len(band) > 1 for band in bands[index : index + 2])

    return flatten_bands(bands[index] for index in takewhile(is_in_grid, range(len(bands))))


def _select_column(lines: list[Line], borders: list[float], index: int) -> Cell:
    return sort_lines(line for line in lines if get_column_index(line, borders) == index)
