from datetime import datetime
from enum import StrEnum

from sqlalchemy import ForeignKey, String
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.models import Base, PrimaryId, UserId

INVITE_CODE_LENGTH = 8


class LinkStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"


class PartnerLink(Base):
    __tablename__ = "partner_links"

    id: Mapped[PrimaryId]
    user_a_id: Mapped[UserId]
    user_b_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    invite_code: Mapped[str] = mapped_column(String(INVITE_CODE_LENGTH), unique=True)
    status: Mapped[LinkStatus]
    expires_at: Mapped[datetime]
    linked_at: Mapped[datetime | None]
