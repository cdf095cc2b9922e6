"""Prepares an uploaded image for storage and display."""

from io import BytesIO

from PIL import Image

from daycatch.readers.image.decoding import decode_image, open_image

MAX_STORED_PIXEL_COUNT = 4032 * 3024
MAX_THUMBNAIL_PIXEL_COUNT = 480 * 360
MAX_JPEG_SIDE_LENGTH = 65_500
JPEG_QUALITY = 90
LOSSLESS_FORMATS = {"PNG", "GIF", "BMP"}


def validate_image_size(data: bytes) -> None:
    """Raise `ReaderError` if the header is unreadable or states over `MAX_PIXEL_COUNT` pixels."""
    with open_image(data):
        pass


def remove_metadata(data: bytes) -> bytes:
    """Return the upright pixels alone: as PNG if `data` is lossless, otherwise as JPEG."""
    with open_image(data) as original:
        is_lossless = original.format in LOSSLESS_FORMATS
    image = decode_image(data, MAX_STORED_PIXEL_COUNT)
    return _encode_pixels(image, "PNG" if is_lossless else "JPEG")


def create_thumbnail(data: bytes) -> bytes:
    """Return a small upright JPEG without metadata."""
    return _encode_pixels(decode_image(data, MAX_THUMBNAIL_PIXEL_COUNT), "JPEG")


def _encode_pixels(image: Image.Image, image_format: str) -> bytes:
    image.thumbnail((MAX_JPEG_SIDE_LENGTH, MAX_JPEG_SIDE_LENGTH))
    # Pillow's encoders copy entries of `info`, such as a JPEG comment, into their output.
    image.info.clear()
    output = BytesIO()
    image.save(output, image_format, quality=JPEG_QUALITY)
    return output.getvalue()
