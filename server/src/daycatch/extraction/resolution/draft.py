"""A candidate with one resolved schedule."""

from dataclasses import dataclass
from datetime import timedelta

from daycatch.core.recurrence import UnsupportedRecurrenceError
from daycatch.core.schedule import Schedule, Span, move_schedule
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.resolution.date_context import ResolvedDate
from daycatch.extraction.resolution.upcoming import is_in_supported_years
from daycatch.extraction.result import Question, QuestionKind

HALF_DAY = timedelta(hours=12)
DATE_QUESTION_KINDS = {
    Assumption.DATE_ORDER_GUESSED: QuestionKind.DATE_ORDER,
    Assumption.WEEK_GUESSED: QuestionKind.WEEK,
    Assumption.WEEKDAY_MISMATCH: QuestionKind.WEEKDAY_MISMATCH,
    Assumption.DISTANT_YEAR: QuestionKind.YEAR,
}


@dataclass(frozen=True)
class Draft:
    """`start` is the resolved date from which `schedule` was built."""

    candidate: Candidate
    schedule: Schedule
    start: ResolvedDate
    assumptions: frozenset[Assumption]


def build_question(draft: Draft) -> Question | None:
    """Offer the other reading of the draft's date or, if that is certain, of its am or pm."""
    start, schedule = draft.start, draft.schedule
    if start.assumption and start.alternative:
        kind, shift = DATE_QUESTION_KINDS[start.assumption], start.alternative - start.value
    elif Assumption.MERIDIEM_GUESSED in draft.assumptions:
        kind = QuestionKind.MERIDIEM
        shift = HALF_DAY if schedule.local_start.hour < 12 else -HALF_DAY
    else:
        return None
    times = Span.from_times(schedule.local_start + shift, schedule.local_end + shift)
    span = Span(times.start, times.start + schedule.span.duration, schedule.span.all_day)
    if not is_in_supported_years(span):
        return None
    try:
        return Question(kind, move_schedule(schedule, span))
    except UnsupportedRecurrenceError:
        return None
