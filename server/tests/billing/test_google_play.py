import json
from datetime import timedelta

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from margent.billing.tasks import enqueue_google_purchase_checks
from margent.core.clock import get_current_time
from margent.core.errors import UnavailableError
from tests.support.factories import create_user

SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PURCHASES_PATH = "/v3/applications/app.margent/purchases"
PURCHASE_TOKEN = "abcdef.AO-J1Ox_1"
LOOKUP_PATH = f"{PURCHASES_PATH}/subscriptionsv2/tokens/{PURCHASE_TOKEN}"


@pytest.fixture(autouse=True)
def configure_play_api(settings, httpserver, tmp_path):
    key = SERVICE_ACCOUNT_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    service_account = {
        "client_email": "billing@example.com",
        "private_key": key.decode(),
        "token_uri": httpserver.url_for("/token"),
    }
    settings.billing.google_service_account_path = tmp_path / "service-account.json"
    settings.billing.google_service_account_path.write_text(json.dumps(service_account))
    settings.billing.google_play_api_url = httpserver.url_for("/v3")
    httpserver.expect_request("/token").respond_with_json({"access_token": "access-token"})


def serve_purchase(
    httpserver,
    state="ACTIVE",
    product_id="margent.yearly",
    day_count=30,
    acknowledgement="ACKNOWLEDGED",
):
    expires_at = get_current_time() + timedelta(days=day_count)
    purchase = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "acknowledgementState": f"ACKNOWLEDGEMENT_STATE_{acknowledgement}",
        "lineItems": [{"productId": product_id, "expiryTime": expires_at.isoformat()}],
    }
    headers = {"Authorization": "Bearer access-token"}
    httpserver.expect_oneshot_request(LOOKUP_PATH, headers=headers).respond_with_json(purchase)
    return expires_at


def post_purchase_token(client, purchase_token=PURCHASE_TOKEN):
    return client.post("/billing/receipt", json={"store": "google", "receipt": purchase_token})


@pytest.mark.parametrize("state", ["ACTIVE", "CANCELED", "IN_GRACE_PERIOD"])
def test_paid_purchase_stores_its_expiry(client, user, httpserver, state):
    expires_at = serve_purchase(httpserver, state)

    post_purchase_token(client)

    assert user.subscription_expires_at == expires_at


def test_new_purchase_is_acknowledged(client, httpserver):
    serve_purchase(httpserver, acknowledgement="PENDING")
    path = f"{PURCHASES_PATH}/subscriptions/margent.yearly/tokens/{PURCHASE_TOKEN}:acknowledge"
    httpserver.expect_request(path, method="POST").respond_with_data(status=204)

    response = post_purchase_token(client)

    assert response.status_code == 200
    assert path in [request.path for request, _response in httpserver.log]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"state": "PENDING"}, "invalid_receipt"),
        ({"state": "ON_HOLD"}, "invalid_receipt"),
        ({"product_id": "margent.sticker"}, "invalid_receipt"),
        ({"state": "EXPIRED", "day_count": -1}, "receipt_expired"),
    ],
)
def test_unpaid_purchase_leaves_the_status_unchanged(
    client, user, httpserver, fields, expected_code
):
    serve_purchase(httpserver, **fields)

    response = post_purchase_token(client)

    assert (response.json["code"], user.subscription_status) == (expected_code, "trial")


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        (400, "invalid_receipt"),
        (410, "invalid_receipt"),
        (401, "unavailable"),
        (500, "unavailable"),
    ],
)
def test_error_status_of_google_play_is_reported(client, httpserver, status, expected_code):
    httpserver.expect_request(LOOKUP_PATH).respond_with_data(status=status)

    assert post_purchase_token(client).json["code"] == expected_code


@pytest.mark.parametrize("suffix", ["?copy=1", "#copy", "/../other"])
def test_token_with_url_syntax_is_not_sent(client, httpserver, suffix):
    response = post_purchase_token(client, PURCHASE_TOKEN + suffix)

    assert (response.json["code"], httpserver.log) == ("invalid_receipt", [])


def test_token_of_another_account_is_refused(client, create_client, httpserver):
    serve_purchase(httpserver)
    post_purchase_token(create_client(create_user()))
    serve_purchase(httpserver)

    assert post_purchase_token(client).json["code"] == "receipt_in_use"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        pytest.param({"state": "EXPIRED", "day_count": -1}, "trial", id="revoked"),
        pytest.param({"state": "ON_HOLD"}, "trial", id="on hold"),
        pytest.param({"state": "CANCELED"}, "active", id="paid but not renewing"),
    ],
)
def test_daily_check_applies_the_current_state(
    client, user, httpserver, run_queued_tasks, fields, expected_status
):
    serve_purchase(httpserver)
    post_purchase_token(client)
    serve_purchase(httpserver, **fields)

    enqueue_google_purchase_checks.delay()
    run_queued_tasks()

    assert user.subscription_status == expected_status


def test_outage_during_the_daily_check_changes_nothing(client, user, httpserver, run_queued_tasks):
    serve_purchase(httpserver)
    post_purchase_token(client)
    httpserver.expect_request(LOOKUP_PATH).respond_with_data(status=500)

    enqueue_google_purchase_checks.delay()
    with pytest.raises(UnavailableError):
        run_queued_tasks()

    assert user.subscription_status == "active"
