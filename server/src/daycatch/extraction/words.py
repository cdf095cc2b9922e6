"""Classifies words by the lexicon. Nothing here depends on letter case."""

from functools import lru_cache

from daycatch.extraction.lexicon.dates import DAY_NAMES, MONTHS, RELATIVE_DAYS
from daycatch.extraction.lexicon.events import EVENT_NOUNS, EVENT_WORD_PAIRS, VENUE_NOUNS
from daycatch.extraction.lexicon.grammar import NON_TOPIC_WORDS, SENTENCE_WORDS
from daycatch.extraction.tokens import Token, Tokens, get_token

_NOUNS = EVENT_NOUNS | VENUE_NOUNS
_PAIR_FIRST_WORDS = frozenset(first for first, _ in EVENT_WORD_PAIRS)


@lru_cache(maxsize=8192)
def to_singular(word: str) -> str:
    """Return the singular of an event or venue noun, and any other word unchanged."""
    for plural_suffix, singular_suffix in (("s", ""), ("es", ""), ("ies", "y")):
        singular = word.removesuffix(plural_suffix) + singular_suffix
        if word.endswith(plural_suffix) and singular in _NOUNS:
            return singular
    return word


def is_topic_word(token: Token) -> bool:
    """Whether `token` is a single word that says what an event is about."""
    word = token.word
    return len(word) > 1 and word[0].isalpha() and " " not in word and word not in NON_TOPIC_WORDS


def is_date_word(token: Token) -> bool:
    return token.word in MONTHS or token.word in DAY_NAMES or token.word in RELATIVE_DAYS


def is_sentence(tokens: Tokens) -> bool:
    """Whether `tokens` have a pronoun or an auxiliary verb. The "U" of "U10" is neither."""
    return any(
        token.word in SENTENCE_WORDS and not _touches_number(tokens, index)
        for index, token in enumerate(tokens)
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


def _touches_number(tokens: Tokens, index: int) -> bool:
    previous, following = get_token(tokens, index - 1), get_token(tokens, index + 1)
    follows_number = previous.word[-1:].isdigit() and tokens[index].word in ("u", "am")
    return follows_number or (following.word[:1].isdigit() and not following.space_count)
