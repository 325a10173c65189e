"""The implementations that an entry point passes to `create_app`."""

from dataclasses import dataclass, field
from typing import cast

from flask import current_app

from margent.billing.receipt_validator import ReceiptValidator
from margent.reminders.push_sender import PushSender


@dataclass(frozen=True)
class Adapters:
    push_sender: PushSender | None = None
    """When None, phones schedule their reminders as local notifications."""

    receipt_validators: dict[str, ReceiptValidator] = field(default_factory=dict)
    """Validators by store name, in addition to Apple's and Google's."""

    allows_loopback_fetches: bool = False
    """Whether user-supplied URLs may resolve to a loopback address."""


def get_adapters() -> Adapters:
    return cast(Adapters, current_app.config["ADAPTERS"])
