"""Finds words that limit a date, time or series but that no rule applied: "until Easter"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.lexicon.dates import LIMITING_WORDS, PARTIAL_QUANTIFIERS, UNDATED_PERIODS
from daycatch.extraction.lexicon.times import UNRESOLVED_ZONES
from daycatch.extraction.nodes import DateList, Duration, Holiday, Month, Repeat, TimeSpan
from daycatch.extraction.tokens import (
    Tokens,
    find_word,
    get_token,
    get_word,
    has_node,
    has_word,
    join_words,
    list_words,
)

MAX_PERIOD_NAME_LENGTH = 4


def has_unapplied_qualifier(candidate: Candidate) -> bool:
    timing = candidate.timing
    if _has_unused_field(timing):
        return True
    return any(
        _has_undated_limit(mention.tokens, timing)
        or _has_unused_frequency(mention.tokens, timing)
        or any(_is_qualified(mention.tokens, anchor) for anchor in mention.anchors)
        for mention in candidate.mentions
    )


def _has_unused_field(timing: Timing) -> bool:
    """Accept "a Friday in March", and a "not Friday" that no other day replaces."""
    if timing.repeat:
        return False
    is_in_month = timing.months is not None and timing.has_only_weekdays
    return is_in_month or (bool(timing.excluded_dates) and not timing.has_day)


def _has_undated_limit(tokens: Tokens, timing: Timing) -> bool:
    """Accept a series without an end that runs "until June" or "in term time only"."""
    has_end = any(
        [
            timing.last_date,
            timing.has_calendar_range,
            timing.session_count,
            timing.period,
            timing.months,
        ]
    )
    if timing.repeat is None or has_end:
        return False
    return "term time" in join_words(tokens) or any(
        _names_period(_get_following(tokens, index))
        for index, token in enumerate(tokens)
        if token.word in LIMITING_WORDS
    )


def _has_unused_frequency(tokens: Tokens, timing: Timing) -> bool:
    """Accept "twice a month", unless a series such as "Tuesdays and Thursdays" fulfills it."""
    repeat = timing.repeat
    if repeat and max(map(len, (repeat.weekdays, repeat.week_ordinals, repeat.month_days))) > 1:
        return False
    index = find_word(tokens, {"twice"})
    return index is not None and get_token(tokens, index + 1).key in (Duration, Repeat)


def _is_qualified(tokens: Tokens, anchor: Anchor) -> bool:
    index = anchor.token_index
    previous_word, next_word = get_word(tokens, index - 1), get_word(tokens, index + 1)
    match anchor.node:
        case Repeat(week_ordinals=week_ordinals):
            # "except the first Tuesday of the month"
            is_monthly_exception = anchor.role is Role.EXCLUDED and bool(week_ordinals)
            return is_monthly_exception or previous_word in PARTIAL_QUANTIFIERS
        case TimeSpan():
            return next_word in UNRESOLVED_ZONES
        case DateList(spans) if spans[0].first.is_weekday_only:
            return _is_in_other_week(tokens, index)
    return False


def _is_in_other_week(tokens: Tokens, weekday_index: int) -> bool:
    """Accept "the Tuesday after spring break" and "this Friday and next"."""
    following = _get_following(tokens, weekday_index)
    if get_word(following, 0) in ("before", "after", "prior", "following"):
        has_article = get_word(tokens, weekday_index - 1) == "the"
        return has_article or _names_period(following) or has_node(following, DateList)
    return list_words(following[:2]) in (["and", "next"], ["or", "next"])


def _names_period(tokens: Tokens) -> bool:
    return has_word(tokens, UNDATED_PERIODS) or has_node(tokens, Month, Holiday)


def _get_following(tokens: Tokens, index: int) -> Tokens:
    return tokens[index + 1 : index + 1 + MAX_PERIOD_NAME_LENGTH]
