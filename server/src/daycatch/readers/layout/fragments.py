"""Repairs line boundaries: OCR can split one phrase in two, or join neighboring table cells."""

import re
from dataclasses import replace
from itertools import pairwise

from daycatch.readers.layout.lines import Band, Line, group_bands, merge_lines
from daycatch.readers.layout.sequences import group_adjacent, split_at

# Gaps are in line heights.
MAX_WORD_GAP = 0.45
MIN_CERTAIN_CELL_GAP = 1.3
NEIGHBOR_BAND_COUNT = 4
MIN_ALIGNED_GAP_COUNT = 2

_LEADER_PATTERN = re.compile(r"^[._]+|(?<![._])(?:\.{4,}|_+)$")


def repair_fragments(lines: list[Line]) -> list[Line]:
    lines = [line for line in map(_remove_leaders, lines) if line.words and line.height > 0]
    bands = [_merge_fragments(band) for band in group_bands(lines)]
    repaired = []
    for index, band in enumerate(bands):
        neighbors = bands[max(0, index - NEIGHBOR_BAND_COUNT) : index + NEIGHBOR_BAND_COUNT + 1]
        cell_starts = [line.left for neighbor in neighbors for line in neighbor[1:]]
        for line in band:
            repaired += _split_cells(line, cell_starts)
    return [line for line in repaired if any(map(str.isalnum, line.text)) or line.text in "#&"]


def _remove_leaders(line: Line) -> Line:
    """Remove the dots that lead to a value, and the rule of a blank to fill in."""
    words = (replace(word, text=_LEADER_PATTERN.sub("", word.text)) for word in line.words)
    return replace(line, words=tuple(word for word in words if word.text))


def _merge_fragments(band: Band) -> Band:
    return [merge_lines(fragments) for fragments in group_adjacent(band, _is_same_phrase)]


def _is_same_phrase(left: Line, right: Line) -> bool:
    gap = (right.left - left.right) / min(left.height, right.height)
    return gap < MAX_WORD_GAP or (_is_prefix(left.words[-1].text) and not right.text.endswith(":"))


def _is_prefix(text: str) -> bool:
    """Whether `text` is a label or a bullet, which belongs to the next word at any distance."""
    return text.endswith(":") or text in ("•", "●", "▪", "◦", "*", "@")


def _split_cells(line: Line, cell_starts: list[float]) -> list[Line]:
    indexes = []
    for index, (previous, word) in enumerate(pairwise(line.words), start=1):
        gap = (word.left - previous.right) / line.height
        if gap < MAX_WORD_GAP or _is_prefix(previous.text):
            continue
        aligned_count = sum(abs(start - word.left) < line.height / 2 for start in cell_starts)
        if gap > MIN_CERTAIN_CELL_GAP or aligned_count >= MIN_ALIGNED_GAP_COUNT:
            indexes.append(index)
    return [replace(line, words=tuple(words)) for words in split_at(line.words, indexes)]
