"""Push notifications through Apple's HTTP/2 provider API, with token-based authentication."""

import time
from collections.abc import Callable
from datetime import UTC, datetime
from hashlib import sha256
from threading import Lock
from urllib.parse import quote

import httpx2
import jwt
from pydantic import BaseModel, ValidationError

from daycatch.providers.http import REQUEST_TIMEOUT_SECONDS, is_transient_status
from daycatch.providers.process_local import ProcessLocal
from daycatch.senders.delivery import TIME_TO_LIVE_SECONDS, post_json
from daycatch.senders.push import (
    PushError,
    PushMessage,
    PushService,
    PushUnavailableError,
    TokenUnregisteredError,
)
from daycatch.senders.settings import ApnsSettings

# APNs refuses a provider token that is older than 60 minutes or replaced within 20.
PROVIDER_TOKEN_SECONDS = 45 * 60
# Apple asks providers to keep connections open instead of reconnecting for each push.
KEEPALIVE_SECONDS = 600


class ErrorBody(BaseModel):
    """`timestamp` is in milliseconds since the epoch."""

    reason: str = ""
    timestamp: int | None = None


class ApnsPushSender:
    def __init__(self, settings: ApnsSettings, get_time: Callable[[], float] = time.time) -> None:
        self._settings = settings
        self._get_time = get_time
        self._signing_key = jwt.Key.load(settings.key_file.read_text(), "ES256")
        self._client = ProcessLocal(_create_client)
        self._token_lock = Lock()
        self._provider_token = ""
        self._provider_token_expires_at = 0.0

    def send_push(self, service: PushService, token: str, message: PushMessage) -> None:
        response = self._post_message(service, token, message)
        if _read_error(response).reason == "ExpiredProviderToken":
            self._provider_token_expires_at = 0
            response = self._post_message(service, token, message)
        if not response.is_success:
            raise _classify_error(response)

    def _post_message(
        self, service: PushService, token: str, message: PushMessage
    ) -> httpx2.Response:
        is_sandbox = service == PushService.APNS_SANDBOX
        base_url = self._settings.sandbox_url if is_sandbox else self._settings.production_url
        headers = {
            "authorization": f"bearer {self._get_provider_token()}",
            "apns-topic": self._settings.bundle_id,
            "apns-push-type": "alert",
            "apns-priority": "10",
            "apns-expiration": str(int(self._get_time()) + TIME_TO_LIVE_SECONDS),
            # The digest fits the header's limit of 64 bytes, whatever collapse_id holds.
            "apns-collapse-id": sha256(message.collapse_id.encode()).hexdigest(),
        }
        payload = {
            "aps": {"alert": {"title": message.title, "body": message.body}, "sound": "default"},
            # expo-notifications exposes only the top-level `body` object as `content.data`.
            "body": dict(message.data),
        }
        url = f"{base_url}/3/device/{quote(token, safe='')}"
        return post_json(self._client.get_value(), url, headers, payload)

    def _get_provider_token(self) -> str:
        with self._token_lock:
            now = self._get_time()
            if now >= self._provider_token_expires_at:
                self._provider_token = jwt.encode(
                    {"iss": self._settings.team_id, "iat": int(now)},
                    self._signing_key,
                    algorithm="ES256",
                    headers={"kid": self._settings.key_id},
                )
                self._provider_token_expires_at = now + PROVIDER_TOKEN_SECONDS
            return self._provider_token


def _create_client() -> httpx2.Client:
    limits = httpx2.Limits(keepalive_expiry=KEEPALIVE_SECONDS)
    return httpx2.Client(http1=False, http2=True, timeout=REQUEST_TIMEOUT_SECONDS, limits=limits)


def _read_error(response: httpx2.Response) -> ErrorBody:
    try:
        return ErrorBody.model_validate_json(response.content)
    except ValidationError:
        return ErrorBody()


def _classify_error(response: httpx2.Response) -> PushError:
    error = _read_error(response)
    message = f"APNs answered status={response.status_code}, reason={error.reason!r}"
    if response.status_code == 410:
        since = datetime.fromtimestamp(error.timestamp / 1000, UTC) if error.timestamp else None
        return TokenUnregisteredError(message, unregistered_at=since)
    if is_transient_status(response.status_code) or error.reason == "IdleTimeout":
        return PushUnavailableError(message)
    return PushError(message)
