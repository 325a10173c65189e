from dataclasses import replace
from datetime import timedelta

import pytest

from margent.billing.service import grant_subscription
from margent.core.clock import get_current_time
from tests.support.app_store import (
    compute_timestamp_ms,
    create_chain,
    create_signer,
    sign_notification,
    sign_transaction,
)
from tests.support.factories import create_user

ROOT = create_signer("Root")
CHAIN = create_chain(ROOT)
OTHER_CHAIN = create_chain(create_signer("Root"))

INVALID_RECEIPTS = {
    "other app": sign_transaction(CHAIN, bundleId="com.example.other"),
    "other product": sign_transaction(CHAIN, productId="margent.sticker"),
    "sandbox": sign_transaction(CHAIN, environment="Sandbox"),
    "refunded": sign_transaction(CHAIN, revocationDate=compute_timestamp_ms(-1)),
    "no expiry": sign_transaction(CHAIN, expiresDate=None),
    "unsigned": sign_transaction(CHAIN, algorithm="none"),
    "wrong key": sign_transaction([replace(CHAIN[0], key=OTHER_CHAIN[0].key), *CHAIN[1:]]),
    "wrong root": sign_transaction(OTHER_CHAIN),
    "wrong intermediate": sign_transaction([*OTHER_CHAIN[:2], ROOT]),
    "wrong leaf": sign_transaction([OTHER_CHAIN[0], *CHAIN[1:]]),
    "short chain": sign_transaction(CHAIN[:1]),
    "leaf without marker": sign_transaction(create_chain(ROOT, leaf_oid=None)),
    "intermediate without marker": sign_transaction(create_chain(ROOT, intermediate_oid=None)),
    "signed outside validity": sign_transaction(CHAIN, signedDate=compute_timestamp_ms(-20)),
    "malformed": "not.a.jws",
}


@pytest.fixture(autouse=True)
def trust_test_root(settings, tmp_path):
    settings.billing.apple_root_certificate_path = tmp_path / "root.cer"
    settings.billing.apple_root_certificate_path.write_bytes(ROOT.encode_certificate())


def post_receipt(client, receipt=None, **fields):
    body = {"store": "apple", "receipt": receipt or sign_transaction(CHAIN, **fields)}
    return client.post("/billing/receipt", json=body)


def post_notification(client, notification_type, chain=CHAIN, **fields):
    signed_payload = sign_notification(chain, notification_type, sign_transaction(CHAIN, **fields))
    return client.post("/app-store/notifications", json={"signedPayload": signed_payload})


def post_refund(client, **fields):
    return post_notification(client, "REFUND", revocationDate=compute_timestamp_ms(-1), **fields)


def test_valid_transaction_activates_the_subscription(client):
    assert post_receipt(client).json["subscriptionStatus"] == "active"


@pytest.mark.parametrize("name", INVALID_RECEIPTS)
def test_invalid_transaction_leaves_the_status_unchanged(client, user, name):
    response = post_receipt(client, INVALID_RECEIPTS[name])

    assert (response.json["code"], user.subscription_status) == ("invalid_receipt", "trial")


def test_expired_transaction_is_refused(client):
    response = post_receipt(client, expiresDate=compute_timestamp_ms(-1))

    assert response.json["code"] == "receipt_expired"


def test_transaction_outlives_its_signing_certificate(client, time_machine):
    receipt = sign_transaction(CHAIN)
    time_machine.move_to(get_current_time() + timedelta(days=20))

    assert post_receipt(client, receipt).json["subscriptionStatus"] == "active"


def test_transaction_of_another_account_is_refused(client, user, create_client):
    post_receipt(create_client(create_user()))

    response = post_receipt(client)

    assert (response.json["code"], user.subscription_status) == ("receipt_in_use", "trial")


def test_deleting_an_account_frees_its_transaction(client, create_client):
    deleted_client = create_client(create_user())
    post_receipt(deleted_client)
    deleted_client.delete("/account")

    assert post_receipt(client).json["subscriptionStatus"] == "active"


@pytest.mark.parametrize("day_offsets", [(30, 60), (60, 30)])
def test_latest_expiry_of_a_subscription_is_stored(client, user, day_offsets):
    expiry_times = [compute_timestamp_ms(day_offset) for day_offset in day_offsets]

    for expiry_time in expiry_times:
        post_receipt(client, expiresDate=expiry_time)

    assert user.subscription_expires_at.timestamp() * 1000 == max(expiry_times)


def test_subscription_lapses_at_its_expiry(client, time_machine):
    post_receipt(client, expiresDate=compute_timestamp_ms(30))

    time_machine.move_to(get_current_time() + timedelta(days=30))

    assert client.get("/profile").json["subscriptionStatus"] == "lapsed"


def test_refund_ends_the_subscription(client, anonymous_client, user):
    post_receipt(client)

    post_refund(anonymous_client)

    assert user.subscription_status == "trial"


def test_receipt_signed_before_its_refund_is_refused(client, anonymous_client, user):
    receipt = sign_transaction(CHAIN, signedDate=compute_timestamp_ms(-2))
    post_receipt(client, receipt)
    post_refund(anonymous_client)

    response = post_receipt(client, receipt)

    assert (response.json["code"], user.subscription_status) == ("invalid_receipt", "trial")


def test_delayed_renewal_does_not_undo_a_refund(client, anonymous_client, user):
    post_receipt(client)
    post_refund(anonymous_client)

    post_notification(anonymous_client, "DID_RENEW", signedDate=compute_timestamp_ms(-2))

    assert user.subscription_status == "trial"


def test_refund_of_an_earlier_period_keeps_the_subscription(client, anonymous_client, user):
    post_receipt(client)

    post_refund(anonymous_client, expiresDate=compute_timestamp_ms(-2))

    assert user.subscription_status == "active"


def test_refund_keeps_the_access_of_another_purchase(client, anonymous_client, user):
    grant_subscription(user.email, timedelta(days=5))
    post_receipt(client)

    post_refund(anonymous_client)

    assert user.subscription_status == "active"


def test_shorter_plan_can_be_bought_after_a_refund(client, anonymous_client):
    post_receipt(client, expiresDate=compute_timestamp_ms(365))
    post_refund(anonymous_client, expiresDate=compute_timestamp_ms(365))

    assert post_receipt(client).json["subscriptionStatus"] == "active"


def test_reversed_refund_restores_the_subscription(client, anonymous_client, user):
    post_receipt(client)
    post_refund(anonymous_client)

    post_notification(anonymous_client, "REFUND_REVERSED")

    assert user.subscription_status == "active"


def test_notification_with_another_root_is_refused(client, anonymous_client, user):
    post_receipt(client)

    response = post_refund(anonymous_client, chain=OTHER_CHAIN)

    assert (response.status_code, user.subscription_status) == (422, "active")


def test_notification_of_an_unknown_purchase_is_acknowledged(anonymous_client):
    assert post_refund(anonymous_client).status_code == 204


def test_notification_without_a_transaction_is_acknowledged(anonymous_client):
    body = {"signedPayload": sign_notification(CHAIN, "TEST")}

    assert anonymous_client.post("/app-store/notifications", json=body).status_code == 204
