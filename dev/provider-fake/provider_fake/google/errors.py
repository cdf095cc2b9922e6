"""Google Calendar's error responses."""

from fastapi.responses import JSONResponse

from provider_fake.traffic import ApiError

DEFAULT_REASONS = {
    400: "invalid",
    401: "authError",
    403: "forbidden",
    404: "notFound",
    409: "duplicate",
    410: "deleted",
    429: "rateLimitExceeded",
}


def build_error(status: int, reason: str | None = None, message: str = "") -> ApiError:
    reason = reason or DEFAULT_REASONS.get(status, "backendError")
    # Upper-case reasons are google.rpc.ErrorInfo values, which Google lists under `details`.
    list_name = "details" if reason.isupper() else "errors"
    detail = {"domain": "global", "reason": reason}
    error = {"code": status, "message": message or reason, list_name: [detail]}
    return ApiError(JSONResponse({"error": error}, status))
