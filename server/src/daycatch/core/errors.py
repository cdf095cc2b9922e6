"""Errors that the API reports to the app.

The exception's own message is technical and goes to the log. `user_message` is shown as is.
"""

from http import HTTPStatus


class DaycatchError(Exception):
    status_code: int = HTTPStatus.CONFLICT
    code: str
    user_message: str


class NotFoundError(DaycatchError):
    status_code = HTTPStatus.NOT_FOUND
    code = "not_found"
    user_message = "That’s no longer here."


class UnauthenticatedError(DaycatchError):
    status_code = HTTPStatus.UNAUTHORIZED
    code = "unauthenticated"
    user_message = "Sign in to continue."


class InvalidStateError(DaycatchError):
    code = "invalid_state"
    user_message = "That changed in the meantime. Have another look."


class InvalidFieldError(DaycatchError):
    """`field_name` is the name in the request, in camelCase."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_fields"

    def __init__(self, field_name: str, user_message: str) -> None:
        super().__init__(f"field_name={field_name} is invalid")
        self.field_name = field_name
        self.user_message = user_message


class RateLimitError(DaycatchError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"

    def __init__(self, message: str, *, user_message: str, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.user_message = user_message
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(DaycatchError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"
    user_message = "Daycatch is having trouble right now. Try again in a moment."
