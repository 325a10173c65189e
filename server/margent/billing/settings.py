from pydantic import FilePath
from pydantic_settings import BaseSettings


class BillingSettings(BaseSettings):
    """Each field is read from the environment variable of the same name."""

    store_application_id: str = "app.margent"
    """The iOS bundle identifier and Android package name."""
    store_product_ids: frozenset[str] = frozenset({"margent.monthly", "margent.yearly"})

    apple_root_certificate_path: FilePath | None = None
    """Apple Root CA - G3, in DER format. Without it, App Store receipts are refused."""
    apple_store_environments: frozenset[str] = frozenset({"Production"})

    google_service_account_path: FilePath | None = None
    """A service account's JSON key. Without it, Google Play receipts are refused."""
    google_play_api_url: str = "https://androidpublisher.googleapis.com/androidpublisher/v3"
