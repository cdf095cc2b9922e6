"""Gives each table row its date, where one cell holds the date of several rows."""

from statistics import mode

from daycatch.readers.layout.cues import Field, combine_fields
from daycatch.readers.layout.elements import Cell, Row
from daycatch.readers.layout.lines import compute_center_y, flatten_bands, mark_uncertain
from daycatch.readers.layout.wrapping import is_same_paragraph


def complete_date_cells(rows: list[Row], column_index: int) -> list[Row]:
    cells = _mark_partial_dates(_join_split_dates([row.cells[column_index] for row in rows]))
    if not all(cells):
        cells = _spread_centered_cells(rows, cells) or _fill_down(cells)
    return [
        Row([*row.cells[:column_index], cell, *row.cells[column_index + 1 :]])
        for row, cell in zip(rows, cells, strict=True)
    ]


def _get_date_fields(cell: Cell) -> Field:
    return combine_fields(line.cues.fields for line in cell) & Field.DATE


def _join_split_dates(cells: list[Cell]) -> list[Cell]:
    """Move "Tuesday" and "May 25", which wrap beside two rows, into the first of those rows."""
    joined: list[Cell] = []
    for cell in cells:
        if joined and _is_one_date(joined[-1], cell):
            joined[-1:] = [joined[-1] + cell, []]
        else:
            joined.append(cell)
    return joined


def _is_one_date(upper: Cell, lower: Cell) -> bool:
    upper_fields, lower_fields = _get_date_fields(upper), _get_date_fields(lower)
    if not upper_fields or not lower_fields or upper_fields & lower_fields:
        return False
    return is_same_paragraph(upper[-1], lower[0])


def _mark_partial_dates(cells: list[Cell]) -> list[Cell]:
    """OCR has probably missed the day of a cell that lacks one when most cells have one."""
    has_days = [Field.DAY in _get_date_fields(cell) for cell in cells if cell]
    if not has_days or not mode(has_days):
        return cells
    return [cell if Field.DAY in _get_date_fields(cell) else mark_uncertain(cell) for cell in cells]


def _spread_centered_cells(rows: list[Row], cells: list[Cell]) -> list[Cell] | None:
    """Return one cell per row if each of `cells` is centered on a run of `rows`."""
    spread: list[Cell] = []
    for cell in filter(None, cells):
        start = len(spread)
        for stop in range(start + 1, len(rows) + 1):
            center_y = compute_center_y(flatten_bands(row.lines for row in rows[start:stop]))
            if abs(center_y - compute_center_y(cell)) < cell[0].height / 3:
                spread += [cell] * (stop - start)
                break
        else:
            return None
    return spread if len(spread) == len(rows) else None


def _fill_down(cells: list[Cell]) -> list[Cell]:
    filled = cells[:1]
    for cell in cells[1:]:
        filled.append(cell or filled[-1])
    return filled
