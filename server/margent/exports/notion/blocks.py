"""An item as Notion blocks, within the size limits of Notion's API."""

import json
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from margent.exports.notion.client import Json
from margent.exports.scope import ExportedHighlight, ExportedItem
from margent.library.duplicates import hash_text

MAX_URL_LENGTH = 2000
# Notion allows 2,000 UTF-16 code units in a segment, and a code point takes at most two.
MAX_SEGMENT_LENGTH = 1000
# At 12 bytes for an escaped code point, one block always fits in a request.
MAX_BLOCK_LENGTH = 20_000
MAX_BATCH_BLOCK_COUNT = 100
MAX_BATCH_BYTES = 450_000

NOTE_STYLE = {"icon": {"type": "emoji", "emoji": "📝"}, "color": "gray_background"}
DETAIL_STYLE = {"color": "gray"}


class Block(NamedTuple):
    key: str
    """Identifies the block across exports. A page receives each key once."""
    type: str
    text: str
    style: Json
    url: str | None = None

    def to_json(self) -> Json:
        link = {"url": self.url} if self.url else None
        segments = _split_text(self.text, MAX_SEGMENT_LENGTH)
        rich_text = [{"text": {"content": segment, "link": link}} for segment in segments]
        return {"type": self.type, self.type: {"rich_text": rich_text, **self.style}}


def build_blocks(item: ExportedItem) -> Iterator[Block]:
    url = item.record.source_url
    yield from _build_details("item", item.record.author, item.tag_names)
    if url:
        yield Block("url", "paragraph", url, {}, url if len(url) <= MAX_URL_LENGTH else None)
    yield from _build_note("item", item.record.annotation)
    for highlight in item.highlights:
        yield from _build_highlight(highlight)


def split_into_batches(blocks: Iterable[Block]) -> Iterator[list[Block]]:
    """Yield consecutive parts of `blocks` that each fit in one request."""
    batch: list[Block] = []
    batch_bytes = 0
    for block in blocks:
        block_bytes = len(json.dumps(block.to_json()))
        if len(batch) == MAX_BATCH_BLOCK_COUNT or batch_bytes + block_bytes > MAX_BATCH_BYTES:
            yield batch
            batch, batch_bytes = [], 0
        batch.append(block)
        batch_bytes += block_bytes
    if batch:
        yield batch


def _build_highlight(highlight: ExportedHighlight) -> Iterator[Block]:
    yield Block(highlight.id, "quote", highlight.text, {"color": f"{highlight.color}_background"})
    yield from _build_note(highlight.id, highlight.note)
    yield from _build_details(highlight.id, highlight.location_label, highlight.tag_names)


def _build_note(owner_key: str, note: str) -> Iterator[Block]:
    for index, text in enumerate(_split_text(note, MAX_BLOCK_LENGTH)):
        yield Block(f"{owner_key}/note/{index}/{hash_text(text)}", "callout", text, NOTE_STYLE)


def _build_details(owner_key: str, label: str, tag_names: Iterable[str]) -> Iterator[Block]:
    text = " · ".join(filter(None, [label, *(f"#{name}" for name in tag_names)]))
    if text:
        yield Block(f"{owner_key}/details/{hash_text(text)}", "paragraph", text, DETAIL_STYLE)


def _split_text(text: str, max_length: int) -> list[str]:
    return [text[start : start + max_length] for start in range(0, len(text), max_length)]
