"""Maps every error to the body `{code, message, fieldErrors}`."""

from collections.abc import Mapping
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from daycatch.core.errors import (
    DaycatchError,
    InvalidFieldError,
    RateLimitError,
    ServiceUnavailableError,
    UnauthenticatedError,
)
from daycatch.core.schemas import ErrorResponse

logger = structlog.get_logger()

_VALIDATION_MESSAGES = {
    "missing": "This can’t be empty.",
    "string_too_short": "This can’t be empty.",
    "string_too_long": "Use up to {max_length:,} characters.",
    "too_short": "Pick at least {min_length}.",
    "too_long": "Use up to {max_length:,}.",
    "greater_than_equal": "Use {ge:,} or more.",
    "less_than_equal": "Use {le:,} or less.",
}
_DEFAULT_VALIDATION_MESSAGE = "That doesn’t look right."


def build_error_response(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(by_alias=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DaycatchError)
    async def handle_daycatch_error(_request: Request, error: DaycatchError) -> JSONResponse:
        logger.info("request_refused", code=error.code, reason=str(error))
        body = ErrorResponse(code=error.code, message=error.user_message)
        headers = {}
        if isinstance(error, InvalidFieldError):
            body.field_errors[error.field_name] = error.user_message
        elif isinstance(error, RateLimitError):
            headers["Retry-After"] = str(error.retry_after_seconds)
        elif isinstance(error, UnauthenticatedError):
            headers["WWW-Authenticate"] = "Bearer"
        return build_error_response(error.status_code, body, headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors: dict[str, str] = {}
        for item in error.errors():
            field_errors.setdefault(_get_field_name(item), _describe_validation_error(item))
        message = next(iter(field_errors.values()))
        body = ErrorResponse(
            code=InvalidFieldError.code, message=message, field_errors=field_errors
        )
        return build_error_response(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=f"http_{error.status_code}", message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return await handle_daycatch_error(request, ServiceUnavailableError("database failed"))


def _get_field_name(item: Mapping[str, Any]) -> str:
    """Return the camelCase path, without the request part and the names of union members."""
    parts = [str(part) for part in item["loc"][1:]]
    return ".".join(part for part in parts if part.isalnum() and part not in ("date", "datetime"))


def _describe_validation_error(item: Mapping[str, Any]) -> str:
    context = item.get("ctx", {})
    if item["type"] == "value_error" and "error" in context:
        return str(context["error"])
    return _VALIDATION_MESSAGES.get(item["type"], _DEFAULT_VALIDATION_MESSAGE).format(**context)
