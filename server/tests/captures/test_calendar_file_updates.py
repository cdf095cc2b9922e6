import pytest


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


def test_updated_calendar_file_moves_its_event(dana):
    share_calendar_file(dana, "DTSTART:20270116T100000")

    dana.answer_only_proposal(share_calendar_file(dana, "DTSTART:20270123T110000"), accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-23T11:00"]


def test_cancelled_calendar_file_removes_its_event(dana):
    share_calendar_file(dana, "DTSTART:20270116T100000")

    capture = share_calendar_file(dana, "DTSTART:20270116T100000", "STATUS:CANCELLED")
    dana.answer_only_proposal(capture, accept=True)

    assert dana.calendars["Family"].list_starts() == []


def test_new_exception_in_a_calendar_file_removes_its_occurrence(dana):
    series_lines = ["DTSTART:20270116T100000", "RRULE:FREQ=WEEKLY;COUNT=3"]
    share_calendar_file(dana, *series_lines)

    capture = share_calendar_file(dana, *series_lines, "EXDATE:20270123T100000")
    dana.answer_only_proposal(capture, accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-16T10:00", "2027-01-30T10:00"]


def test_updated_calendar_file_does_not_restore_a_deleted_occurrence(dana):
    capture = share_calendar_file(dana, "DTSTART:20270116T100000", "RRULE:FREQ=WEEKLY;COUNT=3")
    event_path = f"/events/{capture['drafts'][0]['managedEventId']}"
    dana.run_action("DELETE", event_path, params={"occurrenceDate": "2027-01-23"})

    capture = share_calendar_file(dana, "DTSTART:20270116T110000", "RRULE:FREQ=WEEKLY;COUNT=3")
    dana.answer_only_proposal(capture, accept=True)

    assert dana.calendars["Family"].list_starts() == ["2027-01-16T11:00", "2027-01-30T11:00"]


@pytest.mark.parametrize("new_start", ["20270116T100000", "20270123T110000"])
def test_updated_calendar_file_changes_the_location(dana, new_start):
    share_calendar_file(dana, "DTSTART:20270116T100000", "LOCATION:Town Hall")

    capture = share_calendar_file(dana, f"DTSTART:{new_start}", "LOCATION:High School")
    dana.answer_only_proposal(capture, accept=True)

    assert [event.location for event in dana.calendars["Family"].list_events()] == ["High School"]
