"""When an event gets a work block."""

from datetime import datetime, timedelta
from itertools import islice
from zoneinfo import ZoneInfo

from daycatch.calendars.models import Calendar
from daycatch.calendars.targets import UserCalendars
from daycatch.core.recurrence import WEEKDAYS
from daycatch.core.schedule import Schedule, Span
from daycatch.users.models import User

# Enough occurrences for a daily or weekly series to reach each of its weekdays.
_SAMPLED_OCCURRENCE_COUNT = 7


def can_block_time(calendars: UserCalendars, target: Calendar | None) -> bool:
    work_calendar = calendars.work_calendar
    if work_calendar is None or target is None:
        return False
    return target.provider_identity != work_calendar.provider_identity


def is_blocked_by_default(user: User, schedule: Schedule) -> bool:
    if not user.work_hours_only:
        return True
    occurrences = islice(schedule.iterate_occurrences(), _SAMPLED_OCCURRENCE_COUNT)
    return any(not span.all_day and _overlaps_work_hours(user, span) for span in occurrences)


def _overlaps_work_hours(user: User, span: Span) -> bool:
    zone = ZoneInfo(user.time_zone)
    is_overnight = user.work_end_time <= user.work_start_time
    day = span.start.astimezone(zone).date() - timedelta(days=1)
    while day <= span.end.astimezone(zone).date():
        work_hours = Span.from_times(
            datetime.combine(day, user.work_start_time, zone),
            datetime.combine(day + timedelta(days=is_overnight), user.work_end_time, zone),
        )
        if WEEKDAYS[day.weekday()] in user.work_days and span.overlaps(work_hours):
            return True
        day += timedelta(days=1)
    return False
