import pytest

from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.readers.errors import ReaderErrorCode
from daycatch.readers.files import read_file
from daycatch.readers.icalendar.reader import MAX_CALENDAR_BYTES, NO_EVENTS_TEXT, read_icalendar
from daycatch.readers.structured_events import MAX_STRUCTURED_EVENT_COUNT
from tests.readers.icalendar.calendars import (
    build_calendar,
    build_component,
    build_event,
    read_events,
)
from tests.readers.support import CONTEXT, expect_reader_error, format_first_spans

START = "DTSTART:20270305T150000"
FAIR_CALENDAR = build_calendar(build_event(START, "SUMMARY:Fête de l’é", " cole", "LOCATION:Gym"))


@pytest.mark.parametrize(
    ("lines", "expected_span"),
    [
        ([START, "DTEND:20270305T154500"], "2027-03-05 15:00-15:45"),
        ([START, "DURATION:PT1H30M"], "2027-03-05 15:00-16:30"),
        ([START], "2027-03-05 15:00-16:00"),
        ([START, "DTEND:"], "2027-03-05 15:00-16:00"),
        ([START, "DTEND:20270305T150000"], "2027-03-05 15:00-16:00"),
        (["DTSTART:2027-03-05T15:00:00-05:00"], "2027-03-05 14:00-15:00"),
        (["DTSTART:20270314T010000", "DURATION:PT2H"], "2027-03-14 01:00-04:00"),
        (["DTSTART;VALUE=DATE:20270305"], "2027-03-05/2027-03-06"),
        (["DTSTART:20270305", "DTEND:20270305"], "2027-03-05/2027-03-06"),
        (["DTSTART;VALUE=DATE:20270305", "DTEND;VALUE=DATE:20270308"], "2027-03-05/2027-03-08"),
        (["DTSTART;VALUE=DATE:20270310", "DURATION:P1W"], "2027-03-10/2027-03-17"),
        (
            ["DTSTART;TZID=Asia/Tokyo:20270305T000000", "X-MICROSOFT-CDO-ALLDAYEVENT:TRUE"],
            "2027-03-05/2027-03-06",
        ),
    ],
)
def test_reads_start_and_end(lines, expected_span):
    assert format_first_spans(read_events(build_event(*lines))) == [expected_span]


def test_reads_text_fields():
    [event] = read_events(
        build_event(
            START,
            "UID:fair@school.example",
            r"SUMMARY:Arts &amp\; crafts",
            r"LOCATION:Gym\, Door 2\n12 Oak St",
            r"DESCRIPTION:<b>Bring</b> glue<br>Map <https://school.example/?a=1&region=2>",
        )
    )

    assert (event.uid, event.title) == ("fair@school.example", "Arts & crafts")
    assert event.location == "Gym, Door 2, 12 Oak St"
    assert event.notes == "Bring glue\nMap <https://school.example/?a=1&region=2>"


def test_unescaped_line_break_does_not_lose_event():
    [event] = read_events(build_event("DESCRIPTION:Fair", "Bring cash", "End: 5pm", START))

    assert format_first_spans([event]) == ["2027-03-05 15:00-16:00"]


def test_truncates_long_title():
    [event] = read_events(build_event(START, f"SUMMARY:{'a' * 500}"))

    assert len(event.title) == MAX_TITLE_LENGTH


def test_omits_attendees_and_organizer():
    event = build_event(
        START, "ATTENDEE:mailto:ann@mail.example", "ORGANIZER:mailto:b@mail.example"
    )

    assert "mail.example" not in repr(read_icalendar(build_calendar(event).encode(), CONTEXT))


@pytest.mark.parametrize(
    ("alarm_lines", "expected_minutes"),
    [
        (["TRIGGER:-PT15M"], (15,)),
        (["TRIGGER:-P1D"], (1440,)),
        (["TRIGGER:PT0S"], (0,)),
        (["TRIGGER;RELATED=END:-PT90M"], (30,)),
        (["TRIGGER;VALUE=DATE-TIME:20270305T190000Z"], (120,)),
        (["TRIGGER:PT10M"], ()),
        (["TRIGGER:soon"], ()),
        (["TRIGGER:-PT15M", "ACTION:NONE"], ()),
    ],
)
def test_alarm_before_start_becomes_reminder(alarm_lines, expected_minutes):
    [event] = read_events(build_event(START, build_component("VALARM", *alarm_lines)))

    assert event.reminder_minutes == expected_minutes


@pytest.mark.parametrize(
    "lines", [["METHOD:CANCEL", build_event(START)], [build_event(START, "STATUS:CANCELLED")]]
)
def test_marks_cancelled_event(lines):
    [event] = read_events(*lines)

    assert event.is_cancelled


def test_highest_sequence_replaces_earlier_revision():
    events = read_events(
        build_event("UID:a", "SEQUENCE:2", "DTSTART:20270306T100000"), build_event("UID:a", START)
    )

    assert format_first_spans(events) == ["2027-03-06 10:00-11:00"]


def test_uid_that_different_events_share_is_dropped():
    events = read_events(build_event("UID:a", START), build_event("UID:a", "DTSTART:20270306"))

    assert [event.uid for event in events] == [None, None]


def test_keeps_only_events_that_have_not_ended():
    starts = ["20270110", "20270111", "20270111T070000", "20270111T080000"]

    events = read_events(*(build_event(f"DTSTART:{start}") for start in starts))

    assert format_first_spans(events) == ["2027-01-11/2027-01-12", "2027-01-11 08:00-09:00"]


def test_says_when_no_event_is_upcoming():
    document = read_icalendar(build_calendar(build_event("DTSTART:20260305")).encode(), CONTEXT)

    assert (document.text, document.structured_events) == (NO_EVENTS_TEXT, ())


def test_keeps_earliest_events_of_large_calendar():
    events = read_events(*(build_event(f"DTSTART:{year}0305") for year in range(2400, 2026, -1)))

    assert len(events) == MAX_STRUCTURED_EVENT_COUNT
    assert events[0].schedule.span.start.year == 2027


def test_source_range_quotes_description_of_event():
    calendar = build_calendar(
        build_event("DTSTART:20270201"), build_event(START, "SUMMARY:Book fair", "LOCATION:Gym")
    )

    document = read_icalendar(calendar.encode(), CONTEXT)

    source_range = document.structured_events[1].source_range
    quote = document.text[source_range.start : source_range.end]
    assert quote == "Book fair: March 5, 2027 3:00 PM to 4:00 PM, at Gym"


@pytest.mark.parametrize(
    "data",
    [
        pytest.param(FAIR_CALENDAR.encode("utf-8-sig"), id="byte order mark"),
        pytest.param(FAIR_CALENDAR.encode("utf-16"), id="utf-16"),
        pytest.param(FAIR_CALENDAR.encode("windows-1252"), id="windows-1252"),
        pytest.param(FAIR_CALENDAR.replace("\r\n", "\n").encode(), id="lf"),
        pytest.param(FAIR_CALENDAR.replace("\r\n", "\r").encode(), id="cr"),
        pytest.param(f"\n{FAIR_CALENDAR}\n".replace("\n", "\n\n").encode(), id="blank lines"),
        pytest.param(FAIR_CALENDAR.replace("VEVENT", "vevent ").encode(), id="lowercase"),
        pytest.param(
            FAIR_CALENDAR.encode().replace(b"\xc3\xaa", b"\xc3\r\n \xaa"), id="fold in character"
        ),
    ],
)
def test_file_format_does_not_change_result(data):
    assert (
        read_file(data, CONTEXT).text == "Fête de l’école: March 5, 2027 3:00 PM to 4:00 PM, at Gym"
    )


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(FAIR_CALENDAR[:-30], id="truncated"),
        pytest.param(build_calendar(build_event("DTSTART:20271345")), id="invalid date"),
        pytest.param(build_calendar(build_event(START, "DURATION:long")), id="invalid duration"),
    ],
)
def test_rejects_malformed_calendar(text):
    with expect_reader_error(ReaderErrorCode.CORRUPT_FILE):
        read_icalendar(text.encode(), CONTEXT)


def test_rejects_oversized_calendar():
    with expect_reader_error(ReaderErrorCode.TEXT_TOO_LONG):
        read_events(build_event(START, f"DESCRIPTION:{'a' * MAX_CALENDAR_BYTES}"))
