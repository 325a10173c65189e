from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    """A push service. It keeps the device tokens of each user."""

    def register_device(self, user_id: UUID, token: str) -> None:
        """Assign the APNs or FCM `token` to `user_id`, replacing any earlier owner."""

    def send(self, user_id: UUID, title: str, body: str) -> None:
        """Notify the devices of `user_id`. Raises OSError if a later attempt may succeed."""
