"""Decodes an uploaded image into upright RGB pixels."""

import math
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from daycatch.readers.errors import ReaderError, ReaderErrorCode

MAX_PIXEL_COUNT = 50_000_000
# Pillow also knows formats, such as EPS, whose decoders must not see untrusted input.
IMAGE_FORMATS = ("JPEG", "PNG", "WEBP", "AVIF", "HEIF", "GIF", "TIFF", "BMP")

register_heif_opener()


@contextmanager
def open_image(data: bytes) -> Iterator[Image.Image]:
    """Parse the header of `data`. Decoding errors inside the block become `ReaderError`."""
    if not data:
        raise ReaderError(ReaderErrorCode.EMPTY_FILE, "image data has 0 bytes")
    try:
        with Image.open(BytesIO(data), formats=IMAGE_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise ReaderError(
                    ReaderErrorCode.IMAGE_TOO_LARGE,
                    f"image size is {image.size}, limit is {MAX_PIXEL_COUNT} pixels",
                )
            yield image
    except Image.DecompressionBombError as error:
        raise ReaderError(ReaderErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    except (OSError, EOFError, SyntaxError, ValueError, RuntimeError) as error:
        message = f"image decoding raised {type(error).__name__}"
        raise ReaderError(ReaderErrorCode.CORRUPT_FILE, message) from error


def decode_image(data: bytes, max_pixel_count: int) -> Image.Image:
    """Return `data` as an upright RGB image, scaled down to `max_pixel_count` if it is larger."""
    with open_image(data) as image:
        # A JPEG decodes directly at a fraction of its size, which saves time and memory.
        image.draft(None, _compute_reduced_size(image, max_pixel_count))
        ImageOps.exif_transpose(image, in_place=True)
        # The copy is a plain image, detached from the decoder that the block closes.
        return reduce_image(_convert_to_rgb(image), max_pixel_count).copy()


def reduce_image(image: Image.Image, max_pixel_count: int) -> Image.Image:
    size = _compute_reduced_size(image, max_pixel_count)
    return image if size == image.size else image.resize(size)


def _compute_reduced_size(image: Image.Image, max_pixel_count: int) -> tuple[int, int]:
    scale = min(1.0, math.sqrt(max_pixel_count / (image.width * image.height)))
    return math.ceil(image.width * scale), math.ceil(image.height * scale)


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if image.mode == "RGB":
        # convert() would copy the pixels, which take 200 MB at the size limit.
        return image
    if image.mode.startswith("I;16"):
        # convert() clips 16-bit samples to 255 instead of scaling them.
        return image.convert("I").point(lambda sample: sample / 256).convert("RGB")
    if not image.has_transparency_data:
        return image.convert("RGB")
    foreground = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
