"""State changes of outbox rows, for providers and phones alike. Callers hold the user lock."""

from datetime import timedelta

from daycatch.calendars.cache import record_write
from daycatch.calendars.models import Calendar
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import TaskName, Topic
from daycatch.core.models import compute_hash, generate_id
from daycatch.core.schedule import Span
from daycatch.events.content import build_content, derive_content
from daycatch.events.models import (
    CreatedEvent,
    CreatedEventKind,
    DesiredState,
    EventState,
    ManagedEvent,
    WriteErrorCode,
)
from daycatch.providers.protocol import CONTENT_FIELD_NAMES, ProviderOccurrence
from daycatch.users.models import User

# About a minute of backoff. After that the user is told, and only background retries continue.
UNREPORTED_ATTEMPT_COUNT = 7
MAX_ATTEMPT_COUNT = 100
MAX_RETRY_DELAY_SECONDS = 3600
CACHED_SERIES_DURATION = timedelta(days=366)


def create_row(
    db: UnitOfWork,
    event: ManagedEvent,
    kind: CreatedEventKind,
    owner: User,
    calendar: Calendar | None,
    *,
    series_row: CreatedEvent | None = None,
) -> None:
    """`series_row` is the row from which an edited occurrence inherits its privacy."""
    row = CreatedEvent(
        id=generate_id(),
        kind=kind,
        user_id=owner.id,
        user=owner,
        calendar=calendar,
        partner_link_id=owner.partner_link_id if kind is CreatedEventKind.PARTNER_COPY else None,
        idempotency_key=compute_hash(event.id, kind),
        provider_event_ids=[],
        privacy=series_row.privacy if series_row else None,
        retained_dates=(),
        desired_state=DesiredState.PRESENT,
        version=1,
        applied_version=0,
        changed_field_names=[],
        created_at=db.now,
    )
    with db.no_autoflush:
        event.created_events.append(row)
        derive_content(row)
    schedule_row(db, row)


def update_row(db: UnitOfWork, row: CreatedEvent) -> None:
    """Request a write of the fields that no longer follow from the row's managed event."""
    previous_content, previous_privacy = build_content(row), row.privacy
    derive_content(row)
    content = build_content(row)
    # A stricter mode also clears what was added in the calendar app.
    field_names = {
        name
        for name in CONTENT_FIELD_NAMES
        if row.privacy is not previous_privacy
        or getattr(content, name) != getattr(previous_content, name)
    }
    if field_names:
        unwritten_names = row.changed_field_names if row.is_pending else []
        row.changed_field_names = sorted(field_names.union(unwritten_names))
        row.version += 1
        retry_row(db, row)
    db.publish_update(row.user_id, Topic.EVENTS)


def remove_row(db: UnitOfWork, row: CreatedEvent) -> None:
    row.desired_state = DesiredState.ABSENT
    row.version += 1
    if not row.was_attempted:
        row.applied_version = row.version
    retry_row(db, row)


def retry_row(db: UnitOfWork, row: CreatedEvent) -> None:
    row.error_code = None
    row.attempt_count = 0
    schedule_row(db, row)


def has_work(row: CreatedEvent) -> bool:
    """A block or copy waits for its primary event, so that neither exists without it."""
    is_waiting = (
        row.kind is not CreatedEventKind.PRIMARY and row.managed_event.state is EventState.PENDING
    )
    return (row.is_pending or row.needs_check) and not is_waiting


def schedule_row(db: UnitOfWork, row: CreatedEvent) -> None:
    """Hand the row to a worker or its phone. A leased row is scheduled when its lease ends."""
    _publish_row_change(db, row)
    if row.calendar is None or row.lease_token or not has_work(row):
        return
    if row.calendar.is_removed:
        fail_write(db, row, WriteErrorCode.CALENDAR_UNAVAILABLE)
    elif row.calendar.account.is_device:
        db.publish_update(row.user_id, Topic.DEVICE_WORK)
    else:
        _enqueue_row(db, row)


def confirm_write(db: UnitOfWork, row: CreatedEvent, version: int, event_ids: list[str]) -> None:
    row.applied_version = max(row.applied_version, version)
    row.provider_event_ids = event_ids
    row.needs_check = False
    write_row_to_cache(db, row)
    retry_row(db, row)
    event = row.managed_event
    if row.kind is CreatedEventKind.PRIMARY and event.state is EventState.PENDING:
        set_event_state(db, event, EventState.CONFIRMED)
        for secondary in event.secondaries:
            schedule_row(db, secondary)


def record_external_deletion(db: UnitOfWork, row: CreatedEvent) -> None:
    """What the user deleted in their calendar is never written again."""
    row.desired_state = DesiredState.ABSENT
    row.applied_version = row.version
    row.needs_check = False
    write_row_to_cache(db, row)
    retry_row(db, row)


def fail_write(
    db: UnitOfWork, row: CreatedEvent, code: WriteErrorCode, retry_after_seconds: float = 0
) -> None:
    event = row.managed_event
    is_transient = code is WriteErrorCode.PROVIDER_UNAVAILABLE
    if row.is_pending and (not is_transient or row.attempt_count >= UNREPORTED_ATTEMPT_COUNT):
        if row.kind is CreatedEventKind.PRIMARY and event.state is EventState.PENDING:
            _abandon_event(db, event, code)
            return
        row.error_code = code
        _publish_row_change(db, row)
    if is_transient and row.attempt_count < MAX_ATTEMPT_COUNT:
        delay_seconds = max(2 ** (row.attempt_count - 1), retry_after_seconds)
        _enqueue_row(db, row, min(delay_seconds, MAX_RETRY_DELAY_SECONDS))


def set_event_state(db: UnitOfWork, event: ManagedEvent, state: EventState) -> None:
    event.state = state
    db.enqueue_task(TaskName.UPDATE_CAPTURE_STATUS, event.capture_id)


def write_row_to_cache(db: UnitOfWork, row: CreatedEvent) -> None:
    if row.calendar is None or row.calendar.is_removed:
        return
    content = build_content(row)
    window = Span(db.now - CACHED_SERIES_DURATION, max(db.now, row.start) + CACHED_SERIES_DURATION)
    occurrences = [
        ProviderOccurrence(
            event_id=row.id,
            title=content.title,
            span=span,
            location=content.location,
            is_busy=content.is_busy,
            is_private=content.is_private,
            idempotency_key=row.idempotency_key,
        )
        for span in (content.schedule.list_occurrences(window) if row.is_desired else [])
    ]
    record_write(db, row.calendar.id, row.idempotency_key, occurrences)


def _abandon_event(db: UnitOfWork, event: ManagedEvent, code: WriteErrorCode) -> None:
    """Return the event to its draft, and delete whatever a lost response may have hidden."""
    event.error_code = code
    set_event_state(db, event, EventState.FAILED)
    for row in event.created_events:
        remove_row(db, row)


def _enqueue_row(db: UnitOfWork, row: CreatedEvent, delay_seconds: float = 0) -> None:
    row.due_at = db.now + timedelta(seconds=delay_seconds)
    db.enqueue_task(TaskName.RECONCILE_CREATED_EVENT, row.id, delay_seconds=delay_seconds)


def _publish_row_change(db: UnitOfWork, row: CreatedEvent) -> None:
    event = row.managed_event
    db.publish_update(row.user_id, Topic.EVENTS)
    db.publish_update(event.user_id, Topic.EVENTS)
    # A later version may come from a proposal in any capture.
    db.publish_update(event.user_id, Topic.CAPTURES, event.capture_id if row.version == 1 else None)
