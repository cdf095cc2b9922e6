"""Chooses a page's title and its section headings by the size of their type."""

import math
from itertools import accumulate
from statistics import median

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.elements import Element, Heading, Paragraph
from daycatch.readers.layout.lines import Line, compute_vertical_gap
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.wrapping import BULLET_PATTERN, is_prose

# Ratios of font sizes.
MIN_TITLE_RATIO = 1.2
MIN_TITLE_LINE_RATIO = 0.6
MIN_SECTION_RATIO = 1.1
# In line heights.
MAX_TITLE_LINE_GAP = 0.7
# Large text below this many lines of prose is a signature or a slogan.
MAX_PROSE_COUNT_ABOVE_TITLE = 3
MAX_TITLE_WORD_COUNT = 12
MAX_SECTION_WORD_COUNT = 7
MIN_LETTER_COUNT = 3


def mark_headings(elements: list[Element]) -> list[Element]:
    lines = [line for element in elements for line in element.lines]
    paragraphs = [element.lines for element in elements if isinstance(element, Paragraph)]
    title = _find_title([line for paragraph in paragraphs for line in paragraph], lines)
    body = [line for line in lines if line not in title]
    sections = _find_section_headings({paragraph[0] for paragraph in paragraphs}, body)
    # Without sections, the title names the whole page, including a date that is printed above it.
    is_title_first = bool(title) and not sections and _count_dated_lines(body) <= 2
    marked: list[Element] = [Heading(title)] if is_title_first else []
    for element in elements:
        if not isinstance(element, Paragraph):
            marked.append(element)
            continue
        for run in group_adjacent(
            element.lines, lambda a, b: (a in title) == (b in title) and a not in sections
        ):
            if run[0] not in title:
                marked.append(Heading(run) if run[0] in sections else Paragraph(run))
            elif run[0] is title[0] and not is_title_first:
                marked.append(Heading(title))
    return marked


def _count_dated_lines(lines: list[Line]) -> int:
    return sum(bool(line.cues.fields & (Field.DAY | Field.WEEKDAY)) for line in lines)


def _is_heading_text(line: Line) -> bool:
    is_schedule = line.cues.is_temporal and line.cues.fields != Field.MONTH
    return (
        sum(map(str.isalpha, line.text)) >= MIN_LETTER_COUNT
        and not is_schedule
        and not line.cues.is_field_label
        and not BULLET_PATTERN.match(line.text)
    )


def _find_title(paragraph_lines: list[Line], lines: list[Line]) -> list[Line]:
    """Return the largest text with the lines of similar size that it wraps over, or []."""
    prose_counts = accumulate(map(is_prose, paragraph_lines), initial=0)
    candidates = [
        line
        for line, prose_count in zip(paragraph_lines, prose_counts, strict=False)
        if prose_count <= MAX_PROSE_COUNT_ABOVE_TITLE
        and _is_heading_text(line)
        and not _is_badge(line, lines)
    ]
    if not candidates:
        return []
    largest = max(candidates, key=lambda line: line.font_size)
    body_size = median(line.font_size for line in lines for _ in line.words)
    if largest.font_size < MIN_TITLE_RATIO * body_size:
        return []
    min_size = max(
        MIN_TITLE_LINE_RATIO * largest.font_size, math.sqrt(largest.font_size * body_size)
    )

    def is_title_pair(upper: Line, lower: Line) -> bool:
        return abs(compute_vertical_gap([upper], [lower])) < MAX_TITLE_LINE_GAP and all(
            line is largest
            or (line.font_size >= min_size and not line.cues.fields & (Field.DAY | Field.TIME))
            for line in (upper, lower)
        )

    title = next(run for run in group_adjacent(candidates, is_title_pair) if largest in run)
    return title if sum(len(line.words) for line in title) <= MAX_TITLE_WORD_COUNT else []


def _is_badge(line: Line, lines: list[Line]) -> bool:
    """Whether `line` is a month that is printed directly above or below its day."""
    if not line.cues.is_temporal:
        return False
    index = lines.index(line)
    return any(other.cues.fields == Field.DAY for other in lines[max(0, index - 1) : index + 2])


def _find_section_headings(first_lines: set[Line], lines: list[Line]) -> set[Line]:
    """Return the headings of a page that has several dated sections.

    A flyer for one event also has large short lines, such as its venue, but only one date.
    """
    indexes = [
        index
        for index, line in enumerate(lines[:-1])
        if line in first_lines and _is_section_heading(line, lines[index + 1])
    ]
    dated_section_count = sum(
        _count_dated_lines(lines[start + 1 : stop]) > 0
        for start, stop in zip(indexes, [*indexes[1:], len(lines)], strict=False)
    )
    return {lines[index] for index in indexes} if dated_section_count > 1 else set()


def _is_section_heading(line: Line, following: Line) -> bool:
    is_sentence = line.text.endswith(".") or (is_prose(line) and following.text[0].islower())
    return (
        _is_heading_text(line)
        and len(line.words) <= MAX_SECTION_WORD_COUNT
        and not line.cues.fields & (Field.DAY | Field.TIME)
        and not (is_sentence or line.cues.ends_with_connector or line.text[0].islower())
        and line.font_size >= MIN_SECTION_RATIO * following.font_size
    )
