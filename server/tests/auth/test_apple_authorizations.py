import jwt
import pytest
from pydantic import ValidationError
from requests import HTTPError

from margent.auth.settings import AuthSettings
from margent.auth.tasks import enqueue_apple_revocations
from tests.support.identity_providers import APPLE_DEVELOPER_KEY, ISSUERS


@pytest.fixture(autouse=True)
def revocation_handler(httpserver):
    handler = httpserver.expect_request("/auth/revoke", method="POST")
    handler.respond_with_data()
    return handler


@pytest.fixture
def run_periodic_task(run_queued_tasks):
    def run_revocations():
        enqueue_apple_revocations.delay()
        run_queued_tasks()

    return run_revocations


@pytest.fixture
def apple_client(sign_in, app):
    client = app.test_client()
    client.set_token(sign_in("apple").json["sessionToken"])
    return client


@pytest.fixture
def failed_revocation(apple_client, revocation_handler, run_queued_tasks, httpserver):
    revocation_handler.respond_with_data(status=503)
    apple_client.delete("/account")
    with pytest.raises(HTTPError):
        run_queued_tasks()
    revocation_handler.respond_with_data()
    httpserver.clear_log()


def list_forms(httpserver, path):
    return [request.form for request, _response in httpserver.log if request.path == path]


def list_revoked_tokens(httpserver):
    forms = list_forms(httpserver, "/auth/revoke")
    return [(form["token_type_hint"], form["token"]) for form in forms]


def test_sign_in_exchanges_the_authorization_code(sign_in, httpserver):
    sign_in("apple")

    [form] = list_forms(httpserver, "/auth/token")
    assert (form["client_id"], form["grant_type"], form["code"]) == (
        "apple-client",
        "authorization_code",
        "authorization-code",
    )


def test_client_secret_is_signed_with_the_developer_key(sign_in, httpserver):
    sign_in("apple")

    [form] = list_forms(httpserver, "/auth/token")
    key = jwt.Key.load(APPLE_DEVELOPER_KEY.public_key(), "ES256")
    secret = jwt.decode_complete(
        form["client_secret"],
        key,
        algorithms=["ES256"],
        audience=ISSUERS["apple"],
        issuer="TEAM123456",
    )
    assert (secret["header"]["kid"], secret["payload"]["sub"]) == ("KEY1234567", "apple-client")


@pytest.mark.parametrize(
    ("error", "expected_status"), [("invalid_grant", 401), ("invalid_client", 503)]
)
def test_refused_exchange_fails_the_sign_in(sign_in, apple_token_handler, error, expected_status):
    apple_token_handler.respond_with_json({"error": error}, status=400)

    assert sign_in("apple").status_code == expected_status


def test_token_endpoint_outage_is_a_503(sign_in, apple_token_handler):
    apple_token_handler.respond_with_data(status=500)

    assert sign_in("apple").status_code == 503


def test_deleting_the_account_revokes_its_token(apple_client, run_queued_tasks, httpserver):
    apple_client.delete("/account")
    run_queued_tasks()

    assert list_revoked_tokens(httpserver) == [("refresh_token", "refresh-token")]


def test_token_is_revoked_once(apple_client, run_periodic_task, httpserver):
    apple_client.delete("/account")

    run_periodic_task()
    run_periodic_task()

    assert len(list_revoked_tokens(httpserver)) == 1


@pytest.mark.usefixtures("failed_revocation")
def test_failed_revocation_is_repeated(run_periodic_task, httpserver):
    run_periodic_task()

    assert len(list_revoked_tokens(httpserver)) == 1


@pytest.mark.usefixtures("failed_revocation")
def test_new_sign_in_cancels_a_pending_revocation(sign_in, run_periodic_task, httpserver):
    sign_in("apple")

    run_periodic_task()

    assert list_revoked_tokens(httpserver) == []


def test_client_id_requires_a_key():
    with pytest.raises(ValidationError, match="APPLE_PRIVATE_KEY"):
        AuthSettings(apple_client_id="app.margent")
