"""Converts HTML tables to rows that each make sense alone."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from lxml.html import HtmlElement

from daycatch.extraction.document import CELL_SEPARATOR, Block, BlockKind
from daycatch.readers.text import collapse_whitespace

MAX_DATA_CELL_LENGTH = 400
MAX_COLUMN_COUNT = 40
MIN_GRID_COLUMN_COUNT = 5

_ROWS_XPATH = "./tr | ./*/tr"
_CELLS_XPATH = "./td | ./th"
_WEEKDAY_PATTERN = re.compile(r"(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?", re.IGNORECASE)
_DAY_NUMBER_PATTERN = re.compile(r"(\d{1,2})(?:\s+|$)")

Cell = list[str]
"""The lines of text in one cell."""


@dataclass(frozen=True)
class _GridDay:
    weekday: str
    day_number: int
    lines: list[str]


def is_data_table(table: HtmlElement) -> bool:
    """Return False for a table that only lays out a page, as those of newsletters do."""
    if table.xpath(".//table | .//td//h1 | .//td//h2"):
        return False
    rows = [row.xpath(_CELLS_XPATH) for row in table.xpath(_ROWS_XPATH)]
    return any(len(row) > 1 for row in rows) and all(
        len(collapse_whitespace(cell.text_content())) <= MAX_DATA_CELL_LENGTH
        for row in rows
        for cell in row
    )


def build_table_blocks(table: HtmlElement, read_cell: Callable[[HtmlElement], Cell]) -> list[Block]:
    captions = [" ".join(read_cell(caption)) for caption in table.findall("caption")]
    blocks = [Block(BlockKind.HEADING, caption) for caption in captions if caption]
    rows = _expand_spans(table, read_cell)
    for index, row in enumerate(rows):
        if _is_weekday_header(row) and (days := _find_grid_days(row, rows[index + 1 :])):
            return blocks + [
                Block(BlockKind.LIST_ITEM, f"{day.weekday} {day.day_number}: {' '.join(day.lines)}")
                for day in days
                if any(day.lines)
            ]
        texts = [" ".join(cell) for cell in row]
        if any(texts[1:]):
            blocks.append(Block(BlockKind.TABLE_ROW, CELL_SEPARATOR.join(texts)))
        elif any(texts):
            blocks.append(Block(BlockKind.HEADING, texts[0]))
    return blocks


def _expand_spans(table: HtmlElement, read_cell: Callable[[HtmlElement], Cell]) -> list[list[Cell]]:
    """Repeat a cell in each row that it spans, and pad the columns that it spans."""
    row_elements = table.xpath(_ROWS_XPATH)
    rows: list[dict[int, Cell]] = [{} for _ in row_elements]
    for row_index, row_element in enumerate(row_elements):
        free_columns = (index for index in range(MAX_COLUMN_COUNT) if index not in rows[row_index])
        for element, column_index in zip(
            row_element.xpath(_CELLS_XPATH), free_columns, strict=False
        ):
            end_index = min(column_index + _get_span(element, "colspan"), MAX_COLUMN_COUNT)
            cells: dict[int, Cell] = {index: [] for index in range(column_index, end_index)}
            cells[column_index] = read_cell(element)
            for row in rows[row_index : row_index + _get_span(element, "rowspan")]:
                row.update(cells)
    return [[row.get(index, []) for index in range(max(row) + 1)] for row in rows if row]


def _get_span(cell: HtmlElement, attribute: str) -> int:
    match = re.match(r"\s*([1-9]\d?)", cell.get(attribute, ""))
    return int(match[1]) if match else 1


def _is_weekday_header(row: list[Cell]) -> bool:
    return len(row) >= MIN_GRID_COLUMN_COUNT and all(
        _WEEKDAY_PATTERN.fullmatch(" ".join(cell)) for cell in row
    )


def _find_grid_days(header: list[Cell], weeks: list[list[Cell]]) -> list[_GridDay]:
    """Return the days of a month grid, without those of the neighboring months."""
    months: list[list[_GridDay]] = [[]]
    for week in weeks:
        for [weekday], cell in zip(header, week, strict=False):
            if not cell:
                continue
            match = _DAY_NUMBER_PATTERN.match(cell[0])
            if match is None:
                return []
            day = _GridDay(
                weekday, int(match[1]), list(filter(None, [cell[0][match.end() :], *cell[1:]]))
            )
            if months[-1] and day.day_number < months[-1][-1].day_number:
                months.append([])
            months[-1].append(day)
    return max(months, key=len)
