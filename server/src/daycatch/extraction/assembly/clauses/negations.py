"""Recognizes the cancellation in "no swim practice" and "cancel the dentist"."""

from daycatch.extraction.lexicon.cues import CLOSED_NOUNS, NON_CANCELLING_WORDS
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan, Week
from daycatch.extraction.tokens import (
    Tokens,
    get_preceding,
    get_token,
    get_word,
    has_node,
    has_word,
)
from daycatch.extraction.words import find_event_nouns, is_topic_word

MAX_NAME_TOKEN_COUNT = 4
NEGATING_WORDS = frozenset({"no", "cancel", "skip", "skipping"})
ANNOUNCING_PREFIXES = frozenset({"", "so", "is", "be", "there's", ":", "-"})


def find_negated_name_end(tokens: Tokens, index: int) -> int | None:
    """Return the end of the event's name after the negating word at `index`, if there is one."""
    if tokens[index].word.startswith("skip") and index > 1:
        return None
    if _is_consequence(tokens, index):
        return None
    start = end = index + 1
    while end < start + MAX_NAME_TOKEN_COUNT and _is_name_part(tokens, end):
        end += 1
    if get_word(tokens, start) == "meet":
        return start + 1
    if end == start or tokens[start].word in CLOSED_NOUNS:
        return None
    if has_word(tokens[start : end + 2], NON_CANCELLING_WORDS):
        return None
    if nouns := find_event_nouns(tokens[start:end]):
        return start + max(nouns) + 1
    return end if _is_dated_announcement(tokens, index, end) else None


def _is_consequence(tokens: Tokens, index: int) -> bool:
    """Accept the second half of a rule such as "no hat, no play" or "no helmet, no skating"."""
    condition = [token for token in get_preceding(tokens, index, 3) if token.word != ","][-2:]
    is_undated = not has_node(tokens[index : index + MAX_NAME_TOKEN_COUNT + 2], DateList, Week)
    return get_word(condition, 0) == "no" and is_undated and not find_event_nouns(condition)


def _is_dated_announcement(tokens: Tokens, index: int, name_end: int) -> bool:
    """An unknown name counts only right before a date: "No Capoeira on Sept 6"."""
    if tokens[index].word != "no" or tokens[index + 1].node is not None:
        return False
    date_index = name_end + 1 if get_word(tokens, name_end) == "on" else name_end
    is_dated = get_token(tokens, date_index).key in (DateList, Week)
    return is_dated and get_word(tokens, index - 1) in ANNOUNCING_PREFIXES


def _is_name_part(tokens: Tokens, index: int) -> bool:
    """Besides topic words, accept the parts of "t-ball" and the day of "no Friday practice"."""
    token = get_token(tokens, index)
    if token.key in (DateList, Repeat, TimeSpan, Week):
        return tokens[index - 1].word == "no"
    if token.is_punctuation:
        return token.word == "-" and not token.space_count
    if len(token.word) == 1 and not get_token(tokens, index + 1).space_count:
        return True
    return is_topic_word(token) or token.word == "regular" or not token.space_count
