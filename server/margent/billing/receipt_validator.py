from dataclasses import dataclass
from datetime import datetime
from typing import Protocol


@dataclass(frozen=True)
class ValidatedPurchase:
    purchase_id: str
    """The store's id of the subscription, which renewals keep."""
    expires_at: datetime


class ReceiptValidator(Protocol):
    def validate_receipt(self, receipt: str) -> ValidatedPurchase: ...
