"""Text conversions and checks that several readers need."""

import html
import re

from bs4.dammit import UnicodeDammit

from daycatch.core.limits import MAX_SOURCE_TEXT_LENGTH
from daycatch.readers.errors import ReaderError, ReaderErrorCode

# `html.unescape` alone also converts names without a semicolon, such as a URL's "&region=".
_ENTITY_PATTERN = re.compile(r"&#?\w+;")
_LINE_BREAK_TAG_PATTERN = re.compile(r"<(?:br ?/?|/p|/div|/li|/h\d)>", re.IGNORECASE)
# An address in angle brackets, such as <https://example.com> or <ann@example.com>, is not a tag.
_TAG_PATTERN = re.compile(r"</?[a-z][a-z0-9-]*(?:\s[^<>]*)?/?>", re.IGNORECASE)


def decode_text(data: bytes, charset: str | None = None) -> str:
    """Decode by byte order mark, else as UTF-8, else as `charset`, else as Windows-1252."""
    encodings = ["utf-8", charset or "utf-8", "windows-1252"]
    return UnicodeDammit(data, user_encodings=encodings).unicode_markup or ""


def validate_text_length(text_length: int) -> None:
    if text_length > MAX_SOURCE_TEXT_LENGTH:
        raise ReaderError(
            ReaderErrorCode.TEXT_TOO_LONG,
            f"text_length is {text_length}, limit is {MAX_SOURCE_TEXT_LENGTH}",
        )


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def strip_markup(text: str) -> str:
    """Clean a plain-text field that its publisher may have filled with HTML, escaped or not."""
    unescaped = _ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), text)
    return _TAG_PATTERN.sub("", _LINE_BREAK_TAG_PATTERN.sub("\n", unescaped)).strip()
