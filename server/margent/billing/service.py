from datetime import timedelta

from cryptography.x509 import load_der_x509_certificate
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.billing.app_store import AppStoreValidator
from margent.billing.google_play import GooglePlayValidator
from margent.billing.models import Purchase
from margent.billing.receipt_validator import (
    InvalidReceiptError,
    ReceiptValidator,
    ValidatedPurchase,
)
from margent.core.adapters import get_adapters
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import ConflictError, NotFoundError
from margent.core.settings import get_settings
from margent.sync.records import lock_user, update_record

OPERATOR_STORE = "operator"


def redeem_receipt(user: User, store: str, receipt: str) -> None:
    """Validate `receipt` and extend the subscription of `user`. A failure changes nothing."""
    purchase = _get_validator(store).validate_receipt(receipt)
    if purchase.expires_at <= get_current_time():
        raise InvalidReceiptError(
            f"receipt expired at {purchase.expires_at.isoformat()}", code="receipt_expired"
        )
    _record_purchase(user, store, purchase)


def grant_subscription(email: str, duration: timedelta) -> User:
    """Extend the subscription of the account with `email` by `duration`, without a store."""
    user = db.session.scalar(select(User).where(User.email == email.lower()))
    if user is None:
        raise NotFoundError(f"No account has email {email!r}")
    now = get_current_time()
    expires_at = max(now, user.subscription_expires_at or now) + duration
    _record_purchase(user, OPERATOR_STORE, ValidatedPurchase(str(user.id), expires_at))
    return user


def _get_validator(store: str) -> ReceiptValidator:
    settings = get_settings().billing
    if store == "apple" and settings.apple_root_certificate_path:
        root = load_der_x509_certificate(settings.apple_root_certificate_path.read_bytes())
        return AppStoreValidator(settings, root)
    if store == "google" and settings.google_service_account_path:
        return GooglePlayValidator(settings, settings.google_service_account_path)
    if validator := get_adapters().receipt_validators.get(store):
        return validator
    raise InvalidReceiptError(f"store {store!r} is not configured")


def _record_purchase(user: User, store: str, purchase: ValidatedPurchase) -> None:
    """Bind `purchase` to `user` and commit. The receipt of an earlier period shortens nothing."""
    lock_user(user.id)
    statement = insert(Purchase).values(
        store=store,
        purchase_id=purchase.purchase_id,
        user_id=user.id,
        expires_at=purchase.expires_at,
    )
    upsert = statement.on_conflict_do_update(
        index_elements=[Purchase.store, Purchase.purchase_id],
        set_={"expires_at": func.greatest(Purchase.expires_at, purchase.expires_at)},
        where=Purchase.user_id == user.id,
    )
    expires_at = db.session.scalar(upsert.returning(Purchase.expires_at))
    if expires_at is None:
        raise ConflictError("receipt belongs to another account", code="receipt_in_use")
    if user.subscription_expires_at is None or user.subscription_expires_at < expires_at:
        update_record(user, {"subscription_expires_at": expires_at})
    db.session.commit()
