import pytest

from tests.extraction.helpers import list_schedules


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("the day after tomorrow", "Mar 3"),
        ("Tuesday week", "Mar 9"),
        ("a week from Thursday", "Mar 11"),
        ("in 3 weeks", "Mar 22"),
        ("in 2 hours", "Mar 1 11:00-12:00"),
        ("Tuesday in 2 weeks", "Mar 16"),
        ("tue 4pm in 3 weeks", "Mar 23 16:00-17:00"),
        ("in three weeks time on a tuesday", "Mar 23"),
        ("two Fridays from now", "Mar 12"),
        ("the day before April 5", "Apr 4"),
        ("the day after April 5", "Apr 6"),
        ("2 weeks after April 5", "Apr 19"),
        ("Friday before April 14", "Apr 9"),
        ("the Saturday after April 10", "Apr 17"),
        ("the Friday before Memorial Day", "May 28"),
        ("the Friday before Presidents Day", "Feb 18 2028"),
    ],
)
def test_offset_counts_from_stated_date_or_capture(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday after school", "Mar 5"),
        ("Friday after 4pm", "Mar 5 16:00-17:00"),
    ],
)
def test_other_use_of_before_or_after_keeps_date(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("the Thursday before at 5:30pm", "May 13 17:30-18:30"),
        ("the previous Thursday", "May 13"),
        ("the night before at 7", "May 14 19:00-20:00"),
        ("the Monday after", "May 17"),
    ],
)
def test_offset_counts_from_previous_event(phrase, expected):
    assert list_schedules(f"The recital is May 15. Rehearsal is {phrase}.") == ["May 15", expected]


def test_offset_after_comma_does_not_move_earlier_event():
    assert list_schedules("Piano Tuesday 4pm, in 2 weeks haircut") == [
        "Mar 2 16:00-17:00",
        "Mar 15",
    ]


def test_promised_message_is_not_event():
    text = "Dentist April 5 3pm. We will text you the day before at 9am"

    assert list_schedules(text) == ["Apr 5 15:00-16:00"]
