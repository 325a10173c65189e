"""Stores and reads the content of items. The caller commits."""

import re
from dataclasses import asdict
from typing import Any
from uuid import UUID

from sqlalchemy.orm import defer

from margent.accounts.models import User
from margent.content.html_tree import convert_html_to_text
from margent.content.images import ImageCollector
from margent.content.models import ItemContent
from margent.content.readable import ReadableContent
from margent.content.sanitizer import ASSET_PATH_PREFIX, sanitize_html
from margent.content.text import (
    count_words,
    normalize_line,
    parse_language_tag,
    remove_invalid_characters,
)
from margent.content.urls import resolve_url
from margent.core.clock import get_current_time
from margent.core.database import db
from margent.library.models import Item
from margent.library.schemas import MAX_TITLE_LENGTH
from margent.sync.lookup import get_merge_target, get_record
from margent.sync.records import lock_user, update_record

IMAGE_SOURCE = re.compile(rf'src="({ASSET_PATH_PREFIX}[\w.]+)"')


def get_item(user: User, item_id: UUID) -> Item:
    return get_merge_target(get_record(Item, user.id, item_id))


def get_content(item: Item) -> ItemContent:
    """Return the content of `item`, which is empty if none is stored."""
    content = db.session.get(ItemContent, item.id, options=[defer(ItemContent.content_text)])
    return content or ItemContent(content_text="", image_urls=[])


def store_content(item: Item, content: ReadableContent) -> None:
    """Sanitize and store `content`, register its images and mark `item` as ready."""
    base_url = content.base_url or item.source_url
    images = ImageCollector(item)
    cover_url = images.register_image(
        resolve_url(base_url, normalize_line(content.cover_url or ""))
    )
    html, text = _build_html_and_text(content, base_url, images)

    lock_user(item.user_id)
    images.insert_assets()
    db.session.merge(
        ItemContent(
            item_id=item.id,
            user_id=item.user_id,
            content_html=html or None,
            content_text=text,
            transcript=[asdict(cue) for cue in content.transcript] or None,
            chapters=[asdict(chapter) for chapter in content.chapters] or None,
            image_urls=list(dict.fromkeys(IMAGE_SOURCE.findall(html))),
        )
    )
    values = {
        **select_missing_metadata(item, title=content.title, author=content.author),
        "type": content.item_type or item.type,
        "status": "ready",
        "fetch_error": content.transcript_error,
        "fetch_failure_count": 0,
        "content_updated_at": get_current_time(),
        "cover_url": cover_url or item.cover_url,
        "word_count": count_words(text),
        "language": parse_language_tag(content.language) or item.language,
        "media_url": content.media_url,
        "duration_seconds": content.duration_seconds or item.duration_seconds,
    }
    update_record(item, values)


def select_missing_metadata(item: Item, *, title: str, author: str) -> dict[str, Any]:
    """Return the given values for the fields that neither the user nor an import has set."""
    return {
        name: normalize_line(value)[:MAX_TITLE_LENGTH]
        for name, value in {"title": title, "author": author}.items()
        if value
        and name not in item.field_timestamps
        and getattr(item, name) in ("", item.source_url)
    }


def _build_html_and_text(
    content: ReadableContent, base_url: str | None, images: ImageCollector
) -> tuple[str, str]:
    html = sanitize_html(content.html, base_url, images.register_image)
    paragraphs = [
        convert_html_to_text(html),
        remove_invalid_characters(content.file_text),
        *(cue.text for cue in content.transcript),
    ]
    return html, "\n\n".join(filter(None, paragraphs))
