"""HTTP access to a service whose address is a setting, honoring Retry-After and Backoff."""

import re
import time
from collections.abc import Mapping
from http import HTTPStatus
from typing import TypeVar

import requests
from pydantic import TypeAdapter, ValidationError
from requests.adapters import HTTPAdapter
from urllib3 import Retry

from margent.imports.errors import SourceError

TIMEOUT_SECONDS = 60
MAX_DELAY_SECONDS = 600
TOKEN = re.compile(r"[!-~]+")
# urllib3 waits for Retry-After if a response has it, and otherwise backs off exponentially.
RETRY_POLICY = Retry(
    total=6,
    connect=2,
    status_forcelist=(429, 500, 502, 503, 504),
    backoff_factor=0.5,
    retry_after_max=MAX_DELAY_SECONDS,
)

BodyT = TypeVar("BodyT")


class SourceClient:
    def __init__(self, base_url: str, headers: Mapping[str, str]) -> None:
        self._base_url = base_url.rstrip("/")
        self._backoff_seconds = 0
        self._session = requests.Session()
        self._session.headers.update(headers)
        self._session.mount(self._base_url, HTTPAdapter(max_retries=RETRY_POLICY))

    def close(self) -> None:
        self._session.close()

    def fetch_response(
        self, path: str, query: Mapping[str, str] | None = None
    ) -> requests.Response:
        if self._backoff_seconds:
            time.sleep(self._backoff_seconds)
        try:
            # A redirect is not followed, so the token is sent to no other host.
            response = self._session.get(
                self._base_url + path, params=query, timeout=TIMEOUT_SECONDS, allow_redirects=False
            )
        except requests.RequestException as error:
            raise SourceError("source_unavailable", f"GET {path} failed after retries") from error
        if response.status_code in (HTTPStatus.UNAUTHORIZED, HTTPStatus.FORBIDDEN):
            raise SourceError("invalid_token", "The source rejected sourceToken")
        if response.status_code != HTTPStatus.OK:
            raise SourceError("source_unavailable", f"GET {path} returned {response.status_code}")
        backoff = response.headers.get("Backoff", "")
        self._backoff_seconds = min(int(backoff), MAX_DELAY_SECONDS) if backoff.isdecimal() else 0
        return response


def require_valid_token(token: str) -> None:
    if not TOKEN.fullmatch(token):
        raise SourceError("invalid_token", "sourceToken must be printable ASCII without spaces")


def parse_body(response: requests.Response, schema: type[BodyT]) -> BodyT:
    try:
        return TypeAdapter(schema).validate_json(response.content)
    except ValidationError as error:
        raise SourceError("source_unavailable", "The source sent an unexpected body") from error
