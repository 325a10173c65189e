"""Saves what the browser extension read from a page that the user has open."""

from uuid import uuid4

from sqlalchemy import exists, select

from margent.accounts.models import User
from margent.content.fetch_queue import request_fetch
from margent.content.schemas import CaptureRequest
from margent.core.database import db
from margent.library.items import create_item, update_item
from margent.library.models import Highlight, Item
from margent.library.schemas import ItemCreate, ItemUpdate, TagCreate
from margent.library.tags import create_tag
from margent.sync.records import Edit


def save_capture(user: User, capture: CaptureRequest) -> tuple[Item, bool]:
    """Return the item for `capture.url` and whether it is new. The caller commits."""
    edit = Edit()
    tags = [create_tag(user, uuid4(), TagCreate(name=name), edit) for name in capture.tag_names]
    fields = ItemCreate(
        type="tweet" if capture.posts else "video" if capture.transcript else "article",
        source_url=capture.url,
        title=capture.title,
        author=capture.author,
        tag_ids=[tag.id for tag in tags],
    )
    item_id = uuid4()
    item = create_item(user, item_id, fields, edit)
    if capture.location is not None:
        update_item(item, ItemUpdate(location=capture.location), edit)
    if (capture.html or capture.transcript or capture.posts) and is_content_replaceable(item):
        request_fetch(item, capture.model_dump(mode="json"))
    return item, item.id == item_id


def is_content_replaceable(item: Item) -> bool:
    """A file is never replaced, and neither is content to which highlights are anchored.

    A video or podcast that lacks its transcript has only a description, and can still gain one.
    """
    if item.content_updated_at is None or item.fetch_error is not None:
        return True
    has_highlights = exists().where(Highlight.item_id == item.id, Highlight.deleted_at.is_(None))
    return item.file_key is None and not db.session.scalar(select(has_highlights))
