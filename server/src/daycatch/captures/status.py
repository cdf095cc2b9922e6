"""Every status change of a capture. Callers hold the user lock."""

from daycatch.captures.models import Capture, CaptureStatus, Draft, DraftState
from daycatch.captures.notifications import notify_result
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidStateError
from daycatch.core.messages import Topic
from daycatch.events.models import EventState, WriteErrorCode

# These follow from the drafts, so an add, an undo or an edit can lead from any to any other.
DERIVED_STATUSES = frozenset(
    {CaptureStatus.REVIEW, CaptureStatus.ADDING, CaptureStatus.ADDED, CaptureStatus.PARTIAL}
)

ALLOWED_TRANSITIONS = {
    CaptureStatus.QUEUED: frozenset({CaptureStatus.PROCESSING}),
    # Back to `queued` when a text has no events and its link is read instead.
    CaptureStatus.PROCESSING: DERIVED_STATUSES | {CaptureStatus.FAILED, CaptureStatus.QUEUED},
    CaptureStatus.REVIEW: DERIVED_STATUSES | {CaptureStatus.QUEUED},
    CaptureStatus.ADDING: DERIVED_STATUSES,
    CaptureStatus.ADDED: DERIVED_STATUSES,
    CaptureStatus.PARTIAL: DERIVED_STATUSES,
    CaptureStatus.FAILED: frozenset({CaptureStatus.QUEUED, CaptureStatus.REVIEW}),
}


def set_status(db: UnitOfWork, capture: Capture, status: CaptureStatus) -> None:
    if status not in ALLOWED_TRANSITIONS[capture.status]:
        raise InvalidStateError(
            f"capture_id={capture.id} cannot go from {capture.status} to {status}"
        )
    if status is not capture.status:
        capture.status = status
        db.publish_update(capture.user_id, Topic.CAPTURES, capture.id)
        notify_result(db, capture)


def update_status(db: UnitOfWork, capture: Capture) -> None:
    """Take the outcome of finished writes into the drafts, and the status from the drafts."""
    for draft in capture.drafts:
        if draft.state is DraftState.ADDING:
            _update_draft_state(draft)
    set_status(db, capture, derive_status(capture))


def derive_status(capture: Capture) -> CaptureStatus:
    drafts = capture.visible_drafts
    selected_states = {draft.state for draft in drafts if draft.selected}
    if DraftState.ADDING in selected_states:
        return CaptureStatus.ADDING
    if DraftState.ERROR in selected_states:
        return CaptureStatus.PARTIAL
    if DraftState.DRAFT in selected_states or capture.pending_proposals:
        return CaptureStatus.REVIEW
    if selected_states or all(draft.state is DraftState.SKIPPED for draft in drafts):
        return CaptureStatus.ADDED
    # The user has unchecked every draft, and may check one again.
    return CaptureStatus.REVIEW


def _update_draft_state(draft: Draft) -> None:
    event = draft.managed_event
    if event is None or event.state is EventState.DELETED:
        draft.skip()
    elif event.state is EventState.CONFIRMED:
        draft.state = DraftState.ADDED
    elif event.error_code is WriteErrorCode.NEEDS_REAUTH:
        draft.reopen()
    elif event.state is EventState.FAILED:
        draft.state = DraftState.ERROR
