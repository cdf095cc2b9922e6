import pytest

from tests.extraction.helpers import list_schedules


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Saturday 2-4", "Mar 6 14:00-16:00"),
        ("Saturday 11-1pm", "Mar 6 11:00-13:00"),
        ("Saturday 530-730pm", "Mar 6 17:30-19:30"),
        ("Saturday midday til 3", "Mar 6 12:00-15:00"),
        ("Saturday between 8 and 12", "Mar 6 08:00-12:00"),
        ("Saturday from nine to three", "Mar 6 09:00-15:00"),
        ("Saturday 8-1am", "Mar 6 20:00 - Mar 7 01:00"),
        ("Friday 6pm to Saturday 10am", "Mar 5 18:00 - Mar 6 10:00"),
    ],
)
def test_time_range_takes_shortest_length(phrase, expected):
    assert list_schedules(f"Party {phrase}") == [expected]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("June 11-15", "Jun 11 - Jun 15"),
        ("11-15 June", "Jun 11 - Jun 15"),
        ("7/30-8/2", "Jul 30 - Aug 2"),
        ("from Wednesday 13 to Friday 15 October", "Oct 13 - Oct 15"),
        ("June seventh through the eleventh", "Jun 7 - Jun 11"),
        ("Dec 30 - Jan 2", "Dec 30 - Jan 2 2028"),
        ("Wed-Fri", "Mar 3 - Mar 5"),
        ("June 11 for 3 days", "Jun 11 - Jun 13"),
    ],
)
def test_date_range_is_one_event(phrase, expected):
    assert list_schedules(f"Trip {phrase}") == [expected]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("May 3 - 5th Annual Fun Run", ["May 3"]),
        ("Game 1 - May 3", ["May 3"]),
    ],
)
def test_numbered_title_does_not_extend_date(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("March 30-2", "Mar 30 - Apr 2"),
        ("the weekend of April 10", "Apr 10 - Apr 11"),
        ("weekend of April 9", "Apr 9 - Apr 11"),
    ],
)
def test_range_implies_its_last_date(phrase, expected):
    assert list_schedules(f"Trip {phrase}") == [expected]
