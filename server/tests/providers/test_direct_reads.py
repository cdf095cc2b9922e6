from datetime import date

import pytest

from daycatch.core.schedule import Span
from daycatch.providers.errors import CalendarAccessError
from tests.providers.support import FOUR_WEEKS, build_content, build_span


def test_moved_event_is_read_at_its_new_time(connection, control):
    event_id = connection.create_event(build_content())
    control.move_event(connection.calendar_id, event_id, "2027-09-01T08:00")

    assert connection.read_event(event_id).schedule.span == build_span("2027-09-01T08:00")


def test_deleted_event_is_read_as_none(connection, control):
    event_id = connection.create_event(build_content())
    control.delete_event(connection.calendar_id, event_id)

    assert connection.read_event(event_id) is None


def test_event_of_a_removed_calendar_is_not_read_as_deleted(connection, control):
    event_id = connection.create_event(build_content())
    control.delete_calendar(connection.calendar_id)

    with pytest.raises(CalendarAccessError):
        connection.read_event(event_id)


def test_event_hidden_by_free_busy_access_is_not_read_as_deleted(google, control):
    event_id = google.create_event(build_content())
    control.share_calendar(google.calendar_id, google.account_id, "freeBusyReader")

    with pytest.raises(CalendarAccessError):
        google.read_event(event_id)


@pytest.mark.parametrize("status", [404, 410])
def test_error_page_of_a_gateway_is_not_read_as_deleted(connection, status):
    event_id = connection.create_event(build_content())
    connection.add_fault(kind="non_json", status=status, path_contains=event_id, count=1)

    assert connection.read_event(event_id) is not None


@pytest.mark.parametrize("time_zone", ["Pacific/Auckland", "America/Los_Angeles"])
@pytest.mark.parametrize("time", ["T08:00", "T21:00", ""])
def test_occurrences_are_indexed_by_original_local_date(connection, control, time_zone, time):
    content = build_content(f"2027-03-02{time}", FOUR_WEEKS, time_zone=time_zone)
    event_id = connection.create_event(content)
    calendar_id = connection.calendar_id
    control.move_event(calendar_id, event_id, f"2027-03-10{time}", occurrence_date="2027-03-09")
    control.delete_event(calendar_id, event_id, occurrence_date="2027-03-16")

    assert connection.read_event(event_id, time_zone=time_zone).occurrences == {
        date(2027, 3, 2): build_span(f"2027-03-02{time}", time_zone),
        date(2027, 3, 9): build_span(f"2027-03-10{time}", time_zone),
        date(2027, 3, 23): build_span(f"2027-03-23{time}", time_zone),
    }


def test_occurrence_moved_out_of_the_window_is_still_read(connection, control):
    event_id = connection.create_event(build_content(recurrence=FOUR_WEEKS))
    control.move_event(
        connection.calendar_id, event_id, "2027-04-20T17:00", occurrence_date="2027-03-23"
    )

    snapshot = connection.read_event(
        event_id, Span.from_dates(date(2027, 3, 22), date(2027, 3, 29))
    )

    assert snapshot.occurrences == {date(2027, 3, 23): build_span("2027-04-20T17:00")}


def test_unsupported_rule_gives_occurrences_without_a_schedule(connection, control):
    event_id = connection.create_event(build_content(recurrence=FOUR_WEEKS))
    rrule = "FREQ=MONTHLY;BYDAY=TU,TH;BYSETPOS=1"
    control.change_event(connection.calendar_id, event_id, rrule=rrule)

    snapshot = connection.read_event(event_id)

    assert (snapshot.schedule, list(snapshot.occurrences)) == (None, [date(2027, 3, 2)])
