"""Recovers the layout of a text from its tokens."""

from collections.abc import Iterator
from itertools import groupby, pairwise

from daycatch.extraction.nodes import Number
from daycatch.extraction.segmentation.field_labels import read_field_labels
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.segmentation.month_headings import apply_month_headings
from daycatch.extraction.segmentation.sentences import attach_abbreviation_periods
from daycatch.extraction.segmentation.spacing import collapse_stray_spaces
from daycatch.extraction.segmentation.tables import flatten_tables
from daycatch.extraction.segmentation.wrapping import join_wrapped_lines
from daycatch.extraction.tokens import CELL_BREAK, LINE_BREAK, Tokens, get_token, get_word

BULLETS = frozenset("-•·◦▪‣●○■*+")


def segment_lines(tokens: Tokens) -> list[Line]:
    lines = flatten_tables(collapse_stray_spaces(list(_read_physical_lines(tokens))))
    return apply_month_headings(join_wrapped_lines(read_field_labels(lines)))


def _read_physical_lines(tokens: Tokens) -> Iterator[Line]:
    """A line that is empty or has only punctuation ends a paragraph."""
    break_indexes = [index for index, token in enumerate(tokens) if token.word == LINE_BREAK]
    lines = (tokens[start + 1 : end] for start, end in pairwise([-1, *break_indexes, len(tokens)]))
    paragraphs = (group for is_blank, group in groupby(lines, _is_blank) if not is_blank)
    for paragraph_index, paragraph in enumerate(paragraphs):
        for index, line_tokens in enumerate(paragraph):
            yield _read_markers(line_tokens, paragraph_index, starts_paragraph=index == 0)


def _is_blank(tokens: Tokens) -> bool:
    return all(token.is_punctuation for token in tokens)


def _read_markers(tokens: Tokens, paragraph_index: int, *, starts_paragraph: bool) -> Line:
    quote_end = _skip_marks(tokens, 0, ">")
    heading_end = _skip_marks(tokens, quote_end, "#")
    bullet_end = heading_end + _get_bullet_length(tokens[heading_end : heading_end + 3])
    return Line(
        attach_abbreviation_periods(tokens[bullet_end:]),
        paragraph_index,
        starts_paragraph,
        is_heading=heading_end > quote_end,
        is_row=bullet_end > heading_end or any(token.word == CELL_BREAK for token in tokens),
        is_quoted=quote_end > 0,
    )


def _skip_marks(tokens: Tokens, index: int, mark: str) -> int:
    while get_word(tokens, index) == mark:
        index += 1
    return index


def _get_bullet_length(tokens: Tokens) -> int:
    first, second, third = (get_token(tokens, index) for index in range(3))
    if first.key is Number and second.word in (".", ")") and third.word and third.space_count:
        return 2
    # "*2:30" corrects a message, so an asterisk is a bullet only before a space.
    return int(first.word in BULLETS and (first.word != "*" or second.space_count > 0))
