"""Passes through the events that a source states as data."""

from datetime import datetime

from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.core.schedule import Schedule
from daycatch.extraction.document import StructuredEvent
from daycatch.extraction.field_limits import apply_field_limits, truncate_text
from daycatch.extraction.resolution.upcoming import trim_past
from daycatch.extraction.result import (
    FALLBACK_TITLE,
    MAX_EVENT_COUNT,
    ChangeKind,
    ExtractedChange,
    ExtractedEvent,
    ExtractionResult,
)


def convert_structured_events(
    sources: tuple[StructuredEvent, ...], now: datetime
) -> ExtractionResult:
    """Keep the soonest `MAX_EVENT_COUNT` events that are not over at `now`."""
    events, changes = [], []
    for source in sources:
        schedule = trim_past(source.schedule, now)
        if schedule and source.is_cancelled:
            changes.append(_build_cancellation(source))
        elif schedule:
            events.append(_build_event(source, schedule))
    events.sort(key=lambda event: event.schedule.span.start)
    return ExtractionResult(
        events=tuple(events[:MAX_EVENT_COUNT]),
        changes=tuple(changes[:MAX_EVENT_COUNT]),
        dropped_count=max(len(events) - MAX_EVENT_COUNT, 0),
    )


def _build_event(source: StructuredEvent, schedule: Schedule) -> ExtractedEvent:
    event = ExtractedEvent(
        title=source.title,
        schedule=schedule,
        confidence=1.0,
        source_range=source.source_range,
        location=source.location,
        notes=source.notes,
        reminder_minutes=source.reminder_minutes,
        uid=source.uid,
        occurrence_date=source.occurrence_date,
    )
    return apply_field_limits(event)


def _build_cancellation(source: StructuredEvent) -> ExtractedChange:
    """Without dates, the change cancels everything that has its `uid`."""
    day = source.occurrence_date
    if day is None and source.uid is None and source.schedule.recurrence is None:
        day = source.schedule.local_start.date()
    title = truncate_text(source.title, MAX_TITLE_LENGTH) or FALLBACK_TITLE
    return ExtractedChange(ChangeKind.CANCEL, title, source.source_range, day, day, uid=source.uid)
