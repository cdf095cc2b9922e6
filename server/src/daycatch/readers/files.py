"""Chooses the reader for a file."""

from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.readers.audio.reader import read_audio
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.icalendar.reader import read_icalendar
from daycatch.readers.media_types import (
    CALENDAR_MEDIA_TYPE,
    HTML_MEDIA_TYPE,
    PDF_MEDIA_TYPE,
    detect_media_type,
)
from daycatch.readers.text import decode_text, validate_text_length
from daycatch.readers.web.page import read_html


def read_file(data: bytes, context: ExtractionContext) -> SourceDocument:
    """Read a file of any supported type, or raise `ReaderError`."""
    return read_content(data, context, media_type=detect_media_type(data))


def read_content(
    data: bytes, context: ExtractionContext, *, media_type: str, charset: str | None = None
) -> SourceDocument:
    # The API process imports this module through the tasks, and must not load the OCR libraries.
    if media_type.startswith("image/"):
        from daycatch.readers.image.reader import read_images

        return read_images([data])
    if media_type == PDF_MEDIA_TYPE:
        from daycatch.readers.pdf.reader import read_pdf

        return read_pdf(data)
    if media_type.startswith("audio/"):
        return read_audio(data)
    if media_type == CALENDAR_MEDIA_TYPE:
        return read_icalendar(data, context, charset)

    text = decode_text(data, charset)
    is_html = media_type == HTML_MEDIA_TYPE
    document = read_html(text, context) if is_html else SourceDocument.from_text(text)
    if not document.text.strip():
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, "text is blank")
    validate_text_length(len(document.text))
    return document
