from sqlalchemy import select

from daycatch.captures.drafts import append_draft
from daycatch.captures.models import Capture, CaptureSource, CaptureStatus
from daycatch.captures.service import find_replayed_capture, insert_capture
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidFieldError, NotFoundError
from daycatch.routines.conversion import build_event_details, build_routine_fields
from daycatch.routines.models import Routine
from daycatch.routines.schemas import ApplyRoutineRequest
from daycatch.routines.templates import BUILT_IN_ROUTINES
from daycatch.users.models import User


def list_own_routines(db: UnitOfWork, user_id: str) -> list[Routine]:
    statement = select(Routine).filter_by(owner_id=user_id).order_by(Routine.created_at.desc())
    return list(db.scalars(statement))


def get_own_routine(db: UnitOfWork, user_id: str, routine_id: str) -> Routine:
    routine = db.get(Routine, routine_id)
    if routine is None or routine.owner_id != user_id:
        raise NotFoundError(f"routine_id does not exist for user_id={user_id}")
    return routine


def save_routine(db: UnitOfWork, capture: Capture, name: str) -> Routine:
    drafts = [draft for draft in capture.visible_drafts if draft.selected] or capture.visible_drafts
    if not drafts:
        raise InvalidFieldError("captureId", "There are no events to save.")
    fields = build_routine_fields([draft.details for draft in drafts])
    routine = Routine(
        owner_id=capture.user_id,
        name=name,
        fields=[item.model_dump(mode="json") for item in fields],
        created_at=db.now,
    )
    db.add(routine)
    return routine


def apply_routine(
    db: UnitOfWork, user: User, routine_id: str, request: ApplyRoutineRequest
) -> None:
    """Create a capture with one weekly draft for each event. The caller holds the user lock."""
    built_in = next((routine for routine in BUILT_IN_ROUTINES if routine.id == routine_id), None)
    name = (built_in or get_own_routine(db, user.id, routine_id)).name
    capture_id = str(request.capture_id)
    if find_replayed_capture(db, user, capture_id):
        return
    capture = insert_capture(db, user, capture_id, CaptureSource.ROUTINE, CaptureStatus.REVIEW)
    capture.title = name
    capture.processed_at = db.now
    for fields in request.fields:
        append_draft(capture, build_event_details(fields, db.now, user.time_zone))
