"""Recognizes a draft that dates the text itself or reports what has already happened."""

from datetime import datetime

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.lexicon.labels import MASTHEAD_WORDS
from daycatch.extraction.lexicon.titles import SCHEDULE_NOUNS
from daycatch.extraction.nodes import Meridiem
from daycatch.extraction.resolution.date_context import DateContext
from daycatch.extraction.resolution.draft import Draft


def is_record(draft: Draft, context: DateContext, now: datetime) -> bool:
    candidate, schedule = draft.candidate, draft.schedule
    if schedule.recurrence:
        return False
    if candidate.timing.week_of:
        return _is_week_heading(candidate)
    if schedule.local_start.date() != now.date():
        return False
    if context.is_past_tense:
        return True
    if not schedule.span.all_day:
        # The time on a receipt or in a status bar.
        return schedule.span.start <= now and not candidate.event_nouns
    is_morning = any(date.meridiem is Meridiem.AM for date in candidate.timing.list_dates())
    return (is_morning and now.hour >= 12) or (context.has_other_dates and _is_dateline(candidate))


def _is_week_heading(candidate: Candidate) -> bool:
    """Tell "Rehearsal schedule, week of March 8" from "Book fair, week of March 8"."""
    is_publication = not candidate.topic.isdisjoint(SCHEDULE_NOUNS | MASTHEAD_WORDS)
    return is_publication or not candidate.event_nouns - {"week"}


def _is_dateline(candidate: Candidate) -> bool:
    """Whether today's date is written in full, as in "Order 8841 - November 26, 2027"."""
    timing, mention = candidate.timing, candidate.first
    has_year = len(timing.dates) == 1 and timing.dates[0].first.year and not timing.dates[0].last
    is_entry = mention.line.is_row or (
        mention.anchors[0].token_index == 0 and candidate.names_event
    )
    return bool(has_year) and not is_entry and not candidate.is_deadline_or_closure
