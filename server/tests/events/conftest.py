import pytest


@pytest.fixture
def three_calendars(dana, sam, work_blocks, partner_link):
    """The calendars of Dana's primary events, work blocks and partner copies."""
    return [dana.calendars["Family"], dana.calendars["Work"], sam.calendars["Home"]]
