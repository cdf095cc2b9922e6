"""The request bodies that write an event to Microsoft Graph."""

from collections.abc import Collection
from dataclasses import replace

from dateutil.tz import datetime_ambiguous

from daycatch.core.schedule import Schedule
from daycatch.providers.errors import RequestRejectedError
from daycatch.providers.http import JsonObject
from daycatch.providers.microsoft.recurrence import build_patterned_recurrence
from daycatch.providers.microsoft.resources import EXCLUDED_DATES_PROPERTY, KEY_PROPERTY, Event
from daycatch.providers.microsoft.time_zones import find_windows_zone
from daycatch.providers.protocol import CONTENT_FIELD_NAMES, EventContent

# Outlook's initial setting. Graph does not expose a mailbox's own default.
DEFAULT_REMINDER_MINUTES = 15
WALL_TIME_FORMAT = "%Y-%m-%dT%H:%M:%S"


def build_create_body(idempotency_key: str, content: EventContent) -> JsonObject:
    properties: list[JsonObject] = [{"id": KEY_PROPERTY, "value": idempotency_key}]
    if content.schedule.excluded_dates:
        properties.append(_build_excluded_dates_property(content.schedule))
    return {
        "transactionId": idempotency_key,
        "singleValueExtendedProperties": properties,
        **_build_schedule_fields(content.schedule),
        **_build_details(content, CONTENT_FIELD_NAMES),
    }


def build_patch_bodies(
    stored_event: Event, content: EventContent, field_names: Collection[str]
) -> list[JsonObject]:
    """Return the PATCH bodies to send, in order.

    Writing the schedule resets the exceptions of a series, so an unchanged one is omitted.
    Graph cannot restore one occurrence: if Daycatch no longer excludes a date, a first PATCH
    removes the recurrence and the second writes it again.
    """
    body = _build_details(content, field_names)
    if "schedule" not in field_names:
        return [body]
    schedule = content.schedule
    stored_dates = set((stored_event.find_property(EXCLUDED_DATES_PROPERTY) or "").split())
    excluded_dates = {day.isoformat() for day in schedule.excluded_dates}
    if stored_dates != excluded_dates:
        body["singleValueExtendedProperties"] = [_build_excluded_dates_property(schedule)]
    if stored_dates - excluded_dates:
        return [{"recurrence": None}, body | _build_schedule_fields(schedule)]
    if stored_event.to_schedule(schedule.time_zone) != replace(schedule, excluded_dates=()):
        return [body | _build_schedule_fields(schedule)]
    return [body]


def _build_excluded_dates_property(schedule: Schedule) -> JsonObject:
    """The property tells the occurrences that Daycatch deleted from those that the user deleted."""
    value = " ".join(day.isoformat() for day in schedule.excluded_dates)
    return {"id": EXCLUDED_DATES_PROPERTY, "value": value}


def _build_details(content: EventContent, field_names: Collection[str]) -> JsonObject:
    body: JsonObject = {}
    if "title" in field_names:
        body["subject"] = content.title
    if "location" in field_names:
        body["location"] = {"displayName": content.location or ""}
    if "notes" in field_names:
        body["body"] = {"contentType": "text", "content": content.notes or ""}
    if "is_busy" in field_names:
        body["showAs"] = "busy" if content.is_busy else "free"
    if "is_private" in field_names:
        body["sensitivity"] = "private" if content.is_private else "normal"
    if "reminder_minutes" in field_names:
        reminder_minutes = content.reminder_minutes
        body["isReminderOn"] = reminder_minutes is None or len(reminder_minutes) > 0
        # Outlook stores one reminder per event.
        body["reminderMinutesBeforeStart"] = min(reminder_minutes or [DEFAULT_REMINDER_MINUTES])
    return body


def _build_schedule_fields(schedule: Schedule) -> JsonObject:
    if schedule.recurrence is None and not _has_exact_wall_times(schedule):
        schedule = replace(schedule, time_zone="UTC")
    windows_zone = find_windows_zone(schedule.time_zone)
    if windows_zone is None:
        raise RequestRejectedError(f"time_zone={schedule.time_zone} has no Windows equivalent")
    start, end = schedule.local_start, schedule.local_end
    recurrence = None
    if schedule.recurrence:
        recurrence = build_patterned_recurrence(schedule.recurrence, start.date(), windows_zone)
    return {
        "start": {"dateTime": start.strftime(WALL_TIME_FORMAT), "timeZone": windows_zone},
        "end": {"dateTime": end.strftime(WALL_TIME_FORMAT), "timeZone": windows_zone},
        "isAllDay": schedule.span.all_day,
        "recurrence": recurrence,
    }


def _has_exact_wall_times(schedule: Schedule) -> bool:
    """Graph takes no UTC offset, so it cannot tell apart the two hours at the end of DST."""
    is_ambiguous = any(map(datetime_ambiguous, (schedule.local_start, schedule.local_end)))
    return not is_ambiguous and find_windows_zone(schedule.time_zone) is not None
