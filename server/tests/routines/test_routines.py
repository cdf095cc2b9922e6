from uuid import uuid4

import pytest

PICKUP = {
    "titlePattern": "Pickup",
    "days": [1, 2, 3, 4, 5],
    "startTime": "15:15",
    "durationMin": 20,
}


def apply_routine(parent, routine_id, *fields):
    body = {"captureId": str(uuid4()), "fields": fields}
    return parent.send_request("POST", f"/routines/{routine_id}/apply", json=body).json()


@pytest.fixture
def own_routine(dana):
    capture = dana.submit_capture("Swim every Tuesday and Thursday at 5pm\nGala Sunday 10am")
    return dana.fetch_json(
        "POST", "/routines", json={"name": "Swim term", "captureId": capture["id"]}
    )


def list_own_names(parent):
    return [item["name"] for item in parent.fetch_json("GET", "/routines") if item["ownerId"]]


def test_applied_routine_is_one_weekly_draft(dana):
    [draft] = apply_routine(dana, "after-school-pickup", PICKUP)["drafts"]

    assert draft["rrule"] == "FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR"
    assert (draft["start"], draft["end"]) == ("2027-01-11T20:15:00Z", "2027-01-11T20:35:00Z")


def test_routine_whose_time_has_passed_today_starts_on_its_next_day(dana):
    [draft] = apply_routine(dana, "school-drop-off", PICKUP | {"startTime": "08:15"})["drafts"]

    assert draft["start"] == "2027-01-12T13:15:00Z"


def test_routine_that_ends_before_it_starts_is_refused(dana):
    error = apply_routine(dana, "after-school-pickup", PICKUP | {"untilDate": "2027-01-10"})

    assert list(error["fieldErrors"]) == ["untilDate"]


def test_preview_counts_instances_and_finds_their_conflicts(dana):
    dana.calendars["Work"].add_event("Budget review", "2027-01-15T15:00")

    body = {"fields": [PICKUP | {"untilDate": "2027-03-26"}]}
    [preview] = dana.fetch_json("POST", "/routines/preview", json=body)

    assert preview["occurrenceCount"] == 55
    assert [item["ownSpan"] for item in preview["check"]["conflicts"]] == [
        preview["occurrences"][4]
    ]


def test_saved_routine_holds_each_event_with_its_days(own_routine):
    fields = [
        (item["titlePattern"], item["days"], item["startTime"]) for item in own_routine["fields"]
    ]

    assert fields == [("Swim", [2, 4], "17:00"), ("Gala", [0], "10:00")]


def test_saved_routine_gives_a_draft_for_each_event(dana, own_routine):
    capture = apply_routine(dana, own_routine["id"], *own_routine["fields"])

    assert [draft["title"] for draft in capture["drafts"]] == ["Swim", "Gala"]


def test_own_routine_can_be_renamed(dana, own_routine):
    dana.run_action("PATCH", f"/routines/{own_routine['id']}", json={"name": "Spring swim"})

    assert list_own_names(dana) == ["Spring swim"]


def test_own_routine_can_be_deleted(dana, own_routine):
    dana.run_action("DELETE", f"/routines/{own_routine['id']}")

    assert list_own_names(dana) == []
