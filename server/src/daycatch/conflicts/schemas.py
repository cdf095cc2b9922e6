from enum import StrEnum

from pydantic import Field

from daycatch.calendars.models import AccountProvider
from daycatch.core.schemas import (
    ApiModel,
    Identifier,
    ScheduleChanges,
    ScheduleResponse,
    SpanResponse,
    SupportedDate,
)


class CalendarSummary(ApiModel):
    id: str
    name: str
    color: str
    provider: AccountProvider


class ConflictResponse(SpanResponse):
    id: str
    title: str = Field(description="“Busy” for a private event.")
    calendar: CalendarSummary | None = Field(description="Null for another draft of the capture.")
    own_span: SpanResponse = Field(description="The occurrence that the event overlaps.")
    overlap_minutes: int


class CalendarCheckStatus(StrEnum):
    NO_CONFLICT = "no_conflict"
    CONFLICT = "conflict"
    UNVERIFIED = "unverified"


class CalendarCheckResponse(ApiModel):
    calendar: CalendarSummary
    status: CalendarCheckStatus


class ConflictCheckResponse(ApiModel):
    conflicts: list[ConflictResponse]
    calendars: list[CalendarCheckResponse]
    free_times: list[SpanResponse]


class ScheduleCheckRequest(ScheduleChanges):
    """Unsaved changes to either a draft or a managed event."""

    draft_id: Identifier | None = None
    event_id: Identifier | None = None
    occurrence_date: SupportedDate | None = None


class ScheduleCheckResponse(ScheduleResponse):
    """The schedule as it would be saved."""

    occurrences: list[SpanResponse] = Field(description="The ones that were checked.")
    occurrence_count: int | None = Field(description="Null if the series is endless.")
    check: ConflictCheckResponse
