"""Tells the gaps between aligned columns from stray double spaces."""

from dataclasses import replace

from daycatch.extraction.segmentation.line import Line

MIN_GAP_COUNT = 2
MIN_ROW_COUNT = 2


def collapse_stray_spaces(lines: list[Line]) -> list[Line]:
    """After this pass, a `space_count` above 1 always separates two columns."""
    gap_counts = [_count_gaps(line) for line in lines]
    row_count = sum(gap_count >= MIN_GAP_COUNT for gap_count in gap_counts)
    has_columns = row_count >= MIN_ROW_COUNT and _has_varied_spacing(lines)
    return [
        _collapse_spaces(line) if gap_count and (line.is_paragraph or not has_columns) else line
        for line, gap_count in zip(lines, gap_counts, strict=True)
    ]


def _count_gaps(line: Line) -> int:
    return len([token for token in line.tokens[1:] if token.space_count > 1])


def _has_varied_spacing(lines: list[Line]) -> bool:
    return len({token.space_count for line in lines for token in line.tokens[1:]} - {0}) > 1


def _collapse_spaces(line: Line) -> Line:
    tokens = [token._replace(space_count=min(token.space_count, 1)) for token in line.tokens]
    return replace(line, tokens=tokens)
