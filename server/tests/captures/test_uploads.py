from uuid import uuid4

import pytest

from daycatch.captures.service import CAPTURE_RATE_LIMIT
from daycatch.core.rate_limits import count_attempt


def test_relative_date_counts_from_the_capture_and_not_the_upload(server, dana):
    server.advance_clock(days=4)

    capture = dana.submit_capture("Dentist tomorrow 3pm", capturedAt="2027-01-14T20:00:00-05:00")

    assert capture["drafts"][0]["start"] == "2027-01-15T20:00:00Z"


def test_repeated_upload_makes_one_capture(dana):
    capture_id = str(uuid4())

    for _ in range(2):
        dana.submit_capture("Dentist Friday 3pm", id=capture_id)

    assert [item["draftCount"] for item in dana.fetch_json("GET", "/captures")["items"]] == [1]


def test_repeated_upload_does_not_restore_a_deleted_capture(dana):
    capture = dana.submit_capture("Dentist Friday 3pm")
    dana.run_action("DELETE", f"/captures/{capture['id']}")

    assert dana.upload_capture("Dentist Friday 3pm", id=capture["id"]).status_code == 410


def test_text_of_twenty_thousand_four_byte_characters_is_stored(dana):
    text = "🎂" * 20_000

    assert dana.submit_capture(text)["text"] == text


def test_overlong_typed_text_is_refused_with_its_limit(dana):
    response = dana.upload_capture("a" * 20_001)

    assert response.json()["fieldErrors"] == {"text": "Use up to 20,000 characters."}


@pytest.mark.parametrize("text", [None, " \r\n "])
def test_empty_text_is_refused(dana, text):
    assert dana.upload_capture(text).status_code == 422


def test_unsupported_file_is_refused_with_a_next_step(dana):
    response = dana.upload_capture(source="file", files=[b"PK\x03\x04\x00\x00"])

    assert response.json()["code"] == "unsupported_file"
    assert "Send a photo" in response.json()["message"]


def test_capture_past_the_hourly_limit_is_refused_until_the_hour_ends(server, dana):
    with server.runtime.open_session() as db:
        for _ in range(CAPTURE_RATE_LIMIT.max_count):
            count_attempt(db, CAPTURE_RATE_LIMIT, dana.id)
        db.commit()

    assert dana.upload_capture("Dentist Friday 3pm").status_code == 429
    server.advance_clock(hours=1)
    assert dana.upload_capture("Dentist Friday 3pm").status_code == 202


def test_preview_stores_nothing(dana):
    body = {"text": "Dentist Friday 3pm", "locale": "en-US"}

    preview = dana.fetch_json("POST", "/captures/preview", json=body)

    assert [event["title"] for event in preview["events"]] == ["Dentist"]
    assert dana.fetch_json("GET", "/captures")["items"] == []


def test_inbox_pages_start_with_what_needs_a_look(dana):
    dana.submit_capture("Dentist Friday 3pm")
    dana.add_text("Haircut Saturday 10am")
    dana.upload_capture("Swim Sunday 10am")

    first_page = dana.fetch_json("GET", "/captures", params={"limit": 2})
    second_page = dana.fetch_json("GET", "/captures", params={"offset": first_page["nextOffset"]})

    items = first_page["items"] + second_page["items"]
    assert [item["status"] for item in items] == ["review", "queued", "added"]
