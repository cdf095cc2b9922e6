"""When shared content is added without Review. Callers hold the user lock."""

from collections.abc import Collection

from sqlalchemy import select

from daycatch.captures.adding import create_events
from daycatch.captures.drafts import resolve_targets
from daycatch.captures.models import Capture, Draft, DraftState
from daycatch.captures.review import Review
from daycatch.conflicts.titles import are_titles_similar
from daycatch.core.database import UnitOfWork
from daycatch.events.content import is_seen_by_colleagues
from daycatch.extraction.result import AUTO_ADD_MIN_CONFIDENCE


def auto_add_drafts(db: UnitOfWork, review: Review, moved_drafts: Collection[Draft]) -> None:
    """Add every new event of shared content, or none.

    `moved_drafts` hold the new times of events that may still be on a calendar at their old ones.
    """
    capture = review.capture
    drafts = [draft for draft in capture.open_drafts if not draft.is_duplicate]
    is_allowed = capture.source.is_shared and capture.user.auto_add_shared
    is_complete = not capture.dropped_count and not capture.pending_proposals
    if not (drafts and is_allowed and is_complete):
        return
    are_safe = all(draft not in moved_drafts and _is_safe(review, draft) for draft in drafts)
    if are_safe and not _was_any_added_before(db, capture.user_id, drafts):
        create_events(db, review, drafts)


def _is_safe(review: Review, draft: Draft) -> bool:
    user, check = review.capture.user, review.checks[draft.id]
    calendar = resolve_targets(draft, review.calendars).calendar
    if calendar is None or calendar.needs_reauth:
        return False
    return (
        draft.confidence >= AUTO_ADD_MIN_CONFIDENCE
        and not check.conflicts
        and not check.unverified_calendars
        and (calendar.id == user.default_calendar_id or not is_seen_by_colleagues(calendar, user))
    )


def _was_any_added_before(db: UnitOfWork, user_id: str, drafts: list[Draft]) -> bool:
    """`drafts` are not duplicates, so an event added before has since been moved or deleted."""
    statement = (
        select(Draft.title, Draft.start)
        .join(Draft.capture)
        .where(
            Capture.user_id == user_id,
            Draft.state == DraftState.ADDED,
            Draft.start.in_([draft.start for draft in drafts]),
        )
    )
    return any(
        start == draft.start and are_titles_similar(title, draft.title)
        for title, start in db.execute(statement)
        for draft in drafts
    )
