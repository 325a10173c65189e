from datetime import datetime
from typing import Any, Literal
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from margent.sync.models import SyncedRecord

ItemType = Literal["book", "article", "newsletter", "video", "podcast", "document", "tweet"]
ItemStatus = Literal["fetching", "ready", "failed"]
ItemLocation = Literal["inbox", "later", "archive"]
FileFormat = Literal["epub", "pdf", "markdown"]
HighlightColor = Literal["yellow", "blue", "green", "pink"]
HighlightOrigin = Literal["reader", "scan", "import", "extension"]


class Item(SyncedRecord):
    __tablename__ = "items"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "url_hash", unique=True),
        Index(None, "user_id", postgresql_where=text("status = 'fetching'")),
    )
    entity = "item"

    type: Mapped[ItemType] = mapped_column(default="article")
    title: Mapped[str] = mapped_column(default="")
    author: Mapped[str] = mapped_column(default="")
    source_url: Mapped[str | None]
    location: Mapped[ItemLocation] = mapped_column(default="inbox")
    is_read: Mapped[bool] = mapped_column(default=False)
    read_at: Mapped[datetime | None]
    is_favorite: Mapped[bool] = mapped_column(default=False)
    annotation: Mapped[str] = mapped_column(default="")
    tag_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    progress: Mapped[float] = mapped_column(default=0.0)
    position: Mapped[str] = mapped_column(default="")
    position_device_id: Mapped[str | None]
    last_opened_at: Mapped[datetime | None]

    status: Mapped[ItemStatus] = mapped_column(default="ready")
    fetch_error: Mapped[str | None]
    fetch_failure_count: Mapped[int] = mapped_column(default=0)
    content_updated_at: Mapped[datetime | None]
    cover_url: Mapped[str | None]
    word_count: Mapped[int] = mapped_column(default=0)
    language: Mapped[str | None]
    media_url: Mapped[str | None]
    duration_seconds: Mapped[int | None]
    sender_address: Mapped[str | None]
    file_key: Mapped[str | None]
    file_format: Mapped[FileFormat | None]
    file_size: Mapped[int | None]

    url_hash: Mapped[str | None]
    """`hash_url(source_url)`; None on a merged duplicate."""
    title_hash: Mapped[str]
    """`hash_title(title, author)` as first saved, so that imports still match after an edit."""
    merged_into_id: Mapped[UUID | None]


class Highlight(SyncedRecord):
    __tablename__ = "highlights"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "user_id", "revision"),
    )
    entity = "highlight"

    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"), index=True)
    text: Mapped[str]
    note: Mapped[str] = mapped_column(default="")
    color: Mapped[HighlightColor] = mapped_column(default="yellow")
    anchor: Mapped[str] = mapped_column(default="")
    location_label: Mapped[str] = mapped_column(default="")
    sort_order: Mapped[float] = mapped_column(default=0.0)
    tag_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)
    is_favorite: Mapped[bool] = mapped_column(default=False)
    in_review: Mapped[bool] = mapped_column(default=True)
    recall_phrases: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    origin: Mapped[HighlightOrigin] = mapped_column(default="reader")

    text_hash: Mapped[str]
    """`hash_text(text)` as first saved, so that imports still match after an edit."""


class Tag(SyncedRecord):
    __tablename__ = "tags"
    __table_args__ = (
        Index(None, "user_id", "revision"),
        Index(
            None,
            "user_id",
            "normalized_name",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )
    entity = "tag"

    name: Mapped[str]
    normalized_name: Mapped[str]
    merged_into_id: Mapped[UUID | None]
