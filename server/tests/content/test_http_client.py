import gzip
import time
from contextlib import ExitStack, suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer
from threading import Thread

import pytest

from margent.content.errors import FetchError
from margent.content.http_client import MAX_BODY_BYTES, MAX_REDIRECT_COUNT, fetch_url
from margent.core.adapters import Adapters


@pytest.fixture
def serve_endless_response(app):
    """Return a function that serves `prefix`, then `chunk` until the client disconnects."""

    def start_server(prefix, chunk, interval_seconds=0):
        class Handler(BaseRequestHandler):
            def handle(self):
                with suppress(OSError):
                    self.request.sendall(prefix)
                    while True:
                        self.request.sendall(chunk)
                        time.sleep(interval_seconds)

        server = servers.enter_context(ThreadingTCPServer(("127.0.0.1", 0), Handler))
        Thread(target=server.handle_request).start()
        return f"http://127.0.0.1:{server.server_address[1]}/"

    with ExitStack() as servers:
        yield start_server


def get_error_code(url, **options):
    with pytest.raises(FetchError) as error_info:
        fetch_url(url, **options)
    return error_info.value.code


def add_redirect(site, path, location):
    site.expect_request(path).respond_with_data(status=302, headers={"Location": location})


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost"])
def test_production_adapters_refuse_loopback_before_any_request(app, httpserver, host):
    app.config["ADAPTERS"] = Adapters()
    error_code = get_error_code(f"http://{host}:{httpserver.port}/")
    assert (error_code, httpserver.log) == ("blocked_address", [])


@pytest.mark.parametrize(
    "prefix",
    [
        pytest.param(b"HTTP/1.1 200 OK\r\nX-Padding: ", id="headers"),
        pytest.param(b"HTTP/1.1 200 OK\r\n\r\n", id="body"),
        pytest.param(b"HTTP/1.1 200 OK\r\nContent-Length: 9999\r\n\r\n", id="body with a length"),
    ],
)
def test_a_response_that_arrives_byte_by_byte_stops_at_the_deadline(serve_endless_response, prefix):
    url = serve_endless_response(prefix, b"a", interval_seconds=0.02)
    assert get_error_code(url, timeout_seconds=0.5) == "timeout"


def test_an_endless_body_stops_at_the_size_limit(serve_endless_response):
    url = serve_endless_response(b"HTTP/1.1 200 OK\r\n\r\n", bytes(1024**2))
    assert get_error_code(url) == "too_large"


def test_the_size_limit_applies_after_decompression(site):
    body = gzip.compress(bytes(MAX_BODY_BYTES + 1))
    site.expect_request("/").respond_with_data(body, headers={"Content-Encoding": "gzip"})
    assert get_error_code(site.url_for("/")) == "too_large"


def test_the_endless_body_of_a_redirect_is_not_read(serve_endless_response, serve_body):
    prefix = f"HTTP/1.1 302 Found\r\nLocation: {serve_body('/target', 'Arrived')}\r\n\r\n"
    url = serve_endless_response(prefix.encode(), b"a", interval_seconds=0.02)
    assert fetch_url(url).body == b"Arrived"


def test_follows_redirects_up_to_the_limit(site, serve_body):
    for index in range(MAX_REDIRECT_COUNT):
        add_redirect(site, f"/{index}", f"/{index + 1}")
    target_url = serve_body(f"/{MAX_REDIRECT_COUNT}", "Arrived")
    assert fetch_url(site.url_for("/0")).url == target_url


def test_a_redirect_loop_fails(site):
    add_redirect(site, "/loop", "/loop")
    assert get_error_code(site.url_for("/loop")) == "too_many_redirects"


@pytest.mark.parametrize("location", ["mailto:ada@example.com", "http://[broken"])
def test_a_redirect_to_anything_but_a_web_page_fails(serve_endless_response, location):
    prefix = f"HTTP/1.1 302 Found\r\nLocation: {location}\r\n\r\n"
    assert get_error_code(serve_endless_response(prefix.encode(), b"a")) == "unreachable"


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        (403, "access_denied"),
        (404, "not_found"),
        (429, "site_unavailable"),
        (503, "site_unavailable"),
    ],
)
def test_an_error_status_has_its_own_code(serve_body, status, expected):
    assert get_error_code(serve_body("/", "", status=status)) == expected
