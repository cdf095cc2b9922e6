from pydantic import Field

from daycatch.calendars.models import MAX_CALENDAR_NAME_LENGTH, AccountProvider, AccountStatus
from daycatch.core.schemas import ApiModel, Identifier
from daycatch.providers.oauth import AccountKind

MAX_DEVICE_CALENDAR_COUNT = 200


class CalendarResponse(ApiModel):
    id: str
    account_id: str
    provider_calendar_id: str
    name: str
    color: str
    include_in_conflicts: bool
    writable: bool
    supports_private_events: bool
    is_mirror: bool = Field(description="A device calendar of an account that is also connected.")


class AccountResponse(ApiModel):
    id: str
    provider: AccountProvider
    kind: AccountKind
    account_label: str
    status: AccountStatus
    installation_id: str | None
    calendars: list[CalendarResponse]


class CalendarChanges(ApiModel):
    include_in_conflicts: bool


class DeviceCalendarRequest(ApiModel):
    id: Identifier
    name: str = Field(max_length=MAX_CALENDAR_NAME_LENGTH)
    color: str | None = Field(pattern=r"^#[0-9A-Fa-f]{6}$")
    writable: bool
    is_primary: bool
    source_name: str = Field(max_length=MAX_CALENDAR_NAME_LENGTH)
    supports_private_events: bool


class DeviceCalendarListRequest(ApiModel):
    account_label: Identifier
    calendars: list[DeviceCalendarRequest] = Field(max_length=MAX_DEVICE_CALENDAR_COUNT)
