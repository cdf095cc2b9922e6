import subprocess
import sys
from datetime import UTC, datetime
from pathlib import Path

import pytest
from PIL import Image

from daycatch.extraction.document import ExtractionContext
from daycatch.extraction.pipeline import extract_events
from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.image.reader import read_images
from tests.readers.image.images import draw_text, encode_image

SCHEDULE_PHOTO_PATH = Path(__file__).parents[3] / "benchmarks/photos/cases/photos/photo-008.jpg"


def test_photo_of_a_schedule_gives_two_weekly_events_and_one_game():
    context = ExtractionContext(datetime(2027, 4, 5, 8, tzinfo=UTC), "Europe/London", "en-GB")

    events = extract_events(read_images([SCHEDULE_PHOTO_PATH.read_bytes()]), context).events

    assert [
        (f"{event.schedule.local_start:%a %d %b %H:%M}", event.schedule.rrule is not None)
        for event in events
    ] == [("Tue 06 Apr 17:00", True), ("Thu 08 Apr 17:00", True), ("Sat 15 May 10:00", False)]


@pytest.mark.parametrize("angle", [25, 90, 180])
def test_rotated_text_is_read_in_order(angle):
    image = draw_text("The spring concert is on\nFriday in the main hall.")

    document = read_images([encode_image(image.rotate(angle, expand=True, fillcolor="white"))])

    assert document.text == "The spring concert is on Friday in the main hall."


@pytest.mark.parametrize("size", [(200, 200), (1, 1), (20_000, 3)])
def test_blank_image_has_no_readable_text(size):
    with pytest.raises(ReaderError) as error:
        read_images([encode_image(Image.new("RGB", size, "white"))])

    assert error.value.code is ReaderErrorCode.NO_READABLE_TEXT


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [(b"", ReaderErrorCode.EMPTY_FILE), (b"\xff\xd8\xff not a JPEG", ReaderErrorCode.CORRUPT_FILE)],
)
def test_unreadable_data_is_rejected(data, expected_code):
    with pytest.raises(ReaderError) as error:
        read_images([data])

    assert error.value.code is expected_code


def test_importing_the_readers_loads_no_ocr_library():
    program = (
        "import sys, daycatch.readers.image.reader, daycatch.readers.image.storage,"
        "daycatch.readers.pdf.reader; print(*sys.modules)"
    )

    module_names = subprocess.check_output([sys.executable, "-c", program], text=True).split()

    assert {"cv2", "onnxruntime", "rapidocr"}.isdisjoint(module_names)
