"""Creating managed events, and keeping their writes in line with calendars and settings.

Callers hold the user lock.
"""

from dataclasses import asdict, dataclass

from daycatch.calendars.models import Calendar
from daycatch.calendars.targets import UserCalendars, load_calendars
from daycatch.core.database import UnitOfWork
from daycatch.core.event_details import EventDetails
from daycatch.core.models import generate_id
from daycatch.events import outbox
from daycatch.events.content import derive_content
from daycatch.events.models import (
    CreatedEvent,
    CreatedEventKind,
    EventState,
    ManagedEvent,
    WriteErrorCode,
)
from daycatch.events.queries import select_rows
from daycatch.users.models import User

_ACCOUNT_ERROR_CODES = (WriteErrorCode.NEEDS_REAUTH, WriteErrorCode.CALENDAR_UNAVAILABLE)


@dataclass(frozen=True)
class EventOrigin:
    batch_id: str
    capture_id: str
    source_quote: str | None
    source_uid_hash: str | None


def insert_managed_event(
    db: UnitOfWork, user: User, details: EventDetails, origin: EventOrigin
) -> ManagedEvent:
    event = ManagedEvent(
        id=generate_id(),
        user_id=user.id,
        user=user,
        details=details,
        state=EventState.PENDING,
        created_at=db.now,
        created_events=[],
        **asdict(origin),
    )
    db.add(event)
    return event


def create_event(
    db: UnitOfWork,
    user: User,
    details: EventDetails,
    origin: EventOrigin,
    *,
    target: Calendar,
    work_calendar: Calendar | None,
    partner_calendars: UserCalendars | None,
) -> ManagedEvent:
    """Request the primary event, and a block and a copy if their calendars are given."""
    event = insert_managed_event(db, user, details, origin)
    outbox.create_row(db, event, CreatedEventKind.PRIMARY, user, target)
    if work_calendar:
        outbox.create_row(db, event, CreatedEventKind.WORK_BLOCK, user, work_calendar)
    if partner_calendars:
        partner, copy_target = partner_calendars.user, partner_calendars.partner_target_calendar
        if not _holds_primary_event(copy_target, event):
            outbox.create_row(db, event, CreatedEventKind.PARTNER_COPY, partner, copy_target)
    return event


def update_pending_writes(db: UnitOfWork, user: User) -> None:
    """Redirect, fail or resume the writes to the user's calendars after those have changed."""
    calendars = load_calendars(db, user)
    statement = select_rows().where(CreatedEvent.user_id == user.id, CreatedEvent.is_pending)
    for row in db.scalars(statement).all():
        calendar = calendars.find_target(row.calendar_id)
        if row.is_unwritten_copy and row.calendar is not calendars.partner_target_calendar:
            _redirect_copy(db, row, calendars.partner_target_calendar)
        elif row.calendar and calendar is None and row.error_code is None:
            outbox.fail_write(db, row, WriteErrorCode.CALENDAR_UNAVAILABLE)
        elif calendar and not calendar.needs_reauth and row.error_code in _ACCOUNT_ERROR_CODES:
            outbox.retry_row(db, row)


def apply_privacy_settings(db: UnitOfWork, user: User) -> None:
    """Rewrite the upcoming blocks and copies that the user's settings now hide more of."""
    statement = select_rows().where(
        CreatedEvent.user_id == user.id,
        CreatedEvent.kind != CreatedEventKind.PRIMARY,
        CreatedEvent.is_desired,
        CreatedEvent.series_end > db.now,
    )
    for row in db.scalars(statement).all():
        if not row.is_detached:
            outbox.update_row(db, row)


def retry_pending_writes(db: UnitOfWork, event: ManagedEvent) -> None:
    for row in event.created_events:
        if row.is_pending:
            outbox.retry_row(db, row)


def _redirect_copy(db: UnitOfWork, row: CreatedEvent, target: Calendar | None) -> None:
    row.calendar = target
    row.privacy = None
    derive_content(row)
    if _holds_primary_event(target, row.managed_event):
        outbox.remove_row(db, row)
    else:
        outbox.retry_row(db, row)


def _holds_primary_event(calendar: Calendar | None, event: ManagedEvent) -> bool:
    if calendar is None or event.primary is None or event.primary.calendar is None:
        return False
    return calendar.provider_identity == event.primary.calendar.provider_identity
