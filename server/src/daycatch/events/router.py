from collections import Counter
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Query

from daycatch.auth.dependencies import AuthenticatedUser
from daycatch.calendars.freshness import build_read_windows, load_freshness
from daycatch.calendars.targets import load_calendars
from daycatch.conflicts.rule import find_conflicting_entries
from daycatch.core.errors import InvalidFieldError
from daycatch.core.messages import TaskName
from daycatch.core.schemas import InstantOrDate, SupportedDate
from daycatch.dependencies import AppRuntime, DbSession
from daycatch.events import changes, removal_offers, responses, schemas
from daycatch.events.date_range import DateRange, build_date_range
from daycatch.events.models import CreatedEventKind
from daycatch.events.queries import get_managed_event
from daycatch.events.refresh import refresh_calendars, refresh_series
from daycatch.events.service import retry_pending_writes
from daycatch.events.timeline import TimelineEntry, load_timeline
from daycatch.users.service import lock_user_and_partner

router = APIRouter(tags=["events"])


async def get_requested_range(
    start: Annotated[InstantOrDate, Query(alias="from")],
    end: Annotated[InstantOrDate, Query(alias="to")],
    user: AuthenticatedUser,
) -> DateRange:
    return build_date_range(start, end, user.time_zone)


RequestedRange = Annotated[DateRange, Depends(get_requested_range)]


@router.get("/events")
def list_events(
    date_range: RequestedRange, db: DbSession, user: AuthenticatedUser
) -> schemas.EventListResponse:
    """Answers from the cache. A stale range is refreshed afterwards, followed by a live update."""
    calendars = load_calendars(db, user)
    [window] = build_read_windows([date_range.timed_span])
    freshness = load_freshness(db, calendars.visible_calendars)
    readable_calendars = [item for item in calendars.visible_calendars if item.is_server_readable]
    entries = load_timeline(db, calendars, [window])
    response = schemas.EventListResponse(
        events=_build_event_responses(entries, date_range),
        removal_offers=[
            responses.build_offer_response(offer)
            for offer in removal_offers.list_open_offers(db, user.id)
        ],
        is_loading=any(
            not calendar.refresh_failed_at and not freshness.get_refreshed_at(calendar, window)
            for calendar in readable_calendars
        ),
        unreachable_calendar_ids=[item.id for item in readable_calendars if item.refresh_failed_at],
    )
    if any(freshness.needs_refresh(calendar, window) for calendar in readable_calendars):
        start, end = window.start.isoformat(), window.end.isoformat()
        db.enqueue_task(TaskName.REFRESH_EVENTS, user.id, start, end)
        db.commit()
    return response


@router.post("/events/refresh")
def refresh_events(
    date_range: RequestedRange, db: DbSession, runtime: AppRuntime, user: AuthenticatedUser
) -> schemas.EventListResponse:
    """Reads the range from the providers first, for pull to refresh."""
    calendars = load_calendars(db, user).visible_calendars
    windows = build_read_windows([date_range.timed_span])
    refresh_calendars(runtime, db, user.id, calendars, windows, ignore_age=True)
    return list_events(date_range, db, user)


@router.get("/events/{event_id}")
def get_event(
    event_id: str, db: DbSession, user: AuthenticatedUser
) -> schemas.ManagedEventResponse:
    return responses.build_managed_event_response(get_managed_event(db, user.id, event_id))


@router.patch("/events/{event_id}")
def update_event(
    event_id: str,
    body: schemas.ManagedEventChanges,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
) -> schemas.ManagedEventResponse:
    """The block and the copy follow. An edited occurrence comes back as an event of its own."""
    if body.occurrence_date and body.recurrence:
        raise InvalidFieldError("recurrence", "Change the repeat for the whole series instead.")
    refresh_series(runtime, db, get_managed_event(db, user.id, event_id))
    lock_user_and_partner(db, user.id)
    event = get_managed_event(db, user.id, event_id)
    details = body.apply_to_details(changes.get_editable_details(event, body.occurrence_date))
    event = changes.edit_event(db, event, details, body.occurrence_date)
    db.commit()
    return responses.build_managed_event_response(event)


@router.delete("/events/{event_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_event(
    event_id: str,
    db: DbSession,
    runtime: AppRuntime,
    user: AuthenticatedUser,
    occurrence_date: Annotated[SupportedDate | None, Query(alias="occurrenceDate")] = None,
    remove_work_block: Annotated[bool, Query(alias="removeWorkBlock")] = False,
    remove_partner_copy: Annotated[bool, Query(alias="removePartnerCopy")] = False,
) -> None:
    removed_kinds = {CreatedEventKind.PRIMARY}
    if remove_work_block:
        removed_kinds.add(CreatedEventKind.WORK_BLOCK)
    if remove_partner_copy:
        removed_kinds.add(CreatedEventKind.PARTNER_COPY)
    if occurrence_date:
        refresh_series(runtime, db, get_managed_event(db, user.id, event_id))
    lock_user_and_partner(db, user.id)
    event = get_managed_event(db, user.id, event_id)
    changes.delete_event(db, event, occurrence_date, removed_kinds)
    db.commit()


@router.post("/events/{event_id}/retry")
def retry_event(
    event_id: str, db: DbSession, user: AuthenticatedUser
) -> schemas.ManagedEventResponse:
    """Tries each failed write of the event, its block and its copy again."""
    lock_user_and_partner(db, user.id)
    event = get_managed_event(db, user.id, event_id)
    retry_pending_writes(db, event)
    db.commit()
    return responses.build_managed_event_response(event)


@router.post("/removal-offers/{offer_id}/answer", status_code=HTTPStatus.NO_CONTENT)
def answer_removal_offer(
    offer_id: str, body: schemas.AnswerRequest, db: DbSession, user: AuthenticatedUser
) -> None:
    lock_user_and_partner(db, user.id)
    removal_offers.answer_offer(db, user.id, offer_id, is_accepted=body.accept)
    db.commit()


def _build_event_responses(
    entries: list[TimelineEntry], date_range: DateRange
) -> list[schemas.EventResponse]:
    conflicting_entries = find_conflicting_entries(entries)
    start_counts: Counter[int] = Counter()
    event_responses = []
    for entry in entries:
        if date_range.includes(entry.span):
            timestamp = int(entry.span.start.timestamp())
            start_counts[timestamp] += 1
            event_responses.append(
                responses.build_event_response(
                    entry,
                    entry_id=f"{timestamp}-{start_counts[timestamp]}",
                    has_conflict=entry in conflicting_entries,
                )
            )
    return event_responses
