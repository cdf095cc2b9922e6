from datetime import date

import pytest

from tests.support.parent import build_span
from tests.support.phone import Phone, build_device_event


def get_check(parent, text):
    return parent.submit_capture(text)["drafts"][0]["check"]


def get_statuses(check):
    return {item["calendar"]["name"]: item["status"] for item in check["calendars"]}


@pytest.fixture
def budget_review(dana):
    dana.calendars["Work"].add_event("Budget review", "2027-01-15T15:00")


def test_conflict_names_the_calendar_title_and_overlap(dana, budget_review):
    [conflict] = get_check(dana, "Dentist Friday 3:30pm")["conflicts"]

    assert conflict["calendar"]["name"] == "Work"
    assert (conflict["title"], conflict["overlapMinutes"]) == ("Budget review", 30)


@pytest.mark.parametrize("text", ["Dentist Friday 2pm", "Dentist Friday 4pm", "Pajama day Friday"])
def test_adjacent_and_all_day_drafts_do_not_conflict_with_a_meeting(dana, budget_review, text):
    assert get_check(dana, text)["conflicts"] == []


@pytest.mark.parametrize(("text", "expected_count"), [("Zoo Friday", 1), ("Zoo Friday 3pm", 0)])
def test_all_day_event_conflicts_only_with_all_day_drafts(dana, text, expected_count):
    dana.calendars["Work"].add_event("Offsite", date(2027, 1, 15))

    assert len(get_check(dana, text)["conflicts"]) == expected_count


@pytest.mark.parametrize(
    "fields", [{"availability": "free"}, {"is_declined": True}, {"is_cancelled": True}]
)
def test_free_declined_and_cancelled_events_are_ignored(dana, fields):
    dana.calendars["Work"].add_event("Optional talk", "2027-01-15T15:00", **fields)

    assert get_check(dana, "Dentist Friday 3pm")["conflicts"] == []


def test_excluded_calendar_is_not_checked(dana, budget_review):
    dana.refresh_upcoming()
    path = f"/calendars/{dana.calendars['Work'].id}"
    dana.run_action("PATCH", path, json={"includeInConflicts": False})

    check = get_check(dana, "Dentist Friday 3pm")

    assert (check["conflicts"], get_statuses(check)) == ([], {"Family": "no_conflict"})


def test_private_title_is_never_returned(dana):
    dana.calendars["Work"].add_event("Interview", "2027-01-15T15:00", is_private=True)

    capture = dana.submit_capture("Dentist Friday 3pm")

    assert capture["drafts"][0]["check"]["conflicts"][0]["title"] == "Busy"
    assert "Interview" not in str(capture)


@pytest.mark.parametrize(
    ("text", "meeting_start", "expected_count"),
    [
        ("Swim every Tuesday at 5pm", "2027-03-16T17:00", 1),
        ("Swim every Tuesday at 5pm", "2027-03-23T17:00", 0),
        ("PTA second Tuesday of every month at 5pm", "2027-03-09T17:00", 1),
        ("PTA second Tuesday of every month at 5pm", "2027-04-13T17:00", 0),
    ],
)
def test_series_is_checked_for_ten_dates_within_ninety_days(
    dana, text, meeting_start, expected_count
):
    dana.calendars["Work"].add_event("Late call", meeting_start)

    assert len(get_check(dana, text)["conflicts"]) == expected_count


def test_drafts_of_one_capture_conflict_until_one_is_unchecked(dana):
    first, second = dana.submit_capture("Dentist Friday 3pm\nHaircut Friday 3:30pm")["drafts"]
    assert [item["title"] for item in first["check"]["conflicts"]] == ["Haircut"]

    capture = dana.update_draft(second, selected=False)

    assert capture["drafts"][0]["conflictIds"] == []


def test_event_with_a_block_is_one_conflict(dana, work_blocks):
    dana.add_text("Dentist Friday 3pm")

    conflicts = get_check(dana, "Haircut Friday 3:30pm")["conflicts"]

    assert [item["title"] for item in conflicts] == ["Dentist"]


def test_edited_event_does_not_conflict_with_itself_or_its_block(dana, work_blocks):
    [draft] = dana.add_text("Dentist Friday 3pm")["drafts"]
    span = build_span("2027-01-15T15:30", "2027-01-15T16:30")

    body = {"eventId": draft["managedEventId"], "span": span}

    assert dana.fetch_json("POST", "/conflicts/check", json=body)["check"]["conflicts"] == []


def test_unreachable_calendar_is_unverified_and_not_free(dana):
    dana.calendars["Work"].add_fault()

    check = get_check(dana, "Dentist Friday 3pm")

    assert get_statuses(check) == {"Family": "no_conflict", "Work": "unverified"}


def test_device_event_conflicts_months_ahead(dana):
    span = build_span("2027-11-12T15:00", "2027-11-12T16:00")
    Phone(dana).upload_events(build_device_event("School play", span))

    assert get_statuses(get_check(dana, "Dentist Nov 12 3pm"))["School"] == "conflict"


def test_device_data_older_than_a_day_is_unverified(server, dana):
    Phone(dana).upload_events()
    server.advance_clock(hours=25)

    assert get_statuses(get_check(dana, "Dentist Friday 3pm"))["School"] == "unverified"


def test_conflict_that_appears_after_review_stops_the_add(server, dana):
    capture = dana.submit_capture("Dentist Friday 3pm")
    dana.calendars["Work"].add_event("Budget review", "2027-01-15T15:00")
    server.advance_clock(seconds=61)

    response = dana.request_add(capture)

    assert (response.status_code, response.json()["code"]) == (409, "unseen_conflict")


def test_seen_conflict_does_not_stop_the_add(dana, budget_review):
    assert dana.add_text("Dentist Friday 3pm")["status"] == "added"


def test_free_times_are_the_nearest_that_every_calendar_has(dana, budget_review):
    dana.calendars["Family"].add_event("Pickup", "2027-01-15T17:00")

    free_times = get_check(dana, "Dentist Friday 3:30pm")["freeTimes"]

    assert [item["start"][11:16] for item in free_times] == ["18:30", "19:00", "21:00"]


def test_no_time_is_called_free_while_a_calendar_is_unverified(dana, budget_review):
    dana.calendars["Family"].add_fault()

    assert get_check(dana, "Dentist Friday 3:30pm")["freeTimes"] == []
