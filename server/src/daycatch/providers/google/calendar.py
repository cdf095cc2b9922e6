"""`CalendarProvider` for Google Calendar v3. An event's id is its idempotency key."""

from collections.abc import Collection, Iterator
from contextlib import suppress

import httpx2

from daycatch.core.schedule import Schedule, Span
from daycatch.providers import windows
from daycatch.providers.errors import CalendarAccessError, EventDeletedError
from daycatch.providers.google import bodies, resources
from daycatch.providers.google.errors import DuplicateEventIdError, classify_error
from daycatch.providers.google.resources import CalendarListEntry, Event, ItemT, Page
from daycatch.providers.http import ApiClient, Query, ResourceNotFoundError
from daycatch.providers.protocol import (
    CONTENT_FIELD_NAMES,
    EventContent,
    EventSnapshot,
    ProviderCalendar,
    ProviderOccurrence,
    TokenSource,
)

MAX_CALENDAR_PAGE_SIZE = 250
MAX_EVENT_PAGE_SIZE = 2500
CALENDAR_LIST_PATH = ("users", "me", "calendarList")


class GoogleCalendarProvider:
    def __init__(self, api_url: str, transport: httpx2.BaseTransport, tokens: TokenSource) -> None:
        self._api = ApiClient(
            base_url=api_url,
            transport=transport,
            tokens=tokens,
            classify_error=classify_error,
            # Google compresses a response only if the User-Agent contains "gzip".
            headers={"User-Agent": "Daycatch (gzip)"},
        )

    def list_calendars(self) -> list[ProviderCalendar]:
        query = {"maxResults": MAX_CALENDAR_PAGE_SIZE}
        entries = self._iterate_items(
            CALENDAR_LIST_PATH, query, resources.CALENDAR_FIELDS, Page[CalendarListEntry]
        )
        return [entry.to_calendar() for entry in entries]

    def list_occurrences(self, calendar_id: str, window: Span) -> list[ProviderOccurrence]:
        time_min, time_max = windows.format_window(window, windows.TIME_ZONE_MARGIN)
        query: Query = {
            "singleEvents": "true",
            "timeMin": time_min,
            "timeMax": time_max,
            "maxResults": MAX_EVENT_PAGE_SIZE,
            # Of a longer attendee list, Google then returns only the account's own entry.
            "maxAttendees": 1,
        }
        events = self._iterate_items(
            ("calendars", calendar_id, "events"), query, resources.OCCURRENCE_FIELDS, Page[Event]
        )
        occurrences = (event.to_occurrence() for event in events if event.is_listed)
        return [occurrence for occurrence in occurrences if occurrence.span.overlaps(window)]

    def read_event(
        self, calendar_id: str, event_id: str, *, window: Span, time_zone: str
    ) -> EventSnapshot | None:
        try:
            event = self._fetch_event(calendar_id, event_id)
        except EventDeletedError:
            return None
        if not event.recurrence:
            return EventSnapshot(event.to_schedule(time_zone), {})
        instances = self._list_instances(calendar_id, event_id, window, time_zone)
        occurrences = windows.index_by_original_date(instances, window)
        return EventSnapshot(event.to_schedule(time_zone), occurrences)

    def find_event_id(self, calendar_id: str, idempotency_key: str) -> str | None:
        """A deleted event is found too, so that a retry does not attempt to restore it."""
        url = self._build_events_url(calendar_id, idempotency_key, fields="id")
        try:
            with suppress(EventDeletedError):
                self._api.send_request("GET", url)
        except ResourceNotFoundError:
            return None
        return idempotency_key

    def create_event(self, calendar_id: str, idempotency_key: str, content: EventContent) -> str:
        body = bodies.build_insert_body(idempotency_key, content)
        try:
            self._api.send_request("POST", self._build_events_url(calendar_id, fields="id"), body)
        except DuplicateEventIdError:
            self.update_event(calendar_id, idempotency_key, content)
        return idempotency_key

    def update_event(
        self,
        calendar_id: str,
        event_id: str,
        content: EventContent,
        field_names: Collection[str] = CONTENT_FIELD_NAMES,
    ) -> None:
        stored_event = self._fetch_event(calendar_id, event_id)
        body = bodies.build_patch_body(stored_event, content, field_names)
        url = self._build_events_url(calendar_id, event_id, fields="id")
        self._api.send_request("PATCH", url, body)
        if "schedule" in field_names and content.schedule.excluded_dates:
            self._delete_excluded_exceptions(calendar_id, event_id, content.schedule)

    def delete_event(self, calendar_id: str, event_id: str) -> None:
        with suppress(ResourceNotFoundError, EventDeletedError):
            self._api.send_request("DELETE", self._build_events_url(calendar_id, event_id))

    def _fetch_event(self, calendar_id: str, event_id: str) -> Event:
        url = self._build_events_url(calendar_id, event_id, fields=resources.SCHEDULE_FIELDS)
        try:
            event = self._api.fetch_model(url, Event)
        except ResourceNotFoundError as error:
            self._require_readable_calendar(calendar_id)
            raise EventDeletedError(f"event_id={event_id} does not exist") from error
        if event.is_cancelled:
            raise EventDeletedError(f"event_id={event_id} has status=cancelled")
        return event

    def _require_readable_calendar(self, calendar_id: str) -> None:
        query = {"fields": "id,accessRole"}
        url = self._api.build_url(*CALENDAR_LIST_PATH, calendar_id, query=query)
        if self._api.fetch_model(url, CalendarListEntry).access_role == "freeBusyReader":
            raise CalendarAccessError("accessRole=freeBusyReader cannot read events")

    def _list_instances(
        self, calendar_id: str, event_id: str, window: Span, time_zone: str
    ) -> list[windows.SeriesInstance]:
        time_min, time_max = windows.format_window(window, windows.MOVED_OCCURRENCE_MARGIN)
        events = self._iterate_items(
            ("calendars", calendar_id, "events", event_id, "instances"),
            {"timeMin": time_min, "timeMax": time_max, "maxResults": MAX_EVENT_PAGE_SIZE},
            resources.INSTANCE_FIELDS,
            Page[Event],
        )
        return [event.to_instance(time_zone) for event in events if not event.is_cancelled]

    def _delete_excluded_exceptions(
        self, calendar_id: str, event_id: str, schedule: Schedule
    ) -> None:
        """An occurrence that the user edited is a separate resource, which EXDATE may leave."""
        window = windows.build_covering_window(schedule.excluded_dates)
        for instance in self._list_instances(calendar_id, event_id, window, schedule.time_zone):
            if instance.original_start.date() in schedule.excluded_dates:
                self.delete_event(calendar_id, instance.id)

    def _build_events_url(self, calendar_id: str, *segments: str, fields: str = "") -> str:
        query = {"fields": fields} if fields else None
        return self._api.build_url("calendars", calendar_id, "events", *segments, query=query)

    def _iterate_items(
        self, path: tuple[str, ...], query: Query, item_fields: str, page_model: type[Page[ItemT]]
    ) -> Iterator[ItemT]:
        page_query = {**query, "fields": f"nextPageToken,items({item_fields})"}
        while True:
            page = self._api.fetch_model(self._api.build_url(*path, query=page_query), page_model)
            yield from page.items
            if not page.next_page_token:
                return
            page_query["pageToken"] = page.next_page_token
