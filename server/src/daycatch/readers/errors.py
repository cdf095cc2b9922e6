"""The failures that a reader reports for input that it cannot read."""

from enum import StrEnum


class ReaderErrorCode(StrEnum):
    UNSUPPORTED_FILE = "unsupported_file"
    CORRUPT_FILE = "corrupt_file"
    EMPTY_FILE = "empty_file"
    ENCRYPTED_FILE = "encrypted_file"
    IMAGE_TOO_LARGE = "image_too_large"
    PDF_TOO_LONG = "pdf_too_long"
    AUDIO_TOO_LONG = "audio_too_long"
    TEXT_TOO_LONG = "text_too_long"
    NO_READABLE_TEXT = "no_readable_text"
    NO_SPEECH = "no_speech"
    PAGE_UNREACHABLE = "page_unreachable"
    PAGE_BLOCKED = "page_blocked"
    PAGE_NEEDS_LOGIN = "page_needs_login"
    PAGE_TOO_LARGE = "page_too_large"
    PAGE_TIMEOUT = "page_timeout"


class ReaderError(Exception):
    """`message` is for logs, so it holds no capture text and no URL."""

    def __init__(self, code: ReaderErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
