import pytest

from tests.extraction.helpers import list_events, list_schedules


@pytest.mark.parametrize(
    "text",
    [
        "muffins: 3/4 cup sugar, 350 for 18-20 min",
        "We won 12-9 on Saturday!",
        "Our Fall Carnival on February 20 brought in $6,230.",
        "Your package was delivered today at 8:14 AM",
        "We're open Mon-Fri 9-5 and Saturdays 10-2",
        "Pool hours\nMon-Fri 6am-9pm\nSat 8-6",
        "The concert has been postponed. We will share a new date soon.",
        "We can't make the party on Saturday, so sorry!",
        "Happy Friday everyone!",
        "Your verification code is 051527",
    ],
)
def test_text_without_upcoming_event_gives_none(text):
    assert list_events(text) == []


@pytest.mark.parametrize(
    "small_print",
    [
        "To reschedule, call us Monday-Friday 8am-5pm.",
        "If the event is postponed your tickets remain valid.",
        "This event will not be cancelled for rain.",
        "Parking is $5 after 6pm and free on Sundays.",
        "The forms take about 10 minutes to complete.",
        "This link expires in 24 hours.",
        "Sign up today, space is limited.",
        "Free cancellation until March 15.",
        "In case of rain, we will move to March 19.",
        "Rainout line: 916-555-0112",
        "See you at the cleaning on Thursday!",
    ],
)
def test_incidental_text_leaves_event_unchanged(small_print):
    text = f"Your cleaning is on Thursday, March 18 at 3:30 PM. {small_print}"

    assert list_schedules(text) == ["Mar 18 15:30-16:30"]
