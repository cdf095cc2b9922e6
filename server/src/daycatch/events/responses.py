"""Builds the API's view of timeline entries, managed events and their writes."""

from dataclasses import replace
from datetime import date

from daycatch.calendars.models import PROVIDER_LABELS, Calendar
from daycatch.core.schemas import serialize_schedule, serialize_span
from daycatch.events import schemas
from daycatch.events.changes import is_editable
from daycatch.events.models import (
    CreatedEvent,
    CreatedEventKind,
    ManagedEvent,
    RemovalOffer,
    WriteErrorCode,
)
from daycatch.events.schemas import WriteStatus
from daycatch.events.timeline import TimelineEntry

_ERROR_MESSAGES = {
    WriteErrorCode.PROVIDER_UNAVAILABLE: "{provider} didn’t respond.",
    WriteErrorCode.NEEDS_REAUTH: "{provider} signed out. Reconnect it to finish.",
    WriteErrorCode.CALENDAR_UNAVAILABLE: "{calendar} is read-only or no longer connected.",
    WriteErrorCode.REJECTED: "{provider} didn’t accept this on {calendar}.",
}
# It says nothing about the state of the partner's calendars.
_PARTNER_ERROR_MESSAGE = "It hasn’t reached their calendar yet."


def describe_write_error(code: WriteErrorCode | None, calendar: Calendar | None) -> str | None:
    if code is None or calendar is None:
        return None
    provider_label = PROVIDER_LABELS[calendar.account.provider]
    return _ERROR_MESSAGES[code].format(provider=provider_label, calendar=calendar.name)


def get_write_status(row: CreatedEvent, viewer_id: str) -> WriteStatus:
    if row.error_code:
        return WriteStatus.FAILED
    if not row.is_pending:
        return WriteStatus.CONFIRMED
    if row.user_id == viewer_id and row.calendar and row.calendar.account.is_device:
        return WriteStatus.WAITING_FOR_PHONE
    return WriteStatus.PENDING


def build_writes_response(event: ManagedEvent) -> schemas.EventWritesResponse:
    response = schemas.EventWritesResponse(primary=None, work_block=None, partner_copy=None)
    for row in event.created_events:
        if row.is_detached or not (row.is_desired or row.is_pending):
            continue
        status = get_write_status(row, event.user_id)
        if row.kind is CreatedEventKind.PARTNER_COPY:
            message = _PARTNER_ERROR_MESSAGE if row.error_code else None
            response.partner_copy = schemas.WriteResponse(status=status, error_message=message)
            continue
        message = describe_write_error(row.error_code, row.calendar)
        if row.kind is CreatedEventKind.PRIMARY:
            response.primary = schemas.WriteResponse(status=status, error_message=message)
        else:
            response.work_block = schemas.WorkBlockResponse(
                status=status, error_message=message, title=row.title, privacy=row.privacy
            )
    return response


def build_managed_event_response(event: ManagedEvent) -> schemas.ManagedEventResponse:
    return schemas.ManagedEventResponse(
        id=event.id,
        calendar_id=event.primary.calendar_id if event.primary else None,
        title=event.title,
        location=event.location,
        notes=event.notes,
        reminder_minutes=event.reminder_minutes,
        is_editable=is_editable(event),
        writes=build_writes_response(event),
        capture_id=event.capture_id,
        source_quote=event.source_quote,
        **serialize_schedule(event.schedule),
    )


def build_event_response(
    entry: TimelineEntry, *, entry_id: str, has_conflict: bool
) -> schemas.EventResponse:
    response = schemas.EventResponse(
        id=entry_id,
        calendar_id=entry.calendars[0].id if entry.calendars else None,
        title=entry.public_title,
        location=None if entry.is_private else entry.location,
        has_conflict=has_conflict,
        managed_event_id=None,
        occurrence_date=None,
        write_status=None,
        has_work_block=False,
        has_partner_copy=False,
        from_partner_name=None,
        **serialize_span(entry.span),
    )
    if entry.row:
        _describe_managed_entry(response, entry, entry.row)
    return response


def build_offer_response(offer: RemovalOffer) -> schemas.RemovalOfferResponse:
    event = offer.managed_event
    rule = replace(event.schedule, excluded_dates=())
    occurrence = rule.find_occurrence(offer.occurrence_date) if offer.occurrence_date else None
    kinds = {row.kind for row in event.secondaries}
    return schemas.RemovalOfferResponse(
        id=offer.id,
        title=event.title,
        is_series=event.rrule is not None and offer.occurrence_date is None,
        has_work_block=CreatedEventKind.WORK_BLOCK in kinds,
        has_partner_copy=CreatedEventKind.PARTNER_COPY in kinds,
        **serialize_span(occurrence or rule.span),
    )


def _describe_managed_entry(
    response: schemas.EventResponse, entry: TimelineEntry, row: CreatedEvent
) -> None:
    event = row.managed_event
    response.title = entry.title or row.real_title
    response.write_status = get_write_status(row, row.user_id)
    if row.kind is CreatedEventKind.PARTNER_COPY:
        response.from_partner_name = event.user.first_name
    if row.kind is not CreatedEventKind.PRIMARY:
        return
    kinds = {secondary.kind for secondary in event.secondaries}
    response.has_work_block = CreatedEventKind.WORK_BLOCK in kinds
    response.has_partner_copy = CreatedEventKind.PARTNER_COPY in kinds
    if any(secondary.error_code for secondary in event.secondaries):
        response.write_status = WriteStatus.FAILED
    response.occurrence_date = _find_occurrence_date(entry, row)
    # An occurrence that was moved in the calendar app is edited there.
    if event.rrule is None or response.occurrence_date:
        response.managed_event_id = event.id


def _find_occurrence_date(entry: TimelineEntry, row: CreatedEvent) -> date | None:
    if row.rrule is None:
        return None
    schedule = row.managed_event.schedule
    occurrence_date = schedule.get_occurrence_date(entry.span)
    may_be_moved = row.retained_dates or row.needs_check
    if may_be_moved and schedule.find_occurrence(occurrence_date) != entry.span:
        return None
    return occurrence_date
