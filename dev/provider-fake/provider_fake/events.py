"""A stored event or series, in a form that both providers share, and its expansion."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, date, datetime, time, timedelta, tzinfo
from functools import lru_cache
from itertools import takewhile
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulebase, rrulestr

from provider_fake.schemas import EventDetails, NewEvent, StoredEvent, StoredOccurrence


@dataclass(frozen=True, slots=True)
class Occurrence:
    event: "Event"
    original_start: datetime
    start: datetime
    end: datetime

    def to_schema(self) -> StoredOccurrence:
        return StoredOccurrence(
            event_id=self.event.id,
            start=self.event.to_event_time(self.start),
            end=self.event.to_event_time(self.end),
            all_day=self.event.all_day,
            original_date=self.original_start.date(),
            **self.event.details.model_dump(),
        )


@dataclass(slots=True)
class Event:
    """`start` and `end` are in the event's time zone; an all-day event has local midnights.

    `excluded_starts` holds EXDATE values. `exceptions` maps the original date of an occurrence
    to its new start and end, or to `None` if it was deleted.
    """

    id: str
    start: datetime
    end: datetime
    all_day: bool
    details: EventDetails
    rrule: str | None = None
    excluded_starts: set[datetime] = field(default_factory=set)
    exceptions: dict[date, tuple[datetime, datetime] | None] = field(default_factory=dict)
    properties: dict[str, str] = field(default_factory=dict)
    is_deleted: bool = False

    @property
    def time_zone(self) -> str:
        return str(self.start.tzinfo)

    def get_end(self, start: datetime) -> datetime:
        """An all-day event lasts whole local days; a timed one lasts a fixed number of seconds."""
        if self.all_day:
            return start + (self.end - self.start)
        duration = self.end.astimezone(UTC) - self.start.astimezone(UTC)
        return (start.astimezone(UTC) + duration).astimezone(start.tzinfo)

    def list_occurrences(self, window_start: datetime, window_end: datetime) -> list[Occurrence]:
        if self.is_deleted:
            return []
        if self.rrule is None:
            overlaps = self.end > window_start and self.start < window_end
            return [Occurrence(self, self.start, self.start, self.end)] if overlaps else []
        last_date = max([window_end.astimezone(self.start.tzinfo).date(), *self.exceptions])
        return [
            occurrence
            for occurrence in self._expand_series(last_date)
            if occurrence.end > window_start and occurrence.start < window_end
        ]

    def find_occurrence(self, original_date: date) -> Occurrence | None:
        for occurrence in self._expand_series(original_date):
            if occurrence.original_start.date() == original_date:
                return occurrence
        return None

    def to_event_time(self, value: datetime) -> datetime | date:
        return value.date() if self.all_day else value

    def to_schema(self) -> StoredEvent:
        return StoredEvent(
            id=self.id,
            start=self.to_event_time(self.start),
            end=self.to_event_time(self.end),
            all_day=self.all_day,
            time_zone=self.time_zone,
            rrule=self.rrule,
            properties=self.properties,
            **self.details.model_dump(),
        )

    def _expand_series(self, last_date: date) -> Iterator[Occurrence]:
        for start in takewhile(lambda start: start.date() <= last_date, self._iterate_starts()):
            if start.date() in self.exceptions:
                # EXDATE does not remove a moved occurrence.
                if moved_times := self.exceptions[start.date()]:
                    yield Occurrence(self, start, *moved_times)
            elif start not in self.excluded_starts:
                yield Occurrence(self, start, start, self.get_end(start))

    def _iterate_starts(self) -> Iterator[datetime]:
        if self.rrule is None or self.is_deleted:
            return
        # The start is an occurrence even if it does not match the rule.
        yield self.start
        rule = parse_rule(self.rrule, self.start.replace(tzinfo=None), self.time_zone)
        yield from (start for start in rule if start > self.start)


@lru_cache(maxsize=4096)
def parse_rule(rrule: str, wall_start: datetime, time_zone: str) -> rrulebase:
    """Parse an RRULE value whose UNTIL is a UTC time or an inclusive local date."""
    zone = ZoneInfo(time_zone)
    parts = split_rule(rrule)
    if "UNTIL" in parts and "T" not in parts["UNTIL"]:
        until = datetime.combine(date.fromisoformat(parts["UNTIL"]), time.max, zone)
        parts["UNTIL"] = f"{until.astimezone(UTC):%Y%m%dT%H%M%SZ}"
    return rrulestr(join_rule(parts), dtstart=wall_start.replace(tzinfo=zone), cache=True)


def split_rule(rrule: str) -> dict[str, str]:
    return dict(part.split("=") for part in rrule.split(";"))


def join_rule(parts: dict[str, str]) -> str:
    return ";".join(f"{name}={value}" for name, value in parts.items())


def localize_time(value: datetime | date, zone: tzinfo | None) -> datetime:
    if not isinstance(value, datetime):
        return datetime.combine(value, time.min, zone)
    return value.astimezone(zone) if value.tzinfo else value.replace(tzinfo=zone)


def build_event(event_id: str, new_event: NewEvent, default_time_zone: str) -> Event:
    zone = ZoneInfo(new_event.time_zone or default_time_zone)
    all_day = not isinstance(new_event.start, datetime)
    start = localize_time(new_event.start, zone)
    default_end = start + (timedelta(days=1) if all_day else timedelta(hours=1))
    end = localize_time(new_event.end or default_end, zone)
    details = EventDetails(**new_event.model_dump(include=set(EventDetails.model_fields)))
    return Event(event_id, start, end, all_day, details, new_event.rrule)
