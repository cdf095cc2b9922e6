import pytest

from daycatch.extraction.nodes import (
    DateList,
    Number,
    TimeSpan,
)
from tests.extraction.helpers import parse_nodes


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("twenty three", 23),
        ("forty-five", 45),
        ("twenty twenty seven", 2027),
        ("two thousand twenty-seven", 2027),
    ],
)
def test_number_words_combine(text, expected):
    [number] = parse_nodes(text, Number)

    assert number.value == expected


@pytest.mark.parametrize(
    "text",
    [
        "ages 5-12",
        "grades 3 to 5",
        "2-3 people",
        "pages 10-11",
        "10-15 minutes",
    ],
)
def test_labelled_or_counted_range_is_not_time(text):
    assert parse_nodes(text, TimeSpan) == []


@pytest.mark.parametrize(
    "text",
    [
        "3/4 cup",
        "Grade 3/4",
        "size 10/12",
        "available 24/7",
        "the 5th grade",
    ],
)
def test_fraction_is_not_date(text):
    assert parse_nodes(text, DateList) == []
