"""A mention that replaces a day or time: a correction, a move or a counterproposal."""

from dataclasses import replace

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.mentions import Mention
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assembly.linking.proximity import (
    has_same_subject,
    is_in_same_line,
    is_in_same_sentence,
    is_near,
    list_new_subject_words,
    list_new_words,
)
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.grammar import ADDITION_WORDS, DENIALS
from daycatch.extraction.nodes import DateSpan
from daycatch.extraction.tokens import has_word


def apply_move(mention: Mention, candidate: Candidate) -> bool:
    """Read "Friday's game is off. It has moved to Sunday." as one move."""
    new, old = mention.timing, candidate.timing
    if Cue.MOVE not in mention.cues or old.repeat or not _refers_to_candidate(mention, candidate):
        return False
    if (
        new.former_dates
        and old.dates
        and not candidate.is_cancelled
        and not mention.line.is_message
    ):
        return False
    former = Timing(former_dates=old.dates, former_time=old.time)
    candidate.timing = new.fill_from(former).fill_from(old._replace(dates=(), time=None))
    candidate.is_cancelled = False
    return True


def apply_correction(mention: Mention, candidate: Candidate) -> bool:
    new, old = mention.timing, candidate.timing
    overlaps = (new.has_day and old.has_day) or (new.time and old.time)
    if not overlaps or Cue.DEADLINE in mention.cues - candidate.cues:
        return False
    is_correction = _is_correction(mention) and _refers_to_candidate(mention, candidate)
    if not (
        is_correction
        or _is_counterproposal(mention, candidate)
        or _follows_false_start(mention, candidate)
    ):
        return False
    kept = old._replace(first_date=None) if new.dates else old
    if candidate.is_cancelled:
        kept = kept._replace(former_dates=old.dates)
    candidate.timing = _keep_details(new, old).fill_from(kept)
    candidate.is_cancelled = False
    if candidate.timing != old.fill_from(candidate.timing):
        candidate.assumptions.add(Assumption.REVISED)
    return True


def _refers_to_candidate(mention: Mention, candidate: Candidate) -> bool:
    """Words after the new time give a reason: "oops 3 not 2, Finn has basketball"."""
    is_other_row = mention.line.is_row and not is_in_same_line(mention, candidate)
    if is_other_row or not is_near(mention, candidate):
        return False
    has_no_subject = not mention.timing.has_day and not list_new_subject_words(mention, candidate)
    return has_no_subject or has_same_subject(mention, candidate)


def _is_correction(mention: Mention) -> bool:
    """Accept "sorry, Thursday", "no, 5:30", "5 not 4" and "*2:30"."""
    first_word, last_word = mention.tokens[0].word, mention.tokens[-1].word
    if Cue.CORRECTION in mention.cues or mention.timing.former_time:
        return True
    if first_word in DENIALS:
        return Cue.CLOSURE not in mention.cues
    return (first_word == "*") != (last_word == "*") and not mention.description.topic


def _follows_false_start(mention: Mention, candidate: Candidate) -> bool:
    """Whether the first weekday of "Monday Club thurs 4pm" is a name or a slip of the tongue."""
    old = candidate.timing
    if old.has_time or not old.has_only_weekdays or not is_in_same_sentence(mention, candidate):
        return False
    return 0 in mention.anchor_indexes and not mention.description.topic


def _is_counterproposal(mention: Mention, candidate: Candidate) -> bool:
    """In a conversation, the last day and time that anyone suggests for an event count."""
    if not _is_reply(mention, candidate) or mention.is_past_tense or candidate.first.is_past_tense:
        return False
    description, new_words = mention.description, list_new_words(mention, candidate)
    are_both_named = bool(description.event_nouns and candidate.event_nouns)
    if mention.is_question or Cue.PROPOSAL in mention.cues:
        return has_same_subject(mention, candidate) or not (
            are_both_named or candidate.is_cancelled
        )
    if candidate.is_cancelled:
        return False
    if candidate.last.is_question and not are_both_named:
        return len(new_words) <= 1
    # "I'll drop the cakes off at 2:45" does not move the bake sale.
    if description.is_sentence and not (mention.timing.has_day or are_both_named):
        return not description.topic
    return not new_words


def _is_reply(mention: Mention, candidate: Candidate) -> bool:
    if is_in_same_sentence(mention, candidate) or has_word(mention.tokens[:2], ADDITION_WORDS):
        return False
    # "Feb 12! Friday"
    if is_in_same_line(mention, candidate) and len(mention.tokens) == 1:
        return False
    is_asked = candidate.first.is_question or candidate.last.is_question
    return mention.line.is_message or (is_asked and not is_in_same_line(mention, candidate))


def _keep_details(new: Timing, old: Timing) -> Timing:
    """Keep the details of `old` that `new` omits: "Saturday at 1 it is"."""
    if new.time and old.time and new.time.end is None and new.time.start.meridiem is None:
        start, old_start = new.time.start, old.time.start
        if (start.hour, start.minute) == (old_start.hour, old_start.minute):
            new = new._replace(time=None)
    if len(new.dates) != 1 or len(old.dates) != 1:
        return new
    date, old_date = new.dates[0].first, old.dates[0].first
    is_same_weekday = (
        date.is_weekday_only and date.week_offset is None and date.weekday == old_date.weekday
    )
    is_same_day_number = date.month is None and date.day is not None and date.day == old_date.day
    if is_same_weekday or is_same_day_number:
        return new._replace(dates=())
    # "May 15th, sorry, the 16th"
    if date.day and not date.month and not old_date.is_numeric:
        return new._replace(dates=(DateSpan(replace(date, month=old_date.month)),))
    return new
