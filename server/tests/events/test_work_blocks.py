import json

import pytest

from tests.support.parent import Parent

pytestmark = pytest.mark.usefixtures("work_blocks")

DETAILS = {
    "title": "Fertility clinic",
    "location": "Maple Street",
    "notes": "https://clinic.example/visit",
    "reminderMinutes": [1234],
}


@pytest.mark.parametrize("provider", ["google", "microsoft"])
def test_request_for_a_generic_block_holds_nothing_of_its_source(server, provider):
    parent = Parent(server, "Alex Reed")
    parent.connect_calendars("google", ["Family"])
    parent.connect_calendars(provider, ["Office"], kind="work")
    parent.update_settings(workCalendarId=parent.calendars["Office"].id, genericTitle="Out")

    parent.add_text("Appointment Friday 3pm", **DETAILS)

    requests = server.fake.list_requests(parent.calendars["Office"].provider_account_id)
    sent_text = json.dumps([request.body for request in requests if request.target == "calendar"])
    assert '"Out"' in sent_text
    assert not any(part in sent_text for part in ["Fertility", "Maple", "clinic", ": 1234"])


def test_generic_block_has_the_time_of_its_event(dana):
    dana.add_text("Dentist Friday 3pm")

    assert dana.calendars["Work"].list_titles() == ["Busy"]
    assert dana.calendars["Work"].list_starts() == ["2027-01-15T15:00"]


def test_private_block_has_only_the_title_and_is_private(dana):
    dana.update_settings(workPrivacy="private")

    dana.add_text("Appointment Friday 3pm", **DETAILS)

    [block] = dana.calendars["Work"].list_events()
    assert (block.title, block.is_private) == ("Fertility clinic", True)
    assert not any([block.location, block.notes, block.reminder_minutes])


def test_full_block_has_the_details_but_no_reminder(dana):
    dana.update_settings(workPrivacy="full")

    dana.add_text("Appointment Friday 3pm", **DETAILS)

    [block] = dana.calendars["Work"].list_events()
    assert (block.title, block.location) == ("Fertility clinic", "Maple Street")
    assert not block.reminder_minutes


def test_series_is_blocked_on_each_date(dana):
    dana.add_text("Swim every Tuesday at 4pm until Jan 19")

    assert dana.calendars["Work"].list_starts() == ["2027-01-12T16:00", "2027-01-19T16:00"]


def test_all_day_block_is_free(dana):
    dana.add_text("Pajama day January 18")

    assert dana.calendars["Work"].list_events()[0].availability == "free"


def test_event_on_the_work_calendar_gets_no_block(dana):
    dana.add_text("Dentist Friday 3pm", targetCalendarId=dana.calendars["Work"].id)

    assert dana.calendars["Work"].list_titles() == ["Dentist"]


def test_draft_switch_turns_the_block_off(dana):
    dana.add_text("Dentist Friday 3pm", blockAtWork=False)

    assert dana.calendars["Work"].list_titles() == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Dentist Friday 4:30pm", True),
        ("Dentist Friday 5pm", False),
        ("Dentist Saturday 10am", False),
        ("Pajama day Friday", False),
    ],
)
def test_work_hours_setting_decides_the_default(dana, text, expected):
    dana.update_settings(workHoursOnly=True)

    assert dana.submit_capture(text)["drafts"][0]["blockAtWork"] is expected


def test_overnight_work_hours_reach_into_the_next_day(dana):
    dana.update_settings(workHoursOnly=True, workStartTime="22:00", workEndTime="06:00")

    assert dana.submit_capture("Airport run Saturday 5am")["drafts"][0]["blockAtWork"]


def test_failed_event_leaves_no_block(server, dana):
    dana.calendars["Family"].add_fault(method="POST")

    dana.add_text("Dentist Friday 3pm")
    server.run_tasks_for(seconds=200)

    assert dana.calendars["Work"].list_titles() == []


def test_failed_block_is_visible_in_upcoming(server, dana):
    dana.calendars["Work"].add_fault(method="POST")

    dana.add_text("Dentist Friday 3pm")
    server.run_tasks_for(seconds=200)

    assert [event["writeStatus"] for event in dana.list_upcoming_events()] == ["failed"]


def test_failed_block_can_be_retried(dana):
    dana.calendars["Work"].add_fault(method="POST", status=400, count=1)
    event_path = dana.add_event("Dentist Friday 3pm")

    dana.run_action("POST", f"{event_path}/retry")

    assert dana.calendars["Work"].list_titles() == ["Busy"]


def test_stricter_privacy_rewrites_existing_blocks(dana):
    dana.update_settings(workPrivacy="full")
    dana.add_text("Appointment Friday 3pm", **DETAILS)

    dana.update_settings(workPrivacy="generic")

    [block] = dana.calendars["Work"].list_events()
    assert block.title == "Busy"
    assert not any([block.location, block.notes])


def test_looser_privacy_does_not_reveal_an_existing_block(dana):
    event_path = dana.add_event("Therapy every Friday 3pm")
    dana.update_settings(workPrivacy="full")

    dana.run_action("PATCH", event_path, json={"occurrenceDate": "2027-01-22", "notes": "Room 2"})

    assert dana.calendars["Work"].list_titles() == ["Busy", "Busy"]
