"""Validation of the event resources that a client writes to Google Calendar."""

import datetime as dt
from collections.abc import Iterator
from typing import Literal
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import Field

from provider_fake.calendar_api import JsonObject, RequestModel
from provider_fake.events import Event, localize_time, parse_rule, split_rule
from provider_fake.google.errors import build_error
from provider_fake.schemas import EventDetails
from provider_fake.store import Calendar

MAX_PROPERTY_KEY_LENGTH = 44
MAX_PROPERTY_VALUE_LENGTH = 1024


class EventTime(RequestModel):
    date: dt.date | None = None
    date_time: dt.datetime | None = None
    time_zone: ZoneInfo | None = None

    def to_local_time(self, zone: ZoneInfo) -> dt.datetime:
        value = self.date or self.date_time
        if value is None or (self.date and self.date_time):
            raise ValueError("exactly one of date and dateTime is required")
        if self.date_time and not (self.date_time.tzinfo or self.time_zone):
            raise ValueError("dateTime needs an offset or a timeZone")
        return localize_time(value, zone)


class Reminder(RequestModel):
    method: Literal["popup", "email"]
    minutes: int = Field(ge=0, le=40320)


class Reminders(RequestModel):
    use_default: bool = True
    overrides: list[Reminder] = Field(default=[], max_length=5)


class EventBody(RequestModel):
    id: str | None = Field(default=None, pattern=r"^[0-9a-v]{5,1024}$")
    kind: Literal["calendar#event"] = "calendar#event"
    status: Literal["confirmed"] = "confirmed"
    event_type: Literal["default"] = "default"
    summary: str = ""
    location: str = ""
    description: str = Field(default="", max_length=8192)
    start: EventTime
    end: EventTime
    recurrence: list[str] = Field(default_factory=list)
    transparency: Literal["opaque", "transparent"] = "opaque"
    visibility: Literal["default", "public", "private", "confidential"] = "default"
    reminders: Reminders = Reminders()
    extended_properties: dict[Literal["private"], dict[str, str]] = Field(default_factory=dict)


def parse_event(resource: JsonObject, calendar: Calendar) -> Event:
    try:
        return _build_event(EventBody.model_validate(resource), calendar)
    except (ValueError, ZoneInfoNotFoundError) as error:
        raise build_error(400, "invalid", str(error)) from error


def merge_patch(resource: JsonObject, patch: JsonObject) -> JsonObject:
    """Merge objects, replace arrays, and remove the fields that `patch` sets to null."""
    merged = resource | patch
    for name, value in patch.items():
        if value is None:
            del merged[name]
        elif isinstance(value, dict):
            merged[name] = merge_patch(resource.get(name, {}), value)
    return merged


def _build_event(body: EventBody, calendar: Calendar) -> Event:
    all_day = body.start.date is not None
    if all_day != (body.end.date is not None):
        raise ValueError("start and end must both have date or both have dateTime")
    if body.recurrence and not all_day and not (body.start.time_zone and body.end.time_zone):
        raise build_error(400, "required", "A timed series needs timeZone on start and end")
    calendar_zone = ZoneInfo(calendar.owner.profile.time_zone)
    zone = calendar_zone if all_day else body.start.time_zone or calendar_zone
    start, end = body.start.to_local_time(zone), body.end.to_local_time(zone)
    if end.timestamp() < start.timestamp() or (all_day and end == start):
        raise build_error(400, "timeRangeEmpty")

    event = Event(body.id or calendar.create_event_id(), start, end, all_day, _build_details(body))
    event.properties = {
        key: value[:MAX_PROPERTY_VALUE_LENGTH]
        for key, value in body.extended_properties.get("private", {}).items()
        if len(key) <= MAX_PROPERTY_KEY_LENGTH
    }
    for line in body.recurrence:
        if line.startswith("EXDATE"):
            event.excluded_starts.update(_parse_exclusions(line, event))
        elif line.startswith("RRULE:") and event.rrule is None:
            event.rrule = line.removeprefix("RRULE:")
            _validate_rule(event.rrule, event)
        else:
            raise ValueError(f"recurrence line {line!r} is not allowed")
    return event


def _build_details(body: EventBody) -> EventDetails:
    reminder_minutes = [reminder.minutes for reminder in body.reminders.overrides]
    if body.reminders.use_default and reminder_minutes:
        raise build_error(400, "cannotUseDefaultRemindersAndSpecifyOverride")
    return EventDetails(
        title=body.summary or None,
        location=body.location or None,
        notes=body.description or None,
        availability="free" if body.transparency == "transparent" else "busy",
        is_private=body.visibility in ("private", "confidential"),
        reminder_minutes=None if body.reminders.use_default else reminder_minutes,
    )


def _validate_rule(rrule: str, event: Event) -> None:
    parts = split_rule(rrule)
    if "UNTIL" in parts and "COUNT" in parts:
        raise ValueError("UNTIL and COUNT are mutually exclusive")
    if "UNTIL" in parts and parts["UNTIL"].endswith("Z") == event.all_day:
        raise ValueError("UNTIL must be a date for an all-day series, and a UTC time otherwise")
    parse_rule(rrule, event.start.replace(tzinfo=None), event.time_zone)


def _parse_exclusions(line: str, event: Event) -> Iterator[dt.datetime]:
    """Google accepts and ignores a value whose type differs from the start's."""
    name, _, values = line.partition(":")
    _, _, zone_name = name.partition("TZID=")
    zone = ZoneInfo(zone_name or event.time_zone)
    for value in values.split(","):
        if ("T" not in value) == event.all_day:
            excluded_start = localize_time(dt.datetime.fromisoformat(value), zone)
            yield excluded_start.astimezone(event.start.tzinfo)
