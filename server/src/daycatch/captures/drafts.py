"""Creating and editing drafts. Callers hold the user lock."""

from dataclasses import dataclass

from daycatch.calendars.models import Calendar
from daycatch.calendars.targets import UserCalendars, load_calendars
from daycatch.captures.errors import DraftLimitError
from daycatch.captures.models import Capture, CaptureStatus, Draft, DraftState
from daycatch.captures.schemas import DraftChanges
from daycatch.captures.status import DERIVED_STATUSES, set_status, update_status
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidStateError
from daycatch.core.event_details import EventDetails
from daycatch.core.models import generate_id
from daycatch.events.work_blocks import can_block_time, is_blocked_by_default
from daycatch.extraction.result import MAX_EVENT_COUNT

USER_CONFIRMED_CONFIDENCE = 1.0

_COPIED_FIELD_NAMES = (
    "selected",
    "target_calendar_id",
    "block_at_work",
    "share_with_partner",
    "accepted_conflict_ids",
)


@dataclass(frozen=True)
class DraftTargets:
    """A switch is `None` where it does not apply."""

    calendar: Calendar | None
    block_at_work: bool | None
    share_with_partner: bool | None


def resolve_targets(draft: Draft, calendars: UserCalendars) -> DraftTargets:
    user = calendars.user
    calendar = calendars.find_target(draft.target_calendar_id) or calendars.default_calendar
    block_at_work = draft.block_at_work
    if block_at_work is None:
        block_at_work = is_blocked_by_default(user, draft.schedule)
    share_with_partner = draft.share_with_partner
    if share_with_partner is None:
        share_with_partner = user.auto_share
    return DraftTargets(
        calendar,
        block_at_work if can_block_time(calendars, calendar) else None,
        share_with_partner if user.partner_id else None,
    )


def append_draft(capture: Capture, details: EventDetails) -> Draft:
    draft = Draft(
        id=generate_id(),
        details=details,
        position=max((draft.position for draft in capture.drafts), default=-1) + 1,
        state=DraftState.DRAFT,
        selected=True,
        confidence=USER_CONFIRMED_CONFIDENCE,
        is_duplicate=False,
        conflict_ids=[],
        accepted_conflict_ids=[],
    )
    capture.drafts.append(draft)
    return draft


def create_manual_draft(db: UnitOfWork, capture: Capture, details: EventDetails) -> None:
    if capture.status is CaptureStatus.FAILED:
        capture.error_code = None
        capture.title = details.title
        set_status(db, capture, CaptureStatus.REVIEW)
    require_processed(capture)
    if len(capture.drafts) >= MAX_EVENT_COUNT:
        raise DraftLimitError(f"capture_id={capture.id} has {MAX_EVENT_COUNT} drafts")
    append_draft(capture, details)
    update_status(db, capture)


def update_draft(db: UnitOfWork, draft: Draft, changes: DraftChanges) -> None:
    require_processed(draft.capture)
    if not draft.is_open:
        raise InvalidStateError(f"draft_id={draft.id} has state={draft.state}")
    if changes.target_calendar_id:
        calendars = load_calendars(db, draft.capture.user)
        calendars.validate_target(changes.target_calendar_id, field_name="targetCalendarId")

    previous_schedule = draft.schedule
    if changes.answer == "alternative" and draft.question:
        draft.schedule = draft.question.schedule
    draft.details = changes.apply_to_details(draft.details)
    if changes.answer or draft.schedule != previous_schedule:
        draft.question = None
        draft.confidence = USER_CONFIRMED_CONFIDENCE

    for field_name in _COPIED_FIELD_NAMES:
        if (value := getattr(changes, field_name)) is not None:
            setattr(draft, field_name, value)
    if draft.selected and draft.state is DraftState.SKIPPED:
        draft.reopen()
    update_status(db, draft.capture)


def skip_open_drafts(db: UnitOfWork, capture: Capture) -> None:
    require_processed(capture)
    for draft in capture.open_drafts:
        draft.skip()
    update_status(db, capture)


def require_processed(capture: Capture) -> None:
    if capture.status not in DERIVED_STATUSES:
        raise InvalidStateError(f"capture_id={capture.id} has status={capture.status}")
