import pytest

SERIES_TEXT = "Swim every Tuesday at 5pm until Jan 26"


@pytest.fixture(params=["google", "microsoft"])
def primary_calendar(request, dana, three_calendars):
    dana.connect_calendars(request.param, ["Kids"])
    dana.update_settings(defaultCalendarId=dana.calendars["Kids"].id)
    return dana.calendars["Kids"]


@pytest.fixture
def list_secondary_starts(three_calendars):
    return lambda: [calendar.list_starts() for calendar in three_calendars[1:]]


def answer_only_offer(parent, *, accept):
    [offer] = parent.refresh_upcoming()["removalOffers"]
    parent.run_action("POST", f"/removal-offers/{offer['id']}/answer", json={"accept": accept})


def test_block_and_copy_follow_a_move_out_of_the_window(
    dana, primary_calendar, list_secondary_starts
):
    dana.add_text("Dentist Friday 3pm")
    primary_calendar.move_only_event("2027-03-19T09:00")

    dana.refresh_upcoming()

    assert list_secondary_starts() == [["2027-03-19T09:00"]] * 2


def test_block_and_copy_follow_a_moved_series(dana, primary_calendar, list_secondary_starts):
    dana.add_text("Swim every Tuesday at 5pm until Jan 19")
    primary_calendar.move_only_event("2027-01-12T16:00")

    dana.refresh_upcoming()

    assert list_secondary_starts() == [["2027-01-12T16:00", "2027-01-19T16:00"]] * 2


def test_block_and_copy_follow_each_move_of_an_occurrence(
    dana, primary_calendar, list_secondary_starts
):
    dana.add_text(SERIES_TEXT)

    for start in ("2027-01-20T18:00", "2027-01-21T18:00"):
        primary_calendar.move_only_event(start, occurrence_date="2027-01-19")
        dana.refresh_upcoming()

    expected_starts = ["2027-01-12T17:00", "2027-01-21T18:00", "2027-01-26T17:00"]
    assert [primary_calendar.list_starts(), *list_secondary_starts()] == [expected_starts] * 3


def test_accepted_offer_removes_the_block_and_copy(dana, primary_calendar, list_secondary_starts):
    dana.add_text("Dentist Friday 3pm")
    primary_calendar.delete_only_event()

    answer_only_offer(dana, accept=True)

    assert list_secondary_starts() == [[], []]


def test_declined_offer_keeps_the_block_and_copy(dana, primary_calendar, list_secondary_starts):
    dana.add_text("Dentist Friday 3pm")
    primary_calendar.delete_only_event()

    answer_only_offer(dana, accept=False)

    assert list_secondary_starts() == [["2027-01-15T15:00"]] * 2
    assert dana.refresh_upcoming()["removalOffers"] == []


def test_offer_for_an_occurrence_removes_only_that_date(
    dana, primary_calendar, list_secondary_starts
):
    dana.add_text(SERIES_TEXT)
    primary_calendar.delete_only_event("2027-01-19")

    answer_only_offer(dana, accept=True)

    assert list_secondary_starts() == [["2027-01-12T17:00", "2027-01-26T17:00"]] * 2


def test_failed_list_is_not_taken_for_a_deletion(dana, primary_calendar):
    dana.add_text("Dentist Friday 3pm")
    primary_calendar.add_fault()

    upcoming = dana.refresh_upcoming()

    assert [event["title"] for event in upcoming["events"]] == ["Dentist"]
    assert upcoming["removalOffers"] == []


def test_edit_does_not_recreate_a_deleted_event(dana, primary_calendar):
    event_path = dana.add_event("Dentist Friday 3pm")
    primary_calendar.delete_only_event()

    dana.run_action("PATCH", event_path, json={"title": "Orthodontist"})

    assert primary_calendar.list_events() == []


def test_move_does_not_recreate_a_deleted_block(dana, primary_calendar):
    dana.add_text("Dentist Friday 3pm")
    dana.calendars["Work"].delete_only_event()
    primary_calendar.move_only_event("2027-01-16T09:00")

    dana.refresh_upcoming()

    assert dana.calendars["Work"].list_events() == []
