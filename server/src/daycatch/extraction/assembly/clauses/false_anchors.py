"""Rejects date and time phrases that are part of a name or describe something else."""

from daycatch.extraction.lexicon.events import COURSE_NOUNS, SERIES_NOUNS
from daycatch.extraction.lexicon.grammar import ARTICLES, FUNCTION_WORDS, SCHEDULING_VERBS
from daycatch.extraction.lexicon.times import NON_LENGTH_PREFIXES, NON_LENGTH_SUFFIXES
from daycatch.extraction.nodes import DateList, Duration, Repeat, Unit
from daycatch.extraction.tokens import Tokens, get_token, join_words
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
    return not _is_in_quoted_name(tokens, index)


def _is_length(tokens: Tokens, index: int) -> bool:
    """Reject "15 minutes early", "within 2 days" and "20 minutes a day"."""
    following = get_token(tokens, index + 1)
    return not (
        get_token(tokens, index - 1).word in NON_LENGTH_PREFIXES
        or (
            following.word in NON_LENGTH_SUFFIXES
            and get_token(tokens, index + 2).word not in SERIES_NOUNS
        )
        or following.word in ("a day", "a week", "a month", "a night")
        or get_token(tokens, index + 2).word
        in ("advance", "older", "age", "complete", "walk", "park")
        or join_words(tokens[max(index - 2, 0) : index]) in ("the last", "the past")
    )


def _is_age(tokens: Tokens, index: int, duration: Duration) -> bool:
    """Tell an "18 month checkup" from an "8 week course"."""
    following = tokens[index + 1 : index + MAX_MODIFIED_NAME_LENGTH]
    is_modifier = duration.amount > 1 and not tokens[index].word.endswith("s")
    next_word = get_token(following, 0).word
    if (
        duration.unit < Unit.WEEK
        or not is_modifier
        or not next_word.isalpha()
        or next_word in FUNCTION_WORDS | SCHEDULING_VERBS
    ):
        return duration.unit is Unit.YEAR
    return not any(to_singular(token.word) in COURSE_NOUNS for token in following)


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
            return (span.first.day is not None and span.last is None) or get_token(
                tokens, index - 1
            ).word in ("our", "the")
    return get_token(tokens, index - 1).word in ARTICLES


def _is_in_quoted_name(tokens: Tokens, index: int) -> bool:
    """Whether the word at `index` is part of a title such as "Freaky Friday"."""
    before = tokens[max(index - MAX_QUOTED_NAME_LENGTH, 0) : index]
    after = tokens[index + 1 : index + MAX_QUOTED_NAME_LENGTH]
    opening = next((token for token in reversed(before) if token.word == '"'), None)
    closing = next((token for token in after if token.word == '"'), None)
    if opening is None or closing is None or not tokens[index].word.isalpha():
        return False
    return opening.space_count > 0 and closing.space_count == 0
