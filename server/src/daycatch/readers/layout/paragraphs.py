"""Reads a single column of text as paragraphs."""

from dataclasses import replace
from itertools import pairwise

from daycatch.readers.layout.elements import Paragraph
from daycatch.readers.layout.lines import Band, Line, group_bands, merge_lines
from daycatch.readers.layout.wrapping import group_paragraphs

# In line heights. Parts of a band that are further apart are separate phrases.
MAX_PHRASE_GAP = 2.5
PHRASE_SEPARATOR = " ·"


def build_paragraphs(lines: list[Line]) -> list[Paragraph]:
    merged_lines = [_merge_band(band) for band in group_bands(lines)]
    return [Paragraph(paragraph) for paragraph in group_paragraphs(merged_lines)]


def append_suffix(line: Line, suffix: str) -> Line:
    last_word = line.words[-1]
    text = last_word.text.removesuffix(suffix) + suffix
    return replace(line, words=(*line.words[:-1], replace(last_word, text=text)))


def _merge_band(band: Band) -> Line:
    parts = []
    for line, following in pairwise(band):
        if line.cues.is_field_label:
            parts.append(append_suffix(line, ":"))
        elif _is_phrase_end(line, following):
            parts.append(append_suffix(line, PHRASE_SEPARATOR))
        else:
            parts.append(line)
    return merge_lines([*parts, band[-1]])


def _is_phrase_end(line: Line, following: Line) -> bool:
    if line.cues.ends_with_connector or following.text[0].islower():
        return False
    return following.left - line.right > MAX_PHRASE_GAP * max(line.height, following.height)
