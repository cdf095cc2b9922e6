"""Hourly limits, counted in MySQL so that every API process sees the same count."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import String, delete
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.database import UnitOfWork
from daycatch.core.errors import RateLimitError
from daycatch.core.models import HASH_LENGTH, Base, compute_hash

WINDOW_DURATION = timedelta(hours=1)


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_count: int
    user_message: str


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    subject_hash: Mapped[str] = mapped_column(String(HASH_LENGTH), primary_key=True)
    action: Mapped[str] = mapped_column(String(32), primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


def count_attempt(db: UnitOfWork, limit: RateLimit, subject: str) -> None:
    """Count one attempt by `subject`, and hold its row lock until the transaction ends."""
    key = {"subject_hash": compute_hash(subject), "action": limit.action}
    statement = insert(RateLimitWindow).values(**key, attempt_count=0, expires_at=db.now)
    db.execute(statement.on_duplicate_key_update(action=limit.action))
    window = db.get_one(RateLimitWindow, key, populate_existing=True)
    if window.expires_at <= db.now:
        window.attempt_count = 0
        window.expires_at = db.now + WINDOW_DURATION
    if window.attempt_count >= limit.max_count:
        raise RateLimitError(
            f"action={limit.action} reached max_count={limit.max_count}",
            user_message=limit.user_message,
            retry_after_seconds=int((window.expires_at - db.now).total_seconds()) + 1,
        )
    window.attempt_count += 1


def delete_attempts(db: UnitOfWork, subject: str) -> None:
    db.execute(delete(RateLimitWindow).filter_by(subject_hash=compute_hash(subject)))
