"""Conversion between `Recurrence` and Graph's patternedRecurrence."""

from datetime import date, datetime

from daycatch.core.recurrence import (
    WEEK_ORDINALS,
    WEEKDAYS,
    Frequency,
    Recurrence,
    UnsupportedRecurrenceError,
    parse_rrule,
)
from daycatch.providers.http import ApiModel, JsonObject

DAY_NAMES = ("monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday")
# In the order of WEEK_ORDINALS.
INDEX_NAMES = ("first", "second", "third", "fourth", "last")


class RecurrencePattern(ApiModel):
    """Graph fills the fields that `type` does not use with placeholder values."""

    type: str
    interval: int
    month: int = 0
    day_of_month: int = 0
    days_of_week: tuple[str, ...] = ()
    first_day_of_week: str = "sunday"
    index: str = "first"

    def list_rrule_parts(self) -> list[str]:
        frequency = self.type.removeprefix("absolute").removeprefix("relative").upper()
        weekdays = ",".join(name[:2] for name in self.days_of_week)
        parts = [f"FREQ={frequency}", f"INTERVAL={self.interval}"]
        if self.type == "weekly":
            parts += [f"BYDAY={weekdays}", f"WKST={self.first_day_of_week[:2]}"]
        elif self.type.startswith("absolute"):
            parts.append(f"BYMONTHDAY={self.day_of_month}")
        elif self.type.startswith("relative"):
            ordinal = dict(zip(INDEX_NAMES, WEEK_ORDINALS, strict=True)).get(self.index)
            parts += [f"BYDAY={weekdays}", f"BYSETPOS={ordinal}"]
        if frequency == Frequency.YEARLY.name:
            parts.append(f"BYMONTH={self.month}")
        return parts


class RecurrenceRange(ApiModel):
    type: str
    end_date: date | None = None
    number_of_occurrences: int = 0
    recurrence_time_zone: str | None = None

    def list_rrule_parts(self) -> list[str]:
        if self.type == "numbered":
            return [f"COUNT={self.number_of_occurrences}"]
        if self.type == "endDate" and self.end_date:
            return [f"UNTIL={self.end_date:%Y%m%d}"]
        return []


class PatternedRecurrence(ApiModel):
    pattern: RecurrencePattern
    range: RecurrenceRange

    def to_recurrence(self, local_start: datetime) -> Recurrence | None:
        parts = self.pattern.list_rrule_parts() + self.range.list_rrule_parts()
        try:
            return parse_rrule(";".join(parts), local_start=local_start)
        except UnsupportedRecurrenceError:
            return None


def build_patterned_recurrence(
    recurrence: Recurrence, start_date: date, windows_zone: str
) -> JsonObject:
    return {
        "pattern": {"interval": recurrence.interval, **_build_pattern(recurrence, start_date)},
        "range": {
            "startDate": start_date.isoformat(),
            "recurrenceTimeZone": windows_zone,
            **_build_range_end(recurrence),
        },
    }


def _build_pattern(recurrence: Recurrence, start_date: date) -> JsonObject:
    start_day_name = DAY_NAMES[start_date.weekday()]
    if recurrence.frequency is Frequency.DAILY:
        return {"type": "daily"}
    if recurrence.frequency is Frequency.WEEKLY:
        day_names = [DAY_NAMES[WEEKDAYS.index(weekday)] for weekday in recurrence.weekdays]
        return {
            "type": "weekly",
            "daysOfWeek": day_names or [start_day_name],
            # Graph's default is Sunday, which gives other dates when interval > 1.
            "firstDayOfWeek": "monday",
        }

    period = recurrence.frequency.capitalize()
    pattern: JsonObject = {"type": f"absolute{period}", "dayOfMonth": start_date.day}
    if recurrence.week_ordinal:
        index = INDEX_NAMES[WEEK_ORDINALS.index(recurrence.week_ordinal)]
        pattern = {"type": f"relative{period}", "daysOfWeek": [start_day_name], "index": index}
    if recurrence.frequency is Frequency.YEARLY:
        pattern["month"] = start_date.month
    return pattern


def _build_range_end(recurrence: Recurrence) -> JsonObject:
    if recurrence.count:
        return {"type": "numbered", "numberOfOccurrences": recurrence.count}
    if recurrence.until:
        return {"type": "endDate", "endDate": recurrence.until.isoformat()}
    return {"type": "noEnd"}
