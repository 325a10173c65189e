from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base


class Document(Base):
    """What the server knows about the file of an item, beyond the item's synced fields."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "user_id", "file_hash"),
        Index(None, "extraction_due_at", postgresql_where=text("extraction_due_at IS NOT NULL")),
    )

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    """The name as uploaded, with its non-ASCII characters."""
    file_hash: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    """Counted before each extraction, so a file that kills its worker is not tried forever."""
    extraction_due_at: Mapped[datetime | None]
    """When a worker should next read the text and the cover; None once one has tried."""
