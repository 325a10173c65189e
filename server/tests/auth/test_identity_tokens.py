import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.support.factories import create_user
from tests.support.identity_providers import ISSUERS, NONCE

OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)

for_each_provider = pytest.mark.parametrize("provider", ISSUERS)


@for_each_provider
def test_valid_token_starts_a_session_with_a_trial(sign_in, anonymous_client, provider):
    anonymous_client.set_token(sign_in(provider).json["sessionToken"])

    profile = anonymous_client.get("/profile").json

    assert (profile["email"], profile["subscriptionStatus"]) == ("ada@gmail.com", "trial")


@for_each_provider
@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"aud": "other-client"}, id="wrong audience"),
        pytest.param({"aud": "other-client", "azp": "google-client"}, id="only azp matches"),
        pytest.param({"iss": "https://issuer.example"}, id="wrong issuer"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"nonce": NONCE}, id="nonce copied from the token"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": "k" * 32, "algorithm": "HS256"}, id="symmetric signature"),
        pytest.param({"key": OTHER_KEY}, id="wrong key"),
        pytest.param({"key_id": "unknown"}, id="unknown key id"),
    ],
)
def test_invalid_token_is_a_401(sign_in, provider, overrides):
    response = sign_in(provider, **overrides)

    assert (response.status_code, response.json["code"]) == (401, "invalid_identity_token")


@pytest.mark.parametrize("token", ["text", "a.b.c", "é.é.é", "W10.e30.", "e30.e30."])
@pytest.mark.usefixtures("jwks_handler")
def test_malformed_token_is_a_401(anonymous_client, token):
    body = {"identityToken": token, "nonce": NONCE, "authorizationCode": "authorization-code"}

    response = anonymous_client.post("/auth/apple", json=body)

    assert response.status_code == 401


def test_provider_without_a_client_id_is_refused(sign_in, settings):
    settings.auth.apple_client_id = None

    assert sign_in("apple").status_code == 401


def test_key_server_outage_is_a_503(sign_in, jwks_handler):
    jwks_handler.respond_with_data(status=500)

    assert sign_in("google").status_code == 503


def test_google_token_may_name_another_authorized_party(sign_in):
    assert sign_in("google", azp="android-client").status_code == 200


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": "Ada@example.com", "email_verified": "true"}),
        ("google", {"email": "ada@gmail.com"}),
        ("google", {"email": "ada@example.com", "hd": "example.com"}),
    ],
)
def test_verified_email_links_the_existing_account(sign_in, provider, claims):
    user = create_user(claims["email"].lower())

    assert sign_in(provider, **claims).json["user"]["id"] == str(user.id)


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email": None}),
        ("google", {"email_verified": False}),
        ("google", {"email": "ada@example.com"}),
    ],
)
def test_email_that_the_provider_cannot_verify_is_refused(sign_in, provider, claims):
    assert sign_in(provider, **claims).json["code"] == "email_unverified"


def test_subject_keeps_its_account_when_the_email_changes(sign_in):
    user_id = sign_in("apple").json["user"]["id"]

    assert sign_in("apple", email="new@example.com").json["user"]["id"] == user_id


def test_same_subject_at_another_provider_is_another_account(sign_in):
    user_id = sign_in("apple").json["user"]["id"]

    assert sign_in("google", email="grace@gmail.com").json["user"]["id"] != user_id
