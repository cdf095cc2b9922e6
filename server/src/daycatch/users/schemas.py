from datetime import datetime
from typing import Annotated

from pydantic import Field

from daycatch.core.recurrence import Weekday
from daycatch.core.schemas import ApiModel, ClockTime, Identifier, SingleLine, TimeZoneName
from daycatch.users.models import MAX_DISPLAY_NAME_LENGTH, MAX_GENERIC_TITLE_LENGTH, WorkPrivacy

DisplayName = Annotated[str, Field(min_length=1, max_length=MAX_DISPLAY_NAME_LENGTH), SingleLine]
GenericTitle = Annotated[str, Field(min_length=1, max_length=MAX_GENERIC_TITLE_LENGTH), SingleLine]


class UserResponse(ApiModel):
    id: str
    display_name: str
    email: str | None
    time_zone: str
    default_calendar_id: str | None = Field(description="The chosen calendar, or the fallback.")
    work_calendar_id: str | None
    work_privacy: WorkPrivacy
    generic_title: str
    work_hours_only: bool
    work_days: list[Weekday]
    work_start_time: ClockTime
    work_end_time: ClockTime = Field(description="On the next day if not after `workStartTime`.")
    auto_add_shared: bool
    notifications_enabled: bool
    partner_link_id: str | None
    partner_first_name: str | None = None
    onboarding_done: bool
    created_at: datetime


class UserChanges(ApiModel):
    """An omitted field keeps its value. Null clears `workCalendarId`."""

    display_name: DisplayName | None = None
    time_zone: TimeZoneName | None = None
    default_calendar_id: Identifier | None = None
    work_calendar_id: Identifier | None = None
    work_privacy: WorkPrivacy | None = None
    generic_title: GenericTitle | None = None
    work_hours_only: bool | None = None
    work_days: list[Weekday] | None = Field(None, min_length=1, max_length=7)
    work_start_time: ClockTime | None = None
    work_end_time: ClockTime | None = None
    auto_add_shared: bool | None = None
    notifications_enabled: bool | None = None
    onboarding_done: bool | None = None
