"""Purging of the records that have been deleted for longer than TRASH_RETENTION."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, union

from margent.core.clock import get_current_time
from margent.core.database import db
from margent.core.file_storage import delete_item_files
from margent.library.models import Highlight, Item, Tag
from margent.review.models import ReviewCard
from margent.sync.models import SyncedRecord
from margent.sync.purge import purge_records
from margent.sync.records import lock_user

TRASH_RETENTION = timedelta(days=30)
PURGE_BATCH_SIZE = 200
# PostgreSQL accepts 65,535 parameters in a statement, and one item can have more highlights.
MAX_IDS_PER_STATEMENT = 5000


def list_user_ids_with_expired_records() -> Sequence[UUID]:
    statements = (
        select(model.user_id).where(_build_expiry_condition(model))
        for model in (Item, Highlight, Tag)
    )
    return db.session.scalars(union(*statements)).all()


def purge_expired_records(user_id: UUID) -> None:
    """Purge the expired records of `user_id`. Each batch commits, so syncs wait only briefly."""
    has_purged_records = True
    while has_purged_records:
        has_purged_records = _purge_batch(user_id)
        db.session.commit()


def _purge_batch(user_id: UUID) -> bool:
    # The ids are read under the lock, so a record that has just been restored is not among them.
    lock_user(user_id)
    highlight_ids, item_ids, tag_ids = (
        _select_ids(model, user_id, _build_expiry_condition(model), PURGE_BATCH_SIZE)
        for model in (Highlight, Item, Tag)
    )
    _purge_highlights(user_id, highlight_ids)
    _purge_items(user_id, item_ids)
    _purge_with_aliases(Tag, user_id, tag_ids)
    return bool(highlight_ids or item_ids or tag_ids)


def _build_expiry_condition(model: type[SyncedRecord]) -> ColumnElement[bool]:
    is_expired = model.deleted_at < get_current_time() - TRASH_RETENTION
    if issubclass(model, Item | Tag):
        # A merged alias redirects the changes of offline devices for as long as its target exists.
        return is_expired & model.merged_into_id.is_(None)
    return is_expired


def _purge_highlights(user_id: UUID, highlight_ids: Sequence[UUID]) -> None:
    purge_records(ReviewCard, user_id, highlight_ids)
    purge_records(Highlight, user_id, highlight_ids)


def _purge_items(user_id: UUID, item_ids: Sequence[UUID]) -> None:
    is_in_items = Highlight.item_id.in_(item_ids)
    while highlight_ids := _select_ids(Highlight, user_id, is_in_items, MAX_IDS_PER_STATEMENT):
        _purge_highlights(user_id, highlight_ids)
    _purge_with_aliases(Item, user_id, item_ids)
    # Files go before the commit: after a failure the rows remain, and the next run finds them.
    for item_id in item_ids:
        delete_item_files(user_id, item_id)


def _purge_with_aliases(model: type[Item | Tag], user_id: UUID, record_ids: Sequence[UUID]) -> None:
    while record_ids:
        purge_records(model, user_id, record_ids)
        record_ids = _select_ids(model, user_id, model.merged_into_id.in_(record_ids))


def _select_ids(
    model: type[SyncedRecord],
    user_id: UUID,
    condition: ColumnElement[bool],
    limit: int | None = None,
) -> Sequence[UUID]:
    statement = select(model.id).where(model.user_id == user_id, condition).limit(limit)
    return db.session.scalars(statement).all()
