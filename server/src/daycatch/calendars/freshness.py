"""How recently the cache matched each calendar."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import NamedTuple

from sqlalchemy import select

from daycatch.calendars.models import CachedWindow, Calendar
from daycatch.core.database import UnitOfWork
from daycatch.core.schedule import Span, to_utc_midnight

REFRESH_AGE = timedelta(seconds=60)
# Longer than `REFRESH_AGE`, so that data does not expire between a refresh and its check.
MAX_VERIFIED_AGE = timedelta(seconds=90)
MAX_VERIFIED_DEVICE_AGE = timedelta(hours=24)
FAILED_REFRESH_DELAY = timedelta(seconds=10)
# Covers all-day events in any time zone, and the free times around an event.
WINDOW_MARGIN = timedelta(days=1)
MAX_WINDOW_GAP = timedelta(days=120)


class ReadWindow(NamedTuple):
    start: datetime
    end: datetime
    refreshed_at: datetime


@dataclass(frozen=True)
class CacheFreshness:
    now: datetime
    windows_by_calendar_id: dict[str, list[ReadWindow]]

    def get_refreshed_at(self, calendar: Calendar, span: Span) -> datetime | None:
        """Return when all of `span` was last read at once, or `None` if it never was."""
        return max(
            (
                window.refreshed_at
                for window in self.windows_by_calendar_id.get(calendar.id, ())
                if window.start <= span.start and span.end <= window.end
            ),
            default=None,
        )

    def needs_refresh(self, calendar: Calendar, span: Span) -> bool:
        if not calendar.is_server_readable:
            return False
        if calendar.refresh_failed_at:
            return calendar.refresh_failed_at <= self.now - FAILED_REFRESH_DELAY
        return not self._is_newer_than(calendar, span, REFRESH_AGE)

    def is_verified(self, calendar: Calendar, span: Span) -> bool:
        if calendar.needs_reauth or calendar.refresh_failed_at:
            return False
        max_age = MAX_VERIFIED_DEVICE_AGE if calendar.account.is_device else MAX_VERIFIED_AGE
        return self._is_newer_than(calendar, span, max_age)

    def _is_newer_than(self, calendar: Calendar, span: Span, max_age: timedelta) -> bool:
        refreshed_at = self.get_refreshed_at(calendar, span)
        return refreshed_at is not None and refreshed_at > self.now - max_age


def load_freshness(db: UnitOfWork, calendars: list[Calendar]) -> CacheFreshness:
    statement = select(
        CachedWindow.calendar_id, CachedWindow.start, CachedWindow.end, CachedWindow.refreshed_at
    ).where(CachedWindow.calendar_id.in_([calendar.id for calendar in calendars]))
    windows = defaultdict(list)
    for calendar_id, start, end, refreshed_at in db.execute(statement):
        windows[calendar_id].append(ReadWindow(start, end, refreshed_at))
    return CacheFreshness(db.now, windows)


def build_read_windows(spans: Iterable[Span]) -> list[Span]:
    """Cover `spans` with whole UTC days, in as few windows as their distances allow."""
    windows: list[Span] = []
    for span in sorted(spans, key=lambda span: span.start):
        start = to_utc_midnight(span.start.date()) - WINDOW_MARGIN
        end = to_utc_midnight(span.end.date()) + timedelta(days=1) + WINDOW_MARGIN
        if windows and start - windows[-1].end <= MAX_WINDOW_GAP:
            windows[-1] = Span(windows[-1].start, max(end, windows[-1].end))
        else:
            windows.append(Span(start, end))
    return windows
