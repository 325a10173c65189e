import socket

import pytest
from pydantic import ValidationError

from margent.search.settings import SearchSettings
from tests.support.factories import create_user, set_fields
from tests.support.search import SLEEP_TEXTS, create_highlights

COMPLETIONS_PATH = "/v1/chat/completions"
QUESTION = {"question": "How long should a nap be?"}


@pytest.fixture(autouse=True)
def library(user):
    create_highlights(user, [SLEEP_TEXTS[0]])


@pytest.fixture
def endpoint(httpserver, settings):
    settings.search.chat_completions_url = httpserver.url_for(COMPLETIONS_PATH)
    settings.search.chat_completions_model = "local-model"
    return httpserver


def set_reply(endpoint, reply):
    completion = {"choices": [{"message": {"role": "assistant", "content": reply}}]}
    endpoint.expect_request(COMPLETIONS_PATH).respond_with_json(completion)


def get_sent_prompt(endpoint):
    [(request, _response)] = endpoint.log
    [message] = request.json["messages"]
    return message["content"]


def test_custom_instructions_are_prepended_to_the_prompt(client, user, endpoint):
    set_fields(user, ai_instructions="Answer like a ship's captain.")
    set_reply(endpoint, "Keep it short [1].")

    client.post("/ask", json=QUESTION)

    assert get_sent_prompt(endpoint).startswith("Answer like a ship's captain.\n\n")


def test_prompt_has_no_text_of_another_account(client, endpoint, run_queued_tasks):
    create_highlights(create_user(), ["A long nap is my secret."])
    run_queued_tasks()
    set_reply(endpoint, "Keep it short [1].")

    client.post("/ask", json=QUESTION)

    assert SLEEP_TEXTS[0] in get_sent_prompt(endpoint)
    assert "my secret" not in get_sent_prompt(endpoint)


def test_citation_of_a_passage_that_was_not_sent_is_discarded(client, endpoint):
    set_reply(endpoint, "Keep it short [1, 7]. Drink coffee [9].")

    answer = client.post("/ask", json=QUESTION).json

    assert (answer["mode"], answer["answer"]) == ("generated", "Keep it short. [1] Drink coffee.")


def test_endpoint_may_decline_the_question(client, endpoint):
    set_reply(endpoint, "NOT_COVERED")

    assert client.post("/ask", json=QUESTION).json["answer"] is None


@pytest.mark.parametrize("reply", ["No citation.", "A false citation [2].", "", None])
def test_reply_without_a_valid_citation_falls_back_to_quotes(client, endpoint, reply):
    set_reply(endpoint, reply)

    assert client.post("/ask", json=QUESTION).json["answer"] == f"{SLEEP_TEXTS[0]} [1]"


def test_error_status_falls_back_to_quotes(client, endpoint):
    endpoint.expect_request(COMPLETIONS_PATH).respond_with_data(status=500)

    assert client.post("/ask", json=QUESTION).json["mode"] == "extractive"


def test_timeout_falls_back_to_quotes(client, settings, free_port):
    settings.search.chat_completions_url = f"http://127.0.0.1:{free_port}"
    settings.search.chat_completions_timeout_seconds = 0.1

    with socket.create_server(("127.0.0.1", free_port)):
        answer = client.post("/ask", json=QUESTION).json

    assert answer["mode"] == "extractive"


def test_default_server_cannot_generate(client):
    assert client.get("/ask/capabilities").json == {"canGenerate": False}


@pytest.mark.usefixtures("endpoint")
def test_server_with_an_endpoint_can_generate(client):
    assert client.get("/ask/capabilities").json == {"canGenerate": True}


def test_endpoint_without_a_model_is_a_configuration_error():
    with pytest.raises(ValidationError, match="CHAT_COMPLETIONS_MODEL"):
        SearchSettings(chat_completions_url="http://127.0.0.1")
