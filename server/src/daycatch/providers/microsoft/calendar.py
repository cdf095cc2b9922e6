"""`CalendarProvider` for Outlook calendars, through Microsoft Graph v1.0."""

from collections.abc import Collection, Iterator

import httpx2

from daycatch.core.schedule import Schedule, Span
from daycatch.providers import http, windows
from daycatch.providers.errors import (
    CalendarAccessError,
    EventDeletedError,
    GrantRevokedError,
    ProviderUnavailableError,
)
from daycatch.providers.microsoft import bodies, resources
from daycatch.providers.microsoft.concurrency import MailboxLimit
from daycatch.providers.microsoft.errors import (
    DeletionRefusedError,
    DuplicateTransactionError,
    classify_error,
)
from daycatch.providers.microsoft.resources import Calendar, Entity, Event, ItemT, Page
from daycatch.providers.protocol import (
    CONTENT_FIELD_NAMES,
    EventContent,
    EventSnapshot,
    ProviderCalendar,
    ProviderOccurrence,
    TokenSource,
)

MAX_PAGE_SIZE = 1000


class MicrosoftCalendarProvider:
    def __init__(
        self,
        api_url: str,
        transport: httpx2.BaseTransport,
        tokens: TokenSource,
        mailbox_limit: MailboxLimit,
    ) -> None:
        self._api = http.ApiClient(
            base_url=api_url,
            transport=transport,
            tokens=tokens,
            classify_error=classify_error,
            # Without this preference, an event's id changes when the event is moved.
            headers={"Prefer": 'IdType="ImmutableId"'},
            concurrency_limit=mailbox_limit,
        )

    def list_calendars(self) -> list[ProviderCalendar]:
        url = self._build_url(query={"$select": resources.CALENDAR_FIELDS, "$top": MAX_PAGE_SIZE})
        try:
            calendars = list(self._iterate_items(url, Page[Calendar]))
        except http.ResourceNotFoundError as error:
            raise ProviderUnavailableError(f"/me/calendars was not found: {error}") from error
        except CalendarAccessError as error:
            raise GrantRevokedError(f"/me/calendars is forbidden: {error}") from error
        account_address = next(
            (calendar.owner_address for calendar in calendars if calendar.is_default_calendar), None
        )
        return [calendar.to_calendar(account_address) for calendar in calendars]

    def list_occurrences(self, calendar_id: str, window: Span) -> list[ProviderOccurrence]:
        start, end = windows.format_window(window, windows.TIME_ZONE_MARGIN)
        query: http.Query = {
            "startDateTime": start,
            "endDateTime": end,
            "$select": resources.OCCURRENCE_FIELDS,
            "$expand": _format_property_expansion(resources.KEY_PROPERTY),
            "$top": MAX_PAGE_SIZE,
        }
        url = self._build_url(calendar_id, "calendarView", query=query)
        events = self._iterate_items(url, Page[Event])
        occurrences = (event.to_occurrence() for event in events if event.is_listed)
        return [occurrence for occurrence in occurrences if occurrence.span.overlaps(window)]

    def read_event(
        self, calendar_id: str, event_id: str, *, window: Span, time_zone: str
    ) -> EventSnapshot | None:
        try:
            event = self._fetch_event(calendar_id, event_id)
        except EventDeletedError:
            return None
        if event.recurrence is None:
            return EventSnapshot(event.to_schedule(time_zone), {})
        series = Schedule(event.to_span(), event.get_series_zone(time_zone))
        instances = self._list_instances(calendar_id, event_id, window, series)
        occurrences = windows.index_by_original_date(instances, window)
        return EventSnapshot(event.to_schedule(time_zone), occurrences)

    def find_event_id(self, calendar_id: str, idempotency_key: str) -> str | None:
        condition = f"ep/id eq '{resources.KEY_PROPERTY}' and ep/value eq '{idempotency_key}'"
        query = {"$filter": f"singleValueExtendedProperties/Any(ep: {condition})", "$select": "id"}
        url = self._build_url(calendar_id, "events", query=query)
        return next((event.id for event in self._iterate_items(url, Page[Entity])), None)

    def create_event(self, calendar_id: str, idempotency_key: str, content: EventContent) -> str:
        try:
            event_id = self._post_event(calendar_id, idempotency_key, content)
        except DuplicateTransactionError as error:
            existing_id = (
                self.find_event_id(calendar_id, idempotency_key) or error.existing_event_id
            )
            if existing_id is None:
                raise
            self.update_event(calendar_id, existing_id, content)
            return existing_id
        self._delete_excluded_occurrences(calendar_id, event_id, content.schedule)
        return event_id

    def update_event(
        self,
        calendar_id: str,
        event_id: str,
        content: EventContent,
        field_names: Collection[str] = CONTENT_FIELD_NAMES,
    ) -> None:
        stored_event = self._fetch_event(calendar_id, event_id)
        for body in bodies.build_patch_bodies(stored_event, content, field_names):
            self._api.send_request("PATCH", self._build_url(calendar_id, "events", event_id), body)
        if "schedule" in field_names:
            self._delete_excluded_occurrences(calendar_id, event_id, content.schedule)

    def delete_event(self, calendar_id: str, event_id: str) -> None:
        try:
            self._api.send_request("DELETE", self._build_url(calendar_id, "events", event_id))
        except http.ResourceNotFoundError:
            return
        except DeletionRefusedError:
            if not self._fetch_calendar(calendar_id).can_edit:
                raise

    def _post_event(self, calendar_id: str, idempotency_key: str, content: EventContent) -> str:
        """Search for the event before each repeated POST, since a failed one may have created it.

        `transactionId` is only a second safeguard: its retention and scope are undocumented.
        """
        url = self._build_url(calendar_id, "events")
        body = bodies.build_create_body(idempotency_key, content)
        was_posted = False

        def find_or_post_event() -> str:
            nonlocal was_posted
            if was_posted and (event_id := self.find_event_id(calendar_id, idempotency_key)):
                return event_id
            was_posted = True
            return http.parse_response(self._api.send_request_once("POST", url, body), Entity).id

        return http.create_retry_policy()(find_or_post_event)

    def _fetch_event(self, calendar_id: str, event_id: str) -> Event:
        query = {
            "$select": resources.SCHEDULE_FIELDS,
            "$expand": _format_property_expansion(resources.EXCLUDED_DATES_PROPERTY),
        }
        url = self._build_url(calendar_id, "events", event_id, query=query)
        try:
            event = self._api.fetch_model(url, Event)
        except http.ResourceNotFoundError as error:
            # Raises CalendarAccessError if the calendar is what Graph did not find.
            self._fetch_calendar(calendar_id)
            raise EventDeletedError(f"event_id={event_id} does not exist") from error
        if event.is_cancelled:
            raise EventDeletedError(f"event_id={event_id} has isCancelled=true")
        return event

    def _fetch_calendar(self, calendar_id: str) -> Calendar:
        url = self._build_url(calendar_id, query={"$select": resources.CALENDAR_FIELDS})
        return self._api.fetch_model(url, Calendar)

    def _list_instances(
        self, calendar_id: str, event_id: str, window: Span, series: Schedule
    ) -> list[windows.SeriesInstance]:
        start, end = windows.format_window(window, windows.MOVED_OCCURRENCE_MARGIN)
        query: http.Query = {
            "startDateTime": start,
            "endDateTime": end,
            "$select": resources.INSTANCE_FIELDS,
            "$top": MAX_PAGE_SIZE,
        }
        url = self._build_url(calendar_id, "events", event_id, "instances", query=query)
        return [
            event.to_instance(series.time_zone, is_all_day_series=series.span.all_day)
            for event in self._iterate_items(url, Page[Event])
            if not event.is_cancelled
        ]

    def _delete_excluded_occurrences(
        self, calendar_id: str, event_id: str, schedule: Schedule
    ) -> None:
        """Graph has no EXDATE. Deleted occurrences are not listed, so a repeated call resumes."""
        if not schedule.excluded_dates:
            return
        window = windows.build_covering_window(schedule.excluded_dates)
        for instance in self._list_instances(calendar_id, event_id, window, schedule):
            if instance.original_start.date() in schedule.excluded_dates:
                self.delete_event(calendar_id, instance.id)

    def _build_url(self, *segments: str, query: http.Query | None = None) -> str:
        return self._api.build_url("me", "calendars", *segments, query=query)

    def _iterate_items(self, url: str, page_model: type[Page[ItemT]]) -> Iterator[ItemT]:
        while True:
            page = self._api.fetch_model(url, page_model)
            yield from page.value
            if page.next_link is None:
                return
            if not self._api.is_same_origin(page.next_link):
                raise ProviderUnavailableError("@odata.nextLink has another origin than api_url")
            url = page.next_link


def _format_property_expansion(property_id: str) -> str:
    return f"singleValueExtendedProperties($filter=id eq '{property_id}')"
