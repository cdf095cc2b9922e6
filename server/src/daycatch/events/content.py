"""What each calendar gets of an event. Blocks and copies are built from an allowlist."""

from dataclasses import replace

from daycatch.calendars.models import Calendar
from daycatch.core.event_details import EventDetails
from daycatch.events.models import CreatedEvent, CreatedEventKind
from daycatch.providers.oauth import AccountKind
from daycatch.providers.protocol import EventContent
from daycatch.users.models import User, WorkPrivacy


def derive_content(row: CreatedEvent) -> None:
    """Set the row's fields from its managed event and from the settings of the calendar's owner."""
    source = row.managed_event.details
    excluded_dates = [
        day for day in source.schedule.excluded_dates if day not in row.retained_dates
    ]
    schedule = replace(source.schedule, excluded_dates=tuple(excluded_dates))
    row.real_title = source.title
    row.privacy = _choose_privacy(row)
    if row.kind is CreatedEventKind.PRIMARY:
        row.details = replace(source, schedule=schedule)
    elif row.privacy is WorkPrivacy.GENERIC:
        row.details = EventDetails(row.user.generic_title, schedule)
    elif row.privacy is WorkPrivacy.FULL and row.kind is CreatedEventKind.WORK_BLOCK:
        row.details = EventDetails(source.title, schedule, source.location, source.notes)
    else:
        row.details = EventDetails(source.title, schedule)


def build_content(row: CreatedEvent) -> EventContent:
    is_at_work = row.privacy is not None
    return EventContent(
        title=row.title,
        schedule=row.schedule,
        location=row.location,
        notes=row.notes,
        reminder_minutes=() if is_at_work else tuple(row.reminder_minutes) or None,
        # "Pajama day" must not close a working day.
        is_busy=not (is_at_work and row.all_day),
        is_private=row.privacy is WorkPrivacy.PRIVATE,
    )


def _choose_privacy(row: CreatedEvent) -> WorkPrivacy | None:
    """A looser setting never reveals an event that was added under a stricter one."""
    calendar = row.calendar
    is_at_work = calendar is not None and is_seen_by_colleagues(calendar, row.user)
    if row.kind is CreatedEventKind.PRIMARY or not (row.privacy or is_at_work):
        return None
    modes = [row.user.work_privacy, row.privacy or WorkPrivacy.FULL]
    privacy = max(modes, key=list(WorkPrivacy).index)
    if privacy is WorkPrivacy.PRIVATE and not (calendar and calendar.supports_private_events):
        return WorkPrivacy.GENERIC
    return privacy


def is_seen_by_colleagues(calendar: Calendar, owner: User) -> bool:
    """True for the work calendar, and for a work account that is a target only as the fallback."""
    is_chosen = calendar.id in (owner.default_calendar_id, owner.partner_target_calendar_id)
    is_work_fallback = calendar.account.kind is AccountKind.WORK and not is_chosen
    return calendar.id == owner.work_calendar_id or is_work_fallback
