"""Builds the API's view of captures, drafts and proposals."""

from daycatch.calendars.models import Calendar
from daycatch.captures import schemas
from daycatch.captures.drafts import resolve_targets
from daycatch.captures.failures import FAILURE_TEXTS
from daycatch.captures.models import Capture, ChangeProposal, Draft, DraftState, ProposalState
from daycatch.captures.notifications import is_waiting_for_phone
from daycatch.captures.review import Review
from daycatch.captures.service import RETRY_LIMIT
from daycatch.conflicts.responses import build_calendar_summary, build_check_response
from daycatch.core.schemas import SpanResponse, serialize_schedule, serialize_span
from daycatch.events.responses import build_writes_response, describe_write_error
from daycatch.events.timeline import TimelineEntry
from daycatch.extraction.result import AUTO_ADD_MIN_CONFIDENCE, ChangeKind


def build_summary_response(capture: Capture) -> schemas.CaptureSummaryResponse:
    drafts = capture.visible_drafts
    open_drafts = capture.open_drafts
    failure = FAILURE_TEXTS[capture.error_code] if capture.error_code else None
    return schemas.CaptureSummaryResponse(
        id=capture.id,
        source=capture.source,
        status=capture.status,
        stage=capture.stage,
        title=capture.title,
        link_url=capture.link_url,
        error=capture.error_code,
        failure=schemas.FailureResponse.model_validate(failure) if failure else None,
        remaining_retry_count=RETRY_LIMIT - capture.retry_count,
        draft_count=len(drafts),
        added_count=sum(draft.state is DraftState.ADDED for draft in drafts),
        duplicate_count=sum(draft.is_duplicate for draft in open_drafts),
        conflict_count=sum(draft.selected and bool(draft.conflict_ids) for draft in open_drafts),
        proposal_count=len(capture.proposals),
        dropped_count=capture.dropped_count,
        is_waiting_for_phone=is_waiting_for_phone(capture),
        has_thumbnail=capture.has_thumbnail,
        duration_seconds=capture.duration_seconds,
        captured_at=capture.captured_at,
        created_at=capture.created_at,
        processed_at=capture.processed_at,
    )


def build_capture_response(review: Review) -> schemas.CaptureResponse:
    capture = review.capture
    events = [draft.managed_event for draft in capture.drafts if draft.managed_event]
    live_events = [event for event in events if event.is_live]
    latest_event = max(live_events, key=lambda event: event.created_at, default=None)
    return schemas.CaptureResponse(
        **dict(build_summary_response(capture)),
        text=capture.text,
        date_ranges=[schemas.TextRangeResponse(**item) for item in capture.date_ranges],
        file_media_types=capture.payload_media_types,
        drafts=[_build_draft_response(review, draft) for draft in capture.visible_drafts],
        proposals=[_build_proposal_response(review, proposal) for proposal in capture.proposals],
        undo_batch_id=latest_event.batch_id if latest_event else None,
    )


def _build_draft_response(review: Review, draft: Draft) -> schemas.DraftResponse:
    event = draft.managed_event if draft.managed_event and draft.managed_event.is_live else None
    details = (event or draft).details
    targets = resolve_targets(draft, review.calendars)
    calendar = targets.calendar if draft.is_open else None
    check = review.checks.get(draft.id) if draft.is_open else None
    duplicate = review.duplicates.get(draft.id) if draft.is_open else None
    return schemas.DraftResponse(
        id=draft.id,
        capture_id=review.capture.id,
        title=details.title,
        location=details.location,
        notes=details.notes,
        reminder_minutes=list(details.reminder_minutes),
        target_calendar_id=_get_target_id(draft, calendar),
        confidence=draft.confidence,
        is_uncertain=draft.confidence < AUTO_ADD_MIN_CONFIDENCE,
        selected=draft.selected,
        state=draft.state,
        source_quote=draft.source_quote,
        question=_build_question_response(draft),
        block_at_work=targets.block_at_work,
        share_with_partner=targets.share_with_partner,
        needs_reconnect=calendar is not None and calendar.needs_reauth,
        conflict_ids=draft.conflict_ids,
        accepted_conflict_ids=draft.accepted_conflict_ids,
        check=build_check_response(check) if check else None,
        duplicate=_build_duplicate_response(review, duplicate) if duplicate else None,
        error_message=_describe_draft_error(draft),
        managed_event_id=event.id if event else None,
        writes=build_writes_response(event) if event else None,
        **serialize_schedule(details.schedule),
    )


def _get_target_id(draft: Draft, resolved_calendar: Calendar | None) -> str | None:
    if not draft.is_open:
        return draft.target_calendar_id
    return resolved_calendar.id if resolved_calendar else None


def _build_question_response(draft: Draft) -> schemas.QuestionResponse | None:
    if draft.question is None or not draft.is_open:
        return None
    alternative = SpanResponse(**serialize_span(draft.question.schedule.span))
    return schemas.QuestionResponse(kind=draft.question.kind, alternative=alternative)


def _build_duplicate_response(review: Review, entry: TimelineEntry) -> schemas.DuplicateResponse:
    author = entry.row.managed_event.user if entry.row else review.capture.user
    return schemas.DuplicateResponse(
        calendar=build_calendar_summary(entry.calendars[0]) if entry.calendars else None,
        partner_name=None if author.id == review.capture.user_id else author.first_name,
    )


def _describe_draft_error(draft: Draft) -> str | None:
    event = draft.managed_event
    if draft.state is not DraftState.ERROR or event is None or event.primary is None:
        return None
    return f"{describe_write_error(event.error_code, event.primary.calendar)} Your draft is saved."


def _build_proposal_response(review: Review, proposal: ChangeProposal) -> schemas.ProposalResponse:
    check = review.checks.get(proposal.id)
    event = proposal.managed_event
    is_move = proposal.kind is ChangeKind.MOVE
    return schemas.ProposalResponse(
        id=proposal.id,
        kind=proposal.kind,
        state=proposal.state,
        title=event.title,
        is_series=proposal.rrule is not None and (is_move or proposal.occurrence_date is None),
        previous_span=SpanResponse(**serialize_span(proposal.previous_span)),
        new_span=SpanResponse(**serialize_span(proposal.schedule.span)) if is_move else None,
        new_location=proposal.new_location,
        source_quote=proposal.source_quote,
        check=build_check_response(check) if check else None,
        writes=build_writes_response(event) if proposal.state is ProposalState.APPLIED else None,
    )
