"""Checks proposed events against a user's calendars and against each other."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import time, timedelta
from itertools import islice

from daycatch.calendars.freshness import build_read_windows, load_freshness
from daycatch.calendars.models import Calendar
from daycatch.calendars.targets import UserCalendars, load_calendars
from daycatch.conflicts.duplicates import find_duplicate, list_recent_partner_entries
from daycatch.conflicts.rule import TimelineIndex, is_conflict, list_checked_occurrences
from daycatch.core.database import UnitOfWork
from daycatch.core.models import compute_hash
from daycatch.core.schedule import Schedule, Span
from daycatch.events.refresh import refresh_calendars
from daycatch.events.timeline import TimelineEntry, load_timeline
from daycatch.runtime import Runtime
from daycatch.users.models import User

FREE_TIME_COUNT = 3
FREE_TIME_STEP = timedelta(minutes=30)
MAX_FREE_TIME_STEP_COUNT = 12
EARLIEST_FREE_TIME = time(7)
LATEST_FREE_TIME = time(20, 30)
CONFLICT_ID_LENGTH = 16


@dataclass(frozen=True)
class Conflict:
    """`calendar` is `None` when the other event is a draft of the same capture."""

    title: str
    span: Span
    own_span: Span
    calendar: Calendar | None

    @property
    def id(self) -> str:
        calendar_id = self.calendar.id if self.calendar else ""
        times = (self.span.start, self.span.end, self.own_span.start, self.own_span.end)
        return compute_hash(calendar_id, self.title, *map(str, times))[:CONFLICT_ID_LENGTH]

    @property
    def overlap(self) -> timedelta:
        return min(self.span.end, self.own_span.end) - max(self.span.start, self.own_span.start)


@dataclass(frozen=True)
class DraftOccurrence:
    title: str
    span: Span


@dataclass(frozen=True)
class CheckResult:
    conflicts: list[Conflict]
    checked_calendars: list[Calendar]
    unverified_calendars: list[Calendar]
    free_spans: list[Span]


def refresh_checked_calendars(
    runtime: Runtime, db: UnitOfWork, user: User, schedules: list[Schedule]
) -> None:
    """Call it before `ConflictChecker`, without the user lock."""
    windows = _build_windows(db, schedules)
    refresh_calendars(runtime, db, user.id, load_calendars(db, user).checked_calendars, windows)


class ConflictChecker:
    """Reads the timeline around `schedules` once, and answers questions about any of them."""

    def __init__(
        self,
        db: UnitOfWork,
        calendars: UserCalendars,
        schedules: list[Schedule],
        *,
        ignored_event_ids: Collection[str] = (),
    ) -> None:
        self._now = db.now
        self._checked_calendars = calendars.checked_calendars
        self._freshness = load_freshness(db, self._checked_calendars)
        windows = _build_windows(db, schedules)
        self._index = TimelineIndex(
            entry
            for entry in load_timeline(db, calendars, windows)
            if not entry.row
            or (entry.row.is_desired and entry.row.managed_event_id not in ignored_event_ids)
        )
        self._partner_index = TimelineIndex(list_recent_partner_entries(db, calendars, windows))

    def find_duplicate(self, title: str, schedule: Schedule) -> TimelineEntry | None:
        spans = list_checked_occurrences(schedule, self._now)
        own_entry = find_duplicate(self._index, title, schedule, spans)
        return own_entry or find_duplicate(self._partner_index, title, schedule, spans)

    def check_schedule(
        self, schedule: Schedule, other_drafts: Sequence[DraftOccurrence] = ()
    ) -> CheckResult:
        spans = list_checked_occurrences(schedule, self._now)
        conflicts = [item for span in spans for item in self._list_conflicts(span, other_drafts)]
        unverified_calendars = [
            calendar
            for calendar in self._checked_calendars
            if not all(self._freshness.is_verified(calendar, span) for span in spans)
        ]
        free_spans = []
        if conflicts and not unverified_calendars and not schedule.span.all_day:
            free_spans = self._find_free_spans(schedule, spans, other_drafts)
        distinct_conflicts = list(dict.fromkeys(conflicts))
        return CheckResult(
            distinct_conflicts, self._checked_calendars, unverified_calendars, free_spans
        )

    def _list_conflicts(
        self, span: Span, other_drafts: Sequence[DraftOccurrence]
    ) -> list[Conflict]:
        conflicts = [
            Conflict(entry.public_title, entry.span, span, entry.conflict_calendar)
            for entry in self._index.list_overlapping(span)
            if entry.conflict_calendar
        ]
        return conflicts + [
            Conflict(draft.title, draft.span, span, calendar=None)
            for draft in other_drafts
            if is_conflict(span, draft.span)
        ]

    def _find_free_spans(
        self, schedule: Schedule, spans: list[Span], other_drafts: Sequence[DraftOccurrence]
    ) -> list[Span]:
        """Return the nearest times of the same day at which every checked occurrence is free."""
        max_offset = MAX_FREE_TIME_STEP_COUNT * FREE_TIME_STEP
        busy_spans = {
            conflict.span
            for span in spans
            for conflict in self._list_conflicts(
                Span(span.start - max_offset, span.end + max_offset), other_drafts
            )
        }
        offsets = (
            direction * step_count * FREE_TIME_STEP
            for step_count in range(1, MAX_FREE_TIME_STEP_COUNT + 1)
            for direction in (1, -1)
        )
        free_offsets = (
            offset
            for offset in offsets
            if not any(any(map(span.shift(offset).overlaps, busy_spans)) for span in spans)
            and self._is_suitable_time(schedule, spans[0], offset)
        )
        return [
            schedule.span.shift(offset) for offset in sorted(islice(free_offsets, FREE_TIME_COUNT))
        ]

    def _is_suitable_time(self, schedule: Schedule, span: Span, offset: timedelta) -> bool:
        original_start = schedule.to_local_time(span.start)
        start = schedule.to_local_time(span.start + offset)
        earliest_time = min(EARLIEST_FREE_TIME, original_start.time())
        latest_time = max(LATEST_FREE_TIME, original_start.time())
        is_same_day = start.date() == original_start.date()
        return is_same_day and start > self._now and earliest_time <= start.time() <= latest_time


def _build_windows(db: UnitOfWork, schedules: list[Schedule]) -> list[Span]:
    return build_read_windows(
        span for schedule in schedules for span in list_checked_occurrences(schedule, db.now)
    )
