"""Request and response types that several features share."""

from dataclasses import asdict, replace
from datetime import date, datetime, time, timedelta
from functools import cache
from typing import Annotated, Any, Self
from zoneinfo import available_timezones

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
    model_validator,
)
from pydantic.alias_generators import to_camel

from daycatch.core import limits
from daycatch.core.errors import InvalidFieldError
from daycatch.core.event_details import EventDetails
from daycatch.core.recurrence import (
    MAX_COUNT,
    MAX_INTERVAL,
    Frequency,
    Recurrence,
    UnsupportedRecurrenceError,
    Weekday,
)
from daycatch.core.schedule import (
    EARLIEST_TIME,
    LATEST_TIME,
    EmptySeriesError,
    Schedule,
    Span,
    build_schedule,
    move_schedule,
)

MAX_EVENT_DURATION = timedelta(days=366)


class ApiModel(BaseModel):
    """A `ValueError` raised by a validator holds the message that the user sees."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] = Field(default_factory=dict)


list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in list_time_zones():
        raise ValueError("Pick a time zone from the list.")
    return name


def _validate_year(value: date) -> date:
    if not EARLIEST_TIME.year <= value.year < LATEST_TIME.year:
        raise ValueError(f"Pick a date between {EARLIEST_TIME.year} and {LATEST_TIME.year - 1}.")
    return value


def _collapse_whitespace(value: object) -> object:
    return " ".join(value.split()) if isinstance(value, str) else value


def _normalize_line_endings(value: object) -> object:
    return "\n".join(value.splitlines()).strip() if isinstance(value, str) else value


SingleLine = BeforeValidator(_collapse_whitespace)
MultiLine = BeforeValidator(_normalize_line_endings)
TimeZoneName = Annotated[str, AfterValidator(_validate_time_zone)]
Locale = Annotated[str, Field(pattern=r"^[A-Za-z]{2,3}([-_][A-Za-z0-9]{1,8})*$", max_length=64)]
SupportedDate = Annotated[date, AfterValidator(_validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(_validate_year)]
InstantOrDate = Annotated[AwareDatetime | date, AfterValidator(_validate_year)]
ClockTime = Annotated[
    time,
    AfterValidator(lambda value: time(value.hour, value.minute)),
    PlainSerializer(lambda value: f"{value:%H:%M}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"}),
]
Title = Annotated[str, Field(min_length=1, max_length=limits.MAX_TITLE_LENGTH), SingleLine]
Location = Annotated[str, Field(max_length=limits.MAX_LOCATION_LENGTH), SingleLine]
Notes = Annotated[str, Field(max_length=limits.MAX_NOTES_LENGTH), MultiLine]
Identifier = Annotated[str, Field(min_length=1, max_length=255)]
ReminderMinutes = Annotated[
    list[Annotated[int, Field(ge=0, le=limits.MAX_REMINDER_MINUTES)]],
    Field(max_length=limits.MAX_REMINDER_COUNT),
]


class SpanResponse(ApiModel):
    """Instants, or dates with an exclusive end when `allDay` is true."""

    start: AwareDatetime | date
    end: AwareDatetime | date
    all_day: bool


class SpanRequest(ApiModel):
    """Instants with an offset, or dates with an exclusive end when `allDay` is true."""

    start: InstantOrDate
    end: InstantOrDate
    all_day: bool

    @model_validator(mode="after")
    def validate_boundaries(self) -> Self:
        if any(isinstance(value, datetime) == self.all_day for value in (self.start, self.end)):
            raise ValueError("Give dates for an all-day event, and times for any other.")
        self.validate_duration(self.to_span().duration)
        return self

    def validate_duration(self, duration: timedelta) -> None:
        if duration <= timedelta(0):
            raise ValueError("It has to end after it starts.")
        if duration > MAX_EVENT_DURATION:
            raise ValueError("An event can last up to a year.")

    def to_span(self) -> Span:
        if isinstance(self.start, datetime) and isinstance(self.end, datetime):
            return Span.from_times(self.start, self.end)
        return Span.from_dates(self.start, self.end)


class RecurrenceRule(ApiModel):
    """The day of the month, the month and an ordinal's weekday come from the series start."""

    frequency: Frequency
    interval: int = Field(ge=1, le=MAX_INTERVAL)
    weekdays: list[Weekday] = Field(max_length=7, description="Weekly rules only.")
    week_ordinal: int | None = Field(
        description="1 to 4, or -1 for the last such weekday. Monthly and yearly rules only."
    )
    until: SupportedDate | None = Field(description="Inclusive. Not together with `count`.")
    count: int | None = Field(ge=1, le=MAX_COUNT)

    def to_recurrence(self) -> Recurrence:
        return Recurrence(**self.model_dump(exclude={"weekdays"}), weekdays=tuple(self.weekdays))


class ScheduleResponse(SpanResponse):
    rrule: str | None
    recurrence: RecurrenceRule | None
    excluded_dates: list[date]


def serialize_span(span: Span) -> dict[str, Any]:
    """Return the fields of `SpanResponse`."""
    if span.all_day:
        return {"start": span.start.date(), "end": span.end.date(), "all_day": True}
    return {"start": span.start, "end": span.end, "all_day": False}


def serialize_schedule(schedule: Schedule) -> dict[str, Any]:
    """Return the fields of `ScheduleResponse`."""
    return serialize_span(schedule.span) | {
        "rrule": schedule.rrule,
        "recurrence": asdict(schedule.recurrence) if schedule.recurrence else None,
        "excluded_dates": schedule.excluded_dates,
    }


class ScheduleChanges(ApiModel):
    """An omitted field keeps its value."""

    span: SpanRequest | None = Field(None, description="For a series, its first occurrence.")
    recurrence: RecurrenceRule | None = Field(None, description="Null removes the rule.")
    excluded_dates: list[SupportedDate] | None = Field(None, max_length=MAX_COUNT)

    def apply_to_schedule(self, schedule: Schedule) -> Schedule:
        try:
            return self._build_schedule(schedule)
        except EmptySeriesError as error:
            raise InvalidFieldError("recurrence", "The repeat ends before it starts.") from error
        except UnsupportedRecurrenceError as error:
            raise InvalidFieldError(
                "recurrence",
                "Not every calendar can repeat that way. "
                "Pick a day up to the 28th, or a weekday such as the last Friday.",
            ) from error

    def _build_schedule(self, schedule: Schedule) -> Schedule:
        span = self.span.to_span() if self.span else schedule.span
        if self.excluded_dates is not None:
            schedule = replace(schedule, excluded_dates=tuple(self.excluded_dates))
        recurrence = self.recurrence.to_recurrence() if self.recurrence else None
        if "recurrence" in self.model_fields_set and recurrence != schedule.recurrence:
            return build_schedule(span, schedule.time_zone, recurrence, schedule.excluded_dates)
        if span == schedule.span and self.excluded_dates is None:
            return schedule
        return move_schedule(schedule, span)


class EventChanges(ScheduleChanges):
    """An omitted field keeps its value. Null or empty text clears `location` and `notes`."""

    title: Title | None = None
    location: Location | None = None
    notes: Notes | None = None
    reminder_minutes: ReminderMinutes | None = None

    def apply_to_details(self, details: EventDetails) -> EventDetails:
        changes: dict[str, Any] = {"schedule": self.apply_to_schedule(details.schedule)}
        if self.title is not None:
            changes["title"] = self.title
        if self.reminder_minutes is not None:
            changes["reminder_minutes"] = tuple(sorted(set(self.reminder_minutes)))
        for field_name in self.model_fields_set & {"location", "notes"}:
            changes[field_name] = getattr(self, field_name) or None
        return replace(details, **changes)
