"""The push that tells the user what became of a capture."""

from daycatch.captures.failures import FAILURE_TEXTS
from daycatch.captures.models import Capture, CaptureStatus, DraftState
from daycatch.core.database import UnitOfWork
from daycatch.events.responses import get_write_status
from daycatch.events.schemas import WriteStatus
from daycatch.notifications.service import notify_user
from daycatch.senders.push import PushMessage

_RESULT_STATUSES = (
    CaptureStatus.REVIEW,
    CaptureStatus.ADDED,
    CaptureStatus.PARTIAL,
    CaptureStatus.FAILED,
)


def notify_result(db: UnitOfWork, capture: Capture) -> None:
    """Push the first result of shared content, and any add that fails."""
    if not capture.needs_notification and capture.status is not CaptureStatus.PARTIAL:
        return
    if capture.status in _RESULT_STATUSES:
        capture.needs_notification = False
        title, body = _describe_result(capture)
    elif is_waiting_for_phone(capture):
        title, body = "Open Daycatch to finish adding", _describe_origin(capture)
    else:
        return
    notify_user(db, capture.user, PushMessage(title, body, {"captureId": capture.id}, capture.id))


def is_waiting_for_phone(capture: Capture) -> bool:
    return any(
        get_write_status(draft.managed_event.primary, capture.user_id)
        is WriteStatus.WAITING_FOR_PHONE
        for draft in capture.drafts
        if draft.state is DraftState.ADDING and draft.managed_event and draft.managed_event.primary
    )


def _describe_result(capture: Capture) -> tuple[str, str]:
    if capture.error_code:
        failure = FAILURE_TEXTS[capture.error_code]
        return failure.title, failure.next_step
    if capture.status is not CaptureStatus.ADDED:
        selected_count = sum(draft.selected for draft in capture.open_drafts)
        open_count = selected_count + len(capture.pending_proposals)
        title = "1 event needs a look" if open_count == 1 else f"{open_count} events need a look"
        return title, _describe_origin(capture)
    added_count = sum(draft.state is DraftState.ADDED for draft in capture.drafts)
    if added_count == 0:
        return "Nothing new to add", "It’s all on your calendar already."
    title = "1 event added" if added_count == 1 else f"{added_count} events added"
    return title, _describe_origin(capture)


def _describe_origin(capture: Capture) -> str:
    titles = list(dict.fromkeys(draft.title for draft in capture.drafts if draft.selected))
    is_named_after_draft = any(draft.title == capture.title for draft in capture.drafts)
    if titles and is_named_after_draft:
        return titles[0] if len(titles) == 1 else f"{titles[0]} and more"
    return f"From {capture.title or 'what you shared'}"
