"""Removes the times that a phone adds to a screenshot, which are not the times of events."""

import re
from dataclasses import replace

from daycatch.extraction.nodes import is_round_minute
from daycatch.readers.layout.cues import Field, find_cues
from daycatch.readers.layout.feeds import label_post_dates, label_sent_date
from daycatch.readers.layout.lines import (
    Band,
    Line,
    Word,
    estimate_em_size,
    flatten_bands,
    group_bands,
    merge_lines,
)

# In line heights, from the top of the image.
MAX_STATUS_BAR_OFFSET = 1.5
# Relative to the font size of the messages.
MAX_TIMESTAMP_SIZE_RATIO = 0.92
MAX_TIMESTAMP_WORD_COUNT = 4
# In line heights.
MIN_SEPARATOR_INDENT = 2
MIN_SEPARATOR_DISTANCE = 1.3

_CLOCK_PATTERN = re.compile(r"\b\d{1,2}[:.]\d\d")
_WORD_PATTERN = re.compile(r"[A-Za-z][a-z]{2}|\d/\d")
# The suffix is the delivery ticks, in the forms that OCR gives them.
_TIMESTAMP_PATTERN = re.compile(r"\d{1,2}:(?P<minute>\d\d)(?: ?[ap]m)?(?: ?[✓✔√/vw]){0,2}", re.I)
_COMPOSER_PATTERN = re.compile(
    r"\W*(?:(?:type|write|send) a |text |rcs |i)?message(?:\W+(?:sms|rcs))?\W*", re.IGNORECASE
)
_RECEIPT_PATTERN = re.compile(
    r"(?:Delivered|Read|Seen)(?: \w+day)?(?: (?:at )?\d{1,2}:\d\d(?: ?[APap][Mm])?)?"
    r"|\d{1,2}:\d\d(?: ?[APap][Mm])?\W+(?:SMS|MMS|RCS|Sent|Delivered|Read)"
)


def remove_screenshot_controls(lines: list[Line]) -> list[Line]:
    if not lines:
        return []
    bands = group_bands(lines)
    has_status_bar = len(bands) > 1 and _is_status_bar(bands[0], max(line.right for line in lines))
    lines = flatten_bands(bands[1:] if has_status_bar else bands)
    has_composer = any(map(_is_composer, flatten_bands(bands[-2:])))
    receipts = [line for line in lines if _is_receipt(line, has_status_bar)]
    timestamps = _find_timestamps(lines)
    # Events start on round minutes, whereas messages are sent at any minute.
    has_send_times = len(timestamps) + has_status_bar > 1 and any(
        map(_has_irregular_minute, timestamps.values())
    )
    if not (has_composer or receipts or has_send_times):
        return label_post_dates(lines)
    messages = [
        replace(line, words=line.words[: len(line.words) - len(timestamps.get(line, ()))])
        for line in lines
        if not _is_composer(line) and line not in receipts
    ]
    return _label_day_separators(label_post_dates([line for line in messages if line.words]))


def _is_status_bar(band: Band, page_right: float) -> bool:
    """Tell a clock with its signal and battery from the first line of a cropped schedule."""
    clocks = [line for line in band if _CLOCK_PATTERN.search(line.text)]
    if len(clocks) != 1 or clocks[0].top > MAX_STATUS_BAR_OFFSET * clocks[0].height:
        return False
    clock = clocks[0]
    if any(_WORD_PATTERN.search(line.text) for line in band if line is not clock):
        return False
    if not _WORD_PATTERN.search(clock.text):
        return len(_CLOCK_PATTERN.findall(clock.text)) == 1
    # Tablets and desktops also show the date.
    return clock.cues.is_temporal and (len(band) > 1 or clock.left > page_right / 2)


def _is_composer(line: Line) -> bool:
    return bool(_COMPOSER_PATTERN.fullmatch(line.text)) and not line.text.endswith(":")


def _is_receipt(line: Line, has_status_bar: bool) -> bool:
    # A lone "Read" is also a word on library posters.
    return bool(_RECEIPT_PATTERN.fullmatch(line.text)) and (has_status_bar or line.text != "Read")


def _compute_max_timestamp_size(lines: list[Line]) -> float:
    """Measure the messages by the longest line, because names and controls are short."""
    longest = max(lines, key=lambda line: (not line.cues.is_temporal, len(line.words)))
    return MAX_TIMESTAMP_SIZE_RATIO * estimate_em_size(longest.words)


def _find_timestamps(lines: list[Line]) -> dict[Line, tuple[Word, ...]]:
    """Return the last words of each band that ends in a time in smaller type than the messages."""
    max_size = _compute_max_timestamp_size(lines)
    timestamps = {}
    words: list[Word] = []
    for band in group_bands(lines):
        words += merge_lines(band).words
        suffix = _find_time_suffix(band[-1])
        if not suffix or estimate_em_size(suffix[:1]) >= max_size:
            continue
        previous_words = words[: -len(suffix)]
        if not previous_words or not find_cues(previous_words[-1].text).ends_with_connector:
            timestamps[band[-1]] = suffix
    return timestamps


def _find_time_suffix(line: Line) -> tuple[Word, ...]:
    suffixes = (line.words[-count:] for count in range(1, MAX_TIMESTAMP_WORD_COUNT + 1))
    return next(filter(_match_timestamp, suffixes), ())


def _match_timestamp(words: tuple[Word, ...]) -> re.Match[str] | None:
    return _TIMESTAMP_PATTERN.fullmatch(" ".join(word.text for word in words))


def _has_irregular_minute(words: tuple[Word, ...]) -> bool:
    match = _match_timestamp(words)
    return match is not None and not is_round_minute(int(match["minute"]))


def _label_day_separators(lines: list[Line]) -> list[Line]:
    return [label_sent_date(line) if _is_day_separator(line, lines) else line for line in lines]


def _is_day_separator(line: Line, lines: list[Line]) -> bool:
    if not line.cues.is_temporal or not line.cues.fields & Field.DATE or line.text.isdecimal():
        return False
    left = min(other.left for other in lines)
    is_indented = line.left - left > MIN_SEPARATOR_INDENT * line.height
    is_isolated = all(
        abs(other.center_y - line.center_y) >= MIN_SEPARATOR_DISTANCE * line.height
        for other in lines
        if other is not line
    )
    is_small = estimate_em_size(line.words) < _compute_max_timestamp_size(lines)
    return is_indented and is_isolated and is_small
