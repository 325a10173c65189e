"""Keeps `User.subscription_expires_at` in agreement with the user's purchases."""

from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.billing.models import Purchase
from margent.billing.receipt_validator import InvalidReceiptError, ValidatedPurchase
from margent.core.database import db
from margent.core.errors import ConflictError
from margent.sync.records import lock_user, update_record


def record_purchase(user: User, store: str, validated: ValidatedPurchase) -> None:
    """Bind `validated` to `user`, extend their subscription and commit."""
    lock_user(user.id)
    key = {"store": store, "purchase_id": validated.purchase_id}
    statement = insert(Purchase).values(**key, user_id=user.id, expires_at=validated.expires_at)
    db.session.execute(statement.on_conflict_do_nothing())
    purchase = db.session.get_one(Purchase, key)
    if purchase.user_id != user.id:
        raise ConflictError("receipt belongs to another account", code="receipt_in_use")
    if _predates_revocation(purchase, validated):
        raise InvalidReceiptError(f"receipt was revoked at {purchase.revoked_at}")
    _extend_purchase(purchase, validated)
    db.session.commit()


def update_purchase(store: str, validated: ValidatedPurchase) -> None:
    """Apply a renewal or revocation that `store` reports, and commit."""
    purchase = _lock_purchase(store, validated.purchase_id)
    if purchase is None:
        return
    if validated.revoked_at is None:
        if not _predates_revocation(purchase, validated):
            _extend_purchase(purchase, validated)
    # The refund of an earlier period leaves the current one paid.
    elif validated.expires_at >= purchase.expires_at:
        purchase.revoked_at = validated.revoked_at
        _set_expiry(purchase, min(purchase.expires_at, validated.revoked_at))
    db.session.commit()


def replace_expiry(store: str, purchase_id: str, expires_at: datetime) -> None:
    """Store `expires_at` even if it is earlier than the stored expiry, and commit."""
    if purchase := _lock_purchase(store, purchase_id):
        _set_expiry(purchase, expires_at)
        db.session.commit()


def _lock_purchase(store: str, purchase_id: str) -> Purchase | None:
    """Return the purchase as it is after locking its user, or None if no account has it."""
    purchase = db.session.get(Purchase, (store, purchase_id))
    if purchase is None:
        return None
    lock_user(purchase.user_id)
    return db.session.get(Purchase, (store, purchase_id))


def _predates_revocation(purchase: Purchase, validated: ValidatedPurchase) -> bool:
    return purchase.revoked_at is not None and validated.confirmed_at <= purchase.revoked_at


def _extend_purchase(purchase: Purchase, validated: ValidatedPurchase) -> None:
    """The receipt of an earlier period shortens nothing."""
    _set_expiry(purchase, max(purchase.expires_at, validated.expires_at))


def _set_expiry(purchase: Purchase, expires_at: datetime) -> None:
    purchase.expires_at = expires_at
    latest_expiry = db.session.scalar(
        select(func.max(Purchase.expires_at)).where(Purchase.user_id == purchase.user_id)
    )
    user = db.session.get_one(User, purchase.user_id)
    if user.subscription_expires_at != latest_expiry:
        update_record(user, {"subscription_expires_at": latest_expiry})
