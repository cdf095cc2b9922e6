"""Shares the dates of a season or term with the series that it covers."""

from itertools import groupby, pairwise, product

from daycatch.core.recurrence import Frequency
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.timing import Timing, to_weekly_timing
from daycatch.extraction.lexicon.events import (
    GENERIC_EVENT_NOUNS,
    PERIOD_NOUNS,
    SERIES_NOUNS,
    VACATION_NOUNS,
)
from daycatch.extraction.lexicon.titles import SCHEDULE_NOUNS
from daycatch.extraction.nodes import Repeat

MAX_SERIES_DISTANCE = 12
MAX_CLOSING_SENTENCE_COUNT = 3
MAX_ADJACENT_SENTENCE_DISTANCE = 2


def apply_periods(candidates: list[Candidate]) -> list[Candidate]:
    """Bound each series by "the season runs April 5 - May 28", which is then no event itself."""
    for candidate in candidates:
        # "Tue & Thu starting March 9"
        if candidate.timing.first_date:
            candidate.timing = to_weekly_timing(candidate.timing)
    periods = set()
    for index, period in enumerate(candidates):
        if _is_period(period):
            for series in _list_covered_series(candidates, index):
                series.timing = to_weekly_timing(series.timing).fill_from(
                    _get_bounds(period.timing)
                )
                series.context += period.mentions
                periods.add(period)
    _share_bounds([candidate for candidate in candidates if candidate.timing.repeat])
    return [candidate for candidate in candidates if candidate not in periods]


def _is_period(candidate: Candidate) -> bool:
    timing = candidate.timing
    if candidate.is_cancelled or timing.time or candidate.is_deadline_or_closure:
        return False
    if timing.repeat and timing.repeat.weekdays:
        return False
    return timing.has_bounds or timing.repeat is not None


def _list_covered_series(candidates: list[Candidate], index: int) -> list[Candidate]:
    """Return the series around the period at `index`, up to the next period that names a term."""
    period = candidates[index]
    neighbors = candidates[max(index - MAX_SERIES_DISTANCE, 0) : index]
    for candidate in candidates[index + 1 : index + 1 + MAX_SERIES_DISTANCE]:
        if candidate.timing.has_calendar_range and _is_period(candidate) and _names_term(candidate):
            break
        neighbors.append(candidate)
    return [
        item for item in neighbors if _lacks_bounds(item, period) and _covers_series(period, item)
    ]


def _get_bounds(timing: Timing) -> Timing:
    span = timing.dates[0] if len(timing.dates) == 1 and timing.dates[0].first.day else None
    return Timing(
        first_date=span.first if span else timing.first_date,
        last_date=span.last if span and span.last else timing.last_date,
        months=timing.months,
        period=timing.period,
        excluded_dates=timing.excluded_dates,
        reminder_minutes=timing.reminder_minutes,
    )


def _lacks_bounds(series: Candidate, period: Candidate) -> bool:
    bounds, own_bounds = _get_bounds(period.timing), _get_bounds(series.timing)
    has_first_date = bounds.first_date and own_bounds.first_date
    return not (has_first_date or (bounds.last_date and own_bounds.last_date))


def _names_term(period: Candidate) -> bool:
    words = {token.word for mention in period.mentions for token in mention.tokens}
    has_term_noun = bool(period.topic & PERIOD_NOUNS or words & SERIES_NOUNS)
    return has_term_noun and period.event_nouns.isdisjoint(VACATION_NOUNS)


def _covers_series(period: Candidate, series: Candidate) -> bool:
    timing = series.timing
    if not timing.repeat:
        is_weekday_row = timing.has_only_weekdays and timing.has_time and not series.first.is_prose
        return is_weekday_row and _introduces_timetable(period)
    is_only_frequency = period.timing.repeat and not period.timing.has_calendar_date
    if is_only_frequency or not (timing.has_day or timing.has_time):
        return False
    if _names_term(period) or period.specific_nouns & series.specific_nouns:
        return True
    distance = abs(series.first.sentence_index - period.last.sentence_index)
    is_only_name = distance <= MAX_ADJACENT_SENTENCE_DISTANCE and not series.names_event
    return is_only_name or period.topic <= series.topic | GENERIC_EVENT_NOUNS


def _introduces_timetable(period: Candidate) -> bool:
    """Under "Classes run March 9 - May 13", the row "Ballet, Tuesday 4:00" is a series."""
    is_weekly = period.timing.repeat == Repeat(Frequency.WEEKLY) and not period.first.is_prose
    return _names_term(period) or (
        is_weekly and period.topic <= SCHEDULE_NOUNS | period.event_nouns
    )


def _share_bounds(all_series: list[Candidate]) -> None:
    # In "Wednesdays at 6 and Saturdays at 10 until May", the end applies to both series.
    for source, target in [*pairwise(all_series), *pairwise(reversed(all_series))]:
        is_one_event = not (source.names_event and target.names_event)
        if is_one_event and source.first.sentence_index == target.first.sentence_index:
            target.fill_timing(_get_bounds(source.timing))
    # So does a closing "The season ends May 8" to every series of its paragraph.
    for _, group in groupby(all_series, lambda series: series.first.line.paragraph_index):
        *others, last = group
        timings = [item.timing for item in last.mentions[1:] if item.timing.has_calendar_date]
        for target, timing in product(others, timings[:MAX_CLOSING_SENTENCE_COUNT]):
            if not (timing.repeat or target.timing.has_calendar_range):
                target.fill_timing(_get_bounds(timing))
