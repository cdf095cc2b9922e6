"""Turns a page's title and its section headings into `Heading` elements."""

from itertools import pairwise

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.elements import Element, Heading, Paragraph
from daycatch.readers.layout.lines import Line, compute_vertical_gap, flatten_bands
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.title import find_title, is_heading_text
from daycatch.readers.layout.wrapping import SENTENCE_ENDS, is_prose

MIN_HEADING_TO_BODY_RATIO = 1.1
MIN_CERTAIN_HEADING_RATIO = 1.25
MAX_HEADING_WORD_COUNT = 7
# In line heights.
MAX_GAP_BELOW_HEADING = 1.5


def mark_headings(elements: list[Element]) -> list[Element]:
    lines = flatten_bands(element.lines for element in elements)
    paragraphs = [element.lines for element in elements if isinstance(element, Paragraph)]
    title = find_title(flatten_bands(paragraphs), lines)
    sections = _find_section_headings(
        [[line for line in paragraph if line not in title] for paragraph in paragraphs],
        [line for line in lines if line not in title],
    )
    # Without sections, the title also names a date that is printed above it.
    is_title_moved = title and not sections and _has_day(lines[: lines.index(title[0])])
    marked: list[Element] = [Heading(title)] if is_title_moved else []
    for element in elements:
        if not isinstance(element, Paragraph):
            marked.append(element)
            continue
        for run in _split_paragraph(element, title, sections):
            if run[0] not in title:
                marked.append(Heading(run) if run[0] in sections else Paragraph(run))
            elif run[0] is title[0] and not is_title_moved:
                marked.append(Heading(title))
    return marked


def _split_paragraph(
    paragraph: Paragraph, title: list[Line], sections: set[Line]
) -> list[list[Line]]:
    def is_same_element(upper: Line, lower: Line) -> bool:
        return (upper in title) == (lower in title) and sections.isdisjoint((upper, lower))

    return group_adjacent(paragraph.lines, is_same_element)


def _has_day(lines: list[Line]) -> bool:
    return any(line.cues.fields & (Field.DAY | Field.WEEKDAY) for line in lines)


def _find_section_headings(paragraphs: list[list[Line]], lines: list[Line]) -> set[Line]:
    """Return the headings of a page that has several dated sections.

    A flyer for one event also has large short lines, such as its venue, but only one date.
    """
    candidates = {paragraph[0] for paragraph in paragraphs if paragraph} | {
        lower
        for paragraph in paragraphs
        for upper, lower in pairwise(paragraph)
        if upper.text.endswith(SENTENCE_ENDS)
        or lower.font_size >= MIN_CERTAIN_HEADING_RATIO * upper.font_size
    }
    indexes = [
        index
        for index, (line, following) in enumerate(pairwise(lines))
        if line in candidates and _is_section_heading(line, following)
    ]
    sections = [lines[start + 1 : stop] for start, stop in pairwise([*indexes, len(lines)])]
    return {lines[index] for index in indexes} if sum(map(_has_day, sections)) > 1 else set()


def _is_section_heading(line: Line, following: Line) -> bool:
    is_sentence = line.text.endswith(".") or (is_prose(line) and following.text[0].islower())
    return (
        is_heading_text(line)
        and len(line.words) <= MAX_HEADING_WORD_COUNT
        and not line.cues.fields & (Field.DAY | Field.TIME)
        and not (is_sentence or line.cues.ends_with_connector or line.text[0].islower())
        and line.font_size >= MIN_HEADING_TO_BODY_RATIO * following.font_size
        and compute_vertical_gap([line], [following]) < MAX_GAP_BELOW_HEADING
    )
