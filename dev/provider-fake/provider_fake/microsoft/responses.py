"""Stored calendars and events as Graph's resources, shaped by `Prefer`, `$select` and `$expand`."""

import re
from datetime import UTC, datetime

from tzlocal.windows_tz import tz_win

from provider_fake.calendar_api import Call, JsonObject
from provider_fake.events import Event, Occurrence
from provider_fake.microsoft.errors import build_error
from provider_fake.microsoft.recurrence import render_recurrence
from provider_fake.store import Calendar

IMMUTABLE_ID_PREFIX = "AAkALg"
MUTABLE_ID_PREFIX = "AAMkAD"
DATE_TIME_FORMAT = "%Y-%m-%dT%H:%M:%S.0000000"

_EXPAND_PATTERN = re.compile(r"singleValueExtendedProperties\(\$filter=id eq '([^']+)'\)")


def format_event_id(call: Call, stored_id: str) -> str:
    if 'IdType="ImmutableId"' in call.request.headers.get("Prefer", ""):
        return stored_id
    return stored_id.replace(IMMUTABLE_ID_PREFIX, MUTABLE_ID_PREFIX)


def render_calendar(call: Call, calendar: Calendar) -> JsonObject:
    resource = {
        "id": calendar.id,
        "name": calendar.name,
        "color": "auto",
        "hexColor": calendar.color or "",
        "canEdit": call.account.can_write(calendar),
        "isDefaultCalendar": calendar.id == call.account.primary_calendar_id,
        "owner": {"name": calendar.owner.profile.name, "address": calendar.owner.email},
    }
    return _select_fields(call, resource)


def render_writable_fields(event: Event) -> JsonObject:
    """Return the body that would create `event`, with times in the event's own zone."""
    details = event.details
    zone = tz_win.get(event.time_zone, "UTC")
    return {
        "subject": details.title,
        "body": {"contentType": "text", "content": details.notes or ""},
        "location": {"displayName": details.location or ""},
        "start": {"dateTime": event.start.strftime(DATE_TIME_FORMAT), "timeZone": zone},
        "end": {"dateTime": event.end.strftime(DATE_TIME_FORMAT), "timeZone": zone},
        "isAllDay": event.all_day,
        "recurrence": event.rrule and render_recurrence(event.rrule, event.start, zone),
        "showAs": details.availability,
        "sensitivity": "private" if details.is_private else "normal",
        "isReminderOn": details.reminder_minutes != [],
        "reminderMinutesBeforeStart": (details.reminder_minutes or [15])[0],
    }


def render_event(call: Call, event: Event, overrides: JsonObject | None = None) -> JsonObject:
    resource = render_writable_fields(event) | {
        "id": format_event_id(call, event.id),
        "type": "seriesMaster" if event.rrule else "singleInstance",
        "seriesMasterId": None,
        "originalStart": None,
        "start": _render_time(event.start, event),
        "end": _render_time(event.end, event),
        "isCancelled": event.details.is_cancelled,
        "responseStatus": {"response": "declined" if event.details.is_declined else "organizer"},
        **(overrides or {}),
    }
    if "$select" not in call.query:
        del resource["originalStart"]
    # Graph does not document that occurrences inherit extended properties, so here they do not.
    properties = {} if resource["seriesMasterId"] else event.properties
    return _select_fields(call, resource) | _expand_properties(call, properties)


def render_occurrence(call: Call, occurrence: Occurrence) -> JsonObject:
    event, original_start = occurrence.event, occurrence.original_start
    if event.rrule is None:
        return render_event(call, event)
    series_id = format_event_id(call, event.id)
    overrides = {
        "id": f"{series_id}.{original_start:%Y%m%d}",
        "type": "exception" if original_start.date() in event.exceptions else "occurrence",
        "seriesMasterId": series_id,
        # For an all-day series too, this is local midnight converted to UTC.
        "originalStart": f"{original_start.astimezone(UTC):%Y-%m-%dT%H:%M:%SZ}",
        "start": _render_time(occurrence.start, event),
        "end": _render_time(occurrence.end, event),
        "recurrence": None,
    }
    return render_event(call, event, overrides)


def _render_time(value: datetime, event: Event) -> JsonObject:
    """An all-day event is midnight to midnight, whatever zone the response names."""
    wall_time = value if event.all_day else value.astimezone(UTC)
    return {"dateTime": wall_time.strftime(DATE_TIME_FORMAT), "timeZone": "UTC"}


def _select_fields(call: Call, resource: JsonObject) -> JsonObject:
    if "$select" not in call.query:
        return resource
    try:
        return {name: resource[name] for name in ["id", *call.query["$select"].split(",")]}
    except KeyError as error:
        raise build_error(400, "RequestBroker--ParseUri", f"Unknown property {error}") from error


def _expand_properties(call: Call, properties: dict[str, str]) -> JsonObject:
    if "$expand" not in call.query:
        return {}
    match = _EXPAND_PATTERN.fullmatch(call.query["$expand"])
    if match is None:
        raise build_error(400, "ErrorInvalidUrlQuery", "$expand needs a filter on id")
    if match[1] not in properties:
        return {}
    return {"singleValueExtendedProperties": [{"id": match[1], "value": properties[match[1]]}]}
