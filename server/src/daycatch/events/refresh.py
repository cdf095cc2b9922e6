"""Brings the cache up to date with the calendars."""

from dataclasses import replace
from datetime import datetime
from functools import partial

import structlog

from daycatch.calendars.accounts import mark_needs_reauth
from daycatch.calendars.cache import replace_window
from daycatch.calendars.freshness import load_freshness
from daycatch.calendars.models import Calendar
from daycatch.calendars.provider_access import open_provider, run_reads
from daycatch.calendars.targets import load_calendars
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import TaskName, Topic
from daycatch.core.schedule import Span
from daycatch.events.external_changes import apply_snapshot, get_check_window, request_checks
from daycatch.events.models import CreatedEvent, ManagedEvent
from daycatch.events.queries import list_user_rows
from daycatch.providers.errors import CalendarAccessError, GrantRevokedError, ProviderError
from daycatch.providers.protocol import ProviderOccurrence
from daycatch.runtime import Runtime
from daycatch.users.service import lock_user_and_partner

logger = structlog.get_logger()


def refresh_calendars(
    runtime: Runtime,
    db: UnitOfWork,
    user_id: str,
    calendars: list[Calendar],
    windows: list[Span],
    *,
    ignore_age: bool = False,
) -> None:
    """Read the stale windows concurrently. Commits, so the caller must hold no lock."""
    freshness = load_freshness(db, calendars)
    stale_windows = [
        (calendar, window)
        for calendar in calendars
        for window in windows
        if freshness.needs_refresh(calendar, window) or (ignore_age and calendar.is_server_readable)
    ]
    if not stale_windows:
        return
    accounts = {calendar.account for calendar, _ in stale_windows}
    providers = {account: open_provider(runtime, account) for account in accounts}
    reads = [
        partial(providers[calendar.account].list_occurrences, calendar.provider_calendar_id, window)
        for calendar, window in stale_windows
    ]
    started_at = db.now
    db.commit()
    results = run_reads(reads)

    user = lock_user_and_partner(db, user_id)
    current_calendars = load_calendars(db, user).by_id.values()
    rows = list_rows_in_windows(db, user_id, windows)
    failed_calendars = set()
    for (calendar, window), result in zip(stale_windows, results, strict=True):
        if calendar not in current_calendars:
            continue
        if isinstance(result, ProviderError):
            failed_calendars.add(calendar)
            _record_failure(db, calendar, result, started_at)
        else:
            store_occurrences(db, calendar, rows, window, result, read_started_at=started_at)
        if freshness.get_refreshed_at(calendar, window) is None:
            db.publish_update(user_id, Topic.EVENTS)
    for calendar in {calendar for calendar, _ in stale_windows}:
        if (calendar in failed_calendars) != bool(calendar.refresh_failed_at):
            db.publish_update(user_id, Topic.EVENTS)
        calendar.refresh_failed_at = db.now if calendar in failed_calendars else None
    db.commit()


def refresh_series(runtime: Runtime, db: UnitOfWork, event: ManagedEvent) -> None:
    """Read a series before a change to it, since writing its times resets its exceptions.

    A failed read changes nothing. Commits, so the caller must hold no lock.
    """
    row = event.primary
    if row is None or row.rrule is None or row.is_pending or not row.is_desired:
        return
    if row.calendar is None or row.calendar.is_removed or not row.calendar.is_server_readable:
        return
    version = row.version
    read = partial(
        open_provider(runtime, row.calendar.account).read_event,
        row.calendar.provider_calendar_id,
        row.provider_event_ids[0],
        window=get_check_window(db.now),
        time_zone=row.time_zone,
    )
    db.commit()
    [result] = run_reads([read])
    if not isinstance(result, ProviderError):
        lock_user_and_partner(db, event.user_id)
        apply_snapshot(db, row, version, result)
        db.commit()


def list_rows_in_windows(db: UnitOfWork, user_id: str, windows: list[Span]) -> list[CreatedEvent]:
    return list_user_rows(db, user_id, CreatedEvent.may_overlap(windows))


def store_occurrences(
    db: UnitOfWork,
    calendar: Calendar,
    rows: list[CreatedEvent],
    window: Span,
    occurrences: list[ProviderOccurrence],
    *,
    read_started_at: datetime,
) -> None:
    """`rows` are the user's outbox rows in `window`. The caller holds the user lock."""
    calendar_rows = [row for row in rows if row.calendar_id == calendar.id]
    # Android events, and the occurrences of some Outlook series, carry no tag.
    keys_by_event_id = {
        event_id: row.idempotency_key
        for row in calendar_rows
        for event_id in row.provider_event_ids
    }
    tagged_occurrences = [
        replace(item, idempotency_key=keys_by_event_id[item.event_id])
        if item.event_id in keys_by_event_id
        else item
        for item in occurrences
    ]
    if replace_window(db, calendar.id, window, tagged_occurrences, read_started_at=read_started_at):
        db.publish_update(calendar.account.user_id, Topic.EVENTS)
        request_checks(db, calendar_rows, window, tagged_occurrences)


def _record_failure(
    db: UnitOfWork, calendar: Calendar, error: ProviderError, attempted_at: datetime
) -> None:
    logger.warning("refresh_failed", calendar_id=calendar.id, reason=str(error))
    if isinstance(error, GrantRevokedError):
        mark_needs_reauth(db, calendar.account, attempted_at)
    elif isinstance(error, CalendarAccessError):
        db.enqueue_task(TaskName.REFRESH_ACCOUNTS, calendar.account.user_id)
