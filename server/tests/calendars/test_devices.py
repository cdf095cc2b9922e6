from tests.support.parent import build_span
from tests.support.phone import Phone, build_device_event

FRIDAY_AT_THREE = build_span("2027-01-15T15:00", "2027-01-15T16:00")


def test_calendar_is_matched_again_after_its_id_changes(dana):
    phone = Phone(dana)
    calendar_id = phone.calendar["id"]

    phone.upload_calendar(id="local-2")

    assert phone.calendar["id"] == calendar_id


def test_mirror_of_a_connected_account_starts_excluded(dana):
    account_label = dana.fetch_json("GET", "/accounts")[0]["accountLabel"]

    phone = Phone(dana, name="Family", sourceName=account_label)

    assert (phone.calendar["isMirror"], phone.calendar["includeInConflicts"]) == (True, False)


def test_mirror_is_checked_once_its_account_is_removed(dana):
    phone = Phone(dana, name="Work", sourceName="Exchange")
    assert phone.calendar["isMirror"]

    dana.run_action("DELETE", f"/accounts/{dana.calendars['Work'].account_id}")

    assert dana.fetch_json("GET", "/accounts")[-1]["calendars"][0]["includeInConflicts"]


def test_unrecognized_mirror_causes_no_double_row_or_conflict(dana, work_blocks):
    dana.add_text("Dentist Friday 3pm")

    Phone(dana).upload_events(
        build_device_event("Dentist", FRIDAY_AT_THREE), build_device_event("Busy", FRIDAY_AT_THREE)
    )

    events = dana.list_upcoming_events()
    assert [(event["title"], event["hasConflict"]) for event in events] == [("Dentist", False)]


def test_mirror_does_not_reveal_a_private_title(dana):
    dana.calendars["Work"].add_event("Interview", "2027-01-15T15:00", is_private=True)

    Phone(dana).upload_events(build_device_event("Interview", FRIDAY_AT_THREE))

    assert [event["title"] for event in dana.list_upcoming_events()] == ["Busy"]


def test_new_phone_becomes_the_target_in_place_of_an_inactive_one(server, dana):
    dana.update_settings(defaultCalendarId=Phone(dana).calendar["id"])
    server.advance_clock(hours=25)

    new_phone = Phone(dana)

    assert dana.fetch_json("GET", "/me")["defaultCalendarId"] == new_phone.calendar["id"]


def test_replaced_phone_does_not_prevent_auto_add(server, dana):
    Phone(dana).upload_events()
    server.advance_clock(hours=25)

    Phone(dana).upload_events()

    assert dana.share_text("Dentist Friday 3pm")["status"] == "added"


def test_calendar_that_only_an_inactive_phone_has_stays_unverified(server, dana):
    Phone(dana, name="Clubs").upload_events()
    server.advance_clock(hours=25)

    Phone(dana).upload_events()

    assert dana.share_text("Dentist Friday 3pm")["status"] == "review"
