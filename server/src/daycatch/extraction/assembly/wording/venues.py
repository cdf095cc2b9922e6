"""Recognizes the names of venues and street addresses."""

from itertools import takewhile

from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    BUSINESS_NOUNS,
    EVENT_NOUNS,
    EVENT_WORD_PAIRS,
    NON_VENUES,
    STREET_NOUNS,
    VENUE_NOUNS,
    VERSUS_WORDS,
)
from daycatch.extraction.lexicon.grammar import ARTICLES, FUNCTION_WORDS, NON_TOPIC_WORDS
from daycatch.extraction.nodes import Literal, Number
from daycatch.extraction.tokens import Token, Tokens, get_token, join_text
from daycatch.extraction.words import find_event_nouns, is_topic_word, to_singular

MAX_VENUE_TOKEN_COUNT = 10
VENUE_SUFFIXES = ("room", "house", "hall", "plex", "yard", "orium", "space")
OPEN_PREPOSITIONS = frozenset({"at", "@"})
# These introduce a venue only if its name has a venue noun.
RESTRICTED_PREPOSITIONS = frozenset({"in", "on", "outside", "inside"})


DESTINATION_WORDS = frozenset({"to", "in", "visit", "visiting"})
NON_NAME_WORDS = (FUNCTION_WORDS | VERSUS_WORDS | {"no", "same", "usual"}) - {
    "the",
    "and",
    "a",
    "of",
}


_OCCASION_NOUNS = EVENT_NOUNS - ACTIVITY_NOUNS - BUSINESS_NOUNS


def is_venue_noun(token: Token) -> bool:
    return to_singular(token.word) in VENUE_NOUNS or token.word.endswith(VENUE_SUFFIXES)


def is_address(tokens: Tokens) -> bool:
    has_house_number = tokens[0].key in (Number, Literal) and tokens[0].word.isdigit()
    return has_house_number and any(token.word in STREET_NOUNS for token in tokens[2:6])


def is_venue_name(tokens: Tokens) -> bool:
    """Whether a phrase without a preposition reads as a venue: "Heron Park #3", "Room 12"."""
    if len(tokens) > MAX_VENUE_TOKEN_COUNT or any(token.word in NON_NAME_WORDS for token in tokens):
        return False
    words = [token for token in tokens if len(token.word) > 1 and token.word[0].isalpha()]
    if is_address(tokens) or (
        len(words) > 1 and words[-1].word in ("street", "road", "avenue", "lane")
    ):
        return True
    # "Last day of school" and "Open House" end with a venue noun, but name events.
    is_event = len(words) > 1 and (
        words[-2].word == "of" or (words[-2].word, words[-1].word) in EVENT_WORD_PAIRS
    )
    return bool(words) and is_venue_noun(words[-1]) and not is_event


def find_destination(tokens: Tokens) -> str | None:
    """Return the proper name in "a trip to the City Zoo" or "a tournament in Rockford"."""
    for index, token in enumerate(tokens):
        if token.word in DESTINATION_WORDS:
            name = _strip_article(_read_name(tokens[index + 1 : index + MAX_VENUE_TOKEN_COUNT]))
            name = list(takewhile(lambda word: word.node is None and word.text.istitle(), name))
            is_town = token.word == "in" and index > 0 and not find_event_nouns(name)
            if name and name[0].word != "school" and (is_town or is_venue_noun(name[-1])):
                return join_text(name)
    return None


def find_venue_span(tokens: Tokens, start: int, end: int) -> range | None:
    """Return the first "at the X" of `tokens[start:end]`, regardless of letter case."""
    for index in range(start, end):
        word = tokens[index].word
        is_in_compound = (
            get_token(tokens, index - 1).word in ("-", "drop", "walk", "check", "sign")
            and word == "in"
        )
        if word in OPEN_PREPOSITIONS | RESTRICTED_PREPOSITIONS and not is_in_compound:
            name = _read_name(tokens[index + 1 : min(index + 1 + MAX_VENUE_TOKEN_COUNT, end)])
            if name and (
                is_venue_name(_strip_article(name))
                or (word in OPEN_PREPOSITIONS and not _is_event_name(name))
            ):
                return range(index, index + 1 + len(name))
    return None


def format_venue(tokens: Tokens, *, is_in_sentence: bool) -> str | None:
    """Return the location in a phrase from `find_venue_span`, or None if it names no venue."""
    name = tokens[1:] if tokens[1].text == "The" else _strip_article(tokens[1:])
    words = [token.word for token in name]
    if words in (["school"], ["daycare"], ["nursery"], ["preschool"]) or (
        words[0] in NON_VENUES and not any(map(is_venue_noun, name))
    ):
        return None
    is_proper_name = name[0].text[0].isupper() or words[-1].endswith("'s")
    is_certain = is_proper_name or is_address(name) or any(map(is_venue_noun, name))
    is_likely = not is_in_sentence or (tokens[1].word == "the" and not find_event_nouns(name))
    return join_text(name) if is_certain or is_likely else None


def _is_event_name(tokens: Tokens) -> bool:
    """ "At the Spring Classic" says what happens, while "at Elite Gymnastics" says where."""
    noun = to_singular(tokens[-1].word)
    is_medical_practice = noun == "practice" and get_token(tokens, len(tokens) - 2).word in (
        "family",
        "medical",
        "dental",
    )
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
    if token.word not in NON_TOPIC_WORDS or (index > 0 and token.word in STREET_NOUNS):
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
