"""Resolves the printed options of an appointment card: "☒ AM ☐ PM", "Mon Tue Wed Thu Fri"."""

import re

from daycatch.readers.layout.lines import Line, group_bands, join_text, merge_lines, replace_text
from daycatch.readers.layout.sequences import group_adjacent

# In line heights.
MAX_OPTION_GAP = 3
# OCR reads an empty box as one of these, and reads a ticked box as a mark or as nothing.
EMPTY_BOXES = "☐□口○◯"
TICKED_BOXES = "☒☑✓✔√×■●区"

_BOX = rf"(?:[{EMPTY_BOXES}{TICKED_BOXES}]\s*)?"
_WEEKDAY = r"(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?\.?"
_OPTION_LIST_PATTERN = re.compile(
    rf"{_BOX}(?<![a-z])a\.?m\.?[\s/]*{_BOX}p\.?m\b\.?|(?:{_BOX}{_WEEKDAY}\s*){{5,7}}", re.IGNORECASE
)
_OPTION_PATTERN = re.compile(rf"({_BOX})([ap]\.?m\.?|{_WEEKDAY})", re.IGNORECASE)
_CARD_PATTERN = re.compile(rf"[{EMPTY_BOXES}]|appointment|appt|next visit|a\.?m\.?\W*p\.?m", re.I)


def resolve_options(lines: list[Line]) -> list[Line]:
    """Keep the ticked options of each list, and remove a list whose choice is not legible."""
    if not _CARD_PATTERN.search(join_text(lines)):
        return lines
    resolved = []
    phrases = (run for band in group_bands(lines) for run in group_adjacent(band, _is_nearby))
    for phrase in phrases:
        text, list_count = _OPTION_LIST_PATTERN.subn(_select_options, join_text(phrase))
        if list_count == 0:
            resolved += phrase
        elif text.strip():
            resolved.append(replace_text(merge_lines(phrase), text))
    return resolved


def _is_nearby(left: Line, right: Line) -> bool:
    return right.left - left.right < MAX_OPTION_GAP * max(left.height, right.height)


def _select_options(option_list: re.Match[str]) -> str:
    options = [(box.strip(), name) for box, name in _OPTION_PATTERN.findall(option_list[0])]
    ticked = [name for box, name in options if box and box in TICKED_BOXES]
    unboxed = [name for box, name in options if not box]
    selected = ticked or (unboxed if len(unboxed) == 1 else [])
    return f" {' and '.join(selected)} "
