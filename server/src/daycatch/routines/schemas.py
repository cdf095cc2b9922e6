from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from daycatch.core.schemas import (
    ApiModel,
    ClockTime,
    Identifier,
    Location,
    ReminderMinutes,
    SingleLine,
    SupportedDate,
    Title,
)
from daycatch.extraction.result import MAX_EVENT_COUNT
from daycatch.routines.models import MAX_ROUTINE_NAME_LENGTH

MAX_DURATION_MINUTES = 24 * 60

RoutineName = Annotated[str, Field(min_length=1, max_length=MAX_ROUTINE_NAME_LENGTH), SingleLine]


class RoutineCategory(StrEnum):
    SCHOOL = "school"
    MEALS = "meals"
    ACTIVITIES = "activities"
    HOME = "home"
    CUSTOM = "custom"


class RoutineFields(ApiModel):
    """One weekly event of a routine."""

    title_pattern: Title
    days: list[Annotated[int, Field(ge=0, le=6)]] = Field(
        min_length=1, max_length=7, description="Sunday is 0."
    )
    start_time: ClockTime | None = Field(description="Null for an all-day event.")
    duration_min: int = Field(ge=1, le=MAX_DURATION_MINUTES)
    until_date: SupportedDate | None = None
    location: Location | None = None
    reminder_minutes: ReminderMinutes = Field([])


class RoutineResponse(ApiModel):
    id: str
    owner_id: str | None = Field(description="Null for a built-in routine.")
    name: str
    category: RoutineCategory = RoutineCategory.CUSTOM
    fields: list[RoutineFields]


class RoutinePreviewRequest(ApiModel):
    fields: list[RoutineFields] = Field(min_length=1, max_length=MAX_EVENT_COUNT)


class ApplyRoutineRequest(RoutinePreviewRequest):
    capture_id: UUID = Field(description="Chosen by the phone, so that a repeat changes nothing.")


class RoutineChanges(ApiModel):
    name: RoutineName


class SaveRoutineRequest(RoutineChanges):
    capture_id: Identifier = Field(description="Its selected drafts become weekly events.")
