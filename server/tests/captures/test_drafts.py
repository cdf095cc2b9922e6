import pytest

from tests.support.parent import build_span

WEEKLY = {
    "frequency": "weekly",
    "interval": 1,
    "weekdays": [],
    "weekOrdinal": None,
    "until": None,
    "count": None,
}


@pytest.fixture
def draft(dana):
    return dana.submit_capture("Dentist Friday 3pm")["drafts"][0]


def test_new_rule_starts_on_its_first_occurrence(dana, draft):
    [draft] = dana.update_draft(draft, recurrence=WEEKLY | {"weekdays": ["TU"]})["drafts"]

    assert (draft["start"], draft["rrule"]) == ("2027-01-19T20:00:00Z", "FREQ=WEEKLY;BYDAY=TU")


def test_alternative_answer_replaces_the_time(dana):
    [draft] = dana.submit_capture("Running club Thursday at 7")["drafts"]

    [draft] = dana.update_draft(draft, answer="alternative")["drafts"]

    assert (draft["start"], draft["question"]) == ("2027-01-15T00:00:00Z", None)


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"title": "  "}, {"title": "This can’t be empty."}),
        ({"title": "a" * 201}, {"title": "Use up to 200 characters."}),
        ({"reminderMinutes": [1, 2, 3, 4, 5, 6]}, {"reminderMinutes": "Use up to 5."}),
        (
            {"span": build_span("2027-01-15T15:00", "2027-01-15T14:00")},
            {"span": "It has to end after it starts."},
        ),
        (
            {"recurrence": WEEKLY | {"until": "2027-01-01"}},
            {"recurrence": "The repeat ends before it starts."},
        ),
    ],
)
def test_invalid_edit_names_its_field(dana, draft, changes, expected_errors):
    response = dana.send_request("PATCH", f"/drafts/{draft['id']}", json=changes)

    assert (response.status_code, response.json()["fieldErrors"]) == (422, expected_errors)


def test_unchecking_the_only_draft_keeps_the_capture_in_review(dana, draft):
    assert dana.update_draft(draft, selected=False)["status"] == "review"


def test_unchecked_draft_is_skipped_by_the_add(dana):
    capture = dana.submit_capture("Dentist Friday 3pm\nHaircut Saturday 10am")

    capture = dana.add_capture(dana.update_draft(capture["drafts"][1], selected=False))

    assert [draft["state"] for draft in capture["drafts"]] == ["added", "skipped"]
