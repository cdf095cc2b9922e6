"""Resolves the candidates in reading order, so that each date can follow the one before it."""

from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, timedelta

from daycatch.core.schedule import Schedule, Span
from daycatch.extraction.assembly.candidate import Candidate
from daycatch.extraction.assembly.clauses.timing import Timing
from daycatch.extraction.assembly.linking.proximity import is_near
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.resolution import evidence
from daycatch.extraction.resolution.date_context import DateContext, ResolvedDate
from daycatch.extraction.resolution.draft import Draft
from daycatch.extraction.resolution.midnight import shift_past_midnight
from daycatch.extraction.resolution.normalization import normalize_timing
from daycatch.extraction.resolution.readings import (
    DateRange,
    Reading,
    read_listed_dates,
    read_series,
    resolve_spans,
)
from daycatch.extraction.resolution.records import is_record
from daycatch.extraction.resolution.spans import DAY, DEFAULT_DURATION, Hours
from daycatch.extraction.resolution.times import resolve_times
from daycatch.extraction.tokens import join_words


@dataclass(frozen=True)
class Resolution:
    """Everything resolved for one candidate. `drafts` may still be in the past."""

    candidate: Candidate
    timing: Timing
    context: DateContext
    hours: Hours
    ranges: list[DateRange]
    drafts: list[Draft]


def resolve_candidates(
    candidates: list[Candidate], base_context: DateContext, now: datetime
) -> list[Resolution]:
    """`now` is the capture time in the user's time zone."""
    date_count = sum(len(candidate.timing.dates) or 1 for candidate in candidates)
    base_context = base_context._replace(has_other_dates=date_count > 1)
    resolutions: list[Resolution] = []
    for candidate in candidates:
        context = _build_context(candidate, resolutions[-1] if resolutions else None, base_context)
        resolutions.append(_resolve_candidate(candidate, context, now))
    return resolutions


def _build_context(
    candidate: Candidate, previous: Resolution | None, base: DateContext
) -> DateContext:
    line = candidate.first.line
    context = base._replace(
        today=line.sent_date or base.today,
        heading_month=line.heading_month,
        heading_years=evidence.read_heading_years(candidate.context),
        is_past_tense=evidence.is_past_tense(candidate),
    )
    if previous is None:
        return context
    has_inherited_dates = candidate.timing.dates is previous.candidate.timing.dates
    if candidate.timing.dates and has_inherited_dates:
        return previous.context
    return context._replace(
        previous_date=_get_previous_date(candidate, previous),
        heading_years=context.heading_years or previous.context.heading_years,
        is_in_sequence=_is_next_row(candidate, previous)
        or _is_day_of_named_week(candidate, previous),
        follows_range=_follows_range(candidate, previous),
        follows_date=_follows_date(candidate, previous),
    )


def _get_previous_date(candidate: Candidate, previous: Resolution) -> date | None:
    """Each of several weekdays after a calendar date is compared with that date."""
    if not previous.ranges:
        return None
    start = previous.ranges[-1].first
    is_guessed = previous.context.follows_date and start.assumption is Assumption.WEEK_GUESSED
    if is_guessed and candidate.timing.has_only_weekdays:
        return previous.context.previous_date
    return start.value


def _follows_range(candidate: Candidate, previous: Resolution) -> bool:
    """Whether only bare weekdays lie between a nearby date range and `candidate`."""
    if not candidate.timing.has_only_weekdays or not is_near(candidate.first, previous.candidate):
        return False
    is_range = previous.timing.has_calendar_range and not previous.timing.repeat
    return is_range or previous.context.follows_range


def _follows_date(candidate: Candidate, previous: Resolution) -> bool:
    is_after_date = previous.timing.has_calendar_date or previous.context.follows_date
    is_related = is_near(candidate.first, previous.candidate) and not candidate.is_deadline
    return is_after_date and is_related


def _is_day_of_named_week(candidate: Candidate, previous: Resolution) -> bool:
    """Accept "Monday: pajama day" after "Spirit Week is Jan 25-29", and each day after it."""
    is_after_day = previous.context.follows_range and previous.context.is_in_sequence
    words = join_words(previous.candidate.first.tokens).split()
    is_after_name = "week" in words or "weekend" in words
    return (is_after_name or is_after_day) and _follows_range(candidate, previous)


def _is_next_row(candidate: Candidate, previous: Resolution) -> bool:
    mentions = (candidate.first, previous.candidate.first)
    if any(mention.is_prose for mention in mentions) and not previous.timing.week_of:
        return False
    if candidate.timing.has_calendar_date:
        return True
    # A bare weekday follows a dated row only in a list whose rows all start with their day.
    starts_with_day = all(item.anchors and item.anchors[0].token_index <= 1 for item in mentions)
    is_anchored = previous.timing.has_calendar_date or previous.context.is_in_sequence
    is_same_day = candidate.timing.dates == previous.candidate.timing.dates
    return is_anchored and (starts_with_day or is_same_day or bool(previous.timing.week_of))


def _resolve_candidate(candidate: Candidate, context: DateContext, now: datetime) -> Resolution:
    timing = shift_past_midnight(normalize_timing(candidate.timing), candidate)
    hours = _resolve_hours(candidate, timing, str(now.tzinfo))
    is_sent_today = context.today == now.date()
    has_started = (
        hours.times is None or not is_sent_today or hours.build_span(context.today).start <= now
    )
    context = context._replace(is_today_over=has_started and not candidate.is_cancelled)
    ranges = resolve_spans(timing.dates, context)
    if timing.repeat:
        readings = read_series(timing.repeat, timing, hours, context, now)
    elif timing.dates:
        readings = read_listed_dates(ranges, timing, hours)
    else:
        readings = _read_undated(timing, hours, now)
    drafts = [_build_draft(candidate, reading, hours, now) for reading in readings]
    drafts = [draft for draft in drafts if not is_record(draft, context, now)]
    return Resolution(candidate, timing, context, hours, ranges, drafts)


def _resolve_hours(candidate: Candidate, timing: Timing, user_zone: str) -> Hours:
    span = timing.time
    duration = timedelta(minutes=timing.duration.minutes) if timing.duration else None
    if span is None:
        return Hours(None, duration, user_zone, user_zone)
    end_zone = span.end.zone if span.end else None
    start_zone = span.start.zone or end_zone or timing.zone or user_zone
    times = resolve_times(
        span, evidence.read_meridiem_hints(candidate), ends_on_later_day=bool(timing.end_time)
    )
    return Hours(times, duration, start_zone, end_zone or start_zone)


def _read_undated(timing: Timing, hours: Hours, now: datetime) -> list[Reading]:
    """Read "in 2 hours", or a time without a day as its next occurrence."""
    today = ResolvedDate(now.date())
    if timing.delay:
        current_minute = now.astimezone(UTC).replace(second=0, microsecond=0)
        start = current_minute + timedelta(minutes=timing.delay.minutes)
        span = Span(start, start + (hours.duration or DEFAULT_DURATION))
        return [Reading(Schedule(span, hours.start_zone), today)]
    if hours.times is None:
        return []
    span = hours.build_span(now.date())
    span = span if span.start >= now else hours.build_span(now.date() + DAY)
    return [Reading(Schedule(span, hours.start_zone), today, Assumption.DATE_MISSING)]


def _build_draft(candidate: Candidate, reading: Reading, hours: Hours, now: datetime) -> Draft:
    schedule = reading.schedule
    if schedule.recurrence is None:
        # A named zone fixes only the instant of a single event, but a series repeats in it.
        schedule = replace(schedule, time_zone=str(now.tzinfo))
    found = (
        reading.assumption,
        reading.start.assumption,
        hours.times.assumption if hours.times else None,
    )
    assumptions = frozenset(candidate.assumptions.union(filter(None, found)))
    return Draft(candidate, schedule, reading.start, assumptions)
