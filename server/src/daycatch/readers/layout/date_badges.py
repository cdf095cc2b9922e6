"""Joins a date whose parts are stacked, as posters print "SAT" over "16" over "OCT"."""

from dataclasses import replace

from daycatch.readers.layout.cues import Field
from daycatch.readers.layout.lines import Line, compute_vertical_gap, merge_lines, replace_text

# In line heights.
MAX_PART_GAP = 0.5
MAX_CENTER_OFFSET = 0.4


def merge_date_badges(lines: list[Line]) -> list[Line]:
    days = [line for line in lines if line.cues.fields == Field.DAY and line.text[0].isdigit()]
    names = [line for line in lines if _is_date_name(line)]
    merged_lines: set[Line] = set()
    badges = []
    for day in days if names else []:
        parts = _collect_parts(day, [name for name in names if name not in merged_lines])
        # Stacked numbers are a table's column of days, and a month above them is its heading.
        if len(parts) > 1 and not any(_is_stacked(day, other) for other in days):
            merged_lines.update(parts)
            badges.append(_merge_parts(day, parts))
    return [*(line for line in lines if line not in merged_lines), *badges]


def _is_date_name(line: Line) -> bool:
    return line.cues.is_temporal and not line.cues.fields & (Field.DAY | Field.TIME)


def _is_stacked(first: Line, second: Line) -> bool:
    upper, lower = sorted((first, second), key=lambda line: line.center_y)
    max_offset = MAX_CENTER_OFFSET * max(first.height, second.height)
    return (
        first is not second
        and abs(first.center_x - second.center_x) < max_offset
        and compute_vertical_gap([upper], [lower]) < MAX_PART_GAP
    )


def _collect_parts(day: Line, names: list[Line]) -> list[Line]:
    parts, fields = [day], Field.DAY
    for name in sorted(names, key=lambda line: abs(line.center_y - day.center_y)):
        if not name.cues.fields & fields and any(_is_stacked(name, part) for part in parts):
            parts.append(name)
            fields |= name.cues.fields
    return parts


def _merge_parts(day: Line, parts: list[Line]) -> Line:
    """Return one line at the height of `day`, as wide as the widest part."""
    parts = sorted(parts, key=lambda line: (line.cues.fields != Field.WEEKDAY, line.center_y))
    widest = max(parts, key=lambda line: line.width)
    outline = replace(day.words[0], left=widest.left, right=widest.right)
    return replace_text(replace(day, words=(outline,)), merge_lines(parts).text)
