"""A mention that adds fields to the event before it, as the time line of a flyer does."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing, to_end_timing, to_weekly_timing
from daycatch.extraction.assembly.linking.proximity import (
    has_same_subject,
    has_short_subject,
    is_agenda_row,
    is_in_same_line,
    is_in_same_paragraph,
    is_in_same_sentence,
    is_near,
    list_new_subject_words,
    list_new_words,
)
from daycatch.extraction.assembly.linking.supplements import is_supplement
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, PERIOD_NOUNS, START_NOUNS


def apply_continuation(mention: Mention, candidate: Candidate) -> bool:
    new, old = _align_timings(mention, candidate)
    if not _are_compatible(new, old) or not _is_continuation(mention, candidate):
        return False
    if _is_time_doubtful(mention, candidate):
        candidate.assumptions.add(Assumption.TIME_FROM_OTHER_SENTENCE)
    candidate.timing = old.fill_from(new)
    return True


def _is_time_doubtful(mention: Mention, candidate: Candidate) -> bool:
    """Whether another sentence, which may be about something else, sets the start or the end."""
    new, old = mention.timing, candidate.timing
    if is_in_same_sentence(mention, candidate) or not new.has_time:
        return False
    if old.has_time:
        return bool(new.end_time and list_new_subject_words(mention, candidate))
    has_start = new.secondary_time or (new.time and Cue.PICKUP not in mention.cues)
    is_detached = mention.is_prose or not (new.time and is_in_same_paragraph(mention, candidate))
    return not has_start or (
        is_detached and bool(list_new_subject_words(mention, candidate) - START_NOUNS)
    )


def _align_timings(mention: Mention, candidate: Candidate) -> tuple[Timing, Timing]:
    """Return both timings, each with the fields rewritten that the other makes more precise."""
    new, old = mention.timing, candidate.timing
    if candidate.is_deadline or list_new_words(mention, candidate):
        return new, old
    if old.has_bare_time and new.time and not new.time.is_bare:
        old = old._replace(time=None)
    # "Starts: Friday 6:30pm" and "Ends: Saturday 9am"
    if all([new.last_date, new.time, old.time]) and not (new.has_day or old.repeat):
        return to_end_timing(new), old
    # "Dates: April 6 - May 25" and "Day: Tuesday"
    has_period = new.has_calendar_range or old.has_calendar_range
    if new.last_date or (has_period and not mention.is_prose):
        return to_weekly_timing(new), to_weekly_timing(old) if old.time else old
    if not mention.is_prose and _is_weekday_above_date(old, new):
        old = old._replace(dates=())
    return new, old


def _is_weekday_above_date(above: Timing, below: Timing) -> bool:
    """Accept the lines "Saturday" and "May 8"."""
    if above.time or not above.has_only_weekdays or not below.has_calendar_date:
        return False
    return any(span.first.weekday in (None, above.dates[0].first.weekday) for span in below.dates)


def _are_compatible(new: Timing, old: Timing) -> bool:
    if any([new.time and old.time, new.has_date and old.has_date, new.last_date and old.last_date]):
        return False
    if old.last_date and new.has_date and not old.repeat:
        return False
    if not (new.has_day and old.has_day):
        return True
    # One timing has the weekdays of a series, so the other must have its bounds or its dates.
    dated = new if new.has_date else old
    return bool(dated.first_date) or dated.has_calendar_range or len(dated.dates) > 1


def _is_continuation(mention: Mention, candidate: Candidate) -> bool:
    timing = mention.timing
    if not (timing.has_day or timing.time or timing.last_date):
        return is_supplement(mention, candidate)
    if not is_near(mention, candidate):
        return False
    if timing.has_day:
        return _adds_day(mention, candidate)
    if timing.last_date:
        return _adds_last_date(mention, candidate)
    return _adds_time(mention, candidate)


def _adds_day(mention: Mention, candidate: Candidate) -> bool:
    description, old = mention.description, candidate.timing
    if old.has_day and mention.cues & {Cue.CLOSURE, Cue.DEADLINE}:
        return False
    # "CANCELLED" above "Friday, March 5"
    if candidate.is_cancelled:
        return not (description.names_event or description.is_sentence or mention.cues)
    if not has_same_subject(mention, candidate):
        # The other name in "runs March 11 to May 20, except spring break" is the exception's.
        return bool(old.repeat and mention.timing.excluded_dates)
    if mention.line.is_message or is_in_same_sentence(mention, candidate) or old.reminder_minutes:
        return True
    # "Previous: March 9" above "New: March 11"
    if old.former_dates and not old.has_day:
        return True
    # "Long consult (30 mins)" above "Thursday 3:45"
    if not (old.has_definite_time or old.has_day):
        return bool(old.duration) and not (candidate.first.is_prose or description.names_event)
    if mention.is_prose or candidate.last.is_prose:
        return _adds_day_in_prose(mention, candidate)
    is_next_row = description.names_event and not is_in_same_line(mention, candidate)
    return not (is_next_row and candidate.names_event) or old.repeat is not None


def _adds_day_in_prose(mention: Mention, candidate: Candidate) -> bool:
    """Accept "Practice is on Wednesdays. It starts March 17"."""
    description, old = mention.description, candidate.timing
    is_other_paragraph = mention.is_prose and not is_in_same_paragraph(mention, candidate)
    if candidate.first.is_past_tense or is_other_paragraph:
        return False
    own_nouns = (
        candidate.event_nouns | GENERIC_EVENT_NOUNS if old.has_day else candidate.event_nouns
    )
    return not description.names_event or not description.event_nouns.isdisjoint(own_nouns)


def _adds_last_date(mention: Mention, candidate: Candidate) -> bool:
    """On separate lines, "Term starts" and "Term ends" are two events."""
    if candidate.timing.repeat:
        return has_same_subject(mention, candidate)
    if is_in_same_line(mention, candidate):
        return list_new_words(mention, candidate) <= PERIOD_NOUNS
    return not mention.description.topic


def _adds_time(mention: Mention, candidate: Candidate) -> bool:
    timing, description = mention.timing, mention.description
    is_related = has_same_subject(mention, candidate) or _gives_start_time(mention)
    if mention.line.is_message:
        return is_related or Cue.PROPOSAL in mention.cues
    if is_in_same_sentence(mention, candidate):
        return is_related
    if mention.is_past_tense or candidate.is_deadline_or_closure:
        return not description.topic and not description.is_sentence
    if timing.has_bare_time or (timing.repeat and not candidate.timing.has_calendar_range):
        is_under_date = is_agenda_row(mention) and not candidate.names_event
        return is_under_date or not list_new_words(mention, candidate)
    return _adds_time_in_prose(mention, candidate) if mention.is_prose else is_related


def _adds_time_in_prose(mention: Mention, candidate: Candidate) -> bool:
    if mention.description.event_nouns & candidate.event_nouns:
        return True
    if not is_in_same_paragraph(mention, candidate):
        return not list_new_words(mention, candidate)
    is_next_sentence = mention.sentence_index == candidate.last.sentence_index + 1
    is_related = is_next_sentence or has_same_subject(mention, candidate)
    return _gives_start_time(mention) or (is_related and has_short_subject(mention, candidate))


def _gives_start_time(mention: Mention) -> bool:
    """Accept "the movie starts at 7" and "kickoff 10am", whatever the event is called."""
    if mention.cues & {Cue.START, Cue.DEPARTURE} or mention.timing.secondary_time:
        return True
    return bool(mention.description.event_nouns) and mention.description.event_nouns <= START_NOUNS
