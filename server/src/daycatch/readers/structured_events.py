"""Builds the document for a source that states its events as data."""

from collections.abc import Iterable
from dataclasses import replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.limits import MAX_LOCATION_LENGTH, MAX_NOTES_LENGTH, MAX_TITLE_LENGTH
from daycatch.core.recurrence import Frequency, Recurrence
from daycatch.core.schedule import Schedule, Span
from daycatch.extraction.document import (
    ExtractionContext,
    SourceDocument,
    StructuredEvent,
    TextRange,
)
from daycatch.extraction.resolution.upcoming import is_past
from daycatch.extraction.result import FALLBACK_TITLE
from daycatch.readers.text import collapse_whitespace

MAX_STRUCTURED_EVENT_COUNT = 200
ONE_DAY = timedelta(days=1)

# The `source_range` of an event until `build_structured_document` gives it a line of text.
EMPTY_RANGE = TextRange(0, 0)

_FREQUENCY_UNITS = {
    Frequency.DAILY: "day",
    Frequency.WEEKLY: "week",
    Frequency.MONTHLY: "month",
    Frequency.YEARLY: "year",
}
_WEEK_ORDINAL_NAMES = {1: "first", 2: "second", 3: "third", 4: "fourth", -1: "last"}


def is_upcoming(span: Span, context: ExtractionContext) -> bool:
    """Return whether `span` had not ended, for the user, at the time of the capture."""
    return not is_past(span, context.captured_at.astimezone(ZoneInfo(context.time_zone)))


def build_structured_document(
    events: Iterable[StructuredEvent], context: ExtractionContext
) -> SourceDocument:
    """Keep the earliest events, and describe each in a line that the user can read and correct."""
    ordered_events = sorted(dict.fromkeys(events), key=lambda event: event.schedule.span.start)
    lines = []
    located_events = []
    offset = 0
    for event in map(_apply_field_limits, ordered_events[:MAX_STRUCTURED_EVENT_COUNT]):
        line = _describe_event(event, ZoneInfo(context.time_zone))
        lines.append(line)
        located_events.append(replace(event, source_range=TextRange(offset, offset + len(line))))
        offset += len(line) + 2
    return SourceDocument("\n\n".join(lines), structured_events=tuple(located_events))


def _apply_field_limits(event: StructuredEvent) -> StructuredEvent:
    return replace(
        event,
        title=collapse_whitespace(event.title)[:MAX_TITLE_LENGTH] or FALLBACK_TITLE,
        location=collapse_whitespace(event.location or "")[:MAX_LOCATION_LENGTH] or None,
        notes=(event.notes or "")[:MAX_NOTES_LENGTH] or None,
    )


def _describe_event(event: StructuredEvent, user_zone: ZoneInfo) -> str:
    schedule = event.schedule
    description = f"{event.title}: {_describe_dates(schedule, user_zone)}"
    if schedule.excluded_dates:
        description += f", except {' and '.join(map(_format_date, schedule.excluded_dates))}"
    if event.location:
        description += f", at {event.location}"
    return f"{description} (cancelled)" if event.is_cancelled else description


def _describe_dates(schedule: Schedule, user_zone: ZoneInfo) -> str:
    recurrence = schedule.recurrence
    if recurrence is None:
        return _describe_span(schedule.span, user_zone)
    # The weekdays of a rule hold only in the zone of its series.
    first_occurrence = _describe_span(schedule.span, ZoneInfo(schedule.time_zone))
    if schedule.time_zone != user_zone.key:
        first_occurrence += f" {schedule.local_start:%Z}"
    description = f"{_describe_rule(recurrence, schedule.local_start)} starting {first_occurrence}"
    if recurrence.until:
        return f"{description}, until {_format_date(recurrence.until)}"
    return f"{description}, {recurrence.count} times" if recurrence.count else description


def _describe_rule(recurrence: Recurrence, local_start: datetime) -> str:
    unit = _FREQUENCY_UNITS[recurrence.frequency]
    period = f"every {unit}" if recurrence.interval == 1 else f"every {recurrence.interval} {unit}s"
    if recurrence.weekdays:
        return f"{period} on {' and '.join(day.name.title() for day in recurrence.weekdays)}"
    if recurrence.week_ordinal:
        return f"the {_WEEK_ORDINAL_NAMES[recurrence.week_ordinal]} {local_start:%A} of {period}"
    return period


def _describe_span(span: Span, zone: ZoneInfo) -> str:
    if span.all_day:
        return " to ".join(map(_format_date, sorted({span.start, span.end - ONE_DAY})))
    start, end = span.start.astimezone(zone), span.end.astimezone(zone)
    end_date = "" if span.duration < ONE_DAY else f"{_format_date(end)} "
    return f"{_format_date(start)} {_format_time(start)} to {end_date}{_format_time(end)}"


def _format_date(day: date) -> str:
    return f"{day:%B} {day.day}, {day.year}"


def _format_time(local_time: datetime) -> str:
    return f"{local_time:%I:%M %p}".removeprefix("0")
