import pytest

from daycatch.extraction.nodes import (
    Repeat,
)
from tests.extraction.helpers import list_schedules, parse_nodes


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Tuesdays", "Mar 2 weekly"),
        ("every Tue", "Mar 2 weekly"),
        ("weekly on Tuesday", "Mar 2 weekly"),
        ("every other Tuesday", "Mar 2 weekly interval 2"),
        ("fortnightly from March 9", "Mar 9 weekly interval 2"),
        ("every 6 weeks starting March 9", "Mar 9 weekly interval 6"),
        ("Mon-Fri 5pm", "Mar 1 17:00-18:00 weekly MO,TU,WE,TH,FR"),
        ("daily at 5pm", "Mar 1 17:00-18:00 daily"),
        ("on the 15th of every month", "Mar 15 monthly"),
        ("the 2nd Tuesday of each month", "Mar 9 monthly ordinal 2"),
        ("last Friday of the month", "Mar 26 monthly ordinal -1"),
        ("Oct 9 every year", "Oct 9 yearly"),
    ],
)
def test_recurrence_phrase_sets_rule(phrase, expected):
    assert list_schedules(f"Swim {phrase}") == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Swim every Tue and Thu", ["Mar 2 weekly", "Mar 4 weekly"]),
        ("Swim 1st and 3rd Friday", ["Mar 5 monthly ordinal 1", "Mar 19 monthly ordinal 3"]),
    ],
)
def test_each_named_weekday_is_one_series(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "last Friday",
        "every March 5",
        "every 6 hours",
        "Tue and Thu",
    ],
)
def test_single_day_is_not_recurrence(text):
    assert parse_nodes(text, Repeat) == []


def test_frequency_before_noun_announces_one_date():
    text = """
        Our monthly meeting is March 9 at 7pm
    """

    assert list_schedules(text) == ["Mar 9 19:00-20:00"]
