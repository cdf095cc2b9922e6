"""Finds the existing event that a draft repeats."""

from datetime import timedelta

from daycatch.calendars.targets import UserCalendars
from daycatch.conflicts.rule import TimelineIndex
from daycatch.conflicts.titles import are_titles_similar
from daycatch.core.database import UnitOfWork
from daycatch.core.event_details import compute_series_end
from daycatch.core.schedule import LATEST_TIME, Schedule, Span
from daycatch.events.models import CreatedEvent, CreatedEventKind
from daycatch.events.queries import select_rows
from daycatch.events.timeline import TimelineEntry, expand_row

# Well over the time that a new event takes to be written and to reach the other's cache.
_RECENT_ADD_DURATION = timedelta(minutes=5)


def find_duplicate(
    index: TimelineIndex, title: str, schedule: Schedule, spans: list[Span]
) -> TimelineEntry | None:
    """Return an entry at the times of `spans` with a similar title, if nothing would be new."""
    matches = {span: _find_match(index, title, span) for span in spans}
    entries = [entry for entry in matches.values() if entry]
    if not entries:
        return None
    series_rows = {entry.row for entry in entries if entry.row and entry.row.rrule}
    # An occurrence that the user has moved or deleted is not new.
    excluded_dates = {day for row in series_rows for day in row.excluded_dates + row.retained_dates}
    missing_dates = {schedule.get_occurrence_date(span) for span in spans if not matches[span]}
    if missing_dates - excluded_dates or _extends_series(schedule, series_rows):
        return None
    return entries[0]


def list_recent_partner_entries(
    db: UnitOfWork, calendars: UserCalendars, windows: list[Span]
) -> list[TimelineEntry]:
    """Return what the partner has just added to a calendar that both have connected."""
    if calendars.user.partner_id is None:
        return []
    statement = select_rows().where(
        CreatedEvent.user_id == calendars.user.partner_id,
        CreatedEvent.kind == CreatedEventKind.PRIMARY,
        CreatedEvent.created_at > db.now - _RECENT_ADD_DURATION,
        CreatedEvent.may_overlap(windows),
    )
    own_calendars = {calendar.provider_identity: calendar for calendar in calendars.by_id.values()}
    entries = []
    for row in db.scalars(statement).all():
        if row.calendar and row.calendar.provider_identity in own_calendars:
            entries += expand_row(row, own_calendars[row.calendar.provider_identity], windows)
    return entries


def _find_match(index: TimelineIndex, title: str, span: Span) -> TimelineEntry | None:
    for entry in index.list_overlapping(span):
        is_event = entry.kind is not CreatedEventKind.WORK_BLOCK
        if (
            is_event
            and _is_same_time(entry.span, span)
            and are_titles_similar(title, entry.title or "")
        ):
            return entry
    return None


def _is_same_time(existing: Span, span: Span) -> bool:
    """End times are often guessed, so they may differ by less than a day."""
    has_start = existing.start <= span.start if span.all_day else existing.start == span.start
    return has_start and span.end - existing.end < timedelta(days=1)


def _extends_series(schedule: Schedule, series_rows: set[CreatedEvent]) -> bool:
    existing_end = max((row.series_end for row in series_rows), default=LATEST_TIME)
    if compute_series_end(schedule) <= existing_end:
        return False
    return any(span.start >= existing_end for span in schedule.iterate_occurrences())
