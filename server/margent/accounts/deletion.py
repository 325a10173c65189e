"""Account deletion: access ends at once, and a periodic task then purges the data."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from margent.accounts.models import User
from margent.auth.models import LinkedIdentity, SignInCode
from margent.billing.models import Purchase
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.file_storage import delete_user_files
from margent.sync.records import lock_user, update_record
from margent.tokens.models import ApiToken

# Lets running fetches and imports end first, so that none writes a file after the purge.
PURGE_DELAY = timedelta(days=1)


def close_account(user: User) -> None:
    """Revoke every credential of `user`, free their addresses and purchases, and commit."""
    lock_user(user.id)
    for model in (ApiToken, LinkedIdentity, Purchase):
        db.session.execute(delete(model).where(model.user_id == user.id))
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    placeholder_address = f"{user.id}@deleted.invalid"
    # Sessions stay until the purge, so that other devices get the error `account_deleted`.
    update_record(
        user,
        {
            "deleted_at": get_current_time(),
            "email": placeholder_address,
            "inbox_address": placeholder_address,
            "is_reminder_enabled": False,
        },
    )
    db.session.commit()


def list_purgeable_user_ids() -> Sequence[UUID]:
    statement = select(User.id).where(User.deleted_at <= get_current_time() - PURGE_DELAY)
    return db.session.scalars(statement).all()


def purge_account(user_id: UUID) -> None:
    """Delete the files of `user_id`, then the user's row, which cascades to every other table."""
    # In this order, a failure leaves the row, and the next run repeats the purge.
    delete_user_files(user_id)
    db.session.execute(delete(User).where(User.id == user_id))
    db.session.commit()
