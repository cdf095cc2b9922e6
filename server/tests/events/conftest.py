import pytest


@pytest.fixture
def three_calendars(dana, sam, work_blocks, partner_link):
    """The calendars of Dana's primary events, work blocks and partner copies."""
    return [dana.calendars["Family"], dana.calendars["Work"], sam.calendars["Home"]]


@pytest.fixture(params=["google", "microsoft"])
def primary_calendar(request, dana, three_calendars):
    dana.connect_calendars(request.param, ["Kids"])
    dana.update_settings(defaultCalendarId=dana.calendars["Kids"].id)
    return dana.calendars["Kids"]


@pytest.fixture
def list_secondary_starts(three_calendars):
    return lambda: [calendar.list_starts() for calendar in three_calendars[1:]]
