"""Separates the former time from the new one in "Friday's game moved from 5 to 6"."""

from bisect import bisect_left

from daycatch.extraction.assembly.clauses.cues import CueMatch
from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.nodes import DateList, DateSpan, PartialDate, Repeat, TimeSpan
from daycatch.extraction.tokens import Tokens, get_word, list_words
from daycatch.extraction.words import find_event_nouns, is_topic_word

TARGET_WORDS = frozenset({"to", "for", "until", "till", "til", "→", ":", "it's", "its"})
CLAUSE_MARKS = frozenset({",", ";", "and", "but"})
MAX_GAP_LENGTH = 8
MAX_FORMER_ANCHOR_COUNT = 3


def mark_moves(
    tokens: Tokens, anchors: list[Anchor], cue_matches: list[CueMatch]
) -> tuple[list[Anchor], set[int]]:
    """Return `anchors` with former times marked, and the token index of each move's cue."""
    anchors = list(anchors)
    move_indexes = set()
    for cue in cue_matches:
        if cue.cue in (Cue.MOVE, Cue.NOW) and _mark_move(tokens, anchors, cue):
            move_indexes.add(cue.start)
    return anchors, move_indexes


def _mark_move(tokens: Tokens, anchors: list[Anchor], cue: CueMatch) -> bool:
    """Update the roles in `anchors` around `cue`, and return whether it announces a move."""
    first = bisect_left(anchors, cue.end, key=lambda anchor: anchor.token_index)
    gap_start, origin_index = cue.end, None
    for index in range(first, min(first + MAX_FORMER_ANCHOR_COUNT + 1, len(anchors))):
        gap = tokens[gap_start : anchors[index].token_index]
        gap_start = anchors[index].token_index + 1
        marker = _read_marker(cue, gap)
        is_new_time = (
            marker is not None
            and not _is_score(anchors[index])
            and anchors[index].role in (Role.MAIN, Role.START)
        )
        if len(gap) > MAX_GAP_LENGTH or (cue.cue is Cue.NOW and not is_new_time):
            break
        if marker == "from":
            origin_index = index
        elif marker:
            _mark_target(tokens, anchors, first, index)
            return True
        if origin_index is not None and (range_ends := _split_range(tokens, anchors[index])):
            anchors[index : index + 1] = range_ends
            _mark_target(tokens, anchors, first, index + 1)
            return True
    if origin_index is None or first == 0:
        return False
    # "5:30 (moved from 5:00)"
    anchors[origin_index] = _to_former(anchors[origin_index])
    return True


def _is_score(anchor: Anchor) -> bool:
    """Accept "we're now 6-2"."""
    return isinstance(anchor.node, TimeSpan) and anchor.node.is_bare and anchor.node.end is not None


def _read_marker(cue: CueMatch, gap: Tokens) -> str | None:
    """Return the "from" or "to" that introduces the anchor after `gap`."""
    if cue.cue is Cue.NOW:
        is_unrelated = any(
            token.word in ("through", "thru", "until", "and", ")") for token in gap[:1]
        )
        return None if is_unrelated or any(map(is_topic_word, gap[:MAX_GAP_LENGTH])) else "to"
    words = list_words(gap[:MAX_GAP_LENGTH])
    markers = [word for word in words if word in TARGET_WORDS or word == "from"]
    if not markers or words[0] == "off":
        return None
    return "to" if "to" in markers else markers[-1]


def _mark_target(tokens: Tokens, anchors: list[Anchor], first: int, target: int) -> None:
    """Mark as former the anchors before `target`, back to the start of the cue's clause."""
    start = first
    while start > max(first - MAX_FORMER_ANCHOR_COUNT, 0):
        if _starts_new_subject(tokens[anchors[start - 1].token_index : anchors[start].token_index]):
            break
        start -= 1
    anchors[start:target] = map(_to_former, anchors[start:target])
    if anchors[target].role is Role.END:
        anchors[target] = anchors[target]._replace(role=Role.MAIN)


def _to_former(anchor: Anchor) -> Anchor:
    is_movable = isinstance(anchor.node, DateList | TimeSpan | Repeat)
    return (
        anchor._replace(role=Role.FORMER)
        if is_movable and anchor.role is not Role.START
        else anchor
    )


def _starts_new_subject(gap: Tokens) -> bool:
    mark_index = next((i for i, token in enumerate(gap) if token.word in CLAUSE_MARKS), len(gap))
    return bool(find_event_nouns(gap[mark_index:]))


def _split_range(tokens: Tokens, anchor: Anchor) -> list[Anchor]:
    """Return both ends of a "from X to Y" that the rules read as a range, or nothing."""
    node, index = anchor.node, anchor.token_index
    if " to " not in tokens[index].word or get_word(tokens, index + 1) == "to":
        return []
    return [Anchor(index, end) for end in _list_range_ends(node)]


def _list_range_ends(node: object) -> list[object]:
    if isinstance(node, TimeSpan) and node.end:
        return [TimeSpan(node.start), TimeSpan(node.end)]
    if isinstance(node, DateList) and (last := node.spans[0].last):
        return [_to_date_list(node.spans[0].first), _to_date_list(last)]
    if not isinstance(node, Repeat) or not node.is_range:
        return []
    days = (node.weekdays[0], node.weekdays[-1])
    if node.is_implied:
        return [_to_date_list(PartialDate(weekday=day)) for day in days]
    return [Repeat(node.frequency, weekdays=(day,)) for day in days]


def _to_date_list(date: PartialDate) -> DateList:
    return DateList((DateSpan(date),))
