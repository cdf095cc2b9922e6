"""Decides whether two dates or times of a sentence belong to different events."""

from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, START_NOUNS
from daycatch.extraction.lexicon.grammar import LINKING_WORDS
from daycatch.extraction.lexicon.separators import CONJUNCTION_SEPARATORS, SOFT_SEPARATORS
from daycatch.extraction.nodes import DateList, Delay, Repeat, TimeSpan
from daycatch.extraction.tokens import Tokens, get_preceding, get_word, join_words
from daycatch.extraction.words import find_event_nouns, is_topic_word

_SAME_EVENT_NOUNS = GENERIC_EVENT_NOUNS | START_NOUNS | {"dismissal"}


def get_slot(anchor: Anchor) -> tuple[type, Role] | None:
    """A clause holds one anchor per slot. Return None for an anchor that can recur."""
    node, role = anchor.node, anchor.role
    if role not in (Role.MAIN, Role.START, Role.END, Role.FORMER):
        return None
    if isinstance(node, TimeSpan) and node.is_bare and node.end is None and not node.start.minute:
        return None
    if isinstance(node, Repeat) and not node.weekdays:
        return None
    return (type(node), role) if isinstance(node, DateList | TimeSpan | Repeat | Delay) else None


def list_anchors_from_conflict(
    tokens: Tokens, clause: list[Anchor], anchor: Anchor
) -> list[Anchor]:
    """Return the anchors of `clause` from the last one that excludes `anchor`."""
    for index in reversed(range(len(clause))):
        if _is_conflict(tokens, clause[index], anchor):
            return clause[index:]
    return []


def _is_conflict(tokens: Tokens, earlier: Anchor, later: Anchor) -> bool:
    between = [
        token for token in tokens[earlier.token_index + 1 : later.token_index] if not token.node
    ]
    if get_slot(earlier) == get_slot(later):
        return not _is_weekday_of_date(earlier.node, later.node, between)
    are_calendar_dates = _is_calendar_date(earlier) and _is_calendar_date(later)
    if are_calendar_dates and {earlier.role, later.role} == {Role.MAIN, Role.START}:
        return True
    if isinstance(earlier.node, DateList) and get_slot(later) == (TimeSpan, Role.MAIN):
        return _is_all_day_event(tokens, earlier.token_index) and _names_other_event(between)
    are_days = all(isinstance(anchor.node, DateList | Repeat) for anchor in (earlier, later))
    return are_days and earlier.role is not Role.FORMER and _names_other_event(between)


def _is_all_day_event(tokens: Tokens, date_index: int) -> bool:
    """In "no school Friday, dentist 3pm" and "picture day Friday, piano 4pm", the first is."""
    name = get_preceding(tokens, date_index, 2) if date_index else tokens[1:3]
    return join_words(name) == "no school" or get_word(name, 1) in ("day", "due", "closed")


def _is_calendar_date(anchor: Anchor) -> bool:
    return isinstance(anchor.node, DateList) and anchor.node.spans[0].first.day is not None


def _is_weekday_of_date(earlier: object, later: object, between: Tokens) -> bool:
    """Accept "Saturday at 10, March 6" and "Sunday lunch on March 7" as one day."""
    if not isinstance(earlier, DateList) or not isinstance(later, DateList):
        return False
    if not earlier.spans[0].first.is_weekday_only or later.spans[0].first.day is None:
        return False
    words = {token.word for token in between}
    has_topic = any(map(is_topic_word, between))
    if later.spans[0].first.weekday not in (None, earlier.spans[0].first.weekday):
        return False
    if has_topic:
        return words.isdisjoint(SOFT_SEPARATORS) and between[-1].word in LINKING_WORDS
    return words.isdisjoint(CONJUNCTION_SEPARATORS)


def _names_other_event(between: Tokens) -> bool:
    start = next((i for i, token in enumerate(between) if token.word in SOFT_SEPARATORS), None)
    if start is None or any(token.word in ("first", "last", "final") for token in between):
        return False
    return not _SAME_EVENT_NOUNS.issuperset(find_event_nouns(between[start:]).values())
