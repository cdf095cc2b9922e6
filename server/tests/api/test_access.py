"""The cases come from the OpenAPI file, so a new route or id field cannot be left out."""

import json
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.parent import Parent, build_span
from tests.support.phone import Phone

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}
PUBLIC_OPERATIONS = {
    "check_liveness",
    "check_readiness",
    "create_session",
    "open_invite_link",
    "relay_oauth_callback",
    "send_email_code",
}
PRIVATE_OPERATIONS = sorted(ROUTES.keys() - PUBLIC_OPERATIONS)
# An installation id only names a phone within its user's own accounts; see the test for it.
ID_OPERATIONS = [
    name
    for name in PRIVATE_OPERATIONS
    if "{" in ROUTES[name][1] and name != "upload_device_calendars"
]

SPAN = build_span("2027-01-15T15:00", "2027-01-15T16:00")
ROUTINE_FIELDS = [{"titlePattern": "A", "days": [1], "startTime": "15:00", "durationMin": 5}]
VALID_BODIES = {
    "add_drafts": {"draftIds": []},
    "answer_proposal": {"accept": True},
    "answer_removal_offer": {"accept": True},
    "apply_routine": {"captureId": str(uuid4()), "fields": ROUTINE_FIELDS},
    "correct_capture_text": {"text": "A"},
    "create_draft": {"title": "A", "span": SPAN},
    "rename_routine": {"name": "A"},
    "report_device_check": {"version": 1, "exists": False, "occurrences": []},
    "report_device_write": {"version": 1, "outcome": "applied", "eventIds": []},
    "start_oauth": {"provider": "google", "purpose": "connect", "codeChallenge": "a" * 43},
    "undo_add": {"batchId": "a"},
    "update_calendar": {"includeInConflicts": False},
    "upload_device_events": {"windowStart": SPAN["start"], "windowEnd": SPAN["end"], "events": []},
}


@pytest.fixture(params=["partner", "stranger"])
def other_user(request, server, sam):
    return sam if request.param == "partner" else Parent(server, "Alex Reed")


def call_operations(parent, names, ids):
    """Return each operation's status code."""
    return {
        name: parent.send_request(
            ROUTES[name][0], ROUTES[name][1].format(**ids), json=VALID_BODIES.get(name, {})
        ).status_code
        for name in names
    }


def list_request_id_fields():
    schemas = OPENAPI["components"]["schemas"]
    return {
        f"{schema_name}.{field_name}"
        for schema_name, schema in schemas.items()
        for field_name in schema.get("properties", ())
        if not schema_name.endswith(("Response", "Summary"))
        and (field_name == "id" or field_name.endswith(("Id", "Ids")))
    }


def test_every_private_route_refuses_a_missing_token(dana, resource_ids):
    dana.token = ""

    status_codes = call_operations(dana, PRIVATE_OPERATIONS, resource_ids)

    assert status_codes == dict.fromkeys(PRIVATE_OPERATIONS, 401)


def test_every_private_route_refuses_a_revoked_token(dana, resource_ids):
    dana.run_action("DELETE", "/auth/session")

    status_codes = call_operations(dana, PRIVATE_OPERATIONS, resource_ids)

    assert status_codes == dict.fromkeys(PRIVATE_OPERATIONS, 401)


def test_owner_reaches_every_id_in_a_path(dana, resource_ids):
    deletions_last = sorted(ID_OPERATIONS, key=lambda name: ROUTES[name][0] == "DELETE")

    status_codes = call_operations(dana, deletions_last, resource_ids)

    assert set(status_codes.values()) <= {200, 204, 409}


def test_another_user_reaches_no_id_in_a_path(other_user, resource_ids):
    status_codes = call_operations(other_user, ID_OPERATIONS, resource_ids)

    assert status_codes == dict.fromkeys(ID_OPERATIONS, 404)


def test_another_users_phone_reaches_no_write_or_calendar(other_user, resource_ids):
    names = ["report_device_check", "report_device_write", "upload_device_events"]
    installation_id = Phone(other_user).path.removeprefix("/devices/")

    status_codes = call_operations(
        other_user, names, resource_ids | {"installation_id": installation_id}
    )

    assert status_codes == dict.fromkeys(names, 404)


def test_same_installation_id_gives_another_user_none_of_its_work(other_user, resource_ids):
    phone = Phone(other_user)
    phone.path = f"/devices/{resource_ids['installation_id']}"

    phone.upload_calendar()

    assert phone.calendar["id"] != resource_ids["calendar_id"]
    assert phone.claim_work() == {"writes": [], "checks": []}


def test_another_user_reaches_no_id_in_a_body(sam, resource_ids):
    calendar_id, capture_id = resource_ids["calendar_id"], resource_ids["capture_id"]
    own_capture = sam.submit_capture("Swim Sunday 10am")
    own_draft_path = f"/drafts/{own_capture['drafts'][0]['id']}"
    own_add_path = f"/captures/{own_capture['id']}/add"
    requests = {
        "UserChanges.defaultCalendarId": ("PATCH", "/me", calendar_id),
        "UserChanges.workCalendarId": ("PATCH", "/me", calendar_id),
        "PartnerChanges.targetCalendarId": ("PATCH", "/partner", calendar_id),
        "DraftChanges.targetCalendarId": ("PATCH", own_draft_path, calendar_id),
        "ScheduleCheckRequest.draftId": ("POST", "/conflicts/check", resource_ids["draft_id"]),
        "ScheduleCheckRequest.eventId": ("POST", "/conflicts/check", resource_ids["event_id"]),
        "AddCaptureRequest.draftIds": ("POST", own_add_path, [resource_ids["draft_id"]]),
        "SaveRoutineRequest.captureId": ("POST", "/routines", capture_id),
        "ApplyRoutineRequest.captureId": ("POST", "/routines/bins-out/apply", capture_id),
    }

    responses = {"CaptureUpload.id": sam.upload_capture("A", id=capture_id)}
    for field, (method, path, value) in requests.items():
        body = {"name": "A", "fields": ROUTINE_FIELDS, field.partition(".")[2]: value}
        responses[field] = sam.send_request(method, path, json=body)

    for field, response in responses.items():
        assert (
            response.status_code == 404 or field.partition(".")[2] in response.json()["fieldErrors"]
        )
    assert list_request_id_fields() - responses.keys() == {
        # Tested below.
        "UndoRequest.batchId",
        # The phone's own ids, and hashes that are only compared. None is used to look up a row.
        "DeviceCalendarRequest.id",
        "DeviceEventRequest.eventId",
        "DeviceWriteResult.eventIds",
        "AddDraftRequest.seenConflictIds",
        "AddCaptureRequest.seenConflictIds",
        "DraftChanges.acceptedConflictIds",
    }


def test_another_users_batch_id_undoes_nothing(dana, sam, partner_link):
    batch_id = dana.add_text("Dentist Friday 3pm")["undoBatchId"]

    sam.undo_add(sam.add_text("Swim Sunday 10am") | {"undoBatchId": batch_id})

    assert sam.calendars["Home"].list_titles() == ["Dentist", "Swim"]
