"""Builds the extractor's document from pages of positioned text."""

from collections.abc import Sequence

from daycatch.extraction.document import CELL_SEPARATOR, Block, BlockKind, Medium, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.layout.lines import Line, group_bands


def build_document(pages: Sequence[list[Line]], medium: Medium) -> SourceDocument:
    blocks = [block for lines in pages for block in build_page_blocks(lines)]
    if not blocks:
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, f"no text on {len(pages)} pages")
    return SourceDocument.from_blocks(blocks, medium)


def build_page_blocks(lines: list[Line]) -> list[Block]:
    return [
        Block(
            BlockKind.TABLE_ROW,
            CELL_SEPARATOR.join(line.text for line in band),
            min(word.recognition_score for line in band for word in line.words),
        )
        for band in group_bands(lines)
    ]
