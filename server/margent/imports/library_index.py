"""What a user's library already holds, as an import needs to look it up."""

from collections.abc import Collection
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Uuid, any_, case, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from margent.core.database import db
from margent.files.models import Document
from margent.imports.models import ImportedNote
from margent.imports.parsed import ParsedItem
from margent.library.duplicates import hash_text, hash_title, hash_url
from margent.library.models import Highlight, Item
from margent.sync.models import Tombstone


class StoredHighlight(NamedTuple):
    id: UUID
    note: str
    is_deleted: bool


class ItemIndex:
    """Finds an item by its file, its URL, or its title and author, both first and current."""

    def __init__(self, user_id: UUID) -> None:
        items = db.session.scalars(
            select(Item)
            .where(Item.user_id == user_id, Item.merged_into_id.is_(None))
            .order_by(Item.deleted_at.is_not(None), Item.created_at, Item.id)
        ).all()
        self._user_id = user_id
        self._items_by_url = {item.url_hash: item for item in items}
        self._items_by_title: dict[str, Item] = {}
        for item in items:
            self._items_by_title.setdefault(hash_title(item.title, item.author), item)
        # A link is first saved without a title, so its title_hash does not identify it.
        items_without_url = [item for item in items if item.source_url is None]
        for item in reversed(items_without_url):
            if item.deleted_at is None or item.title_hash not in self._items_by_title:
                self._items_by_title[item.title_hash] = item

    def find_item(self, parsed_item: ParsedItem) -> Item | None:
        if parsed_item.file_hash is not None:
            documents = select(Item).join(Document).where(Document.user_id == self._user_id)
            return db.session.scalar(documents.where(Document.file_hash == parsed_item.file_hash))
        item = self._items_by_title.get(hash_title(parsed_item.title, parsed_item.author))
        if parsed_item.source_url is None:
            return item
        item_without_url = item if item is not None and item.source_url is None else None
        return self._items_by_url.get(hash_url(parsed_item.source_url), item_without_url)


def load_highlights(item_ids: Collection[UUID]) -> dict[tuple[UUID, str], StoredHighlight]:
    """Return the highlights of `item_ids`, deleted ones too, by item id and text hash.

    An edited highlight is listed under both its first and its current text.
    """
    rows = db.session.execute(
        select(
            Highlight.id,
            Highlight.item_id,
            Highlight.text_hash,
            Highlight.note,
            Highlight.deleted_at,
            case((Highlight.field_timestamps.has_key("text"), Highlight.text)).label("edited_text"),
        ).where(Highlight.item_id == any_(literal(list(item_ids), ARRAY(Uuid))))
    )
    highlights = {}
    for highlight_id, item_id, text_hash, note, deleted_at, edited_text in rows:
        highlight = StoredHighlight(highlight_id, note, is_deleted=deleted_at is not None)
        highlights[item_id, text_hash] = highlight
        if edited_text is not None:
            highlights.setdefault((item_id, hash_text(edited_text)), highlight)
    return highlights


def load_purged_highlight_ids(user_id: UUID) -> set[UUID]:
    statement = select(Tombstone.entity_id).filter_by(user_id=user_id, entity="highlight")
    return set(db.session.scalars(statement))


def load_imported_note_ids(user_id: UUID) -> set[UUID]:
    return set(db.session.scalars(select(ImportedNote.id).filter_by(user_id=user_id)))
