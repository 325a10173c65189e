"""Writes an ImportPlan to the library. The caller locks the user before planning, and commits."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import select

from margent.accounts.models import User
from margent.content.fetch_queue import defer_fetches
from margent.core.bulk_insert import copy_rows
from margent.core.database import db
from margent.imports.models import ImportedNote, ReviewChoice
from margent.imports.plan import ImportPlan, NewHighlight, PlannedItem
from margent.library.duplicates import hash_title, hash_url, normalize_name
from margent.library.models import Highlight, Item, Tag
from margent.review.cards import compute_first_due_time
from margent.review.models import ReviewCard
from margent.sync.lookup import get_record
from margent.sync.models import SyncedRecord
from margent.sync.records import allocate_revisions, update_record

LARGE_IMPORT_DAY_COUNT = 3


def is_large_import(user: User, highlight_count: int) -> bool:
    """Whether `highlight_count` new cards would hold back the cards already being learned."""
    return highlight_count > LARGE_IMPORT_DAY_COUNT * user.daily_card_count


def write_plan(
    user: User, plan: ImportPlan, review_choice: ReviewChoice | None, imported_at: datetime
) -> None:
    """Without a `review_choice`, a large import is "gradual" and any other is "tomorrow"."""
    items = [item for item in plan.items if item.stored is None]
    highlights = plan.interleave_highlights()
    if review_choice is None:
        review_choice = "gradual" if is_large_import(user, len(highlights)) else "tomorrow"

    writer = _BulkWriter(user, imported_at)
    writer.insert_tags(name for item in items for name in item.parsed.tag_names)
    writer.insert_tags(name for highlight in highlights for name in highlight.parsed.tag_names)
    writer.insert_items(items)
    writer.insert_highlights(highlights, review_choice)
    _append_notes(user.id, plan)
    defer_fetches(user.id, [item.id for item in items if item.parsed.should_fetch])


def _append_notes(user_id: UUID, plan: ImportPlan) -> None:
    for item in plan.items:
        if item.stored is not None and item.annotation != item.stored.annotation:
            update_record(item.stored, {"annotation": item.annotation})
    for highlight_id, note in plan.updated_notes.items():
        update_record(get_record(Highlight, user_id, highlight_id), {"note": note})
    copy_rows(ImportedNote, ({"user_id": user_id, "id": note_id} for note_id in plan.note_ids))


class _BulkWriter:
    def __init__(self, user: User, imported_at: datetime) -> None:
        self._user_id = user.id
        self._imported_at = imported_at
        self._due_at = compute_first_due_time(imported_at, user.timezone)
        tags = db.session.scalars(select(Tag).filter_by(user_id=user.id, deleted_at=None))
        self._tag_ids = {tag.normalized_name: tag.id for tag in tags}

    def insert_tags(self, names: Iterable[str]) -> None:
        """Create the tags among `names` that do not exist."""
        rows = []
        for name in dict.fromkeys(names):
            normalized_name = normalize_name(name)
            if normalized_name not in self._tag_ids:
                self._tag_ids[normalized_name] = uuid4()
                rows.append(
                    {
                        "id": self._tag_ids[normalized_name],
                        "user_id": self._user_id,
                        "revision": self._allocate_revisions(Tag, 1).start,
                        "name": name,
                        "normalized_name": normalized_name,
                    }
                )
        copy_rows(Tag, rows)

    def insert_items(self, items: list[PlannedItem]) -> None:
        if not items:
            return
        revisions = self._allocate_revisions(Item, len(items))
        copy_rows(Item, map(self._build_item_row, items, revisions))

    def insert_highlights(
        self, highlights: list[NewHighlight], review_choice: ReviewChoice
    ) -> None:
        """Insert `highlights` and their cards, whose `queue_order` is the order of the list."""
        if not highlights:
            return
        first_revision = self._allocate_revisions(Highlight, len(highlights)).start
        end_revision = self._allocate_revisions(ReviewCard, len(highlights)).stop
        # Highlights and cards alternate, so every page of a pull holds cards to review.
        highlight_revisions = range(first_revision, end_revision, 2)
        highlight_rows = (
            self._build_highlight_row(highlight, revision, in_review=review_choice != "none")
            for highlight, revision in zip(highlights, highlight_revisions, strict=True)
        )
        card_rows = (
            {
                "id": highlight.id,
                "user_id": self._user_id,
                "revision": highlight_revisions[index] + 1,
                "due_at": self._due_at,
                "first_due_at": self._due_at,
                "is_deferred": review_choice == "gradual",
                "queue_order": index,
            }
            for index, highlight in enumerate(highlights)
        )
        copy_rows(Highlight, highlight_rows)
        copy_rows(ReviewCard, card_rows)

    def _build_item_row(self, item: PlannedItem, revision: int) -> dict[str, object]:
        parsed = item.parsed
        return {
            "id": item.id,
            "user_id": self._user_id,
            "revision": revision,
            "created_at": parsed.created_at or self._imported_at,
            "type": parsed.type,
            "title": parsed.title,
            "author": parsed.author,
            "title_hash": hash_title(parsed.title, parsed.author),
            "source_url": parsed.source_url,
            "url_hash": hash_url(parsed.source_url) if parsed.source_url else None,
            "status": "fetching" if parsed.should_fetch else "ready",
            "location": parsed.location,
            "is_favorite": parsed.is_favorite,
            "is_read": parsed.is_read,
            "read_at": parsed.read_at,
            "progress": parsed.progress,
            "annotation": item.annotation,
            "tag_ids": self._get_tag_ids(parsed.tag_names),
        }

    def _build_highlight_row(
        self, highlight: NewHighlight, revision: int, *, in_review: bool
    ) -> dict[str, object]:
        parsed = highlight.parsed
        return {
            "id": highlight.id,
            "user_id": self._user_id,
            "revision": revision,
            "created_at": parsed.created_at or self._imported_at,
            "item_id": highlight.item_id,
            "text": parsed.text,
            "text_hash": highlight.text_hash,
            "note": highlight.note,
            "color": parsed.color,
            "anchor": parsed.anchor,
            "location_label": parsed.location_label,
            "sort_order": parsed.sort_order,
            "tag_ids": self._get_tag_ids(parsed.tag_names),
            "is_favorite": parsed.is_favorite,
            "in_review": in_review and parsed.in_review,
            "origin": "import",
        }

    def _get_tag_ids(self, names: Iterable[str]) -> list[UUID]:
        return list(dict.fromkeys(self._tag_ids[normalize_name(name)] for name in names))

    def _allocate_revisions(self, model: type[SyncedRecord], row_count: int) -> range:
        field_names = model.__table__.columns.keys()
        return allocate_revisions(self._user_id, model.entity, field_names, row_count)
