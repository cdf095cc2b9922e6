"""Identifies a file by its content, since the names and types that apps report are unreliable."""

import re
from codecs import BOM_UTF16_BE, BOM_UTF16_LE

import filetype

from daycatch.readers.errors import ReaderError, ReaderErrorCode

PDF_MEDIA_TYPE = "application/pdf"
CALENDAR_MEDIA_TYPE = "text/calendar"
HTML_MEDIA_TYPE = "text/html"
TEXT_MEDIA_TYPE = "text/plain"

_HEADER_SIZE = 4096

# A container's signature does not say whether it holds video, and recorders use all of these.
_MEDIA_TYPES_BY_SIGNATURE = {
    "application/pdf": PDF_MEDIA_TYPE,
    "audio/aac": "audio/aac",
    "audio/amr": "audio/amr",
    "audio/mp4": "audio/mp4",
    "audio/mpeg": "audio/mpeg",
    "audio/ogg": "audio/ogg",
    "audio/x-flac": "audio/flac",
    "audio/x-wav": "audio/wav",
    "image/apng": "image/png",
    "image/avif": "image/avif",
    "image/bmp": "image/bmp",
    "image/gif": "image/gif",
    "image/heic": "image/heic",
    "image/jpeg": "image/jpeg",
    "image/png": "image/png",
    "image/tiff": "image/tiff",
    "image/webp": "image/webp",
    "video/3gpp": "audio/3gpp",
    "video/mp4": "audio/mp4",
    "video/webm": "audio/webm",
}

_NON_TEXT_PATTERN = re.compile(r"[\x00-\x08\x0e-\x19]|^\{\\rtf")
_CALENDAR_PATTERN = re.compile(r"\s*BEGIN:VCALENDAR", re.IGNORECASE)
_HTML_PATTERN = re.compile(
    r"\s*<(!doctype\s+html|!--|\?xml"
    r"|(html|head|body|meta|title|style|script|main|article|section|div|table|[uod]l|p|h\d)[\s>])",
    re.IGNORECASE,
)


def detect_media_type(data: bytes) -> str:
    """Return the media type of a file that some reader accepts, or raise `ReaderError`."""
    if not data:
        raise ReaderError(ReaderErrorCode.EMPTY_FILE, "data has 0 bytes")
    encoding = "utf-16" if data.startswith((BOM_UTF16_LE, BOM_UTF16_BE)) else "utf-8-sig"
    header = data[:_HEADER_SIZE].decode(encoding, errors="ignore")
    if _CALENDAR_PATTERN.match(header):
        return CALENDAR_MEDIA_TYPE
    if _HTML_PATTERN.match(header):
        return HTML_MEDIA_TYPE
    if header.lstrip().startswith("%PDF-"):
        return PDF_MEDIA_TYPE
    # Text comes before signatures, since some are ordinary letters: "BMX race" starts like a BMP.
    if not _NON_TEXT_PATTERN.search(header):
        return TEXT_MEDIA_TYPE
    signature_type = filetype.guess_mime(data)
    if signature_type not in _MEDIA_TYPES_BY_SIGNATURE:
        raise ReaderError(
            ReaderErrorCode.UNSUPPORTED_FILE, f"media_type={signature_type} has no reader"
        )
    return _MEDIA_TYPES_BY_SIGNATURE[signature_type]
