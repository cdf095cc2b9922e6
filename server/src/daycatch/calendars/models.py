from datetime import datetime
from enum import StrEnum
from typing import Annotated

from sqlalchemy import BigInteger, ForeignKey, Index, String, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daycatch.core.limits import MAX_LOCATION_LENGTH, MAX_TITLE_LENGTH
from daycatch.core.models import HASH_LENGTH, ID_LENGTH, TABLE_OPTIONS, Base, PrimaryId, UserId
from daycatch.providers.oauth import AccountKind

MAX_CALENDAR_NAME_LENGTH = 255

CalendarId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("calendars.id", ondelete="CASCADE"))
]


class AccountProvider(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"
    DEVICE = "device"


PROVIDER_LABELS = {
    AccountProvider.GOOGLE: "Google",
    AccountProvider.MICROSOFT: "Outlook",
    AccountProvider.DEVICE: "Your phone",
}


class AccountStatus(StrEnum):
    ACTIVE = "active"
    NEEDS_REAUTH = "needs_reauth"
    REMOVED = "removed"


class CalendarAccount(Base):
    """A removed account keeps its rows, so its events are recognized if it is connected again."""

    __tablename__ = "calendar_accounts"
    __table_args__ = (UniqueConstraint("provider", "subject", "user_id"), TABLE_OPTIONS)

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    provider: Mapped[AccountProvider]
    # The provider's account key, or the installation id of a phone.
    subject: Mapped[str]
    kind: Mapped[AccountKind]
    account_label: Mapped[str]
    status: Mapped[AccountStatus]
    encrypted_refresh_token: Mapped[str | None] = mapped_column(Text)
    encrypted_access_token: Mapped[str | None] = mapped_column(Text)
    access_token_expires_at: Mapped[datetime | None]
    created_at: Mapped[datetime]
    connected_at: Mapped[datetime]

    calendars: Mapped[list["Calendar"]] = relationship(
        back_populates="account", order_by="Calendar.position"
    )

    @property
    def is_device(self) -> bool:
        return self.provider is AccountProvider.DEVICE


class Calendar(Base):
    __tablename__ = "calendars"

    id: Mapped[PrimaryId]
    account_id: Mapped[str] = mapped_column(
        ForeignKey("calendar_accounts.id", ondelete="CASCADE"), index=True
    )
    provider_calendar_id: Mapped[str] = mapped_column(Text)
    name: Mapped[str] = mapped_column(String(MAX_CALENDAR_NAME_LENGTH))
    color: Mapped[str]
    position: Mapped[int]
    include_in_conflicts: Mapped[bool]
    writable: Mapped[bool]
    is_primary: Mapped[bool]
    supports_private_events: Mapped[bool] = mapped_column(default=True)
    # The phone's name for the account that holds a device calendar.
    source_name: Mapped[str | None]
    # A device calendar that the phone syncs from an account that is also connected directly.
    is_mirror: Mapped[bool] = mapped_column(default=False)
    is_removed: Mapped[bool] = mapped_column(default=False)
    refresh_failed_at: Mapped[datetime | None]

    account: Mapped[CalendarAccount] = relationship(back_populates="calendars", lazy="joined")

    @property
    def needs_reauth(self) -> bool:
        return self.account.status is AccountStatus.NEEDS_REAUTH

    @property
    def is_server_readable(self) -> bool:
        return self.account.status is AccountStatus.ACTIVE and not self.account.is_device

    @property
    def provider_identity(self) -> tuple[str, str]:
        """Equal for rows that are one calendar at the provider. Only Google's ids are global."""
        is_global = self.account.provider is AccountProvider.GOOGLE
        return ("" if is_global else self.account.subject, self.provider_calendar_id)


class CachedEvent(Base):
    """One occurrence. Notes and attendees are never stored."""

    __tablename__ = "cached_events"
    __table_args__ = (Index(None, "calendar_id", "end"), TABLE_OPTIONS)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    calendar_id: Mapped[CalendarId]
    idempotency_key: Mapped[str | None] = mapped_column(String(HASH_LENGTH), index=True)
    title: Mapped[str | None] = mapped_column(String(MAX_TITLE_LENGTH))
    location: Mapped[str | None] = mapped_column(String(MAX_LOCATION_LENGTH))
    start: Mapped[datetime]
    end: Mapped[datetime] = mapped_column(index=True)
    all_day: Mapped[bool]
    is_busy: Mapped[bool]
    is_private: Mapped[bool]


class CachedWindow(Base):
    """A range in which `cached_events` matched the calendar at `refreshed_at`."""

    __tablename__ = "cached_windows"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    calendar_id: Mapped[CalendarId] = mapped_column(index=True)
    start: Mapped[datetime]
    end: Mapped[datetime]
    refreshed_at: Mapped[datetime] = mapped_column(index=True)


class CachedWrite(Base):
    """A recently confirmed write, which a read that began earlier must not undo in the cache."""

    __tablename__ = "cached_writes"

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    calendar_id: Mapped[CalendarId] = mapped_column(index=True)
    idempotency_key: Mapped[str] = mapped_column(String(HASH_LENGTH))
    confirmed_at: Mapped[datetime] = mapped_column(index=True)
