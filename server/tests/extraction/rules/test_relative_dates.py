import pytest

from tests.extraction.helpers import list_events, list_schedules


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("tmrw", "Mar 2"),
        ("the day after tomorrow", "Mar 3"),
        ("Friday", "Mar 5"),
        ("this coming Friday", "Mar 5"),
        ("next Tuesday", "Mar 9"),
        ("Tuesday next week", "Mar 9"),
        ("next week on Tuesday", "Mar 9"),
        ("Tuesday week", "Mar 9"),
        ("a week from Thursday", "Mar 11"),
        ("in 3 weeks", "Mar 22"),
        ("in 2 hours", "Mar 1 11:00-12:00"),
        ("this weekend", "Mar 6 - Mar 7"),
        ("by the end of the month", "Mar 31"),
        ("on the 5th of next month", "Apr 5"),
    ],
)
def test_relative_date_counts_from_capture(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "Dentist yesterday at 3pm",
        "Dentist last Friday at 3pm",
        "Dentist Tuesday last week",
    ],
)
def test_past_relative_date_gives_no_event(text):
    assert list_events(text) == []
