"""Shares the dates of a season or term with the series that it covers."""

from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.timing import Timing
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.lexicon.events import GENERIC_EVENT_NOUNS, PERIOD_NOUNS
from daycatch.extraction.result import MAX_EVENT_COUNT


def apply_periods(candidates: list[Candidate]) -> list[Candidate]:
    """Bound each series by "the season runs April 5 - May 28", which is then no event itself."""
    periods: list[Candidate] = []
    series: list[Candidate] = []
    used: set[Candidate] = set()
    for candidate in candidates:
        if candidate.timing.repeat:
            if series:
                _share_bounds(series[-1], candidate)
            series.append(candidate)
            used.update(item for item in reversed(periods[-2:]) if _apply_period(item, candidate))
        elif _is_period(candidate):
            periods.append(candidate)
            if [item for item in series[-MAX_EVENT_COUNT:] if _apply_period(candidate, item)]:
                used.add(candidate)
    for later, earlier in zip(series[::-1], series[-2::-1], strict=False):
        _share_bounds(later, earlier)
    return [candidate for candidate in candidates if candidate not in used]


def _is_period(candidate: Candidate) -> bool:
    timing = candidate.timing
    if candidate.is_cancelled or timing.time or candidate.cues & {Cue.DEADLINE, Cue.CLOSURE}:
        return False
    has_range = len(timing.dates) == 1 and timing.dates[0].last is not None
    return has_range or (not timing.dates and bool(timing.first_date or timing.last_date))


def _get_bounds(timing: Timing) -> Timing:
    span = timing.dates[0] if len(timing.dates) == 1 and timing.dates[0].first.day else None
    return Timing(
        first_date=span.first if span else timing.first_date,
        last_date=(span and span.last) or timing.last_date,
        period=timing.period,
        excluded_dates=timing.excluded_dates,
        reminder_minutes=timing.reminder_minutes,
    )


def _apply_period(period: Candidate, series: Candidate) -> bool:
    bounds, own_bounds = _get_bounds(period.timing), _get_bounds(series.timing)
    if (bounds.first_date and own_bounds.first_date) or (bounds.last_date and own_bounds.last_date):
        return False
    is_adjacent = abs(series.first.sentence_index - period.last.sentence_index) <= 2
    is_related = (
        period.topic & PERIOD_NOUNS
        or period.topic <= series.topic | GENERIC_EVENT_NOUNS
        or period.specific_nouns & series.specific_nouns
        or (is_adjacent and not (period.names_event and series.specific_nouns))
    )
    if is_related:
        series.timing = series.timing.fill_from(bounds)
        series.context += period.mentions
    return bool(is_related)


def _share_bounds(source: Candidate, target: Candidate) -> None:
    """In "Wednesdays at 6 and Saturdays at 10 until May", the end applies to both series."""
    is_in_same_sentence = source.first.sentence_index == target.first.sentence_index
    has_own_line = source.last is not source.first and source.first.index > target.first.index
    is_in_same_paragraph = source.first.line.paragraph_index == target.first.line.paragraph_index
    if target.timing.has_calendar_date and not is_in_same_sentence:
        return
    if is_in_same_sentence or (
        has_own_line and is_in_same_paragraph and not source.first.timing.has_calendar_date
    ):
        target.timing = target.timing.fill_from(_get_bounds(source.timing))
