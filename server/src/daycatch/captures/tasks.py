from sqlalchemy import select
from sqlalchemy.orm import defer

from daycatch.captures.models import Capture, CaptureStatus, Draft, DraftState
from daycatch.captures.processing import lock_capture, process_capture
from daycatch.captures.service import get_processing_task
from daycatch.captures.status import DERIVED_STATUSES, update_status
from daycatch.core.database import UnitOfWork
from daycatch.core.leases import list_overdue_ids
from daycatch.core.messages import TaskName, Topic
from daycatch.events.models import EventState, ManagedEvent
from daycatch.runtime import Runtime


def process_text_capture(runtime: Runtime, db: UnitOfWork, capture_id: str) -> None:
    process_capture(runtime, db, capture_id, TaskName.PROCESS_TEXT_CAPTURE)


def process_media_capture(runtime: Runtime, db: UnitOfWork, capture_id: str) -> None:
    process_capture(runtime, db, capture_id, TaskName.PROCESS_MEDIA_CAPTURE)


def update_capture_status(_runtime: Runtime, db: UnitOfWork, capture_id: str) -> None:
    capture = lock_capture(db, capture_id)
    if capture and capture.status in DERIVED_STATUSES:
        update_status(db, capture)
        db.publish_update(capture.user_id, Topic.CAPTURES, capture_id)
    db.commit()


def republish_captures(_runtime: Runtime, db: UnitOfWork) -> None:
    overdue_captures = select(Capture).where(Capture.id.in_(list_overdue_ids(db, Capture)))
    for capture in db.scalars(overdue_captures.options(defer(Capture.text))):
        db.enqueue_task(get_processing_task(capture), capture.id)

    outdated_capture_ids = (
        select(Capture.id)
        .join(Capture.drafts)
        .join(Draft.managed_event)
        .where(
            Capture.status == CaptureStatus.ADDING,
            Draft.state == DraftState.ADDING,
            ManagedEvent.state != EventState.PENDING,
        )
    )
    for capture_id in db.scalars(outdated_capture_ids):
        db.enqueue_task(TaskName.UPDATE_CAPTURE_STATUS, capture_id)
    db.commit()
