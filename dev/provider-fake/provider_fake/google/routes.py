"""The routes of Google Calendar v3 that Daycatch uses."""

from collections.abc import Callable, Sequence
from datetime import UTC, datetime, timedelta

from fastapi.responses import JSONResponse, Response

from provider_fake.calendar_api import CalendarApi, Call, ItemT, JsonObject, select_page
from provider_fake.events import Event, localize_time
from provider_fake.google import responses
from provider_fake.google.errors import build_error
from provider_fake.google.fields import select_fields
from provider_fake.google.requests import merge_patch, parse_event
from provider_fake.oauth.tokens import GOOGLE_CALENDAR_LIST_SCOPE, GOOGLE_EVENTS_SCOPE
from provider_fake.store import Calendar

# The default and the maximum of `maxResults`.
CALENDAR_PAGE_SIZES = (100, 250)
EVENT_PAGE_SIZES = (250, 2500)
UNBOUNDED_WINDOW = timedelta(days=730)


def list_calendars(call: Call) -> Response:
    _require_scope(call, GOOGLE_CALENDAR_LIST_SCOPE)
    return _build_page(
        call,
        call.store.list_calendars(call.account),
        lambda calendar: responses.render_calendar(calendar, call.account),
        CALENDAR_PAGE_SIZES,
    )


def get_calendar(call: Call) -> Response:
    calendar = _get_calendar(call, GOOGLE_CALENDAR_LIST_SCOPE)
    return _build_response(call, responses.render_calendar(calendar, call.account))


def list_events(call: Call) -> Response:
    calendar = _get_calendar(call)
    window = _parse_window(call)
    if call.query.get("singleEvents") == "true":
        return _build_page(
            call,
            calendar.list_occurrences(*window),
            lambda occurrence: responses.render_occurrence(occurrence, calendar, call.account),
        )
    events = [event for event in calendar.list_events() if event.list_occurrences(*window)]
    return _build_page(
        call, events, lambda event: responses.render_event(event, calendar, call.account)
    )


def list_instances(call: Call) -> Response:
    calendar = _get_calendar(call)
    return _build_page(
        call,
        _get_event(call, calendar).list_occurrences(*_parse_window(call)),
        lambda occurrence: responses.render_occurrence(occurrence, calendar, call.account),
    )


def get_event(call: Call) -> Response:
    calendar = _get_calendar(call)
    event = _get_event(call, calendar)
    return _build_response(call, responses.render_event(event, calendar, call.account))


def insert_event(call: Call) -> Response:
    calendar = _get_writable_calendar(call)
    event = parse_event(call.body, calendar)
    if event.id in calendar.events:
        raise build_error(409)
    calendar.events[event.id] = event
    return _build_response(call, responses.render_event(event, calendar, call.account))


def patch_event(call: Call) -> Response:
    calendar = _get_writable_calendar(call)
    stored_event = _get_event(call, calendar)
    if stored_event.is_deleted:
        raise build_error(403)
    resource = responses.render_event(stored_event, calendar, call.account)
    event = parse_event(merge_patch(resource, call.body), calendar)
    # The strictest reading: writing the times of a series, even unchanged, resets its exceptions.
    if call.body.keys().isdisjoint({"start", "end"}):
        event.exceptions = stored_event.exceptions
    calendar.events[event.id] = event
    return _build_response(call, responses.render_event(event, calendar, call.account))


def delete_event(call: Call) -> Response:
    event = _get_event(call, _get_writable_calendar(call))
    if event.is_deleted:
        raise build_error(410)
    event.is_deleted = True
    return Response(status_code=204)


def delete_instance(call: Call) -> Response:
    event = _get_event(call, _get_writable_calendar(call))
    original_start = datetime.fromisoformat(call.request.path_params["original_start"])
    original_date = localize_time(original_start, event.start.tzinfo).date()
    if event.find_occurrence(original_date) is None:
        raise build_error(410 if original_date in event.exceptions else 404)
    event.exceptions[original_date] = None
    return Response(status_code=204)


def _require_scope(call: Call, scope: str) -> None:
    if scope not in call.scopes:
        raise build_error(403, "insufficientPermissions")


def _get_calendar(call: Call, scope: str = GOOGLE_EVENTS_SCOPE) -> Calendar:
    _require_scope(call, scope)
    calendar = call.store.find_calendar(call.account, call.request.path_params["calendar_id"])
    if calendar is None:
        raise build_error(404)
    return calendar


def _get_writable_calendar(call: Call) -> Calendar:
    calendar = _get_calendar(call)
    if not call.account.can_write(calendar):
        raise build_error(403, "requiredAccessLevel")
    return calendar


def _get_event(call: Call, calendar: Calendar) -> Event:
    event = calendar.events.get(call.request.path_params["event_id"])
    if event is None or call.account.roles_by_calendar_id[calendar.id] == "freeBusyReader":
        raise build_error(404)
    return event


def _parse_window(call: Call) -> tuple[datetime, datetime]:
    now = datetime.now(UTC)
    time_min = _parse_bound(call, "timeMin", now - UNBOUNDED_WINDOW)
    time_max = _parse_bound(call, "timeMax", now + UNBOUNDED_WINDOW)
    if time_max <= time_min:
        raise build_error(400, "timeRangeEmpty")
    return time_min, time_max


def _parse_bound(call: Call, name: str, default: datetime) -> datetime:
    if name not in call.query:
        return default
    try:
        return datetime.strptime(call.query[name], "%Y-%m-%dT%H:%M:%S%z")
    except ValueError as error:
        raise build_error(400, "badRequest", f"{name} needs a time and an offset") from error


def _build_page(
    call: Call,
    items: Sequence[ItemT],
    render_item: Callable[[ItemT], JsonObject],
    page_sizes: tuple[int, int] = EVENT_PAGE_SIZES,
) -> Response:
    default_size, max_size = page_sizes
    size = min(int(call.query.get("maxResults", default_size)), max_size)
    index = int(call.query.get("pageToken", 0))
    page, has_next_page = select_page(items, call.account, requested_size=size, page_index=index)
    resource: JsonObject = {"items": [render_item(item) for item in page]}
    if has_next_page:
        resource["nextPageToken"] = str(index + 1)
    return _build_response(call, resource)


def _build_response(call: Call, resource: JsonObject) -> Response:
    return JSONResponse(select_fields(resource, call.query.get("fields", "")))


EVENTS_PATH = "/calendars/{calendar_id}/events"
GOOGLE_API = CalendarApi(
    provider="google",
    prefix="/google/calendar/v3",
    build_error=build_error,
    routes=(
        ("GET", "/users/me/calendarList", list_calendars),
        ("GET", "/users/me/calendarList/{calendar_id}", get_calendar),
        ("GET", EVENTS_PATH, list_events),
        ("POST", EVENTS_PATH, insert_event),
        ("GET", EVENTS_PATH + "/{event_id}", get_event),
        ("PATCH", EVENTS_PATH + "/{event_id}", patch_event),
        ("DELETE", EVENTS_PATH + "/{event_id}_{original_start}", delete_instance),
        ("DELETE", EVENTS_PATH + "/{event_id}", delete_event),
        ("GET", EVENTS_PATH + "/{event_id}/instances", list_instances),
    ),
)
