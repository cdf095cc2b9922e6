"""Kinds of dated text that look like events but are not."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.labels import FREE_DAY_WORDS, MASTHEAD_WORDS
from daycatch.extraction.lexicon.verbs import TRANSACTION_VERBS
from daycatch.extraction.tokens import get_word


def find_empty_days(mentions: list[Mention]) -> list[Mention]:
    """Return the day numbers of a month grid that have no entry under them."""
    is_day_number = [*map(_is_lone_day_number, mentions), True]
    return [
        item for item in mentions if is_day_number[item.index] and is_day_number[item.index + 1]
    ]


def is_non_event(candidate: Candidate) -> bool:
    return any(
        check(candidate)
        for check in (_is_policy, _is_free_day, _is_habit, _is_remark, _is_transaction)
    )


def is_incidental_text(candidate: Candidate) -> bool:
    """Beside a dated event, "parking is free on Sundays" and "sign up today" are not events."""
    timing, mention = candidate.timing, candidate.first
    if timing.has_calendar_date or timing.period or Cue.MOVE in candidate.cues:
        return False
    if timing.repeat:
        is_scheduled = bool(candidate.event_nouns) or timing.has_time_range
        return Cue.CLOSURE in candidate.cues or (mention.is_prose and not is_scheduled)
    # "Friday News"
    if timing.has_only_weekdays and not candidate.topic.isdisjoint(MASTHEAD_WORDS):
        return not timing.has_time and not mention.is_prose
    if not timing.list_dates():
        return mention.is_prose or not timing.delay
    is_today = timing.list_dates()[0].is_same_day and not timing.has_time
    return (
        is_today and mention.tokens[-1].word in (".", "!") and not candidate.is_deadline_or_closure
    )


def _is_lone_day_number(mention: Mention) -> bool:
    is_alone = mention.line.heading_month is not None and len(mention.line.tokens) == 1
    return is_alone and [span.first.month for span in mention.timing.dates] == [None]


def _is_policy(candidate: Candidate) -> bool:
    """Accept "free cancellation until April 2"."""
    is_appointment = candidate.timing.has_definite_time and bool(candidate.event_nouns)
    return Cue.CONDITION in candidate.first.cues and not is_appointment


def _is_free_day(candidate: Candidate) -> bool:
    """Accept a row such as "Wed 3/3 off"."""
    words = [item.word for item in candidate.first.tokens if not (item.node or item.is_punctuation)]
    return not candidate.timing.has_time and len(words) == 1 and words[0] in FREE_DAY_WORDS


def _is_habit(candidate: Candidate) -> bool:
    """Accept a newsletter's "we have spelling on Fridays"."""
    timing, mention = candidate.timing, candidate.first
    is_undated = mention.line.is_paragraph and not (timing.has_time or timing.has_calendar_date)
    return timing.repeat is not None and (is_undated or mention.is_past_tense)


def _is_remark(candidate: Candidate) -> bool:
    """Accept "there is no hot lunch that day"."""
    return candidate.timing.is_on_previous_date and not candidate.timing.has_definite_time


def _is_transaction(candidate: Candidate) -> bool:
    """Accept "Paid in full on 7 June"."""
    mention = candidate.first
    is_dated = any(get_word(mention.tokens, index - 1) == "on" for index in mention.anchor_indexes)
    return mention.tokens[0].word in TRANSACTION_VERBS and is_dated and not candidate.event_nouns
