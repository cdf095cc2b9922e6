"""A user's events across calendars, one entry for each: the cache with pending writes applied."""

from collections import defaultdict
from dataclasses import dataclass

from sqlalchemy import or_

from daycatch.calendars.cache import list_cached_occurrences
from daycatch.calendars.models import Calendar
from daycatch.calendars.targets import UserCalendars
from daycatch.core.database import UnitOfWork
from daycatch.core.schedule import Span
from daycatch.events.content import build_content
from daycatch.events.models import CreatedEvent, CreatedEventKind
from daycatch.events.queries import list_user_rows

HIDDEN_TITLE = "Busy"

# Of equal entries, the one that comes first here represents the others.
_KIND_PRECEDENCE = (
    CreatedEventKind.PRIMARY,
    CreatedEventKind.PARTNER_COPY,
    CreatedEventKind.WORK_BLOCK,
    None,
)


@dataclass(slots=True, eq=False)
class TimelineEntry:
    """`calendars` all hold the occurrence; it is empty for a partner copy without a target."""

    title: str | None
    span: Span
    location: str | None
    is_busy: bool
    is_private: bool
    calendars: list[Calendar]
    row: CreatedEvent | None

    @property
    def kind(self) -> CreatedEventKind | None:
        return self.row.kind if self.row else None

    @property
    def public_title(self) -> str:
        return HIDDEN_TITLE if self.is_private or not self.title else self.title

    @property
    def root_event_id(self) -> str | None:
        """The same for a managed event, its edited occurrences, and their blocks."""
        if self.row is None:
            return None
        return self.row.managed_event.series_id or self.row.managed_event_id

    @property
    def conflict_calendar(self) -> Calendar | None:
        """The calendar on which the entry takes part in conflict checks, if any."""
        if not self.is_busy:
            return None
        return next(
            (calendar for calendar in self.calendars if calendar.include_in_conflicts), None
        )


def load_timeline(
    db: UnitOfWork, calendars: UserCalendars, windows: list[Span]
) -> list[TimelineEntry]:
    """Return the entries that overlap `windows`, ordered by start."""
    calendar_ids = [calendar.id for calendar in calendars.visible_calendars]
    occurrences = list_cached_occurrences(db, calendar_ids, windows)
    cached_keys = {item.idempotency_key for item in occurrences if item.idempotency_key}
    rows = list_user_rows(
        db,
        calendars.user.id,
        or_(CreatedEvent.may_overlap(windows), CreatedEvent.idempotency_key.in_(cached_keys)),
    )
    rows_by_key = {row.idempotency_key: row for row in rows}
    overriding_rows = [row for row in rows_by_key.values() if _overrides_cache(row)]
    overridden_keys = {row.idempotency_key for row in overriding_rows}

    entries = []
    for item in occurrences:
        if item.idempotency_key not in overridden_keys:
            row = rows_by_key.get(item.idempotency_key or "")
            entries.append(
                TimelineEntry(
                    title=item.title,
                    span=item.span,
                    location=item.location,
                    is_busy=item.is_busy,
                    is_private=item.is_private,
                    calendars=[calendars.by_id[item.calendar_id]],
                    row=row,
                )
            )
    for row in overriding_rows:
        entries += expand_row(row, calendars.by_id.get(row.calendar_id or ""), windows)

    entries = _hide_work_blocks(_merge_equal_entries(entries))
    for entry in entries:
        if entry.row and entry.row.privacy and entry.kind is CreatedEventKind.PARTNER_COPY:
            entry.title = entry.row.real_title
    return sorted(entries, key=lambda entry: (entry.span.start, entry.span.end, entry.title or ""))


def expand_row(
    row: CreatedEvent, calendar: Calendar | None, windows: list[Span]
) -> list[TimelineEntry]:
    content = build_content(row)
    spans = {span for window in windows for span in content.schedule.list_occurrences(window)}
    return [
        TimelineEntry(
            title=content.title,
            span=span,
            location=content.location,
            is_busy=content.is_busy,
            is_private=content.is_private,
            calendars=[calendar] if calendar else [],
            row=row,
        )
        for span in (spans if row.is_desired else ())
    ]


def _overrides_cache(row: CreatedEvent) -> bool:
    """A failed deletion or block shows as the calendar has it; a failed event stays visible."""
    if row.error_code is None:
        return row.is_pending
    return row.is_desired and row.kind is not CreatedEventKind.WORK_BLOCK


def _merge_equal_entries(entries: list[TimelineEntry]) -> list[TimelineEntry]:
    """Merge entries of different calendars that have the same title and span."""
    groups: dict[tuple[str, Span], list[TimelineEntry]] = defaultdict(list)
    for entry in sorted(entries, key=lambda entry: _KIND_PRECEDENCE.index(entry.kind)):
        group = groups[(entry.title or "").casefold(), entry.span]
        match = next((item for item in group if _is_same_event(item, entry)), None)
        if match is None:
            group.append(entry)
        else:
            match.calendars += entry.calendars
            match.is_busy |= entry.is_busy
            match.is_private |= entry.is_private
    return [entry for group in groups.values() for entry in group]


def _is_same_event(merged: TimelineEntry, entry: TimelineEntry) -> bool:
    return bool(entry.title) and not entry.row and set(merged.calendars).isdisjoint(entry.calendars)


def _hide_work_blocks(entries: list[TimelineEntry]) -> list[TimelineEntry]:
    """Drop each block whose event is there at the same time."""
    primary_occurrences = {
        (entry.root_event_id, entry.span)
        for entry in entries
        if entry.kind is CreatedEventKind.PRIMARY
    }
    return [
        entry
        for entry in entries
        if entry.kind is not CreatedEventKind.WORK_BLOCK
        or (entry.root_event_id, entry.span) not in primary_occurrences
    ]
