"""Makes a Google or Microsoft calendar match one outbox row, exactly once."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select

from daycatch.calendars.accounts import mark_needs_reauth
from daycatch.calendars.provider_access import open_provider
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import TaskName
from daycatch.events import external_changes, outbox
from daycatch.events.content import build_content
from daycatch.events.models import CreatedEvent, ManagedEvent, WriteErrorCode
from daycatch.events.queries import select_rows
from daycatch.providers import errors
from daycatch.providers.protocol import (
    CONTENT_FIELD_NAMES,
    CalendarProvider,
    EventContent,
    EventSnapshot,
)
from daycatch.runtime import Runtime
from daycatch.users.service import lock_user_and_partner

logger = structlog.get_logger()

# The worker's time limit for this task is shorter, so two workers never write one row.
LEASE_DURATION = timedelta(seconds=75)


@dataclass(frozen=True)
class Claim:
    """The row as it was when leased. `content` is `None` if the event should be absent."""

    lease_token: str
    claimed_at: datetime
    version: int
    is_write: bool
    provider: CalendarProvider
    calendar_id: str
    event_id: str | None
    idempotency_key: str
    was_attempted: bool
    content: EventContent | None
    changed_field_names: list[str]
    time_zone: str


@dataclass(frozen=True)
class WriteResult:
    event_ids: list[str]


@dataclass(frozen=True)
class ReadResult:
    snapshot: EventSnapshot | None


def reconcile_row(runtime: Runtime, db: UnitOfWork, row_id: str) -> None:
    row = lock_row(db, row_id)
    claim = _claim_row(runtime, db, row) if row else None
    db.commit()
    if claim is None:
        return

    result = _call_provider(claim)

    row = lock_row(db, row_id)
    if row and row.lease_token == claim.lease_token:
        row.release_lease()
        _store_result(db, row, claim, result)
    db.commit()


def lock_row(db: UnitOfWork, row_id: str) -> CreatedEvent | None:
    owner_id = db.scalar(
        select(ManagedEvent.user_id).join(CreatedEvent).where(CreatedEvent.id == row_id)
    )
    if owner_id is None:
        return None
    lock_user_and_partner(db, owner_id)
    return db.scalar(select_rows().where(CreatedEvent.id == row_id))


def _claim_row(runtime: Runtime, db: UnitOfWork, row: CreatedEvent) -> Claim | None:
    lease_token = row.claim_lease(db.now, LEASE_DURATION)
    if lease_token is None:
        return None
    calendar = row.calendar
    if (
        not calendar
        or calendar.is_removed
        or calendar.account.is_device
        or not outbox.has_work(row)
    ):
        row.release_lease()
        outbox.schedule_row(db, row)
        return None
    claim = Claim(
        lease_token=lease_token,
        claimed_at=db.now,
        version=row.version,
        is_write=row.is_pending,
        provider=open_provider(runtime, calendar.account),
        calendar_id=calendar.provider_calendar_id,
        event_id=next(iter(row.provider_event_ids), None),
        idempotency_key=row.idempotency_key,
        was_attempted=row.was_attempted,
        content=build_content(row) if row.is_desired else None,
        changed_field_names=row.changed_field_names,
        time_zone=row.time_zone,
    )
    if calendar.needs_reauth:
        row.release_lease()
        outbox.fail_write(db, row, WriteErrorCode.NEEDS_REAUTH)
        return None
    row.was_attempted = True
    return claim


def _call_provider(claim: Claim) -> WriteResult | ReadResult | errors.ProviderError:
    try:
        if claim.is_write or claim.event_id is None:
            return WriteResult(_write_event(claim))
        snapshot = claim.provider.read_event(
            claim.calendar_id,
            claim.event_id,
            window=external_changes.get_check_window(claim.claimed_at),
            time_zone=claim.time_zone,
        )
        return ReadResult(snapshot)
    except errors.EventDeletedError:
        return ReadResult(snapshot=None)
    except errors.ProviderError as error:
        return error


def _write_event(claim: Claim) -> list[str]:
    provider, calendar_id, event_id = claim.provider, claim.calendar_id, claim.event_id
    if event_id is None and claim.was_attempted:
        event_id = provider.find_event_id(calendar_id, claim.idempotency_key)
    if claim.content is None:
        if event_id:
            provider.delete_event(calendar_id, event_id)
        return []
    if event_id is None:
        return [provider.create_event(calendar_id, claim.idempotency_key, claim.content)]
    # A create with an unknown outcome may be incomplete.
    field_names = claim.changed_field_names if claim.event_id else CONTENT_FIELD_NAMES
    provider.update_event(calendar_id, event_id, claim.content, field_names)
    return [event_id]


def _store_result(
    db: UnitOfWork,
    row: CreatedEvent,
    claim: Claim,
    result: WriteResult | ReadResult | errors.ProviderError,
) -> None:
    if isinstance(result, WriteResult):
        outbox.confirm_write(db, row, claim.version, result.event_ids)
    elif isinstance(result, ReadResult):
        external_changes.apply_snapshot(db, row, claim.version, result.snapshot)
    else:
        logger.warning("reconcile_failed", created_event_id=row.id, reason=str(result))
        _store_error(db, row, claim, result)


def _store_error(
    db: UnitOfWork, row: CreatedEvent, claim: Claim, error: errors.ProviderError
) -> None:
    if isinstance(error, errors.ProviderUnavailableError):
        retry_after_seconds = error.retry_after_seconds or 0
        outbox.fail_write(db, row, WriteErrorCode.PROVIDER_UNAVAILABLE, retry_after_seconds)
    elif isinstance(error, errors.GrantRevokedError) and row.calendar:
        # The next claim fails the write, unless the user has reconnected in the meantime.
        mark_needs_reauth(db, row.calendar.account, claim.claimed_at)
        outbox.schedule_row(db, row)
    elif row.version != claim.version:
        outbox.schedule_row(db, row)
    else:
        outbox.fail_write(db, row, WriteErrorCode.REJECTED)
        if isinstance(error, errors.CalendarAccessError):
            db.enqueue_task(TaskName.REFRESH_ACCOUNTS, row.user_id)
