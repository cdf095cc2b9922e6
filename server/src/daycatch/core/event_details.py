"""The fields that drafts, managed events and calendar writes have in common."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import ColumnElement, String, Text, and_, or_
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.limits import MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH
from daycatch.core.recurrence import parse_rrule
from daycatch.core.schedule import LATEST_TIME, Schedule, Span, to_utc_midnight

# Covers the rest of the `until` day in any time zone.
_UNTIL_MARGIN = timedelta(days=2)


@dataclass(frozen=True)
class EventDetails:
    title: str
    schedule: Schedule
    location: str | None = None
    notes: str | None = None
    reminder_minutes: tuple[int, ...] = ()


class ScheduleColumns:
    start: Mapped[datetime]
    end: Mapped[datetime]
    all_day: Mapped[bool]
    time_zone: Mapped[str]
    rrule: Mapped[str | None]
    excluded_dates: Mapped[tuple[date, ...]]
    # No occurrence ends after this instant. It lets a query select the series in a window.
    series_end: Mapped[datetime]

    @property
    def schedule(self) -> Schedule:
        single = Schedule(Span(self.start, self.end, self.all_day), self.time_zone)
        if self.rrule is None:
            return single
        recurrence = parse_rrule(self.rrule, local_start=single.local_start)
        return Schedule(single.span, self.time_zone, recurrence, self.excluded_dates)

    @schedule.setter
    def schedule(self, schedule: Schedule) -> None:
        self.start = schedule.span.start
        self.end = schedule.span.end
        self.all_day = schedule.span.all_day
        self.time_zone = schedule.time_zone
        self.rrule = schedule.rrule
        self.excluded_dates = schedule.excluded_dates
        self.series_end = compute_series_end(schedule)

    @classmethod
    def may_overlap(cls, windows: list[Span]) -> ColumnElement[bool]:
        return or_(*(and_(cls.start < span.end, cls.series_end > span.start) for span in windows))


class EventDetailsColumns(ScheduleColumns):
    title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    location: Mapped[str | None] = mapped_column(String(MAX_LOCATION_LENGTH))
    notes: Mapped[str | None] = mapped_column(Text)
    reminder_minutes: Mapped[list[int]]

    @property
    def details(self) -> EventDetails:
        reminder_minutes = tuple(self.reminder_minutes)
        return EventDetails(self.title, self.schedule, self.location, self.notes, reminder_minutes)

    @details.setter
    def details(self, details: EventDetails) -> None:
        self.title = details.title
        self.schedule = details.schedule
        self.location = details.location
        self.notes = details.notes
        self.reminder_minutes = list(details.reminder_minutes)


def compute_series_end(schedule: Schedule) -> datetime:
    recurrence = schedule.recurrence
    if recurrence and recurrence.until:
        return to_utc_midnight(recurrence.until) + _UNTIL_MARGIN + schedule.span.duration
    if recurrence and not recurrence.count:
        return LATEST_TIME
    return max((span.end for span in schedule.iterate_occurrences()), default=schedule.span.end)
