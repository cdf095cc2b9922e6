"""Splits a sentence into clauses that each describe at most one event."""

from collections.abc import Iterator
from itertools import pairwise

from daycatch.extraction.assembly.clauses.cues import CueMatch
from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, START_NOUNS
from daycatch.extraction.lexicon.grammar import ARRIVAL_WORDS, LINKING_WORDS
from daycatch.extraction.nodes import DateList, Delay, Repeat, TimeSpan
from daycatch.extraction.tokens import (
    CELL_BREAK,
    Tokens,
    get_preceding,
    get_word,
    is_inside_word,
    join_words,
)
from daycatch.extraction.words import find_event_nouns, is_sentence, is_topic_word

# These always start a clause.
HARD_SEPARATORS = frozenset({";", "but", "so", "because", "however", "although"})
PROPOSAL_OPENINGS = frozenset({("how", "about"), ("what", "about"), (",", "could"), (",", "can")})
# These start a clause between two dates or two times; an earlier group takes precedence.
SOFT_SEPARATOR_GROUPS = (
    frozenset({"then", "also", "plus", "followed", "or"}),
    frozenset({",", "•", "·"}),
    frozenset({"and", "&", "+", "/"}),
    frozenset({"(", ")", "-", CELL_BREAK}),
)
SOFT_SEPARATORS = frozenset().union(*SOFT_SEPARATOR_GROUPS)
CONJUNCTION_SEPARATORS = SOFT_SEPARATOR_GROUPS[0] | SOFT_SEPARATOR_GROUPS[2]
STATUS_CUES = (Cue.CANCEL, Cue.NO_EVENT, Cue.DECLINE)


def find_clause_starts(tokens: Tokens, anchors: list[Anchor], cues: list[CueMatch]) -> list[int]:
    """Return the ascending token indexes at which clauses start; the first is 0."""
    if not anchors:
        return [0]
    starts = {0, *(index for index in range(len(tokens)) if _is_hard_separator(tokens, index))}
    starts.update(
        _find_status_starts(tokens, anchors, cues), _find_status_ends(tokens, anchors, cues)
    )
    correction_starts = {match.start for match in cues if match.cue is Cue.CORRECTION}
    clause: list[Anchor] = []
    clause_start = 0
    for anchor in filter(_get_slot, anchors):
        gap = range(clause[-1].token_index + 1 if clause else 0, anchor.token_index + 1)
        if hard_starts := starts.intersection(gap):
            clause, clause_start = [], max(hard_starts)
        elif rivals := _list_anchors_from_conflict(tokens, clause, anchor):
            is_title_first = any(map(is_topic_word, tokens[clause_start : clause[0].token_index]))
            split_gap = _choose_gap(tokens, [*rivals, anchor], is_title_first=is_title_first)
            clause_start = _choose_split(tokens, split_gap, correction_starts, is_title_first)
            starts.add(clause_start)
            clause = [item for item in clause if item.token_index >= clause_start]
        clause.append(anchor)
    return sorted(starts)


def _is_hard_separator(tokens: Tokens, index: int) -> bool:
    """Accept "but", and a ", and" before a subject and its verb."""
    word = tokens[index].word
    if word == "and" and tokens[index - 1].word == ",":
        return is_sentence(tokens[index + 1 : index + 4])
    is_proposal = (word, get_word(tokens, index + 1)) in PROPOSAL_OPENINGS
    return word in HARD_SEPARATORS or is_proposal


def _get_slot(anchor: Anchor) -> tuple[type, Role] | None:
    """A clause holds one anchor per slot. Return None for an anchor that can recur."""
    node, role = anchor.node, anchor.role
    if role not in (Role.MAIN, Role.START, Role.END, Role.FORMER):
        return None
    if isinstance(node, TimeSpan) and node.is_bare and node.end is None and not node.start.minute:
        return None
    if isinstance(node, Repeat) and not node.weekdays:
        return None
    return (type(node), role) if isinstance(node, DateList | TimeSpan | Repeat | Delay) else None


def _list_anchors_from_conflict(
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
    if _get_slot(earlier) == _get_slot(later):
        return not _is_weekday_of_date(earlier.node, later.node, between)
    if {earlier.role, later.role} == {Role.MAIN, Role.START} and all(
        map(_is_calendar_date, (earlier, later))
    ):
        return True
    if isinstance(earlier.node, DateList) and _get_slot(later) == (TimeSpan, Role.MAIN):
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
    return not words & (SOFT_SEPARATORS if has_topic else CONJUNCTION_SEPARATORS) and (
        not has_topic or between[-1].word in LINKING_WORDS
    )


def _names_other_event(between: Tokens) -> bool:
    start = next((i for i, token in enumerate(between) if token.word in SOFT_SEPARATORS), None)
    if start is None or any(token.word in ("first", "last", "final") for token in between):
        return False
    return bool(
        set(find_event_nouns(between[start:]).values())
        - GENERIC_EVENT_NOUNS
        - START_NOUNS
        - {"dismissal"}
    )


def _choose_gap(tokens: Tokens, anchors: list[Anchor], *, is_title_first: bool) -> range:
    """Return the gap between two of `anchors` in which the next event most likely starts."""

    def rank_gap(gap: range) -> tuple[bool, bool, bool, int]:
        gap_tokens = tokens[gap.start : gap.stop]
        words = {token.word for token in gap_tokens}
        has_separator = not SOFT_SEPARATORS.isdisjoint(words)
        has_title = is_title_first and any(map(is_topic_word, gap_tokens))
        is_strong = not CONJUNCTION_SEPARATORS.isdisjoint(words) or (has_separator and has_title)
        return is_strong, has_separator, has_title and bool(find_event_nouns(gap_tokens)), gap.start

    indexes = [anchor.token_index for anchor in anchors]
    return max((range(start + 1, end) for start, end in pairwise(indexes)), key=rank_gap)


def _choose_split(
    tokens: Tokens, gap: range, correction_starts: set[int], is_title_first: bool
) -> int:
    corrections = [i for i in gap if i in correction_starts or tokens[i].word == "no"]
    if corrections:
        return corrections[0]
    for separators in SOFT_SEPARATOR_GROUPS:
        indexes = [i for i in gap if tokens[i].word in separators and not _is_hyphen(tokens, i)]
        if indexes:
            return _choose_separator(tokens, indexes, gap.stop, is_title_first)
    if not is_title_first:
        return gap.start if tokens[gap.start].word in ARRIVAL_WORDS else gap.stop
    nouns = find_event_nouns(tokens[gap.start : gap.stop])
    has_location = bool(gap) and tokens[gap.start].word in ("at", "in", "@", "with")
    return gap.start + (min(nouns, default=len(gap)) if has_location else 0)


def _choose_separator(
    tokens: Tokens, indexes: list[int], gap_end: int, is_title_first: bool
) -> int:
    """When titles precede their dates, the next clause needs the last words of the gap."""
    if is_title_first:
        topic_indexes = [i for i in range(indexes[0], gap_end) if is_topic_word(tokens[i])]
        indexes = [i for i in indexes if topic_indexes and i < topic_indexes[-1]] or indexes
        return indexes[-1] if tokens[indexes[0]].word == "," else indexes[0]
    return indexes[-1]


def _is_hyphen(tokens: Tokens, index: int) -> bool:
    return tokens[index].word in ("-", "/", "&") and is_inside_word(tokens, index)


def _find_status_starts(
    tokens: Tokens, anchors: list[Anchor], cues: list[CueMatch]
) -> Iterator[int]:
    """Start a clause at the parenthesis of "ends March 11 (no class Feb 19)"."""
    date_indexes = {
        anchor.token_index for anchor in anchors if _get_slot(anchor) == (DateList, Role.MAIN)
    }
    for match in cues:
        if match.cue is Cue.NO_EVENT and anchors[0].token_index < match.start:
            has_own_date = not date_indexes.isdisjoint((match.end, match.end + 1))
            if has_own_date and tokens[match.start - 1].word in SOFT_SEPARATORS:
                yield match.start - 1


def _find_status_ends(tokens: Tokens, anchors: list[Anchor], cues: list[CueMatch]) -> Iterator[int]:
    """End the clause of "practice is cancelled, see you Friday" at its comma."""
    cue_ends = {match.end for match in cues if match.cue in STATUS_CUES}
    is_after_cue = False
    for index in range(min(cue_ends, default=len(tokens)), anchors[-1].token_index):
        is_after_cue = is_after_cue or index in cue_ends
        is_separator = tokens[index].word in (",", "-", "and") and not _is_hyphen(tokens, index)
        if is_after_cue and is_separator and tokens[index + 1].node is None:
            is_after_cue = False
            yield index
