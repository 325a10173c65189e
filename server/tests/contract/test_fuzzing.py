"""Schemathesis sends valid and invalid input to every operation, in process. No task runs."""

import httpx
import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode

from tests.support.factories import create_highlight, create_tag
from tests.support.openapi import OPENAPI_PATH, OPERATIONS

EXAMPLE_COUNT = 12
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)


@pytest.fixture(autouse=True)
def refuse_outgoing_requests(monkeypatch):
    def raise_connection_error(*_args, **_kwargs):
        raise requests.ConnectionError("Generated input must not reach another host")

    def raise_connect_error(*_args, **_kwargs):
        raise httpx.ConnectError("Generated input must not reach Notion")

    monkeypatch.setattr(requests.Session, "send", raise_connection_error)
    monkeypatch.setattr(httpx.Client, "send", raise_connect_error)


@pytest.fixture
def record_ids(user):
    """The id of an existing record, by the first segment of its path."""
    highlight = create_highlight(user)
    return {"items": highlight.item_id, "highlights": highlight.id, "tags": create_tag(user).id}


def substitute_record_ids(case, record_ids):
    """Replace generated ids, with which nearly every request would end at a 404."""
    if record_id := record_ids.get(case.path.split("/")[1]):
        case.path_parameters = dict.fromkeys(case.path_parameters, str(record_id))
    if isinstance(case.body, dict) and "itemId" in case.body:
        case.body["itemId"] = str(record_ids["items"])


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_generated_input_causes_no_500(operation, app, client, record_ids):
    definition = SCHEMA[operation.path][operation.method]
    cases = definition.as_strategy()
    if operation.list_inputs():
        cases |= definition.as_strategy(generation_mode=GenerationMode.NEGATIVE)
    headers = {"Authorization": client.environ_base["HTTP_AUTHORIZATION"]}

    @given(cases)
    @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
    def check_case(case):
        substitute_record_ids(case, record_ids)

        assert case.call(app=app, session=client, headers=headers).status_code != 500

    check_case()
