"""A PushSender that records its messages in Redis, and routes for trying reminders."""

from typing import cast
from uuid import UUID

from flask import Blueprint, Response, jsonify, request
from pydantic import BaseModel
from redis import Redis

from dev.mailbox import RETENTION_SECONDS
from margent.core.rate_limits import limiter
from margent.core.responses import create_empty_response
from margent.core.settings import Settings, get_settings
from margent.reminders.tasks import enqueue_due_reminders

blueprint = Blueprint("dev_reminders", __name__, url_prefix="/dev")


class RecordedPush(BaseModel):
    title: str
    body: str
    tokens: list[str]


class RecordingPushSender:
    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self._owners_key = f"{settings.redis_key_prefix}push:owners"
        self._messages_key_prefix = f"{settings.redis_key_prefix}push:messages:"

    def register_device(self, user_id: UUID, token: str) -> None:
        self._redis.hset(self._owners_key, token, user_id.hex)

    def send(self, user_id: UUID, title: str, body: str) -> None:
        owner_ids = cast(dict[str, str], self._redis.hgetall(self._owners_key))
        tokens = [token for token, owner_id in owner_ids.items() if owner_id == user_id.hex]
        key = self._messages_key_prefix + user_id.hex
        self._redis.lpush(
            key, RecordedPush(title=title, body=body, tokens=tokens).model_dump_json()
        )
        self._redis.expire(key, RETENTION_SECONDS)

    def list_pushes(self, user_id: UUID) -> list[RecordedPush]:
        """Return the messages sent to `user_id`, newest first."""
        values = cast(list[str], self._redis.lrange(self._messages_key_prefix + user_id.hex, 0, -1))
        return [RecordedPush.model_validate_json(value) for value in values]


@blueprint.get("/pushes")
@limiter.exempt
def list_pushes() -> Response:
    pushes = RecordingPushSender(get_settings()).list_pushes(UUID(request.args["userId"]))
    return jsonify([push.model_dump() for push in pushes])


@blueprint.post("/reminders/tick")
@limiter.exempt
def run_beat_tick() -> Response:
    """Do now what Celery beat does at the start of each minute."""
    enqueue_due_reminders()
    return create_empty_response()
