"""Expands a recurring entry, and expresses it as one schedule where that is exact."""

import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from itertools import takewhile

from dateutil.rrule import rrulestr

from daycatch.core.recurrence import UnsupportedRecurrenceError, parse_rrule
from daycatch.core.schedule import Schedule, Span, build_schedule
from daycatch.extraction.document import ExtractionContext
from daycatch.readers.icalendar.entries import Entry
from daycatch.readers.icalendar.time_zones import find_iana_name
from daycatch.readers.structured_events import is_upcoming

MAX_RULE_COUNT = 2
MAX_OCCURRENCE_COUNT = 20_000
MAX_EXCLUSION_DISTANCE = timedelta(days=20 * 366)

_UNTIL_PATTERN = re.compile(r"UNTIL=([^;]*);?")
_SUBDAILY_PATTERN = re.compile(r"FREQ=(HOURLY|MINUTELY|SECONDLY)")
_INVALID_INTERVAL_PATTERN = re.compile(r"INTERVAL=(?!0*[1-9])")


@dataclass(frozen=True)
class Expansion:
    """The occurrences of `entry` in order, with its rules followed up to `horizon`."""

    entry: Entry
    horizon: datetime
    spans: list[Span]
    excluded_dates: frozenset[date] = frozenset()

    def get_date(self, start: datetime) -> date:
        return (start if self.entry.all_day else start.astimezone(self.entry.start.tzinfo)).date()

    def exclude_starts(self, starts: list[datetime]) -> "Expansion":
        """Match by date where a day has one occurrence, since files often misstate the time."""
        instants = {start.astimezone(UTC) for start in starts}
        dates = frozenset(map(self.get_date, starts))
        counts_by_date = Counter(self.get_date(span.start) for span in self.spans)
        unambiguous_dates = {day for day in dates if counts_by_date[day] == 1}
        spans = [
            span
            for span in self.spans
            if span.start not in instants and self.get_date(span.start) not in unambiguous_dates
        ]
        return Expansion(self.entry, self.horizon, spans, dates)


def expand_entry(entry: Entry, horizon: datetime) -> Expansion:
    if len(entry.rrules) > MAX_RULE_COUNT:
        raise ValueError(f"RRULE count is {len(entry.rrules)}, limit is {MAX_RULE_COUNT}")
    durations = {entry.start: entry.duration}
    for rrule in entry.rrules:
        durations |= dict.fromkeys(_iterate_starts(rrule, entry.start, horizon), entry.duration)
    periods = sorted((durations | entry.added_periods).items())
    return Expansion(entry, horizon, [entry.build_span(*period) for period in periods])


def build_series(expansion: Expansion, context: ExtractionContext) -> Schedule | None:
    """Return a series with exactly the upcoming occurrences of `expansion`, if one exists."""
    entry, horizon = expansion.entry, expansion.horizon
    upcoming_spans = [span for span in expansion.spans if is_upcoming(span, context)]
    if len(entry.rrules) != 1 or not upcoming_spans:
        return None
    next_start = upcoming_spans[0].start.astimezone(entry.start.tzinfo)
    time_zone = (
        context.time_zone if entry.all_day else find_iana_name(next_start, context.time_zone)
    )
    if time_zone is None:
        return None
    past_dates = [
        expansion.get_date(span.start) for span in expansion.spans if span.start < next_start
    ]
    # `build_schedule` iterates the rule up to the last excluded date.
    excluded_dates = [
        day for day in expansion.excluded_dates if day - horizon.date() < MAX_EXCLUSION_DISTANCE
    ]
    try:
        recurrence = parse_rrule(entry.rrules[0], local_start=entry.start)
        series = build_schedule(entry.span, time_zone, recurrence, past_dates + excluded_dates)
    except UnsupportedRecurrenceError:
        return None
    series_spans = takewhile(lambda span: span.start < horizon, series.iterate_occurrences())
    return series if list(series_spans) == upcoming_spans else None


def _iterate_starts(rrule: str, first_start: datetime, horizon: datetime) -> Iterator[datetime]:
    if _INVALID_INTERVAL_PATTERN.search(rrule):
        raise ValueError("INTERVAL is not positive")
    # dateutil would test every hour or second until the year 9999 if a filter matched none.
    if _SUBDAILY_PATTERN.search(rrule) and "BY" in rrule:
        raise ValueError("RRULE filters a frequency shorter than a day")
    # dateutil requires UNTIL in UTC, while files also give dates and local times.
    until_match = _UNTIL_PATTERN.search(rrule)
    until = _parse_until(until_match[1], first_start) if until_match else horizon
    rule = rrulestr(_UNTIL_PATTERN.sub("", rrule).strip(";"), dtstart=first_start)
    for index, start in enumerate(rule):
        if start > until or start >= horizon:
            return
        if index == MAX_OCCURRENCE_COUNT:
            raise ValueError(f"RRULE has more than {MAX_OCCURRENCE_COUNT} occurrences")
        yield start


def _parse_until(value: str, first_start: datetime) -> datetime:
    until = datetime.fromisoformat(value)
    if "T" not in value:
        until = datetime.combine(until, time.max)
    return until if until.tzinfo else until.replace(tzinfo=first_start.tzinfo)
