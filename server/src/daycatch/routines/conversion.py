"""Converts between a routine's fields and event details."""

from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from daycatch.core.errors import InvalidFieldError
from daycatch.core.event_details import EventDetails
from daycatch.core.recurrence import WEEKDAYS, Frequency, Recurrence, Weekday
from daycatch.core.schedule import EmptySeriesError, Span, build_schedule
from daycatch.routines.schemas import MAX_DURATION_MINUTES, RoutineFields

# Indexed by a routine's day number.
ROUTINE_WEEKDAYS = (Weekday.SUNDAY, *WEEKDAYS[:-1])


def build_event_details(fields: RoutineFields, now: datetime, time_zone: str) -> EventDetails:
    """Return one weekly series, from its next occurrence after `now`."""
    weekdays = tuple(ROUTINE_WEEKDAYS[day] for day in fields.days)
    recurrence = Recurrence(Frequency.WEEKLY, weekdays=weekdays, until=fields.until_date)
    span = _find_first_span(fields, weekdays, now.astimezone(ZoneInfo(time_zone)))
    try:
        schedule = build_schedule(span, time_zone, recurrence)
    except EmptySeriesError as error:
        raise InvalidFieldError("untilDate", "It ends before its first day.") from error
    return EventDetails(
        fields.title_pattern,
        schedule,
        location=fields.location or None,
        reminder_minutes=tuple(sorted(set(fields.reminder_minutes))),
    )


def build_routine_fields(events: list[EventDetails]) -> list[RoutineFields]:
    """Make each event weekly, and merge those that differ only in their weekdays."""
    fields_by_key: dict[str, RoutineFields] = {}
    for event in events:
        schedule = event.schedule
        weekdays = schedule.recurrence.weekdays if schedule.recurrence else ()
        if schedule.recurrence and schedule.recurrence.frequency is Frequency.DAILY:
            first_week = Span(schedule.span.start, schedule.span.start + timedelta(weeks=1))
            dates = map(schedule.get_occurrence_date, schedule.list_occurrences(first_week))
            weekdays = tuple({WEEKDAYS[day.weekday()] for day in dates})
        weekdays = weekdays or (WEEKDAYS[schedule.local_start.weekday()],)
        duration_minutes = schedule.span.duration // timedelta(minutes=1)
        fields = RoutineFields(
            title_pattern=event.title,
            days=[ROUTINE_WEEKDAYS.index(weekday) for weekday in weekdays],
            start_time=None if schedule.span.all_day else schedule.local_start.time(),
            duration_min=min(max(duration_minutes, 1), MAX_DURATION_MINUTES),
            location=event.location,
            reminder_minutes=list(event.reminder_minutes),
        )
        merged = fields_by_key.setdefault(fields.model_dump_json(exclude={"days"}), fields)
        merged.days = sorted({*merged.days, *fields.days})
    return list(fields_by_key.values())


def _find_first_span(
    fields: RoutineFields, weekdays: tuple[Weekday, ...], local_now: datetime
) -> Span:
    day = local_now.date()
    if fields.start_time is not None and fields.start_time <= local_now.time():
        day += timedelta(days=1)
    while WEEKDAYS[day.weekday()] not in weekdays:
        day += timedelta(days=1)
    if fields.start_time is None:
        return Span.from_dates(day, day + timedelta(days=1))
    start = datetime.combine(day, fields.start_time, local_now.tzinfo).astimezone(UTC)
    return Span(start, start + timedelta(minutes=fields.duration_min))
