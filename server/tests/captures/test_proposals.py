import pytest

from tests.support.parent import build_span

SERIES_TEXT = "Swim practice every Tuesday at 5pm until Jan 19"
MOVE_TEXT = "Tuesday's practice is moved to Wednesday at 6"
ORIGINAL_STARTS = ["2027-01-12T17:00", "2027-01-19T17:00"]


def test_shared_move_is_proposed_and_not_applied(dana):
    dana.add_text(SERIES_TEXT)

    capture = dana.share_text(MOVE_TEXT)

    assert [item["title"] for item in capture["proposals"]] == ["Swim practice"]
    assert (capture["status"], capture["drafts"]) == ("review", [])
    assert dana.calendars["Family"].list_starts() == ORIGINAL_STARTS


def test_accepted_move_changes_that_occurrence(dana):
    dana.add_text(SERIES_TEXT)

    dana.answer_only_proposal(dana.share_text(MOVE_TEXT), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-13T18:00", "2027-01-19T17:00"]


def test_move_that_was_applied_is_nothing_new(dana):
    dana.add_text(SERIES_TEXT)
    dana.answer_only_proposal(dana.share_text(MOVE_TEXT), accept=True)

    capture = dana.share_text(MOVE_TEXT)

    assert (capture["proposals"], capture["duplicateCount"]) == ([], 1)


def test_declined_move_becomes_a_draft(dana):
    dana.add_text(SERIES_TEXT)

    capture = dana.answer_only_proposal(dana.share_text(MOVE_TEXT), accept=False)

    assert [draft["start"] for draft in capture["drafts"]] == ["2027-01-13T23:00:00Z"]


def test_move_without_a_match_is_an_ordinary_draft(dana):
    capture = dana.submit_capture(MOVE_TEXT)

    assert (capture["proposals"], capture["draftCount"]) == ([], 1)


def test_move_to_a_date_keeps_the_time(dana):
    dana.add_text("Dentist Friday 3-3:30pm")

    [proposal] = dana.submit_capture("Dentist moved to January 22")["proposals"]

    assert proposal["newSpan"] == {
        "start": "2027-01-22T20:00:00Z",
        "end": "2027-01-22T20:30:00Z",
        "allDay": False,
    }


def test_accepted_cancellation_removes_that_week(dana):
    dana.add_text("Piano lesson every Tuesday at 5pm until Jan 19")

    dana.answer_only_proposal(dana.share_text("No piano this week"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-19T17:00"]


def test_cancellation_without_a_match_says_so(dana):
    assert dana.submit_capture("Saturday's game is cancelled")["error"] == "no_matching_event"


def test_recurring_move_changes_every_remaining_occurrence(dana):
    dana.add_text(SERIES_TEXT)

    capture = dana.share_text("Swim practice moves to Wednesdays at 6pm")
    dana.answer_only_proposal(capture, accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-13T18:00", "2027-01-20T18:00"]


def test_recurring_move_keeps_the_occurrences_before_its_start(dana, work_blocks):
    dana.add_text(SERIES_TEXT)

    capture = dana.share_text("Swim practice moves to Wednesdays at 6pm starting January 20")
    dana.answer_only_proposal(capture, accept=True)

    starts = [dana.calendars[name].list_starts() for name in ("Family", "Work")]
    assert starts == [["2027-01-12T17:00", "2027-01-20T18:00"]] * 2


def test_recurring_move_keeps_a_later_occurrence_moved_in_the_calendar_app(dana):
    dana.add_text("Swim practice every Tuesday at 5pm until Jan 26")
    dana.calendars["Family"].move_only_event("2027-01-29T16:00", occurrence_date="2027-01-26")

    capture = dana.share_text("Swim practice moves to Wednesdays at 6pm starting January 20")
    dana.answer_only_proposal(capture, accept=True)

    expected_starts = ["2027-01-12T17:00", "2027-01-20T18:00", "2027-01-29T16:00"]
    assert dana.calendars["Family"].list_starts() == expected_starts


def test_ongoing_move_keeps_the_weekday_and_the_end_of_the_series(dana):
    dana.add_text("Swim practice every Tuesday at 5pm until Jan 26")

    capture = dana.share_text("Starting Jan 18, swim practice is at 6pm instead of 5")
    dana.answer_only_proposal(capture, accept=True)

    expected_starts = ["2027-01-12T17:00", "2027-01-19T18:00", "2027-01-26T18:00"]
    assert dana.calendars["Family"].list_starts() == expected_starts


def test_ongoing_move_without_a_date_changes_every_remaining_occurrence(dana):
    dana.add_text(SERIES_TEXT)

    dana.answer_only_proposal(dana.share_text("From now on swim practice is at 6pm"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-12T18:00", "2027-01-19T18:00"]


def test_ongoing_move_is_proposed_for_each_weekday_series(dana):
    dana.add_text("Swim practice every Tuesday and Thursday at 5pm")

    capture = dana.share_text("Starting Jan 18, swim practice is at 6pm instead of 5")

    starts = sorted(proposal["newSpan"]["start"] for proposal in capture["proposals"])
    assert starts == ["2027-01-19T23:00:00Z", "2027-01-21T23:00:00Z"]


def test_move_without_a_former_date_is_proposed_for_each_candidate(dana):
    dana.add_text("Mia dentist Thursday 3pm\nTheo dentist Friday 3pm")

    capture = dana.share_text("Dentist moved to January 22")

    assert [item["title"] for item in capture["proposals"]] == ["Mia dentist", "Theo dentist"]


def test_shared_move_without_a_match_is_not_added_unseen(dana):
    dana.calendars["Family"].add_event("Dentist", "2027-01-15T15:00")

    assert dana.share_text("Dentist moved to January 22 at 3pm")["status"] == "review"


def test_move_that_the_partner_has_added_leaves_one_event(dana, sam, partner_link):
    dana.add_text("Dentist Friday 3pm")
    sam.add_text("Dentist moved to January 22 at 3pm")

    dana.answer_only_proposal(dana.share_text("Dentist moved to January 22 at 3pm"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-22T15:00"]
    assert sam.calendars["Home"].list_starts() == ["2027-01-22T15:00"]


def test_proposal_for_a_deleted_event_becomes_a_draft(dana):
    event_path = dana.add_event(SERIES_TEXT)
    capture = dana.share_text(MOVE_TEXT)

    dana.run_action("DELETE", event_path)

    capture = dana.reload_capture(capture)
    assert (capture["proposals"][0]["state"], capture["draftCount"]) == ("dismissed", 1)


@pytest.mark.parametrize("text", [MOVE_TEXT, "No swim this week"])
def test_accepting_a_change_completes_its_second_capture(dana, text):
    dana.add_text(SERIES_TEXT)
    first_capture, second_capture = dana.share_text(text), dana.share_text(text)

    dana.answer_only_proposal(first_capture, accept=True)

    assert dana.reload_capture(second_capture)["status"] == "added"


def test_proposal_shows_the_current_time_of_an_edited_event(dana):
    event_path = dana.add_event("Dentist Friday 3pm")
    capture = dana.share_text("Dentist moved to January 22")

    span = build_span("2027-01-16T09:00", "2027-01-16T10:00")
    dana.run_action("PATCH", event_path, json={"span": span})

    [proposal] = dana.reload_capture(capture)["proposals"]
    assert proposal["previousSpan"]["start"] == "2027-01-16T14:00:00Z"


def test_new_time_of_a_move_is_checked_against_other_events(dana, work_blocks):
    dana.calendars["Work"].add_event("Budget review", "2027-01-15T16:00")
    dana.add_text("Dentist Friday 3pm")

    [proposal] = dana.share_text("Dentist moved to Friday at 3:30pm")["proposals"]

    assert [item["title"] for item in proposal["check"]["conflicts"]] == ["Budget review"]


@pytest.mark.parametrize("text", [MOVE_TEXT, "No swim this week"])
def test_accepted_change_is_pending_until_the_calendar_confirms(dana, text):
    dana.add_text(SERIES_TEXT)

    capture = dana.answer_only_proposal(dana.share_text(text), accept=True)

    proposals = capture["proposals"] + dana.reload_capture(capture)["proposals"]
    assert [item["writes"]["primary"]["status"] for item in proposals] == ["pending", "confirmed"]


def test_dated_move_matches_a_game_with_the_same_opponent(dana):
    dana.add_text("Match Saturday 9am", title="U8 Hawks vs Tigers")

    capture = dana.share_text("Saturday's game vs Tigers (1/16) is pushed back to 11am")

    assert [item["title"] for item in capture["proposals"]] == ["U8 Hawks vs Tigers"]


def test_cancellation_of_the_partners_event_says_so(dana, sam, partner_link):
    sam.add_text("Noah's party Saturday 2pm")

    assert dana.share_text("Noah's party is cancelled")["error"] == "partner_event"


def test_push_for_a_proposal_names_the_change(dana):
    dana.add_text(SERIES_TEXT)

    dana.share_text(MOVE_TEXT)

    assert dana.list_pushes()[0]["body"] == "Move Swim practice to Wed, Jan 13 at 6 PM?"


def test_push_for_a_cancelled_occurrence_gives_its_date(dana):
    dana.add_text(SERIES_TEXT)

    dana.share_text("No swim this week")

    assert dana.list_pushes()[0]["body"] == "Remove Swim practice on Tue, Jan 12?"


def test_cancellation_does_not_match_another_childs_event(dana):
    dana.add_text("Leo dentist March 3 at 9am")

    assert dana.share_text("Ava's dentist appointment on March 3 is cancelled")["proposals"] == []
