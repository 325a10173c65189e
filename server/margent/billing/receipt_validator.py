from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from margent.core.errors import InvalidInputError


@dataclass(frozen=True)
class ValidatedPurchase:
    purchase_id: str
    """The store's id of the subscription, which renewals keep."""
    expires_at: datetime


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"


class ReceiptValidator(Protocol):
    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        """Raise InvalidReceiptError, or UnavailableError if the store cannot be asked."""
