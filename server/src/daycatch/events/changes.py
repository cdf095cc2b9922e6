"""Editing, deleting and undoing managed events. Callers hold the user lock."""

from collections.abc import Collection
from dataclasses import replace
from datetime import date, timedelta
from itertools import takewhile

from sqlalchemy import select

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidStateError
from daycatch.core.event_details import EventDetails
from daycatch.core.recurrence import Recurrence
from daycatch.core.schedule import Schedule
from daycatch.events import outbox
from daycatch.events.models import CreatedEvent, CreatedEventKind, EventState, ManagedEvent
from daycatch.events.partner_copies import notify_partner
from daycatch.events.queries import list_edited_occurrences
from daycatch.events.service import EventOrigin, insert_managed_event

ALL_KINDS = frozenset(CreatedEventKind)
_INHERITED_FIELD_NAMES = ("title", "location", "notes", "reminder_minutes")


def is_editable(event: ManagedEvent) -> bool:
    calendar = event.primary.calendar if event.primary else None
    return event.is_live and calendar is not None and calendar.writable and not calendar.is_removed


def get_editable_details(event: ManagedEvent, occurrence_date: date | None) -> EventDetails:
    """Return the event's details, or those of one occurrence as a single event."""
    if not is_editable(event):
        raise InvalidStateError(f"event_id={event.id} with state={event.state} is not editable")
    if occurrence_date is None or event.rrule is None:
        return event.details
    span = event.schedule.find_occurrence(occurrence_date)
    if span is None:
        raise InvalidStateError(f"event_id={event.id} has no occurrence on {occurrence_date}")
    return replace(event.details, schedule=Schedule(span, event.time_zone))


def edit_event(
    db: UnitOfWork, event: ManagedEvent, details: EventDetails, occurrence_date: date | None
) -> ManagedEvent:
    """Return the event that holds `details`, which for an occurrence is a new one."""
    previous = get_editable_details(event, occurrence_date)
    if details == previous:
        return event
    if occurrence_date and event.rrule:
        series = event
        event = split_occurrence(db, series, occurrence_date, details, _list_live_rows(series))
        exclude_occurrence(db, series, occurrence_date, ALL_KINDS)
    else:
        _set_details(db, event, details)
    if details.schedule != previous.schedule:
        notify_partner(db, event, verb="moved")
    elif details.title != previous.title:
        notify_partner(db, event, verb="changed")
    return event


def edit_following_occurrences(
    db: UnitOfWork, series: ManagedEvent, details: EventDetails, first_date: date
) -> ManagedEvent:
    """End `series` before `first_date`, and return the series with `details` that continues it."""
    previous, schedule = series.details, series.schedule
    earlier_dates = takewhile(
        lambda day: day < first_date,
        map(schedule.get_occurrence_date, schedule.iterate_occurrences()),
    )
    if schedule.recurrence is None or not any(earlier_dates):
        return edit_event(db, series, details, occurrence_date=None)

    successor = _copy_event(db, series, details, _list_live_rows(series))
    recurrence = replace(schedule.recurrence, count=None, until=first_date - timedelta(days=1))
    for occurrence in list_edited_occurrences(db, series):
        if _is_after_last_date(occurrence, recurrence):
            occurrence.series_id = successor.id
    _update_edited_occurrences(db, successor, previous)
    _set_details(db, series, replace(previous, schedule=replace(schedule, recurrence=recurrence)))
    notify_partner(db, successor, verb="moved")
    return successor


def delete_event(
    db: UnitOfWork,
    event: ManagedEvent,
    occurrence_date: date | None,
    removed_kinds: Collection[CreatedEventKind],
) -> None:
    get_editable_details(event, occurrence_date)
    if CreatedEventKind.PARTNER_COPY in removed_kinds:
        notify_partner(db, event, verb="removed", occurrence_date=occurrence_date)
    if occurrence_date and event.rrule:
        exclude_occurrence(db, event, occurrence_date, removed_kinds)
        return
    for member in [event, *list_edited_occurrences(db, event)]:
        remove_event(db, member, removed_kinds)


def undo_batch(db: UnitOfWork, user_id: str, batch_id: str) -> None:
    statement = select(ManagedEvent).filter_by(user_id=user_id, batch_id=batch_id)
    for event in db.scalars(statement).all():
        remove_event(db, event, ALL_KINDS)


def remove_event(
    db: UnitOfWork, event: ManagedEvent, removed_kinds: Collection[CreatedEventKind]
) -> None:
    outbox.set_event_state(db, event, EventState.DELETED)
    for row in _list_live_rows(event):
        if row.kind in removed_kinds or not row.was_attempted:
            outbox.remove_row(db, row)


def exclude_occurrence(
    db: UnitOfWork,
    series: ManagedEvent,
    occurrence_date: date,
    removed_kinds: Collection[CreatedEventKind],
) -> None:
    """Take the date out of the series. Calendars of other kinds keep their occurrence."""
    series.schedule = series.schedule.exclude_dates([occurrence_date])
    for row in _list_live_rows(series):
        retained_dates = set(row.retained_dates) - {occurrence_date}
        if row.kind not in removed_kinds:
            retained_dates.add(occurrence_date)
        row.retained_dates = tuple(sorted(retained_dates))
        outbox.update_row(db, row)
        if not any(row.schedule.iterate_occurrences()):
            outbox.remove_row(db, row)
    if series.primary and not series.primary.is_desired:
        outbox.set_event_state(db, series, EventState.DELETED)


def split_occurrence(
    db: UnitOfWork,
    series: ManagedEvent,
    occurrence_date: date,
    details: EventDetails,
    series_rows: list[CreatedEvent],
) -> ManagedEvent:
    """Create a single event for the occurrence, on the calendar of each of `series_rows`."""
    event = _copy_event(db, series, details, series_rows)
    event.series_id = series.id
    event.original_date = occurrence_date
    return event


def _copy_event(
    db: UnitOfWork, series: ManagedEvent, details: EventDetails, series_rows: list[CreatedEvent]
) -> ManagedEvent:
    origin = EventOrigin(
        series.batch_id, series.capture_id, series.source_quote, series.source_uid_hash
    )
    event = insert_managed_event(db, series.user, details, origin)
    # There is no draft to return to, so a failed write is shown and retried, not abandoned.
    event.state = EventState.CONFIRMED
    for row in series_rows:
        outbox.create_row(db, event, row.kind, row.user, row.calendar, series_row=row)
    return event


def _set_details(db: UnitOfWork, event: ManagedEvent, details: EventDetails) -> None:
    previous = event.details
    event.details = details
    if previous.schedule.recurrence:
        _update_edited_occurrences(db, event, previous)
    for row in _list_live_rows(event):
        outbox.update_row(db, row)


def _update_edited_occurrences(
    db: UnitOfWork, series: ManagedEvent, previous: EventDetails
) -> None:
    """Carry an edit of `series`, whose details were `previous`, over to its edited occurrences."""
    recurrence, primary = series.schedule.recurrence, series.primary
    for occurrence in list_edited_occurrences(db, series):
        if recurrence is None or _is_after_last_date(occurrence, recurrence):
            remove_event(db, occurrence, ALL_KINDS)
            continue
        inherited_values = {
            name: getattr(series.details, name)
            for name in _INHERITED_FIELD_NAMES
            if getattr(occurrence.details, name) == getattr(previous, name)
        }
        _set_details(db, occurrence, replace(occurrence.details, **inherited_values))
        # The write can reset the exceptions of the series, so each becomes an event of its own.
        if primary and occurrence.primary is None:
            outbox.create_row(db, occurrence, primary.kind, primary.user, primary.calendar)
    if primary:
        primary.retained_dates = ()


def _is_after_last_date(occurrence: ManagedEvent, recurrence: Recurrence) -> bool:
    if occurrence.original_date is None or recurrence.until is None:
        return False
    return occurrence.original_date > recurrence.until


def _list_live_rows(event: ManagedEvent) -> list[CreatedEvent]:
    return [row for row in event.created_events if row.is_desired and not row.is_detached]
