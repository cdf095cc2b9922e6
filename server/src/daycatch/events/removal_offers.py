"""Offers to remove the block and copy of an event that was deleted in the calendar app."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import NotFoundError
from daycatch.core.messages import Topic
from daycatch.events import changes
from daycatch.events.models import ManagedEvent, RemovalOffer
from daycatch.events.partner_copies import notify_partner


def offer_removal(
    db: UnitOfWork, event: ManagedEvent, *, occurrence_date: date | None, expires_at: datetime
) -> None:
    if event.secondaries:
        offer = RemovalOffer(
            user_id=event.user_id,
            managed_event=event,
            occurrence_date=occurrence_date,
            expires_at=expires_at,
        )
        db.add(offer)


def list_open_offers(db: UnitOfWork, user_id: str) -> list[RemovalOffer]:
    statement = (
        select(RemovalOffer)
        .where(RemovalOffer.user_id == user_id, RemovalOffer.expires_at > db.now)
        .options(joinedload(RemovalOffer.managed_event).selectinload(ManagedEvent.created_events))
        .order_by(RemovalOffer.expires_at)
    )
    return [offer for offer in db.scalars(statement) if _has_remaining_event(offer)]


def answer_offer(db: UnitOfWork, user_id: str, offer_id: str, *, is_accepted: bool) -> None:
    """The caller holds the user lock."""
    offer = db.get(RemovalOffer, offer_id)
    if offer is None or offer.user_id != user_id:
        raise NotFoundError(f"offer_id does not exist for user_id={user_id}")
    event = offer.managed_event
    if is_accepted:
        notify_partner(db, event, verb="removed", occurrence_date=offer.occurrence_date)
        if offer.occurrence_date:
            changes.exclude_occurrence(db, event, offer.occurrence_date, changes.ALL_KINDS)
        else:
            changes.remove_event(db, event, changes.ALL_KINDS)
    db.delete(offer)
    db.publish_update(user_id, Topic.EVENTS)


def _has_remaining_event(offer: RemovalOffer) -> bool:
    return any(
        offer.occurrence_date is None or row.schedule.find_occurrence(offer.occurrence_date)
        for row in offer.managed_event.secondaries
    )
