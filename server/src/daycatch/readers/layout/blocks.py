"""Renders layout elements as the extractor's blocks."""

from daycatch.extraction.document import CELL_SEPARATOR, Block, BlockKind
from daycatch.readers.layout.elements import Cell, Element, Heading, Paragraph, Row
from daycatch.readers.layout.lines import Line, compute_recognition_score
from daycatch.readers.layout.paragraphs import append_suffix
from daycatch.readers.layout.wrapping import (
    BULLET_PATTERN,
    group_cell_phrases,
    group_wrapped_lines,
    join_wrapped_lines,
)


def build_block(element: Element) -> Block:
    score = compute_recognition_score(element.lines)
    match element:
        case Heading(lines):
            return Block(BlockKind.HEADING, join_wrapped_lines(lines), score)
        case Row(cells):
            return Block(BlockKind.TABLE_ROW, CELL_SEPARATOR.join(map(_format_cell, cells)), score)
        case Paragraph(lines):
            return Block(BlockKind.PARAGRAPH, _format_paragraph(lines), score)


def _format_cell(cell: Cell) -> str:
    phrases = (join_wrapped_lines(lines) for lines in group_cell_phrases(cell))
    return " · ".join(_replace_bullet(phrase, "") for phrase in phrases).replace("|", "·")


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
