import pytest

from tests.support.content import get_item
from tests.support.sync_requests import build_change, post_sync


@pytest.fixture
def site(httpserver, settings):
    """A local server that also stands in for YouTube, X and Apple. An unknown path is a 404."""
    httpserver.no_handler_status_code = 404
    settings.content.youtube_url = httpserver.url_for("/youtube")
    settings.content.youtube_thumbnail_url = httpserver.url_for("/thumbnails")
    settings.content.x_oembed_url = httpserver.url_for("/x/oembed")
    settings.content.apple_podcasts_lookup_url = httpserver.url_for("/apple/lookup")
    return httpserver


@pytest.fixture
def serve_body(site):
    """Return a function that serves `body` at `path` and returns its URL."""

    def add_route(path, body, content_type="text/html; charset=utf-8", status=200):
        site.expect_request(path).respond_with_data(body, status, content_type=content_type)
        return site.url_for(path)

    return add_route


@pytest.fixture
def save_link(client, run_queued_tasks, site):
    """Return a function that saves `url` as a device does, and returns the fetched item."""

    def save_and_fetch(url, **fields):
        change = build_change("item", "create", sourceUrl=url, **fields)
        post_sync(client, change)
        run_queued_tasks()
        return get_item(client, change["entityId"])

    return save_and_fetch


@pytest.fixture
def retry_item(client, run_queued_tasks):
    def retry_and_fetch(item):
        client.post(f"/items/{item['id']}/retry")
        run_queued_tasks()
        return get_item(client, item["id"])

    return retry_and_fetch
