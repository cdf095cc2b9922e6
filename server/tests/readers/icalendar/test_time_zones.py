import pytest

from daycatch.readers.errors import ReaderErrorCode
from tests.readers.icalendar.calendars import build_event, build_zone, read_events
from tests.readers.support import expect_reader_error, format_first_spans

CUSTOM_START = "DTSTART;TZID=Customized Time Zone:20270705T150000"
EASTERN_ZONE = build_zone("Customized Time Zone", "-0500", "-0400")
PACIFIC_ZONE = build_zone("Customized Time Zone", "-0800", "-0700")


@pytest.mark.parametrize(
    "start_line",
    [
        "DTSTART:20270705T190000Z",
        "DTSTART:20270705T140000",
        "DTSTART;TZID=America/New_York:20270705T150000",
        "DTSTART;TZID=america/new_york:20270705T150000",
        'DTSTART;TZID="Eastern Standard Time":20270705T150000',
        "DTSTART;TZID=GMT Standard Time:20270705T200000",
        "DTSTART;TZID=/mozilla.org/20050126_1/Europe/London:20270705T200000",
    ],
)
def test_resolves_zone_without_definition(start_line):
    assert format_first_spans(read_events(build_event(start_line))) == ["2027-07-05 14:00-15:00"]


def test_floating_time_uses_zone_of_calendar():
    events = read_events("X-WR-TIMEZONE:America/New_York", build_event("DTSTART:20270705T150000"))

    assert format_first_spans(events) == ["2027-07-05 14:00-15:00"]


def test_start_and_end_may_have_different_zones():
    flight = build_event(
        "DTSTART;TZID=America/New_York:20270705T150000", "DTEND;TZID=America/Denver:20270705T170000"
    )

    assert format_first_spans(read_events(flight)) == ["2027-07-05 14:00-18:00"]


def test_uses_zone_that_file_defines():
    events = read_events(build_event(CUSTOM_START), EASTERN_ZONE)

    assert format_first_spans(events) == ["2027-07-05 14:00-15:00"]


def test_definition_does_not_affect_later_file():
    read_events(EASTERN_ZONE, build_event(CUSTOM_START))

    events = read_events(PACIFIC_ZONE, build_event(CUSTOM_START))

    assert format_first_spans(events) == ["2027-07-05 17:00-18:00"]


def test_series_in_defined_zone_gets_equivalent_iana_zone():
    [event] = read_events(PACIFIC_ZONE, build_event(CUSTOM_START, "RRULE:FREQ=WEEKLY"))

    assert event.schedule.time_zone == "America/Los_Angeles"


def test_rejects_unknown_zone():
    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_events(build_event(CUSTOM_START))


def test_rejects_zone_with_transition_every_second():
    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_events(EASTERN_ZONE.replace("YEARLY", "SECONDLY"), build_event(CUSTOM_START))
