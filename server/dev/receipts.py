"""Accepts the receipts of the app's fake Billing (dev/fakes/billing.ts)."""

from pydantic import AwareDatetime, ValidationError

from margent.billing.receipt_validator import InvalidReceiptError, ValidatedPurchase
from margent.core.schemas import RequestSchema


class FakeReceipt(RequestSchema):
    purchase_id: str
    expires_at: AwareDatetime


class FakeReceiptValidator:
    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        try:
            fields = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt must be {purchaseId, expiresAt} as JSON") from error
        return ValidatedPurchase(fields.purchase_id, fields.expires_at)
