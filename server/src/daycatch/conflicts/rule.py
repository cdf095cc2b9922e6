"""The conflict rule."""

from collections import defaultdict
from collections.abc import Iterable
from datetime import datetime, timedelta
from itertools import dropwhile, islice

from daycatch.core.schedule import Schedule, Span
from daycatch.events.timeline import TimelineEntry

CHECKED_OCCURRENCE_COUNT = 10
CHECKED_SERIES_DURATION = timedelta(days=90)
_MAX_INDEXED_DURATION = timedelta(days=7)


def is_conflict(first: Span, second: Span) -> bool:
    return first.all_day == second.all_day and first.overlaps(second)


def list_checked_occurrences(schedule: Schedule, now: datetime) -> list[Span]:
    """Return the first 10 occurrences within 90 days, from the first one that is not over."""
    upcoming = dropwhile(lambda span: span.end <= now, schedule.iterate_occurrences())
    spans = list(islice(upcoming, CHECKED_OCCURRENCE_COUNT)) or [schedule.span]
    return [span for span in spans if span.start <= spans[0].start + CHECKED_SERIES_DURATION]


def find_conflicting_entries(entries: list[TimelineEntry]) -> set[TimelineEntry]:
    """`entries` is ordered by start."""
    conflicting_entries = set()
    open_entries: list[TimelineEntry] = []
    for entry in entries:
        if entry.conflict_calendar is None:
            continue
        open_entries = [other for other in open_entries if other.span.end > entry.span.start]
        for other in open_entries:
            is_own_block = entry.root_event_id == other.root_event_id and entry.kind != other.kind
            if is_conflict(entry.span, other.span) and not is_own_block:
                conflicting_entries |= {entry, other}
        open_entries.append(entry)
    return conflicting_entries


class TimelineIndex:
    """Finds the entries that overlap a span without scanning them all."""

    def __init__(self, entries: Iterable[TimelineEntry]) -> None:
        self._entries_by_day: dict[int, list[TimelineEntry]] = defaultdict(list)
        self._long_entries = []
        for entry in entries:
            if entry.span.duration > _MAX_INDEXED_DURATION:
                self._long_entries.append(entry)
                continue
            for day in _list_day_ordinals(entry.span):
                self._entries_by_day[day].append(entry)

    def list_overlapping(self, span: Span) -> list[TimelineEntry]:
        nearby_entries = dict.fromkeys(self._long_entries)
        for day in _list_day_ordinals(span):
            nearby_entries |= dict.fromkeys(self._entries_by_day.get(day, ()))
        return [entry for entry in nearby_entries if is_conflict(span, entry.span)]


def _list_day_ordinals(span: Span) -> range:
    return range(span.start.toordinal(), span.end.toordinal() + 1)
