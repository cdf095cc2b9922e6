"""Decides which line breaks only wrap a sentence."""

import re

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import Line, compute_vertical_gap
from daycatch.readers.layout.sequences import group_adjacent

# Gaps are in line heights.
MAX_LINE_GAP = 0.6
MAX_MID_SENTENCE_GAP = 1.5
MAX_HEIGHT_RATIO = 1.45
MIN_CELL_TITLE_RATIO = 1.1
MIN_PROSE_WORD_COUNT = 4
MIN_PROSE_LOWERCASE_SHARE = 0.25

SENTENCE_ENDS = (".", "!", "?")

BULLET_PATTERN = re.compile(r"[•●▪■◦·‣➤►★✓✔]\s*|[-–*]\s+")
_ITEM_START_PATTERN = re.compile(r"\d{1,2}[.)]\s|[A-Z][\w'’/& ]{0,24}[a-zA-Z]:\s")
_SEPARATOR_PATTERN = re.compile(r":\s|\s[-–—·|]\s|\.{3}")


def group_paragraphs(lines: list[Line]) -> list[list[Line]]:
    """Group `lines`, which are in reading order, where they are stacked closely."""
    return group_adjacent(lines, is_same_paragraph)


def group_wrapped_lines(paragraph: list[Line]) -> list[list[Line]]:
    """Group the lines of `paragraph` that its author typed as one line."""
    width = max(line.width for line in paragraph)
    return group_adjacent(paragraph, lambda upper, lower: _is_wrapped(upper, lower, width))


def group_cell_phrases(cell: list[Line]) -> list[list[Line]]:
    """A cell's lines wrap, except after a time and from a title to its details in smaller type."""
    return group_adjacent(cell, _is_same_cell_phrase)


def join_wrapped_lines(lines: list[Line]) -> str:
    text = ""
    for line in lines:
        if re.search(r"[a-z]{2}-$", text) and line.text[0].islower():
            text = text.removesuffix("-") + line.text
        elif not text or re.search(r"\S[-–]$", text):
            text += line.text
        else:
            text += f" {line.text}"
    return text


def is_prose(line: Line) -> bool:
    if len(line.words) < MIN_PROSE_WORD_COUNT or line.cues.is_temporal:
        return False
    lowercase_count = sum(word.text[0].islower() for word in line.words)
    return lowercase_count >= MIN_PROSE_LOWERCASE_SHARE * len(line.words)


def is_continued_in_next_column(upper: list[Line], lower: list[Line]) -> bool:
    """Whether the sentence that ends paragraph `upper` goes on in paragraph `lower`."""
    is_unfinished = is_prose(upper[-1]) and not upper[-1].text.endswith(SENTENCE_ENDS)
    has_sentence_end = any(line.text.endswith(SENTENCE_ENDS) for line in lower)
    return is_unfinished and len(upper) > 1 and has_sentence_end


def is_typed_break(upper: Line, lower: Line, max_width: float) -> bool:
    is_continued = _is_mid_sentence(upper, lower) or lower.cues.starts_with_connector
    return not (is_continued or upper.cues.is_temporal or _is_full(upper, lower, max_width))


def _is_same_cell_phrase(upper: Line, lower: Line) -> bool:
    is_one_schedule = upper.cues.ends_temporal and lower.cues.starts_temporal
    if _is_mid_sentence(upper, lower) or lower.cues.starts_with_connector or is_one_schedule:
        return True
    ends_with_time = upper.cues.ends_temporal and Field.TIME in upper.cues.fields
    starts_description = is_prose(lower) and lower.width > 2 * upper.width
    if ends_with_time or starts_description:
        return False
    return upper.font_size < MIN_CELL_TITLE_RATIO * lower.font_size


def is_same_paragraph(upper: Line, lower: Line) -> bool:
    if lower.left > upper.right or lower.right < upper.left or lower.top < upper.top:
        return False
    is_salutation = upper.text.endswith(",") and lower.text[0].isupper()
    is_mid_sentence = is_prose(upper) and _is_mid_sentence(upper, lower) and not is_salutation
    is_aligned = (
        min(abs(upper.left - lower.left), abs(upper.center_x - lower.center_x)) < upper.height
    )
    max_gap = MAX_MID_SENTENCE_GAP if is_mid_sentence and is_aligned else MAX_LINE_GAP
    return compute_vertical_gap([upper], [lower]) < max_gap


def _is_mid_sentence(upper: Line, lower: Line) -> bool:
    return upper.cues.ends_with_connector or (
        lower.text[0].islower() and not upper.text.endswith(("!", "?"))
    )


def _is_wrapped(upper: Line, lower: Line, paragraph_width: float) -> bool:
    if BULLET_PATTERN.match(lower.text) or _ITEM_START_PATTERN.match(lower.text):
        return False
    is_range_end = lower.cues.starts_with_connector and upper.cues.ends_temporal
    if is_range_end or _is_split_date(upper, lower):
        return True
    if max(upper.height, lower.height) > MAX_HEIGHT_RATIO * min(upper.height, lower.height):
        return False
    if _is_mid_sentence(upper, lower):
        return True
    is_full = _is_full(upper, lower, paragraph_width)
    return is_full and is_prose(upper) and not _is_list_pair(upper, lower)


def _is_full(upper: Line, lower: Line, max_width: float) -> bool:
    """Whether `upper` has no room for the first word of `lower`."""
    next_word_width = lower.words[0].right - lower.left
    return upper.width + upper.height / 2 + next_word_width > max_width


def _is_split_date(upper: Line, lower: Line) -> bool:
    """Whether a month and its day meet at the line break, as in a poster's "OCT" over "16"."""
    parts = {line.cues.fields & (Field.MONTH | Field.DAY) for line in (upper, lower)}
    is_adjacent = upper.cues.ends_temporal and lower.cues.starts_temporal
    return is_adjacent and parts == {Field.MONTH, Field.DAY}


def _is_list_pair(upper: Line, lower: Line) -> bool:
    """Whether both lines state a date or a time in the same form."""
    lines = (upper, lower)
    return bool(upper.cues.fields & lower.cues.fields) and (
        all(line.cues.starts_temporal for line in lines)
        or all(line.cues.ends_temporal for line in lines)
        or all(_SEPARATOR_PATTERN.search(line.text) for line in lines)
    )
