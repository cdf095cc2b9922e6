"""The Celery application of workers and the scheduler."""

from collections.abc import Callable
from contextlib import suppress
from datetime import timedelta

import structlog
from celery import Celery

from daycatch.calendars import tasks as calendar_tasks
from daycatch.captures import processing
from daycatch.captures import tasks as capture_tasks
from daycatch.core.messages import TaskName
from daycatch.core.redis_bus import create_celery_app
from daycatch.events import reconciler
from daycatch.events import tasks as event_tasks
from daycatch.notifications import tasks as notification_tasks
from daycatch.retention import delete_expired_data
from daycatch.runtime import Runtime
from daycatch.users.service import UserDeletedError

logger = structlog.get_logger()

# Each takes the runtime, a session and the task's arguments.
_TASK_FUNCTIONS: dict[TaskName, Callable[..., None]] = {
    TaskName.PROCESS_TEXT_CAPTURE: capture_tasks.process_text_capture,
    TaskName.PROCESS_MEDIA_CAPTURE: capture_tasks.process_media_capture,
    TaskName.UPDATE_CAPTURE_STATUS: capture_tasks.update_capture_status,
    TaskName.RECONCILE_CREATED_EVENT: event_tasks.reconcile_created_event,
    TaskName.REFRESH_EVENTS: event_tasks.refresh_events,
    TaskName.REFRESH_ACCOUNTS: calendar_tasks.refresh_accounts,
    TaskName.SEND_NOTIFICATION: notification_tasks.send_notification,
    TaskName.REPUBLISH_CAPTURES: capture_tasks.republish_captures,
    TaskName.REPUBLISH_CREATED_EVENTS: event_tasks.republish_created_events,
    TaskName.REPUBLISH_NOTIFICATIONS: notification_tasks.republish_notifications,
    TaskName.DELETE_EXPIRED_DATA: delete_expired_data,
}

# A task is killed this long before its lease ends, so it never runs beside its successor.
_LEASE_MARGIN = timedelta(seconds=10)
_DEFAULT_DURATION = timedelta(minutes=5)
_LEASE_DURATIONS = processing.LEASE_DURATIONS | {
    TaskName.RECONCILE_CREATED_EVENT: reconciler.LEASE_DURATION,
    TaskName.SEND_NOTIFICATION: notification_tasks.LEASE_DURATION,
}


def run_task(runtime: Runtime, name: TaskName, *arguments: str) -> None:
    with runtime.open_session() as db, suppress(UserDeletedError):
        _TASK_FUNCTIONS[name](runtime, db, *arguments)


def create_worker_app(runtime: Runtime) -> Celery:
    """`runtime` must not have connected yet, because the worker forks its child processes."""
    settings = runtime.settings
    app = create_celery_app(settings.redis_url.get_secret_value(), settings.redis_key_prefix)
    for name in TaskName:
        _register_task(app, runtime, name)
    return app


def _register_task(app: Celery, runtime: Runtime, name: TaskName) -> None:
    time_limit = _LEASE_DURATIONS.get(name, _DEFAULT_DURATION) - _LEASE_MARGIN

    @app.task(name=name.value, time_limit=int(time_limit.total_seconds()), shared=False)
    def run_logged_task(*arguments: str) -> None:
        with structlog.contextvars.bound_contextvars(task=name.value, task_arguments=arguments):
            try:
                run_task(runtime, name, *arguments)
            except Exception:
                # Celery would log the exception's message, which may quote a capture.
                logger.exception("task_failed")
