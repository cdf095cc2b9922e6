"""The Google Calendar resources that Daycatch reads, and their provider-independent form."""

import datetime as dt
from typing import Generic, TypeVar
from zoneinfo import ZoneInfo, ZoneInfoNotFoundError

from pydantic import AwareDatetime, Field

from daycatch.core.recurrence import UnsupportedRecurrenceError, parse_rrule
from daycatch.core.schedule import Schedule, Span, to_utc_midnight
from daycatch.providers.errors import ProviderUnavailableError
from daycatch.providers.http import ApiModel
from daycatch.providers.protocol import ProviderCalendar, ProviderOccurrence
from daycatch.providers.windows import SeriesInstance

KEY_PROPERTY = "daycatchKey"
DEFAULT_COLOR = "#4285f4"
WRITABLE_ROLES = {"owner", "writer", "writerWithoutPrivateAccess"}

CALENDAR_FIELDS = "id,summary,summaryOverride,backgroundColor,accessRole,primary"
OCCURRENCE_FIELDS = (
    "id,status,start,end,summary,location,transparency,visibility,eventType,recurringEventId,"
    "attendees(self,responseStatus),extendedProperties/private"
)
SCHEDULE_FIELDS = "id,status,start,end,recurrence"
INSTANCE_FIELDS = "id,status,start,end,originalStartTime"

ItemT = TypeVar("ItemT", bound=ApiModel)


class Page(ApiModel, Generic[ItemT]):
    items: tuple[ItemT, ...] = ()
    next_page_token: str | None = None


class CalendarListEntry(ApiModel):
    id: str
    access_role: str
    summary: str = ""
    summary_override: str = ""
    background_color: str = DEFAULT_COLOR
    primary: bool = False

    def to_calendar(self) -> ProviderCalendar:
        return ProviderCalendar(
            id=self.id,
            name=self.summary_override or self.summary or self.id,
            color=self.background_color.lower(),
            writable=self.access_role in WRITABLE_ROLES,
            is_primary=self.primary,
            is_owned=self.access_role == "owner",
        )


class EventDate(ApiModel):
    date: dt.date

    def to_instant(self) -> dt.datetime:
        return to_utc_midnight(self.date)


class EventTime(ApiModel):
    date_time: AwareDatetime
    time_zone: str | None = None

    def to_instant(self) -> dt.datetime:
        return self.date_time.astimezone(dt.UTC)


class Attendee(ApiModel):
    is_self: bool = Field(default=False, alias="self")
    response_status: str = "needsAction"


class Event(ApiModel):
    """A cancelled event may have no fields but `id` and `status`."""

    id: str
    status: str = "confirmed"
    start: EventTime | EventDate | None = None
    end: EventTime | EventDate | None = None
    original_start_time: EventTime | EventDate | None = None
    summary: str | None = None
    location: str | None = None
    transparency: str = "opaque"
    visibility: str = "default"
    event_type: str = "default"
    recurring_event_id: str | None = None
    recurrence: tuple[str, ...] = ()
    attendees: tuple[Attendee, ...] = ()
    extended_properties: dict[str, dict[str, str]] = Field(default_factory=dict)

    @property
    def is_cancelled(self) -> bool:
        return self.status == "cancelled"

    @property
    def is_listed(self) -> bool:
        is_declined = any(
            attendee.is_self and attendee.response_status == "declined"
            for attendee in self.attendees
        )
        return not (self.is_cancelled or is_declined or self.event_type == "workingLocation")

    def to_span(self) -> Span:
        if self.start is None or self.end is None:
            raise ProviderUnavailableError(f"event with status={self.status} has no start or end")
        all_day = isinstance(self.start, EventDate)
        return Span(self.start.to_instant(), self.end.to_instant(), all_day)

    def to_occurrence(self) -> ProviderOccurrence:
        return ProviderOccurrence(
            event_id=self.recurring_event_id or self.id,
            title=self.summary or None,
            span=self.to_span(),
            location=self.location or None,
            is_busy=self.transparency != "transparent" and self.event_type != "birthday",
            is_private=self.visibility in ("private", "confidential"),
            idempotency_key=self.extended_properties.get("private", {}).get(KEY_PROPERTY),
        )

    def to_instance(self, time_zone: str) -> SeriesInstance:
        span = self.to_span()
        original = self.original_start_time
        original_start = original.to_instant() if original else span.start
        if not isinstance(original or self.start, EventDate):
            original_start = original_start.astimezone(ZoneInfo(time_zone))
        return SeriesInstance(self.id, original_start, span)

    def to_schedule(self, default_time_zone: str) -> Schedule | None:
        """Return the schedule without excluded dates, or `None` if its rule is unsupported."""
        span = self.to_span()
        rules = [line for line in self.recurrence if not line.startswith("EXDATE")]
        if not rules:
            return Schedule(span, default_time_zone)
        if len(rules) > 1:
            return None
        own_time_zone = self.start.time_zone if isinstance(self.start, EventTime) else None
        time_zone = own_time_zone or default_time_zone
        try:
            local_start = Schedule(span, time_zone).local_start
            recurrence = parse_rrule(rules[0].removeprefix("RRULE:"), local_start=local_start)
        except (UnsupportedRecurrenceError, ZoneInfoNotFoundError):
            return None
        return Schedule(span, time_zone, recurrence)
