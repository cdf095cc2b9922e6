"""Stores the outcome of processing a capture. Callers hold the user lock and the lease."""

from dataclasses import asdict
from datetime import timedelta
from textwrap import shorten

from daycatch.captures.auto_add import auto_add_drafts
from daycatch.captures.change_matching import ChangeMatch, hash_uid
from daycatch.captures.drafts import append_draft
from daycatch.captures.failures import ProcessingErrorCode
from daycatch.captures.models import Capture, CaptureStatus, Draft, DraftQuestion, ProposalState
from daycatch.captures.proposals import build_proposal, find_change_matches, matches_partner_copy
from daycatch.captures.review import check_drafts
from daycatch.captures.service import requeue_capture
from daycatch.captures.status import set_status, update_status
from daycatch.core.database import UnitOfWork
from daycatch.core.event_details import EventDetails
from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.extraction.document import ExtractionContext, SourceDocument, TextRange
from daycatch.extraction.result import ExtractedEvent, ExtractionResult
from daycatch.readers.web.links import find_links

PAYLOAD_RETENTION = timedelta(days=30)
MAX_QUOTE_LENGTH = 300


def store_failure(db: UnitOfWork, capture: Capture, error_code: str) -> None:
    _finish_processing(db, capture)
    capture.error_code = error_code
    set_status(db, capture, CaptureStatus.FAILED)


def store_result(
    db: UnitOfWork,
    capture: Capture,
    document: SourceDocument,
    result: ExtractionResult,
    context: ExtractionContext,
) -> None:
    capture.text = document.text
    capture.medium = document.medium
    capture.date_ranges = [asdict(text_range) for text_range in list_date_ranges(result)]
    matches = find_change_matches(db, capture.user_id, result, context)
    links = find_links(document.text) if capture.is_text_given else []
    if result.events or matches:
        _finish_processing(db, capture)
        drafts = _store_drafts(capture, document, result, matches)
        moved_drafts = [
            drafts[item.event_index] for item in result.changes if item.event_index is not None
        ]
        auto_add_drafts(db, check_drafts(db, capture), moved_drafts)
        update_status(db, capture)
    elif matches_partner_copy(db, capture.user, result, context):
        store_failure(db, capture, ProcessingErrorCode.PARTNER_EVENT)
    elif result.changes:
        store_failure(db, capture, ProcessingErrorCode.NO_MATCHING_EVENT)
    elif len(links) == 1:
        capture.link_url = links[0]
        capture.is_text_given = False
        requeue_capture(db, capture)
    else:
        store_failure(db, capture, ProcessingErrorCode.NO_EVENTS_FOUND)


def list_date_ranges(result: ExtractionResult) -> list[TextRange]:
    ranges = {text_range for event in result.events for text_range in event.date_ranges}
    return sorted(ranges, key=lambda text_range: text_range.start)


def _finish_processing(db: UnitOfWork, capture: Capture) -> None:
    """Drop the previous result, except for what the user has added or applied."""
    capture.drafts = [draft for draft in capture.drafts if not draft.is_open]
    capture.proposals = [item for item in capture.proposals if item.state is ProposalState.APPLIED]
    capture.release_lease()
    capture.stage = None
    capture.processed_at = db.now
    if capture.payload_ref and capture.payload_expires_at is None:
        capture.payload_expires_at = db.now + PAYLOAD_RETENTION


def _store_drafts(
    capture: Capture, document: SourceDocument, result: ExtractionResult, matches: list[ChangeMatch]
) -> list[Draft]:
    """Return the draft of each of `result.events`."""
    drafts = [_append_extracted_draft(capture, document, event) for event in result.events]
    for match in matches:
        draft_id = None if match.event_index is None else drafts[match.event_index].id
        source_quote = _quote_source(document, match.source_range)
        capture.proposals.append(
            build_proposal(match, draft_id=draft_id, source_quote=source_quote)
        )
    first_title = matches[0].target.event.title if matches else drafts[0].title
    capture.title = (result.title or first_title)[:MAX_TITLE_LENGTH]
    capture.dropped_count = result.dropped_count
    return drafts


def _append_extracted_draft(
    capture: Capture, document: SourceDocument, event: ExtractedEvent
) -> Draft:
    details = EventDetails(
        event.title, event.schedule, event.location, event.notes, event.reminder_minutes
    )
    draft = append_draft(capture, details)
    draft.confidence = event.confidence
    draft.source_quote = _quote_source(document, event.source_range)
    draft.source_uid_hash = hash_uid(event.uid)
    if event.question:
        draft.question = DraftQuestion(
            kind=event.question.kind, schedule=event.question.alternative
        )
    return draft


def _quote_source(document: SourceDocument, text_range: TextRange) -> str | None:
    passage = document.text[text_range.start : text_range.end]
    return shorten(passage, MAX_QUOTE_LENGTH, placeholder="…") or None
