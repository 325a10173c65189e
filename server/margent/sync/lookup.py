"""Reads of one synced record, always scoped to its owner."""

from typing import TypeVar
from uuid import UUID

from margent.core.database import db
from margent.core.errors import NotFoundError
from margent.sync.models import SyncedRecord, Tombstone

RecordT = TypeVar("RecordT", bound=SyncedRecord)


def find_record(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT | None:
    """Return the record of `user_id`, deleted or not. Another user's record counts as absent."""
    record = db.session.get(model, record_id)
    return record if record is not None and record.user_id == user_id else None


def get_record(model: type[RecordT], user_id: UUID, record_id: UUID) -> RecordT:
    """Like `find_record`, but raise NotFoundError for an absent record."""
    record = find_record(model, user_id, record_id)
    if record is None:
        require_not_purged(model, user_id, record_id)
        raise NotFoundError(f"No {model.entity} has id {record_id}")
    return record


def require_not_purged(model: type[SyncedRecord], user_id: UUID, record_id: UUID) -> None:
    if db.session.get(Tombstone, (model.entity, record_id, user_id)) is not None:
        raise NotFoundError(f"The {model.entity} with id {record_id} was purged", code="gone")


def get_merge_target(record: RecordT) -> RecordT:
    """Follow `merged_into_id` to the record that replaces `record`, or return `record`."""
    while (target_id := getattr(record, "merged_into_id", None)) is not None:
        record = get_record(type(record), record.user_id, target_id)
    return record
