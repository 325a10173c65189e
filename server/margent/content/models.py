from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, func, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base


class ItemContent(Base):
    """What the reader shows and search indexes. It stays out of sync because of its size."""

    __tablename__ = "item_contents"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    content_html: Mapped[str | None]
    content_text: Mapped[str] = mapped_column(default="")
    """The text of the HTML, transcript or file, with a blank line between paragraphs."""
    transcript: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    chapters: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    image_urls: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)


class ImageAsset(Base):
    """A cover or inline image that this server serves at `/assets/<name>`."""

    __tablename__ = "image_assets"
    __table_args__ = (
        Index(None, "download_due_at", postgresql_where=text("download_due_at IS NOT NULL")),
    )

    name: Mapped[str] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    source_url: Mapped[str | None]
    """None for an image that was embedded in a file or an email."""
    media_type: Mapped[str | None]
    """None until the image is stored."""
    download_due_at: Mapped[datetime | None]
    """When a worker should next download the image; None once one has tried."""


class FetchJob(Base):
    """The pending fetch of one item. A worker whose job was replaced discards its result."""

    __tablename__ = "fetch_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), unique=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    is_deferred: Mapped[bool] = mapped_column(default=False)
    attempt_count: Mapped[int] = mapped_column(default=0)
    """Counted before each attempt, so that a page that kills its worker is not tried forever."""
    lease_expires_at: Mapped[datetime | None]
    """Set when the job is enqueued. A job that outlives its lease is enqueued again."""
    capture: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    """The `CaptureRequest` that is read in place of the item's URL."""
