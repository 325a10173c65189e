from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column, synonym

from margent.core.clock import get_current_time
from margent.sync.models import SyncedRecord

SubscriptionStatus = Literal["trial", "active", "lapsed"]
ReviewChannel = Literal["push", "email", "both"]
ThemePreference = Literal["system", "light", "dark"]


class User(SyncedRecord):
    __tablename__ = "users"
    entity = "user"

    user_id = synonym("id")
    email: Mapped[str] = mapped_column(unique=True)
    inbox_address: Mapped[str] = mapped_column(unique=True)
    trial_ends_at: Mapped[datetime]
    subscription_expires_at: Mapped[datetime | None]

    timezone: Mapped[str] = mapped_column(default="UTC")
    theme: Mapped[ThemePreference] = mapped_column(default="system")
    daily_card_count: Mapped[int] = mapped_column(default=10)
    is_recall_enabled: Mapped[bool] = mapped_column(default=False)
    has_seen_grade_guide: Mapped[bool] = mapped_column(default=False)
    is_reminder_enabled: Mapped[bool] = mapped_column(default=True)
    review_time: Mapped[str] = mapped_column(default="08:00")
    review_channel: Mapped[ReviewChannel] = mapped_column(default="email")
    reminder_device_id: Mapped[str | None]
    is_auto_download_enabled: Mapped[bool] = mapped_column(default=True)
    auto_download_count: Mapped[int] = mapped_column(default=20)
    ai_instructions: Mapped[str] = mapped_column(default="")

    last_revision: Mapped[int] = mapped_column(BigInteger)
    """The highest revision among all records of this user."""
    sync_epoch: Mapped[UUID] = mapped_column(default=uuid4)
    """Replaced after a backup is restored, which invalidates the cursors of all devices."""

    @property
    def subscription_status(self) -> SubscriptionStatus:
        now = get_current_time()
        if self.subscription_expires_at is not None and now < self.subscription_expires_at:
            return "active"
        return "trial" if now < self.trial_ends_at else "lapsed"
