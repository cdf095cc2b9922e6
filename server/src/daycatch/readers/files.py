"""Chooses the reader for a file."""

from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.readers.audio.reader import read_audio
from daycatch.readers.media_types import (
    CALENDAR_MEDIA_TYPE,
    HTML_MEDIA_TYPE,
    PDF_MEDIA_TYPE,
    detect_media_type,
)
from daycatch.readers.text import decode_text, validate_text_length


def read_file(data: bytes, context: ExtractionContext) -> SourceDocument:
    """Read a file of any supported type, or raise `ReaderError`."""
    document = _dispatch_reader(data, detect_media_type(data), context)
    validate_text_length(document)
    return document


def _dispatch_reader(data: bytes, media_type: str, context: ExtractionContext) -> SourceDocument:
    # The API process imports this module through the tasks, and must not load these libraries.
    if media_type.startswith("image/"):
        from daycatch.readers.image.reader import read_images

        return read_images([data])
    if media_type == PDF_MEDIA_TYPE:
        from daycatch.readers.pdf.reader import read_pdf

        return read_pdf(data)
    if media_type.startswith("audio/"):
        return read_audio(data)
    if media_type == CALENDAR_MEDIA_TYPE:
        from daycatch.readers.icalendar.reader import read_icalendar

        return read_icalendar(decode_text(data), context)
    if media_type == HTML_MEDIA_TYPE:
        from daycatch.readers.web.page import read_html

        return read_html(data, context)
    return SourceDocument.from_text(decode_text(data))
