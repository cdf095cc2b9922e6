"""Builds a clause's timing from its anchors."""

from typing import Any

from daycatch.extraction.assembly.clauses.roles import Anchor, Role
from daycatch.extraction.assembly.clauses.timing import (
    EMPTY_TIMING,
    Timing,
    to_week_span,
    to_weekly_timing,
)
from daycatch.extraction.nodes import (
    DateList,
    DateSpan,
    Delay,
    Duration,
    MonthRange,
    PartialDate,
    Reminder,
    Repeat,
    SessionCount,
    TimeSpan,
    Unit,
    Week,
)

_TIME_FIELDS = {
    Role.MAIN: "time",
    Role.END: "end_time",
    Role.SECONDARY: "secondary_time",
    Role.FORMER: "former_time",
}


def build_timing(anchors: list[Anchor]) -> Timing:
    timing = EMPTY_TIMING
    excluded_dates: list[DateSpan] = []
    reminder_minutes: list[int] = []
    for anchor in sorted(anchors, key=_is_vague):
        if anchor.role is not Role.METADATA:
            stated = Timing(**_read_fields(anchor))
            # "Tue 4pm, March 9 - May 11"
            stated = to_weekly_timing(stated) if timing.has_calendar_range else stated
            timing = stated if timing is EMPTY_TIMING else timing.fill_from(stated)
            excluded_dates += stated.excluded_dates
            reminder_minutes += stated.reminder_minutes
    return timing._replace(
        excluded_dates=tuple(excluded_dates), reminder_minutes=tuple(reminder_minutes)
    )


def is_bare_time(anchor: Anchor) -> bool:
    return isinstance(anchor.node, TimeSpan) and anchor.node.is_bare


def _is_vague(anchor: Anchor) -> bool:
    """A bare number yields to a definite time, and a weekday to a calendar date."""
    is_weekday = isinstance(anchor.node, DateList) and anchor.node.spans[0].first.is_weekday_only
    return is_weekday or is_bare_time(anchor)


def _read_fields(anchor: Anchor) -> dict[str, Any]:
    match anchor.node:
        case DateList(spans):
            return _read_date_fields(anchor, spans)
        case TimeSpan():
            return {_TIME_FIELDS[anchor.role]: anchor.node}
        case Repeat(weekdays=weekdays, week_ordinals=()) if anchor.role is Role.EXCLUDED:
            return {"excluded_dates": tuple(DateSpan(PartialDate(weekday=day)) for day in weekdays)}
        case Repeat() if anchor.role is Role.MAIN:
            return {"repeat": anchor.node}
        case Week(offset) if anchor.role is Role.EXCLUDED:
            return {"excluded_dates": (to_week_span(PartialDate(weekday=0, week_offset=offset)),)}
        case Week():
            return {"week": anchor.node}
        case MonthRange(first, last) if anchor.role is Role.EXCLUDED:
            span = DateSpan(PartialDate(month=first, day=1), PartialDate(month=last or first))
            return {"excluded_dates": (span,)}
        case MonthRange():
            return {"months": anchor.node}
        case Duration(unit=unit):
            return {"duration" if unit < Unit.DAY else "period": anchor.node}
        case Delay():
            return {"delay": anchor.node}
        case SessionCount(value):
            return {"session_count": value}
        case Reminder(offsets_minutes):
            return {"reminder_minutes": offsets_minutes}
    return {}


def _read_date_fields(anchor: Anchor, spans: tuple[DateSpan, ...]) -> dict[str, Any]:
    is_single_day = len(spans) == 1 and spans[0].last is None
    if anchor.role is Role.EXCLUDED:
        weeks = tuple(to_week_span(span.first) for span in spans)
        return {"excluded_dates": weeks if anchor.is_whole_week else spans}
    if anchor.role is Role.FORMER:
        return {"former_dates": spans}
    if anchor.role is Role.START and is_single_day:
        return {"first_date": spans[0].first}
    if anchor.role is Role.END and is_single_day:
        return {"last_date": spans[0].first}
    if anchor.is_whole_week:
        return {"week_of": spans[0].first, "dates": spans}
    return {"dates": spans}
