"""Authorized requests to a provider's API: timeout, token refresh and bounded retries."""

from collections.abc import Callable, Mapping
from contextlib import AbstractContextManager, nullcontext
from typing import TypeVar
from urllib.parse import quote, urlencode

import httpx2
import tenacity
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from daycatch.providers.errors import CalendarAccessError, ProviderError, ProviderUnavailableError
from daycatch.providers.protocol import TokenSource

REQUEST_TIMEOUT_SECONDS = 5
# A user may be waiting for the call, so longer waits are left to the outbox.
RETRY_BUDGET_SECONDS = 2
MAX_ATTEMPTS = 4
REJECTED_TOKEN_RETRY_SECONDS = 60

JsonObject = dict[str, object]
Query = Mapping[str, str | int]
ModelT = TypeVar("ModelT", bound=BaseModel)

_get_backoff_seconds = tenacity.wait_exponential(multiplier=0.1) + tenacity.wait_random(0, 0.1)


class ApiModel(BaseModel):
    """A provider's camelCase JSON. Validation errors omit the input, which holds user content."""

    model_config = ConfigDict(alias_generator=to_camel, hide_input_in_errors=True)


class TokenRejectedError(ProviderUnavailableError):
    """A 401 response. Only the token endpoint can tell whether the grant is revoked."""

    def __init__(self, message: str) -> None:
        super().__init__(message, REJECTED_TOKEN_RETRY_SECONDS)


class ResourceNotFoundError(CalendarAccessError):
    """The calendar or the event in the URL does not exist; the response does not say which."""


class ApiClient:
    def __init__(
        self,
        *,
        base_url: str,
        transport: httpx2.BaseTransport,
        tokens: TokenSource,
        classify_error: Callable[[httpx2.Response], ProviderError],
        headers: Mapping[str, str],
        concurrency_limit: AbstractContextManager[None] | None = None,
    ) -> None:
        self._base_url = base_url.rstrip("/")
        self._tokens = tokens
        self._classify_error = classify_error
        self._concurrency_limit = concurrency_limit or nullcontext()
        # Accounts share the transport's connections, but not a client and its cookies.
        self._client = httpx2.Client(
            transport=transport, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS
        )

    def build_url(self, *segments: str, query: Query | None = None) -> str:
        url = "/".join([self._base_url, *(quote(segment, safe="") for segment in segments)])
        return f"{url}?{urlencode(query, safe='$', quote_via=quote)}" if query else url

    def is_same_origin(self, url: str) -> bool:
        return url.startswith(str(httpx2.URL(self._base_url).join("/")))

    def fetch_model(self, url: str, model: type[ModelT]) -> ModelT:
        return parse_response(self.send_request("GET", url), model)

    def send_request(
        self, method: str, url: str, body: JsonObject | None = None
    ) -> httpx2.Response:
        """Send an idempotent request, and repeat it after a transient failure."""
        return create_retry_policy()(self.send_request_once, method, url, body)

    def send_request_once(
        self, method: str, url: str, body: JsonObject | None = None
    ) -> httpx2.Response:
        """Send a request, and repeat it only after a 401, which commits nothing."""
        access_token = self._tokens.get_access_token()
        try:
            return self._send_with_token(method, url, body, access_token)
        except TokenRejectedError:
            access_token = self._tokens.refresh_access_token(access_token)
        return self._send_with_token(method, url, body, access_token)

    def _send_with_token(
        self, method: str, url: str, body: JsonObject | None, access_token: str
    ) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {access_token}"}
        try:
            with self._concurrency_limit:
                response = self._client.request(method, url, json=body, headers=headers)
        except httpx2.RequestError as error:
            raise ProviderUnavailableError(f"{method} raised {type(error).__name__}") from error
        if not response.is_success:
            raise self._classify_error(response)
        return response


def create_transport() -> httpx2.BaseTransport:
    limits = httpx2.Limits(max_connections=200, max_keepalive_connections=40, keepalive_expiry=60)
    return httpx2.HTTPTransport(limits=limits)


def create_retry_policy() -> tenacity.Retrying:
    return tenacity.Retrying(
        retry=tenacity.retry_if_exception_type(ProviderUnavailableError),
        wait=_get_wait_seconds,
        stop=tenacity.stop_after_attempt(MAX_ATTEMPTS)
        | tenacity.stop_before_delay(RETRY_BUDGET_SECONDS),
        reraise=True,
    )


def parse_response(response: httpx2.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError as error:
        raise ProviderUnavailableError(f"response body is not a valid {model.__name__}") from error


def is_transient_status(status_code: int) -> bool:
    return status_code in (408, 429) or status_code >= 500


def get_retry_after_seconds(response: httpx2.Response) -> float | None:
    value = response.headers.get("Retry-After", "")
    return float(value) if value.isdecimal() else None


def _get_wait_seconds(state: tenacity.RetryCallState) -> float:
    error = state.outcome.exception() if state.outcome else None
    if isinstance(error, ProviderUnavailableError) and error.retry_after_seconds is not None:
        return error.retry_after_seconds
    return _get_backoff_seconds(state)
