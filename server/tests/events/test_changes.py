from tests.support.parent import build_span

SERIES_TEXT = "Swim every Tuesday at 5pm until Jan 26"
WEDNESDAY_AT_SIX = build_span("2027-01-20T18:00", "2027-01-20T19:00")
OCCURRENCE_MOVE = {"occurrenceDate": "2027-01-19", "span": WEDNESDAY_AT_SIX}
REMOVE_ALL = {"removeWorkBlock": True, "removePartnerCopy": True}


def list_starts(calendars):
    return [calendar.list_starts() for calendar in calendars]


def test_edit_moves_the_block_and_the_copy(dana, three_calendars):
    dana.run_action("PATCH", dana.add_event("Dentist Friday 3pm"), json={"span": WEDNESDAY_AT_SIX})

    assert list_starts(three_calendars) == [["2027-01-20T18:00"]] * 3


def test_edit_tells_the_partner(dana, sam, three_calendars):
    dana.run_action("PATCH", dana.add_event("Dentist Friday 3pm"), json={"span": WEDNESDAY_AT_SIX})

    assert sam.list_push_titles() == ["Dana moved Dentist"]


def test_edit_before_the_first_write_leaves_one_moved_event(dana, three_calendars):
    [draft] = dana.request_add(dana.submit_capture("Dentist Friday 3pm")).json()["drafts"]

    dana.run_action("PATCH", f"/events/{draft['managedEventId']}", json={"span": WEDNESDAY_AT_SIX})

    assert list_starts(three_calendars) == [["2027-01-20T18:00"]] * 3


def test_moving_one_occurrence_changes_no_other(dana, three_calendars):
    dana.run_action("PATCH", dana.add_event(SERIES_TEXT), json=OCCURRENCE_MOVE)

    expected_starts = ["2027-01-12T17:00", "2027-01-20T18:00", "2027-01-26T17:00"]
    assert list_starts(three_calendars) == [expected_starts] * 3


def test_repeated_occurrence_move_is_refused(dana):
    event_path = dana.add_event(SERIES_TEXT)
    dana.run_action("PATCH", event_path, json=OCCURRENCE_MOVE)

    assert dana.send_request("PATCH", event_path, json=OCCURRENCE_MOVE).status_code == 409


def test_moving_a_series_keeps_a_deleted_week_deleted(dana, three_calendars):
    event_path = dana.add_event("Swim every Tuesday at 5pm until Jan 28")
    dana.run_action("DELETE", event_path, params={"occurrenceDate": "2027-01-19", **REMOVE_ALL})

    span = build_span("2027-01-13T18:00", "2027-01-13T19:00")
    dana.run_action("PATCH", event_path, json={"span": span})

    assert list_starts(three_calendars) == [["2027-01-13T18:00", "2027-01-27T18:00"]] * 3


def test_delete_keeps_the_block_and_the_copy_by_default(dana, three_calendars):
    dana.run_action("DELETE", dana.add_event("Dentist Friday 3pm"))

    assert list_starts(three_calendars) == [[], ["2027-01-15T15:00"], ["2027-01-15T15:00"]]


def test_delete_removes_the_block_and_the_copy_on_request(dana, three_calendars):
    dana.run_action("DELETE", dana.add_event("Dentist Friday 3pm"), params=REMOVE_ALL)

    assert list_starts(three_calendars) == [[], [], []]


def test_deleting_a_series_deletes_its_moved_occurrence(dana, three_calendars):
    event_path = dana.add_event(SERIES_TEXT)
    dana.run_action("PATCH", event_path, json=OCCURRENCE_MOVE)

    dana.run_action("DELETE", event_path, params=REMOVE_ALL)

    assert list_starts(three_calendars) == [[], [], []]


def test_kept_block_occurrence_survives_a_later_deletion(dana, three_calendars):
    event_path = dana.add_event(SERIES_TEXT)
    dana.run_action("DELETE", event_path, params={"occurrenceDate": "2027-01-19"})

    dana.run_action("DELETE", event_path, params={"occurrenceDate": "2027-01-12", **REMOVE_ALL})

    assert dana.calendars["Work"].list_starts() == ["2027-01-19T17:00", "2027-01-26T17:00"]


def test_deleting_every_occurrence_deletes_the_series(dana):
    event_path = dana.add_event("Swim every Tuesday at 5pm until Jan 19")

    for occurrence_date in ("2027-01-12", "2027-01-19"):
        dana.run_action("DELETE", event_path, params={"occurrenceDate": occurrence_date})

    assert dana.calendars["Family"].list_events() == []


def test_undo_removes_what_its_add_created_and_nothing_else(dana, three_calendars):
    dana.add_text("Book club Thursday 7pm")
    capture = dana.add_text(f"Dentist Friday 3pm\n{SERIES_TEXT}")

    dana.undo_add(capture)

    assert list_starts(three_calendars) == [["2027-01-14T19:00"]] * 3


def test_undone_drafts_can_be_added_again(dana, three_calendars):
    capture = dana.undo_add(dana.add_text("Dentist Friday 3pm"))

    dana.add_capture(capture)

    assert list_starts(three_calendars) == [["2027-01-15T15:00"]] * 3


def test_repeated_undo_leaves_a_later_add(dana):
    first_add = dana.add_text("Dentist Friday 3pm")
    dana.add_capture(dana.undo_add(first_add))

    dana.undo_add(first_add)

    assert dana.calendars["Family"].list_titles() == ["Dentist"]


def test_undo_removes_an_event_whose_write_was_never_confirmed(dana):
    dana.calendars["Family"].add_fault(kind="lost_response", method="POST", count=1)

    dana.undo_add(dana.add_text("Dentist Friday 3pm"))

    assert dana.calendars["Family"].list_titles() == []


def test_partner_is_told_that_only_one_occurrence_was_removed(dana, sam, three_calendars):
    event_path = dana.add_event(SERIES_TEXT)

    dana.run_action("DELETE", event_path, params={"occurrenceDate": "2027-01-19", **REMOVE_ALL})

    assert [push["body"] for push in sam.list_pushes()] == ["Only the one on Tue, Jan 19."]


def test_partner_is_told_the_new_time(dana, sam, three_calendars):
    dana.run_action("PATCH", dana.add_event("Dentist Friday 3pm"), json={"span": WEDNESDAY_AT_SIX})

    assert [push["body"] for push in sam.list_pushes()] == ["Now Wed, Jan 20 at 6 PM."]
