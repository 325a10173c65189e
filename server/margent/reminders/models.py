from datetime import date
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from margent.core.database import Base

DeliveryChannel = Literal["email", "push"]


class ReminderDelivery(Base):
    """Records that the reminder of one user, local date and channel needs no further attempt."""

    __tablename__ = "reminder_deliveries"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    local_date: Mapped[date] = mapped_column(primary_key=True)
    channel: Mapped[DeliveryChannel] = mapped_column(primary_key=True)
    skipped_review_time: Mapped[str | None]
    """The `User.review_time` at which the queue was empty, or None if the reminder was sent."""
