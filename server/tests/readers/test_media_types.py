from io import BytesIO

import pytest
from PIL import Image

from daycatch.readers.errors import ReaderErrorCode
from daycatch.readers.media_types import detect_media_type
from tests.readers.audio.recordings import RECORDING_FORMATS, create_silence, encode_recording
from tests.readers.support import expect_reader_error


@pytest.mark.parametrize(
    ("data", "expected_media_type"),
    [
        (b"%PDF-1.7\n1 0 obj", "application/pdf"),
        (b"\xef\xbb\xbf\r\nbegin:vcalendar\r\n", "text/calendar"),
        ("BEGIN:VCALENDAR".encode("utf-16"), "text/calendar"),
        (b"\n<!DOCTYPE html><p>Fair", "text/html"),
        (b"<ul><li>Fair</li></ul>", "text/html"),
        (b"<Ann> Fair on Friday", "text/plain"),
        (b"BMX race on Friday", "text/plain"),
        (b"GIFT exchange on Friday", "text/plain"),
        ("Fête on Friday".encode("windows-1252"), "text/plain"),
    ],
)
def test_detects_document_type(data, expected_media_type):
    assert detect_media_type(data) == expected_media_type


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_detects_type_when_header_ends_inside_character(encoding):
    assert detect_media_type(f"BEGIN:VCALENDAR\n{'🎂' * 3000}".encode(encoding)) == "text/calendar"


@pytest.mark.parametrize("image_format", ["jpeg", "png", "webp", "gif", "bmp", "tiff"])
def test_detects_image_type(image_format):
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, image_format)

    assert detect_media_type(output.getvalue()) == f"image/{image_format}"


@pytest.mark.parametrize("extension", RECORDING_FORMATS)
def test_recording_is_audio(extension):
    assert detect_media_type(encode_recording(create_silence(1), extension)).startswith("audio/")


def test_rejects_empty_file():
    with expect_reader_error(ReaderErrorCode.EMPTY_FILE):
        detect_media_type(b"")


@pytest.mark.parametrize("data", [b"PK\x03\x04\x14\x00", bytes(range(256)), rb"{\rtf1\ansi Fair}"])
def test_rejects_unsupported_file(data):
    with expect_reader_error(ReaderErrorCode.UNSUPPORTED_FILE):
        detect_media_type(data)
