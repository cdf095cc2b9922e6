"""The JSON of the control API. Keys are camelCase; Python code uses the field names."""

from datetime import date, datetime
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

DEFAULT_TIME_ZONE = "America/New_York"


def _parse_event_time(value: object) -> object:
    if not isinstance(value, str):
        return value
    is_date = len(value) == len("YYYY-MM-DD")
    return date.fromisoformat(value) if is_date else datetime.fromisoformat(value)


# A date makes the event all-day. A naive datetime is wall time in the event's time zone.
EventTime = Annotated[datetime | date, BeforeValidator(_parse_event_time)]
Provider = Literal["google", "microsoft"]
AccessRole = Literal["owner", "writer", "writerWithoutPrivateAccess", "reader", "freeBusyReader"]
Availability = Literal["busy", "free", "tentative", "oof", "workingElsewhere", "unknown"]
Decision = Literal["allow", "deny", "deny_calendar_scope"]
RevocationError = Literal["invalid_grant", "interaction_required", "consent_required"]


class ControlModel(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, populate_by_name=True, extra="forbid")


class EventDetails(ControlModel):
    """`reminder_minutes` is `None` for the calendar's default. `event_type` is Google's."""

    title: str | None = None
    location: str | None = None
    notes: str | None = None
    availability: Availability = "busy"
    is_private: bool = False
    is_declined: bool = False
    is_cancelled: bool = False
    event_type: str = "default"
    reminder_minutes: list[int] | None = None


class NewEvent(EventDetails):
    """`end` is exclusive, and defaults to one hour or one day after `start`."""

    start: EventTime
    end: EventTime | None = None
    time_zone: str | None = None
    rrule: str | None = None


class StoredEvent(EventDetails):
    """A single event or a whole series. `properties` is its private metadata."""

    id: str
    start: EventTime
    end: EventTime
    all_day: bool
    time_zone: str
    rrule: str | None
    properties: dict[str, str]


class StoredOccurrence(EventDetails):
    event_id: str
    start: EventTime
    end: EventTime
    all_day: bool
    original_date: date


class EventChange(ControlModel):
    """Without `end`, the duration is kept. `occurrence_date` moves one occurrence of a series."""

    start: EventTime | None = None
    end: EventTime | None = None
    occurrence_date: date | None = None
    title: str | None = None
    rrule: str | None = None


class NewCalendar(ControlModel):
    name: str
    color: str | None = None
    access_role: AccessRole = "owner"
    events: list[NewEvent] = Field(default_factory=list)


class CalendarSummary(ControlModel):
    id: str
    name: str
    access_role: AccessRole


class CalendarShare(ControlModel):
    account_id: str
    access_role: AccessRole = "writer"


class NewAccount(ControlModel):
    """The first calendar is the primary one. `id` and `email` default to unique values.

    An account with a `description` is a test login, which the consent page lists. With
    `page_size`, lists come in pages of that size, and the second page is empty.
    """

    provider: Provider
    id: str | None = None
    email: str | None = None
    name: str = "Test Parent"
    kind: Literal["personal", "work"] = "personal"
    time_zone: str = DEFAULT_TIME_ZONE
    calendars: list[NewCalendar] = Field(default=[NewCalendar(name="Calendar")], min_length=1)
    description: str | None = None
    requires_admin_consent: bool = False
    has_mailbox: bool = True
    has_email_claim: bool = True
    page_size: int | None = None


class AccountSummary(ControlModel):
    id: str
    provider: Provider
    email: str
    name: str
    primary_calendar_id: str
    calendars: list[CalendarSummary]

    def get_calendar_id(self, name: str) -> str:
        return {calendar.name: calendar.id for calendar in self.calendars}[name]


class Login(ControlModel):
    account_id: str
    provider: Provider
    name: str
    email: str
    description: str


class Revocation(ControlModel):
    error: RevocationError = "invalid_grant"


class IssuedTokens(ControlModel):
    access_token: str
    refresh_token: str


class Consent(ControlModel):
    """`claim_overrides` replaces claims of the id_token."""

    authorization_url: str
    account_id: str
    decision: Decision = "allow"
    claim_overrides: dict[str, Any] = Field(default_factory=dict)


class ConsentResult(ControlModel):
    redirect_url: str


class Latency(ControlModel):
    seconds: float
    account_id: str | None = None


class Fault(ControlModel):
    """A failure of the requests that match every given filter.

    `error` answers `status` with the provider's error body, in which `code` is Google's reason,
    Graph's code or the OAuth error. `non_json` answers `status` with an HTML page.
    `lost_response` commits a write, then answers 504. `delay` only applies `delay_seconds`.
    The fault ends after `count` failures; `None` is unlimited.
    """

    kind: Literal["error", "non_json", "lost_response", "delay"] = "error"
    status: int = 503
    code: str | None = None
    retry_after_seconds: int | None = None
    delay_seconds: float = 0
    count: int | None = None
    probability: float = 1
    seed: int = 0
    target: Literal["calendar", "token"] = "calendar"
    account_id: str | None = None
    provider: Provider | None = None
    method: str | None = None
    path_contains: str = ""


class RecordedRequest(ControlModel):
    provider: Provider
    target: Literal["calendar", "token"]
    account_id: str | None
    method: str
    path: str
    query: dict[str, str]
    body: Any
    status: int = 0
