"""Rejects a cue phrase that has another meaning beside its neighbors."""

from itertools import takewhile

from daycatch.extraction.lexicon.cues import FALSE_CUE_PAIRS, Cue
from daycatch.extraction.lexicon.verbs import MODAL_VERBS
from daycatch.extraction.nodes import DateList, Duration
from daycatch.extraction.tokens import Tokens, get_preceding, get_token, get_word, has_word
from daycatch.extraction.words import is_topic_word

MAX_PHRASE_LENGTH = 8
CHANGE_CUES = frozenset({Cue.CANCEL, Cue.NO_EVENT, Cue.WITHDRAWAL, Cue.DECLINE, Cue.CHANGE})


def is_false_cue(tokens: Tokens, cue: Cue, start: int, end: int) -> bool:
    if cue in CHANGE_CUES and _is_hypothetical(tokens, start):
        return True
    if cue is Cue.METADATA and _is_future_passive(tokens, start, end):
        return True
    return cue is not Cue.NO_EVENT and _has_other_meaning(tokens, start)


def _is_hypothetical(tokens: Tokens, start: int) -> bool:
    """Accept "if the game is cancelled", "may be moved" and "refunds for cancelled tickets"."""
    previous_word = get_word(tokens, start - 1)
    is_modal = previous_word == "be" and get_word(tokens, start - 2) in MODAL_VERBS
    is_condition = has_word(_get_preceding_phrase(tokens, start), {"if", "unless", "whether"})
    return is_modal or is_condition or previous_word == "for"


def _is_future_passive(tokens: Tokens, start: int, end: int) -> bool:
    """Tell "reports will be sent March 5" and "has a review booked on" from "Sent March 5"."""
    is_participle = tokens[start].word.endswith(("ed", "sent", "paid"))
    has_verb = has_word(_get_preceding_phrase(tokens, start), {"be", "is", "are", "has", "have"})
    return is_participle and (has_verb or get_word(tokens, end) == "by")


def _has_other_meaning(tokens: Tokens, start: int) -> bool:
    previous, following = get_token(tokens, start - 1), get_token(tokens, start + 1)
    word = tokens[start].word
    if (previous.word, word) in FALSE_CUE_PAIRS or (word, following.word) in FALSE_CUE_PAIRS:
        # "The fee is due to Sam" is a deadline, unlike "due to rain".
        return word != "due" or previous.word not in ("is", "are")
    # "Schedule, updated 5/3" dates the text, but "Updated: Friday 5pm" announces an event.
    if word == "updated" and following.word != "on":
        return following.key is not DateList or not get_token(tokens, start + 2).is_punctuation
    if word in ("later", "earlier"):
        return previous.key is not Duration
    # A leading "skip piano on Tuesday" cancels, and is no exception to a series.
    if word.startswith("skip") and start <= 1:
        return is_topic_word(following) and following.node is None
    # "Meet at 8:30" gives an arrival time, but "classes meet at 9" is the event itself.
    if word in ("meet", "meeting", "call") and following.word != "time":
        return not previous.is_punctuation and previous.word not in ("please", "and")
    return previous.word in ("not", "isn't", "hasn't")


def _get_preceding_phrase(tokens: Tokens, index: int) -> Tokens:
    """Return the words between the last punctuation mark and `index`, in reverse order."""
    preceding = get_preceding(tokens, index, MAX_PHRASE_LENGTH)
    return list(takewhile(lambda token: not token.is_punctuation, reversed(preceding)))
