SERIES_TEXT = "Swim practice every Tuesday at 5pm until Jan 19"
MOVE_TEXT = "Tuesday's practice is moved to Wednesday at 6"
ORIGINAL_STARTS = ["2027-01-12T17:00", "2027-01-19T17:00"]


def share_calendar_file(parent, *lines):
    event_lines = [
        "BEGIN:VEVENT",
        "UID:match-7",
        "SUMMARY:Cup match",
        "DURATION:PT1H",
        *lines,
        "END:VEVENT",
    ]
    content = "\r\n".join(["BEGIN:VCALENDAR", "VERSION:2.0", *event_lines, "END:VCALENDAR"])
    return parent.submit_capture(source="share_file", files=[content.encode()])


def answer_only_proposal(parent, capture, *, accept):
    [proposal] = capture["proposals"]
    return parent.run_action("POST", f"/proposals/{proposal['id']}/answer", json={"accept": accept})


def test_shared_move_is_proposed_and_not_applied(dana):
    dana.add_text(SERIES_TEXT)

    capture = dana.share_text(MOVE_TEXT)

    assert [item["title"] for item in capture["proposals"]] == ["Swim practice"]
    assert (capture["status"], capture["drafts"]) == ("review", [])
    assert dana.calendars["Family"].list_starts() == ORIGINAL_STARTS


def test_accepted_move_changes_that_occurrence(dana):
    dana.add_text(SERIES_TEXT)

    answer_only_proposal(dana, dana.share_text(MOVE_TEXT), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-13T18:00", "2027-01-19T17:00"]


def test_move_that_was_applied_is_nothing_new(dana):
    dana.add_text(SERIES_TEXT)
    answer_only_proposal(dana, dana.share_text(MOVE_TEXT), accept=True)

    capture = dana.share_text(MOVE_TEXT)

    assert (capture["proposals"], capture["duplicateCount"]) == ([], 1)


def test_declined_move_becomes_a_draft(dana):
    dana.add_text(SERIES_TEXT)

    capture = answer_only_proposal(dana, dana.share_text(MOVE_TEXT), accept=False)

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

    answer_only_proposal(dana, dana.share_text("No piano this week"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-19T17:00"]


def test_cancellation_without_a_match_says_so(dana):
    assert dana.submit_capture("Saturday's game is cancelled")["error"] == "no_matching_event"


def test_updated_calendar_file_moves_its_event(dana):
    share_calendar_file(dana, "DTSTART:20270116T100000")

    answer_only_proposal(dana, share_calendar_file(dana, "DTSTART:20270123T110000"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-23T11:00"]


def test_cancelled_calendar_file_removes_its_event(dana):
    share_calendar_file(dana, "DTSTART:20270116T100000")

    capture = share_calendar_file(dana, "DTSTART:20270116T100000", "STATUS:CANCELLED")
    answer_only_proposal(dana, capture, accept=True)

    assert dana.calendars["Family"].list_starts() == []


def test_new_exception_in_a_calendar_file_removes_its_occurrence(dana):
    series_lines = ["DTSTART:20270116T100000", "RRULE:FREQ=WEEKLY;COUNT=3"]
    share_calendar_file(dana, *series_lines)

    capture = share_calendar_file(dana, *series_lines, "EXDATE:20270123T100000")
    answer_only_proposal(dana, capture, accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-16T10:00", "2027-01-30T10:00"]
