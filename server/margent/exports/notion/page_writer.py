"""Adds to an item's Notion page the blocks that it has not received.

Notion has no idempotency keys, and a worker can stop between a write and the commit that records
it. So before repeating a write, the writer reads the page and records what it finds there.
"""

from collections import defaultdict, deque
from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from margent.core.database import db
from margent.exports.models import NotionItemPage, NotionJob
from margent.exports.notion.blocks import Block, build_blocks, split_into_batches
from margent.exports.notion.client import Json, NotionClient, join_plain_text
from margent.exports.scope import ExportedItem
from margent.library.duplicates import hash_text


def load_item_page_ids(user_id: UUID) -> set[str | None]:
    return set(db.session.scalars(select(NotionItemPage.page_id).filter_by(user_id=user_id)))


class PageWriter:
    def __init__(self, client: NotionClient, job: NotionJob, bot_id: str) -> None:
        self._client = client
        self._job = job
        self._bot_id = bot_id

    def write_item(self, item: ExportedItem) -> None:
        blocks = list(build_blocks(item))
        page = db.session.get(NotionItemPage, (item.record.id, self._job.parent_page_id))
        if page is not None:
            page.page_id = page.page_id or self._find_unrecorded_page(item.display_title)
        if page is None or page.page_id is None:
            self._create_page(item, blocks)
        elif all(block.key in page.block_ids for block in blocks):
            return
        elif self._client.find_page(page.page_id) is None:
            self._create_page(item, blocks)
        else:
            remote_blocks = self._client.list_blocks(page.page_id)
            self._recover_unrecorded_blocks(page, blocks, remote_blocks)
            self._add_blocks(page, page.page_id, blocks, {block["id"] for block in remote_blocks})

    def _create_page(self, item: ExportedItem, blocks: list[Block]) -> None:
        page = db.session.merge(
            NotionItemPage(
                item_id=item.record.id,
                parent_page_id=self._job.parent_page_id,
                user_id=self._job.user_id,
                page_id=None,
                block_ids={},
            )
        )
        # Committed first: a row without page_id makes the next attempt look for the page.
        db.session.commit()
        page.page_id = self._client.create_page(page.parent_page_id, item.display_title).id
        db.session.commit()
        self._add_blocks(page, page.page_id, blocks, remote_ids=set())

    def _find_unrecorded_page(self, title: str) -> str | None:
        recorded_ids = load_item_page_ids(self._job.user_id)
        page_ids = (
            block["id"]
            for block in self._client.list_blocks(self._job.parent_page_id)
            if block["type"] == "child_page"
            and block["child_page"]["title"] == title
            and block["created_by"]["id"] == self._bot_id
            and block["id"] not in recorded_ids
        )
        return next(page_ids, None)

    def _recover_unrecorded_blocks(
        self, page: NotionItemPage, blocks: list[Block], remote_blocks: list[Json]
    ) -> None:
        recorded_ids = set(page.block_ids.values())
        ids_by_content: dict[tuple[str, str], deque[str]] = defaultdict(deque)
        for remote in remote_blocks:
            if remote["id"] not in recorded_ids:
                text = join_plain_text(remote[remote["type"]].get("rich_text", []))
                ids_by_content[remote["type"], hash_text(text)].append(remote["id"])
        for block in blocks:
            matching_ids = ids_by_content[block.type, hash_text(block.text)]
            if matching_ids and block.key not in page.block_ids:
                self._record_blocks(page, [block], [matching_ids.popleft()])

    def _add_blocks(
        self, page: NotionItemPage, page_id: str, blocks: list[Block], remote_ids: set[str]
    ) -> None:
        """Insert each run of new `blocks` after the last block before it that still exists."""
        after_id = None
        for is_recorded, run in groupby(blocks, key=lambda block: block.key in page.block_ids):
            if is_recorded:
                run_ids = [page.block_ids[block.key] for block in run]
                existing_ids = [block_id for block_id in run_ids if block_id in remote_ids]
                after_id = existing_ids[-1] if existing_ids else after_id
                continue
            for batch in split_into_batches(run):
                children = [block.to_json() for block in batch]
                block_ids = self._client.insert_blocks(page_id, children, after_id)
                self._record_blocks(page, batch, block_ids)
                db.session.commit()
                after_id = block_ids[-1]

    def _record_blocks(self, page: NotionItemPage, blocks: list[Block], ids: list[str]) -> None:
        keys = [block.key for block in blocks]
        page.block_ids = page.block_ids | dict(zip(keys, ids, strict=True))
        self._job.added_block_count += len(blocks)
        self._job.added_highlight_count += sum(block.type == "quote" for block in blocks)
        self._job.attempt_count = 0
