"""Dates the list items under a line that has only a date."""

from dataclasses import replace

from daycatch.extraction.lexicon.events import NOTE_WORDS
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.tokens import Token, add_leading_space, get_token, has_node, has_word
from daycatch.extraction.words import find_event_nouns, is_sentence


def apply_day_headings(lines: list[Line]) -> list[Line]:
    """Repeat the "February 2" above "- Picture day" and "- PTA 6:30pm" on both items.

    A flyer also lists its attractions under its date, so one list without times is left alone.
    """
    groups = _group_under_dates(lines)
    agendas = [group for group in groups if len(group) > 1]
    is_calendar = len(agendas) > 1 or any(group[0].is_row for group in agendas)
    return [line for group in groups for line in (_date_items(group) if is_calendar else group)]


def _group_under_dates(lines: list[Line]) -> list[list[Line]]:
    groups: list[list[Line]] = []
    for line in lines:
        is_item = line.is_row and not has_node(line.tokens, DateList, Repeat)
        if is_item and groups and _has_only_date(groups[-1][0]):
            groups[-1].append(line)
        else:
            groups.append([line])
    return groups


def _has_only_date(line: Line) -> bool:
    return (
        len(line.tokens) <= 2
        and line.tokens[0].key is DateList
        and get_token(line.tokens, 1).is_punctuation
    )


def _date_items(group: list[Line]) -> list[Line]:
    heading, *items = group
    if not any(map(_is_all_day_event, items)):
        return group
    return [
        _prepend_date(heading.tokens[0], item)
        if _is_all_day_event(item) or has_node(item.tokens, TimeSpan)
        else item
        for item in items
    ]


def _is_all_day_event(line: Line) -> bool:
    if line.label or has_node(line.tokens, TimeSpan) or has_word(line.tokens, NOTE_WORDS):
        return False
    return bool(find_event_nouns(line.tokens)) and not is_sentence(line.tokens)


def _prepend_date(date: Token, line: Line) -> Line:
    """The copy takes the item's offset, so that the item's quote excludes its siblings."""
    offset = line.tokens[0].start
    copy = date._replace(start=offset, end=offset)
    return replace(line, tokens=[copy, *add_leading_space(line.tokens)])
