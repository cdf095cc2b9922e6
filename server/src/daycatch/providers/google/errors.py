"""Classification of Google Calendar's error responses."""

import httpx2
from pydantic import ValidationError

from daycatch.providers.errors import (
    CalendarAccessError,
    EventDeletedError,
    GrantRevokedError,
    ProviderError,
    ProviderUnavailableError,
    RequestRejectedError,
)
from daycatch.providers.http import (
    ApiModel,
    ResourceNotFoundError,
    TokenRejectedError,
    get_retry_after_seconds,
    is_transient_status,
)

RATE_LIMIT_REASONS = {"rateLimitExceeded", "userRateLimitExceeded"}
# `accessNotConfigured` means that the operator has not enabled the Calendar API.
QUOTA_REASONS = {"quotaExceeded", "dailyLimitExceeded", "accessNotConfigured"}
MISSING_SCOPE_REASONS = {"insufficientPermissions", "ACCESS_TOKEN_SCOPE_INSUFFICIENT"}
QUOTA_RETRY_SECONDS = 3600


class DuplicateEventIdError(RequestRejectedError):
    """The calendar has, or once had, an event with the requested id."""


class ErrorDetail(ApiModel):
    reason: str = ""


class ErrorBody(ApiModel):
    errors: tuple[ErrorDetail, ...] = ()
    details: tuple[ErrorDetail, ...] = ()


class ErrorResponse(ApiModel):
    error: ErrorBody


def classify_error(response: httpx2.Response) -> ProviderError:
    reasons = _read_reasons(response)
    message = f"Google answered status={response.status_code}, reasons={sorted(reasons)}"
    if is_transient_status(response.status_code) or reasons & RATE_LIMIT_REASONS:
        return ProviderUnavailableError(message, get_retry_after_seconds(response))
    if reasons & QUOTA_REASONS:
        return ProviderUnavailableError(message, QUOTA_RETRY_SECONDS)
    if reasons & MISSING_SCOPE_REASONS:
        return GrantRevokedError(message)
    match response.status_code:
        case 401:
            return TokenRejectedError(message)
        case 403 if reasons:
            return CalendarAccessError(message)
        case 404 if reasons:
            return ResourceNotFoundError(message)
        case 409 if "duplicate" in reasons:
            return DuplicateEventIdError(message)
        case 410 if reasons:
            return EventDeletedError(message)
        case 403 | 404 | 409 | 410 | 412:
            # A gateway's error page, or a conflict with a concurrent write.
            return ProviderUnavailableError(message)
        case _:
            return RequestRejectedError(message)


def _read_reasons(response: httpx2.Response) -> set[str]:
    try:
        error = ErrorResponse.model_validate_json(response.content).error
    except ValidationError:
        return set()
    return {detail.reason for detail in error.errors + error.details}
