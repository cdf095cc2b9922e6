"""The interface of a calendar account, independent of its provider."""

from collections.abc import Collection
from dataclasses import dataclass, fields
from datetime import date
from enum import StrEnum
from typing import Protocol

from daycatch.core.schedule import Schedule, Span


class ProviderName(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"


@dataclass(frozen=True)
class ProviderCalendar:
    """`color` is `#rrggbb`. `is_owned` is false for subscriptions and other people's calendars."""

    id: str
    name: str
    color: str
    writable: bool
    is_primary: bool
    is_owned: bool


@dataclass(frozen=True)
class ProviderOccurrence:
    """One occurrence that is neither cancelled nor declined.

    `event_id` is the id of the series for an occurrence of a series. `idempotency_key` is the
    private tag of an event that Daycatch wrote.
    """

    event_id: str
    title: str | None
    span: Span
    location: str | None = None
    is_busy: bool = True
    is_private: bool = False
    idempotency_key: str | None = None


@dataclass(frozen=True)
class EventContent:
    """Everything that is written to a calendar.

    `reminder_minutes` is `None` for the calendar's default reminders and empty for none.
    """

    title: str
    schedule: Schedule
    location: str | None = None
    notes: str | None = None
    reminder_minutes: tuple[int, ...] | None = None
    is_busy: bool = True
    is_private: bool = False


CONTENT_FIELD_NAMES = tuple(field.name for field in fields(EventContent))


@dataclass(frozen=True)
class EventSnapshot:
    """The result of reading one event directly.

    `schedule` has no excluded dates, and is `None` if the event's rule is not a `Recurrence`.
    For a series, `occurrences` maps the original local date of each remaining occurrence in the
    requested window to its current span.
    """

    schedule: Schedule | None
    occurrences: dict[date, Span]


class TokenSource(Protocol):
    """Both methods are thread-safe and raise `ProviderError` subclasses."""

    def get_access_token(self) -> str: ...

    def refresh_access_token(self, rejected_token: str) -> str: ...


class CalendarProvider(Protocol):
    """Every method is thread-safe, and reports failure only with `ProviderError` subclasses."""

    def list_calendars(self) -> list[ProviderCalendar]: ...

    def list_occurrences(self, calendar_id: str, window: Span) -> list[ProviderOccurrence]:
        """Return exactly the occurrences whose span overlaps `window`."""

    def read_event(
        self, calendar_id: str, event_id: str, *, window: Span, time_zone: str
    ) -> EventSnapshot | None:
        """Return `None` only if the calendar is readable and the event has been deleted."""

    def find_event_id(self, calendar_id: str, idempotency_key: str) -> str | None:
        """Return the id of the event that an earlier `create_event` call wrote, if any."""

    def create_event(self, calendar_id: str, idempotency_key: str, content: EventContent) -> str:
        """Write the event and return its id. `idempotency_key` is lowercase hexadecimal.

        After a call with an unknown outcome, call `find_event_id`, then `update_event` if the
        event exists.
        """

    def update_event(
        self,
        calendar_id: str,
        event_id: str,
        content: EventContent,
        field_names: Collection[str] = CONTENT_FIELD_NAMES,
    ) -> None:
        """Write `field_names` of `content`, and leave the event's other fields as they are.

        Raises `EventDeletedError` instead of restoring a deleted event.
        """

    def delete_event(self, calendar_id: str, event_id: str) -> None:
        """Delete the event or series. An event that is already deleted is not an error."""
