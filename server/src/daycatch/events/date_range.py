"""The range of a request for events."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.errors import InvalidFieldError
from daycatch.core.schedule import Span

MAX_RANGE_DAYS = 366


@dataclass(frozen=True)
class DateRange:
    """Timed events are selected by instant, and all-day events by the user's local dates."""

    timed_span: Span
    all_day_span: Span

    def includes(self, span: Span) -> bool:
        return span.overlaps(self.all_day_span if span.all_day else self.timed_span)


def build_date_range(start: date, end: date, time_zone: str) -> DateRange:
    """A plain date stands for its midnight in `time_zone`. `end` is exclusive."""
    zone = ZoneInfo(time_zone)
    local_start, local_end = (_to_local_time(value, zone) for value in (start, end))
    if local_end <= local_start:
        raise InvalidFieldError("to", "The range has to end after it starts.")
    if local_end - local_start > timedelta(days=MAX_RANGE_DAYS):
        raise InvalidFieldError("to", f"Ask for up to {MAX_RANGE_DAYS} days at a time.")
    last_date = (local_end - timedelta.resolution).date()
    return DateRange(
        Span.from_times(local_start, local_end),
        Span.from_dates(local_start.date(), last_date + timedelta(days=1)),
    )


def _to_local_time(value: date, zone: ZoneInfo) -> datetime:
    if isinstance(value, datetime):
        return value.astimezone(zone)
    return datetime.combine(value, time.min, zone)
