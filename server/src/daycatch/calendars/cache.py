"""The occurrences of every calendar. Callers that change it hold the user lock."""

from collections import Counter
from collections.abc import Iterable
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnElement, and_, delete, insert, or_, select

from daycatch.calendars.models import CachedEvent, CachedWindow, CachedWrite
from daycatch.core.database import UnitOfWork
from daycatch.core.limits import MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH
from daycatch.core.models import HASH_LENGTH
from daycatch.core.schedule import Span
from daycatch.providers.protocol import ProviderOccurrence


class CachedOccurrence(NamedTuple):
    """A row of `cached_events`, without the cost of an ORM object."""

    calendar_id: str
    idempotency_key: str | None
    title: str | None
    location: str | None
    start: datetime
    end: datetime
    all_day: bool
    is_busy: bool
    is_private: bool

    @property
    def span(self) -> Span:
        return Span(self.start, self.end, self.all_day)


_OCCURRENCE_COLUMNS = [getattr(CachedEvent, name) for name in CachedOccurrence._fields]


def list_cached_occurrences(
    db: UnitOfWork, calendar_ids: list[str], windows: list[Span]
) -> list[CachedOccurrence]:
    statement = select(*_OCCURRENCE_COLUMNS).where(
        CachedEvent.calendar_id.in_(calendar_ids), or_(*map(_build_overlap_filter, windows))
    )
    return [CachedOccurrence(*row) for row in db.execute(statement)]


def replace_window(
    db: UnitOfWork,
    calendar_id: str,
    window: Span,
    occurrences: Iterable[ProviderOccurrence],
    *,
    read_started_at: datetime,
) -> bool:
    """Store the result of a read, and return whether any occurrence changed.

    An event whose write was confirmed after `read_started_at` keeps its cached occurrences.
    """
    newer_keys = set(
        db.scalars(
            select(CachedWrite.idempotency_key).where(
                CachedWrite.calendar_id == calendar_id, CachedWrite.confirmed_at > read_started_at
            )
        )
    )
    missing_counts = Counter(
        _convert_occurrence(calendar_id, occurrence)
        for occurrence in occurrences
        if occurrence.idempotency_key not in newer_keys and occurrence.span.overlaps(window)
    )
    outdated_ids = []
    statement = select(CachedEvent.id, *_OCCURRENCE_COLUMNS).where(
        CachedEvent.calendar_id == calendar_id, _build_overlap_filter(window)
    )
    for row_id, *values in db.execute(statement):
        stored = CachedOccurrence(*values)
        if missing_counts[stored]:
            missing_counts[stored] -= 1
        elif stored.idempotency_key not in newer_keys:
            outdated_ids.append(row_id)

    if outdated_ids:
        db.execute(delete(CachedEvent).where(CachedEvent.id.in_(outdated_ids)))
    _insert_occurrences(db, missing_counts.elements())
    _record_window(db, calendar_id, window, read_started_at)
    return bool(outdated_ids or missing_counts.total())


def record_write(
    db: UnitOfWork, calendar_id: str, idempotency_key: str, occurrences: list[ProviderOccurrence]
) -> None:
    """Replace one event's occurrences after its calendar confirmed a write."""
    key = {"calendar_id": calendar_id, "idempotency_key": idempotency_key}
    db.execute(delete(CachedEvent).filter_by(**key))
    _insert_occurrences(db, (_convert_occurrence(calendar_id, item) for item in occurrences))
    db.add(CachedWrite(**key, confirmed_at=db.now))


def clear_cache(db: UnitOfWork, calendar_id: str) -> None:
    for model in (CachedEvent, CachedWindow):
        db.execute(delete(model).filter_by(calendar_id=calendar_id))


def _build_overlap_filter(window: Span) -> ColumnElement[bool]:
    return and_(CachedEvent.end > window.start, CachedEvent.start < window.end)


def _convert_occurrence(calendar_id: str, occurrence: ProviderOccurrence) -> CachedOccurrence:
    return CachedOccurrence(
        calendar_id=calendar_id,
        idempotency_key=(occurrence.idempotency_key or "")[:HASH_LENGTH] or None,
        title=(occurrence.title or "")[:MAX_TITLE_LENGTH] or None,
        location=(occurrence.location or "")[:MAX_LOCATION_LENGTH] or None,
        start=occurrence.span.start,
        end=occurrence.span.end,
        all_day=occurrence.span.all_day,
        is_busy=occurrence.is_busy,
        is_private=occurrence.is_private,
    )


def _insert_occurrences(db: UnitOfWork, occurrences: Iterable[CachedOccurrence]) -> None:
    if rows := [occurrence._asdict() for occurrence in occurrences]:
        db.execute(insert(CachedEvent).execution_options(render_nulls=True), rows)


def _record_window(db: UnitOfWork, calendar_id: str, window: Span, refreshed_at: datetime) -> None:
    db.execute(
        delete(CachedWindow).where(
            CachedWindow.calendar_id == calendar_id,
            CachedWindow.start >= window.start,
            CachedWindow.end <= window.end,
        )
    )
    db.add(
        CachedWindow(
            calendar_id=calendar_id, start=window.start, end=window.end, refreshed_at=refreshed_at
        )
    )
