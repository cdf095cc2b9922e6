"""Finds cue phrases in a sentence."""

from collections import defaultdict
from itertools import takewhile
from typing import NamedTuple

from daycatch.extraction.lexicon.cues import (
    CLOSED_NOUNS,
    CUE_PHRASES,
    FALSE_CUE_PAIRS,
    NON_CANCELLING_WORDS,
    Cue,
)
from daycatch.extraction.lexicon.grammar import MODAL_VERBS
from daycatch.extraction.nodes import DateList, Duration, Repeat, TimeSpan, Week
from daycatch.extraction.tokenizer import tokenize_text
from daycatch.extraction.tokens import (
    Tokens,
    get_preceding,
    get_token,
    get_word,
    has_word,
    list_words,
)
from daycatch.extraction.words import find_event_nouns, is_topic_word

MAX_EVENT_NAME_TOKEN_COUNT = 4
MAX_CONDITION_LENGTH = 8
CHANGE_CUES = frozenset({Cue.CANCEL, Cue.NO_EVENT, Cue.WITHDRAWAL, Cue.DECLINE, Cue.CHANGE})


class CueMatch(NamedTuple):
    """`start` and `end` are half-open token indexes."""

    cue: Cue
    start: int
    end: int


def _index_by_first_word() -> dict[str, list[tuple[list[str], Cue]]]:
    index = defaultdict(list)
    for cue, phrases in CUE_PHRASES.items():
        for phrase in phrases.split(","):
            words = [token.word for token in tokenize_text(" ".join(phrase.split()))]
            index[words[0]].append((words, cue))
    return dict(index)


_PHRASES_BY_FIRST_WORD = _index_by_first_word()


def find_cues(tokens: Tokens) -> list[CueMatch]:
    words = list_words(tokens)
    matches = []
    for start, word in enumerate(words):
        for phrase, cue in _PHRASES_BY_FIRST_WORD.get(word, ()):
            if words[start : start + len(phrase)] == phrase and not _is_false_cue(tokens, start):
                matches.append(CueMatch(cue, start, start + len(phrase)))
        is_negation = word in ("no", "cancel") or (word in ("skip", "skipping") and start <= 1)
        if is_negation and (end := _find_cancelled_name_end(tokens, start + 1)):
            matches.append(CueMatch(Cue.NO_EVENT, start, end))
        if word == "by" and _precedes_date(tokens, start):
            matches.append(CueMatch(Cue.DEADLINE, start, start + 1))
    return [
        match
        for match in matches
        if not (_is_hypothetical(tokens, match) or _is_future_passive(tokens, match))
    ]


def _is_hypothetical(tokens: Tokens, match: CueMatch) -> bool:
    """Reject "if the game is cancelled", "may be moved" and "refunds for cancelled tickets"."""
    if match.cue not in CHANGE_CUES:
        return False
    previous_word = get_word(tokens, match.start - 1)
    if previous_word == "for" or (
        previous_word == "be" and get_word(tokens, match.start - 2) in MODAL_VERBS
    ):
        return True
    return has_word(_get_preceding_phrase(tokens, match.start), {"if", "unless", "whether"})


def _get_preceding_phrase(tokens: Tokens, index: int) -> Tokens:
    """Return the words between the last punctuation mark and `index`, in reverse order."""
    preceding = get_preceding(tokens, index, MAX_CONDITION_LENGTH)
    return list(takewhile(lambda token: not token.is_punctuation, reversed(preceding)))


def _is_future_passive(tokens: Tokens, match: CueMatch) -> bool:
    """Tell "Sent March 5" from "reports will be sent March 5" and "has a review booked on"."""
    if match.cue is not Cue.METADATA or not tokens[match.start].word.endswith(
        ("ed", "sent", "paid")
    ):
        return False
    has_verb = has_word(
        _get_preceding_phrase(tokens, match.start), {"be", "is", "are", "has", "have"}
    )
    return has_verb or get_word(tokens, match.end) == "by"


def _precedes_date(tokens: Tokens, index: int) -> bool:
    keys = [token.key for token in tokens[index + 1 : index + 4] if token.word != "on"]
    is_arrival = get_word(tokens, index - 1) in ("arrive", "there", "stop", "come", "drop")
    return not is_arrival and (keys[:1] == [DateList] or keys[:2] == [TimeSpan, DateList])


def _is_false_cue(tokens: Tokens, start: int) -> bool:
    """Reject a cue word that has another meaning beside its neighbors."""
    previous, following = get_token(tokens, start - 1), get_token(tokens, start + 1)
    word = tokens[start].word
    if (previous.word, word) in FALSE_CUE_PAIRS or (word, following.word) in FALSE_CUE_PAIRS:
        # "The fee is due to Sam" is a deadline, unlike "due to rain".
        return word != "due" or previous.word not in ("is", "are")
    if word in ("later", "earlier"):
        return previous.key is not Duration
    if word in ("skip", "skipping") and start <= 1:
        return is_topic_word(following) and following.node is None
    if word in ("meet", "meeting", "call") and following.word != "time":
        # "Meet at 8:30" gives an arrival time, but "classes meet at 9" is the event itself.
        return not previous.is_punctuation and previous.word not in ("please", "and")
    return previous.word in ("not", "isn't", "hasn't")


def _find_cancelled_name_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of the name in "no swim practice", but not in "no booking required"."""
    end = start
    while end < start + MAX_EVENT_NAME_TOKEN_COUNT and _is_name_part(tokens, end):
        end += 1
    nearby_words = {token.word for token in tokens[start : end + 2]}
    if end == start or nearby_words & NON_CANCELLING_WORDS or tokens[start].word in CLOSED_NOUNS:
        return None
    if nouns := find_event_nouns(tokens[start:end]):
        return start + max(nouns) + 1
    # An unknown name counts only right before a date: "No Capoeira on Sept 6".
    date_index = end + (get_word(tokens, end) == "on")
    is_dated = get_token(tokens, date_index).key in (DateList, Week) and tokens[start].node is None
    is_announcement = tokens[start - 1].word == "no" and get_word(tokens, start - 2) in (
        "",
        "so",
        "is",
        "be",
        "there's",
        ":",
        "-",
    )
    return end if is_dated and is_announcement else None


def _is_name_part(tokens: Tokens, index: int) -> bool:
    token = get_token(tokens, index)
    if token.key in (DateList, Repeat, TimeSpan, Week):
        return tokens[index - 1].word == "no"
    if token.is_punctuation:
        return token.word == "-" and not token.space_count
    is_in_word = not token.space_count or (
        len(token.word) == 1 and not get_token(tokens, index + 1).space_count
    )
    return is_in_word or is_topic_word(token) or token.word == "regular"
