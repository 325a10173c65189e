from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class AuthSettings(BaseSettings):
    """Each field is read from the environment variable of the same name.

    An identity provider without a client id is disabled.
    """

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    apple_client_id: str | None = None
    """The bundle identifier of the iOS app."""
    apple_team_id: str = ""
    apple_key_id: str = ""
    apple_private_key: SecretStr = SecretStr("")
    """The text of the .p8 file of the Sign in with Apple key `apple_key_id`."""
    apple_auth_url: str = "https://appleid.apple.com/auth"
    apple_jwks_url: str = "https://appleid.apple.com/auth/keys"

    google_android_client_id: str | None = None
    google_ios_client_id: str | None = None
    google_web_client_id: str | None = None
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"

    @model_validator(mode="after")
    def require_apple_key_with_client_id(self) -> Self:
        has_key = self.apple_team_id and self.apple_key_id and self.apple_private_key
        if self.apple_client_id and not has_key:
            raise ValueError(
                "APPLE_CLIENT_ID is set, so APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY"
                " are required"
            )
        return self
