"""Reports moves and cancellations, which may concern events that are already on a calendar."""

from dataclasses import replace
from datetime import date, timedelta

from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.extraction.assembly.clauses.timing import to_week_span
from daycatch.extraction.lexicon.cues import Cue
from daycatch.extraction.nodes import PartialDate
from daycatch.extraction.resolution.readings import DateRange, resolve_spans
from daycatch.extraction.resolution.resolver import Resolution
from daycatch.extraction.resolution.times import count_minutes
from daycatch.extraction.result import ChangeKind, ExtractedChange


def list_changes(
    resolution: Resolution, event_index: int | None, today: date
) -> list[ExtractedChange]:
    """`event_index` is the index of the candidate's event, or None if it has none."""
    candidate, timing = resolution.candidate, resolution.timing
    if candidate.is_cancelled:
        is_announced = any(mention.is_cancellation for mention in candidate.mentions)
        is_change = is_announced and "bye" not in candidate.topic
        return _list_cancellations(resolution, today) if is_change else []
    if event_index is None:
        return []
    if candidate.is_ongoing_move:
        return [_build_ongoing_move(resolution, event_index)]
    is_move = Cue.MOVE in candidate.cues or timing.former_dates or timing.former_time
    return [_build_move(resolution, event_index)] if is_move else []


def _list_cancellations(resolution: Resolution, today: date) -> list[ExtractedChange]:
    candidate = resolution.candidate
    title, source_range = candidate.title[:MAX_TITLE_LENGTH], candidate.source_range
    ranges = resolution.ranges or _resolve_week(resolution)
    if not ranges:
        return [ExtractedChange(ChangeKind.CANCEL, title, source_range)]
    return [
        ExtractedChange(
            ChangeKind.CANCEL, title, source_range, max(item.first.value, today), item.last
        )
        for item in ranges
        if item.last >= today
    ]


def _build_move(resolution: Resolution, event_index: int) -> ExtractedChange:
    candidate, times = resolution.candidate, resolution.hours.times
    context = resolution.context._replace(is_today_over=False)
    former = resolve_spans(resolution.timing.former_dates, context) or _resolve_week(resolution)
    # "Moved from 5 to 6:30 on Thursday" stays on Thursday.
    former = former or (resolution.ranges if candidate.timing.former_time else [])
    has_new_date = candidate.timing.has_day and bool(resolution.drafts)
    new_times = times if candidate.timing.has_time else None
    duration = resolution.hours.duration
    if new_times and new_times.end:
        duration = timedelta(minutes=count_minutes(new_times.start, new_times.end))
    start = resolution.drafts[0].schedule.local_start
    return ExtractedChange(
        ChangeKind.MOVE,
        candidate.title[:MAX_TITLE_LENGTH],
        candidate.source_range,
        first_date=former[0].first.value if former else None,
        last_date=former[-1].last if former else None,
        new_date=start.date() if has_new_date else None,
        new_time=start.time() if new_times else None,
        new_duration=duration,
        event_index=event_index,
    )


def _build_ongoing_move(resolution: Resolution, event_index: int) -> ExtractedChange:
    """The stated date is the one from which the move applies, not a new date."""
    move = _build_move(resolution, event_index)
    first_date = move.new_date or move.first_date
    return replace(move, first_date=first_date, last_date=None, new_date=None, is_ongoing=True)


def _resolve_week(resolution: Resolution) -> list[DateRange]:
    """Resolve the "this week" of "no piano this week"."""
    week = resolution.timing.week
    spans = (to_week_span(PartialDate(weekday=0, week_offset=week.offset)),) if week else ()
    return resolve_spans(spans, resolution.context)
