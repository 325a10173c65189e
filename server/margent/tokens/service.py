import secrets
from datetime import timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import func, select

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ConflictError, NotFoundError, UnauthorizedError
from margent.core.pagination import Page, PageQuery, select_page
from margent.tokens.models import ApiToken

SECRET_PREFIX = "mgt_"
MAX_TOKEN_COUNT = 100
LAST_USED_RESOLUTION = timedelta(minutes=1)


def is_personal_token(bearer_token: str) -> bool:
    return bearer_token.startswith(SECRET_PREFIX)


def create_personal_token(user: User, name: str) -> tuple[ApiToken, str]:
    """Return a new token and its secret, of which only the hash is stored."""
    token_count = db.session.scalars(select(func.count()).where(ApiToken.user_id == user.id)).one()
    if token_count >= MAX_TOKEN_COUNT:
        raise ConflictError(
            f"An account can have at most {MAX_TOKEN_COUNT} tokens", code="too_many_tokens"
        )
    secret = SECRET_PREFIX + secrets.token_urlsafe(32)
    token = ApiToken(user_id=user.id, name=name, hashed_secret=_hash_secret(secret))
    db.session.add(token)
    db.session.commit()
    return token, secret


def select_tokens(user: User, query: PageQuery) -> Page:
    return select_page(ApiToken, query, [ApiToken.user_id == user.id])


def revoke_personal_token(user: User, token_id: UUID) -> None:
    token = db.session.get(ApiToken, token_id)
    if token is None or token.user_id != user.id:
        raise NotFoundError(f"No token has id {token_id}")
    db.session.delete(token)
    db.session.commit()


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
