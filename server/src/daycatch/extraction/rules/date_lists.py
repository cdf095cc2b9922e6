"""Lists of dates: "Feb 2, 9 and 23", "2nd & 9th March", "mon/wed/fri".

A list has no bounded length, so this layer is a function instead of a set of patterns.
"""

from dataclasses import replace

from daycatch.extraction.lexicon.grammar import LIST_WORDS, TIME_PREPOSITIONS
from daycatch.extraction.nodes import (
    MAX_DAY_NUMBER,
    DateList,
    DateSpan,
    Number,
    Ordinal,
    PartialDate,
)
from daycatch.extraction.tokens import Token, Tokens, get_token, get_word, merge_tokens
from daycatch.extraction.words import ends_phrase

MAX_SEPARATOR_LENGTH = 2
ITEM_ENDINGS = LIST_WORDS | {"", ".", ";", "at", "from"}


def merge_date_lists(tokens: Tokens) -> Tokens:
    """Merge each `DateSpan` and the dates or day numbers beside it into a `DateList`."""
    output: list[Token] = []
    position = 0
    for index, token in enumerate(tokens):
        if index >= position and isinstance(token.node, DateSpan):
            start, leading_spans = _read_leading_days(tokens, index, token.node.first, position)
            end, spans = _read_following_items(tokens, index, token.node)
            date_list = DateList(_share_year(_share_months([*leading_spans, *spans])))
            output += [*tokens[position:start], merge_tokens(tokens[start:end], date_list)]
            position = end
    return [*output, *tokens[position:]]


def _read_leading_days(
    tokens: Tokens, index: int, date: PartialDate, min_index: int
) -> tuple[int, list[DateSpan]]:
    """Read the "2, 9 and" of "2, 9 and 23 March"; return its start index and days."""
    spans: list[DateSpan] = []
    is_day_first = tokens[index].word[0].isdigit() and not date.is_numeric
    next_day = date.day if is_day_first else None
    while next_day and index - 2 >= min_index and tokens[index - 1].word in LIST_WORDS:
        number = tokens[index - 2].node
        is_hour = get_word(tokens, index - 3) in TIME_PREPOSITIONS
        if is_hour or not isinstance(number, Number | Ordinal) or not 0 < number.value < next_day:
            break
        next_day, index = number.value, index - 2
        spans.insert(0, DateSpan(PartialDate(day=next_day)))
    return index, spans


def _read_following_items(tokens: Tokens, index: int, span: DateSpan) -> tuple[int, list[DateSpan]]:
    spans, end = [span], index + 1
    # "not Friday, Saturday"
    is_denied = get_word(tokens, index - 1) == "not" and get_word(tokens, end) == ","
    if is_denied and span.first.day is None:
        return end, spans
    while True:
        item_index = end
        while (
            get_word(tokens, item_index) in LIST_WORDS and item_index < end + MAX_SEPARATOR_LENGTH
        ):
            item_index += 1
        if get_word(tokens, end) == ";" and _is_last_date(tokens, end + 1):
            item_index += 1
        item = _read_item(tokens, item_index, spans[-1], has_separator=item_index > end)
        if item is None:
            return end, spans
        spans.append(item)
        end = item_index + 1


def _is_last_date(tokens: Tokens, index: int) -> bool:
    """A semicolon continues a list only before a date that has no words of its own."""
    following = get_token(tokens, index + 1)
    return get_token(tokens, index).key is DateSpan and following.word in ITEM_ENDINGS


def _read_item(
    tokens: Tokens, index: int, previous_span: DateSpan, *, has_separator: bool
) -> DateSpan | None:
    node, following = get_token(tokens, index).node, get_token(tokens, index + 1)
    previous = previous_span.last or previous_span.first
    if isinstance(node, DateSpan):
        return node if (node.first.day is None) == (previous.day is None) else None
    if not isinstance(node, Number | Ordinal) or previous.day is None:
        return None

    is_listed = has_separator or isinstance(node, Ordinal)
    is_day = is_listed and previous.day < node.value <= MAX_DAY_NUMBER
    if is_day and (ends_phrase(following) or tokens[index - 1].word in ("and", "&")):
        return DateSpan(PartialDate(day=node.value))
    return None


def _share_months(spans: list[DateSpan]) -> tuple[DateSpan, ...]:
    """Give leading days the first month that follows them. Later days follow their predecessor."""
    index, dated = next(
        ((index, span.first) for index, span in enumerate(spans) if span.first.month), (0, None)
    )
    if dated is None or dated.is_numeric:
        return tuple(spans)
    leading_spans = [
        replace(span, first=replace(span.first, month=dated.month, year=dated.year))
        for span in spans[:index]
    ]
    return (*leading_spans, *spans[index:])


def _share_year(spans: tuple[DateSpan, ...]) -> tuple[DateSpan, ...]:
    """Give the first date of "28 October and 11 November 2027" the year of the last."""
    first, last = spans[0].first, spans[-1].first
    if first.year or first.is_numeric or not (last.year and last.month and first.month):
        return spans
    year = last.year if first.month <= last.month else last.year - 1
    return (replace(spans[0], first=replace(first, year=year)), *spans[1:])
