from datetime import UTC, datetime

import pytest

from daycatch.core.schedule import Schedule, Span
from daycatch.providers.errors import CalendarAccessError, EventDeletedError
from daycatch.providers.protocol import EventContent
from tests.providers.support import FOUR_WEEKS, KEY, NEW_YORK, build_content


def test_created_event_holds_its_details(connection):
    connection.create_event(build_content(title="Zoë’s 🏊", location="Pool", notes="Cap\nTowel"))

    [event] = connection.list_stored_events()

    assert (event.title, event.location, event.notes) == ("Zoë’s 🏊", "Pool", "Cap\nTowel")


def test_created_event_is_listed_with_its_idempotency_key(connection):
    event_id = connection.create_event(build_content())

    [occurrence] = connection.list_occurrences()

    assert (occurrence.event_id, occurrence.idempotency_key) == (event_id, KEY)


def test_event_can_be_private_and_free(connection):
    connection.create_event(build_content(is_private=True, is_busy=False))

    [event] = connection.list_stored_events()

    assert (event.is_private, event.availability) == (True, "free")


@pytest.mark.parametrize(
    "time_zone", ["America/Toronto", "Asia/Kathmandu", "UTC", "EST5EDT", "Antarctica/Troll"]
)
def test_timed_event_keeps_its_instants_in_any_time_zone(connection, time_zone):
    content = build_content(time_zone=time_zone)

    connection.create_event(content)

    assert [item.span for item in connection.list_occurrences()] == [content.schedule.span]


def test_event_in_the_repeated_hour_at_the_end_of_dst_keeps_its_instants(connection):
    span = Span(datetime(2027, 11, 7, 5, 30, tzinfo=UTC), datetime(2027, 11, 7, 6, 15, tzinfo=UTC))

    connection.create_event(EventContent("Night feed", Schedule(span, NEW_YORK)))

    assert [occurrence.span for occurrence in connection.list_occurrences(span)] == [span]


@pytest.mark.parametrize("time_zone", ["Pacific/Auckland", "America/Los_Angeles"])
def test_all_day_event_keeps_its_date_east_and_west_of_utc(connection, time_zone):
    content = build_content("2027-03-05", time_zone=time_zone)

    connection.create_event(content)

    assert connection.list_stored_starts() == ["2027-03-05"]
    assert [item.span for item in connection.list_occurrences()] == [content.schedule.span]


@pytest.mark.parametrize(
    ("reminder_minutes", "expected_minutes"),
    [(None, None), ((), []), ((0,), [0]), ((1440, 30, 30), [30, 1440])],
)
def test_google_keeps_every_reminder(google, reminder_minutes, expected_minutes):
    google.create_event(build_content(reminder_minutes=reminder_minutes))

    assert google.list_stored_events()[0].reminder_minutes == expected_minutes


@pytest.mark.parametrize(
    ("reminder_minutes", "expected_minutes"),
    [(None, [15]), ((), []), ((0,), [0]), ((1440, 30), [30])],
)
def test_outlook_keeps_the_smallest_reminder_offset(outlook, reminder_minutes, expected_minutes):
    outlook.create_event(build_content(reminder_minutes=reminder_minutes))

    assert outlook.list_stored_events()[0].reminder_minutes == expected_minutes


def test_google_notes_are_escaped(google):
    google.create_event(build_content(notes="Ages <5 & <b>up</b>"))

    assert google.list_stored_events()[0].notes == "Ages &lt;5 &amp; &lt;b&gt;up&lt;/b&gt;"


def test_google_notes_are_truncated_between_entities(google):
    google.create_event(build_content(notes="&" * 2000))

    assert google.list_stored_events()[0].notes == "&amp;" * 1638


def test_read_only_calendar_refuses_an_event(connection, control):
    control.share_calendar(connection.calendar_id, connection.account_id, "reader")

    with pytest.raises(CalendarAccessError):
        connection.create_event(build_content())


def test_update_clears_details_that_the_content_lacks(connection):
    event_id = connection.create_event(
        build_content(location="Pool", notes="Towel", reminder_minutes=(30,))
    )

    connection.update_event(event_id, build_content(title="Busy", reminder_minutes=()))

    [event] = connection.list_stored_events()
    assert (event.title, event.location, event.notes) == ("Busy", None, None)
    assert event.reminder_minutes == []


@pytest.mark.parametrize(
    ("old_start", "new_start"),
    [
        ("2027-03-02T17:00", "2027-03-03T18:00"),
        ("2027-03-02T17:00", "2027-03-03"),
        ("2027-03-02", "2027-03-03T18:00"),
    ],
)
def test_update_moves_the_event(connection, old_start, new_start):
    event_id = connection.create_event(build_content(old_start))

    connection.update_event(event_id, build_content(new_start))

    assert connection.list_stored_starts() == [new_start]


def test_update_keeps_the_idempotency_key(connection):
    event_id = connection.create_event(build_content())

    connection.update_event(event_id, build_content(title="Swim gala"))

    assert [occurrence.idempotency_key for occurrence in connection.list_occurrences()] == [KEY]


def test_update_does_not_restore_a_deleted_event(connection, control):
    event_id = connection.create_event(build_content())
    control.delete_event(connection.calendar_id, event_id)

    with pytest.raises(EventDeletedError):
        connection.update_event(event_id, build_content())
    assert connection.list_stored_events() == []


def test_update_tells_a_removed_calendar_from_a_deleted_event(connection, control):
    event_id = connection.create_event(build_content())
    control.delete_calendar(connection.calendar_id)

    with pytest.raises(CalendarAccessError):
        connection.update_event(event_id, build_content())


def test_delete_removes_the_series_and_nothing_else(connection):
    other_id = connection.add_stored_event()
    event_id = connection.create_event(build_content(recurrence=FOUR_WEEKS))

    connection.adapter.delete_event(connection.calendar_id, event_id)

    assert [event.id for event in connection.list_stored_events()] == [other_id]


def test_delete_accepts_an_event_that_is_already_deleted(connection):
    event_id = connection.create_event(build_content())
    connection.adapter.delete_event(connection.calendar_id, event_id)

    connection.adapter.delete_event(connection.calendar_id, event_id)

    assert connection.list_requests()[-1].status in (404, 410)


def test_outlook_refusal_to_delete_again_is_accepted(outlook, control):
    event_id = outlook.create_event(build_content())
    control.delete_event(outlook.calendar_id, event_id)
    outlook.add_fault(method="DELETE", status=403, code="ErrorCannotDeleteObject")

    outlook.adapter.delete_event(outlook.calendar_id, event_id)

    assert [request.status for request in outlook.list_requests()] == [201, 403, 200]


def test_outlook_refusal_to_delete_from_a_read_only_calendar_is_an_error(outlook, control):
    event_id = outlook.create_event(build_content())
    control.share_calendar(outlook.calendar_id, outlook.account_id, "reader")
    outlook.add_fault(method="DELETE", status=403, code="ErrorCannotDeleteObject")

    with pytest.raises(CalendarAccessError):
        outlook.adapter.delete_event(outlook.calendar_id, event_id)


def test_update_leaves_the_fields_that_it_does_not_name(connection):
    event_id = connection.create_event(
        build_content(notes="Towel", reminder_minutes=(30,), is_private=True)
    )

    connection.update_event(event_id, build_content("2027-03-03T18:00"), field_names=["schedule"])

    [event] = connection.list_stored_events()
    assert (event.notes, event.reminder_minutes, event.is_private) == ("Towel", [30], True)
