"""Reads photos and screenshots."""

from collections.abc import Sequence

from daycatch.extraction.document import Medium, SourceDocument
from daycatch.readers.image.decoding import decode_image
from daycatch.readers.image.recognition import MAX_RECOGNITION_PIXEL_COUNT, recognize_lines
from daycatch.readers.layout.document import build_document
from daycatch.readers.layout.screenshots import remove_screenshot_controls


def read_images(images: Sequence[bytes]) -> SourceDocument:
    """Read `images` as consecutive pages of one document, or raise `ReaderError`."""
    pages = [recognize_lines(decode_image(data, MAX_RECOGNITION_PIXEL_COUNT)) for data in images]
    return build_document([remove_screenshot_controls(lines) for lines in pages], Medium.IMAGE)
