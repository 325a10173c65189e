from dataclasses import dataclass, field
from datetime import datetime
from typing import Protocol

from margent.core.clock import get_current_time
from margent.core.errors import InvalidInputError


@dataclass(frozen=True)
class ValidatedPurchase:
    purchase_id: str
    """The store's id of the subscription, which renewals keep."""
    expires_at: datetime
    confirmed_at: datetime = field(default_factory=get_current_time)
    """When the store stated these values."""
    revoked_at: datetime | None = None
    """When the store refunded or revoked the period that ends at `expires_at`."""


class InvalidReceiptError(InvalidInputError):
    code = "invalid_receipt"


class ReceiptValidator(Protocol):
    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        """Raise InvalidReceiptError, or UnavailableError if the store cannot be asked."""
