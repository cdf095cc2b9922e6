"""The message bus on Redis: Celery for tasks, and one channel for live updates."""

import json
from dataclasses import asdict
from datetime import timedelta
from enum import StrEnum

import structlog
from celery import Celery
from kombu.exceptions import OperationalError
from redis import Redis, RedisError

from daycatch.core.leases import REPUBLISH_INTERVAL
from daycatch.core.messages import LiveUpdate, Task, TaskName

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 2
VISIBILITY_TIMEOUT_SECONDS = 600
MAX_WORKER_MEMORY_KIB = 900 * 1024


class QueueName(StrEnum):
    TEXT = "text"
    MEDIA = "media"
    CALENDAR = "calendar"


_PERIODIC_TASK_INTERVALS = {
    TaskName.REPUBLISH_CAPTURES: REPUBLISH_INTERVAL,
    TaskName.REPUBLISH_CREATED_EVENTS: REPUBLISH_INTERVAL,
    TaskName.REPUBLISH_NOTIFICATIONS: REPUBLISH_INTERVAL,
    TaskName.DELETE_EXPIRED_DATA: timedelta(minutes=10),
}


def get_live_channel(key_prefix: str) -> str:
    return f"{key_prefix}live-updates"


def create_celery_app(redis_url: str, key_prefix: str) -> Celery:
    app = Celery("daycatch", broker=redis_url, set_as_current=False)
    app.conf.update(
        broker_transport_options={
            "global_keyprefix": key_prefix,
            "visibility_timeout": VISIBILITY_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        # A task that is lost, or whose process dies, is republished from its database row.
        task_publish_retry=False,
        task_ignore_result=True,
        task_acks_late=True,
        task_default_queue=QueueName.CALENDAR.value,
        task_routes={
            TaskName.PROCESS_TEXT_CAPTURE.value: {"queue": QueueName.TEXT.value},
            TaskName.PROCESS_MEDIA_CAPTURE.value: {"queue": QueueName.MEDIA.value},
        },
        worker_prefetch_multiplier=1,
        worker_max_memory_per_child=MAX_WORKER_MEMORY_KIB,
        worker_enable_remote_control=False,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        beat_schedule={
            name.value: {
                "task": name.value,
                "schedule": interval,
                "options": {"expires": 4 * interval.total_seconds()},
            }
            for name, interval in _PERIODIC_TASK_INTERVALS.items()
        },
    )
    return app


class RedisMessageBus:
    def __init__(self, redis_url: str, key_prefix: str) -> None:
        self._celery_app = create_celery_app(redis_url, key_prefix)
        self._live_channel = get_live_channel(key_prefix)
        self._redis = Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS)

    def publish(self, message: Task | LiveUpdate) -> None:
        """A failure is only logged: the transaction that produced `message` has committed."""
        try:
            if isinstance(message, Task):
                countdown = message.delay_seconds or None
                self._celery_app.send_task(
                    message.name.value, message.arguments, countdown=countdown
                )
            else:
                self._redis.publish(self._live_channel, json.dumps(asdict(message)))
        except (OperationalError, RedisError):
            logger.warning("publish_failed", message_type=type(message).__name__)
