import subprocess
import sys
from datetime import timedelta

from dev.receipts import FakeReceipt
from dev.seed import TEST_LOGINS
from margent.core.clock import get_current_time
from tests.support.factories import create_user


def test_production_entry_has_no_dev_route(app):
    command = [sys.executable, "-m", "flask", "--app", "margent.wsgi", "routes"]

    routes = subprocess.check_output(command, text=True)

    assert " /auth/verify" in routes
    assert " /dev/" not in routes


def test_fake_receipt_is_refused_without_the_dev_validator(client):
    receipt = FakeReceipt(purchase_id="1", expires_at=get_current_time() + timedelta(days=30))

    response = client.post(
        "/billing/receipt", json={"store": "fake", "receipt": receipt.model_dump_json()}
    )

    assert response.json["code"] == "invalid_receipt"


def test_test_login_needs_an_emailed_code(anonymous_client):
    user = create_user(next(iter(TEST_LOGINS)))

    response = anonymous_client.post("/auth/verify", json={"email": user.email, "code": "000000"})

    assert response.status_code == 401
