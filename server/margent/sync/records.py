"""The functions through which every synced record is written. The caller commits.

Each write takes the user's next revision under a lock on the user's row. Revisions therefore
become visible in order, and a pull that reads up to `User.last_revision` misses none.
"""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID

from blinker import Signal
from pydantic import BaseModel
from sqlalchemy.orm.attributes import flag_modified

from margent.accounts.models import User
from margent.core.clock import get_current_time
from margent.core.database import db, get_transaction_state, run_after_commit
from margent.sync.models import EntityName, SyncedRecord

records_committed = Signal()
"""Sent once after a commit that wrote records, as `(user_id, changed_fields=...)`.

`changed_fields` is a set of names such as "highlight.text". A created or purged record counts as
a change of all its fields. A receiver must not use the database session.
"""


@dataclass(frozen=True)
class Edit:
    """When a user made a change, on the server's clock, and on which device."""

    time: datetime = field(default_factory=get_current_time)
    device_id: str | None = None


@dataclass
class _UserLock:
    user_id: UUID
    user: User
    changed_fields: set[str] = field(default_factory=set)

    def send_signal(self) -> None:
        if self.changed_fields:
            records_committed.send(self.user_id, changed_fields=self.changed_fields)


def lock_user(user_id: UUID) -> User:
    """Serialize writers of the records of `user_id` until the transaction ends.

    Call it before reading anything that decides a write. Instances that the session loaded
    earlier are expired, so they are read again under the lock.
    """
    return _acquire_lock(user_id).user


def allocate_revisions(
    user_id: UUID, entity: EntityName, field_names: Iterable[str], row_count: int
) -> range:
    """Return `row_count` new revisions for rows of `entity` in which `field_names` change."""
    lock = _acquire_lock(user_id)
    lock.changed_fields.update(f"{entity}.{name}" for name in field_names)
    first_revision = lock.user.last_revision + 1
    lock.user.last_revision += row_count
    return range(first_revision, first_revision + row_count)


def assign_revision(record: SyncedRecord, field_names: Iterable[str]) -> None:
    (record.revision,) = allocate_revisions(record.user_id, record.entity, field_names, 1)
    record.updated_at = get_current_time()


def add_record(record: SyncedRecord) -> None:
    assign_revision(record, record.__table__.columns.keys())
    db.session.add(record)
    db.session.flush()


def update_record(
    record: SyncedRecord, values: Mapping[str, Any], edit: Edit | None = None
) -> None:
    """Write `values` to `record`.

    `edit` is the user's change that they come from. Values that the server derives have none:
    they leave the field timestamps alone, and so never override a device's pending edit.
    """
    if not values:
        return
    assign_revision(record, values)
    for name, value in values.items():
        setattr(record, name, value)
        # SQLAlchemy batches only updates of the same columns, so an equal value is written too.
        flag_modified(record, name)
    if edit is not None:
        timestamps = dict.fromkeys(values, edit.time.timestamp())
        record.field_timestamps = {**record.field_timestamps, **timestamps}


def select_newer_fields(
    record: SyncedRecord, values: Mapping[str, Any], edit: Edit
) -> dict[str, Any]:
    """Return the entries of `values` whose field has no edit later than `edit`."""
    lock_user(record.user_id)
    edit_timestamp = edit.time.timestamp()
    return {
        name: value
        for name, value in values.items()
        if edit_timestamp >= record.field_timestamps.get(name, edit_timestamp)
    }


def merge_fields(record: SyncedRecord, fields: BaseModel, edit: Edit) -> None:
    """Write the fields that are set in `fields`; for each one, the later edit wins."""
    values = select_newer_fields(record, fields.model_dump(exclude_unset=True), edit)
    update_record(record, values, edit)


def delete_record(record: SyncedRecord, edit: Edit) -> None:
    """Soft-delete `record`. A delete wins over every edit, whatever their times."""
    lock_user(record.user_id)
    if record.deleted_at is None:
        update_record(record, {"deleted_at": get_current_time()}, edit)


def _acquire_lock(user_id: UUID) -> _UserLock:
    locks: dict[UUID, _UserLock] = get_transaction_state().setdefault("user_locks", {})
    if user_id not in locks:
        db.session.flush()
        db.session.expire_all()
        # key_share selects FOR NO KEY UPDATE, which does not block foreign key checks.
        user = db.session.get_one(User, user_id, with_for_update={"key_share": True})
        locks[user_id] = _UserLock(user_id, user)
        run_after_commit(locks[user_id].send_signal)
    return locks[user_id]
