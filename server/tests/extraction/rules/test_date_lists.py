import pytest

from tests.extraction.helpers import list_schedules


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tutor April 6, 13 and 27", ["Apr 6", "Apr 13", "Apr 27"]),
        ("Tutor 6th & 13th April", ["Apr 6", "Apr 13"]),
        ("Tutor April 20, 27; May 4", ["Apr 20", "Apr 27", "May 4"]),
        ("Tutor tue/thu", ["Mar 2", "Mar 4"]),
        ("Tutor 28 October and 11 November 2028", ["Oct 28 2028", "Nov 11 2028"]),
    ],
)
def test_each_listed_date_is_one_event(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tutor April 6, 7pm", ["Apr 6 19:00-20:00"]),
        ("Tutor April 6, 9-11", ["Apr 6 09:00-11:00"]),
    ],
)
def test_time_after_comma_is_not_listed_day(text, expected):
    assert list_schedules(text) == expected


def test_denied_weekday_does_not_start_list():
    assert list_schedules("dentist not friday, saturday 3pm") == ["Mar 6 15:00-16:00"]
