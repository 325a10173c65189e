from unittest.mock import patch
from uuid import uuid5

import pytest

from dev.notion.workspace import RequestError
from margent.core.advisory_lock import try_advisory_lock
from margent.exports.notion.client import NotionClient
from margent.exports.notion.jobs import MAX_ATTEMPT_COUNT, cancel_job
from margent.exports.tasks import run_notion_job
from tests.support.factories import create_highlight, create_item

PAGE_TEXTS = [["Refrain", "Verse", "Refrain"], ["Other"]]
OUTAGE = RequestError(503, "service_unavailable", "Notion is unavailable")


@pytest.fixture(autouse=True)
def started_export(notion, user):
    """Two items with one title, of which the first repeats a highlight."""
    for texts in PAGE_TEXTS:
        item = create_item(user, author="")
        for index, text in enumerate(texts):
            create_highlight(user, item, text=text, sort_order=index)
    notion.start_export()


def raise_after_call(target, method_name, error):
    method = getattr(target, method_name)

    def call_and_raise(*args):
        method(*args)
        raise error

    return patch.object(target, method_name, call_and_raise)


@pytest.mark.parametrize("method_name", ["create_page", "insert_blocks"])
def test_worker_killed_between_a_write_and_its_commit_adds_no_duplicates(notion, user, method_name):
    with raise_after_call(NotionClient, method_name, SystemExit()), pytest.raises(SystemExit):
        run_notion_job(str(user.id))

    job = notion.resume_export()

    assert notion.list_page_texts() == PAGE_TEXTS
    assert (job["state"], job["addedHighlightCount"]) == ("done", 4)


@pytest.mark.parametrize("method_name", ["create_page", "append_blocks"])
def test_server_error_after_an_applied_write_adds_no_duplicates(notion, method_name):
    with raise_after_call(notion.workspace, method_name, OUTAGE):
        assert notion.run_worker()["state"] == "running"

    notion.resume_export()

    assert notion.list_page_texts() == PAGE_TEXTS


def test_recovery_does_not_write_to_a_page_that_the_user_created(notion):
    notion.workspace.add_child_page(notion.parent_page.id, "Walden", author_id="person")
    with patch.object(notion.workspace, "create_page", side_effect=OUTAGE):
        notion.run_worker()

    notion.resume_export()

    assert notion.list_page_texts() == [[], *PAGE_TEXTS]


def test_lasting_outage_fails_the_job(notion):
    with patch.object(notion.workspace, "create_page", side_effect=OUTAGE):
        jobs = [notion.resume_export() for _ in range(MAX_ATTEMPT_COUNT + 1)]

    assert (jobs[-1]["state"], jobs[-1]["errorCode"]) == ("failed", "notion_unavailable")


@pytest.mark.parametrize(
    ("status", "notion_code", "expected_code"),
    [
        (401, "unauthorized", "invalid_token"),
        (403, "restricted_resource", "request_refused"),
        (404, "object_not_found", "page_unavailable"),
    ],
)
def test_refusal_fails_the_job_with_its_reason(notion, status, notion_code, expected_code):
    error = RequestError(status, notion_code, "Refused")
    with patch.object(notion.workspace, "create_page", side_effect=error):
        job = notion.run_worker()

    assert (job["state"], job["errorCode"]) == ("failed", expected_code)


def test_second_worker_writes_nothing_while_the_first_holds_the_lock(notion, user):
    with try_advisory_lock(uuid5(user.id, "notion")):
        notion.run_worker()

    assert notion.list_page_texts() == []


def test_canceled_export_stops_and_the_next_one_continues(app, notion, user):
    insert_blocks = NotionClient.insert_blocks
    user_id = user.id

    def cancel_and_insert_blocks(*args):
        with app.app_context():
            cancel_job(user_id)
        return insert_blocks(*args)

    with patch.object(NotionClient, "insert_blocks", cancel_and_insert_blocks):
        assert notion.run_worker() is None
    assert notion.list_page_texts() == PAGE_TEXTS[:1]

    notion.run_export()

    assert notion.list_page_texts() == PAGE_TEXTS
