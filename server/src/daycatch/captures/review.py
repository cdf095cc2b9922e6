"""Checks a capture's open drafts and proposals for duplicates and conflicts."""

from dataclasses import dataclass, field
from datetime import datetime

from daycatch.calendars.targets import UserCalendars, load_calendars
from daycatch.captures.models import Capture, ChangeProposal
from daycatch.captures.proposals import update_proposals
from daycatch.captures.queries import get_capture
from daycatch.captures.status import DERIVED_STATUSES, update_status
from daycatch.conflicts.rule import list_checked_occurrences
from daycatch.conflicts.service import (
    CheckResult,
    ConflictChecker,
    DraftOccurrence,
    refresh_checked_calendars,
)
from daycatch.core.database import UnitOfWork
from daycatch.events.timeline import TimelineEntry
from daycatch.extraction.result import ChangeKind
from daycatch.runtime import Runtime
from daycatch.users.models import User
from daycatch.users.service import lock_user_and_partner


@dataclass(frozen=True)
class Review:
    """Each open draft's id is a key of either `checks` or `duplicates`.

    `checks` also has the id of each pending proposal to move an event.
    """

    capture: Capture
    calendars: UserCalendars
    checks: dict[str, CheckResult] = field(default_factory=dict)
    duplicates: dict[str, TimelineEntry] = field(default_factory=dict)


def load_review(runtime: Runtime, db: UnitOfWork, user: User, capture_id: str) -> Review:
    """Refresh the calendars, then check what is still open, if anything, under the user lock."""
    capture = get_capture(db, user.id, capture_id)
    has_open_items = capture.open_drafts or capture.pending_proposals
    if not has_open_items or capture.status not in DERIVED_STATUSES:
        return Review(capture, load_calendars(db, user))
    schedules = [draft.schedule for draft in capture.drafts if draft.is_open]
    schedules += [move.schedule for move in _list_pending_moves(capture)]
    refresh_checked_calendars(runtime, db, user, schedules)
    lock_user_and_partner(db, user.id)
    capture = get_capture(db, user.id, capture_id)
    if capture.status not in DERIVED_STATUSES:
        return Review(capture, load_calendars(db, user))
    update_proposals(db, capture)
    review = check_drafts(db, capture)
    _check_moves(db, review)
    update_status(db, capture)
    return review


def check_drafts(db: UnitOfWork, capture: Capture) -> Review:
    """Check against the cache and pending writes. The caller holds the user lock."""
    review = Review(capture, load_calendars(db, capture.user))
    schedules = {draft: draft.schedule for draft in capture.open_drafts}
    if not schedules:
        return review
    checker = ConflictChecker(db, review.calendars, list(schedules.values()))

    for draft, schedule in schedules.items():
        if duplicate := checker.find_duplicate(draft.title, schedule):
            review.duplicates[draft.id] = duplicate
        # Only a newly found duplicate is unchecked, so the user can check it again.
        if duplicate and not draft.is_duplicate:
            draft.skip()
        draft.is_duplicate = duplicate is not None

    other_occurrences = list_other_draft_occurrences(capture, db.now)
    for draft, schedule in schedules.items():
        if draft.is_duplicate:
            draft.conflict_ids = []
            continue
        review.checks[draft.id] = checker.check_schedule(schedule, other_occurrences[draft.id])
        draft.conflict_ids = [conflict.id for conflict in review.checks[draft.id].conflicts]
    return review


def list_other_draft_occurrences(
    capture: Capture, now: datetime
) -> dict[str, list[DraftOccurrence]]:
    """Map each open draft's id to the occurrences of the other selected drafts."""
    open_drafts = capture.open_drafts
    occurrences = [
        (draft.id, DraftOccurrence(draft.title, span))
        for draft in open_drafts
        if draft.selected
        for span in list_checked_occurrences(draft.schedule, now)
    ]
    return {
        draft.id: [occurrence for draft_id, occurrence in occurrences if draft_id != draft.id]
        for draft in open_drafts
    }


def _list_pending_moves(capture: Capture) -> list[ChangeProposal]:
    return [item for item in capture.pending_proposals if item.kind is ChangeKind.MOVE]


def _check_moves(db: UnitOfWork, review: Review) -> None:
    moves = _list_pending_moves(review.capture)
    if not moves:
        return
    checker = ConflictChecker(
        db,
        review.calendars,
        [move.schedule for move in moves],
        ignored_event_ids={move.managed_event_id for move in moves},
    )
    for move in moves:
        review.checks[move.id] = checker.check_schedule(move.schedule)
