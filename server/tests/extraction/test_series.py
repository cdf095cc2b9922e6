import pytest

from tests.extraction.helpers import list_events, list_schedules


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Wednesdays until March 31", "Mar 3 weekly until Mar 31"),
        ("Wednesdays, April 7 to May 5", "Apr 7 weekly until May 5"),
        ("Wednesdays Feb 3 - Mar 31", "Mar 3 weekly until Mar 31"),
        ("every other Wed 4pm from Jan 5, 2000", "Mar 10 16:00-17:00 weekly interval 2"),
        ("Wed 4pm for 3 weeks", "Mar 3 16:00-17:00 weekly until Mar 23"),
        ("the next 5 Sundays", "Mar 7 weekly count 5"),
        ("Saturdays, 8 lessons, first lesson Mar 13", "Mar 13 weekly count 8"),
        ("June 7-11, 9-3", "Jun 7 09:00-15:00 daily until Jun 11"),
    ],
)
def test_bounds_limit_series(phrase, expected):
    assert list_schedules(f"Swim {phrase}") == [expected]


@pytest.mark.parametrize(
    "phrase",
    [
        ", not March 17",
        "(no class March 17)",
        ". No swim on March 17.",
        ", except the week of March 15",
        ", skipping spring break (March 15-19)",
        ". I'm away March 17 so no lesson that day",
    ],
)
def test_exception_is_excluded_date(phrase):
    schedules = list_schedules(f"Swim Wednesdays until March 31 {phrase}")

    assert schedules == ["Mar 3 weekly until Mar 31 except Mar 17"]


def test_closure_below_series_is_excluded_date():
    text = """
        Hip Hop: Saturdays until March 27

        No classes March 17 or March 20.
    """

    assert list_events(text) == ["Hip Hop: Mar 6 weekly until Mar 27 except Mar 20"]


def test_excluded_first_date_moves_start():
    text = """
        Swim Wednesdays, not March 3
    """

    assert list_schedules(text) == ["Mar 10 weekly"]


def test_end_date_covers_both_series_of_sentence():
    text = """
        Swim Wednesdays and gym Saturdays
        The season ends March 31
    """

    assert list_schedules(text) == ["Mar 3 weekly until Mar 31", "Mar 6 weekly until Mar 31"]


def test_term_turns_weekday_rows_into_series():
    text = """
        Ballet | Tuesday | 4:00-4:45
        Hip Hop | Thursday | 5:00-6:00
        Classes run March 9 - May 13. No classes March 22-26.
    """

    assert list_events(text) == [
        "Ballet: Mar 9 16:00-16:45 weekly until May 13 except Mar 23",
        "Hip Hop: Mar 11 17:00-18:00 weekly until May 13 except Mar 25",
    ]


def test_unsupported_recurrence_keeps_first_date():
    text = """
        Rent on the 31st of every month
    """

    assert list_events(text) == ["Rent: Mar 31"]


def test_but_excludes_weekday_from_daily_series():
    expected = "Mar 1 16:00-17:00 weekly MO,TU,WE,TH,FR,SA"

    assert list_schedules("Swim every day but Sunday 4pm") == [expected]


def test_excepted_month_is_excluded():
    expected = "Mar 2 17:00-18:00 weekly except Apr 6, Apr 13, Apr 20, Apr 27"

    assert list_schedules("Karate every Tuesday 5pm except in April") == [expected]
