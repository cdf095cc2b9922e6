from datetime import date
from zoneinfo import ZoneInfo

import pytest

from daycatch.core.recurrence import Frequency, Recurrence, Weekday
from daycatch.core.schedule import Span
from daycatch.providers.errors import ProviderUnavailableError, RequestRejectedError
from tests.providers.support import FOUR_WEEKS, KEY, build_content

# The start, the rule, and the dates on which the provider must show the series.
SERIES_CASES = [
    ("2027-03-02", Recurrence(Frequency.DAILY, 3, count=3), "2027-03-02 2027-03-05 2027-03-08"),
    (
        "2027-03-02",
        Recurrence(Frequency.WEEKLY, 2, (Weekday.TUESDAY, Weekday.SUNDAY), count=4),
        "2027-03-02 2027-03-07 2027-03-16 2027-03-21",
    ),
    (
        "2027-03-15",
        Recurrence(Frequency.MONTHLY, until=date(2027, 5, 15)),
        "2027-03-15 2027-04-15 2027-05-15",
    ),
    ("2027-03-10", Recurrence(Frequency.MONTHLY, week_ordinal=2, count=2), "2027-03-10 2027-04-14"),
    (
        "2027-03-31",
        Recurrence(Frequency.MONTHLY, week_ordinal=-1, count=2),
        "2027-03-31 2027-04-28",
    ),
    ("2027-03-15", Recurrence(Frequency.YEARLY, count=2), "2027-03-15 2028-03-15"),
    ("2027-03-01", Recurrence(Frequency.YEARLY, week_ordinal=1, count=2), "2027-03-01 2028-03-06"),
]
timed_and_all_day = pytest.mark.parametrize("time", ["T17:00", ""], ids=["timed", "all_day"])


def list_stored_days(connection):
    return [int(start[8:10]) for start in connection.list_stored_starts()]


@timed_and_all_day
@pytest.mark.parametrize(("start", "recurrence", "expected_dates"), SERIES_CASES)
def test_series_has_the_dates_of_its_rule(connection, time, start, recurrence, expected_dates):
    connection.create_event(build_content(start + time, recurrence))

    assert connection.list_stored_starts() == [day + time for day in expected_dates.split()]


@timed_and_all_day
@pytest.mark.parametrize(("start", "recurrence"), [case[:2] for case in SERIES_CASES])
def test_series_is_read_back_with_the_same_schedule(connection, time, start, recurrence):
    content = build_content(start + time, recurrence, time_zone="Europe/Madrid")
    event_id = connection.create_event(content)

    assert connection.read_event(event_id, time_zone="Europe/Madrid").schedule == content.schedule


@pytest.mark.parametrize("time_zone", ["America/Los_Angeles", "Europe/Madrid", "Australia/Sydney"])
def test_weekly_series_stays_at_17_00_across_dst_and_includes_its_last_day(connection, time_zone):
    recurrence = Recurrence(Frequency.WEEKLY, until=date(2027, 4, 6))

    connection.create_event(build_content("2027-03-09T17:00", recurrence, time_zone=time_zone))

    occurrences = connection.list_occurrences(Span.from_dates(date(2027, 3, 1), date(2027, 6, 1)))
    starts = [occurrence.span.start.astimezone(ZoneInfo(time_zone)) for occurrence in occurrences]
    assert [f"{start:%m-%d %H:%M}" for start in starts] == [
        f"{day} 17:00" for day in ("03-09", "03-16", "03-23", "03-30", "04-06")
    ]
    assert starts[0].utcoffset() != starts[-1].utcoffset()


@pytest.mark.parametrize("time_zone", ["Pacific/Auckland", "America/Los_Angeles"])
@pytest.mark.parametrize("time", ["T00:30", "T23:30", ""])
def test_excluded_dates_have_no_occurrence(connection, time_zone, time):
    content = build_content(
        f"2027-03-12{time}",
        Recurrence(Frequency.DAILY, count=6),
        excluded_dates=["2027-03-13", "2027-03-16"],
        time_zone=time_zone,
    )

    connection.create_event(content)

    assert list_stored_days(connection) == [12, 14, 15, 17]


def test_outlook_exclusions_resume_after_a_failure(outlook):
    content = build_content(recurrence=FOUR_WEEKS, excluded_dates=["2027-03-09", "2027-03-16"])
    outlook.add_fault(kind="lost_response", method="DELETE", count=1, retry_after_seconds=30)
    with pytest.raises(ProviderUnavailableError):
        outlook.create_event(content)

    outlook.update_event(outlook.adapter.find_event_id(outlook.calendar_id, KEY), content)

    assert list_stored_days(outlook) == [2, 23]


def test_outlook_refuses_a_series_in_a_zone_that_windows_lacks(outlook):
    with pytest.raises(RequestRejectedError, match="Antarctica/Troll"):
        outlook.create_event(build_content(recurrence=FOUR_WEEKS, time_zone="Antarctica/Troll"))


@timed_and_all_day
def test_renaming_keeps_the_exceptions_that_the_user_made(connection, control, time):
    event_id = connection.create_event(build_content(f"2027-03-02{time}", FOUR_WEEKS))
    calendar_id = connection.calendar_id
    control.move_event(calendar_id, event_id, f"2027-03-10{time}", occurrence_date="2027-03-09")
    control.delete_event(calendar_id, event_id, occurrence_date="2027-03-16")

    connection.update_event(event_id, build_content(f"2027-03-02{time}", FOUR_WEEKS, title="Gala"))

    assert list_stored_days(connection) == [2, 10, 23]


def test_new_exclusion_keeps_an_occurrence_deleted_by_the_user(connection, control):
    event_id = connection.create_event(build_content(recurrence=FOUR_WEEKS))
    control.delete_event(connection.calendar_id, event_id, occurrence_date="2027-03-16")

    content = build_content(recurrence=FOUR_WEEKS, excluded_dates=["2027-03-09"])
    connection.update_event(event_id, content)

    assert list_stored_days(connection) == [2, 23]


def test_exclusion_removes_an_occurrence_that_the_user_moved(connection, control):
    event_id = connection.create_event(build_content(recurrence=FOUR_WEEKS))
    control.move_event(
        connection.calendar_id, event_id, "2027-03-13T10:00", occurrence_date="2027-03-09"
    )

    content = build_content(recurrence=FOUR_WEEKS, excluded_dates=["2027-03-09"])
    connection.update_event(event_id, content)

    assert list_stored_days(connection) == [2, 16, 23]


def test_removing_an_exclusion_restores_its_occurrence(connection):
    event_id = connection.create_event(
        build_content(recurrence=FOUR_WEEKS, excluded_dates=["2027-03-09", "2027-03-16"])
    )

    content = build_content(recurrence=FOUR_WEEKS, excluded_dates=["2027-03-16"])
    connection.update_event(event_id, content)

    assert list_stored_days(connection) == [2, 9, 23]


def test_exclusions_survive_a_change_of_time(connection):
    excluded_dates = ["2027-03-09", "2027-03-16"]
    event_id = connection.create_event(
        build_content(recurrence=FOUR_WEEKS, excluded_dates=excluded_dates)
    )

    content = build_content("2027-03-02T18:30", FOUR_WEEKS, excluded_dates=excluded_dates)
    connection.update_event(event_id, content)

    assert connection.list_stored_starts() == ["2027-03-02T18:30", "2027-03-23T18:30"]


@pytest.mark.parametrize(
    ("old_recurrence", "new_recurrence", "expected_days"),
    [(None, FOUR_WEEKS, [2, 9, 16, 23]), (FOUR_WEEKS, None, [2])],
)
def test_update_adds_or_removes_the_rule(connection, old_recurrence, new_recurrence, expected_days):
    event_id = connection.create_event(build_content(recurrence=old_recurrence))

    connection.update_event(event_id, build_content(recurrence=new_recurrence))

    assert list_stored_days(connection) == expected_days
