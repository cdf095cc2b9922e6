from io import BytesIO

import pytest
from PIL import ExifTags, Image

from daycatch.readers.errors import ReaderError, ReaderErrorCode
from daycatch.readers.image.storage import create_thumbnail, remove_metadata, validate_image_size
from tests.readers.image.images import draw_text, encode_image

ROTATED_CLOCKWISE = 6


def create_located_photo(image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 12.0)}
    return encode_image(
        Image.new("RGB", (64, 32)), image_format, exif=exif.tobytes(), xmp=b"Elm", comment=b"Elm"
    )


@pytest.mark.parametrize("convert_image", [remove_metadata, create_thumbnail])
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_output_has_no_metadata(convert_image, image_format):
    image = Image.open(BytesIO(convert_image(create_located_photo(image_format))))

    assert not image.getexif()
    assert image.info.keys().isdisjoint({"xmp", "comment"})


@pytest.mark.parametrize(
    ("image_format", "expected_format"), [("JPEG", "JPEG"), ("HEIF", "JPEG"), ("PNG", "PNG")]
)
def test_remove_metadata_returns_a_format_that_phones_display(image_format, expected_format):
    data = remove_metadata(create_located_photo(image_format))

    assert Image.open(BytesIO(data)).format == expected_format


def test_remove_metadata_applies_the_orientation_tag():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_CLOCKWISE

    data = remove_metadata(encode_image(Image.new("RGB", (64, 32)), "JPEG", exif=exif))

    assert Image.open(BytesIO(data)).size == (32, 64)


@pytest.mark.parametrize(
    ("mode", "color", "expected_color"),
    [("RGBA", (0, 0, 0, 0), (255, 255, 255)), ("I;16", 0x8000, (128, 128, 128))],
)
def test_remove_metadata_keeps_the_visible_color(mode, color, expected_color):
    data = remove_metadata(encode_image(Image.new(mode, (8, 8), color)))

    assert Image.open(BytesIO(data)).getpixel((0, 0)) == expected_color


def test_thumbnail_is_a_small_jpeg():
    thumbnail = Image.open(BytesIO(create_thumbnail(encode_image(Image.new("RGB", (1920, 1440))))))

    assert (thumbnail.format, thumbnail.size) == ("JPEG", (480, 360))


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 10_000)])
def test_header_alone_rejects_an_image_over_50_megapixels(size):
    header = encode_image(Image.new("1", size))[:100]

    with pytest.raises(ReaderError) as error:
        validate_image_size(header)

    assert error.value.code is ReaderErrorCode.IMAGE_TOO_LARGE


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "HEIF"])
def test_truncated_image_is_corrupt(image_format):
    data = encode_image(draw_text("Book fair"), image_format)

    with pytest.raises(ReaderError) as error:
        remove_metadata(data[: len(data) // 2])

    assert error.value.code is ReaderErrorCode.CORRUPT_FILE
