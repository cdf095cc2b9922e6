"""Push notifications through Firebase Cloud Messaging's HTTP v1 API."""

import json
from functools import partial
from threading import Lock

import httpx2
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AliasPath, BaseModel, Field, ValidationError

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
from daycatch.senders.settings import FcmSettings

MESSAGING_SCOPE = "https://www.googleapis.com/auth/firebase.messaging"
# The app creates this channel before it asks for notification permission.
ANDROID_CHANNEL_ID = "captures"


class ErrorDetail(BaseModel):
    error_code: str = Field(default="", alias="errorCode")


class ErrorBody(BaseModel):
    details: list[ErrorDetail] = Field(validation_alias=AliasPath("error", "details"))


class FcmPushSender:
    def __init__(self, settings: FcmSettings) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            str(settings.service_account_file), scopes=[MESSAGING_SCOPE]
        )
        self._credentials_lock = Lock()
        self._url = f"{settings.api_url}/v1/projects/{self._credentials.project_id}/messages:send"
        self._client = ProcessLocal(lambda: httpx2.Client(timeout=REQUEST_TIMEOUT_SECONDS))

    def send_push(self, service: PushService, token: str, message: PushMessage) -> None:
        payload = _build_payload(token, message)
        response = self._post_payload(payload, force_refresh=False)
        if response.status_code == 401:
            response = self._post_payload(payload, force_refresh=True)
        if not response.is_success:
            raise _classify_error(response)

    def _post_payload(self, payload: object, *, force_refresh: bool) -> httpx2.Response:
        headers = {"Authorization": f"Bearer {self._get_access_token(force_refresh)}"}
        return post_json(self._client.get_value(), self._url, headers, payload)

    def _get_access_token(self, force_refresh: bool) -> str:
        with self._credentials_lock:
            try:
                if force_refresh or not self._credentials.valid:
                    self._credentials.refresh(partial(Request(), timeout=REQUEST_TIMEOUT_SECONDS))
            except GoogleAuthError as error:
                is_transient = error.retryable or isinstance(error, TransportError)
                error_type = PushUnavailableError if is_transient else PushError
                raise error_type(f"FCM token_uri raised {type(error).__name__}") from error
            return str(self._credentials.token)


def _build_payload(token: str, message: PushMessage) -> dict[str, object]:
    return {
        "message": {
            "token": token,
            "notification": {"title": message.title, "body": message.body},
            # expo-notifications parses `data.body` as JSON and exposes it as `content.data`.
            "data": {"body": json.dumps(dict(message.data))},
            "android": {
                "priority": "high",
                "ttl": f"{TIME_TO_LIVE_SECONDS}s",
                "notification": {"channel_id": ANDROID_CHANNEL_ID, "tag": message.collapse_id},
            },
        }
    }


def _classify_error(response: httpx2.Response) -> PushError:
    try:
        details = ErrorBody.model_validate_json(response.content).details
    except ValidationError:
        details = []
    error_codes = [detail.error_code for detail in details if detail.error_code]
    message = f"FCM answered status={response.status_code}, error_codes={error_codes}"
    if "UNREGISTERED" in error_codes:
        return TokenUnregisteredError(message)
    if is_transient_status(response.status_code):
        return PushUnavailableError(message)
    return PushError(message)
