"""Reads a PDF page's text layer as positioned lines."""

import math
import unicodedata
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import groupby
from statistics import median, mode

import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from daycatch.readers.layout.lines import Line, Word

# In line heights. A wider gap between two characters separates table cells or columns.
MAX_WORD_GAP = 0.65
# PDFium reports a hyphen at the end of a line as this code point.
LINE_END_HYPHEN = 0x02
UNPRINTABLE_CATEGORIES = {"Cc", "Cf", "Cn", "Co", "Cs"}


@dataclass(frozen=True)
class _Character:
    text: str
    word_index: int
    left: float
    top: float
    right: float
    bottom: float


def extract_lines(text_page: pdfium.PdfTextPage) -> list[Line]:
    """Return the lines in the page's dominant direction, which excludes slanted watermarks."""
    runs: list[list[_Character]] = []
    for character in _extract_characters(text_page):
        if runs and _is_adjacent(runs[-1][-1], character):
            runs[-1].append(character)
        else:
            runs.append([character])
    return [_build_line(run) for run in runs]


def _extract_characters(text_page: pdfium.PdfTextPage) -> Iterator[_Character]:
    texts = [_get_text(text_page, index) for index in range(text_page.count_chars())]
    angles = {index: _get_angle(text_page, index) for index, text in enumerate(texts) if text}
    if not angles:
        return
    page_angle = mode(angles.values())
    rotation = 1j ** -round(page_angle / 90)
    word_index = 0
    for index, text in enumerate(texts):
        if angles.get(index) != page_angle:
            word_index += 1
            continue
        left, bottom, right, top = text_page.get_charbox(index, loose=True)
        corners = (complex(left, bottom) * rotation, complex(right, top) * rotation)
        left, right = sorted(corner.real for corner in corners)
        top, bottom = sorted(-corner.imag for corner in corners)
        if bottom > top:
            yield _Character(text, word_index, left, top, right, bottom)


def _get_text(text_page: pdfium.PdfTextPage, index: int) -> str:
    """Return the character at `index`, or "" if it is white space or unprintable."""
    code_point = pdfium_c.FPDFText_GetUnicode(text_page, index)
    if code_point == LINE_END_HYPHEN:
        return "-"
    text = chr(min(code_point, 0x10FFFF))
    return "" if unicodedata.category(text) in UNPRINTABLE_CATEGORIES else text.strip()


def _get_angle(text_page: pdfium.PdfTextPage, index: int) -> int:
    """Return the counterclockwise angle of the baseline in degrees."""
    matrix = pdfium_c.FS_MATRIX()
    pdfium_c.FPDFText_GetMatrix(text_page, index, matrix)
    return round(math.degrees(math.atan2(matrix.b, matrix.a))) % 360


def _is_adjacent(previous: _Character, character: _Character) -> bool:
    height = max(previous.bottom - previous.top, character.bottom - character.top)
    is_same_baseline = abs(character.bottom - previous.bottom) < height / 2
    return is_same_baseline and -height < character.left - previous.right < MAX_WORD_GAP * height


def _build_line(characters: list[_Character]) -> Line:
    words = []
    for _, group in groupby(characters, key=lambda character: character.word_index):
        letters = list(group)
        text = unicodedata.normalize("NFKC", "".join(letter.text for letter in letters))
        words.append(Word(text, letters[0].left, letters[-1].right))
    top = median(character.top for character in characters)
    bottom = median(character.bottom for character in characters)
    return Line(tuple(words), top, bottom)
