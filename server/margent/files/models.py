from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base


class Document(Base):
    """What the server knows about the file of an item, beyond the item's synced fields."""

    __tablename__ = "documents"
    __table_args__ = (
        Index(None, "user_id", "file_hash"),
        Index(None, "user_id", postgresql_where=text("NOT is_extracted")),
    )

    item_id: Mapped[UUID] = mapped_column(
        ForeignKey("items.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    file_name: Mapped[str]
    """The name as uploaded, with its non-ASCII characters."""
    file_hash: Mapped[str]
    is_extracted: Mapped[bool] = mapped_column(default=False)
    """Whether reading the text and the cover has finished, successfully or not."""
