"""Runs the extractor on a text, and prints schedules in a short form that tests compare."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.extraction.pipeline import extract_events
from daycatch.extraction.rules.parser import parse_tokens
from daycatch.extraction.tokenizer import tokenize_text

TIME_ZONE = "America/Chicago"
# A Monday.
CAPTURED_AT = "2027-03-01T09:00"


def build_context(captured_at=CAPTURED_AT, locale="en-US"):
    instant = datetime.fromisoformat(captured_at).replace(tzinfo=ZoneInfo(TIME_ZONE))
    return ExtractionContext(instant, TIME_ZONE, locale)


def extract_text(text, **context_fields):
    return extract_events(SourceDocument.from_text(text), build_context(**context_fields))


def extract_event(text, **context_fields):
    [event] = extract_text(text, **context_fields).events
    return event


def parse_nodes(text, node_type):
    return [token.node for token in parse_tokens(tokenize_text(text)) if token.key is node_type]


def list_schedules(text, **context_fields):
    return [
        format_schedule(event.schedule) for event in extract_text(text, **context_fields).events
    ]


def list_events(text, **context_fields):
    events = extract_text(text, **context_fields).events
    return [f"{event.title}: {format_schedule(event.schedule)}" for event in events]


def format_schedule(schedule):
    """Return, for example, "Mar 3 16:00-17:00 weekly until Mar 31 except Mar 17"."""
    parts = [_format_span(schedule)]
    if schedule.recurrence:
        parts += _list_recurrence_parts(schedule.recurrence)
    if schedule.excluded_dates:
        parts += ["except", ", ".join(map(_format_date, schedule.excluded_dates))]
    return " ".join(parts)


def _format_date(day):
    return f"{day:%b} {day.day}" if day.year == 2027 else f"{day:%b} {day.day} {day.year}"


def _format_span(schedule):
    start, end = schedule.local_start, schedule.local_end
    if schedule.span.all_day:
        return " - ".join(dict.fromkeys(map(_format_date, (start, end - timedelta(days=1)))))
    if start.date() == end.date():
        return f"{_format_date(start)} {start:%H:%M}-{end:%H:%M}"
    return f"{_format_date(start)} {start:%H:%M} - {_format_date(end)} {end:%H:%M}"


def _list_recurrence_parts(recurrence):
    parts = [
        recurrence.frequency,
        recurrence.interval > 1 and f"interval {recurrence.interval}",
        len(recurrence.weekdays) > 1 and ",".join(recurrence.weekdays),
        recurrence.week_ordinal and f"ordinal {recurrence.week_ordinal}",
        recurrence.count and f"count {recurrence.count}",
        recurrence.until and f"until {_format_date(recurrence.until)}",
    ]
    return [part for part in parts if part]
