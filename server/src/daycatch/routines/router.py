from http import HTTPStatus

from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.targets import load_calendars
from daycatch.captures import queries
from daycatch.captures.router import get_capture
from daycatch.captures.schemas import CaptureResponse
from daycatch.conflicts.responses import build_schedule_check_response
from daycatch.conflicts.schemas import ScheduleCheckResponse
from daycatch.conflicts.service import ConflictChecker, refresh_checked_calendars
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.routines import schemas, service
from daycatch.routines.conversion import build_event_details
from daycatch.routines.templates import BUILT_IN_ROUTINES
from daycatch.users.service import lock_user_and_partner

router = APIRouter(prefix="/routines", tags=["routines"])


@router.get("")
def list_routines(db: DbSession, user: AuthenticatedUser) -> list[schemas.RoutineResponse]:
    own_routines = service.list_own_routines(db, user.id)
    return [*map(schemas.RoutineResponse.model_validate, own_routines), *BUILT_IN_ROUTINES]


@router.post("", status_code=HTTPStatus.CREATED)
def save_routine(
    body: schemas.SaveRoutineRequest, db: DbSession, user: AuthenticatedUser
) -> schemas.RoutineResponse:
    routine = service.save_routine(db, queries.get_capture(db, user.id, body.capture_id), body.name)
    db.commit()
    return schemas.RoutineResponse.model_validate(routine)


@router.post("/preview")
def preview_routine(
    body: schemas.RoutinePreviewRequest, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> list[ScheduleCheckResponse]:
    """The occurrences and conflicts of each of `fields`."""
    schedules = [build_event_details(item, db.now, user.time_zone).schedule for item in body.fields]
    refresh_checked_calendars(runtime, db, user, schedules)
    checker = ConflictChecker(db, load_calendars(db, user), schedules)
    return [
        build_schedule_check_response(schedule, checker.check_schedule(schedule), db.now)
        for schedule in schedules
    ]


@router.post("/{routine_id}/apply")
def apply_routine(
    routine_id: str,
    body: schemas.ApplyRoutineRequest,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> CaptureResponse:
    lock_user_and_partner(db, user.id)
    service.apply_routine(db, user, routine_id, body)
    db.commit()
    return get_capture(str(body.capture_id), db, runtime, user)


@router.patch("/{routine_id}")
def rename_routine(
    routine_id: str, body: schemas.RoutineChanges, db: DbSession, user: AuthenticatedUser
) -> schemas.RoutineResponse:
    lock_user_and_partner(db, user.id)
    routine = service.get_own_routine(db, user.id, routine_id)
    routine.name = body.name
    db.commit()
    return schemas.RoutineResponse.model_validate(routine)


@router.delete("/{routine_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_routine(routine_id: str, db: DbSession, user: AuthenticatedUser) -> None:
    db.delete(service.get_own_routine(db, user.id, routine_id))
    db.commit()
