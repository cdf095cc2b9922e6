from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.targets import load_calendars
from daycatch.core.database import UnitOfWork
from daycatch.dependencies import DbSession
from daycatch.events.service import apply_privacy_settings, update_pending_writes
from daycatch.users.models import User
from daycatch.users.schemas import UserChanges, UserResponse
from daycatch.users.service import find_partner, lock_user_and_partner
from daycatch.users.time_zones import list_current_time_zones

router = APIRouter(tags=["users"])

_PRIVACY_FIELD_NAMES = {"work_calendar_id", "work_privacy", "generic_title"}


@router.get("/me")
def get_me(db: DbSession, user: AuthenticatedUser) -> UserResponse:
    return build_user_response(db, user)


@router.patch("/me")
def update_me(body: UserChanges, db: DbSession, user: AuthenticatedUser) -> UserResponse:
    lock_user_and_partner(db, user.id)
    calendars = load_calendars(db, user)
    calendars.validate_target(body.default_calendar_id, field_name="defaultCalendarId")
    calendars.validate_target(body.work_calendar_id, field_name="workCalendarId")
    for field_name, value in body.model_dump(exclude_none=True).items():
        setattr(user, field_name, value)
    if "work_calendar_id" in body.model_fields_set:
        user.work_calendar_id = body.work_calendar_id
    if body.default_calendar_id:
        update_pending_writes(db, user)
    if body.model_fields_set & _PRIVACY_FIELD_NAMES:
        apply_privacy_settings(db, user)
    db.commit()
    return build_user_response(db, user)


@router.get("/time-zones")
def get_time_zones(_user: AuthenticatedUser) -> list[str]:
    """The IANA names of the form Region/City, for the time zone picker."""
    return list_current_time_zones()


def build_user_response(db: UnitOfWork, user: User) -> UserResponse:
    default_calendar = load_calendars(db, user).default_calendar
    partner = find_partner(db, user)
    response = UserResponse.model_validate(user)
    response.default_calendar_id = default_calendar.id if default_calendar else None
    response.partner_first_name = partner.first_name if partner else None
    return response
