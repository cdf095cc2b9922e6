"""Graph's patternedRecurrence, converted to and from the stored RRULE value."""

from datetime import date, datetime
from typing import Literal, get_args

from pydantic import Field

from provider_fake.calendar_api import JsonObject, RequestModel
from provider_fake.events import join_rule, split_rule

DayName = Literal["sunday", "monday", "tuesday", "wednesday", "thursday", "friday", "saturday"]
DAY_NAMES_BY_CODE = {name[:2].upper(): name for name in get_args(DayName)}
POSITIONS_BY_INDEX = {"first": "1", "second": "2", "third": "3", "fourth": "4", "last": "-1"}
# The frequency and the required fields of each pattern type.
PATTERN_TYPES = {
    "daily": ("DAILY", ()),
    "weekly": ("WEEKLY", ("days_of_week",)),
    "absoluteMonthly": ("MONTHLY", ("day_of_month",)),
    "relativeMonthly": ("MONTHLY", ("days_of_week", "index")),
    "absoluteYearly": ("YEARLY", ("month", "day_of_month")),
    "relativeYearly": ("YEARLY", ("month", "days_of_week", "index")),
}


class Pattern(RequestModel):
    type: str
    interval: int = Field(ge=1, le=99)
    month: int = Field(default=0, ge=0, le=12)
    day_of_month: int = Field(default=0, ge=0, le=31)
    days_of_week: list[DayName] = Field(default_factory=list)
    first_day_of_week: DayName = "sunday"
    index: Literal["first", "second", "third", "fourth", "last"] = "first"


class Range(RequestModel):
    type: Literal["endDate", "noEnd", "numbered"]
    start_date: date
    end_date: date = date.min
    number_of_occurrences: int = 0
    recurrence_time_zone: str | None = None


class PatternedRecurrence(RequestModel):
    pattern: Pattern
    range: Range

    def to_rrule(self, start: datetime) -> str:
        if self.range.start_date != start.date():
            raise ValueError(f"range.startDate={self.range.start_date}, expected {start.date()}")
        return join_rule(_convert_pattern(self.pattern) | _convert_range(self.range))


def render_recurrence(rrule: str, start: datetime, windows_zone: str) -> JsonObject:
    parts = split_rule(rrule)
    range_type = "numbered" if "COUNT" in parts else "endDate" if "UNTIL" in parts else "noEnd"
    until = datetime.fromisoformat(parts.get("UNTIL", "0001-01-01"))
    return {
        "pattern": _render_pattern(parts, start),
        "range": {
            "type": range_type,
            "startDate": start.date().isoformat(),
            "endDate": (until.astimezone(start.tzinfo) if until.tzinfo else until)
            .date()
            .isoformat(),
            "numberOfOccurrences": int(parts.get("COUNT", 0)),
            "recurrenceTimeZone": windows_zone,
        },
    }


def _convert_pattern(pattern: Pattern) -> dict[str, str]:
    if pattern.type not in PATTERN_TYPES:
        raise ValueError(f"pattern.type={pattern.type} is unknown")
    frequency, required_fields = PATTERN_TYPES[pattern.type]
    if not all(getattr(pattern, name) for name in required_fields):
        raise ValueError(f"pattern.type={pattern.type} requires {required_fields}")
    parts = {"FREQ": frequency}
    if pattern.interval > 1:
        parts["INTERVAL"] = str(pattern.interval)
    if pattern.interval > 1 and pattern.type == "weekly":
        parts["WKST"] = pattern.first_day_of_week[:2].upper()
    if "month" in required_fields:
        parts["BYMONTH"] = str(pattern.month)
    if "day_of_month" in required_fields:
        parts["BYMONTHDAY"] = str(pattern.day_of_month)
    if "days_of_week" in required_fields:
        parts["BYDAY"] = ",".join(name[:2].upper() for name in pattern.days_of_week)
    if "index" in required_fields:
        parts["BYSETPOS"] = POSITIONS_BY_INDEX[pattern.index]
    return parts


def _convert_range(recurrence_range: Range) -> dict[str, str]:
    if recurrence_range.type == "numbered":
        if recurrence_range.number_of_occurrences < 1:
            raise ValueError("range.type=numbered requires a positive numberOfOccurrences")
        return {"COUNT": str(recurrence_range.number_of_occurrences)}
    if recurrence_range.type == "endDate":
        if recurrence_range.end_date < recurrence_range.start_date:
            raise ValueError("range.type=endDate requires an endDate on or after startDate")
        return {"UNTIL": f"{recurrence_range.end_date:%Y%m%d}"}
    return {}


def _render_pattern(parts: dict[str, str], start: datetime) -> JsonObject:
    """Graph returns every field, with a placeholder value in those that the type does not use."""
    pattern_type = parts["FREQ"].lower()
    if pattern_type in ("monthly", "yearly"):
        pattern_type = ("relative" if "BYDAY" in parts else "absolute") + pattern_type.capitalize()
    _, used_fields = PATTERN_TYPES[pattern_type]
    start_day_code = list(DAY_NAMES_BY_CODE)[start.isoweekday() % 7]
    day_codes = parts.get("BYDAY", start_day_code).split(",")
    position = parts.get("BYSETPOS") or day_codes[0][:-2] or "1"
    day_names = [DAY_NAMES_BY_CODE[code[-2:]] for code in day_codes]
    day_of_month = int(parts.get("BYMONTHDAY", start.day))
    return {
        "type": pattern_type,
        "interval": int(parts.get("INTERVAL", 1)),
        "month": int(parts.get("BYMONTH", start.month)) if "month" in used_fields else 0,
        "dayOfMonth": day_of_month if "day_of_month" in used_fields else 0,
        "daysOfWeek": day_names if "days_of_week" in used_fields else [],
        "firstDayOfWeek": DAY_NAMES_BY_CODE[parts.get("WKST", "MO")],
        "index": next(name for name, value in POSITIONS_BY_INDEX.items() if value == position),
    }
