"""Cues that follow from what a sentence has already said, rather than from one phrase."""

from collections import Counter

from daycatch.extraction.assembly.clauses.roles import Role
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import RANGE_WORDS
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan
from daycatch.extraction.tokens import (
    Tokens,
    find_word,
    get_preceding,
    get_token,
    has_node,
    has_word,
)

MAX_NAME_LENGTH = 5

# How many anchors of each node type and role the sentence has had so far.
RoleCounts = Counter[tuple[object, Role]]


def find_implied_cue(tokens: Tokens, index: int, cues: set[Cue], counts: RoleCounts) -> Cue | None:
    """`cues` are those that the words before the anchor at `index` state."""
    if not counts:
        return None
    key, preceding = tokens[index].key, get_preceding(tokens, index, MAX_NAME_LENGTH)
    if _is_exception(key, preceding, cues, counts):
        return Cue.EXCEPT
    if Cue.PICKUP in cues and _is_return(key, preceding, counts):
        return Cue.END
    if key is TimeSpan and counts[TimeSpan, Role.MAIN] and _is_in_parenthesis(preceding):
        return Cue.SECONDARY
    return Cue.END if _ends_range(key, preceding, counts) else None


def _is_exception(key: object, preceding: Tokens, cues: set[Cue], counts: RoleCounts) -> bool:
    """Accept "Mondays at 4, no class Feb 15", and the end of "except March 23 or April 6"."""
    if Cue.NO_EVENT in cues and counts[Repeat, Role.MAIN]:
        return True
    return (
        key is DateList and counts[key, Role.EXCLUDED] > 0 and preceding[-1].word in ("or", "and")
    )


def _is_return(key: object, preceding: Tokens, counts: RoleCounts) -> bool:
    """Accept "drop off at 5, pick up at 8" and "arriving March 12, leaving March 15"."""
    if counts[TimeSpan, Role.SECONDARY]:
        return True
    if counts[TimeSpan, Role.MAIN]:
        return key is TimeSpan and counts[TimeSpan, Role.MAIN] == 1
    follows_date = has_node(preceding[-4:], DateList)
    return key is DateList and follows_date and not has_word(preceding, {"school", "students"})


def _is_in_parenthesis(preceding: Tokens) -> bool:
    """Accept the second time of "7pm (cast call 5:45)", but not of "Thursdays (6pm)"."""
    index = find_word(preceding, {"("})
    if index is None or has_word(preceding[index:], {")"}):
        return False
    return not has_node(preceding[max(index - 1, 0) :], DateList, Repeat)


def _ends_range(key: object, preceding: Tokens, counts: RoleCounts) -> bool:
    """Accept "Friday 6pm to Saturday 10am" and "Euston 09:30 → Manchester 11:39"."""
    if counts[TimeSpan, Role.MAIN] != 1:
        return False
    if key is TimeSpan and has_word(preceding, {"→"}):
        return True
    is_mixed = {key, get_token(preceding, len(preceding) - 2).key} == {DateList, TimeSpan}
    return is_mixed and preceding[-1].word in RANGE_WORDS and counts[DateList, Role.MAIN] == 1
