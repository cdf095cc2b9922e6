"""The push that tells the user what became of a capture."""

from daycatch.captures.failures import FAILURE_TEXTS
from daycatch.captures.models import Capture, CaptureStatus, ChangeProposal, DraftState
from daycatch.core.database import UnitOfWork
from daycatch.events.responses import get_write_status
from daycatch.events.schemas import WriteStatus
from daycatch.extraction.result import ChangeKind
from daycatch.notifications.formatting import format_date, format_start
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
        title, body = "Open Daycatch to finish adding", _describe_content(capture)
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
        return title, _describe_content(capture)
    added_count = sum(draft.state is DraftState.ADDED for draft in capture.drafts)
    if added_count == 0:
        return "Nothing new to add", "It’s all on your calendar already."
    title = "1 event added" if added_count == 1 else f"{added_count} events added"
    return title, _describe_content(capture)


def _describe_content(capture: Capture) -> str:
    drafts = [draft for draft in capture.visible_drafts if draft.selected]
    proposals, time_zone = capture.pending_proposals, capture.user.time_zone
    if proposals:
        question = _describe_proposal(proposals[0], time_zone)
        return question if len(proposals) + len(drafts) == 1 else f"{question} And more."
    if len(drafts) == 1:
        return f"{drafts[0].title}, {format_start(drafts[0].schedule.span, time_zone)}"
    titles = list(dict.fromkeys(draft.title for draft in drafts))
    is_named_after_draft = any(draft.title == capture.title for draft in capture.drafts)
    if titles and is_named_after_draft:
        return titles[0] if len(titles) == 1 else f"{titles[0]} and more"
    return f"From {capture.title or 'what you shared'}"


def _describe_proposal(proposal: ChangeProposal, time_zone: str) -> str:
    title = proposal.managed_event.title
    if proposal.kind is ChangeKind.CANCEL and proposal.occurrence_date:
        return f"Remove {title} on {format_date(proposal.occurrence_date)}?"
    if proposal.kind is ChangeKind.CANCEL:
        return f"Remove {title}?"
    if proposal.new_location and proposal.schedule.span == proposal.previous_span:
        return f"Move {title} to {proposal.new_location}?"
    return f"Move {title} to {format_start(proposal.schedule.span, time_zone)}?"
