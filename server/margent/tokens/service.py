import secrets
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import select

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import UnauthorizedError
from margent.tokens.models import ApiToken

SECRET_PREFIX = "mgt_"
LAST_USED_RESOLUTION = timedelta(minutes=1)


def is_personal_token(bearer_token: str) -> bool:
    return bearer_token.startswith(SECRET_PREFIX)


def create_personal_token(user: User, name: str) -> tuple[ApiToken, str]:
    """Return a new token and its secret, of which only the hash is stored."""
    secret = SECRET_PREFIX + secrets.token_urlsafe(32)
    token = ApiToken(user_id=user.id, name=name, hashed_secret=_hash_secret(secret))
    db.session.add(token)
    db.session.commit()
    return token, secret


def authenticate_personal_token(secret: str) -> User:
    statement = select(ApiToken).where(ApiToken.hashed_secret == _hash_secret(secret))
    token = db.session.scalar(statement)
    if token is None:
        raise UnauthorizedError("The personal token is invalid or was revoked")
    now = get_current_time()
    if token.last_used_at is None or now - token.last_used_at >= LAST_USED_RESOLUTION:
        token.last_used_at = now
        db.session.commit()
    return token.user


def _hash_secret(secret: str) -> str:
    return sha256(secret.encode()).hexdigest()
