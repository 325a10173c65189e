from datetime import datetime
from typing import Any, Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.clock import get_current_time
from margent.core.database import Base

ImportSource = Literal[
    "kindle", "kobo", "apple_books", "readwise", "goodreads", "zotero", "snipd", "pdf", "markdown"
]
ImportState = Literal["uploaded", "parsing", "preview", "importing", "done", "failed"]
ReviewChoice = Literal["gradual", "tomorrow", "none"]
ImportErrorCode = Literal[
    "empty_file",
    "unrecognized_file",
    "wrong_source",
    "corrupt_file",
    "encrypted_file",
    "incomplete_database",
    "archive_too_large",
    "too_many_highlights",
    "invalid_token",
    "source_unavailable",
    "expired",
    "internal_error",
]
KindleSyncStatus = Literal["syncing", "done", "signed_out", "failed"]


class ImportJob(Base):
    __tablename__ = "import_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source: Mapped[ImportSource]
    state: Mapped[ImportState] = mapped_column(default="uploaded", index=True)
    file_name: Mapped[str | None]
    encrypted_token: Mapped[str | None]
    review_choice: Mapped[ReviewChoice | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    """How many times a worker started the current step."""
    fetched_count: Mapped[int] = mapped_column(default=0)
    counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    summary: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)
    error: Mapped[str | None]
    error_code: Mapped[ImportErrorCode | None]
    detected_source: Mapped[ImportSource | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class ImportedNote(Base):
    """A note that an import added. A later import skips it, even if the user has changed it."""

    __tablename__ = "imported_notes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    """Derived from the note's text and the id of its highlight or item."""


class KindleSync(Base):
    """The latest run of the browser extension's Kindle sync."""

    __tablename__ = "kindle_syncs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    sync_id: Mapped[UUID]
    status: Mapped[KindleSyncStatus]
    item_count: Mapped[int]
    highlight_count: Mapped[int]
    started_at: Mapped[datetime]
    updated_at: Mapped[datetime]
