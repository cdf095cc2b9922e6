"""Microsoft Graph's error responses."""

from datetime import UTC, datetime
from uuid import uuid4

from fastapi.responses import JSONResponse, Response

from provider_fake.traffic import ApiError

DEFAULT_CODES = {
    400: "ErrorInvalidRequest",
    403: "ErrorAccessDenied",
    404: "ErrorItemNotFound",
    429: "TooManyRequests",
}


def build_error(
    status: int,
    code: str | None = None,
    message: str = "",
    annotations: dict[str, str] | None = None,
) -> ApiError:
    if status == 401 and code is None:
        return ApiError(Response(status_code=401))
    code = code or DEFAULT_CODES.get(status, "ServiceUnavailable")
    inner_error = {"date": datetime.now(UTC).isoformat(), "request-id": str(uuid4())}
    error = {"code": code, "message": message or code, "innerError": inner_error}
    return ApiError(JSONResponse({"error": {**error, **(annotations or {})}}, status))
