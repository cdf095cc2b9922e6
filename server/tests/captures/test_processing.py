import pytest

from daycatch.captures import processing
from daycatch.captures.failures import FAILURE_TEXTS, ProcessingErrorCode
from daycatch.readers.errors import ReaderErrorCode


def kill_worker_during_extraction(server, monkeypatch):
    def exit_process(*_arguments):
        raise SystemExit

    server.advance_clock(seconds=61)
    with monkeypatch.context() as patch:
        patch.setattr(processing, "extract_events", exit_process)
        with pytest.raises(SystemExit):
            server.republish_overdue_work()
    server.drop_tasks()


def test_every_error_code_has_a_next_step():
    assert set(FAILURE_TEXTS) == {*ProcessingErrorCode, *ReaderErrorCode}


def test_text_without_events_fails_and_keeps_the_text(dana):
    capture = dana.submit_capture("Thanks for the lovely card")

    assert (capture["status"], capture["error"]) == ("failed", "no_events_found")
    assert capture["text"] == "Thanks for the lovely card"


def test_fourth_retry_is_refused(dana):
    path = f"/captures/{dana.submit_capture('Thanks')['id']}/retry"
    for _ in range(3):
        dana.run_action("POST", path)

    assert dana.send_request("POST", path).json()["code"] == "retry_limit"


def test_corrected_text_replaces_only_the_drafts_not_added(dana):
    capture = dana.submit_capture("Dentist Friday 3pm\nHaircut Saturday 10am")
    dana.run_action("POST", f"/drafts/{capture['drafts'][0]['id']}/add")

    dana.run_action("PUT", f"/captures/{capture['id']}/text", json={"text": "Swim Sunday 10am"})

    drafts = dana.reload_capture(capture)["drafts"]
    assert [(item["title"], item["state"]) for item in drafts] == [
        ("Dentist", "added"),
        ("Swim", "draft"),
    ]


def test_event_can_be_added_by_hand_to_a_failed_capture(dana):
    capture = dana.submit_capture("Thanks")
    body = {"title": "Zoo", "span": {"start": "2027-01-16", "end": "2027-01-17", "allDay": True}}

    capture = dana.run_action("POST", f"/captures/{capture['id']}/drafts", json=body)

    assert (capture["status"], capture["error"], capture["draftCount"]) == ("review", None, 1)


def test_text_with_a_link_is_read_as_text(dana):
    capture = dana.submit_capture("Dentist Friday 3pm http://127.0.0.1/booking")

    assert (capture["status"], capture["linkUrl"]) == ("review", None)


def test_link_is_opened_when_its_text_has_no_events(server, dana):
    capture = dana.submit_capture(f"Have a look: {server.fake.base_url}/calendars")

    assert capture["error"] == "page_blocked"


def test_capture_of_a_dead_worker_is_processed_again(server, dana, monkeypatch):
    capture = dana.upload_capture("Dentist Friday 3pm").json()
    kill_worker_during_extraction(server, monkeypatch)

    server.advance_clock(seconds=61)
    server.republish_overdue_work()

    assert dana.reload_capture(capture)["status"] == "review"


def test_capture_that_kills_every_worker_fails(server, dana, monkeypatch):
    capture = dana.upload_capture("Dentist Friday 3pm").json()
    for _ in range(processing.MAX_ATTEMPT_COUNT):
        kill_worker_during_extraction(server, monkeypatch)

    server.advance_clock(seconds=61)
    server.republish_overdue_work()

    assert dana.reload_capture(capture)["error"] == "processing_failed"
