from datetime import datetime
from enum import StrEnum

from sqlalchemy import String
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daycatch.core.models import HASH_LENGTH, Base, PrimaryId, UserId
from daycatch.users.models import User


class IdentityProvider(StrEnum):
    GOOGLE = "google"
    MICROSOFT = "microsoft"
    EMAIL = "email"


class UserIdentity(Base):
    """Keyed by the provider's subject. Addresses from OAuth are unverified and never merged."""

    __tablename__ = "user_identities"

    provider: Mapped[IdentityProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]


class AuthSession(Base):
    __tablename__ = "auth_sessions"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="joined", innerjoin=True)


class EmailCode(Base):
    __tablename__ = "email_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(String(HASH_LENGTH))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
