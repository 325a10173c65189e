"""Zotero's Web API. The parent of an annotation is an attachment, whose parent is the work."""

import re
from collections.abc import Callable, Iterable, Iterator
from contextlib import closing
from datetime import UTC
from urllib.parse import parse_qsl, urlsplit

from margent.core.settings import get_settings
from margent.imports.connectors.client import SourceClient, parse_body, require_valid_token
from margent.imports.connectors.zotero_schemas import ZoteroEntry, ZoteroItem, ZoteroKey
from margent.imports.parsed import ParsedHighlight, ParsedImport, ParsedItem
from margent.imports.parsers.colors import map_color
from margent.imports.parsers.dates import DateReader
from margent.imports.parsers.locations import format_book_location

MAX_PAGE_SIZE = 100
MAX_KEYS_PER_REQUEST = 50
RICH_TEXT_TAG = re.compile(r"</?(?:i|b|sub|sup)>")


def fetch_zotero_library(api_key: str, report_progress: Callable[[int], None]) -> ParsedImport:
    require_valid_token(api_key)
    headers = {"Zotero-API-Version": "3", "Zotero-API-Key": api_key}
    with closing(SourceClient(get_settings().imports.zotero_api_url, headers)) as client:
        user_id = parse_body(client.fetch_response("/keys/current"), ZoteroKey).user_id
        path = f"/users/{user_id}/items"
        annotations: list[ZoteroItem] = []
        for page in _fetch_pages(client, path, {"itemType": "annotation"}):
            annotations += page
            report_progress(len(annotations))
        attachments = _fetch_parents(client, path, annotations)
        works = _fetch_parents(client, path, attachments.values())
    works_by_attachment_key = {
        key: works.get(attachment.parent_item, attachment)
        for key, attachment in attachments.items()
    }
    return _convert_annotations(annotations, works_by_attachment_key)


def _fetch_pages(
    client: SourceClient, path: str, filters: dict[str, str]
) -> Iterator[list[ZoteroItem]]:
    query = {**filters, "limit": str(MAX_PAGE_SIZE)}
    while True:
        response = client.fetch_response(path, query)
        yield [entry.data for entry in parse_body(response, list[ZoteroEntry])]
        if "next" not in response.links:
            return
        query.update(parse_qsl(urlsplit(response.links["next"]["url"]).query))


def _fetch_parents(
    client: SourceClient, path: str, children: Iterable[ZoteroItem]
) -> dict[str, ZoteroItem]:
    keys = sorted({child.parent_item for child in children if child.parent_item})
    parents = {}
    for index in range(0, len(keys), MAX_KEYS_PER_REQUEST):
        filters = {"itemKey": ",".join(keys[index : index + MAX_KEYS_PER_REQUEST])}
        for page in _fetch_pages(client, path, {**filters, "includeTrashed": "1"}):
            parents.update({parent.key: parent for parent in page})
    return parents


def _convert_annotations(
    annotations: list[ZoteroItem], works_by_attachment_key: dict[str, ZoteroItem]
) -> ParsedImport:
    parsed = ParsedImport()
    dates = DateReader(UTC, parsed.warnings)
    items: dict[str, ParsedItem] = {}
    for annotation in sorted(annotations, key=lambda annotation: annotation.annotation_sort_index):
        key = annotation.parent_item
        work = works_by_attachment_key.get(key) or ZoteroItem(key=key)
        if work.deleted:
            parsed.skipped["deleted_at_source"] += 1
            continue
        if key not in items:
            items[key] = _convert_work(work, parsed)
        comment = RICH_TEXT_TAG.sub("", annotation.annotation_comment)
        if annotation.annotation_type in ("note", "text"):
            items[key].notes.append(comment)
        else:
            items[key].highlights.append(_convert_highlight(annotation, comment, dates))
    parsed.items += items.values()
    return parsed


def _convert_work(work: ZoteroItem, parsed: ParsedImport) -> ParsedItem:
    if not work.title:
        parsed.warnings["missing_title"] += 1
    authors = [creator for creator in work.creators if creator.creator_type == "author"]
    return ParsedItem(
        RICH_TEXT_TAG.sub("", work.title) or f"Zotero item {work.key}",
        author=", ".join(creator.full_name for creator in authors or work.creators),
        type="book" if work.item_type == "book" else "document",
        tag_names=work.tag_names,
    )


def _convert_highlight(annotation: ZoteroItem, comment: str, dates: DateReader) -> ParsedHighlight:
    return ParsedHighlight(
        RICH_TEXT_TAG.sub("", annotation.annotation_text),
        notes=(comment,),
        color=map_color(annotation.annotation_color),
        location_label=format_book_location(annotation.annotation_page_label, location=None),
        tag_names=annotation.tag_names,
        created_at=dates.parse_date(annotation.date_added),
    )
