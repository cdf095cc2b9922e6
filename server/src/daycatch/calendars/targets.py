"""A user's calendars, and which of them plays each role."""

from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from daycatch.calendars.models import Calendar, CalendarAccount
from daycatch.core.database import UnitOfWork
from daycatch.core.errors import InvalidFieldError, NotFoundError
from daycatch.providers.oauth import AccountKind
from daycatch.users.models import User


@dataclass(frozen=True)
class UserCalendars:
    user: User
    by_id: dict[str, Calendar]

    @property
    def checked_calendars(self) -> list[Calendar]:
        return [calendar for calendar in self.by_id.values() if calendar.include_in_conflicts]

    @property
    def visible_calendars(self) -> list[Calendar]:
        return [
            calendar
            for calendar in self.by_id.values()
            if calendar.include_in_conflicts or not calendar.is_mirror
        ]

    @property
    def default_calendar(self) -> Calendar | None:
        writable_calendars = [calendar for calendar in self.by_id.values() if calendar.writable]
        fallback = min(writable_calendars, key=self._rank_as_default, default=None)
        return self.find_target(self.user.default_calendar_id) or fallback

    @property
    def work_calendar(self) -> Calendar | None:
        return self.find_target(self.user.work_calendar_id)

    @property
    def partner_target_calendar(self) -> Calendar | None:
        """Where the partner's events arrive."""
        return self.find_target(self.user.partner_target_calendar_id) or self.default_calendar

    def get_calendar(self, calendar_id: str) -> Calendar:
        if calendar_id not in self.by_id:
            raise NotFoundError(f"calendar_id does not exist for user_id={self.user.id}")
        return self.by_id[calendar_id]

    def find_target(self, calendar_id: str | None) -> Calendar | None:
        calendar = self.by_id.get(calendar_id or "")
        return calendar if calendar and calendar.writable else None

    def validate_target(self, calendar_id: str | None, *, field_name: str) -> None:
        if calendar_id is not None and self.find_target(calendar_id) is None:
            raise InvalidFieldError(field_name, "Pick a calendar that you can add events to.")

    def _rank_as_default(self, calendar: Calendar) -> tuple[bool, ...]:
        return (
            calendar.id == self.user.work_calendar_id,
            calendar.is_mirror,
            calendar.account.kind is AccountKind.WORK,
            not calendar.is_primary,
        )


def load_calendars(db: UnitOfWork, user: User) -> UserCalendars:
    statement = (
        select(Calendar)
        .join(Calendar.account)
        .options(contains_eager(Calendar.account))
        .where(CalendarAccount.user_id == user.id, ~Calendar.is_removed)
        .order_by(CalendarAccount.created_at, CalendarAccount.id, Calendar.position)
    )
    return UserCalendars(user, {calendar.id: calendar for calendar in db.scalars(statement)})
