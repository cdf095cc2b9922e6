"""Turns a photo of a page into an upright, frontal view of its text."""

import numpy as np
from PIL import Image

from daycatch.readers.image.engine import FloatArray, crop_quad, detect_quads, recognize_words
from daycatch.readers.image.perspective import (
    estimate_homography,
    measure_quads,
    reverse_quads,
    select_parallel_quads,
    transform_points,
)

PREVIEW_PIXEL_COUNT = 450_000
ORIENTATION_SAMPLE_COUNT = 3
MAX_SAMPLE_ASPECT_RATIO = 10
MIN_CERTAIN_SCORE = 0.95
# The preview misses small print, so the view extends past the text by this share of the image.
MARGIN_RATIO = 0.15


def rectify_image(image: Image.Image) -> Image.Image:
    quads = detect_quads(image, PREVIEW_PIXEL_COUNT)
    if len(quads) == 0:
        return image
    quads = _orient_quads(image, select_parallel_quads(quads))
    homography = estimate_homography(quads)
    if homography is None:
        return image
    return _warp_image(image, homography, transform_points(homography, quads))


def _orient_quads(image: Image.Image, quads: FloatArray) -> FloatArray:
    """Choose the reading direction in which the longest lines are recognized better."""
    widths, heights = measure_quads(quads)
    samples = quads[np.argsort(widths / heights)[-ORIENTATION_SAMPLE_COUNT:]]
    forward_count = _count_certain_characters(image, samples)
    reversed_count = _count_certain_characters(image, reverse_quads(samples))
    return reverse_quads(quads) if reversed_count > forward_count else quads


def _count_certain_characters(image: Image.Image, quads: FloatArray) -> int:
    character_count = 0
    for quad in quads:
        line_image = crop_quad(image, quad)
        width = min(line_image.width, MAX_SAMPLE_ASPECT_RATIO * line_image.height)
        for word in recognize_words(line_image.crop((0, 0, width, line_image.height))):
            character_count += sum(score >= MIN_CERTAIN_SCORE for score in word.scores)
    return character_count


def _warp_image(
    image: Image.Image, homography: FloatArray, rectified_quads: FloatArray
) -> Image.Image:
    margin = MARGIN_RATIO * min(image.size)
    left, top = rectified_quads.min(axis=(0, 1)) - margin
    right, bottom = rectified_quads.max(axis=(0, 1)) + margin
    inverse = np.linalg.inv(homography) @ np.array([[1, 0, left], [0, 1, top], [0, 0, 1]])
    return image.transform(
        (round(right - left), round(bottom - top)),
        Image.Transform.PERSPECTIVE,
        (inverse / inverse[2, 2]).ravel()[:8].tolist(),
        Image.Resampling.BICUBIC,
        fillcolor="gray",
    )
