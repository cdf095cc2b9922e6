"""Gives each date and time in a sentence its role, from the cue before it."""

from enum import Enum, auto
from typing import NamedTuple

from daycatch.extraction.assembly.cues import CueMatch
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import LINKING_WORDS
from daycatch.extraction.lexicon.times import NON_LENGTH_PREFIXES, NON_LENGTH_SUFFIXES
from daycatch.extraction.nodes import (
    DateList,
    Delay,
    Duration,
    Reminder,
    Repeat,
    SessionCount,
    TimeSpan,
    Week,
)
from daycatch.extraction.tokens import Tokens, get_token

ANCHOR_KEYS = frozenset({DateList, TimeSpan, Repeat, Delay, Duration, SessionCount, Reminder, Week})
MAX_LINKING_WORD_COUNT = 4


class Role(Enum):
    MAIN = auto()
    START = auto()
    END = auto()
    EXCLUDED = auto()
    FORMER = auto()
    SECONDARY = auto()
    METADATA = auto()


class Anchor(NamedTuple):
    """A date, time or recurrence node at `token_index` of its sentence."""

    token_index: int
    node: object
    role: Role = Role.MAIN
    is_whole_week: bool = False


# In order of precedence.
_DATE_ROLES = {
    Cue.METADATA: Role.METADATA,
    Cue.FORMER: Role.FORMER,
    Cue.EXCEPT: Role.EXCLUDED,
    Cue.END: Role.END,
    Cue.START: Role.START,
}
_TIME_ROLES = {
    Cue.METADATA: Role.METADATA,
    Cue.FORMER: Role.FORMER,
    Cue.EXCEPT: Role.FORMER,
    Cue.END: Role.END,
    Cue.PICKUP: Role.END,
    Cue.SECONDARY: Role.SECONDARY,
}
_ROLES_BY_KEY: dict[object, dict[Cue, Role]] = {
    DateList: _DATE_ROLES,
    TimeSpan: _TIME_ROLES,
    Repeat: {Cue.FORMER: Role.FORMER, Cue.EXCEPT: Role.EXCLUDED},
    Week: {Cue.EXCEPT: Role.EXCLUDED},
}


def find_anchors(tokens: Tokens, cue_matches: list[CueMatch]) -> list[Anchor]:
    cues_by_end: dict[int, set[Cue]] = {}
    for match in cue_matches:
        cues_by_end.setdefault(match.end, set()).add(match.cue)
    anchors: list[Anchor] = []
    main_keys: set[object] = set()
    for index, token in enumerate(tokens):
        if token.key not in ANCHOR_KEYS or (
            token.key is Duration and not _is_length(tokens, index)
        ):
            continue
        cues, previous_index = _collect_preceding_cues(tokens, index, cues_by_end)
        if Cue.NO_EVENT in cues and Repeat in main_keys:
            cues.add(Cue.EXCEPT)
        roles = _ROLES_BY_KEY.get(token.key, {})
        role = next((role for cue, role in roles.items() if cue in cues), Role.MAIN)
        if role is Role.MAIN and anchors and anchors[-1].token_index == previous_index:
            role = _inherit_role(tokens, anchors[-1], index, has_main=token.key in main_keys)
        if role in (Role.MAIN, Role.START):
            main_keys.add(token.key)
        anchors.append(Anchor(index, token.node, role, is_whole_week=Cue.WEEK_OF in cues))
    return anchors


def _collect_preceding_cues(
    tokens: Tokens, index: int, cues_by_end: dict[int, set[Cue]]
) -> tuple[set[Cue], int]:
    """Return the cues that only linking words separate from `index`, and the index before them."""
    cues: set[Cue] = set()
    end = index
    for end in range(index, index - MAX_LINKING_WORD_COUNT - 1, -1):
        cues |= cues_by_end.get(end, set())
        if get_token(tokens, end - 1).word not in LINKING_WORDS:
            break
    return cues, end - 1


def _inherit_role(tokens: Tokens, previous: Anchor, index: int, *, has_main: bool) -> Role:
    """In "instead of Friday at 5", the time shares the role of the date beside it."""
    if {type(previous.node), tokens[index].key} != {DateList, TimeSpan}:
        return Role.MAIN
    if previous.role in (Role.FORMER, Role.METADATA):
        is_one_phrase = (
            tokens[previous.token_index + 1].word != "," or tokens[index].key is TimeSpan
        )
        return (
            previous.role
            if is_one_phrase and (has_main or tokens[index].key is TimeSpan)
            else Role.MAIN
        )
    if previous.role is Role.EXCLUDED and has_main:
        return Role.FORMER
    return Role.END if previous.role is Role.END and has_main else Role.MAIN


def _is_length(tokens: Tokens, index: int) -> bool:
    """Reject a duration that is not the event's length: "15 minutes early", "within 2 days"."""
    following = get_token(tokens, index + 1)
    return not (
        get_token(tokens, index - 1).word in NON_LENGTH_PREFIXES
        or following.word in NON_LENGTH_SUFFIXES
        or following.key is Duration
        or get_token(tokens, index + 2).word == "advance"
    )
