"""Renders the parts of a PDF page that only OCR can read."""

import math

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c
from PIL import Image

from daycatch.readers.image.recognition import MAX_RECOGNITION_PIXEL_COUNT

# The share of a page from which a picture can be a flyer rather than a logo.
MIN_PICTURE_AREA_SHARE = 0.12
# A picture under more text than a scanner's watermark is a background, or was recognized already.
MAX_OVERLAID_CHARACTER_COUNT = 40
MAX_PICTURE_COUNT_PER_PAGE = 2
MAX_SIDE_LENGTH = 16_000

Box = tuple[float, float, float, float]
"""Left, bottom, right and top in PDF units."""


def render_page(page: pdfium.PdfPage) -> Image.Image:
    width, height = page.get_size()
    scale = math.sqrt(MAX_RECOGNITION_PIXEL_COUNT / (width * height))
    image: Image.Image = page.render(min(scale, MAX_SIDE_LENGTH / max(width, height))).to_pil()
    return image.convert("RGB")


def render_pictures(page: pdfium.PdfPage, text_page: pdfium.PdfTextPage) -> list[Image.Image]:
    """Return the page's large pictures that its text layer does not cover."""
    page_box = page.get_bbox()
    min_area = MIN_PICTURE_AREA_SHARE * _compute_area(page_box)
    pictures = page.get_objects(filter=[pdfium_c.FPDF_PAGEOBJ_IMAGE])
    boxes = [
        box
        for box in dict.fromkeys(map(_get_page_box, pictures))
        if _compute_area(box) >= min_area
        and len(text_page.get_text_bounded(*box)) <= MAX_OVERLAID_CHARACTER_COUNT
    ]
    if not boxes:
        return []
    # Boxes ignore the page's rotation, and OCR finds the orientation by itself.
    page.set_rotation(0)
    image = render_page(page)
    crops = (_crop_box(image, page_box, box) for box in boxes[:MAX_PICTURE_COUNT_PER_PAGE])
    return [crop for crop in crops if min(crop.size) > 0]


def _get_page_box(picture: pdfium.PdfObject) -> Box:
    """PDFium gives the bounds of a nested object in the coordinates of its form."""
    box: Box = picture.get_bounds()
    while picture := picture.container:
        box = picture.get_matrix().on_rect(*box)
    return box


def _compute_area(box: Box) -> float:
    left, bottom, right, top = box
    return (right - left) * (top - bottom)


def _crop_box(image: Image.Image, page_box: Box, box: Box) -> Image.Image:
    page_left, _, page_right, page_top = page_box
    scale = image.width / (page_right - page_left)
    left, right = (min(max((x - page_left) * scale, 0), image.width) for x in box[0::2])
    bottom, top = (min(max((page_top - y) * scale, 0), image.height) for y in box[1::2])
    return image.crop((left, top, right, bottom))
