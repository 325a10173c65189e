"""The items and highlights that an export covers, read in batches."""

from collections import defaultdict
from collections.abc import Iterator, Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, Text, func, select, true

from margent.core.database import db
from margent.library.duplicates import normalize_whitespace
from margent.library.models import Highlight, HighlightColor, Item, Tag

ITEM_BATCH_SIZE = 50
ROW_BATCH_SIZE = 50


class ExportedHighlight(NamedTuple):
    tag_names: tuple[str, ...]
    id: str
    text: str
    note: str
    color: HighlightColor
    location_label: str
    is_favorite: bool
    in_review: bool
    created_at: datetime


class ExportedItem(NamedTuple):
    record: Item
    tag_names: tuple[str, ...]
    highlights: list[ExportedHighlight]

    @property
    def display_title(self) -> str:
        return normalize_whitespace(self.record.title) or "Untitled"


class ExportScope:
    """The library of `user_id` without Trash, or only its part that has `tag_id`.

    A tag covers the highlights that have it, and the items that have it with all their highlights.
    """

    def __init__(self, user_id: UUID, tag_id: UUID | None) -> None:
        self._tag_id = tag_id
        tags = db.session.scalars(select(Tag).filter_by(user_id=user_id, deleted_at=None))
        self._tag_names = {tag.id: tag.name for tag in tags}
        has_highlight = select(Highlight.id).where(self._build_highlight_condition()).exists()
        self.item_ids = db.session.scalars(
            select(Item.id)
            .filter_by(user_id=user_id, deleted_at=None, merged_into_id=None)
            .where(self._build_tag_condition(Item) | has_highlight)
            .order_by(func.lower(Item.title), Item.created_at, Item.id)
        ).all()

    def iterate_items(self) -> Iterator[ExportedItem]:
        """Yield the items by title, each with its highlights in reading order."""
        for start in range(0, len(self.item_ids), ITEM_BATCH_SIZE):
            items = self._load_items(self.item_ids[start : start + ITEM_BATCH_SIZE])
            # Ending the transaction returns the connection to the pool while the consumer waits.
            db.session.commit()
            yield from items

    def _load_items(self, item_ids: Sequence[UUID]) -> list[ExportedItem]:
        highlights = self._load_highlights(item_ids)
        items = db.session.scalars(select(Item).where(Item.id.in_(item_ids)))
        return [
            ExportedItem(item, self._get_tag_names(item.tag_ids), highlights[str(item.id)])
            for item in sorted(items, key=lambda item: item_ids.index(item.id))
        ]

    def _load_highlights(self, item_ids: Sequence[UUID]) -> dict[str, list[ExportedHighlight]]:
        # The ids are read as text because constructing a UUID for each row is slow.
        rows = db.session.connection().execute(
            select(
                Highlight.item_id.cast(Text),
                Highlight.tag_ids,
                Highlight.id.cast(Text),
                Highlight.text,
                Highlight.note,
                Highlight.color,
                Highlight.location_label,
                Highlight.is_favorite,
                Highlight.in_review,
                Highlight.created_at,
            )
            .where(Highlight.item_id.in_(item_ids), self._build_highlight_condition())
            .order_by(Highlight.sort_order, Highlight.created_at, Highlight.id)
        )
        highlights = defaultdict(list)
        # Holding all rows at once would trigger full garbage collections.
        for item_id, tag_ids, *values in rows.yield_per(ROW_BATCH_SIZE):
            highlight = ExportedHighlight._make([self._get_tag_names(tag_ids), *values])
            highlights[item_id].append(highlight)
        return highlights

    def _build_highlight_condition(self) -> ColumnElement[bool]:
        is_tagged = self._build_tag_condition(Item) | self._build_tag_condition(Highlight)
        return (Highlight.item_id == Item.id) & Highlight.deleted_at.is_(None) & is_tagged

    def _build_tag_condition(self, model: type[Item | Highlight]) -> ColumnElement[bool]:
        return true() if self._tag_id is None else model.tag_ids.contains([self._tag_id])

    def _get_tag_names(self, tag_ids: list[UUID]) -> tuple[str, ...]:
        return tuple(filter(None, map(self._tag_names.get, tag_ids)))
