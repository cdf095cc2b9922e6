"""Values that the tokenizer and the rules produce. A node holds only what the text states."""

from dataclasses import dataclass
from enum import Enum, IntEnum, auto

from daycatch.core.recurrence import Frequency

MONTHS_PER_YEAR = 12
DAYS_PER_WEEK = 7
MAX_DAY_NUMBER = 31
# Not every month has a fifth Monday.
MAX_WEEK_ORDINAL = 4
EVENT_MINUTE_STEP = 5


class Meridiem(Enum):
    AM = auto()
    PM = auto()


class Unit(IntEnum):
    """Each value is the unit's nominal length in minutes."""

    MINUTE = 1
    HOUR = 60
    DAY = 24 * HOUR
    WEEK = 7 * DAY
    MONTH = 30 * DAY
    YEAR = 365 * DAY


@dataclass(frozen=True, slots=True)
class Number:
    """`digits` is empty for a number that is written as words."""

    value: int
    digits: str = ""


@dataclass(frozen=True, slots=True)
class Fraction:
    value: float


@dataclass(frozen=True, slots=True)
class Ordinal:
    value: int
    is_word: bool = False


@dataclass(frozen=True, slots=True)
class Literal:
    """Digits that are neither a date nor a time: a price, a phone number, "room 12"."""


@dataclass(frozen=True, slots=True)
class Link:
    """A URL or an email address."""


@dataclass(frozen=True, slots=True)
class Month:
    value: int


@dataclass(frozen=True, slots=True)
class MonthRange:
    """The months in which a series runs. `last` is None for "starting in April"."""

    first: int
    last: int | None


@dataclass(frozen=True, slots=True)
class Zone:
    name: str


@dataclass(frozen=True, slots=True)
class DayPart:
    meridiem: Meridiem


@dataclass(frozen=True, slots=True)
class Week:
    """A week relative to the current one: `offset` is 1 for "next week"."""

    offset: int


@dataclass(frozen=True, slots=True)
class DayName:
    """`weekday` counts from Monday = 0."""

    weekday: int
    is_plural: bool = False


@dataclass(frozen=True, slots=True)
class PartialDate:
    """When `is_numeric` is set, `month` and `day` are in written order and may need a swap.

    The date that the other fields give moves by `added_days`, then on to `target_weekday`.
    """

    year: int | None = None
    month: int | None = None
    day: int | None = None
    weekday: int | None = None
    week_ordinal: int | None = None
    day_offset: int | None = None
    week_offset: int | None = None
    month_offset: int | None = None
    year_offset: int | None = None
    added_days: int = 0
    target_weekday: int | None = None
    meridiem: Meridiem | None = None
    is_numeric: bool = False
    is_next: bool = False
    is_plural: bool = False
    is_relative_to_previous: bool = False

    @property
    def is_weekday_only(self) -> bool:
        other_fields = (self.day, self.week_ordinal, self.day_offset)
        return self.weekday is not None and other_fields == (None, None, None)

    @property
    def is_same_day(self) -> bool:
        """Whether this is "today" or "that day"."""
        return self.day_offset == 0 and not self.added_days

    @property
    def is_definite(self) -> bool:
        """Whether this can only be a date, unlike "3/4" and "the 5th"."""
        if self.is_numeric:
            return self.year is not None or self.weekday is not None
        return self.month is not None


@dataclass(frozen=True, slots=True)
class Holiday:
    """A named day. It is title text unless a rule uses its `date`."""

    date: PartialDate | None = None


@dataclass(frozen=True, slots=True)
class DateSpan:
    """`last` is inclusive, and None for a single day."""

    first: PartialDate
    last: PartialDate | None = None


@dataclass(frozen=True, slots=True)
class DateList:
    spans: tuple[DateSpan, ...]


@dataclass(frozen=True, slots=True)
class ClockTime:
    """`hour` is 1 to 12. `is_bare` marks digits that need context to be a time, such as 9.15."""

    hour: int
    minute: int = 0
    meridiem: Meridiem | None = None
    zone: str | None = None
    is_bare: bool = False


@dataclass(frozen=True, slots=True)
class TimeSpan:
    start: ClockTime
    end: ClockTime | None = None

    @property
    def is_bare(self) -> bool:
        return self.start.is_bare and (self.end is None or self.end.is_bare)


@dataclass(frozen=True, slots=True)
class Duration:
    amount: float
    unit: Unit

    @property
    def minutes(self) -> int:
        return round(self.amount * self.unit)


@dataclass(frozen=True, slots=True)
class Delay:
    """A start relative to the capture time: "in 2 hours"."""

    minutes: int


@dataclass(frozen=True, slots=True)
class Repeat:
    """`is_range` keeps `weekdays` in one series. `is_implied` marks a lone "Mon-Fri"."""

    frequency: Frequency
    interval: int = 1
    weekdays: tuple[int, ...] = ()
    week_ordinals: tuple[int, ...] = ()
    month_days: tuple[int, ...] = ()
    count: int | None = None
    is_range: bool = False
    is_implied: bool = False


@dataclass(frozen=True, slots=True)
class SessionCount:
    value: int


@dataclass(frozen=True, slots=True)
class Reminder:
    offsets_minutes: tuple[int, ...]


def build_clock_time(hour_digits: str, minute: int, *, is_bare: bool = False) -> ClockTime | None:
    """Read an hour without am or pm. A leading zero or an hour past 12 means 24-hour time."""
    hour = int(hour_digits)
    if hour > 24 or minute > 59:
        return None
    meridiem = None
    if hour > 12 or hour_digits.startswith("0"):
        meridiem = Meridiem.PM if 12 <= hour < 24 else Meridiem.AM
    return ClockTime(hour % 12 or 12, minute, meridiem, is_bare=is_bare)


def build_numeric_date(first: int, second: int, year: int | None = None) -> PartialDate | None:
    """Return None unless `first` and `second` are a month and a day in either order."""
    if 1 <= min(first, second) <= MONTHS_PER_YEAR and is_day_number(max(first, second)):
        return PartialDate(year, first, second, is_numeric=True)
    return None


def parse_year(digits: str) -> int:
    """Read "27" as 2027."""
    return int(f"20{digits}" if len(digits) == 2 else digits)


def is_day_number(value: int) -> bool:
    return 1 <= value <= MAX_DAY_NUMBER


def is_round_minute(minute: int) -> bool:
    """Events start on a round minute, unlike timestamps, scores and prices."""
    return minute % EVENT_MINUTE_STEP == 0
