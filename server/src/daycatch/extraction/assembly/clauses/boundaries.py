"""Splits a sentence into clauses that each describe at most one event."""

from collections.abc import Iterator
from itertools import pairwise

from daycatch.extraction.assembly.clauses.conflicts import get_slot, list_anchors_from_conflict
from daycatch.extraction.assembly.clauses.cues import CueMatch, introduces_exception
from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import ARRIVAL_WORDS
from daycatch.extraction.lexicon.separators import (
    CONJUNCTION_SEPARATORS,
    HARD_SEPARATORS,
    PROPOSAL_OPENINGS,
    SOFT_SEPARATOR_GROUPS,
    SOFT_SEPARATORS,
)
from daycatch.extraction.nodes import DateList
from daycatch.extraction.tokens import (
    Tokens,
    get_word,
    is_inside_word,
)
from daycatch.extraction.words import find_event_nouns, is_sentence, is_topic_word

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
    for anchor in filter(get_slot, anchors):
        gap = range(clause[-1].token_index + 1 if clause else 0, anchor.token_index + 1)
        if hard_starts := starts.intersection(gap):
            clause, clause_start = [], max(hard_starts)
        elif conflicting := list_anchors_from_conflict(tokens, clause, anchor):
            is_title_first = any(map(is_topic_word, tokens[clause_start : clause[0].token_index]))
            split_gap = _choose_gap(tokens, [*conflicting, anchor], is_title_first=is_title_first)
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
    return is_proposal or (word in HARD_SEPARATORS and not introduces_exception(tokens, index))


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
        anchor.token_index for anchor in anchors if get_slot(anchor) == (DateList, Role.MAIN)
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
