import pytest

from tests.extraction.helpers import list_schedules


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("haircut sat 10", ["Mar 6 10:00-11:00"]),
        ("wednesday 1030 coffee", ["Mar 3 10:30-11:30"]),
        ("dentist 3 friday", ["Mar 5 15:00-16:00"]),
        ("sports day tues 9.15", ["Mar 2 09:15-10:15"]),
        ("match Sunday, kickoff 2", ["Mar 7 14:00-15:00"]),
        ("tomorrow: dentist 9, haircut 4", ["Mar 2 09:00-10:00", "Mar 2 16:00-17:00"]),
    ],
)
def test_number_beside_day_or_preposition_is_time(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "5k fun run March 18",
        "Game 3 March 18",
        "2 year old checkup March 18",
        "party March 18 at 4 Alder Court",
        "dinner for 6 on March 18",
    ],
)
def test_count_or_address_is_not_time(text):
    assert list_schedules(text) == ["Mar 18"]
