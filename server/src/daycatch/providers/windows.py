"""The time windows that adapters request, and the filters that narrow the results again."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, timedelta

from daycatch.core.schedule import Span

# Providers filter all-day events in the calendar's time zone, while their spans are UTC dates.
TIME_ZONE_MARGIN = timedelta(days=1)
# Providers filter a moved occurrence by its current time, not by its original date.
MOVED_OCCURRENCE_MARGIN = timedelta(days=92)


@dataclass(frozen=True)
class SeriesInstance:
    """`original_start` is local time, or UTC midnight for an all-day series."""

    id: str
    original_start: datetime
    span: Span


def format_window(window: Span, margin: timedelta) -> tuple[str, str]:
    """Return the RFC 3339 bounds of `window`, widened by `margin` on each side."""
    widened = Span.from_times(window.start - margin, window.end + margin)
    return f"{widened.start:%Y-%m-%dT%H:%M:%SZ}", f"{widened.end:%Y-%m-%dT%H:%M:%SZ}"


def build_covering_window(dates: tuple[date, ...]) -> Span:
    return Span.from_dates(min(dates), max(dates) + timedelta(days=1))


def index_by_original_date(instances: Iterable[SeriesInstance], window: Span) -> dict[date, Span]:
    """Keep an instance that was moved out of `window`, so that it is not taken as deleted."""
    return {
        instance.original_start.date(): instance.span
        for instance in instances
        if instance.span.overlaps(window) or window.start <= instance.original_start < window.end
    }
