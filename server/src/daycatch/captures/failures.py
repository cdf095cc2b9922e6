"""Why a capture can fail, and what the user can do about it."""

from dataclasses import dataclass
from enum import StrEnum

from daycatch.readers.errors import ReaderErrorCode


class ProcessingErrorCode(StrEnum):
    NO_EVENTS_FOUND = "no_events_found"
    NO_MATCHING_EVENT = "no_matching_event"
    PARTNER_EVENT = "partner_event"
    PAYLOAD_EXPIRED = "payload_expired"
    PROCESSING_FAILED = "processing_failed"


@dataclass(frozen=True)
class FailureText:
    title: str
    next_step: str


FAILURE_TEXTS: dict[str, FailureText] = {
    ProcessingErrorCode.NO_EVENTS_FOUND: FailureText(
        "No events found",
        "We didn’t see an upcoming date. Correct the text, or add the event yourself.",
    ),
    ProcessingErrorCode.NO_MATCHING_EVENT: FailureText(
        "Nothing to change",
        "We couldn’t match this to an event added with Daycatch. Update it in your calendar app.",
    ),
    ProcessingErrorCode.PARTNER_EVENT: FailureText(
        "Your partner added this one",
        "Ask them to remove it in Daycatch, and it goes from both your calendars.",
    ),
    ProcessingErrorCode.PAYLOAD_EXPIRED: FailureText(
        "The original is gone", "Files are deleted after 30 days. Capture it again."
    ),
    ProcessingErrorCode.PROCESSING_FAILED: FailureText(
        "Something went wrong", "It’s saved, so try again, or type the details instead."
    ),
    ReaderErrorCode.UNSUPPORTED_FILE: FailureText(
        "Can’t read this kind of file", "Send a photo, a PDF or a calendar file instead."
    ),
    ReaderErrorCode.CORRUPT_FILE: FailureText(
        "Couldn’t open this file", "It looks damaged. Save it again, or send a screenshot."
    ),
    ReaderErrorCode.EMPTY_FILE: FailureText(
        "This file is empty", "Download it again, or send a screenshot."
    ),
    ReaderErrorCode.ENCRYPTED_FILE: FailureText(
        "This file needs a password", "Open it and send a screenshot instead."
    ),
    ReaderErrorCode.IMAGE_TOO_LARGE: FailureText(
        "This photo is too large", "Send one of up to 50 megapixels, or a screenshot."
    ),
    ReaderErrorCode.PDF_TOO_LONG: FailureText(
        "This PDF is too long", "We read up to 20 pages. Send screenshots of the ones with dates."
    ),
    ReaderErrorCode.AUDIO_TOO_LONG: FailureText(
        "This recording is too long", "Keep a voice note to 2 minutes."
    ),
    ReaderErrorCode.TEXT_TOO_LONG: FailureText(
        "This is too much text", "We read up to 200,000 characters. Send the part with the dates."
    ),
    ReaderErrorCode.NO_READABLE_TEXT: FailureText(
        "No readable text",
        "Lay the page flat in good light and fill the frame, or type the details instead.",
    ),
    ReaderErrorCode.NO_SPEECH: FailureText(
        "We didn’t hear anything", "Record it again closer to the phone, or type it instead."
    ),
    ReaderErrorCode.PAGE_UNREACHABLE: FailureText(
        "Couldn’t open this page", "Check the link and try again, or send a screenshot."
    ),
    ReaderErrorCode.PAGE_BLOCKED: FailureText(
        "This isn’t a public page", "Open it yourself and send a screenshot instead."
    ),
    ReaderErrorCode.PAGE_NEEDS_LOGIN: FailureText(
        "This page needs a login", "Open it yourself and send a screenshot instead."
    ),
    ReaderErrorCode.PAGE_TOO_LARGE: FailureText(
        "This page is too large", "We read up to 20 MB. Send a screenshot of the dates instead."
    ),
    ReaderErrorCode.PAGE_TIMEOUT: FailureText(
        "This page took too long", "It didn’t load in 10 seconds. Try again, or send a screenshot."
    ),
}
