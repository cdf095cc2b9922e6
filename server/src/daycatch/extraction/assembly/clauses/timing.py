"""What a clause states about when its event happens."""

from dataclasses import replace
from typing import NamedTuple

from daycatch.extraction.nodes import (
    DAYS_PER_WEEK,
    DateList,
    DateSpan,
    Delay,
    Duration,
    MonthRange,
    PartialDate,
    Repeat,
    TimeSpan,
    Week,
)
from daycatch.extraction.rules.recurrences import build_weekly


class Timing(NamedTuple):
    """A field is None or empty unless the text states it. Dates and times are unresolved."""

    dates: tuple[DateSpan, ...] = ()
    time: TimeSpan | None = None
    repeat: Repeat | None = None
    delay: Delay | None = None
    first_date: PartialDate | None = None
    last_date: PartialDate | None = None
    end_time: TimeSpan | None = None
    secondary_time: TimeSpan | None = None
    duration: Duration | None = None
    period: Duration | None = None
    session_count: int | None = None
    months: MonthRange | None = None
    week: Week | None = None
    week_of: PartialDate | None = None
    excluded_dates: tuple[DateSpan, ...] = ()
    former_dates: tuple[DateSpan, ...] = ()
    former_time: TimeSpan | None = None
    reminder_minutes: tuple[int, ...] = ()
    zone: str | None = None

    @property
    def has_date(self) -> bool:
        return bool(self.dates or self.first_date or self.delay)

    @property
    def has_day(self) -> bool:
        """Whether the timing says on which days the event happens."""
        repeat = self.repeat
        return self.has_date or bool(repeat and (repeat.weekdays or repeat.month_days))

    @property
    def has_calendar_date(self) -> bool:
        return any(date.day or date.month for date in self.list_dates())

    @property
    def has_calendar_range(self) -> bool:
        return len(self.dates) == 1 and bool(self.dates[0].last and self.dates[0].first.day)

    @property
    def has_only_weekdays(self) -> bool:
        return bool(self.dates) and all(span.first.is_weekday_only for span in self.dates)

    @property
    def is_on_previous_date(self) -> bool:
        """Whether the date is "that day"."""
        return any(date.is_relative_to_previous and date.is_same_day for date in self.list_dates())

    @property
    def has_time(self) -> bool:
        return bool(self.time or self.secondary_time or self.end_time or self.delay)

    @property
    def has_definite_time(self) -> bool:
        return self.has_time and not self.has_bare_time

    @property
    def has_bare_time(self) -> bool:
        return self.time is not None and self.time.is_bare

    @property
    def has_time_range(self) -> bool:
        return self.time is not None and self.time.end is not None

    @property
    def has_bounds(self) -> bool:
        return self.has_calendar_range or bool(self.first_date or self.last_date)

    def list_dates(self) -> list[PartialDate]:
        bounds = [date for date in (self.first_date, self.last_date) if date]
        return [*(span.first for span in self.dates), *bounds]

    def get_days(self) -> "Timing":
        """Return only the fields that say on which days the event happens."""
        return Timing(
            self.dates,
            repeat=self.repeat,
            first_date=self.first_date,
            last_date=self.last_date,
            period=self.period,
            session_count=self.session_count,
            week=self.week,
        )

    def fill_from(self, other: "Timing") -> "Timing":
        """Return this timing with each unstated field taken from `other`."""
        merged = Timing._make([own or fallback for own, fallback in zip(self, other, strict=True)])
        if self.repeat and other.repeat:
            return merged._replace(repeat=_merge_repeats(self.repeat, other.repeat))
        return merged


EMPTY_TIMING = Timing()


def to_week_span(first: PartialDate) -> DateSpan:
    return to_span_of_days(first, DAYS_PER_WEEK)


def to_span_of_days(first: PartialDate, day_count: int) -> DateSpan:
    return DateSpan(first, replace(first, added_days=day_count - 1))


def _merge_repeats(first: Repeat, second: Repeat) -> Repeat:
    """Combine "every other week" with "Tuesdays"."""
    days, period = (first, second) if first.weekdays or first.month_days else (second, first)
    interval = period.interval if period.frequency is days.frequency else 1
    return replace(days, interval=max(days.interval, interval), is_implied=False)


def to_end_timing(timing: Timing) -> Timing:
    """Read the date and time of `timing` as the end of an event."""
    last_date = timing.dates[0].first if timing.dates else timing.last_date
    return Timing(
        last_date=last_date, end_time=timing.time or timing.secondary_time or timing.end_time
    )


def to_weekly_timing(timing: Timing) -> Timing:
    """Read the weekdays of `timing`, if it has no other dates, as a weekly series."""
    if not timing.has_only_weekdays:
        return timing
    weekly = Timing(repeat=build_weekly(DateList(timing.dates)))
    return timing._replace(dates=()).fill_from(weekly)
