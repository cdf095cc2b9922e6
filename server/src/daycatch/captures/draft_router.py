"""Review's actions. Each answers with the whole capture, since drafts affect each other."""

from fastapi import APIRouter

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.captures import adding, drafts, proposals, queries, schemas
from daycatch.captures.responses import build_capture_response
from daycatch.captures.review import load_review
from daycatch.captures.router import get_capture
from daycatch.core.event_details import EventDetails
from daycatch.core.schedule import Schedule
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.events.refresh import refresh_series
from daycatch.events.schemas import AnswerRequest
from daycatch.users.service import lock_user_and_partner

router = APIRouter(tags=["captures"])


@router.post("/captures/{capture_id}/drafts")
def create_draft(
    capture_id: str,
    body: schemas.ManualDraftRequest,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.CaptureResponse:
    """Adds a draft by hand, also to a failed capture."""
    lock_user_and_partner(db, user.id)
    details = EventDetails(body.title, Schedule(body.span.to_span(), user.time_zone))
    drafts.create_manual_draft(db, queries.get_capture(db, user.id, capture_id), details)
    db.commit()
    return get_capture(capture_id, db, runtime, user)


@router.patch("/drafts/{draft_id}")
def update_draft(
    draft_id: str,
    body: schemas.DraftChanges,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.CaptureResponse:
    lock_user_and_partner(db, user.id)
    draft = queries.get_draft(db, user.id, draft_id)
    drafts.update_draft(db, draft, body)
    db.commit()
    return get_capture(draft.capture_id, db, runtime, user)


@router.post("/drafts/{draft_id}/add")
def add_draft(
    draft_id: str,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
    body: schemas.AddDraftRequest | None = None,
) -> schemas.CaptureResponse:
    capture_id = queries.get_draft(db, user.id, draft_id).capture_id
    seen_conflict_ids = body.seen_conflict_ids if body else []
    request = schemas.AddCaptureRequest(draft_ids=[draft_id], seen_conflict_ids=seen_conflict_ids)
    return add_drafts(capture_id, request, db, runtime, user)


@router.post("/captures/{capture_id}/add")
def add_drafts(
    capture_id: str,
    body: schemas.AddCaptureRequest,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.CaptureResponse:
    """Adds the drafts as one batch. They are `adding` until their calendar confirms.

    A draft that has become a duplicate is skipped, and one that needs a reconnect stays open.
    """
    review = load_review(runtime, db, user, capture_id)
    adding.add_drafts(db, review, body.draft_ids, body.seen_conflict_ids)
    db.commit()
    return build_capture_response(review)


@router.post("/captures/{capture_id}/skip")
def skip_drafts(
    capture_id: str, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> schemas.CaptureResponse:
    """Skips every draft that has not been added."""
    lock_user_and_partner(db, user.id)
    drafts.skip_open_drafts(db, queries.get_capture(db, user.id, capture_id))
    db.commit()
    return get_capture(capture_id, db, runtime, user)


@router.post("/captures/{capture_id}/undo")
def undo_add(
    capture_id: str,
    body: schemas.UndoRequest,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.CaptureResponse:
    lock_user_and_partner(db, user.id)
    adding.undo_add(db, queries.get_capture(db, user.id, capture_id), body.batch_id)
    db.commit()
    return get_capture(capture_id, db, runtime, user)


@router.post("/proposals/{proposal_id}/answer")
def answer_proposal(
    proposal_id: str,
    body: AnswerRequest,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.CaptureResponse:
    """Declining a move shows its new time as an ordinary draft."""
    if body.accept:
        refresh_series(runtime, db, queries.get_proposal(db, user.id, proposal_id).managed_event)
    lock_user_and_partner(db, user.id)
    proposal = queries.get_proposal(db, user.id, proposal_id)
    proposals.answer_proposal(db, proposal, is_accepted=body.accept)
    db.commit()
    return get_capture(proposal.capture_id, db, runtime, user)
