import pytest

from daycatch.extraction.nodes import (
    TimeSpan,
)
from tests.extraction.helpers import extract_event, list_schedules, parse_nodes


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("3pm", "15:00"),
        ("3:30 P.M.", "15:30"),
        ("330pm", "15:30"),
        ("845a", "08:45"),
        ("10.20 am", "10:20"),
        ("4 30pm", "16:30"),
        ("07:30", "07:30"),
        ("17:00", "17:00"),
        ("16h30", "16:30"),
        ("1400 hrs", "14:00"),
        ("12 noon", "12:00"),
        ("11ish", "11:00"),
        ("4 o'clock", "16:00"),
    ],
)
def test_written_time_sets_start(phrase, expected):
    event = extract_event(f"Dentist Friday at {phrase}")

    assert f"{event.schedule.local_start:%H:%M}" == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("half past four", "16:30"),
        ("half ten", "10:30"),
        ("two thirty pm", "14:30"),
        ("nine oh five", "09:05"),
        ("quarter to one", "12:45"),
        ("twenty to four", "15:40"),
        ("ten to four", "15:50"),
        ("ten past nine", "09:10"),
        ("eight forty five in the evening", "20:45"),
    ],
)
def test_spoken_time_sets_start(phrase, expected):
    event = extract_event(f"Dentist Friday at {phrase}")

    assert f"{event.schedule.local_start:%H:%M}" == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("2pm ET", "13:00"),
        ("2pm Pacific time", "16:00"),
        ("2pm (EST)", "13:00"),
        ("15:00 UTC", "09:00"),
    ],
)
def test_named_zone_sets_instant(phrase, expected):
    event = extract_event(f"Dentist Friday at {phrase}")

    assert f"{event.schedule.local_start:%H:%M}" == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("2pm Central Park", "14:00"),
        ("2pm Pacific Dental", "14:00"),
    ],
)
def test_venue_name_is_not_zone(phrase, expected):
    event = extract_event(f"Dentist Friday at {phrase}")

    assert f"{event.schedule.local_start:%H:%M}" == expected


@pytest.mark.parametrize(
    "text",
    [
        "25:00",
        "room 7:75",
        "version 17.4.1",
        "555-0142",
        "$3.50",
    ],
)
def test_invalid_time_is_not_parsed(text):
    assert parse_nodes(text, TimeSpan) == []


@pytest.mark.parametrize(
    "phrase",
    [
        "3 : 30 pm",
        "3,30pm",
        "15h30",
        "𝟑:𝟑𝟎𝐩𝐦",
        "3️⃣:30pm",
    ],
)
def test_unusual_typing_sets_start(phrase):
    assert list_schedules(f"Dentist Friday {phrase}") == ["Mar 5 15:30-16:30"]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday 2pm UTC-5", "Mar 5 13:00-14:00"),
        ("Friday 2pm GMT+2", "Mar 5 06:00-07:00"),
        ("Friday 2pm GMT-5pm GMT", "Mar 5 08:00-11:00"),
        ("2027-03-05T16:00:00Z", "Mar 5 10:00-11:00"),
    ],
)
def test_utc_offset_sets_instant(phrase, expected):
    assert list_schedules(f"Call {phrase}") == [expected]
