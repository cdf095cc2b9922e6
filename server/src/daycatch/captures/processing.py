"""Takes one capture from `queued` to its result, under a lease."""

from dataclasses import asdict
from datetime import timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.exc import OperationalError

from daycatch.captures.failures import ProcessingErrorCode
from daycatch.captures.models import Capture, CaptureStatus, ProcessingStage
from daycatch.captures.queries import find_capture
from daycatch.captures.reading import PayloadExpiredError, prepare_payload, read_document
from daycatch.captures.results import store_failure, store_result
from daycatch.captures.service import get_processing_task
from daycatch.captures.status import set_status
from daycatch.conflicts.service import refresh_checked_calendars
from daycatch.core.database import UnitOfWork
from daycatch.core.messages import TaskName, Topic
from daycatch.extraction.document import ExtractionContext
from daycatch.extraction.pipeline import extract_events
from daycatch.readers.errors import ReaderError
from daycatch.runtime import Runtime
from daycatch.users.service import lock_user_and_partner

logger = structlog.get_logger()

LEASE_DURATIONS = {
    TaskName.PROCESS_TEXT_CAPTURE: timedelta(seconds=45),
    TaskName.PROCESS_MEDIA_CAPTURE: timedelta(minutes=5),
}
MAX_ATTEMPT_COUNT = 5


def lock_capture(db: UnitOfWork, capture_id: str) -> Capture | None:
    user_id = db.scalar(select(Capture.user_id).filter_by(id=capture_id))
    if user_id is None:
        return None
    lock_user_and_partner(db, user_id)
    return find_capture(db, user_id, capture_id)


def process_capture(runtime: Runtime, db: UnitOfWork, capture_id: str, task_name: TaskName) -> None:
    capture = lock_capture(db, capture_id)
    lease_token = _claim_capture(db, capture, task_name) if capture else None
    db.commit()
    if capture is None or lease_token is None:
        return
    try:
        _run_stages(runtime, db, capture, lease_token)
    except OperationalError:
        # The database is unreachable. The capture is claimed again when the lease ends.
        raise
    except Exception as error:
        db.rollback()
        if leased_capture := _lock_leased_capture(db, capture_id, lease_token):
            store_failure(db, leased_capture, _classify_error(error))
    db.commit()


def _claim_capture(db: UnitOfWork, capture: Capture, task_name: TaskName) -> str | None:
    # An outdated message must not make a text worker load a model.
    if get_processing_task(capture) is not task_name:
        return None
    lease_token = capture.claim_lease(db.now, LEASE_DURATIONS[task_name])
    if lease_token is None:
        return None
    if capture.status is CaptureStatus.QUEUED:
        set_status(db, capture, CaptureStatus.PROCESSING)
    if capture.attempt_count > MAX_ATTEMPT_COUNT:
        store_failure(db, capture, ProcessingErrorCode.PROCESSING_FAILED)
        return None
    capture.stage = ProcessingStage.EXTRACTING if capture.is_text_given else ProcessingStage.READING
    return lease_token


def _run_stages(runtime: Runtime, db: UnitOfWork, capture: Capture, lease_token: str) -> None:
    capture_id = capture.id
    context = ExtractionContext(capture.captured_at, capture.user.time_zone, capture.locale)

    def report_progress(**values: object) -> None:
        db.execute(update(Capture).filter_by(id=capture_id, lease_token=lease_token).values(values))
        db.publish_update(capture.user_id, Topic.CAPTURES, capture_id)
        db.commit()

    if capture.payload_ref:
        report_progress(**asdict(prepare_payload(runtime.settings, capture)))
    document = read_document(runtime.settings, capture, context)
    if not capture.is_text_given:
        report_progress(stage=ProcessingStage.EXTRACTING)
    result = extract_events(document, context)
    report_progress(stage=ProcessingStage.CHECKING)
    refresh_checked_calendars(
        runtime, db, capture.user, [event.schedule for event in result.events]
    )

    if leased_capture := _lock_leased_capture(db, capture_id, lease_token):
        store_result(db, leased_capture, document, result, context)
        db.flush()


def _lock_leased_capture(db: UnitOfWork, capture_id: str, lease_token: str) -> Capture | None:
    capture = lock_capture(db, capture_id)
    return capture if capture and capture.lease_token == lease_token else None


def _classify_error(error: Exception) -> str:
    if isinstance(error, ReaderError):
        return error.code
    if isinstance(error, PayloadExpiredError):
        return ProcessingErrorCode.PAYLOAD_EXPIRED
    logger.error("processing_failed", exc_info=error)
    return ProcessingErrorCode.PROCESSING_FAILED
