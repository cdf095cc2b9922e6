from datetime import datetime

from daycatch.calendars.targets import load_calendars
from daycatch.core.database import UnitOfWork
from daycatch.core.leases import list_overdue_ids
from daycatch.core.messages import TaskName
from daycatch.core.schedule import Span
from daycatch.events.models import CreatedEvent
from daycatch.events.refresh import refresh_calendars
from daycatch.runtime import Runtime
from daycatch.users.service import get_user


def refresh_events(runtime: Runtime, db: UnitOfWork, user_id: str, start: str, end: str) -> None:
    calendars = load_calendars(db, get_user(db, user_id)).visible_calendars
    window = Span(datetime.fromisoformat(start), datetime.fromisoformat(end))
    refresh_calendars(runtime, db, user_id, calendars, [window])


def republish_created_events(_runtime: Runtime, db: UnitOfWork) -> None:
    for row_id in list_overdue_ids(db, CreatedEvent):
        db.enqueue_task(TaskName.RECONCILE_CREATED_EVENT, row_id)
    db.commit()
