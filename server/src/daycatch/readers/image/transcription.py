"""Transcribes one line, and checks a doubtful reading against a second one."""

from dataclasses import replace
from statistics import fmean

from PIL import Image

from daycatch.readers.image.engine import RecognizedWord, recognize_words
from daycatch.readers.layout.lines import UNCERTAIN_SCORE

MIN_CERTAIN_SCORE = 0.9
# The model scores a character low when it straddles two of its steps. Stretching moves the steps.
STRETCH_FACTOR = 1.3


def transcribe_line(line_image: Image.Image) -> list[RecognizedWord]:
    first = recognize_words(line_image)
    if all(
        score >= MIN_CERTAIN_SCORE for word in first for score in _list_alphanumeric_scores(word)
    ):
        return first
    stretched = line_image.resize((round(STRETCH_FACTOR * line_image.width), line_image.height))
    second = [
        replace(word, centers=tuple(center / STRETCH_FACTOR for center in word.centers))
        for word in recognize_words(stretched)
    ]
    return choose_reading(first, second)


def choose_reading(
    first: list[RecognizedWord], second: list[RecognizedWord]
) -> list[RecognizedWord]:
    """Return the reading with the higher score. It stays doubtful if the two differ in a digit."""
    if _join_characters(first) == _join_characters(second):
        # The model drops spaces in blurred text far more often than it adds them.
        return max(first, second, key=lambda words: (len(words), compute_mean_score(words)))
    best = max(first, second, key=compute_mean_score)
    if _list_digits(first) == _list_digits(second):
        return best
    return [
        replace(word, scores=tuple(min(score, UNCERTAIN_SCORE) for score in word.scores))
        for word in best
    ]


def compute_mean_score(words: list[RecognizedWord]) -> float:
    return fmean(score for word in words for score in word.scores) if words else 0


def _list_alphanumeric_scores(word: RecognizedWord) -> list[float]:
    return [score for text, score in zip(word.text, word.scores, strict=True) if text.isalnum()]


def _join_characters(words: list[RecognizedWord]) -> str:
    return "".join(word.text for word in words)


def _list_digits(words: list[RecognizedWord]) -> list[str]:
    return [character for character in _join_characters(words) if character.isdigit()]
