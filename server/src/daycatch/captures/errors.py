from http import HTTPStatus

from daycatch.captures.failures import FAILURE_TEXTS
from daycatch.core.errors import DaycatchError
from daycatch.readers.errors import ReaderError


class CaptureDeletedError(DaycatchError):
    status_code = HTTPStatus.GONE
    code = "capture_deleted"
    user_message = "You deleted this capture."


class UploadRefusedError(DaycatchError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, cause: ReaderError) -> None:
        super().__init__(str(cause))
        text = FAILURE_TEXTS[cause.code]
        self.code = cause.code
        self.user_message = f"{text.title}. {text.next_step}"


class RetryLimitError(DaycatchError):
    code = "retry_limit"
    user_message = "That’s 3 retries. Capture it again, or type the details instead."


class UnseenConflictError(DaycatchError):
    code = "unseen_conflict"
    user_message = "Something new overlaps. Nothing was added, so have another look."


class ReconnectRequiredError(DaycatchError):
    code = "needs_reauth"
    user_message = "Reconnect to add. Your draft is saved."


class NoCalendarError(DaycatchError):
    code = "no_calendar"
    user_message = "Connect a calendar to add this. Your draft is saved."


class DraftLimitError(DaycatchError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "draft_limit"
    user_message = "A capture holds up to 25 events. Start a new one for more."
