"""Verification of Apple's and Google's OpenID Connect identity tokens."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from hashlib import sha256
from typing import Any, cast

from authlib.integrations.base_client import OAuthError
from authlib.integrations.flask_client import FlaskIntegration, FlaskOAuth2App
from requests import RequestException

from margent.auth.models import IdentityProvider
from margent.core.errors import UnauthorizedError, UnavailableError
from margent.core.settings import get_settings

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUERS = ["https://accounts.google.com", "accounts.google.com"]
JWKS_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    verified_email: str | None
    """None unless the provider is authoritative for who owns the address today."""


class InvalidIdentityTokenError(UnauthorizedError):
    code = "invalid_identity_token"


def verify_apple_token(identity_token: str, nonce: str) -> VerifiedIdentity:
    settings = get_settings().auth
    claims = _verify_claims(
        identity_token, nonce, settings.apple_jwks_url, [APPLE_ISSUER], [settings.apple_client_id]
    )
    return VerifiedIdentity("apple", claims["sub"], _get_verified_email(claims))


def verify_google_token(identity_token: str, nonce: str) -> VerifiedIdentity:
    settings = get_settings().auth
    client_ids = [
        settings.google_android_client_id,
        settings.google_ios_client_id,
        settings.google_web_client_id,
    ]
    claims = _verify_claims(
        identity_token, nonce, settings.google_jwks_url, GOOGLE_ISSUERS, client_ids
    )
    email = _get_verified_email(claims)
    # Google hosts only Gmail and Workspace (`hd`) addresses. Any other may have a new owner.
    is_hosted = email is not None and (email.endswith("@gmail.com") or "hd" in claims)
    return VerifiedIdentity("google", claims["sub"], email if is_hosted else None)


def _verify_claims(
    identity_token: str,
    nonce: str,
    jwks_url: str,
    issuers: list[str],
    client_ids: Sequence[str | None],
) -> dict[str, Any]:
    """Check signature (RS256), issuer, audience, expiry and nonce, and return the claims."""
    audiences = [client_id for client_id in client_ids if client_id]
    if not audiences:
        raise InvalidIdentityTokenError(f"No client id is configured for issuer {issuers[0]}")
    try:
        claims = _get_openid_client(jwks_url).parse_id_token(
            {"id_token": identity_token},
            # The token holds only the hash of `nonce`, so a leaked token cannot be replayed.
            nonce=sha256(nonce.encode()).hexdigest(),
            claims_options={
                "iss": {"essential": True, "values": issuers},
                "aud": {"essential": True, "values": audiences},
            },
        )
    except RequestException as error:
        raise UnavailableError(f"Could not load the signing keys from {jwks_url}") from error
    except (OAuthError, ValueError) as error:
        raise InvalidIdentityTokenError(f"identityToken is invalid: {error}") from error
    return cast(dict[str, Any], claims)  # None is returned only if "id_token" is absent.


@cache
def _get_openid_client(jwks_url: str) -> FlaskOAuth2App:
    """Return a client that caches the keys at `jwks_url` and reloads them for an unknown `kid`."""
    return FlaskOAuth2App(
        FlaskIntegration("identity"),
        jwks_uri=jwks_url,
        client_kwargs={"default_timeout": JWKS_TIMEOUT_SECONDS},
    )


def _get_verified_email(claims: dict[str, Any]) -> str | None:
    # Apple may send email_verified as a string.
    is_verified = claims.get("email_verified") in (True, "true")
    return str(claims["email"]).lower() if is_verified and claims.get("email") else None
