"""Removes "no class Feb 15" from the series that it belongs to."""

from dataclasses import replace
from datetime import date

from daycatch.core.recurrence import MAX_COUNT
from daycatch.core.schedule import Schedule, Span
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import ACTIVITY_NOUNS
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.resolution.readings import DateRange, resolve_spans
from daycatch.extraction.resolution.resolver import Resolution
from daycatch.extraction.resolution.spans import DAY
from daycatch.extraction.result import MAX_EVENT_COUNT

EXCLUSION_HORIZON = 400 * DAY


def apply_exclusions(resolutions: list[Resolution]) -> list[Resolution]:
    """Return `resolutions` without the cancellations that became excluded dates."""
    cancellations = [item for item in resolutions if _can_exclude(item.candidate)][:MAX_EVENT_COUNT]
    used: set[Candidate] = set()
    output = []
    for resolution in resolutions:
        drafts = resolution.drafts
        if any(draft.schedule.recurrence for draft in drafts):
            ranges = resolve_spans(resolution.timing.excluded_dates, resolution.context)
            for cancellation in cancellations:
                if _is_about(cancellation, resolution):
                    ranges += cancellation.ranges
                    used.add(cancellation.candidate)
            drafts = [_exclude_ranges(draft, ranges, resolution) for draft in drafts]
        output.append(replace(resolution, drafts=drafts))
    return [resolution for resolution in output if resolution.candidate not in used]


def _can_exclude(candidate: Candidate) -> bool:
    return (candidate.is_cancelled or Cue.CLOSURE in candidate.cues) and not candidate.timing.repeat


def _is_about(cancellation: Resolution, series: Resolution) -> bool:
    candidate = cancellation.candidate
    if candidate is series.candidate:
        return False
    activities, series_activities = (
        item.event_nouns & ACTIVITY_NOUNS for item in (candidate, series.candidate)
    )
    if activities and series_activities and not activities & series_activities:
        return False
    is_in_same_paragraph = candidate.first.shares_paragraph_with(series.candidate.last)
    is_next_to_series = (
        is_in_same_paragraph
        and abs(candidate.first.line_index - series.candidate.last.line_index) <= 1
        and not candidate.first.line.is_row
    )
    if not (candidate.is_cancelled or is_next_to_series or "class" in candidate.event_nouns):
        return False
    return any(_list_dates_in(draft.schedule, cancellation.ranges) for draft in series.drafts)


def _list_dates_in(schedule: Schedule, ranges: list[DateRange]) -> list[date]:
    if not ranges:
        return []
    first_date = schedule.local_start.date()
    last_date = min(max(item.last for item in ranges), first_date + EXCLUSION_HORIZON)
    occurrences = schedule.list_occurrences(Span.from_dates(first_date - DAY, last_date + 2 * DAY))
    dates = map(schedule.get_occurrence_date, occurrences)
    return [day for day in dates if any(item.first.value <= day <= item.last for item in ranges)]


def _exclude_ranges(draft: Draft, ranges: list[DateRange], resolution: Resolution) -> Draft:
    """An excluded date does not use up one of "8 sessions", so the series runs longer."""
    dates = _list_dates_in(draft.schedule, ranges)
    schedule, recurrence = draft.schedule.exclude_dates(dates), draft.schedule.recurrence
    if not dates or recurrence is None:
        return draft
    if recurrence.count:
        count = min(recurrence.count + len(dates), MAX_COUNT)
        schedule = replace(schedule, recurrence=replace(recurrence, count=count))
    is_end_uncertain = not resolution.timing.last_date and (
        recurrence.count or resolution.timing.period
    )
    added_assumptions = {Assumption.RECURRENCE_GUESSED} if is_end_uncertain else set()
    return replace(draft, schedule=schedule, assumptions=draft.assumptions | added_assumptions)
