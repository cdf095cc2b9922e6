"""Follows what the user does to a primary event in the calendar app.

A refresh only requests a check. The change is taken from a direct read of the event.
Callers hold the user lock.
"""

from collections import defaultdict
from collections.abc import Collection
from dataclasses import replace
from datetime import date, datetime, timedelta

from daycatch.core.database import UnitOfWork
from daycatch.core.schedule import Schedule, Span, to_utc_midnight
from daycatch.events import changes, outbox
from daycatch.events.content import derive_content
from daycatch.events.models import CreatedEvent, CreatedEventKind, ManagedEvent
from daycatch.events.partner_copies import notify_partner
from daycatch.events.queries import list_edited_occurrences
from daycatch.events.removal_offers import offer_removal
from daycatch.providers.protocol import EventSnapshot, ProviderOccurrence

CHECK_WINDOW_DURATION = timedelta(days=365)
# Dates near the ends of the window are not compared, since the reader's window may differ a little.
_COMPARISON_MARGIN = timedelta(days=2)


def get_check_window(now: datetime) -> Span:
    start = to_utc_midnight(now.date()) - _COMPARISON_MARGIN
    return Span(start, start + CHECK_WINDOW_DURATION)


def request_checks(
    db: UnitOfWork, rows: list[CreatedEvent], window: Span, occurrences: list[ProviderOccurrence]
) -> None:
    """Request a direct read of each primary event that `occurrences` do not show as written."""
    listed_spans = defaultdict(set)
    for occurrence in occurrences:
        if occurrence.span.overlaps(window):
            listed_spans[occurrence.idempotency_key].add(occurrence.span)
    for row in rows:
        is_applied = row.is_desired and not row.is_pending
        if row.kind is not CreatedEventKind.PRIMARY or not is_applied:
            continue
        if listed_spans[row.idempotency_key] != _list_expected_spans(db, row, window):
            row.needs_check = True
            outbox.retry_row(db, row)


def apply_snapshot(
    db: UnitOfWork, row: CreatedEvent, version: int, snapshot: EventSnapshot | None
) -> None:
    """`snapshot` is `None` if the event is deleted. `version` is the row's when it was read."""
    if snapshot is None:
        _follow_deletion(db, row)
        return
    row.needs_check = False
    if version == row.version and not row.is_pending and snapshot.schedule:
        _follow_schedule(db, row.managed_event, snapshot.schedule, snapshot.occurrences)
        if snapshot.schedule.recurrence:
            _follow_occurrences(db, row.managed_event, snapshot.schedule, snapshot.occurrences)
        # The primary calendar already holds all of this.
        derive_content(row)
        row.applied_version = row.version
    outbox.retry_row(db, row)


def _list_expected_spans(db: UnitOfWork, row: CreatedEvent, window: Span) -> set[Span]:
    events = [row.managed_event]
    if row.retained_dates:
        events += _list_externally_moved_occurrences(db, row.managed_event)
    return {span for event in events for span in event.schedule.list_occurrences(window)}


def _list_externally_moved_occurrences(db: UnitOfWork, series: ManagedEvent) -> list[ManagedEvent]:
    return [event for event in list_edited_occurrences(db, series) if event.primary is None]


def _follow_deletion(db: UnitOfWork, row: CreatedEvent) -> None:
    outbox.record_external_deletion(db, row)
    event = row.managed_event
    if row.kind is CreatedEventKind.PRIMARY and event.is_live:
        for member in [event, *_list_externally_moved_occurrences(db, event)]:
            _mark_deleted(db, member)


def _mark_deleted(db: UnitOfWork, event: ManagedEvent) -> None:
    changes.remove_event(db, event, removed_kinds=())
    offer_removal(db, event, occurrence_date=None, expires_at=event.series_end)


def _follow_schedule(
    db: UnitOfWork, event: ManagedEvent, schedule: Schedule, listed_dates: Collection[date] = ()
) -> None:
    """`listed_dates` are the dates that the calendar has, since a move can reset exceptions."""
    if (schedule.span, schedule.recurrence) == (event.schedule.span, event.schedule.recurrence):
        return
    moved_events = _list_externally_moved_occurrences(db, event)
    moved_dates = {moved_event.original_date for moved_event in moved_events}
    excluded_dates = [
        day for day in event.excluded_dates if day in moved_dates or day not in listed_dates
    ]
    event.schedule = replace(schedule, excluded_dates=tuple(excluded_dates))
    for moved_event in moved_events:
        if moved_event.end > db.now and moved_event.original_date not in listed_dates:
            changes.remove_event(db, moved_event, changes.ALL_KINDS)
    for row in event.secondaries:
        outbox.update_row(db, row)
    notify_partner(db, event, verb="moved")


def _follow_occurrences(
    db: UnitOfWork, series: ManagedEvent, rule: Schedule, actual_spans: dict[date, Span]
) -> None:
    check_window = get_check_window(db.now)
    window = Span(check_window.start + _COMPARISON_MARGIN, check_window.end - _COMPARISON_MARGIN)
    moved_events = {
        event.original_date: event for event in _list_externally_moved_occurrences(db, series)
    }
    for expected_span in rule.list_occurrences(window):
        day = rule.get_occurrence_date(expected_span)
        actual_span = actual_spans.get(day)
        if day in moved_events and actual_span:
            _follow_schedule(db, moved_events[day], Schedule(actual_span, series.time_zone))
        elif day in moved_events:
            _mark_deleted(db, moved_events[day])
            changes.exclude_occurrence(db, series, day, changes.ALL_KINDS)
        elif day in series.excluded_dates or actual_span == expected_span:
            continue
        elif actual_span:
            _follow_moved_occurrence(db, series, day, actual_span)
        else:
            changes.exclude_occurrence(db, series, day, {CreatedEventKind.PRIMARY})
            offer_removal(db, series, occurrence_date=day, expires_at=expected_span.end)


def _follow_moved_occurrence(db: UnitOfWork, series: ManagedEvent, day: date, span: Span) -> None:
    details = replace(series.details, schedule=Schedule(span, series.time_zone))
    event = changes.split_occurrence(db, series, day, details, series.secondaries)
    changes.exclude_occurrence(db, series, day, changes.ALL_KINDS - {CreatedEventKind.PRIMARY})
    notify_partner(db, event, verb="moved")
