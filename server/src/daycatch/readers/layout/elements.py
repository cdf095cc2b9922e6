"""The parts of a page that layout analysis finds."""

from dataclasses import dataclass

from daycatch.readers.layout.lines import Line, flatten_bands

Cell = list[Line]


@dataclass(frozen=True)
class Paragraph:
    lines: list[Line]


@dataclass(frozen=True)
class Heading:
    lines: list[Line]


@dataclass(frozen=True)
class Row:
    cells: list[Cell]

    @property
    def lines(self) -> list[Line]:
        return flatten_bands(self.cells)


Element = Paragraph | Heading | Row


@dataclass(frozen=True)
class Grid:
    """A calendar grid that starts at `top`. `other_lines` are the page's lines outside it."""

    rows: list[Row]
    top: float
    other_lines: list[Line]
