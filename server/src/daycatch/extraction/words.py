"""Classifies words by the lexicon. Nothing here depends on letter case."""

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS, RELATIVE_DAYS
from daycatch.extraction.lexicon.entries import to_plural
from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    EVENT_NOUNS,
    EVENT_WORD_PAIRS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS, NON_TOPIC_WORDS, SENTENCE_WORDS
from daycatch.extraction.lexicon.venues import VENUE_NOUNS
from daycatch.extraction.lexicon.verbs import (
    IRREGULAR_PAST_VERBS,
    SCHEDULING_VERBS,
    TENSELESS_WORDS,
)
from daycatch.extraction.nodes import Holiday, Literal
from daycatch.extraction.tokens import Token, Tokens, get_token, get_word

_NON_PAST_WORDS = SCHEDULING_VERBS | TENSELESS_WORDS
_SINGULARS = {
    to_plural(noun): noun for noun in (EVENT_NOUNS | VENUE_NOUNS) - ACTIVITY_NOUNS if len(noun) > 2
}
_EVENT_NOUNS_BY_FORM = {
    form + suffix: singular
    for form in EVENT_NOUNS | _SINGULARS.keys()
    if (singular := _SINGULARS.get(form, form)) in EVENT_NOUNS
    for suffix in ("", "'s")
}
_PAIR_FIRST_WORDS = frozenset(first for first, _ in EVENT_WORD_PAIRS)


def to_singular(word: str) -> str:
    """Return the singular of an event or venue noun, and any other word unchanged."""
    return _SINGULARS.get(word, word)


def is_plural_noun(word: str) -> bool:
    return word in _SINGULARS


def is_event_mark(token: Token) -> bool:
    """Whether `token` shows that its phrase names an event, without being an event noun."""
    return token.key is Holiday or token.word in VERSUS_WORDS


def is_topic_word(token: Token) -> bool:
    """Whether `token` is a single word that says what an event is about."""
    word = token.word
    return len(word) > 1 and word[0].isalpha() and " " not in word and word not in NON_TOPIC_WORDS


def ends_phrase(token: Token) -> bool:
    """Whether `token` cannot be the noun that a number before it counts."""
    return token.node is not None or token.is_punctuation or token.word in NON_TOPIC_WORDS


def is_date_word(token: Token) -> bool:
    return token.word in MONTHS or token.word in DAY_NAMES or token.word in RELATIVE_DAYS


def is_sentence(tokens: Tokens) -> bool:
    """Whether `tokens` have a pronoun or an auxiliary verb."""
    for index, token in enumerate(tokens):
        if token.word in SENTENCE_WORDS and not _is_part_of_name(tokens, index):
            return True
    return False


def has_past_verb(tokens: Tokens) -> bool:
    """Whether a past form stands between a subject and an object: "we passed the test"."""
    return any(
        previous.word not in ("be", "been", "being", "get")
        and (following.word in FUNCTION_WORDS or following.key is Literal)
        for previous, token, following in zip(tokens, tokens[1:], tokens[2:], strict=False)
        if _is_past_form(token)
    )


def find_event_nouns(tokens: Tokens) -> dict[int, str]:
    """Map the index of each token that is part of an event noun to that noun's singular."""
    nouns = {}
    for index, token in enumerate(tokens):
        if token.word in _PAIR_FIRST_WORDS:
            second_index = index + (2 if get_word(tokens, index + 1) == "-" else 1)
            pair = (token.word, get_word(tokens, second_index).removesuffix("s"))
            if pair in EVENT_WORD_PAIRS:
                nouns[index] = nouns[second_index] = "".join(pair)
        if token.word in _EVENT_NOUNS_BY_FORM:
            nouns[index] = _EVENT_NOUNS_BY_FORM[token.word]
    return nouns


def _is_part_of_name(tokens: Tokens, index: int) -> bool:
    """Accept the letters of "10U" and "Ballet I", and the "do" of "tae kwon do"."""
    if len(tokens[index].word) > 1:
        return (get_word(tokens, index - 1), tokens[index].word) in EVENT_WORD_PAIRS
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    is_after_number = previous.word[-1:].isdigit() and not tokens[index].space_count
    return is_after_number or following.is_punctuation or following.word[0].isdigit()


def _is_past_form(token: Token) -> bool:
    is_regular = token.word.endswith("ed") and token.node is None
    return token.word in IRREGULAR_PAST_VERBS or (is_regular and token.word not in _NON_PAST_WORDS)
