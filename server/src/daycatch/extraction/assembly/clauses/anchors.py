"""Gives each date and time in a sentence its role, from the cue before it."""

from collections import Counter

from daycatch.extraction.assembly.clauses.cues import CueMatch
from daycatch.extraction.assembly.clauses.false_anchors import is_anchor
from daycatch.extraction.assembly.clauses.implied_cues import RoleCounts, find_implied_cue
from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import LINKING_WORDS
from daycatch.extraction.nodes import (
    DateList,
    Delay,
    Duration,
    MonthRange,
    Reminder,
    Repeat,
    SessionCount,
    TimeSpan,
    Week,
)
from daycatch.extraction.tokens import Token, Tokens, get_token, get_word

ANCHOR_KEYS = frozenset(
    {DateList, TimeSpan, Repeat, Delay, Duration, SessionCount, Reminder, Week, MonthRange}
)
MAX_LINKING_WORD_COUNT = 4
MAX_EXCEPTION_NAME_LENGTH = 7


# Each table is in order of precedence.
_ROLES_BY_KEY: dict[object, dict[Cue, Role]] = {
    DateList: {
        Cue.METADATA: Role.METADATA,
        Cue.FORMER: Role.FORMER,
        Cue.EXCEPT: Role.EXCLUDED,
        Cue.NOT: Role.EXCLUDED,
        Cue.END: Role.END,
        Cue.START: Role.START,
        Cue.FROM: Role.START,
    },
    TimeSpan: {
        Cue.METADATA: Role.METADATA,
        Cue.FORMER: Role.FORMER,
        Cue.NOT: Role.FORMER,
        Cue.END: Role.END,
        Cue.SECONDARY: Role.SECONDARY,
    },
    Repeat: {Cue.FORMER: Role.FORMER, Cue.EXCEPT: Role.EXCLUDED, Cue.NOT: Role.EXCLUDED},
    Week: {Cue.EXCEPT: Role.EXCLUDED, Cue.NOT: Role.EXCLUDED},
    MonthRange: {Cue.EXCEPT: Role.EXCLUDED, Cue.NOT: Role.EXCLUDED},
}


def find_anchors(tokens: Tokens, cue_matches: list[CueMatch]) -> list[Anchor]:
    cues_by_end: dict[int, set[Cue]] = {}
    for match in cue_matches:
        cues_by_end.setdefault(match.end, set()).add(match.cue)
        if (index := _find_distant_anchor(tokens, match)) is not None:
            cues_by_end.setdefault(index, set()).add(match.cue)
    anchors: list[Anchor] = []
    counts: RoleCounts = Counter()
    for index, token in enumerate(tokens):
        if token.key in ANCHOR_KEYS and is_anchor(tokens, index):
            cues, previous_index = _collect_preceding_cues(tokens, index, cues_by_end)
            role = _choose_role(token, {*cues, find_implied_cue(tokens, index, cues, counts)})
            if role is Role.MAIN and anchors and anchors[-1].token_index == previous_index:
                role = _inherit_role(token, anchors[-1], counts)
            counts[token.key, Role.MAIN if role is Role.START else role] += 1
            anchors.append(Anchor(index, token.node, role, is_whole_week=Cue.WEEK_OF in cues))
    return anchors


def _choose_role(token: Token, cues: set[Cue | None]) -> Role:
    roles = _ROLES_BY_KEY.get(token.key, {})
    return next((role for cue, role in roles.items() if cue in cues), Role.MAIN)


def _find_distant_anchor(tokens: Tokens, match: CueMatch) -> int | None:
    """Return the index of an anchor that the cue describes without standing right before it."""
    # "5:30 arrival, 6:00 show"
    if match.cue is Cue.SECONDARY and get_token(tokens, match.start - 1).key is TimeSpan:
        return match.start - 1 if get_word(tokens, match.end) in (",", ")", "/", "for") else None
    # "except spring break (March 25)"
    if match.cue in (Cue.EXCEPT, Cue.NO_EVENT):
        indexes = range(match.end, match.end + MAX_EXCEPTION_NAME_LENGTH)
        return next((i for i in indexes if get_token(tokens, i).key in ANCHOR_KEYS), None)
    return None


def _collect_preceding_cues(
    tokens: Tokens, index: int, cues_by_end: dict[int, set[Cue]]
) -> tuple[set[Cue], int]:
    """Return the cues that only linking words separate from `index`, and the index before them."""
    cues = set(cues_by_end.get(index, ()))
    end = index
    while index - end < MAX_LINKING_WORD_COUNT and get_word(tokens, end - 1) in LINKING_WORDS:
        end -= 1
        if tokens[end].word != ",":
            cues.update(cues_by_end.get(end, ()))
    return cues, end - 1


def _inherit_role(token: Token, previous: Anchor, counts: RoleCounts) -> Role:
    """In "instead of Friday at 5", the time shares the role of the date beside it."""
    if {type(previous.node), token.key} != {DateList, TimeSpan}:
        return Role.MAIN
    has_main = counts[token.key, Role.MAIN] or counts[token.key, Role.SECONDARY]
    if previous.role in (Role.FORMER, Role.METADATA) and (has_main or token.key is TimeSpan):
        return previous.role
    if previous.role is Role.EXCLUDED and has_main:
        return Role.FORMER
    return Role.END if previous.role is Role.END and has_main else Role.MAIN
