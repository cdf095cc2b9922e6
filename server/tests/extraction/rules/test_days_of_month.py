import pytest

from daycatch.extraction.nodes import (
    DateList,
)
from tests.extraction.helpers import list_schedules, parse_nodes


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("on the 5th", "Mar 5"),
        ("the twenty third", "Mar 23"),
        ("Sat 20th", "Mar 20"),
        ("Wed 17", "Mar 17"),
        ("Friday the 2nd", "Apr 2"),
    ],
)
def test_day_without_month_is_next_such_day(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "the first game",
        "her 5th birthday",
        "came 2nd place",
        "the first 80 guests",
        "on the 2nd floor",
    ],
)
def test_rank_is_not_day(text):
    assert parse_nodes(text, DateList) == []
