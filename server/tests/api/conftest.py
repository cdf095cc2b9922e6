import pytest

from daycatch.captures.models import Capture
from daycatch.captures.payloads import THUMBNAIL_FILE_NAME, get_file_path
from tests.support.files import CALENDAR_FILE
from tests.support.phone import Phone


@pytest.fixture
def resource_ids(server, dana, work_blocks, partner_link):
    """One resource of Dana's for each path parameter of the API."""
    dana.add_text("Haircut Saturday 10am")
    dana.calendars["Family"].delete_only_event()
    [offer] = dana.refresh_upcoming()["removalOffers"]

    phone = Phone(dana)
    [draft] = dana.add_text("Dentist Friday 3pm", targetCalendarId=phone.calendar["id"])["drafts"]
    [write] = phone.claim_work()["writes"]
    [proposal] = dana.submit_capture("Dentist moved to January 22")["proposals"]

    capture = dana.submit_capture(source="file", files=[CALENDAR_FILE])
    with server.runtime.open_session() as db:
        payload_ref = db.get_one(Capture, capture["id"]).payload_ref
    get_file_path(server.runtime.settings, payload_ref, THUMBNAIL_FILE_NAME).touch()
    routine = dana.run_action("POST", "/routines", json={"name": "A", "captureId": capture["id"]})
    return {
        "account_id": dana.calendars["Family"].account_id,
        "calendar_id": phone.calendar["id"],
        "capture_id": capture["id"],
        "check_id": write["id"],
        "draft_id": capture["drafts"][0]["id"],
        "event_id": draft["managedEventId"],
        "file_index": 0,
        "installation_id": phone.path.removeprefix("/devices/"),
        "offer_id": offer["id"],
        "proposal_id": proposal["id"],
        "routine_id": routine["id"],
        "write_id": write["id"],
    }
