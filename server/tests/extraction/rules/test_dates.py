import pytest

from daycatch.extraction.nodes import (
    DateList,
)
from tests.extraction.helpers import list_schedules, parse_nodes


@pytest.mark.parametrize(
    "phrase",
    [
        "March 18",
        "Mar. 18th",
        "18 March",
        "the eighteenth of March",
        "march eighteen",
        "Thursday, March 18, 2027",
        "MAR 18 Thu",
        "Thursday (3/18)",
        "3/18",
        "03/18/27",
        "18.03.2027",
        "2027-03-18",
        "18-Mar-2027",
        "18MAR27",
    ],
)
def test_date_spelling_is_read(phrase):
    assert list_schedules(f"Dentist {phrase}") == ["Mar 18"]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("on the first Monday of April", "Apr 5"),
        ("on the last Friday in May", "May 28"),
        ("on Christmas Eve", "Dec 24"),
        ("3-10 at 2:30", "Mar 10 14:30-15:30"),
    ],
)
def test_described_date_is_read(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]


@pytest.mark.parametrize(
    "text",
    [
        "you may march in",
        "he sat in the sun",
        "11 May Close",
        "Mr Friday",
        "Good Friday",
        "17/20",
    ],
)
def test_month_or_weekday_word_is_not_date(text):
    assert parse_nodes(text, DateList) == []


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("March 3 '28", "Mar 3 2028"),
        ("3 March, ’28", "Mar 3 2028"),
    ],
)
def test_year_after_apostrophe_is_read(phrase, expected):
    assert list_schedules(f"Dentist {phrase}") == [expected]
