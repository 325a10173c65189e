"""Validation of Google Play purchase tokens through the Play Developer API."""

import re
from dataclasses import dataclass
from http import HTTPStatus
from pathlib import Path

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials
from pydantic import AwareDatetime, BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel
from requests import RequestException, Session

from margent.billing.receipt_validator import InvalidReceiptError, ValidatedPurchase
from margent.billing.settings import BillingSettings
from margent.core.errors import UnavailableError

OAUTH_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 15
# The token becomes a URL path segment.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
# In these states, access lasts until expiryTime. CANCELED only means that it will not renew.
PAID_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_CANCELED",
    "SUBSCRIPTION_STATE_EXPIRED",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
}


class LineItem(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    product_id: str
    expiry_time: AwareDatetime | None = None


class SubscriptionPurchase(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]


@dataclass(frozen=True)
class GooglePlayValidator:
    settings: BillingSettings
    service_account_path: Path

    def validate_receipt(self, receipt: str) -> ValidatedPurchase:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        try:
            with Session() as session:
                session.headers["Authorization"] = f"Bearer {self._fetch_access_token()}"
                return self._validate_purchase(session, receipt)
        except (GoogleAuthError, RequestException, ValidationError) as error:
            raise UnavailableError("Google Play did not confirm receipt; retry later") from error

    def _validate_purchase(self, session: Session, purchase_token: str) -> ValidatedPurchase:
        url = self._build_url(f"subscriptionsv2/tokens/{purchase_token}")
        response = session.get(url, timeout=TIMEOUT_SECONDS)
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError("Google Play has no purchase of this app for receipt")
        response.raise_for_status()
        purchase = SubscriptionPurchase.model_validate_json(response.content)
        if purchase.subscription_state not in PAID_STATES:
            raise InvalidReceiptError(f"subscriptionState is {purchase.subscription_state}")

        product_ids = self.settings.store_product_ids
        plan = next((item for item in purchase.line_items if item.product_id in product_ids), None)
        if plan is None or plan.expiry_time is None:
            raise InvalidReceiptError("No productId in lineItems is a paid plan")
        # Google refunds a purchase that is not acknowledged within three days.
        if purchase.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING":
            url = self._build_url(f"subscriptions/{plan.product_id}/tokens/{purchase_token}")
            session.post(f"{url}:acknowledge", json={}, timeout=TIMEOUT_SECONDS).raise_for_status()
        return ValidatedPurchase(purchase_token, plan.expiry_time)

    def _fetch_access_token(self) -> str:
        credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            self.service_account_path, scopes=[OAUTH_SCOPE]
        )
        credentials.refresh(Request())
        return str(credentials.token)

    def _build_url(self, path: str) -> str:
        application_path = f"applications/{self.settings.store_application_id}"
        return f"{self.settings.google_play_api_url}/{application_path}/purchases/{path}"
