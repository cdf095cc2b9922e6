"""Classifies words by the lexicon. Nothing here depends on letter case."""

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS, RELATIVE_DAYS
from daycatch.extraction.lexicon.entries import to_plural
from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    EVENT_NOUNS,
    EVENT_WORD_PAIRS,
    VENUE_NOUNS,
)
from daycatch.extraction.lexicon.grammar import (
    FUNCTION_WORDS,
    NON_TOPIC_WORDS,
    SCHEDULING_VERBS,
    SENTENCE_WORDS,
)
from daycatch.extraction.tokens import Token, Tokens, get_token

_NON_PAST_WORDS = SCHEDULING_VERBS | {
    "invited",
    "excited",
    "wanted",
    "signed",
    "closed",
    "dismissed",
    "need",
    "needed",
    "red",
    "bed",
}
_SINGULARS = {
    to_plural(noun): noun for noun in (EVENT_NOUNS | VENUE_NOUNS) - ACTIVITY_NOUNS if len(noun) > 2
}
_PAIR_FIRST_WORDS = frozenset(first for first, _ in EVENT_WORD_PAIRS)


def to_singular(word: str) -> str:
    """Return the singular of an event or venue noun, and any other word unchanged."""
    return _SINGULARS.get(word, word)


def is_topic_word(token: Token) -> bool:
    """Whether `token` is a single word that says what an event is about."""
    word = token.word
    return len(word) > 1 and word[0].isalpha() and " " not in word and word not in NON_TOPIC_WORDS


def is_date_word(token: Token) -> bool:
    return token.word in MONTHS or token.word in DAY_NAMES or token.word in RELATIVE_DAYS


def is_sentence(tokens: Tokens) -> bool:
    """Whether `tokens` have a pronoun or an auxiliary verb."""
    return any(
        token.word in SENTENCE_WORDS and not _is_part_of_name(tokens, index)
        for index, token in enumerate(tokens)
    )


def has_past_verb(tokens: Tokens) -> bool:
    """Whether a regular past form stands between a subject and an object: "we passed the test"."""
    return any(
        token.word.endswith("ed")
        and token.node is None
        and token.word not in _NON_PAST_WORDS
        and previous.word not in ("be", "been", "being", "get")
        and following.word in FUNCTION_WORDS
        for previous, token, following in zip(tokens, tokens[1:], tokens[2:], strict=False)
    )


def find_event_nouns(tokens: Tokens) -> dict[int, str]:
    """Map the index of each token that is part of an event noun to that noun's singular."""
    nouns = {}
    for index, token in enumerate(tokens):
        if token.word in _PAIR_FIRST_WORDS:
            second_index = index + (2 if get_token(tokens, index + 1).word == "-" else 1)
            pair = (token.word, get_token(tokens, second_index).word.removesuffix("s"))
            if pair in EVENT_WORD_PAIRS:
                nouns[index] = nouns[second_index] = "".join(pair)
        if (singular := to_singular(token.word)) in EVENT_NOUNS:
            nouns[index] = singular
    return nouns


def _is_part_of_name(tokens: Tokens, index: int) -> bool:
    """Accept the letters of "10U" and "Ballet I", and the "do" of "tae kwon do"."""
    if len(tokens[index].word) > 1:
        return (get_token(tokens, index - 1).word, tokens[index].word) in EVENT_WORD_PAIRS
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    is_after_number = previous.word[-1:].isdigit() and not tokens[index].space_count
    return is_after_number or following.is_punctuation or following.word[0].isdigit()
