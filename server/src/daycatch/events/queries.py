"""Queries that load managed events and outbox rows together with what callers read from them."""

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.orm import joinedload, selectinload

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import NotFoundError
from daycatch.events.models import LIVE_STATES, CreatedEvent, ManagedEvent


def select_rows() -> Select[CreatedEvent]:
    event_loader = joinedload(CreatedEvent.managed_event, innerjoin=True)
    return select(CreatedEvent).options(event_loader.selectinload(ManagedEvent.created_events))


def list_user_rows(
    db: UnitOfWork, user_id: str, condition: ColumnElement[bool]
) -> list[CreatedEvent]:
    """Return the user's rows of each event for which one of them meets `condition`.

    It reads each row once, where `select_rows` reads it twice, so it suits long lists.
    """
    event_ids = select(CreatedEvent.managed_event_id).where(
        CreatedEvent.user_id == user_id, condition
    )
    row_loader = selectinload(ManagedEvent.created_events).immediateload(CreatedEvent.managed_event)
    events = db.scalars(
        select(ManagedEvent).where(ManagedEvent.id.in_(event_ids)).options(row_loader)
    )
    return [row for event in events for row in event.created_events if row.user_id == user_id]


def select_live_events(user_id: str) -> Select[ManagedEvent]:
    return (
        select(ManagedEvent)
        .where(ManagedEvent.user_id == user_id, ManagedEvent.state.in_(LIVE_STATES))
        .options(selectinload(ManagedEvent.created_events))
    )


def get_managed_event(db: UnitOfWork, user_id: str, event_id: str) -> ManagedEvent:
    event = db.get(ManagedEvent, event_id)
    if event is None or event.user_id != user_id:
        raise NotFoundError(f"event_id does not exist for user_id={user_id}")
    return event


def list_edited_occurrences(db: UnitOfWork, series: ManagedEvent) -> list[ManagedEvent]:
    return list(db.scalars(select_live_events(series.user_id).filter_by(series_id=series.id)))
