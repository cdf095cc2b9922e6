import pytest

from tests.support.concurrency import run_concurrently
from tests.support.parent import Parent


@pytest.fixture(params=["Family", "Work"], ids=["google", "microsoft"])
def calendar(request, dana):
    dana.update_settings(defaultCalendarId=dana.calendars[request.param].id)
    return dana.calendars[request.param]


def test_added_draft_reaches_the_calendar(dana, calendar):
    capture = dana.add_text("Dentist Friday 3pm")

    assert capture["status"] == "added"
    assert calendar.list_titles() == ["Dentist"]
    assert calendar.list_starts() == ["2027-01-15T15:00"]


def test_draft_is_adding_until_the_calendar_confirms(dana):
    capture = dana.request_add(dana.submit_capture("Dentist Friday 3pm")).json()

    assert (capture["status"], capture["drafts"][0]["state"]) == ("adding", "adding")


def test_single_draft_route_adds_only_that_draft(dana):
    capture = dana.submit_capture("Dentist Friday 3pm\nHaircut Saturday 10am")

    dana.run_action("POST", f"/drafts/{capture['drafts'][0]['id']}/add")

    assert dana.calendars["Family"].list_titles() == ["Dentist"]
    assert dana.reload_capture(capture)["status"] == "review"


def test_double_tap_on_add_leaves_one_event(server, dana, calendar):
    capture = dana.submit_capture("Dentist Friday 3pm")

    responses = run_concurrently(
        lambda: dana.request_add(capture), lambda: dana.request_add(capture)
    )
    server.run_due_tasks()

    assert [response.status_code for response in responses] == [200, 200]
    assert calendar.list_titles() == ["Dentist"]


def test_write_with_lost_response_leaves_one_event(server, dana, calendar):
    calendar.add_fault(kind="lost_response", method="POST", count=1)
    capture = dana.add_text("Dentist Friday 3pm")
    assert capture["status"] == "adding"

    server.run_tasks_for(seconds=31)

    assert dana.reload_capture(capture)["status"] == "added"
    assert calendar.list_titles() == ["Dentist"]


def test_write_whose_task_was_lost_is_republished(server, dana):
    dana.request_add(dana.submit_capture("Dentist Friday 3pm"))
    server.drop_tasks()

    server.advance_clock(seconds=16)
    server.republish_overdue_work()

    assert dana.calendars["Family"].list_titles() == ["Dentist"]


def test_weekly_series_keeps_its_time_across_dst_and_its_last_day(dana, calendar):
    dana.add_text("Swim every Tuesday at 17:00 until June 1")

    starts = calendar.list_starts()

    assert {start[11:] for start in starts} == {"17:00"}
    assert (starts[0], starts[-1]) == ("2027-01-12T17:00", "2027-06-01T17:00")


def test_excluded_date_is_missing_from_the_series(dana, calendar):
    dana.add_text("Swim every Tuesday at 5pm until Jan 26", excludedDates=["2027-01-19"])

    assert calendar.list_starts() == ["2027-01-12T17:00", "2027-01-26T17:00"]


@pytest.mark.parametrize("provider", ["google", "microsoft"])
@pytest.mark.parametrize("time_zone", ["Pacific/Auckland", "Pacific/Honolulu"])
def test_all_day_event_keeps_its_date(server, provider, time_zone):
    parent = Parent(server, "Alex Reed", time_zone)
    parent.connect_calendars(provider, ["Family"], time_zone=time_zone)

    parent.add_text("Pajama day January 18")

    [event] = parent.list_upcoming_events(start="2027-01-18", end="2027-01-19")
    assert (event["start"], event["end"]) == ("2027-01-18", "2027-01-19")
    assert parent.calendars["Family"].list_starts() == ["2027-01-18"]


def test_reminder_is_written(dana, calendar):
    dana.add_text("Dentist Friday 3pm", reminderMinutes=[45])

    assert calendar.list_events()[0].reminder_minutes == [45]


def test_unresponsive_provider_makes_the_capture_partial(server, dana):
    dana.calendars["Family"].add_fault(method="POST")
    capture = dana.add_text("Dentist Friday 3pm")

    server.run_tasks_for(seconds=200)

    capture = dana.reload_capture(capture)
    assert capture["status"] == "partial"
    assert capture["drafts"][0]["errorMessage"] == "Google didn’t respond. Your draft is saved."


def test_retry_after_an_unconfirmed_write_leaves_one_event(server, dana, calendar):
    calendar.add_fault(kind="lost_response", method="POST", count=1)
    capture = dana.add_text("Dentist Friday 3pm")
    calendar.add_fault()
    server.run_tasks_for(seconds=200)
    calendar.clear_faults()
    assert dana.reload_capture(capture)["status"] == "partial"

    capture = dana.add_capture(dana.reload_capture(capture))

    assert capture["status"] == "added"
    assert calendar.list_titles() == ["Dentist"]


def test_revoked_grant_returns_the_draft_to_review(dana, calendar):
    capture = dana.submit_capture("Dentist Friday 3pm")
    calendar.revoke_grant()

    capture = dana.add_capture(capture)

    assert capture["status"] == "review"
    assert capture["drafts"][0]["needsReconnect"]


def test_draft_cannot_be_added_before_a_reconnect(dana, calendar):
    calendar.revoke_grant()

    response = dana.request_add(dana.submit_capture("Dentist Friday 3pm"))

    assert (response.status_code, response.json()["code"]) == (409, "needs_reauth")


def test_draft_can_be_added_after_a_reconnect(dana):
    dana.calendars["Family"].revoke_grant()
    capture = dana.submit_capture("Dentist Friday 3pm")

    dana.reconnect_calendar("Family")

    assert dana.add_capture(capture)["status"] == "added"


def test_removing_an_account_fails_its_pending_write(server, dana):
    capture = dana.submit_capture("Dentist Friday 3pm")
    dana.request_add(capture)

    dana.run_action("DELETE", f"/accounts/{dana.calendars['Family'].account_id}")

    assert dana.reload_capture(capture)["status"] == "partial"
    assert dana.calendars["Family"].list_titles() == []


def test_draft_waits_in_review_without_a_calendar(server):
    parent = Parent(server, "Alex Reed")

    response = parent.request_add(parent.submit_capture("Dentist Friday 3pm"))

    assert (response.status_code, response.json()["code"]) == (409, "no_calendar")
