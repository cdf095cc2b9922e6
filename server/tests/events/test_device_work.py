import pytest

from tests.support.parent import build_span
from tests.support.phone import Phone, build_device_event

SATURDAY_MORNING = build_span("2027-01-16T09:00", "2027-01-16T10:00")


@pytest.fixture
def phone(dana):
    phone = Phone(dana)
    phone.upload_events()
    dana.update_settings(defaultCalendarId=phone.calendar["id"])
    return phone


def test_event_is_not_added_before_the_phone_writes_it(dana, phone):
    capture = dana.add_text("Dentist Friday 3pm")

    assert (capture["status"], capture["isWaitingForPhone"]) == ("adding", True)


def test_acknowledged_write_completes_the_add(dana, phone):
    capture = dana.add_text("Dentist Friday 3pm")

    phone.apply_writes()

    assert dana.reload_capture(capture)["status"] == "added"
    assert phone.claim_work()["writes"] == []


def test_unacknowledged_write_is_offered_again_unchanged(dana, phone):
    dana.add_text("Dentist Friday 3pm")

    [write] = phone.claim_work()["writes"]

    assert phone.claim_work()["writes"] == [write]


def test_share_says_added_only_after_the_phone_has_written(dana, phone):
    dana.share_text("Dentist Friday 3pm")

    phone.apply_writes()

    assert dana.list_push_titles() == ["Open Daycatch to finish adding", "1 event added"]


def test_another_phone_gets_no_write(dana, phone):
    other_phone = Phone(dana)

    dana.add_text("Dentist Friday 3pm")

    assert other_phone.claim_work()["writes"] == []


def test_undo_during_a_write_asks_the_phone_to_delete_it(dana, phone):
    capture = dana.add_text("Dentist Friday 3pm")
    [write] = phone.claim_work()["writes"]
    dana.undo_add(capture)

    phone.report_write(write)

    [deletion] = phone.claim_work()["writes"]
    assert (deletion["content"], deletion["eventIds"]) == (None, ["event-1"])


def test_failed_write_makes_the_capture_partial(dana, phone):
    capture = dana.add_text("Dentist Friday 3pm")

    phone.report_write(phone.claim_work()["writes"][0], outcome="failed")

    assert dana.reload_capture(capture)["status"] == "partial"


def test_series_is_expanded_for_the_phone(dana, phone):
    dana.add_text("Swim every Tuesday at 5pm until Jan 26", excludedDates=["2027-01-19"])

    series = phone.claim_work()["writes"][0]["content"]["series"]

    assert [item["isExcluded"] for item in series["occurrences"]] == [False, True, False]
    assert series["lastOccurrence"]["start"] == "2027-01-26T22:00:00Z"


def test_private_block_is_generic_on_a_calendar_without_private_events(dana):
    phone = Phone(dana)
    dana.update_settings(workCalendarId=phone.calendar["id"], workPrivacy="private")

    dana.add_text("Therapy Friday 3pm")

    assert phone.claim_work()["writes"][0]["content"]["title"] == "Busy"


def test_block_follows_an_event_moved_on_the_phone(dana, phone, work_blocks):
    dana.add_text("Dentist Friday 3pm")
    phone.apply_writes()

    phone.upload_events(build_device_event("Dentist", SATURDAY_MORNING, eventId="event-1"))
    phone.answer_check(SATURDAY_MORNING)

    assert dana.calendars["Work"].list_starts() == ["2027-01-16T09:00"]


def test_block_follows_a_series_moved_on_the_phone(dana, phone, work_blocks):
    dana.add_text("Swim every Tuesday at 5pm until Jan 19")
    phone.apply_writes()
    spans = [build_span(f"{day}T16:00", f"{day}T17:00") for day in ("2027-01-12", "2027-01-19")]

    phone.upload_events(*(build_device_event("Swim", span, eventId="event-1") for span in spans))
    phone.answer_check(*spans)

    assert dana.calendars["Work"].list_starts() == ["2027-01-12T16:00", "2027-01-19T16:00"]


def test_empty_upload_alone_is_not_taken_for_a_deletion(dana, phone, work_blocks):
    dana.add_text("Dentist Friday 3pm")
    phone.apply_writes()

    phone.upload_events()

    assert dana.refresh_upcoming()["removalOffers"] == []


def test_deletion_that_the_phone_confirms_is_offered(dana, phone, work_blocks):
    dana.add_text("Dentist Friday 3pm")
    phone.apply_writes()
    phone.upload_events()

    phone.answer_check()

    assert [offer["title"] for offer in dana.refresh_upcoming()["removalOffers"]] == ["Dentist"]


def test_block_follows_the_last_occurrence_moved_on_the_phone(server, dana, phone, work_blocks):
    dana.add_text("Swim every Tuesday at 5pm until Jan 19")
    phone.apply_writes()
    server.advance_clock(days=6)

    span = build_span("2027-01-20T18:00", "2027-01-20T19:00")
    phone.upload_events(build_device_event("Swim", span, eventId="event-1"))
    phone.answer_check(span | {"originalStart": "2027-01-19T17:00:00-05:00"})

    assert dana.calendars["Work"].list_starts() == ["2027-01-12T17:00", "2027-01-20T18:00"]
