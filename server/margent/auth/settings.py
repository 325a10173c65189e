from pydantic_settings import BaseSettings


class AuthSettings(BaseSettings):
    """Each field is read from the environment variable of the same name.

    An identity provider without a client id is disabled.
    """

    apple_client_id: str | None = None
    """The bundle identifier of the iOS app."""
    apple_jwks_url: str = "https://appleid.apple.com/auth/keys"

    google_android_client_id: str | None = None
    google_ios_client_id: str | None = None
    google_web_client_id: str | None = None
    google_jwks_url: str = "https://www.googleapis.com/oauth2/v3/certs"
