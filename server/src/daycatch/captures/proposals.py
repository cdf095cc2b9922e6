"""Proposals to move or cancel a managed event. Callers hold the user lock."""

from dataclasses import replace
from datetime import timedelta

from daycatch.captures.change_matching import ChangeMatch, match_changes
from daycatch.captures.drafts import require_processed
from daycatch.captures.models import ChangeProposal, ProposalState
from daycatch.captures.status import update_status
from daycatch.core.database import UnitOfWork
from daycatch.events import changes
from daycatch.events.models import ManagedEvent
from daycatch.events.queries import select_live_events
from daycatch.extraction.document import ExtractionContext
from daycatch.extraction.result import MAX_EVENT_COUNT, ChangeKind, ExtractionResult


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
        previous_start=target.span.start,
        previous_end=target.span.end,
        previous_all_day=target.span.all_day,
    )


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


def _apply_proposal(db: UnitOfWork, proposal: ChangeProposal) -> None:
    event, occurrence_date = proposal.managed_event, proposal.occurrence_date
    if proposal.kind is ChangeKind.CANCEL:
        changes.delete_event(db, event, occurrence_date, changes.ALL_KINDS)
    else:
        details = changes.get_editable_details(event, occurrence_date)
        changes.edit_event(db, event, replace(details, schedule=proposal.schedule), occurrence_date)
