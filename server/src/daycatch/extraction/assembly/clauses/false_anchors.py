"""Rejects date and time phrases that are part of a name or describe something else."""

from daycatch.extraction.lexicon.events import COURSE_NOUNS, SERIES_NOUNS
from daycatch.extraction.lexicon.grammar import ARTICLES, FUNCTION_WORDS
from daycatch.extraction.lexicon.times import NON_LENGTH_PREFIXES, NON_LENGTH_SUFFIXES
from daycatch.extraction.lexicon.verbs import SCHEDULING_VERBS
from daycatch.extraction.nodes import DateList, Duration, Repeat, Unit
from daycatch.extraction.tokens import (
    Tokens,
    get_preceding,
    get_token,
    get_word,
    has_word,
    join_words,
    list_words,
)
from daycatch.extraction.words import is_topic_word, to_singular

FIRST_EVENT_YEAR = 2000
MAX_QUOTED_NAME_LENGTH = 7
MAX_MODIFIED_NAME_LENGTH = 4
MAX_DATE_DISTANCE = 10


def is_anchor(tokens: Tokens, index: int) -> bool:
    node = tokens[index].node
    if isinstance(node, Duration):
        return _is_length(tokens, index) and not _is_age(tokens, index, node)
    if isinstance(node, DateList) and (year := node.spans[0].first.year):
        return year >= FIRST_EVENT_YEAR
    if isinstance(node, Repeat) and _is_adjective(tokens, index):
        return False
    return not (_is_in_quoted_name(tokens, index) or _is_in_code(tokens, index))


def _is_length(tokens: Tokens, index: int) -> bool:
    """Reject "15 minutes early", "within 2 days" and "20 minutes a day"."""
    if get_word(tokens, index + 2) in SERIES_NOUNS:
        return True
    prefixes = {join_words(get_preceding(tokens, index, length)) for length in (1, 2)}
    suffixes = {join_words(tokens[index + 1 : index + 1 + length]) for length in (1, 2)}
    return prefixes.isdisjoint(NON_LENGTH_PREFIXES) and suffixes.isdisjoint(NON_LENGTH_SUFFIXES)


def _is_age(tokens: Tokens, index: int, duration: Duration) -> bool:
    """Tell an "18 month checkup" from an "8 week course"."""
    if duration.unit not in (Unit.WEEK, Unit.MONTH):
        return duration.unit is Unit.YEAR
    words = list_words(tokens[index + 1 : index + MAX_MODIFIED_NAME_LENGTH]) or [""]
    is_singular = duration.amount > 1 and not tokens[index].word.endswith("s")
    precedes_noun = words[0].isalpha() and words[0] not in FUNCTION_WORDS | SCHEDULING_VERBS
    return is_singular and precedes_noun and COURSE_NOUNS.isdisjoint(map(to_singular, words))


def _is_adjective(tokens: Tokens, index: int) -> bool:
    """In "our monthly meeting is March 9", only that one meeting is announced."""
    is_modifier = tokens[index].word.endswith("ly") and is_topic_word(get_token(tokens, index + 1))
    if not is_modifier:
        return False
    for token in tokens[index + 1 : index + MAX_DATE_DISTANCE]:
        if token.key is Repeat or token.word in ("starting", "starts", "from", "beginning"):
            return False
        if isinstance(token.node, DateList):
            span = token.node.spans[0]
            is_single_date = span.first.day is not None and span.last is None
            return is_single_date or get_word(tokens, index - 1) in ("our", "the")
    return get_word(tokens, index - 1) in ARTICLES


def _is_in_quoted_name(tokens: Tokens, index: int) -> bool:
    """Whether the word at `index` is part of a title such as "Freaky Friday"."""
    after = tokens[index + 1 : index + MAX_QUOTED_NAME_LENGTH]
    if not (tokens[index].word.isalpha() and has_word(after, {'"'})):
        return False
    before = get_preceding(tokens, index, MAX_QUOTED_NAME_LENGTH)
    opening = next((token for token in reversed(before) if token.word == '"'), None)
    closing = next(token for token in after if token.word == '"')
    return opening is not None and opening.space_count > 0 and closing.space_count == 0


def _is_in_code(tokens: Tokens, index: int) -> bool:
    """Whether the token at `index` is the "2P" of a booking code such as "HX7Q2P"."""
    token, previous = tokens[index], get_token(tokens, index - 1)
    is_short_time = token.text[:-1].isdigit() and token.word.endswith(("a", "p"))
    follows_letters = previous.word.isalpha() and previous.node is None and not token.space_count
    return is_short_time and follows_letters and previous.word != "at"
