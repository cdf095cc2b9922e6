"""A mention that adds fields to the event before it, as the time line of a flyer does."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing, to_weekly_timing
from daycatch.extraction.assembly.linking.proximity import (
    has_same_subject,
    is_in_same_line,
    is_in_same_paragraph,
    is_in_same_sentence,
    is_near,
    list_new_subject_words,
    list_new_words,
)
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, PERIOD_NOUNS, START_NOUNS


def apply_continuation(mention: Mention, candidate: Candidate) -> bool:
    new, old = mention.timing, candidate.timing
    if not list_new_words(mention, candidate) and Cue.DEADLINE not in candidate.cues:
        new, old = _align_timings(new, old, is_prose=mention.is_prose)
    if not _are_compatible(new, old) or not _is_continuation(mention, candidate):
        return False
    is_other_sentence = mention.is_prose and not is_in_same_sentence(mention, candidate)
    if (
        is_other_sentence
        and new.has_time
        and not old.has_time
        and list_new_words(mention, candidate)
    ):
        candidate.assumptions.add(Assumption.TIME_FROM_OTHER_SENTENCE)
    candidate.timing = old.fill_from(new)
    return True


def _align_timings(new: Timing, old: Timing, *, is_prose: bool) -> tuple[Timing, Timing]:
    """Rewrite the fields of either timing that the other makes more precise."""
    if old.time and old.time.is_bare and new.time and not new.time.is_bare:
        old = old._replace(time=None)
    # "Dates: April 6 - May 25" and "Day: Tuesday"
    if new.last_date or (not is_prose and (new.has_calendar_range or old.has_calendar_range)):
        return to_weekly_timing(new), to_weekly_timing(old) if old.time else old
    # "Saturday" above "May 8"
    if old.has_only_weekdays and not (old.time or is_prose) and new.dates and new.has_calendar_date:
        weekdays = (None, old.dates[0].first.weekday)
        return new, old._replace(dates=()) if new.dates[0].first.weekday in weekdays else old
    return new, old


def _are_compatible(new: Timing, old: Timing) -> bool:
    if (new.time and old.time) or (new.has_date and old.has_date):
        return False
    if old.last_date and (new.last_date or (new.has_date and not old.repeat)):
        return False
    if not (new.has_day and old.has_day):
        return True
    # One timing has the weekdays of a series, so the other must have its bounds or its dates.
    dated = new if new.has_date else old
    return bool(dated.first_date) or dated.has_calendar_range or len(dated.dates) > 1


def _is_continuation(mention: Mention, candidate: Candidate) -> bool:
    timing = mention.timing
    if not (timing.has_day or timing.time or timing.last_date):
        return _adds_detail(mention, candidate)
    if not is_near(mention, candidate):
        return False
    if timing.has_day:
        return _adds_day(mention, candidate)
    return (
        _adds_last_date(mention, candidate) if timing.last_date else _adds_time(mention, candidate)
    )


def _adds_day(mention: Mention, candidate: Candidate) -> bool:
    description, old = mention.description, candidate.timing
    if candidate.is_cancelled:
        return not (description.names_event or description.is_sentence or mention.cues)
    if mention.line.is_message or is_in_same_sentence(mention, candidate) or old.reminder_minutes:
        return has_same_subject(mention, candidate)
    if old.duration and not old.has_time and not old.has_day:
        return not (candidate.first.is_prose or description.names_event)
    if old.former_dates and not old.has_day:
        return has_same_subject(mention, candidate)
    if not (old.has_definite_time or old.has_day) or candidate.first.is_past_tense:
        return False
    if old.repeat and mention.timing.excluded_dates:
        return True
    if mention.is_prose or candidate.last.is_prose:
        is_tied = not description.names_event or description.event_nouns & (
            candidate.event_nouns | GENERIC_EVENT_NOUNS if old.has_day else candidate.event_nouns
        )
        is_in_block = is_in_same_paragraph(mention, candidate) or not mention.is_prose
        return bool(is_tied) and is_in_block and has_same_subject(mention, candidate)
    is_next_row = (
        description.names_event
        and candidate.names_event
        and not is_in_same_line(mention, candidate)
    )
    return has_same_subject(mention, candidate) and not (
        is_next_row and old.time and not old.repeat
    )


def _adds_time(mention: Mention, candidate: Candidate) -> bool:
    timing, description = mention.timing, mention.description
    if mention.line.is_message and Cue.PROPOSAL in mention.cues:
        return True
    if is_in_same_sentence(mention, candidate) or mention.line.is_message:
        return has_same_subject(mention, candidate) or _gives_start_time(mention)
    if mention.is_past_tense or candidate.cues & {Cue.DEADLINE, Cue.CLOSURE}:
        return not description.topic and not description.is_sentence
    new_word_count = len(list_new_words(mention, candidate))
    if not timing.has_definite_time or (timing.repeat and not candidate.timing.has_calendar_range):
        is_agenda_row = (
            not candidate.names_event
            and mention.anchors[0].token_index == 0
            and not mention.tokens[0].word.isdigit()
        )
        return new_word_count == 0 or is_agenda_row
    if not mention.is_prose:
        return has_same_subject(mention, candidate) or _gives_start_time(mention)
    if description.event_nouns & candidate.event_nouns:
        return True
    if not is_in_same_paragraph(mention, candidate):
        return new_word_count == 0
    is_next_sentence = mention.sentence_index == candidate.last.sentence_index + 1
    has_short_subject = len(list_new_subject_words(mention, candidate)) <= 1
    return _gives_start_time(mention) or (
        has_short_subject and (is_next_sentence or has_same_subject(mention, candidate))
    )


def _gives_start_time(mention: Mention) -> bool:
    """Accept "the movie starts at 7" and "kickoff 10am", whatever the event is called."""
    if mention.cues & {Cue.START, Cue.DEPARTURE} or mention.timing.secondary_time:
        return True
    return bool(mention.description.event_nouns) and mention.description.event_nouns <= START_NOUNS


def _adds_last_date(mention: Mention, candidate: Candidate) -> bool:
    """On separate lines, "Term starts" and "Term ends" are two events."""
    if candidate.timing.repeat:
        return has_same_subject(mention, candidate)
    if is_in_same_line(mention, candidate):
        return not list_new_words(mention, candidate) - PERIOD_NOUNS
    return not mention.description.topic


def _adds_detail(mention: Mention, candidate: Candidate) -> bool:
    """Whether a reminder, exception, length, arrival time or end time belongs to `candidate`."""
    timing, description = mention.timing, mention.description
    new_words = list_new_words(mention, candidate)
    if timing.reminder_minutes or timing.excluded_dates or mention.line.label:
        return True
    if timing.duration and mention.is_prose and not is_in_same_sentence(mention, candidate):
        states_length = (
            Cue.LENGTH in mention.cues
            or not description.topic
            or (Cue.FUTURE in mention.cues and not new_words)
        )
        return (
            states_length
            and not mention.is_past_tense
            and len(list_new_subject_words(mention, candidate)) <= is_near(mention, candidate)
        )
    if timing.duration and Cue.LENGTH in mention.cues:
        return has_same_subject(mention, candidate)
    if not is_near(mention, candidate):
        return False
    if timing.secondary_time or timing.end_time:
        other_nouns = description.event_nouns - candidate.event_nouns - GENERIC_EVENT_NOUNS
        is_in_block = (
            is_in_same_paragraph(mention, candidate) or not new_words or not mention.is_prose
        )
        has_start = bool(timing.secondary_time) or candidate.timing.has_time
        return (
            other_nouns <= START_NOUNS
            and is_in_block
            and has_start
            and (
                bool(timing.secondary_time) or len(list_new_subject_words(mention, candidate)) <= 1
            )
        )
    if timing.week:
        return not new_words and not description.is_sentence and is_in_same_line(mention, candidate)
    return not new_words - PERIOD_NOUNS
