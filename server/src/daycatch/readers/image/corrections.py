"""Corrects the mistakes that the OCR models make repeatedly."""

import calendar
import re
import unicodedata
from dataclasses import replace

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import Line, Word, is_same_band

CALENDAR_EMOJI_DAY = "17"

_DATE_START_PATTERN = re.compile(
    r"mon|tue|wed|thu|fri|sat|sun|when|date|[a-z]+\.? \d\d?(?:st|nd|rd|th|,|$)", re.IGNORECASE
)
_SUBSTITUTIONS = (
    (re.compile(r"^[Il](?=[ap]m\b)"), "1"),
    (re.compile(r"^[Il1]{2}(?=[ap]m\b)"), "11"),
    (re.compile(r"^[Il1][O0](?=[ap]m\b)"), "10"),
    (re.compile(r"^S(?=pm\b|:\d\d)"), "5"),
    (re.compile(rf"({'|'.join(calendar.month_name[1:])})(?=(?:and|at|from|to|until)$)"), r"\1 "),
    (re.compile(r"^[CDQ](?=\d:\d\d)"), "0"),
    (re.compile(r"(?<=[a-z])(?<!Mc)(?<!Mac)I(?=[a-z]?\b)"), "l"),
)


def correct_word(text: str) -> str:
    """Replace full-width forms, and characters that only look like the expected ones."""
    text = unicodedata.normalize("NFKC", text).replace(" ", "")
    for pattern, replacement in _SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return text


def remove_calendar_emoji(line: Line) -> Line:
    """The 📅 before a date shows the number 17, which OCR reads as a second day."""
    if line.words[0].text != CALENDAR_EMOJI_DAY or len(line.words) == 1:
        return line
    remainder = replace(line, words=line.words[1:])
    has_own_day = _DATE_START_PATTERN.match(remainder.text)
    return remainder if has_own_day and Field.MONTH | Field.DAY in remainder.cues.fields else line


def remove_duplicate_words(lines: list[Line]) -> list[Line]:
    """Where two quads overlap, both read the same ink; keep the longer reading of it."""
    lines = list(lines)
    for index, line in enumerate(lines):
        neighbors = [other for other in lines if other is not line and is_same_band(line, other)]
        other_words = [word for other in neighbors for word in other.words]
        words = [w for w in line.words if not any(_is_part_of(w, other) for other in other_words)]
        lines[index] = replace(line, words=tuple(words))
    return [line for line in lines if line.words]


def _is_part_of(word: Word, other: Word) -> bool:
    is_inside = other.left < (word.left + word.right) / 2 < other.right
    return is_inside and (len(word.text) == 1 or word.text.lower() in other.text.lower())
