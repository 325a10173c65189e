from typing import Literal

from pydantic import Field

from margent.core.schemas import RequestSchema, ResponseSchema


class ReminderConfigResponse(ResponseSchema):
    push_mode: Literal["server", "local"]
    """Whether the server sends push reminders, or phones schedule local notifications."""


class DeviceRequest(RequestSchema):
    token: str = Field(min_length=1, max_length=4096)
    """The APNs or FCM token of the phone."""
