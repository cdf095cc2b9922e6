"""Matches the moves and cancellations of a capture to managed events. It does no I/O."""

from dataclasses import dataclass, replace
from datetime import date, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.conflicts.titles import are_titles_similar, have_same_opponent
from daycatch.core.models import compute_hash
from daycatch.core.recurrence import Frequency, Recurrence
from daycatch.core.schedule import Schedule, Span, compute_series_shift
from daycatch.events.models import ManagedEvent
from daycatch.extraction.document import ExtractionContext, TextRange
from daycatch.extraction.result import ChangeKind, ExtractedChange, ExtractedEvent, ExtractionResult

SEARCH_DURATION = timedelta(days=366)
DEFAULT_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class Target:
    """A managed event, or one occurrence of it."""

    event: ManagedEvent
    span: Span
    occurrence_date: date | None = None


@dataclass(frozen=True)
class ChangeMatch:
    """`new_schedule` is `None` for a cancellation. `event_index` is the draft that it replaces."""

    target: Target
    new_schedule: Schedule | None
    source_range: TextRange
    event_index: int | None = None


def hash_uid(uid: str | None) -> str | None:
    return compute_hash(uid) if uid else None


def match_changes(
    result: ExtractionResult, events: list[ManagedEvent], context: ExtractionContext
) -> list[ChangeMatch]:
    matches = []
    for change in result.changes:
        if change.uid:
            targets = _find_uid_targets(events, change.uid, change.first_date)
            matches += [ChangeMatch(target, None, change.source_range) for target in targets]
        elif change.event_index is not None and result.events[change.event_index].schedule.rrule:
            new_schedule = result.events[change.event_index].schedule
            matches += _match_series_move(change, new_schedule, events, context)
        elif change.is_ongoing and (ongoing := _match_ongoing_move(change, events, context)):
            matches += ongoing
        else:
            matches += _match_stated_change(change, events, context)
    for index, event in enumerate(result.events):
        matches += _match_updated_event(event, index, result, events)
    return matches


def _match_stated_change(
    change: ExtractedChange, events: list[ManagedEvent], context: ExtractionContext
) -> list[ChangeMatch]:
    targets = [
        target
        for event in events
        if are_titles_similar(change.title, event.title)
        for target in _find_dated_targets(change, event, context)
    ]
    if change.first_date is None:
        targets = _select_nearest_targets(change, targets, context)
    targets = targets or _find_targets_by_opponent(change, events, context)
    if change.kind is ChangeKind.CANCEL:
        return [ChangeMatch(target, None, change.source_range) for target in targets]

    matches = []
    for target in targets:
        new_span = _move_span(change, target.span, context.time_zone)
        if new_span != target.span:
            new_schedule = Schedule(new_span, target.event.time_zone)
            matches.append(
                ChangeMatch(target, new_schedule, change.source_range, change.event_index)
            )
    return matches


def _match_series_move(
    change: ExtractedChange,
    new_schedule: Schedule,
    events: list[ManagedEvent],
    context: ExtractionContext,
) -> list[ChangeMatch]:
    """Match "swim moves to Wednesdays" to the first occurrence that it replaces in each series."""
    new_date = new_schedule.local_start.date()
    matches = []
    for event in events:
        if not are_titles_similar(change.title, event.title):
            continue
        shift = max(compute_series_shift(event.schedule, new_date), timedelta(0))
        search = replace(change, first_date=new_date - shift, last_date=new_date + SEARCH_DURATION)
        target = _find_next_target(search, event, context)
        if target is None:
            continue
        new_span = _move_span(replace(change, new_date=new_date), target.span, context.time_zone)
        schedule = _continue_series(event.schedule, replace(new_schedule, span=new_span))
        if schedule and new_span != target.span:
            matches.append(ChangeMatch(target, schedule, change.source_range, change.event_index))
    return matches


def _match_ongoing_move(
    change: ExtractedChange, events: list[ManagedEvent], context: ExtractionContext
) -> list[ChangeMatch]:
    """Match "starting Feb 8, swim is at 6" to each series, which keeps its days and its end."""
    last_date = (change.first_date or context.captured_at.date()) + SEARCH_DURATION
    matches: list[ChangeMatch] = []
    for event in events:
        rule = event.schedule.recurrence
        if rule is None or not are_titles_similar(change.title, event.title):
            continue
        target = _find_next_target(replace(change, last_date=last_date), event, context)
        if target is None:
            continue
        new_span = _move_span(change, target.span, context.time_zone)
        endless = Schedule(new_span, event.time_zone, replace(rule, until=None, count=None))
        schedule = _continue_series(event.schedule, endless)
        if schedule and new_span != target.span:
            # Matches with the same `event_index` exclude each other, but all these may apply.
            event_index = None if matches else change.event_index
            matches.append(ChangeMatch(target, schedule, change.source_range, event_index))
    return matches


def _find_next_target(
    change: ExtractedChange, event: ManagedEvent, context: ExtractionContext
) -> Target | None:
    targets = _find_dated_targets(change, event, context)
    return next((target for target in targets if target.span.end > context.captured_at), None)


def _continue_series(previous: Schedule, schedule: Schedule) -> Schedule | None:
    """Give `schedule` the end of `previous`, or return `None` if it repeats at another rate."""
    previous_rule, rule = previous.recurrence, schedule.recurrence
    if previous_rule is None or rule is None or _get_rate(previous_rule) != _get_rate(rule):
        return None
    if rule.until or rule.count or not (previous_rule.until or previous_rule.count):
        return schedule
    first_date = schedule.local_start.date()
    last_date = max(map(previous.get_occurrence_date, previous.iterate_occurrences()))
    until = max(first_date, last_date, last_date + compute_series_shift(previous, first_date))
    return replace(schedule, recurrence=replace(rule, until=until))


def _get_rate(rule: Recurrence) -> tuple[Frequency, int, int]:
    return rule.frequency, rule.interval, len(rule.weekdays)


def _select_nearest_targets(
    change: ExtractedChange, targets: list[Target], context: ExtractionContext
) -> list[Target]:
    """Keep one target for each title, since "dentist" may be either child's."""
    targets_by_title: dict[str, Target] = {}
    for target in sorted(targets, key=lambda target: _measure_distance(change, target, context)):
        targets_by_title.setdefault(target.event.title, target)
    return list(targets_by_title.values())


def _find_targets_by_opponent(
    change: ExtractedChange, events: list[ManagedEvent], context: ExtractionContext
) -> list[Target]:
    """On a stated day, "game vs Tigers" is "Hawks vs Tigers"."""
    if change.first_date is None:
        return []
    return [
        target
        for event in events
        if have_same_opponent(change.title, event.title)
        for target in _find_dated_targets(change, event, context)
    ]


def _find_dated_targets(
    change: ExtractedChange, event: ManagedEvent, context: ExtractionContext
) -> list[Target]:
    schedule = event.schedule
    today = context.captured_at.astimezone(ZoneInfo(context.time_zone)).date()
    first_date = change.first_date or today
    last_date = change.last_date or change.first_date or today + SEARCH_DURATION
    window = Span.from_dates(first_date - timedelta(days=1), last_date + timedelta(days=2))
    return [
        Target(event, span, occurrence_date if schedule.recurrence else None)
        for span in schedule.list_occurrences(window)
        if first_date <= (occurrence_date := schedule.get_occurrence_date(span)) <= last_date
    ]


def _measure_distance(
    change: ExtractedChange, target: Target, context: ExtractionContext
) -> timedelta:
    """Without a former date, a change means the occurrence nearest its new date, or the next."""
    target_date = target.event.schedule.get_occurrence_date(target.span)
    return abs(target_date - (change.new_date or context.captured_at.date()))


def _move_span(change: ExtractedChange, span: Span, time_zone: str) -> Span:
    """Keep the date, time or duration that the change does not state."""
    local_start = Schedule(span, time_zone).local_start
    new_date = change.new_date or local_start.date()
    if span.all_day and change.new_time is None:
        return Span.from_dates(new_date, new_date + span.duration)
    new_time = local_start.time() if change.new_time is None else change.new_time
    duration = change.new_duration or (DEFAULT_DURATION if span.all_day else span.duration)
    start = datetime.combine(new_date, new_time, ZoneInfo(time_zone))
    return Span.from_times(start, start + duration)


def _find_uid_targets(
    events: list[ManagedEvent], uid: str, occurrence_date: date | None
) -> list[Target]:
    targets = []
    for event in events:
        if event.source_uid_hash != hash_uid(uid):
            continue
        schedule = event.schedule
        if event.series_id:
            if event.original_date == occurrence_date:
                targets.append(Target(event, schedule.span))
        elif occurrence_date is None:
            targets.append(Target(event, schedule.span))
        elif span := schedule.find_occurrence(occurrence_date):
            targets.append(Target(event, span, occurrence_date if schedule.recurrence else None))
    return targets


def _match_updated_event(
    updated: ExtractedEvent, index: int, result: ExtractionResult, events: list[ManagedEvent]
) -> list[ChangeMatch]:
    """Compare an iCalendar event with the one that was added from an earlier file."""
    if updated.uid is None:
        return []
    related = [event for event in result.events if event.uid == updated.uid]
    targets = _find_uid_targets(events, updated.uid, updated.occurrence_date)
    peer_count = sum(event.occurrence_date == updated.occurrence_date for event in related)
    if len(targets) != 1 or peer_count != 1:
        return []
    [target] = targets
    existing, schedule = target.event.schedule, updated.schedule
    if schedule.recurrence is None:
        is_unchanged = schedule.span == target.span
    else:
        first_date = schedule.get_occurrence_date(schedule.span)
        is_unchanged = existing.find_occurrence(first_date) == schedule.span
    if not is_unchanged or updated.location not in (None, target.event.location):
        return [ChangeMatch(target, schedule, updated.source_range, index)]

    moved_dates = {event.occurrence_date for event in related}
    moved_dates |= {change.first_date for change in result.changes if change.uid == updated.uid}
    return [
        ChangeMatch(Target(target.event, span, day), None, updated.source_range)
        for day in schedule.excluded_dates
        if day not in moved_dates and (span := existing.find_occurrence(day))
    ]
