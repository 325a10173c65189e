"""Keeps passages current by following the revisions of each user's records."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select
from sqlalchemy.dialects.postgresql import insert

from margent.accounts.models import User
from margent.content.models import ItemContent
from margent.core.database import db
from margent.library.models import Highlight, Item
from margent.search.embedder import get_embedder
from margent.search.models import IndexCursor, Passage, PassageKind
from margent.search.text import normalize_text, split_passages
from margent.search.vector_store import encode_embedding
from margent.sync.lookup import RecordT

BATCH_REVISION_COUNT = 1000
MAX_CONTENT_LENGTH = 2_000_000


@dataclass(frozen=True)
class SourceText:
    """One field of a record, before it is split into passages."""

    kind: PassageKind
    text: str
    item_id: UUID
    highlight_id: UUID | None = None
    content_updated_at: datetime | None = None


def index_next_batch(user_id: UUID) -> bool:
    """Index up to BATCH_REVISION_COUNT revisions, commit, and return whether more remain."""
    last_revision = db.session.scalar(select(User.last_revision).where(User.id == user_id))
    if last_revision is None:
        return False
    cursor = _lock_cursor(user_id)
    end_revision = min(last_revision, cursor.revision + BATCH_REVISION_COUNT)
    if end_revision > cursor.revision:
        _index_items(user_id, _list_changed_records(Item, cursor, end_revision))
        _index_highlights(user_id, _list_changed_records(Highlight, cursor, end_revision))
        cursor.revision = end_revision
    db.session.commit()
    return end_revision < last_revision


def index_recent_changes(user: User) -> bool:
    """Index a backlog of at most one batch, and return whether the index is then complete.

    A request calls this so that it sees an edit that no worker has reached yet.
    """
    cursor = db.session.get(IndexCursor, user.id)
    has_current_model = cursor is not None and cursor.model_id == get_embedder().model_id
    backlog_size = user.last_revision - (cursor.revision if cursor and has_current_model else 0)
    if 0 < backlog_size <= BATCH_REVISION_COUNT:
        index_next_batch(user.id)
    return backlog_size <= BATCH_REVISION_COUNT


def list_stale_user_ids() -> Sequence[UUID]:
    is_stale = or_(
        IndexCursor.revision < User.last_revision,
        IndexCursor.model_id.is_distinct_from(get_embedder().model_id),
    )
    return db.session.scalars(select(User.id).outerjoin(IndexCursor).where(is_stale)).all()


def _lock_cursor(user_id: UUID) -> IndexCursor:
    model_id = get_embedder().model_id
    new_cursor = insert(IndexCursor).values(user_id=user_id, revision=0, model_id=model_id)
    db.session.execute(new_cursor.on_conflict_do_nothing())
    cursor = db.session.get_one(IndexCursor, user_id, with_for_update=True, populate_existing=True)
    if cursor.model_id != model_id:
        cursor.model_id, cursor.revision = model_id, 0
    return cursor


def _list_changed_records(
    model: type[RecordT], cursor: IndexCursor, end_revision: int
) -> Sequence[RecordT]:
    statement = select(model).where(
        model.user_id == cursor.user_id, model.revision.between(cursor.revision + 1, end_revision)
    )
    # FOR KEY SHARE delays a purge until the passages that reference these rows are inserted.
    return db.session.scalars(statement.with_for_update(read=True, key_share=True)).all()


def _index_highlights(user_id: UUID, highlights: Sequence[Highlight]) -> None:
    sources = []
    for highlight in highlights:
        if highlight.deleted_at is None:
            sources.append(SourceText("highlight", highlight.text, highlight.item_id, highlight.id))
            sources.append(SourceText("note", highlight.note, highlight.item_id, highlight.id))
    _delete_passages(Passage.highlight_id.in_([highlight.id for highlight in highlights]))
    _insert_passages(user_id, sources)


def _index_items(user_id: UUID, items: Sequence[Item]) -> None:
    sources = []
    for item in items:
        sources.append(SourceText("heading", f"{item.title} {item.author}", item.id))
        sources.append(SourceText("annotation", item.annotation, item.id))
        _index_content(item)
    item_ids = [item.id for item in items]
    _delete_passages(Passage.item_id.in_(item_ids) & Passage.kind.in_(["heading", "annotation"]))
    _insert_passages(user_id, sources)


def _index_content(item: Item) -> None:
    """Replace the content passages of `item` unless they are of its current content."""
    is_item_content = (Passage.item_id == item.id) & (Passage.kind == "content")
    is_current = and_(
        Passage.content_updated_at == item.content_updated_at,
        Passage.model_id == get_embedder().model_id,
    )
    if db.session.scalar(select(exists().where(is_item_content, is_current))):
        return
    _delete_passages(is_item_content)
    indexed_text = func.left(ItemContent.content_text, MAX_CONTENT_LENGTH)
    text = db.session.scalar(select(indexed_text).where(ItemContent.item_id == item.id))
    source = SourceText("content", text or "", item.id, content_updated_at=item.content_updated_at)
    _insert_passages(item.user_id, [source])


def _delete_passages(condition: ColumnElement[bool]) -> None:
    db.session.execute(delete(Passage).where(condition))


def _insert_passages(user_id: UUID, sources: list[SourceText]) -> None:
    embedder = get_embedder()
    passages = [(source, text) for source in sources for text in split_passages(source.text)]
    vectors = embedder.embed_texts([text for _source, text in passages])
    rows = [
        {
            **vars(source),
            "user_id": user_id,
            "text": text,
            "search_text": f" {normalize_text(text)} ",
            "model_id": embedder.model_id,
            "embedding": encode_embedding(vector),
        }
        for (source, text), vector in zip(passages, vectors, strict=True)
    ]
    if rows:
        db.session.execute(insert(Passage), rows)
