from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.targets import load_calendars
from daycatch.captures.queries import get_draft
from daycatch.captures.review import list_other_draft_occurrences
from daycatch.conflicts.responses import build_schedule_check_response
from daycatch.conflicts.schemas import ScheduleCheckRequest, ScheduleCheckResponse
from daycatch.conflicts.service import ConflictChecker, refresh_checked_calendars
from daycatch.core.errors import InvalidFieldError
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.events.changes import get_editable_details
from daycatch.events.queries import get_managed_event

router = APIRouter(prefix="/conflicts", tags=["conflicts"])


@router.post("/check")
def check_schedule(
    body: ScheduleCheckRequest, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> ScheduleCheckResponse:
    """Previews a change of time or recurrence in an editor, without saving it."""
    other_drafts = []
    if body.draft_id and not body.event_id:
        draft = get_draft(db, user.id, body.draft_id)
        schedule = body.apply_to_schedule(draft.schedule)
        other_drafts = list_other_draft_occurrences(draft.capture, db.now).get(draft.id, [])
    elif body.event_id and not body.draft_id:
        event = get_managed_event(db, user.id, body.event_id)
        details = get_editable_details(event, body.occurrence_date)
        schedule = body.apply_to_schedule(details.schedule)
    else:
        raise InvalidFieldError("draftId", "Name either a draft or an event.")

    refresh_checked_calendars(runtime, db, user, [schedule])
    calendars = load_calendars(db, user)
    ignored_event_ids = [body.event_id] if body.event_id else []
    checker = ConflictChecker(db, calendars, [schedule], ignored_event_ids=ignored_event_ids)
    result = checker.check_schedule(schedule, other_drafts)
    return build_schedule_check_response(schedule, result, db.now)
