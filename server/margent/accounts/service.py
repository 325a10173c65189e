import re
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.accounts.schemas import TIMEZONE_NAMES
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.settings import get_settings

TRIAL_DURATION = timedelta(days=14)
INBOX_SUFFIX_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"
INBOX_SUFFIX_LENGTH = 8


def get_or_create_user(email: str, timezone: str) -> User:
    """Return the user with `email`, creating the account, trial and inbox address if absent.

    An unknown `timezone` becomes UTC: a device's zone name must not prevent signing in.
    """
    statement = insert(User).values(
        email=email,
        timezone=timezone if timezone in TIMEZONE_NAMES else "UTC",
        inbox_address=_generate_inbox_address(email),
        trial_ends_at=get_current_time() + TRIAL_DURATION,
        revision=1,
        last_revision=1,
    )
    db.session.execute(statement.on_conflict_do_nothing(index_elements=[User.email]))
    return db.session.scalars(select(User).where(User.email == email)).one()


def _generate_inbox_address(email: str) -> str:
    prefix = re.sub(r"[^a-z0-9]", "", email.partition("@")[0])[:12] or "reader"
    suffix = "".join(secrets.choice(INBOX_SUFFIX_ALPHABET) for _ in range(INBOX_SUFFIX_LENGTH))
    return f"{prefix}-{suffix}@{get_settings().inbox_domain}".lower()
