"""The `PushSender` for development. Workers are separate processes, so it posts over HTTP."""

import logging

import httpx2

from daycatch.providers.process_local import ProcessLocal
from daycatch.senders.push import (
    PushError,
    PushMessage,
    PushService,
    PushUnavailableError,
    TokenUnregisteredError,
)
from push_fake.router import NewMessage

logger = logging.getLogger(__name__)


class FakePushSender:
    def __init__(self, base_url: str) -> None:
        self._client = ProcessLocal(lambda: httpx2.Client(base_url=base_url, trust_env=False))

    def send_push(self, service: PushService, token: str, message: PushMessage) -> None:
        body = NewMessage(
            service=service,
            token=token,
            title=message.title,
            body=message.body,
            data=dict(message.data),
            collapse_id=message.collapse_id,
        )
        try:
            response = self._client.get_value().post("/push/messages", json=body.model_dump())
        except httpx2.RequestError as error:
            raise PushUnavailableError(f"the push fake is unreachable: {error}") from error
        error_message = f"the push fake answered status={response.status_code}"
        if response.status_code == 410:
            raise TokenUnregisteredError(error_message)
        if response.is_server_error:
            raise PushUnavailableError(error_message)
        if response.is_error:
            raise PushError(error_message)
        logger.info("Push via %s: %s", service, message.title)
