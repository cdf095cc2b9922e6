"""Writes title tokens as a person would."""

from daycatch.extraction.lexicon.events import EVENT_NOUNS
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS
from daycatch.extraction.lexicon.titles import (
    HEADING_WORDS,
    SCHEDULE_NOUNS,
    TITLE_ABBREVIATIONS,
    UPPER_CASE_WORDS,
)
from daycatch.extraction.nodes import Month
from daycatch.extraction.tokens import Token, Tokens, has_word, join_text, join_words
from daycatch.extraction.words import find_event_nouns, is_topic_word, to_singular

MAX_SUBJECT_WORD_COUNT = 4
MAX_ACRONYM_LENGTH = 4
_CONNECTORS = FUNCTION_WORDS | {"&"}


def format_title(tokens: Tokens) -> str:
    text = join_text(tokens)
    is_shouted = text.isupper() and sum(map(str.isalpha, text)) > MAX_ACRONYM_LENGTH
    words = [token._replace(text=_format_word(token, is_shouted=is_shouted)) for token in tokens]
    # The "'s" of "sports day's been moved" is a verb.
    if tokens[-1].word.endswith("'s") and tokens[-1].word[:-2] in EVENT_NOUNS:
        words[-1] = words[-1]._replace(text=words[-1].text[:-2])
    return capitalize_first(join_text(words))


def format_subject(tokens: Tokens) -> str:
    """Reduce a heading such as "Fall 2027 Hornets game schedule" to "Hornets game"."""
    words = [word for word in _group_words(tokens) if not _is_heading_word(word[0])]
    if len(words) > MAX_SUBJECT_WORD_COUNT:
        noun_ends = [index + 1 for index, word in enumerate(words) if find_event_nouns(word)]
        words = words[: max(noun_ends, default=MAX_SUBJECT_WORD_COUNT)][-MAX_SUBJECT_WORD_COUNT:]
    subject = [token for word in _trim_connectors(words) for token in word]
    if not any(map(is_topic_word, subject)):
        return ""
    return format_title([*subject[:-1], _remove_plural_suffix(subject[-1])])


def format_heading(tokens: Tokens) -> str:
    return format_subject(tokens) if has_word(tokens, SCHEDULE_NOUNS) else format_title(tokens)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def _group_words(tokens: Tokens) -> list[list[Token]]:
    """Group the tokens that no space separates, such as those of "2027-28"."""
    words: list[list[Token]] = []
    for token in tokens:
        if token.space_count or not words:
            words.append([])
        words[-1].append(token)
    return words


def _trim_connectors(words: list[list[Token]]) -> list[list[Token]]:
    indexes = [index for index, word in enumerate(words) if join_words(word) not in _CONNECTORS]
    return words[indexes[0] : indexes[-1] + 1] if indexes else []


def _remove_plural_suffix(token: Token) -> Token:
    singular = to_singular(token.word)
    if not token.word.startswith(singular):
        return token
    suffix_length = len(token.word) - len(singular)
    return token._replace(text=token.text[: len(token.text) - suffix_length])


def _format_word(token: Token, *, is_shouted: bool) -> str:
    if token.word in UPPER_CASE_WORDS:
        return token.text.upper()
    if token.word in TITLE_ABBREVIATIONS:
        return TITLE_ABBREVIATIONS[token.word]
    if is_shouted or (token.text.isupper() and len(token.text) > MAX_ACRONYM_LENGTH):
        return token.text.lower() if token.word in FUNCTION_WORDS else token.text.capitalize()
    return token.text


def _is_heading_word(token: Token) -> bool:
    is_year = token.word[:4].isdigit() and token.word.startswith("20") and len(token.word) >= 4
    return token.word in HEADING_WORDS or token.word in ("-", ":") or token.key is Month or is_year
