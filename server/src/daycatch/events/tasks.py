from datetime import datetime

from daycatch.calendars.targets import load_calendars
from daycatch.conflicts.duplicate_copies import drop_duplicate_copies
from daycatch.conflicts.service import refresh_checked_calendars
from daycatch.core.database import UnitOfWork
from daycatch.core.leases import list_overdue_ids
from daycatch.core.messages import TaskName
from daycatch.core.schedule import Span
from daycatch.events.models import CreatedEvent
from daycatch.events.reconciler import lock_row, reconcile_row
from daycatch.events.refresh import refresh_calendars
from daycatch.runtime import Runtime
from daycatch.users.service import get_user


def reconcile_created_event(runtime: Runtime, db: UnitOfWork, row_id: str) -> None:
    # The partner's calendars are read here, so that a slow one never delays the add itself.
    row = db.get(CreatedEvent, row_id)
    if row and row.is_unwritten_copy:
        refresh_checked_calendars(runtime, db, row.user, [row.schedule])
        if locked_row := lock_row(db, row_id):
            drop_duplicate_copies(db, [locked_row])
        db.commit()
    reconcile_row(runtime, db, row_id)


def refresh_events(runtime: Runtime, db: UnitOfWork, user_id: str, start: str, end: str) -> None:
    calendars = load_calendars(db, get_user(db, user_id)).visible_calendars
    window = Span(datetime.fromisoformat(start), datetime.fromisoformat(end))
    refresh_calendars(runtime, db, user_id, calendars, [window])


def republish_created_events(_runtime: Runtime, db: UnitOfWork) -> None:
    for row_id in list_overdue_ids(db, CreatedEvent):
        db.enqueue_task(TaskName.RECONCILE_CREATED_EVENT, row_id)
    db.commit()
