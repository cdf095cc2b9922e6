"""Finds and transcribes the text lines of an image."""

from statistics import fmean

import numpy as np
from PIL import Image

from daycatch.readers.image.corrections import (
    correct_word,
    remove_calendar_emoji,
    remove_duplicate_words,
)
from daycatch.readers.image.engine import (
    FloatArray,
    RecognizedWord,
    crop_quad,
    detect_quads,
)
from daycatch.readers.image.rectification import rectify_image
from daycatch.readers.image.transcription import compute_mean_score, transcribe_line
from daycatch.readers.layout.lines import Line, Word
from daycatch.readers.layout.typography import estimate_em_width

MAX_RECOGNITION_PIXEL_COUNT = 2048 * 2048
DETECTION_PIXEL_COUNT = 1_000_000
MIN_LINE_SCORE = 0.5
# The slope of a shorter quad is noise, so it is replaced by its bounding rectangle.
MIN_SLOPED_ASPECT_RATIO = 2
# The detector pads small text most. Layout expects the height of a font, so padding is cut off.
LINE_HEIGHT_IN_EM = 1.3
MIN_HEIGHT_SHARE = 0.7


def recognize_lines(image: Image.Image) -> list[Line]:
    """Return the lines of `image`, in the coordinates of an upright, frontal view."""
    image = rectify_image(image)
    lines = (_recognize_line(image, quad) for quad in detect_quads(image, DETECTION_PIXEL_COUNT))
    return remove_duplicate_words([remove_calendar_emoji(line) for line in lines if line])


def _recognize_line(image: Image.Image, quad: FloatArray) -> Line | None:
    (left, top), (right, bottom) = quad.min(axis=0).tolist(), quad.max(axis=0).tolist()
    if right - left < MIN_SLOPED_ASPECT_RATIO * (bottom - top):
        quad = np.array([[left, top], [right, top], [right, bottom], [left, bottom]])
    line_image = crop_quad(image, quad)
    words = transcribe_line(line_image)
    if compute_mean_score(words) < MIN_LINE_SCORE:
        return None
    em_size = _estimate_em_size(words) or line_image.height / LINE_HEIGHT_IN_EM
    height_share = min(1, max(MIN_HEIGHT_SHARE, LINE_HEIGHT_IN_EM * em_size / line_image.height))
    center_y, half_height = (top + bottom) / 2, height_share * line_image.height / 2
    return Line(
        words=tuple(_build_word(word, left, em_size) for word in words),
        top=center_y - half_height,
        bottom=center_y + half_height,
    )


def _estimate_em_size(words: list[RecognizedWord]) -> float | None:
    """Measure from each word's first character to its last. Single characters give None."""
    words = [word for word in words if len(word.text) > 1]
    pixel_distance = sum(word.centers[-1] - word.centers[0] for word in words)
    em_distance = sum(estimate_em_width(word.text[:-1] + word.text[1:]) / 2 for word in words)
    return pixel_distance / em_distance if words else None


def _build_word(word: RecognizedWord, line_left: float, em_size: float) -> Word:
    return Word(
        text=correct_word(word.text),
        left=line_left + word.centers[0] - em_size * estimate_em_width(word.text[0]) / 2,
        right=line_left + word.centers[-1] + em_size * estimate_em_width(word.text[-1]) / 2,
        recognition_score=_score_word(word),
    )


def _score_word(word: RecognizedWord) -> float:
    """Return the mean character score, or the score of the most doubtful digit if it is lower."""
    scored_characters = zip(word.text, word.scores, strict=True)
    digit_scores = [score for character, score in scored_characters if character.isdigit()]
    return min([fmean(word.scores), *digit_scores])
