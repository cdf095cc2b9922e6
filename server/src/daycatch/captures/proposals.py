"""Proposals to move or cancel a managed event. Callers hold the user lock."""

from dataclasses import replace
from datetime import timedelta

from daycatch.calendars.targets import load_calendars
from daycatch.captures.change_matching import ChangeMatch, match_changes
from daycatch.captures.drafts import require_processed
from daycatch.captures.models import Capture, ChangeProposal, ProposalState
from daycatch.captures.status import update_status
from daycatch.conflicts.rule import list_checked_occurrences
from daycatch.conflicts.service import ConflictChecker
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidStateError
from daycatch.core.schedule import (
    EmptySeriesError,
    Schedule,
    build_schedule,
    shift_excluded_dates,
)
from daycatch.events import changes
from daycatch.events.models import CreatedEventKind, ManagedEvent
from daycatch.events.queries import select_live_events
from daycatch.extraction.document import ExtractionContext
from daycatch.extraction.result import MAX_EVENT_COUNT, ChangeKind, ExtractionResult
from daycatch.users.models import User


def find_change_matches(
    db: UnitOfWork, user_id: str, result: ExtractionResult, context: ExtractionContext
) -> list[ChangeMatch]:
    if not result.changes and not any(event.uid for event in result.events):
        return []
    # "Today's game is moved" may arrive after the game was due to end.
    is_recent = ManagedEvent.series_end > context.captured_at - timedelta(days=1)
    events = db.scalars(select_live_events(user_id).where(is_recent)).all()
    return match_changes(result, list(filter(changes.is_editable, events)), context)[
        :MAX_EVENT_COUNT
    ]


def matches_partner_copy(
    db: UnitOfWork, user: User, result: ExtractionResult, context: ExtractionContext
) -> bool:
    """Return whether a change concerns an event that the partner has shared with `user`."""
    if user.partner_id is None:
        return False
    matches = find_change_matches(db, user.partner_id, result, context)
    return any(row.user_id == user.id for item in matches for row in item.target.event.secondaries)


def build_proposal(
    match: ChangeMatch, *, draft_id: str | None, source_quote: str | None
) -> ChangeProposal:
    target = match.target
    return ChangeProposal(
        managed_event=target.event,
        occurrence_date=target.occurrence_date,
        draft_id=draft_id,
        kind=ChangeKind.MOVE if match.new_schedule else ChangeKind.CANCEL,
        state=ProposalState.PENDING,
        source_quote=source_quote,
        schedule=match.new_schedule or target.event.schedule,
        previous_span=target.span,
    )


def update_proposals(db: UnitOfWork, capture: Capture) -> None:
    """Give each pending proposal its event's current time, or dismiss it if it is obsolete."""
    for proposal in capture.pending_proposals:
        schedule = _find_current_schedule(proposal)
        if schedule is None or _is_already_moved(proposal, schedule):
            proposal.state = ProposalState.DISMISSED
        else:
            proposal.previous_span = list_checked_occurrences(schedule, db.now)[0]


def answer_proposal(db: UnitOfWork, proposal: ChangeProposal, *, is_accepted: bool) -> None:
    """A repeated answer changes nothing."""
    require_processed(proposal.capture)
    if proposal.state is not ProposalState.PENDING:
        return
    proposal.state = ProposalState.APPLIED if is_accepted else ProposalState.DISMISSED
    if is_accepted:
        _apply_proposal(db, proposal)
        # These were other candidates for the same move.
        for other in proposal.capture.pending_proposals:
            if proposal.draft_id and other.draft_id == proposal.draft_id:
                other.state = ProposalState.DISMISSED
    update_status(db, proposal.capture)


def _find_current_schedule(proposal: ChangeProposal) -> Schedule | None:
    try:
        return changes.get_editable_details(
            proposal.managed_event, proposal.occurrence_date
        ).schedule
    except InvalidStateError:
        return None


def _is_already_moved(proposal: ChangeProposal, current: Schedule) -> bool:
    is_equal = (current.span, current.rrule) == (proposal.schedule.span, proposal.rrule)
    return proposal.kind is ChangeKind.MOVE and is_equal and not proposal.new_location


def _apply_proposal(db: UnitOfWork, proposal: ChangeProposal) -> None:
    event, occurrence_date = proposal.managed_event, proposal.occurrence_date
    if proposal.kind is ChangeKind.CANCEL or _has_partner_added_new_time(db, proposal):
        changes.delete_event(db, event, occurrence_date, changes.ALL_KINDS)
        return
    details = replace(
        changes.get_editable_details(event, occurrence_date),
        schedule=_keep_excluded_dates(event.schedule, proposal.schedule),
        location=proposal.new_location or event.location,
    )
    if occurrence_date and proposal.rrule:
        event = changes.edit_following_occurrences(db, event, details, occurrence_date)
    else:
        event = changes.edit_event(db, event, details, occurrence_date)
    proposal.managed_event = event


def _has_partner_added_new_time(db: UnitOfWork, proposal: ChangeProposal) -> bool:
    """The partner cannot move this event, so the same message gave them an ordinary draft."""
    if proposal.rrule:
        return False
    event = proposal.managed_event
    checker = ConflictChecker(db, load_calendars(db, event.user), [proposal.schedule])
    duplicate = checker.find_duplicate(event.title, proposal.schedule)
    return duplicate is not None and duplicate.kind is CreatedEventKind.PARTNER_COPY


def _keep_excluded_dates(previous: Schedule, schedule: Schedule) -> Schedule:
    excluded_dates = [*schedule.excluded_dates, *shift_excluded_dates(previous, schedule.span)]
    try:
        return build_schedule(
            schedule.span, schedule.time_zone, schedule.recurrence, excluded_dates
        )
    except EmptySeriesError as error:
        raise InvalidStateError(f"every date of rrule={schedule.rrule} is excluded") from error
