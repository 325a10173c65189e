from datetime import timedelta

import pytest
import time_machine

from dev.sample_files import SENTENCE, build_pdf
from margent.content.fetch_queue import (
    LEASE_DURATION,
    MAX_LEASED_JOB_COUNT,
    create_missing_jobs,
    defer_fetches,
    lease_jobs,
)
from margent.content.http_client import MAX_BODY_BYTES
from margent.content.models import FetchJob
from margent.content.tasks import recover_stalled_fetches
from margent.core.clock import get_current_time
from margent.core.database import db
from tests.support.content import (
    add_highlight,
    build_page,
    get_content,
    list_texts_due_tomorrow,
)
from tests.support.factories import create_item, create_user
from tests.support.sync_requests import build_change, post_sync


def test_a_saved_link_becomes_a_ready_article(save_link, serve_body):
    item = save_link(serve_body("/walden", build_page()))
    assert (item["status"], item["title"], item["wordCount"]) == ("ready", "Where I Lived", 352)


def test_a_link_saved_through_the_api_is_fetched(client, serve_body, run_queued_tasks):
    item = client.post("/items", json={"url": serve_body("/walden", build_page())}).json
    run_queued_tasks()
    assert "live deliberately" in get_content(client, item)["contentHtml"]


def test_a_highlight_in_an_article_reaches_the_review_queue(client, save_link, serve_body):
    add_highlight(client, save_link(serve_body("/", build_page(f"<p>{SENTENCE}</p>"))), SENTENCE)
    assert list_texts_due_tomorrow(client) == [SENTENCE]


def test_the_stored_html_is_sanitized(client, save_link, serve_body):
    body = '<pre onclick="run()"><a href="javascript:run()">Code</a></pre><script>run()</script>'
    item = save_link(serve_body("/", build_page(body)))
    assert "run()" not in get_content(client, item)["contentHtml"]


@pytest.mark.parametrize(
    ("text", "encoding", "head", "content_type"),
    [
        ("Жизнь в лесу", "koi8-r", "", "text/html; charset=KOI8-R"),
        ("森の生活", "shift_jis", '<meta charset="Shift_JIS">', "text/html"),
        ("“Forêt”", "cp1252", "", "text/html; charset=iso-8859-1"),
        ("Forêt 森", "utf-16", "", "text/html"),
        ("Forêt", "utf-8", "", "text/html"),
    ],
)
def test_decodes_the_declared_encoding(
    client, save_link, serve_body, text, encoding, head, content_type
):
    page = build_page(f"<p>{text}</p>", head).encode(encoding)
    assert (
        text in get_content(client, save_link(serve_body("/", page, content_type)))["contentHtml"]
    )


def test_keeps_a_title_that_was_saved_with_the_link(save_link, serve_body):
    assert save_link(serve_body("/", build_page()), title="Imported")["title"] == "Imported"


def test_keeps_an_author_that_the_user_cleared(client, user, serve_body, run_queued_tasks):
    page = build_page(head='<meta name="author" content="Henry Thoreau">')
    item = create_item(user, source_url=serve_body("/", page))
    post_sync(client, build_change("item", "update", item.id, author=""))
    run_queued_tasks()
    assert (item.status, item.author) == ("ready", "")


def test_a_link_to_a_pdf_becomes_a_document(save_link, serve_body):
    item = save_link(serve_body("/economy.pdf", build_pdf(), "application/octet-stream"))
    assert (item["type"], item["fileFormat"], item["title"]) == ("document", "pdf", "economy")


def test_a_link_to_an_encrypted_pdf_says_so(save_link, serve_body):
    item = save_link(serve_body("/", build_pdf(password="secret"), "application/pdf"))
    assert (item["status"], item["fetchError"]) == ("failed", "encrypted_file")


def test_a_link_to_an_unreadable_format_says_so(save_link, serve_body):
    assert save_link(serve_body("/", b"\x00", "font/woff"))["fetchError"] == "unsupported_content"


def test_a_missing_page_fails_once_and_keeps_its_link(save_link, site):
    url = site.url_for("/missing")
    item = save_link(url)
    assert (item["status"], item["fetchFailureCount"], item["sourceUrl"]) == ("failed", 1, url)


def test_an_oversized_page_fails_and_keeps_its_link(save_link, serve_body):
    url = serve_body("/", bytes(MAX_BODY_BYTES + 1))
    item = save_link(url)
    assert (item["status"], item["fetchError"], item["sourceUrl"]) == ("failed", "too_large", url)


def test_a_transient_error_is_retried(save_link, site, serve_body):
    site.expect_oneshot_request("/").respond_with_data(status=503)
    assert save_link(serve_body("/", build_page()))["status"] == "ready"


def test_retries_stop_after_three_failures(save_link, site, serve_body):
    item = save_link(serve_body("/", "", status=503))
    assert (item["status"], item["fetchFailureCount"], len(site.log)) == ("failed", 3, 3)


def test_the_users_notes_survive_three_failures(save_link, serve_body):
    item = save_link(serve_body("/", "", status=503), annotation="From Ada")
    assert (item["annotation"], item["contentUpdatedAt"]) == ("From Ada", None)


def test_retry_fetches_a_failed_item_again(save_link, retry_item, site, serve_body):
    item = save_link(site.url_for("/late"))
    serve_body("/late", build_page())
    item = retry_item(item)
    assert (item["status"], item["fetchError"], item["fetchFailureCount"]) == ("ready", None, 0)


def test_retry_leaves_a_complete_item_alone(save_link, retry_item, site, serve_body):
    retry_item(save_link(serve_body("/", build_page())))
    assert len(site.log) == 1


def test_a_job_that_redis_lost_is_enqueued_again(user, serve_body, run_queued_tasks):
    item = create_item(user, source_url=serve_body("/", build_page()))
    create_missing_jobs(user.id)
    lease_jobs(user.id, is_deferred=False)
    run_queued_tasks()

    with time_machine.travel(get_current_time() + LEASE_DURATION + timedelta(seconds=1)):
        recover_stalled_fetches()
        run_queued_tasks()
    assert item.status == "ready"


def test_a_job_whose_worker_died_three_times_fails(user, serve_body, run_queued_tasks):
    item = create_item(user, source_url=serve_body("/", build_page()))
    db.session.add(FetchJob(item_id=item.id, user_id=user.id, attempt_count=3))
    run_queued_tasks()
    assert item.status == "failed"


def add_deferred_links(user, serve_body, link_count):
    urls = (serve_body(f"/imported/{index}", build_page()) for index in range(link_count))
    items = [create_item(user, source_url=url) for url in urls]
    defer_fetches(user.id, [item.id for item in items])
    return items


def test_a_new_link_is_fetched_before_imported_links(user, save_link, site, serve_body):
    add_deferred_links(user, serve_body, 3)
    save_link(serve_body("/new", build_page()))
    first_request, _response = site.log[0]
    assert first_request.path == "/new"


def test_imported_links_are_all_fetched_in_batches(user, serve_body, run_queued_tasks):
    items = add_deferred_links(user, serve_body, MAX_LEASED_JOB_COUNT + 2)
    run_queued_tasks()
    assert {item.status for item in items} == {"ready"}


def test_another_users_content_is_not_found(create_client, save_link, serve_body):
    item = save_link(serve_body("/", build_page()))
    assert create_client(create_user()).get(f"/items/{item['id']}/content").status_code == 404
