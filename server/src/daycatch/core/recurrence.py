"""The subset of RFC 5545 recurrence rules that every calendar provider can store."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from enum import StrEnum

# For days 29-31, RFC 5545 skips shorter months while Outlook uses their last day.
MAX_MONTHLY_DAY = 28
LAST_WEEK_ORDINAL = -1
WEEK_ORDINALS = (1, 2, 3, 4, LAST_WEEK_ORDINAL)
MAX_INTERVAL = 99
MAX_COUNT = 730
END_OF_DAY = time(23, 59, 59)

_BYDAY_PATTERN = re.compile(r"([+-]?\d)?(MO|TU|WE|TH|FR|SA|SU)")


class UnsupportedRecurrenceError(ValueError):
    """The rule is invalid, or some provider cannot store it."""


class Frequency(StrEnum):
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class Weekday(StrEnum):
    MONDAY = "MO"
    TUESDAY = "TU"
    WEDNESDAY = "WE"
    THURSDAY = "TH"
    FRIDAY = "FR"
    SATURDAY = "SA"
    SUNDAY = "SU"


# Indexed by `date.weekday()`.
WEEKDAYS = tuple(Weekday)


@dataclass(frozen=True)
class Recurrence:
    """A rule whose remaining fields (day of month, month, weekday) come from the series start.

    `weekdays` applies to weekly rules. `week_ordinal` makes a monthly or yearly rule repeat on
    the nth weekday of the month. `until` is an inclusive local date.
    """

    frequency: Frequency
    interval: int = 1
    weekdays: tuple[Weekday, ...] = ()
    week_ordinal: int | None = None
    until: date | None = None
    count: int | None = None

    def __post_init__(self) -> None:
        if not 1 <= self.interval <= MAX_INTERVAL:
            raise UnsupportedRecurrenceError(f"interval={self.interval} is not in 1-{MAX_INTERVAL}")
        if self.count is not None and not 1 <= self.count <= MAX_COUNT:
            raise UnsupportedRecurrenceError(f"count={self.count} is not in 1-{MAX_COUNT}")
        if self.count and self.until:
            raise UnsupportedRecurrenceError("count and until are mutually exclusive")
        if self.weekdays and self.frequency is not Frequency.WEEKLY:
            raise UnsupportedRecurrenceError(f"frequency={self.frequency} takes no weekdays")
        if self.week_ordinal is not None and (
            self.week_ordinal not in WEEK_ORDINALS
            or self.frequency not in (Frequency.MONTHLY, Frequency.YEARLY)
        ):
            raise UnsupportedRecurrenceError(
                f"week_ordinal={self.week_ordinal} is invalid for frequency={self.frequency}"
            )


def get_week_ordinal(day: date) -> int:
    """Return which such weekday of its month `day` is; a fifth one counts as the last."""
    return WEEK_ORDINALS[(day.day - 1) // 7]


def format_rrule(recurrence: Recurrence, *, local_start: datetime, all_day: bool) -> str:
    """Return the RRULE value, without the `RRULE:` prefix."""
    start_weekday = WEEKDAYS[local_start.weekday()]
    parts = [f"FREQ={recurrence.frequency.name}"]
    if recurrence.interval > 1:
        parts.append(f"INTERVAL={recurrence.interval}")
    if recurrence.frequency is Frequency.YEARLY:
        parts.append(f"BYMONTH={local_start.month}")
    if recurrence.frequency is Frequency.WEEKLY:
        parts.append(f"BYDAY={','.join(recurrence.weekdays or [start_weekday])}")
    elif recurrence.week_ordinal:
        parts.append(f"BYDAY={recurrence.week_ordinal}{start_weekday}")
    elif recurrence.frequency is not Frequency.DAILY:
        parts.append(f"BYMONTHDAY={local_start.day}")
    if recurrence.count:
        parts.append(f"COUNT={recurrence.count}")
    elif recurrence.until and all_day:
        parts.append(f"UNTIL={recurrence.until:%Y%m%d}")
    elif recurrence.until:
        last_instant = datetime.combine(recurrence.until, END_OF_DAY, local_start.tzinfo)
        parts.append(f"UNTIL={last_instant.astimezone(UTC):%Y%m%dT%H%M%SZ}")
    return ";".join(parts)


def parse_rrule(rrule: str, *, local_start: datetime) -> Recurrence:
    """Parse an RRULE value, or raise `UnsupportedRecurrenceError`. Nothing is approximated."""
    try:
        parts = dict(part.split("=") for part in rrule.upper().strip(";").split(";"))
        return _build_recurrence(parts, local_start)
    except (KeyError, ValueError, OverflowError) as error:
        raise UnsupportedRecurrenceError(f"rrule={rrule!r} is not supported") from error


def _build_recurrence(parts: dict[str, str], local_start: datetime) -> Recurrence:
    frequency = Frequency[parts.pop("FREQ")]
    interval = int(parts.pop("INTERVAL", "1"))
    count = int(parts.pop("COUNT")) if "COUNT" in parts else None
    until = _parse_until(parts.pop("UNTIL"), local_start) if "UNTIL" in parts else None
    week_start = Weekday(parts.pop("WKST", Weekday.MONDAY))
    by_day = parts.pop("BYDAY", "")
    weekdays: tuple[Weekday, ...] = ()
    week_ordinal = None

    if by_day and frequency is Frequency.DAILY and interval == 1:
        frequency = Frequency.WEEKLY
    if by_day and frequency is Frequency.WEEKLY:
        weekdays = tuple(sorted(map(Weekday, by_day.split(",")), key=WEEKDAYS.index))
        first_index, last_index = WEEKDAYS.index(weekdays[0]), WEEKDAYS.index(weekdays[-1])
        if interval > 1 and first_index < WEEKDAYS.index(week_start) <= last_index:
            raise ValueError(f"WKST={week_start} gives other dates than WKST=MO")
    elif by_day:
        match = _BYDAY_PATTERN.fullmatch(by_day)
        if match is None or match[2] != WEEKDAYS[local_start.weekday()]:
            raise ValueError(f"BYDAY={by_day} is not the weekday of local_start")
        week_ordinal = int(match[1] or parts.pop("BYSETPOS"))

    parts_implied_by_start = {}
    if frequency is Frequency.YEARLY:
        parts_implied_by_start["BYMONTH"] = local_start.month
    if frequency in (Frequency.MONTHLY, Frequency.YEARLY) and not by_day:
        parts_implied_by_start["BYMONTHDAY"] = local_start.day
    if any(parts_implied_by_start.get(name) != int(value) for name, value in parts.items()):
        raise ValueError(f"parts={parts} do not follow from local_start")
    return Recurrence(frequency, interval, weekdays, week_ordinal, until, count)


def _parse_until(value: str, local_start: datetime) -> date:
    until = datetime.fromisoformat(value)
    if "T" not in value:
        return until.date()
    if until.tzinfo:
        until = until.astimezone(local_start.tzinfo)
    includes_last_day = until.time() >= local_start.time()
    return until.date() if includes_last_day else until.date() - timedelta(days=1)
