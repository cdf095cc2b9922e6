"""Finds the month of rows that state only a day."""

from dataclasses import replace

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS
from daycatch.extraction.nodes import MAX_DAY_NUMBER, Number, Ordinal
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.words import is_sentence

MAX_HEADING_TOKEN_COUNT = 12
MIN_ROW_COUNT = 2


def apply_month_headings(lines: list[Line]) -> list[Line]:
    has_day_rows = sum(map(_starts_with_day, lines)) >= MIN_ROW_COUNT
    output = []
    month = None
    for line in lines:
        if heading_month := _read_heading_month(line, allows_other_words=has_day_rows):
            month = heading_month
        output.append(replace(line, heading_month=month) if month else line)
    return output


def _starts_with_day(line: Line) -> bool:
    tokens = [token for token in line.tokens[:3] if not token.is_punctuation]
    first = next((token for token in tokens if token.word not in DAY_NAMES), None)
    node = first.node if first else None
    return isinstance(node, Number | Ordinal) and node.value <= MAX_DAY_NUMBER


def _read_heading_month(line: Line, *, allows_other_words: bool) -> int | None:
    if len(line.tokens) > MAX_HEADING_TOKEN_COUNT:
        return None
    words = [token.word for token in line.tokens if not token.is_punctuation]
    words = [word for word in words if not (word.isdigit() and len(word) == 4)]
    indexes = [index for index, word in enumerate(words) if word in MONTHS]
    if len(indexes) != 1 or is_sentence(line.tokens[1:]):
        return None
    neighbors = words[max(indexes[0] - 1, 0) : indexes[0] + 2]
    has_day = any(word[0].isdigit() for word in neighbors) or words[0] in DAY_NAMES
    if has_day or (len(words) > 1 and not allows_other_words):
        return None
    return MONTHS[words[indexes[0]]].value
