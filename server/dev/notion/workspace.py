"""The pages and the request budget of one integration token, in memory."""

from dataclasses import dataclass, field
from time import monotonic
from typing import Any
from uuid import uuid4

from dev.notion.schemas import AppendBlocksRequest, Block, CreatePageRequest, RichText

BOT_ID = "00000000-0000-4000-8000-000000000b07"
SHARED_PAGE_TITLES = ("Reading notes", "Commonplace book", "Research")

Json = dict[str, Any]


class RequestError(Exception):
    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code


@dataclass
class Page:
    title: str
    id: str = field(default_factory=lambda: str(uuid4()))
    blocks: list[Json] = field(default_factory=list)
    in_trash: bool = False

    def to_json(self) -> Json:
        return {
            "object": "page",
            "id": self.id,
            "url": f"https://notion.example/{self.id}",
            "in_trash": self.in_trash,
            "properties": {"title": {"type": "title", "title": [{"plain_text": self.title}]}},
        }


class Workspace:
    def __init__(self) -> None:
        self.pages = {page.id: page for page in map(Page, SHARED_PAGE_TITLES)}
        self.max_requests_per_second = 3
        self.rate_limited_count = 0
        self._request_times: list[float] = []

    def enforce_rate_limit(self) -> None:
        now = monotonic()
        self._request_times = [time for time in self._request_times if time > now - 1]
        if len(self._request_times) >= self.max_requests_per_second:
            self.rate_limited_count += 1
            raise RequestError(429, "rate_limited", "The request rate is over the limit")
        self._request_times.append(now)

    def get_page(self, page_id: str) -> Page:
        if page_id not in self.pages:
            raise RequestError(404, "object_not_found", f"No page has id {page_id}")
        return self.pages[page_id]

    def create_page(self, body: CreatePageRequest) -> Page:
        title = _join_segments(body.properties["title"]["title"])
        return self.add_child_page(body.parent["page_id"], title, BOT_ID)

    def add_child_page(self, parent_id: str, title: str, author_id: str) -> Page:
        parent = self._get_editable_page(parent_id)
        page = Page(title)
        self.pages[page.id] = page
        parent.blocks.append(_build_block(page.id, "child_page", {"title": title}, author_id))
        return page

    def append_blocks(self, page_id: str, body: AppendBlocksRequest) -> list[Json]:
        page = self._get_editable_page(page_id)
        block_ids = [block["id"] for block in page.blocks]
        if body.after and body.after not in block_ids:
            raise RequestError(400, "validation_error", f"No child block has id {body.after}")
        index = block_ids.index(body.after) + 1 if body.after else len(block_ids)
        blocks = [_build_text_block(block) for block in body.children]
        page.blocks[index:index] = blocks
        return blocks

    def _get_editable_page(self, page_id: str) -> Page:
        page = self.get_page(page_id)
        if page.in_trash:
            raise RequestError(400, "validation_error", f"The page {page_id} is archived")
        return page


def _build_text_block(block: Block) -> Json:
    content = {"rich_text": [{"plain_text": _join_segments(block.rich_text)}]}
    return _build_block(str(uuid4()), block.type, content, BOT_ID)


def _build_block(block_id: str, block_type: str, content: Json, author_id: str) -> Json:
    return {
        "id": block_id,
        "type": block_type,
        block_type: content,
        "created_by": {"id": author_id},
    }


def _join_segments(rich_text: RichText) -> str:
    return "".join(segment.text.content for segment in rich_text)
