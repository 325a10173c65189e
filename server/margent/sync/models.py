from datetime import datetime
from typing import ClassVar, Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.clock import get_current_time
from margent.core.database import Base

EntityName = Literal[
    "user", "item", "highlight", "tag", "reviewCard", "reviewLog", "readingSession"
]


class SyncedRecord(Base):
    """A row that devices replicate. Write it only through `margent.sync.records`."""

    __abstract__ = True
    entity: ClassVar[EntityName]

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4, sort_order=-1)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger)
    field_timestamps: Mapped[dict[str, float]] = mapped_column(JSONB, default=dict)
    """Unix time of the last edit of each field. A field that was never edited is absent."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    deleted_at: Mapped[datetime | None]


class Tombstone(Base):
    """The id of a purged record, kept so that every device learns of the purge."""

    __tablename__ = "tombstones"
    __table_args__ = (Index(None, "user_id", "revision"),)

    entity: Mapped[EntityName] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    revision: Mapped[int] = mapped_column(BigInteger)


class AppliedChange(Base):
    """The id of a change whose effects are stored, so that a retry does not apply it again."""

    __tablename__ = "applied_changes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)


class DeviceClock(Base):
    """The lower bound for the edit time of the next change of one device."""

    __tablename__ = "device_clocks"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    device_id: Mapped[str] = mapped_column(primary_key=True)
    min_edited_at: Mapped[datetime]
