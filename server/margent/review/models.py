from datetime import date, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, synonym

from margent.sync.models import SyncedRecord

Grade = Literal["again", "hard", "good", "easy"]

INITIAL_EASE = 2.5
INITIAL_INTERVAL_DAYS = 1.0


class ReviewCard(SyncedRecord):
    """The schedule of one highlight. Its `id` is the id of that highlight."""

    __tablename__ = "review_cards"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "user_id", "due_at"))
    entity = "reviewCard"

    id: Mapped[UUID] = mapped_column(
        ForeignKey("highlights.id", ondelete="CASCADE"), primary_key=True, sort_order=-2
    )
    highlight_id: Mapped[UUID] = synonym("id")
    ease: Mapped[float] = mapped_column(default=INITIAL_EASE)
    interval_days: Mapped[float] = mapped_column(default=INITIAL_INTERVAL_DAYS)
    repetitions: Mapped[int] = mapped_column(default=0)
    due_at: Mapped[datetime]
    last_reviewed_at: Mapped[datetime | None]
    first_due_at: Mapped[datetime]
    is_deferred: Mapped[bool] = mapped_column(default=False)
    queue_order: Mapped[int] = mapped_column(default=0)


class ReviewLog(SyncedRecord):
    """One grade. `created_at` is its time on the server's clock; `deleted_at` marks an undo."""

    __tablename__ = "review_logs"
    __table_args__ = (Index(None, "user_id", "revision"), Index(None, "user_id", "local_date"))
    entity = "reviewLog"

    highlight_id: Mapped[UUID] = mapped_column(index=True)
    """Not a foreign key: log entries outlive a purged highlight."""
    grade: Mapped[Grade]
    reviewed_at: Mapped[datetime]
    local_date: Mapped[date]
    is_practice: Mapped[bool] = mapped_column(default=False)
    ease: Mapped[float | None]
    interval_days: Mapped[float | None]
    repetitions: Mapped[int | None]
    due_at: Mapped[datetime | None]
