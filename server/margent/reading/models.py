from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from margent.sync.models import SyncedRecord


class ReadingSession(SyncedRecord):
    __tablename__ = "reading_sessions"
    __table_args__ = (Index(None, "user_id", "revision"),)
    entity = "readingSession"

    item_id: Mapped[UUID]
    """Not a foreign key: reading time outlives a purged item."""
    started_at: Mapped[datetime]
    seconds: Mapped[int]
