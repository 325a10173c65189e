"""Request rate limits, counted in Redis."""

from hashlib import sha256

from flask import Flask, request
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from margent.core.redis_options import REDIS_TIMEOUT_OPTIONS
from margent.core.settings import Settings

REQUEST_LIMIT = "600 per minute"


def _get_client_key() -> str:
    authorization = request.headers.get("Authorization")
    return sha256(authorization.encode()).hexdigest() if authorization else get_remote_address()


limiter = Limiter(_get_client_key, application_limits=[REQUEST_LIMIT])


def configure_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            **REDIS_TIMEOUT_OPTIONS,
            "key_prefix": f"{settings.redis_key_prefix}limits",
        },
        RATELIMIT_HEADERS_ENABLED=True,
        # While Redis is unreachable, each process counts requests in its own memory.
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    limiter.init_app(app)
