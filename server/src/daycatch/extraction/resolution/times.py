"""Resolves am or pm."""

from dataclasses import dataclass
from datetime import time

from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.nodes import ClockTime, Meridiem, TimeSpan, Unit

MORNING_HOURS = range(7, 12)
AMBIGUOUS_HOURS = (7, 8)
EARLIEST_USUAL_HOUR = 5
LATEST_EVENING_HOUR = 9


@dataclass(frozen=True)
class MeridiemHints:
    """`stated` comes from words such as "tonight"; `is_evening_event` only makes pm likelier."""

    stated: Meridiem | None = None
    is_evening_event: bool = False
    is_travel: bool = False


@dataclass(frozen=True)
class ResolvedTimes:
    start: time
    end: time | None
    assumption: Assumption | None = None


def resolve_times(
    span: TimeSpan, hints: MeridiemHints, *, ends_on_later_day: bool
) -> ResolvedTimes:
    if ends_on_later_day and span.end:
        start, assumption = _resolve_start(TimeSpan(span.start), hints)
        return ResolvedTimes(
            start, _resolve_start(TimeSpan(span.end), MeridiemHints())[0], assumption
        )
    start, assumption = _resolve_start(span, hints)
    if start.hour < EARLIEST_USUAL_HOUR and not span.start.zone:
        assumption = Assumption.UNUSUAL_TIME
    if span.end is None:
        return ResolvedTimes(start, None, assumption)
    end = min(_list_readings(span.end), key=lambda reading: count_minutes(start, reading))
    return ResolvedTimes(start, end, assumption)


def count_minutes(start: time, end: time) -> int:
    """Return the positive length of a range, which may cross midnight."""
    minutes = (end.hour - start.hour) * Unit.HOUR + end.minute - start.minute
    return minutes % Unit.DAY or Unit.DAY


def _resolve_start(span: TimeSpan, hints: MeridiemHints) -> tuple[time, Assumption | None]:
    start, end = span.start, span.end
    if start.meridiem:
        return _to_time(start, start.meridiem), None
    if end and end.meridiem:
        end_time = _to_time(end, end.meridiem)
        return min(_list_readings(start), key=lambda item: count_minutes(item, end_time)), None
    if hints.stated and _fits_hint(start.hour, hints.stated):
        return _to_time(start, hints.stated), None
    is_ambiguous = start.hour in AMBIGUOUS_HOURS and not _crosses_noon(span)
    if is_ambiguous and hints.is_evening_event:
        return _to_time(start, Meridiem.PM), Assumption.MERIDIEM_GUESSED
    meridiem = Meridiem.AM if start.hour in MORNING_HOURS else Meridiem.PM
    is_guessed = is_ambiguous or _is_other_meridiem_likely(span, hints)
    assumption = Assumption.MERIDIEM_GUESSED if is_guessed else Assumption.MERIDIEM_BY_HOUR
    return _to_time(start, meridiem), assumption


def _is_other_meridiem_likely(span: TimeSpan, hints: MeridiemHints) -> bool:
    """Accept "flight at 6" and "concert at 9"."""
    if hints.is_travel:
        return EARLIEST_USUAL_HOUR <= span.start.hour < 12
    return hints.is_evening_event and span.start.hour == LATEST_EVENING_HOUR and not span.end


def _fits_hint(hour: int, meridiem: Meridiem) -> bool:
    """A morning event at 12 or 1 o'clock is in the afternoon, not at night."""
    return meridiem is Meridiem.PM or 4 <= hour < 12


def _crosses_noon(span: TimeSpan) -> bool:
    """The pm reading of "8-3" would run past midnight, so it is a daytime range."""
    return span.end is not None and span.end.hour % 12 < span.start.hour


def _list_readings(clock: ClockTime) -> list[time]:
    return [_to_time(clock, item) for item in Meridiem if clock.meridiem in (None, item)]


def _to_time(clock: ClockTime, meridiem: Meridiem) -> time:
    return time(clock.hour % 12 + (12 if meridiem is Meridiem.PM else 0), clock.minute)
