from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.clock import get_current_time
from margent.core.database import Base


class InboundEmail(Base):
    """A received message. The row outlives its content so that a redelivery is recognized."""

    __tablename__ = "inbound_emails"
    __table_args__ = (
        UniqueConstraint("user_id", "message_hash"),
        Index(None, "user_id", postgresql_where=text("raw_message IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    message_hash: Mapped[str]
    sender_address: Mapped[str]
    raw_message: Mapped[bytes | None]
    """None once the message is an item. It is held here while its user is lapsed."""
    received_at: Mapped[datetime] = mapped_column(default=get_current_time, index=True)


class BlockedSender(Base):
    __tablename__ = "blocked_senders"
    __table_args__ = (UniqueConstraint("user_id", "address"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    address: Mapped[str]
