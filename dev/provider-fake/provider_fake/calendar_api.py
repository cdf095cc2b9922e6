"""What the two calendar APIs share: authentication, the concurrency limit and paging."""

import json
from collections import Counter
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, TypeVar

from fastapi import FastAPI, Request, Response
from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from provider_fake.oauth.tokens import read_token
from provider_fake.schemas import Provider, RecordedRequest
from provider_fake.store import Account, Store
from provider_fake.traffic import ApiError, Traffic

JsonObject = dict[str, Any]
ItemT = TypeVar("ItemT")


class RequestModel(BaseModel):
    """Unknown fields are refused, so that a misspelled one fails a test."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


@dataclass(frozen=True)
class Call:
    """An authenticated request."""

    request: Request
    store: Store
    account: Account
    scopes: Sequence[str]
    body: JsonObject

    @property
    def query(self) -> Mapping[str, str]:
        return self.request.query_params


Handler = Callable[[Call], Response]


@dataclass(frozen=True)
class CalendarApi:
    """`routes` holds a method, a path below `prefix` and a handler."""

    provider: Provider
    prefix: str
    routes: Sequence[tuple[str, str, Handler]]
    build_error: Callable[[int, str | None], ApiError]
    max_concurrent_requests: float = float("inf")


class CalendarGateway:
    def __init__(self, api: CalendarApi, store: Store, traffic: Traffic) -> None:
        self._api = api
        self._store = store
        self._traffic = traffic
        self._active_request_counts: Counter[str | None] = Counter()

    def add_routes(self, app: FastAPI) -> None:
        for method, path, handler in self._api.routes:
            endpoint = partial(self._serve_request, handler)
            app.add_route(self._api.prefix + path, endpoint, methods=[method])

    async def _serve_request(self, handler: Handler, request: Request) -> Response:
        encoded_token = request.headers.get("Authorization", "").removeprefix("Bearer ")
        token = read_token(self._store, self._api.provider, encoded_token, "access")
        account_id = token.account.id if token else None
        body = await _read_json_object(request)

        def handle_request() -> Response:
            if token is None or not token.is_valid:
                raise self._api.build_error(401, None)
            if self._active_request_counts[account_id] > self._api.max_concurrent_requests:
                raise self._api.build_error(429, "ApplicationThrottled")
            if body is None and request.method in ("POST", "PATCH"):
                raise self._api.build_error(400, None)
            return handler(Call(request, self._store, token.account, token.scopes, body or {}))

        record = RecordedRequest(
            provider=self._api.provider,
            target="calendar",
            account_id=account_id,
            method=request.method,
            path=request.scope["path"],
            query=dict(request.query_params),
            body=body,
        )
        self._active_request_counts[account_id] += 1
        try:
            return await self._traffic.serve_request(record, handle_request, self._api.build_error)
        finally:
            self._active_request_counts[account_id] -= 1


def select_page(
    items: Sequence[ItemT], account: Account, *, requested_size: int, page_index: int
) -> tuple[Sequence[ItemT], bool]:
    """Return the items of one page, and whether another page follows."""
    size = min(requested_size, account.profile.page_size or requested_size)
    pages = [items[offset : offset + size] for offset in range(0, len(items), size)]
    if account.profile.page_size and len(pages) > 1:
        pages.insert(1, [])
    page = pages[page_index] if page_index < len(pages) else []
    return page, page_index + 1 < len(pages)


async def _read_json_object(request: Request) -> JsonObject | None:
    if not request.headers.get("Content-Type", "").startswith("application/json"):
        return None
    try:
        body = await request.json()
    except json.JSONDecodeError:
        return None
    return body if isinstance(body, dict) else None
