"""Stored calendars and events as Google's resources. Fields with default values are omitted."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from provider_fake.calendar_api import JsonObject
from provider_fake.events import Event, Occurrence
from provider_fake.store import Account, Calendar

DETAIL_FIELDS = ("summary", "location", "description", "extendedProperties")


def render_calendar(calendar: Calendar, account: Account) -> JsonObject:
    # The summary of a primary calendar is its owner's address.
    is_primary = calendar.id == account.primary_calendar_id
    return _omit_empty_fields(
        {
            "kind": "calendar#calendarListEntry",
            "id": calendar.id,
            "summary": account.email if is_primary else calendar.name,
            "summaryOverride": is_primary and calendar.name,
            "backgroundColor": calendar.color or "#9fc6e7",
            "timeZone": calendar.owner.profile.time_zone,
            "accessRole": account.roles_by_calendar_id[calendar.id],
            "primary": is_primary,
        }
    )


def render_event(event: Event, calendar: Calendar, account: Account) -> JsonObject:
    details = event.details
    if event.is_deleted or details.is_cancelled:
        return {"kind": "calendar#event", "id": event.id, "status": "cancelled"}
    attendee = {"email": account.email, "self": True, "responseStatus": "declined"}
    overrides = [{"method": "popup", "minutes": value} for value in details.reminder_minutes or []]
    reminders = {"useDefault": details.reminder_minutes is None}
    resource: JsonObject = {
        "kind": "calendar#event",
        "id": event.id,
        "status": "confirmed",
        "eventType": details.event_type,
        "summary": details.title,
        "location": details.location,
        "description": details.notes,
        "start": _render_time(event.start, event, calendar),
        "end": _render_time(event.end, event, calendar),
        "recurrence": event.rrule and [f"RRULE:{event.rrule}", *_render_exclusions(event)],
        "transparency": details.availability == "free" and "transparent",
        "visibility": details.is_private and "private",
        "attendees": details.is_declined and [attendee],
        "reminders": reminders | _omit_empty_fields({"overrides": overrides}),
        "extendedProperties": event.properties and {"private": event.properties},
    }
    role = account.roles_by_calendar_id[calendar.id]
    if role == "freeBusyReader" or (details.is_private and role not in ("owner", "writer")):
        resource |= dict.fromkeys(DETAIL_FIELDS)
    return _omit_empty_fields(resource)


def render_occurrence(occurrence: Occurrence, calendar: Calendar, account: Account) -> JsonObject:
    event = occurrence.event
    resource = render_event(event, calendar, account)
    if resource.pop("recurrence", None) is None:
        return resource
    return resource | {
        "id": format_instance_id(occurrence),
        "recurringEventId": event.id,
        "originalStartTime": _render_time(occurrence.original_start, event, calendar),
        "start": _render_time(occurrence.start, event, calendar),
        "end": _render_time(occurrence.end, event, calendar),
    }


def format_instance_id(occurrence: Occurrence) -> str:
    event, start = occurrence.event, occurrence.original_start
    suffix = f"{start:%Y%m%d}" if event.all_day else f"{start.astimezone(UTC):%Y%m%dT%H%M%SZ}"
    return f"{event.id}_{suffix}"


def _render_time(value: datetime, event: Event, calendar: Calendar) -> JsonObject:
    if event.all_day:
        return {"date": value.date().isoformat()}
    calendar_time = value.astimezone(ZoneInfo(calendar.owner.profile.time_zone))
    return {"dateTime": calendar_time.isoformat(), "timeZone": event.time_zone}


def _render_exclusions(event: Event) -> list[str]:
    starts = sorted(event.excluded_starts)
    if event.all_day:
        return [f"EXDATE;VALUE=DATE:{start:%Y%m%d}" for start in starts]
    return [f"EXDATE;TZID={event.time_zone}:{start:%Y%m%dT%H%M%S}" for start in starts]


def _omit_empty_fields(resource: JsonObject) -> JsonObject:
    return {name: value for name, value in resource.items() if value}
