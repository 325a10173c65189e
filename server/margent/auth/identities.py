from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.accounts.service import get_or_create_user
from margent.auth.identity_tokens import VerifiedIdentity
from margent.auth.models import LinkedIdentity
from margent.core.database import db
from margent.core.errors import ForbiddenError


def get_or_link_user(identity: VerifiedIdentity, timezone: str) -> User:
    """Return the user linked to `identity`, or link the account of its verified email address.

    An unverified address creates no account either: its real owner would later sign in by code
    and share that account with `identity`. The caller commits.
    """
    if link := db.session.get(LinkedIdentity, (identity.provider, identity.subject)):
        return link.user
    if identity.verified_email is None:
        raise ForbiddenError(
            f"Provider {identity.provider} has not verified the email claim; use POST /auth/code",
            code="email_unverified",
        )
    user = get_or_create_user(identity.verified_email, timezone)
    statement = insert(LinkedIdentity).values(
        provider=identity.provider, subject=identity.subject, user_id=user.id
    )
    db.session.execute(statement.on_conflict_do_nothing())
    return user
