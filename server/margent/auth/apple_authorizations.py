"""Sign in with Apple's refresh tokens, which Apple requires to be revoked with their account."""

import logging
from collections.abc import Sequence
from datetime import timedelta

import jwt
import requests
from cryptography.fernet import InvalidToken
from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.auth.identity_tokens import APPLE_ISSUER, InvalidIdentityTokenError
from margent.auth.models import AppleAuthorization
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.encryption import decrypt_secret, encrypt_secret
from margent.core.errors import UnavailableError
from margent.core.settings import get_settings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)
TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


def fetch_refresh_token(authorization_code: str) -> str:
    try:
        response = _post_form("token", grant_type="authorization_code", code=authorization_code)
        if response.json().get("error") == "invalid_grant":
            raise InvalidIdentityTokenError("authorizationCode is invalid, expired or used")
        response.raise_for_status()
    except requests.RequestException as error:
        raise UnavailableError(f"Apple did not exchange authorizationCode: {error}") from error
    return str(response.json()["refresh_token"])


def store_refresh_token(user: User, subject: str, refresh_token: str) -> None:
    """Replace the authorization of `subject`, which cancels a pending revocation.

    The caller commits.
    """
    values = {"user_id": user.id, "encrypted_refresh_token": encrypt_secret(refresh_token)}
    statement = insert(AppleAuthorization).values(subject=subject, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=["subject"], set_=values))


def list_revocable_subjects() -> Sequence[str]:
    statement = _select_revocable_authorizations().with_only_columns(AppleAuthorization.subject)
    return db.session.scalars(statement).all()


def revoke_authorization(subject: str) -> None:
    """Revoke the authorization of `subject` if its account is deleted. A failure keeps the row."""
    authorization = db.session.scalar(
        _select_revocable_authorizations()
        .where(AppleAuthorization.subject == subject)
        .with_for_update(of=AppleAuthorization)
    )
    if authorization is None:
        return
    try:
        token = decrypt_secret(authorization.encrypted_refresh_token)
    except InvalidToken:
        logger.warning(
            "Cannot revoke the token of user %s: SECRET_KEY changed", authorization.user_id
        )
    else:
        _post_form("revoke", token=token, token_type_hint="refresh_token").raise_for_status()
    db.session.delete(authorization)
    db.session.commit()


def _select_revocable_authorizations() -> Select[AppleAuthorization]:
    return select(AppleAuthorization).join(User).where(User.deleted_at.is_not(None))


def _post_form(endpoint: str, **fields: str) -> requests.Response:
    settings = get_settings().auth
    credentials = {"client_id": settings.apple_client_id, "client_secret": _sign_client_secret()}
    url = f"{settings.apple_auth_url}/{endpoint}"
    return requests.post(url, data=credentials | fields, timeout=TIMEOUT_SECONDS)


def _sign_client_secret() -> str:
    settings = get_settings().auth
    now = get_current_time()
    claims = {
        "iss": settings.apple_team_id,
        "sub": settings.apple_client_id,
        "aud": APPLE_ISSUER,
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = jwt.Key.load(settings.apple_private_key.get_secret_value(), "ES256")
    return jwt.encode(claims, key, "ES256", headers={"kid": settings.apple_key_id})
