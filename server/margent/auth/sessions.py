"""Session tokens: JWTs that name a revocable `UserSession` row."""

from datetime import timedelta
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete

from margent.accounts.models import User
from margent.auth.models import UserSession
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=365)
RENEWAL_INTERVAL = timedelta(days=1)


def create_session_token(user: User) -> str:
    """Start a session for `user` and commit."""
    session = UserSession(user_id=user.id, expires_at=get_current_time() + SESSION_LIFETIME)
    db.session.add(session)
    db.session.commit()
    # The expiry is on the row, where use extends it, so the token itself has none.
    return str(create_access_token(identity=str(session.id), expires_delta=False))


def authenticate_session(session_token: str) -> UserSession:
    """Return the session of `session_token`, extending its expiry at most once a day."""
    try:
        session_id = UUID(decode_token(session_token)["sub"])
    except (PyJWTError, JWTExtendedException) as error:
        raise UnauthorizedError("The bearer token is invalid") from error

    now = get_current_time()
    session = db.session.get(UserSession, session_id)
    if session is None or session.expires_at <= now:
        raise UnauthorizedError("The session has expired or was revoked")
    if session.user.deleted_at is not None:
        raise UnauthorizedError("The account was deleted", code="account_deleted")
    if session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        session.expires_at = now + SESSION_LIFETIME
        db.session.commit()
    return session


def revoke_session(session_token: str) -> None:
    db.session.delete(authenticate_session(session_token))
    db.session.commit()


def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_current_time()))
    db.session.commit()
