"""Offline validation of the App Store's signed transactions and notifications (JWS)."""

from base64 import b64decode
from dataclasses import dataclass
from datetime import datetime
from typing import TypeVar

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification
from pydantic import AliasPath, AwareDatetime, BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

from margent.billing.receipt_validator import InvalidReceiptError, ValidatedPurchase
from margent.billing.settings import BillingSettings

# Apple's root also certifies developers. These extensions mark the App Store's own certificates.
RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


class SignatureHeader(BaseModel):
    x5c: tuple[str, str, str]
    """The leaf, intermediate and root certificates, as base64 DER."""


class SignedPayload(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    signed_date: AwareDatetime


class Notification(SignedPayload):
    """App Store Server Notifications version 2. Types such as TEST have no transaction."""

    signed_transaction: str | None = Field(
        default=None, validation_alias=AliasPath("data", "signedTransactionInfo")
    )


class Transaction(SignedPayload):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    environment: str
    expires_date: AwareDatetime
    revocation_date: AwareDatetime | None = None


Payload = TypeVar("Payload", bound=SignedPayload)


@dataclass(frozen=True)
class AppStoreValidator:
    settings: BillingSettings
    root_certificate: x509.Certificate

    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        transaction = self._decode_payload(receipt, Transaction)
        if transaction.bundle_id != self.settings.store_application_id:
            raise InvalidReceiptError(f"bundleId {transaction.bundle_id!r} is another app")
        if transaction.product_id not in self.settings.store_product_ids:
            raise InvalidReceiptError(f"productId {transaction.product_id!r} is not a plan")
        if transaction.environment not in self.settings.apple_store_environments:
            raise InvalidReceiptError(f"environment {transaction.environment!r} is not accepted")
        return ValidatedPurchase(
            transaction.original_transaction_id,
            transaction.expires_date,
            confirmed_at=transaction.signed_date,
            revoked_at=transaction.revocation_date,
        )

    def validate_notification(self, signed_payload: str) -> ValidatedPurchase | None:
        receipt = self._decode_payload(signed_payload, Notification).signed_transaction
        return self.validate_receipt(receipt) if receipt else None

    def _decode_payload(self, token: str, schema: type[Payload]) -> Payload:
        try:
            key = jwt.Key.load(self._get_signing_key(token), "ES256")
            return schema.model_validate(jwt.decode(token, key, algorithms=["ES256"]))
        except (
            ValueError,
            jwt.PyJWTError,
            verification.VerificationError,
            x509.ExtensionNotFound,
        ) as error:
            raise InvalidReceiptError(f"Expected a {schema.__name__} signed by Apple") from error

    def _get_signing_key(self, token: str) -> EllipticCurvePublicKey:
        unverified_token = jwt.decode_complete(token, options={"verify_signature": False})
        header = SignatureHeader.model_validate(unverified_token["header"])
        # A yearly transaction outlives its leaf certificate, so verify the chain as of signing.
        signed_at = SignedPayload.model_validate(unverified_token["payload"]).signed_date
        public_key = self._verify_chain(header, signed_at).public_key()
        if not isinstance(public_key, EllipticCurvePublicKey):
            raise InvalidReceiptError("The leaf certificate in x5c has no ES256 key")
        return public_key

    def _verify_chain(self, header: SignatureHeader, signed_at: datetime) -> x509.Certificate:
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
