"""A loopback APNs that checks what Apple checks."""

import asyncio
import json
import socket
import time
from contextlib import contextmanager
from threading import Event, Thread
from uuid import uuid4

import jwt
from fastapi import FastAPI, Request, Response
from fastapi.responses import JSONResponse
from hypercorn.asyncio import serve
from hypercorn.config import Config

KEY_ID, TEAM_ID, BUNDLE_ID = "KEY1234567", "TEAM123456", "com.example.daycatch"
DEVICE_TOKENS = {"production": "ab" * 32, "sandbox": "cd" * 32}
MAX_PAYLOAD_BYTES = 4096


class ApnsServer:
    """`now` is its clock. `errors` holds the status and body of the next responses."""

    def __init__(self, public_key):
        self.now = int(time.time())
        self.errors = []
        self.deliveries = []
        self._public_key = jwt.Key.load(public_key, "ES256")
        self._last_issued_at = None
        self.app = FastAPI()
        self.app.post("/{environment}/3/device/{token}")(self._receive_push)

    async def _receive_push(self, environment: str, token: str, request: Request):
        if request.scope["http_version"] != "2":
            return Response(status_code=505)
        payload = await request.body()
        if self.errors:
            status, body = self.errors.pop(0)
            return JSONResponse(body, status)
        if error := self._check_provider_token(request) or _check_message(request, payload):
            return JSONResponse({"reason": error[1]}, error[0])
        if token != DEVICE_TOKENS[environment]:
            return JSONResponse({"reason": "BadDeviceToken"}, 400)
        self.deliveries.append({"headers": request.headers, "payload": json.loads(payload)})
        return Response(headers={"apns-id": str(uuid4())})

    def _check_provider_token(self, request):
        encoded = request.headers.get("authorization", "").removeprefix("bearer ")
        try:
            token = jwt.decode_complete(
                encoded, self._public_key, ["ES256"], issuer=TEAM_ID, options={"verify_iat": False}
            )
        except jwt.PyJWTError:
            return 403, "InvalidProviderToken"
        issued_at = token["payload"]["iat"]
        if token["header"].get("kid") != KEY_ID:
            return 403, "InvalidProviderToken"
        if self.now - issued_at > 3600:
            return 403, "ExpiredProviderToken"
        if self._last_issued_at and 0 < issued_at - self._last_issued_at < 1200:
            return 429, "TooManyProviderTokenUpdates"
        self._last_issued_at = issued_at
        return None


def _check_message(request, payload):
    headers = request.headers
    if headers.get("apns-topic") != BUNDLE_ID:
        return 400, "DeviceTokenNotForTopic"
    if headers.get("apns-push-type") != "alert":
        return 400, "InvalidPushType"
    if headers.get("apns-priority", "10") not in ("5", "10"):
        return 400, "BadPriority"
    if len(headers.get("apns-collapse-id", "")) > 64:
        return 400, "BadCollapseId"
    if len(payload) > MAX_PAYLOAD_BYTES:
        return 413, "PayloadTooLarge"
    return None


@contextmanager
def serve_http2(app):
    """Serve `app` over cleartext HTTP/2, which uvicorn lacks, and yield its base URL."""
    listener = socket.create_server(("127.0.0.1", 0))
    base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    config = Config.from_mapping(
        bind=f"fd://{listener.detach()}", graceful_timeout=0, errorlog=None
    )
    stop = Event()
    server = serve(app, config, shutdown_trigger=lambda: asyncio.to_thread(stop.wait))
    thread = Thread(target=asyncio.run, args=(server,), daemon=True)
    thread.start()
    try:
        yield base_url
    finally:
        stop.set()
        thread.join()
