"""When an event happens: one span, or a series of spans expanded in its own time zone."""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from datetime import UTC, date, datetime, time, timedelta
from itertools import takewhile
from zoneinfo import ZoneInfo

from dateutil.rrule import rrulestr

from daycatch.core.recurrence import (
    MAX_MONTHLY_DAY,
    WEEKDAYS,
    Frequency,
    Recurrence,
    UnsupportedRecurrenceError,
    format_rrule,
    get_week_ordinal,
)

EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2101, 1, 1, tzinfo=UTC)


class EmptySeriesError(UnsupportedRecurrenceError):
    """The rule ends before its first occurrence, or every occurrence is excluded."""


@dataclass(frozen=True, slots=True)
class Span:
    """A half-open interval of UTC instants. An all-day span holds its dates as UTC midnights."""

    start: datetime
    end: datetime
    all_day: bool = False

    @classmethod
    def from_dates(cls, start_date: date, exclusive_end_date: date) -> "Span":
        return cls(to_utc_midnight(start_date), to_utc_midnight(exclusive_end_date), all_day=True)

    @classmethod
    def from_times(cls, start: datetime, end: datetime) -> "Span":
        """Drop fractions of a second, which neither providers nor recurrence rules keep."""
        return cls(
            start.astimezone(UTC).replace(microsecond=0), end.astimezone(UTC).replace(microsecond=0)
        )

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def overlaps(self, other: "Span") -> bool:
        return self.start < other.end and other.start < self.end

    def shift(self, offset: timedelta) -> "Span":
        return Span(self.start + offset, self.end + offset, self.all_day)


@dataclass(frozen=True)
class Schedule:
    """`span` is the first occurrence. Create a series with `build_schedule`."""

    span: Span
    time_zone: str
    recurrence: Recurrence | None = None
    excluded_dates: tuple[date, ...] = ()

    @property
    def local_start(self) -> datetime:
        return self.to_local_time(self.span.start)

    @property
    def local_end(self) -> datetime:
        return self.to_local_time(self.span.end)

    @property
    def rrule(self) -> str | None:
        if self.recurrence is None:
            return None
        return format_rrule(
            self.recurrence, local_start=self.local_start, all_day=self.span.all_day
        )

    def to_local_time(self, instant: datetime) -> datetime:
        """Convert to `time_zone`. All-day values stay in UTC, so that they keep their date."""
        return instant.astimezone(UTC if self.span.all_day else ZoneInfo(self.time_zone))

    def get_occurrence_date(self, occurrence: Span) -> date:
        return self.to_local_time(occurrence.start).date()

    def iterate_occurrences(self) -> Iterator[Span]:
        """Yield the occurrences in order, without excluded dates, up to `LATEST_TIME`."""
        if self.recurrence is None:
            yield self.span
            return
        # dateutil requires a UTC UNTIL with an aware start, which is the timed form of the rule.
        rule = format_rrule(self.recurrence, local_start=self.local_start, all_day=False)
        for local_start in rrulestr(rule, dtstart=self.local_start):
            if local_start.year >= LATEST_TIME.year:
                return
            if local_start.date() not in self.excluded_dates:
                start = local_start.astimezone(UTC)
                yield Span(start, start + self.span.duration, self.span.all_day)

    def list_occurrences(self, window: Span) -> list[Span]:
        before_end = takewhile(lambda span: span.start < window.end, self.iterate_occurrences())
        return [span for span in before_end if span.end > window.start]

    def find_occurrence(self, occurrence_date: date) -> Span | None:
        for span in self.iterate_occurrences():
            if (local_date := self.get_occurrence_date(span)) >= occurrence_date:
                return span if local_date == occurrence_date else None
        return None

    def exclude_dates(self, dates: Iterable[date]) -> "Schedule":
        return replace(self, excluded_dates=tuple(sorted({*self.excluded_dates, *dates})))


def to_utc_midnight(day: date) -> datetime:
    return datetime.combine(day, time.min, UTC)


def build_schedule(
    span: Span,
    time_zone: str,
    recurrence: Recurrence | None = None,
    excluded_dates: Iterable[date] = (),
) -> Schedule:
    """Return a schedule that starts on the rule's first occurrence at or after `span`.

    Excluded dates that are not occurrences are dropped. Raises `UnsupportedRecurrenceError`
    if the series is empty or providers would disagree on its dates.
    """
    if recurrence is None:
        return Schedule(span, time_zone)
    series = Schedule(span, time_zone, recurrence)
    _validate_day_of_month(recurrence, series.local_start)
    if recurrence.frequency is Frequency.WEEKLY:
        weekdays = set(recurrence.weekdays) or {WEEKDAYS[series.local_start.weekday()]}
        recurrence = replace(recurrence, weekdays=tuple(sorted(weekdays, key=WEEKDAYS.index)))

    requested_dates = set(excluded_dates)
    first_span = next(series.exclude_dates(requested_dates).iterate_occurrences(), None)
    if first_span is None:
        raise EmptySeriesError(f"rrule={series.rrule} has no occurrence")

    last_requested_date = max([date.min, *requested_dates])
    rule_dates = map(series.get_occurrence_date, series.iterate_occurrences())
    candidate_dates = set(takewhile(lambda day: day <= last_requested_date, rule_dates))
    skipped_dates = requested_dates & candidate_dates
    first_date = series.get_occurrence_date(first_span)
    later_dates = sorted(day for day in skipped_dates if day > first_date)
    if recurrence.count:
        leading_count = len(skipped_dates) - len(later_dates)
        recurrence = replace(recurrence, count=recurrence.count - leading_count)
    return Schedule(first_span, time_zone, recurrence, tuple(later_dates))


def move_schedule(schedule: Schedule, span: Span) -> Schedule:
    """Start `schedule` at `span`. A series on one weekday moves to the weekday of `span`."""
    recurrence = schedule.recurrence
    new_date = Schedule(span, schedule.time_zone).local_start.date()
    if recurrence and len(recurrence.weekdays) == 1:
        recurrence = replace(recurrence, weekdays=(WEEKDAYS[new_date.weekday()],))
    elif recurrence and recurrence.week_ordinal and new_date != schedule.local_start.date():
        recurrence = replace(recurrence, week_ordinal=get_week_ordinal(new_date))
    excluded_dates = shift_excluded_dates(schedule, span)
    return build_schedule(span, schedule.time_zone, recurrence, excluded_dates)


def shift_excluded_dates(schedule: Schedule, span: Span) -> list[date]:
    """Return the excluded dates of `schedule` once it starts at `span`."""
    shift = compute_series_shift(schedule, Schedule(span, schedule.time_zone).local_start.date())
    return [day + shift for day in schedule.excluded_dates]


def compute_series_shift(schedule: Schedule, new_date: date) -> timedelta:
    """Return how far a series on one weekday moves to reach the weekday of `new_date`.

    It stays within its week, except that Sunday and Monday are adjacent.
    """
    if schedule.recurrence is None or len(schedule.recurrence.weekdays) != 1:
        return timedelta(0)
    day_count = new_date.weekday() - schedule.local_start.weekday()
    return timedelta(days={-6: 1, 6: -1}.get(day_count, day_count))


def _validate_day_of_month(recurrence: Recurrence, start: datetime) -> None:
    is_late_in_month = recurrence.frequency is Frequency.MONTHLY and start.day > MAX_MONTHLY_DAY
    is_leap_day = recurrence.frequency is Frequency.YEARLY and (start.month, start.day) == (2, 29)
    if recurrence.week_ordinal is None and (is_late_in_month or is_leap_day):
        raise UnsupportedRecurrenceError(
            f"frequency={recurrence.frequency} cannot repeat on day={start.day}"
        )
