import time
from hashlib import sha256
from uuid import uuid4

import jwt
import pytest
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

from tests.support.identity_providers import APPLE_DEVELOPER_KEY, ISSUERS, NONCE, PROVIDER_KEY


@pytest.fixture
def jwks_handler(settings, httpserver):
    # Keys are cached by URL, so each test has its own.
    path = f"/keys/{uuid4()}"
    handler = httpserver.expect_request(path)
    public_key = RSAAlgorithm.to_jwk(PROVIDER_KEY.public_key(), as_dict=True)
    handler.respond_with_json({"keys": [{**public_key, "kid": "current"}]})
    settings.auth.apple_jwks_url = settings.auth.google_jwks_url = httpserver.url_for(path)
    settings.auth.apple_client_id = "apple-client"
    settings.auth.google_ios_client_id = "google-client"
    return handler


@pytest.fixture
def apple_token_handler(settings, httpserver):
    key = APPLE_DEVELOPER_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings.auth.apple_private_key = SecretStr(key.decode())
    settings.auth.apple_team_id = "TEAM123456"
    settings.auth.apple_key_id = "KEY1234567"
    settings.auth.apple_auth_url = httpserver.url_for("/auth")
    handler = httpserver.expect_request("/auth/token", method="POST")
    handler.respond_with_json({"refresh_token": "refresh-token"})
    return handler


@pytest.fixture
def sign_in(anonymous_client, jwks_handler, apple_token_handler):
    def post_token(provider, key=PROVIDER_KEY, algorithm="RS256", key_id="current", **overrides):
        claims = {
            "iss": ISSUERS[provider],
            "aud": f"{provider}-client",
            "sub": "subject-1",
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": sha256(NONCE.encode()).hexdigest(),
            "email": "ada@gmail.com",
            "email_verified": True,
            **overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        signing_key = key and jwt.Key.load(key, algorithm)
        token = jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})
        body = {"identityToken": token, "nonce": NONCE}
        if provider == "apple":
            body["authorizationCode"] = "authorization-code"
        return anonymous_client.post(f"/auth/{provider}", json=body)

    return post_token
