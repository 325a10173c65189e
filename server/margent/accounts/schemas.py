from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from margent.accounts.models import ReviewChannel, SubscriptionStatus, ThemePreference
from margent.core.schemas import RequestSchema, ResponseSchema, ResponseTimestamp

TIMEZONE_NAMES = available_timezones()


def _validate_timezone(name: str) -> str:
    if name not in TIMEZONE_NAMES:
        raise ValueError(f"timezone must be an IANA time zone name, got {name!r}")
    return name


TimezoneName = Annotated[str, Field(max_length=100), AfterValidator(_validate_timezone)]


class UserUpdate(RequestSchema):
    """Only the fields that are present are written."""

    timezone: TimezoneName = "UTC"
    theme: ThemePreference = "system"
    daily_card_count: int = Field(default=10, ge=5, le=50)
    is_recall_enabled: bool = False
    has_seen_grade_guide: bool = False
    is_reminder_enabled: bool = True
    review_time: str = Field(default="08:00", pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")
    review_channel: ReviewChannel = "email"
    reminder_device_id: str | None = Field(default=None, max_length=100)
    is_auto_download_enabled: bool = True
    auto_download_count: int = Field(default=20, ge=0, le=100)
    ai_instructions: str = Field(default="", max_length=1000)


class UserResponse(ResponseSchema):
    id: UUID
    email: str
    inbox_address: str
    trial_ends_at: ResponseTimestamp
    subscription_expires_at: ResponseTimestamp | None
    subscription_status: SubscriptionStatus
    timezone: str
    theme: ThemePreference
    daily_card_count: int
    is_recall_enabled: bool
    has_seen_grade_guide: bool
    is_reminder_enabled: bool
    review_time: str
    """Local time of the daily reminder, as HH:MM."""
    review_channel: ReviewChannel
    reminder_device_id: str | None
    """The phone that schedules local notifications."""
    is_auto_download_enabled: bool
    auto_download_count: int
    ai_instructions: str
    created_at: ResponseTimestamp
    updated_at: ResponseTimestamp
