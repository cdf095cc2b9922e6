from io import BytesIO

import pytest
from PIL import ExifTags, Image

from daycatch.core.messages import TaskName
from tests.support.files import CALENDAR_FILE, list_payload_files


@pytest.fixture
def capture(dana):
    return dana.submit_capture(source="file", files=[CALENDAR_FILE])


def test_owner_can_download_the_file(dana, capture):
    assert dana.send_request("GET", f"/captures/{capture['id']}/files/0").content == CALENDAR_FILE


def test_repeated_upload_keeps_one_file(dana, capture):
    dana.submit_capture(id=capture["id"], source="file", files=[CALENDAR_FILE])

    assert len(list_payload_files(dana)) == 1


def test_deleting_a_capture_deletes_its_file(dana, capture):
    dana.run_action("DELETE", f"/captures/{capture['id']}")

    assert list_payload_files(dana) == []


@pytest.mark.parametrize(("age_days", "expected_count"), [(29, 1), (30, 0)])
def test_file_is_deleted_thirty_days_after_processing(
    server, dana, capture, age_days, expected_count
):
    server.advance_clock(days=age_days)

    server.run_periodic_task(TaskName.DELETE_EXPIRED_DATA)

    assert len(list_payload_files(dana)) == expected_count
    assert len(dana.reload_capture(capture)["fileMediaTypes"]) == expected_count


def test_stored_photo_has_no_location(dana):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    photo = BytesIO()
    Image.new("RGB", (64, 64), "white").save(photo, "JPEG", exif=exif)

    capture = dana.submit_capture(source="photo", files=[photo.getvalue()])

    stored_photo = dana.send_request("GET", f"/captures/{capture['id']}/files/0").content
    assert not Image.open(BytesIO(stored_photo)).getexif()


def test_converted_photo_is_served_with_its_new_media_type(dana):
    photo = BytesIO()
    Image.new("RGB", (64, 64), "white").save(photo, "WEBP")

    capture = dana.submit_capture(source="photo", files=[photo.getvalue()])

    response = dana.send_request("GET", f"/captures/{capture['id']}/files/0")
    assert response.headers["Content-Type"] == "image/jpeg"
