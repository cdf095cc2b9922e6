"""A partner gets no copy of an event that they already have."""

from daycatch.calendars.targets import load_calendars
from daycatch.conflicts.service import ConflictChecker
from daycatch.core.database import UnitOfWork
from daycatch.events.models import CreatedEvent
from daycatch.events.outbox import remove_row


def drop_duplicate_copies(db: UnitOfWork, rows: list[CreatedEvent]) -> None:
    """`rows` belong to one user's events. The caller holds the user lock."""
    copies = [row for row in rows if row.is_unwritten_copy]
    if not copies:
        return
    checker = ConflictChecker(
        db,
        load_calendars(db, copies[0].user),
        [copy.schedule for copy in copies],
        ignored_event_ids={copy.managed_event.id for copy in copies},
    )
    for copy in copies:
        if checker.find_duplicate(copy.real_title, copy.schedule):
            remove_row(db, copy)
