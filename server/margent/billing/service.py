from collections.abc import Sequence
from datetime import timedelta

from cryptography.x509 import load_der_x509_certificate
from sqlalchemy import select

from margent.accounts.models import User
from margent.billing.app_store import AppStoreValidator
from margent.billing.google_play import GooglePlayValidator
from margent.billing.models import Purchase
from margent.billing.purchases import record_purchase, replace_expiry, update_purchase
from margent.billing.receipt_validator import (
    InvalidReceiptError,
    ReceiptValidator,
    ValidatedPurchase,
)
from margent.core.adapters import get_adapters
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.errors import NotFoundError
from margent.core.settings import get_settings

APPLE_STORE = "apple"
GOOGLE_STORE = "google"
OPERATOR_STORE = "operator"


def redeem_receipt(user: User, store: str, receipt: str) -> None:
    """Validate `receipt` and extend the subscription of `user`. A failure changes nothing."""
    purchase = _get_validator(store).validate_receipt(receipt)
    if purchase.revoked_at is not None:
        raise InvalidReceiptError(f"receipt was revoked at {purchase.revoked_at}")
    if purchase.expires_at <= get_current_time():
        raise InvalidReceiptError(
            f"receipt expired at {purchase.expires_at.isoformat()}", code="receipt_expired"
        )
    record_purchase(user, store, purchase)


def grant_subscription(email: str, duration: timedelta) -> User:
    """Extend the subscription of the account with `email` by `duration`, without a store."""
    user = db.session.scalar(select(User).where(User.email == email.lower()))
    if user is None:
        raise NotFoundError(f"No account has email {email!r}")
    now = get_current_time()
    expires_at = max(now, user.subscription_expires_at or now) + duration
    record_purchase(user, OPERATOR_STORE, ValidatedPurchase(str(user.id), expires_at))
    return user


def apply_apple_notification(signed_payload: str) -> None:
    """Apply the transaction in `signed_payload`, if an account has posted its subscription."""
    if purchase := _create_apple_validator().validate_notification(signed_payload):
        update_purchase(APPLE_STORE, purchase)


def list_active_google_purchase_ids() -> Sequence[str]:
    statement = select(Purchase.purchase_id).where(
        Purchase.store == GOOGLE_STORE, Purchase.expires_at > get_current_time()
    )
    return db.session.scalars(statement).all()


def refresh_google_purchase(purchase_id: str) -> None:
    """Store the expiry that Google Play reports now. A revocation moves it into the past."""
    validator = _create_google_validator()
    try:
        expires_at = validator.validate_receipt(purchase_id).expires_at
    except InvalidReceiptError:
        expires_at = get_current_time()
    replace_expiry(GOOGLE_STORE, purchase_id, expires_at)


def _get_validator(store: str) -> ReceiptValidator:
    if store == APPLE_STORE:
        return _create_apple_validator()
    if store == GOOGLE_STORE:
        return _create_google_validator()
    if validator := get_adapters().receipt_validators.get(store):
        return validator
    raise InvalidReceiptError(f"store {store!r} is not configured")


def _create_apple_validator() -> AppStoreValidator:
    settings = get_settings().billing
    if settings.apple_root_certificate_path is None:
        raise InvalidReceiptError("APPLE_ROOT_CERTIFICATE_PATH is not configured")
    root = load_der_x509_certificate(settings.apple_root_certificate_path.read_bytes())
    return AppStoreValidator(settings, root)


def _create_google_validator() -> GooglePlayValidator:
    settings = get_settings().billing
    if settings.google_service_account_path is None:
        raise InvalidReceiptError("GOOGLE_SERVICE_ACCOUNT_PATH is not configured")
    return GooglePlayValidator(settings, settings.google_service_account_path)
