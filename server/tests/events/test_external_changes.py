from tests.support.parent import build_span

SERIES_TEXT = "Swim every Tuesday at 5pm until Jan 26"
SATURDAY_MORNING = build_span("2027-01-16T09:00", "2027-01-16T10:00")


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


def test_title_edit_keeps_a_move_that_no_refresh_has_read(
    dana, primary_calendar, list_secondary_starts
):
    event_path = dana.add_event("Dentist Friday 3pm")
    primary_calendar.move_only_event("2027-01-16T09:00")

    dana.run_action("PATCH", event_path, json={"title": "Orthodontist"})
    dana.refresh_upcoming()

    assert [primary_calendar.list_starts(), *list_secondary_starts()] == [["2027-01-16T09:00"]] * 3


def test_time_edit_keeps_a_title_from_the_calendar_app(dana, primary_calendar):
    event_path = dana.add_event("Dentist Friday 3pm")
    primary_calendar.change_only_event(title="Root canal")

    dana.run_action("PATCH", event_path, json={"span": SATURDAY_MORNING})

    assert primary_calendar.list_titles() == ["Root canal"]


def test_move_keeps_the_title_that_the_partner_gave_the_copy(dana, sam, partner_link):
    event_path = dana.add_event("Dentist Friday 3pm")
    sam.calendars["Home"].change_only_event(title="Drive Mia")

    dana.run_action("PATCH", event_path, json={"span": SATURDAY_MORNING})

    assert sam.calendars["Home"].list_titles() == ["Drive Mia"]


def test_block_and_copy_follow_a_series_move_that_resets_a_moved_occurrence(
    dana, primary_calendar, list_secondary_starts
):
    dana.add_text(SERIES_TEXT)
    primary_calendar.move_only_event("2027-01-21T18:00", occurrence_date="2027-01-19")
    dana.refresh_upcoming()

    primary_calendar.change_only_event(
        start="2027-01-13T17:00", end="2027-01-13T18:00", rrule="FREQ=WEEKLY;BYDAY=WE;COUNT=2"
    )
    dana.refresh_upcoming()

    assert list_secondary_starts() == [["2027-01-13T17:00", "2027-01-20T17:00"]] * 2


def test_block_and_copy_follow_a_series_move_that_restores_an_occurrence(
    dana, primary_calendar, list_secondary_starts
):
    dana.add_text(SERIES_TEXT, excludedDates=["2027-01-19"])

    primary_calendar.move_only_event("2027-01-12T16:00")
    dana.refresh_upcoming()

    assert list_secondary_starts() == [primary_calendar.list_starts()] * 2
