"""Fields that a new event takes from the one before it: "then dinner at 6", "same time"."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assembly.linking.proximity import (
    is_agenda_row,
    is_in_same_line,
    is_in_same_sentence,
    is_near,
)
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import ADDITION_WORDS, LIST_WORDS
from daycatch.extraction.nodes import ClockTime, TimeSpan, Unit, Week

HALF_DAY_MINUTES = 12 * Unit.HOUR


def inherit_fields(candidate: Candidate, previous: Candidate) -> None:
    mention, source = candidate.first, previous.timing
    # The "same time" of a move is the event's own former time.
    if Cue.SAME_TIME in mention.cues and Cue.MOVE not in mention.cues:
        candidate.fill_timing(Timing(time=source.time, duration=source.duration))
    if _is_under_week_heading(mention, previous):
        candidate.fill_timing(Timing(week=source.week))
    if _is_next_list_item(mention, previous):
        _share_list_fields(candidate, previous)
    if _is_listed_after(mention, previous) and source.time and not source.has_day:
        # "at 2pm and 7pm on Saturday"
        previous.fill_timing(mention.timing.get_days())
    if not mention.timing.has_day and _is_on_same_day(mention, previous):
        candidate.fill_timing(source.get_days())
        if not _is_clearly_listed(mention, previous):
            candidate.assumptions.add(Assumption.DATE_INHERITED)


def _is_under_week_heading(mention: Mention, previous: Candidate) -> bool:
    """Whether `mention` is one of the entries that follow "Next week:"."""
    if previous.timing.week is None or not is_near(mention, previous):
        return False
    is_own_week = previous.first.timing.week is not None and previous.first.timing.has_day
    if is_own_week and not isinstance(previous.first.anchors[0].node, Week):
        return False
    return previous.timing.week.offset > 0 or not mention.is_prose


def _is_listed_after(mention: Mention, previous: Candidate) -> bool:
    return mention.tokens[0].word in LIST_WORDS and is_in_same_sentence(mention, previous)


def _is_next_list_item(mention: Mention, previous: Candidate) -> bool:
    """Whether `mention` is the "and April 6" of "March 23 (spring break) and April 6"."""
    starts_with_date = bool(mention.timing.dates) and mention.anchors[0].token_index <= 1
    return (
        starts_with_date
        and _is_listed_after(mention, previous)
        and not mention.description.is_sentence
    )


def _share_list_fields(candidate: Candidate, previous: Candidate) -> None:
    if previous.is_cancelled and not candidate.timing.time:
        candidate.is_cancelled = True
    elif not candidate.names_event and not previous.is_cancelled:
        previous.fill_timing(Timing(time=candidate.timing.time))


def _is_on_same_day(mention: Mention, previous: Candidate) -> bool:
    timing, description = mention.timing, mention.description
    time = timing.time or timing.secondary_time
    if time is None or any([timing.former_dates, timing.repeat, mention.is_past_tense]):
        return False
    if not is_near(mention, previous) or Cue.DEADLINE in previous.cues | mention.cues:
        return False
    if is_agenda_row(mention) and not (
        description.is_sentence or is_in_same_line(mention, previous)
    ):
        return not time.is_bare or previous.timing.has_time
    if time.is_bare and not description.event_nouns:
        return False
    return not _is_during(time.start, previous.timing.time) and _is_next_event(mention, previous)


def _is_clearly_listed(mention: Mention, previous: Candidate) -> bool:
    """Whether `mention` is in the same sentence as `previous`, or reads like the next row."""
    if is_in_same_sentence(mention, previous):
        return True
    if mention.is_prose or previous.first.is_prose:
        return False
    return (
        is_agenda_row(mention) or bool(mention.description.event_nouns) or not previous.event_nouns
    )


def _is_next_event(mention: Mention, previous: Candidate) -> bool:
    """Tell "then dinner at 6" from "Pizza will be served at 6"."""
    description = mention.description
    if is_in_same_sentence(mention, previous):
        return description.names_event or not description.is_sentence or Cue.FUTURE in mention.cues
    is_addition = mention.tokens[0].word in ADDITION_WORDS and bool(description.event_nouns)
    return is_addition or not mention.is_prose


def _is_during(time: ClockTime, span: TimeSpan | None) -> bool:
    """Whether `time` is inside `span`, which makes it a part of that event: "raffle at 3"."""
    if span is None or span.end is None:
        return False
    if span.end.meridiem and time.meridiem not in (None, span.start.meridiem, span.end.meridiem):
        return False
    start, end, instant = (
        item.hour * Unit.HOUR + item.minute for item in (span.start, span.end, time)
    )
    return (instant - start) % HALF_DAY_MINUTES < (end - start) % HALF_DAY_MINUTES
