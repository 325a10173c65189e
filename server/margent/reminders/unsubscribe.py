"""Signed links that stop the reminder email without a session (RFC 8058)."""

from uuid import UUID

from itsdangerous import BadSignature, Signer

from margent.accounts.models import User
from margent.core.database import db
from margent.core.settings import get_settings
from margent.sync.records import Edit, lock_user, update_record


def create_unsubscribe_url(user: User) -> str:
    token = _create_signer().sign(user.id.hex).decode()
    return f"{get_settings().api_url}/reminders/unsubscribe?token={token}"


def find_token_user(token: str) -> User | None:
    try:
        user_id = UUID(_create_signer().unsign(token).decode())
    except BadSignature:
        return None
    return db.session.get(User, user_id)


def is_subscribed(user: User) -> bool:
    return user.is_reminder_enabled and user.review_channel != "push"


def unsubscribe_user(user_id: UUID) -> None:
    """Stop the reminder email of `user_id`. Push reminders continue."""
    user = lock_user(user_id)
    if user.review_channel == "both":
        update_record(user, {"review_channel": "push"}, Edit())
    elif user.review_channel == "email":
        update_record(user, {"is_reminder_enabled": False}, Edit())
    db.session.commit()


def _create_signer() -> Signer:
    return Signer(get_settings().secret_key.get_secret_value(), salt="unsubscribe")
