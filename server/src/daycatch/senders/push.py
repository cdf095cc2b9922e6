"""The interface through which the server sends push notifications."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class PushService(StrEnum):
    APNS = "apns"
    APNS_SANDBOX = "apns_sandbox"
    FCM = "fcm"


@dataclass(frozen=True)
class PushMessage:
    """Messages with the same `collapse_id` replace each other on the phone."""

    title: str
    body: str
    data: Mapping[str, str]
    collapse_id: str


class PushError(Exception):
    """The service refused the message, and would refuse it again."""


class PushUnavailableError(PushError):
    """A transient failure."""


class TokenUnregisteredError(PushError):
    """The device token is no longer valid, since `unregistered_at` if the service reports it."""

    def __init__(self, message: str, unregistered_at: datetime | None = None) -> None:
        super().__init__(message)
        self.unregistered_at = unregistered_at


class PushSender(Protocol):
    def send_push(self, service: PushService, token: str, message: PushMessage) -> None: ...
