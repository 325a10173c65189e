from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base

PassageKind = Literal["highlight", "note", "heading", "annotation", "content"]


class Passage(Base):
    """A few sentences of a highlight or an item. A `heading` is an item's title and author."""

    __tablename__ = "passages"
    __table_args__ = (Index(None, "user_id", "kind"), Index(None, "item_id", "kind"))

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    item_id: Mapped[UUID] = mapped_column(ForeignKey("items.id", ondelete="CASCADE"))
    highlight_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("highlights.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PassageKind]
    content_updated_at: Mapped[datetime | None]
    """For kind `content`, the version of the item's content that the passage is from."""
    model_id: Mapped[str]
    embedding: Mapped[bytes]
    text: Mapped[str]
    search_text: Mapped[str]
    """`normalize_text(text)` between spaces, so that every word has a space on each side."""


class IndexCursor(Base):
    """The revision up to which the passages of a user are current, and the model that made them."""

    __tablename__ = "index_cursors"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)
    model_id: Mapped[str]
