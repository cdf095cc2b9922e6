from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any

from sqlalchemy import JSON, Double, ForeignKey, String, Text
from sqlalchemy.dialects.mysql import MEDIUMTEXT
from sqlalchemy.orm import Mapped, mapped_column, relationship

from daycatch.core.event_details import EventDetailsColumns, ScheduleColumns
from daycatch.core.leases import LeaseColumns
from daycatch.core.limits import MAX_TITLE_LENGTH
from daycatch.core.models import HASH_LENGTH, ID_LENGTH, Base, PrimaryId, UserId
from daycatch.core.schedule import Span
from daycatch.events.models import ManagedEvent, ManagedEventId
from daycatch.extraction.document import Medium
from daycatch.extraction.result import ChangeKind, QuestionKind
from daycatch.users.models import User

CaptureId = Annotated[
    str, mapped_column(String(ID_LENGTH), ForeignKey("captures.id", ondelete="CASCADE"), index=True)
]


class CaptureSource(StrEnum):
    PHOTO = "photo"
    VOICE = "voice"
    TEXT = "text"
    FILE = "file"
    SHARE_TEXT = "share_text"
    SHARE_URL = "share_url"
    SHARE_IMAGE = "share_image"
    SHARE_FILE = "share_file"
    ROUTINE = "routine"

    @property
    def is_shared(self) -> bool:
        return self.startswith("share_")

    @property
    def is_text(self) -> bool:
        return self in (CaptureSource.TEXT, CaptureSource.SHARE_TEXT, CaptureSource.SHARE_URL)


class CaptureStatus(StrEnum):
    QUEUED = "queued"
    PROCESSING = "processing"
    REVIEW = "review"
    ADDING = "adding"
    ADDED = "added"
    PARTIAL = "partial"
    FAILED = "failed"


class ProcessingStage(StrEnum):
    READING = "reading"
    EXTRACTING = "extracting"
    CHECKING = "checking"


class DraftState(StrEnum):
    DRAFT = "draft"
    ADDING = "adding"
    ADDED = "added"
    SKIPPED = "skipped"
    ERROR = "error"


class ProposalState(StrEnum):
    PENDING = "pending"
    APPLIED = "applied"
    DISMISSED = "dismissed"


class Capture(LeaseColumns, Base):
    __tablename__ = "captures"

    user_id: Mapped[UserId]
    source: Mapped[CaptureSource]
    status: Mapped[CaptureStatus] = mapped_column(index=True)
    stage: Mapped[ProcessingStage | None]
    error_code: Mapped[str | None] = mapped_column(String(32))
    title: Mapped[str | None] = mapped_column(String(MAX_TITLE_LENGTH))
    text: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    # True if `text` came from the user or their phone, and false if a reader produced it.
    is_text_given: Mapped[bool] = mapped_column(default=False)
    medium: Mapped[Medium] = mapped_column(default=Medium.TEXT)
    date_ranges: Mapped[list[dict[str, Any]]] = mapped_column(JSON, default=list)
    link_url: Mapped[str | None] = mapped_column(MEDIUMTEXT)
    # The directory of the uploaded files, relative to the payload directory.
    payload_ref: Mapped[str | None]
    payload_media_types: Mapped[list[str]] = mapped_column(default=list)
    payload_expires_at: Mapped[datetime | None] = mapped_column(index=True)
    has_thumbnail: Mapped[bool] = mapped_column(default=False)
    duration_seconds: Mapped[float | None] = mapped_column(Double)
    dropped_count: Mapped[int] = mapped_column(default=0)
    retry_count: Mapped[int] = mapped_column(default=0)
    # True until the result of shared content has been pushed.
    needs_notification: Mapped[bool] = mapped_column(default=False)
    locale: Mapped[str]
    captured_at: Mapped[datetime]
    created_at: Mapped[datetime]
    processed_at: Mapped[datetime | None]

    user: Mapped[User] = relationship()
    drafts: Mapped[list["Draft"]] = relationship(
        back_populates="capture", order_by="Draft.position", cascade="all, delete-orphan"
    )
    proposals: Mapped[list["ChangeProposal"]] = relationship(
        back_populates="capture",
        order_by="ChangeProposal.previous_start",
        cascade="all, delete-orphan",
    )

    @property
    def visible_drafts(self) -> list["Draft"]:
        """The draft of a move is hidden until every proposal made from it is dismissed."""
        hidden_ids = {
            proposal.draft_id
            for proposal in self.proposals
            if proposal.state is not ProposalState.DISMISSED
        }
        return [draft for draft in self.drafts if draft.id not in hidden_ids]

    @property
    def open_drafts(self) -> list["Draft"]:
        return [draft for draft in self.visible_drafts if draft.is_open]

    @property
    def pending_proposals(self) -> list["ChangeProposal"]:
        return [proposal for proposal in self.proposals if proposal.state is ProposalState.PENDING]


class DeletedCapture(Base):
    """Keeps a replayed upload from restoring a capture that the user deleted."""

    __tablename__ = "deleted_captures"

    id: Mapped[PrimaryId]
    user_id: Mapped[UserId]


class Draft(EventDetailsColumns, Base):
    """A null target, `block_at_work` or `share_with_partner` follows the user's settings."""

    __tablename__ = "drafts"

    id: Mapped[PrimaryId]
    capture_id: Mapped[CaptureId]
    position: Mapped[int]
    state: Mapped[DraftState]
    selected: Mapped[bool]
    confidence: Mapped[float] = mapped_column(Double)
    source_quote: Mapped[str | None] = mapped_column(Text)
    source_uid_hash: Mapped[str | None] = mapped_column(String(HASH_LENGTH))
    target_calendar_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    block_at_work: Mapped[bool | None]
    share_with_partner: Mapped[bool | None]
    # As of the last check.
    is_duplicate: Mapped[bool]
    conflict_ids: Mapped[list[str]]
    accepted_conflict_ids: Mapped[list[str]]
    managed_event_id: Mapped[str | None] = mapped_column(
        ForeignKey("managed_events.id", ondelete="CASCADE"), index=True
    )

    capture: Mapped[Capture] = relationship(back_populates="drafts")
    managed_event: Mapped[ManagedEvent | None] = relationship()
    question: Mapped["DraftQuestion | None"] = relationship(cascade="all, delete-orphan")

    @property
    def is_open(self) -> bool:
        return self.state not in (DraftState.ADDING, DraftState.ADDED)

    def skip(self) -> None:
        self.state = DraftState.SKIPPED
        self.selected = False

    def reopen(self) -> None:
        self.state = DraftState.DRAFT
        self.selected = True
        self.managed_event = None


class DraftQuestion(ScheduleColumns, Base):
    """The other reading of an ambiguous date or time."""

    __tablename__ = "draft_questions"

    draft_id: Mapped[str] = mapped_column(
        ForeignKey("drafts.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[QuestionKind]


class ChangeProposal(ScheduleColumns, Base):
    """A move or cancellation of a managed event. The schedule is the one after a move.

    With both `occurrence_date` and `rrule`, a move also applies to the following occurrences.
    """

    __tablename__ = "change_proposals"

    id: Mapped[PrimaryId]
    capture_id: Mapped[CaptureId]
    managed_event_id: Mapped[ManagedEventId] = mapped_column(index=True)
    occurrence_date: Mapped[date | None]
    draft_id: Mapped[str | None] = mapped_column(String(ID_LENGTH))
    kind: Mapped[ChangeKind]
    state: Mapped[ProposalState]
    source_quote: Mapped[str | None] = mapped_column(Text)
    previous_start: Mapped[datetime]
    previous_end: Mapped[datetime]
    previous_all_day: Mapped[bool]

    capture: Mapped[Capture] = relationship(back_populates="proposals")
    managed_event: Mapped[ManagedEvent] = relationship()

    @property
    def previous_span(self) -> Span:
        return Span(self.previous_start, self.previous_end, self.previous_all_day)

    @previous_span.setter
    def previous_span(self, span: Span) -> None:
        self.previous_start = span.start
        self.previous_end = span.end
        self.previous_all_day = span.all_day

    @property
    def new_location(self) -> str | None:
        """The location that a move states, if the event has another."""
        draft = next((draft for draft in self.capture.drafts if draft.id == self.draft_id), None)
        return draft.location if draft and draft.location != self.managed_event.location else None
