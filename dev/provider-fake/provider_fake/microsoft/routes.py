"""The routes of Microsoft Graph v1.0 that Daycatch uses."""

import re
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime, timedelta

from fastapi.responses import JSONResponse, Response

from provider_fake.calendar_api import CalendarApi, Call, ItemT, JsonObject, select_page
from provider_fake.events import Event, localize_time
from provider_fake.microsoft import responses
from provider_fake.microsoft.errors import build_error
from provider_fake.microsoft.requests import parse_event
from provider_fake.oauth.tokens import GRAPH_CALENDAR_SCOPE
from provider_fake.store import Calendar

DEFAULT_PAGE_SIZE = 10
MAX_PAGE_SIZE = 1000
MAX_WINDOW = timedelta(days=1825)

_PROPERTY_FILTER_PATTERN = re.compile(
    r"singleValueExtendedProperties/Any\(ep: ep/id eq '([^']+)' and ep/value eq '([^']*)'\)"
)


def list_calendars(call: Call) -> Response:
    _require_mailbox(call)
    return _build_page(call, call.store.list_calendars(call.account), responses.render_calendar)


def get_calendar(call: Call) -> Response:
    return JSONResponse(responses.render_calendar(call, _get_calendar(call)))


def list_calendar_view(call: Call) -> Response:
    occurrences = _get_calendar(call).list_occurrences(*_parse_window(call))
    return _build_page(call, occurrences, responses.render_occurrence)


def list_events(call: Call) -> Response:
    events = _get_calendar(call).list_events()
    if "$filter" in call.query:
        match = _PROPERTY_FILTER_PATTERN.fullmatch(call.query["$filter"])
        if match is None:
            raise build_error(400, "ErrorInvalidUrlQueryFilter")
        events = [event for event in events if event.properties.get(match[1]) == match[2]]
    return _build_page(call, events, responses.render_event)


def list_instances(call: Call) -> Response:
    event = _get_event(call, _get_calendar(call))
    if event.rrule is None:
        raise build_error(400, message="instances requires a series master")
    occurrences = event.list_occurrences(*_parse_window(call))
    return _build_page(call, occurrences, responses.render_occurrence)


def get_event(call: Call) -> Response:
    return JSONResponse(responses.render_event(call, _get_event(call, _get_calendar(call))))


def create_event(call: Call) -> Response:
    calendar = _get_writable_calendar(call)
    event = parse_event(calendar.create_event_id(), call.body)
    transaction_id = call.body.get("transactionId") or event.id
    first_body, event_id = calendar.transactions.setdefault(transaction_id, (call.body, event.id))
    if first_body != call.body:
        annotations = {"@event.existingEventId": responses.format_event_id(call, event_id)}
        raise build_error(400, "ErrorDuplicateTransactionId", annotations=annotations)
    stored_event = calendar.events.setdefault(event_id, event)
    return JSONResponse(responses.render_event(call, stored_event), 201)


def patch_event(call: Call) -> Response:
    calendar = _get_writable_calendar(call)
    stored_event = _get_event(call, calendar)
    if "transactionId" in call.body:
        raise build_error(400, message="transactionId can be set only at creation")
    event = parse_event(stored_event.id, responses.render_writable_fields(stored_event) | call.body)
    event.properties = stored_event.properties | event.properties
    # The strictest reading: writing the schedule of a series, even unchanged, resets it.
    if call.body.keys().isdisjoint({"start", "end", "recurrence"}):
        event.exceptions = stored_event.exceptions
    calendar.events[event.id] = event
    return JSONResponse(responses.render_event(call, event))


def delete_event(call: Call) -> Response:
    _get_event(call, _get_writable_calendar(call)).is_deleted = True
    return Response(status_code=204)


def delete_occurrence(call: Call) -> Response:
    event = _get_event(call, _get_writable_calendar(call))
    original_date = date.fromisoformat(call.request.path_params["original_date"])
    if event.find_occurrence(original_date) is None:
        raise build_error(404)
    event.exceptions[original_date] = None
    return Response(status_code=204)


def _require_mailbox(call: Call) -> None:
    if GRAPH_CALENDAR_SCOPE not in call.scopes:
        raise build_error(403)
    if not call.account.profile.has_mailbox:
        raise build_error(404, "MailboxNotEnabledForRESTAPI")


def _get_calendar(call: Call) -> Calendar:
    _require_mailbox(call)
    calendar = call.store.find_calendar(call.account, call.request.path_params["calendar_id"])
    if calendar is None:
        raise build_error(404)
    return calendar


def _get_writable_calendar(call: Call) -> Calendar:
    calendar = _get_calendar(call)
    if not call.account.can_write(calendar):
        raise build_error(403)
    return calendar


def _get_event(call: Call, calendar: Calendar) -> Event:
    requested_id = call.request.path_params["event_id"]
    stored_id = requested_id.replace(responses.MUTABLE_ID_PREFIX, responses.IMMUTABLE_ID_PREFIX)
    event = calendar.events.get(stored_id)
    if not event or event.is_deleted or responses.format_event_id(call, stored_id) != requested_id:
        raise build_error(404)
    return event


def _parse_window(call: Call) -> tuple[datetime, datetime]:
    try:
        start = localize_time(datetime.fromisoformat(call.query["startDateTime"]), UTC)
        end = localize_time(datetime.fromisoformat(call.query["endDateTime"]), UTC)
    except (KeyError, ValueError) as error:
        raise build_error(400, "ErrorInvalidParameter", f"Invalid window: {error}") from error
    if not start <= end <= start + MAX_WINDOW:
        raise build_error(400, message=f"The window must span 0 to {MAX_WINDOW.days} days")
    return start, end


def _build_page(
    call: Call, items: Sequence[ItemT], render_item: Callable[[Call, ItemT], JsonObject]
) -> Response:
    size = int(call.query.get("$top", DEFAULT_PAGE_SIZE))
    if not 1 <= size <= MAX_PAGE_SIZE:
        raise build_error(400, "ErrorInvalidUrlQuery", f"$top={size} is out of range")
    index = int(call.query.get("$skiptoken", 0))
    page, has_next_page = select_page(items, call.account, requested_size=size, page_index=index)
    resource: JsonObject = {"value": [render_item(call, item) for item in page]}
    if has_next_page:
        next_url = call.request.url.include_query_params(**{"$skiptoken": index + 1})
        resource["@odata.nextLink"] = str(next_url)
    return JSONResponse(resource)


EVENTS_PATH = "/{calendar_id}/events"
GRAPH_API = CalendarApi(
    provider="microsoft",
    prefix="/microsoft/v1.0/me/calendars",
    build_error=build_error,
    max_concurrent_requests=4,
    routes=(
        ("GET", "", list_calendars),
        ("GET", "/{calendar_id}", get_calendar),
        ("GET", "/{calendar_id}/calendarView", list_calendar_view),
        ("GET", EVENTS_PATH, list_events),
        ("POST", EVENTS_PATH, create_event),
        ("GET", EVENTS_PATH + "/{event_id}", get_event),
        ("PATCH", EVENTS_PATH + "/{event_id}", patch_event),
        ("DELETE", EVENTS_PATH + "/{event_id}.{original_date}", delete_occurrence),
        ("DELETE", EVENTS_PATH + "/{event_id}", delete_event),
        ("GET", EVENTS_PATH + "/{event_id}/instances", list_instances),
    ),
)
