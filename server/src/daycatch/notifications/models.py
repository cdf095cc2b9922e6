from datetime import datetime

from sqlalchemy import JSON, ForeignKey, String, Text
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.leases import LeaseColumns
from daycatch.core.models import HASH_LENGTH, Base, UserId
from daycatch.senders.push import PushService


class PushDevice(Base):
    """A token has one owner, and lasts as long as the session that registered it."""

    __tablename__ = "push_devices"

    token_hash: Mapped[str] = mapped_column(String(HASH_LENGTH), primary_key=True)
    token: Mapped[str] = mapped_column(Text)
    service: Mapped[PushService]
    user_id: Mapped[UserId]
    session_id: Mapped[str] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    registered_at: Mapped[datetime]


class PendingNotification(LeaseColumns, Base):
    """Inserted with the change that it announces, and deleted once it is sent."""

    __tablename__ = "pending_notifications"

    user_id: Mapped[UserId]
    title: Mapped[str] = mapped_column(Text)
    body: Mapped[str] = mapped_column(Text)
    data: Mapped[dict[str, str]] = mapped_column(JSON)
    collapse_id: Mapped[str]
    remaining_token_hashes: Mapped[list[str]]
