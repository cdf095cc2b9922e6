"""The adapter tests prove something only if the fake refuses what the providers refuse."""

from concurrent.futures import ThreadPoolExecutor
from urllib.parse import quote

import httpx2
import pytest

GOOGLE_EVENT = {
    "start": {"dateTime": "2027-03-02T17:00:00", "timeZone": "America/New_York"},
    "end": {"dateTime": "2027-03-02T18:00:00", "timeZone": "America/New_York"},
}
GRAPH_EVENT = {
    "start": {"dateTime": "2027-03-02T17:00:00", "timeZone": "Eastern Standard Time"},
    "end": {"dateTime": "2027-03-02T18:00:00", "timeZone": "Eastern Standard Time"},
}
POPUP = {"method": "popup", "minutes": 10}
CALENDAR_PATHS = {"google": "google/calendar/v3", "microsoft": "microsoft/v1.0/me"}


def post_event(connection, provider, body):
    control = connection.control
    path = f"{CALENDAR_PATHS[provider]}/calendars/{quote(connection.calendar_id)}/events"
    access_token = control.issue_tokens(connection.account_id).access_token
    headers = {"Authorization": f"Bearer {access_token}"}
    return httpx2.post(f"{control.base_url}/{path}", json=body, headers=headers, trust_env=False)


def build_graph_recurrence(start_date="2027-03-02", **pattern):
    recurrence_range = {"type": "numbered", "numberOfOccurrences": 2, "startDate": start_date}
    return {"recurrence": {"pattern": pattern, "range": recurrence_range}}


@pytest.mark.parametrize(
    "fields",
    [
        {"id": "daycatch-1"},
        {"end": {"dateTime": "2027-03-02T16:00:00-05:00"}},
        {"end": {"date": "2027-03-03"}},
        {"start": {"dateTime": "2027-03-02T17:00:00-05:00"}, "recurrence": ["RRULE:FREQ=DAILY"]},
        {"recurrence": ["DTSTART:20270302T220000Z", "RRULE:FREQ=DAILY"]},
        {"recurrence": ["RRULE:FREQ=DAILY;UNTIL=20270309T235959"]},
        {"reminders": {"useDefault": False, "overrides": [POPUP] * 6}},
        {"reminders": {"useDefault": True, "overrides": [POPUP]}},
    ],
)
def test_google_refuses_a_malformed_event(google, fields):
    assert post_event(google, "google", GOOGLE_EVENT | fields).status_code == 400


def test_google_ignores_a_date_only_exclusion_on_a_timed_series(google):
    recurrence = ["RRULE:FREQ=DAILY;COUNT=2", "EXDATE;VALUE=DATE:20270303"]

    post_event(google, "google", GOOGLE_EVENT | {"recurrence": recurrence})

    assert google.list_stored_starts() == ["2027-03-02T17:00", "2027-03-03T17:00"]


@pytest.mark.parametrize(
    "fields",
    [
        {"isAllDay": True},
        {"start": {"dateTime": "2027-03-02T17:00:00", "timeZone": "America/Toronto"}},
        build_graph_recurrence(type="daily"),
        build_graph_recurrence(type="weekly", interval=1),
        build_graph_recurrence("2027-03-03", type="daily", interval=1),
    ],
)
def test_graph_refuses_a_malformed_event(outlook, fields):
    assert post_event(outlook, "microsoft", GRAPH_EVENT | fields).status_code == 400


def test_graph_weeks_start_on_sunday_by_default(outlook):
    recurrence = build_graph_recurrence(type="weekly", interval=2, daysOfWeek=["tuesday", "sunday"])

    post_event(outlook, "microsoft", GRAPH_EVENT | recurrence)

    assert outlook.list_stored_starts() == ["2027-03-02T17:00", "2027-03-14T17:00"]


def test_graph_throttles_the_fifth_concurrent_request(outlook, control):
    access_token = control.issue_tokens(outlook.account_id).access_token
    urls = [f"{control.base_url}/microsoft/v1.0/me/calendars"] * 5
    control.set_latency(1, outlook.account_id)

    with (
        httpx2.Client(
            headers={"Authorization": f"Bearer {access_token}"}, trust_env=False
        ) as client,
        ThreadPoolExecutor(len(urls)) as executor,
    ):
        statuses = sorted(response.status_code for response in executor.map(client.get, urls))

    assert statuses == [200, 200, 200, 200, 429]
