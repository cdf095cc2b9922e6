"""Renders layout elements as the extractor's blocks."""

from daycatch.extraction.document import CELL_SEPARATOR, Block, BlockKind
from daycatch.readers.layout.elements import Cell, Element, Heading, Paragraph, Row
from daycatch.readers.layout.lines import Line, compute_recognition_score
from daycatch.readers.layout.paragraphs import PHRASE_SEPARATOR, append_suffix
from daycatch.readers.layout.wrapping import (
    BULLET_PATTERN,
    group_cell_phrases,
    group_wrapped_lines,
    join_wrapped_lines,
)

# If this share of a page's lines is hard to read, a whole event may be missing from its text.
ILLEGIBLE_LINE_SHARE = 0.2


def build_blocks(page: list[Element]) -> list[Block]:
    scores = sorted(compute_recognition_score([line]) for element in page for line in element.lines)
    page_score = scores[int(ILLEGIBLE_LINE_SHARE * len(scores))] if scores else 0
    return [_build_block(element, page_score) for element in page]


def _build_block(element: Element, page_score: float) -> Block:
    score = min(page_score, compute_recognition_score(element.lines))
    match element:
        case Heading(lines):
            return Block(BlockKind.HEADING, join_wrapped_lines(lines), score)
        case Row(cells):
            return Block(BlockKind.TABLE_ROW, CELL_SEPARATOR.join(map(_format_cell, cells)), score)
        case Paragraph(lines):
            return Block(BlockKind.PARAGRAPH, _format_paragraph(lines), score)


def _format_cell(cell: Cell) -> str:
    phrases = (
        _replace_bullet(join_wrapped_lines(lines), "").removesuffix(PHRASE_SEPARATOR)
        for lines in group_cell_phrases(cell)
    )
    # A printed bar would add a column.
    return f"{PHRASE_SEPARATOR} ".join(phrases).replace("|", "·")


def _format_paragraph(lines: list[Line]) -> str:
    groups: list[list[Line]] = []
    for group in group_wrapped_lines(lines):
        if groups and len(groups[-1]) == 1 and groups[-1][0].cues.is_field_label:
            groups[-1] = [append_suffix(groups[-1][0], ":"), *group]
        else:
            groups.append(group)
    return "\n".join(_replace_bullet(join_wrapped_lines(group), "- ") for group in groups)


def _replace_bullet(text: str, replacement: str) -> str:
    bullet = BULLET_PATTERN.match(text)
    return replacement + text[bullet.end() :] if bullet else text
