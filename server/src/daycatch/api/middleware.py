"""Request logging and the limit on request bodies."""

import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from daycatch.api.error_handlers import build_error_response
from daycatch.core.errors import ServiceUnavailableError
from daycatch.core.limits import MAX_UPLOAD_BYTES
from daycatch.core.schemas import ErrorResponse

logger = structlog.get_logger()

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_BODY_BYTES = MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


class RequestLogMiddleware:
    """Logs the route's template, since paths and queries hold invite and OAuth codes."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        request_id = uuid4().hex
        started_at = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = int(message["status"])
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        with structlog.contextvars.bound_contextvars(request_id=request_id):
            try:
                await self._app(scope, receive, send_with_request_id)
            except Exception:
                logger.exception("request_failed")
                if status_code is not None:
                    raise
                body = ErrorResponse(
                    code="internal_error", message=ServiceUnavailableError.user_message
                )
                response = build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
                await response(scope, receive, send_with_request_id)
            logger.info(
                "request_completed",
                method=scope["method"],
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - started_at) * 1000, 1),
            )


class BodyLimitMiddleware:
    """Unlike Starlette's own limit, its 413 has the API's error body and names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        declared_size = int(Headers(scope=scope).get("content-length", "0"))
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            _validate_body_size(declared_size)
            message = await receive()
            received_size += len(message.get("body", b""))
            _validate_body_size(received_size)
            return message

        await self._app(scope, receive_within_limit, send)


def _validate_body_size(size: int) -> None:
    if size > MAX_BODY_BYTES:
        message = f"That’s too large. Send up to {MAX_UPLOAD_BYTES // 1024**2} MB at a time."
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, message)
