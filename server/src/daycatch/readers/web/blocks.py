"""Converts HTML elements to headings, paragraphs, list items and table rows."""

import re

from lxml.etree import iterwalk
from lxml.html import HtmlElement

from daycatch.extraction.document import Block, BlockKind
from daycatch.readers.text import collapse_whitespace
from daycatch.readers.web.cards import HEADING_TAGS
from daycatch.readers.web.tables import build_table_blocks, is_data_table

MAX_LABEL_WORD_COUNT = 2

_KINDS_BY_TAG = {
    "li": BlockKind.LIST_ITEM,
    **dict.fromkeys((*HEADING_TAGS, "summary"), BlockKind.HEADING),
}
_PARAGRAPH_TAGS = {"p", "ul", "ol", "dl", "table", "article", "section", "blockquote", "pre", "hr"}
# One of these is a line of its parent's paragraph, unless it has lines or paragraphs of its own.
_LINE_TAGS = {
    "div",
    "td",
    "th",
    "dd",
    "header",
    "footer",
    "aside",
    "address",
    "figcaption",
    "center",
}
_BLOCK_TAGS = {*_KINDS_BY_TAG, *_PARAGRAPH_TAGS, *_LINE_TAGS}

# Style sheets, which are not read, lay out the parts of a date badge and the fields of a listing.
_DATE_PART_CLASS_PATTERN = re.compile(r"(?<![a-z])(weekday|day|daynum|month|year)(?![\w-])")
_FIELD_CLASS_PATTERN = re.compile(r"(?<![a-z])(date|time|title|name|location|venue|label)(?![a-z])")
_CAMEL_CASE_BOUNDARY_PATTERN = re.compile(r"(?<=[a-z])(?=[A-Z])")


class _BlockWriter:
    def __init__(self) -> None:
        self.blocks: list[Block] = []
        self._kinds = [BlockKind.PARAGRAPH]
        self._lines: list[list[str]] = [[]]
        self._preformatted_depth = 0

    def open_element(self, element: HtmlElement) -> None:
        self._write_boundary(element)
        if element.tag in _KINDS_BY_TAG:
            self._kinds.append(_KINDS_BY_TAG[element.tag])
        elif element.tag == "br":
            self._lines.append([])
        elif element.tag == "pre":
            self._preformatted_depth += 1
        self.write_text(element.text)

    def close_element(self, element: HtmlElement) -> None:
        self._write_boundary(element)
        if element.tag in _KINDS_BY_TAG:
            self._kinds.pop()
        elif element.tag == "dt":
            self._lines[-1] = ["".join(self._lines[-1]).rstrip().removesuffix(":"), ": "]
        elif element.tag == "pre":
            self._preformatted_depth -= 1

    def write_text(self, text: str | None) -> None:
        if not text:
            return
        first_line, *other_lines = text.split("\n") if self._preformatted_depth else [text]
        if first_line and (self._lines[-1] or not first_line.isspace()):
            self._lines[-1].append(first_line)
        self._lines += [[line] for line in other_lines]

    def end_block(self) -> None:
        text = "\n".join(collapse_whitespace("".join(line)) for line in self._lines).strip()
        if text:
            kind = self._kinds[-1]
            self.blocks.append(
                Block(kind, text if kind is BlockKind.PARAGRAPH else _join_lines(text))
            )
        self._lines = [[]]

    def _write_boundary(self, element: HtmlElement) -> None:
        class_names = _get_class_names(element)
        is_item_line = self._kinds[-1] is BlockKind.LIST_ITEM and element.tag in ("p", "div")
        if _is_block(element) and not is_item_line:
            self.end_block()
        elif _breaks_line(element):
            self._end_line()
        elif (
            element.tag in ("time", "button")
            or _DATE_PART_CLASS_PATTERN.search(class_names)
            or _FIELD_CLASS_PATTERN.search(class_names)
        ):
            self.write_text(" ")

    def _end_line(self) -> None:
        """Keep a label such as "When:" on the line of its value."""
        line = "".join(self._lines[-1]).strip()
        if line.endswith(":") and len(line.split()) <= MAX_LABEL_WORD_COUNT:
            self.write_text(" ")
        elif line:
            self._lines.append([])


def build_blocks(root: HtmlElement) -> list[Block]:
    writer = _BlockWriter()
    # Pages nest deeper than Python's recursion limit.
    walker = iterwalk(root, events=("start", "end"))
    for event, element in walker:
        if event == "end":
            writer.close_element(element)
            writer.write_text(None if element is root else element.tail)
        elif element.tag == "table" and is_data_table(element):
            writer.end_block()
            writer.blocks += build_table_blocks(element, _read_cell)
            walker.skip_subtree()
        else:
            writer.open_element(element)
    writer.end_block()
    return writer.blocks


def _is_block(element: HtmlElement) -> bool:
    if element.tag in _LINE_TAGS:
        return any(map(_breaks_line, element))
    return element.tag in _BLOCK_TAGS


def _breaks_line(element: HtmlElement) -> bool:
    is_date_part = _DATE_PART_CLASS_PATTERN.search(_get_class_names(element))
    return element.tag in _BLOCK_TAGS and not is_date_part


def _get_class_names(element: HtmlElement) -> str:
    return _CAMEL_CASE_BOUNDARY_PATTERN.sub("-", element.get("class", "")).lower()


def _read_cell(cell: HtmlElement) -> list[str]:
    return [line for block in build_blocks(cell) for line in block.text.splitlines() if line]


def _join_lines(text: str) -> str:
    return ", ".join(line.rstrip(",") for line in text.splitlines() if line)
