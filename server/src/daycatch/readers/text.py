"""Decoding and limits for the readers of text formats."""

from bs4.dammit import UnicodeDammit

from daycatch.core.limits import MAX_SOURCE_TEXT_LENGTH
from daycatch.extraction.document import SourceDocument
from daycatch.readers.errors import ReaderError, ReaderErrorCode


def decode_text(data: bytes, charset: str | None = None) -> str:
    """Decode by byte order mark, else as UTF-8, else as `charset`, else as Windows-1252."""
    encodings = ["utf-8", charset or "utf-8", "windows-1252"]
    return UnicodeDammit(data, user_encodings=encodings).unicode_markup or ""


def validate_text_length(document: SourceDocument) -> None:
    if not document.text.strip():
        raise ReaderError(ReaderErrorCode.NO_READABLE_TEXT, "document text is blank")
    if len(document.text) > MAX_SOURCE_TEXT_LENGTH:
        raise ReaderError(
            ReaderErrorCode.TEXT_TOO_LONG,
            f"text length is {len(document.text)}, limit is {MAX_SOURCE_TEXT_LENGTH}",
        )
