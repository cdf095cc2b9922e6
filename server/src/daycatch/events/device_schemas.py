"""What a phone and the server exchange about device calendars."""

from datetime import date, datetime, timedelta
from enum import StrEnum

from pydantic import Field

from daycatch.core.schemas import (
    ApiModel,
    Identifier,
    Instant,
    RecurrenceRule,
    SpanRequest,
    SpanResponse,
)

MAX_UPLOADED_EVENT_COUNT = 20_000
MAX_EVENT_ID_COUNT = 1000


class DeviceSpanRequest(SpanRequest):
    def validate_duration(self, duration: timedelta) -> None:
        """A calendar may hold an event of any length."""


class DeviceEventRequest(DeviceSpanRequest):
    event_id: Identifier
    title: str | None
    location: str | None
    is_busy: bool
    is_private: bool
    idempotency_key: Identifier | None


class DeviceEventListRequest(ApiModel):
    window_start: Instant
    window_end: Instant
    events: list[DeviceEventRequest] = Field(max_length=MAX_UPLOADED_EVENT_COUNT)


class DeviceOccurrenceResponse(SpanResponse):
    occurrence_date: date
    is_excluded: bool


class DeviceSeriesResponse(ApiModel):
    """The series is expanded here, because the phone cannot compute in a named time zone."""

    recurrence: RecurrenceRule
    last_occurrence: SpanResponse | None = Field(description="Null if the series is endless.")
    occurrences: list[DeviceOccurrenceResponse] = Field(
        description="From the start to two years after the start or the last excluded date."
    )


class DeviceContentResponse(SpanResponse):
    title: str
    location: str | None
    notes: str | None
    time_zone: str
    reminder_minutes: list[int]
    is_busy: bool
    is_private: bool
    series: DeviceSeriesResponse | None


class DeviceWorkItem(ApiModel):
    id: str
    version: int
    idempotency_key: str
    provider_calendar_id: str
    event_ids: list[str] = Field(description="As last acknowledged.")


class DeviceWriteResponse(DeviceWorkItem):
    content: DeviceContentResponse | None = Field(description="Null to delete the event.")
    is_partner_copy: bool


class DeviceCheckResponse(DeviceWorkItem):
    window_start: datetime
    window_end: datetime


class DeviceWorkResponse(ApiModel):
    writes: list[DeviceWriteResponse]
    checks: list[DeviceCheckResponse]


class DeviceOccurrenceRequest(DeviceSpanRequest):
    original_start: Instant | None = Field(
        description="The start before the user moved it, if known; a UTC midnight if all-day."
    )


class DeviceCheckResult(ApiModel):
    version: int
    exists: bool = Field(description="Whether a direct read found any of the event's ids.")
    occurrences: list[DeviceOccurrenceRequest] = Field(
        max_length=MAX_EVENT_ID_COUNT,
        description="A series' occurrences in the window, or a single event's span at any date.",
    )


class DeviceWriteOutcome(StrEnum):
    APPLIED = "applied"
    DELETED_BY_USER = "deleted_by_user"
    FAILED = "failed"


class DeviceWriteResult(ApiModel):
    version: int
    outcome: DeviceWriteOutcome
    event_ids: list[Identifier] = Field(max_length=MAX_EVENT_ID_COUNT)
