"""Fetches every user-supplied URL: pages, feeds, transcripts and images."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any

import requests
from werkzeug.http import parse_options_header

from margent.content.errors import FetchError, FetchErrorCode
from margent.content.guarded_adapter import GuardedAdapter
from margent.core.adapters import get_adapters
from margent.core.text_decoding import decode_text

MAX_BODY_BYTES = 20 * 1024**2
MAX_REDIRECT_COUNT = 10
TIMEOUT_SECONDS = 30
CHUNK_BYTES = 64 * 1024
USER_AGENT = "Mozilla/5.0 (compatible; Margent/1.0; read-later app)"


@dataclass(frozen=True)
class HttpResponse:
    url: str
    """The URL after redirects."""
    media_type: str
    charset: str | None
    body: bytes
    """Decompressed. Empty for audio and video, which the reader streams from their source."""

    @property
    def text(self) -> str:
        return decode_text(self.body)


def fetch_url(
    url: str,
    *,
    json_body: dict[str, Any] | None = None,
    timeout_seconds: float = TIMEOUT_SECONDS,
) -> HttpResponse:
    """GET `url`, or POST `json_body` to it. Raises FetchError unless the response is a success."""
    adapter = GuardedAdapter(
        timeout_seconds=timeout_seconds, allows_loopback=get_adapters().allows_loopback_fetches
    )
    timeout_error = FetchError("timeout", f"The response took more than {timeout_seconds} s")
    try:
        with _create_session(adapter) as session:
            method = "GET" if json_body is None else "POST"
            response = _read_response(
                session.request(method, url, json=json_body, timeout=timeout_seconds, stream=True)
            )
    except requests.TooManyRedirects as error:
        raise FetchError("too_many_redirects", str(error)) from error
    # A malformed URL or Location header raises ValueError.
    except (requests.RequestException, ValueError) as error:
        if adapter.is_expired:
            raise timeout_error from error
        raise FetchError("unreachable", f"The request raised {type(error).__name__}") from error
    # Without Content-Length, a body that was cut off at the deadline looks complete.
    if adapter.is_expired:
        raise timeout_error
    return response


def _create_session(adapter: GuardedAdapter) -> requests.Session:
    session = requests.Session()
    # A proxy from the environment would resolve hosts itself, outside the address guard.
    session.trust_env = False
    session.max_redirects = MAX_REDIRECT_COUNT
    session.headers["User-Agent"] = USER_AGENT
    session.hooks["response"].append(_discard_redirect_body)
    session.mount("http://", adapter)
    session.mount("https://", adapter)
    return session


def _discard_redirect_body(response: requests.Response, **_options: object) -> None:
    """requests would otherwise read the body of a redirect without any size limit."""
    if response.is_redirect:
        response.close()


def _read_response(response: requests.Response) -> HttpResponse:
    with response:
        if not response.ok:
            status_code = response.status_code
            raise FetchError(_get_error_code(status_code), f"The status code is {status_code}")
        media_type, options = parse_options_header(response.headers.get("Content-Type", "").lower())
        body = b"" if media_type.startswith(("audio/", "video/")) else _read_body(response)
        return HttpResponse(response.url, media_type, options.get("charset"), body)


def _read_body(response: requests.Response) -> bytes:
    body = bytearray()
    for chunk in response.iter_content(CHUNK_BYTES):
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            raise FetchError("too_large", f"The body exceeds {MAX_BODY_BYTES} bytes")
    return bytes(body)


def _get_error_code(status_code: int) -> FetchErrorCode:
    if status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.GONE):
        return "not_found"
    is_overloaded = status_code in (HTTPStatus.REQUEST_TIMEOUT, HTTPStatus.TOO_MANY_REQUESTS)
    if is_overloaded or status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        return "site_unavailable"
    return "access_denied"
