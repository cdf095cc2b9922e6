"""What happens to every provider request: recording, latency and injected faults."""

import asyncio
from collections import deque
from collections.abc import Callable
from random import Random

from fastapi.responses import HTMLResponse, Response

from provider_fake.schemas import Fault, RecordedRequest

MAX_RECORDED_REQUESTS = 50_000


class ApiError(Exception):
    """Ends a request with a provider's error response."""

    def __init__(self, response: Response) -> None:
        super().__init__(f"status={response.status_code}")
        self.response = response


class ActiveFault:
    def __init__(self, fault: Fault) -> None:
        self.fault = fault
        self._random = Random(fault.seed)
        self._failure_count = 0

    def claim_request(self, request: RecordedRequest) -> bool:
        fault = self.fault
        applies = (
            self._failure_count != fault.count
            and fault.target == request.target
            and fault.account_id in (None, request.account_id)
            and fault.provider in (None, request.provider)
            and fault.method in (None, request.method)
            and fault.path_contains in request.path
            and not (fault.kind == "lost_response" and request.method == "GET")
            and self._random.random() < fault.probability
        )
        if applies:
            self._failure_count += 1
        return applies


class Traffic:
    """In `latency_by_account_id`, the key `None` holds the default in seconds."""

    def __init__(self) -> None:
        self.requests: deque[RecordedRequest] = deque(maxlen=MAX_RECORDED_REQUESTS)
        self.faults: list[ActiveFault] = []
        self.latency_by_account_id: dict[str | None, float] = {None: 0}

    async def serve_request(
        self,
        request: RecordedRequest,
        handle_request: Callable[[], Response],
        build_error: Callable[[int, str | None], ApiError],
    ) -> Response:
        """Compute the response first and delay it afterwards, so that a slow read is stale."""
        fault = next((entry.fault for entry in self.faults if entry.claim_request(request)), None)
        if fault is None or fault.kind == "delay":
            response = _call_handler(handle_request)
        elif fault.kind == "lost_response":
            _call_handler(handle_request)
            response = Response(status_code=504)
        elif fault.kind == "non_json":
            response = HTMLResponse("<h1>Service unavailable</h1>", fault.status)
        else:
            response = build_error(fault.status, fault.code).response
        if fault and fault.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(fault.retry_after_seconds)
        request.status = response.status_code
        self.requests.append(request)

        latencies = self.latency_by_account_id
        latency_seconds = latencies.get(request.account_id, latencies[None])
        await asyncio.sleep(latency_seconds + (fault.delay_seconds if fault else 0))
        return response


def _call_handler(handle_request: Callable[[], Response]) -> Response:
    try:
        return handle_request()
    except ApiError as error:
        return error.response
