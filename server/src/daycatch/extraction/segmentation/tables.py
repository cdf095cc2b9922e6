"""Uses a table's header row to rewrite each row as a line that the rules can read."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from functools import partial

from daycatch.extraction.lexicon.dates import DAY_NAMES
from daycatch.extraction.lexicon.events import COMPETITION_NOUNS, VERSUS_WORDS
from daycatch.extraction.lexicon.labels import COLUMN_LABELS, STATUS_WORDS, Label
from daycatch.extraction.lexicon.venues import NON_VENUES
from daycatch.extraction.nodes import ClockTime, Number, PartialDate
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import (
    CELL_BREAK,
    Token,
    Tokens,
    add_leading_space,
    has_node,
    has_word,
    join_text,
    join_words,
)
from daycatch.extraction.words import to_singular

MAX_HEADER_TOKEN_COUNT = 40
MIN_GRID_DAY_COUNT = 4

CellSplitter = Callable[[Tokens], list[list[Token]]]


@dataclass(frozen=True)
class Header:
    split_cells: CellSplitter
    cells: list[list[Token]]
    labels: list[Label | None]
    is_weekday_grid: bool


def flatten_tables(lines: list[Line]) -> list[Line]:
    output: list[Line] = []
    header = None
    for line in lines:
        if line is not lines[-1] and (new_header := _read_header(line.tokens)):
            header = new_header
        elif header is None or len(cells := header.split_cells(line.tokens)) < 2:
            output.append(line)
        elif header.is_weekday_grid:
            output += _split_grid_row(line, cells, header)
        else:
            output.append(_rewrite_row(line, cells, header) if _is_aligned(cells, header) else line)
    return [line for line in output if line.tokens]


def _split_at_mark(tokens: Tokens, mark: str) -> list[list[Token]]:
    cells: list[list[Token]] = [[]]
    for token in tokens:
        if token.word == mark:
            cells.append([])
        else:
            cells[-1].append(token)
    return cells


def _split_at_gaps(tokens: Tokens) -> list[list[Token]]:
    cells: list[list[Token]] = []
    for token in tokens:
        if token.space_count > 1 or not cells:
            cells.append([])
        cells[-1].append(token)
    return cells


_split_at_cell_breaks = partial(_split_at_mark, mark=CELL_BREAK)
_CELL_SPLITTERS = (_split_at_cell_breaks, _split_at_gaps, partial(_split_at_mark, mark=","))


def _read_header(tokens: Tokens) -> Header | None:
    if len(tokens) > MAX_HEADER_TOKEN_COUNT:
        return None
    if sum(token.word in COLUMN_LABELS or token.word in DAY_NAMES for token in tokens) < 2:
        return None
    for split_cells in _CELL_SPLITTERS:
        cells = split_cells(tokens)
        labels = [_read_column_label(cell) for cell in cells]
        day_count = sum(cell[0].word in DAY_NAMES and len(cell) <= 3 for cell in cells if cell)
        if day_count >= MIN_GRID_DAY_COUNT and split_cells is _split_at_cell_breaks:
            return Header(split_cells, cells, labels, is_weekday_grid=True)
        has_values = has_node(tokens, ClockTime, PartialDate)
        is_known = Label.WHEN in labels or has_word(tokens, {"score", "mark", "result"})
        if is_known and len(labels) - labels.count(None) >= 2 and not has_values:
            return Header(split_cells, cells, labels, is_weekday_grid=False)
    return None


def _read_column_label(cell: Tokens) -> Label | None:
    """A two-word header such as "Exam date" has the label of its last word."""
    label = COLUMN_LABELS.get(join_words(cell))
    return COLUMN_LABELS.get(cell[-1].word) if label is None and len(cell) == 2 else label


def _is_aligned(cells: list[list[Token]], header: Header) -> bool:
    """A row may omit its last cells only if its separator can mark an empty cell."""
    if header.split_cells is _split_at_cell_breaks and len(cells) < len(header.cells):
        return all(
            label in (Label.WHEN, Label.END, Label.ARRIVAL)
            for label, cell in zip(header.labels, cells, strict=False)
            if has_node(cell, ClockTime, PartialDate)
        )
    return len(cells) == len(header.cells)


def _rewrite_row(line: Line, cells: list[list[Token]], header: Header) -> Line:
    tokens: list[Token] = []
    locations, notes = [], []
    previous_label = None
    for label, name, cell in zip(header.labels, header.cells, cells, strict=False):
        if all(token.is_punctuation for token in cell):
            continue
        if cell[0].word in STATUS_WORDS:
            tokens += _prefix_cell(cell, CELL_BREAK)
        elif label is Label.LOCATION:
            locations += [] if join_words(cell) in NON_VENUES else [_format_location(name, cell)]
        elif label in (Label.NOTES, Label.ARRIVAL):
            notes.append(f"{join_text(name)}: {join_text(cell)}")
        elif label is not Label.DETAIL:
            tokens += _prefix_cell(cell, *_choose_prefix(label, previous_label, name, cell))
            previous_label = label
    location, note_text = ", ".join(locations) or None, "\n".join(notes) or None
    return replace(line, tokens=tokens, is_row=True, location=location, notes=note_text)


def _format_location(name: Tokens, cell: Tokens) -> str:
    """Under the header "Field", the cell "3" is "Field 3"."""
    text = join_text(cell)
    return f"{join_text(name)} {text}" if len(text) <= 3 and text[0].isdigit() else text


def _choose_prefix(
    label: Label | None, previous_label: Label | None, name: Tokens, cell: Tokens
) -> tuple[str, ...]:
    """Return the words that give `cell` the meaning of its column."""
    if label is Label.END:
        return ("to",) if previous_label is Label.WHEN else ("until",)
    if label is Label.TEAM and previous_label is Label.TEAM:
        return ("vs",)
    if label is Label.OPPONENT and cell[0].word not in VERSUS_WORDS | {"@", "at"}:
        is_competition = to_singular(cell[-1].word) in COMPETITION_NOUNS
        return (CELL_BREAK,) if is_competition else (CELL_BREAK, "vs")
    if cell[0].key in (Number, ClockTime) and name and name[-1].word == "time":
        return (CELL_BREAK, "at")
    return (CELL_BREAK,)


def _prefix_cell(cell: Tokens, *words: str) -> list[Token]:
    offset = cell[0].start
    prefix = [Token(word, word, word, offset, offset, space_count=1) for word in words]
    return [*prefix, *add_leading_space(cell)]


def _split_grid_row(line: Line, cells: list[list[Token]], header: Header) -> Iterator[Line]:
    """Yield one line per entry, with its column's weekday and the row's own heading."""
    row_heading: list[Token] = []
    for name, cell in zip(header.cells, cells, strict=False):
        if all(token.is_punctuation for token in cell) or join_words(cell).isdigit():
            continue
        if name and name[0].word in DAY_NAMES:
            day = [token._replace(start=cell[0].start, end=cell[0].start) for token in name]
            yield replace(line, tokens=[*day, *_prefix_cell(cell), *row_heading])
        else:
            row_heading = _prefix_cell(cell, CELL_BREAK)
