from typing import Protocol
from uuid import UUID


class PushSender(Protocol):
    def register_device(self, user_id: UUID, token: str) -> None: ...

    def send(self, user_id: UUID, title: str, body: str) -> None: ...
