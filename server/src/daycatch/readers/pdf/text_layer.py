"""Reads a PDF page's text layer as positioned lines."""

import cmath
import math
import sys
import unicodedata
from collections import defaultdict
from dataclasses import dataclass
from itertools import pairwise
from statistics import median, mode

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from daycatch.readers.layout.lines import Line, Word
from daycatch.readers.layout.sequences import group_adjacent

# In line heights. A gap over MAX_WORD_GAP separates table cells or columns.
MIN_WORD_GAP = 0.12
MAX_WORD_GAP = 0.65
MAX_SLANT_DEGREES = 10
MIN_LETTERSPACED_LENGTH = 3
# PDFium reports a hyphen at the end of a line as this code point.
LINE_END_HYPHEN = 0x02
UNPRINTABLE_CATEGORIES = {"Cc", "Cf", "Cn", "Co", "Cs"}


@dataclass(frozen=True)
class _Character:
    """`index` counts all characters of the page, so it skips a value at white space."""

    text: str
    index: int
    left: float
    top: float
    right: float
    bottom: float


def extract_line_groups(text_page: pdfium.PdfTextPage) -> list[list[Line]]:
    """Return one upright group of lines per text direction, the dominant direction first."""
    texts = {
        index: text
        for index in range(text_page.count_chars())
        if (text := _get_text(text_page, index))
    }
    groups = []
    for angle, indexes in _group_by_angle(text_page, list(texts)).items():
        characters = [_locate_character(text_page, index, texts[index], angle) for index in indexes]
        groups.append([_build_line(run) for run in group_adjacent(characters, _is_adjacent)])
    return groups


def _get_text(text_page: pdfium.PdfTextPage, index: int) -> str:
    """Return the character at `index`, or "" if it is white space or unprintable."""
    code_point = pdfium_c.FPDFText_GetUnicode(text_page, index)
    text = "-" if code_point == LINE_END_HYPHEN else chr(min(code_point, sys.maxunicode))
    if unicodedata.category(text) in UNPRINTABLE_CATEGORIES:
        return ""
    return unicodedata.normalize("NFKC", text).strip()


def _get_angle(text_page: pdfium.PdfTextPage, index: int) -> int:
    """Return the counterclockwise angle of the baseline in degrees."""
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, index, matrix)
    return round(math.degrees(math.atan2(matrix.b, matrix.a))) % 360


def _group_by_angle(text_page: pdfium.PdfTextPage, indexes: list[int]) -> dict[int, list[int]]:
    if not indexes:
        return {}
    angles = [_get_angle(text_page, index) for index in indexes]
    page_angle = mode(angles)
    groups: dict[int, list[int]] = defaultdict(list, {page_angle: []})
    for index, angle in zip(indexes, angles, strict=True):
        is_level = abs(math.remainder(angle - page_angle, 360)) <= MAX_SLANT_DEGREES
        groups[page_angle if is_level else angle].append(index)
    return groups


def _locate_character(
    text_page: pdfium.PdfTextPage, index: int, text: str, angle: int
) -> _Character:
    """Return the character in coordinates in which text at `angle` is horizontal."""
    left, bottom, right, top = text_page.get_charbox(index, loose=True)
    rotation = cmath.rect(1, -math.radians(angle))
    corners = [complex(x, y) * rotation for x in (left, right) for y in (bottom, top)]
    xs, ys = [corner.real for corner in corners], [-corner.imag for corner in corners]
    return _Character(text, index, min(xs), min(ys), max(xs), max(ys))


def _is_adjacent(previous: _Character, character: _Character) -> bool:
    height = min(previous.bottom - previous.top, character.bottom - character.top)
    overlap = min(previous.bottom, character.bottom) - max(previous.top, character.top)
    is_to_the_right = previous.left - height / 4 < character.left
    is_near = character.left - previous.right < MAX_WORD_GAP * height
    return overlap > height / 2 and is_to_the_right and is_near


def _build_line(characters: list[_Character]) -> Line:
    top = median(character.top for character in characters)
    bottom = median(character.bottom for character in characters)
    words = tuple(
        Word("".join(letter.text for letter in letters), letters[0].left, letters[-1].right)
        for letters in _group_words(characters, bottom - top)
    )
    return Line(words, top, bottom)


def _group_words(characters: list[_Character], line_height: float) -> list[list[_Character]]:
    words = group_adjacent(characters, lambda left, right: right.index == left.index + 1)
    letter_count = sum(character.text.isalpha() for character in characters)
    if len(words) < len(characters) or letter_count < MIN_LETTERSPACED_LENGTH:
        return words
    # PDFium puts a space after each letter of widely spaced type; only wider gaps end a word.
    letter_gap = median(right.left - left.right for left, right in pairwise(characters))
    max_gap = letter_gap + MIN_WORD_GAP * line_height
    return group_adjacent(characters, lambda left, right: right.left - left.right < max_gap)
