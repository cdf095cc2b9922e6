import pytest

from daycatch.extraction.nodes import (
    MonthRange,
)
from tests.extraction.helpers import list_schedules, parse_nodes


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("in April", "Apr 1 weekly until Apr 30"),
        ("April through May", "Apr 1 weekly until May 31"),
        ("starting in May", "May 6 weekly"),
        ("through April", "Mar 4 weekly until Apr 30"),
    ],
)
def test_months_bound_series(phrase, expected):
    assert list_schedules(f"Chess Thursdays {phrase}") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "from April 5",
        "April - May 3",
    ],
)
def test_month_with_day_is_not_month_range(text):
    assert parse_nodes(text, MonthRange) == []
