"""Builds the extractor's document from pages of positioned text."""

from collections.abc import Sequence

from daycatch.extraction.document import Block, Medium, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.layout.blocks import build_blocks
from daycatch.readers.layout.date_badges import merge_date_badges
from daycatch.readers.layout.elements import Element
from daycatch.readers.layout.forms import resolve_options
from daycatch.readers.layout.fragments import repair_fragments
from daycatch.readers.layout.headings import mark_headings
from daycatch.readers.layout.lines import Line
from daycatch.readers.layout.month_grid import find_month_grid
from daycatch.readers.layout.regions import build_elements
from daycatch.readers.layout.time_ranges import merge_stacked_times
from daycatch.readers.layout.week_grid import find_week_grid


def build_document(pages: Sequence[list[Line]], medium: Medium) -> SourceDocument:
    """Lay out the lines of each page, or raise `ReaderError` if no page has text."""
    blocks = [block for lines in pages for block in _build_page_blocks(lines)]
    if not blocks:
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, f"no text on {len(pages)} pages")
    return SourceDocument.from_blocks(blocks, medium)


def _build_page_blocks(lines: list[Line]) -> list[Block]:
    lines = repair_fragments(lines)
    elements: list[Element] = []
    while grid := find_month_grid(lines) or find_week_grid(lines):
        lines = grid.other_lines
        # A grid without entries, as on a year's overview, must not split the text beside it.
        if grid.elements or grid.legend:
            elements += _build_flow([line for line in lines if line.center_y < grid.top])
            elements += [*grid.elements, *build_elements(grid.legend)]
            lines = [line for line in lines if line.center_y >= grid.top]
    elements += _build_flow(lines)
    return build_blocks(mark_headings(elements))


def _build_flow(lines: list[Line]) -> list[Element]:
    return build_elements(merge_stacked_times(merge_date_badges(resolve_options(lines))))
