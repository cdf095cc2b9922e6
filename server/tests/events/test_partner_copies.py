import pytest

from tests.support.concurrency import run_concurrently
from tests.support.parent import Parent

pytestmark = pytest.mark.usefixtures("partner_link")


@pytest.fixture
def shared_family_calendar(server, dana, sam):
    sam_account_id = sam.calendars["Home"].provider_account_id
    server.fake.share_calendar(dana.calendars["Family"].provider_calendar_id, sam_account_id)
    sam.reconnect_calendar("Home")
    [calendar] = [item for name, item in sam.calendars.items() if name != "Home"]
    sam.update_settings(defaultCalendarId=calendar.id)
    return calendar


def add_concurrently(server, dana, sam):
    dana_capture = dana.submit_capture("Winter gala Saturday 10am")
    sam_capture = sam.submit_capture("Winter Gala Saturday 10am")
    run_concurrently(lambda: dana.request_add(dana_capture), lambda: sam.request_add(sam_capture))
    server.run_due_tasks()


def test_copy_holds_only_the_title_and_time(dana, sam):
    dana.add_text("Dentist Friday 3pm", location="Maple Dental", notes="Bring the card")

    [copy] = sam.calendars["Home"].list_events()
    assert (copy.title, copy.location, copy.notes) == ("Dentist", None, None)
    assert sam.calendars["Home"].list_starts() == ["2027-01-15T15:00"]


def test_copy_shows_who_it_is_from(dana, sam):
    sam.add_text("Dinner Tuesday 6:30pm")

    [event] = dana.list_upcoming_events()

    assert (event["fromPartnerName"], event["managedEventId"]) == ("Sam", None)


def test_auto_share_applies_to_its_own_side_only(dana, sam):
    dana.run_action("PATCH", "/partner", json={"autoShare": False})

    dana.add_text("Dentist Friday 3pm")
    sam.add_text("Dinner Tuesday 6:30pm")

    assert sam.calendars["Home"].list_titles() == ["Dinner"]
    assert dana.calendars["Family"].list_titles() == ["Dentist", "Dinner"]


@pytest.mark.usefixtures("work_blocks")
def test_copy_on_a_work_calendar_follows_the_recipients_privacy(dana, sam):
    dana.run_action("PATCH", "/partner", json={"targetCalendarId": dana.calendars["Work"].id})

    sam.add_text("Therapy Friday 3pm")

    assert dana.calendars["Work"].list_titles() == ["Busy"]


def test_copy_that_falls_back_to_a_work_account_hides_its_title(dana, sam):
    dana.run_action("DELETE", f"/accounts/{dana.calendars['Family'].account_id}")

    sam.add_text("Therapy Friday 3pm")

    assert dana.calendars["Work"].list_titles() == ["Busy"]


def test_shared_calendar_gets_no_copy(dana, shared_family_calendar):
    dana.add_text("Dentist Friday 3pm")

    assert shared_family_calendar.list_titles() == ["Dentist"]


def test_partner_who_has_the_event_gets_no_copy(dana, sam):
    sam.calendars["Home"].add_event("Dentist", "2027-01-15T15:00")

    dana.add_text("Dentist Friday 3pm")

    assert sam.calendars["Home"].list_titles() == ["Dentist"]


def test_partners_broken_calendar_does_not_fail_the_add(dana, sam):
    sam.calendars["Home"].revoke_grant()

    assert dana.add_text("Dentist Friday 3pm")["status"] == "added"


def test_copy_arrives_after_the_partner_reconnects(dana, sam):
    sam.calendars["Home"].revoke_grant()
    dana.add_text("Dentist Friday 3pm")

    sam.reconnect_calendar("Home")

    assert sam.calendars["Home"].list_titles() == ["Dentist"]


def test_copy_arrives_after_the_partner_connects_a_first_calendar(server):
    sender, recipient = Parent(server, "Alex Reed"), Parent(server, "Jo Reed")
    sender.connect_calendars("google", ["Family"])
    sender.link_partner(recipient)
    sender.add_text("Dentist Friday 3pm")

    recipient.connect_calendars("microsoft", ["Personal"])
    server.run_due_tasks()

    assert recipient.calendars["Personal"].list_titles() == ["Dentist"]


def test_unlink_stops_future_copies(dana, sam):
    sam.run_action("DELETE", "/partner")

    dana.add_text("Dentist Friday 3pm")

    assert sam.calendars["Home"].list_titles() == []


def test_unlink_cancels_a_pending_copy(dana, sam):
    sam.calendars["Home"].revoke_grant()
    dana.add_text("Dentist Friday 3pm")

    dana.run_action("DELETE", "/partner")
    sam.reconnect_calendar("Home")

    assert sam.calendars["Home"].list_titles() == []
    assert sam.list_upcoming_events() == []


def test_edit_after_unlink_does_not_reach_the_copy(dana, sam):
    event_path = dana.add_event("Dentist Friday 3pm")
    dana.run_action("DELETE", "/partner")

    dana.run_action("PATCH", event_path, json={"title": "Solicitor"})

    assert [event["title"] for event in sam.list_upcoming_events()] == ["Dentist"]


def test_undo_after_unlink_leaves_the_copy(dana, sam):
    capture = dana.add_text("Dentist Friday 3pm")
    dana.run_action("DELETE", "/partner")

    dana.undo_add(capture)

    assert sam.calendars["Home"].list_titles() == ["Dentist"]


def test_simultaneous_adds_leave_one_event_on_each_calendar(server, dana, sam):
    add_concurrently(server, dana, sam)

    assert dana.calendars["Family"].list_starts() == ["2027-01-16T10:00"]
    assert sam.calendars["Home"].list_starts() == ["2027-01-16T10:00"]


def test_simultaneous_adds_leave_one_event_on_a_shared_calendar(
    server, dana, sam, shared_family_calendar
):
    add_concurrently(server, dana, sam)

    assert shared_family_calendar.list_starts() == ["2027-01-16T10:00"]


def test_pending_copy_arrives_with_its_title_on_a_new_default_calendar(dana, sam, work_blocks):
    dana.update_settings(defaultCalendarId=dana.calendars["Work"].id)
    dana.calendars["Work"].revoke_grant()
    sam.add_text("Dentist Friday 3pm")

    dana.update_settings(defaultCalendarId=dana.calendars["Family"].id)

    assert dana.calendars["Family"].list_titles() == ["Dentist"]
