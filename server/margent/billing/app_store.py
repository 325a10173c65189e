"""Offline validation of the App Store's signed transactions (StoreKit 2 JWS)."""

from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AwareDatetime, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

from margent.billing.receipt_validator import InvalidReceiptError, ValidatedPurchase
from margent.billing.settings import BillingSettings

# Apple's root also certifies developers. These extensions mark the App Store's own certificates.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class TransactionHeader(BaseModel):
    x5c: tuple[str, str, str]
    """The leaf, intermediate and root certificates, as base64 DER."""


class Transaction(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    signed_date: AwareDatetime
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


@dataclass(frozen=True)
class AppStoreValidator:
    settings: BillingSettings
    root_certificate: x509.Certificate

    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        try:
            transaction = self._verify_transaction(receipt)
        except (
            ValueError,
            jwt.PyJWTError,
            verification.VerificationError,
            x509.ExtensionNotFound,
        ) as error:
            raise InvalidReceiptError("receipt is not a subscription signed by Apple") from error

        if transaction.bundle_id != self.settings.store_application_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id!r} is another app")
        if transaction.product_id not in self.settings.store_product_ids:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is not a plan")
        if transaction.environment not in self.settings.apple_store_environments:
            raise InvalidReceiptError(f"environment {transaction.environment!r} is not accepted")
        if transaction.revocation_date is not None:
            raise InvalidReceiptError(f"receipt was revoked at {transaction.revocation_date}")
        return ValidatedPurchase(transaction.original_transaction_id, transaction.expires_date)

    def _verify_transaction(self, receipt: str) -> Transaction:
        unverified_token = jwt.decode_complete(receipt, options={"verify_signature": False})
        header = TransactionHeader.model_validate(unverified_token["header"])
        # A yearly transaction outlives its leaf certificate, so verify the chain as of signing.
        signed_at = Transaction.model_validate(unverified_token["payload"]).signed_date
        public_key = self._verify_chain(header, signed_at).public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("The leaf certificate of receipt has no ES256 key")
        payload = jwt.decode(receipt, jwt.Key.load(public_key, "ES256"), algorithms=["ES256"])
        return Transaction.model_validate(payload)

    def _verify_chain(self, header: TransactionHeader, signed_at: datetime) -> x509.Certificate:
        """Return the leaf certificate. Only `root_certificate` is trusted, not the header's."""
        leaf, intermediate = (
            x509.load_der_x509_certificate(b64decode(value)) for value in header.x5c[:2]
        )
        verifier = (
            verification.PolicyBuilder()
            .store(verification.Store([self.root_certificate]))
            .time(signed_at)
            .extension_policies(
                ca_policy=verification.ExtensionPolicy.permit_all().require_present(
                    x509.BasicConstraints, verification.Criticality.AGNOSTIC, None
                ),
                ee_policy=verification.ExtensionPolicy.permit_all(),
            )
            .build_client_verifier()
        )
        verifier.verify(leaf, [intermediate])
        leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
        intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
        return leaf
