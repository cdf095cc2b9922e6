"""The outbox rows that a phone executes, and their results. Callers hold the user lock."""

from collections import deque
from dataclasses import asdict, replace
from datetime import timedelta
from typing import Any

from sqlalchemy import or_

from daycatch.calendars.models import CalendarAccount
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import NotFoundError
from daycatch.core.recurrence import UnsupportedRecurrenceError
from daycatch.core.schedule import Schedule, Span, move_schedule, to_utc_midnight
from daycatch.core.schemas import RecurrenceRule, SpanResponse, serialize_span
from daycatch.events import device_schemas as schemas
from daycatch.events import external_changes, outbox
from daycatch.events.content import build_content
from daycatch.events.models import CreatedEvent, CreatedEventKind, WriteErrorCode
from daycatch.events.queries import select_rows
from daycatch.providers.protocol import EventSnapshot

EXPANDED_SERIES_DURATION = timedelta(days=731)


def claim_device_work(db: UnitOfWork, account: CalendarAccount) -> schemas.DeviceWorkResponse:
    provider_calendar_ids = {
        calendar.id: calendar.provider_calendar_id
        for calendar in account.calendars
        if not calendar.is_removed
    }
    statement = select_rows().where(
        CreatedEvent.calendar_id.in_(provider_calendar_ids),
        CreatedEvent.error_code.is_(None),
        or_(CreatedEvent.is_pending, CreatedEvent.needs_check),
    )
    work = schemas.DeviceWorkResponse(writes=[], checks=[])
    window = external_changes.get_check_window(db.now)
    for row in filter(outbox.has_work, db.scalars(statement.order_by(CreatedEvent.created_at))):
        item: dict[str, Any] = {
            "id": row.id,
            "version": row.version,
            "idempotency_key": row.idempotency_key,
            "provider_calendar_id": provider_calendar_ids[row.calendar_id or ""],
            "event_ids": row.provider_event_ids,
        }
        if row.is_pending:
            row.was_attempted = True
            write = schemas.DeviceWriteResponse(
                **item,
                content=_describe_content(row) if row.is_desired else None,
                is_partner_copy=row.kind is CreatedEventKind.PARTNER_COPY,
            )
            work.writes.append(write)
        else:
            work.checks.append(
                schemas.DeviceCheckResponse(
                    **item, window_start=window.start, window_end=window.end
                )
            )
    return work


def get_device_row(db: UnitOfWork, account: CalendarAccount, row_id: str) -> CreatedEvent:
    row = db.get(CreatedEvent, row_id)
    if row is None or row.calendar is None or row.calendar.account_id != account.id:
        raise NotFoundError(f"created_event_id does not exist for account_id={account.id}")
    return row


def store_write_result(
    db: UnitOfWork, row: CreatedEvent, result: schemas.DeviceWriteResult
) -> None:
    """A repeated or outdated result changes nothing."""
    if not row.applied_version < result.version <= row.version:
        return
    if result.outcome is schemas.DeviceWriteOutcome.APPLIED:
        outbox.confirm_write(db, row, result.version, result.event_ids)
    elif result.outcome is schemas.DeviceWriteOutcome.DELETED_BY_USER:
        external_changes.apply_snapshot(db, row, result.version, snapshot=None)
    elif result.version == row.version:
        outbox.fail_write(db, row, WriteErrorCode.REJECTED)


def store_check_result(
    db: UnitOfWork, row: CreatedEvent, result: schemas.DeviceCheckResult
) -> None:
    if not row.needs_check:
        return
    window = external_changes.get_check_window(db.now)
    snapshot = _build_snapshot(row.schedule, result, window) if result.exists else None
    external_changes.apply_snapshot(db, row, result.version, snapshot)


def _describe_content(row: CreatedEvent) -> schemas.DeviceContentResponse:
    content = build_content(row)
    return schemas.DeviceContentResponse(
        title=content.title,
        location=content.location,
        notes=content.notes,
        time_zone=content.schedule.time_zone,
        reminder_minutes=list(content.reminder_minutes or ()),
        is_busy=content.is_busy,
        is_private=content.is_private,
        series=_describe_series(content.schedule),
        **serialize_span(content.schedule.span),
    )


def _describe_series(schedule: Schedule) -> schemas.DeviceSeriesResponse | None:
    if schedule.recurrence is None:
        return None
    rule = replace(schedule, excluded_dates=())
    last_change = max([schedule.span.start, *map(to_utc_midnight, schedule.excluded_dates)])
    window = Span(schedule.span.start, last_change + EXPANDED_SERIES_DURATION)
    last_occurrence = None
    if schedule.recurrence.until or schedule.recurrence.count:
        [last_span] = deque(rule.iterate_occurrences(), maxlen=1)
        last_occurrence = SpanResponse(**serialize_span(last_span))
    return schemas.DeviceSeriesResponse(
        recurrence=RecurrenceRule(**asdict(schedule.recurrence)),
        last_occurrence=last_occurrence,
        occurrences=[
            schemas.DeviceOccurrenceResponse(
                occurrence_date=rule.get_occurrence_date(span),
                is_excluded=rule.get_occurrence_date(span) in schedule.excluded_dates,
                **serialize_span(span),
            )
            for span in rule.list_occurrences(window)
        ],
    )


def _build_snapshot(
    written: Schedule, result: schemas.DeviceCheckResult, window: Span
) -> EventSnapshot:
    spans = sorted((item.to_span() for item in result.occurrences), key=lambda span: span.start)
    if not spans:
        return EventSnapshot(schedule=None, occurrences={})
    if written.recurrence is None:
        return EventSnapshot(Schedule(spans[0], written.time_zone), occurrences={})
    has_exception = any(
        item.original_start not in (None, item.to_span().start) for item in result.occurrences
    )
    rule = (
        replace(written, excluded_dates=())
        if has_exception
        else _infer_rule(written, spans, window)
    )
    occurrences = {
        written.to_local_time(item.original_start or item.to_span().start).date(): item.to_span()
        for item in result.occurrences
    }
    return EventSnapshot(rule, occurrences)


def _infer_rule(written: Schedule, spans: list[Span], window: Span) -> Schedule | None:
    """Phones report no rule. If no occurrence is where it was written, the series has moved."""
    rule = replace(written, excluded_dates=())
    if not set(spans).isdisjoint(written.list_occurrences(window)):
        return rule
    if rule.recurrence and rule.recurrence.count:
        until = rule.get_occurrence_date(spans[-1])
        rule = replace(rule, recurrence=replace(rule.recurrence, count=None, until=until))
    try:
        return move_schedule(rule, spans[0])
    except UnsupportedRecurrenceError:
        return None
