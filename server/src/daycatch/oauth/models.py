from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.models import Base
from daycatch.providers.oauth import Purpose
from daycatch.providers.protocol import ProviderName


class OAuthAttempt(Base):
    __tablename__ = "oauth_attempts"

    state: Mapped[str] = mapped_column(primary_key=True)
    provider: Mapped[ProviderName]
    purpose: Mapped[Purpose]
    nonce: Mapped[str]
    code_challenge: Mapped[str]
    user_id: Mapped[str | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
