import pytest

from tests.extraction.helpers import list_events, list_schedules


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("tmrw", "Mar 2"),
        ("Friday", "Mar 5"),
        ("this coming Friday", "Mar 5"),
        ("next Tuesday", "Mar 9"),
        ("Tuesday next week", "Mar 9"),
        ("next week on Tuesday", "Mar 9"),
        ("this weekend", "Mar 6 - Mar 7"),
        ("by the end of the month", "Mar 31"),
        ("on the 5th of next month", "Apr 5"),
        ("next month on the 20th", "Apr 20"),
        ("in May on the 20th", "May 20"),
        ("first Monday of next month", "Apr 5"),
        ("March 3 next year", "Mar 3 2028"),
        ("not this Friday but next", "Mar 12"),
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
