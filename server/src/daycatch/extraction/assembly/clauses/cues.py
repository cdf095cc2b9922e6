"""Finds cue phrases in a sentence."""

from collections import defaultdict
from typing import NamedTuple

from daycatch.extraction.lexicon.cues import CLOSED_NOUNS, CUE_PHRASES, NON_CANCELLING_WORDS, Cue
from daycatch.extraction.nodes import DateList, Repeat, TimeSpan, Week
from daycatch.extraction.tokenizer import tokenize_text
from daycatch.extraction.tokens import Tokens, get_token
from daycatch.extraction.words import find_event_nouns, is_topic_word

MAX_EVENT_NAME_TOKEN_COUNT = 4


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
    words = [token.word for token in tokens]
    matches = []
    for start, word in enumerate(words):
        for phrase, cue in _PHRASES_BY_FIRST_WORD.get(word, ()):
            if words[start : start + len(phrase)] == phrase and not _is_negated(tokens, start):
                matches.append(CueMatch(cue, start, start + len(phrase)))
        if word in ("no", "cancel") and (end := _find_cancelled_name_end(tokens, start + 1)):
            matches.append(CueMatch(Cue.NO_EVENT, start, end))
        if word == "by" and _precedes_date(tokens, start):
            matches.append(CueMatch(Cue.DEADLINE, start, start + 1))
    return matches


def _precedes_date(tokens: Tokens, index: int) -> bool:
    keys = [token.key for token in tokens[index + 1 : index + 4] if token.word != "on"]
    is_arrival = get_token(tokens, index - 1).word in ("arrive", "there", "stop", "come", "drop")
    return not is_arrival and (keys[:1] == [DateList] or keys[:2] == [TimeSpan, DateList])


def _is_negated(tokens: Tokens, start: int) -> bool:
    """Reject "not cancelled", "due to rain", and the "bye" that ends a message."""
    word, previous_word = tokens[start].word, get_token(tokens, start - 1).word
    if word == "bye":
        return previous_word in ("ok", "okay", "thanks", "you", "good")
    if word in ("meet", "meeting", "call"):
        # "Meet at 8:30" gives an arrival time, but "classes meet at 9" is the event itself.
        return (
            not get_token(tokens, start - 1).is_punctuation
            and previous_word not in ("please", "and")
            and get_token(tokens, start + 1).word != "time"
        )
    if word == "due" and get_token(tokens, start + 1).word == "to":
        return previous_word not in ("is", "are")
    return previous_word in ("not", "isn't", "hasn't") or (
        get_token(tokens, start + 1).word == "wait" and word != "no"
    )


def _find_cancelled_name_end(tokens: Tokens, start: int) -> int | None:
    """Return the end of the name in "no swim practice", but not in "no booking required"."""
    end = start
    while end < start + MAX_EVENT_NAME_TOKEN_COUNT and _is_name_part(tokens, end):
        end += 1
    nouns = find_event_nouns(tokens[start:end])
    nearby_words = {token.word for token in tokens[start : end + 2]}
    if not nouns or nearby_words & NON_CANCELLING_WORDS or tokens[start].word in CLOSED_NOUNS:
        return None
    return start + max(nouns) + 1


def _is_name_part(tokens: Tokens, index: int) -> bool:
    token = get_token(tokens, index)
    if token.key in (DateList, Repeat, TimeSpan, Week):
        return tokens[index - 1].word == "no"
    is_glued = (
        bool(token.word)
        and not token.space_count
        and (token.word == "-" or not token.is_punctuation)
    )
    return is_topic_word(token) or token.word in ("regular", "u") or is_glued
