"""Recognizes the names of venues and street addresses."""

from itertools import takewhile

from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    EVENT_NOUNS,
    EVENT_WORD_PAIRS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import (
    ARTICLES,
    FUNCTION_WORDS,
    HONORIFICS,
    NON_TOPIC_WORDS,
)
from daycatch.extraction.lexicon.venues import (
    BUSINESS_NOUNS,
    NON_VENUES,
    OWN_VENUES,
    STREET_NOUNS,
    VENUE_NOUNS,
)
from daycatch.extraction.lexicon.verbs import PARTICLE_VERBS
from daycatch.extraction.nodes import DateList, Literal, Number
from daycatch.extraction.tokens import (
    Token,
    Tokens,
    get_token,
    get_word,
    has_node,
    has_word,
    join_text,
    join_words,
)
from daycatch.extraction.words import find_event_nouns, is_topic_word, to_singular

MAX_VENUE_TOKEN_COUNT = 10
VENUE_SUFFIXES = ("room", "house", "hall", "plex", "yard", "orium", "space")
PREPOSITIONS = frozenset({"at", "@", "in", "on", "outside", "inside"})


DESTINATION_WORDS = frozenset({"to", "in", "visit", "visiting"})
NON_NAME_WORDS = (FUNCTION_WORDS | VERSUS_WORDS | {"same", "usual"}) - {"the", "and", "a", "of"}


_NAME_ENDINGS = STREET_NOUNS | {"kids"}
_OCCASION_NOUNS = EVENT_NOUNS - ACTIVITY_NOUNS - BUSINESS_NOUNS


def is_venue_noun(token: Token) -> bool:
    return to_singular(token.word) in VENUE_NOUNS or token.word.endswith(VENUE_SUFFIXES)


def is_address(tokens: Tokens) -> bool:
    has_house_number = tokens[0].key in (Number, Literal) and tokens[0].word.isdigit()
    return has_house_number and has_word(tokens[2:6], STREET_NOUNS)


def is_venue_name(tokens: Tokens) -> bool:
    """Whether a phrase without a preposition reads as a venue: "Heron Park #3", "Room 12"."""
    if (
        len(tokens) > MAX_VENUE_TOKEN_COUNT
        or has_word(tokens, NON_NAME_WORDS)
        or tokens[0].word == "no"
    ):
        return False
    if is_address(tokens):
        return True
    words = [
        token
        for token in tokens
        if len(token.word) > 1 and token.word[0].isalpha() and token.word != "no"
    ]
    modifier, noun = get_word(words, len(words) - 2), get_token(words, len(words) - 1)
    # "Last day of school" and "Open House" end with a venue noun, but name events.
    if modifier == "of" or (modifier, to_singular(noun.word)) in EVENT_WORD_PAIRS:
        return False
    return is_venue_noun(noun) or (
        bool(modifier) and noun.word in ("street", "road", "avenue", "lane")
    )


def find_destination(tokens: Tokens) -> str | None:
    """Return the proper name in "a trip to the City Zoo" or "a tournament in Rockford"."""
    indexes = (index for index, token in enumerate(tokens) if token.word in DESTINATION_WORDS)
    return next(filter(None, (_read_destination(tokens, index) for index in indexes)), None)


def find_venue_span(tokens: Tokens, start: int, end: int) -> range | None:
    """Return the first "at the X" of `tokens[start:end]`, regardless of letter case."""
    for index in range(start, end):
        if _is_preposition(tokens, index):
            name = _read_name(tokens[index + 1 : min(index + 1 + MAX_VENUE_TOKEN_COUNT, end)])
            if name and _is_venue_after(tokens[index].word, name):
                return range(index, index + 1 + len(name))
    return None


def format_venue(tokens: Tokens, *, is_in_sentence: bool) -> str | None:
    """Return the location in a phrase from `find_venue_span`, or None if it names no venue."""
    keeps_article = tokens[1].text == "The" or join_words(tokens[1:]) == "the y"
    name = tokens[1:] if keeps_article else _strip_article(tokens[1:])
    if join_words(name) in OWN_VENUES:
        return None
    if is_address(name) or any(map(is_venue_noun, name)):
        return join_text(name)
    is_capitalized = name[0].text[0].isupper() or name[-1].word.endswith("'s")
    is_definite = tokens[1].word == "the" and not find_event_nouns(name)
    is_likely = is_capitalized or is_definite or not is_in_sentence
    return join_text(name) if is_likely and name[0].word not in NON_VENUES else None


def _read_destination(tokens: Tokens, index: int) -> str | None:
    words = _strip_article(_read_name(tokens[index + 1 : index + MAX_VENUE_TOKEN_COUNT]))
    name = list(takewhile(lambda token: token.node is None and token.is_capitalized, words))
    if not name or name[0].word in OWN_VENUES or name[0].word in HONORIFICS:
        return None
    # In a clause without a date, "Alice in Wonderland" is more likely a title.
    nearby = tokens[max(index - MAX_VENUE_TOKEN_COUNT, 0) : index + MAX_VENUE_TOKEN_COUNT]
    is_town = (
        tokens[index].word == "in" and has_node(nearby, DateList) and not find_event_nouns(name)
    )
    return join_text(name) if is_town or is_venue_noun(name[-1]) else None


def _is_preposition(tokens: Tokens, index: int) -> bool:
    """The "in" of "walk-in clinic" is none."""
    word = tokens[index].word
    is_particle = word == "in" and get_word(tokens, index - 1) in PARTICLE_VERBS | {"-"}
    return word in PREPOSITIONS and not is_particle


def _is_venue_after(preposition: str, name: Tokens) -> bool:
    """Any name can follow "at", but the other prepositions need a venue noun."""
    if is_venue_name(_strip_article(name)):
        return True
    return preposition in ("at", "@") and not _is_event_name(name)


def _is_event_name(tokens: Tokens) -> bool:
    """Tell "at the Spring Classic", which is an event, from "at Elite Gymnastics"."""
    noun = to_singular(tokens[-1].word)
    modifier = get_word(tokens, len(tokens) - 2)
    is_medical_practice = noun == "practice" and modifier in ("family", "medical", "dental")
    return noun in _OCCASION_NOUNS and not is_medical_practice


def _strip_article(tokens: Tokens) -> Tokens:
    return tokens[1:] if len(tokens) > 1 and tokens[0].word in ARTICLES else tokens


def _read_name(tokens: Tokens) -> Tokens:
    """Return the leading tokens that can be one name."""
    length = 0
    for index, token in enumerate(tokens):
        if _is_name_word(tokens, index):
            length = index + 1
        elif not _is_name_connector(tokens, index):
            break
        rest = tokens[index + 1 :]
        if (
            is_venue_noun(token)
            and find_event_nouns(rest[:2])
            and not any(map(is_venue_noun, rest))
        ):
            break
    return tokens[:length]


def _is_name_word(tokens: Tokens, index: int) -> bool:
    token, following = tokens[index], get_token(tokens, index + 1)
    if token.word in VERSUS_WORDS or token.word == "no" or token.is_punctuation:
        return False
    if token.word not in NON_TOPIC_WORDS or (index > 0 and token.word in _NAME_ENDINGS):
        return True
    if token.word in FUNCTION_WORDS:
        return token.word == "a" and index > 0 and is_venue_noun(tokens[index - 1])
    starts_name = index == 0 or tokens[index - 1].word in ARTICLES
    return is_venue_noun(following) or (starts_name and is_topic_word(following))


def _is_name_connector(tokens: Tokens, index: int) -> bool:
    word = tokens[index].word
    if index == 0:
        return word in ARTICLES
    if word in ("and", "&", "+"):
        following = tokens[index + 1 : index + 2]
        return not is_venue_noun(tokens[index - 1]) and not find_event_nouns(following)
    return word in ("of", "-", "/", "#", "'") or (word == "the" and tokens[index - 1].word == "of")
