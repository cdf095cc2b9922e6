"""Finds a page's title: its largest text."""

import math
from itertools import accumulate
from statistics import median

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import Line, compute_vertical_gap
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.wrapping import BULLET_PATTERN, is_prose

# Ratios of font sizes.
MIN_TITLE_TO_BODY_RATIO = 1.2
MIN_EQUAL_SIZE_RATIO = 0.82
MIN_TITLE_LINE_RATIO = 0.6
MIN_SINGLE_WORD_TO_BODY_RATIO = 1.6
# In line heights.
MAX_TITLE_LINE_GAP = 1.0
# Large text below this many lines of prose is a signature or a slogan.
MAX_PROSE_COUNT_ABOVE_TITLE = 3
MAX_TITLE_WORD_COUNT = 12
MIN_LETTER_COUNT = 3


def is_heading_text(line: Line) -> bool:
    is_schedule = line.cues.is_temporal and line.cues.fields != Field.MONTH
    return (
        sum(map(str.isalpha, line.text)) >= MIN_LETTER_COUNT
        and not is_schedule
        and not line.cues.is_field_label
        and not BULLET_PATTERN.match(line.text)
    )


def find_title(paragraph_lines: list[Line], page_lines: list[Line]) -> list[Line]:
    """Return the largest of `paragraph_lines` with the lines that it wraps over, or []."""
    largest = _find_largest_line(paragraph_lines)
    if largest is None:
        return []
    body_size = median(line.font_size for line in page_lines for _ in line.words)
    min_title_size = MIN_TITLE_TO_BODY_RATIO * body_size
    if largest.font_size < min_title_size:
        return []
    min_line_size = max(
        MIN_TITLE_LINE_RATIO * largest.font_size, math.sqrt(largest.font_size * body_size)
    )

    def is_title_line(line: Line) -> bool:
        is_schedule = line.cues.is_temporal or line.cues.fields & (Field.DAY | Field.TIME)
        if is_schedule and line.cues.fields != Field.DAY:
            return line is largest
        # Posters shrink the minor words of a title: "Donuts / with / Dad", "Ava / is turning / 6".
        is_minor = line.text[0].islower() or (
            len(line.words) == 1 and line.cues.ends_with_connector
        )
        if line.text.isalpha() and line.font_size >= MIN_SINGLE_WORD_TO_BODY_RATIO * body_size:
            return True
        return line.font_size >= (min_title_size if is_minor else min_line_size)

    def is_title_pair(upper: Line, lower: Line) -> bool:
        is_close = abs(compute_vertical_gap([upper], [lower])) < MAX_TITLE_LINE_GAP
        return is_close and is_title_line(upper) and is_title_line(lower)

    title = next(run for run in group_adjacent(paragraph_lines, is_title_pair) if largest in run)
    return title if sum(len(line.words) for line in title) <= MAX_TITLE_WORD_COUNT else []


def _find_largest_line(lines: list[Line]) -> Line | None:
    """Of lines that are about equally large, return the first."""
    prose_counts = accumulate(map(is_prose, lines), initial=0)
    candidates = [
        line
        for line, prose_count in zip(lines, prose_counts, strict=False)
        if prose_count <= MAX_PROSE_COUNT_ABOVE_TITLE and is_heading_text(line)
    ]
    min_size = MIN_EQUAL_SIZE_RATIO * max((line.font_size for line in candidates), default=0)
    return next((line for line in candidates if line.font_size >= min_size), None)
