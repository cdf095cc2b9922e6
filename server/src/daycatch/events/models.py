from datetime import date, datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daycatch.calendars.models import Calendar
from daycatch.core.event_details import EventDetailsColumns
from daycatch.core.leases import LeaseColumns
from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.core.models import HASH_LENGTH, ID_LENGTH, TABLE_OPTIONS, Base, PrimaryId, UserId
from daycatch.users.models import User, WorkPrivacy

ManagedEventId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("managed_events.id", ondelete="CASCADE"))
]


class EventState(StrEnum):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    FAILED = "failed"
    DELETED = "deleted"


LIVE_STATES = (EventState.PENDING, EventState.CONFIRMED)


class CreatedEventKind(StrEnum):
    PRIMARY = "primary"
    WORK_BLOCK = "work_block"
    PARTNER_COPY = "partner_copy"


class DesiredState(StrEnum):
    PRESENT = "present"
    ABSENT = "absent"


class WriteErrorCode(StrEnum):
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    NEEDS_REAUTH = "needs_reauth"
    CALENDAR_UNAVAILABLE = "calendar_unavailable"
    REJECTED = "rejected"


class ManagedEvent(EventDetailsColumns, Base):
    """An event that Daycatch added. It outlives its draft and capture."""

    __tablename__ = "managed_events"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    batch_id: Mapped[str] = mapped_column(String(ID_LENGTH), index=True)
    state: Mapped[EventState]
    error_code: Mapped[WriteErrorCode | None]
    capture_id: Mapped[str] = mapped_column(String(ID_LENGTH))
    source_quote: Mapped[str | None] = mapped_column(Text)
    source_uid_hash: Mapped[str | None] = mapped_column(String(HASH_LENGTH))
    # An edited occurrence is an event of its own, and an excluded date of the series.
    series_id: Mapped[str | None] = mapped_column(String(ID_LENGTH), index=True)
    original_date: Mapped[date | None]
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship()
    created_events: Mapped[list["CreatedEvent"]] = relationship(back_populates="managed_event")

    @property
    def is_live(self) -> bool:
        return self.state in LIVE_STATES

    @property
    def primary(self) -> "CreatedEvent | None":
        """`None` for an occurrence moved in the calendar app, where it stays in its series."""
        return self.find_created_event(CreatedEventKind.PRIMARY)

    @property
    def secondaries(self) -> list["CreatedEvent"]:
        """The work block and partner copy that still follow this event."""
        return [
            row
            for row in self.created_events
            if row.kind is not CreatedEventKind.PRIMARY and row.is_desired and not row.is_detached
        ]

    def find_created_event(self, kind: CreatedEventKind) -> "CreatedEvent | None":
        return next((row for row in self.created_events if row.kind is kind), None)


class CreatedEvent(EventDetailsColumns, LeaseColumns, Base):
    """An outbox row: what one calendar should hold for a managed event, and what it does hold."""

    __tablename__ = "created_events"
    __table_args__ = (
        UniqueConstraint("managed_event_id", "kind"),
        Index(None, "user_id", "series_end"),
        TABLE_OPTIONS,
    )

    managed_event_id: Mapped[ManagedEventId]
    kind: Mapped[CreatedEventKind]
    # The calendar's owner, who for a partner copy is not the managed event's.
    user_id: Mapped[str] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null while the recipient of a partner copy has no writable calendar.
    calendar_id: Mapped[str | None] = mapped_column(
        ForeignKey("calendars.id", ondelete="CASCADE"), index=True
    )
    partner_link_id: Mapped[str | None] = mapped_column(String(ID_LENGTH), index=True)
    idempotency_key: Mapped[str] = mapped_column(String(HASH_LENGTH), unique=True)
    # One id, except that Android stores some series as several events.
    provider_event_ids: Mapped[list[str]]
    # The title that the app shows, which differs from `title` on a generic block.
    real_title: Mapped[str] = mapped_column(String(MAX_TITLE_LENGTH))
    # Set on a work calendar, and only ever made stricter.
    privacy: Mapped[WorkPrivacy | None]
    # Excluded dates of the managed event on which this calendar keeps its occurrence.
    retained_dates: Mapped[tuple[date, ...]]
    desired_state: Mapped[DesiredState]
    version: Mapped[int]
    applied_version: Mapped[int]
    # The `EventContent` fields that a pending update writes. The others may have been edited in
    # the calendar app.
    changed_field_names: Mapped[list[str]]
    # True once a write may have reached the calendar.
    was_attempted: Mapped[bool] = mapped_column(default=False)
    # True when a refresh disagreed with the row, until a direct read completes.
    needs_check: Mapped[bool] = mapped_column(default=False)
    error_code: Mapped[WriteErrorCode | None]
    created_at: Mapped[datetime]

    managed_event: Mapped[ManagedEvent] = relationship(back_populates="created_events")
    user: Mapped[User] = relationship()
    calendar: Mapped[Calendar | None] = relationship()

    @hybrid_property
    def is_pending(self) -> bool:
        return self.version > self.applied_version

    @hybrid_property
    def is_desired(self) -> bool:
        return self.desired_state == DesiredState.PRESENT

    @property
    def is_unwritten_copy(self) -> bool:
        is_copy = self.kind is CreatedEventKind.PARTNER_COPY
        return is_copy and self.is_pending and not self.was_attempted

    @property
    def is_detached(self) -> bool:
        """After Unlink, nothing changes or removes a partner copy."""
        return self.kind is CreatedEventKind.PARTNER_COPY and self.partner_link_id is None


class RemovalOffer(Base):
    """The user deleted an event or occurrence in the calendar app; its block or copy remains."""

    __tablename__ = "removal_offers"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    managed_event_id: Mapped[ManagedEventId] = mapped_column(index=True)
    occurrence_date: Mapped[date | None]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    managed_event: Mapped[ManagedEvent] = relationship()
