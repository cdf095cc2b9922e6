"""The parts of a page that layout analysis finds."""

from collections.abc import Sequence
from dataclasses import dataclass, field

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
    """A calendar grid that starts at `top`.

    `legend` is a list of days beside the grid, and `other_lines` are the rest of the page.
    """

    elements: Sequence[Element]
    top: float
    other_lines: list[Line]
    legend: list[Line] = field(default_factory=list)
