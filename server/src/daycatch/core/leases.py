"""Rows that stand for background work, which one worker at a time holds under a lease."""

from datetime import datetime, timedelta

from sqlalchemy import String, select
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.database import UnitOfWork
from daycatch.core.models import ID_LENGTH, PrimaryId, generate_id

REPUBLISH_INTERVAL = timedelta(seconds=15)
REPUBLISH_BATCH_SIZE = 1000
CLOCK_SKEW_TOLERANCE = timedelta(milliseconds=500)


class LeaseColumns:
    """Callers hold a lock that covers the row while they call these methods."""

    id: Mapped[PrimaryId]
    # When a worker should next claim the row: the end of the lease while one is held.
    due_at: Mapped[datetime | None] = mapped_column(index=True)
    lease_token: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    attempt_count: Mapped[int] = mapped_column(default=0)

    def claim_lease(self, now: datetime, duration: timedelta) -> str | None:
        """Return a new lease token, or `None` if the row is not due."""
        if self.due_at is None or self.due_at > now + CLOCK_SKEW_TOLERANCE:
            return None
        self.due_at = now + duration
        self.lease_token = generate_id()
        self.attempt_count += 1
        return self.lease_token

    def release_lease(self, *, next_due_at: datetime | None = None) -> None:
        self.lease_token = None
        self.due_at = next_due_at


def list_overdue_ids(db: UnitOfWork, model: type[LeaseColumns]) -> list[str]:
    """Return the rows whose task message was probably lost, or whose worker died."""
    statement = select(model.id).where(model.due_at <= db.now - REPUBLISH_INTERVAL)
    return list(db.scalars(statement.order_by(model.due_at).limit(REPUBLISH_BATCH_SIZE)))
