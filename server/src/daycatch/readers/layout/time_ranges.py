"""Joins a start time that is stacked over its end time, as the agenda of an app prints them."""

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import (
    Line,
    compute_vertical_gap,
    is_same_band,
    mark_uncertain,
    replace_text,
)
from daycatch.readers.layout.sequences import group_adjacent
from daycatch.readers.layout.wrapping import MAX_LINE_GAP, MIN_CELL_TITLE_RATIO

MAX_CLOCK_LENGTH = len("12:30 p.m.")


def merge_stacked_times(lines: list[Line]) -> list[Line]:
    clocks = sorted(filter(_is_clock, lines), key=lambda line: line.top)
    stacks = group_adjacent(clocks, _is_stacked)
    pairs = [stack for stack in stacks if len(stack) == 2 and _is_one_entry(stack, lines)]
    single_times = [clock for stack in stacks if stack not in pairs for clock in stack]
    for start, end in pairs:
        # In a column that also has single times, two close times are two rows of a table.
        if not any(_is_same_column(start, clock) for clock in single_times):
            time_range = mark_uncertain([replace_text(start, f"{start.text} - {end.text}")])
            lines = [line for line in lines if line not in (start, end)] + time_range
    return lines


def _is_clock(line: Line) -> bool:
    is_time = line.cues.is_temporal and line.cues.fields == Field.TIME and line.text[0].isdigit()
    return is_time and len(line.text) <= MAX_CLOCK_LENGTH and set(line.text).isdisjoint("-–")


def _is_same_column(first: Line, second: Line) -> bool:
    return first.left < second.center_x < first.right


def _is_stacked(upper: Line, lower: Line) -> bool:
    return _is_same_column(upper, lower) and compute_vertical_gap([upper], [lower]) < MAX_LINE_GAP


def _is_one_entry(stack: list[Line], lines: list[Line]) -> bool:
    """Whether a title is beside the first time, and at most a smaller detail beside the second."""
    title_size, detail_size = (
        max(
            (line.font_size for line in lines if line not in stack and is_same_band(line, clock)),
            default=0,
        )
        for clock in stack
    )
    return title_size > MIN_CELL_TITLE_RATIO * detail_size
