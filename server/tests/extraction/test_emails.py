from tests.extraction.helpers import list_events, list_schedules


def test_tomorrow_counts_from_sent_header():
    text = """
        From: Happy Teeth <hi@teeth.example>
        Sent: Sunday, February 28, 2027 4:12 PM
        Subject: Reminder

        Max has a cleaning tomorrow at 2:15 PM.
    """

    assert list_events(text) == ["Max cleaning: Mar 1 14:15-15:15"]


def test_labelled_fields_make_one_event():
    text = """
        Service: Kids Haircut
        Date: 4/6/2027
        Time: 3:45pm
        Duration: 40 minutes
    """

    assert list_events(text) == ["Kids Haircut: Apr 6 15:45-16:25"]


def test_reply_outranks_quoted_date():
    text = """
        The physical is on Tuesday, March 23 at 9:30 a.m.

        On Fri, Feb 26, 2027 at 8:14 AM Corinne wrote:
        > Andre is booked for March 17 at 2:00 p.m.
    """

    assert list_events(text) == ["Physical: Mar 23 09:30-10:30"]


def test_wrapped_line_keeps_its_date():
    text = """
        The dress rehearsal will be on Thursday, May
        20 at 4:30 pm.
    """

    assert list_events(text) == ["Dress rehearsal: May 20 16:30-17:30"]


def test_flight_ends_at_arrival_in_its_zone():
    text = """
        Flight 1432
        Sat, Mar 20
        Departs 7:05 AM CT
        Arrives 10:50 AM ET
    """

    assert list_events(text) == ["Flight 1432: Mar 20 07:05-09:50"]


def test_stay_runs_from_check_in_to_check_out():
    text = """
        Check-in: April 9 at 4:00 PM
        Check-out: April 11 at 11:00 AM
    """

    assert list_schedules(text) == ["Apr 9 16:00 - Apr 11 11:00"]


def test_hours_beside_date_range_repeat_daily():
    text = """
        Zoo Camp
        Dates: June 21-25
        Hours: 8:30 am - 3:30 pm
    """

    assert list_events(text) == ["Zoo Camp: Jun 21 08:30-15:30 daily until Jun 25"]


def test_rsvp_date_is_event():
    text = """
        Pool Party
        March 27, 1-3 PM
        RSVP by March 20
    """

    assert list_events(text) == ["Pool Party: Mar 27 13:00-15:00", "RSVP for Pool Party: Mar 20"]
