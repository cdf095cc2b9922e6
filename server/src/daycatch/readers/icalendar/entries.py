"""Parses iCalendar text into entries. Attendees and organizers are never read."""

from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta, tzinfo
from zoneinfo import ZoneInfo

from icalendar import vDuration

from daycatch.core.limits import MAX_REMINDER_COUNT, MAX_REMINDER_MINUTES
from daycatch.core.schedule import Span, to_utc_midnight
from daycatch.extraction.resolution.spans import DEFAULT_DURATION
from daycatch.readers.icalendar.components import Component, Property, parse_calendars
from daycatch.readers.icalendar.time_zones import TimeZoneResolver
from daycatch.readers.structured_events import ONE_DAY
from daycatch.readers.text import strip_markup


@dataclass(frozen=True)
class Entry:
    """A VEVENT. Its times are aware, and those of an all-day entry are UTC midnights.

    An entry with a `recurrence_id` overrides that occurrence of the series with the same `uid`,
    and with `overrides_future` every later one too.
    """

    uid: str | None
    sequence: int
    title: str
    location: str
    notes: str
    start: datetime
    duration: timedelta
    all_day: bool
    rrules: tuple[str, ...]
    added_periods: dict[datetime, timedelta]
    excluded_starts: tuple[datetime, ...]
    recurrence_id: datetime | None
    overrides_future: bool
    reminder_minutes: tuple[int, ...]
    is_cancelled: bool

    @property
    def span(self) -> Span:
        return self.build_span(self.start, self.duration)

    def build_span(self, start: datetime, duration: timedelta) -> Span:
        return Span(start.astimezone(UTC), start.astimezone(UTC) + duration, self.all_day)


@dataclass(frozen=True)
class _TimeParser:
    """`floating_zone` applies to times without a zone; UTC times are converted to `utc_zone`."""

    resolver: TimeZoneResolver
    floating_zone: tzinfo
    utc_zone: tzinfo

    def parse_time(self, time_property: Property) -> datetime:
        parsed = datetime.fromisoformat(time_property.value.upper())
        if parsed.tzinfo:
            return parsed.astimezone(self.utc_zone)
        zone_name = time_property.get_parameter("TZID")
        if not zone_name or _is_date(time_property.value):
            return parsed.replace(tzinfo=self.floating_zone)
        if zone := self.resolver.find_zone(zone_name):
            return parsed.replace(tzinfo=zone)
        raise ValueError("TZID is neither known nor defined")


def parse_entries(text: str, user_time_zone: str) -> list[Entry]:
    """Raises `ValueError` if `text` is malformed."""
    entries = []
    for calendar in parse_calendars(text):
        resolver = TimeZoneResolver(calendar.list_children("VTIMEZONE"))
        zone = resolver.find_zone(calendar.get_value("X-WR-TIMEZONE"))
        parser = _TimeParser(resolver, zone or ZoneInfo(user_time_zone), zone or ZoneInfo("UTC"))
        is_cancellation = calendar.get_value("METHOD").upper() == "CANCEL"
        entries += [
            _build_entry(event, parser, is_cancellation=is_cancellation)
            for event in calendar.list_children("VEVENT")
            if "DTSTART" in event.properties
        ]
    return entries


def _build_entry(event: Component, parser: _TimeParser, *, is_cancellation: bool) -> Entry:
    start = parser.parse_time(event.properties["DTSTART"][0])
    # Other times of the event that name no zone are in the zone of its start.
    parser = _TimeParser(parser.resolver, start.tzinfo or UTC, start.tzinfo or UTC)
    all_day = (
        _is_date(event.get_value("DTSTART"))
        or event.get_value("X-MICROSOFT-CDO-ALLDAYEVENT").upper() == "TRUE"
    )

    def normalize_time(local_time: datetime) -> datetime:
        return to_utc_midnight(local_time.date()) if all_day else local_time

    end = _parse_end(event, start, parser)
    duration = _measure_duration(normalize_time(start), normalize_time(end))
    if duration <= timedelta(0):
        duration = ONE_DAY if all_day else DEFAULT_DURATION
    added_periods = _parse_periods(event, "RDATE", start, parser)
    recurrence_id = event.find_property("RECURRENCE-ID")
    return Entry(
        uid=event.get_value("UID") or None,
        sequence=int(event.get_value("SEQUENCE") or 0),
        title=strip_markup(event.get_value("SUMMARY")),
        location=", ".join(strip_markup(event.get_value("LOCATION")).splitlines()),
        notes=strip_markup(event.get_value("DESCRIPTION")),
        start=normalize_time(start),
        duration=duration,
        all_day=all_day,
        rrules=tuple(
            rule.value.upper().replace(" ", "") for rule in event.list_properties("RRULE")
        ),
        added_periods={
            normalize_time(period_start): period_duration or duration
            for period_start, period_duration in added_periods.items()
        },
        excluded_starts=tuple(map(normalize_time, _parse_periods(event, "EXDATE", start, parser))),
        recurrence_id=parser.parse_time(recurrence_id) if recurrence_id else None,
        overrides_future=bool(recurrence_id and recurrence_id.get_parameter("RANGE")),
        reminder_minutes=_parse_reminders(event, start, duration, parser),
        is_cancelled=is_cancellation or event.get_value("STATUS").upper().startswith("CANCEL"),
    )


def _is_date(value: str) -> bool:
    return len(value) <= len("YYYY-MM-DD")


def _parse_end(event: Component, start: datetime, parser: _TimeParser) -> datetime:
    if end := event.find_property("DTEND"):
        return parser.parse_time(end)
    if duration := event.get_value("DURATION"):
        return _add_duration(start, duration)
    return start


def _parse_periods(
    event: Component, name: str, event_start: datetime, parser: _TimeParser
) -> dict[datetime, timedelta | None]:
    """Map each start that property `name` lists to its duration, if it states one."""
    periods: dict[datetime, timedelta | None] = {}
    for list_property in event.list_properties(name):
        for value in list_property.value.replace(",", " ").split():
            start_value, _, end_value = value.upper().partition("/")
            start = parser.parse_time(Property(start_value, list_property.parameters))
            if _is_date(start_value):
                start = datetime.combine(start, event_start.timetz())
            if not end_value:
                periods[start] = None
            elif end_value.startswith("P"):
                periods[start] = _measure_duration(start, _add_duration(start, end_value))
            else:
                end = parser.parse_time(Property(end_value, list_property.parameters))
                periods[start] = _measure_duration(start, end)
    return periods


def _add_duration(start: datetime, value: str) -> datetime:
    """RFC 5545 counts the days of a duration on the wall clock, and the rest as elapsed time."""
    duration: timedelta = vDuration.from_ical(value.upper())
    days = timedelta(days=duration.days)
    return ((start + days).astimezone(UTC) + (duration - days)).astimezone(start.tzinfo)


def _measure_duration(start: datetime, end: datetime) -> timedelta:
    return end.astimezone(UTC) - start.astimezone(UTC)


def _parse_reminders(
    event: Component, start: datetime, duration: timedelta, parser: _TimeParser
) -> tuple[int, ...]:
    all_minutes = set()
    for alarm in event.list_children("VALARM"):
        trigger = alarm.find_property("TRIGGER")
        # Apple Calendar exports "no alert" as an alarm with ACTION:NONE.
        if trigger and alarm.get_value("ACTION").upper() != "NONE":
            # A malformed alarm is no reason to refuse its event.
            with suppress(ValueError):
                offset = _parse_trigger_offset(trigger, start, duration, parser)
                all_minutes.add(-offset // timedelta(minutes=1))
    valid_minutes = [minutes for minutes in all_minutes if 0 <= minutes <= MAX_REMINDER_MINUTES]
    return tuple(sorted(valid_minutes)[:MAX_REMINDER_COUNT])


def _parse_trigger_offset(
    trigger: Property, start: datetime, duration: timedelta, parser: _TimeParser
) -> timedelta:
    if trigger.value[0].isdigit():
        return _measure_duration(start, parser.parse_time(trigger))
    offset: timedelta = vDuration.from_ical(trigger.value.upper())
    return offset + duration if trigger.get_parameter("RELATED").upper() == "END" else offset
