import pytest

from tests.extraction.helpers import list_events


def test_weekday_after_date_in_one_message_keeps_date():
    text = """
        [8:02 AM] Jen: party is March 18 at 1pm
        [8:03 AM] Jen: sorry March 19!! Friday
    """

    assert list_events(text) == ["Party: Mar 19 13:00-14:00"]


@pytest.mark.parametrize(
    "prefix",
    [
        "[8:02 AM] Dana:",
        "3/1/27, 8:02 AM - Dana:",
        "Dana (8:02 AM):",
        "Today 8:02 AM\n",
        "Dana 8:02 AM\n",
    ],
)
def test_timestamp_is_not_event(prefix):
    text = f"{prefix} the bake sale is Thursday at 3"

    assert list_events(text) == ["Bake sale: Mar 4 15:00-16:00"]


def test_tomorrow_counts_from_timestamp():
    text = """
        2/28/27, 6:02 PM - Coach: training tomorrow 5pm
    """

    assert list_events(text) == ["Training: Mar 1 17:00-18:00"]


def test_answer_completes_question():
    text = """
        Pat: What time is the recital on Sunday?
        Lee: 2pm but she needs to be there at 1:30
    """

    assert list_events(text) == ["Recital: Mar 7 14:00-15:00"]


def test_counterproposal_replaces_day():
    text = """
        Tom: zoo trip on Friday?
        Wren: can't, I'm working. Saturday?
        Tom: Saturday works. 10?
    """

    assert list_events(text) == ["Zoo trip: Mar 6 10:00-11:00"]


def test_side_remark_does_not_move_event():
    text = """
        Kim: The bake sale is Thursday 3-4:30
        Liz: I'll drop my cookies at 2:45
    """

    assert list_events(text) == ["Bake sale: Mar 4 15:00-16:30"]


def test_reaction_is_not_event():
    text = """
        Mei: is the picnic on Saturday?
        Tasha: yes, 5:45pm
        Greg: Liked "yes, 5:45pm"
    """

    assert list_events(text) == ["Picnic: Mar 6 17:45-18:45"]


def test_declined_proposal_gives_no_event():
    text = """
        Sam: movie Friday at 7?
        Jo: can't, work thing
    """

    assert list_events(text) == []


def test_withdrawn_plan_gives_no_event():
    text = """
        Tom: BBQ Sunday 1pm
        Tom: scratch that, the kids are sick
    """

    assert list_events(text) == []
