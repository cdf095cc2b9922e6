"""The request bodies that write an event to Google Calendar."""

import html
import re
from collections.abc import Collection
from dataclasses import replace
from datetime import datetime

from daycatch.core.schedule import Schedule
from daycatch.providers.google.resources import KEY_PROPERTY, Event
from daycatch.providers.http import JsonObject
from daycatch.providers.protocol import CONTENT_FIELD_NAMES, EventContent

MAX_DESCRIPTION_LENGTH = 8192

_TRUNCATED_ENTITY_PATTERN = re.compile(r"&\w*\Z")


def build_insert_body(idempotency_key: str, content: EventContent) -> JsonObject:
    return {
        "id": idempotency_key,
        "extendedProperties": {"private": {KEY_PROPERTY: idempotency_key}},
        "recurrence": _build_recurrence_lines(content.schedule),
        **_build_times(content.schedule),
        **_build_details(content, CONTENT_FIELD_NAMES),
    }


def build_patch_body(
    stored_event: Event, content: EventContent, field_names: Collection[str]
) -> JsonObject:
    """Omit unchanged times and rules, since writing them can reset the exceptions of a series."""
    schedule = content.schedule
    body = _build_details(content, field_names)
    if "schedule" not in field_names:
        return body
    if stored_event.to_schedule(schedule.time_zone) != replace(schedule, excluded_dates=()):
        body |= _build_times(schedule)
    recurrence_lines = _build_recurrence_lines(schedule)
    if set(stored_event.recurrence) != set(recurrence_lines):
        body["recurrence"] = recurrence_lines
    return body


def _build_details(content: EventContent, field_names: Collection[str]) -> JsonObject:
    body: JsonObject = {}
    if "title" in field_names:
        body["summary"] = content.title
    if "location" in field_names:
        body["location"] = content.location or ""
    if "notes" in field_names:
        body["description"] = _format_description(content.notes or "")
    if "is_busy" in field_names:
        body["transparency"] = "opaque" if content.is_busy else "transparent"
    if "is_private" in field_names:
        body["visibility"] = "private" if content.is_private else "default"
    if "reminder_minutes" in field_names:
        reminder_minutes = sorted(set(content.reminder_minutes or ()))
        body["reminders"] = {
            "useDefault": content.reminder_minutes is None,
            "overrides": [{"method": "popup", "minutes": minutes} for minutes in reminder_minutes],
        }
    return body


def _format_description(notes: str) -> str:
    """Google renders `description` as HTML."""
    description = html.escape(notes, quote=False)[:MAX_DESCRIPTION_LENGTH]
    return _TRUNCATED_ENTITY_PATTERN.sub("", description)


def _build_times(schedule: Schedule) -> JsonObject:
    return {
        "start": _build_time(schedule, schedule.local_start),
        "end": _build_time(schedule, schedule.local_end),
    }


def _build_time(schedule: Schedule, local_time: datetime) -> JsonObject:
    # PATCH merges objects, so null must clear the keys of the other form.
    if schedule.span.all_day:
        return {"date": local_time.date().isoformat(), "dateTime": None, "timeZone": None}
    date_time = local_time.isoformat(timespec="seconds")
    return {"date": None, "dateTime": date_time, "timeZone": schedule.time_zone}


def _build_recurrence_lines(schedule: Schedule) -> list[str]:
    if schedule.recurrence is None:
        return []
    if schedule.span.all_day:
        prefix, time_suffix = "EXDATE;VALUE=DATE", ""
    else:
        # Google accepts a date-only EXDATE on a timed series, but excludes nothing.
        prefix, time_suffix = f"EXDATE;TZID={schedule.time_zone}", f"T{schedule.local_start:%H%M%S}"
    exclusions = [f"{prefix}:{day:%Y%m%d}{time_suffix}" for day in schedule.excluded_dates]
    return [f"RRULE:{schedule.rrule}", *exclusions]
