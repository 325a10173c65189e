"""Access rules, checked for every operation in the OpenAPI file."""

import re
from uuid import UUID, uuid4

import pytest

from margent.tokens.service import create_personal_token
from tests.support.all_tables import populate_all_tables
from tests.support.factories import create_user
from tests.support.openapi import OPERATIONS

PUBLIC_OPERATION_NAMES = {
    "GET /assets/{name}",
    "GET /configuration",
    "GET /health",
    "POST /app-store/notifications",
    "POST /auth/apple",
    "POST /auth/code",
    "POST /auth/google",
    "POST /auth/verify",
}
# The API reference, and the pages to which emails link.
PAGE_PATH_PREFIXES = (
    "/docs/",
    "/openapi.json",
    "/reminders/open-app",
    "/reminders/unsubscribe",
    "/static/",
)
PRIVATE_OPERATIONS = [entry for entry in OPERATIONS if str(entry) not in PUBLIC_OPERATION_NAMES]
RECORD_OPERATIONS = [entry for entry in PRIVATE_OPERATIONS if entry.list_reference_names()]
ACCOUNT_OPERATIONS = [
    entry for entry in OPERATIONS if entry.path.startswith(("/tokens", "/billing", "/account"))
]


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_request_without_a_token_is_a_401(operation, anonymous_client):
    assert operation.send_request(anonymous_client, uuid4()).status_code == 401


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
def test_id_of_another_user_is_a_404(operation, client):
    rows = populate_all_tables(create_user())
    record_ids = {row["id"] for row in rows.values() if isinstance(row.get("id"), UUID)}

    responses = [operation.send_request(client, record_id) for record_id in record_ids]

    assert {response.status_code for response in responses} == {404}


@pytest.mark.parametrize("operation", ACCOUNT_OPERATIONS, ids=str)
def test_personal_token_cannot_manage_the_account(operation, anonymous_client, user):
    _token, secret = create_personal_token(user, "Script")
    anonymous_client.set_token(secret)

    assert operation.send_request(anonymous_client, uuid4()).status_code == 403


def test_every_route_is_in_the_openapi_file(app):
    documented_paths = {re.sub(r"{.+?}", "*", operation.path) for operation in OPERATIONS}

    served_paths = {
        re.sub(r"<.+?>", "*", rule.rule)
        for rule in app.url_map.iter_rules()
        if not rule.rule.startswith(PAGE_PATH_PREFIXES)
    }

    assert served_paths == documented_paths
