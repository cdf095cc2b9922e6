"""The extractor's entry point. It does no I/O and reads no clock."""

from dataclasses import replace
from datetime import date, datetime
from zoneinfo import ZoneInfo

from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.extraction.assembly.assembler import assemble_candidates
from daycatch.extraction.assembly.metadata.chats import read_messages
from daycatch.extraction.assembly.metadata.headers import read_headers
from daycatch.extraction.assumptions import Assumption
from daycatch.extraction.document import ExtractionContext, SourceDocument
from daycatch.extraction.field_limits import apply_field_limits, truncate_text
from daycatch.extraction.resolution.changes import list_changes
from daycatch.extraction.resolution.date_context import DateContext
from daycatch.extraction.resolution.date_order import detect_date_order
from daycatch.extraction.resolution.draft import Draft, build_question
from daycatch.extraction.resolution.exclusions import apply_exclusions
from daycatch.extraction.resolution.resolver import Resolution, resolve_candidates
from daycatch.extraction.resolution.upcoming import trim_past
from daycatch.extraction.result import (
    MAX_EVENT_COUNT,
    ExtractedChange,
    ExtractedEvent,
    ExtractionResult,
)
from daycatch.extraction.rules.parser import parse_tokens
from daycatch.extraction.scoring.confidence import compute_confidence
from daycatch.extraction.scoring.document_checks import find_document_assumptions
from daycatch.extraction.scoring.draft_checks import find_draft_assumptions
from daycatch.extraction.scoring.duplicates import merge_duplicates
from daycatch.extraction.segmentation.line import Line
from daycatch.extraction.segmentation.segmenter import segment_lines
from daycatch.extraction.structured import convert_structured_events
from daycatch.extraction.tokenizer import tokenize_text


def extract_events(document: SourceDocument, context: ExtractionContext) -> ExtractionResult:
    """Return the upcoming events of `document` in reading order, and the changes it announces."""
    now = context.captured_at.astimezone(ZoneInfo(context.time_zone))
    if document.structured_events:
        return convert_structured_events(document.structured_events, now)

    lines = [_parse_line(line) for line in segment_lines(tokenize_text(document.text))]
    date_context = DateContext(now.date(), detect_date_order(lines, context.locale, now.date()))
    assembly = assemble_candidates(read_messages(read_headers(lines, date_context), date_context))
    resolutions = apply_exclusions(resolve_candidates(assembly.candidates, date_context, now))
    drafts = merge_duplicates(_list_upcoming_drafts(resolutions, now))
    kept_drafts = drafts[:MAX_EVENT_COUNT]
    shared = find_document_assumptions(assembly, resolutions, drafts)
    events = [
        _build_event(draft, shared | find_draft_assumptions(draft, document, now.date()))
        for draft in kept_drafts
    ]
    return ExtractionResult(
        events=tuple(events),
        changes=_collect_changes(resolutions, kept_drafts, now.date()),
        dropped_count=len(drafts) - len(kept_drafts),
        title=truncate_text(assembly.title, MAX_TITLE_LENGTH),
    )


def _parse_line(line: Line) -> Line:
    tokens = parse_tokens(line.tokens, is_under_month_heading=line.heading_month is not None)
    return line if tokens is line.tokens else replace(line, tokens=tokens)


def _list_upcoming_drafts(resolutions: list[Resolution], now: datetime) -> list[Draft]:
    return [
        replace(draft, schedule=schedule)
        for resolution in resolutions
        if not resolution.candidate.is_cancelled
        for draft in resolution.drafts
        if (schedule := trim_past(draft.schedule, now))
    ]


def _build_event(draft: Draft, added_assumptions: set[Assumption]) -> ExtractedEvent:
    candidate = draft.candidate
    assumptions = draft.assumptions | added_assumptions
    event = ExtractedEvent(
        title=candidate.title,
        schedule=draft.schedule,
        confidence=compute_confidence(assumptions),
        source_range=candidate.source_range,
        date_ranges=candidate.date_ranges,
        location=candidate.location,
        notes="\n".join(candidate.notes),
        reminder_minutes=candidate.timing.reminder_minutes,
        assumptions=tuple(sorted(assumption.value for assumption in assumptions)),
        question=build_question(draft),
    )
    return apply_field_limits(event)


def _collect_changes(
    resolutions: list[Resolution], drafts: list[Draft], today: date
) -> tuple[ExtractedChange, ...]:
    event_indexes = {
        draft.candidate.first: index for index, draft in reversed(list(enumerate(drafts)))
    }
    changes = [
        change
        for resolution in resolutions
        for change in list_changes(resolution, event_indexes.get(resolution.candidate.first), today)
    ]
    return tuple(changes[:MAX_EVENT_COUNT])
