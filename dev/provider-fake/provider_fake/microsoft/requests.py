"""Validation of the event resources that a client writes to Microsoft Graph."""

from datetime import datetime, time
from typing import Literal
from zoneinfo import ZoneInfo

from pydantic import Field, NaiveDatetime
from tzlocal.windows_tz import win_tz

from provider_fake.calendar_api import JsonObject, RequestModel
from provider_fake.events import Event
from provider_fake.microsoft.errors import build_error
from provider_fake.microsoft.recurrence import PatternedRecurrence
from provider_fake.schemas import Availability, EventDetails

# A sample of the partial IANA list that Graph documents.
SUPPORTED_IANA_ZONES = {"America/New_York", "America/Los_Angeles", "Europe/London", "Asia/Tokyo"}


class EventTime(RequestModel):
    date_time: NaiveDatetime
    time_zone: str

    def to_local_time(self) -> datetime:
        return self.date_time.replace(tzinfo=parse_time_zone(self.time_zone))


class ItemBody(RequestModel):
    content_type: Literal["text", "html"] = "text"
    content: str = ""


class Location(RequestModel):
    display_name: str = ""


class ExtendedProperty(RequestModel):
    id: str = Field(pattern=r"^String \{[0-9a-fA-F-]{36}\} Name \w+$")
    value: str


class EventBody(RequestModel):
    subject: str | None = Field(default=None, max_length=255)
    body: ItemBody = ItemBody()
    location: Location = Location()
    start: EventTime
    end: EventTime
    is_all_day: bool = False
    recurrence: PatternedRecurrence | None = None
    show_as: Availability = "busy"
    sensitivity: Literal["normal", "personal", "private", "confidential"] = "normal"
    is_reminder_on: bool = True
    reminder_minutes_before_start: int = Field(default=15, ge=0)
    transaction_id: str | None = None
    single_value_extended_properties: list[ExtendedProperty] = Field(default_factory=list)


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in win_tz and name not in SUPPORTED_IANA_ZONES:
        raise build_error(400, "TimeZoneNotSupportedException")
    return ZoneInfo(win_tz.get(name, name))


def parse_event(event_id: str, resource: JsonObject) -> Event:
    try:
        return _build_event(event_id, EventBody.model_validate(resource))
    except ValueError as error:
        raise build_error(400, message=str(error)) from error


def _build_event(event_id: str, body: EventBody) -> Event:
    start, end = body.start.to_local_time(), body.end.to_local_time()
    if end < start:
        raise ValueError("end is before start")
    spans_whole_days = start.time() == end.time() == time.min and start < end
    if body.is_all_day and not (spans_whole_days and start.tzinfo == end.tzinfo):
        raise ValueError("isAllDay requires start and end at midnight in one time zone")
    if body.recurrence and body.recurrence.range.recurrence_time_zone:
        start = start.astimezone(parse_time_zone(body.recurrence.range.recurrence_time_zone))
    return Event(
        id=event_id,
        start=start,
        end=end.astimezone(start.tzinfo),
        all_day=body.is_all_day,
        rrule=body.recurrence.to_rrule(start) if body.recurrence else None,
        properties={entry.id: entry.value for entry in body.single_value_extended_properties},
        details=EventDetails(
            title=body.subject,
            location=body.location.display_name or None,
            notes=body.body.content or None,
            availability=body.show_as,
            is_private=body.sensitivity in ("private", "confidential"),
            reminder_minutes=[body.reminder_minutes_before_start] if body.is_reminder_on else [],
        ),
    )
