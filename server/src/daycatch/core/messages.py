"""What travels through Redis: tasks for workers and live updates for phones.

Either may be lost. MySQL holds the state from which both are recovered.
"""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class TaskName(StrEnum):
    PROCESS_TEXT_CAPTURE = "process_text_capture"
    PROCESS_MEDIA_CAPTURE = "process_media_capture"
    UPDATE_CAPTURE_STATUS = "update_capture_status"
    RECONCILE_CREATED_EVENT = "reconcile_created_event"
    REFRESH_EVENTS = "refresh_events"
    REFRESH_ACCOUNTS = "refresh_accounts"
    SEND_NOTIFICATION = "send_notification"
    REPUBLISH_CAPTURES = "republish_captures"
    REPUBLISH_CREATED_EVENTS = "republish_created_events"
    REPUBLISH_NOTIFICATIONS = "republish_notifications"
    DELETE_EXPIRED_DATA = "delete_expired_data"


@dataclass(frozen=True)
class Task:
    name: TaskName
    arguments: tuple[str, ...] = ()
    delay_seconds: float = 0


class Topic(StrEnum):
    """The data that a live update tells the app to fetch again."""

    ACCOUNTS = "accounts"
    CAPTURES = "captures"
    DEVICE_WORK = "device_work"
    EVENTS = "events"
    PARTNER = "partner"
    SESSIONS = "sessions"


@dataclass(frozen=True)
class LiveUpdate:
    user_id: str
    topic: Topic
    capture_id: str | None = None


class MessageBus(Protocol):
    def publish(self, message: Task | LiveUpdate) -> None: ...
