"""Reads the upcoming events of an iCalendar file."""

import re
import time
from collections import Counter, defaultdict
from collections.abc import Iterator
from dataclasses import replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.schedule import Schedule, Span
from daycatch.extraction.document import ExtractionContext, SourceDocument, StructuredEvent
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.icalendar.entries import Entry, parse_entries
from daycatch.readers.icalendar.series import Expansion, build_series, expand_entry
from daycatch.readers.structured_events import EMPTY_RANGE, build_structured_document, is_upcoming
from daycatch.readers.text import decode_text

MAX_CALENDAR_BYTES = 3 * 1024 * 1024
MAX_EXPANSION_CPU_SECONDS = 5
EXPANSION_PERIOD = timedelta(days=2 * 366)
NO_EVENTS_TEXT = "This calendar has no upcoming events."

# Lines are folded by byte count, which can split a UTF-8 character.
_FOLD_IN_CHARACTER_PATTERN = re.compile(rb"\r?\n[ \t](?=[\x80-\xbf])")


def read_icalendar(
    data: bytes, context: ExtractionContext, charset: str | None = None
) -> SourceDocument:
    if len(data) > MAX_CALENDAR_BYTES:
        raise ReaderError(
            ReaderErrorCode.TEXT_TOO_LONG,
            f"calendar has {len(data)} bytes, limit is {MAX_CALENDAR_BYTES}",
        )
    text = decode_text(_FOLD_IN_CHARACTER_PATTERN.sub(b"", data), charset)
    try:
        events = _convert_entries(parse_entries(text, context.time_zone), context)
    except (ValueError, TypeError, LookupError, OverflowError) as error:
        # dateutil raises all of these for malformed rules, and its messages quote the content.
        raise ReaderError(
            ReaderErrorCode.CORRUPT_FILE, f"calendar parsing raised {type(error).__name__}"
        ) from None
    if not events:
        return SourceDocument.from_text(NO_EVENTS_TEXT)
    return build_structured_document(events, context)


def _convert_entries(entries: list[Entry], context: ExtractionContext) -> list[StructuredEvent]:
    masters, overrides_by_uid = _group_entries(entries)
    deadline = time.thread_time() + MAX_EXPANSION_CPU_SECONDS
    events: list[StructuredEvent] = []
    for master in masters:
        overrides = overrides_by_uid.pop(master.uid, {})
        if master.rrules or master.added_periods or overrides:
            events += _convert_series(master, overrides, context)
        else:
            events += _convert_occurrence(master, master.span, None, context)
        if time.thread_time() > deadline:
            raise ReaderError(
                ReaderErrorCode.TEXT_TOO_LONG,
                f"expansion exceeds {MAX_EXPANSION_CPU_SECONDS} s of CPU time",
            )
    # An update for one occurrence arrives without its series.
    for overrides in overrides_by_uid.values():
        for original_start, override in overrides.items():
            is_utc = original_start.tzname() == "UTC"
            zone = ZoneInfo(context.time_zone) if is_utc else original_start.tzinfo
            original_date = original_start.astimezone(zone).date()
            events += _convert_occurrence(override, override.span, original_date, context)
    return events


def _group_entries(
    entries: list[Entry],
) -> tuple[list[Entry], dict[str | None, dict[datetime, Entry]]]:
    """Return the latest revisions: of whole events, and of overrides by UID and original start."""
    masters = []
    overrides_by_uid: dict[str | None, dict[datetime, Entry]] = defaultdict(dict)
    for entry in sorted(entries, key=lambda entry: entry.sequence):
        if entry.recurrence_id:
            overrides_by_uid[entry.uid][entry.recurrence_id] = entry
        else:
            masters.append(entry)
    return _select_latest_revisions(masters), overrides_by_uid


def _select_latest_revisions(ordered_masters: list[Entry]) -> list[Entry]:
    sequences = {entry.uid: entry.sequence for entry in ordered_masters}
    latest_masters = {
        (entry.uid, entry.start, entry.title): entry
        for entry in ordered_masters
        if entry.uid is None or entry.sequence == sequences[entry.uid]
    }.values()
    # Some publishers give all their events one UID, which then identifies none of them.
    uid_counts = Counter(entry.uid for entry in latest_masters)
    return [
        entry if uid_counts[entry.uid] == 1 else replace(entry, uid=None)
        for entry in latest_masters
    ]


def _convert_series(
    master: Entry, overrides: dict[datetime, Entry], context: ExtractionContext
) -> Iterator[StructuredEvent]:
    expansion = expand_entry(master, max(context.captured_at, master.start) + EXPANSION_PERIOD)
    for original_start, override in overrides.items():
        original_date = expansion.get_date(original_start)
        yield from _convert_occurrence(override, override.span, original_date, context)

    expansion = expansion.exclude_starts([*master.excluded_starts, *overrides])
    future_overrides = {
        start: entry for start, entry in overrides.items() if entry.overrides_future
    }
    if not future_overrides and (series := build_series(expansion, context)):
        yield _build_event(master, series, None)
    else:
        yield from _convert_to_single_events(expansion, future_overrides, context)


def _convert_to_single_events(
    expansion: Expansion, future_overrides: dict[datetime, Entry], context: ExtractionContext
) -> Iterator[StructuredEvent]:
    for span in expansion.spans:
        entry, original_date = expansion.entry, expansion.get_date(span.start)
        if earlier_starts := [start for start in future_overrides if start <= span.start]:
            entry = future_overrides[max(earlier_starts)]
            distance = original_date - expansion.get_date(max(earlier_starts))
            span = entry.build_span(entry.start + distance, entry.duration)
        yield from _convert_occurrence(entry, span, original_date, context)


def _convert_occurrence(
    entry: Entry, span: Span, occurrence_date: date | None, context: ExtractionContext
) -> Iterator[StructuredEvent]:
    if is_upcoming(span, context):
        yield _build_event(entry, Schedule(span, context.time_zone), occurrence_date)


def _build_event(entry: Entry, schedule: Schedule, occurrence_date: date | None) -> StructuredEvent:
    return StructuredEvent(
        title=entry.title,
        schedule=schedule,
        source_range=EMPTY_RANGE,
        location=entry.location,
        notes=entry.notes,
        reminder_minutes=entry.reminder_minutes,
        uid=entry.uid,
        occurrence_date=occurrence_date,
        is_cancelled=entry.is_cancelled,
    )
