"""Downloads a user's link within limits on address, redirects, time and size."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import aclosing, suppress
from dataclasses import dataclass
from ssl import SSLContext

import httpx2

from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.web.addresses import IPAddress, is_public_address, resolve_host

MAX_REDIRECT_COUNT = 5
MAX_PAGE_BYTES = 20 * 1024 * 1024
TOTAL_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 4

_LOGIN_STATUS_CODES = (401, 403)
_REQUEST_HEADERS = {
    "User-Agent": "Mozilla/5.0 (compatible; Daycatch/1.0)",
    "Accept": "text/html,text/calendar,application/pdf,*/*;q=0.8",
    "Accept-Language": "en",
}

# `asyncio.run` waits for its default executor, so a slow lookup there would outlast the timeout.
_RESOLVER_EXECUTOR = ThreadPoolExecutor(thread_name_prefix="resolver")


@dataclass(frozen=True)
class FetchPolicy:
    """The defaults are the production policy; without `ssl_context`, the system's CAs apply."""

    resolve_host: Callable[[str], list[IPAddress]] = resolve_host
    is_allowed_address: Callable[[IPAddress], bool] = is_public_address
    timeout_seconds: float = TOTAL_TIMEOUT_SECONDS
    ssl_context: SSLContext | None = None


@dataclass(frozen=True)
class Page:
    """`redirect_path` is the URL path that the last redirect led to, if there was one."""

    content: bytes
    content_type: str
    charset: str | None
    redirect_path: str | None


class _GuardedTransport(httpx2.AsyncHTTPTransport):
    """Connects to the very address that it checked, so a second DNS answer cannot replace it."""

    def __init__(self, policy: FetchPolicy) -> None:
        # Connections are pooled by address, and one verified for another host must not be reused.
        super().__init__(
            verify=policy.ssl_context or True,
            trust_env=False,
            limits=httpx2.Limits(max_keepalive_connections=0),
        )
        self._policy = policy

    async def handle_async_request(self, request: httpx2.Request) -> httpx2.Response:
        if request.url.scheme not in ("http", "https"):
            raise ReaderError(ReaderErrorCode.PAGE_BLOCKED, "scheme is not http or https")
        host = request.url.raw_host.decode("ascii")
        addresses = await asyncio.get_running_loop().run_in_executor(
            _RESOLVER_EXECUTOR, self._policy.resolve_host, host
        )
        if not all(map(self._policy.is_allowed_address, addresses)):
            raise ReaderError(ReaderErrorCode.PAGE_BLOCKED, "host has a non-public address")
        for address in addresses:
            pinned_request = httpx2.Request(
                request.method,
                request.url.copy_with(host=str(address)),
                headers=request.headers,
                extensions={**request.extensions, "sni_hostname": host},
            )
            with suppress(httpx2.ConnectError, httpx2.ConnectTimeout):
                return await super().handle_async_request(pinned_request)
        raise ReaderError(
            ReaderErrorCode.PAGE_UNREACHABLE, f"connecting to {len(addresses)} addresses failed"
        )


def fetch_page(url: str, policy: FetchPolicy) -> Page:
    """Raises `ReaderError`. Runs an event loop, since only cancellation bounds the total time."""
    try:
        return asyncio.run(asyncio.wait_for(_follow_redirects(url, policy), policy.timeout_seconds))
    except TimeoutError as error:
        raise ReaderError(
            ReaderErrorCode.PAGE_TIMEOUT, f"download exceeds {policy.timeout_seconds} s"
        ) from error
    except (httpx2.HTTPError, httpx2.InvalidURL, OSError, ValueError) as error:
        raise ReaderError(
            ReaderErrorCode.PAGE_UNREACHABLE, f"request raised {type(error).__name__}"
        ) from error


async def _follow_redirects(url: str, policy: FetchPolicy) -> Page:
    # The client's own redirect handling would read each redirect's body without a size limit.
    async with httpx2.AsyncClient(
        transport=_GuardedTransport(policy),
        headers=_REQUEST_HEADERS,
        timeout=httpx2.Timeout(None, connect=CONNECT_TIMEOUT_SECONDS),
        trust_env=False,
    ) as client:
        request = client.build_request("GET", url)
        for redirect_count in range(MAX_REDIRECT_COUNT + 1):
            async with aclosing(await client.send(request, stream=True)) as response:
                if response.next_request is None:
                    _validate_status(response)
                    return Page(
                        content=await _read_body(response),
                        content_type=response.headers.get("Content-Type", "").lower(),
                        charset=response.charset_encoding,
                        redirect_path=request.url.path if redirect_count else None,
                    )
                request = response.next_request
    raise ReaderError(
        ReaderErrorCode.PAGE_UNREACHABLE, f"redirect count exceeds {MAX_REDIRECT_COUNT}"
    )


def _validate_status(response: httpx2.Response) -> None:
    if response.status_code in _LOGIN_STATUS_CODES:
        raise ReaderError(ReaderErrorCode.PAGE_NEEDS_LOGIN, f"status is {response.status_code}")
    if not response.is_success:
        raise ReaderError(ReaderErrorCode.PAGE_UNREACHABLE, f"status is {response.status_code}")


async def _read_body(response: httpx2.Response) -> bytes:
    _validate_size(int(response.headers.get("Content-Length", 0)))
    body = bytearray()
    async for chunk in response.aiter_bytes():
        body += chunk
        _validate_size(len(body))
    return bytes(body)


def _validate_size(byte_count: int) -> None:
    if byte_count > MAX_PAGE_BYTES:
        raise ReaderError(ReaderErrorCode.PAGE_TOO_LARGE, f"body exceeds {MAX_PAGE_BYTES} bytes")
