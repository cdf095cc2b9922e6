"""The Graph resources that Daycatch reads, and their provider-independent form."""

from datetime import UTC, timedelta
from typing import Generic, TypeVar
from zoneinfo import ZoneInfo

from pydantic import AliasPath, AwareDatetime, Field, NaiveDatetime

from daycatch.core.schedule import Schedule, Span, to_utc_midnight
from daycatch.providers.http import ApiModel
from daycatch.providers.microsoft.recurrence import PatternedRecurrence
from daycatch.providers.microsoft.time_zones import resolve_time_zone
from daycatch.providers.protocol import ProviderCalendar, ProviderOccurrence
from daycatch.providers.windows import SeriesInstance

# Written events hold this GUID, so it can never change.
PROPERTY_NAMESPACE = "{7c1f4f0e-52b9-4d3a-9a67-0d8e6b2c41f5}"
KEY_PROPERTY = f"String {PROPERTY_NAMESPACE} Name daycatchKey"
EXCLUDED_DATES_PROPERTY = f"String {PROPERTY_NAMESPACE} Name daycatchExcludedDates"

DEFAULT_COLOR = "#0078d4"
NAMED_COLORS = {
    "lightBlue": "#4f9fe8",
    "lightGreen": "#5fbe7d",
    "lightOrange": "#f7924a",
    "lightGray": "#a0aeb2",
    "lightYellow": "#f4d03f",
    "lightTeal": "#33bab1",
    "lightPink": "#ee7fb6",
    "lightBrown": "#b98a5e",
    "lightRed": "#e8686d",
}

CALENDAR_FIELDS = "id,name,color,hexColor,canEdit,isDefaultCalendar,owner"
SPAN_FIELDS = "id,start,end,isAllDay,isCancelled"
OCCURRENCE_FIELDS = (
    f"{SPAN_FIELDS},subject,location,showAs,sensitivity,responseStatus,seriesMasterId"
)
SCHEDULE_FIELDS = f"{SPAN_FIELDS},recurrence"
INSTANCE_FIELDS = f"{SPAN_FIELDS},originalStart"

ItemT = TypeVar("ItemT", bound=ApiModel)


class Page(ApiModel, Generic[ItemT]):
    value: list[ItemT]
    next_link: str | None = Field(default=None, alias="@odata.nextLink")


class Entity(ApiModel):
    id: str


class Calendar(Entity):
    name: str
    can_edit: bool
    color: str | None = None
    hex_color: str | None = None
    is_default_calendar: bool | None = None
    owner_address: str | None = Field(default=None, validation_alias=AliasPath("owner", "address"))

    def to_calendar(self, account_address: str | None) -> ProviderCalendar:
        has_same_owner = (self.owner_address or "").lower() == (account_address or "").lower()
        return ProviderCalendar(
            id=self.id,
            name=self.name,
            color=(self.hex_color or NAMED_COLORS.get(self.color or "", DEFAULT_COLOR)).lower(),
            writable=self.can_edit,
            is_primary=bool(self.is_default_calendar),
            # Graph names the account as the owner of its read-only subscriptions too.
            is_owned=has_same_owner and self.can_edit,
        )


class EventTime(ApiModel):
    """`date_time` is in UTC, except that an all-day event has midnight of its own dates."""

    date_time: NaiveDatetime


class ExtendedProperty(ApiModel):
    id: str
    value: str | None = None


class Event(Entity):
    start: EventTime
    end: EventTime
    is_all_day: bool
    is_cancelled: bool | None = None
    original_start: AwareDatetime | None = None
    subject: str | None = None
    location_name: str | None = Field(
        default=None, validation_alias=AliasPath("location", "displayName")
    )
    response: str | None = Field(
        default=None, validation_alias=AliasPath("responseStatus", "response")
    )
    show_as: str | None = None
    sensitivity: str | None = None
    series_master_id: str | None = None
    recurrence: PatternedRecurrence | None = None
    single_value_extended_properties: tuple[ExtendedProperty, ...] = ()

    @property
    def is_listed(self) -> bool:
        return not self.is_cancelled and self.response != "declined"

    def find_property(self, property_id: str) -> str | None:
        for extended_property in self.single_value_extended_properties:
            if extended_property.id.lower() == property_id.lower():
                return extended_property.value
        return None

    def get_series_zone(self, preferred_zone: str) -> str:
        graph_zone = self.recurrence.range.recurrence_time_zone if self.recurrence else None
        return resolve_time_zone(graph_zone, preferred_zone=preferred_zone)

    def to_span(self) -> Span:
        start, end = self.start.date_time, self.end.date_time
        if self.is_all_day:
            return Span.from_dates(start.date(), end.date())
        return Span(start.replace(tzinfo=UTC), end.replace(tzinfo=UTC))

    def to_occurrence(self) -> ProviderOccurrence:
        return ProviderOccurrence(
            event_id=self.series_master_id or self.id,
            title=self.subject or None,
            span=self.to_span(),
            location=self.location_name or None,
            is_busy=self.show_as not in ("free", "workingElsewhere"),
            is_private=self.sensitivity in ("private", "confidential"),
            idempotency_key=self.find_property(KEY_PROPERTY),
        )

    def to_instance(self, series_zone: str, *, is_all_day_series: bool) -> SeriesInstance:
        span = self.to_span()
        original_start = (self.original_start or span.start).astimezone(ZoneInfo(series_zone))
        if is_all_day_series:
            # originalStart is midnight by Windows zone rules, which can differ from IANA's.
            nearest_date = (original_start + timedelta(hours=12)).date()
            original_start = to_utc_midnight(nearest_date)
        return SeriesInstance(self.id, original_start, span)

    def to_schedule(self, preferred_zone: str) -> Schedule | None:
        """Return the schedule without excluded dates, or `None` if its rule is unsupported."""
        span = self.to_span()
        if self.recurrence is None:
            return Schedule(span, preferred_zone)
        time_zone = preferred_zone if span.all_day else self.get_series_zone(preferred_zone)
        recurrence = self.recurrence.to_recurrence(Schedule(span, time_zone).local_start)
        return Schedule(span, time_zone, recurrence) if recurrence else None
