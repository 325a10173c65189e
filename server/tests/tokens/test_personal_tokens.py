import pytest

from margent.core.database import db
from margent.tokens.models import ApiToken
from margent.tokens.service import MAX_TOKEN_COUNT, create_personal_token


@pytest.fixture
def token(client):
    return client.post("/tokens", json={"name": "Script"}).json


@pytest.fixture
def script_client(anonymous_client, token):
    anonymous_client.set_token(token["secret"])
    return anonymous_client


def test_token_reads_the_profile_of_its_account(script_client, user):
    profile = script_client.get("/profile").json

    assert (profile["email"], profile["subscriptionStatus"]) == (user.email, "trial")


def test_list_omits_the_secret(client, token):
    assert client.get("/tokens").json["results"] == [
        {"id": token["id"], "name": "Script", "createdAt": token["createdAt"], "lastUsedAt": None}
    ]


def test_secret_is_not_stored(token):
    row = db.session.execute(ApiToken.__table__.select()).one()

    assert token["secret"] not in row


def test_use_sets_last_used_at(client, script_client):
    script_client.get("/items")

    assert client.get("/tokens").json["results"][0]["lastUsedAt"] is not None


def test_revoked_token_is_a_401(client, script_client, token):
    client.delete(f"/tokens/{token['id']}")

    assert script_client.get("/items").status_code == 401


def test_token_count_is_limited(client, user):
    for _ in range(MAX_TOKEN_COUNT):
        create_personal_token(user, "Script")

    assert client.post("/tokens", json={"name": "Script"}).json["code"] == "too_many_tokens"
