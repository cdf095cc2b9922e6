"""Classification of Microsoft Graph's error responses."""

import httpx2
from pydantic import Field, ValidationError

from daycatch.providers import http
from daycatch.providers.errors import (
    CalendarAccessError,
    MailboxMissingError,
    ProviderError,
    ProviderUnavailableError,
    RequestRejectedError,
)


class DuplicateTransactionError(RequestRejectedError):
    """An earlier request used the same `transactionId` with another body."""

    def __init__(self, message: str, existing_event_id: str | None) -> None:
        super().__init__(message)
        self.existing_event_id = existing_event_id


class DeletionRefusedError(CalendarAccessError):
    """The calendar is read-only, or an immutable id names an item that is already deleted."""


class ErrorBody(http.ApiModel):
    code: str = ""
    existing_event_id: str | None = Field(default=None, alias="@event.existingEventId")


class ErrorResponse(http.ApiModel):
    error: ErrorBody


def classify_error(response: httpx2.Response) -> ProviderError:
    error = _read_error(response)
    message = f"Graph answered status={response.status_code}, code={error.code!r}"
    if http.is_transient_status(response.status_code):
        return ProviderUnavailableError(message, http.get_retry_after_seconds(response))
    if error.code == "MailboxNotEnabledForRESTAPI":
        return MailboxMissingError(message)
    if error.code == "ErrorDuplicateTransactionId":
        return DuplicateTransactionError(message, error.existing_event_id)
    match response.status_code:
        case 401:
            return http.TokenRejectedError(message)
        case 403 if error.code == "ErrorCannotDeleteObject":
            return DeletionRefusedError(message)
        case 403 if error.code:
            return CalendarAccessError(message)
        case 404 if error.code:
            return http.ResourceNotFoundError(message)
        case 403 | 404 | 409 | 410 | 412 | 423:
            # A gateway's error page, or a conflict with a concurrent write.
            return ProviderUnavailableError(message)
        case _:
            return RequestRejectedError(message)


def _read_error(response: httpx2.Response) -> ErrorBody:
    try:
        return ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return ErrorBody()
