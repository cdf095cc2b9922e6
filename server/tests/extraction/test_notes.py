import pytest

from tests.extraction.helpers import list_events, list_schedules


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "haircut sat 10, party sat 2-4",
            ["Haircut: Mar 6 10:00-11:00", "Party: Mar 6 14:00-16:00"],
        ),
        (
            "Sat: haircut 11:30, Jonah's party 2-4 at Pump It Up",
            ["Haircut: Mar 6 11:30-12:30", "Jonah's party: Mar 6 14:00-16:00"],
        ),
        ("tue vet 9:30, wed haircut 4", ["Vet: Mar 2 09:30-10:30", "Haircut: Mar 3 16:00-17:00"]),
        (
            "Saturday ballet at nine then lunch at one",
            ["Ballet: Mar 6 09:00-10:00", "Lunch: Mar 6 13:00-14:00"],
        ),
        (
            "swim tuesday at four ballet wednesday at five",
            ["Swim: Mar 2 16:00-17:00", "Ballet: Mar 3 17:00-18:00"],
        ),
        (
            "recital at 2pm and 6pm on May 15",
            ["Recital: May 15 14:00-15:00", "Recital: May 15 18:00-19:00"],
        ),
    ],
)
def test_line_holds_several_events(text, expected):
    assert list_events(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "piano Thursday um no make that Friday at ten",
        "piano on Wednesday, no wait, Friday, at ten",
        "piano Friday at nine, sorry, ten",
        "piano Friday 10am not 9",
        "piano Friday at 9\noops 10 not 9, Finn has basketball",
        "piano Friday 9:30\n*10:00",
    ],
)
def test_correction_replaces_earlier_value(text):
    assert list_events(text) == ["Piano: Mar 5 10:00-11:00"]


@pytest.mark.parametrize(
    "phrase",
    [
        "doors 6, show 6:30",
        "6:30pm (cast call 5:45)",
        "6pm arrival, 6:30 start",
        "at 6:30. Please arrive by 6.",
    ],
)
def test_arrival_time_is_not_start(phrase):
    assert list_schedules(f"Concert Thursday {phrase}") == ["Mar 4 18:30-19:30"]


def test_different_children_stay_separate():
    text = """
        Mia swim thurs 4, Theo swim thurs 4
    """

    assert list_events(text) == ["Mia swim: Mar 4 16:00-17:00", "Theo swim: Mar 4 16:00-17:00"]
