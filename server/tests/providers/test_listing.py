import re
from datetime import date, timedelta

import pytest

from daycatch.core.schedule import Span
from daycatch.providers.errors import CalendarAccessError
from daycatch.providers.protocol import ProviderCalendar, ProviderOccurrence
from provider_fake.schemas import NewCalendar
from tests.providers.support import build_span


def test_primary_calendar_is_listed_with_its_name_and_color(connect_account, provider_name):
    calendars = [NewCalendar(name="Family", color="#B79CFF")]
    connection = connect_account(provider_name, calendars=calendars)

    assert connection.adapter.list_calendars() == [
        ProviderCalendar(
            connection.calendar_id,
            "Family",
            "#b79cff",
            writable=True,
            is_primary=True,
            is_owned=True,
        )
    ]


def test_calendar_without_color_gets_one(connection):
    [calendar] = connection.adapter.list_calendars()

    assert re.fullmatch(r"#[0-9a-f]{6}", calendar.color)


@pytest.mark.parametrize(
    ("access_role", "expected_writable"),
    [
        ("owner", True),
        ("writer", True),
        ("writerWithoutPrivateAccess", True),
        ("reader", False),
        ("freeBusyReader", False),
    ],
)
def test_access_role_decides_writability(connection, control, access_role, expected_writable):
    control.add_calendar(connection.account_id, "School", access_role=access_role)

    _, calendar = connection.adapter.list_calendars()

    assert calendar.writable is expected_writable


def test_shared_calendar_is_not_owned(connection, control, provider_name):
    owner = control.create_account(provider_name)
    control.share_calendar(owner.primary_calendar_id, connection.account_id)

    _, calendar = connection.adapter.list_calendars()

    assert (calendar.is_owned, calendar.is_primary) == (False, False)


def test_calendar_list_continues_past_an_empty_page(connect_account, provider_name):
    connection = connect_account(provider_name, calendars=list("ABCDE"), page_size=2)

    assert [calendar.name for calendar in connection.adapter.list_calendars()] == list("ABCDE")


def test_occurrence_list_continues_past_an_empty_page(connect_account, provider_name):
    connection = connect_account(provider_name, page_size=3)
    connection.add_stored_event(rrule="FREQ=DAILY;COUNT=10")

    days = [occurrence.span.start.day for occurrence in connection.list_occurrences()]

    assert days == list(range(2, 12))


def test_event_is_listed_with_title_time_and_location(connection):
    event_id = connection.add_stored_event("2027-03-05T15:00", "Réunion 📈", location="Room 4B")

    assert connection.list_occurrences() == [
        ProviderOccurrence(event_id, "Réunion 📈", build_span("2027-03-05T15:00"), "Room 4B")
    ]


def test_calendar_id_with_reserved_characters_is_encoded(google, control):
    calendar_id = control.add_calendar(google.account_id, "Holidays", access_role="reader")
    control.add_event(calendar_id, title="St. Patrick’s Day", start="2027-03-17")

    occurrences = google.adapter.list_occurrences(calendar_id, build_span("2027-03-17"))

    assert "#" in calendar_id
    assert [occurrence.title for occurrence in occurrences] == ["St. Patrick’s Day"]


def test_occurrences_carry_the_series_id(connection):
    event_id = connection.add_stored_event(rrule="FREQ=WEEKLY;COUNT=2")

    assert [occurrence.event_id for occurrence in connection.list_occurrences()] == [event_id] * 2


@pytest.mark.parametrize("flag", ["is_cancelled", "is_declined"])
def test_cancelled_or_declined_event_is_omitted(connection, flag):
    connection.add_stored_event(**{flag: True})

    assert connection.list_occurrences() == []


def test_free_event_is_not_busy(connection):
    connection.add_stored_event(availability="free")

    assert [occurrence.is_busy for occurrence in connection.list_occurrences()] == [False]


@pytest.mark.parametrize(
    ("availability", "expected_busy"),
    [("tentative", True), ("oof", True), ("unknown", True), ("workingElsewhere", False)],
)
def test_outlook_show_as_decides_availability(outlook, availability, expected_busy):
    outlook.add_stored_event(availability=availability)

    assert [occurrence.is_busy for occurrence in outlook.list_occurrences()] == [expected_busy]


@pytest.mark.parametrize(
    ("event_type", "expected_busy_flags"),
    [("workingLocation", []), ("birthday", [False]), ("focusTime", [True]), ("futureType", [True])],
)
def test_google_event_type_decides_availability(google, event_type, expected_busy_flags):
    google.add_stored_event(event_type=event_type)

    assert [occurrence.is_busy for occurrence in google.list_occurrences()] == expected_busy_flags


def test_private_event_without_title_is_listed(connection):
    connection.add_stored_event(title=None, is_private=True)

    [occurrence] = connection.list_occurrences()

    assert (occurrence.title, occurrence.is_private) == (None, True)


def test_zero_length_event_stays_zero_length(connection):
    connection.add_stored_event("2027-03-02T17:00", end="2027-03-02T17:00")

    [occurrence] = connection.list_occurrences()

    assert occurrence.span.duration == timedelta(0)


def test_events_that_only_touch_the_window_are_omitted(connection):
    for hour in (14, 15, 16):
        connection.add_stored_event(f"2027-03-05T{hour}:00", f"At {hour}")

    occurrences = connection.list_occurrences(build_span("2027-03-05T15:00"))

    assert [occurrence.title for occurrence in occurrences] == ["At 15"]


@pytest.mark.parametrize(
    ("time_zone", "window_start"),
    [("Pacific/Auckland", "2027-03-05T22:00"), ("Pacific/Honolulu", "2027-03-05T01:00")],
)
def test_all_day_event_is_found_in_any_hour_of_its_utc_date(
    connect_account, provider_name, time_zone, window_start
):
    connection = connect_account(provider_name, time_zone=time_zone)
    connection.add_stored_event("2027-03-05")

    occurrences = connection.list_occurrences(build_span(window_start, "UTC"))

    assert [occurrence.span for occurrence in occurrences] == [build_span("2027-03-05")]


def test_multi_day_event_keeps_its_exclusive_end(connection):
    connection.add_stored_event("2027-03-13", end="2027-03-16")

    [occurrence] = connection.list_occurrences()

    assert occurrence.span == Span.from_dates(date(2027, 3, 13), date(2027, 3, 16))


def test_removed_calendar_is_an_error_and_not_an_empty_list(connection, control):
    control.delete_calendar(connection.calendar_id)

    with pytest.raises(CalendarAccessError):
        connection.list_occurrences()
