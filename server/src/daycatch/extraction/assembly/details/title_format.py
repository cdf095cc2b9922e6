"""Writes title tokens as a person would."""

from daycatch.extraction.lexicon.events import (
    ACTIVITY_NOUNS,
    HEADING_WORDS,
    TITLE_ABBREVIATIONS,
    UPPER_CASE_WORDS,
)
from daycatch.extraction.lexicon.grammar import FUNCTION_WORDS
from daycatch.extraction.nodes import Month
from daycatch.extraction.tokens import Token, Tokens, join_text
from daycatch.extraction.words import find_event_nouns, is_topic_word, to_singular

MAX_SUBJECT_WORD_COUNT = 4
MAX_ACRONYM_LENGTH = 4


def format_title(tokens: Tokens) -> str:
    text = join_text(tokens)
    is_shouted = text.isupper() and len(text) > MAX_ACRONYM_LENGTH
    words = [token._replace(text=_format_word(token, is_shouted=is_shouted)) for token in tokens]
    return capitalize_first(join_text(words))


def format_subject(tokens: Tokens) -> str:
    """Reduce a heading such as "Fall 2027 Hornets game schedule" to "Hornets game"."""
    kept = [token for token in tokens if not _is_heading_word(token)]
    while kept and (kept[-1].is_punctuation or kept[-1].word in FUNCTION_WORDS - {"u"}):
        kept.pop()
    while kept and (kept[0].is_punctuation or kept[0].word in FUNCTION_WORDS - {"u"}):
        del kept[0]
    if not any(map(is_topic_word, kept)):
        return ""
    word_starts = [index for index, token in enumerate(kept) if token.space_count or index == 0]
    if len(word_starts) > MAX_SUBJECT_WORD_COUNT:
        end = max(find_event_nouns(kept), default=word_starts[MAX_SUBJECT_WORD_COUNT] - 1) + 1
        start = [index for index in word_starts if index < end][-MAX_SUBJECT_WORD_COUNT:][0]
        kept = kept[start:end]
    last = kept[-1]
    if last.word not in ACTIVITY_NOUNS and last.word.startswith(singular := to_singular(last.word)):
        kept[-1] = last._replace(text=last.text[: len(singular)])
    return format_title(kept)


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def _format_word(token: Token, *, is_shouted: bool) -> str:
    if token.word in UPPER_CASE_WORDS:
        return token.text.upper()
    if token.word in TITLE_ABBREVIATIONS:
        return TITLE_ABBREVIATIONS[token.word]
    if is_shouted:
        return token.text.lower() if token.word in FUNCTION_WORDS else token.text.capitalize()
    return token.text


def _is_heading_word(token: Token) -> bool:
    is_year = token.word[:4].isdigit() and token.word.startswith("20") and len(token.word) >= 4
    return token.word in HEADING_WORDS or token.key is Month or is_year
