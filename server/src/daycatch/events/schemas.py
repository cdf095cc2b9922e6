from datetime import date
from enum import StrEnum

from pydantic import Field

from daycatch.core.schemas import (
    ApiModel,
    EventChanges,
    ScheduleResponse,
    SpanResponse,
    SupportedDate,
)
from daycatch.users.models import WorkPrivacy


class WriteStatus(StrEnum):
    PENDING = "pending"
    WAITING_FOR_PHONE = "waiting_for_phone"
    CONFIRMED = "confirmed"
    FAILED = "failed"


class WriteResponse(ApiModel):
    status: WriteStatus
    error_message: str | None


class WorkBlockResponse(WriteResponse):
    title: str
    privacy: WorkPrivacy | None


class EventWritesResponse(ApiModel):
    primary: WriteResponse | None
    work_block: WorkBlockResponse | None
    partner_copy: WriteResponse | None


class EventResponse(SpanResponse):
    """One occurrence, grouped with its work block and with equal events of other calendars."""

    id: str
    calendar_id: str | None = Field(description="Null for a partner's event with nowhere to go.")
    title: str
    location: str | None
    has_conflict: bool
    managed_event_id: str | None = Field(description="Set if the user added it with Daycatch.")
    occurrence_date: date | None = Field(description="Set for an occurrence of a managed series.")
    write_status: WriteStatus | None = Field(
        description="`failed` if its block or copy failed too."
    )
    has_work_block: bool
    has_partner_copy: bool
    from_partner_name: str | None


class RemovalOfferResponse(SpanResponse):
    id: str
    title: str
    is_series: bool
    has_work_block: bool
    has_partner_copy: bool


class EventListResponse(ApiModel):
    events: list[EventResponse]
    removal_offers: list[RemovalOfferResponse]
    is_loading: bool = Field(description="A calendar's first read of this range is under way.")
    unreachable_calendar_ids: list[str]


class ManagedEventResponse(ScheduleResponse):
    """For a series, `start` and `end` are those of its first occurrence."""

    id: str
    calendar_id: str | None
    title: str
    location: str | None
    notes: str | None
    reminder_minutes: list[int]
    is_editable: bool
    writes: EventWritesResponse
    capture_id: str = Field(description="The capture may have been deleted since.")
    source_quote: str | None


class ManagedEventChanges(EventChanges):
    occurrence_date: SupportedDate | None = Field(
        None, description="Changes only this occurrence, to which `span` then refers."
    )


class AnswerRequest(ApiModel):
    accept: bool
