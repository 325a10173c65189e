"""One-time sign-in codes."""

import hmac
import math
import secrets
from datetime import timedelta

from flask import render_template
from sqlalchemy import delete, func
from sqlalchemy.dialects.postgresql import insert

from margent.auth.models import SignInCode
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.email import OutgoingEmail
from margent.core.errors import TooManyRequestsError, UnauthorizedError
from margent.core.settings import get_settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPT_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)
FAILED_ATTEMPT_RETENTION = timedelta(days=1)


def create_code(email: str) -> str:
    """Replace the code of `email` and commit. The count of failed attempts is kept."""
    row = _lock_code_row(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    row.code_hash = _hash_code(email, code)
    row.expires_at = get_current_time() + CODE_LIFETIME
    db.session.commit()
    return code


def consume_code(email: str, code: str) -> None:
    """Delete the code of `email` if it equals `code`; otherwise count the failure and raise."""
    row = _lock_code_row(email)
    now = get_current_time()
    if now < row.expires_at and hmac.compare_digest(row.code_hash or "", _hash_code(email, code)):
        db.session.delete(row)
        return

    row.failed_attempt_count += 1
    if row.failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT:
        row.code_hash = None
        row.failed_attempt_count = 0
        row.locked_until = now + LOCKOUT_DURATION
    db.session.commit()
    raise UnauthorizedError("code is wrong or has expired", code="invalid_code")


def delete_expired_codes() -> None:
    cutoff = get_current_time() - FAILED_ATTEMPT_RETENTION
    last_relevant_time = func.greatest(SignInCode.expires_at, SignInCode.locked_until)
    db.session.execute(delete(SignInCode).where(last_relevant_time < cutoff))
    db.session.commit()


def render_code_email(email: str, code: str) -> OutgoingEmail:
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME // timedelta(minutes=1)}
    return OutgoingEmail(
        recipient=email,
        subject=f"{code} is your Margent sign-in code",
        text=render_template("sign_in_code.txt", **context),
        html=render_template("sign_in_code.html", **context),
    )


def _lock_code_row(email: str) -> SignInCode:
    """Lock the row of `email`, so that concurrent attempts are all counted. Raise in a lockout."""
    now = get_current_time()
    statement = insert(SignInCode).values(email=email, expires_at=now)
    # The no-op update makes the statement lock and return a row that already exists.
    upsert = statement.on_conflict_do_update(index_elements=["email"], set_={"email": email})
    row = db.session.scalars(upsert.returning(SignInCode)).one()
    if row.locked_until is not None and now < row.locked_until:
        minute_count = math.ceil((row.locked_until - now) / timedelta(minutes=1))
        raise TooManyRequestsError(
            f"email is locked for {minute_count} more minutes after "
            f"{MAX_FAILED_ATTEMPT_COUNT} failed attempts",
            code="locked_out",
        )
    return row


def _hash_code(email: str, code: str) -> str:
    # Keyed with secret_key: an unkeyed hash of six digits could be reversed by enumeration.
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
