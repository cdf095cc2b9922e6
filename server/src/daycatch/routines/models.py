from datetime import datetime
from typing import Any

from sqlalchemy import JSON, String
from sqlalchemy.orm import Mapped, mapped_column

from daycatch.core.models import Base, PrimaryId, UserId

MAX_ROUTINE_NAME_LENGTH = 60


class Routine(Base):
    """A user's own routine. The built-in ones are in `templates.py`."""

    __tablename__ = "routines"

    id: Mapped[PrimaryId]
    owner_id: Mapped[UserId]
    name: Mapped[str] = mapped_column(String(MAX_ROUTINE_NAME_LENGTH))
    # One serialized `RoutineFields` for each event.
    fields: Mapped[list[dict[str, Any]]] = mapped_column(JSON)
    created_at: Mapped[datetime]
