from datetime import datetime, time
from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.models import ID_LENGTH, Base, PrimaryId
from daycatch.core.recurrence import WEEKDAYS

MAX_DISPLAY_NAME_LENGTH = 80
MAX_GENERIC_TITLE_LENGTH = 40


class WorkPrivacy(StrEnum):
    """Ordered from the most revealing mode to the least."""

    FULL = "full"
    PRIVATE = "private"
    GENERIC = "generic"


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    display_name: Mapped[str] = mapped_column(String(MAX_DISPLAY_NAME_LENGTH))
    email: Mapped[str | None]
    time_zone: Mapped[str]
    default_calendar_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    work_calendar_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    work_privacy: Mapped[WorkPrivacy] = mapped_column(default=WorkPrivacy.GENERIC)
    generic_title: Mapped[str] = mapped_column(String(MAX_GENERIC_TITLE_LENGTH), default="Busy")
    work_hours_only: Mapped[bool] = mapped_column(default=False)
    work_days: Mapped[list[str]] = mapped_column(default=lambda: list(WEEKDAYS[:5]))
    work_start_time: Mapped[time] = mapped_column(default=time(9))
    work_end_time: Mapped[time] = mapped_column(default=time(17))
    auto_add_shared: Mapped[bool] = mapped_column(default=True)
    notifications_enabled: Mapped[bool] = mapped_column(default=True)
    partner_link_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    partner_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    # Each side of a link has its own settings, so nobody can share the other's events.
    auto_share: Mapped[bool] = mapped_column(default=True)
    partner_target_calendar_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    onboarding_done: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    @property
    def first_name(self) -> str:
        return self.display_name.split()[0]
