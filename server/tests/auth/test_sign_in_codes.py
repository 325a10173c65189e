from datetime import datetime, timedelta

import pytest

from margent.auth.models import SignInCode
from margent.core.clock import get_current_time
from margent.core.database import db
from tests.support.sync_requests import post_sync

EMAIL = "ada@example.com"


@pytest.fixture
def request_code(anonymous_client, mailbox, run_queued_tasks):
    def request_and_read_code(email=EMAIL):
        anonymous_client.post("/auth/code", json={"email": email})
        run_queued_tasks()
        return mailbox.list_emails(email)[0].subject[:6]

    return request_and_read_code


@pytest.fixture
def verify_code(anonymous_client):
    def post_code(code, email=EMAIL, timezone="Asia/Kathmandu"):
        body = {"email": email, "code": code, "timezone": timezone}
        return anonymous_client.post("/auth/verify", json=body)

    return post_code


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_emailed_code_gives_a_working_session(request_code, verify_code, anonymous_client):
    anonymous_client.set_token(verify_code(request_code()).json["sessionToken"])

    assert post_sync(anonymous_client)["records"][0]["data"]["email"] == EMAIL


def test_new_account_has_a_14_day_trial(request_code, verify_code):
    user = verify_code(request_code()).json["user"]

    remaining_time = datetime.fromisoformat(user["trialEndsAt"]) - get_current_time()
    assert round(remaining_time / timedelta(days=1)) == 14


def test_new_account_has_an_inbox_address(request_code, verify_code, settings):
    user = verify_code(request_code()).json["user"]

    assert user["inboxAddress"].endswith(f"@{settings.inbox_domain}")


def test_unknown_timezone_does_not_prevent_signing_in(request_code, verify_code):
    assert verify_code(request_code(), timezone="Mars/Olympus").json["user"]["timezone"] == "UTC"


def test_email_case_does_not_create_a_second_account(request_code, verify_code):
    first_user = verify_code(request_code()).json["user"]
    second_user = verify_code(request_code(), email="Ada@Example.com").json["user"]

    assert second_user["id"] == first_user["id"]


def test_only_a_hash_of_the_code_is_stored(request_code):
    code = request_code()

    assert db.session.get(SignInCode, EMAIL).code_hash not in (None, code)


def test_wrong_code_is_a_401(request_code, verify_code):
    response = verify_code(get_wrong_code(request_code()))

    assert (response.status_code, response.json["code"]) == (401, "invalid_code")


def test_code_expires_after_10_minutes(request_code, verify_code, time_machine):
    code = request_code()
    time_machine.move_to(get_current_time() + timedelta(minutes=10))

    assert verify_code(code).status_code == 401


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).status_code == 401


def test_five_failed_attempts_lock_the_email(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        verify_code(get_wrong_code(code))

    assert verify_code(code).json["code"] == "locked_out"


def test_new_code_keeps_the_attempt_count(request_code, verify_code):
    for _ in range(5):
        code = request_code()
        verify_code(get_wrong_code(code))

    assert verify_code(code).json["code"] == "locked_out"


def test_lockout_ends_after_15_minutes(request_code, verify_code, time_machine):
    for _ in range(5):
        verify_code("000000")
    time_machine.move_to(get_current_time() + timedelta(minutes=15))

    assert verify_code(request_code()).status_code == 200


def test_lockout_ends_no_existing_session(client, user, verify_code):
    for _ in range(5):
        verify_code("000000", email=user.email)

    assert post_sync(client)["hasMore"] is False


def test_eleventh_code_in_an_hour_is_refused(anonymous_client):
    responses = [anonymous_client.post("/auth/code", json={"email": EMAIL}) for _ in range(11)]

    assert [response.status_code for response in responses] == [204] * 10 + [429]


def test_client_address_gets_200_codes_an_hour(anonymous_client):
    bodies = [{"email": f"reader{index}@example.com"} for index in range(201)]

    responses = [anonymous_client.post("/auth/code", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [204] * 200 + [429]


def test_invalid_email_error_names_the_field(anonymous_client):
    response = anonymous_client.post("/auth/code", json={"email": "ada\r\nBcc: x@example.com"})

    assert response.status_code == 422
    assert response.json["message"].startswith("email:")
