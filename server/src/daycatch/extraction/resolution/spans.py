"""Builds the span of one occurrence from its dates and times."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.schedule import Span
from daycatch.extraction.resolution.times import ResolvedTimes

DAY = timedelta(days=1)
DEFAULT_DURATION = timedelta(minutes=60)


@dataclass(frozen=True)
class Hours:
    """The part of a day that an event takes. `times` is None for an all-day event."""

    times: ResolvedTimes | None
    duration: timedelta | None
    start_zone: str
    end_zone: str

    def build_span(self, first_date: date, last_date: date | None = None) -> Span:
        if self.times is None:
            return Span.from_dates(first_date, (last_date or first_date) + DAY)
        start = datetime.combine(first_date, self.times.start, ZoneInfo(self.start_zone))
        start = start.astimezone(UTC)
        if self.times.end is None:
            return Span(start, start + (self.duration or DEFAULT_DURATION))
        end = datetime.combine(last_date or first_date, self.times.end, ZoneInfo(self.end_zone))
        while end.astimezone(UTC) <= start:
            end += DAY
        return Span.from_times(start, end)
