import pytest

from daycatch.extraction.result import ChangeKind
from tests.extraction.helpers import extract_text, list_events


def format_fields(*values):
    return " ".join("-" if value is None else str(value) for value in values)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Saturday's game is cancelled", "Game 2027-03-06 2027-03-06"),
        ("no piano this week", "Piano 2027-03-01 2027-03-07"),
        ("Piano is cancelled next week", "Piano 2027-03-08 2027-03-14"),
        ("swim is off tomorrow", "Swim 2027-03-02 2027-03-02"),
        ("We're not having scouts on Wednesday", "Scouts 2027-03-03 2027-03-03"),
        ("Fields are soaked so no t-ball tonight", "T-ball 2027-03-01 2027-03-01"),
        ("Hi Maya, no piano on March 10, I'm out of town", "Piano 2027-03-10 2027-03-10"),
        ("skip piano on tuesday", "Piano 2027-03-02 2027-03-02"),
        ("soccer has been postponed", "Soccer - -"),
    ],
)
def test_cancellation_gives_title_and_dates(text, expected):
    [change] = extract_text(text).changes

    assert change.kind is ChangeKind.CANCEL
    assert format_fields(change.title, change.first_date, change.last_date) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Tuesday's practice is moved to Wednesday at 6", "2027-03-02 2027-03-03 18:00:00"),
        ("dentist now at 4", "- - 16:00:00"),
        (
            "The PTA meets Friday at 6pm. The fair has moved to March 18, same time.",
            "- 2027-03-18 -",
        ),
        ("move swim to friday", "- 2027-03-05 -"),
        ("the game has been moved from Friday to Saturday", "2027-03-05 2027-03-06 -"),
        ("can we push tomorrow's tutoring from 4 to 4:45?", "2027-03-02 - 16:45:00"),
        ("karate is Thursday instead of Wednesday", "2027-03-03 2027-03-04 -"),
        ("Recital now March 20 at 2pm (was March 13)", "2027-03-13 2027-03-20 14:00:00"),
        ("Friday's game is off. It has moved to Sunday.", "2027-03-05 2027-03-07 -"),
    ],
)
def test_move_gives_former_date_and_stated_new_fields(text, expected):
    [change] = extract_text(text).changes

    assert change.kind is ChangeKind.MOVE
    assert format_fields(change.first_date, change.new_date, change.new_time) == expected


def test_move_points_to_its_draft():
    result = extract_text("Picture day is Friday. Tuesday's practice is moved to Wednesday at 6.")

    [change] = result.changes

    assert result.events[change.event_index].title == change.title == "Practice"


def test_move_keeps_unchanged_time():
    text = """
        Friday's 5pm practice is moved to Saturday
    """

    assert list_events(text) == ["Practice: Mar 6 17:00-18:00"]


@pytest.mark.parametrize(
    "text",
    [
        "Swim Wednesdays at 4, no class March 17",
        "If Saturday's game is cancelled we will text you",
        "Moving day Saturday 9am",
        "No school Friday",
        "Sat 3/6 BYE",
        "Remember: no hat, no play",
    ],
)
def test_text_announces_no_change(text):
    assert extract_text(text).changes == ()


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Starting March 8, swim is at 6pm instead of 5:30", "2027-03-08 - 18:00:00"),
        ("Swim moves to 6pm from March 8", "2027-03-08 - 18:00:00"),
        ("Starting next week swim is at 6pm instead of 5:30", "2027-03-08 - 18:00:00"),
        ("From now on swim is at 6pm", "- - 18:00:00"),
    ],
)
def test_ongoing_move_gives_first_date_and_new_time(text, expected):
    [change] = extract_text(text).changes

    assert change.is_ongoing
    assert format_fields(change.first_date, change.new_date, change.new_time) == expected


@pytest.mark.parametrize(
    "text",
    [
        "The game now starts Saturday at 11am",
        "The game is starting at 11 instead of 10",
        "The game moved from Friday to Saturday at 11am",
    ],
)
def test_single_move_is_not_ongoing(text):
    [change] = extract_text(text).changes

    assert not change.is_ongoing
