"""Control routes that read a calendar, or change it as its user would in the calendar app."""

from datetime import date, datetime
from typing import Annotated
from zoneinfo import ZoneInfo

from dateutil.rrule import weekdays
from fastapi import APIRouter, HTTPException, Query

from provider_fake import schemas
from provider_fake.control.lookups import get_by_id
from provider_fake.events import Event, join_rule, localize_time, split_rule
from provider_fake.store import Store


def create_calendars_router(store: Store) -> APIRouter:
    router = APIRouter(prefix="/control/calendars/{calendar_id}")

    @router.delete("", status_code=204)
    async def delete_calendar(calendar_id: str) -> None:
        del store.calendars[get_by_id(store.calendars, calendar_id).id]

    @router.post("/shares", status_code=204)
    async def share_calendar(calendar_id: str, share: schemas.CalendarShare) -> None:
        account = get_by_id(store.accounts, share.account_id)
        provider = get_by_id(store.calendars, calendar_id).owner.profile.provider
        if account.profile.provider != provider:
            raise HTTPException(400, f"account_id={account.id} is not a {provider} account")
        account.roles_by_calendar_id[calendar_id] = share.access_role

    @router.post("/events")
    async def add_events(calendar_id: str, new_events: list[schemas.NewEvent]) -> list[str]:
        calendar = get_by_id(store.calendars, calendar_id)
        return [calendar.add_event(new_event).id for new_event in new_events]

    @router.get("/events")
    async def list_events(calendar_id: str) -> list[schemas.StoredEvent]:
        events = get_by_id(store.calendars, calendar_id).list_events()
        return [event.to_schema() for event in sorted(events, key=lambda event: event.start)]

    @router.get("/occurrences")
    async def list_occurrences(
        calendar_id: str, start: date, end: date
    ) -> list[schemas.StoredOccurrence]:
        calendar = get_by_id(store.calendars, calendar_id)
        zone = ZoneInfo(calendar.owner.profile.time_zone)
        window = localize_time(start, zone), localize_time(end, zone)
        return [occurrence.to_schema() for occurrence in calendar.list_occurrences(*window)]

    @router.patch("/events/{event_id}", status_code=204)
    async def change_event(calendar_id: str, event_id: str, change: schemas.EventChange) -> None:
        event = get_by_id(get_by_id(store.calendars, calendar_id).events, event_id)
        if change.start:
            start = localize_time(change.start, event.start.tzinfo)
            end = localize_time(change.end or event.get_end(start), event.start.tzinfo)
            if change.occurrence_date:
                _require_occurrence(event, change.occurrence_date)
                event.exceptions[change.occurrence_date] = (start, end)
            else:
                _move_event(event, start, end)
                event.all_day = not isinstance(change.start, datetime)
        event.details.title = change.title or event.details.title
        event.rrule = change.rrule or event.rrule

    @router.delete("/events/{event_id}", status_code=204)
    async def delete_event(
        calendar_id: str,
        event_id: str,
        occurrence_date: Annotated[date | None, Query(alias="occurrenceDate")] = None,
    ) -> None:
        event = get_by_id(get_by_id(store.calendars, calendar_id).events, event_id)
        if occurrence_date:
            _require_occurrence(event, occurrence_date)
            event.exceptions[occurrence_date] = None
        else:
            event.is_deleted = True

    return router


def _require_occurrence(event: Event, occurrence_date: date) -> None:
    if event.find_occurrence(occurrence_date) is None:
        raise HTTPException(404, f"event_id={event.id} has no occurrence on {occurrence_date}")


def _move_event(event: Event, start: datetime, end: datetime) -> None:
    """A series loses its exceptions, and one on a single weekday takes the weekday of `start`."""
    parts = split_rule(event.rrule) if event.rrule else {}
    if parts.get("BYDAY") == str(weekdays[event.start.weekday()]):
        event.rrule = join_rule(parts | {"BYDAY": str(weekdays[start.weekday()])})
    event.start, event.end = start, end
    event.exceptions.clear()
