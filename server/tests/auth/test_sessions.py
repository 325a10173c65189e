from datetime import timedelta

from margent.core.clock import get_current_time
from margent.tokens.service import create_personal_token
from tests.support.sync_requests import post_sync


def test_missing_token_is_a_401_before_validation(anonymous_client):
    assert anonymous_client.post("/sync", json={}).status_code == 401


def test_signing_out_revokes_the_token(client):
    client.delete("/auth/session")

    assert client.post("/sync", json={}).status_code == 401


def test_unused_session_expires_after_a_year(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=366))

    assert client.post("/sync", json={}).status_code == 401


def test_use_renews_a_session(client, time_machine):
    time_machine.move_to(get_current_time() + timedelta(days=300))
    post_sync(client)
    time_machine.shift(timedelta(days=300))

    assert post_sync(client)["hasMore"] is False


def test_personal_token_cannot_call_a_session_route(anonymous_client, user):
    _token, secret = create_personal_token(user, "Script")
    anonymous_client.set_token(secret)

    assert anonymous_client.post("/sync", json={}).status_code == 403
