"""Listing, detaching and announcing partner copies. Callers that change rows hold the user lock."""

from datetime import date

from sqlalchemy import select, update

from daycatch.core.database import UnitOfWork
from daycatch.events.models import CreatedEvent, CreatedEventKind, ManagedEvent
from daycatch.notifications.formatting import format_date, format_start
from daycatch.notifications.service import notify_user
from daycatch.senders.push import PushMessage
from daycatch.users.models import User

RECENT_COPY_COUNT = 5


def list_recent_copies(db: UnitOfWork, partner_link_id: str) -> list[CreatedEvent]:
    statement = (
        select(CreatedEvent)
        .where(CreatedEvent.partner_link_id == partner_link_id, CreatedEvent.is_desired)
        .order_by(CreatedEvent.created_at.desc())
        .limit(RECENT_COPY_COUNT)
    )
    return list(db.scalars(statement))


def detach_partner_copies(db: UnitOfWork, user: User) -> None:
    """Cancel the link's pending writes, in both directions, and stop its copies from following."""
    if user.partner_link_id is None:
        return
    db.execute(
        update(CreatedEvent)
        .filter_by(partner_link_id=user.partner_link_id)
        .values(partner_link_id=None, applied_version=CreatedEvent.version, error_code=None)
    )


def notify_partner(
    db: UnitOfWork, event: ManagedEvent, *, verb: str, occurrence_date: date | None = None
) -> None:
    for row in event.secondaries:
        if row.kind is CreatedEventKind.PARTNER_COPY:
            message = PushMessage(
                title=f"{event.user.first_name} {verb} {event.title}",
                body=_describe_change(event, verb, occurrence_date, row.user.time_zone),
                data={"screen": "upcoming"},
                collapse_id=event.id,
            )
            notify_user(db, row.user, message)


def _describe_change(
    event: ManagedEvent, verb: str, occurrence_date: date | None, time_zone: str
) -> str:
    if verb == "moved" and event.rrule is None:
        return f"Now {format_start(event.schedule.span, time_zone)}."
    if event.series_id:
        occurrence_date = event.schedule.local_start.date()
    if occurrence_date:
        return f"Only the one on {format_date(occurrence_date)}."
    return "Open Daycatch to see what’s coming up."
