from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.clock import get_current_time
from margent.core.database import Base

NotionJobState = Literal["running", "done", "failed"]
NotionErrorCode = Literal[
    "invalid_token", "page_unavailable", "request_refused", "notion_unavailable"
]


class NotionConnection(Base):
    __tablename__ = "notion_connections"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_token: Mapped[str]
    bot_id: Mapped[str]
    """The Notion user as whom the token writes."""
    workspace_name: Mapped[str]


class NotionJob(Base):
    """The latest Notion export of a user. Deleting the row stops its worker."""

    __tablename__ = "notion_jobs"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    tag_id: Mapped[UUID | None]
    parent_page_id: Mapped[str]
    parent_page_title: Mapped[str]
    parent_page_url: Mapped[str]
    state: Mapped[NotionJobState] = mapped_column(default="running", index=True)
    error_code: Mapped[NotionErrorCode | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    """How many times a worker started the job since it last added a block."""
    item_count: Mapped[int]
    finished_item_count: Mapped[int] = mapped_column(default=0)
    added_block_count: Mapped[int] = mapped_column(default=0)
    added_highlight_count: Mapped[int] = mapped_column(default=0)
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


class NotionItemPage(Base):
    """The page that holds one item under one parent page."""

    __tablename__ = "notion_item_pages"

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    parent_page_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    page_id: Mapped[str | None]
    """None from just before the page is requested until the response is stored."""
    block_ids: Mapped[dict[str, str]] = mapped_column(JSONB, default=dict)
    """Notion's id of each block that was added, by `Block.key`."""
