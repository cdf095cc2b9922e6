"""Finds and transcribes the text lines of an image."""

from itertools import pairwise
from statistics import fmean, median

import numpy as np
from PIL import Image

from daycatch.readers.image.corrections import correct_word, remove_duplicate_words
from daycatch.readers.image.engine import (
    FloatArray,
    RecognizedWord,
    crop_quad,
    detect_quads,
    recognize_words,
)
from daycatch.readers.image.rectification import rectify_image
from daycatch.readers.layout.lines import Line, Word

MAX_RECOGNITION_PIXEL_COUNT = 2048 * 2048
DETECTION_PIXEL_COUNT = 1_300_000
MIN_LINE_SCORE = 0.5
# The slope of a shorter quad is noise, so it is replaced by its bounding rectangle.
MIN_SLOPED_ASPECT_RATIO = 2
DEFAULT_CHARACTER_ASPECT_RATIO = 0.45


def recognize_lines(image: Image.Image) -> list[Line]:
    """Return the lines of `image`, in the coordinates of an upright, frontal view."""
    image = rectify_image(image)
    lines = (_recognize_line(image, quad) for quad in detect_quads(image, DETECTION_PIXEL_COUNT))
    return remove_duplicate_words([line for line in lines if line is not None])


def _recognize_line(image: Image.Image, quad: FloatArray) -> Line | None:
    (left, top), (right, bottom) = quad.min(axis=0), quad.max(axis=0)
    if right - left < MIN_SLOPED_ASPECT_RATIO * (bottom - top):
        quad = np.array([[left, top], [right, top], [right, bottom], [left, bottom]])
    line_image = crop_quad(image, quad)
    words = recognize_words(line_image)
    if not words or np.mean([score for word in words for score in word.scores]) < MIN_LINE_SCORE:
        return None
    half_width = _estimate_character_width(words, line_image.height) / 2
    return Line(
        words=tuple(
            Word(
                text=correct_word(word.text),
                left=float(left + word.centers[0] - half_width),
                right=float(left + word.centers[-1] + half_width),
                recognition_score=_score_word(word),
            )
            for word in words
        ),
        top=float(top + bottom - line_image.height) / 2,
        bottom=float(top + bottom + line_image.height) / 2,
    )


def _estimate_character_width(words: list[RecognizedWord], line_height: float) -> float:
    pitches = [right - left for word in words for left, right in pairwise(word.centers)]
    return median(pitches) if pitches else DEFAULT_CHARACTER_ASPECT_RATIO * line_height


def _score_word(word: RecognizedWord) -> float:
    """Return the mean character score, or the score of the most doubtful digit if it is lower."""
    scored_characters = zip(word.text, word.scores, strict=True)
    digit_scores = [score for character, score in scored_characters if character.isdigit()]
    return min([fmean(word.scores), *digit_scores])
