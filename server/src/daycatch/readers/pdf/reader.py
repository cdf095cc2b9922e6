"""Reads a PDF from its text layer, and by OCR where it has none."""

import math
from contextlib import closing

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from daycatch.extraction.document import Medium, SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.image.recognition import MAX_RECOGNITION_PIXEL_COUNT, recognize_lines
from daycatch.readers.layout.document import build_document
from daycatch.readers.layout.lines import Line
from daycatch.readers.pdf.text_layer import extract_lines

MAX_PAGE_COUNT = 20
ENCRYPTION_ERROR_CODES = {pdfium_c.FPDF_ERR_PASSWORD, pdfium_c.FPDF_ERR_SECURITY}


def read_pdf(data: bytes) -> SourceDocument:
    """Read every page of `data`, or raise `ReaderError`."""
    if not data:
        raise ReaderError(ReaderErrorCode.EMPTY_FILE, "PDF data has 0 bytes")
    try:
        with closing(pdfium.PdfDocument(data)) as pdf:
            if len(pdf) > MAX_PAGE_COUNT:
                message = f"page count is {len(pdf)}, limit is {MAX_PAGE_COUNT}"
                raise ReaderError(ReaderErrorCode.PDF_TOO_LONG, message)
            return build_document([_read_page(page) for page in pdf], Medium.IMAGE)
    except pdfium.PdfiumError as error:
        is_encrypted = error.err_code in ENCRYPTION_ERROR_CODES
        code = ReaderErrorCode.ENCRYPTED_FILE if is_encrypted else ReaderErrorCode.CORRUPT_FILE
        raise ReaderError(code, str(error)) from error


def _read_page(page: pdfium.PdfPage) -> list[Line]:
    if lines := extract_lines(page.get_textpage()):
        return lines
    scale = math.sqrt(MAX_RECOGNITION_PIXEL_COUNT / math.prod(page.get_size()))
    return recognize_lines(page.render(scale=scale).to_pil().convert("RGB"))
