"""The Socket.IO `changed` event, which tells a user's devices to sync. It carries no data."""

from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room
from socketio import RedisManager

from margent.auth.sessions import authenticate_session
from margent.core.errors import UnauthorizedError
from margent.core.redis_options import REDIS_TIMEOUT_OPTIONS
from margent.core.settings import Settings
from margent.sync.records import records_committed

socketio = SocketIO()


def configure_live_updates(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The type stubs lack `transports`.
        app,
        async_mode="threading",
        client_manager=RedisManager(
            settings.redis_url,
            channel=f"{settings.redis_key_prefix}socketio",
            redis_options=REDIS_TIMEOUT_OPTIONS,
        ),
        # Long polling needs sticky sessions; a WebSocket stays on one process.
        transports=["websocket"],
        # Clients authenticate with a token, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
    )


@socketio.on("connect")
def join_user_room(auth: object = None) -> bool:
    """Accept a connection whose `auth` is `{"token": <session token>}`."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_session(str(token))
    except UnauthorizedError:
        return False
    join_room(str(session.user_id))
    return True


@records_committed.connect
def emit_changed_event(user_id: UUID, changed_fields: set[str]) -> None:
    socketio.emit("changed", to=str(user_id))
