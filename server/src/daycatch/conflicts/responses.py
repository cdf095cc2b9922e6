from datetime import datetime, timedelta

from daycatch.calendars.models import Calendar
from daycatch.conflicts import schemas
from daycatch.conflicts.rule import list_checked_occurrences
from daycatch.conflicts.schemas import CalendarCheckStatus
from daycatch.conflicts.service import CheckResult, Conflict
from daycatch.core.schedule import Schedule
from daycatch.core.schemas import SpanResponse, serialize_schedule, serialize_span


def build_calendar_summary(calendar: Calendar) -> schemas.CalendarSummary:
    return schemas.CalendarSummary(
        id=calendar.id, name=calendar.name, color=calendar.color, provider=calendar.account.provider
    )


def build_check_response(result: CheckResult) -> schemas.ConflictCheckResponse:
    return schemas.ConflictCheckResponse(
        conflicts=[_build_conflict_response(conflict) for conflict in result.conflicts],
        calendars=[
            schemas.CalendarCheckResponse(
                calendar=build_calendar_summary(calendar), status=_get_status(result, calendar)
            )
            for calendar in result.checked_calendars
        ],
        free_times=[SpanResponse(**serialize_span(span)) for span in result.free_spans],
    )


def build_schedule_check_response(
    schedule: Schedule, result: CheckResult, now: datetime
) -> schemas.ScheduleCheckResponse:
    recurrence = schedule.recurrence
    is_endless = recurrence is not None and not recurrence.until and not recurrence.count
    return schemas.ScheduleCheckResponse(
        occurrences=[
            SpanResponse(**serialize_span(span)) for span in list_checked_occurrences(schedule, now)
        ],
        occurrence_count=None if is_endless else sum(1 for _ in schedule.iterate_occurrences()),
        check=build_check_response(result),
        **serialize_schedule(schedule),
    )


def _build_conflict_response(conflict: Conflict) -> schemas.ConflictResponse:
    return schemas.ConflictResponse(
        id=conflict.id,
        title=conflict.title,
        calendar=build_calendar_summary(conflict.calendar) if conflict.calendar else None,
        own_span=SpanResponse(**serialize_span(conflict.own_span)),
        overlap_minutes=conflict.overlap // timedelta(minutes=1),
        **serialize_span(conflict.span),
    )


def _get_status(result: CheckResult, calendar: Calendar) -> CalendarCheckStatus:
    if calendar in result.unverified_calendars:
        return CalendarCheckStatus.UNVERIFIED
    if any(conflict.calendar is calendar for conflict in result.conflicts):
        return CalendarCheckStatus.CONFLICT
    return CalendarCheckStatus.NO_CONFLICT
