from datetime import date

import pytest

from daycatch.readers.errors import ReaderErrorCode
from tests.readers.icalendar.calendars import build_event, read_events
from tests.readers.support import expect_reader_error, format_first_spans, format_occurrences

START = "DTSTART;TZID=America/Chicago:20270303T160000"
THREE_WEEKS_RULE = "RRULE:FREQ=WEEKLY;COUNT=3"
SERIES = build_event("UID:swim", START, THREE_WEEKS_RULE)
SECOND_OCCURRENCE_ID = "RECURRENCE-ID:20270310T220000Z"
MARCH_3, MARCH_10, MARCH_17 = (f"2027-03-{day:02} 16:00-17:00" for day in (3, 10, 17))


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=WEEKLY;COUNT=3",
        "FREQ=WEEKLY;BYDAY=WE;UNTIL=20270317T210000Z",
        "FREQ=WEEKLY;UNTIL=20270317",
        "FREQ=WEEKLY;WKST=SU;UNTIL=20270324T155959",
        "freq=weekly; count=3;",
    ],
)
def test_supported_rule_is_one_series(rule):
    [event] = read_events(build_event(START, f"RRULE:{rule}"))

    assert format_occurrences(event) == [MARCH_3, MARCH_10, MARCH_17]


def test_series_that_began_earlier_starts_at_next_occurrence():
    [event] = read_events(build_event("DTSTART:20261230T160000", "RRULE:FREQ=WEEKLY;COUNT=4"))

    assert format_occurrences(event) == ["2027-01-13 16:00-17:00", "2027-01-20 16:00-17:00"]


def test_all_day_series_keeps_its_dates():
    [event] = read_events(build_event("DTSTART;VALUE=DATE:19850305", "RRULE:FREQ=YEARLY"))

    assert format_occurrences(event, 2) == ["2027-03-05/2027-03-06", "2028-03-05/2028-03-06"]


def test_finished_series_gives_no_event():
    assert read_events(build_event("DTSTART:20260303T160000", THREE_WEEKS_RULE)) == ()


@pytest.mark.parametrize(
    "exclusion",
    [
        "EXDATE;TZID=America/Chicago:20270310T160000",
        "EXDATE:20270310T220000Z,20270407T210000Z",
        "EXDATE;VALUE=DATE:20270310",
        "EXDATE:20270310T000000",
    ],
)
def test_exdate_is_excluded_from_series(exclusion):
    [event] = read_events(build_event(START, THREE_WEEKS_RULE, exclusion))

    assert format_occurrences(event) == [MARCH_3, MARCH_17]


@pytest.mark.parametrize(
    ("lines", "expected_spans"),
    [
        ([START, "RRULE:FREQ=MONTHLY;BYDAY=1WE,3WE;COUNT=2"], [MARCH_3, MARCH_17]),
        ([START, "RRULE:FREQ=HOURLY;INTERVAL=4;COUNT=2"], [MARCH_3, "2027-03-03 20:00-21:00"]),
        ([START, "RRULE:FREQ=WEEKLY;BYDAY=FR;UNTIL=20270306"], [MARCH_3, "2027-03-05 16:00-17:00"]),
        ([START, "RDATE;TZID=America/Chicago:20270317T160000"], [MARCH_3, MARCH_17]),
        ([START, "RDATE;VALUE=PERIOD:20270304T150000Z/PT2H"], [MARCH_3, "2027-03-04 09:00-11:00"]),
        (
            [START, "RRULE:FREQ=WEEKLY;COUNT=2", "RDATE;VALUE=DATE:20270317"],
            [MARCH_3, MARCH_10, MARCH_17],
        ),
        (
            ["DTSTART:20270131", "RRULE:FREQ=MONTHLY;COUNT=2"],
            ["2027-01-31/2027-02-01", "2027-03-31/2027-04-01"],
        ),
    ],
)
def test_unsupported_recurrence_becomes_single_events(lines, expected_spans):
    events = read_events(build_event(*lines))

    assert [format_occurrences(event) for event in events] == [[span] for span in expected_spans]


def test_moved_occurrence_leaves_series():
    override = build_event("UID:swim", SECOND_OCCURRENCE_ID, "DTSTART:20270311T170000")

    series, moved_event = read_events(override, SERIES)

    assert format_occurrences(series) == [MARCH_3, MARCH_17]
    assert format_occurrences(moved_event) == ["2027-03-11 17:00-18:00"]
    assert moved_event.occurrence_date == date(2027, 3, 10)


def test_cancelled_occurrence_leaves_series():
    override = build_event(
        "UID:swim", SECOND_OCCURRENCE_ID, "DTSTART:20270310T160000", "STATUS:CANCELLED"
    )

    series, cancelled_event = read_events(SERIES, override)

    assert format_occurrences(series) == [MARCH_3, MARCH_17]
    assert (series.is_cancelled, cancelled_event.is_cancelled) == (False, True)


def test_update_without_series_names_original_local_date():
    update = build_event("UID:swim", "RECURRENCE-ID:20270311T010000Z", "DTSTART:20270313T010000Z")

    [event] = read_events(update)

    assert (event.uid, event.occurrence_date) == ("swim", date(2027, 3, 10))


def test_this_and_future_override_moves_later_occurrences():
    override = build_event(
        "UID:swim", "RECURRENCE-ID;RANGE=THISANDFUTURE:20270310T220000Z", "DTSTART:20270311T170000"
    )

    events = read_events(SERIES, override)

    assert format_first_spans(events) == [
        MARCH_3,
        "2027-03-11 17:00-18:00",
        "2027-03-18 17:00-18:00",
    ]


@pytest.mark.parametrize(
    "rule",
    [
        "FREQ=SOMETIMES",
        "FREQ=DAILY;INTERVAL=0",
        "FREQ=SECONDLY",
        "FREQ=SECONDLY;BYSETPOS=2",
    ],
)
def test_rejects_rule_that_cannot_be_expanded(rule):
    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_events(build_event(START, f"RRULE:{rule}"))
