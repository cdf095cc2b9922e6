import pytest

from tests.extraction.helpers import extract_event, format_schedule, list_events, list_schedules


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "Spirit Week is March 22-26!\nMonday: Pajama Day\nTuesday: Hat Day",
            ["Mar 22 - Mar 26", "Mar 22", "Mar 23"],
        ),
        (
            "Spirit Week is March 22-26. Monday is pajama day. Tuesday is hat day.",
            ["Mar 22 - Mar 26", "Mar 22", "Mar 23"],
        ),
    ],
)
def test_weekday_after_named_week_is_in_that_week(text, expected):
    assert list_schedules(text) == expected


def test_pickup_ends_sleepover():
    text = """
        Sleepover Fri March 19 6pm, pickup Sat 10am
    """

    assert list_events(text) == ["Sleepover: Mar 19 18:00 - Mar 20 10:00"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dinner Friday at 7", ["Mar 5 19:00-20:00"]),
        ("Call tonight at 9", ["Mar 1 21:00-22:00"]),
        ("Breakfast Friday at 6:30", ["Mar 5 06:30-07:30"]),
        ("Dentist Friday at 9", ["Mar 5 09:00-10:00"]),
        ("Dentist Friday at 6", ["Mar 5 18:00-19:00"]),
    ],
)
def test_context_decides_meridiem(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    ("text", "locale", "expected"),
    [
        ("Fair 4/5", "en-US", ["Apr 5"]),
        ("Fair 4/5", "en-GB", ["May 4"]),
        ("Fair Tue 4/5", "en-US", ["May 4"]),
        ("Fair 4/5\nDisco 21/5", "en-US", ["May 4", "May 21"]),
    ],
)
def test_date_order_follows_evidence_then_locale(text, locale, expected):
    assert list_schedules(text, locale=locale) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Fair Jan 15", ["Jan 15 2028"]),
        ("Book fair Feb 26 - Mar 4", ["Feb 26 - Mar 4"]),
        ("Game Feb 20\nGame Mar 6", ["Mar 6"]),
        ("Game Dec 11\nGame Feb 5\nGame Mar 11", ["Dec 11", "Feb 5 2028", "Mar 11 2028"]),
        ("2027-28 calendar\nField day May 19", ["May 19 2028"]),
    ],
)
def test_year_follows_evidence(text, expected):
    assert list_schedules(text) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Swim Monday 4pm", ["Mar 1 16:00-17:00"]),
        ("Swim Monday 8am", ["Mar 8 08:00-09:00"]),
    ],
)
def test_weekday_of_capture_is_today_only_while_ahead(text, expected):
    assert list_schedules(text) == expected


def test_this_week_on_sunday_is_coming_week():
    text = """
        Swim Tuesday this week
    """

    assert list_schedules(text, captured_at="2027-03-07T18:00") == ["Mar 9"]


@pytest.mark.parametrize(
    "text",
    [
        "Dentist February 30",
        "Dentist 12/31/9999",
        "Dentist 10 April 1912",
        "Dentist January 1, 2101",
    ],
)
def test_unsupported_date_gives_no_event(text):
    assert list_events(text) == []


def test_series_repeats_in_named_zone():
    event = extract_event("Call every Tuesday 2pm ET")

    assert event.schedule.time_zone == "America/New_York"
    assert format_schedule(event.schedule) == "Mar 2 14:00-15:00 weekly"


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("tonight at midnight", "Mar 2 00:00-01:00"),
        ("tonight at 12:30", "Mar 2 00:30-01:30"),
        ("Friday night at 1", "Mar 6 01:00-02:00"),
    ],
)
def test_late_night_time_is_on_next_date(phrase, expected):
    assert list_schedules(f"Pickup {phrase}") == [expected]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("Friday 2 to midnight", "Mar 5 14:00 - Mar 6 00:00"),
        ("Friday 1am", "Mar 5 01:00-02:00"),
    ],
)
def test_other_time_stays_on_its_date(phrase, expected):
    assert list_schedules(f"Pickup {phrase}") == [expected]


@pytest.mark.parametrize(
    ("phrase", "expected"),
    [
        ("March 14 2:30am", "Mar 14 03:30-04:30"),
        ("March 13 7pm - March 14 9am", "Mar 13 19:00 - Mar 14 09:00"),
    ],
)
def test_time_across_clock_change_follows_wall_clock(phrase, expected):
    assert list_schedules(f"Shift {phrase}") == [expected]


def test_before_school_is_morning():
    assert list_schedules("Run before school Friday 6:30") == ["Mar 5 06:30-07:30"]


def test_weekday_just_after_date_follows_that_date():
    assert list_schedules("Tournament Fri April 9, final Sat") == ["Apr 9", "Apr 10"]


def test_weekday_after_named_weekend_is_in_that_weekend():
    text = "Hockey weekend of April 10. Saturday games at 8am and 2pm, Sunday final at 11am."

    assert list_schedules(text) == [
        "Apr 10 - Apr 11",
        "Apr 10 08:00-09:00",
        "Apr 10 14:00-15:00",
        "Apr 11 11:00-12:00",
    ]
