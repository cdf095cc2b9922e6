"""Tests for how a mention relates to the candidate before it."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.mentions import Mention
from daycatch.extraction.assembly.timing import Timing
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, START_NOUNS
from daycatch.extraction.lexicon.labels import Label
from daycatch.extraction.nodes import TimeSpan

MAX_LINE_DISTANCE = 4
MAX_SENTENCE_DISTANCE = 3
ADDITION_WORDS = frozenset({"and", "also", "plus", "then", "&"})


def is_cancellation_of(mention: Mention, candidate: Candidate) -> bool:
    """Whether `mention` is an "it's cancelled" without a date of its own."""
    timing = mention.timing
    if timing.has_day or timing.week or not _is_near(mention, candidate):
        return False
    is_in_same_sentence = mention.sentence_index == candidate.last.sentence_index
    if Cue.CANCEL not in mention.cues or Cue.CLOSURE in candidate.cues or candidate.timing.repeat:
        return is_in_same_sentence and not candidate.event_nouns
    return _has_same_subject(mention, candidate)


def is_alternative_to(mention: Mention, candidate: Candidate) -> bool:
    is_in_same_sentence = mention.sentence_index == candidate.last.sentence_index
    return (
        is_in_same_sentence
        and mention.tokens[0].word == "or"
        and Cue.CORRECTION not in mention.cues
    )


def is_arrival_of(mention: Mention, candidate: Candidate) -> bool:
    """Whether `mention` is the "Arrives 6:55" of a journey."""
    is_journey = Cue.DEPARTURE in candidate.cues and Cue.ARRIVAL not in candidate.cues
    is_request = any(token.word in ("by", "please", "early") for token in mention.tokens)
    is_arrival = Cue.ARRIVAL in mention.cues and Cue.DEPARTURE not in mention.cues
    return is_journey and is_arrival and not is_request and candidate.timing.time is not None


def is_revision_of(mention: Mention, candidate: Candidate) -> bool:
    """Whether `mention` replaces the day or time: a correction, a move or a counterproposal."""
    new, old = mention.timing, candidate.timing
    is_move = Cue.MOVE in mention.cues
    overlaps = (new.has_day and old.has_day) or (new.time and old.time)
    if (
        not (overlaps or (is_move and candidate.is_cancelled))
        or Cue.DEADLINE in mention.cues - candidate.cues
    ):
        return False
    if is_move or _is_correction(mention):
        is_other_row = mention.line.is_row and mention.line is not candidate.last.line
        states_own_former_day = bool(new.former_dates) and not candidate.is_cancelled
        is_separate = is_other_row or states_own_former_day or (is_move and bool(old.repeat))
        return (
            not is_separate
            and _is_near(mention, candidate)
            and _has_same_subject(mention, candidate)
        )
    is_reply = mention.line.is_message or candidate.first.is_question or candidate.last.is_question
    if (
        not is_reply
        or candidate.is_cancelled
        or mention.sentence_index == candidate.last.sentence_index
    ):
        return False
    if any(token.word in ADDITION_WORDS for token in mention.tokens[:2]):
        return False
    description = mention.description
    return (
        not description.event_nouns
        or not candidate.event_nouns
        or description.topic <= candidate.topic
    )


def is_continuation_of(mention: Mention, candidate: Candidate) -> bool:
    """Whether `mention` adds fields that `candidate` lacks, as the time line of a flyer does."""
    new, old = mention.timing, candidate.timing
    if not _are_compatible(new, old):
        return False
    if not (new.has_day or new.time or new.last_date):
        return _is_supplement_of(mention, candidate)
    if not _is_near(mention, candidate):
        return False
    if new.has_day:
        is_dated_row = (
            bool(old.time)
            and mention.description.names_event
            and mention.line is not candidate.last.line
        )
        if candidate.is_cancelled:
            return (
                not mention.description.names_event
                and not mention.description.is_sentence
                and not mention.cues
            )
        return _has_same_subject(mention, candidate) and not (
            is_dated_row and candidate.names_event
        )
    if new.last_date and not old.repeat:
        return not mention.description.event_nouns - candidate.event_nouns
    return _has_same_subject(mention, candidate) or _gives_start_time(mention)


def is_weak_link(mention: Mention, candidate: Candidate) -> bool:
    """Whether only proximity ties the time in one sentence to the day in another."""
    description = mention.description
    is_other_sentence = mention.sentence_index != candidate.last.sentence_index
    is_tied = (
        _gives_start_time(mention) or not description.topic or description.topic & candidate.topic
    )
    is_prose = description.is_sentence and not mention.line.is_message
    return bool(mention.timing.time) and is_other_sentence and is_prose and not is_tied


def is_on_same_day_as(mention: Mention, previous: Candidate) -> bool:
    """Whether a mention with only a time is another event on the day of `previous`."""
    time = mention.timing.time or mention.timing.secondary_time or mention.timing.end_time
    if time is None or mention.timing.former_dates or not _is_near(mention, previous):
        return False
    description = mention.description
    is_in_same_sentence = mention.sentence_index == previous.last.sentence_index
    starts_with_time = mention.anchors[0].token_index <= 1
    if time.is_bare and not (
        description.event_nouns
        or (
            starts_with_time
            and previous.timing.time
            and mention.line is not previous.last.line
            and description.names_event
        )
    ):
        return False
    if Cue.DEADLINE in previous.cues or (Cue.DEADLINE in mention.cues and not is_in_same_sentence):
        return False
    if _is_during(time, previous.timing.time) and not (starts_with_time and time.end):
        return False
    is_addition = mention.tokens[0].word in ADDITION_WORDS and bool(description.event_nouns)
    return is_in_same_sentence or is_addition or not description.is_sentence


def is_same_day(new: Timing, old: Timing) -> bool:
    """Whether `new` only repeats the weekday or the day number of `old`."""
    if len(new.dates) != 1 or len(old.dates) != 1:
        return False
    new_date, old_date = new.dates[0].first, old.dates[0].first
    if new_date.is_weekday_only:
        return new_date.week_offset is None and new_date.weekday == old_date.weekday
    return new_date.day is not None and (new_date.day, new_date.month) == (old_date.day, None)


def is_same_start(first: TimeSpan, second: TimeSpan) -> bool:
    return (first.start.hour, first.start.minute) == (second.start.hour, second.start.minute) and (
        first.start.meridiem is None
    )


def _is_correction(mention: Mention) -> bool:
    first_word, last_word = mention.tokens[0].word, mention.tokens[-1].word
    is_starred = (first_word == "*") != (last_word == "*")
    is_denial = first_word in ("no", "nope", "wait") and Cue.CLOSURE not in mention.cues
    return (
        Cue.CORRECTION in mention.cues
        or is_denial
        or (is_starred and not mention.description.topic)
    )


def _are_compatible(new: Timing, old: Timing) -> bool:
    if new.time and old.time and (new.time.is_bare or not old.time.is_bare):
        return False
    if new.repeat and old.repeat and new.repeat.weekdays and old.repeat.weekdays:
        return False
    if new.last_date and old.last_date:
        return False
    if new.has_date and old.has_date:
        return _adds_date_to_weekday(new, old)
    is_second_day = new.has_day and old.has_day
    return not is_second_day or bool(
        new.first_date or old.first_date or _has_period(new) or _has_period(old)
    )


def _has_period(timing: Timing) -> bool:
    return len(timing.dates) > 1 or any(span.last for span in timing.dates)


def _adds_date_to_weekday(new: Timing, old: Timing) -> bool:
    """Accept the lines "Saturday" and "May 8" of a flyer."""
    has_only_weekday = len(old.dates) == 1 and old.dates[0].first.is_weekday_only
    has_only_date = len(new.dates) == 1 and new.dates[0].first.weekday is None
    return has_only_weekday and has_only_date and new.has_calendar_date and not old.time


def _is_supplement_of(mention: Mention, candidate: Candidate) -> bool:
    """Whether a reminder, length, end time or exception belongs to `candidate`."""
    timing, description = mention.timing, mention.description
    if (
        timing.reminder_minutes
        or timing.excluded_dates
        or timing.former_dates
        or mention.line.label
    ):
        return True
    if not _is_near(mention, candidate):
        return (
            bool(timing.duration)
            and Cue.LENGTH in mention.cues
            and _has_same_subject(mention, candidate)
        )
    if timing.secondary_time or timing.end_time:
        return (
            not description.event_nouns - candidate.event_nouns - START_NOUNS - GENERIC_EVENT_NOUNS
        )
    if timing.duration and description.is_sentence and Cue.LENGTH not in mention.cues:
        return (
            not description.topic - candidate.topic - GENERIC_EVENT_NOUNS - {"table"}
            and "table" not in description.topic
        )
    if timing.repeat or timing.period or timing.week:
        return description.topic <= candidate.topic | GENERIC_EVENT_NOUNS and (
            not timing.week or not description.is_sentence
        )
    return _has_same_subject(mention, candidate) or Cue.LENGTH in mention.cues


def _has_same_subject(mention: Mention, candidate: Candidate) -> bool:
    description = mention.description
    if not description.names_event or not candidate.names_event or mention.line.label is Label.WHEN:
        return True
    if description.event_nouns:
        return description.event_nouns - GENERIC_EVENT_NOUNS <= candidate.event_nouns and (
            description.is_sentence or description.topic - GENERIC_EVENT_NOUNS <= candidate.topic
        )
    is_new_row = mention.timing.has_day and mention.line is not candidate.last.line
    return not is_new_row or mention.line.is_message or bool(description.topic & candidate.topic)


def _gives_start_time(mention: Mention) -> bool:
    """Accept "the movie starts at 7" and "kickoff 10am", whatever the event is called."""
    has_start_cue = bool(mention.cues & {Cue.START, Cue.DEPARTURE}) or bool(
        mention.timing.secondary_time
    )
    return has_start_cue or bool(mention.description.event_nouns & START_NOUNS)


def _is_near(mention: Mention, candidate: Candidate) -> bool:
    last = candidate.last
    if mention.line.is_message or mention.line.label is Label.WHEN:
        return True
    if not mention.description.is_sentence and mention.line is not last.line:
        return mention.line_index - last.line_index <= MAX_LINE_DISTANCE
    distance = mention.sentence_index - last.sentence_index
    is_in_same_paragraph = mention.line.paragraph_index == last.line.paragraph_index
    return distance <= (MAX_SENTENCE_DISTANCE if is_in_same_paragraph else 1)


def _is_during(time: TimeSpan, other: TimeSpan | None) -> bool:
    """Whether `time` starts inside the range `other`, on a 12-hour dial."""
    if other is None or other.end is None:
        return False
    start, end, instant = (
        item.hour * 60 + item.minute for item in (other.start, other.end, time.start)
    )
    is_other_half = (
        time.start.meridiem
        and other.end.meridiem not in (None, time.start.meridiem)
        and other.start.meridiem is not time.start.meridiem
    )
    return not is_other_half and (instant - start) % 720 < (end - start) % 720
