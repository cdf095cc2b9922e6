"""Builds positioned lines without OCR."""

import re
from textwrap import dedent

from daycatch.extraction.document import Medium
from daycatch.readers.layout.document import build_document
from daycatch.readers.layout.lines import Line, Word
from daycatch.readers.layout.typography import estimate_em_width

FONT_SIZE = 20
COLUMN_WIDTH = 10
LINE_SPACING = 28


def create_line(text, left=0, top=0, size=FONT_SIZE, score=1.0):
    words = []
    for word_text in text.split():
        right = left + size * estimate_em_width(word_text)
        words.append(Word(word_text, left, right, score))
        left = right + 0.3 * size
    return Line(tuple(words), top, top + 1.2 * size)


def create_centered_line(text, center_x=400, top=0, size=FONT_SIZE):
    return create_line(text, center_x - create_line(text, size=size).width / 2, top, size)


def parse_page(drawing):
    """Place each phrase of `drawing` where it is drawn. Two spaces separate phrases."""
    return [
        create_line(match[0], match.start() * COLUMN_WIDTH, row_index * LINE_SPACING)
        for row_index, row in enumerate(dedent(drawing).strip("\n").splitlines())
        for match in re.finditer(r"\S+(?: \S+)*", row)
    ]


def read_layout(lines):
    """Return the non-empty lines of the document's text."""
    text = build_document([lines], Medium.IMAGE).text
    return [line.strip() for line in text.splitlines() if line]
