"""The calls that an export makes to Notion's API."""

import logging
from collections.abc import Iterator
from contextlib import closing, contextmanager
from http import HTTPStatus
from typing import Any, NamedTuple, cast

import httpx
from notion_client import Client, RetryOptions, iterate_paginated_api
from notion_client.errors import HTTPResponseError, RequestTimeoutError

from margent.core.errors import ApiError
from margent.core.settings import get_settings
from margent.exports.models import NotionErrorCode

NOTION_VERSION = "2025-09-03"
# The library waits for Retry-After on a 429. It never repeats a write after a server error.
RETRY_OPTIONS = RetryOptions(max_retries=3)
ERROR_CODES_BY_STATUS: dict[int, NotionErrorCode] = {
    HTTPStatus.BAD_REQUEST: "request_refused",
    HTTPStatus.UNAUTHORIZED: "invalid_token",
    HTTPStatus.FORBIDDEN: "request_refused",
    HTTPStatus.NOT_FOUND: "page_unavailable",
}

Json = dict[str, Any]


class NotionError(ApiError):
    def __init__(self, code: NotionErrorCode, message: str) -> None:
        super().__init__(message, code=code)
        self.error_code = code
        self.is_transient = code == "notion_unavailable"
        self.status_code = 503 if self.is_transient else 422


class Bot(NamedTuple):
    id: str
    workspace_name: str


class Page(NamedTuple):
    id: str
    title: str
    url: str


class NotionClient:
    def __init__(self, client: Client) -> None:
        self._client = client

    def fetch_bot(self) -> Bot:
        user = cast(Json, self._client.users.me())
        return Bot(user["id"], user.get("bot", {}).get("workspace_name") or "")

    def search_pages(self, query: str) -> Iterator[Page]:
        page_filter = {"property": "object", "value": "page"}
        pages = iterate_paginated_api(self._client.search, query=query, filter=page_filter)
        return map(_parse_page, pages)

    def find_page(self, page_id: str) -> Page | None:
        """Return None if the page is deleted, in the trash or not shared with the token."""
        try:
            page = cast(Json, self._client.pages.retrieve(page_id))
        except HTTPResponseError as error:
            if error.status == HTTPStatus.NOT_FOUND:
                return None
            raise
        return None if page["in_trash"] else _parse_page(page)

    def create_page(self, parent_page_id: str, title: str) -> Page:
        properties = {"title": {"title": [{"text": {"content": title}}]}}
        page = self._client.pages.create(parent={"page_id": parent_page_id}, properties=properties)
        return _parse_page(cast(Json, page))

    def list_blocks(self, page_id: str) -> list[Json]:
        return list(iterate_paginated_api(self._client.blocks.children.list, block_id=page_id))

    def insert_blocks(self, page_id: str, blocks: list[Json], after_id: str | None) -> list[str]:
        """Add `blocks` after the block `after_id`, or else at the end, and return their ids."""
        position = {"after": after_id} if after_id else {}
        response = self._client.blocks.children.append(page_id, children=blocks, **position)
        return [block["id"] for block in cast(Json, response)["results"][: len(blocks)]]


@contextmanager
def open_client(token: str) -> Iterator[NotionClient]:
    """Yield a client for `token`, and convert any failure of its calls to NotionError."""
    client = Client(
        auth=token,
        base_url=get_settings().exports.notion_api_url,
        notion_version=NOTION_VERSION,
        retry=RETRY_OPTIONS,
        logger=logging.getLogger(__name__),
    )
    try:
        with closing(client):
            yield NotionClient(client)
    except HTTPResponseError as error:
        code = ERROR_CODES_BY_STATUS.get(error.status, "notion_unavailable")
        raise NotionError(code, f"Notion returned status {error.status}") from error
    except (RequestTimeoutError, httpx.TransportError) as error:
        raise NotionError("notion_unavailable", "Notion sent no response") from error


def join_plain_text(rich_text: list[Json]) -> str:
    return "".join(segment["plain_text"] for segment in rich_text)


def _parse_page(page: Json) -> Page:
    # In a database, the title property has a name that the user chose.
    properties = page["properties"].values()
    title = [segment for entry in properties for segment in entry.get("title", [])]
    return Page(page["id"], join_plain_text(title), page["url"])
