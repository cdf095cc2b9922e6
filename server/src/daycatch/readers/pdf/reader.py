"""Reads a PDF from its text layer, and by OCR where it has none."""

from contextlib import closing

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from daycatch.core.limits import MAX_SOURCE_TEXT_LENGTH
from daycatch.extraction.document import Medium, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.image.recognition import recognize_lines
from daycatch.readers.layout.document import build_document
from daycatch.readers.layout.lines import Line
from daycatch.readers.pdf.pictures import render_page, render_pictures
from daycatch.readers.pdf.text_layer import extract_line_groups

MAX_PAGE_COUNT = 20
ENCRYPTION_ERROR_CODES = {pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY}


def read_pdf(data: bytes) -> SourceDocument:
    """Read every page of `data`, or raise `ReaderError`. PDFium allows one thread per process."""
    if not data:
        raise ReaderError(ReaderErrorCode.EMPTY_FILE, "PDF data has 0 bytes")
    try:
        with closing(pdfium.PdfDocument(data)) as pdf:
            _validate_length(pdf)
            return build_document([part for page in pdf for part in _read_page(page)], Medium.IMAGE)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        code = ReaderErrorCode.ENCRYPTED_FILE if is_encrypted else ReaderErrorCode.CORRUPT_FILE
        raise ReaderError(code, str(error)) from error


def _validate_length(pdf: pdfium.PdfDocument) -> None:
    if len(pdf) > MAX_PAGE_COUNT:
        message = f"page count is {len(pdf)}, limit is {MAX_PAGE_COUNT}"
        raise ReaderError(ReaderErrorCode.PDF_TOO_LONG, message)
    character_count = sum(page.get_textpage().count_chars() for page in pdf)
    if character_count > MAX_SOURCE_TEXT_LENGTH:
        message = f"character count is {character_count}, limit is {MAX_SOURCE_TEXT_LENGTH}"
        raise ReaderError(ReaderErrorCode.TEXT_TOO_LONG, message)


def _read_page(page: pdfium.PdfPage) -> list[list[Line]]:
    """Return the lines of the text layer and of each picture; each has its own layout."""
    text_page = page.get_textpage()
    line_groups = extract_line_groups(text_page)
    images = render_pictures(page, text_page) if line_groups else [render_page(page)]
    return [*line_groups, *map(recognize_lines, images)]
