"""Chooses the words of a clause that a person would write as the event's title."""

from typing import NamedTuple

from daycatch.extraction.assembly.wording.name_scores import score_names
from daycatch.extraction.assembly.wording.names import MAX_NAME_TOKEN_COUNT, list_names, trim_name
from daycatch.extraction.assembly.wording.phrases import (
    Phrase,
    PhraseKind,
    is_proper_name,
    select_phrases,
)
from daycatch.extraction.assembly.wording.venues import is_venue_name
from daycatch.extraction.lexicon.events import VERSUS_WORDS
from daycatch.extraction.lexicon.grammar import HONORIFICS
from daycatch.extraction.lexicon.titles import TAG_WORDS
from daycatch.extraction.nodes import Literal
from daycatch.extraction.tokens import Tokens, add_leading_space, get_word, join_words, list_words
from daycatch.extraction.words import find_event_nouns, is_sentence

MAX_OWNER_TOKEN_COUNT = 2


class Title(NamedTuple):
    """`score` says how much `tokens` read like the name of an event."""

    tokens: Tokens
    score: float


def choose_title(clause: Tokens, phrases: list[Phrase], anchor_index: int) -> Title | None:
    """`anchor_index` is the index of the clause's first date or time, or the clause's length."""
    names = [
        name for phrase in select_phrases(phrases, PhraseKind.TEXT) for name in list_names(phrase)
    ]
    if not names:
        notes = select_phrases(phrases, PhraseKind.NOTE)
        names = [name for note in notes[:1] if (name := trim_name(note))]
    if not names:
        return None
    scores = score_names(clause, names, anchor_index)
    index = scores.index(max(scores))
    return Title(_extend_name(clause, names, index), scores[index])


def _extend_name(clause: Tokens, names: list[Phrase], index: int) -> Tokens:
    """Join `names[index]` with the name before or after it, if both make one title."""
    name = names[index]
    if index > 0 and (joined := _join_prefix(clause, names[index - 1], name)):
        return joined
    if index + 1 < len(names) and (joined := _join_suffix(clause, name, names[index + 1])):
        return joined
    return name.tokens


def _join_prefix(clause: Tokens, prefix: Phrase, name: Phrase) -> Tokens | None:
    """Join "Leo - checkup", "Leo has a checkup" and "Game 1 | vs Cubs"."""
    if not _can_join(name, prefix) or prefix.tokens[-1].key is Literal:
        return None
    between = list_words(clause[prefix.end : name.start])
    if _is_joining_mark(between, clause) and join_words(prefix.tokens) not in TAG_WORDS:
        return clause[prefix.start : name.end]
    is_possession = between[:1] == ["has"] and len(between) <= 2
    is_owner = is_possession and len(prefix.tokens) <= MAX_OWNER_TOKEN_COUNT
    return _concatenate_names(prefix, name) if is_owner or _is_opponent(name) else None


def _join_suffix(clause: Tokens, name: Phrase, suffix: Phrase) -> Tokens | None:
    """Join "Vet - Biscuit shots", "Closed (Labor Day)" and "Haircuts Wednesday: Jack"."""
    if not _can_join(name, suffix):
        return None
    between = list_words(clause[name.end : suffix.start])
    is_parenthesis = between == ["("] and get_word(clause, suffix.end) == ")"
    if is_parenthesis and name.tokens[-1].word in ("closed", "school"):
        return clause[name.start : suffix.end + 1]
    if _is_joining_mark(between, clause) and not _may_be_venue(suffix):
        return clause[name.start : suffix.end]
    if between[-1:] == ["with"] and suffix.tokens[0].word in HONORIFICS:
        return [*name.tokens, *clause[suffix.start - 1 : suffix.end]]
    is_attendee = len(suffix.tokens) == 1 and between[-1:] == [":"]
    return _concatenate_names(name, suffix) if is_attendee or _is_opponent(suffix) else None


def _can_join(name: Phrase, other: Phrase) -> bool:
    is_short = len(name.tokens) + len(other.tokens) < MAX_NAME_TOKEN_COUNT
    return is_short and not is_venue_name(other.tokens)


def _is_joining_mark(words: list[str], clause: Tokens) -> bool:
    return words in (["-"], [":"]) and not is_sentence(clause)


def _is_opponent(name: Phrase) -> bool:
    return name.tokens[0].word in VERSUS_WORDS


def _may_be_venue(name: Phrase) -> bool:
    """Whether the end of "Team dinner - Barley & Vine" is a proper name of its own."""
    if _is_opponent(name) or name.tokens[0].word in HONORIFICS:
        return False
    return is_proper_name(name.tokens) and not find_event_nouns(name.tokens)


def _concatenate_names(first: Phrase, second: Phrase) -> Tokens:
    return [*first.tokens, *add_leading_space(second.tokens)]
